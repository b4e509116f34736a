make: Suzuki
models:
  - model: Aerio
    class: car
    generations:
      - years: 2002-2007
        body: 4D Sedan
        drive: [FWD, AWD (2003-2007)]
        engine: [2.0L I4 (2002-2003), 2.3L I4 (2004-2007)]
        series:
          - { name: S (2002-2005), drive: FWD }
          - Base (2006-2007)
          - GS (2002-2003)
          - LX (2004-2005)
          - { name: SX (2002-2006), body: 4D Wagon }
          - Premium (2006-2007)
          - { name: SX Premium (2006), body: 4D Wagon }
  - model: Equator
    class: truck
    generations:
      - years: 2009-2012
        body: Extended Cab
        drive: 2WD
        engine: 2.5L I4
        series:
          - Base
          - Comfort (2009-2010)
          - Premium
          - { name: Sport, body: [Extended Cab, Crew Cab], drive: [2WD, 4WD], engine: 4.0L V6 }
          - { name: RMZ-4, body: Crew Cab, drive: 4WD, engine: 4.0L V6 }
  - model: Esteem
    class: car
    generations:
      - years: 1995-2002
        body: [4D Sedan, 4D Wagon (1998-2002)]
        drive: FWD
        engine: [1.6L I4 (1995-2000), 1.8L I4 (1999-2002)]
        series: [GL, GLX, GLX Plus (1998-2002)]
  - model: Forenza
    class: car
    generations:
      - years: 2004-2008
        body: [4D Sedan, 4D Wagon (2005-2008)]
        drive: FWD
        engine: 2.0L I4
        series: [S (2004-2005), Base (2006-2008), LX (2004-2005), Convenience (2007-2008), Premium (2006), Popular (2007-2008), EX (2004-2005)]
  - model: Forsa
    class: car
    generations:
      - { years: 1985-1988, body: 2D Hatchback, drive: FWD, engine: 1.0L I3, series: [Base, { name: Turbo (1987-1988), engine: 1.0L I3 Turbo }] }
  - model: Grand Vitara
    class: suv
    generations:
      - years: 1999-2005
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 2.5L V6
        series:
          - { name: JS (1999), drive: 2WD }
          - { name: JLS (2000-2002), drive: 2WD }
          - Base (2003)
          - LX (2004-2005)
          - { name: JLX (1999-2002), drive: 4WD }
          - { name: JS Plus (1999), drive: 2WD }
          - { name: JLS Plus (2000-2001), drive: 2WD }
          - { name: JLX Plus (1999-2001), drive: 4WD }
          - EX (2004-2005)
          - Limited (2000-2002)
      - { years: 2006-2008, body: 4D SUV, drive: [RWD, 4WD], engine: 2.7L V6, series: [Base, Premium (2006), XSport, Luxury] }
      - years: 2009-2013
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Base, drive: RWD }
          - Premium
          - Special Edition (2010)
          - { name: XSport (2009-2010), engine: [2.4L I4, 3.2L V6] }
          - Ultimate Adventure Edition (2012)
          - { name: Luxury (2009), engine: [2.4L I4, 3.2L V6] }
          - { name: Limited (2010-2013), engine: [2.4L I4, 3.2L V6 (2010)] }
  - model: Kizashi
    class: car
    generations:
      - years: 2010-2013
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.4L I4
        series: [S, SE, GTS (2010), Sport GTS (2011-2013), SLS (2010), Sport SLS (2011-2013)]
  - model: Reno
    class: car
    generations:
      - { years: 2005-2008, body: 4D Hatchback, drive: FWD, engine: 2.0L I4, series: [S (2005), Base (2006-2008), LX (2005), Convenience (2006-2008), EX (2005)] }
  - model: Samurai
    class: suv
    generations:
      - { years: 1986-1989, body: [2D Convertible SUV, 2D SUV (1986-1988)], drive: 4WD, engine: 1.3L I4, series: [JA, JX] }
      - years: 1990-1995
        body: 2D Convertible SUV
        drive: 2WD
        engine: 1.3L I4
        series: [JA (1991-1993), JS (1991), { name: JL, drive: 4WD }]
  - model: Sidekick
    class: suv
    generations:
      - years: 1989-1998
        body: 4D SUV
        drive: 4WD
        engine: 1.6L I4
        series:
          - { name: JA (1989), body: 2D Convertible SUV, engine: 1.3L I4 }
          - { name: JS (1990-1998), body: [2D Convertible SUV, 4D SUV (1992-1998)], drive: 2WD }
          - { name: JL (1991), body: 2D Convertible SUV }
          - { name: JX, body: [2D Convertible SUV, 2D SUV (1989-1990), 4D SUV (1991-1998)] }
          - { name: JLX (1989-1995), body: [2D Convertible SUV (1989-1990), 4D SUV (1991-1995)] }
          - { name: Sport JS (1997-1998), drive: 2WD, engine: 1.8L I4 }
          - { name: Sport JX (1996-1998), engine: 1.8L I4 }
          - { name: Sport JLX (1996-1998), engine: 1.8L I4 }
  # Sold in Hawaii before Suzuki opened mainland dealers.
  - model: SJ410
    class: suv
    generations:
      - { years: 1984-1985, body: [2D Convertible SUV, 2D SUV], drive: 4WD, engine: 1.0L I4 }
  - model: Swift
    class: car
    generations:
      - years: 1989-1994
        body: 4D Sedan
        drive: FWD
        engine: 1.3L I4
        series:
          - { name: GA (1990-1994), body: [2D Hatchback, 4D Sedan] }
          - GL (1990)
          - { name: GLX (1989), body: 4D Hatchback }
          - GS (1990-1994)
          - { name: GTi (1989), body: 2D Hatchback }
          - { name: GT (1990-1994), body: 2D Hatchback }
      - { years: 1995-2001, body: 2D Hatchback, drive: FWD, engine: 1.3L I4, series: [Base (1995-1999), GA (2000-2001), GL (2000-2001)] }
  - model: SX4
    class: car
    generations:
      - years: 2007-2013
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (2009-2013)
          - LE (2009-2013)
          - LE Anniversary Edition (2011)
          - LE Popular (2010)
          - LE Popular (2012-2013)
          - Sport (2008-2009)
          - Sport S (2010-2011)
          - { name: Crossover, body: 4D Hatchback, drive: [FWD (2008-2010), AWD] }
          - { name: SportBack (2010-2013), body: 4D Hatchback }
          - Sport Convenience (2008)
          - Sport Technology (2009)
          - Sport SE (2010-2013)
          - { name: Crossover Convenience (2007-2008), body: 4D Hatchback, drive: [FWD (2008), AWD] }
          - { name: Crossover Sport (2007), body: 4D Hatchback, drive: AWD }
          - { name: Crossover Premium (2011-2013), body: 4D Hatchback, drive: AWD }
          - Sport Touring (2008-2009)
          - Sport GTS (2010)
          - { name: Crossover Technology (2009-2013), body: 4D Hatchback, drive: [FWD (2009-2010), AWD] }
          - { name: Crossover Touring (2008-2010), body: 4D Hatchback, drive: [FWD, AWD] }
  - model: Verona
    class: car
    generations:
      - { years: 2004-2006, body: 4D Sedan, drive: FWD, engine: 2.5L I6, series: [S (2004-2005), Base (2006), LX (2004-2005), EX (2004-2005), Luxury (2006)] }
  - model: Vitara
    class: suv
    generations:
      - years: 1999-2004
        body: [2D Convertible SUV, 4D SUV]
        engine: 2.0L I4
        series:
          - { name: JS (1999-2001), body: 2D Convertible SUV, drive: 2WD, engine: [1.6L I4, 2.0L I4 (1999)] }
          - { name: JS (1999-2001), body: 4D SUV, drive: 2WD }
          - { name: JX (1999-2001), body: 2D Convertible SUV, drive: 4WD, engine: [1.6L I4, 2.0L I4 (1999)] }
          - { name: JX (1999-2001), body: 4D SUV, drive: 4WD }
          - { name: JLS (2000-2002), drive: 2WD }
          - { name: JLX (2000-2002), drive: 4WD }
          - { name: Base (2003), drive: [2WD, 4WD] }
          - { name: LX (2004), body: 4D SUV, drive: [2WD, 4WD], engine: 2.5L V6 }
  - model: X-90
    class: suv
    generations:
      - { years: 1996-1998, body: 2D SUV, drive: [2WD, 4WD], engine: 1.6L I4 }
  - model: XL7
    class: suv
    generations:
      - years: 2001-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 2.7L V6
        series: [Standard (2001-2002), Base (2006), Plus (2001-2002), LX (2004-2005), LX III (2004-2005), Touring (2001-2003), EX (2004-2005), EX III (2004-2005), Premium (2006), Limited (2001-2003)]
      - { years: 2007-2009, body: 4D SUV, drive: [FWD, AWD], engine: 3.6L V6, series: [Base (2007-2008), Special (2007), Premium (2008-2009), Luxury, Limited] }
