make: Jaguar
models:
  - model: XJ
    class: car
    generations:
      - years: 1981-1987
        body: 4D Sedan
        drive: RWD
        engine: 4.2L I6
        series:
          - XJ6
          - Vanden Plas (1982-1987)
      - years: 1988-1997
        body: 4D Sedan
        drive: RWD
        engine: [3.6L I6 (1988-1989), 4.0L I6 (1990-1997)]
        series:
          - XJ6
          - XJ6 L (1997)
          - Sovereign (1990-1992)
          - Vanden Plas
          - Majestic (1990)
          - Majestic (1992)
          - { name: XJR (1995-1997), engine: 4.0L I6 Supercharged }
          - { name: XJ12 (1994-1996), engine: 6.0L V12 }
      - years: 1998-2003
        body: 4D Sedan
        drive: RWD
        engine: 4.0L V8
        series:
          - XJ8
          - XJ Sport (2002-2003)
          - XJ8 L (1998-2001)
          - Vanden Plas
          - { name: XJR, engine: 4.0L V8 Supercharged }
          - { name: XJR 100 (2002), engine: 4.0L V8 Supercharged }
          - { name: Vanden Plas Supercharged (1999-2001), engine: 4.0L V8 Supercharged }
          - { name: Super V8 (2002-2003), engine: 4.0L V8 Supercharged }
      - years: 2004-2009
        body: 4D Sedan
        drive: RWD
        engine: 4.2L V8
        series:
          - XJ8
          - XJ8 L (2005-2009)
          - Vanden Plas
          - { name: XJR, engine: 4.2L V8 Supercharged }
          - { name: Super V8 (2005-2009), engine: 4.2L V8 Supercharged }
          - { name: Super V8 Portfolio (2006), engine: 4.2L V8 Supercharged }
          - { name: Super V8 Portfolio (2009), engine: 4.2L V8 Supercharged }
      - years: 2010-2019
        body: 4D Sedan
        drive: RWD
        engine: 5.0L V8 Supercharged
        series:
          - { name: Base (2010-2012), engine: 5.0L V8 }
          - { name: XJL (2010-2012), engine: 5.0L V8 }
          - { name: XJL Portfolio (2012-2013), engine: 5.0L V8 }
          - { name: Base (2013-2015), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - { name: R-Sport (2016-2019), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - { name: XJL Portfolio (2013-2019), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - { name: XJ50 (2019), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - Supercharged
          - XJL Supercharged
          - Supersport (2011-2013)
          - XJL Supersport (2011-2013)
          - XJR (2014-2017)
          - XJR LWB (2014-2017)
          - XJR575 (2018-2019)
          - XJL Ultimate (2013)
  - model: XJS
    class: car
    generations:
      - years: 1982-1996
        drive: RWD
        series:
          - { name: Base (1982-1992), body: [2D Coupe, 2D Convertible (1987-1992)], engine: 5.3L V12 }
          - { name: XJ-SC (1986-1988), body: 2D Convertible, engine: 5.3L V12 }
          - { name: 4.0 (1993-1996), body: [2D Coupe (1993-1995), 2D Convertible], engine: 4.0L I6 }
          - { name: V12 (1994-1995), body: [2D Coupe, 2D Convertible], engine: 6.0L V12 }
          - { name: XJR-S (1993), body: [2D Coupe, 2D Convertible], engine: 6.0L V12 }
  - model: XK
    class: car
    generations:
      - years: 1997-2006
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        series:
          - { name: XK8, engine: [4.0L V8 (1997-2002), 4.2L V8 (2003-2006)] }
          - { name: XKR (2000-2006), engine: [4.0L V8 Supercharged (2000-2002), 4.2L V8 Supercharged (2003-2006)] }
      - years: 2007-2015
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 5.0L V8 Supercharged
        series:
          - { name: Touring (2013-2014), engine: 5.0L V8 }
          - { name: Base, engine: [4.2L V8 (2007-2009), 5.0L V8 (2010-2015)] }
          - { name: XKR, engine: [4.2L V8 Supercharged (2007-2009), 5.0L V8 Supercharged (2010-2015)] }
          - { name: XKR Portfolio (2008-2009), engine: 4.2L V8 Supercharged }
          - { name: XKR175 (2011), body: 2D Coupe }
          - XKR-S (2012-2015)
          - { name: XKR-S GT (2014), body: 2D Coupe }
  - model: S-Type
    class: car
    generations:
      - years: 2000-2008
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 3.0, engine: 3.0L V6 }
          - { name: 4.0 (2000-2002), engine: 4.0L V8 }
          - { name: 4.2 (2003-2008), engine: 4.2L V8 }
          - { name: R (2003-2008), engine: 4.2L V8 Supercharged }
  - model: X-Type
    class: car
    generations:
      - years: 2002-2008
        body: 4D Sedan
        drive: AWD
        engine: 3.0L V6
        series:
          - { name: 2.5 (2002-2005), engine: 2.5L V6 }
          - { name: 3.0, body: [4D Sedan, 4D Wagon (2005-2008)] }
          - Sport (2005-2006)
          - Vanden Plas (2005-2006)
  - model: XE
    class: car
    generations:
      - years: 2017-2019
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: 25t, drive: [RWD, AWD (2018-2019)] }
          - { name: 25t Premium, drive: [RWD, AWD (2018-2019)] }
          - { name: 25t Prestige, drive: [RWD, AWD (2018-2019)] }
          - { name: 25t R-Sport (2018-2019), drive: [RWD, AWD] }
          - { name: 20d, engine: 2.0L I4 Turbo Diesel }
          - { name: 20d Premium, engine: 2.0L I4 Turbo Diesel }
          - { name: 20d Prestige, engine: 2.0L I4 Turbo Diesel }
          - { name: 20d R-Sport, engine: 2.0L I4 Turbo Diesel }
          - 30t Premium (2018-2019)
          - 30t Prestige (2018-2019)
          - 30t R-Sport (2018-2019)
          - 30t Portfolio (2018-2019)
          - { name: 35t Premium (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t Prestige (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t R-Sport (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t First Edition (2017), engine: 3.0L V6 Supercharged }
          - { name: S (2018-2019), engine: 3.0L V6 Supercharged }
          - { name: SV Project 8 (2019), drive: AWD, engine: 5.0L V8 Supercharged }
      - years: 2020
        body: 4D Sedan
        engine: 2.0L I4 Turbo
        series:
          - { name: P250 S, drive: [RWD, AWD] }
          - { name: P300 R-Dynamic S, drive: AWD }
  - model: XF
    class: car
    generations:
      - years: 2009-2015
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Luxury (2009-2010), engine: 4.2L V8 }
          - { name: Premium Luxury (2009), engine: 4.2L V8 }
          - { name: Base (2011-2012), engine: 5.0L V8 }
          - { name: Premium (2010-2011), engine: 5.0L V8 }
          - { name: Portfolio (2012), engine: 5.0L V8 }
          - { name: 2.0T (2013-2014), engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium (2015), engine: 2.0L I4 Turbo }
          - { name: 3.0 (2013-2014), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - { name: 3.0 Sport (2015), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - { name: 3.0 Portfolio (2015), drive: [RWD, AWD], engine: 3.0L V6 Supercharged }
          - { name: Supercharged, engine: [4.2L V8 Supercharged (2009), 5.0L V8 Supercharged (2010-2015)] }
          - { name: XFR (2010-2015), engine: 5.0L V8 Supercharged }
          - { name: XFR-S (2013-2015), engine: 5.0L V8 Supercharged }
      - years: 2016-2020
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - 25t (2018)
          - { name: 20d (2017-2018), engine: 2.0L I4 Turbo Diesel }
          - { name: 20d Premium (2017-2019), engine: 2.0L I4 Turbo Diesel }
          - { name: 20d Prestige (2017-2019), engine: 2.0L I4 Turbo Diesel }
          - { name: 20d R-Sport (2017-2019), engine: 2.0L I4 Turbo Diesel }
          - 25t Premium (2018-2020)
          - 25t Prestige (2018-2020)
          - 25t R-Sport (2018-2019)
          - 30t Premium (2018-2020)
          - 30t Prestige (2018-2020)
          - { name: 30t Prestige (2019-2020), body: 4D Wagon, drive: AWD }
          - 30t R-Sport (2018-2019)
          - 30t Checkered Flag (2020)
          - { name: 35t Premium (2016-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t Prestige (2016-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t R-Sport (2016-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t Portfolio (2018), engine: 3.0L V6 Supercharged }
          - { name: S, drive: [RWD (2016-2019), AWD], engine: 3.0L V6 Supercharged }
          - { name: S (2018-2020), body: 4D Wagon, drive: AWD, engine: 3.0L V6 Supercharged }
      - years: 2021-2024
        body: 4D Sedan
        drive: RWD
        engine: 2.0L I4 Turbo
        series:
          - P250 S (2021-2023)
          - P250 SE (2021-2023)
          - P250 R-Dynamic SE (2024)
          - { name: P300 R-Dynamic SE, drive: AWD }
  - model: F-Type
    class: car
    generations:
      - years: 2014-2020
        body: [2D Coupe (2015-2020), 2D Convertible]
        drive: RWD
        engine: 3.0L V6 Supercharged
        series:
          - { name: P300 (2018-2020), engine: 2.0L I4 Turbo }
          - Base
          - Premium (2016-2017)
          - { name: Checkered Flag (2020), engine: 2.0L I4 Turbo }
          - { name: S (2014-2017), drive: [RWD, AWD (2016-2017)] }
          - { name: R-Dynamic (2018-2020), drive: [RWD, AWD] }
          - { name: 400 Sport (2018), drive: [RWD, AWD] }
          - { name: British Design Edition (2017), drive: AWD }
          - { name: V8 S (2014-2015), body: 2D Convertible, engine: 5.0L V8 Supercharged }
          - { name: R (2015), body: 2D Coupe, engine: 5.0L V8 Supercharged }
          - { name: R (2016-2020), drive: AWD, engine: 5.0L V8 Supercharged }
          - { name: SVR (2017-2020), drive: AWD, engine: 5.0L V8 Supercharged }
          - { name: Project 7 (2016), body: 2D Convertible, engine: 5.0L V8 Supercharged }
      - years: 2021-2024
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 5.0L V8 Supercharged
        series:
          - { name: P300 (2021), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: First Edition (2021), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: P450 (2022-2023), drive: RWD }
          - { name: P380 R-Dynamic (2021), engine: 3.0L V6 Supercharged }
          - { name: P450 R-Dynamic (2022-2024), drive: [AWD (2022-2023), RWD (2024)] }
          - 75 (2024)
          - R (2021-2023)
          - R75 (2024)
  - model: E-Pace
    class: suv
    generations:
      - years: 2018-2024
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Base (2018-2022)
          - S (2018-2019)
          - SE (2018-2023)
          - Checkered Flag (2020)
          - R-Dynamic S (2018-2020)
          - R-Dynamic SE (2018-2020)
          - R-Dynamic SE (2024)
          - R-Dynamic HSE (2018-2020)
          - 300 Sport (2021-2023)
          - First Edition (2018)
  - model: F-Pace
    class: suv
    generations:
      - years: 2017-2020
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - 25t (2018-2020)
          - 25t Premium (2018-2020)
          - { name: 20d (2017), engine: 2.0L I4 Turbo Diesel }
          - { name: 20d Premium (2017-2019), engine: 2.0L I4 Turbo Diesel }
          - { name: 20d Prestige (2017-2019), engine: 2.0L I4 Turbo Diesel }
          - { name: 20d R-Sport (2017-2019), engine: 2.0L I4 Turbo Diesel }
          - 25t Prestige (2018-2020)
          - 25t Checkered Flag (2020)
          - 25t R-Sport (2018-2020)
          - 30t Premium (2018-2020)
          - 30t Prestige (2018-2020)
          - 30t R-Sport (2018-2019)
          - 30t Portfolio (2018-2019)
          - 300 Sport (2020)
          - { name: 35t (2017), engine: 3.0L V6 Supercharged }
          - { name: 35t Premium (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t Prestige (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t R-Sport (2017-2018), engine: 3.0L V6 Supercharged }
          - { name: 35t Portfolio (2018), engine: 3.0L V6 Supercharged }
          - { name: S, engine: 3.0L V6 Supercharged }
          - { name: First Edition (2017), engine: 3.0L V6 Supercharged }
          - { name: SVR (2019-2020), engine: 5.0L V8 Supercharged }
      - years: 2021-2026
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - P250 (2021-2023)
          - P250 S (2021-2023)
          - P250 R-Dynamic S (2024-2026)
          - { name: P340 S (2021-2023), engine: 3.0L I6 Turbo }
          - { name: P400 R-Dynamic S, engine: 3.0L I6 Turbo }
          - { name: SVR (2021-2024), engine: 5.0L V8 Supercharged }
          - { name: SVR 575 Edition (2025-2026), engine: 5.0L V8 Supercharged }
  - model: I-Pace
    class: suv
    generations:
      - years: 2019-2024
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - S (2019-2020)
          - SE (2019-2020)
          - HSE (2019-2020)
          - HSE (2022-2023)
          - R-Dynamic HSE (2024)
          - First Edition (2019)
