make: Chevrolet
models:
  - model: Silverado 1500
    class: truck
    generations:
      - years: 1999-2006
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: [4.8L V8, 5.3L V8]
        series:
          - Work Truck (2002-2006)
          - { name: Work Truck (2002-2006), body: Regular Cab, engine: 4.3L V6 }
          - { name: Work Truck (2002-2006), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - Base (1999-2005)
          - { name: Base (1999-2005), body: Regular Cab, engine: 4.3L V6 }
          - { name: Base (1999-2005), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - LS (1999-2005)
          - { name: LS (1999-2002), body: Regular Cab, engine: 4.3L V6 }
          - { name: LS (2006), body: Regular Cab, engine: 4.3L V6 }
          - { name: LS (2006), body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: LS (2004-2005), body: Crew Cab, engine: 5.3L V8 }
          - { name: LS (2006), body: [Regular Cab, Extended Cab, Crew Cab] }
          - { name: LS (2004-2005), body: Extended Cab, drive: [2WD, 4WD (2005)], engine: 6.0L V8 }
          - { name: Z71 (1999-2005), drive: 4WD }
          - { name: Z71 (2004-2005), body: Crew Cab, drive: 4WD, engine: 5.3L V8 }
          - { name: LT (1999-2005), body: [Extended Cab, Crew Cab (2004-2005)], engine: 5.3L V8 }
          - { name: LT (2004-2005), body: Extended Cab, drive: [2WD, 4WD (2005)], engine: 6.0L V8 }
          - LT1 (2006)
          - { name: LT1 (2006), body: Crew Cab, engine: 5.3L V8 }
          - { name: LT1 (2006), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: LT2 (2006), body: [Extended Cab, Crew Cab], engine: 5.3L V8 }
          - { name: LT2 (2006), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: LT3 (2006), body: [Extended Cab, Crew Cab], engine: 5.3L V8 }
          - { name: LT3 (2006), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: Hybrid (2004-2006), body: Extended Cab, engine: 5.3L V8 Hybrid }
          - { name: SS (2003-2006), body: Extended Cab, drive: [2WD (2005-2006), AWD (2003-2005)], engine: 6.0L V8 }
          - { name: Intimidator SS (2006), body: Extended Cab, drive: 2WD, engine: 6.0L V8 }
      - years: 2007-2013
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [4.8L V8, 5.3L V8]
        series:
          - { name: Work Truck, body: Regular Cab, engine: [4.3L V6, 4.8L V8, 5.3L V8] }
          - { name: Work Truck, body: Extended Cab }
          - { name: Work Truck, body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: Work Truck, body: Crew Cab, engine: [4.8L V8, 5.3L V8 (2007-2009)] }
          - { name: LS, body: [Extended Cab (2008-2013), Crew Cab], engine: 4.8L V8 }
          - { name: LS (2010-2013), body: Extended Cab, engine: 5.3L V8 }
          - LT1 (2007-2008)
          - { name: LT1 (2007-2008), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - LT (2009-2013)
          - { name: LT (2009), body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: LT (2009-2013), body: [Extended Cab (2010-2013), Crew Cab], engine: 6.2L V8 }
          - { name: LT2 (2007-2008), body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8] }
          - { name: XFE (2009-2013), body: Crew Cab, drive: 2WD, engine: 5.3L V8 }
          - { name: LTZ, body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - { name: LTZ (2009-2013), body: [Extended Cab (2010-2013), Crew Cab], engine: 6.2L V8 }
          - { name: Hybrid (2009-2013), body: Crew Cab, engine: 6.0L V8 Hybrid }
      - years: 2014-2018
        body: [Regular Cab, Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [4.3L V6, 5.3L V8]
        series:
          - Work Truck
          - Work Truck 2WT (2014)
          - LS (2015-2018)
          - { name: Custom (2016-2018), body: [Double Cab, Crew Cab (2017-2018)] }
          - LT
          - { name: LT (2016-2018), body: Crew Cab, drive: 2WD, engine: 5.3L V8 Hybrid }
          - { name: LT Z71, drive: [2WD (2014), 4WD] }
          - { name: LTZ, body: [Double Cab, Crew Cab], engine: [5.3L V8, 6.2L V8] }
          - { name: LTZ (2018), body: Crew Cab, drive: 4WD, engine: 5.3L V8 Hybrid }
          - { name: LTZ Z71, body: [Double Cab, Crew Cab], drive: [2WD (2014), 4WD], engine: [5.3L V8, 6.2L V8] }
          - { name: High Country, body: Crew Cab, engine: [5.3L V8, 6.2L V8] }
      - years: 2019-2027
        body: [Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        series:
          - { name: Work Truck, body: [Regular Cab, Double Cab, Crew Cab], engine: [4.3L V6 (2019-2021), 2.7L I4 Turbo (2020-2027), 5.3L V8] }
          - { name: Special Service, body: Crew Cab, drive: [2WD (2019-2022), 4WD], engine: 5.3L V8 }
          - { name: Police (2023-2027), body: Crew Cab, drive: 4WD, engine: 5.3L V8 }
          - { name: Custom, engine: [4.3L V6 (2019-2021), 2.7L I4 Turbo (2020-2027), 5.3L V8 (2019-2021)] }
          - { name: Custom Trail Boss, body: [Double Cab (2019-2022), Crew Cab], drive: 4WD, engine: [4.3L V6 (2019-2021), 2.7L I4 Turbo (2022-2027), 5.3L V8, 6.2L V8 (2020-2023), 3.0L I6 Turbo Diesel (2022-2027)] }
          - { name: LT, engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: RST, engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: RST (2020-2027), body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
          - { name: LT Trail Boss, body: Crew Cab, drive: 4WD, engine: [2.7L I4 Turbo (2022-2023), 5.3L V8, 6.2L V8 (2020-2027), 3.0L I6 Turbo Diesel (2022-2027)] }
          - { name: LTZ, body: [Double Cab (2019-2021), Crew Cab], engine: [5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: LTZ, body: [Double Cab (2019-2021), Crew Cab], drive: 4WD, engine: 6.2L V8 }
          - { name: High Country, body: Crew Cab, engine: [5.3L V8, 3.0L I6 Turbo Diesel (2020-2027)] }
          - { name: High Country, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
          - { name: ZR2 (2022-2027), body: Crew Cab, drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel (2024-2027)] }
          - { name: ZR2 Bison (2023-2027), body: Crew Cab, drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel (2024-2027)] }
  - model: Silverado 1500 Classic
    class: truck
    generations:
      - years: 2007
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: [4.8L V8, 5.3L V8]
        series:
          - Work Truck
          - { name: Work Truck, body: Regular Cab, engine: 4.3L V6 }
          - { name: Work Truck, body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: LS, body: Regular Cab, engine: 4.3L V6 }
          - { name: LS, body: Extended Cab, drive: 2WD, engine: 4.3L V6 }
          - { name: LS, body: [Regular Cab, Extended Cab, Crew Cab] }
          - LT1
          - { name: LT1, body: Crew Cab, engine: 5.3L V8 }
          - { name: LT1, body: [Extended Cab, Crew Cab], engine: 6.0L V8 }
          - { name: LT2, body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8] }
          - { name: LT3, body: [Extended Cab, Crew Cab], engine: [5.3L V8, 6.0L V8] }
          - { name: Hybrid, body: Extended Cab, engine: 5.3L V8 Hybrid }
          - { name: SS, body: Extended Cab, drive: 2WD, engine: 6.0L V8 }
  - model: Silverado 1500 LD
    class: truck
    generations:
      - years: 2019
        body: Double Cab
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - Work Truck
          - Custom
          - LT
  - model: Silverado 1500 Limited
    class: truck
    generations:
      - years: 2022
        body: [Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [2.7L I4 Turbo, 5.3L V8]
        series:
          - { name: Work Truck, body: [Regular Cab, Double Cab, Crew Cab] }
          - Custom
          - { name: Custom Trail Boss, drive: 4WD, engine: [2.7L I4 Turbo, 5.3L V8, 6.2L V8] }
          - { name: LT, engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: RST, engine: [2.7L I4 Turbo, 5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: RST, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
          - { name: LT Trail Boss, body: Crew Cab, drive: 4WD, engine: [5.3L V8, 6.2L V8] }
          - { name: LTZ, body: Crew Cab, engine: [5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: LTZ, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
          - { name: High Country, body: Crew Cab, engine: [5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: High Country, body: Crew Cab, drive: 4WD, engine: 6.2L V8 }
  - model: Silverado 1500HD
    class: truck
    generations:
      - years: 2001-2003
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - LS
          - LT
      - years: 2005-2006
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - LS (2005)
          - LT (2005)
          - LT1 (2006)
          - LT2 (2006)
          - LT3 (2006)
  - model: Silverado 1500HD Classic
    class: truck
    generations:
      - years: 2007
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - LT1
          - LT2
          - LT3
  - model: Silverado 2500
    class: truck
    generations:
      - years: 1999-2004
        body: Extended Cab
        drive: [2WD, 4WD]
        engine: 6.0L V8
        series:
          - { name: Work Truck (2003-2004), body: Regular Cab, drive: 2WD }
          - { name: Work Truck (2003-2004), drive: 4WD }
          - { name: Base, body: Regular Cab, drive: [2WD, 4WD (1999-2000)] }
          - { name: Base (1999-2000), body: [Regular Cab, Extended Cab], drive: 2WD, engine: 5.3L V8 }
          - { name: Base, drive: [2WD (1999-2000), 4WD] }
          - { name: LS, body: Regular Cab, drive: [2WD, 4WD (1999-2000)] }
          - { name: LS (1999-2000), body: [Regular Cab, Extended Cab], drive: 2WD, engine: 5.3L V8 }
          - { name: LS, drive: [2WD (1999-2000), 4WD] }
          - { name: LS (2004), body: Crew Cab }
          - { name: LT, drive: [2WD (1999-2000), 4WD] }
          - { name: LT (1999-2000), drive: 2WD, engine: 5.3L V8 }
          - { name: LT (2004), body: Crew Cab }
  - model: Silverado 2500HD
    class: truck
    generations:
      - years: 2001-2006
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - { name: Work Truck (2003-2006), body: [Regular Cab, Extended Cab, Crew Cab (2005-2006)] }
          - Base (2001-2005)
          - LS
          - { name: LT (2001-2005), body: [Extended Cab, Crew Cab] }
          - LT1 (2006)
          - { name: LT2 (2006), body: [Extended Cab, Crew Cab] }
          - { name: LT3 (2006), body: [Extended Cab, Crew Cab] }
      - years: 2007-2014
        body: [Regular Cab, Extended Cab (2007-2013), Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - LT1 (2007-2008)
          - LT (2009-2014)
          - { name: LT2 (2007-2008), body: [Extended Cab, Crew Cab] }
          - { name: LTZ, body: [Extended Cab (2007-2013), Crew Cab] }
      - years: 2015-2019
        body: [Regular Cab (2015-2018), Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck (2015-2018)
          - { name: Work Truck (2019), body: Crew Cab }
          - { name: Work Truck (2019), body: Double Cab, engine: 6.0L V8 }
          - LT (2015-2018)
          - { name: LT (2019), body: Crew Cab }
          - { name: LT (2019), body: Double Cab, engine: 6.0L V8 }
          - { name: LTZ, body: [Double Cab (2015-2018), Crew Cab] }
          - { name: High Country, body: Crew Cab }
      - years: 2020-2027
        body: [Regular Cab, Double Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.6L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - { name: Custom, body: [Double Cab, Crew Cab] }
          - LT
          - { name: LTZ, body: [Double Cab (2020-2023), Crew Cab] }
          - { name: ZR2 (2024-2027), body: Crew Cab, drive: 4WD }
          - { name: High Country, body: Crew Cab, drive: 4WD }
          - { name: ZR2 Bison (2024-2027), body: Crew Cab, drive: 4WD }
  - model: Silverado 2500HD Classic
    class: truck
    generations:
      - years: 2007
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - LS
          - LT1
          - { name: LT2, body: [Extended Cab, Crew Cab] }
          - { name: LT3, body: [Extended Cab, Crew Cab] }
  - model: Silverado 3500
    class: truck
    generations:
      - years: 2001-2006
        body: [Extended Cab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck (2004-2006)
          - { name: Work Truck (2004-2006), body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - Base (2001-2005)
          - { name: Base (2001-2005), body: [Regular Cab (2004-2005), Regular Cab Dually, Extended Cab (2004-2005), Crew Cab (2004-2005)], drive: 4WD }
          - LS
          - { name: LS, body: [Regular Cab (2004-2006), Regular Cab Dually, Extended Cab (2004-2006), Crew Cab (2004-2006)], drive: 4WD }
          - LT (2001-2005)
          - { name: LT (2004-2005), body: [Extended Cab, Crew Cab], drive: 4WD }
          - LT1 (2006)
          - { name: LT1 (2006), body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - LT2 (2006)
          - { name: LT2 (2006), body: [Extended Cab, Crew Cab], drive: 4WD }
          - LT3 (2006)
          - { name: LT3 (2006), body: [Extended Cab, Crew Cab], drive: 4WD }
  - model: Silverado 3500 Classic
    class: truck
    generations:
      - years: 2007
        body: [Extended Cab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 8.1L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - { name: Work Truck, body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - LS
          - { name: LS, body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - LT1
          - { name: LT1, body: [Regular Cab, Regular Cab Dually, Extended Cab, Crew Cab], drive: 4WD }
          - LT2
          - { name: LT2, body: [Extended Cab, Crew Cab], drive: 4WD }
          - LT3
          - { name: LT3, body: [Extended Cab, Crew Cab], drive: 4WD }
  - model: Silverado 3500HD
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
          - LT1 (2007-2008)
          - { name: LT1 (2007-2008), body: Regular Cab }
          - { name: LT1 (2007-2008), body: Regular Cab Dually, drive: 4WD }
          - LT (2009-2014)
          - { name: LT (2009-2014), body: Regular Cab }
          - { name: LT (2009-2014), body: Regular Cab Dually, drive: [2WD (2011-2014), 4WD] }
          - LT2 (2007-2008)
          - LTZ
      - years: 2015-2019
        body: [Regular Cab (2015-2018), Regular Cab Dually (2015-2018), Double Cab (2015-2018), Double Cab Dually (2015-2018), Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.0L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - LT
          - { name: LTZ, body: [Double Cab (2015-2018), Double Cab Dually (2015-2018), Crew Cab, Crew Cab Dually] }
          - { name: High Country, body: [Crew Cab, Crew Cab Dually] }
      - years: 2020-2027
        body: [Regular Cab, Regular Cab Dually, Double Cab, Double Cab Dually, Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.6L V8, 6.6L V8 Turbo Diesel]
        series:
          - Work Truck
          - LT
          - { name: LTZ, body: [Double Cab (2020-2023), Double Cab Dually (2020-2023), Crew Cab, Crew Cab Dually] }
          - { name: High Country, body: [Crew Cab, Crew Cab Dually], drive: 4WD }
  - model: Silverado EV
    class: truck
    generations:
      - years: 2024-2027
        body: Crew Cab
        drive: 4WD
        engine: Electric
        series:
          - Work Truck
          - LT (2025-2027)
          - Trail Boss (2026-2027)
          - RST (2025)
          - RST First Edition (2024)
