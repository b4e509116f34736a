make: Lotus
models:
  - model: Esprit
    class: car
    generations:
      - years: 1983-1995
        body: 2D Coupe
        drive: RWD
        engine: 2.2L I4 Turbo
        series:
          - Turbo (1983-1993)
          - Turbo SE (1989-1993)
          - S4 (1994-1995)
          - S4s (1995)
      - years: 1997-2004
        body: 2D Coupe
        drive: RWD
        engine: 3.5L V8 Turbo
        series:
          - V8
  - model: Elan
    class: car
    generations:
      - years: 1991-1992
        body: 2D Roadster
        drive: FWD
        engine: 1.6L I4 Turbo
  - model: Elise
    class: car
    generations:
      - years: 2005-2011
        body: 2D Roadster
        drive: RWD
        series:
          - { name: Base, engine: 1.8L I4 }
          - { name: SC (2008-2011), engine: 1.8L I4 Supercharged }
  - model: Exige
    class: car
    generations:
      - years: 2006-2011
        body: 2D Coupe
        drive: RWD
        engine: 1.8L I4 Supercharged
        series:
          - { name: Base (2006), engine: 1.8L I4 }
          - S (2007-2008)
          - S 240 (2008-2011)
          - S 260 (2009-2011)
  - model: Evora
    class: car
    generations:
      - years: 2010-2014
        body: 2D Coupe
        drive: RWD
        series:
          - { name: Base, engine: 3.5L V6 }
          - { name: S (2011-2014), engine: 3.5L V6 Supercharged }
      - years: 2017-2018
        body: 2D Coupe
        drive: RWD
        engine: 3.5L V6 Supercharged
        series:
          - 400
          - Sport 410
      - years: 2020-2021
        body: 2D Coupe
        drive: RWD
        engine: 3.5L V6 Supercharged
        series:
          - GT
  - model: Emira
    class: car
    generations:
      - years: 2024-2027
        body: 2D Coupe
        drive: RWD
        series:
          - { name: First Edition (2024-2025), engine: [2.0L I4 Turbo (2025), 3.5L V6 Supercharged] }
          - { name: Turbo SE (2026-2027), engine: 2.0L I4 Turbo }
          - { name: V6 SE (2026-2027), engine: 3.5L V6 Supercharged }
