make: GMC
models:
  - model: Rally 1500
    class: truck
    generations:
      - years: 1981-1993
        body: Passenger Van
        drive: RWD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1993), 5.0L V8]
        series:
          - Base
          - Custom (1981-1988)
          - STX (1981-1992)
  - model: Rally 2500
    class: truck
    generations:
      - years: 1981-1995
        body: Passenger Van
        drive: RWD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995), 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1983-1993), 6.5L V8 Diesel (1994-1995)]
        series:
          - Base
          - Custom (1981-1988)
          - STX
  - model: Rally 3500
    class: truck
    generations:
      - years: 1981-1996
        body: [Passenger Van, Extended Passenger Van (1990-1996)]
        drive: RWD
        engine: [5.7L V8, 6.2L V8 Diesel (1983-1993), 6.5L V8 Diesel (1994-1996), 7.4L V8 (1988-1996)]
        series:
          - Base
          - Custom (1981-1988)
          - STX
  - model: Safari
    class: suv
    generations:
      - years: 1985-1994
        body: [Minivan, Extended Minivan (1990-1994)]
        drive: [RWD, AWD (1990-1994)]
        engine: 4.3L V6
        series:
          - { name: Base, body: [Cargo Minivan, Extended Cargo Minivan (1990-1994)] }
          - { name: Base (1985-1990), body: Cargo Minivan, drive: RWD, engine: 2.5L I4 }
          - SL (1985-1987)
          - { name: SL (1985-1986), engine: 2.5L I4 }
          - SLX
          - { name: SLX (1985-1986), engine: 2.5L I4 }
          - SLE
          - SLT (1987-1994)
      - years: 1995-2005
        body: Minivan
        drive: [RWD, AWD]
        engine: 4.3L V6
        series:
          - { name: Base, body: [Cargo Minivan, Minivan (2003-2005)] }
          - SLX (1995-1998)
          - SL (1999-2000)
          - SLE
          - SLT
  - model: Savana 1500
    class: truck
    generations:
      - years: 1996-2002
        body: Passenger Van
        drive: RWD
        engine: [4.3L V6, 5.0L V8, 5.7L V8]
        series:
          - { name: Base, body: [Cargo Van, Passenger Van] }
          - SLE
          - { name: SLT (2001-2002), engine: 5.7L V8 }
      - years: 2003-2014
        body: Passenger Van
        drive: [RWD, AWD]
        engine: 5.3L V8
        series:
          - { name: Base, body: [Cargo Van, Passenger Van (2003-2005)] }
          - { name: Base, body: [Cargo Van, Passenger Van (2003-2005)], drive: RWD, engine: 4.3L V6 }
          - SLE (2003-2005)
          - { name: SLE (2003-2005), drive: RWD, engine: 4.3L V6 }
          - LS (2006-2014)
          - { name: LS (2006), drive: RWD, engine: 4.3L V6 }
          - LT (2006-2014)
  - model: Savana 2500
    class: truck
    generations:
      - years: 1996-2002
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [5.7L V8, 6.5L V8 Turbo Diesel]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van], engine: [4.3L V6, 5.0L V8, 5.7L V8, 6.5L V8 Turbo Diesel] }
          - Base
          - SLE
      - years: 2003-2027
        body: Passenger Van
        drive: RWD
        engine: [4.3L V6 (2018-2027), 4.8L V8 (2010-2017), 6.0L V8 (2003-2020), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022)]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van], engine: [4.3L V6 (2003-2005), 4.3L V6 (2018-2027), 4.8L V8 (2003-2017), 5.3L V8 (2003-2007), 6.0L V8 (2003-2020), 6.0L V8 CNG (2003-2004), 6.0L V8 CNG (2011-2016), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022), 6.6L V8 Turbo Diesel (2006-2016)] }
          - Base (2003-2005)
          - SLE (2003-2005)
          - LS (2006-2027)
          - LT (2006-2027)
  - model: Savana 3500
    class: truck
    generations:
      - years: 1996-2002
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8 (1996-2000), 8.1L V8 (2001-2002)]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van, Passenger Van, Extended Passenger Van] }
          - SLE
      - years: 2003-2027
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [4.3L V6 (2018-2027), 4.8L V8 (2012-2017), 6.0L V8 (2003-2020), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022), 6.6L V8 Turbo Diesel (2010-2015)]
        series:
          - { name: Base, body: [Cargo Van, Extended Cargo Van], engine: [4.3L V6 (2018-2027), 4.8L V8 (2008-2017), 6.0L V8 (2003-2020), 6.0L V8 CNG (2011-2016), 6.6L V8 (2021-2027), 2.8L I4 Turbo Diesel (2017-2022), 6.6L V8 Turbo Diesel (2006-2016)] }
          - Base (2003-2005)
          - SLE (2003-2005)
          - LS (2006-2027)
          - LT (2006-2027)
  - model: Vandura 1500
    class: truck
    generations:
      - years: 1981-1995
        body: Cargo Van
        drive: RWD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995), 5.0L V8]
  - model: Vandura 2500
    class: truck
    generations:
      - years: 1981-1995
        body: Cargo Van
        drive: RWD
        engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995), 5.0L V8, 5.7L V8, 6.2L V8 Diesel (1983-1993), 6.5L V8 Diesel (1994-1995)]
  - model: Vandura 3500
    class: truck
    generations:
      - years: 1981-1996
        body: [Cargo Van, Extended Cargo Van (1990-1996)]
        drive: RWD
        engine: [5.7L V8, 6.2L V8 Diesel (1983-1993), 6.5L V8 Diesel (1994-1996), 7.4L V8 (1988-1996)]
        series:
          - Base
          - { name: Base (1981-1995), body: Cargo Van, engine: [4.1L I6 (1981-1984), 4.3L V6 (1985-1995)] }
