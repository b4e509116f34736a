make: Volvo
models:
  - model: 240
    class: car
    generations:
      - years: 1981-1993
        body: [4D Sedan, 4D Wagon]
        drive: RWD
        engine: [2.1L I4 (1981-1982), 2.3L I4 (1983-1993)]
        series:
          - Base (1990-1993)
          - { name: DL (1981-1990), body: [2D Sedan (1981-1984), 4D Sedan, 4D Wagon] }
          - { name: GL (1981-1989), body: [4D Sedan, 4D Wagon (1982-1989)] }
          - { name: GL (1992), body: 4D Sedan }
          - { name: Diesel (1981-1984), engine: 2.4L I6 Diesel }
          - { name: GLT (1981-1982), body: [2D Sedan, 4D Wagon] }
          - { name: Turbo (1981-1985), body: [2D Sedan (1981-1984), 4D Sedan (1982-1985), 4D Wagon (1982-1985)], engine: 2.1L I4 Turbo }
          - { name: SE (1991), body: 4D Wagon }
          - Classic (1993)
  - model: 260
    class: car
    generations:
      - years: 1981-1982
        drive: RWD
        engine: 2.8L V6
        series:
          - { name: GLE, body: 4D Sedan }
          - { name: Bertone (1981), body: 2D Coupe }
  - model: 740
    class: car
    generations:
      - years: 1985-1992
        body: [4D Sedan, 4D Wagon]
        drive: RWD
        engine: 2.3L I4
        series:
          - Base (1990-1992)
          - GL (1989-1990)
          - { name: GL (1992), body: 4D Wagon }
          - { name: GLE (1985-1990), engine: [2.3L I4, 2.4L I6 Turbo Diesel (1985-1986)] }
          - { name: Turbo, body: [4D Sedan (1985-1991), 4D Wagon], engine: 2.3L I4 Turbo }
          - { name: SE (1991), engine: 2.3L I4 Turbo }
  - model: 760
    class: car
    generations:
      - years: 1983-1990
        body: 4D Sedan
        drive: RWD
        series:
          - { name: GLE, engine: [2.8L V6, 2.4L I6 Turbo Diesel (1983-1985)] }
          - { name: Turbo (1984-1990), body: [4D Sedan, 4D Wagon (1985-1990)], engine: 2.3L I4 Turbo }
  - model: 780
    class: car
    generations:
      - years: 1987-1991
        body: 2D Coupe
        drive: RWD
        series:
          - { name: Base (1987-1990), engine: 2.8L V6 }
          - { name: Turbo (1989-1991), engine: 2.3L I4 Turbo }
  - model: 850
    class: car
    generations:
      - years: 1993-1997
        body: [4D Sedan, 4D Wagon (1994-1997)]
        drive: FWD
        engine: 2.4L I5
        series:
          - Base (1994-1997)
          - { name: GLT, engine: [2.4L I5 (1993-1996), 2.4L I5 Turbo (1997)] }
          - { name: Turbo (1994-1996), engine: 2.3L I5 Turbo }
          - { name: T5 (1997), engine: 2.3L I5 Turbo }
          - { name: T-5R (1995), engine: 2.3L I5 Turbo }
          - { name: R (1996-1997), engine: 2.3L I5 Turbo }
  - model: 940
    class: car
    generations:
      - years: 1991-1995
        body: [4D Sedan, 4D Wagon]
        drive: RWD
        engine: 2.3L I4
        series:
          - Base (1993-1995)
          - { name: GL (1992), body: 4D Sedan }
          - GLE (1991)
          - { name: Turbo, engine: 2.3L I4 Turbo }
          - { name: SE (1991), engine: 2.3L I4 Turbo }
  - model: 960
    class: car
    generations:
      - years: 1992-1997
        body: [4D Sedan, 4D Wagon]
        drive: RWD
        engine: 2.9L I6
  - model: C30
    class: car
    generations:
      - years: 2008-2013
        body: 2D Hatchback
        drive: FWD
        engine: 2.5L I5 Turbo
        series:
          - T5 Version 1.0 (2008)
          - T5 (2009-2013)
          - T5 Version 2.0 (2008)
          - T5 R-Design
          - T5 Polestar (2013)
  - model: C70
    class: car
    generations:
      - years: 1998-2004
        body: [2D Coupe (1998-2002), 2D Convertible]
        drive: FWD
        series:
          - { name: LT, body: [2D Coupe (1999-2000), 2D Convertible], engine: 2.4L I5 Turbo }
          - { name: HT, body: [2D Coupe (1998-2002), 2D Convertible (2000-2004)], engine: 2.3L I5 Turbo }
      - years: 2006-2013
        body: 2D Convertible
        drive: FWD
        engine: 2.5L I5 Turbo
        series:
          - T5
          - T5 Inscription (2012-2013)
  - model: S40
    class: car
    generations:
      - years: 2000-2004
        body: 4D Sedan
        drive: FWD
        engine: 1.9L I4 Turbo
        series:
          - Base
          - SE (2001)
          - LSE (2004)
      - years: 2004-2011
        body: 4D Sedan
        drive: FWD
        series:
          - { name: 2.4i (2004-2010), engine: 2.4L I5 }
          - { name: T5 (2004-2008), drive: [FWD, AWD (2005-2008)], engine: 2.5L I5 Turbo }
          - { name: T5 (2011), drive: FWD, engine: 2.5L I5 Turbo }
          - { name: T5 R-Design (2009-2011), drive: [FWD, AWD (2009-2010)], engine: 2.5L I5 Turbo }
  - model: V40
    class: car
    generations:
      - years: 2000-2004
        body: 4D Wagon
        drive: FWD
        engine: 1.9L I4 Turbo
        series:
          - Base
          - SE (2001)
          - LSE (2004)
  - model: V50
    class: car
    generations:
      - years: 2005-2011
        body: 4D Wagon
        drive: FWD
        series:
          - { name: 2.4i (2005-2010), engine: 2.4L I5 }
          - { name: T5 (2005-2008), drive: [FWD, AWD], engine: 2.5L I5 Turbo }
          - { name: T5 (2011), drive: FWD, engine: 2.5L I5 Turbo }
          - { name: T5 R-Design (2009-2011), drive: [AWD (2009-2010), FWD (2011)], engine: 2.5L I5 Turbo }
  - model: S60
    class: car
    generations:
      - years: 2001-2009
        body: 4D Sedan
        drive: FWD
        series:
          - { name: 2.4 (2001-2005), engine: 2.4L I5 }
          - { name: 2.4T (2001-2003), drive: [FWD, AWD (2002)], engine: 2.4L I5 Turbo }
          - { name: 2.5T (2003-2009), drive: [FWD (2004-2009), AWD], engine: 2.5L I5 Turbo }
          - { name: T5, engine: [2.3L I5 Turbo (2001-2004), 2.4L I5 Turbo (2005-2009)] }
          - { name: R (2004-2007), drive: AWD, engine: 2.5L I5 Turbo }
      - years: 2011-2018
        body: 4D Sedan
        drive: AWD
        series:
          - { name: T5 (2012-2016), drive: FWD, engine: [2.5L I5 Turbo (2012-2014), 2.0L I4 Turbo (2015-2016)] }
          - { name: T5 Premier (2013-2016), drive: FWD, engine: [2.5L I5 Turbo (2013-2014), 2.0L I4 Turbo (2015-2016)] }
          - { name: T5 Premier Plus (2013-2015), drive: FWD, engine: [2.5L I5 Turbo (2013-2014), 2.0L I4 Turbo (2015)] }
          - { name: T5 Platinum (2013-2016), drive: FWD, engine: [2.5L I5 Turbo (2013-2014), 2.0L I4 Turbo (2015-2016)] }
          - { name: T5 (2013-2016), engine: 2.5L I5 Turbo }
          - { name: T5 Premier (2013-2016), engine: 2.5L I5 Turbo }
          - { name: T5 Premier Plus (2013-2015), engine: 2.5L I5 Turbo }
          - { name: T5 Platinum (2013-2016), engine: 2.5L I5 Turbo }
          - { name: T5 Dynamic (2017-2018), drive: [FWD, AWD], engine: 2.0L I4 Turbo }
          - { name: T5 Inscription (2016-2018), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Inscription Platinum (2016-2018), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Inscription (2016-2018), engine: [2.5L I5 Turbo (2016), 2.0L I4 Turbo (2017-2018)] }
          - { name: T5 Inscription Platinum (2016-2018), engine: [2.5L I5 Turbo (2016), 2.0L I4 Turbo (2017-2018)] }
          - { name: T6 (2011-2014), engine: 3.0L I6 Turbo }
          - { name: T6 Premier Plus (2013-2014), engine: 3.0L I6 Turbo }
          - { name: T6 Platinum (2013-2014), engine: 3.0L I6 Turbo }
          - { name: T6 (2015-2016), drive: [FWD, AWD (2016)], engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Platinum (2015-2016), drive: [FWD, AWD (2016)], engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 R-Design (2012-2016), engine: [3.0L I6 Turbo, 2.0L I4 Turbo Supercharged (2016)] }
          - { name: T6 R-Design Platinum (2013-2018), engine: [3.0L I6 Turbo (2013-2016), 2.0L I4 Turbo Supercharged (2016-2018)] }
          - { name: Polestar (2015-2018), engine: [3.0L I6 Turbo (2015-2016), 2.0L I4 Turbo Supercharged (2017-2018)] }
      - years: 2019-2025
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: T5 Momentum (2019-2021), drive: [FWD, AWD (2021)] }
          - { name: T5 R-Design (2019-2021), drive: [FWD, AWD (2021)] }
          - { name: T5 Inscription (2019-2021), drive: [FWD, AWD (2021)] }
          - { name: B5 Momentum (2022), drive: [FWD, AWD] }
          - { name: B5 R-Design (2022), drive: [FWD, AWD] }
          - { name: B5 Inscription (2022), drive: [FWD, AWD] }
          - { name: B5 Core (2023-2025), drive: [FWD, AWD] }
          - { name: B5 Plus (2023-2025), drive: [FWD, AWD] }
          - { name: B5 Ultimate (2023-2024), drive: [FWD, AWD] }
          - { name: B5 Ultra (2025), drive: [FWD, AWD] }
          - { name: T6 Momentum (2019-2021), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 R-Design (2019-2021), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Inscription (2019-2021), engine: 2.0L I4 Turbo Supercharged }
          - { name: T8 R-Design Expression (2021-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 R-Design (2019-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Inscription (2019-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Polestar Engineered (2019-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Core (2023-2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Plus (2023-2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultimate (2023-2024), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultra (2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
  - model: S60 Cross Country
    class: car
    generations:
      - years: 2016-2018
        body: 4D Sedan
        drive: AWD
        engine: [2.5L I5 Turbo (2016), 2.0L I4 Turbo (2017-2018)]
        series:
          - T5 Platinum (2016)
          - T5 (2017-2018)
  - model: V60
    class: car
    generations:
      - years: 2015-2018
        body: 4D Wagon
        drive: AWD
        series:
          - { name: T5 (2015-2017), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Dynamic (2018), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Premier (2015-2017), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Premier Plus (2015), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Platinum (2015-2017), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 (2015-2017), engine: [2.5L I5 Turbo (2015-2016), 2.0L I4 Turbo (2017)] }
          - { name: T5 Dynamic (2018), engine: 2.0L I4 Turbo }
          - { name: T5 Premier (2015-2017), engine: [2.5L I5 Turbo (2015-2016), 2.0L I4 Turbo (2017)] }
          - { name: T5 Premier Plus (2015), engine: 2.5L I5 Turbo }
          - { name: T5 Platinum (2015-2017), engine: [2.5L I5 Turbo (2015-2016), 2.0L I4 Turbo (2017)] }
          - { name: T6 R-Design (2015-2016), engine: [3.0L I6 Turbo, 2.0L I4 Turbo Supercharged (2016)] }
          - { name: T6 R-Design Platinum, engine: [3.0L I6 Turbo (2015-2016), 2.0L I4 Turbo Supercharged (2016-2018)] }
          - { name: Polestar, engine: [3.0L I6 Turbo (2015-2016), 2.0L I4 Turbo Supercharged (2017-2018)] }
      - years: 2019-2025
        body: 4D Wagon
        drive: AWD
        series:
          - { name: T5 Momentum (2019-2021), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 R-Design (2020-2021), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Inscription (2020-2021), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T6 Momentum (2019), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 R-Design (2019), engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Inscription (2019), engine: 2.0L I4 Turbo Supercharged }
          - { name: T8 Polestar Engineered (2020-2025), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid (2020-2022), 2.0L I4 Turbo Plug-in Hybrid (2022-2025)] }
  - model: V60 Cross Country
    class: car
    generations:
      - years: 2015-2018
        body: 4D Wagon
        drive: AWD
        engine: [2.5L I5 Turbo (2015-2016), 2.0L I4 Turbo (2017-2018)]
        series:
          - T5
          - T5 Platinum
      - years: 2020-2026
        body: 4D Wagon
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - T5 (2020-2022)
          - B5 Plus (2023-2026)
          - B5 Ultimate (2023-2024)
          - B5 Ultra (2025-2026)
  - model: S70
    class: car
    generations:
      - years: 1998-2000
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I5
        series:
          - Base
          - { name: Base (1999-2000), drive: AWD, engine: 2.4L I5 Turbo }
          - GT (1998)
          - SE (2000)
          - { name: GLT, engine: 2.4L I5 Turbo }
          - { name: T5, engine: 2.3L I5 Turbo }
  - model: V70
    class: car
    generations:
      - years: 1998-2000
        body: 4D Wagon
        drive: FWD
        engine: 2.4L I5
        series:
          - Base
          - { name: Base (1998-1999), drive: AWD, engine: 2.4L I5 Turbo }
          - GT (1998)
          - SE (2000)
          - { name: GLT, engine: 2.4L I5 Turbo }
          - { name: T5 (1998-1999), engine: 2.3L I5 Turbo }
          - { name: XC, drive: AWD, engine: 2.4L I5 Turbo }
          - { name: R, drive: AWD, engine: [2.3L I5 Turbo (1998-1999), 2.4L I5 Turbo (2000)] }
      - years: 2001-2007
        body: 4D Wagon
        drive: FWD
        series:
          - { name: 2.4, engine: 2.4L I5 }
          - { name: 2.4T (2001-2003), drive: [FWD, AWD (2002)], engine: 2.4L I5 Turbo }
          - { name: 2.5T (2003-2007), drive: [FWD (2004-2007), AWD (2003-2004)], engine: 2.5L I5 Turbo }
          - { name: T5 (2001-2005), engine: [2.3L I5 Turbo (2001-2004), 2.4L I5 Turbo (2005)] }
          - { name: XC (2001-2002), drive: AWD, engine: 2.4L I5 Turbo }
          - { name: R (2004-2007), drive: AWD, engine: 2.5L I5 Turbo }
      - years: 2008-2010
        body: 4D Wagon
        drive: FWD
        engine: 3.2L I6
        series:
          - 3.2
          - 3.2 R-Design (2010)
  - model: XC70
    class: car
    generations:
      - years: 2003-2007
        body: 4D Wagon
        drive: AWD
        engine: 2.5L I5 Turbo
        series:
          - 2.5T
          - Ocean Race (2006)
      - years: 2008-2016
        body: 4D Wagon
        drive: AWD
        series:
          - { name: 3.2 (2008-2015), drive: [FWD (2011-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 Premier (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 Premier Plus (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.2L I6 }
          - { name: 3.2 Platinum (2012-2015), drive: [FWD (2012-2014), AWD], engine: 3.2L I6 }
          - { name: T5 (2015-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Premier (2015-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Platinum (2015-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 (2016), engine: 2.5L I5 Turbo }
          - { name: T5 Premier (2016), engine: 2.5L I5 Turbo }
          - { name: T5 Classic Premier (2016), engine: 2.5L I5 Turbo }
          - { name: T5 Platinum (2016), engine: 2.5L I5 Turbo }
          - { name: T5 Classic Platinum (2016), engine: 2.5L I5 Turbo }
          - { name: T6 (2009-2015), engine: 3.0L I6 Turbo }
          - { name: T6 Premier Plus (2012-2015), engine: 3.0L I6 Turbo }
          - { name: T6 Platinum (2012-2015), engine: 3.0L I6 Turbo }
  - model: S80
    class: car
    generations:
      - years: 1999-2006
        body: 4D Sedan
        drive: FWD
        series:
          - { name: 2.5T (2004-2006), drive: [FWD, AWD], engine: 2.5L I5 Turbo }
          - { name: 2.9 (1999-2004), engine: 2.9L I6 }
          - { name: T6 (1999-2005), engine: [2.8L I6 Turbo (1999-2001), 2.9L I6 Turbo (2002-2005)] }
          - { name: T6 Executive (2001-2002), engine: [2.8L I6 Turbo (2001), 2.9L I6 Turbo (2002)] }
          - { name: T6 Elite (2002-2003), engine: 2.9L I6 Turbo }
          - { name: T6 Premier (2004-2005), engine: 2.9L I6 Turbo }
      - years: 2007-2016
        body: 4D Sedan
        drive: FWD
        series:
          - { name: 3.2 (2007-2014), engine: 3.2L I6 }
          - { name: 3.2 Premier Plus (2012-2014), engine: 3.2L I6 }
          - { name: 3.2 Platinum (2012-2014), engine: 3.2L I6 }
          - { name: T5 (2015-2016), engine: 2.0L I4 Turbo }
          - { name: T5 Platinum (2015-2016), engine: 2.0L I4 Turbo }
          - { name: T6 (2008-2015), drive: AWD, engine: 3.0L I6 Turbo }
          - { name: T6 Premier Plus (2012-2014), drive: AWD, engine: 3.0L I6 Turbo }
          - { name: T6 Platinum (2012-2015), drive: AWD, engine: 3.0L I6 Turbo }
          - { name: V8 (2007-2010), drive: AWD, engine: 4.4L V8 }
  - model: S90
    class: car
    generations:
      - years: 1998
        body: 4D Sedan
        drive: RWD
        engine: 2.9L I6
      - years: 2017-2025
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo Supercharged
        series:
          - { name: T5 Momentum (2017-2019), drive: [FWD, AWD (2018-2019)], engine: 2.0L I4 Turbo }
          - { name: T5 Inscription (2017-2018), drive: [FWD, AWD (2018)], engine: 2.0L I4 Turbo }
          - T6 Momentum (2017-2021)
          - T6 R-Design (2020-2021)
          - T6 Inscription (2017-2021)
          - B6 Momentum (2022)
          - B6 R-Design (2022)
          - B6 Inscription (2022)
          - B6 Plus (2023-2025)
          - B6 Ultimate (2023-2024)
          - B6 Ultra (2025)
          - { name: T8 Momentum (2018-2019), engine: 2.0L I4 Turbo Supercharged Plug-in Hybrid }
          - { name: T8 R-Design (2020-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Inscription (2018-2022), engine: [2.0L I4 Turbo Supercharged Plug-in Hybrid, 2.0L I4 Turbo Plug-in Hybrid (2022)] }
          - { name: T8 Plus (2023-2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultimate (2023-2024), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: T8 Ultra (2025), engine: 2.0L I4 Turbo Plug-in Hybrid }
  - model: V90
    class: car
    generations:
      - years: 1998
        body: 4D Wagon
        drive: RWD
        engine: 2.9L I6
      - years: 2018-2021
        body: 4D Wagon
        series:
          - { name: T5 R-Design, drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T5 Inscription, drive: FWD, engine: 2.0L I4 Turbo }
          - { name: T6 R-Design, drive: AWD, engine: 2.0L I4 Turbo Supercharged }
          - { name: T6 Inscription, drive: AWD, engine: 2.0L I4 Turbo Supercharged }
  - model: V90 Cross Country
    class: car
    generations:
      - years: 2017-2026
        body: 4D Wagon
        drive: AWD
        engine: 2.0L I4 Turbo Supercharged
        series:
          - { name: T5 (2018-2019), engine: 2.0L I4 Turbo }
          - T6 (2017-2021)
          - T6 Ocean Race (2018-2019)
          - B6 (2022)
          - B6 Plus (2023-2026)
          - B6 Ultimate (2023-2024)
          - B6 Ultra (2025-2026)
