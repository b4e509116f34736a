make: Pininfarina
models:
  - model: Spider
    class: car
    generations:
      - years: 1983-1985
        body: 2D Convertible
        drive: RWD
        engine: 2.0L I4
        series:
          - Azzurra
