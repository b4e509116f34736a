make: Honda
models:
  - model: Accord
    class: car
    generations:
      - years: 1981-1985
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base, body: [2D Hatchback, 4D Sedan] }
          - { name: LX, body: [2D Hatchback, 4D Sedan (1984-1985)] }
          - SE (1981)
          - SE (1983)
          - SEi (1985)
      - years: 1986-1989
        body: [2D Hatchback, 2D Coupe (1988-1989), 4D Sedan]
        drive: FWD
        engine: 2.0L I4
        series: [DX, { name: LX, body: 4D Sedan }, LXi, { name: SEi (1989), body: [2D Coupe, 4D Sedan] }]
      - years: 1990-1993
        body: [2D Coupe, 4D Sedan, 4D Wagon (1991-1993)]
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: DX, body: [2D Coupe, 4D Sedan] }
          - LX
          - { name: 10th Anniversary Edition (1993), body: 4D Sedan }
          - EX
          - { name: SE (1991), body: 4D Sedan }
          - { name: SE (1993), body: [2D Coupe, 4D Sedan] }
      - years: 1994-1997
        body: [2D Coupe, 4D Sedan, 4D Wagon]
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: DX, body: [2D Coupe (1994), 4D Sedan] }
          - { name: 25th Anniversary Edition (1996), body: 4D Sedan }
          - { name: Value Package (1997), body: 4D Sedan }
          - LX
          - { name: LX (1995-1997), body: 4D Sedan, engine: 2.7L V6 }
          - { name: Special Edition (1997), body: [2D Coupe, 4D Sedan] }
          - EX
          - { name: EX (1995-1997), body: 4D Sedan, engine: 2.7L V6 }
      - years: 1998-2002
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.3L I4, 3.0L V6]
        series:
          - { name: DX, body: 4D Sedan, engine: 2.3L I4 }
          - { name: Value Package (2001-2002), body: 4D Sedan, engine: 2.3L I4 }
          - LX
          - { name: SE (2000), body: 4D Sedan, engine: 2.3L I4 }
          - { name: SE (2002), engine: 2.3L I4 }
          - EX
      - years: 2003-2007
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.4L I4, 3.0L V6]
        series:
          - { name: DX (2003-2005), body: 4D Sedan, engine: 2.4L I4 }
          - { name: Value Package (2006-2007), body: 4D Sedan, engine: 2.4L I4 }
          - LX
          - { name: LX Special Edition (2005), body: 2D Coupe }
          - { name: Special Edition (2006-2007), body: 4D Sedan, engine: [2.4L I4, 3.0L V6 (2007)] }
          - EX
          - { name: EX-L, engine: [2.4L I4, 3.0L V6 (2006-2007)] }
          - { name: Hybrid (2005-2007), body: 4D Sedan, engine: 3.0L V6 Hybrid }
      - years: 2008-2012
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - LX
          - LX-P
          - { name: LX-S, body: 2D Coupe }
          - SE (2011-2012)
          - { name: EX, body: [2D Coupe, 4D Sedan] }
          - { name: EX, engine: 3.5L V6 }
          - { name: EX-L, body: [2D Coupe, 4D Sedan], engine: [2.4L I4, 3.5L V6] }
      - years: 2013-2017
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - LX
          - { name: LX-S, body: 2D Coupe }
          - Sport
          - Sport Special Edition (2017)
          - { name: EX, body: [2D Coupe, 4D Sedan] }
          - { name: Hybrid, engine: [2.0L I4 Hybrid (2014-2015), 2.0L I4 Hybrid (2017)] }
          - { name: EX-L, body: [2D Coupe, 4D Sedan], engine: [2.4L I4, 3.5L V6] }
          - { name: EX-L, engine: [2.0L I4 Hybrid (2014-2015), 2.0L I4 Hybrid (2017)] }
          - { name: Touring, body: [2D Coupe (2016-2017), 4D Sedan], engine: 3.5L V6 }
          - { name: Touring, engine: [2.0L I4 Hybrid (2014-2015), 2.0L I4 Hybrid (2017)] }
          - { name: Plug-in Hybrid (2014), engine: 2.0L I4 Plug-in Hybrid }
      - years: 2018-2022
        body: 4D Sedan
        drive: FWD
        engine: 1.5L I4 Turbo
        series:
          - LX
          - { name: Hybrid, engine: 2.0L I4 Hybrid }
          - { name: Sport, engine: [1.5L I4 Turbo, 2.0L I4 Turbo, 2.0L I4 Hybrid (2022)] }
          - Sport Special Edition (2021-2022)
          - { name: EX (2018-2021), engine: [1.5L I4 Turbo (2018-2020), 2.0L I4 Hybrid] }
          - { name: EX-L, engine: [1.5L I4 Turbo, 2.0L I4 Turbo (2018-2020), 2.0L I4 Hybrid] }
          - { name: Touring, engine: [1.5L I4 Turbo (2018), 2.0L I4 Turbo, 2.0L I4 Hybrid] }
      - years: 2023-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4 Hybrid
        series:
          - { name: LX, engine: 1.5L I4 Turbo }
          - { name: EX (2023-2024), engine: 1.5L I4 Turbo }
          - { name: SE (2025-2027), engine: 1.5L I4 Turbo }
          - Sport
          - EX-L
          - Sport-L
          - Touring
  - model: Accord Crosstour
    class: suv
    generations:
      - { years: 2010-2011, body: 4D Hatchback, drive: FWD, engine: 3.5L V6, series: [EX, { name: EX-L, drive: [FWD, AWD] }] }
  - model: Civic
    class: car
    generations:
      - years: 1981-1983
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: 1300, engine: 1.3L I4 }
          - { name: 1300 DX (1981), engine: 1.3L I4 }
          - { name: 1300 FE (1982-1983), engine: 1.3L I4 }
          - 1500 DX
          - 1500 GL (1981-1982)
          - 1500 S (1983)
          - { name: Base, body: [4D Sedan, 4D Wagon] }
      - years: 1984-1987
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, engine: 1.3L I4 }
          - { name: Base, body: [4D Sedan, 4D Wagon] }
          - { name: Base (1985-1987), body: 4D Wagon, drive: 4WD }
          - DX
          - { name: Wagovan (1987), body: 4D Wagon }
          - S (1984-1985)
          - Si (1986-1987)
      - years: 1988-1991
        body: 4D Sedan
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, body: [2D Hatchback, 4D Wagon] }
          - { name: Base, body: 4D Wagon, drive: 4WD, engine: 1.6L I4 }
          - { name: Wagovan (1988-1989), body: 4D Wagon }
          - { name: DX, body: [2D Hatchback, 4D Sedan] }
          - LX
          - { name: Si (1989-1991), body: 2D Hatchback, engine: 1.6L I4 }
          - { name: EX (1990-1991), engine: 1.6L I4 }
      - years: 1992-1995
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - CX
          - { name: DX, body: [2D Hatchback, 2D Coupe (1993-1995), 4D Sedan] }
          - VX
          - { name: LX, body: 4D Sedan }
          - { name: Si, engine: 1.6L I4 }
          - { name: EX, body: [2D Coupe (1993-1995), 4D Sedan], engine: 1.6L I4 }
      - years: 1996-2000
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: CX, body: 2D Hatchback }
          - { name: DX, body: [2D Hatchback, 2D Coupe, 4D Sedan] }
          - { name: HX, body: 2D Coupe }
          - Value Package (1999-2000)
          - LX
          - { name: EX, body: [2D Coupe, 4D Sedan] }
          - { name: GX (1998-2000), engine: 1.6L I4 CNG }
          - { name: Si (1999-2000), body: 2D Coupe }
      - years: 2001-2005
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 1.7L I4
        series:
          - { name: DX, body: [2D Coupe (2001-2003), 4D Sedan] }
          - Value Package (2004-2005)
          - { name: HX, body: 2D Coupe }
          - LX
          - LX Special Edition (2005)
          - EX
          - EX Special Edition (2005)
          - { name: Si (2002-2005), body: 2D Hatchback, engine: 2.0L I4 }
          - { name: Hybrid (2003-2005), body: 4D Sedan, engine: 1.3L I4 Hybrid }
          - { name: GX, body: 4D Sedan, engine: 1.7L I4 CNG }
      - years: 2006-2011
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 1.8L I4
        series:
          - DX
          - { name: DX-VP (2009-2011), body: 4D Sedan }
          - LX
          - { name: LX-S (2009-2011), body: 4D Sedan }
          - EX
          - EX-L (2008-2011)
          - { name: Si, body: [2D Coupe, 4D Sedan (2007-2011)], engine: 2.0L I4 }
          - { name: Hybrid, body: 4D Sedan, engine: 1.3L I4 Hybrid }
          - { name: GX, body: 4D Sedan, engine: 1.8L I4 CNG }
          - { name: Mugen Si (2008), body: 4D Sedan, engine: 2.0L I4 }
      - years: 2012-2015
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 1.8L I4
        series:
          - DX (2012)
          - LX
          - { name: HF, body: 4D Sedan }
          - { name: SE (2015), body: 4D Sedan }
          - EX
          - EX-L
          - { name: Si, engine: 2.4L I4 }
          - { name: Hybrid, body: 4D Sedan, engine: 1.5L I4 Hybrid }
          - { name: Natural Gas, body: 4D Sedan, engine: 1.8L I4 CNG }
      - years: 2016-2021
        body: [2D Coupe (2016-2020), 4D Sedan]
        drive: FWD
        engine: 1.5L I4 Turbo
        series:
          - { name: LX, engine: 2.0L I4 }
          - { name: LX (2017-2021), body: 4D Hatchback }
          - { name: LX-P (2016-2018), body: 2D Coupe, engine: 2.0L I4 }
          - { name: Sport (2019-2021), engine: 2.0L I4 }
          - { name: Sport (2017-2021), body: 4D Hatchback }
          - { name: EX (2016-2018), body: 4D Sedan, engine: 2.0L I4 }
          - EX (2019-2021)
          - { name: EX (2017-2021), body: 4D Hatchback }
          - EX-T (2016-2018)
          - { name: EX-L, body: [2D Coupe (2016-2018), 4D Sedan, 4D Hatchback (2017-2020)] }
          - Si (2017-2020)
          - Touring
          - { name: Sport Touring (2017-2021), body: 4D Hatchback }
          - { name: Type R (2017-2021), body: 4D Hatchback, engine: 2.0L I4 Turbo }
          - { name: Type R Limited Edition (2021), body: 4D Hatchback, engine: 2.0L I4 Turbo }
      - years: 2022-2027
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.5L I4 Turbo
        series:
          - { name: LX, body: [4D Sedan, 4D Hatchback (2022-2024)], engine: 2.0L I4 }
          - { name: Sport, engine: [2.0L I4, 2.0L I4 Hybrid (2025-2027)] }
          - { name: EX (2022-2024), body: 4D Sedan }
          - { name: EX-L (2022-2024), body: 4D Hatchback }
          - { name: Si, body: 4D Sedan }
          - { name: Touring (2022-2024), body: 4D Sedan }
          - { name: Sport Touring (2022-2024), body: 4D Hatchback }
          - { name: Sport Touring (2025-2027), engine: 2.0L I4 Hybrid }
          - { name: Type R (2023-2027), body: 4D Hatchback, engine: 2.0L I4 Turbo }
  - model: Civic del Sol
    class: car
    generations:
      - years: 1993-1997
        body: 2D Targa
        drive: FWD
        engine: 1.6L I4
        series: [{ name: S, engine: [1.5L I4 (1993-1995), 1.6L I4 (1996-1997)] }, Si, VTEC (1994-1997)]
  - model: Clarity
    class: car
    generations:
      - years: 2017-2021
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base, engine: [1.5L I4 Plug-in Hybrid (2018-2021), Electric (2017-2019), Electric Fuel Cell] }
          - { name: Touring (2018-2021), engine: 1.5L I4 Plug-in Hybrid }
  - model: CR-V
    class: suv
    generations:
      - years: 1997-2001
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4
        series: [Base (1997), { name: LX (1998-2001), drive: [FWD, AWD] }, EX (1998-2001), SE (2000-2001)]
      - years: 2002-2006
        body: 4D SUV
        drive: AWD
        engine: 2.4L I4
        series: [{ name: LX, drive: [FWD, AWD] }, EX, SE (2005-2006)]
      - { years: 2007-2011, body: 4D SUV, drive: [FWD, AWD], engine: 2.4L I4, series: [LX, SE (2011), EX, EX-L] }
      - { years: 2012-2016, body: 4D SUV, drive: [FWD, AWD], engine: 2.4L I4, series: [LX, SE (2016), EX, EX-L, Touring (2015-2016)] }
      - years: 2017-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I4 Turbo
        series:
          - { name: LX, engine: [2.4L I4 (2017-2019), 1.5L I4 Turbo (2020-2022)] }
          - { name: LX (2020), drive: AWD, engine: 2.0L I4 Hybrid }
          - Special Edition (2021-2022)
          - EX
          - { name: EX (2020-2022), drive: AWD, engine: 2.0L I4 Hybrid }
          - EX-L
          - { name: EX-L (2020-2022), drive: AWD, engine: 2.0L I4 Hybrid }
          - { name: Touring, drive: [FWD (2017-2021), AWD] }
          - { name: Touring (2020-2022), drive: AWD, engine: 2.0L I4 Hybrid }
      - years: 2023-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I4 Turbo
        series:
          - LX
          - EX
          - { name: Sport, engine: 2.0L I4 Hybrid }
          - EX-L
          - { name: Sport-L (2024-2027), engine: 2.0L I4 Hybrid }
          - { name: TrailSport (2026-2027), drive: AWD, engine: 2.0L I4 Hybrid }
          - { name: Sport Touring, drive: AWD, engine: 2.0L I4 Hybrid }
          - { name: eFCEV (2025-2026), drive: FWD, engine: Electric Fuel Cell }
  - model: CR-Z
    class: car
    generations:
      - { years: 2011-2016, body: 2D Hatchback, drive: FWD, engine: 1.5L I4 Hybrid, series: [Base (2011-2015), LX (2016), EX, EX-L (2016)] }
  - model: Crosstour
    class: suv
    generations:
      - years: 2012-2015
        body: 4D Hatchback
        drive: FWD
        engine: [2.4L I4, 3.5L V6]
        series: [EX, EX-L, { name: EX-L, drive: AWD, engine: 3.5L V6 }]
  - model: CRX
    class: car
    generations:
      - years: 1984-1991
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: HF (1985-1991), engine: 1.5L I4 }
          - { name: Base, engine: [1.3L I4 (1984), 1.5L I4] }
          - { name: Si (1985-1991), engine: [1.5L I4 (1985-1987), 1.6L I4 (1988-1991)] }
  - model: Element
    class: suv
    generations:
      - years: 2003-2011
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series: [DX (2003-2004), LX (2004-2011), EX, EX-P (2006), { name: SC (2007-2010), drive: FWD }]
  - model: EV Plus
    class: car
    generations:
      - { years: 1997-1999, body: 2D Hatchback, drive: FWD, engine: Electric }
  - model: FCX Clarity
    class: car
    generations:
      - { years: 2008-2014, body: 4D Sedan, drive: FWD, engine: Electric Fuel Cell }
  - model: Fit
    class: car
    generations:
      - { years: 2007-2013, body: 4D Hatchback, drive: FWD, engine: 1.5L I4, series: [Base, Sport] }
      # The EV was the only 2014 model.
      - { years: 2013-2014, body: 4D Hatchback, drive: FWD, engine: Electric, series: [EV] }
      - { years: 2015-2020, body: 4D Hatchback, drive: FWD, engine: 1.5L I4, series: [LX, Sport (2018-2020), EX, EX-L] }
  - model: HR-V
    class: suv
    generations:
      - years: 2016-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.8L I4
        series: [LX, Sport (2019-2022), EX, EX-L, { name: Touring (2019-2020), drive: AWD }]
      - { years: 2023-2027, body: 4D SUV, drive: [FWD, AWD], engine: 2.0L I4, series: [LX, Sport, EX-L] }
  - model: Insight
    class: car
    generations:
      - { years: 2000-2006, body: 2D Hatchback, drive: FWD, engine: 1.0L I3 Hybrid }
      - { years: 2010-2014, body: 4D Hatchback, drive: FWD, engine: 1.3L I4 Hybrid, series: [Base (2011-2014), LX, EX] }
      - { years: 2019-2022, body: 4D Sedan, drive: FWD, engine: 1.5L I4 Hybrid, series: [LX (2019-2021), EX, Touring] }
  - model: Odyssey
    class: suv
    generations:
      - { years: 1995-1998, body: Minivan, drive: FWD, engine: [2.2L I4 (1995-1997), 2.3L I4 (1998)], series: [LX, EX] }
      - { years: 1999-2004, body: Minivan, drive: FWD, engine: 3.5L V6, series: [LX, EX, EX-L (2002-2004)] }
      - { years: 2005-2010, body: Minivan, drive: FWD, engine: 3.5L V6, series: [LX, EX, EX-L, Touring] }
      - { years: 2011-2017, body: Minivan, drive: FWD, engine: 3.5L V6, series: [LX, EX, SE (2016-2017), EX-L, Touring, Touring Elite] }
      - years: 2018-2027
        body: Minivan
        drive: FWD
        engine: 3.5L V6
        series: [LX (2018-2022), EX (2018-2024), EX-L, Sport (2023-2024), Sport-L (2025-2027), Touring, Elite]
  - model: Passport
    class: suv
    generations:
      - years: 1994-2002
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.2L V6
        series:
          - { name: DX (1994-1996), drive: 2WD, engine: 2.6L I4 }
          - LX
          - { name: EX, drive: [2WD (1996-2002), 4WD] }
          - EX-L (2000-2002)
      - years: 2019-2025
        body: 4D SUV
        drive: AWD
        engine: 3.5L V6
        series:
          - { name: Sport (2019-2021), drive: [FWD, AWD] }
          - { name: EX-L, drive: [FWD (2019-2022), AWD] }
          - { name: Touring (2019-2021), drive: [FWD, AWD] }
          - TrailSport (2022-2025)
          - Elite (2019-2023)
          - Black Edition (2024-2025)
      - years: 2026-2027
        body: 4D SUV
        drive: AWD
        engine: 3.5L V6
        series: [RTL, RTL Blackout, TrailSport, TrailSport Blackout, TrailSport Elite, TrailSport Elite Blackout]
  - model: Pilot
    class: suv
    generations:
      - years: 2003-2008
        body: 4D SUV
        drive: [FWD (2006-2008), 4WD]
        engine: 3.5L V6
        series: [LX (2003-2007), VP (2008), EX, SE (2008), EX-L]
      - { years: 2009-2015, body: 4D SUV, drive: [FWD, 4WD], engine: 3.5L V6, series: [LX, EX, SE (2015), EX-L, Touring] }
      - years: 2016-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - LX (2016-2021)
          - EX (2016-2021)
          - Sport (2022)
          - EX-L
          - Special Edition (2021-2022)
          - { name: TrailSport (2022), drive: AWD }
          - Touring
          - { name: Elite, drive: AWD }
          - { name: Black Edition (2020-2022), drive: AWD }
      - years: 2023-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - LX (2023-2024)
          - Sport
          - EX-L
          - { name: TrailSport, drive: AWD }
          - { name: Touring, drive: [FWD (2023-2025), AWD] }
          - { name: Touring Blackout (2026-2027), drive: AWD }
          - { name: Elite, drive: AWD }
          - { name: Black Edition (2025-2027), drive: AWD }
  - model: Prelude
    class: car
    generations:
      - { years: 1981-1987, body: 2D Coupe, drive: FWD, engine: 1.8L I4, series: [Base, { name: Si (1985-1987), engine: 2.0L I4 }] }
      - years: 1988-1991
        body: 2D Coupe
        drive: FWD
        engine: [2.0L I4 (1988-1989), 2.1L I4 (1990-1991)]
        series:
          - { name: S (1988-1990), engine: 2.0L I4 }
          - { name: 2.0 Si (1990-1991), engine: 2.0L I4 }
          - Si
          - Si 4WS
      - years: 1992-1996
        body: 2D Coupe
        drive: FWD
        engine: 2.3L I4
        series: [{ name: S, engine: 2.2L I4 }, Si, Si 4WS (1992-1994), SE (1995), { name: VTEC (1993-1996), engine: 2.2L I4 }]
      - { years: 1997-2001, body: 2D Coupe, drive: FWD, engine: 2.2L I4, series: [Base, Type SH] }
      - { years: 2026-2027, body: 2D Coupe, drive: FWD, engine: 2.0L I4 Hybrid }
  - model: Prologue
    class: suv
    generations:
      - { years: 2024-2026, body: 4D SUV, drive: [FWD, AWD], engine: Electric, series: [EX, Touring, { name: Elite, drive: AWD }] }
  - model: Ridgeline
    class: truck
    generations:
      - years: 2006-2014
        body: Crew Cab
        drive: 4WD
        engine: 3.5L V6
        series: [RT, RTX (2007-2008), Sport (2012-2014), RTS, RTL, SE (2014)]
      - years: 2017-2026
        body: Crew Cab
        drive: [FWD (2017-2020), AWD]
        engine: 3.5L V6
        series:
          - { name: RT (2017-2019), drive: [FWD, AWD (2017)] }
          - RTS (2017)
          - Sport
          - RTL
          - RTL-T (2017-2019)
          - { name: RTL-E (2017-2023), drive: AWD }
          - { name: TrailSport (2024-2026), drive: AWD }
          - { name: Black Edition, drive: AWD }
  - model: S2000
    class: car
    generations:
      - { years: 2000-2009, body: 2D Convertible, drive: RWD, engine: [2.0L I4 (2000-2003), 2.2L I4 (2004-2009)], series: [Base, CR (2008-2009)] }
