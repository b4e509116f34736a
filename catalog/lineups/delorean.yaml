make: DeLorean
models:
  - model: DMC-12
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: 2.8L V6
