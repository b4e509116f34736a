make: Daewoo
models:
  - model: Lanos
    class: car
    generations:
      - years: 1999-2002
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: S, body: [2D Hatchback, 4D Sedan] }
          - { name: SE (1999-2000), body: [2D Hatchback, 4D Sedan (1999)] }
          - { name: SX (1999-2000), body: [2D Hatchback (1999), 4D Sedan] }
          - { name: Sport (2001-2002), body: 2D Hatchback }
  - model: Nubira
    class: car
    generations:
      - years: 1999-2002
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: SX (1999), body: [4D Sedan, 4D Hatchback, 4D Wagon] }
          - { name: SE (2000-2002), body: 4D Sedan }
          - { name: CDX, body: [4D Sedan (1999-2001), 4D Hatchback (1999), 4D Wagon] }
  - model: Leganza
    class: car
    generations:
      - years: 1999-2002
        body: 4D Sedan
        drive: FWD
        engine: 2.2L I4
        series:
          - SE
          - SX (1999-2001)
          - CDX
