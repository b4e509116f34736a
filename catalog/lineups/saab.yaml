make: Saab
models:
  - model: 900
    class: car
    generations:
      - years: 1981-1993
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: [2.0L I4 (1981-1990), 2.1L I4 (1991-1993)]
        series:
          - Base
          - { name: S, body: [2D Hatchback, 4D Sedan, 2D Sedan (1985-1986), 2D Convertible (1991-1993)] }
          - { name: Turbo, body: [2D Hatchback, 4D Sedan (1981-1985), 4D Sedan (1989-1990), 2D Convertible (1986-1993)], engine: 2.0L I4 Turbo }
          - { name: SPG (1985-1991), body: 2D Hatchback, engine: 2.0L I4 Turbo }
      - years: 1994-1998
        drive: FWD
        series:
          - { name: S, body: [2D Hatchback, 4D Hatchback, 2D Convertible (1995-1998)], engine: 2.3L I4 }
          - { name: S (1994), body: 2D Convertible, engine: 2.1L I4 }
          - { name: SE, body: [2D Hatchback, 4D Hatchback (1996-1998), 2D Convertible (1995-1998)], engine: 2.0L I4 Turbo }
          - { name: SE (1994-1997), body: [4D Hatchback, 2D Convertible (1995-1997)], engine: 2.5L V6 }
          - { name: Turbo (1994), body: 2D Convertible, engine: 2.0L I4 Turbo }
  - model: 9000
    class: car
    generations:
      - years: 1986-1992
        body: 4D Hatchback
        drive: FWD
        engine: [2.0L I4 (1986-1990), 2.3L I4 (1990-1992)]
        series:
          - Base (1991-1992)
          - S (1987-1992)
          - { name: CD (1990-1992), body: 4D Sedan }
          - { name: Turbo, engine: [2.0L I4 Turbo (1986-1990), 2.3L I4 Turbo (1991-1992)] }
          - { name: CD Turbo (1989-1992), body: 4D Sedan, engine: [2.0L I4 Turbo (1989-1990), 2.3L I4 Turbo (1991-1992)] }
          - { name: Griffin (1992), body: 4D Sedan, engine: 2.3L I4 Turbo }
      - years: 1993-1998
        body: 4D Hatchback
        drive: FWD
        engine: [2.3L I4 (1993-1994), 2.3L I4 Turbo]
        series:
          - CS (1993-1997)
          - { name: CD (1993), body: 4D Sedan }
          - { name: CSE, engine: [2.3L I4 (1993-1994), 2.3L I4 Turbo, 3.0L V6 (1995-1997)] }
          - { name: CDE (1993-1995), body: 4D Sedan, engine: [2.3L I4 (1993-1994), 2.3L I4 Turbo (1993-1994), 3.0L V6 (1995)] }
          - { name: Aero (1993-1997), engine: 2.3L I4 Turbo }
  - model: 9-2X
    class: car
    generations:
      - years: 2005-2006
        body: 4D Wagon
        drive: AWD
        series:
          - { name: Linear (2005), engine: 2.5L H4 }
          - { name: 2.5i (2006), engine: 2.5L H4 }
          - { name: Aero, engine: [2.0L H4 Turbo (2005), 2.5L H4 Turbo (2006)] }
  - model: 9-3
    class: car
    generations:
      - years: 1999-2003
        body: [2D Hatchback (1999-2001), 4D Hatchback (1999-2002), 2D Convertible]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: Base (1999-2001), body: [2D Hatchback, 4D Hatchback, 2D Convertible (1999-2000)] }
          - { name: SE, body: [4D Hatchback (1999-2002), 2D Convertible] }
          - { name: Viggen (1999-2002), body: [2D Hatchback, 4D Hatchback (2000-2002), 2D Convertible (2000-2002)], engine: 2.3L I4 Turbo }
      - years: 2003-2011
        body: [4D Sedan, 2D Convertible (2004-2011), 4D Wagon (2006-2011)]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: Linear (2003-2005), body: [4D Sedan, 2D Convertible (2005)] }
          - 2.0T (2006-2011)
          - { name: 2.0T (2009-2011), body: [4D Sedan, 4D Wagon (2009)], drive: AWD }
          - Arc (2003-2005)
          - Vector (2003)
          - { name: Aero (2004-2011), engine: [2.0L I4 Turbo (2004-2005), 2.0L I4 Turbo (2010-2011), 2.8L V6 Turbo (2006-2009)] }
          - { name: Aero (2008-2011), body: [4D Sedan, 4D Wagon (2008-2009)], drive: AWD, engine: [2.8L V6 Turbo (2008-2009), 2.0L I4 Turbo (2010-2011)] }
          - { name: 9-3X (2010-2011), body: 4D Wagon, drive: AWD }
          - { name: Turbo X (2008), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 2.8L V6 Turbo }
  - model: 9-5
    class: car
    generations:
      - years: 1999-2009
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: 2.3L I4 Turbo
        series:
          - 2.3T (1999-2001)
          - 2.3T (2006-2009)
          - { name: Linear (2002-2005), body: [4D Sedan (2002-2003), 4D Wagon] }
          - { name: SE (1999-2001), engine: [2.3L I4 Turbo (1999), 3.0L V6 Turbo] }
          - { name: Arc (2002-2005), engine: [3.0L V6 Turbo (2002-2003), 2.3L I4 Turbo (2004-2005)] }
          - Aero (2000-2005)
          - Aero (2007-2009)
          - Griffin (2009)
      - years: 2010-2011
        body: 4D Sedan
        series:
          - { name: Turbo4 (2011), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: Turbo4 Premium (2011), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: Turbo6 (2011), drive: AWD, engine: 2.8L V6 Turbo }
          - { name: Aero, drive: AWD, engine: 2.8L V6 Turbo }
  - model: 9-4X
    class: suv
    generations:
      - years: 2011
        body: 4D SUV
        series:
          - { name: 3.0i, drive: [FWD, AWD], engine: 3.0L V6 }
          - { name: 3.0i Premium, drive: [FWD, AWD], engine: 3.0L V6 }
          - { name: Aero, drive: AWD, engine: 2.8L V6 Turbo }
  - model: 9-7X
    class: suv
    generations:
      - years: 2005-2009
        body: 4D SUV
        drive: AWD
        series:
          - { name: Linear (2005), engine: 4.2L I6 }
          - { name: 4.2i (2006-2009), engine: 4.2L I6 }
          - { name: Arc (2005), engine: 5.3L V8 }
          - { name: 5.3i (2006-2009), engine: 5.3L V8 }
          - { name: Aero (2008-2009), engine: 6.0L V8 }
