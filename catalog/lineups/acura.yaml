make: Acura
models:
  - model: ADX
    class: suv
    generations:
      - { years: 2025-2027, body: 4D SUV, drive: [FWD, AWD], engine: 1.5L I4 Turbo, series: [Base, A-Spec, A-Spec Advance] }
  - model: CL
    class: car
    generations:
      - years: 1997-1999
        body: 2D Coupe
        drive: FWD
        series:
          - { name: 2.2 (1997), engine: 2.2L I4 }
          - { name: 2.2 Premium (1997), engine: 2.2L I4 }
          - { name: 2.3 (1998-1999), engine: 2.3L I4 }
          - { name: 2.3 Premium (1998), engine: 2.3L I4 }
          - { name: 3.0, engine: 3.0L V6 }
          - { name: 3.0 Premium (1997-1998), engine: 3.0L V6 }
      - { years: 2001-2003, body: 2D Coupe, drive: FWD, engine: 3.2L V6, series: [3.2, 3.2 Type-S] }
  - model: ILX
    class: car
    generations:
      - years: 2013-2015
        body: 4D Sedan
        drive: FWD
        engine: [2.0L I4, 1.5L I4 Hybrid (2013-2014)]
        series: [Base, { name: Premium Package, engine: [2.0L I4, 2.4L I4] }, Technology Package]
      - years: 2016-2022
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - Base
          - Special Edition (2018)
          - AcuraWatch Plus (2016-2018)
          - Premium Package
          - Premium A-Spec
          - Technology Plus (2016-2018)
          - Technology Package (2019-2020)
          - Technology Plus A-Spec (2016-2018)
          - Technology A-Spec (2019-2022)
  - model: Integra
    class: car
    generations:
      - years: 1986-1989
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.6L I4
        series: [RS, LS, { name: LS Special Edition (1988), body: 2D Hatchback }]
      - years: 1990-1993
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.8L I4
        series:
          - RS
          - LS
          - { name: LS Special (1991), body: 2D Hatchback }
          - { name: LS Special (1993), body: 2D Hatchback }
          - GS
          - { name: GS-R (1992-1993), body: 2D Hatchback, engine: 1.7L I4 }
      - years: 1994-2001
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: RS (1994-1998), body: [2D Hatchback, 4D Sedan (1994-1996)] }
          - LS
          - Special Edition (1995-1996)
          - GS (1997-2001)
          - GS-R
          - { name: Type R (1997-1998), body: 2D Hatchback }
          - { name: Type R (2000-2001), body: 2D Hatchback }
      - years: 2023-2027
        body: 4D Hatchback
        drive: FWD
        engine: 1.5L I4 Turbo
        series: [Base, A-Spec, A-Spec Technology, { name: Type S (2024-2027), engine: 2.0L I4 Turbo }]
  - model: Legend
    class: car
    generations:
      - years: 1986-1990
        body: 4D Sedan
        drive: FWD
        engine: [2.5L V6 (1986-1987), 2.7L V6 (1988-1990)]
        series:
          - Base
          - { name: Base (1987-1990), body: 2D Coupe, engine: 2.7L V6 }
          - L (1987-1990)
          - { name: L (1987-1990), body: 2D Coupe, engine: 2.7L V6 }
          - LS (1988-1990)
          - { name: LS (1987-1990), body: 2D Coupe, engine: 2.7L V6 }
      - years: 1991-1995
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 3.2L V6
        series: [{ name: Base (1991-1993), body: 4D Sedan }, L, { name: SE (1995), body: 4D Sedan }, LS, { name: GS (1994-1995), body: 4D Sedan }]
  - model: MDX
    class: suv
    generations:
      - { years: 2001-2006, body: 4D SUV, drive: AWD, engine: 3.5L V6, series: [Base, Touring] }
      - { years: 2007-2013, body: 4D SUV, drive: AWD, engine: 3.7L V6, series: [Base, Technology Package, Sport Package (2007-2009), Advance Package (2010-2013)] }
      # There was no 2021 model year.
      - years: 2014-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - Base
          - AcuraWatch Plus (2016)
          - Technology Package
          - { name: Technology Package (2017-2020), drive: AWD, engine: 3.0L V6 Hybrid }
          - { name: A-Spec (2019-2020), drive: AWD }
          - Advance Package
          - { name: Advance Package (2017-2020), drive: AWD, engine: 3.0L V6 Hybrid }
          - { name: PMC Edition (2020), drive: AWD }
      - years: 2022-2027
        body: 4D SUV
        drive: AWD
        engine: 3.5L V6
        series:
          - { name: Base, drive: [FWD, AWD] }
          - { name: Technology Package, drive: [FWD, AWD] }
          - A-Spec
          - Advance Package
          - A-Spec Advance (2025-2027)
          - { name: Type S (2022-2024), engine: 3.0L V6 Turbo }
          - { name: Type S Advance, engine: 3.0L V6 Turbo }
  - model: NSX
    class: car
    generations:
      - years: 1991-2005
        drive: RWD
        engine: [3.0L V6, 3.2L V6 (1997-2005)]
        series:
          - { name: Base (1991-1994), body: 2D Coupe }
          - { name: Base (1996-2001), body: 2D Coupe }
          - { name: Zanardi Edition (1999), body: 2D Coupe, engine: 3.2L V6 }
          - { name: T (1995-2005), body: 2D Targa }
      - { years: 2017-2022, body: 2D Coupe, drive: AWD, engine: 3.5L V6 Turbo Hybrid, series: [Base (2017-2021), Type S (2022)] }
  - model: RDX
    class: suv
    generations:
      - { years: 2007-2012, body: 4D SUV, drive: [FWD (2010-2012), AWD], engine: 2.3L I4 Turbo, series: [Base, Technology Package] }
      - { years: 2013-2018, body: 4D SUV, drive: [FWD, AWD], engine: 3.5L V6, series: [Base, AcuraWatch Plus (2016-2018), Technology Package, Advance Package (2016-2018)] }
      - years: 2019-2026
        body: 4D SUV
        drive: [FWD (2019-2023), AWD]
        engine: 2.0L I4 Turbo
        series:
          - Base
          - Technology Package
          - A-Spec
          - { name: Advance Package, drive: [FWD (2019-2021), AWD] }
          - { name: A-Spec Advance (2022-2026), drive: AWD }
          - { name: PMC Edition (2021-2022), drive: AWD }
  - model: RL
    class: car
    generations:
      - { years: 1996-2004, body: 4D Sedan, drive: FWD, engine: 3.5L V6, series: [3.5, 3.5 Premium (1996-1998)] }
      - years: 2005-2012
        body: 4D Sedan
        drive: AWD
        engine: [3.5L V6 (2005-2008), 3.7L V6 (2009-2012)]
        series: [Base, Technology Package (2006-2012), Advance Package (2011-2012)]
  - model: RLX
    class: car
    generations:
      - years: 2014-2020
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series:
          - Base (2014-2015)
          - Navigation (2014-2016)
          - Technology Package
          - { name: Technology Package, drive: AWD, engine: [3.5L V6 Hybrid (2014), 3.5L V6 Hybrid (2016-2017)] }
          - Krell Audio Package (2014-2015)
          - Advance Package (2014-2017)
          - { name: Advance Package, drive: AWD, engine: [3.5L V6 Hybrid (2014), 3.5L V6 Hybrid (2016-2020)] }
  - model: RSX
    class: car
    generations:
      - { years: 2002-2006, body: 2D Hatchback, drive: FWD, engine: 2.0L I4, series: [Base, Type-S] }
  - model: SLX
    class: suv
    generations:
      - { years: 1996-1999, body: 4D SUV, drive: 4WD, engine: [3.2L V6 (1996-1997), 3.5L V6 (1998-1999)], series: [Base, Premium (1996-1997)] }
  - model: TL
    class: car
    generations:
      - years: 1995-2003
        body: 4D Sedan
        drive: FWD
        engine: 3.2L V6
        series:
          - { name: 2.5 (1995-1998), engine: 2.5L I5 }
          - { name: 2.5 Premium (1995-1997), engine: 2.5L I5 }
          - 3.2 (1996-2003)
          - 3.2 Premium (1996-1997)
          - 3.2 Type-S (2002-2003)
      - { years: 2004-2008, body: 4D Sedan, drive: FWD, engine: 3.2L V6, series: [3.2, { name: Type-S (2007-2008), engine: 3.5L V6 }] }
      - years: 2009-2014
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series:
          - Base
          - Special Edition (2013-2014)
          - { name: Base, drive: AWD, engine: 3.7L V6 }
          - Technology Package
          - { name: Technology Package, drive: AWD, engine: 3.7L V6 }
          - Advance Package (2012-2014)
          - { name: Advance Package (2012-2014), drive: AWD, engine: 3.7L V6 }
  - model: TLX
    class: car
    generations:
      - years: 2015-2020
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: Base, drive: FWD, engine: 2.4L I4 }
          - { name: Base, drive: [FWD, AWD (2018-2020)] }
          - { name: Technology Package, drive: FWD, engine: 2.4L I4 }
          - Technology Package
          - { name: A-Spec (2019-2020), drive: FWD, engine: 2.4L I4 }
          - A-Spec (2018-2020)
          - { name: Advance Package, drive: [FWD (2015-2019), AWD] }
          - { name: PMC Edition (2020), drive: AWD }
      - years: 2021-2025
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Base (2021-2023)
          - { name: Technology Package, drive: [FWD, AWD (2021-2023)] }
          - { name: A-Spec, drive: [FWD (2021-2023), AWD] }
          - { name: Advance Package (2021-2023), drive: [FWD (2021-2022), AWD] }
          - { name: Type S, drive: AWD, engine: 3.0L V6 Turbo }
          - { name: Type S PMC Edition (2023), drive: AWD, engine: 3.0L V6 Turbo }
  - model: TSX
    class: car
    generations:
      - { years: 2004-2008, body: 4D Sedan, drive: FWD, engine: 2.4L I4 }
      - years: 2009-2014
        body: [4D Sedan, 4D Wagon (2011-2014)]
        drive: FWD
        engine: 2.4L I4
        series:
          - Base
          - { name: Base (2010-2012), body: 4D Sedan, engine: 3.5L V6 }
          - { name: Special Edition (2012-2014), body: 4D Sedan }
          - Technology Package
          - { name: Technology Package (2010-2014), body: 4D Sedan, engine: 3.5L V6 }
  - model: Vigor
    class: car
    generations:
      - { years: 1992-1994, body: 4D Sedan, drive: FWD, engine: 2.5L I5, series: [LS, GS] }
  - model: ZDX
    class: suv
    generations:
      - { years: 2010-2013, body: 4D SUV, drive: AWD, engine: 3.7L V6, series: [Base, Technology Package (2010-2012), Advance Package (2010-2012)] }
      - { years: 2024, body: 4D SUV, drive: AWD, engine: Electric, series: [{ name: A-Spec, drive: [RWD, AWD] }, Type S] }
