make: CODA
models:
  - model: Sedan
    class: car
    generations:
      - years: 2012-2013
        body: 4D Sedan
        drive: FWD
        engine: Electric
