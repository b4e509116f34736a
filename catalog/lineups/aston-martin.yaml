make: Aston Martin
models:
  - model: V8
    class: car
    generations:
      - years: 1981-1989
        body: 2D Coupe
        drive: RWD
        engine: 5.3L V8
        series:
          - Base
          - Vantage
          - { name: Volante, body: 2D Convertible }
  - model: Lagonda
    class: car
    generations:
      - years: 1983-1989
        body: 4D Sedan
        drive: RWD
        engine: 5.3L V8
  - model: Virage
    class: car
    generations:
      - years: 1991-1993
        drive: RWD
        engine: 5.3L V8
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Volante (1993), body: 2D Convertible }
      - years: 2012
        drive: RWD
        engine: 5.9L V12
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Volante, body: 2D Convertible }
  - model: DB7
    class: car
    generations:
      - years: 1997-1998
        drive: RWD
        engine: 3.2L I6 Supercharged
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Volante, body: 2D Convertible }
      - years: 2000-2003
        body: 2D Coupe
        drive: RWD
        engine: 5.9L V12
        series:
          - Vantage
          - { name: Vantage Volante, body: 2D Convertible }
          - GT (2003)
  - model: DB AR1
    class: car
    generations:
      - years: 2003
        body: 2D Roadster
        drive: RWD
        engine: 5.9L V12
  - model: DB9
    class: car
    generations:
      - years: 2005-2016
        body: 2D Coupe
        drive: RWD
        engine: 5.9L V12
        series:
          - Base (2005-2015)
          - { name: Volante (2005-2015), body: 2D Convertible }
          - { name: Carbon Edition (2015), body: [2D Coupe, 2D Convertible] }
          - GT (2016)
          - { name: GT Volante (2016), body: 2D Convertible }
  - model: DB11
    class: car
    generations:
      - years: 2017-2023
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - V8 (2018-2023)
          - { name: Volante (2019-2023), body: 2D Convertible }
          - { name: V12 (2017-2018), engine: 5.2L V12 Turbo }
          - { name: V12 (2022-2023), engine: 5.2L V12 Turbo }
          - { name: AMR (2019-2021), engine: 5.2L V12 Turbo }
  - model: DB12
    class: car
    generations:
      - years: 2024-2027
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Volante, body: 2D Convertible }
          - { name: S (2026-2027), body: [2D Coupe, 2D Convertible] }
  - model: DBS
    class: car
    generations:
      - years: 2009-2012
        drive: RWD
        engine: 5.9L V12
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Volante (2010-2012), body: 2D Convertible }
      - years: 2019-2023
        body: 2D Coupe
        drive: RWD
        engine: 5.2L V12 Turbo
        series:
          - Superleggera (2019-2021)
          - Base (2022-2023)
          - { name: Superleggera Volante (2020-2021), body: 2D Convertible }
          - { name: Volante (2022-2023), body: 2D Convertible }
          - { name: 770 Ultimate (2023), body: [2D Coupe, 2D Convertible] }
  - model: Vanquish
    class: car
    generations:
      - years: 2002-2006
        body: 2D Coupe
        drive: RWD
        engine: 5.9L V12
        series:
          - Base (2002-2004)
          - S (2005-2006)
      - years: 2014-2019
        body: 2D Coupe
        drive: RWD
        engine: 5.9L V12
        series:
          - Base (2014-2017)
          - { name: Volante (2014-2017), body: 2D Convertible }
          - S (2018-2019)
          - { name: S Volante (2018-2019), body: 2D Convertible }
      - years: 2025-2027
        drive: RWD
        engine: 5.2L V12 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Volante (2026-2027), body: 2D Convertible }
  - model: Vantage
    class: car
    generations:
      - years: 2006-2017
        body: [2D Coupe, 2D Roadster (2007-2016)]
        drive: RWD
        engine: 4.7L V8
        series:
          - V8 GT (2015-2016)
          - { name: V8 (2006-2016), engine: [4.3L V8 (2006-2008), 4.7L V8 (2009-2016)] }
          - V8 S (2011-2016)
          - { name: V12 (2011-2012), body: 2D Coupe, engine: 5.9L V12 }
          - { name: V12 S (2015-2017), engine: 5.9L V12 }
      - years: 2019-2023
        body: [2D Coupe, 2D Roadster (2021-2023)]
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - Base
          - AMR (2020)
          - F1 Edition (2022-2023)
          - { name: V12 (2023), engine: 5.2L V12 Turbo }
      - years: 2025-2027
        body: [2D Coupe, 2D Roadster (2026-2027)]
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - Base
          - S (2026-2027)
  - model: Rapide
    class: car
    generations:
      - years: 2010-2012
        body: 4D Liftback
        drive: RWD
        engine: 5.9L V12
      - years: 2014-2019
        body: 4D Liftback
        drive: RWD
        engine: 5.9L V12
        series:
          - S (2014-2018)
          - AMR (2019)
  - model: DBX
    class: suv
    generations:
      - years: 2021-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2021-2024)
          - 707 (2023-2027)
          - S (2026-2027)
  - model: Valour
    class: car
    generations:
      - years: 2024
        body: 2D Coupe
        drive: RWD
        engine: 5.2L V12 Turbo
  - model: Valhalla
    class: car
    generations:
      - years: 2026-2027
        body: 2D Coupe
        drive: AWD
        engine: 4.0L V8 Turbo Plug-in Hybrid
