make: Kia
models:
  - model: Seltos
    class: suv
    generations:
      - years: 2021-2026
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - { name: LX, drive: [FWD (2024-2026), AWD] }
          - S
          - { name: EX, drive: [FWD (2024-2026), AWD] }
          - { name: S Turbo (2021), drive: AWD, engine: 1.6L I4 Turbo }
          - { name: Nightfall Edition (2022-2023), drive: AWD, engine: 1.6L I4 Turbo }
          - { name: X-Line (2024), drive: AWD, engine: 1.6L I4 Turbo }
          - { name: SX, drive: AWD, engine: 1.6L I4 Turbo }
      - years: 2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - LX
          - S
          - { name: X-Line S, drive: AWD }
          - EX
          - { name: X-Line SX, drive: AWD, engine: 1.6L I4 Turbo }
  - model: Niro
    class: suv
    generations:
      - years: 2017-2022
        body: 4D SUV
        drive: FWD
        engine: 1.6L I4 Hybrid
        series:
          - FE (2017-2019)
          - { name: LX, engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid (2018-2019)] }
          - { name: LXS (2020-2022), engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid] }
          - LXS Special Edition (2022)
          - { name: EX, engine: [1.6L I4 Hybrid (2017-2019), 1.6L I4 Plug-in Hybrid (2018-2022)] }
          - Touring Launch Edition (2017)
          - Touring Graphite Edition (2018)
          - S Touring (2019)
          - Touring (2017-2021)
          - Touring Special Edition (2020-2022)
          - { name: EX Premium (2018-2022), engine: [1.6L I4 Hybrid (2020-2022), 1.6L I4 Plug-in Hybrid] }
      - years: 2023-2027
        body: 4D SUV
        drive: FWD
        engine: 1.6L I4 Hybrid
        series:
          - LX
          - { name: EX, engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid (2023-2025)] }
          - EX Touring (2023-2025)
          - SX
          - { name: SX Touring, engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid (2023-2025)] }
  - model: Niro EV
    class: suv
    generations:
      - years: 2019-2022
        body: 4D SUV
        drive: FWD
        engine: Electric
        series:
          - S (2022)
          - EX
          - EX Premium
      - years: 2023-2026
        body: 4D SUV
        drive: FWD
        engine: Electric
        series:
          - Wind
          - Wave
  - model: Sportage
    class: suv
    generations:
      - years: 1995-2002
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 2.0L I4
        series:
          - { name: Base, body: [2D Convertible SUV (1999-2002), 4D SUV] }
          - EX (1995-2001)
          - Limited (2001)
      - years: 2005-2010
        body: 4D SUV
        drive: [FWD, 4WD]
        series:
          - { name: LX, engine: [2.0L I4, 2.7L V6] }
          - { name: EX, engine: 2.7L V6 }
      - years: 2011-2016
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series:
          - { name: Base (2011-2013), drive: FWD }
          - LX
          - EX
          - { name: SX, engine: 2.0L I4 Turbo }
      - years: 2017-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series:
          - LX
          - S (2020-2021)
          - Nightfall Edition (2022)
          - EX
          - { name: SX Turbo, engine: 2.0L I4 Turbo }
      - years: 2023-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - { name: LX, engine: [2.5L I4, 1.6L I4 Turbo Hybrid] }
          - { name: S (2026-2027), drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - EX
          - { name: EX, drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - { name: X-Line, drive: AWD, engine: [2.5L I4, 1.6L I4 Turbo Hybrid (2026-2027), 1.6L I4 Turbo Plug-in Hybrid] }
          - { name: SX, drive: [FWD, AWD (2025-2027)] }
          - SX Prestige
          - { name: SX Prestige, drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - { name: X-Pro (2023-2025), drive: AWD }
          - { name: X-Pro Prestige, drive: AWD }
          - { name: X-Line Prestige, drive: AWD, engine: 1.6L I4 Turbo Plug-in Hybrid }
  - model: Sorento
    class: suv
    generations:
      - years: 2003-2009
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [3.5L V6 (2003-2006), 3.8L V6 (2007-2009)]
        series:
          - { name: Base (2007-2009), drive: 2WD, engine: [3.8L V6 (2007), 3.3L V6 (2008-2009)] }
          - { name: LX, engine: [3.5L V6 (2003-2006), 3.8L V6 (2007), 3.3L V6 (2008-2009)] }
          - EX
      - years: 2011-2013
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.4L I4, 3.5L V6]
        series:
          - { name: Base (2011), drive: FWD, engine: 2.4L I4 }
          - LX
          - EX
          - { name: SX, engine: 3.5L V6 }
      - years: 2014-2015
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.3L V6
        series:
          - { name: LX, engine: [2.4L I4, 3.3L V6] }
          - EX
          - SX
          - SX Limited
      - years: 2016-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.3L V6
        series:
          - { name: L, drive: FWD, engine: 2.4L I4 }
          - { name: LX, engine: [2.4L I4, 3.3L V6] }
          - S (2019-2020)
          - { name: EX, engine: [2.0L I4 Turbo (2016-2018), 3.3L V6] }
          - EX Sport (2019)
          - SX
          - { name: SX Limited (2016-2019), engine: [2.0L I4 Turbo (2016), 3.3L V6] }
      - years: 2021-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4 Turbo
        series:
          - { name: LX, drive: [FWD, AWD (2021-2023)], engine: 2.5L I4 }
          - { name: S, engine: 2.5L I4 }
          - { name: S (2021-2022), drive: [FWD, AWD (2022)], engine: 1.6L I4 Turbo Hybrid }
          - { name: X-Line S (2022-2023), drive: AWD, engine: 2.5L I4 }
          - { name: EX, drive: [FWD, AWD (2021), AWD (2025-2027)] }
          - { name: EX, drive: [FWD, AWD (2022-2027)], engine: 1.6L I4 Turbo Hybrid }
          - { name: EX (2025-2027), drive: AWD, engine: 1.6L I4 Turbo Plug-in Hybrid }
          - { name: X-Line EX (2022-2027), drive: AWD }
          - SX
          - { name: SX (2022), drive: AWD, engine: 1.6L I4 Turbo Plug-in Hybrid }
          - { name: X-Line SX (2024-2027), drive: AWD }
          - { name: SX Prestige (2021-2023), drive: [FWD, AWD (2022-2023)] }
          - { name: SX Prestige (2022-2027), drive: AWD, engine: [1.6L I4 Turbo Hybrid (2023-2027), 1.6L I4 Turbo Plug-in Hybrid] }
          - { name: X-Line SX Prestige, drive: AWD }
          - { name: X-Pro SX Prestige (2024-2027), drive: AWD }
  - model: Borrego
    class: suv
    generations:
      - years: 2009
        body: 4D SUV
        drive: [2WD, 4WD]
        series:
          - { name: LX, engine: 3.8L V6 }
          - { name: EX, engine: [3.8L V6, 4.6L V8] }
          - { name: Limited, engine: 4.6L V8 }
  - model: Telluride
    class: suv
    generations:
      - years: 2020-2025
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.8L V6
        series:
          - LX
          - S
          - EX
          - { name: EX X-Line (2023-2025), drive: AWD }
          - SX
          - { name: EX X-Pro (2025), drive: AWD }
          - { name: SX X-Line (2023-2025), drive: AWD }
          - { name: SX X-Pro (2023-2024), drive: AWD }
          - { name: SX Prestige (2023-2025), drive: AWD }
          - { name: SX Prestige X-Line (2023-2025), drive: AWD }
          - { name: SX Prestige X-Pro (2023-2025), drive: AWD }
      # Kia skipped the 2026 model year.
      - years: 2027
        body: 4D SUV
        drive: AWD
        engine: 2.5L I4 Turbo
        series:
          - { name: LX, drive: FWD }
          - { name: S, drive: [FWD, AWD] }
          - { name: EX, drive: [FWD, AWD], engine: [2.5L I4 Turbo, 2.5L I4 Turbo Hybrid] }
          - EX X-Line
          - { name: SX, drive: FWD }
          - { name: SX, drive: [FWD, AWD], engine: 2.5L I4 Turbo Hybrid }
          - { name: SX X-Line, engine: [2.5L I4 Turbo, 2.5L I4 Turbo Hybrid] }
          - SX X-Pro
          - { name: SX Prestige, engine: [2.5L I4 Turbo, 2.5L I4 Turbo Hybrid] }
          - { name: SX Prestige X-Line, engine: [2.5L I4 Turbo, 2.5L I4 Turbo Hybrid] }
          - SX Prestige X-Pro
  - model: EV6
    class: suv
    generations:
      - years: 2022-2027
        body: 4D SUV
        drive: [RWD, AWD]
        engine: Electric
        series:
          - { name: Light, drive: RWD }
          - Light Long Range (2024-2027)
          - Wind
          - GT-Line
          - { name: First Edition (2022), drive: AWD }
          - { name: GT (2023-2025), drive: AWD }
  - model: EV9
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Light, drive: RWD }
          - { name: Light Long Range, drive: RWD }
          - Wind
          - Land
          - GT-Line
  - model: Sedona
    class: suv
    generations:
      - years: 2002-2005
        body: Minivan
        drive: FWD
        engine: 3.5L V6
        series:
          - LX
          - EX
      - years: 2006-2012
        body: Minivan
        drive: FWD
        engine: [3.8L V6 (2006-2010), 3.5L V6 (2011-2012)]
        series:
          - Base (2007-2010)
          - LX
          - EX
      - years: 2014
        body: Minivan
        drive: FWD
        engine: 3.5L V6
        series:
          - LX
          - EX
      - years: 2015-2021
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series:
          - L (2015-2020)
          - LX
          - EX
          - SX
          - SX Limited (2015-2018)
  - model: Carnival
    class: suv
    generations:
      - years: 2022-2027
        body: Minivan
        drive: FWD
        engine: [3.5L V6, 1.6L I4 Turbo Hybrid (2025-2027)]
        series:
          - { name: LX, engine: 3.5L V6 }
          - LXS (2022)
          - LXS (2025-2027)
          - EX
          - SX
          - SX Prestige
