make: Laforza
models:
  - model: 5 Liter
    class: suv
    generations:
      - years: 1989-1990
        body: 4D SUV
        drive: 4WD
        engine: 5.0L V8
