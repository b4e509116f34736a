make: Morgan
models:
  - model: Plus 8
    class: car
    generations:
      - years: 1998-2003
        body: 2D Roadster
        drive: RWD
        engine: 4.0L V8
  - model: Aero 8
    class: car
    generations:
      - years: 2005-2006
        body: 2D Roadster
        drive: RWD
        engine: 4.4L V8
