make: Fiat
models:
  - model: Brava
    class: car
    generations:
      - years: 1981
        body: [2D Sedan, 4D Sedan]
        drive: RWD
        engine: 2.0L I4
  - model: Strada
    class: car
    generations:
      - years: 1981-1982
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.5L I4
  - model: Spider 2000
    class: car
    generations:
      - years: 1981-1982
        body: 2D Convertible
        drive: RWD
        series:
          - { name: Base, engine: 2.0L I4 }
          - { name: Turbo, engine: 2.0L I4 Turbo }
  - model: X1/9
    class: car
    generations:
      - years: 1981-1982
        body: 2D Targa
        drive: RWD
        engine: 1.5L I4
  - model: 500
    class: car
    generations:
      - years: 2012-2019
        body: [2D Hatchback, 2D Convertible]
        drive: FWD
        engine: [1.4L I4 (2012-2017), 1.4L I4 Turbo (2018-2019)]
        series:
          - Pop
          - { name: Sport (2012-2016), body: 2D Hatchback }
          - Easy (2016)
          - { name: Retro (2019), body: 2D Hatchback }
          - { name: Turbo (2013-2016), body: 2D Hatchback, engine: 1.4L I4 Turbo }
          - Lounge
          - { name: 1957 Edition (2014-2016), body: [2D Hatchback, 2D Convertible (2015-2016)] }
          - { name: 1957 Edition (2019), body: [2D Hatchback, 2D Convertible] }
          - Gucci (2012-2013)
          - { name: Abarth, body: [2D Hatchback, 2D Convertible (2013-2019)], engine: 1.4L I4 Turbo }
          - { name: GQ Edition (2014), body: 2D Convertible, engine: 1.4L I4 Turbo }
  - model: 500e
    class: car
    generations:
      - years: 2013-2019
        body: 2D Hatchback
        drive: FWD
        engine: Electric
      - years: 2024-2026
        body: 2D Hatchback
        drive: FWD
        engine: Electric
        series:
          - Red (2024-2025)
          - Pop (2026)
          - Inspired by Beauty (2024-2025)
          - Inspired by Music (2024-2025)
          - Icona (2026)
          - Giorgio Armani (2025)
  - model: 500L
    class: car
    generations:
      - years: 2014-2020
        body: 4D Hatchback
        drive: FWD
        engine: 1.4L I4 Turbo
        series:
          - Pop
          - Easy (2014-2016)
          - Trekking
          - Urbana (2015-2016)
          - Urbana (2019-2020)
          - Lounge
  - model: 500X
    class: suv
    generations:
      - years: 2016-2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series:
          - { name: Pop, drive: FWD, engine: [1.4L I4 Turbo, 2.4L I4] }
          - { name: Pop (2017-2018), drive: AWD }
          - Easy (2016)
          - Trekking
          - Urbana (2017-2018)
          - Lounge
          - Trekking Plus (2016)
      - years: 2019-2023
        body: 4D SUV
        drive: AWD
        engine: 1.3L I4 Turbo
        series:
          - Pop
          - Trekking (2019-2022)
          - Sport (2020-2023)
          - Trekking Plus (2019-2022)
          - Yacht Club Capri (2022)
  - model: 124 Spider
    class: car
    generations:
      - years: 2017-2020
        body: 2D Convertible
        drive: RWD
        engine: 1.4L I4 Turbo
        series:
          - Classica
          - Urbana (2019-2020)
          - Lusso
          - Abarth
          - Prima Edizione (2017)
