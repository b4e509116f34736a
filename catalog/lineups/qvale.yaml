make: Qvale
models:
  - model: Mangusta
    class: car
    generations:
      - years: 2000-2001
        body: 2D Convertible
        drive: RWD
        engine: 4.6L V8
