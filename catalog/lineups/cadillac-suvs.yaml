make: Cadillac
models:
  - model: Escalade
    class: suv
    generations:
      - years: 1999-2000
        body: 4D SUV
        drive: 4WD
        engine: 5.7L V8
      - years: 2002-2006
        body: 4D SUV
        series:
          - { name: Base, drive: 2WD, engine: [5.3L V8 (2002-2005), 6.0L V8 (2005-2006)] }
          - { name: Base, drive: AWD, engine: 6.0L V8 }
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD, AWD]
        engine: 6.2L V8
        series:
          - Base
          - Luxury (2010-2014)
          - Premium (2010-2014)
          - { name: Hybrid (2009-2013), drive: [2WD, 4WD], engine: 6.0L V8 Hybrid }
          - Platinum Edition (2008-2014)
          - { name: Platinum Edition (2010-2013), drive: [2WD, 4WD], engine: 6.0L V8 Hybrid }
      - years: 2015-2020
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 6.2L V8
        series:
          - Base
          - Luxury
          - Premium (2015-2016)
          - Premium Luxury (2017-2020)
          - Platinum
      - years: 2021-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [6.2L V8, 3.0L I6 Turbo Diesel (2021-2024)]
        series:
          - Base (2026-2027)
          - Luxury
          - Premium Luxury (2021-2025)
          - Sport
          - Premium Luxury Platinum (2021-2025)
          - Sport Platinum (2021-2025)
          - Platinum Luxury (2026-2027)
          - Platinum Sport (2026-2027)
          - { name: V-Series (2023-2027), drive: AWD, engine: 6.2L V8 Supercharged }
  - model: Escalade ESV
    class: suv
    generations:
      - years: 2003-2006
        body: 4D SUV
        drive: AWD
        engine: 6.0L V8
        series:
          - Base
          - Platinum Edition (2004-2006)
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD (2008-2014), AWD]
        engine: 6.2L V8
        series:
          - Base
          - Luxury (2010-2014)
          - Premium (2010-2014)
          - Platinum Edition (2008-2014)
      - years: 2015-2020
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 6.2L V8
        series:
          - Base
          - Luxury
          - Premium (2015-2016)
          - Premium Luxury (2017-2020)
          - Platinum
      - years: 2021-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [6.2L V8, 3.0L I6 Turbo Diesel (2021-2024)]
        series:
          - Base (2026-2027)
          - Luxury
          - Premium Luxury (2021-2025)
          - Sport
          - Premium Luxury Platinum (2021-2025)
          - Sport Platinum (2021-2025)
          - Platinum Luxury (2026-2027)
          - Platinum Sport (2026-2027)
          - { name: V-Series (2023-2027), drive: AWD, engine: 6.2L V8 Supercharged }
  - model: Escalade EXT
    class: truck
    generations:
      - years: 2002-2006
        body: Crew Cab
        drive: AWD
        engine: 6.0L V8
      - years: 2007-2013
        body: Crew Cab
        drive: AWD
        engine: 6.2L V8
        series:
          - Base
          - Luxury (2010-2013)
          - Premium (2010-2013)
  - model: Escalade IQ
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Luxury 1 (2025)
          - Sport 1 (2025)
          - Luxury 2 (2025)
          - Sport 2 (2025)
          - Luxury (2026-2027)
          - Sport (2026-2027)
          - Premium Luxury (2026-2027)
          - Premium Sport (2026-2027)
  - model: Escalade IQL
    class: suv
    generations:
      - years: 2026-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Luxury
          - Sport
          - Premium Luxury
          - Premium Sport
  - model: Lyriq
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: [RWD, AWD]
        engine: Electric
        series:
          - { name: Debut Edition (2023), drive: RWD }
          - Tech (2024)
          - Luxury (2023)
          - Luxury (2026-2027)
          - Luxury 1 (2024-2025)
          - Sport 1 (2024-2025)
          - Luxury 2 (2024-2025)
          - Sport 2 (2024-2025)
          - Luxury 3 (2024-2025)
          - Sport 3 (2024-2025)
          - Sport (2026-2027)
          - Premium Luxury (2026-2027)
          - Premium Sport (2026-2027)
          - Signature Luxury (2026-2027)
          - Signature Sport (2026-2027)
          - { name: V-Series (2026-2027), drive: AWD }
          - { name: V-Series Premium (2026-2027), drive: AWD }
  - model: Optiq
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: [RWD (2026-2027), AWD]
        engine: Electric
        series:
          - Luxury 1 (2025)
          - Sport 1 (2025)
          - Luxury 2 (2025)
          - Sport 2 (2025)
          - Luxury (2026-2027)
          - Sport (2026-2027)
          - Premium Luxury (2026-2027)
          - Premium Sport (2026-2027)
          - { name: V-Series (2026-2027), drive: AWD }
  - model: SRX
    class: suv
    generations:
      - years: 2004-2009
        body: 4D SUV
        drive: [RWD, AWD]
        engine: [3.6L V6, 4.6L V8]
      - years: 2010-2016
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.0L V6 (2010-2011), 3.6L V6 (2012-2016)]
        series:
          - { name: Base, drive: FWD }
          - Luxury Collection
          - Performance Collection
          - { name: Performance Collection (2010-2011), drive: AWD, engine: 2.8L V6 Turbo }
          - Premium Collection
          - { name: Premium Collection (2010-2011), drive: AWD, engine: 2.8L V6 Turbo }
  - model: Vistiq
    class: suv
    generations:
      - years: 2026-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - Luxury
          - Sport
          - Premium Luxury
          - Platinum
  - model: XT4
    class: suv
    generations:
      - years: 2019-2025
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Luxury
          - Premium Luxury
          - Sport
  - model: XT5
    class: suv
    generations:
      - years: 2017-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Base (2017-2019), drive: [FWD, AWD (2018-2019)] }
          - { name: Luxury, engine: [3.6L V6 (2017-2019), 2.0L I4 Turbo (2020-2027)] }
          - { name: Premium Luxury, engine: [2.0L I4 Turbo (2020-2027), 3.6L V6] }
          - { name: Sport (2020-2027), drive: AWD }
          - { name: Platinum (2017-2019), drive: AWD }
  - model: XT6
    class: suv
    generations:
      - years: 2020-2025
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Luxury (2021-2025), engine: 2.0L I4 Turbo }
          - Premium Luxury
          - { name: Sport, drive: AWD }
