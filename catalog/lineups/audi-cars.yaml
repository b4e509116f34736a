make: Audi
models:
  - model: 4000
    class: car
    generations:
      - years: 1981-1987
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base (1981-1983), body: [2D Sedan, 4D Sedan], engine: 1.7L I4 }
          - { name: Diesel (1982-1983), engine: [1.6L I4 Diesel (1982), 1.6L I4 Turbo Diesel (1983)] }
          - { name: 5+5 (1981), body: 2D Sedan, engine: 2.1L I5 }
          - { name: S (1982-1987), body: [2D Sedan (1984), 4D Sedan], engine: [1.7L I4 (1982-1983), 1.8L I4 (1984-1987)] }
          - { name: S (1984-1985), drive: AWD, engine: 2.2L I5 }
          - { name: CS (1986-1987), drive: AWD, engine: 2.2L I5 }
          - { name: CS (1987), engine: 1.8L I4 }
  - model: 5000
    class: car
    generations:
      - years: 1981-1983
        body: 4D Sedan
        drive: FWD
        engine: 2.1L I5
        series:
          - Base (1981)
          - S
          - { name: Diesel, engine: [2.0L I5 Diesel (1981-1982), 2.0L I5 Turbo Diesel (1983)] }
          - { name: Turbo, engine: 2.1L I5 Turbo }
      - years: 1984-1988
        body: 4D Sedan
        drive: FWD
        series:
          - { name: S, body: [4D Sedan, 4D Wagon], engine: [2.1L I5 (1984), 2.2L I5 (1985-1987), 2.3L I5 (1987-1988)] }
          - { name: S (1987-1988), drive: AWD, engine: 2.3L I5 }
          - { name: S Turbo (1984-1985), engine: 2.1L I5 Turbo }
          - { name: CS Turbo (1986-1988), engine: 2.2L I5 Turbo }
          - { name: CS Turbo (1986-1988), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 2.2L I5 Turbo }
  - model: Coupe
    class: car
    generations:
      - { years: 1981-1983, body: 2D Coupe, drive: FWD, engine: 2.1L I5 }
  - model: Coupe GT
    class: car
    generations:
      - { years: 1984-1987, body: 2D Coupe, drive: FWD, engine: [2.1L I5 (1984), 2.2L I5, 2.3L I5 (1987)] }
  - model: Coupe Quattro
    class: car
    generations:
      - { years: 1990-1991, body: 2D Coupe, drive: AWD, engine: 2.3L I5 }
  - model: Quattro
    class: car
    generations:
      - years: 1983-1985
        body: 2D Coupe
        drive: AWD
        engine: 2.1L I5 Turbo
  - model: 80
    class: car
    generations:
      - years: 1988-1992
        body: 4D Sedan
        series:
          - { name: Base, drive: FWD, engine: [2.0L I4 (1988-1990), 2.3L I5 (1991-1992)] }
          - { name: Base, drive: AWD, engine: 2.3L I5 }
  - model: 90
    class: car
    generations:
      - years: 1988-1991
        body: 4D Sedan
        series:
          - { name: Base, drive: FWD, engine: [2.0L I4 (1988-1989), 2.3L I5] }
          - { name: Base (1988-1989), drive: AWD, engine: 2.3L I5 }
          - { name: 20V (1990-1991), drive: AWD, engine: 2.3L I5 }
      - years: 1993-1995
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.8L V6
        series:
          - { name: S (1993-1994), drive: FWD }
          - Base (1995)
          - CS (1993-1994)
          - Sport (1995)
  - model: 100
    class: car
    generations:
      - years: 1989-1991
        body: 4D Sedan
        drive: FWD
        engine: 2.3L I5
        series:
          - E (1989)
          - { name: Base, body: [4D Sedan, 4D Wagon (1989)] }
          - { name: Base, drive: AWD }
      - years: 1992-1994
        body: 4D Sedan
        drive: FWD
        engine: 2.8L V6
        series:
          - Base (1992-1993)
          - { name: S, body: [4D Sedan, 4D Wagon (1994)] }
          - CS
          - { name: CS, body: [4D Sedan, 4D Wagon], drive: AWD }
  - model: 200
    class: car
    generations:
      - years: 1989-1991
        engine: 2.2L I5 Turbo
        series:
          - { name: Base, body: 4D Sedan, drive: FWD }
          - { name: Base (1989-1990), body: [4D Sedan, 4D Wagon], drive: AWD }
          - { name: 20V (1991), body: [4D Sedan, 4D Wagon], drive: AWD }
  - model: V8
    class: car
    generations:
      - years: 1990-1994
        body: 4D Sedan
        drive: AWD
        engine: [3.6L V8 (1990-1991), 4.2L V8 (1992-1994)]
  - model: Cabriolet
    class: car
    generations:
      - years: 1994-1998
        body: 2D Convertible
        drive: FWD
        engine: 2.8L V6
  - model: A3
    class: car
    generations:
      - years: 2006-2013
        body: 4D Wagon
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: 2.0T (2006-2009), drive: [FWD, AWD (2009)] }
          - { name: 2.0T Premium (2010-2013), drive: [FWD, AWD] }
          - { name: 2.0T Premium Plus (2010-2013), drive: [FWD, AWD] }
          - { name: TDI Premium (2010-2013), engine: 2.0L I4 Turbo Diesel }
          - { name: TDI Premium Plus (2010-2013), engine: 2.0L I4 Turbo Diesel }
          - { name: 3.2 (2006-2009), drive: AWD, engine: 3.2L V6 }
      - years: 2015-2020
        body: [4D Sedan, 2D Convertible (2015-2019)]
        series:
          - { name: 1.8T Premium (2015-2016), drive: FWD, engine: 1.8L I4 Turbo }
          - { name: 1.8T Premium Plus (2015-2016), drive: FWD, engine: 1.8L I4 Turbo }
          - { name: 1.8T Prestige (2015-2016), drive: FWD, engine: 1.8L I4 Turbo }
          - { name: 2.0T Premium, drive: [FWD (2017-2020), AWD], engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium Plus, drive: [FWD (2017-2020), AWD], engine: 2.0L I4 Turbo }
          - { name: 2.0T Prestige (2015-2019), drive: [FWD (2017-2019), AWD], engine: 2.0L I4 Turbo }
          - { name: TDI Premium (2015), body: 4D Sedan, drive: FWD, engine: 2.0L I4 Turbo Diesel }
          - { name: TDI Premium Plus (2015), body: 4D Sedan, drive: FWD, engine: 2.0L I4 Turbo Diesel }
          - { name: TDI Prestige (2015), body: 4D Sedan, drive: FWD, engine: 2.0L I4 Turbo Diesel }
          - { name: e-tron Premium (2016-2018), body: 4D Wagon, drive: FWD, engine: 1.4L I4 Turbo Plug-in Hybrid }
          - { name: e-tron Premium Plus (2016-2018), body: 4D Wagon, drive: FWD, engine: 1.4L I4 Turbo Plug-in Hybrid }
          - { name: e-tron Prestige (2016-2018), body: 4D Wagon, drive: FWD, engine: 1.4L I4 Turbo Plug-in Hybrid }
      - years: 2022-2027
        body: 4D Sedan
        drive: [FWD (2022-2024), AWD]
        engine: 2.0L I4 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige (2022)
          - Prestige (2025-2027)
  - model: S3
    class: car
    generations:
      - years: 2015-2020
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium (2019-2020)
          - Premium Plus
          - Prestige (2015-2019)
      - years: 2022-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: RS 3
    class: car
    generations:
      - years: 2017-2020
        body: 4D Sedan
        drive: AWD
        engine: 2.5L I5 Turbo
      - years: 2022-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.5L I5 Turbo
  - model: A4
    class: car
    generations:
      - years: 1996-2001
        body: 4D Sedan
        drive: [FWD, AWD]
        series:
          - { name: 1.8T (1997-2001), engine: 1.8L I4 Turbo }
          - { name: 1.8T (1999-2001), body: 4D Wagon, drive: AWD, engine: 1.8L I4 Turbo }
          - { name: 2.8, engine: 2.8L V6 }
          - { name: 2.8 (1998-2001), body: 4D Wagon, drive: AWD, engine: 2.8L V6 }
      - years: 2002-2006
        series:
          - { name: 1.8T, body: [4D Sedan (2002-2005), 2D Convertible (2003-2006)], drive: FWD, engine: 1.8L I4 Turbo }
          - { name: 1.8T (2002-2005), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 1.8L I4 Turbo }
          - { name: 3.0 (2002-2005), body: [4D Sedan, 2D Convertible (2003-2005)], drive: FWD, engine: 3.0L V6 }
          - { name: 3.0, body: [4D Sedan (2002-2005), 4D Wagon (2002-2005), 2D Convertible (2004-2006)], drive: AWD, engine: 3.0L V6 }
      - years: 2005-2009
        series:
          - { name: 2.0T, body: [4D Sedan (2005-2008), 2D Convertible (2007-2009)], drive: [FWD, AWD], engine: 2.0L I4 Turbo }
          - { name: 2.0T (2005-2008), body: 4D Wagon, drive: AWD, engine: 2.0L I4 Turbo }
          - { name: 3.2 (2006-2008), body: 4D Sedan, drive: FWD, engine: 3.1L V6 }
          - { name: 3.2, body: [4D Sedan (2005-2008), 4D Wagon (2005-2008), 2D Convertible (2007-2009)], drive: AWD, engine: 3.1L V6 }
      - years: 2009-2016
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - 2.0T Premium
          - 2.0T Premium Plus
          - 2.0T Prestige (2009-2015)
          - { name: 2.0T Premium (2009-2012), body: 4D Wagon, drive: AWD }
          - { name: 2.0T Premium Plus (2009-2012), body: 4D Wagon, drive: AWD }
          - { name: 2.0T Prestige (2009-2012), body: 4D Wagon, drive: AWD }
          - { name: 3.2 Premium Plus (2009), drive: AWD, engine: 3.2L V6 }
          - { name: 3.2 Prestige (2009), drive: AWD, engine: 3.2L V6 }
      - years: 2017-2025
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: 2.0T ultra Premium (2017-2018), drive: FWD }
          - { name: 2.0T ultra Premium Plus (2017-2018), drive: FWD }
          - { name: 2.0T Premium (2017-2019), drive: [FWD (2017), FWD (2019), AWD] }
          - { name: 2.0T Premium Plus (2017-2019), drive: [FWD (2017), FWD (2019), AWD] }
          - { name: 2.0T Prestige (2017-2019), drive: [FWD (2017), FWD (2019), AWD] }
          - { name: 40 Premium (2020-2025), drive: [FWD (2020), AWD (2021-2025)] }
          - { name: 40 Premium Plus (2020-2025), drive: [FWD (2020), AWD (2021-2025)] }
          - 40 Prestige (2021-2022)
          - 45 Premium (2020-2025)
          - 45 Premium Plus (2020-2025)
          - 45 Prestige (2020-2025)
  - model: A4 allroad
    class: car
    generations:
      - years: 2013-2016
        body: 4D Wagon
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige (2013-2015)
      - years: 2017-2025
        body: 4D Wagon
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: S4
    class: car
    generations:
      - years: 1992-1994
        body: 4D Sedan
        drive: AWD
        engine: 2.2L I5 Turbo
      - years: 2000-2002
        body: [4D Sedan, 4D Wagon (2001-2002)]
        drive: AWD
        engine: 2.7L V6 Turbo
      - years: 2004-2009
        body: [4D Sedan (2004-2008), 4D Wagon (2004-2008), 2D Convertible]
        drive: AWD
        engine: 4.2L V8
      - years: 2010-2016
        body: 4D Sedan
        drive: AWD
        engine: 3.0L V6 Supercharged
        series:
          - Premium Plus
          - Prestige
      - years: 2018-2025
        body: 4D Sedan
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Premium (2019-2025)
          - Premium Plus
          - Prestige
  - model: RS 4
    class: car
    generations:
      - years: 2007-2008
        body: [4D Sedan, 2D Convertible (2008)]
        drive: AWD
        engine: 4.2L V8
