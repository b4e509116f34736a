make: TVR
models:
  - model: 280i
    class: car
    generations:
      - years: 1984-1986
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 2.8L V6
