make: Peugeot
models:
  - model: 405
    class: car
    generations:
      - years: 1989-1991
        body: [4D Sedan, 4D Wagon (1990-1991)]
        drive: FWD
        engine: 1.9L I4
        series:
          - DL
          - S
          - { name: Mi16, body: 4D Sedan }
  - model: 504
    class: car
    generations:
      - years: 1981-1983
        body: 4D Wagon
        drive: RWD
        engine: 2.3L I4 Diesel
  - model: 505
    class: car
    generations:
      - years: 1981-1991
        drive: RWD
        series:
          - { name: Base (1981-1982), body: 4D Sedan, engine: [2.0L I4, 2.3L I4 Diesel] }
          - { name: GL (1983-1987), body: [4D Sedan, 4D Wagon (1984-1987)], engine: [2.0L I4, 2.3L I4 Turbo Diesel (1983-1985), 2.5L I4 Turbo Diesel (1985-1986)] }
          - { name: Liberte (1987), body: [4D Sedan, 4D Wagon], engine: 2.0L I4 }
          - { name: DL (1988-1991), body: [4D Sedan (1988), 4D Wagon], engine: 2.2L I4 }
          - { name: S (1981-1986), body: [4D Sedan, 4D Wagon (1984-1986)], engine: [2.0L I4, 2.3L I4 Turbo Diesel (1981-1985), 2.5L I4 Turbo Diesel (1985-1986)] }
          - { name: S (1989), body: 4D Sedan, engine: 2.2L I4 }
          - { name: S (1989), body: 4D Sedan, engine: 2.8L V6 }
          - { name: GLS (1987-1988), body: [4D Sedan, 4D Wagon (1988)], engine: 2.2L I4 }
          - { name: STI (1982-1988), body: 4D Sedan, engine: [2.0L I4 (1982-1986), 2.2L I4 (1987-1988), 2.8L V6 (1987)] }
          - { name: SW8 (1988-1991), body: 4D Wagon, engine: 2.2L I4 }
          - { name: STX (1987-1989), body: 4D Sedan, engine: 2.8L V6 }
          - { name: Turbo (1985-1991), body: [4D Sedan (1985-1989), 4D Wagon (1986-1991)], engine: 2.2L I4 Turbo }
  - model: 604
    class: car
    generations:
      - years: 1982-1984
        body: 4D Sedan
        drive: RWD
        engine: 2.3L I4 Turbo Diesel
