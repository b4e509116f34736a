make: Koenigsegg
models:
  - model: Agera
    class: car
    generations:
      - years: 2018
        body: 2D Targa
        drive: RWD
        engine: 5.0L V8 Turbo
        series:
          - RS
  - model: Regera
    class: car
    generations:
      - years: 2019-2021
        body: 2D Targa
        drive: RWD
        engine: 5.0L V8 Turbo Plug-in Hybrid
