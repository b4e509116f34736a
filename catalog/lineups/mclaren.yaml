make: McLaren
models:
  - model: MP4-12C
    class: car
    generations:
      - years: 2012-2014
        drive: RWD
        engine: 3.8L V8 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider (2013-2014), body: 2D Convertible }
  - model: 650S
    class: car
    generations:
      - years: 2015-2016
        drive: RWD
        engine: 3.8L V8 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider, body: 2D Convertible }
  - model: 675LT
    class: car
    generations:
      - years: 2016
        drive: RWD
        engine: 3.8L V8 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider, body: 2D Convertible }
  - model: 570S
    class: car
    generations:
      - years: 2016-2020
        drive: RWD
        engine: 3.8L V8 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider (2018-2020), body: 2D Convertible }
  - model: 570GT
    class: car
    generations:
      - years: 2017-2019
        body: 2D Coupe
        drive: RWD
        engine: 3.8L V8 Turbo
  - model: 600LT
    class: car
    generations:
      - years: 2019-2020
        drive: RWD
        engine: 3.8L V8 Turbo
        series:
          - { name: Base (2019), body: 2D Coupe }
          - { name: Spider (2020), body: 2D Convertible }
  - model: 620R
    class: car
    generations:
      - years: 2020
        body: 2D Coupe
        drive: RWD
        engine: 3.8L V8 Turbo
  - model: 720S
    class: car
    generations:
      - years: 2018-2023
        body: [2D Coupe (2018-2022), 2D Convertible (2019-2023)]
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - Base
          - Luxury
          - Performance
  - model: 750S
    class: car
    generations:
      - years: 2024-2026
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider, body: 2D Convertible }
  - model: 765LT
    class: car
    generations:
      - years: 2021-2022
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - { name: Base (2021), body: 2D Coupe }
          - { name: Spider (2022), body: 2D Convertible }
  - model: GT
    class: car
    generations:
      - years: 2020-2023
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8 Turbo
  - model: GTS
    class: car
    generations:
      - years: 2025-2026
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8 Turbo
  - model: Artura
    class: car
    generations:
      - years: 2023-2027
        drive: RWD
        engine: 3.0L V6 Turbo Plug-in Hybrid
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider (2025-2027), body: 2D Convertible }
  - model: P1
    class: car
    generations:
      - years: 2014-2015
        body: 2D Coupe
        drive: RWD
        engine: 3.8L V8 Turbo Plug-in Hybrid
  - model: Senna
    class: car
    generations:
      - years: 2019
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8 Turbo
  - model: MSO HS
    class: car
    generations:
      - years: 2016
        body: 2D Coupe
        drive: RWD
        engine: 3.8L V8 Turbo
  - model: Speedtail
    class: car
    generations:
      - years: 2020
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8 Turbo Hybrid
  - model: Sabre
    class: car
    generations:
      - years: 2020
        body: 2D Coupe
        drive: RWD
        engine: 4.0L V8 Turbo
  - model: Elva
    class: car
    generations:
      - years: 2021
        body: 2D Roadster
        drive: RWD
        engine: 4.0L V8 Turbo
