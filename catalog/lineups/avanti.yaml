make: Avanti
models:
  - model: Avanti
    class: car
    generations:
      - years: 1981-1985
        body: 2D Coupe
        drive: RWD
        engine: 5.0L V8
        series:
          - II (1981-1982)
          - Base (1983-1985)
      - years: 1987-1991
        body: [2D Coupe (1987-1989), 2D Convertible (1987-1989), 2D Convertible (1991), 4D Sedan (1990)]
        drive: RWD
        engine: 5.0L V8
