make: Dodge
models:
  - model: Caravan
    class: suv
    generations:
      - years: 1984-1990
        body: Minivan
        drive: FWD
        engine: [2.2L I4 (1984-1987), 2.5L I4 (1987-1990), 2.6L I4 (1984-1987), 2.5L I4 Turbo (1989-1990), 3.0L V6 (1987-1990)]
        series:
          - { name: C/V (1989-1990), body: Cargo Minivan }
          - Base
          - SE
          - LE
          - { name: ES (1989-1990), engine: [2.5L I4 Turbo, 3.0L V6] }
      - years: 1991-1995
        body: Minivan
        drive: FWD
        engine: [3.0L V6, 3.3L V6]
        series:
          - { name: C/V, body: Cargo Minivan, engine: [2.5L I4, 3.0L V6, 3.3L V6] }
          - { name: Base, engine: [2.5L I4, 3.0L V6] }
          - { name: SE, engine: [2.5L I4 (1991-1993), 3.0L V6, 3.3L V6] }
          - { name: SE (1991-1993), drive: AWD, engine: 3.3L V6 }
          - { name: LE, engine: [2.5L I4 (1991-1992), 3.0L V6, 3.3L V6, 3.8L V6 (1994-1995)] }
          - { name: LE (1991-1993), drive: AWD, engine: 3.3L V6 }
          - { name: ES, engine: [3.0L V6, 3.3L V6, 3.8L V6 (1994-1995)] }
          - { name: ES (1991-1993), drive: AWD, engine: 3.3L V6 }
      - years: 1996-2000
        body: Minivan
        drive: FWD
        engine: [3.3L V6, 3.8L V6]
        series:
          - { name: Base, engine: [2.4L I4, 3.0L V6, 3.3L V6] }
          - { name: SE, engine: [2.4L I4 (1996-1997), 3.0L V6, 3.3L V6] }
          - { name: Sport, engine: [3.0L V6 (1996-1997), 3.3L V6, 3.8L V6 (1999-2000)] }
          - LE (1996-1999)
          - ES (1996-1997)
      - years: 2001-2007
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series:
          - { name: eC (2002), engine: 2.4L I4 }
          - { name: C/V (2003-2007), body: Cargo Minivan }
          - { name: SE, engine: [2.4L I4, 3.3L V6] }
          - Sport (2001-2003)
          - SXT (2003-2007)
  - model: Grand Caravan
    class: suv
    generations:
      - years: 1987-1995
        body: Minivan
        drive: FWD
        engine: [3.0L V6, 3.3L V6 (1990-1995)]
        series:
          - { name: C/V (1989-1995), body: Cargo Minivan }
          - Base (1992-1995)
          - { name: SE, engine: [2.5L I4 (1987-1989), 3.0L V6 (1987-1990), 3.3L V6 (1990-1995)] }
          - { name: SE (1991-1995), drive: AWD, engine: 3.3L V6 }
          - { name: LE, drive: [FWD, AWD (1991-1995)], engine: [2.5L I4 (1987), 3.0L V6 (1987-1990), 3.3L V6 (1990-1995), 3.8L V6 (1994-1995)] }
          - { name: ES (1992-1995), drive: [FWD, AWD], engine: [3.3L V6, 3.8L V6 (1994-1995)] }
      - years: 1996-2007
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series:
          - { name: C/V (2003-2007), body: Cargo Minivan }
          - { name: Base (1996-2000), engine: [2.4L I4 (1996-1997), 3.0L V6, 3.3L V6] }
          - { name: SE, engine: [2.4L I4 (1996-1997), 3.0L V6 (1996-1998), 3.3L V6, 3.8L V6 (1999-2000)] }
          - { name: SE (1997-1999), drive: AWD, engine: 3.8L V6 }
          - eL (2002-2003)
          - { name: Sport (1997-2003), engine: [3.3L V6, 3.8L V6 (1999-2003)] }
          - { name: Sport (2000-2003), drive: AWD, engine: 3.8L V6 }
          - { name: EX (2001-2004), engine: 3.8L V6 }
          - { name: SXT (2004-2007), drive: [FWD, AWD (2004)], engine: 3.8L V6 }
          - { name: LE (1996-2000), engine: [3.3L V6, 3.8L V6] }
          - { name: LE (1997-2000), drive: AWD, engine: 3.8L V6 }
          - { name: ES (1996-2003), engine: [3.3L V6 (1996-1998), 3.3L V6 (2001), 3.8L V6] }
          - { name: ES (1997-2003), drive: AWD, engine: 3.8L V6 }
      - years: 2008-2020
        body: Minivan
        drive: FWD
        engine: [3.3L V6 (2008-2010), 3.6L V6 (2011-2020)]
        series:
          - { name: C/V (2008-2011), body: Cargo Minivan }
          - American Value Package (2012-2016)
          - SE (2008-2010)
          - Express (2011)
          - SE (2012-2020)
          - { name: Hero (2010), engine: [3.3L V6, 3.8L V6] }
          - SE 30th Anniversary (2014)
          - SE Plus (2015-2020)
          - SE 35th Anniversary (2019)
          - Mainstreet (2011)
          - { name: SXT (2008-2010), engine: [3.8L V6, 4.0L V6] }
          - SXT (2012-2020)
          - SXT 30th Anniversary (2014)
          - SXT Plus (2015-2016)
          - SXT 35th Anniversary (2019)
          - { name: Crew (2010-2013), engine: [4.0L V6 (2010), 3.6L V6 (2011-2013)] }
          - R/T (2011-2016)
          - GT (2017-2020)
  - model: Mini Ram Van
    class: suv
    generations:
      - years: 1984-1988
        body: Cargo Minivan
        drive: FWD
        engine: [2.2L I4 (1984-1987), 2.5L I4 (1987-1988), 2.6L I4 (1984-1987), 3.0L V6 (1987-1988)]
        series:
          - Base
          - { name: Base (1988), body: Extended Cargo Minivan }
          - Royal
  - model: Ram Van B150
    class: truck
    generations:
      - years: 1981-1994
        body: Cargo Van
        drive: RWD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1988-1994), 5.2L V8]
  - model: Ram Van B250
    class: truck
    generations:
      - years: 1981-1994
        body: [Cargo Van, Extended Cargo Van]
        drive: RWD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1988-1994), 5.2L V8, 5.9L V8 (1984-1994)]
  - model: Ram Van B350
    class: truck
    generations:
      - years: 1981-1994
        body: [Cargo Van, Extended Cargo Van]
        drive: RWD
        engine: [5.2L V8, 5.9L V8]
  - model: Ram Van 1500
    class: truck
    generations:
      - years: 1995-2003
        body: [Cargo Van, Extended Cargo Van (1998-2003)]
        drive: RWD
        engine: [3.9L V6, 5.2L V8, 5.9L V8 (1998-2003)]
        series:
          - Base
          - { name: Conversion (1998-2003), body: Passenger Van }
  - model: Ram Van 2500
    class: truck
    generations:
      - years: 1995-2003
        body: [Cargo Van, Extended Cargo Van]
        drive: RWD
        engine: [3.9L V6 (1995-1997), 5.2L V8, 5.2L V8 CNG (1999-2003), 5.9L V8]
        series:
          - Base
          - { name: Conversion (1995-1997), body: Passenger Van }
  - model: Ram Van 3500
    class: truck
    generations:
      - years: 1995-2003
        body: [Cargo Van, Extended Cargo Van]
        drive: RWD
        engine: [5.2L V8, 5.2L V8 CNG (1999-2003), 5.9L V8]
  - model: Ram Wagon B150
    class: truck
    generations:
      - years: 1981-1994
        body: Passenger Van
        drive: RWD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1988-1994), 5.2L V8]
        series: [Custom (1981-1986), Base (1987-1994), Royal (1981-1986), Royal SE (1981-1986), LE (1987-1994)]
  - model: Ram Wagon B250
    class: truck
    generations:
      - years: 1981-1994
        body: Passenger Van
        drive: RWD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1988-1994), 5.2L V8, 5.9L V8 (1984-1994)]
        series: [Custom (1981-1986), Base (1987-1994), Royal (1981-1986), Royal SE (1981-1986), LE (1987-1994)]
      - years: 1981-1994
        body: Extended Passenger Van
        drive: RWD
        engine: [5.2L V8, 5.9L V8 (1984-1994)]
        series: [Custom (1981-1986), Base (1987-1994), Royal (1981-1986), Royal SE (1981-1986), LE (1987-1994)]
  - model: Ram Wagon B350
    class: truck
    generations:
      - years: 1981-1994
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [5.2L V8, 5.9L V8]
        series: [Custom (1981-1986), Base (1987-1994), Royal (1981-1986), Royal SE (1981-1986), LE (1987-1994)]
  - model: Ram Wagon 1500
    class: truck
    generations:
      - years: 1995-2002
        body: Passenger Van
        drive: RWD
        engine: [3.9L V6, 5.2L V8]
        series: [Base, SLT (1995-1997), Premium (1998-2002)]
  - model: Ram Wagon 2500
    class: truck
    generations:
      - years: 1995-2002
        body: Passenger Van
        drive: RWD
        engine: [3.9L V6 (1995-1997), 5.2L V8, 5.9L V8]
        series: [Base, SLT (1995-1997), Premium (1998-2002)]
  - model: Ram Wagon 3500
    class: truck
    generations:
      - years: 1995-2002
        body: [Passenger Van (1995-1997), Extended Passenger Van]
        drive: RWD
        engine: [5.2L V8, 5.9L V8]
        series: [Base, SLT (1995-1997), Premium (1998-2002)]
  - model: Sprinter 2500
    class: truck
    generations:
      - years: 2003-2009
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof (2007-2009), Passenger Van Low Roof, Passenger Van High Roof]
        drive: RWD
        engine: [2.7L I5 Turbo Diesel (2003-2006), 3.5L V6 (2007-2008), 3.0L V6 Turbo Diesel (2007-2009)]
  - model: Sprinter 3500
    class: truck
    generations:
      - years: 2003-2009
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof (2007-2009)]
        drive: RWD
        engine: [2.7L I5 Turbo Diesel (2003-2006), 3.0L V6 Turbo Diesel (2007-2009)]
