make: Genesis
models:
  - model: G70
    class: car
    generations:
      - years: 2019-2021
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - 2.0T (2020-2021)
          - 2.0T Advanced (2019)
          - 2.0T Sport
          - 2.0T Elite
          - 2.0T Prestige
          - 2.0T Dynamic (2019)
          - { name: 3.3T (2020-2021), engine: 3.3L V6 Turbo }
          - { name: 3.3T Advanced (2019), engine: 3.3L V6 Turbo }
          - { name: 3.3T Elite, engine: 3.3L V6 Turbo }
          - { name: 3.3T Prestige, engine: 3.3L V6 Turbo }
          - { name: 3.3T Sport, engine: 3.3L V6 Turbo }
          - { name: 3.3T Design Edition (2019), engine: 3.3L V6 Turbo }
          - { name: 3.3T Dynamic Edition (2019), engine: 3.3L V6 Turbo }
      - years: 2022-2027
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.3L V6 Turbo
        series:
          - { name: 2.0T (2022-2023), engine: 2.0L I4 Turbo }
          - { name: 2.0T Prestige (2022), engine: 2.0L I4 Turbo }
          - { name: 2.0T Sport Prestige (2023), engine: 2.0L I4 Turbo }
          - { name: 2.5T (2024-2027), engine: 2.5L I4 Turbo }
          - { name: 2.5T Sport Prestige (2024-2025), engine: 2.5L I4 Turbo }
          - { name: 2.5T Prestige (2026-2027), engine: 2.5L I4 Turbo }
          - 3.3T (2022-2023)
          - 3.3T Sport Advanced (2022-2025)
          - 3.3T Sport Prestige
          - 3.3T Launch Edition (2022)
          - 3.3T Prestige Graphite (2026-2027)
  - model: G80
    class: car
    generations:
      - years: 2017-2020
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.8L V6
        series:
          - 3.8
          - { name: 3.3T Sport (2018-2020), engine: 3.3L V6 Turbo }
          - { name: 5.0 Ultimate, drive: [RWD, AWD (2018-2020)], engine: 5.0L V8 }
      - years: 2021-2027
        body: 4D Sedan
        drive: AWD
        engine: 3.5L V6 Turbo
        series:
          - { name: 2.5T, drive: [RWD (2021-2023), AWD], engine: 2.5L I4 Turbo }
          - { name: 2.5T Advanced, drive: [RWD (2021-2023), AWD], engine: 2.5L I4 Turbo }
          - { name: 2.5T Prestige (2021-2022), drive: [RWD, AWD], engine: 2.5L I4 Turbo }
          - { name: 2.5T Sport Prestige (2023-2027), engine: 2.5L I4 Turbo }
          - { name: 3.5T (2021), drive: [RWD, AWD] }
          - { name: 3.5T Prestige (2021), drive: [RWD, AWD] }
          - 3.5T Sport (2022-2024)
          - 3.5T Sport Advanced (2025-2027)
          - 3.5T Sport Prestige (2022-2027)
          - 3.5T Prestige Black (2026-2027)
  - model: Electrified G80
    class: car
    generations:
      - years: 2023-2025
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - Base (2023)
          - Advanced (2024-2025)
          - Prestige (2024-2025)
  - model: G90
    class: car
    generations:
      - years: 2017-2022
        body: 4D Sedan
        drive: [RWD, AWD]
        series:
          - { name: 3.3T Premium, engine: 3.3L V6 Turbo }
          - { name: 5.0 Ultimate, engine: 5.0L V8 }
      - years: 2023-2027
        body: 4D Sedan
        drive: AWD
        engine: 3.5L V6 Turbo Supercharged
        series:
          - { name: 3.5T, engine: 3.5L V6 Turbo }
          - 3.5T E-Supercharger
          - Prestige Black (2026-2027)
  - model: GV60
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Standard (2024-2027), drive: [RWD, AWD (2025-2027)] }
          - Advanced
          - Performance
  - model: GV70
    class: suv
    generations:
      - years: 2022-2027
        body: 4D SUV
        drive: AWD
        engine: 2.5L I4 Turbo
        series:
          - 2.5T
          - 2.5T Select
          - 2.5T Advanced
          - 2.5T Sport Prestige
          - { name: 3.5T Sport (2022-2025), engine: 3.5L V6 Turbo }
          - { name: 3.5T Sport Advanced, engine: 3.5L V6 Turbo }
          - { name: 3.5T Sport Prestige, engine: 3.5L V6 Turbo }
  - model: Electrified GV70
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Standard (2026-2027)
          - Advanced
          - Prestige
  - model: GV80
    class: suv
    generations:
      - years: 2021-2027
        body: 4D SUV
        drive: AWD
        engine: 3.5L V6 Turbo
        series:
          - { name: 2.5T, drive: [RWD (2021-2022), RWD (2026-2027), AWD], engine: 2.5L I4 Turbo }
          - { name: 2.5T Select (2025-2027), engine: 2.5L I4 Turbo }
          - { name: 2.5T Advanced, drive: [RWD (2021), AWD], engine: 2.5L I4 Turbo }
          - { name: 2.5T Prestige, drive: [RWD (2021), AWD], engine: 2.5L I4 Turbo }
          - 3.5T (2021-2024)
          - 3.5T Advanced
          - 3.5T Advanced Plus (2021-2023)
          - 3.5T Prestige
          - 3.5T Prestige Signature (2022-2024)
          - { name: 3.5T (2025-2027), body: 4D SUV Coupe }
          - 3.5T Prestige Black (2026-2027)
          - { name: 3.5T E-Supercharger (2025-2027), body: 4D SUV Coupe, engine: 3.5L V6 Turbo Supercharged }
          - { name: 3.5T E-Supercharger Prestige Black (2026-2027), body: 4D SUV Coupe, engine: 3.5L V6 Turbo Supercharged }
