make: Plymouth
models:
  - model: Acclaim
    class: car
    generations:
      - years: 1989-1995
        body: 4D Sedan
        drive: FWD
        engine: [2.5L I4, 2.5L I4 Turbo (1989-1990), 3.0L V6 (1990-1995)]
        series:
          - Base
          - LE (1989-1991)
          - { name: LX (1989-1991), engine: 3.0L V6 }
  - model: Arrow Pickup
    class: truck
    generations:
      - years: 1981-1982
        body: Regular Cab
        drive: 2WD
        engine: 2.6L I4
        series:
          - { name: Custom, engine: 2.0L I4 }
          - Royal
          - Sport
  - model: Breeze
    class: car
    generations:
      - years: 1996-2000
        body: 4D Sedan
        drive: FWD
        engine: [2.0L I4, 2.4L I4 (1998-2000)]
        series: [Base, Expresso (1998-1999)]
  - model: Caravelle
    class: car
    generations:
      - years: 1985-1988
        body: 4D Sedan
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1988), 2.6L I4 (1985), 2.2L I4 Turbo]
        series: [Base (1986-1988), SE]
  - model: Champ
    class: car
    generations:
      - years: 1981-1982
        body: [2D Hatchback, 4D Hatchback (1982)]
        drive: FWD
        series:
          - { name: Base, engine: 1.4L I4 }
          - { name: Deluxe, engine: [1.4L I4, 1.6L I4] }
          - { name: Custom, engine: 1.6L I4 }
  - model: Colt
    class: car
    generations:
      - years: 1983-1984
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.4L I4
        series:
          - Base (1983)
          - E (1984)
          - { name: Deluxe (1983), engine: [1.4L I4, 1.6L I4] }
          - { name: DL (1984), engine: 1.6L I4 }
          - { name: Custom (1983), engine: 1.6L I4 }
          - { name: GTS Turbo (1984), body: 2D Hatchback, engine: 1.6L I4 Turbo }
      - years: 1985-1992
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - Base (1988-1992)
          - { name: E (1985-1989), body: [2D Hatchback, 4D Hatchback (1985), 4D Sedan (1986-1988)] }
          - GL (1990-1992)
          - { name: DL (1985-1990), body: [2D Hatchback (1985-1988), 4D Sedan (1985-1988), 4D Wagon (1988-1990)] }
          - { name: DL (1989-1990), body: 4D Wagon, drive: 4WD, engine: 1.8L I4 }
          - { name: Premier (1985-1988), body: 4D Sedan, engine: [1.5L I4, 1.6L I4 Turbo] }
          - { name: GTS Turbo (1985-1988), engine: 1.6L I4 Turbo }
          - { name: GT (1989-1990), engine: [1.5L I4, 1.6L I4 (1990), 1.6L I4 Turbo (1989)] }
      - years: 1993-1994
        body: 2D Coupe
        drive: FWD
        series:
          - { name: Base, engine: 1.5L I4 }
          - { name: Base, body: 4D Sedan, engine: 1.8L I4 }
          - { name: GL, engine: [1.5L I4, 1.8L I4 (1994)] }
          - { name: GL, body: 4D Sedan, engine: 1.8L I4 }
  - model: Colt Vista
    class: car
    generations:
      - years: 1984-1991
        body: 4D Wagon
        drive: [FWD, 4WD (1985-1991)]
        engine: 2.0L I4
      - years: 1992-1994
        body: 3D Wagon
        drive: FWD
        engine: [1.8L I4, 2.4L I4]
        series:
          - Base
          - { name: Base, drive: AWD, engine: [1.8L I4 (1992-1993), 2.4L I4] }
          - { name: SE, engine: [1.8L I4 (1992), 2.4L I4] }
  - model: Conquest
    class: car
    generations:
      - years: 1984-1986
        body: 2D Hatchback
        drive: RWD
        engine: 2.6L I4 Turbo
        series: [Base, TSi (1986)]
  - model: Gran Fury
    class: car
    generations:
      - years: 1981-1989
        body: 4D Sedan
        drive: RWD
        engine: [3.7L I6 (1981-1983), 5.2L V8]
        series: [Base (1981), Base (1988), Salon (1982-1989)]
  - model: Grand Voyager
    class: suv
    generations:
      - years: 1987-1995
        body: Minivan
        drive: FWD
        series:
          - { name: Base (1992-1995), engine: [3.0L V6, 3.3L V6] }
          - { name: SE, engine: [2.5L I4 (1987-1989), 3.0L V6 (1987-1990), 3.3L V6 (1990-1995)] }
          - { name: SE (1991-1995), drive: AWD, engine: 3.3L V6 }
          - { name: LE, drive: [FWD, AWD (1991-1995)], engine: [2.5L I4 (1987), 3.0L V6 (1987-1990), 3.3L V6 (1990-1995), 3.8L V6 (1994-1995)] }
      - years: 1996-2000
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series:
          - { name: Base, engine: [2.4L I4 (1996-1998), 3.0L V6, 3.3L V6] }
          - { name: SE, engine: [2.4L I4 (1996-1997), 3.0L V6 (1996-1998), 3.3L V6, 3.8L V6 (1999)] }
          - Rallye (1996-1997)
          - { name: Expresso (1998-1999), engine: [3.3L V6, 3.8L V6 (1999)] }
  - model: Horizon
    class: car
    generations:
      - years: 1981-1990
        body: 4D Hatchback
        drive: FWD
        engine: [1.6L I4 (1983-1986), 1.7L I4 (1981-1983), 2.2L I4]
        series:
          - { name: Miser (1981-1982), engine: 1.7L I4 }
          - { name: TC3 Miser (1981-1982), body: 2D Hatchback, engine: 1.7L I4 }
          - Base (1981)
          - Base (1983-1986)
          - America (1987-1990)
          - Custom (1982-1983)
          - SE (1984-1986)
          - { name: TC3 (1981-1982), body: 2D Hatchback }
          - { name: TC3 Turismo (1981-1982), body: 2D Hatchback, engine: [1.7L I4 (1981), 2.2L I4] }
  - model: Laser
    class: car
    generations:
      - years: 1990-1994
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: Base, engine: 1.8L I4 }
          - { name: RS, engine: [1.8L I4 (1990), 2.0L I4] }
          - { name: RS Turbo, drive: [FWD, AWD (1992-1994)], engine: 2.0L I4 Turbo }
  - model: Neon
    class: car
    generations:
      - years: 1995-2001
        body: [2D Coupe (1995-1999), 4D Sedan]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: Base (1995-1999), body: [2D Coupe (1996-1999), 4D Sedan] }
          - Highline
          - ACR (1995-1999)
          - ACR (2001)
          - Expresso (1996-1999)
          - Sport (1995-1996)
          - { name: Style (1998-1999), body: 4D Sedan }
          - LX (2000-2001)
  - model: Prowler
    class: car
    generations:
      # There was no 1998 model year.
      - years: 1997-2001
        body: 2D Roadster
        drive: RWD
        engine: 3.5L V6
        series: [Base (1997), Base (1999-2001)]
  - model: Reliant
    class: car
    generations:
      - years: 1981-1989
        body: [2D Sedan, 4D Sedan, 4D Wagon (1981-1988)]
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1989), 2.6L I4 (1981-1985)]
        series:
          - { name: Base (1981-1987), body: [2D Sedan, 4D Sedan] }
          - { name: Custom (1981-1984), body: [2D Sedan (1981-1982), 4D Sedan (1981-1982), 4D Wagon] }
          - SE (1981-1986)
          - LE (1985-1987)
          - America LE (1988-1989)
  - model: Sapporo
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: 2.6L I4
  - model: Scamp
    class: truck
    generations:
      - years: 1983
        body: 2D Pickup
        drive: FWD
        engine: 2.2L I4
        series: [Base, GT]
  - model: Sundance
    class: car
    generations:
      - years: 1987-1994
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1988-1994)]
        series:
          - { name: America (1991-1992), engine: [2.2L I4, 2.5L I4 (1992)] }
          - { name: Base (1987-1990), engine: [2.2L I4, 2.5L I4 (1988-1990), 2.2L I4 Turbo (1987-1988), 2.5L I4 Turbo (1989-1990)] }
          - Base (1993-1994)
          - Highline (1991-1992)
          - { name: RS (1988-1991), engine: [2.5L I4, 2.2L I4 Turbo (1988), 2.5L I4 Turbo (1989-1991)] }
          - { name: Duster (1992-1994), engine: [2.5L I4 (1993-1994), 3.0L V6] }
  - model: Trail Duster
    class: suv
    generations:
      - years: 1981
        body: 2D SUV
        drive: [2WD, 4WD]
        engine: 5.2L V8
        series:
          - Base
          - { name: Base, drive: 4WD, engine: 5.9L V8 }
          - Sport
          - { name: Sport, drive: 4WD, engine: 5.9L V8 }
  - model: Turismo
    class: car
    generations:
      - years: 1983-1987
        body: 2D Hatchback
        drive: FWD
        engine: [1.6L I4 (1983-1986), 1.7L I4 (1983), 2.2L I4]
        series:
          - Base
          - Duster (1985-1987)
          - { name: 2.2 (1983-1986), engine: 2.2L I4 }
  - model: Voyager
    class: suv
    generations:
      # Before 1984 the Voyager was a full-size van.
      - years: 1981-1983
        class: truck
        body: Passenger Van
        drive: RWD
        engine: [3.7L I6, 5.2L V8]
        series:
          - PB150
          - PB250
          - { name: PB250, body: Extended Passenger Van, engine: 5.2L V8 }
          - { name: PB350, body: [Passenger Van, Extended Passenger Van], engine: [5.2L V8, 5.9L V8] }
      - years: 1984-1990
        body: Minivan
        drive: FWD
        engine: [2.2L I4 (1984-1987), 2.5L I4 (1987-1990), 2.6L I4 (1984-1987), 2.5L I4 Turbo (1989-1990), 3.0L V6 (1987-1990)]
        series:
          - Base
          - SE
          - LE
          - { name: LX (1989-1990), engine: [2.5L I4 Turbo, 3.0L V6] }
      - years: 1991-1995
        body: Minivan
        drive: FWD
        series:
          - { name: Base, engine: [2.5L I4, 3.0L V6] }
          - { name: SE, engine: [2.5L I4 (1991-1993), 3.0L V6, 3.3L V6] }
          - { name: SE (1991-1993), drive: AWD, engine: 3.3L V6 }
          - { name: LE, engine: [2.5L I4 (1991-1992), 3.0L V6, 3.3L V6, 3.8L V6 (1994-1995)] }
          - { name: LE (1991-1993), drive: AWD, engine: 3.3L V6 }
          - { name: LX (1991-1994), engine: [3.0L V6, 3.3L V6] }
          - { name: LX (1991-1993), drive: AWD, engine: 3.3L V6 }
      - years: 1996-2000
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series:
          - { name: Base, engine: [2.4L I4, 3.0L V6, 3.3L V6] }
          - { name: SE, engine: [2.4L I4 (1996-1997), 3.0L V6 (1996-1998), 3.3L V6] }
          - Rallye (1996-1997)
          - { name: Expresso (1998-1999), engine: [3.3L V6, 3.8L V6 (1999)] }
