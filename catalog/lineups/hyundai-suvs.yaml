make: Hyundai
models:
  - model: Venue
    class: suv
    generations:
      - years: 2020-2027
        body: 4D SUV
        drive: FWD
        engine: 1.6L I4
        series:
          - SE
          - SEL
          - Denim (2020-2021)
          - Limited (2022-2025)
  - model: Kona
    class: suv
    generations:
      - years: 2018-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - SE
          - SEL
          - SEL Plus (2020-2021)
          - { name: N Line (2022-2023), engine: 1.6L I4 Turbo }
          - { name: Night Edition (2021), engine: 1.6L I4 Turbo }
          - { name: Limited, engine: 1.6L I4 Turbo }
          - { name: Ultimate (2018-2021), engine: 1.6L I4 Turbo }
          - { name: Iron Man Edition (2019), engine: 1.6L I4 Turbo }
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - SE
          - SEL (2024-2025)
          - SEL Sport (2026-2027)
          - SEL Convenience (2025)
          - { name: SEL Premium (2026-2027), engine: 1.6L I4 Turbo }
          - { name: N Line S (2025), engine: 1.6L I4 Turbo }
          - { name: N Line (2024-2025), engine: 1.6L I4 Turbo }
          - { name: Limited, engine: 1.6L I4 Turbo }
  - model: Kona Electric
    class: suv
    generations:
      - years: 2019-2023
        body: 4D SUV
        drive: FWD
        engine: Electric
        series:
          - SE (2023)
          - SEL
          - Limited
          - Ultimate (2019-2021)
      - years: 2024-2025
        body: 4D SUV
        drive: FWD
        engine: Electric
        series:
          - SE
          - SEL
          - N Line (2025)
          - Limited
  - model: Kona N
    class: suv
    generations:
      - years: 2022-2023
        body: 4D SUV
        drive: FWD
        engine: 2.0L I4 Turbo
  - model: Tucson
    class: suv
    generations:
      - years: 2005-2009
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 2.7L V6
        series:
          - { name: GL (2005-2006), engine: 2.0L I4 }
          - GLS (2005-2006)
          - { name: GLS (2007-2009), drive: [FWD, 4WD (2007)], engine: 2.0L I4 }
          - SE (2007-2009)
          - LX (2005)
          - Limited (2006-2009)
          - { name: Limited (2008-2009), drive: FWD, engine: 2.0L I4 }
      - years: 2010-2015
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series:
          - { name: GL (2011-2013), drive: FWD, engine: 2.0L I4 }
          - { name: GLS, engine: [2.4L I4 (2010-2013), 2.0L I4 (2014-2015)] }
          - SE (2014-2015)
          - Walking Dead Edition (2014)
          - Limited
          - { name: Fuel Cell (2015), drive: FWD, engine: Electric Fuel Cell }
      - years: 2016-2021
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4
        series:
          - SE
          - { name: Eco (2016-2017), engine: 1.6L I4 Turbo }
          - { name: Value (2017-2021), engine: [1.6L I4 Turbo (2017-2018), 2.0L I4 (2019-2021)] }
          - { name: SEL (2018-2021), engine: [2.0L I4 (2018), 2.4L I4 (2019-2021)] }
          - { name: Sport, engine: [1.6L I4 Turbo (2016-2017), 2.4L I4 (2018-2021)] }
          - SE Plus (2017)
          - SEL Plus (2018)
          - { name: Night (2017), engine: 1.6L I4 Turbo }
          - { name: Night (2019), engine: 2.4L I4 }
          - { name: Limited, engine: [1.6L I4 Turbo (2016-2018), 2.4L I4 (2019-2021)] }
          - { name: Ultimate (2019-2021), engine: 2.4L I4 }
          - { name: Fuel Cell (2016-2017), drive: FWD, engine: Electric Fuel Cell }
      - years: 2022-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - SE
          - SEL
          - { name: SEL, drive: AWD, engine: [1.6L I4 Turbo Plug-in Hybrid, 1.6L I4 Turbo Hybrid (2026-2027)] }
          - { name: Blue (2022-2025), drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - { name: Blue SE (2026-2027), drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - SEL Convenience (2025)
          - { name: SEL Convenience, drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - XRT
          - SEL Premium (2026-2027)
          - N Line (2022-2023)
          - { name: N Line (2024-2025), drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - Limited
          - { name: Limited, drive: AWD, engine: [1.6L I4 Turbo Hybrid, 1.6L I4 Turbo Plug-in Hybrid] }
  - model: Santa Fe
    class: suv
    generations:
      - years: 2001-2006
        body: 4D SUV
        drive: [FWD, 4WD]
        series:
          - { name: Base (2001-2004), drive: FWD, engine: 2.4L I4 }
          - { name: GL (2001), engine: 2.7L V6 }
          - { name: GLS, engine: [2.7L V6, 3.5L V6 (2003-2006)] }
          - { name: LX (2001-2005), engine: [2.7L V6 (2001-2003), 3.5L V6 (2003-2005)] }
          - { name: Limited (2006), engine: 3.5L V6 }
      - years: 2007-2009
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.3L V6
        series:
          - { name: GLS, engine: 2.7L V6 }
          - SE
          - Limited
      - years: 2010-2012
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.4L I4, 3.5L V6]
        series:
          - { name: GLS, engine: [2.4L I4, 3.5L V6 (2011-2012)] }
          - { name: SE, engine: 3.5L V6 }
          - Limited
      - years: 2013-2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.3L V6
        series:
          - GLS (2013-2015)
          - SE (2016-2018)
          - Limited (2013-2017)
          - SE Ultimate (2017-2018)
          - Limited Ultimate (2017-2018)
      - years: 2019-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series:
          - SE
          - { name: SEL, engine: [2.4L I4, 2.0L I4 Turbo (2020)] }
          - SEL Plus (2019)
          - { name: Limited, engine: [2.4L I4, 2.0L I4 Turbo] }
          - { name: Ultimate (2019), engine: [2.4L I4, 2.0L I4 Turbo] }
      - years: 2021-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - SE
          - SEL
          - XRT (2022-2023)
          - { name: Blue, drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - { name: SEL Premium, drive: AWD, engine: 1.6L I4 Turbo Hybrid }
          - { name: SEL Convenience (2022-2023), drive: AWD, engine: 1.6L I4 Turbo Plug-in Hybrid }
          - { name: Limited, engine: 2.5L I4 Turbo }
          - { name: Limited, drive: AWD, engine: [1.6L I4 Turbo Hybrid, 1.6L I4 Turbo Plug-in Hybrid (2022-2023)] }
          - { name: Calligraphy, engine: 2.5L I4 Turbo }
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.5L I4 Turbo, 1.6L I4 Turbo Hybrid]
        series:
          - { name: SE, engine: [2.5L I4 Turbo, 1.6L I4 Turbo Hybrid (2026-2027)] }
          - SEL
          - { name: XRT, drive: AWD, engine: 2.5L I4 Turbo }
          - Limited
          - Calligraphy
  - model: Santa Fe Sport
    class: suv
    generations:
      - years: 2013-2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: Base, engine: 2.4L I4 }
          - 2.0T
          - 2.0T Ultimate (2017-2018)
  - model: Santa Fe XL
    class: suv
    generations:
      - years: 2019
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.3L V6
        series:
          - SE
          - Limited Ultimate
  - model: Veracruz
    class: suv
    generations:
      - years: 2007-2012
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.8L V6
        series:
          - GLS
          - SE (2007-2008)
          - Limited
  - model: Palisade
    class: suv
    generations:
      - years: 2020-2025
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.8L V6
        series:
          - SE
          - SEL
          - XRT (2023-2025)
          - SEL Premium (2025)
          - Limited
          - Calligraphy (2021-2025)
          - { name: Calligraphy Night Edition (2024-2025), drive: AWD }
      - years: 2026-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - SE
          - SEL
          - { name: SEL, drive: AWD, engine: 2.5L I4 Turbo Hybrid }
          - { name: Blue SEL, drive: FWD, engine: 2.5L I4 Turbo Hybrid }
          - SEL Convenience
          - SEL Premium
          - { name: SEL Premium, drive: AWD, engine: 2.5L I4 Turbo Hybrid }
          - { name: Blue SEL Premium, drive: FWD, engine: 2.5L I4 Turbo Hybrid }
          - { name: XRT Pro, drive: AWD }
          - { name: Limited, engine: [3.5L V6, 2.5L I4 Turbo Hybrid] }
          - { name: Calligraphy, engine: [3.5L V6, 2.5L I4 Turbo Hybrid] }
  - model: Nexo
    class: suv
    generations:
      - years: 2019-2025
        body: 4D SUV
        drive: FWD
        engine: Electric Fuel Cell
        series:
          - Blue
          - Limited
  - model: Ioniq 5
    class: suv
    generations:
      - years: 2022-2027
        body: 4D SUV
        drive: [RWD, AWD]
        engine: Electric
        series:
          - { name: SE Standard Range, drive: RWD }
          - SE
          - SEL
          - { name: XRT (2025-2027), drive: AWD }
          - Limited
          - { name: Disney100 Platinum Edition (2024), drive: AWD }
  - model: Ioniq 5 N
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
  - model: Ioniq 9
    class: suv
    generations:
      - years: 2026-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: S, drive: RWD }
          - SE
          - SEL
          - Performance Limited
          - Performance Calligraphy
          - Performance Calligraphy Design
  - model: Entourage
    class: suv
    generations:
      - years: 2007-2009
        body: Minivan
        drive: FWD
        engine: 3.8L V6
        series:
          - GLS
          - SE (2007)
          - Limited
  - model: Santa Cruz
    class: truck
    generations:
      - years: 2022-2026
        body: Crew Cab
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - SE
          - SEL
          - SEL Activity
          - { name: Night (2023-2024), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: SEL Premium (2022-2023), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: XRT (2024-2026), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: Limited, drive: AWD, engine: 2.5L I4 Turbo }
