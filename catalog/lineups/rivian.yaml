make: Rivian
models:
  - model: R1T
    class: truck
    generations:
      - years: 2022-2027
        body: Crew Cab
        drive: AWD
        engine: Electric
        series:
          - Adventure (2022-2023)
          - Launch Edition (2022-2023)
          - Dual Standard (2024-2026)
          - Dual Standard Plus (2024)
          - Dual Large (2024-2027)
          - Performance Dual Large (2024-2027)
          - Dual Max (2024-2027)
          - Performance Dual Max (2024-2027)
          - Quad Large (2024)
          - Tri Max (2025-2027)
          - Quad Max (2026-2027)
  - model: R1S
    class: suv
    generations:
      - years: 2022-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Adventure (2022-2023)
          - Launch Edition (2022-2023)
          - Dual Standard (2024-2026)
          - Dual Standard Plus (2024)
          - Dual Large (2024-2027)
          - Performance Dual Large (2024-2027)
          - Dual Max (2024-2027)
          - Performance Dual Max (2024-2027)
          - Quad Large (2024)
          - Tri Max (2025-2027)
          - Quad Max (2026-2027)
  - model: R2
    class: suv
    generations:
      - years: 2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Premium
          - Performance
