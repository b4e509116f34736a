make: Mercury
models:
  - model: Capri
    class: car
    generations:
      - years: 1981-1986
        body: 2D Hatchback
        drive: RWD
        engine: [2.3L I4, 3.3L I6 (1981-1982), 3.8L V6 (1983-1986), 4.2L V8 (1981-1982), 5.0L V8 (1982-1986)]
        series:
          - Base (1981-1983)
          - L (1982-1983)
          - GS
          - Black Magic (1981-1983)
          - Crimson Cat (1983)
          - { name: RS (1981-1984), engine: [2.3L I4 (1981-1982), 4.2L V8 (1981-1982), 5.0L V8 (1982-1984)] }
          - { name: Turbo RS (1983-1984), engine: 2.3L I4 Turbo }
          - { name: 5.0 (1985-1986), engine: 5.0L V8 }
          - { name: ASC McLaren (1984-1986), body: [2D Hatchback, 2D Convertible], engine: 5.0L V8 }
      - years: 1991-1994
        body: 2D Convertible
        drive: FWD
        series:
          - { name: Base, engine: 1.6L I4 }
          - { name: XR2, engine: 1.6L I4 Turbo }
  - model: Cougar
    class: car
    generations:
      - years: 1981-1982
        body: [2D Sedan, 4D Sedan]
        drive: RWD
        engine: [2.3L I4, 3.3L I6, 3.8L V6 (1982), 4.2L V8 (1981)]
        series:
          - Base (1981)
          - GS
          - { name: GS (1982), body: 4D Wagon, engine: [3.3L I6, 3.8L V6] }
          - { name: LS, body: [2D Sedan (1982), 4D Sedan] }
          - { name: Villager (1982), body: 4D Wagon, engine: [3.3L I6, 3.8L V6] }
          - { name: XR7, body: 2D Coupe, engine: [3.3L I6, 3.8L V6 (1982), 4.2L V8, 5.0L V8 (1981)] }
      - years: 1983-1997
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 5.0L V8 (1983-1988), 5.0L V8 (1991-1992)]
        series:
          - Base (1983-1985)
          - GS (1986)
          - LS (1983-1992)
          - { name: XR7 (1984-1997), engine: [2.3L I4 Turbo (1984-1986), 3.8L V6 (1993-1997), 3.8L V6 Supercharged (1989-1990), 4.6L V8 (1994-1997), 5.0L V8 (1987-1988), 5.0L V8 (1991-1993)] }
          - { name: 20th Anniversary (1987), engine: 5.0L V8 }
          - { name: 25th Anniversary (1992), engine: 5.0L V8 }
          - { name: XR7 30th Anniversary (1997), engine: [3.8L V6, 4.6L V8] }
      - years: 1999-2002
        body: 2D Hatchback
        drive: FWD
        engine: 2.5L V6
        series:
          - { name: Base, engine: [2.0L I4, 2.5L V6] }
          - Sport
          - C2 (2001-2002)
          - Zn (2001)
          - XR (2002)
          - 35th Anniversary (2002)
  - model: Grand Marquis
    class: car
    generations:
      - years: 1981-1991
        body: [2D Sedan (1981-1987), 4D Sedan]
        drive: RWD
        engine: [4.2L V8 (1982), 5.0L V8, 5.8L V8 (1981)]
        series:
          - Base (1981-1986)
          - { name: GS (1987-1991), body: 4D Sedan }
          - LS (1983-1991)
          - { name: Colony Park (1983-1986), body: 4D Wagon }
          - { name: Colony Park GS (1987-1991), body: 4D Wagon }
          - { name: Colony Park LS (1987-1991), body: 4D Wagon }
      - years: 1992-2011
        body: 4D Sedan
        drive: RWD
        engine: 4.6L V8
        series: [GS (1992-2008), GS Convenience (2002-2006), LS, LS Premium (2002-2006), LSE (2001-2005), LS Ultimate (2002-2006)]
  - model: LN7
    class: car
    generations:
      - years: 1982-1983
        body: 2D Hatchback
        drive: FWD
        engine: 1.6L I4
        series: [Base, Sport (1983), Grand Sport (1983), RS (1983)]
  - model: Lynx
    class: car
    generations:
      - years: 1981-1987
        body: [2D Hatchback, 4D Hatchback (1982-1987), 4D Wagon]
        drive: FWD
        engine: [1.6L I4 (1981-1985), 1.9L I4 (1985-1987), 2.0L I4 Diesel (1984-1987)]
        series:
          - { name: Base (1981-1982), body: [2D Hatchback, 4D Hatchback (1982), 4D Wagon (1981)] }
          - { name: Base (1984-1986), body: [2D Hatchback, 4D Hatchback (1984)], engine: [1.6L I4 (1984-1985), 1.9L I4 (1985-1986)] }
          - { name: L, body: [2D Hatchback, 4D Hatchback (1982-1986), 4D Wagon (1981-1986)] }
          - GL (1981-1982)
          - GS
          - { name: RS (1981-1984), body: 2D Hatchback, engine: 1.6L I4 }
          - { name: LS (1981-1983), body: [2D Hatchback, 4D Hatchback (1982-1983), 4D Wagon (1982-1983)] }
          - { name: LTS (1983-1984), body: 4D Hatchback, engine: 1.6L I4 }
          - { name: RS Turbo (1984), body: 2D Hatchback, engine: 1.6L I4 Turbo }
          - { name: XR3 (1986-1987), body: 2D Hatchback, engine: 1.9L I4 HO }
  - model: Marauder
    class: car
    generations:
      - years: 2003-2004
        body: 4D Sedan
        drive: RWD
        engine: 4.6L V8
  - model: Mariner
    class: suv
    generations:
      - years: 2005-2011
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 3.0L V6
        series:
          - { name: Convenience (2005-2007), engine: 2.3L I4 }
          - { name: Base (2008-2011), engine: [2.3L I4 (2008), 2.5L I4 (2009-2011), 3.0L V6] }
          - Luxury (2005-2007)
          - { name: Premier, engine: [2.5L I4 (2009-2011), 3.0L V6] }
          - { name: Hybrid (2006-2011), drive: [FWD (2008-2011), 4WD], engine: [2.3L I4 Hybrid (2006-2008), 2.5L I4 Hybrid (2009-2011)] }
  - model: Marquis
    class: car
    generations:
      - years: 1981-1982
        body: 4D Sedan
        drive: RWD
        engine: [4.2L V8, 5.0L V8, 5.8L V8 (1981)]
        series:
          - Base
          - { name: Base, body: 4D Wagon, engine: [5.0L V8, 5.8L V8 (1981)] }
          - { name: Brougham, body: [2D Sedan, 4D Sedan] }
          - { name: Colony Park, body: 4D Wagon, engine: [5.0L V8, 5.8L V8 (1981)] }
      - years: 1983-1986
        body: [4D Sedan, 4D Wagon]
        drive: RWD
        engine: [3.3L I6 (1983), 3.8L V6]
        series:
          - { name: Base, body: 4D Sedan, engine: 2.3L I4 }
          - Base
          - { name: Brougham, body: 4D Sedan, engine: 2.3L I4 }
          - Brougham
  - model: Milan
    class: car
    generations:
      - years: 2006-2011
        body: 4D Sedan
        drive: FWD
        engine: [2.3L I4 (2006-2009), 2.5L I4 (2010-2011), 3.0L V6]
        series:
          - { name: Base, engine: [2.3L I4 (2006-2009), 2.5L I4 (2010-2011), 3.0L V6 (2006-2009)] }
          - { name: Base (2007-2008), drive: AWD, engine: 3.0L V6 }
          - Premier
          - { name: Premier (2007-2011), drive: AWD, engine: 3.0L V6 }
          - { name: Hybrid (2010-2011), engine: 2.5L I4 Hybrid }
  - model: Montego
    class: car
    generations:
      - years: 2005-2007
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.0L V6
        series: [Luxury, Premier]
  - model: Monterey
    class: suv
    generations:
      - years: 2004-2007
        body: Minivan
        drive: FWD
        engine: 4.2L V6
        series: [Convenience (2004-2005), Luxury, Premier (2004-2005)]
  - model: Mountaineer
    class: suv
    generations:
      - years: 1997-2001
        body: 4D SUV
        series:
          - { name: Base (1998-2001), drive: [2WD, 4WD], engine: 4.0L V6 }
          - { name: Base, drive: [2WD, AWD], engine: 5.0L V8 }
          - { name: Monterey (2000-2001), drive: [2WD, 4WD], engine: 4.0L V6 }
          - { name: Monterey (2000-2001), drive: [2WD, AWD], engine: 5.0L V8 }
          - { name: Premier (2000-2001), drive: [2WD, AWD], engine: 5.0L V8 }
      - years: 2002-2010
        body: 4D SUV
        drive: [2WD, AWD]
        engine: [4.0L V6, 4.6L V8]
        series:
          - Base (2002)
          - { name: Convenience (2003-2006), engine: [4.0L V6, 4.6L V8 (2003-2005)] }
          - { name: Luxury (2003-2010), engine: [4.0L V6, 4.6L V8 (2003-2006)] }
          - Premier (2003-2010)
  - model: Mystique
    class: car
    generations:
      - years: 1995-2000
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base (1997), engine: 2.0L I4 }
          - { name: GS, engine: [2.0L I4, 2.5L V6 (1995-1997)] }
          - { name: LS, engine: [2.0L I4 (1995-1997), 2.5L V6] }
  - model: Sable
    class: car
    generations:
      - years: 1986-2005
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: [3.0L V6, 3.8L V6 (1988-1995)]
        series:
          - { name: G (1996), body: 4D Sedan }
          - { name: GS (1986), body: 4D Sedan, engine: 2.5L I4 }
          - { name: GS, body: [4D Sedan, 4D Wagon (1986-1997), 4D Wagon (2000-2004)] }
          - GS Plus (2002-2003)
          - { name: LS (1986-2001), body: [4D Sedan, 4D Wagon (1986-1999)] }
          - LS (2004-2005)
          - LS Premium (2000-2004)
          - { name: LTS (1994-1995), body: 4D Sedan, engine: 3.8L V6 }
      - years: 2008-2009
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: Base, drive: [FWD, AWD (2008)] }
          - Premier
  - model: Topaz
    class: car
    generations:
      - years: 1984-1994
        body: [2D Sedan, 4D Sedan]
        drive: FWD
        engine: [2.3L I4, 2.0L I4 Diesel (1984-1986), 3.0L V6 (1992-1994)]
        series:
          - GS
          - { name: GS (1987-1991), body: [2D Sedan (1987), 4D Sedan], drive: AWD }
          - { name: GS Sport (1986-1987), engine: 2.3L I4 }
          - { name: XR5 (1988-1992), body: 2D Sedan, engine: [2.3L I4 (1988-1991), 3.0L V6 (1992)] }
          - { name: LS (1984-1992), body: [2D Sedan (1984-1986), 4D Sedan], drive: [FWD, AWD (1987-1991)] }
          - { name: LTS (1988-1992), body: 4D Sedan, drive: [FWD, AWD (1988-1991)], engine: [2.3L I4 (1988-1991), 3.0L V6 (1992)] }
  - model: Tracer
    class: car
    generations:
      - years: 1988-1989
        body: [2D Hatchback, 4D Hatchback, 4D Wagon]
        drive: FWD
        engine: 1.6L I4
      - years: 1991-1999
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: [1.9L I4 (1991-1996), 2.0L I4 (1997-1999)]
        series:
          - Base (1991-1996)
          - { name: GS (1997-1999), body: 4D Sedan }
          - { name: Trio (1995-1998), body: [4D Sedan, 4D Wagon (1995-1996)] }
          - LS (1997-1999)
          - { name: LTS (1991-1996), body: 4D Sedan, engine: 1.8L I4 }
  - model: Villager
    class: suv
    generations:
      - years: 1993-1998
        body: Minivan
        drive: FWD
        engine: 3.0L V6
        series:
          - { name: GS, body: [Cargo Minivan (1993-1997), Minivan] }
          - LS
          - Nautica (1994-1998)
      - years: 1999-2002
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series: [Base, Sport, Estate]
  - model: Zephyr
    class: car
    generations:
      - years: 1981-1983
        body: [2D Sedan (1981), 4D Sedan, 4D Wagon (1981)]
        drive: RWD
        engine: [2.3L I4, 3.3L I6, 4.2L V8 (1981)]
        series:
          - Base
          - { name: Z-7, body: 2D Coupe }
          - GS
          - { name: Z-7 GS, body: 2D Coupe }
