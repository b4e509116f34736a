make: Volkswagen
models:
  - model: Taos
    class: suv
    generations:
      - years: 2022-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I4 Turbo
        series:
          - S
          - SE
          - SE Black (2024-2027)
          - { name: SEL, drive: [FWD (2022), AWD] }
  - model: Tiguan
    class: suv
    generations:
      - years: 2009-2017
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: S, drive: [FWD, AWD (2010-2017)] }
          - Limited (2017)
          - SE (2009-2016)
          - Wolfsburg Edition (2010)
          - Wolfsburg Edition (2017)
          - Sport (2017)
          - SEL
          - R-Line (2014-2016)
      - years: 2018-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - S
          - SE
          - Wolfsburg Edition (2024)
          - SE R-Line Black (2020-2024)
          - SEL (2018-2021)
          - { name: SEL R-Line (2019), drive: [FWD, AWD] }
          - { name: SEL R-Line (2022-2024), drive: AWD }
          - SEL R-Line Black (2019)
          - { name: SEL Premium (2018-2019), drive: [FWD (2018), AWD] }
          - { name: SEL Premium R-Line (2019-2021), drive: AWD }
      - years: 2025-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - S
          - SE
          - SE R-Line Black
          - { name: SEL R-Line (2025), drive: AWD }
          - { name: SEL R-Line Turbo (2026-2027), drive: AWD }
  - model: Tiguan Limited
    class: suv
    generations:
      - years: 2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
  - model: Atlas
    class: suv
    generations:
      - years: 2018-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: S (2018-2021), drive: [FWD, AWD (2021)], engine: 2.0L I4 Turbo }
          - { name: S (2018-2020), drive: [FWD (2018), AWD] }
          - Launch Edition (2018)
          - { name: SE, drive: [FWD, AWD (2021-2023)], engine: 2.0L I4 Turbo }
          - SE (2018-2020)
          - { name: SE with Technology, drive: [FWD, AWD (2021-2023)], engine: 2.0L I4 Turbo }
          - SE with Technology
          - SE with Technology R-Line (2019-2021)
          - { name: SEL (2018), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: SEL (2020-2023), drive: [FWD (2020-2021), AWD (2021-2023)], engine: 2.0L I4 Turbo }
          - { name: SEL, drive: [FWD (2018-2021), AWD] }
          - { name: SEL R-Line (2019-2022), drive: [FWD (2019-2021), AWD] }
          - { name: SEL R-Line Black (2022-2023), drive: AWD, engine: [2.0L I4 Turbo, 3.6L V6] }
          - { name: SEL Premium (2018-2021), drive: AWD, engine: [2.0L I4 Turbo (2021), 3.6L V6] }
          - { name: SEL Premium R-Line (2021-2023), drive: AWD }
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: SE, drive: [FWD, AWD] }
          - { name: SE with Technology, drive: [FWD, AWD] }
          - Peak Edition SE (2024)
          - Peak Edition (2025-2026)
          - SEL
          - Peak Edition SEL (2024)
          - SEL Premium R-Line
  - model: Atlas Cross Sport
    class: suv
    generations:
      - years: 2020-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.0L I4 Turbo, 3.6L V6]
        series:
          - { name: S (2020-2021), engine: 2.0L I4 Turbo }
          - { name: SE, engine: 2.0L I4 Turbo }
          - SE with Technology
          - { name: SE with Technology R-Line (2020-2021), engine: 3.6L V6 }
          - { name: SEL, drive: [FWD (2020-2021), AWD] }
          - { name: SEL R-Line (2020-2022), drive: [FWD (2020-2021), AWD], engine: 3.6L V6 }
          - { name: SEL R-Line Black (2022-2023), drive: AWD }
          - { name: SEL Premium (2020-2021), drive: AWD }
          - { name: SEL Premium R-Line, drive: AWD, engine: 3.6L V6 }
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: SE, drive: [FWD, AWD] }
          - { name: SE with Technology, drive: [FWD, AWD] }
          - SEL
          - SEL R-Line (2024)
          - SEL R-Line Black (2025-2027)
          - SEL Premium R-Line
  - model: Touareg
    class: suv
    generations:
      - years: 2004-2010
        body: 4D SUV
        drive: 4WD
        series:
          - { name: V6 (2004-2007), engine: [3.2L V6 (2004-2006), 3.6L V6 (2007)] }
          - { name: VR6 (2008-2010), engine: 3.6L V6 }
          - { name: V6 TDI (2009-2010), engine: 3.0L V6 Turbo Diesel }
          - { name: V8 (2004-2009), engine: 4.2L V8 }
          - { name: V10 TDI (2004), engine: 5.0L V10 Turbo Diesel }
          - { name: V10 TDI (2006-2008), engine: 5.0L V10 Turbo Diesel }
      - years: 2011-2017
        body: 4D SUV
        drive: AWD
        engine: 3.6L V6
        series:
          - Sport (2011-2016)
          - { name: TDI Sport (2011-2014), engine: 3.0L V6 Turbo Diesel }
          - Sport with Technology (2015-2017)
          - { name: TDI Sport with Technology (2015-2016), engine: 3.0L V6 Turbo Diesel }
          - Wolfsburg Edition (2017)
          - Lux (2011-2016)
          - { name: TDI Lux (2011-2016), engine: 3.0L V6 Turbo Diesel }
          - { name: X Special Edition (2014), engine: 3.0L V6 Turbo Diesel }
          - R-Line (2014)
          - { name: TDI R-Line (2014), engine: 3.0L V6 Turbo Diesel }
          - Executive
          - { name: TDI Executive (2011-2016), engine: 3.0L V6 Turbo Diesel }
          - { name: Hybrid (2011-2015), engine: 3.0L V6 Supercharged Hybrid }
  - model: ID.4
    class: suv
    generations:
      - years: 2021-2026
        body: 4D SUV
        drive: [RWD, AWD]
        engine: Electric
        series:
          - { name: Standard (2023-2024), drive: RWD }
          - { name: Limited (2025), drive: RWD }
          - { name: S (2023-2024), drive: RWD }
          - Pro
          - { name: 1st Edition (2021), drive: RWD }
          - Pro S
          - { name: Pro S Plus (2023-2026), drive: [RWD (2023-2024), AWD] }
  - model: ID. Buzz
    class: suv
    generations:
      - years: 2025
        body: Minivan
        drive: [RWD, AWD]
        engine: Electric
        series:
          - { name: Pro S, drive: RWD }
          - Pro S Plus
          - 1st Edition
      # Volkswagen skipped the 2026 model year in the US.
      - years: 2027
        body: Minivan
        engine: Electric
        series:
          - { name: Pro S, drive: [RWD, AWD] }
          - { name: Pro S Plus, drive: AWD }
  - model: Routan
    class: suv
    generations:
      - years: 2009-2014
        body: Minivan
        drive: FWD
        engine: [3.8L V6 (2009-2010), 3.6L V6 (2011-2014)]
        series:
          - S
          - SE
          - { name: SEL (2009-2012), engine: [4.0L V6 (2009-2010), 3.6L V6 (2011-2012)] }
          - { name: SEL Premium, engine: [4.0L V6 (2009-2010), 3.6L V6 (2011-2014)] }
  - model: Vanagon
    class: suv
    generations:
      - years: 1981-1991
        body: Minivan
        drive: RWD
        engine: [2.0L H4 (1981-1983), 1.9L H4 (1983-1985), 2.1L H4 (1986-1991)]
        series:
          - Base (1984-1986)
          - Base (1990-1991)
          - L (1981-1985)
          - { name: L (1982-1983), engine: 1.6L I4 Diesel }
          - GL (1982-1991)
          - Wolfsburg Edition (1984-1989)
          - Carat (1989-1991)
          - Multivan (1990-1991)
          - { name: Syncro (1986-1991), drive: 4WD }
          - Camper
          - { name: Camper (1982-1983), engine: 1.6L I4 Diesel }
          - { name: Syncro Camper (1986-1991), drive: 4WD }
  - model: EuroVan
    class: suv
    generations:
      - years: 1993
        body: Minivan
        drive: FWD
        engine: 2.5L I5
        series:
          - CL
          - GL
          - MV
          - MV Weekender
      - years: 1995
        body: Minivan
        drive: FWD
        engine: 2.5L I5
        series:
          - Camper
      - years: 1997
        body: Minivan
        drive: FWD
        engine: 2.8L V6
        series:
          - Camper
      - years: 1999-2003
        body: Minivan
        drive: FWD
        engine: 2.8L V6
        series:
          - GLS
          - MV
          - MV Weekender
          - Camper
  - model: Rabbit Pickup
    class: truck
    generations:
      - years: 1981-1983
        body: 2D Pickup
        drive: FWD
        engine: [1.7L I4, 1.6L I4 Diesel]
        series:
          - Base
          - LX
          - { name: Sportruck, engine: 1.7L I4 }
