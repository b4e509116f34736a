make: Triumph
models:
  - model: TR7
    class: car
    generations:
      - years: 1981
        body: 2D Convertible
        drive: RWD
        engine: 2.0L I4
  - model: TR8
    class: car
    generations:
      - years: 1981
        body: 2D Convertible
        drive: RWD
        engine: 3.5L V8
