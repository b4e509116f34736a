make: Kia
models:
  - model: Sephia
    class: car
    generations:
      - years: 1994-1997
        body: 4D Sedan
        drive: FWD
        engine: [1.6L I4, 1.8L I4 (1995-1997)]
        series:
          - RS
          - LS
          - GS
      - years: 1998-2001
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - Base
          - LS
  - model: Spectra
    class: car
    generations:
      - years: 2000-2004
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base (2002-2004), body: 4D Sedan }
          - GS
          - { name: LS (2002-2004), body: 4D Sedan }
          - GSX
      - years: 2004-2009
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - LX
          - EX
          - SX (2005-2009)
          - { name: Spectra5 (2005-2009), body: 4D Hatchback }
  - model: Rio
    class: car
    generations:
      - years: 2001-2005
        drive: FWD
        engine: [1.5L I4 (2001-2002), 1.6L I4 (2003-2005)]
        series:
          - { name: Base, body: 4D Sedan }
          - { name: Cinco (2002-2005), body: 4D Wagon }
      - years: 2006-2011
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - Base
          - LX
          - { name: Rio5 LX (2008-2011), body: 4D Hatchback }
          - SX (2007-2011)
          - { name: Rio5 SX, body: 4D Hatchback }
      - years: 2012-2017
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.6L I4
        series:
          - LX
          - EX
          - { name: SX, body: [4D Sedan (2012-2016), 4D Hatchback] }
      - years: 2018-2023
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: LX, body: [4D Sedan, 4D Hatchback (2018)] }
          - S
          - EX (2018)
  - model: Forte
    class: car
    generations:
      - years: 2010-2013
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - LX
          - { name: EX, body: [4D Sedan, 4D Hatchback (2011-2013)] }
          - { name: SX, body: [4D Sedan, 4D Hatchback (2011-2013)], engine: 2.4L I4 }
      - years: 2014-2018
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: LX, engine: [1.8L I4 (2014-2016), 2.0L I4 (2017-2018)] }
          - { name: LX (2016-2018), body: 4D Hatchback }
          - S (2017-2018)
          - { name: EX, body: [4D Sedan, 4D Hatchback] }
          - { name: SX, body: 4D Hatchback, engine: 1.6L I4 Turbo }
      - years: 2019-2024
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - FE (2019-2022)
          - LX (2023-2024)
          - LXS
          - S (2019)
          - GT-Line (2020-2024)
          - EX (2019-2021)
          - { name: GT (2020-2024), engine: 1.6L I4 Turbo }
  - model: Forte Koup
    class: car
    generations:
      - years: 2010-2013
        body: 2D Coupe
        drive: FWD
        series:
          - { name: EX, engine: 2.0L I4 }
          - { name: SX, engine: 2.4L I4 }
      - years: 2014-2016
        body: 2D Coupe
        drive: FWD
        series:
          - { name: EX, engine: 2.0L I4 }
          - { name: SX, engine: 1.6L I4 Turbo }
  - model: K4
    class: car
    generations:
      - years: 2025-2027
        body: [4D Sedan, 4D Hatchback (2026-2027)]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: LX, body: 4D Sedan }
          - { name: LXS, body: 4D Sedan }
          - EX
          - GT-Line
          - { name: GT-Line Turbo, engine: 1.6L I4 Turbo }
  - model: Optima
    class: car
    generations:
      - years: 2001-2005
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 2.5L V6 (2001), 2.7L V6 (2002-2005)]
        series:
          - LX
          - SE (2001-2003)
          - EX (2004-2005)
      - years: 2006-2010
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 2.7L V6]
        series:
          - LX
          - EX
          - SX (2009-2010)
      - years: 2011-2015
        body: 4D Sedan
        drive: FWD
        series:
          - { name: LX, engine: [2.4L I4, 2.4L I4 Hybrid (2013-2014)] }
          - { name: Hybrid (2011-2012), engine: 2.4L I4 Hybrid }
          - { name: Hybrid (2015), engine: 2.4L I4 Hybrid }
          - { name: EX, engine: [2.4L I4, 2.0L I4 Turbo (2011-2012), 2.4L I4 Hybrid (2013-2015)] }
          - { name: SX, engine: [2.4L I4 (2014-2015), 2.0L I4 Turbo] }
          - { name: SX Limited (2013-2015), engine: 2.0L I4 Turbo }
      - years: 2016-2020
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: LX, engine: [2.4L I4, 1.6L I4 Turbo (2016-2018)] }
          - S (2018-2020)
          - Special Edition (2020)
          - { name: Hybrid (2016), engine: 2.4L I4 Hybrid }
          - { name: Premium (2017-2018), engine: 2.0L I4 Hybrid }
          - { name: EX, engine: [2.4L I4 (2016-2018), 1.6L I4 Turbo (2019-2020), 2.4L I4 Hybrid (2016), 2.0L I4 Hybrid (2017-2020), 2.0L I4 Plug-in Hybrid (2017-2020)] }
          - { name: EX Premium (2020), engine: 1.6L I4 Turbo }
          - { name: SX, engine: 2.0L I4 Turbo }
          - { name: SX Limited (2016-2017), engine: 2.0L I4 Turbo }
  - model: K5
    class: car
    generations:
      - years: 2021-2024
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - LX (2021-2022)
          - { name: LXS, drive: [FWD, AWD (2021-2022)] }
          - { name: GT-Line, drive: [FWD, AWD] }
          - EX
          - { name: GT, engine: 2.5L I4 Turbo }
      - years: 2025-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - LXS
          - { name: GT-Line, drive: [FWD, AWD] }
          - { name: GT, engine: 2.5L I4 Turbo }
          - EX
  - model: Amanti
    class: car
    generations:
      - years: 2004-2009
        body: 4D Sedan
        drive: FWD
        engine: [3.5L V6 (2004-2006), 3.8L V6 (2007-2009)]
  - model: Cadenza
    class: car
    generations:
      - years: 2014-2016
        body: 4D Sedan
        drive: FWD
        engine: 3.3L V6
        series:
          - Base (2016)
          - Premium
          - Limited
      - years: 2017-2020
        body: 4D Sedan
        drive: FWD
        engine: 3.3L V6
        series:
          - Premium (2017-2019)
          - Technology
          - Limited
  - model: K900
    class: car
    generations:
      - years: 2015-2018
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Premium, engine: [5.0L V8 (2015), 3.8L V6 (2016-2018)] }
          - { name: Luxury, engine: [3.8L V6 (2016-2018), 5.0L V8] }
      - years: 2019-2020
        body: 4D Sedan
        drive: AWD
        engine: 3.3L V6 Turbo
        series:
          - Luxury
  - model: Stinger
    class: car
    generations:
      - years: 2018-2023
        body: 4D Liftback
        drive: [RWD, AWD]
        engine: 3.3L V6 Turbo
        series:
          - { name: Base (2018-2019), engine: 2.0L I4 Turbo }
          - { name: GT-Line (2020-2023), engine: [2.0L I4 Turbo (2020-2021), 2.5L I4 Turbo (2022-2023)] }
          - { name: Premium (2018-2019), engine: 2.0L I4 Turbo }
          - GT (2018-2021)
          - GTS (2019)
          - GT1 (2018-2022)
          - GT2
          - Scorpion Special Edition (2022)
          - Tribute Edition (2023)
  - model: Rondo
    class: car
    generations:
      - years: 2007-2010
        body: 4D Wagon
        drive: FWD
        engine: [2.4L I4, 2.7L V6]
        series:
          - { name: Base (2007-2009), engine: 2.4L I4 }
          - LX
          - EX
  - model: Soul
    class: car
    generations:
      - years: 2010-2013
        body: 4D Wagon
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: Base, engine: 1.6L I4 }
          - Plus
          - Exclaim
          - Sport (2010-2011)
      - years: 2014-2019
        body: 4D Wagon
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: Base, engine: 1.6L I4 }
          - Plus
          - { name: Exclaim, engine: [2.0L I4 (2014-2016), 1.6L I4 Turbo (2017-2019)] }
      - years: 2020-2025
        body: 4D Wagon
        drive: FWD
        engine: 2.0L I4
        series:
          - LX
          - S
          - X-Line (2020-2022)
          - GT-Line
          - EX
          - { name: GT-Line Turbo (2020), engine: 1.6L I4 Turbo }
          - { name: Turbo (2021-2022), engine: 1.6L I4 Turbo }
  - model: Soul EV
    class: car
    generations:
      - years: 2015-2019
        body: 4D Wagon
        drive: FWD
        engine: Electric
        series:
          - EV-e (2016-2018)
          - Base
          - Plus
