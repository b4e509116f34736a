make: Tesla
models:
  - model: Roadster
    class: car
    generations:
      - years: 2008
        body: 2D Roadster
        drive: RWD
        engine: Electric
      - years: 2010-2011
        body: 2D Roadster
        drive: RWD
        engine: Electric
        series:
          - Base
          - Sport
  - model: Model S
    class: car
    generations:
      - years: 2012-2015
        body: 4D Liftback
        drive: RWD
        engine: Electric
        series:
          - 40 (2013)
          - 60
          - 70 (2015)
          - { name: 70D (2015), drive: AWD }
          - 85
          - 90 (2015)
          - { name: 85D (2015), drive: AWD }
          - { name: 90D (2015), drive: AWD }
          - Signature (2012)
          - P85 (2012-2014)
          - Signature Performance (2012)
          - P85 Plus (2013-2014)
          - { name: P85D (2014-2015), drive: AWD }
          - { name: P90D (2015), drive: AWD }
      - years: 2016-2020
        body: 4D Liftback
        drive: AWD
        engine: Electric
        series:
          - { name: 60 (2016-2017), drive: RWD }
          - { name: 70 (2016), drive: RWD }
          - 60D (2016-2017)
          - { name: 75 (2016-2018), drive: RWD }
          - 70D (2016)
          - 75D (2016-2019)
          - Standard Range (2019-2020)
          - { name: 85 (2016), drive: RWD }
          - 85D (2016)
          - Long Range (2019-2020)
          - Long Range Plus (2020)
          - 90D (2016-2017)
          - 100D (2017-2019)
          - P85D (2016)
          - Performance (2019-2020)
          - P90D (2016-2017)
          - P100D (2016-2019)
      - years: 2021-2026
        body: 4D Liftback
        drive: AWD
        engine: Electric
        series:
          - Long Range Plus (2021)
          - Long Range (2021)
          - Base (2022-2026)
          - Standard Range (2023)
          - Performance (2021)
          - Plaid
  - model: Model X
    class: suv
    generations:
      - years: 2016-2026
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - 60D (2016-2017)
          - 70D (2016)
          - 75D (2016-2019)
          - Standard Range (2019-2020)
          - Standard Range (2023)
          - Long Range (2019-2020)
          - Long Range Plus (2020-2021)
          - Base (2022-2026)
          - 90D (2016-2017)
          - 100D (2017-2019)
          - Performance (2019-2021)
          - P90D (2016-2017)
          - P100D (2016-2019)
          - Plaid (2022-2026)
  - model: Model 3
    class: car
    generations:
      - years: 2017-2023
        body: 4D Sedan
        drive: RWD
        engine: Electric
        series:
          - Standard Range (2019-2020)
          - Standard Range Plus (2019-2021)
          - Base (2022-2023)
          - Mid Range (2018-2019)
          - { name: Long Range, drive: [RWD (2017-2019), AWD (2018-2023)] }
          - { name: Performance (2018-2023), drive: AWD }
      - years: 2024-2027
        body: 4D Sedan
        drive: RWD
        engine: Electric
        series:
          - Base (2024)
          - Standard (2026-2027)
          - { name: Long Range (2024-2025), drive: [RWD, AWD] }
          - { name: Premium (2026-2027), drive: [RWD, AWD] }
          - { name: Performance, drive: AWD }
  - model: Model Y
    class: suv
    generations:
      - years: 2020-2025
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Standard Range (2021), drive: RWD }
          - { name: Base (2022-2024), drive: [AWD (2022-2023), RWD (2023-2024)] }
          - { name: Long Range, drive: [RWD (2024-2025), AWD] }
          - Performance
      - years: 2026-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Standard, drive: [RWD, AWD] }
          - { name: Long Range (2026), drive: [RWD, AWD] }
          - { name: Premium, drive: [RWD, AWD] }
          - Performance
          - Launch Series (2026)
  - model: Cybertruck
    class: truck
    generations:
      - years: 2024-2027
        body: Crew Cab
        drive: AWD
        engine: Electric
        series:
          - { name: Long Range (2025), drive: 2WD }
          - Base
          - Foundation Series (2024)
          - Cyberbeast
          - Cyberbeast Foundation Series (2024)
