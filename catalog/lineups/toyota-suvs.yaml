make: Toyota
models:
  - model: 4Runner
    class: suv
    generations:
      - years: 1984-1989
        body: 2D SUV
        drive: 4WD
        series:
          - { name: Deluxe, engine: [2.4L I4, 3.0L V6 (1989)] }
          - { name: SR5, engine: [2.4L I4, 2.4L I4 Turbo (1986-1987), 3.0L V6 (1988-1989)] }
      - years: 1990-1995
        body: 4D SUV
        drive: 4WD
        engine: 3.0L V6
        series:
          - { name: SR5, body: [4D SUV, 2D SUV (1990-1991)], engine: 2.4L I4 }
          - { name: SR5, drive: [2WD, 4WD] }
          - { name: SR5 (1990-1992), body: 2D SUV }
          - Limited (1995)
      - years: 1996-2002
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.4L V6
        series:
          - { name: Base (1996-2000), engine: 2.7L I4 }
          - SR5
          - { name: Limited, drive: [2WD (1997-2002), 4WD] }
      - { years: 2003-2009, body: 4D SUV, drive: [2WD, 4WD], engine: [4.0L V6, 4.7L V8], series: [SR5, Sport Edition, Limited] }
      - years: 2010-2024
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series:
          - SR5
          - { name: SR5 (2010), drive: 2WD, engine: 2.7L I4 }
          - { name: Trail (2010-2016), drive: 4WD }
          - Trail Special Edition (2021-2022)
          - SR5 Premium (2014-2024)
          - TRD Sport (2022-2024)
          - { name: Trail Premium (2014-2016), drive: 4WD }
          - { name: TRD Off-Road (2017-2024), drive: 4WD }
          - { name: TRD Off-Road Premium (2017-2024), drive: 4WD }
          - { name: Venture Special Edition (2020-2021), drive: 4WD }
          - { name: 40th Anniversary Special Edition (2023), drive: 4WD }
          - Limited
          - Nightshade (2019-2021)
          - { name: TRD Pro (2015-2024), drive: 4WD }
      - years: 2025-2027
        body: 4D SUV
        drive: 4WD
        engine: 2.4L I4 Turbo
        series:
          - { name: SR5, drive: [2WD, 4WD] }
          - { name: TRD Sport, drive: [2WD, 4WD] }
          - { name: TRD Off-Road, engine: [2.4L I4 Turbo, 2.4L I4 Turbo Hybrid] }
          - { name: TRD Sport Premium, drive: [2WD, 4WD] }
          - { name: TRD Off-Road Premium, engine: [2.4L I4 Turbo, 2.4L I4 Turbo Hybrid] }
          - { name: Limited, drive: [2WD, 4WD] }
          - { name: Limited, engine: 2.4L I4 Turbo Hybrid }
          - { name: Platinum, engine: 2.4L I4 Turbo Hybrid }
          - { name: Trailhunter, engine: 2.4L I4 Turbo Hybrid }
          - { name: TRD Pro, engine: 2.4L I4 Turbo Hybrid }
  - model: bZ
    class: suv
    generations:
      - { years: 2026-2027, body: 4D SUV, drive: [FWD, AWD], engine: Electric, series: [XLE, { name: XLE Plus, drive: FWD }, Limited] }
  - model: bZ Woodland
    class: suv
    generations:
      - { years: 2026-2027, body: 4D SUV, drive: AWD, engine: Electric, series: [Base, Premium] }
  - model: bZ4X
    class: suv
    generations:
      - { years: 2023-2025, body: 4D SUV, drive: [FWD, AWD], engine: Electric, series: [XLE, { name: Nightshade (2025), drive: AWD }, Limited] }
  - model: C-HR
    class: suv
    generations:
      - years: 2018-2022
        body: 4D SUV
        drive: FWD
        engine: 2.0L I4
        series: [LE (2019-2021), XLE, XLE Premium (2018), Nightshade (2021-2022), Limited (2019-2022)]
      - { years: 2026-2027, body: 4D SUV, drive: AWD, engine: Electric, series: [SE, XSE] }
  - model: Corolla Cross
    class: suv
    generations:
      - years: 2022-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - L
          - LE
          - { name: S (2023-2027), drive: AWD, engine: 2.0L I4 Hybrid }
          - XLE
          - { name: SE (2023-2027), drive: AWD, engine: 2.0L I4 Hybrid }
          - { name: Nightshade (2024-2025), drive: AWD, engine: 2.0L I4 Hybrid }
          - { name: XSE (2023-2027), drive: AWD, engine: 2.0L I4 Hybrid }
  - model: Crown Signia
    class: suv
    generations:
      - { years: 2025-2027, body: 4D SUV, drive: AWD, engine: 2.5L I4 Hybrid, series: [XLE, Limited] }
  - model: FJ Cruiser
    class: suv
    generations:
      - years: 2007-2014
        body: 2D SUV
        drive: 4WD
        engine: 4.0L V6
        series:
          - { name: Base, drive: [2WD, 4WD] }
          - TRD Special Edition (2007)
          - Trail Teams Special Edition (2008)
          - Trail Teams Special Edition (2010-2013)
          - Trail Teams Ultimate Edition (2014)
  - model: Grand Highlander
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.4L I4 Turbo, 2.5L I4 Hybrid]
        series:
          - { name: LE (2025-2027), engine: 2.4L I4 Turbo }
          - { name: LE (2025-2027), drive: AWD, engine: 2.5L I4 Hybrid }
          - XLE
          - { name: Limited, engine: 2.4L I4 Turbo }
          - { name: Limited, drive: [FWD (2024), AWD], engine: 2.5L I4 Hybrid }
          - { name: Limited, drive: AWD, engine: 2.4L I4 Turbo Hybrid }
          - { name: Nightshade (2025-2027), drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: Platinum, drive: AWD, engine: [2.4L I4 Turbo, 2.4L I4 Turbo Hybrid] }
  - model: Highlander
    class: suv
    generations:
      - years: 2001-2007
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.0L V6 (2001-2003), 3.3L V6 (2004-2007), 3.3L V6 Hybrid (2006-2007)]
        series:
          - { name: Base, engine: 2.4L I4 }
          - Base
          - { name: Sport (2006-2007), engine: 3.3L V6 }
          - Limited
      - years: 2008-2013
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: Base (2009-2013), drive: FWD, engine: 2.7L I4 }
          - Base
          - { name: Base, drive: AWD, engine: [3.3L V6 Hybrid (2008-2010), 3.5L V6 Hybrid (2011-2013)] }
          - { name: Plus (2013), drive: FWD, engine: 2.7L I4 }
          - Plus (2013)
          - Sport (2008-2010)
          - { name: SE (2011-2013), drive: FWD, engine: 2.7L I4 }
          - SE (2010-2013)
          - Limited
          - { name: Limited, drive: AWD, engine: [3.3L V6 Hybrid (2008-2010), 3.5L V6 Hybrid (2011-2013)] }
      - years: 2014-2019
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: LE, drive: FWD, engine: 2.7L I4 }
          - LE
          - { name: LE (2017-2019), drive: AWD, engine: 3.5L V6 Hybrid }
          - LE Plus
          - XLE
          - { name: XLE (2017-2019), drive: AWD, engine: 3.5L V6 Hybrid }
          - SE (2017-2019)
          - Limited
          - { name: Limited, drive: AWD, engine: 3.5L V6 Hybrid }
          - Limited Platinum
          - { name: Limited Platinum, drive: AWD, engine: 3.5L V6 Hybrid }
      - years: 2020-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.5L V6 (2020-2022), 2.4L I4 Turbo (2023-2024), 2.5L I4 Hybrid]
        series:
          - { name: L (2020-2023), engine: [3.5L V6 (2020-2022), 2.4L I4 Turbo (2023)] }
          - LE
          - XLE
          - { name: XSE (2021-2024), engine: [3.5L V6 (2021-2022), 2.4L I4 Turbo (2023-2024)] }
          - { name: Bronze Edition (2022-2023), engine: 2.5L I4 Hybrid }
          - { name: XLE Nightshade (2024), engine: 2.5L I4 Hybrid }
          - Limited
          - Platinum
      - years: 2025-2026
        body: 4D SUV
        drive: AWD
        engine: [2.4L I4 Turbo, 2.5L I4 Hybrid]
        series:
          - { name: LE (2025), drive: [FWD, AWD], engine: 2.4L I4 Turbo }
          - XLE
          - { name: XLE (2025), drive: FWD, engine: 2.4L I4 Turbo }
          - { name: XSE, drive: [FWD (2025), AWD], engine: 2.4L I4 Turbo }
          - { name: XLE Nightshade (2025), engine: 2.5L I4 Hybrid }
          - Limited
          - { name: Limited (2025), drive: FWD, engine: 2.4L I4 Turbo }
          - { name: Limited 25th Edition (2025), engine: 2.5L I4 Hybrid }
          - Platinum
      - { years: 2027, body: 4D SUV, drive: AWD, engine: Electric, series: [{ name: XLE, drive: [FWD, AWD] }, Limited] }
  - model: Land Cruiser
    class: suv
    generations:
      - { years: 1981-1987, body: [2D SUV (1981-1983), 4D SUV], drive: 4WD, engine: 4.2L I6 }
      - { years: 1988-1992, body: 4D SUV, drive: 4WD, engine: 4.0L I6 }
      - { years: 1993-1997, body: 4D SUV, drive: 4WD, engine: 4.5L I6, series: [Base, 40th Anniversary Limited (1997)] }
      - { years: 1998-2007, body: 4D SUV, drive: 4WD, engine: 4.7L V8 }
      # There was no 2012 model year.
      - { years: 2008-2011, body: 4D SUV, drive: 4WD, engine: 5.7L V8 }
      - { years: 2013-2021, body: 4D SUV, drive: 4WD, engine: 5.7L V8, series: [Base, Heritage Edition (2020-2021)] }
      - { years: 2024-2027, body: 4D SUV, drive: 4WD, engine: 2.4L I4 Turbo Hybrid, series: [1958, Base, First Edition (2024)] }
  - model: Previa
    class: suv
    generations:
      - years: 1991-1997
        body: Minivan
        drive: [RWD, AWD]
        series:
          - { name: DX, engine: [2.4L I4 (1991-1995), 2.4L I4 Supercharged (1995-1997)] }
          - { name: LE, engine: [2.4L I4 (1991-1995), 2.4L I4 Supercharged (1994-1997)] }
  - model: RAV4
    class: suv
    generations:
      - years: 1996-2000
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - { name: Base, body: [2D SUV (1996-1998), 4D SUV, 2D Convertible SUV (1998-1999)] }
          - { name: L Special Edition (1999-2000), body: 4D SUV }
      - { years: 2001-2005, body: 4D SUV, drive: [FWD, AWD], engine: [2.0L I4 (2001-2003), 2.4L I4 (2004-2005)] }
      - years: 2006-2012
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: [2.4L I4 (2006-2008), 2.5L I4 (2009-2012), 3.5L V6]
        series: [Base, Sport, Limited]
      - years: 2013-2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - LE
          - { name: LE (2018), drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: LE Plus (2017-2018), drive: AWD, engine: 2.5L I4 Hybrid }
          - XLE
          - { name: XLE (2016-2018), drive: AWD, engine: 2.5L I4 Hybrid }
          - Adventure (2018)
          - SE (2016-2018)
          - { name: SE (2017-2018), drive: AWD, engine: 2.5L I4 Hybrid }
          - Limited
          - { name: Limited (2016-2018), drive: AWD, engine: 2.5L I4 Hybrid }
          - Platinum (2017-2018)
      - years: 2019-2025
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - LE
          - { name: LE, drive: AWD, engine: 2.5L I4 Hybrid }
          - XLE
          - { name: XLE, drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: SE (2022-2025), drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: Woodland Edition (2023-2025), drive: AWD, engine: 2.5L I4 Hybrid }
          - XLE Premium
          - { name: XLE Premium (2021-2025), drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: Adventure (2019-2024), drive: AWD }
          - { name: XSE, drive: AWD, engine: 2.5L I4 Hybrid }
          - Limited
          - { name: Limited, drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: TRD Off-Road (2020-2024), drive: AWD }
      - years: 2026-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4 Hybrid
        series: [LE, SE, XLE Premium, { name: Woodland, drive: AWD }, { name: XSE, drive: AWD }, { name: Limited, drive: AWD }]
  - model: RAV4 EV
    class: suv
    generations:
      - { years: 1998-2003, body: 4D SUV, drive: FWD, engine: Electric }
      - { years: 2012-2014, body: 4D SUV, drive: FWD, engine: Electric }
  - model: RAV4 Plug-in
    class: suv
    generations:
      - { years: 2025-2027, body: 4D SUV, drive: AWD, engine: 2.5L I4 Plug-in Hybrid, series: [SE, Woodland (2026-2027), XSE, GR Sport (2026-2027)] }
  - model: RAV4 Prime
    class: suv
    generations:
      - { years: 2021-2024, body: 4D SUV, drive: AWD, engine: 2.5L I4 Plug-in Hybrid, series: [SE, XSE] }
  - model: Sequoia
    class: suv
    generations:
      - { years: 2001-2007, body: 4D SUV, drive: [2WD, 4WD], engine: 4.7L V8, series: [SR5, Limited] }
      - years: 2008-2022
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: SR5, engine: [4.7L V8 (2008-2009), 4.6L V8 (2010-2012), 5.7L V8] }
          - TRD Sport (2018-2022)
          - Limited
          - Nightshade (2021-2022)
          - { name: TRD Pro (2020-2022), drive: 4WD }
          - Platinum
      - years: 2023-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.4L V6 Turbo Hybrid
        series:
          - SR5
          - Limited
          - Platinum
          - { name: 1794 Edition (2025-2027), drive: 4WD }
          - { name: TRD Pro, drive: 4WD }
          - { name: Capstone, drive: [2WD (2023-2024), 4WD] }
  - model: Sienna
    class: suv
    generations:
      - { years: 1998-2003, body: Minivan, drive: FWD, engine: 3.0L V6, series: [CE, LE, XLE] }
      - years: 2004-2010
        body: Minivan
        drive: [FWD, AWD]
        engine: [3.3L V6 (2004-2006), 3.5L V6 (2007-2010)]
        series: [{ name: CE, drive: FWD }, LE, XLE, XLE Limited]
      - years: 2011-2020
        body: Minivan
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: Base (2011-2012), drive: FWD, engine: [2.7L I4, 3.5L V6] }
          - { name: L (2013-2020), drive: FWD }
          - LE
          - { name: LE (2011-2012), drive: FWD, engine: 2.7L I4 }
          - { name: SE, drive: [FWD, AWD (2019-2020)] }
          - XLE
          - SE Nightshade (2020)
          - XLE Premium (2015-2020)
          - { name: SE Premium (2015-2020), drive: [FWD, AWD (2019-2020)] }
          - Limited
          - Limited Premium (2015-2020)
      - years: 2021-2027
        body: Minivan
        drive: [FWD, AWD]
        engine: 2.5L I4 Hybrid
        series: [LE, XLE, XSE, { name: Woodland Edition (2022-2027), drive: AWD }, Limited, 25th Anniversary Edition (2023), Platinum]
  - model: Van
    class: suv
    generations:
      - years: 1984-1989
        body: Minivan
        drive: [RWD, 4WD (1987-1989)]
        engine: [2.0L I4 (1984-1985), 2.2L I4 (1986-1989)]
        series:
          - { name: Base, body: Cargo Minivan }
          - { name: Deluxe, drive: [RWD, 4WD (1989)] }
          - LE
  - model: Venza
    class: suv
    generations:
      - years: 2009-2015
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.7L I4, 3.5L V6]
        series:
          - Base (2009-2011)
          - { name: LE (2012-2015), engine: [2.7L I4, 3.5L V6 (2012-2014)] }
          - XLE (2012-2015)
          - { name: Limited (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.5L V6 }
      - { years: 2021-2024, body: 4D SUV, drive: AWD, engine: 2.5L I4 Hybrid, series: [LE, XLE, Nightshade (2023-2024), Limited] }
