make: Lordstown
models:
  - model: Endurance
    class: truck
    generations:
      - years: 2023
        body: Crew Cab
        drive: AWD
        engine: Electric
