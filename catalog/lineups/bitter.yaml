make: Bitter
models:
  - model: SC
    class: car
    generations:
      - years: 1984-1987
        body: 2D Coupe
        drive: RWD
        engine: [3.0L I6 (1984-1985), 3.9L I6 (1985-1987)]
