make: Bentley
models:
  - model: Mulsanne
    class: car
    generations:
      - years: 1981-1992
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8
        series:
          - Base (1981-1987)
          - S (1988-1992)
      - years: 2011-2020
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8 Turbo
        series:
          - Base
          - Speed (2015-2020)
          - Extended Wheelbase (2017-2019)
  - model: Corniche
    class: car
    generations:
      - years: 1981-1984
        body: 2D Convertible
        drive: RWD
        engine: 6.8L V8
  - model: Eight
    class: car
    generations:
      - years: 1987-1991
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8
  - model: Turbo R
    class: car
    generations:
      - years: 1989-1998
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8 Turbo
        series:
          - Base (1989-1996)
          - LWB (1990-1997)
          - RT (1998)
  - model: Brooklands
    class: car
    generations:
      - years: 1993-1998
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Base (1993-1997), engine: [6.8L V8, 6.8L V8 Turbo (1997)] }
          - { name: LWB (1993-1997), engine: [6.8L V8, 6.8L V8 Turbo (1997)] }
          - { name: R (1998), engine: 6.8L V8 Turbo }
      - years: 2009-2010
        body: 2D Coupe
        drive: RWD
        engine: 6.8L V8 Turbo
  - model: Continental
    class: car
    generations:
      - years: 1985-2003
        body: 2D Coupe
        drive: RWD
        engine: 6.8L V8 Turbo
        series:
          - { name: Base (1985-1995), body: 2D Convertible, engine: 6.8L V8 }
          - R (1993-2003)
          - T (1997-2003)
          - { name: SC (1999-2000), body: 2D Targa }
  - model: Azure
    class: car
    generations:
      - years: 1996-2003
        body: 2D Convertible
        drive: RWD
        engine: 6.8L V8 Turbo
      - years: 2007-2010
        body: 2D Convertible
        drive: RWD
        engine: 6.8L V8 Turbo
        series:
          - Base (2007-2009)
          - T (2010)
  - model: Arnage
    class: car
    generations:
      - years: 1999-2009
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8 Turbo
        series:
          - { name: Base (1999), engine: 4.4L V8 Turbo }
          - { name: Green Label (2000), engine: 4.4L V8 Turbo }
          - Red Label (2000-2002)
          - R (2003-2009)
          - T (2002-2009)
          - RL (2003-2009)
          - Final Series (2009)
  - model: Continental GT
    class: car
    generations:
      - years: 2004-2011
        body: [2D Coupe (2004-2010), 2D Convertible (2007-2011)]
        drive: AWD
        engine: 6.0L W12 Turbo
        series:
          - Base
          - { name: Speed (2008-2011), body: [2D Coupe (2008-2010), 2D Convertible (2010-2011)] }
          - { name: Supersports (2010-2011), body: [2D Coupe, 2D Convertible (2011)] }
      - years: 2012-2018
        body: [2D Coupe (2012-2017), 2D Convertible]
        drive: AWD
        engine: 6.0L W12 Turbo
        series:
          - { name: V8 (2013-2017), engine: 4.0L V8 Turbo }
          - { name: V8 S (2014-2017), engine: 4.0L V8 Turbo }
          - W12
          - { name: Speed (2013-2017), body: [2D Coupe, 2D Convertible (2014-2017)] }
          - { name: Supersports (2012-2013), body: [2D Coupe (2012), 2D Convertible] }
          - { name: Supersports (2017-2018), body: [2D Coupe (2017), 2D Convertible] }
          - { name: GT3-R (2015), body: 2D Coupe, engine: 4.0L V8 Turbo }
      - years: 2020-2024
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - V8
          - { name: W12 (2020-2021), engine: 6.0L W12 Turbo }
          - S (2023-2024)
          - Azure (2023-2024)
          - { name: Speed (2022-2024), engine: 6.0L W12 Turbo }
          - { name: Mulliner (2022-2024), engine: [4.0L V8 Turbo (2022), 6.0L W12 Turbo] }
      - years: 2025-2027
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 4.0L V8 Turbo Plug-in Hybrid
        series:
          - Base
          - Azure
          - Speed
          - Mulliner
  - model: Continental Flying Spur
    class: car
    generations:
      - years: 2006-2013
        body: 4D Sedan
        drive: AWD
        engine: 6.0L W12 Turbo
        series:
          - Base
          - Speed (2009-2013)
  - model: Flying Spur
    class: car
    generations:
      - years: 2014-2018
        body: 4D Sedan
        drive: AWD
        engine: 6.0L W12 Turbo
        series:
          - { name: V8 (2015-2018), engine: 4.0L V8 Turbo }
          - { name: V8 S (2017-2018), engine: 4.0L V8 Turbo }
          - W12
          - W12 S (2017-2018)
      - years: 2020-2024
        body: 4D Sedan
        drive: AWD
        engine: 6.0L W12 Turbo
        series:
          - { name: V8 (2021-2024), engine: 4.0L V8 Turbo }
          - { name: Hybrid (2022-2024), engine: 2.9L V6 Turbo Plug-in Hybrid }
          - W12 (2020-2022)
          - { name: S (2023-2024), engine: [4.0L V8 Turbo, 2.9L V6 Turbo Plug-in Hybrid] }
          - { name: Azure (2023-2024), engine: [4.0L V8 Turbo, 2.9L V6 Turbo Plug-in Hybrid] }
          - Speed (2023-2024)
          - Mulliner (2022-2024)
      - years: 2025-2027
        body: 4D Sedan
        drive: AWD
        engine: 4.0L V8 Turbo Plug-in Hybrid
        series:
          - Base
          - Azure
          - Speed
          - Mulliner
  - model: Bentayga
    class: suv
    generations:
      - years: 2017-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - { name: Hybrid (2020-2026), engine: 3.0L V6 Turbo Plug-in Hybrid }
          - V8 (2019-2027)
          - S (2022-2025)
          - EWB (2023-2027)
          - { name: W12 (2017-2018), engine: 6.0L W12 Turbo }
          - Azure (2023-2027)
          - { name: Speed (2020-2023), engine: 6.0L W12 Turbo }
          - { name: Speed (2026-2027), engine: 4.0L V8 Turbo }
          - EWB Azure (2023-2027)
          - { name: Mulliner (2018), engine: 6.0L W12 Turbo }
          - EWB Mulliner (2024-2027)
