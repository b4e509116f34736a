make: Sterling
models:
  - model: 825
    class: car
    generations:
      - years: 1987-1988
        body: 4D Sedan
        drive: FWD
        engine: 2.5L V6
        series:
          - S
          - SL
  - model: 827
    class: car
    generations:
      - years: 1989-1991
        body: 4D Sedan
        drive: FWD
        engine: 2.7L V6
        series:
          - S (1989-1990)
          - Si (1990-1991)
          - SL
          - { name: SLi, body: 4D Hatchback }
