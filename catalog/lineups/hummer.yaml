make: Hummer
models:
  # AM General sold the H1 as the Hummer until General Motors bought the name in 1999. There was no 2005 model.
  - model: H1
    class: suv
    generations:
      - years: 1992-2004
        body: [4D SUV, 4D Convertible SUV, Regular Cab (1992-2000), Crew Cab]
        drive: 4WD
        engine: [6.2L V8 Diesel (1992-1993), 6.5L V8 Diesel (1994-1998), 6.5L V8 Turbo Diesel (1996-2004), 5.7L V8 (1995-1997)]
        series:
          - Base
          - { name: 10th Anniversary (2002), body: [4D SUV, 4D Convertible SUV] }
      - years: 2006
        body: [4D SUV, 4D Convertible SUV]
        drive: 4WD
        engine: 6.6L V8 Turbo Diesel
        series:
          - Alpha
  - model: H2
    class: suv
    generations:
      - years: 2003-2009
        body: 4D SUV
        drive: 4WD
        engine: [6.0L V8 (2003-2007), 6.2L V8 (2008-2009)]
        series:
          - Base
          - Adventure
          - Luxury
          - Special Edition (2006-2007)
          - Black Chrome Edition (2009)
  - model: H2 SUT
    class: truck
    generations:
      - years: 2005-2009
        body: Crew Cab
        drive: 4WD
        engine: [6.0L V8 (2005-2007), 6.2L V8 (2008-2009)]
        series:
          - Base
          - Adventure
          - Luxury
          - Special Edition (2006-2007)
          - Black Chrome Edition (2009)
  - model: H3
    class: suv
    generations:
      - years: 2006-2010
        body: 4D SUV
        drive: 4WD
        engine: [3.5L I5 (2006), 3.7L I5 (2007-2010)]
        series:
          - Base
          - Adventure
          - Luxury
          - H3X (2007-2009)
          - { name: Alpha (2008-2010), engine: 5.3L V8 }
  - model: H3T
    class: truck
    generations:
      - years: 2009-2010
        body: Crew Cab
        drive: 4WD
        engine: 3.7L I5
        series:
          - Base
          - Adventure
          - Luxury
          - { name: Alpha, engine: 5.3L V8 }
