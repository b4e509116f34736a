make: INEOS
models:
  - model: Grenadier
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Fieldmaster
          - Trialmaster
  - model: Grenadier Quartermaster
    class: truck
    generations:
      - years: 2024-2027
        body: Crew Cab
        drive: 4WD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Fieldmaster
          - Trialmaster
