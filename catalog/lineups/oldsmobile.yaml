make: Oldsmobile
models:
  - model: Achieva
    class: car
    generations:
      - years: 1992-1998
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.3L I4 (1992-1995), 2.4L I4 (1996-1998), 3.1L V6 (1994-1998), 3.3L V6 (1992-1993)]
        series:
          - S (1992-1995)
          - { name: SL, body: [2D Coupe (1992-1993), 4D Sedan] }
          - { name: SC (1992-1997), body: 2D Coupe }
          - { name: SCX (1992-1993), body: 2D Coupe, engine: 2.3L I4 HO }
  - model: Alero
    class: car
    generations:
      - years: 1999-2004
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.4L I4 (1999-2001), 2.2L I4 (2002-2004)]
        series:
          - GX
          - { name: GL, engine: [2.4L I4 (1999-2001), 2.2L I4 (2002-2004), 3.4L V6] }
          - { name: GL2 (2000-2004), engine: 3.4L V6 }
          - { name: GLS, engine: 3.4L V6 }
  - model: Aurora
    class: car
    generations:
      - years: 1995-1999
        body: 4D Sedan
        drive: FWD
        engine: 4.0L V8
      - years: 2001-2003
        body: 4D Sedan
        drive: FWD
        engine: [3.5L V6 (2001-2002), 4.0L V8]
  - model: Bravada
    class: suv
    generations:
      - years: 1991-1994
        body: 4D SUV
        drive: AWD
        engine: 4.3L V6
      - years: 1996-2001
        body: 4D SUV
        drive: AWD
        engine: 4.3L V6
      - years: 2002-2004
        body: 4D SUV
        drive: [2WD, AWD]
        engine: 4.2L I6
  - model: Calais
    class: car
    generations:
      - years: 1985-1987
        body: [2D Coupe, 4D Sedan (1986-1987)]
        drive: FWD
        engine: [2.5L I4, 3.0L V6]
        series:
          - Base
          - Supreme
          - 500 (1985)
          - { name: GT (1986-1987), body: 2D Coupe }
          - { name: ES (1986), body: 4D Sedan }
  - model: Custom Cruiser
    class: car
    generations:
      - years: 1981-1990
        body: 4D Wagon
        drive: RWD
        engine: [5.0L V8, 5.7L V8 Diesel (1981-1985)]
      - years: 1991-1992
        body: 4D Wagon
        drive: RWD
        engine: [5.0L V8, 5.7L V8 (1992)]
  - model: Cutlass
    class: car
    generations:
      - years: 1981
        body: 4D Sedan
        drive: RWD
        engine: [3.8L V6, 4.3L V8, 5.7L V8 Diesel]
        series:
          - Base
          - LS
          - Brougham
      - years: 1997-1999
        body: 4D Sedan
        drive: FWD
        engine: 3.1L V6
        series:
          - Base (1997)
          - GL (1998-1999)
          - GLS
  - model: Cutlass Calais
    class: car
    generations:
      - years: 1981-1984
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 4.3L V8 (1981-1982), 4.3L V6 Diesel (1982-1984), 5.0L V8 (1982-1984), 5.7L V8 Diesel]
        series:
          - Base
          - { name: Hurst Olds (1983-1984), engine: 5.0L V8 HO }
      - years: 1988-1991
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.3L I4, 2.5L I4, 3.0L V6 (1988), 3.3L V6 (1989-1991)]
        series:
          - { name: Base, engine: [2.3L I4 (1988), 2.5L I4, 3.0L V6 (1988)] }
          - S (1989-1991)
          - { name: SL, engine: [2.3L I4, 2.5L I4 (1988-1989), 3.0L V6 (1988), 3.3L V6 (1989-1991)] }
          - { name: Quad 442 (1990-1991), body: 2D Coupe, engine: 2.3L I4 HO }
          - { name: International Series, engine: [2.3L I4, 2.3L I4 HO (1989-1991)] }
  - model: Cutlass Ciera
    class: car
    generations:
      - years: 1982-1996
        body: [2D Coupe (1982-1991), 4D Sedan]
        drive: FWD
        engine: [2.5L I4 (1982-1992), 2.8L V6 (1986-1989), 3.0L V6 (1982-1985), 3.1L V6 (1994-1996), 3.3L V6 (1989-1993), 3.8L V6 (1984-1988), 4.3L V6 Diesel (1982-1985)]
        series:
          - Base (1982)
          - { name: Base (1987-1991), body: [2D Coupe (1988-1989), 4D Sedan] }
          - LS (1982-1986)
          - { name: S (1986-1987), body: 2D Coupe }
          - S (1990-1995)
          - { name: S (1993-1994), engine: 2.2L I4 }
          - { name: Brougham (1982-1988), body: [2D Coupe (1982-1986), 4D Sedan] }
          - { name: ES (1983-1986), body: 4D Sedan }
          - { name: SL (1986-1989), body: [2D Coupe, 4D Sedan (1988-1989)] }
          - { name: SL (1990-1993), body: 4D Sedan, engine: 3.3L V6 }
          - { name: SL (1995-1996), engine: [2.2L I4, 3.1L V6] }
          - { name: GT (1985-1987), body: [2D Coupe, 4D Sedan (1986-1987)], engine: 3.8L V6 }
          - { name: International Series (1988-1990), engine: [3.8L V6 (1988), 3.3L V6 (1989-1990)] }
  - model: Cutlass Cruiser
    class: car
    generations:
      - years: 1981-1983
        body: 4D Wagon
        drive: RWD
        engine: [3.8L V6, 4.3L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel]
        series:
          - Base
          - Brougham (1981)
      - years: 1984-1996
        body: 4D Wagon
        drive: FWD
        engine: [2.5L I4 (1984-1992), 2.8L V6 (1986-1989), 3.0L V6 (1984-1985), 3.1L V6 (1994-1996), 3.3L V6 (1989-1993), 3.8L V6 (1984-1988), 4.3L V6 Diesel (1984-1985)]
        series:
          - LS (1984-1986)
          - Base (1987-1989)
          - Brougham (1987-1988)
          - { name: S (1990-1994), engine: [2.2L I4 (1993), 2.5L I4 (1990-1992), 3.1L V6 (1994), 3.3L V6 (1990-1993)] }
          - { name: SL (1989-1993), engine: [2.8L V6 (1989), 3.3L V6] }
          - SL (1995-1996)
  - model: Cutlass Salon
    class: car
    generations:
      - years: 1985-1987
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 5.0L V8]
        series:
          - Base
          - { name: 442 (1985-1986), engine: 5.0L V8 HO }
  - model: Cutlass Supreme
    class: car
    generations:
      - years: 1988-1997
        body: [2D Coupe, 4D Sedan (1990-1997)]
        drive: FWD
        engine: [2.8L V6 (1988-1989), 3.1L V6 (1989-1997), 3.4L V6 (1991-1996)]
        series:
          - { name: Base (1988-1991), engine: [2.3L I4 (1990-1991), 2.8L V6 (1988-1989), 3.1L V6 (1989-1991), 3.4L V6 (1991)] }
          - { name: Base (1990-1995), body: 2D Convertible, engine: [3.1L V6, 3.4L V6 (1993-1995)] }
          - { name: S (1992-1995), engine: [3.1L V6, 3.4L V6 (1992-1994)] }
          - SL (1988-1991)
          - SL (1994-1997)
          - { name: International Series (1988-1993), engine: [2.3L I4 HO (1990), 2.8L V6 (1988-1989), 3.1L V6 (1989-1991), 3.4L V6 (1991-1993)] }
      - years: 1981-1988
        body: [2D Coupe, 4D Sedan (1982-1987)]
        drive: RWD
        engine: [3.8L V6 (1981-1987), 4.3L V8 (1981-1982), 4.3L V6 Diesel (1982-1985), 5.0L V8 (1982-1988), 5.7L V8 Diesel (1981-1985)]
        series:
          - Base (1981-1987)
          - Brougham (1981-1987)
          - Classic (1988)
          - Classic Brougham (1988)
          - { name: 442 (1987), body: 2D Coupe, engine: 5.0L V8 HO }
  - model: Delta 88
    class: car
    generations:
      - years: 1981-1985
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.8L V6, 4.3L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel]
        series:
          - { name: Base (1981-1983), body: [2D Coupe (1981), 4D Sedan] }
          - Royale
          - Royale Brougham
          - { name: Royale Brougham LS (1984-1985), body: 4D Sedan, engine: [5.0L V8, 5.7L V8 Diesel] }
      - years: 1986-1988
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [3.0L V6 (1986), 3.8L V6]
        series:
          - Royale
          - Royale Brougham
  - model: Eighty-Eight
    class: car
    generations:
      - years: 1989-1991
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 3.8L V6
        series:
          - Royale
          - Royale Brougham
      - years: 1992-1999
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Royale (1992-1995)
          - Base (1996-1999)
          - Royale LS (1992-1995)
          - LS (1996-1999)
          - { name: Royale LSS (1992-1995), engine: [3.8L V6, 3.8L V6 Supercharged (1995)] }
          - 50th Anniversary (1999)
  - model: Firenza
    class: car
    generations:
      - years: 1982-1988
        body: 4D Sedan
        drive: FWD
        engine: [1.8L I4 (1982-1986), 2.0L I4 (1983-1988)]
        series:
          - { name: Base, body: [2D Coupe (1986-1988), 4D Sedan] }
          - { name: S (1982-1987), body: 2D Hatchback }
          - { name: Cruiser (1983-1988), body: 4D Wagon, engine: [1.8L I4 (1983-1986), 2.0L I4, 2.8L V6 (1985-1986)] }
          - { name: LC (1986-1987), body: 2D Coupe }
          - LX (1982-1987)
          - { name: SX (1982-1985), body: 2D Hatchback }
          - { name: LX Cruiser (1983-1985), body: 4D Wagon }
          - { name: GT (1983-1987), body: 2D Hatchback, engine: [1.8L I4 (1983-1984), 2.8L V6 (1985-1987)] }
  - model: Intrigue
    class: car
    generations:
      - years: 1998-2002
        body: 4D Sedan
        drive: FWD
        engine: [3.8L V6 (1998-1999), 3.5L V6 (1999-2002)]
        series:
          - Base (1998)
          - GX (1999-2002)
          - GL
          - GLS
  - model: LSS
    class: car
    generations:
      - years: 1996-1999
        body: 4D Sedan
        drive: FWD
        engine: [3.8L V6, 3.8L V6 Supercharged]
  - model: Ninety-Eight
    class: car
    generations:
      - years: 1981-1984
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [4.1L V6 (1981-1983), 5.0L V8, 5.7L V8 Diesel]
        series:
          - { name: Luxury (1981), body: 4D Sedan }
          - Regency
          - { name: Regency Brougham (1982-1984), body: 4D Sedan }
      - years: 1985-1990
        body: [2D Coupe (1985-1987), 4D Sedan]
        drive: FWD
        engine: [3.8L V6, 4.3L V6 Diesel (1985)]
        series:
          - { name: Regency, engine: [3.0L V6 (1985), 3.8L V6, 4.3L V6 Diesel (1985)] }
          - Regency Brougham
          - { name: Touring (1987-1990), body: 4D Sedan }
      - years: 1991-1996
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Regency (1992-1994)
          - { name: Regency Elite, engine: [3.8L V6, 3.8L V6 Supercharged (1994-1995)] }
          - { name: Touring (1991-1993), engine: [3.8L V6, 3.8L V6 Supercharged (1992-1993)] }
  - model: Omega
    class: car
    generations:
      - years: 1981-1984
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.5L I4, 2.8L V6]
        series:
          - Base
          - Brougham
          - { name: SX (1981), body: 2D Coupe }
          - { name: ES, body: [2D Coupe (1982), 4D Sedan] }
  - model: Regency
    class: car
    generations:
      - years: 1997-1998
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
  - model: Silhouette
    class: suv
    generations:
      - years: 1990-1996
        body: Minivan
        drive: FWD
        engine: [3.1L V6 (1990-1995), 3.4L V6 (1996), 3.8L V6 (1992-1995)]
      - years: 1997-2004
        body: Extended Minivan
        drive: FWD
        engine: 3.4L V6
        series:
          - { name: Base (1997), body: [Minivan, Extended Minivan] }
          - GL
          - { name: GS (1998-1999), body: Minivan }
          - { name: GLS, drive: [FWD, AWD (2002-2004)] }
          - { name: Premiere (1998-2004), drive: [FWD, AWD (2002-2004)] }
  - model: Toronado
    class: car
    generations:
      - years: 1981-1985
        body: 2D Coupe
        drive: FWD
        engine: [4.1L V6 (1981-1984), 5.0L V8, 5.7L V8 Diesel]
        series:
          - Brougham
          - XSC (1981)
          - Caliente (1984-1985)
      - years: 1986-1992
        body: 2D Coupe
        drive: FWD
        engine: 3.8L V6
        series:
          - Brougham (1986-1987)
          - Base (1988-1992)
          - Trofeo (1987-1992)
