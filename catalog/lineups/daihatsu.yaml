make: Daihatsu
models:
  - model: Charade
    class: car
    generations:
      - years: 1988-1992
        body: 2D Hatchback
        drive: FWD
        engine: 1.0L I3
        series:
          - CES (1989)
          - { name: CLS (1988-1989), engine: [1.0L I3, 1.3L I4 (1989)] }
          - { name: CLX (1988-1989), engine: [1.0L I3, 1.3L I4 (1989)] }
          - CSX (1988)
          - { name: SE (1990-1992), engine: [1.0L I3, 1.3L I4] }
          - { name: SE (1990-1992), body: 4D Sedan, engine: 1.3L I4 }
          - { name: SX (1990-1992), body: [2D Hatchback (1990), 4D Sedan], engine: 1.3L I4 }
  - model: Rocky
    class: suv
    generations:
      - { years: 1990-1992, body: [2D Convertible SUV, 2D SUV], drive: 4WD, engine: 1.6L I4, series: [SE, SX] }
