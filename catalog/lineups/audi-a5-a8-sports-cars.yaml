make: Audi
models:
  - model: A5
    class: car
    generations:
      - years: 2008-2017
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: 3.2 (2008-2009), body: 2D Coupe, engine: 3.2L V6 }
          - 2.0T Premium (2010-2016)
          - 2.0T Sport (2017)
          - 2.0T Premium Plus (2010-2016)
          - 2.0T Prestige (2010-2015)
          - { name: 2.0T Premium (2010-2014), body: 2D Convertible, drive: FWD }
          - { name: 2.0T Premium Plus (2010-2014), body: 2D Convertible, drive: FWD }
          - { name: 2.0T Prestige (2010-2014), body: 2D Convertible, drive: FWD }
          - { name: 3.2 Premium Plus (2010), body: 2D Coupe, engine: 3.2L V6 }
          - { name: 3.2 Prestige (2010), body: 2D Coupe, engine: 3.2L V6 }
      - years: 2018-2025
        body: [4D Liftback, 2D Coupe (2018-2024), 2D Convertible (2018-2024)]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - 2.0T Premium (2018-2019)
          - 2.0T Premium Plus (2018-2019)
          - 2.0T Prestige (2018-2019)
          - { name: 40 Premium (2021-2025), body: 4D Liftback }
          - { name: 40 Premium Plus (2021-2025), body: 4D Liftback }
          - { name: 40 Prestige (2021-2022), body: 4D Liftback }
          - 45 Premium (2020-2025)
          - 45 Premium Plus (2020-2025)
          - 45 Prestige (2020-2025)
      - years: 2025-2027
        body: 4D Liftback
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: S5
    class: car
    generations:
      - years: 2008-2017
        drive: AWD
        series:
          - { name: Base (2008-2009), body: 2D Coupe, engine: 4.2L V8 }
          - { name: Premium Plus (2010-2016), body: 2D Coupe, engine: [4.2L V8 (2010-2012), 3.0L V6 Supercharged (2013-2016)] }
          - { name: Prestige (2010-2016), body: 2D Coupe, engine: [4.2L V8 (2010-2012), 3.0L V6 Supercharged (2013-2016)] }
          - { name: Premium Plus (2010-2016), body: 2D Convertible, engine: 3.0L V6 Supercharged }
          - { name: Prestige (2010-2016), body: 2D Convertible, engine: 3.0L V6 Supercharged }
          - { name: Base (2017), body: [2D Coupe, 2D Convertible], engine: 3.0L V6 Supercharged }
      - years: 2018-2027
        body: [4D Liftback, 2D Coupe (2018-2024), 2D Convertible (2018-2024)]
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Premium (2019-2027)
          - Premium Plus
          - Prestige
  - model: RS 5
    class: car
    generations:
      - years: 2013-2015
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 4.2L V8
      - years: 2018-2025
        body: [2D Coupe (2018-2024), 4D Liftback (2019-2025)]
        drive: AWD
        engine: 2.9L V6 Turbo
        series:
          - Base (2018-2019)
          - Base (2021-2025)
          - Competition (2023-2025)
  - model: A6
    class: car
    generations:
      - years: 1995-1997
        body: [4D Sedan, 4D Wagon]
        drive: [FWD, AWD]
        engine: 2.8L V6
      - years: 1998-2004
        body: 4D Sedan
        drive: AWD
        series:
          - { name: 2.8 (1998-2001), drive: [FWD, AWD], engine: 2.8L V6 }
          - { name: 2.8 (1998-2001), body: 4D Wagon, engine: 2.8L V6 }
          - { name: 3.0 (2002-2004), drive: [FWD, AWD], engine: 3.0L V6 }
          - { name: 3.0 (2002-2004), body: 4D Wagon, engine: 3.0L V6 }
          - { name: 2.7T (2000-2004), engine: 2.7L V6 Turbo }
          - { name: 2.7T S line (2004), engine: 2.7L V6 Turbo }
          - { name: 4.2 (2000-2004), engine: 4.2L V8 }
      - years: 2005-2011
        body: 4D Sedan
        drive: AWD
        series:
          - { name: 3.2 (2005-2008), drive: [FWD (2006-2008), AWD], engine: 3.1L V6 }
          - { name: 3.2 (2006-2008), body: 4D Wagon, engine: 3.1L V6 }
          - { name: 3.2 Premium (2009-2011), drive: FWD, engine: [3.1L V6 (2009), 3.2L V6 (2010-2011)] }
          - { name: 3.2 Premium Plus (2009-2011), drive: FWD, engine: [3.1L V6 (2009), 3.2L V6 (2010-2011)] }
          - { name: 3.2 Prestige (2009), drive: FWD, engine: 3.1L V6 }
          - { name: 3.0T Premium (2009-2011), body: [4D Sedan, 4D Wagon], engine: 3.0L V6 Supercharged }
          - { name: 3.0T Premium Plus (2009-2011), body: [4D Sedan, 4D Wagon], engine: 3.0L V6 Supercharged }
          - { name: 3.0T Prestige (2009-2011), body: [4D Sedan, 4D Wagon], engine: 3.0L V6 Supercharged }
          - { name: 4.2 (2005-2008), engine: 4.2L V8 }
          - { name: 4.2 Prestige (2009-2011), engine: 4.2L V8 }
      - years: 2012-2018
        body: 4D Sedan
        drive: AWD
        engine: 3.0L V6 Supercharged
        series:
          - { name: 2.0T Sport (2018), drive: [FWD, AWD], engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium, drive: [FWD, AWD (2013-2018)], engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium Plus, drive: [FWD, AWD (2013-2018)], engine: 2.0L I4 Turbo }
          - 3.0T Sport (2018)
          - 3.0T Premium (2012-2013)
          - 3.0T Premium Plus
          - { name: TDI Premium Plus (2014-2016), engine: 3.0L V6 Turbo Diesel }
          - 3.0T Prestige
          - { name: TDI Prestige (2014-2016), engine: 3.0L V6 Turbo Diesel }
          - 3.0T Competition (2017-2018)
      - years: 2019-2025
        body: 4D Sedan
        drive: AWD
        series:
          - { name: 45 Premium, engine: 2.0L I4 Turbo }
          - { name: 45 Premium Plus, engine: 2.0L I4 Turbo }
          - { name: 55 Premium, engine: 3.0L V6 Turbo }
          - { name: 55 Premium Plus, engine: 3.0L V6 Turbo }
          - { name: 55 Prestige, engine: 3.0L V6 Turbo }
      - years: 2026-2027
        body: 4D Sedan
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Premium
          - Premium Plus
          - Prestige
  - model: allroad
    class: car
    generations:
      - years: 2001-2005
        body: 4D Wagon
        drive: AWD
        series:
          - { name: 2.7T, engine: 2.7L V6 Turbo }
          - { name: 4.2 (2004-2005), engine: 4.2L V8 }
  - model: A6 allroad
    class: car
    generations:
      - years: 2020-2026
        body: 4D Wagon
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Premium Plus
          - Prestige
  - model: A6 e-tron
    class: car
    generations:
      - years: 2025-2027
        body: 4D Liftback
        drive: [RWD, AWD]
        engine: Electric
        series:
          - Premium (2025)
          - Premium (2027)
          - Premium Plus (2025)
          - Premium Plus (2027)
          - Prestige (2025)
          - Prestige (2027)
  - model: S6
    class: car
    generations:
      - years: 1995
        body: [4D Sedan, 4D Wagon]
        drive: AWD
        engine: 2.2L I5 Turbo
      - years: 2002-2003
        body: 4D Wagon
        drive: AWD
        engine: 4.2L V8
      - years: 2007-2011
        body: 4D Sedan
        drive: AWD
        engine: 5.2L V10
        series:
          - Base (2007-2009)
          - Prestige (2010-2011)
      - years: 2013-2018
        body: 4D Sedan
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2014-2015)
          - Premium Plus (2016-2018)
          - Prestige (2013)
          - Prestige (2016-2018)
      - years: 2020-2025
        body: 4D Sedan
        drive: AWD
        engine: 2.9L V6 Turbo
        series:
          - Premium (2023-2025)
          - Premium Plus
          - Prestige
  - model: S6 e-tron
    class: car
    generations:
      - years: 2025-2027
        body: 4D Liftback
        drive: AWD
        engine: Electric
        series:
          - Premium (2025)
          - Premium (2027)
          - Premium Plus (2025)
          - Premium Plus (2027)
          - Prestige (2025)
          - Prestige (2027)
  - model: RS 6
    class: car
    generations:
      - years: 2003
        body: 4D Sedan
        drive: AWD
        engine: 4.2L V8 Turbo
      - years: 2021-2026
        body: 4D Wagon
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2021-2023)
          - Performance (2024-2026)
  - model: A7
    class: car
    generations:
      - years: 2012-2018
        body: 4D Liftback
        drive: AWD
        engine: 3.0L V6 Supercharged
        series:
          - 3.0T Premium (2012-2013)
          - 3.0T Premium Plus
          - { name: TDI Premium Plus (2014-2016), engine: 3.0L V6 Turbo Diesel }
          - 3.0T Prestige
          - { name: TDI Prestige (2014-2016), engine: 3.0L V6 Turbo Diesel }
          - 3.0T Competition (2017-2018)
      - years: 2019-2025
        body: 4D Liftback
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - 55 Premium
          - { name: 55 Premium Plus, engine: [3.0L V6 Turbo, 2.0L I4 Turbo Plug-in Hybrid (2021-2022)] }
          - { name: 55 Prestige, engine: [3.0L V6 Turbo, 2.0L I4 Turbo Plug-in Hybrid (2021-2022)] }
  - model: S7
    class: car
    generations:
      - years: 2013-2018
        body: 4D Liftback
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2014-2015)
          - Premium Plus (2017-2018)
          - Prestige (2013)
          - Prestige (2016-2018)
      - years: 2020-2025
        body: 4D Liftback
        drive: AWD
        engine: 2.9L V6 Turbo
        series:
          - Premium Plus
          - Prestige
  - model: RS 7
    class: car
    generations:
      - years: 2014-2018
        body: 4D Liftback
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base
          - Performance (2016-2018)
      - years: 2021-2026
        body: 4D Liftback
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2021-2023)
          - Performance (2024-2026)
  - model: A8
    class: car
    generations:
      - years: 1997-2003
        body: 4D Sedan
        drive: AWD
        engine: 4.2L V8
        series:
          - { name: 3.7 (1997-1999), drive: FWD, engine: 3.7L V8 }
          - 4.2
          - L 4.2 (2000-2003)
      - years: 2004-2010
        body: 4D Sedan
        drive: AWD
        engine: 4.2L V8
        series:
          - 4.2 (2005-2010)
          - L 4.2
          - { name: L W12 (2005-2009), engine: 6.0L W12 }
      - years: 2011-2018
        body: 4D Sedan
        drive: AWD
        series:
          - { name: 4.2 (2011-2012), engine: 4.2L V8 }
          - { name: L 4.2 (2011-2012), engine: 4.2L V8 }
          - { name: 3.0T (2013-2015), engine: 3.0L V6 Supercharged }
          - { name: L 3.0T (2013-2018), engine: 3.0L V6 Supercharged }
          - { name: L TDI (2014-2016), engine: 3.0L V6 Turbo Diesel }
          - { name: 4.0T (2013-2015), engine: 4.0L V8 Turbo }
          - { name: L 4.0T (2013-2015), engine: 4.0L V8 Turbo }
          - { name: L 4.0T Sport (2016-2018), engine: 4.0L V8 Turbo }
          - { name: L W12 (2012-2016), engine: 6.3L W12 }
      - years: 2019-2026
        body: 4D Sedan
        drive: AWD
        series:
          - { name: L 55, engine: 3.0L V6 Turbo }
          - { name: L 60 (2019-2021), engine: [4.0L V8 Turbo, 3.0L V6 Turbo Plug-in Hybrid (2020-2021)] }
  - model: S8
    class: car
    generations:
      - years: 2001-2003
        body: 4D Sedan
        drive: AWD
        engine: 4.2L V8
      - years: 2007-2009
        body: 4D Sedan
        drive: AWD
        engine: 5.2L V10
      - years: 2013-2018
        body: 4D Sedan
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2013-2016)
          - Plus (2016-2018)
      - years: 2020-2026
        body: 4D Sedan
        drive: AWD
        engine: 4.0L V8 Turbo
  - model: TT
    class: car
    generations:
      - years: 2000-2006
        body: [2D Coupe, 2D Roadster (2001-2006)]
        series:
          - { name: 1.8T, drive: FWD, engine: 1.8L I4 Turbo }
          - { name: 1.8T (2000-2002), body: 2D Coupe, drive: AWD, engine: 1.8L I4 Turbo }
          - { name: 1.8T 225 (2001-2006), drive: AWD, engine: 1.8L I4 HO Turbo }
          - { name: 3.2 (2004-2006), drive: AWD, engine: 3.2L V6 }
      - years: 2008-2015
        body: [2D Coupe, 2D Roadster]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: 2.0T (2008), drive: FWD }
          - { name: 2.0T (2014-2015), drive: AWD }
          - { name: 2.0T Premium (2009-2010), drive: [FWD (2009), AWD] }
          - { name: 2.0T Premium Plus (2009-2013), drive: [FWD (2009), AWD] }
          - { name: 2.0T Prestige (2009-2013), drive: [FWD (2009), AWD] }
          - { name: 3.2 (2008-2009), engine: 3.2L V6 }
      - years: 2016-2023
        body: [2D Coupe, 2D Roadster]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - 2.0T (2016-2019)
          - 45 (2020-2023)
  - model: TTS
    class: car
    generations:
      - years: 2009-2015
        body: [2D Coupe, 2D Roadster]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Base (2014-2015)
          - Premium Plus (2009-2013)
          - Prestige (2009-2013)
      - years: 2016-2023
        body: 2D Coupe
        drive: AWD
        engine: 2.0L I4 Turbo
  - model: TT RS
    class: car
    generations:
      - years: 2012-2013
        body: 2D Coupe
        drive: AWD
        engine: 2.5L I5 Turbo
      - years: 2018-2022
        body: 2D Coupe
        drive: AWD
        engine: 2.5L I5 Turbo
  - model: R8
    class: car
    generations:
      - years: 2008-2012
        body: [2D Coupe, 2D Convertible (2011-2012)]
        drive: AWD
        engine: 5.2L V10
        series:
          - { name: V8, engine: 4.2L V8 }
          - V10 (2010-2012)
          - GT (2012)
      - years: 2014-2015
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 5.2L V10
        series:
          - { name: V8, engine: 4.2L V8 }
          - V10
          - { name: V10 Plus, body: 2D Coupe }
      - years: 2017-2018
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 5.2L V10
        series:
          - V10
          - { name: V10 (2018), body: 2D Coupe, drive: RWD }
          - { name: V10 Plus, body: [2D Coupe, 2D Convertible (2018)] }
      - years: 2020-2023
        body: [2D Coupe, 2D Convertible]
        engine: 5.2L V10
        series:
          - { name: V10 (2020-2021), drive: [RWD (2021), AWD] }
          - { name: V10 Performance, drive: [RWD (2022-2023), AWD] }
          - { name: GT (2023), body: 2D Coupe, drive: RWD }
  - model: e-tron GT
    class: car
    generations:
      - years: 2022-2026
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - Premium Plus (2022-2024)
          - Prestige (2022-2024)
          - S Premium Plus (2025-2026)
          - S Prestige (2025-2026)
          - RS (2022-2024)
          - RS Performance (2025-2026)
