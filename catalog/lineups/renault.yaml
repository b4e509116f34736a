make: Renault
models:
  - model: Le Car
    class: car
    generations:
      - years: 1981-1983
        drive: FWD
        engine: 1.4L I4
        series:
          - { name: Base, body: 2D Hatchback }
          - { name: Deluxe, body: [2D Hatchback, 4D Hatchback] }
  - model: 18i
    class: car
    generations:
      - years: 1981-1983
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: 1.6L I4
        series:
          - Base
          - Deluxe
  - model: Sportwagon
    class: car
    generations:
      - years: 1984-1986
        body: 4D Wagon
        drive: FWD
        engine: 2.2L I4
  - model: Fuego
    class: car
    generations:
      - years: 1982-1985
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: Base, engine: [1.6L I4 (1982-1983), 2.2L I4 (1984-1985)] }
          - { name: Turbo (1982-1984), engine: 1.6L I4 Turbo }
  - model: Alliance
    class: car
    generations:
      - years: 1983-1987
        body: [2D Sedan, 4D Sedan]
        drive: FWD
        engine: [1.4L I4, 1.7L I4 (1985-1987)]
        series:
          - { name: Base, body: [2D Sedan, 4D Sedan (1986-1987)], engine: 1.4L I4 }
          - L
          - DL
          - { name: L (1985-1987), body: 2D Convertible, engine: 1.7L I4 }
          - { name: DL (1985-1987), body: 2D Convertible, engine: 1.7L I4 }
          - { name: Limited (1983-1985), body: 4D Sedan }
  - model: Encore
    class: car
    generations:
      - years: 1984-1986
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: [1.4L I4, 1.7L I4 (1985-1986)]
        series:
          - { name: Base (1984-1985), body: 2D Hatchback, engine: 1.4L I4 }
          - S
          - LS
          - { name: GS, body: 2D Hatchback, engine: [1.4L I4 (1984), 1.7L I4 (1985-1986)] }
  - model: GTA
    class: car
    generations:
      - years: 1987
        body: [2D Sedan, 2D Convertible]
        drive: FWD
        engine: 2.0L I4
  - model: Medallion
    class: car
    generations:
      - years: 1988
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: DL, body: [4D Sedan, 4D Wagon] }
          - { name: LX, body: 4D Sedan }
