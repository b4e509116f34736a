make: Polestar
models:
  - model: 1
    class: car
    generations:
      - years: 2020-2021
        body: 2D Coupe
        drive: AWD
        engine: 2.0L I4 Turbo Supercharged Plug-in Hybrid
  - model: 2
    class: car
    generations:
      - years: 2021-2025
        body: 4D Liftback
        drive: AWD
        engine: Electric
        series:
          - { name: Long Range Single Motor (2022-2024), drive: [FWD (2022-2023), RWD (2024)] }
          - Long Range Dual Motor (2022-2024)
          - Launch Edition (2021)
          - Long Range Dual Motor Performance (2022-2025)
          - BST Edition (2023)
  - model: 3
    class: suv
    generations:
      - years: 2025-2026
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Long Range Single Motor, drive: RWD }
          - Long Range Dual Motor
          - Long Range Dual Motor Performance
  - model: 4
    class: suv
    generations:
      - years: 2026
        body: 4D SUV Coupe
        drive: AWD
        engine: Electric
        series:
          - { name: Long Range Single Motor, drive: RWD }
          - Long Range Dual Motor
          - Long Range Dual Motor Performance
