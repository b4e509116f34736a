make: Isuzu
models:
  - model: Amigo
    class: suv
    generations:
      - years: 1989-1994
        body: 2D Convertible SUV
        drive: [2WD, 4WD]
        engine: 2.6L I4
        series: [{ name: S (1989-1993), drive: 2WD, engine: 2.3L I4 }, S, XS]
      - years: 1998-2000
        body: [2D Convertible SUV, 2D SUV (1999-2000)]
        series:
          - { name: S, drive: 2WD, engine: [2.2L I4, 3.2L V6 (1999-2000)] }
          - { name: S (1998-1999), body: 2D Convertible SUV, drive: 4WD, engine: 2.2L I4 }
          - { name: S, drive: 4WD, engine: 3.2L V6 }
  - model: Ascender
    class: suv
    generations:
      - years: 2003-2008
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.2L I6
        series:
          - S
          - { name: LS (2003-2006), engine: [4.2L I6, 5.3L V8] }
          - Luxury (2004-2006)
          - { name: Limited (2003-2006), engine: [4.2L I6, 5.3L V8] }
  - model: Axiom
    class: suv
    generations:
      - { years: 2002-2004, body: 4D SUV, drive: [2WD, 4WD], engine: 3.5L V6, series: [Base (2002), S (2003-2004), XS] }
  - model: Hombre
    class: truck
    generations:
      - years: 1996-2000
        body: Regular Cab
        drive: 2WD
        engine: 2.2L I4
        series:
          - { name: S, body: [Regular Cab, Spacecab (2000)] }
          - { name: S (1998-2000), body: [Regular Cab (1998-1999), Spacecab (2000)], drive: 4WD, engine: 4.3L V6 }
          - { name: XS, body: [Regular Cab, Spacecab (1997-2000)] }
          - { name: XS (1997-2000), body: Spacecab, drive: [2WD, 4WD (1998-2000)], engine: 4.3L V6 }
  - model: i-280
    class: truck
    generations:
      - { years: 2006, body: Extended Cab, drive: 2WD, engine: 2.8L I4, series: [S, LS] }
  - model: i-290
    class: truck
    generations:
      - { years: 2007-2008, body: Extended Cab, drive: 2WD, engine: 2.9L I4, series: [S, LS (2007)] }
  - model: i-350
    class: truck
    generations:
      - { years: 2006, body: Crew Cab, drive: 4WD, engine: 3.5L I5, series: [LS] }
  - model: i-370
    class: truck
    generations:
      - years: 2007-2008
        engine: 3.7L I5
        series:
          - { name: LS, body: Extended Cab, drive: 2WD }
          - { name: LS, body: Crew Cab, drive: [2WD, 4WD] }
  - model: I-Mark
    class: car
    generations:
      - years: 1981-1985
        body: [2D Coupe (1981-1984), 4D Sedan]
        drive: RWD
        engine: [1.8L I4, 1.8L I4 Diesel (1981-1984)]
        series: [{ name: Base (1981-1984), body: 2D Coupe, engine: 1.8L I4 Diesel }, Deluxe, LS (1981-1983)]
      - years: 1985-1989
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.5L I4
        series:
          - Base (1985-1987)
          - S (1987-1989)
          - XS (1988-1989)
          - { name: RS (1989), engine: 1.6L I4 }
          - { name: RS Turbo (1987-1988), body: [2D Hatchback, 4D Sedan (1987)], engine: 1.5L I4 Turbo }
          - { name: LS Turbo (1988-1989), body: 4D Sedan, engine: 1.5L I4 Turbo }
  - model: Impulse
    class: car
    generations:
      - years: 1983-1989
        body: 2D Hatchback
        drive: RWD
        series:
          - { name: Base, engine: [1.9L I4 (1983-1987), 2.3L I4 (1988-1989)] }
          - { name: Turbo (1985-1989), engine: 2.0L I4 Turbo }
          - { name: RS Turbo (1987), engine: 2.0L I4 Turbo }
      - years: 1990-1992
        series:
          - { name: XS, body: [2D Coupe, 2D Hatchback (1991-1992)], drive: FWD, engine: [1.6L I4 (1990-1991), 1.8L I4 (1992)] }
          - { name: RS (1991-1992), body: 2D Coupe, drive: AWD, engine: 1.6L I4 Turbo }
  - model: Oasis
    class: suv
    generations:
      - { years: 1996-1999, body: Minivan, drive: FWD, engine: [2.2L I4 (1996-1997), 2.3L I4 (1998-1999)], series: [S, LS (1996-1998)] }
  - model: Pickup
    class: truck
    generations:
      # Badged P'up until 1987.
      - years: 1981-1987
        body: [Regular Cab, Spacecab (1985-1987)]
        drive: [2WD, 4WD]
        engine: [1.8L I4 (1981-1982), 1.9L I4 (1983-1985), 2.3L I4 (1986-1987)]
        series:
          - { name: Base, body: Regular Cab, drive: 2WD, engine: [1.8L I4 (1981-1982), 1.9L I4 (1983-1987), 2.2L I4 Diesel] }
          - { name: Base, body: Regular Cab, drive: 4WD }
          - Deluxe
          - { name: Deluxe, body: Regular Cab, engine: [2.2L I4 Diesel (1981-1985), 2.2L I4 Turbo Diesel (1986-1987)] }
          - LS (1983-1987)
      - years: 1988-1995
        body: Regular Cab
        drive: 2WD
        engine: 2.6L I4
        series:
          - { name: S, engine: [2.3L I4, 2.6L I4] }
          - { name: S, drive: 4WD, engine: [2.6L I4, 3.1L V6 (1991-1994)] }
          - { name: S (1988-1994), body: Spacecab }
          - 1-Ton (1988-1992)
          - { name: LS (1988-1992), body: [Regular Cab (1988-1991), Spacecab], drive: [2WD, 4WD] }
  - model: Rodeo
    class: suv
    generations:
      - years: 1991-1997
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [3.1L V6 (1991-1992), 3.2L V6 (1993-1997)]
        series: [{ name: S, drive: 2WD, engine: 2.6L I4 }, S, XS (1991-1992), LS]
      - years: 1998-2004
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.2L V6
        series:
          - { name: S (1998-2003), drive: 2WD, engine: 2.2L I4 }
          - { name: S, engine: [3.2L V6, 3.5L V6 (2004)] }
          - LS (1998-2002)
          - LSE (1999-2002)
  - model: Rodeo Sport
    class: suv
    generations:
      - years: 2001-2003
        body: [2D Convertible SUV, 2D SUV]
        series:
          - { name: S, drive: 2WD, engine: 2.2L I4 }
          - { name: S, body: [2D Convertible SUV (2001-2002), 2D SUV], drive: [2WD, 4WD], engine: 3.2L V6 }
  - model: Stylus
    class: car
    generations:
      - { years: 1991-1993, body: 4D Sedan, drive: FWD, engine: 1.6L I4, series: [S, XS (1991), { name: RS (1992), engine: 1.8L I4 }] }
  - model: Trooper
    class: suv
    generations:
      # Badged Trooper II until 1989.
      - years: 1984-1987
        body: [2D SUV, 4D SUV (1986-1987)]
        drive: 4WD
        series:
          - { name: Deluxe, engine: [1.9L I4 (1984-1985), 2.3L I4 (1986-1987), 2.2L I4 Turbo Diesel (1986-1987)] }
          - { name: LS (1987), engine: 2.3L I4 }
      - years: 1988-1991
        body: 4D SUV
        drive: 4WD
        engine: [2.6L I4, 2.8L V6 (1989-1991)]
        series:
          - S
          - { name: S (1988), body: 2D SUV }
          - { name: RS (1989-1990), body: 2D SUV }
          - XS (1989-1991)
          - LS
      - years: 1992-2002
        body: 4D SUV
        drive: [2WD (2000-2002), 4WD]
        engine: [3.2L V6 (1992-1997), 3.5L V6 (1998-2002)]
        series: [S, { name: RS (1993-1995), body: 2D SUV }, LS (1992-1997), LS (2000-2002), Luxury (1998-1999), SE (1994-1996), Limited (1995-1997), Limited (2000-2002)]
  - model: VehiCROSS
    class: suv
    generations:
      - { years: 1999-2001, body: 2D SUV, drive: 4WD, engine: 3.5L V6, series: [Base, Ironman] }
