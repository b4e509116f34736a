make: Geo
models:
  - model: Metro
    class: car
    generations:
      - years: 1989-1994
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.0L I3
        series:
          - { name: XFi (1990-1994), body: 2D Hatchback }
          - { name: Base, body: [2D Hatchback, 4D Hatchback (1990-1994)] }
          - { name: LSi (1989-1993), body: [2D Hatchback, 4D Hatchback, 2D Convertible (1990-1993)] }
      - years: 1995-1997
        body: 2D Hatchback
        drive: FWD
        engine: 1.0L I3
        series:
          - Base
          - { name: Base (1995-1996), body: 4D Sedan, engine: 1.3L I4 }
          - LSi (1995-1996)
          - { name: LSi, body: [2D Hatchback, 4D Sedan], engine: 1.3L I4 }
  - model: Prizm
    class: car
    generations:
      - years: 1989-1992
        body: [4D Sedan, 4D Hatchback (1989-1991)]
        drive: FWD
        engine: 1.6L I4
        series:
          - Base
          - LSi
          - GSi (1990-1992)
      - years: 1993-1997
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - Base
          - { name: LSi, engine: [1.6L I4, 1.8L I4] }
  - model: Spectrum
    class: car
    generations:
      - years: 1989
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.5L I4
  - model: Storm
    class: car
    generations:
      - years: 1990-1993
        body: 2D Coupe
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: Base, body: [2D Coupe, 2D Hatchback (1991-1992)] }
          - { name: GSi, engine: [1.6L I4 (1990-1991), 1.8L I4 (1992-1993)] }
  - model: Tracker
    class: suv
    generations:
      - years: 1989-1997
        body: [2D Convertible SUV, 2D SUV (1989-1995), 4D SUV (1996-1997)]
        drive: 4WD
        engine: 1.6L I4
        series:
          - Base
          - { name: Base (1991-1997), body: [2D Convertible SUV, 4D SUV (1996-1997)], drive: 2WD }
          - { name: LSi, body: [2D Convertible SUV (1990-1996), 2D SUV (1989-1995), 4D SUV (1996-1997)] }
          - { name: LSi (1996-1997), body: [2D Convertible SUV (1996), 4D SUV], drive: 2WD }
