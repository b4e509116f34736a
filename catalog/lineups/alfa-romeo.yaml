make: Alfa Romeo
models:
  - model: Spider
    class: car
    generations:
      - years: 1981-1994
        body: 2D Convertible
        drive: RWD
        engine: 2.0L I4
        series:
          - Graduate (1985-1990)
          - Base (1991-1994)
          - Veloce
          - Quadrifoglio (1986-1990)
          - Commemorative Edition (1994)
  - model: GTV-6
    class: car
    generations:
      - years: 1981-1986
        body: 2D Coupe
        drive: RWD
        engine: 2.5L V6
        series:
          - Base
          - Balocco (1982)
          - Maratona (1984)
  - model: Milano
    class: car
    generations:
      - years: 1987-1989
        body: 4D Sedan
        drive: RWD
        engine: 2.5L V6
        series:
          - Silver (1987)
          - Gold
          - Platinum
          - { name: Verde, engine: 3.0L V6 }
  - model: 164
    class: car
    generations:
      - years: 1991-1995
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
        series:
          - Base (1991)
          - L (1991-1993)
          - LS (1994-1995)
          - S (1991-1993)
          - Quadrifoglio (1994-1995)
  - model: 8C
    class: car
    generations:
      - years: 2008-2009
        drive: RWD
        engine: 4.7L V8
        series:
          - { name: Competizione (2008), body: 2D Coupe }
          - { name: Spider (2009), body: 2D Convertible }
  - model: 4C
    class: car
    generations:
      - years: 2015-2020
        drive: RWD
        engine: 1.7L I4 Turbo
        series:
          - { name: Base (2015-2018), body: 2D Coupe }
          - { name: Launch Edition (2015), body: 2D Coupe }
          - { name: Spider, body: 2D Convertible }
          - { name: 33 Stradale Tributo (2020), body: 2D Convertible }
  - model: Giulia
    class: car
    generations:
      - years: 2017-2026
        body: 4D Sedan
        drive: [RWD (2017-2025), AWD]
        engine: 2.0L I4 Turbo
        series:
          - Base (2017-2020)
          - Base (2025-2026)
          - Sprint (2021-2024)
          - Sport (2018-2020)
          - Ti (2017-2024)
          - Ti Lusso (2018-2020)
          - Ti Sport (2018-2021)
          - Lusso (2023)
          - Veloce (2022-2024)
          - { name: Intensa (2025), drive: AWD }
          - Estrema (2023)
          - Competizione (2024)
          - Tributo Italiano (2025)
          - { name: Quadrifoglio (2017-2024), drive: RWD, engine: 2.9L V6 Turbo }
  - model: Stelvio
    class: suv
    generations:
      - years: 2018-2026
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: Base (2018-2020), drive: [RWD (2019-2020), AWD] }
          - { name: Base (2025-2026), drive: AWD }
          - { name: Sprint (2021-2024), drive: [RWD (2021-2023), AWD] }
          - { name: Sport (2018-2020), drive: [RWD (2019-2020), AWD] }
          - Ti (2018-2024)
          - Ti Lusso (2018-2020)
          - Ti Sport (2018-2021)
          - Lusso (2023)
          - Veloce (2022-2024)
          - Intensa (2025)
          - Estrema (2023)
          - Competizione (2024)
          - Tributo Italiano (2025)
          - { name: Quadrifoglio (2018-2024), engine: 2.9L V6 Turbo }
  - model: Tonale
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: 1.3L I4 Turbo Plug-in Hybrid
        series:
          - { name: Base (2025), engine: [2.0L I4 Turbo, 1.3L I4 Turbo Plug-in Hybrid] }
          - { name: Sprint (2024), engine: 1.3L I4 Turbo Plug-in Hybrid }
          - { name: Sprint (2026-2027), engine: 2.0L I4 Turbo }
          - Ti (2024)
          - { name: Veloce (2024), engine: 1.3L I4 Turbo Plug-in Hybrid }
          - { name: Veloce (2026-2027), engine: 2.0L I4 Turbo }
          - { name: Intensa (2025), engine: [2.0L I4 Turbo, 1.3L I4 Turbo Plug-in Hybrid] }
          - Tributo Italiano (2025)
