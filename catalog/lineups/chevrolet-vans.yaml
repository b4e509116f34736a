make: Chevrolet
models:
  - model: Astro
    class: suv
    generations:
      - years: 1985-1994
        body: [Minivan, Extended Minivan (1990-1994)]
        drive: [RWD, AWD (1990-1994)]
        engine: 4.3L V6
        series:
          - { name: Base, body: [Cargo Minivan, Extended Cargo Minivan (1990-1994)] }
          - { name: Base (1985-1990), body: Cargo Minivan, drive: RWD, engine: 2.5L I4 }
          - Base (1985-1987)
          - { name: Base (1985-1986), engine: 2.5L I4 }
          - CS
          - { name: CS (1985-1986), engine: 2.5L I4 }
          - CL
          - LT (1987-1994)
      - years: 1995-2005
        body: Minivan
        drive: [RWD, AWD]
        engine: 4.3L V6
        series:
          - { name: Base, body: [Cargo Minivan, Minivan (1996-2000), Minivan (2003-2005)] }
          - CS (1995)
          - CL (1995)
          - LS (1996-2005)
          - LT
  - model: BrightDrop 400
    class: truck
    generations:
      - years: 2025-2026
        body: Cargo Van
        drive: [FWD, AWD]
        engine: Electric
  - model: BrightDrop 600
    class: truck
    generations:
      - years: 2025-2026
        body: Cargo Van
        drive: [FWD, AWD]
        engine: Electric
  - model: City Express
    class: truck
    generations:
      - years: 2015-2018
        body: Cargo Van
        drive: FWD
        engine: 2.0L I4
        series:
          - LS
          - LT
  - model: Express 1500
    class: truck
    generations:
      - years: 1996-2002
        body: Passenger Van
        drive: RWD
        engine: [4.3L V6, 5.0L V8, 5.7L V8]
        series:
          - { name: Base, body: [Cargo Van, Passenger Van] }
          - LS
          - { name: LT (2001-2002), engine: 5.7L V8 }
      - years: 2003-2014
        body: Passenger Van
        drive: [RWD, AWD]
        engine: 5.3L V8
        series:
          - { name: Base, body: [Cargo Van, Passenger Van (2003-2005)] }
          - { name: Base, body: [Cargo Van, Passenger Van (2003-2005)], drive: RWD, engine: 4.3L V6 }
          - LS
          - { name: LS (2003-2006), drive: RWD, engine: 4.3L V6 }
          - LT (2006-2014)
  - model: Express 2500
    class: truck
    generations:
      - years: 1996-2002
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [5.7L V8, 6.5L V8 Turbo Diesel]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van], engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.5L V8 Turbo Diesel] }
          - Base
          - LS
      - years: 2003-2027
        body: Passenger Van
        drive: RWD
        engine: [4.3L V6 (2018-2027), 4.8L V8 (2010-2017), 6.0L V8 (2003-2020), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022)]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van], engine: [4.3L V6 (2003-2005), 4.3L V6 (2018-2027), 4.8L V8 (2003-2017), 5.3L V8 (2003-2007), 6.0L V8 (2003-2020), 6.0L V8 CNG (2003-2004), 6.0L V8 CNG (2011-2016), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022), 6.6L V8 Turbo Diesel (2006-2016)] }
          - Base (2003-2005)
          - LS
          - LT (2006-2027)
  - model: Express 3500
    class: truck
    generations:
      - years: 1996-2002
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8 (1996-2000), 8.1L V8 (2001-2002)]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van, Passenger Van, Extended Passenger Van] }
          - LS
      - years: 2003-2027
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [4.3L V6 (2018-2027), 4.8L V8 (2012-2017), 6.0L V8 (2003-2020), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022), 6.6L V8 Turbo Diesel (2010-2015)]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van], engine: [4.3L V6 (2018-2027), 4.8L V8 (2008-2017), 6.0L V8 (2003-2020), 6.0L V8 CNG (2011-2016), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022), 6.6L V8 Turbo Diesel (2006-2016)] }
          - Base (2003-2005)
          - LS
          - LT (2006-2027)
  - model: G10
    class: truck
    generations:
      - years: 1981-1995
        body: Passenger Van
        drive: RWD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995), 5.0L V8]
        series:
          - { name: Chevy Van, body: Cargo Van }
          - Sportvan (1981-1993)
          - Bonaventure (1981-1988)
          - Beauville (1981-1992)
  - model: G20
    class: truck
    generations:
      - years: 1981-1995
        body: Passenger Van
        drive: RWD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995), 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1983-1993), 6.5L V8 Diesel (1994-1995)]
        series:
          - { name: Chevy Van, body: Cargo Van }
          - Sportvan
          - Bonaventure (1981-1988)
          - Beauville
  - model: G30
    class: truck
    generations:
      - years: 1981-1996
        body: [Passenger Van, Extended Passenger Van (1990-1996)]
        drive: RWD
        engine: [5.7L V8, 6.2L V8 Diesel (1983-1993), 6.5L V8 Diesel (1994-1996), 7.4L V8 (1988-1996)]
        series:
          - { name: Chevy Van, body: [Cargo Van, Extended Cargo Van (1990-1996)] }
          - { name: Chevy Van (1981-1995), body: Cargo Van, engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995)] }
          - Sportvan
          - Bonaventure (1981-1988)
          - Beauville
  - model: Lumina APV
    class: suv
    generations:
      - years: 1990-1993
        body: Minivan
        drive: FWD
        engine: [3.1L V6, 3.8L V6 (1992-1993)]
        series:
          - { name: Base, body: Cargo Minivan, engine: 3.1L V6 }
          - Base
          - CL (1990-1992)
          - LS (1993)
  - model: Lumina Minivan
    class: suv
    generations:
      - years: 1994-1996
        body: Minivan
        drive: FWD
        engine: [3.1L V6 (1994-1995), 3.4L V6 (1996), 3.8L V6 (1994-1995)]
        series:
          - { name: Base, body: Cargo Minivan, engine: [3.1L V6 (1994-1995), 3.4L V6 (1996)] }
          - Base
          - LS (1994-1995)
  - model: Uplander
    class: suv
    generations:
      - years: 2005-2008
        body: Extended Minivan
        drive: FWD
        engine: [3.5L V6 (2005-2006), 3.9L V6 (2006-2008)]
        series:
          - { name: Base, body: [Extended Cargo Minivan, Extended Minivan (2005)] }
          - { name: LS, body: [Minivan (2006-2008), Extended Minivan] }
          - LT
          - { name: LT (2005-2006), drive: AWD, engine: 3.5L V6 }
  - model: Venture
    class: suv
    generations:
      - years: 1997-2005
        body: Extended Minivan
        drive: FWD
        engine: 3.4L V6
        series:
          - { name: Value (2000-2003), body: Minivan }
          - { name: Base (1997-2004), body: [Minivan (1997-1999), Minivan (2002-2004), Extended Minivan (1997-1999), Extended Minivan (2003), Extended Cargo Minivan (1998-2004)] }
          - { name: Plus (2000-2005), body: [Minivan (2000-2004), Extended Minivan] }
          - { name: LS, body: [Minivan (1997-2004), Extended Minivan] }
          - { name: LS (2002-2004), drive: AWD }
          - LT (1999-2005)
          - { name: LT (2002-2004), drive: AWD }
          - Warner Bros. (2000-2003)
          - { name: Warner Bros. (2002-2003), drive: AWD }
