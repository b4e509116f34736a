make: Mercedes-Benz
models:
  - model: 190
    class: car
    generations:
      - years: 1984-1993
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 190E 2.3 (1984-1988), engine: 2.3L I4 }
          - { name: 190E 2.3 (1991-1993), engine: 2.3L I4 }
          - { name: 190D 2.2 (1984-1985), engine: 2.2L I4 Diesel }
          - { name: 190D 2.5 (1986-1989), engine: 2.5L I5 Diesel }
          - { name: 190D 2.5 Turbo (1987), engine: 2.5L I5 Turbo Diesel }
          - { name: 190E 2.6 (1987-1993), engine: 2.6L I6 }
          - { name: 190E 2.3-16 (1986-1987), engine: 2.3L I4 }
  - model: 240
    class: car
    generations:
      - years: 1981-1983
        body: 4D Sedan
        drive: RWD
        engine: 2.4L I4 Diesel
        series:
          - 240D
  - model: 260
    class: car
    generations:
      - years: 1987-1989
        body: 4D Sedan
        drive: RWD
        engine: 2.6L I6
        series:
          - 260E
  - model: 280
    class: car
    generations:
      - years: 1981
        drive: RWD
        engine: 2.8L I6
        series:
          - { name: 280E, body: 4D Sedan }
          - { name: 280CE, body: 2D Coupe }
  - model: 300
    class: car
    generations:
      - years: 1981-1985
        drive: RWD
        engine: 3.0L I5 Turbo Diesel
        series:
          - { name: 300D, body: 4D Sedan, engine: [3.0L I5 Diesel (1981), 3.0L I5 Turbo Diesel (1982-1985)] }
          - { name: 300CD, body: 2D Coupe, engine: [3.0L I5 Diesel (1981), 3.0L I5 Turbo Diesel (1982-1985)] }
          - { name: 300TD, body: 4D Wagon }
          - { name: 300SD, body: 4D Sedan }
      - years: 1986-1993
        body: 4D Sedan
        drive: RWD
        engine: [3.0L I6 (1986-1992), 3.2L I6 (1993)]
        series:
          - { name: 300E 2.6 (1990-1992), engine: 2.6L I6 }
          - { name: 300E 2.8 (1993), engine: 2.8L I6 }
          - { name: 300D (1987), engine: 3.0L I6 Turbo Diesel }
          - { name: 300D (1990-1993), engine: 2.5L I5 Turbo Diesel }
          - 300E
          - { name: 300E (1990-1993), drive: AWD, engine: 3.0L I6 }
          - { name: 300TD (1987), body: 4D Wagon, engine: 3.0L I6 Turbo Diesel }
          - { name: 300TE (1988-1993), body: 4D Wagon }
          - { name: 300TE (1990-1993), body: 4D Wagon, drive: AWD, engine: 3.0L I6 }
          - { name: 300SDL (1986-1987), engine: 3.0L I6 Turbo Diesel }
          - { name: 300CE (1988-1993), body: [2D Coupe, 2D Convertible (1993)] }
          - { name: 300SD (1992-1993), engine: 3.5L I6 Turbo Diesel }
          - { name: 300SE (1988-1993), engine: [3.0L I6 (1988-1991), 3.2L I6 (1992-1993)] }
          - 300SEL (1988-1991)
          - { name: 300SL (1990-1993), body: 2D Roadster, engine: 3.0L I6 }
  - model: 350
    class: car
    generations:
      - years: 1990-1991
        body: 4D Sedan
        drive: RWD
        engine: 3.5L I6 Turbo Diesel
        series:
          - 350SD (1991)
          - 350SDL
  - model: 380
    class: car
    generations:
      - years: 1981-1985
        drive: RWD
        engine: 3.8L V8
        series:
          - { name: 380SE (1984-1985), body: 4D Sedan }
          - { name: 380SL, body: 2D Roadster }
          - { name: 380SEL (1981-1983), body: 4D Sedan }
          - { name: 380SLC (1981), body: 2D Coupe }
          - { name: 380SEC (1982-1983), body: 2D Coupe }
  - model: 400
    class: car
    generations:
      - years: 1992-1993
        body: 4D Sedan
        drive: RWD
        engine: 4.2L V8
        series:
          - 400E
          - 400SE (1992)
          - 400SEL (1993)
  - model: 420
    class: car
    generations:
      - years: 1986-1991
        body: 4D Sedan
        drive: RWD
        engine: 4.2L V8
        series:
          - 420SEL
  - model: 500
    class: car
    generations:
      - years: 1984-1985
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: 500SEL, body: 4D Sedan }
          - { name: 500SEC, body: 2D Coupe }
      - years: 1990-1993
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: 500E (1992-1993), body: 4D Sedan }
          - { name: 500SEL (1992-1993), body: 4D Sedan }
          - { name: 500SL, body: 2D Roadster }
          - { name: 500SEC (1993), body: 2D Coupe }
  - model: 560
    class: car
    generations:
      - years: 1986-1991
        drive: RWD
        engine: 5.6L V8
        series:
          - { name: 560SL (1986-1989), body: 2D Roadster }
          - { name: 560SEL, body: 4D Sedan }
          - { name: 560SEC, body: 2D Coupe }
  - model: 600
    class: car
    generations:
      - years: 1992-1993
        drive: RWD
        engine: 6.0L V12
        series:
          - { name: 600SL (1993), body: 2D Roadster }
          - { name: 600SEL, body: 4D Sedan }
          - { name: 600SEC (1993), body: 2D Coupe }
