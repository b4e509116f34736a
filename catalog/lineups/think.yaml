make: Think
models:
  - model: City
    class: car
    generations:
      - { years: 2011, body: 2D Hatchback, drive: FWD, engine: Electric }
