make: VinFast
models:
  - model: VF 8
    class: suv
    generations:
      - years: 2023-2025
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Eco
          - Plus
  - model: VF 9
    class: suv
    generations:
      - years: 2024-2025
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Eco (2024)
          - Plus
