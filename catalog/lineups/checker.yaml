make: Checker
models:
  - model: Marathon
    class: car
    generations:
      - { years: 1981-1982, body: 4D Sedan, drive: RWD, engine: [3.8L V6, 4.4L V8, 5.0L V8 (1981), 5.7L V8 Diesel], series: [Taxi, Base] }
