make: BMW
models:
  - model: X1
    class: suv
    generations:
      - years: 2013-2015
        body: 4D SUV
        drive: AWD
        series:
          - { name: sDrive28i, drive: RWD, engine: 2.0L I4 Turbo }
          - { name: xDrive28i, engine: 2.0L I4 Turbo }
          - { name: xDrive35i, engine: 3.0L I6 Turbo }
      - years: 2016-2022
        body: 4D SUV
        engine: 2.0L I4 Turbo
        series:
          - { name: sDrive28i (2017-2022), drive: FWD }
          - { name: xDrive28i, drive: AWD }
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - xDrive28i
          - M35i (2024-2027)
  - model: X2
    class: suv
    generations:
      - years: 2018-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: sDrive28i (2018-2023), drive: FWD }
          - xDrive28i
          - M35i (2019-2027)
  - model: X3
    class: suv
    generations:
      - years: 2004-2010
        body: 4D SUV
        drive: AWD
        engine: 3.0L I6
        series:
          - { name: 2.5i (2004-2005), engine: 2.5L I6 }
          - 3.0i (2004-2006)
          - 3.0si (2007-2008)
          - xDrive30i (2009-2010)
      - years: 2011-2017
        body: 4D SUV
        drive: AWD
        series:
          - { name: sDrive28i (2015-2017), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: xDrive28i, engine: [3.0L I6 (2011-2012), 2.0L I4 Turbo (2013-2017)] }
          - { name: xDrive28d (2015-2017), engine: 2.0L I4 Turbo Diesel }
          - { name: xDrive35i, engine: 3.0L I6 Turbo }
      - years: 2018-2024
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: sDrive30i (2019-2024), drive: RWD }
          - xDrive30i
          - { name: xDrive30e (2020-2021), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: M40i, engine: 3.0L I6 Turbo }
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        series:
          - { name: 30 xDrive, engine: 2.0L I4 Turbo }
          - { name: M50, engine: 3.0L I6 Turbo }
  - model: X3 M
    class: suv
    generations:
      - years: 2020-2024
        body: 4D SUV
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Competition
  - model: X4
    class: suv
    generations:
      - years: 2015-2018
        body: 4D SUV Coupe
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: xDrive28i, engine: 2.0L I4 Turbo }
          - xDrive35i (2015-2016)
          - M40i (2016-2018)
      - years: 2019-2025
        body: 4D SUV Coupe
        drive: AWD
        series:
          - { name: xDrive30i, engine: 2.0L I4 Turbo }
          - { name: M40i, engine: 3.0L I6 Turbo }
  - model: X4 M
    class: suv
    generations:
      - years: 2020-2025
        body: 4D SUV Coupe
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - Base
          - Competition
  - model: X5
    class: suv
    generations:
      - years: 2000-2006
        body: 4D SUV
        drive: AWD
        series:
          - { name: 3.0i (2001-2006), engine: 3.0L I6 }
          - { name: 4.4i, engine: 4.4L V8 }
          - { name: 4.6is (2002-2003), engine: 4.6L V8 }
          - { name: 4.8is (2004-2006), engine: 4.8L V8 }
      - years: 2007-2013
        body: 4D SUV
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: 3.0si (2007-2008), engine: 3.0L I6 }
          - { name: xDrive30i (2009-2010), engine: 3.0L I6 }
          - xDrive35i (2011-2013)
          - xDrive35i Premium (2011-2013)
          - { name: xDrive35d (2009-2013), engine: 3.0L I6 Turbo Diesel }
          - xDrive35i Sport Activity (2011-2013)
          - { name: 4.8i (2007-2008), engine: 4.8L V8 }
          - { name: xDrive48i (2009-2010), engine: 4.8L V8 }
          - { name: xDrive50i (2011-2013), engine: 4.4L V8 Turbo }
      - years: 2014-2018
        body: 4D SUV
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: sDrive35i, drive: RWD }
          - xDrive35i
          - { name: xDrive35d, engine: 3.0L I6 Turbo Diesel }
          - { name: xDrive40e (2016-2018), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: xDrive50i, engine: 4.4L V8 Turbo }
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: sDrive40i (2020-2027), drive: RWD }
          - xDrive40i
          - { name: xDrive45e (2021-2023), engine: 3.0L I6 Turbo Plug-in Hybrid }
          - { name: xDrive50e (2024-2027), engine: 3.0L I6 Turbo Plug-in Hybrid }
          - { name: xDrive50i (2019-2020), engine: 4.4L V8 Turbo }
          - { name: M50i (2020-2023), engine: 4.4L V8 Turbo }
          - { name: M60i (2024-2026), engine: 4.4L V8 Turbo }
  - model: X5 M
    class: suv
    generations:
      - years: 2010-2013
        body: 4D SUV
        drive: AWD
        engine: 4.4L V8 Turbo
      - years: 2015-2018
        body: 4D SUV
        drive: AWD
        engine: 4.4L V8 Turbo
      - years: 2020-2026
        body: 4D SUV
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - Base (2020-2023)
          - Competition
  - model: X6
    class: suv
    generations:
      - years: 2008-2014
        body: 4D SUV Coupe
        drive: AWD
        series:
          - { name: xDrive35i, engine: 3.0L I6 Turbo }
          - { name: xDrive50i, engine: 4.4L V8 Turbo }
          - { name: ActiveHybrid (2010-2011), engine: 4.4L V8 Turbo Hybrid }
      - years: 2015-2019
        body: 4D SUV Coupe
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: sDrive35i, drive: RWD }
          - xDrive35i
          - { name: xDrive50i, engine: 4.4L V8 Turbo }
      - years: 2020-2027
        body: 4D SUV Coupe
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: sDrive40i (2020-2021), drive: RWD }
          - xDrive40i
          - { name: M50i (2020-2023), engine: 4.4L V8 Turbo }
          - { name: M60i (2024-2027), engine: 4.4L V8 Turbo }
  - model: X6 M
    class: suv
    generations:
      - years: 2010-2019
        body: 4D SUV Coupe
        drive: AWD
        engine: 4.4L V8 Turbo
      - years: 2020-2027
        body: 4D SUV Coupe
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - Base (2020-2023)
          - Competition
  - model: X7
    class: suv
    generations:
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - { name: xDrive40i, engine: 3.0L I6 Turbo }
          - xDrive50i (2019-2020)
          - M50i (2020-2022)
          - M60i (2023-2027)
          - Alpina XB7 (2021-2026)
  - model: XM
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: 4.4L V8 Turbo Plug-in Hybrid
        series:
          - Base (2023-2025)
          - Label Red (2024)
          - Label (2025-2027)
  - model: iX
    class: suv
    generations:
      - years: 2022-2026
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - xDrive45 (2026)
          - xDrive50 (2022-2025)
          - xDrive60 (2026)
          - M60 (2023-2025)
          - M70 (2026)
  - model: iX3
    class: suv
    generations:
      - years: 2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - 50 xDrive
