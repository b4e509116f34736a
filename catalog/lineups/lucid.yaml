make: Lucid
models:
  - model: Air
    class: car
    generations:
      - years: 2022-2027
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - { name: Pure (2023-2027), drive: [AWD (2023-2024), RWD (2024-2027)] }
          - Touring (2023-2027)
          - Grand Touring
          - Dream Edition Range (2022)
          - Dream Edition Performance (2022)
          - Grand Touring Performance (2022-2023)
          - Sapphire (2024-2027)
  - model: Gravity
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Touring (2026-2027)
          - Grand Touring
          - Dream Edition (2026)
