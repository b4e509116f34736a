make: Shelby
models:
  - model: Series 1
    class: car
    generations:
      - { years: 1999, body: 2D Roadster, drive: RWD, engine: [4.0L V8, 4.0L V8 Supercharged] }
