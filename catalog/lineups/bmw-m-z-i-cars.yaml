make: BMW
models:
  - model: M2
    class: car
    generations:
      - years: 2016-2021
        body: 2D Coupe
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - Base (2016-2018)
          - Competition (2019-2021)
          - CS (2020)
      - years: 2023-2027
        body: 2D Coupe
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - CS (2026)
  - model: M3
    class: car
    generations:
      - years: 1988-1991
        body: 2D Coupe
        drive: RWD
        engine: 2.3L I4
      - years: 1995-1999
        body: 2D Coupe
        drive: RWD
        engine: [3.0L I6 (1995), 3.2L I6 (1996-1999)]
        series:
          - { name: Base, body: [2D Coupe, 4D Sedan (1997-1998), 2D Convertible (1998-1999)] }
          - Lightweight (1995)
      - years: 2001-2006
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.2L I6
      - years: 2008-2013
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8
        series:
          - { name: Base, body: [4D Sedan (2008-2011), 2D Coupe, 2D Convertible] }
          - Lime Rock Park Edition (2013)
      - years: 2015-2018
        body: 4D Sedan
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Competition (2016-2018)
          - CS (2018)
      - years: 2021-2027
        body: 4D Sedan
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - { name: Competition, drive: [RWD, AWD (2022-2027)] }
          - { name: Edition 50 Jahre (2023), drive: AWD }
          - { name: CS (2024), drive: AWD }
  - model: M4
    class: car
    generations:
      - years: 2015-2020
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Competition (2016-2020)
          - { name: CS (2019-2020), body: 2D Coupe }
          - { name: GTS (2016), body: 2D Coupe }
      - years: 2021-2027
        body: 2D Coupe
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Competition
          - { name: Competition (2022-2027), body: [2D Coupe, 2D Convertible], drive: AWD }
          - { name: CS (2025), drive: AWD }
          - CSL (2023)
  - model: M5
    class: car
    generations:
      - years: 1988
        body: 4D Sedan
        drive: RWD
        engine: 3.5L I6
      - years: 1991-1993
        body: 4D Sedan
        drive: RWD
        engine: 3.5L I6
      - years: 2000-2003
        body: 4D Sedan
        drive: RWD
        engine: 4.9L V8
      - years: 2006-2010
        body: 4D Sedan
        drive: RWD
        engine: 5.0L V10
      - years: 2013-2016
        body: 4D Sedan
        drive: RWD
        engine: 4.4L V8 Turbo
      - years: 2018-2023
        body: 4D Sedan
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - Base
          - Competition (2019-2023)
          - CS (2022)
      - years: 2025-2027
        body: [4D Sedan, 4D Wagon]
        drive: AWD
        engine: 4.4L V8 Turbo Plug-in Hybrid
  - model: M6
    class: car
    generations:
      - years: 1987-1988
        body: 2D Coupe
        drive: RWD
        engine: 3.5L I6
      - years: 2006-2010
        body: [2D Coupe, 2D Convertible (2007-2010)]
        drive: RWD
        engine: 5.0L V10
      - years: 2012-2019
        drive: RWD
        engine: 4.4L V8 Turbo
        series:
          - { name: Base (2012-2018), body: [2D Coupe (2013-2017), 2D Convertible] }
          - { name: Gran Coupe (2014-2019), body: 4D Sedan }
  - model: M8
    class: car
    generations:
      - years: 2020-2025
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - { name: Gran Coupe (2020-2021), body: 4D Sedan }
          - { name: Base (2020), body: [2D Coupe, 2D Convertible] }
          - { name: Competition Gran Coupe, body: 4D Sedan }
          - { name: Competition (2020), body: [2D Coupe, 2D Convertible] }
          - { name: Competition (2022-2025), body: [2D Coupe, 2D Convertible] }
  - model: Z3
    class: car
    generations:
      - years: 1996-2002
        body: 2D Roadster
        drive: RWD
        series:
          - { name: 1.9 (1996-1998), engine: 1.9L I4 }
          - { name: 2.3 (1999-2000), engine: 2.5L I6 }
          - { name: 2.5i (2001-2002), engine: 2.5L I6 }
          - { name: 2.8 (1997-2000), body: [2D Roadster, 2D Coupe (1999-2000)], engine: 2.8L I6 }
          - { name: 3.0i (2001-2002), body: [2D Roadster, 2D Coupe], engine: 3.0L I6 }
          - { name: M Coupe (1999-2002), body: 2D Coupe, engine: 3.2L I6 }
          - { name: M Roadster (1998-2002), engine: 3.2L I6 }
  - model: Z4
    class: car
    generations:
      - years: 2003-2008
        body: 2D Roadster
        drive: RWD
        engine: 3.0L I6
        series:
          - { name: 2.5i (2003-2005), engine: 2.5L I6 }
          - 3.0i
          - { name: 3.0si (2006-2008), body: [2D Roadster, 2D Coupe] }
      - years: 2009-2016
        body: 2D Roadster
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - { name: sDrive28i (2012-2016), engine: 2.0L I4 Turbo }
          - { name: sDrive30i (2009-2011), engine: 3.0L I6 }
          - sDrive35i
          - sDrive35is (2011-2016)
      - years: 2019-2026
        body: 2D Roadster
        drive: RWD
        series:
          - { name: sDrive30i, engine: 2.0L I4 Turbo }
          - { name: M40i (2020-2026), engine: 3.0L I6 Turbo }
  - model: Z4 M
    class: car
    generations:
      - years: 2006-2008
        body: [2D Coupe, 2D Roadster]
        drive: RWD
        engine: 3.2L I6
  - model: Z8
    class: car
    generations:
      - years: 2000-2003
        body: 2D Roadster
        drive: RWD
        engine: 4.9L V8
        series:
          - Base
          - { name: Alpina (2003), engine: 4.8L V8 }
  - model: ActiveE
    class: car
    generations:
      - { years: 2011, body: 2D Coupe, drive: RWD, engine: Electric }
  - model: i3
    class: car
    generations:
      # The range extender is a two-cylinder generator that never drives the wheels.
      - years: 2014-2021
        body: 4D Hatchback
        drive: RWD
        engine: Electric
        series:
          - Base
          - s (2018-2021)
          - Range Extender
          - s Range Extender (2018-2021)
  - model: i4
    class: car
    generations:
      - years: 2022-2027
        body: 4D Liftback
        drive: RWD
        engine: Electric
        series:
          - eDrive35 (2023-2024)
          - eDrive40
          - { name: xDrive40 (2024-2027), drive: AWD }
          - { name: M50 (2022-2025), drive: AWD }
          - { name: M60 (2026-2027), drive: AWD }
  - model: i5
    class: car
    generations:
      - years: 2024-2027
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - { name: eDrive40, drive: RWD }
          - xDrive40 (2025-2027)
          - M60
  - model: i7
    class: car
    generations:
      - years: 2023-2027
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - { name: eDrive50 (2024-2026), drive: RWD }
          - xDrive60
          - M70 (2024-2026)
  - model: i8
    class: car
    generations:
      - years: 2014-2017
        body: 2D Coupe
        drive: AWD
        engine: 1.5L I3 Turbo Plug-in Hybrid
      - years: 2019-2020
        body: [2D Coupe, 2D Roadster]
        drive: AWD
        engine: 1.5L I3 Turbo Plug-in Hybrid
