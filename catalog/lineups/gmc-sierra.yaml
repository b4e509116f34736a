make: GMC
models:
  - model: Sierra 1500
    class: truck
    generations:
      - years: 1988-1998
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Diesel (1994-1995), 6.5L V8 Turbo Diesel (1994-1996)]
        series:
          - { name: Special (1990-1998), body: Regular Cab, engine: 4.3L V6 }
          - SL
          - { name: SL (1997-1998), drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - SLX (1988-1993)
          - SLE
          - { name: SLE (1997-1998), drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - { name: SLE Z71 (1989-1998), drive: 4WD, engine: [5.0L V8, 5.7L V8] }
          - { name: SLT (1994-1998), engine: [5.0L V8, 5.7L V8] }
          - { name: SLT (1994-1998), drive: [2WD (1994-1996), 4WD], engine: 6.5L V8 Turbo Diesel }
      - years: 1999-2006
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: [4.8L V8, 5.3L V8]
        series:
          - Work Truck (2003-2006)
          - { name: Work Truck (2003-2006), body: Regular Cab, engine: 4.3L V6 }
          - { name: Work Truck (2003-2006), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - Base (2002-2005)
          - { name: Base (2002-2005), body: Regular Cab, engine: 4.3L V6 }
          - { name: Base (2002-2005), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - SL (1999-2002)
          - SL (2006)
          - { name: SL (1999-2002), body: Regular Cab, engine: 4.3L V6 }
          - { name: SL (2006), body: Regular Cab, engine: 4.3L V6 }
          - { name: SL (1999-2002), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: SL (2006), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: SL (2006), body: Crew Cab }
          - SLE (1999-2005)
          - { name: SLE (2004-2005), body: Crew Cab, engine: 5.3L V8 }
          - { name: SLE (2004-2005), body: Extended Cab, drive: [2WD, 4WD (2005)], engine: 6.0L V8 }
          - SLE-1 (2006)
          - { name: SLE-1 (2006), body: Crew Cab, engine: 5.3L V8 }
          - { name: SLE-1 (2006), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: SLE-2 (2006), body: [Extended Cab, Crew Cab], engine: 5.3L V8 }
          - { name: SLE-2 (2006), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: SLE Z71 (1999-2005), drive: 4WD }
          - { name: SLE Z71 (2004-2005), body: Crew Cab, drive: 4WD, engine: 5.3L V8 }
          - { name: SLT, body: [Extended Cab, Crew Cab (2004-2006)], engine: 5.3L V8 }
          - { name: SLT (2004-2005), body: Extended Cab, drive: [2WD, 4WD (2005)], engine: 6.0L V8 }
          - { name: SLT (2006), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: Hybrid (2004-2006), body: Extended Cab, engine: 5.3L V8 Hybrid }
          - { name: C3 (2001), body: Extended Cab, drive: AWD, engine: 6.0L V8 }
          - { name: Denali (2002-2006), body: [Extended Cab (2002-2004), Crew Cab (2005-2006)], drive: AWD, engine: 6.0L V8 }
      - years: 2007-2013
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [4.8L V8, 5.3L V8]
        series:
          - { name: Work Truck, body: Regular Cab, engine: [4.3L V6, 4.8L V8, 5.3L V8] }
          - { name: Work Truck, body: Extended Cab }
          - { name: Work Truck, body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: Work Truck, body: Crew Cab, engine: [4.8L V8, 5.3L V8 (2007-2009)] }
          - { name: SL (2008-2013), body: [Extended Cab (2010-2013), Crew Cab], engine: 4.8L V8 }
          - SLE-1 (2007-2008)
          - { name: SLE-1 (2007-2008), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - SLE (2009-2013)
          - { name: SLE (2009), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: SLE (2009-2013), body: [Extended Cab (2010-2013), Crew Cab], engine: 6.2L V8 }
          - { name: SLE-2 (2007-2008), body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8] }
          - { name: XFE (2009-2013), body: Crew Cab, drive: 2WD, engine: 5.3L V8 }
          - { name: SLT, body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - { name: SLT (2009-2013), body: [Extended Cab (2010-2013), Crew Cab], engine: 6.2L V8 }
          - { name: Hybrid (2009-2013), body: Crew Cab, engine: 6.0L V8 Hybrid }
          - { name: Denali, body: Crew Cab, drive: [2WD (2008-2013), AWD], engine: 6.2L V8 }
      - years: 2014-2018
        body: [Regular Cab, Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [4.3L V6, 5.3L V8]
        series:
          - Base
          - { name: Elevation (2015-2018), body: Double Cab }
          - SLE
          - { name: SLT, body: [Double Cab, Crew Cab], engine: [5.3L V8, 6.2L V8] }
          - { name: SLT (2016-2018), body: Crew Cab, drive: [2WD, 4WD (2018)], engine: 5.3L V8 Hybrid }
          - { name: SLT All Terrain, body: [Double Cab, Crew Cab], drive: 4WD, engine: [5.3L V8, 6.2L V8] }
          - { name: Denali, body: Crew Cab, engine: [5.3L V8, 6.2L V8] }
      - years: 2019-2027
        body: [Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        series:
          - { name: Base (2019-2021), body: [Regular Cab, Double Cab, Crew Cab], engine: [4.3L V6, 2.7L I4 Turbo (2021), 5.3L V8] }
          - { name: Pro (2022-2027), body: [Regular Cab, Double Cab, Crew Cab], engine: [2.7L I4 Turbo, 5.3L V8] }
          - { name: SLE, engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: Elevation, body: [Double Cab, Crew Cab (2020-2027)], engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: SLT, body: [Double Cab (2019-2021), Crew Cab], engine: [5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: SLT, body: [Double Cab (2019-2021), Crew Cab], drive: 4WD, engine: 6.2L V8 }
          - { name: AT4, body: [Double Cab (2019-2021), Crew Cab], drive: 4WD, engine: [5.3L V8 (2019-2021), 6.2L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: Denali, body: Crew Cab, engine: [5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: Denali, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
          - { name: AT4X (2022-2027), body: Crew Cab, drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel (2024-2027)] }
          - { name: AT4X AEV Edition (2023-2027), body: Crew Cab, drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel (2024-2027)] }
          - { name: Denali Ultimate (2022-2027), body: Crew Cab, drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
  # GMC sold the outgoing generation as the Classic in both 1999 and 2007.
  - model: Sierra 1500 Classic
    class: truck
    generations:
      - years: 1999
        body: Extended Cab
        drive: [2WD, 4WD]
        engine: [5.0L V8, 5.7L V8]
        series:
          - SLE
          - SLT
      - years: 2007
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: [4.8L V8, 5.3L V8]
        series:
          - Work Truck
          - { name: Work Truck, body: Regular Cab, engine: 4.3L V6 }
          - { name: Work Truck, body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: SL, body: Regular Cab, engine: 4.3L V6 }
          - { name: SL, body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: SL, body: [Regular Cab, Extended Cab, Crew Cab] }
          - SLE-1
          - { name: SLE-1, body: Crew Cab, engine: 5.3L V8 }
          - { name: SLE-1, body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: SLE-2, body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8] }
          - { name: SLT, body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8] }
          - { name: Hybrid, body: Extended Cab, engine: 5.3L V8 Hybrid }
          - { name: Denali, body: Crew Cab, drive: AWD, engine: 6.0L V8 }
  - model: Sierra 1500 Limited
    class: truck
    generations:
      - years: 2019
        body: Double Cab
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - Base
          - SLE
      - years: 2022
        body: [Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel]
        series:
          - { name: Pro, body: [Regular Cab, Double Cab, Crew Cab], engine: [2.7L I4 Turbo, 5.3L V8] }
          - SLE
          - Elevation
          - { name: SLT, body: Crew Cab, engine: [5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: SLT, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
          - { name: AT4, body: Crew Cab, drive: 4WD, engine: [5.3L V8, 6.2L V8, 3.0L I6 Turbo Diesel] }
          - { name: Denali, body: Crew Cab, engine: [5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: Denali, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
  - model: Sierra 1500HD
    class: truck
    generations:
      - years: 2001-2003
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - SLE
          - SLT
      - years: 2005-2006
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - SLE (2005)
          - SLE-1 (2006)
          - SLE-2 (2006)
          - SLT
  - model: Sierra 1500HD Classic
    class: truck
    generations:
      - years: 2007
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - SLE-1
          - SLE-2
          - SLT
  - model: Sierra 2500
    class: truck
    generations:
      - years: 1988-1998
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Diesel (1994-1995), 6.5L V8 Turbo Diesel (1992-1998), 7.4L V8 (1991-1998)]
        series:
          - SL
          - { name: SL (1988-1995), engine: 4.3L V6 }
          - { name: SL, drive: [2WD, 4WD (1988-1995)], engine: 5.0L V8 }
          - SLX (1988-1993)
          - { name: SLX (1988-1993), engine: 4.3L V6 }
          - { name: SLX (1988-1993), engine: 5.0L V8 }
          - SLE
          - { name: SLE (1988-1995), engine: 4.3L V6 }
          - { name: SLE, drive: [2WD, 4WD (1988-1995)], engine: 5.0L V8 }
          - SLT (1994-1998)
          - { name: SLT (1994-1998), drive: [2WD, 4WD (1994-1995)], engine: 5.0L V8 }
      - years: 1999-2004
        body: Extended Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - { name: Work Truck (2003-2004), body: Regular Cab, drive: 2WD }
          - { name: Work Truck (2003-2004), drive: 4WD }
          - { name: Base (2002-2004), body: Regular Cab, drive: 2WD }
          - { name: Base (2002-2004), drive: 4WD }
          - { name: SL (1999-2002), body: Regular Cab, drive: [2WD, 4WD (1999-2000)] }
          - { name: SL (1999-2000), body: [Regular Cab, Extended Cab], drive: 2WD, engine: 5.3L V8 }
          - { name: SL (1999-2002), drive: [2WD (1999-2000), 4WD] }
          - { name: SLE, body: Regular Cab, drive: [2WD, 4WD (1999-2000)] }
          - { name: SLE (1999-2000), body: [Regular Cab, Extended Cab], drive: 2WD, engine: 5.3L V8 }
          - { name: SLE, drive: [2WD (1999-2000), 4WD] }
          - { name: SLE (2004), body: Crew Cab }
          - { name: SLT, drive: [2WD (1999-2000), 4WD] }
          - { name: SLT (1999-2000), drive: 2WD, engine: 5.3L V8 }
          - { name: SLT (2004), body: Crew Cab }
  - model: Sierra 2500 Classic
    class: truck
    generations:
      - years: 1999-2000
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8]
        series:
          - SL
          - SLE
          - { name: SLT, body: [Extended Cab, Crew Cab] }
  - model: Sierra 2500HD
    class: truck
    generations:
      - years: 2001-2006
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - { name: Work Truck (2003-2006), body: [Regular Cab, Extended Cab, Crew Cab (2005-2006)] }
          - Base (2002-2005)
          - SL (2001-2002)
          - SL (2006)
          - SLE (2001-2005)
          - SLE-1 (2006)
          - { name: SLE-2 (2006), body: [Extended Cab, Crew Cab] }
          - { name: SLT, body: [Extended Cab, Crew Cab] }
      - years: 2007-2014
        body: [Regular Cab, Extended Cab (2007-2013), Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - SLE-1 (2007-2008)
          - SLE (2009-2014)
          - { name: SLE-2 (2007-2008), body: [Extended Cab, Crew Cab] }
          - { name: SLT, body: [Extended Cab (2007-2013), Crew Cab] }
          - { name: Denali (2011-2014), body: Crew Cab }
      - years: 2015-2019
        body: [Regular Cab (2015-2018), Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Base (2015-2018)
          - { name: Base (2019), body: Crew Cab }
          - { name: Base (2019), body: Double Cab, engine: 6.0L V8 }
          - SLE (2015-2018)
          - { name: SLE (2019), body: Crew Cab }
          - { name: SLE (2019), body: Double Cab, engine: 6.0L V8 }
          - { name: SLT, body: [Double Cab (2015-2018), Crew Cab] }
          - { name: SLT All Terrain, body: Crew Cab, drive: 4WD }
          - { name: Denali, body: Crew Cab }
      - years: 2020-2027
        body: [Regular Cab, Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.6L V8, 6.6L V8 Turbo Diesel]
        series:
          - Base (2020-2021)
          - Pro (2022-2027)
          - SLE
          - { name: SLT, body: [Double Cab (2020-2021), Crew Cab] }
          - { name: AT4, body: Crew Cab, drive: 4WD, engine: 6.6L V8 Turbo Diesel }
          - { name: AT4, body: Crew Cab, drive: 4WD, engine: 6.6L V8 }
          - { name: Denali, body: Crew Cab, drive: 4WD, engine: 6.6L V8 Turbo Diesel }
          - { name: Denali, body: Crew Cab, drive: 4WD, engine: 6.6L V8 }
          - { name: AT4X (2024-2027), body: Crew Cab, drive: 4WD, engine: 6.6L V8 Turbo Diesel }
          - { name: AT4X (2024-2027), body: Crew Cab, drive: 4WD, engine: 6.6L V8 }
          - { name: Denali Ultimate (2024-2027), body: Crew Cab, drive: 4WD, engine: 6.6L V8 Turbo Diesel }
          - { name: AT4X AEV Edition (2024-2027), body: Crew Cab, drive: 4WD, engine: 6.6L V8 Turbo Diesel }
          - { name: AT4X AEV Edition (2024-2027), body: Crew Cab, drive: 4WD, engine: 6.6L V8 }
  - model: Sierra 2500HD Classic
    class: truck
    generations:
      - years: 2007
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - SL
          - SLE-1
          - { name: SLE-2, body: [Extended Cab, Crew Cab] }
          - { name: SLT, body: [Extended Cab, Crew Cab] }
  - model: Sierra 3500
    class: truck
    generations:
      - years: 1988-1998
        body: [Regular Cab, Regular Cab Dually, Extended Cab (1988-1992), Extended Cab Dually, Crew Cab (1992-1998), Crew Cab Dually (1992-1998)]
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Turbo Diesel (1992-1998), 7.4L V8]
        series:
          - SL
          - { name: SLX (1988-1993), body: [Regular Cab, Regular Cab Dually, Extended Cab (1988-1992), Extended Cab Dually] }
          - SLE
          - { name: SLT (1994-1998), body: [Extended Cab Dually, Crew Cab, Crew Cab Dually] }
      - years: 2001-2006
        body: [Extended Cab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck (2004-2006)
          - { name: Work Truck (2004-2006), body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - Base (2002-2005)
          - { name: Base (2002-2005), body: [Regular Cab (2004-2005), Regular Cab Dually, Extended Cab (2004-2005), Crew Cab (2004-2005)], drive: 4WD }
          - SL (2001-2002)
          - SL (2006)
          - { name: SL (2001-2002), body: Regular Cab Dually, drive: 4WD }
          - { name: SL (2006), body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - SLE (2001-2005)
          - { name: SLE (2001-2005), body: [Regular Cab (2004-2005), Regular Cab Dually, Extended Cab (2004-2005), Crew Cab (2004-2005)], drive: 4WD }
          - SLE-1 (2006)
          - { name: SLE-1 (2006), body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - SLE-2 (2006)
          - { name: SLE-2 (2006), body: [Extended Cab, Crew Cab], drive: 4WD }
          - SLT
          - { name: SLT (2004-2006), body: [Extended Cab, Crew Cab], drive: 4WD }
  - model: Sierra 3500 Classic
    class: truck
    generations:
      - years: 1999-2000
        body: [Regular Cab, Regular Cab Dually, Extended Cab Dually, Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8]
        series:
          - SL
          - SLE
          - { name: SLT, body: [Extended Cab Dually, Crew Cab, Crew Cab Dually] }
      - years: 2007
        body: [Extended Cab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - { name: Work Truck, body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - SL
          - { name: SL, body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - SLE-1
          - { name: SLE-1, body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - SLE-2
          - { name: SLE-2, body: [Extended Cab, Crew Cab], drive: 4WD }
          - SLT
          - { name: SLT, body: [Extended Cab, Crew Cab], drive: 4WD }
  - model: Sierra 3500HD
    class: truck
    generations:
      - years: 2007-2014
        body: [Extended Cab (2007-2013), Extended Cab Dually (2007-2013), Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - { name: Work Truck, body: Regular Cab }
          - { name: Work Truck, body: Regular Cab Dually, drive: [2WD (2011-2014), 4WD] }
          - SLE-1 (2007-2008)
          - { name: SLE-1 (2007-2008), body: Regular Cab }
          - { name: SLE-1 (2007-2008), body: Regular Cab Dually, drive: 4WD }
          - SLE (2009-2014)
          - { name: SLE (2009-2014), body: Regular Cab }
          - { name: SLE (2009-2014), body: Regular Cab Dually, drive: [2WD (2011-2014), 4WD] }
          - SLE-2 (2007-2008)
          - SLT
          - { name: Denali (2011-2014), body: [Crew Cab, Crew Cab Dually] }
      - years: 2015-2019
        body: [Regular Cab (2015-2018), Regular Cab Dually (2015-2018), Double Cab (2015-2018), Double Cab Dually (2015-2018), Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Base
          - SLE
          - { name: SLT, body: [Double Cab (2015-2018), Double Cab Dually (2015-2018), Crew Cab, Crew Cab Dually] }
          - { name: Denali, body: [Crew Cab, Crew Cab Dually] }
      - years: 2020-2027
        body: [Regular Cab, Regular Cab Dually, Double Cab, Double Cab Dually, Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.6L V8, 6.6L V8 Turbo Diesel]
        series:
          - Base (2020-2021)
          - Pro (2022-2027)
          - SLE
          - { name: SLT, body: [Crew Cab, Crew Cab Dually] }
          - { name: AT4, body: Crew Cab, drive: 4WD }
          - { name: Denali, body: [Crew Cab, Crew Cab Dually], drive: 4WD }
          - { name: Denali Ultimate (2024-2027), body: [Crew Cab, Crew Cab Dually], drive: 4WD, engine: 6.6L V8 Turbo Diesel }
  - model: Sierra EV
    class: truck
    generations:
      - years: 2024-2027
        body: Crew Cab
        drive: 4WD
        engine: Electric
        series:
          - Elevation (2026-2027)
          - Denali (2025-2027)
          - AT4 (2026-2027)
          - Denali Edition 1 (2024)
