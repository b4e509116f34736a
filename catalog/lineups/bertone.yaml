make: Bertone
models:
  - model: X1/9
    class: car
    generations:
      - years: 1983-1989
        body: 2D Targa
        drive: RWD
        engine: 1.5L I4
