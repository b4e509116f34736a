make: Vector
models:
  - model: W8
    class: car
    generations:
      - years: 1991-1993
        body: 2D Coupe
        drive: RWD
        engine: 6.0L V8 Turbo
  - model: M12
    class: car
    generations:
      - years: 1996-1997
        body: 2D Coupe
        drive: RWD
        engine: 5.7L V12
