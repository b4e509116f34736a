make: GM
models:
  - model: EV1
    class: car
    generations:
      - { years: 1997, body: 2D Coupe, drive: FWD, engine: Electric }
      - { years: 1999, body: 2D Coupe, drive: FWD, engine: Electric }
