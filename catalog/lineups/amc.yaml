make: AMC
models:
  - model: Concord
    class: car
    generations:
      - years: 1981-1983
        body: [2D Sedan (1981-1982), 4D Sedan, 4D Wagon]
        drive: RWD
        engine: [2.5L I4 (1981-1982), 4.2L I6]
        series:
          - Base
          - DL
          - { name: Limited, body: [2D Sedan (1981-1982), 4D Sedan (1981-1982), 4D Wagon] }
  - model: Eagle
    class: car
    generations:
      - years: 1981-1987
        body: [2D Sedan (1981-1982), 4D Sedan, 4D Wagon]
        drive: 4WD
        engine: [2.5L I4 (1981-1984), 4.2L I6]
        series:
          - { name: Kammback (1981-1982), body: 2D Hatchback }
          - { name: Kammback DL (1981-1982), body: 2D Hatchback }
          - { name: SX/4 (1981-1983), body: 2D Liftback }
          - { name: SX/4 DL (1981-1983), body: 2D Liftback }
          - { name: SX/4 Sport (1981-1983), body: 2D Liftback }
          - Base
          - { name: Sport, body: [2D Sedan (1981-1982), 4D Wagon] }
          - { name: Limited, body: [2D Sedan (1981-1982), 4D Sedan (1981-1982), 4D Wagon] }
  - model: Spirit
    class: car
    generations:
      - years: 1981-1983
        body: [2D Sedan (1981-1982), 2D Liftback]
        drive: RWD
        engine: [2.5L I4 (1981-1982), 4.2L I6]
        series:
          - Base (1981-1982)
          - DL
          - { name: GT, body: 2D Liftback }
