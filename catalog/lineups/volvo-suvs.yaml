make: Volvo
models:
  - model: XC40
    class: suv
    generations:
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: T4 Momentum (2019-2022), drive: FWD }
          - { name: T4 R-Design (2019-2022), drive: FWD }
          - { name: T4 Inscription (2019-2022), drive: FWD }
          - T5 Momentum (2019-2022)
          - T5 R-Design (2019-2022)
          - T5 Inscription (2019-2022)
          - { name: B4 Core (2023), drive: FWD }
          - { name: B4 Core (2026-2027), drive: FWD }
          - { name: B4 Plus (2023), drive: FWD }
          - { name: B4 Plus (2026-2027), drive: FWD }
          - { name: B4 Ultimate (2023), drive: FWD }
          - B5 Core (2023-2027)
          - B5 Plus (2023-2027)
          - B5 Ultimate (2023-2024)
          - B5 Ultra (2025-2027)
          - B5 Ultra Black Edition (2026-2027)
  - model: XC40 Recharge
    class: suv
    generations:
      - years: 2021-2024
        body: 4D SUV
        drive: [RWD (2024), AWD]
        engine: Electric
        series:
          - P8 (2021)
          - Core (2023-2024)
          - Plus (2022-2024)
          - Ultimate (2022-2024)
  - model: C40 Recharge
    class: suv
    generations:
      - years: 2022-2024
        body: 4D SUV Coupe
        drive: [RWD (2024), AWD]
        engine: Electric
        series:
          - Core (2023-2024)
          - Plus (2023-2024)
          - Ultimate
  - model: EX30
    class: suv
    generations:
      - years: 2025-2026
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Plus, drive: [RWD (2026), AWD] }
          - Ultra
          - Cross Country Ultra (2026)
  - model: EX40
    class: suv
    generations:
      - years: 2025-2026
        body: 4D SUV
        drive: [RWD, AWD]
        engine: Electric
        series:
          - Core (2025)
          - Plus
          - Ultra
  - model: EX60
    class: suv
    generations:
      - years: 2027
        body: 4D SUV
        engine: Electric
        series:
          - { name: P6 Plus, drive: RWD }
          - { name: P6 Ultra, drive: RWD }
          - { name: P10 Plus, drive: AWD }
          - { name: P10 Ultra, drive: AWD }
  - model: EX90
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Plus
          - Ultra
          - Performance Plus
          - Performance Ultra
  - model: XC60
    class: suv
    generations:
      - years: 2010-2017
        body: 4D SUV
        drive: AWD
        series:
          - { name: 3.2 (2010-2015), drive: [FWD (2010-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 Premier (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 Premier Plus (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 Platinum (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 R-Design (2011), drive: [FWD, AWD], engine: 3.2L I6 }
          - { name: T5 (2015-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Premier (2015-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Premier Plus (2015), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Platinum (2015-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 (2015-2016), engine: 2.5L I5 Turbo }
          - { name: T5 Premier (2015-2016), engine: 2.5L I5 Turbo }
          - { name: T5 Platinum (2015-2016), engine: 2.5L I5 Turbo }
          - { name: T5 Dynamic (2017), drive: [FWD, AWD], engine: 2.0L I4 Turbo }
          - { name: T5 Inscription (2017), drive: [FWD, AWD], engine: 2.0L I4 Turbo }
          - { name: T6 (2010-2016), engine: 3.0L I6 Turbo }
          - { name: T6 Premier Plus (2012-2015), engine: 3.0L I6 Turbo }
          - { name: T6 Platinum (2012-2016), engine: 3.0L I6 Turbo }
          - { name: T6 (2015-2016), drive: [FWD, AWD (2016)], engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Platinum (2015-2016), drive: [FWD, AWD (2016)], engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Dynamic (2017), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Inscription (2017), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 R-Design, engine: [3.0L I6 Turbo (2010-2016), 2.0L I4 Turbo Supercharged (2016-2017)] }
          - { name: T6 R-Design Premier Plus (2012-2015), engine: 3.0L I6 Turbo }
          - { name: T6 R-Design Platinum (2012-2016), engine: [3.0L I6 Turbo, 2.0L I4 Turbo Supercharged (2016)] }
      - years: 2018-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: T5 Momentum (2018-2021), drive: [FWD (2019-2021), AWD] }
          - { name: T5 R-Design (2018-2021), drive: [FWD (2019-2021), AWD] }
          - { name: T5 Inscription (2018-2021), drive: [FWD (2019-2021), AWD] }
          - { name: B5 Momentum (2022), drive: [FWD, AWD] }
          - { name: B5 R-Design (2022), drive: [FWD, AWD] }
          - { name: B5 Inscription (2022), drive: [FWD, AWD] }
          - { name: B5 Core (2023-2027), drive: [FWD (2023), AWD] }
          - { name: B5 Plus (2023-2027), drive: [FWD (2023), AWD] }
          - { name: B5 Ultimate (2023-2024), drive: [FWD (2023), AWD] }
          - B5 Ultimate Black Edition (2024)
          - B5 Ultra (2025-2027)
          - B5 Ultra Black Edition (2025-2027)
          - { name: T6 Momentum (2018-2021), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 R-Design (2018-2021), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Inscription (2018-2021), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 R-Design (2022), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Inscription (2022), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Plus (2023), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Ultimate (2023), engine: 2.0L I4 Turbo Supercharged }
          - { name: T8 Momentum (2018-2020), engine: 2.0L I4 Turbo Supercharged Plug-in Hybrid }
          - { name: T8 Inscription Expression (2021-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 R-Design (2018-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Inscription (2018-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Core (2023-2027), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Plus (2023-2027), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultimate (2023-2024), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultra (2025-2027), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Polestar Engineered (2020-2026), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid (2020-2022), 2.0L I4 Turbo Plug-in Hybrid (2022-2026)] }
  - model: XC90
    class: suv
    generations:
      - years: 2003-2014
        body: 4D SUV
        drive: AWD
        series:
          - { name: 2.5T (2003-2006), drive: [FWD, AWD], engine: 2.5L I5 Turbo }
          - { name: 3.2 (2007-2014), drive: [FWD, AWD], engine: 3.2L I6 }
          - { name: 3.2 Premier Plus (2012-2014), drive: [FWD, AWD], engine: 3.2L I6 }
          - { name: 3.2 R-Design (2009-2014), drive: [FWD, AWD], engine: 3.2L I6 }
          - { name: 3.2 Platinum (2012-2014), drive: [FWD, AWD], engine: 3.2L I6 }
          - { name: T6 (2003-2005), engine: 2.9L I6 Turbo }
          - { name: V8 (2005-2011), engine: 4.4L V8 }
          - { name: V8 Ocean Race (2006), engine: 4.4L V8 }
          - { name: V8 Sport (2007-2008), engine: 4.4L V8 }
          - { name: V8 R-Design (2009), engine: 4.4L V8 }
      - years: 2016-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: T5 Momentum (2016-2022), drive: [FWD, AWD] }
          - { name: T5 R-Design (2016-2021), drive: [FWD, AWD] }
          - { name: T5 Inscription (2016-2017), drive: [FWD, AWD] }
          - B5 Core (2023-2027)
          - B5 Plus (2023-2027)
          - B5 Ultra (2026-2027)
          - { name: T6 Momentum (2016-2022), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 R-Design (2016-2022), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Inscription (2016-2022), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 First Edition (2016), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Core (2023-2024), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Plus (2023-2027), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Ultimate (2023-2024), engine: 2.0L I4 Turbo Supercharged }
          - { name: B6 Ultra (2025-2027), engine: 2.0L I4 Turbo Supercharged }
          - { name: T8 Momentum (2016-2020), engine: 2.0L I4 Turbo Supercharged Plug-in Hybrid }
          - { name: T8 Inscription Expression (2021-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 R-Design (2016-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Inscription (2016-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Excellence (2017-2019), engine: 2.0L I4 Turbo Supercharged Plug-in Hybrid }
          - { name: T8 Core (2023-2027), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Plus (2023-2027), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultimate (2023-2024), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultra (2025-2027), engine: 2.0L I4 Turbo Plug-in Hybrid }
