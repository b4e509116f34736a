make: Nissan
models:
  - model: Frontier
    class: truck
    generations:
      - years: 1998-2004
        body: King Cab
        drive: 2WD
        engine: 3.3L V6
        series:
          - { name: Base, body: [Regular Cab (1998), King Cab (2002-2004)], engine: 2.4L I4 }
          - { name: XE, body: [Regular Cab (1998-2001), King Cab], engine: 2.4L I4 }
          - { name: XE (1998-2000), body: [Regular Cab (1998-1999), King Cab], drive: 4WD, engine: 2.4L I4 }
          - { name: XE (1999-2004), drive: 4WD }
          - { name: XE (2000-2004), body: Crew Cab, drive: [2WD, 4WD] }
          - Desert Runner XE (2000-2004)
          - Desert Runner SE (2000-2003)
          - { name: SE (1998-1999), drive: [2WD, 4WD (1998)], engine: 2.4L I4 }
          - { name: SE (1999-2003), drive: 4WD }
          - { name: SE (2000-2003), body: Crew Cab, drive: [2WD, 4WD] }
          - { name: LE (2004), body: Crew Cab, drive: [2WD, 4WD] }
          - { name: Desert Runner SC (2001-2002), engine: 3.3L V6 Supercharged }
          - { name: SC (2001-2004), drive: 4WD, engine: 3.3L V6 Supercharged }
          - { name: SC (2001-2004), body: Crew Cab, drive: [2WD, 4WD], engine: 3.3L V6 Supercharged }
          - { name: SVE (2003-2004), body: [King Cab, Crew Cab], drive: 4WD, engine: 3.3L V6 Supercharged }
      - years: 2005-2010
        body: [King Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series:
          - { name: XE, body: King Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: SE (2008-2010), body: King Cab, drive: 2WD, engine: 2.5L I4 }
          - SE
          - LE
          - NISMO (2005-2008)
          - PRO-4X (2009-2010)
      - years: 2011-2021
        body: [King Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [4.0L V6 (2011-2019), 3.8L V6 (2020-2021)]
        series:
          - { name: S (2011-2019), body: King Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: S, body: [King Cab (2020-2021), Crew Cab] }
          - { name: SV (2011-2019), body: King Cab, drive: 2WD, engine: 2.5L I4 }
          - SV
          - { name: Desert Runner (2013-2019), drive: 2WD }
          - { name: Midnight Edition (2018-2021), body: Crew Cab }
          - { name: PRO-4X (2011-2012), drive: 2WD }
          - { name: PRO-4X, body: [King Cab (2011-2018), Crew Cab], drive: 4WD }
          - { name: SL (2011-2019), body: Crew Cab }
      - years: 2022-2027
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 3.8L V6
        series:
          - { name: S, body: [King Cab, Crew Cab] }
          - { name: SV, body: [King Cab (2022-2025), Crew Cab] }
          - Midnight Edition (2023)
          - { name: PRO-X, drive: 2WD }
          - { name: Hardbody Edition (2024), drive: 4WD }
          - { name: PRO-4X, drive: 4WD }
          - SL (2024-2025)
  - model: NV1500
    class: truck
    generations:
      - { years: 2012-2021, body: Cargo Van, drive: RWD, engine: 4.0L V6, series: [S, SV] }
  - model: NV200
    class: truck
    generations:
      - { years: 2013-2021, body: Cargo Van, drive: FWD, engine: 2.0L I4, series: [S, SV, { name: Taxi (2014-2019), body: Passenger Van }] }
  - model: NV2500 HD
    class: truck
    generations:
      - years: 2012-2021
        body: [Cargo Van Low Roof, Cargo Van High Roof]
        drive: RWD
        series:
          - { name: S, engine: [4.0L V6, 5.6L V8 (2012-2016)] }
          - { name: SV, engine: [4.0L V6, 5.6L V8 (2012-2019)] }
          - { name: SL (2015-2021), body: Cargo Van Low Roof, engine: 5.6L V8 }
  - model: NV3500 HD
    class: truck
    generations:
      - years: 2012-2021
        body: [Cargo Van Low Roof, Cargo Van High Roof]
        drive: RWD
        engine: 5.6L V8
        series:
          - S
          - { name: S, body: Passenger Van, engine: [4.0L V6, 5.6L V8 (2012-2017)] }
          - SV
          - { name: SV, body: Passenger Van, engine: [4.0L V6, 5.6L V8 (2012-2017)] }
          - SL (2015-2021)
          - { name: SL, body: Passenger Van }
  - model: Pickup
    class: truck
    generations:
      - years: 1984-1986
        body: [Regular Cab, King Cab]
        drive: [2WD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Base, body: Regular Cab, drive: 2WD, engine: [2.0L I4, 2.4L I4] }
          - Deluxe
          - { name: Deluxe, drive: 2WD, engine: 2.5L I4 Diesel }
          - ST
      - years: 1986-1997
        body: [Regular Cab, King Cab]
        drive: [2WD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Base (1987-1997), body: Regular Cab, drive: [2WD, 4WD (1989-1993)] }
          - { name: Base (1989-1993), body: King Cab }
          - { name: Base (1989-1995), body: Regular Cab, drive: 2WD, engine: 3.0L V6 }
          - E (1986-1988)
          - { name: E (1986-1988), body: Regular Cab, drive: 2WD, engine: 3.0L V6 }
          - XE (1986-1988)
          - XE (1994-1997)
          - { name: XE (1994-1995), body: King Cab, drive: [2WD (1995), 4WD], engine: 3.0L V6 }
          - { name: SE (1986-1995), body: [Regular Cab (1986-1989), King Cab], drive: [2WD (1986-1994), 4WD], engine: 3.0L V6 }
          - { name: SE (1996-1997), body: King Cab }
  - model: Titan
    class: truck
    generations:
      # The XD was the only 2016 model.
      - years: 2004-2015
        body: [King Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: 5.6L V8
        series:
          - XE (2004-2010)
          - S (2011-2015)
          - SE (2004-2010)
          - SV (2011-2015)
          - { name: PRO-4X (2008-2015), drive: 4WD }
          - { name: LE (2004-2010), body: [King Cab (2004-2009), Crew Cab] }
          - { name: SL (2011-2015), body: Crew Cab }
      - years: 2017-2024
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 5.6L V8
        series:
          - { name: S (2017-2023), body: [Regular Cab (2017-2019), King Cab, Crew Cab] }
          - { name: SV, body: [Regular Cab (2017-2019), King Cab, Crew Cab] }
          - { name: PRO-4X, body: [King Cab (2017-2020), Crew Cab], drive: 4WD }
          - SL (2017-2020)
          - Platinum Reserve
  - model: Titan XD
    class: truck
    generations:
      - years: 2016-2019
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: [5.6L V8, 5.0L V8 Turbo Diesel]
        series:
          - { name: S, body: [Regular Cab (2017-2019), King Cab (2017-2019), Crew Cab] }
          - { name: SV, body: [Regular Cab (2017-2019), King Cab (2017-2019), Crew Cab] }
          - { name: PRO-4X, body: [King Cab (2017-2018), Crew Cab], drive: 4WD }
          - SL
          - Platinum Reserve
      - { years: 2020-2024, body: Crew Cab, drive: 4WD, engine: 5.6L V8, series: [S (2020-2023), SV, PRO-4X, SL (2020), Platinum Reserve] }
