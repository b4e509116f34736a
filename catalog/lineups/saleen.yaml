make: Saleen
models:
  - model: S7
    class: car
    generations:
      - { years: 2002-2004, body: 2D Coupe, drive: RWD, engine: 7.0L V8 }
      - { years: 2005-2007, body: 2D Coupe, drive: RWD, engine: 7.0L V8 Turbo, series: [Twin Turbo] }
