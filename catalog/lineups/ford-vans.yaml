make: Ford
models:
  - model: Aerostar
    class: suv
    generations:
      - years: 1986-1989
        body: [Minivan, Extended Minivan (1989)]
        drive: RWD
        engine: [2.3L I4 (1986), 2.8L V6 (1986), 3.0L V6]
        series:
          - { name: Base, body: [Cargo Minivan, Extended Cargo Minivan (1989)], engine: [2.3L I4 (1986-1987), 2.8L V6 (1986), 3.0L V6] }
          - XL
          - XLT
          - Eddie Bauer (1988-1989)
      - years: 1990-1997
        body: [Minivan, Extended Minivan]
        drive: RWD
        engine: 3.0L V6
        series:
          - { name: Base, body: [Cargo Minivan, Extended Cargo Minivan (1990-1994)] }
          - { name: Base (1990-1994), body: [Cargo Minivan, Extended Cargo Minivan], drive: AWD, engine: 4.0L V6 }
          - XL (1990-1994)
          - { name: XL (1990-1994), body: Extended Minivan, engine: 4.0L V6 }
          - { name: XL (1990-1994), drive: AWD, engine: 4.0L V6 }
          - XLT
          - { name: XLT, body: Extended Minivan, drive: [RWD, AWD], engine: 4.0L V6 }
          - { name: XLT (1990-1994), body: Minivan, drive: AWD, engine: 4.0L V6 }
          - { name: Eddie Bauer (1990-1993), body: Minivan }
          - { name: Eddie Bauer (1990-1994), body: Extended Minivan, drive: [RWD, AWD], engine: 4.0L V6 }
          - { name: Eddie Bauer (1990-1993), body: Minivan, drive: AWD, engine: 4.0L V6 }
  - model: E-100
    class: truck
    generations:
      - years: 1981-1983
        drive: RWD
        engine: [4.9L I6, 5.0L V8]
        series:
          - { name: Econoline, body: [Cargo Van, Window Van] }
          - { name: Club Wagon, body: Passenger Van }
  - model: E-150
    class: truck
    generations:
      - years: 1981-1991
        body: Passenger Van
        drive: RWD
        engine: [4.9L I6, 5.0L V8, 5.8L V8]
        series:
          - { name: Econoline, body: [Cargo Van, Extended Cargo Van] }
          - { name: Econoline XL (1982-1991), body: [Cargo Van, Extended Cargo Van] }
          - Club Wagon
          - Club Wagon XL (1982-1991)
          - Club Wagon XLT (1982-1991)
          - Club Wagon Chateau (1981)
      - years: 1992-2014
        body: Passenger Van
        drive: RWD
        engine: [4.9L I6 (1992-1996), 5.0L V8 (1992-1996), 5.8L V8 (1992-1996), 4.2L V6 (1997-2003), 4.6L V8 (1997-2014), 5.4L V8 (1997-2014)]
        series:
          - { name: Econoline (1992-2006), body: Cargo Van }
          - { name: Econoline XL (1992-1996), body: Cargo Van }
          - { name: Econoline Commercial (2007-2014), body: [Cargo Van, Extended Cargo Van] }
          - { name: Econoline Recreational (1997-2014), body: [Cargo Van, Extended Cargo Van (2007-2014)] }
          - Club Wagon Custom (1992-1993)
          - Club Wagon XL (1994-1998)
          - Club Wagon XLT (1992-1998)
          - Club Wagon Chateau (1992-1998)
          - XL (1999-2014)
          - XLT (1999-2014)
          - Chateau (1999-2007)
          - { name: Traveler (2001-2002), engine: [4.6L V8, 5.4L V8] }
  - model: E-250
    class: truck
    generations:
      - years: 1981-1991
        body: [Passenger Van, Extended Passenger Van (1981-1982)]
        drive: RWD
        engine: [4.9L I6, 5.8L V8, 6.6L V8 (1981-1982), 7.5L V8, 6.9L V8 Diesel (1983-1987), 7.3L V8 Diesel (1988-1991)]
        series:
          - { name: Econoline, body: [Cargo Van, Extended Cargo Van], engine: [4.9L I6, 5.0L V8, 5.8L V8, 6.6L V8 (1981-1982)] }
          - { name: Econoline XL (1982-1991), body: [Cargo Van, Extended Cargo Van], engine: [4.9L I6, 5.0L V8, 5.8L V8] }
          - Club Wagon
          - Club Wagon XL (1982-1991)
          - Club Wagon XLT (1982-1991)
          - Club Wagon Chateau (1981)
      - years: 1992-2014
        body: [Cargo Van, Extended Cargo Van]
        drive: RWD
        engine: [4.9L I6 (1992-1996), 5.8L V8 (1992-1996), 4.2L V6 (1997-2003), 4.6L V8 (2003-2014), 5.4L V8 (1997-2014)]
        series:
          - Econoline (1992-2006)
          - { name: Econoline (1997-2004), engine: 5.4L V8 CNG }
          - Econoline XL (1992-1996)
          - Econoline Commercial (2007-2014)
          - Econoline Recreational (1997-2014)
  - model: E-350
    class: truck
    generations:
      - years: 1981-1991
        body: Extended Passenger Van
        drive: RWD
        engine: [4.9L I6, 5.8L V8, 6.6L V8 (1981-1982), 7.5L V8, 6.9L V8 Diesel (1983-1987), 7.3L V8 Diesel (1988-1991)]
        series:
          - { name: Econoline, body: [Cargo Van, Extended Cargo Van] }
          - { name: Econoline XL (1982-1991), body: [Cargo Van, Extended Cargo Van] }
          - Club Wagon
          - Club Wagon XL (1982-1991)
          - Club Wagon XLT (1982-1991)
          - Club Wagon Chateau (1981)
      - years: 1992-1998
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [4.9L I6 (1992-1996), 5.8L V8 (1992-1996), 7.5L V8 (1992-1996), 5.4L V8 (1997-1998), 6.8L V10 (1997-1998), 7.3L V8 Diesel (1992-1994), 7.3L V8 Turbo Diesel (1995-1998)]
        series:
          - { name: Econoline, body: [Cargo Van, Extended Cargo Van] }
          - { name: Econoline XL (1992-1996), body: [Cargo Van, Extended Cargo Van] }
          - Club Wagon Custom (1992-1993)
          - Club Wagon XL (1994-1998)
          - Club Wagon XLT
          - { name: Club Wagon Chateau, body: Passenger Van }
      - years: 1999-2014
        body: [Passenger Van, Extended Passenger Van]
        drive: RWD
        engine: [5.4L V8, 6.8L V10, 7.3L V8 Turbo Diesel (1999-2003), 6.0L V8 Turbo Diesel (2004-2006)]
        series:
          - { name: Super Duty Commercial, body: [Cargo Van, Extended Cargo Van], engine: [5.4L V8, 5.4L V8 CNG (1999-2004), 6.8L V10, 7.3L V8 Turbo Diesel (1999-2003), 6.0L V8 Turbo Diesel (2004-2010)] }
          - { name: Super Duty Recreational, body: [Cargo Van, Extended Cargo Van] }
          - Super Duty XL
          - Super Duty XLT
          - { name: Super Duty Chateau (1999-2007), body: Passenger Van }
  - model: E-Transit 350
    class: truck
    generations:
      - years: 2022-2027
        body: [Cargo Van Low Roof, Cargo Van Medium Roof, Cargo Van High Roof, Extended Cargo Van High Roof]
        drive: RWD
        engine: Electric
  - model: Freestar
    class: suv
    generations:
      - years: 2004-2007
        body: Minivan
        drive: FWD
        engine: 3.9L V6
        series:
          - { name: Base, body: Cargo Minivan, engine: [3.9L V6, 4.2L V6 (2005-2007)] }
          - S (2004-2005)
          - SE
          - SES (2004-2005)
          - { name: SEL, engine: 4.2L V6 }
          - { name: Limited, engine: 4.2L V6 }
  - model: Transit 150
    class: truck
    generations:
      - years: 2015-2019
        body: [Passenger Van Low Roof, Passenger Van Medium Roof]
        drive: RWD
        engine: [3.7L V6, 3.5L V6 Turbo]
        series:
          - { name: Base, body: [Cargo Van Low Roof, Cargo Van Medium Roof], engine: [3.7L V6, 3.5L V6 Turbo, 3.2L I5 Turbo Diesel] }
          - XL
          - XLT
      - years: 2020-2027
        body: [Passenger Van Low Roof, Passenger Van Medium Roof]
        drive: [RWD, AWD]
        engine: [3.5L V6, 3.5L V6 Turbo]
        series:
          - { name: Base, body: [Cargo Van Low Roof, Cargo Van Medium Roof, Crew Van Low Roof (2020-2022), Crew Van Medium Roof (2020-2022)] }
          - XL (2020-2022)
          - XLT (2020-2022)
  - model: Transit 250
    class: truck
    generations:
      - years: 2015-2027
        body: [Cargo Van Low Roof, Cargo Van Medium Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof (2020-2022), Crew Van Medium Roof (2020-2023), Crew Van High Roof (2020-2023)]
        drive: [RWD, AWD (2020-2027)]
        engine: [3.7L V6 (2015-2019), 3.5L V6 (2020-2027), 3.5L V6 Turbo, 3.2L I5 Turbo Diesel (2015-2019)]
  - model: Transit 350
    class: truck
    generations:
      - years: 2015-2027
        body: [Passenger Van Low Roof, Passenger Van Medium Roof, Passenger Van High Roof]
        drive: [RWD, AWD (2020-2027)]
        engine: [3.7L V6 (2015-2019), 3.5L V6 (2020-2027), 3.5L V6 Turbo, 3.2L I5 Turbo Diesel (2015-2019)]
        series:
          - { name: Base, body: [Cargo Van Low Roof, Cargo Van Medium Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof (2020-2022), Crew Van Medium Roof (2020-2023), Crew Van High Roof (2020-2023)] }
          - { name: HD, body: [Extended Cargo Van High Roof, Extended Crew Van High Roof (2020-2023)], engine: [3.7L V6 (2016-2019), 3.5L V6 (2020-2027), 3.5L V6 Turbo, 3.2L I5 Turbo Diesel (2015-2019)] }
          - XL
          - XLT
          - { name: HD XL, body: Extended Passenger Van High Roof, engine: [3.5L V6 Turbo, 3.2L I5 Turbo Diesel (2015-2019)] }
          - { name: HD XLT, body: Extended Passenger Van High Roof, engine: [3.5L V6 Turbo, 3.2L I5 Turbo Diesel (2015-2019)] }
          - { name: Trail (2023-2025), body: [Cargo Van Medium Roof, Cargo Van High Roof, Extended Cargo Van High Roof], drive: AWD, engine: 3.5L V6 Turbo }
  - model: Transit Connect
    class: truck
    generations:
      - years: 2010-2013
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: XL, body: [Cargo Van, Passenger Van (2010)] }
          - { name: XLT, body: [Cargo Van, Passenger Van] }
          - { name: XLT Premium (2011-2013), body: Passenger Van }
      - years: 2014-2023
        body: [Cargo Van, Extended Cargo Van, Extended Passenger Van]
        drive: FWD
        engine: [2.0L I4 (2019-2023), 2.5L I4 (2014-2022)]
        series:
          - XL
          - { name: XL (2014-2016), body: [Cargo Van, Extended Cargo Van], engine: 1.6L I4 Turbo }
          - XLT
          - { name: XLT (2014-2018), body: Passenger Van }
          - { name: XLT (2014-2016), body: [Cargo Van, Extended Cargo Van, Passenger Van], engine: 1.6L I4 Turbo }
          - { name: Titanium, body: [Passenger Van (2017-2018), Extended Passenger Van], engine: [2.5L I4 (2014-2018), 2.0L I4 (2019-2023)] }
  - model: Windstar
    class: suv
    generations:
      - years: 1995-2003
        body: Minivan
        drive: FWD
        engine: 3.8L V6
        series:
          - { name: Base, body: [Cargo Minivan, Minivan (1997-2000), Minivan (2003)], engine: [3.0L V6 (1995-2000), 3.8L V6] }
          - { name: GL (1995-1998), engine: [3.0L V6, 3.8L V6] }
          - { name: LX, engine: [3.0L V6 (1999-2000), 3.8L V6] }
          - SE Sport (2001)
          - SE (1999-2003)
          - SEL (1999-2003)
          - Limited (1998)
          - Limited (2000-2003)
