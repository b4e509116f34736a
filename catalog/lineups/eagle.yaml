make: Eagle
models:
  - model: Medallion
    class: car
    generations:
      - years: 1988-1989
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: 2.2L I4
        series:
          - DL
          - { name: LX, body: 4D Sedan }
  - model: Premier
    class: car
    generations:
      - years: 1988-1992
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
        series:
          - { name: LX, engine: [2.5L I4 (1988-1989), 3.0L V6] }
          - ES
          - ES Limited (1989-1992)
  - model: Summit
    class: car
    generations:
      - years: 1989-1992
        body: [2D Hatchback (1991-1992), 4D Sedan]
        drive: FWD
        engine: 1.5L I4
        series:
          - Base (1990-1992)
          - DL (1989-1990)
          - { name: LX (1989-1990), engine: [1.5L I4, 1.6L I4 (1989)] }
          - { name: ES (1990-1992), engine: [1.5L I4 (1991-1992), 1.6L I4 (1990)] }
      - years: 1992-1996
        body: 2D Coupe
        drive: FWD
        engine: 1.5L I4
        series:
          - DL (1993-1996)
          - { name: DL (1993), body: 4D Sedan, engine: [1.5L I4, 1.8L I4] }
          - { name: DL, body: 3D Wagon, engine: [1.8L I4, 2.4L I4] }
          - ES (1993-1994)
          - { name: ES (1993-1994), body: 4D Sedan, engine: 1.8L I4 }
          - { name: LX (1994-1996), body: 4D Sedan, engine: [1.5L I4, 1.8L I4] }
          - { name: LX, body: 3D Wagon, engine: [1.8L I4 (1992), 2.4L I4] }
          - { name: ESi (1994-1996), engine: [1.5L I4, 1.8L I4] }
          - { name: ESi (1994-1996), body: 4D Sedan, engine: 1.8L I4 }
          # The all-wheel-drive wagon was a series of its own, with no other trim name.
          - { name: All Wheel Drive, body: 3D Wagon, drive: AWD, engine: [1.8L I4 (1992-1993), 2.4L I4] }
  - model: Talon
    class: car
    generations:
      - years: 1990-1998
        body: 2D Hatchback
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (1990-1992)
          - Base (1996-1998)
          - { name: DL (1993-1994), engine: 1.8L I4 }
          - ES (1993-1994)
          - ESi (1995-1998)
          - { name: TSi, drive: [FWD, AWD], engine: 2.0L I4 Turbo }
  - model: Vision
    class: car
    generations:
      - years: 1993-1997
        body: 4D Sedan
        drive: FWD
        series:
          - { name: ESi, engine: [3.3L V6, 3.5L V6 (1997)] }
          - { name: TSi, engine: 3.5L V6 }
  # The last AMC Eagle, sold under the Eagle make.
  - model: Wagon
    class: car
    generations:
      - years: 1988
        body: 4D Wagon
        drive: 4WD
        engine: 4.2L I6
