make: Chevrolet
models:
  - model: Avalanche
    class: truck
    generations:
      - years: 2002-2006
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - 1500 (2002-2004)
          - 1500 LS (2005-2006)
          - { name: 1500 Z66, drive: 2WD }
          - { name: 1500 Z71, drive: 4WD }
          - { name: 2500 (2002-2004), drive: [2WD (2002-2003), 4WD], engine: 8.1L V8 }
          - { name: 2500 LS (2005-2006), drive: 4WD, engine: 8.1L V8 }
          - 1500 LT (2005-2006)
          - { name: 1500 North Face (2002-2003), drive: 4WD }
          - { name: 2500 LT (2005-2006), drive: 4WD, engine: 8.1L V8 }
      - years: 2007-2013
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - LS (2007-2012)
          - { name: LT (2007-2012), engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - { name: LTZ (2007-2012), engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - LS Black Diamond (2013)
          - LT Black Diamond (2013)
          - LTZ Black Diamond (2013)
  - model: C10
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 2WD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1986), 5.0L V8, 5.7L V8 Diesel (1981), 6.2L V8 Diesel (1982-1986)]
        series:
          - Custom Deluxe
          - Scottsdale
          - Cheyenne (1981)
          - Silverado
  - model: C20
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 2WD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1986), 4.8L I6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8]
        series:
          - Custom Deluxe
          - { name: Custom Deluxe, body: Crew Cab, engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - Scottsdale
          - { name: Scottsdale, body: Crew Cab, engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - Cheyenne (1981)
          - Silverado
          - { name: Silverado, body: Crew Cab, engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
  - model: C30
    class: truck
    generations:
      - years: 1981-1986
        body: [Regular Cab, Regular Cab Dually, Crew Cab, Crew Cab Dually]
        drive: 2WD
        engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: K10
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 4WD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1986), 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)]
        series:
          - Custom Deluxe
          - Scottsdale
          - Cheyenne (1981)
          - Silverado
  - model: K20
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 4WD
        engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986)]
        series:
          - Custom Deluxe
          - Scottsdale
          - Cheyenne (1981)
          - Silverado
  - model: K30
    class: truck
    generations:
      - years: 1981-1986
        body: [Regular Cab, Regular Cab Dually, Crew Cab, Crew Cab Dually]
        drive: 4WD
        engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: R10
    class: truck
    generations:
      - years: 1987
        body: Regular Cab
        drive: 2WD
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: R20
    class: truck
    generations:
      - years: 1987-1988
        body: Crew Cab
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Custom Deluxe
          - { name: Custom Deluxe (1987), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - Scottsdale
          - { name: Scottsdale (1987), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - Silverado
          - { name: Silverado (1987), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
  - model: R30
    class: truck
    generations:
      - years: 1987-1988
        body: [Regular Cab (1987), Regular Cab Dually (1987), Crew Cab, Crew Cab Dually]
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: R2500
    class: truck
    generations:
      - years: 1989
        body: Crew Cab
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Cheyenne
          - Scottsdale
          - Silverado
  - model: R3500
    class: truck
    generations:
      - years: 1989-1991
        body: [Crew Cab, Crew Cab Dually]
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Cheyenne
          - Scottsdale (1989)
          - Silverado
  - model: V10
    class: truck
    generations:
      - years: 1987
        body: Regular Cab
        drive: 4WD
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: V20
    class: truck
    generations:
      - years: 1987
        body: Regular Cab
        drive: 4WD
        engine: [5.7L V8, 6.2L V8 Diesel]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: V30
    class: truck
    generations:
      - years: 1987-1988
        body: [Regular Cab (1987), Regular Cab Dually (1987), Crew Cab, Crew Cab Dually]
        drive: 4WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Custom Deluxe
          - Scottsdale
          - Silverado
  - model: V3500
    class: truck
    generations:
      - years: 1989-1991
        body: [Crew Cab, Crew Cab Dually]
        drive: 4WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Cheyenne
          - Scottsdale (1989)
          - Silverado
  - model: C1500
    class: truck
    generations:
      - years: 1988-1999
        body: [Regular Cab, Extended Cab]
        drive: 2WD
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Diesel (1994-1995), 6.5L V8 Turbo Diesel (1994-1996)]
        series:
          - { name: Work Truck (1990-1998), body: Regular Cab, engine: 4.3L V6 }
          - Cheyenne (1988-1998)
          - Scottsdale (1988-1992)
          - Silverado (1988-1998)
          - { name: Sport (1989-1994), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8] }
          - { name: Indy Pace Truck (1993), body: Regular Cab, engine: 5.7L V8 }
          - { name: LS (1999), body: Extended Cab, engine: [5.0L V8, 5.7L V8] }
          - { name: 454 SS (1990-1993), body: Regular Cab, engine: 7.4L V8 }
  - model: K1500
    class: truck
    generations:
      - years: 1988-1999
        body: [Regular Cab, Extended Cab]
        drive: 4WD
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Diesel (1994-1995), 6.5L V8 Turbo Diesel (1994-1998)]
        series:
          - { name: Work Truck (1990-1998), body: Regular Cab, engine: 4.3L V6 }
          - Cheyenne (1988-1998)
          - Scottsdale (1988-1992)
          - Silverado (1988-1998)
          - { name: Sport (1989-1994), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8] }
          - { name: Silverado Z71 (1989-1998), engine: [5.0L V8, 5.7L V8] }
          - { name: LS (1999), body: Extended Cab, engine: [5.0L V8, 5.7L V8] }
          - { name: LS Z71 (1999), body: Extended Cab, engine: [5.0L V8, 5.7L V8] }
  - model: C2500
    class: truck
    generations:
      - years: 1988-2000
        body: [Regular Cab, Extended Cab]
        drive: 2WD
        engine: [5.0L V8 (1988-1998), 5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Diesel (1994-1995), 6.5L V8 Turbo Diesel (1992-2000), 7.4L V8 (1991-2000)]
        series:
          - Cheyenne (1988-1998)
          - { name: Cheyenne (1988-1995), engine: 4.3L V6 }
          - Scottsdale (1988-1992)
          - { name: Scottsdale (1988-1992), engine: 4.3L V6 }
          - Silverado (1988-1998)
          - { name: Silverado (1988-1995), engine: 4.3L V6 }
          - { name: Base (1999-2000), body: [Regular Cab, Extended Cab, Crew Cab] }
          - { name: LS (1999-2000), body: [Regular Cab, Extended Cab, Crew Cab] }
  - model: K2500
    class: truck
    generations:
      - years: 1988-2000
        body: [Regular Cab, Extended Cab]
        drive: 4WD
        engine: [4.3L V6 (1988-1995), 5.0L V8 (1988-1995), 5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Diesel (1994-1995), 6.5L V8 Turbo Diesel (1992-2000), 7.4L V8 (1991-2000)]
        series:
          - Cheyenne (1988-1998)
          - Scottsdale (1988-1992)
          - Silverado (1988-1998)
          - { name: Base (1999-2000), body: [Regular Cab, Extended Cab, Crew Cab] }
          - { name: LS (1999-2000), body: [Regular Cab, Extended Cab, Crew Cab] }
  - model: C3500
    class: truck
    generations:
      - years: 1988-2000
        body: [Regular Cab, Regular Cab Dually, Extended Cab (1988-1992), Extended Cab Dually, Crew Cab (1992-2000), Crew Cab Dually (1992-2000)]
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Turbo Diesel (1992-2000), 7.4L V8]
        series:
          - Cheyenne (1988-1998)
          - { name: Scottsdale (1988-1992), body: [Regular Cab, Regular Cab Dually, Extended Cab, Extended Cab Dually] }
          - Silverado (1988-1998)
          - Base (1999-2000)
          - LS (1999-2000)
  - model: K3500
    class: truck
    generations:
      - years: 1988-2000
        body: [Regular Cab, Regular Cab Dually, Extended Cab (1988-1992), Extended Cab Dually, Crew Cab (1992-2000), Crew Cab Dually (1992-2000)]
        drive: 4WD
        engine: [5.7L V8, 6.2L V8 Diesel (1988-1993), 6.5L V8 Turbo Diesel (1992-2000), 7.4L V8]
        series:
          - Cheyenne (1988-1998)
          - { name: Scottsdale (1988-1992), body: [Regular Cab, Regular Cab Dually, Extended Cab, Extended Cab Dually] }
          - Silverado (1988-1998)
          - Base (1999-2000)
          - LS (1999-2000)
  - model: Colorado
    class: truck
    generations:
      - years: 2004-2012
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [2.8L I4 (2004-2006), 2.9L I4 (2007-2012), 3.5L I5 (2004-2006), 3.7L I5 (2007-2012)]
        series:
          - { name: Work Truck (2006-2012), body: [Regular Cab, Extended Cab] }
          - { name: Base (2004-2005), body: [Regular Cab, Extended Cab] }
          - { name: LS (2004-2008), body: [Regular Cab, Extended Cab] }
          - { name: LS (2004-2005), body: Crew Cab, drive: 2WD }
          - { name: LS (2004-2005), body: Crew Cab, drive: 4WD }
          - { name: LT (2006-2012), body: [Regular Cab, Extended Cab] }
          - { name: LT (2006-2012), body: Crew Cab, drive: 2WD }
          - { name: LT (2006-2012), body: Crew Cab, drive: 4WD, engine: [2.8L I4 (2006), 3.5L I5 (2006), 3.7L I5 (2007-2012)] }
          - { name: ZQ8 (2004-2006), drive: 2WD }
          - { name: Z71 (2004-2008), body: [Regular Cab, Extended Cab] }
          - { name: Z71 (2004-2008), body: Crew Cab, engine: [3.5L I5 (2004-2006), 3.7L I5 (2007-2008)] }
          - { name: Z71 (2009-2012), body: [Extended Cab, Crew Cab], engine: [3.7L I5, 5.3L V8] }
          - { name: Xtreme (2005-2007), drive: 2WD }
          - { name: 2LT (2008-2012), body: [Extended Cab, Crew Cab], engine: [3.7L I5, 5.3L V8 (2009-2012)] }
          - { name: 3LT (2010-2012), body: Crew Cab, engine: [3.7L I5, 5.3L V8] }
      - years: 2015-2022
        body: [Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: 3.6L V6
        series:
          - { name: Base (2015-2020), body: Extended Cab, drive: 2WD, engine: 2.5L I4 }
          - Work Truck
          - { name: Work Truck, body: Extended Cab, engine: 2.5L I4 }
          - { name: Work Truck, body: Crew Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: Work Truck (2017-2020), body: Crew Cab, engine: 2.8L I4 Turbo Diesel }
          - { name: Work Truck (2017-2019), body: Extended Cab, engine: 2.8L I4 Turbo Diesel }
          - LT
          - { name: LT, body: Extended Cab, engine: 2.5L I4 }
          - { name: LT, body: Crew Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: LT (2016-2022), body: Crew Cab, engine: 2.8L I4 Turbo Diesel }
          - { name: LT (2017-2019), body: Extended Cab, engine: 2.8L I4 Turbo Diesel }
          - Z71
          - { name: Z71 (2015-2018), body: Extended Cab, engine: 2.5L I4 }
          - { name: Z71 (2016-2022), body: Crew Cab, engine: 2.8L I4 Turbo Diesel }
          - { name: ZR2 (2017-2022), drive: 4WD, engine: [3.6L V6, 2.8L I4 Turbo Diesel] }
          - { name: ZR2 Bison (2019-2022), drive: 4WD, engine: [3.6L V6, 2.8L I4 Turbo Diesel] }
      - years: 2023-2027
        body: Crew Cab
        drive: 4WD
        engine: 2.7L I4 Turbo
        series:
          - { name: Work Truck, drive: [2WD, 4WD] }
          - { name: LT, drive: [2WD, 4WD] }
          - Trail Boss
          - Z71
          - ZR2
          - ZR2 Bison (2024-2027)
  - model: El Camino
    class: truck
    generations:
      - years: 1981-1987
        body: 2D Pickup
        drive: 2WD
        engine: [3.8L V6 (1981-1984), 4.3L V6 (1985-1987), 4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel (1983-1984)]
        series:
          - Base
          - Conquista
          - Royal Knight (1981-1983)
          - SS
  - model: LUV
    class: truck
    generations:
      - years: 1981-1982
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: [1.8L I4, 2.2L I4 Diesel]
        series:
          - Base
          - Mikado
  - model: S-10
    class: truck
    generations:
      - years: 1982-1993
        body: [Regular Cab, Extended Cab (1983-1993)]
        drive: [2WD, 4WD (1983-1993)]
        series:
          - { name: EL (1985-1993), body: Regular Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: EL (1992-1993), body: Regular Cab, drive: 4WD, engine: 4.3L V6 }
          - { name: Base, drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1993), 2.8L V6, 4.3L V6 (1988-1993)] }
          - { name: Base (1983-1993), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1988), 2.8L V6 (1983-1989), 4.3L V6 (1988-1993)] }
          - { name: Base (1982-1985), body: Regular Cab, drive: [2WD, 4WD (1983)], engine: 1.9L I4 }
          - { name: Durango (1982-1990), drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1990), 2.8L V6, 4.3L V6 (1988-1990)] }
          - { name: Durango (1983-1990), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1988), 2.8L V6 (1983-1989), 4.3L V6 (1988-1990)] }
          - { name: Durango (1982-1985), body: Regular Cab, drive: [2WD, 4WD (1983)], engine: 1.9L I4 }
          - { name: Tahoe, drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1993), 2.8L V6, 4.3L V6 (1988-1993)] }
          - { name: Tahoe (1983-1993), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1988), 2.8L V6 (1983-1989), 4.3L V6 (1988-1993)] }
          - { name: Tahoe (1982-1985), body: Regular Cab, drive: [2WD, 4WD (1983)], engine: 1.9L I4 }
          - { name: Sport (1982-1987), drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1987), 2.8L V6] }
          - { name: Sport (1983-1987), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1987), 2.8L V6] }
          - { name: Cameo (1989-1991), body: Regular Cab, drive: 2WD, engine: [2.5L I4, 2.8L V6, 4.3L V6] }
          - { name: Baja (1989-1991), drive: 4WD, engine: 4.3L V6 }
      - years: 1994-2004
        body: [Regular Cab, Extended Cab]
        drive: 2WD
        engine: [2.2L I4, 4.3L V6]
        series:
          - { name: Base (1994-2003), body: [Regular Cab, Extended Cab (2001-2003)] }
          - { name: Base (1994-2003), body: [Regular Cab (1994-2000), Extended Cab (2001-2003)], drive: 4WD, engine: 4.3L V6 }
          - LS (1994-2003)
          - { name: LS, body: [Regular Cab (1994-2000), Extended Cab (1994-2003), Crew Cab (2001-2004)], drive: 4WD, engine: 4.3L V6 }
          - { name: SS (1994-1998), body: Regular Cab, engine: 4.3L V6 }
          - Xtreme (1999-2003)
          - { name: ZR2 (1994-2003), body: [Regular Cab (1994-1999), Extended Cab (1995-2003)], drive: 4WD, engine: 4.3L V6 }
          - { name: ZR5 (2002-2004), body: Crew Cab, drive: 4WD, engine: 4.3L V6 }
          - { name: EV (1997-1998), body: Regular Cab, drive: FWD, engine: Electric }
  - model: SSR
    class: truck
    generations:
      - years: 2003-2006
        body: 2D Pickup
        drive: 2WD
        engine: [5.3L V8 (2003-2004), 6.0L V8 (2005-2006)]
