make: BrightDrop
models:
  # Both vans became Chevrolets in 2025.
  - model: Zevo 400
    class: truck
    generations:
      - { years: 2024, body: Cargo Van, drive: AWD, engine: Electric }
  - model: Zevo 600
    class: truck
    generations:
      - { years: 2022-2024, body: Cargo Van, drive: AWD, engine: Electric }
