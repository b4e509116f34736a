make: Merkur
models:
  - model: Scorpio
    class: car
    generations:
      - years: 1988-1989
        body: 4D Hatchback
        drive: RWD
        engine: 2.9L V6
        series: [Base, Touring]
  - model: XR4Ti
    class: car
    generations:
      - years: 1985-1989
        body: 2D Hatchback
        drive: RWD
        engine: 2.3L I4 Turbo
