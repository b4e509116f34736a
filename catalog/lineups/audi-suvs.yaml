make: Audi
models:
  - model: Q3
    class: suv
    generations:
      - years: 2015-2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Premium (2017-2018)
          - Premium Plus
          - Prestige (2015-2017)
      - years: 2019-2025
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium (2019-2020)
          - Premium Plus (2019-2020)
          - Prestige (2019-2020)
          - 40 Premium (2021-2024)
          - 40 Premium Plus (2021-2024)
          - 45 S line Premium (2021-2025)
          - 45 S line Premium Plus (2021-2025)
      - years: 2026-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
  - model: Q5
    class: suv
    generations:
      - years: 2009-2017
        body: 4D SUV
        drive: AWD
        series:
          - { name: 2.0T Premium (2011-2017), engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium Plus (2011-2017), engine: 2.0L I4 Turbo }
          - { name: 3.2 Premium (2009-2010), engine: 3.2L V6 }
          - { name: 3.2 Premium Plus (2009-2012), engine: 3.2L V6 }
          - { name: 3.2 Prestige (2009-2012), engine: 3.2L V6 }
          - { name: 3.0T Premium Plus (2013-2017), engine: 3.0L V6 Supercharged }
          - { name: TDI Premium Plus (2014-2016), engine: 3.0L V6 Turbo Diesel }
          - { name: 2.0T Prestige (2013-2016), engine: 2.0L I4 Turbo Hybrid }
          - { name: 3.0T Prestige (2013-2016), engine: 3.0L V6 Supercharged }
          - { name: TDI Prestige (2014-2016), engine: 3.0L V6 Turbo Diesel }
      - years: 2018-2025
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - 2.0T Premium (2018-2019)
          - 2.0T Premium Plus (2018-2019)
          - 2.0T Prestige (2018-2019)
          - 40 Premium (2022-2025)
          - 40 Premium Plus (2022-2025)
          - { name: 45 Premium (2020-2025), body: [4D SUV, 4D SUV Coupe (2021-2025)] }
          - { name: 45 Premium Plus (2020-2025), body: [4D SUV, 4D SUV Coupe (2021-2025)] }
          - { name: 45 Prestige (2020-2025), body: [4D SUV, 4D SUV Coupe (2021-2025)] }
          - { name: 55 Premium (2020-2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: 55 Premium Plus (2020-2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: 55 Prestige (2020-2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
      - years: 2025-2027
        body: [4D SUV, 4D SUV Coupe]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: SQ5
    class: suv
    generations:
      - years: 2014-2017
        body: 4D SUV
        drive: AWD
        engine: 3.0L V6 Supercharged
        series:
          - Premium Plus
          - Prestige
      - years: 2018-2027
        body: [4D SUV, 4D SUV Coupe (2021-2027)]
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Premium (2019-2027)
          - Premium Plus
          - Prestige
  - model: Q7
    class: suv
    generations:
      - years: 2007-2010
        body: 4D SUV
        drive: AWD
        engine: 3.6L V6
        series:
          - 3.6 (2007-2009)
          - 3.6 Premium
          - 3.6 Premium Plus (2010)
          - 3.6 Prestige (2010)
          - { name: TDI Premium (2009-2010), engine: 3.0L V6 Turbo Diesel }
          - { name: TDI Premium Plus (2009-2010), engine: 3.0L V6 Turbo Diesel }
          - { name: TDI Prestige (2009-2010), engine: 3.0L V6 Turbo Diesel }
          - { name: 4.2 (2007), engine: 4.2L V8 }
          - { name: 4.2 Premium (2007-2008), engine: 4.2L V8 }
          - { name: 4.2 Prestige (2009-2010), engine: 4.2L V8 }
      - years: 2011-2015
        body: 4D SUV
        drive: AWD
        engine: 3.0L V6 Supercharged
        series:
          - 3.0T Premium
          - 3.0T Premium Plus
          - { name: TDI Premium, engine: 3.0L V6 Turbo Diesel }
          - { name: TDI Premium Plus, engine: 3.0L V6 Turbo Diesel }
          - 3.0T S line Prestige
          - { name: TDI Prestige, engine: 3.0L V6 Turbo Diesel }
      - years: 2017-2027
        body: 4D SUV
        drive: AWD
        series:
          - { name: 2.0T Premium (2017-2018), engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium Plus (2017-2018), engine: 2.0L I4 Turbo }
          - { name: 45 Premium (2019-2027), engine: 2.0L I4 Turbo }
          - { name: 45 Premium Plus (2019-2027), engine: 2.0L I4 Turbo }
          - { name: 3.0T Premium (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 3.0T Premium Plus (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 3.0T Prestige (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 55 Premium (2019-2027), engine: [3.0L V6 Supercharged (2019), 3.0L V6 Turbo (2020-2027)] }
          - { name: 55 Premium Plus (2019-2027), engine: [3.0L V6 Supercharged (2019), 3.0L V6 Turbo (2020-2027)] }
          - { name: 55 Prestige (2019-2027), engine: [3.0L V6 Supercharged (2019), 3.0L V6 Turbo (2020-2027)] }
  - model: SQ7
    class: suv
    generations:
      - years: 2020-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Premium Plus
          - Prestige
  - model: Q8
    class: suv
    generations:
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: SQ8
    class: suv
    generations:
      - years: 2020-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Premium Plus
          - Prestige
  - model: RS Q8
    class: suv
    generations:
      - years: 2020-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2020-2024)
          - Performance (2025-2027)
  - model: e-tron
    class: suv
    generations:
      - years: 2019-2023
        body: [4D SUV (2019), 4D SUV (2021-2023), 4D SUV Coupe (2020-2023)]
        drive: AWD
        engine: Electric
        series:
          - Premium (2021-2023)
          - Premium Plus
          - Prestige (2019)
          - Prestige (2021-2023)
          - Edition One (2019-2020)
          - { name: Chronos Edition (2022-2023), body: 4D SUV }
          - S Premium Plus (2022-2023)
          - S Prestige (2022-2023)
  - model: Q4 e-tron
    class: suv
    generations:
      - years: 2022-2027
        body: [4D SUV, 4D SUV Coupe]
        drive: AWD
        engine: Electric
        series:
          - { name: 40 Premium (2023-2024), body: 4D SUV, drive: RWD }
          - { name: 40 Premium Plus (2023-2024), body: 4D SUV, drive: RWD }
          - { name: 40 Prestige (2023-2024), body: 4D SUV, drive: RWD }
          - { name: 45 Premium (2025-2027), body: 4D SUV, drive: RWD }
          - { name: 45 Premium Plus (2025-2027), body: 4D SUV, drive: RWD }
          - { name: 45 Prestige (2025-2027), body: 4D SUV, drive: RWD }
          - 50 Premium (2022-2024)
          - 50 Premium Plus (2022-2024)
          - 50 Prestige (2022-2024)
          - 55 Premium (2024-2027)
          - 55 Premium Plus (2024-2027)
          - 55 Prestige (2024-2027)
  - model: Q6 e-tron
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Premium (2025), drive: RWD }
          - { name: Premium Plus (2025), drive: RWD }
          - { name: Prestige (2025), drive: RWD }
          - { name: Premium (2025), body: [4D SUV, 4D SUV Coupe] }
          - { name: Premium (2027), body: [4D SUV, 4D SUV Coupe] }
          - { name: Premium Plus (2025), body: [4D SUV, 4D SUV Coupe] }
          - { name: Premium Plus (2027), body: [4D SUV, 4D SUV Coupe] }
          - { name: Prestige (2025), body: [4D SUV, 4D SUV Coupe] }
          - { name: Prestige (2027), body: [4D SUV, 4D SUV Coupe] }
  - model: SQ6 e-tron
    class: suv
    generations:
      - years: 2025-2027
        body: [4D SUV, 4D SUV Coupe]
        drive: AWD
        engine: Electric
        series:
          - Premium (2025)
          - Premium (2027)
          - Premium Plus (2025)
          - Premium Plus (2027)
          - Prestige (2025)
          - Prestige (2027)
  - model: Q8 e-tron
    class: suv
    generations:
      - years: 2024-2025
        body: [4D SUV, 4D SUV Coupe]
        drive: AWD
        engine: Electric
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: SQ8 e-tron
    class: suv
    generations:
      - years: 2024-2025
        body: [4D SUV, 4D SUV Coupe]
        drive: AWD
        engine: Electric
        series:
          - Premium Plus
          - Prestige
