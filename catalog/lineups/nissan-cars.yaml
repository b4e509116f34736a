make: Nissan
models:
  - model: 200SX
    class: car
    generations:
      - years: 1984-1988
        body: [2D Coupe, 2D Hatchback]
        drive: RWD
        engine: 2.0L I4
        series:
          - Deluxe (1984-1985)
          - E (1986)
          - XE
          - { name: Turbo (1984-1986), body: 2D Hatchback, engine: 1.8L I4 Turbo }
          - { name: SE (1987-1988), body: 2D Hatchback, engine: 3.0L V6 }
      - { years: 1995-1998, body: 2D Coupe, drive: FWD, engine: 1.6L I4, series: [Base, SE, { name: SE-R, engine: 2.0L I4 }] }
  - model: 240SX
    class: car
    generations:
      - years: 1989-1994
        drive: RWD
        engine: 2.4L I4
        series:
          - { name: XE (1989-1990), body: 2D Coupe }
          - { name: Base (1991-1993), body: [2D Coupe, 2D Hatchback] }
          - { name: SE, body: [2D Coupe (1991-1993), 2D Hatchback (1989-1993), 2D Convertible (1992-1994)] }
          - { name: LE (1991-1992), body: 2D Hatchback }
      - { years: 1995-1998, body: 2D Coupe, drive: RWD, engine: 2.4L I4, series: [Base, SE, LE (1997-1998)] }
  - model: 300ZX
    class: car
    generations:
      - years: 1984-1989
        body: 2D Coupe
        drive: RWD
        engine: 3.0L V6
        series:
          - Base (1984-1986)
          - GS (1987-1989)
          - 2+2 (1984-1986)
          - GS 2+2 (1987-1989)
          - { name: Turbo, engine: 3.0L V6 Turbo }
          - { name: Turbo 50th Anniversary (1984), engine: 3.0L V6 Turbo }
          - { name: Turbo Shiro Special (1988), engine: 3.0L V6 Turbo }
      - years: 1990-1996
        body: 2D Coupe
        drive: RWD
        engine: 3.0L V6
        series:
          - { name: Base, body: [2D Coupe, 2D Convertible (1993-1996)] }
          - 2+2
          - { name: Turbo, engine: 3.0L V6 Turbo }
  - model: 350Z
    class: car
    generations:
      - years: 2003-2009
        body: 2D Coupe
        drive: RWD
        engine: 3.5L V6
        series:
          - Base (2003-2008)
          - { name: Enthusiast, body: [2D Coupe (2003-2008), 2D Roadster (2004-2009)] }
          - Performance (2003-2005)
          - { name: Touring, body: [2D Coupe (2003-2008), 2D Roadster (2004-2009)] }
          - Track (2003-2006)
          - 35th Anniversary Edition (2005)
          - { name: Grand Touring (2005-2009), body: [2D Coupe (2006-2008), 2D Roadster] }
          - NISMO (2007-2008)
  - model: 370Z
    class: car
    generations:
      - years: 2009-2020
        body: 2D Coupe
        drive: RWD
        engine: 3.7L V6
        series:
          - { name: Base, body: [2D Coupe, 2D Roadster (2010-2019)] }
          - Heritage Edition (2018-2019)
          - Sport (2015-2020)
          - 50th Anniversary Edition (2020)
          - { name: Touring (2009-2019), body: [2D Coupe (2009-2018), 2D Roadster (2010-2019)] }
          - Sport Tech (2015-2018)
          - Sport Touring (2019-2020)
          - { name: Touring Sport (2015-2019), body: 2D Roadster }
          - 40th Anniversary Edition (2010)
          - NISMO
          - NISMO Tech (2015-2018)
  - model: Altima
    class: car
    generations:
      - { years: 1993-2001, body: 4D Sedan, drive: FWD, engine: 2.4L I4, series: [XE, GXE, SE, GLE] }
      - years: 2002-2006
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - 2.5
          - 2.5 S
          - 2.5 SL
          - { name: 3.5 SE, engine: 3.5L V6 }
          - { name: 3.5 SL (2005-2006), engine: 3.5L V6 }
          - { name: 3.5 SE-R (2005-2006), engine: 3.5L V6 }
      - years: 2007-2012
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - 2.5
          - { name: 2.5 S, body: [4D Sedan, 2D Coupe (2008-2012)] }
          - 2.5 SL
          - { name: 3.5 SE (2007-2009), body: [4D Sedan, 2D Coupe (2008-2009)], engine: 3.5L V6 }
          - { name: 3.5 SR (2010-2012), body: [4D Sedan, 2D Coupe], engine: 3.5L V6 }
          - { name: Hybrid (2007-2011), engine: 2.5L I4 Hybrid }
          - { name: 3.5 SL (2007-2009), engine: 3.5L V6 }
      - years: 2013-2018
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - 2.5 (2013-2017)
          - { name: 2.5 S, body: [4D Sedan, 2D Coupe (2013)] }
          - 2.5 SR (2016-2018)
          - 2.5 SV
          - { name: 3.5 S (2013-2015), engine: 3.5L V6 }
          - { name: 3.5 SR (2016-2017), engine: 3.5L V6 }
          - 2.5 SL
          - { name: 3.5 SV (2013-2014), engine: 3.5L V6 }
          - { name: 3.5 SL, engine: 3.5L V6 }
      - years: 2019-2026
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - { name: 2.5 S (2019-2025), drive: [FWD, AWD (2019-2020)] }
          - 2.5 SV
          - 2.5 SV Special Edition (2025-2026)
          - 2.5 SR
          - 2.5 SR Midnight Edition (2022)
          - 2.5 SR Midnight Edition (2026)
          - { name: 2.0 SR (2019-2024), drive: FWD, engine: 2.0L I4 Turbo }
          - 2.5 SL (2019-2025)
          - 2.5 Platinum (2019-2022)
          - { name: 2.0 Platinum (2019-2020), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: 2.0 Edition One (2019), drive: FWD, engine: 2.0L I4 Turbo }
  - model: Altra EV
    class: car
    generations:
      - { years: 1998-2002, body: 4D Wagon, drive: FWD, engine: Electric }
  - model: Cube
    class: car
    generations:
      - { years: 2009-2014, body: 4D Wagon, drive: FWD, engine: 1.8L I4, series: [1.8 (2009-2012), 1.8 S, 1.8 SL, 1.8 S Krom Edition (2009-2011)] }
  - model: GT-R
    class: car
    generations:
      - years: 2009-2021
        body: 2D Coupe
        drive: AWD
        engine: 3.8L V6 Turbo
        series:
          - Base (2009-2010)
          - Pure (2018-2019)
          - Premium
          - 45th Anniversary Gold Edition (2016)
          - Black Edition (2012-2016)
          - 50th Anniversary Edition (2020)
          - Track Edition (2014-2015)
          - Track Edition (2017-2020)
          - T-spec (2021)
          - NISMO (2015-2021)
      - { years: 2023-2024, body: 2D Coupe, drive: AWD, engine: 3.8L V6 Turbo, series: [Premium, Skyline Edition (2024), T-spec (2024), NISMO] }
  - model: Hypermini
    class: car
    generations:
      - { years: 2001, body: 2D Hatchback, drive: RWD, engine: Electric }
  - model: Leaf
    class: car
    generations:
      - { years: 2011-2017, body: 4D Hatchback, drive: FWD, engine: Electric, series: [S (2013-2017), SV, SL] }
      - years: 2018-2025
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series: [S, SV (2018-2022), SL (2018-2019), S Plus (2019-2022), SV Plus (2019-2025), SL Plus (2019-2022)]
      - { years: 2026-2027, class: suv, body: 4D SUV, drive: FWD, engine: Electric, series: [S Plus, SV Plus, Platinum Plus] }
  - model: Maxima
    class: car
    generations:
      - { years: 1984, body: [4D Sedan, 4D Wagon], drive: RWD, engine: 2.4L I6, series: [GL] }
      - years: 1985-1988
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: 3.0L V6
        series: [GL (1985-1986), GXE (1987-1988), { name: SE, body: 4D Sedan }]
      - { years: 1989-1999, body: 4D Sedan, drive: FWD, engine: 3.0L V6, series: [GXE, SE, SE Limited (1999), GLE (1995-1999)] }
      - years: 2000-2003
        body: 4D Sedan
        drive: FWD
        engine: [3.0L V6 (2000-2001), 3.5L V6 (2002-2003)]
        series: [GXE, SE, GLE, SE 20th Anniversary (2001)]
      - { years: 2004-2008, body: 4D Sedan, drive: FWD, engine: 3.5L V6, series: [3.5 SE, 3.5 SL] }
      # There was no 2015 model year.
      - { years: 2009-2014, body: 4D Sedan, drive: FWD, engine: 3.5L V6, series: [3.5 S, 3.5 SV] }
      - years: 2016-2023
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series: [S (2016-2020), SV, SL (2016-2020), SR, Platinum, Platinum Reserve (2019-2020), 40th Anniversary Edition (2021)]
  - model: NX
    class: car
    generations:
      - { years: 1991-1993, body: 2D Coupe, drive: FWD, series: [{ name: 1600, engine: 1.6L I4 }, { name: 2000, engine: 2.0L I4 }] }
  - model: Pulsar NX
    class: car
    generations:
      - { years: 1984-1986, body: 2D Coupe, drive: FWD, engine: 1.6L I4 }
      - years: 1987-1990
        body: 2D Coupe
        drive: FWD
        engine: 1.6L I4
        series: [XE, { name: SE (1987-1989), engine: [1.6L I4 (1987), 1.8L I4 (1988-1989)] }]
  - model: Sentra
    class: car
    generations:
      - years: 1984-1986
        body: [2D Sedan, 4D Sedan, 2D Hatchback, 4D Wagon]
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: Base, body: 2D Sedan }
          - { name: MPG, body: 2D Sedan, engine: 1.7L I4 Diesel }
          - Deluxe
          - XE
          - { name: SE (1985-1986), body: 2D Hatchback }
      - years: 1987-1990
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: Base, body: 2D Sedan }
          - { name: E (1987-1989), body: [2D Sedan, 4D Sedan, 2D Hatchback (1987-1988), 4D Wagon] }
          - { name: XE, body: [2D Sedan, 4D Sedan, 2D Coupe, 4D Wagon] }
          - { name: XE (1987-1989), body: 4D Wagon, drive: 4WD }
          - { name: GXE (1987-1988), body: 4D Sedan }
          - { name: SE, body: 2D Coupe }
      - years: 1991-1994
        body: [2D Sedan, 4D Sedan]
        drive: FWD
        engine: 1.6L I4
        series:
          - E
          - XE
          - Limited Edition (1994)
          - { name: SE, body: 2D Sedan }
          - { name: SE-R, body: 2D Sedan, engine: 2.0L I4 }
          - { name: GXE, body: 4D Sedan }
      - years: 1995-1999
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series: [Base (1995-1998), XE, GXE, GLE (1995-1998), { name: SE (1998-1999), engine: 2.0L I4 }]
      - years: 2000-2006
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - XE (2000-2003)
          - 1.8 (2004-2006)
          - GXE (2000-2003)
          - 1.8 S (2004-2006)
          - CA (2000-2002)
          - { name: SE (2000-2001), engine: 2.0L I4 }
          - { name: 2.5 Limited Edition (2003), engine: 2.5L I4 }
          - { name: 2.5 S (2004), engine: 2.5L I4 }
          - { name: SE-R (2002-2006), engine: 2.5L I4 }
          - { name: SE-R Spec V (2002-2006), engine: 2.5L I4 }
      - years: 2007-2012
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series: [2.0, 2.0 S, 2.0 SR (2009-2012), 2.0 SL, { name: SE-R, engine: 2.5L I4 }, { name: SE-R Spec V, engine: 2.5L I4 }]
      - years: 2013-2019
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - S
          - FE+ S (2013-2016)
          - SV
          - FE+ SV (2013-2014)
          - SR
          - SL
          - { name: SR Turbo (2017-2019), engine: 1.6L I4 Turbo }
          - { name: NISMO (2017-2019), engine: 1.6L I4 Turbo }
      - { years: 2020-2027, body: 4D Sedan, drive: FWD, engine: 2.0L I4, series: [S, SV, SR, SL (2026-2027)] }
  - model: Stanza
    class: car
    generations:
      - years: 1984-1989
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - E (1987-1989)
          - { name: XE (1984-1987), body: [2D Hatchback (1984), 4D Hatchback (1984-1985), 4D Hatchback (1987)] }
          - { name: XE (1986-1988), body: 4D Wagon, drive: [FWD, 4WD] }
          - GL (1984-1986)
          - GXE (1987-1989)
      - { years: 1990-1992, body: 4D Sedan, drive: FWD, engine: 2.4L I4, series: [XE, SE (1992), GXE] }
  - model: Versa
    class: car
    generations:
      - years: 2007-2011
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.8L I4
        series: [{ name: 1.6 (2009-2011), body: 4D Sedan, engine: 1.6L I4 }, 1.8 S, 1.8 SL]
      - years: 2012-2019
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - 1.6 S
          - 1.6 S Plus (2013-2019)
          - 1.6 SV
          - { name: 1.8 S (2012), body: 4D Hatchback, engine: 1.8L I4 }
          - 1.6 SL (2012-2017)
          - { name: 1.8 SL (2012), body: 4D Hatchback, engine: 1.8L I4 }
      - { years: 2020-2025, body: 4D Sedan, drive: FWD, engine: 1.6L I4, series: [S, SV, SR] }
  - model: Versa Note
    class: car
    generations:
      - { years: 2014-2019, body: 4D Hatchback, drive: FWD, engine: 1.6L I4, series: [S (2014-2016), S (2018-2019), S Plus (2014-2017), SV, SR (2015-2019), SL (2015-2017)] }
  - model: Z
    class: car
    generations:
      - years: 2023-2027
        body: 2D Coupe
        drive: RWD
        engine: 3.0L V6 Turbo
        series: [Sport, Performance, Proto Spec (2023), Heritage Edition (2024), Heritage Edition (2026), NISMO (2024-2027)]
