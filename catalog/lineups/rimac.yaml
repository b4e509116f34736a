make: Rimac
models:
  - model: Nevera
    class: car
    generations:
      - { years: 2024-2026, body: 2D Coupe, drive: AWD, engine: Electric }
