make: Fisker
models:
  - model: Karma
    class: car
    generations:
      - years: 2012
        body: 4D Sedan
        drive: RWD
        engine: 2.0L I4 Turbo Plug-in Hybrid
        series:
          - EcoStandard
          - EcoSport
          - EcoChic
  - model: Ocean
    class: suv
    generations:
      - years: 2023-2024
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Sport (2024), drive: FWD }
          - Ultra
          - Extreme
          - One (2023)
