make: Panoz
models:
  - model: Roadster
    class: car
    generations:
      - years: 1992-1999
        body: 2D Roadster
        drive: RWD
        series:
          - { name: Base (1992-1995), engine: 5.0L V8 }
          - { name: AIV (1997-1999), engine: 4.6L V8 }
  - model: Esperante
    class: car
    generations:
      - years: 2001-2007
        body: 2D Convertible
        drive: RWD
        series:
          - { name: Base, engine: 4.6L V8 }
          - { name: GTLM (2005-2007), body: [2D Coupe, 2D Convertible], engine: 4.6L V8 Supercharged }
