make: Yugo
models:
  - model: GV
    class: car
    generations:
      - years: 1986-1991
        body: 2D Hatchback
        drive: FWD
        engine: 1.1L I4
        series:
          - Base (1986-1989)
          - GVL (1988-1989)
          - GVS (1988)
          - { name: Plus (1990-1991), engine: 1.3L I4 }
          - { name: GVX (1988-1989), engine: 1.3L I4 }
          - { name: Cabrio (1990), body: 2D Convertible, engine: 1.3L I4 }
