make: Lancia
models:
  - model: Beta
    class: car
    generations:
      - years: 1981-1982
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: Base (1981), body: 2D Coupe }
          - { name: Zagato, body: 2D Targa }
