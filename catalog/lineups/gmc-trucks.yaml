make: GMC
models:
  - model: C1500
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 2WD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1986), 5.0L V8, 5.7L V8 Diesel (1981), 6.2L V8 Diesel (1982-1986)]
        series:
          - Base
          - Sierra Grande (1981)
          - High Sierra
          - Sierra Classic
  - model: C2500
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 2WD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1986), 4.8L I6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8]
        series:
          - Base
          - { name: Base, body: Crew Cab, engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - Sierra Grande (1981)
          - High Sierra
          - { name: High Sierra, body: Crew Cab, engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - Sierra Classic
          - { name: Sierra Classic, body: Crew Cab, engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
  - model: C3500
    class: truck
    generations:
      - years: 1981-1986
        body: [Regular Cab, Regular Cab Dually, Crew Cab, Crew Cab Dually]
        drive: 2WD
        engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8]
        series:
          - Base
          - High Sierra
          - Sierra Classic
  - model: K1500
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 4WD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1986), 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)]
        series:
          - Base
          - Sierra Grande (1981)
          - High Sierra
          - Sierra Classic
  - model: K2500
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 4WD
        engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986)]
        series:
          - Base
          - Sierra Grande (1981)
          - High Sierra
          - Sierra Classic
  - model: K3500
    class: truck
    generations:
      - years: 1981-1986
        body: [Regular Cab, Regular Cab Dually, Crew Cab, Crew Cab Dually]
        drive: 4WD
        engine: [4.8L I6, 5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8]
        series:
          - Base
          - High Sierra
          - Sierra Classic
  - model: R1500
    class: truck
    generations:
      - years: 1987
        body: Regular Cab
        drive: 2WD
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel]
        series:
          - Base
          - High Sierra
          - Sierra Classic
  - model: R2500
    class: truck
    generations:
      - years: 1987-1989
        body: Crew Cab
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Base
          - { name: Base (1987), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - High Sierra (1987)
          - { name: High Sierra (1987), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - Sierra Classic (1987)
          - { name: Sierra Classic (1987), body: Regular Cab, engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - SLX (1988-1989)
          - SLE (1988-1989)
  - model: R3500
    class: truck
    generations:
      - years: 1987-1991
        body: [Regular Cab (1987), Regular Cab Dually (1987), Crew Cab, Crew Cab Dually]
        drive: 2WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Base
          - High Sierra (1987)
          - Sierra Classic (1987)
          - SLX (1988-1989)
          - SLE (1988-1991)
  - model: V1500
    class: truck
    generations:
      - years: 1987
        body: Regular Cab
        drive: 4WD
        engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.2L V8 Diesel]
        series:
          - Base
          - High Sierra
          - Sierra Classic
  - model: V2500
    class: truck
    generations:
      - years: 1987
        body: Regular Cab
        drive: 4WD
        engine: [5.7L V8, 6.2L V8 Diesel]
        series:
          - Base
          - High Sierra
          - Sierra Classic
  - model: V3500
    class: truck
    generations:
      - years: 1987-1991
        body: [Regular Cab (1987), Regular Cab Dually (1987), Crew Cab, Crew Cab Dually]
        drive: 4WD
        engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8]
        series:
          - Base
          - High Sierra (1987)
          - Sierra Classic (1987)
          - SLX (1988-1989)
          - SLE (1988-1991)
  - model: Caballero
    class: truck
    generations:
      - years: 1981-1987
        body: 2D Pickup
        drive: 2WD
        engine: [3.8L V6 (1981-1984), 4.3L V6 (1985-1987), 4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel (1983-1984)]
        series:
          - Base
          - Amarillo
          - Diablo
  - model: Canyon
    class: truck
    generations:
      - years: 2004-2012
        body: [Regular Cab, Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [2.8L I4 (2004-2006), 2.9L I4 (2007-2012), 3.5L I5 (2004-2006), 3.7L I5 (2007-2012)]
        series:
          - { name: Work Truck (2006-2012), body: [Regular Cab, Extended Cab] }
          - { name: SL (2004-2008), body: [Regular Cab, Extended Cab] }
          - { name: SLE (2004-2008), body: [Regular Cab, Extended Cab] }
          - { name: SLE (2004-2008), body: Crew Cab, drive: 2WD }
          - { name: SLE (2004-2008), body: Crew Cab, drive: 4WD, engine: [2.8L I4 (2004-2006), 3.5L I5 (2004-2006), 3.7L I5 (2007-2008)] }
          - { name: SLE-1 (2009-2012), body: [Regular Cab, Extended Cab] }
          - { name: SLE-1 (2009-2012), body: Crew Cab, drive: 2WD }
          - { name: SLE-1 (2009-2012), body: Crew Cab, drive: 4WD, engine: 3.7L I5 }
          - { name: SLE Z71 (2004-2008), body: [Regular Cab, Extended Cab] }
          - { name: SLE Z71 (2004-2008), body: Crew Cab, engine: [3.5L I5 (2004-2006), 3.7L I5 (2007-2008)] }
          - { name: SLE-2 (2009-2012), body: [Extended Cab, Crew Cab], engine: [3.7L I5, 5.3L V8] }
          - { name: SLT (2006-2012), body: [Extended Cab (2009-2012), Crew Cab], engine: [3.5L I5 (2006), 3.7L I5 (2007-2012), 5.3L V8 (2009-2012)] }
      - years: 2015-2022
        body: [Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: 3.6L V6
        series:
          - { name: SL (2015-2020), body: Extended Cab, drive: 2WD, engine: 2.5L I4 }
          - Base (2015-2020)
          - { name: Base (2015-2020), body: Extended Cab, engine: 2.5L I4 }
          - { name: Base (2015-2020), body: Crew Cab, drive: 2WD, engine: 2.5L I4 }
          - Elevation Standard (2021-2022)
          - { name: Elevation Standard (2021-2022), body: Extended Cab, engine: 2.5L I4 }
          - { name: Elevation Standard (2021-2022), body: Crew Cab, drive: 2WD, engine: 2.5L I4 }
          - SLE (2015-2020)
          - { name: SLE (2015-2020), body: Extended Cab, engine: 2.5L I4 }
          - { name: SLE (2015-2020), body: Crew Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: SLE (2016-2020), body: Crew Cab, engine: 2.8L I4 Turbo Diesel }
          - Elevation (2021-2022)
          - { name: Elevation (2021-2022), body: Extended Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: Elevation (2021-2022), body: Crew Cab, engine: 2.8L I4 Turbo Diesel }
          - { name: SLT (2015-2020), body: [Extended Cab (2015-2017), Crew Cab] }
          - { name: SLT (2016-2020), body: Crew Cab, engine: 2.8L I4 Turbo Diesel }
          - { name: All Terrain (2015-2020), drive: 4WD }
          - { name: All Terrain (2018-2020), body: Crew Cab, drive: 4WD, engine: 2.8L I4 Turbo Diesel }
          - { name: AT4 (2021-2022), drive: 4WD }
          - { name: AT4 (2021-2022), body: Crew Cab, drive: 4WD, engine: 2.8L I4 Turbo Diesel }
          - { name: Denali (2017-2022), body: Crew Cab, engine: [3.6L V6, 2.8L I4 Turbo Diesel] }
      - years: 2023-2027
        body: Crew Cab
        drive: 4WD
        engine: 2.7L I4 Turbo
        series:
          - { name: Elevation, drive: [2WD, 4WD] }
          - AT4
          - Denali
          - AT4X
          - AT4X AEV Edition (2024-2027)
  - model: Hummer EV Pickup
    class: truck
    generations:
      - years: 2022-2027
        body: Crew Cab
        drive: 4WD
        engine: Electric
        series:
          - 2X (2024-2027)
          - 3X (2023-2027)
          - Edition 1 (2022-2023)
          - 3X Omega Edition (2024)
          - 3X Carbon Fiber Edition (2026)
  - model: S-15
    class: truck
    generations:
      - years: 1982-1990
        body: [Regular Cab, Extended Cab (1983-1990)]
        drive: [2WD, 4WD (1983-1990)]
        series:
          - { name: Special (1986-1990), body: Regular Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: Base, drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1990), 2.8L V6, 4.3L V6 (1988-1990)] }
          - { name: Base (1983-1990), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1988), 2.8L V6 (1983-1989), 4.3L V6 (1988-1990)] }
          - { name: Base (1982-1985), body: Regular Cab, drive: [2WD, 4WD (1983)], engine: 1.9L I4 }
          - { name: High Sierra, drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1990), 2.8L V6, 4.3L V6 (1988-1990)] }
          - { name: High Sierra (1983-1990), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1988), 2.8L V6 (1983-1989), 4.3L V6 (1988-1990)] }
          - { name: High Sierra (1982-1985), body: Regular Cab, drive: [2WD, 4WD (1983)], engine: 1.9L I4 }
          - { name: Sierra Classic, drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1990), 2.8L V6, 4.3L V6 (1988-1990)] }
          - { name: Sierra Classic (1983-1990), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1988), 2.8L V6 (1983-1989), 4.3L V6 (1988-1990)] }
          - { name: Sierra Classic (1982-1985), body: Regular Cab, drive: [2WD, 4WD (1983)], engine: 1.9L I4 }
          - { name: Gypsy (1982-1987), drive: 2WD, engine: [2.0L I4 (1983-1984), 2.2L I4 Diesel (1984-1985), 2.5L I4 (1985-1987), 2.8L V6] }
          - { name: Gypsy (1983-1987), drive: 4WD, engine: [2.0L I4 (1983-1984), 2.5L I4 (1985-1987), 2.8L V6] }
  - model: Sonoma
    class: truck
    generations:
      - years: 1991-1993
        body: [Regular Cab, Extended Cab]
        drive: [2WD, 4WD]
        engine: 4.3L V6
        series:
          - { name: Special, body: Regular Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: Special (1992-1993), body: Regular Cab, drive: 4WD }
          - Base
          - { name: Base, drive: 2WD, engine: [2.5L I4, 2.8L V6] }
          - SLE
          - { name: SLE, drive: 2WD, engine: [2.5L I4, 2.8L V6] }
          - { name: GT (1992), body: Regular Cab, drive: 2WD }
      - years: 1994-2004
        body: [Regular Cab, Extended Cab]
        drive: 2WD
        engine: [2.2L I4, 4.3L V6]
        series:
          - { name: SL (1994-2003), body: [Regular Cab, Extended Cab (2001-2003)] }
          - { name: SL (1994-2003), body: [Regular Cab (1994-2000), Extended Cab (2001-2003)], drive: 4WD, engine: 4.3L V6 }
          - SLS (1994-2003)
          - { name: SLS, body: [Regular Cab (1994-2000), Extended Cab (1994-2003), Crew Cab (2001-2004)], drive: 4WD, engine: 4.3L V6 }
          - { name: SLE (1994-2001), body: [Regular Cab (1994-1996), Extended Cab] }
          - { name: SLE (1994-2001), body: [Regular Cab (1994-1996), Extended Cab], drive: 4WD, engine: 4.3L V6 }
          - { name: Highrider (1994-1998), body: [Regular Cab, Extended Cab (1995-1998)], drive: 4WD, engine: 4.3L V6 }
          - { name: ZR2 (1999-2003), body: Extended Cab, drive: 4WD, engine: 4.3L V6 }
          - { name: ZR5 (2002-2004), body: Crew Cab, drive: 4WD, engine: 4.3L V6 }
  - model: Syclone
    class: truck
    generations:
      - years: 1991
        body: Regular Cab
        drive: AWD
        engine: 4.3L V6 Turbo
