# Datsun dealers sold the 1982-1983 Sentra, Stanza and Pulsar, which already wore Nissan badges.
make: Datsun
models:
  - model: 200SX
    class: car
    generations:
      - { years: 1981-1983, body: [2D Coupe, 2D Hatchback], drive: RWD, engine: [2.0L I4 (1981), 2.2L I4 (1982-1983)], series: [Deluxe, SL] }
  - model: 210
    class: car
    generations:
      - years: 1981-1982
        body: 2D Sedan
        drive: RWD
        engine: 1.5L I4
        series:
          - { name: Base, engine: 1.2L I4 }
          - { name: MPG, engine: 1.4L I4 }
          - { name: Deluxe, body: [2D Sedan, 4D Sedan, 2D Hatchback, 4D Wagon] }
          - { name: SL, body: [2D Sedan, 2D Hatchback, 4D Wagon] }
  - model: 280ZX
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: 2.8L I6
        series: [Base, GL, GL 2+2, { name: Turbo, engine: 2.8L I6 Turbo }, { name: Turbo 2+2 (1982-1983), engine: 2.8L I6 Turbo }]
  - model: 310
    class: car
    generations:
      - years: 1981-1982
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Deluxe, body: 2D Hatchback }
          - { name: GX, body: [2D Hatchback, 4D Hatchback, 2D Coupe] }
  - model: 510
    class: car
    generations:
      - { years: 1981, body: [2D Sedan, 2D Hatchback, 4D Hatchback, 4D Wagon], drive: RWD, engine: 2.0L I4, series: [Deluxe] }
  - model: 810
    class: car
    generations:
      - years: 1981
        drive: RWD
        series:
          - { name: Deluxe, body: 4D Sedan, engine: 2.4L I6 }
          - { name: Maxima, body: [4D Sedan, 4D Wagon], engine: [2.4L I6, 2.8L I6 Diesel] }
  - model: Maxima
    class: car
    generations:
      - { years: 1982-1983, body: [4D Sedan, 4D Wagon], drive: RWD, engine: [2.4L I6, 2.8L I6 Diesel], series: [GL] }
  - model: Pickup
    class: truck
    generations:
      - years: 1981-1983
        body: [Regular Cab, King Cab]
        drive: [2WD, 4WD]
        engine: [2.2L I4, 2.4L I4 (1983)]
        series:
          - { name: Base, body: Regular Cab, drive: 2WD, engine: [2.0L I4 (1983), 2.2L I4, 2.4L I4 (1983)] }
          - Deluxe
          - { name: Deluxe, drive: 2WD, engine: [2.2L I4 Diesel, 2.5L I4 Diesel (1983)] }
          - { name: GL (1981-1982), body: King Cab, drive: 2WD }
          - Sport
  - model: Pulsar
    class: car
    generations:
      - years: 1983
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: Base, body: [2D Hatchback, 4D Hatchback] }
          - { name: NX, body: 2D Coupe }
          - { name: NX Turbo, body: 2D Coupe, engine: 1.5L I4 Turbo }
  - model: Sentra
    class: car
    generations:
      - years: 1982-1983
        body: [2D Sedan, 4D Sedan, 2D Hatchback, 4D Wagon]
        drive: FWD
        engine: [1.5L I4 (1982), 1.6L I4 (1983)]
        series:
          - { name: Base, body: 2D Sedan }
          - { name: MPG, body: 2D Sedan, engine: [1.5L I4, 1.7L I4 Diesel (1983)] }
          - Deluxe
          - XE
  - model: Stanza
    class: car
    generations:
      - years: 1982-1983
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 2.0L I4
        series: [Deluxe, XE, { name: GL (1983), body: 4D Sedan }]
