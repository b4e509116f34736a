make: Karma
models:
  - model: Revero
    class: car
    generations:
      - years: 2018-2020
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Base (2018-2019), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: GT (2020), engine: 1.5L I3 Turbo Plug-in Hybrid }
  - model: GS-6
    class: car
    generations:
      - years: 2021
        body: 4D Sedan
        drive: RWD
        engine: 1.5L I3 Turbo Plug-in Hybrid
        series:
          - Base
          - Luxury
          - Sport
