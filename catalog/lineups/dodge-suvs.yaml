make: Dodge
models:
  - model: Durango
    class: suv
    generations:
      - years: 1998-2003
        body: 4D SUV
        drive: [2WD (1999-2003), 4WD]
        engine: [4.7L V8 (2000-2003), 5.2L V8 (1998-1999), 5.9L V8]
        series:
          - Sport (2000-2003)
          - { name: Sport (2000), drive: 2WD, engine: 5.2L V8 }
          - { name: SXT (2002-2003), engine: 4.7L V8 }
          - SLT
          - { name: SLT (1999), engine: 3.9L V6 }
          - { name: SLT (2000), drive: 2WD, engine: 5.2L V8 }
          - SLT Plus
          - { name: SLT Plus (2000), drive: 2WD, engine: 5.2L V8 }
          - { name: R/T (2000-2003), drive: 4WD, engine: 5.9L V8 }
      - years: 2004-2009
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.7L V8, 5.7L V8]
        series:
          - { name: ST (2004-2005), drive: 2WD, engine: 3.7L V6 }
          - { name: ST (2004-2005), engine: 4.7L V8 }
          - { name: SE (2009), drive: 2WD, engine: 3.7L V6 }
          - { name: SE (2009), engine: 4.7L V8 }
          - { name: SXT (2005-2008), drive: 2WD, engine: 3.7L V6 }
          - { name: SXT (2005-2008), engine: 4.7L V8 }
          - { name: SLT (2004-2007), drive: 2WD, engine: 3.7L V6 }
          - SLT
          - Adventurer (2005-2008)
          - Limited
          - { name: Limited (2009), drive: 4WD, engine: 5.7L V8 Hybrid }
      - years: 2011-2027
        body: 4D SUV
        drive: [RWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Special Service (2012-2020), engine: [3.6L V6, 5.7L V8] }
          - { name: Special Service (2021-2024), drive: RWD }
          - { name: Pursuit (2018-2027), drive: AWD, engine: [3.6L V6, 5.7L V8] }
          - Express (2011)
          - SXT (2012-2024)
          - Heat (2011)
          - SXT Plus (2014-2024)
          - { name: Crew (2011-2013), engine: [3.6L V6, 5.7L V8] }
          - { name: CrewLux (2011), engine: [3.6L V6, 5.7L V8] }
          - { name: Limited (2014-2016), engine: [3.6L V6, 5.7L V8] }
          - GT (2017-2027)
          - GT Plus (2019-2027)
          - GT Premium (2023-2025)
          - { name: GT Hemi (2026-2027), drive: AWD, engine: 5.7L V8 }
          - { name: GT Hemi Plus (2026-2027), drive: AWD, engine: 5.7L V8 }
          - { name: GT Hemi Premium (2026-2027), drive: AWD, engine: 5.7L V8 }
          - { name: Citadel (2011-2024), engine: [3.6L V6, 5.7L V8] }
          - { name: Citadel Anodized Platinum (2016-2020), engine: [3.6L V6, 5.7L V8] }
          - { name: R/T (2011-2025), engine: 5.7L V8 }
          - { name: R/T Plus (2022-2025), engine: 5.7L V8 }
          - { name: R/T Premium (2023-2025), engine: 5.7L V8 }
          - { name: R/T 20th Anniversary (2025), drive: AWD, engine: 5.7L V8 }
          - { name: R/T 392 (2026-2027), drive: AWD, engine: 6.4L V8 }
          - { name: SRT (2018-2020), drive: AWD, engine: 6.4L V8 }
          - { name: SRT 392 (2021-2024), drive: AWD, engine: 6.4L V8 }
          - { name: SRT Hellcat (2021), drive: AWD, engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat (2023-2027), drive: AWD, engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat Jailbreak (2026-2027), drive: AWD, engine: 6.2L V8 Supercharged }
  - model: Hornet
    class: suv
    generations:
      - years: 2023-2025
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - GT
          - GT Plus
          - { name: R/T (2024-2025), engine: 1.3L I4 Turbo Plug-in Hybrid }
          - { name: R/T Plus (2024-2025), engine: 1.3L I4 Turbo Plug-in Hybrid }
  - model: Journey
    class: suv
    generations:
      - years: 2009-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.5L V6 (2009-2010), 3.6L V6 (2011-2019)]
        series:
          - { name: American Value Package (2012-2015), drive: FWD, engine: 2.4L I4 }
          - { name: SE Value (2019-2020), drive: FWD, engine: 2.4L I4 }
          - { name: SE (2009-2010), drive: FWD, engine: 2.4L I4 }
          - { name: Express (2011), drive: FWD, engine: 2.4L I4 }
          - { name: SE (2012-2019), drive: FWD, engine: 2.4L I4 }
          - { name: SE (2014-2019), drive: [FWD (2018-2019), AWD] }
          - { name: SXT (2012-2018), drive: FWD, engine: 2.4L I4 }
          - SXT (2009-2010)
          - SXT (2012-2018)
          - Mainstreet (2011)
          - { name: Crossroad (2014-2020), drive: FWD, engine: 2.4L I4 }
          - Crossroad (2014-2019)
          - { name: Crossroad Plus (2016-2017), drive: FWD, engine: 2.4L I4 }
          - Crossroad Plus (2016-2017)
          - Crew (2010-2013)
          - Limited (2014-2015)
          - R/T (2009-2016)
          - Lux (2011)
          - GT (2017-2019)
  - model: Nitro
    class: suv
    generations:
      - years: 2007-2011
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 3.7L V6
        series:
          - SE (2009-2011)
          - SXT (2007-2008)
          - SXT (2010-2011)
          - { name: Heat (2010-2011), engine: [3.7L V6, 4.0L V6 (2011)] }
          - SLT (2007-2009)
          - { name: R/T (2007-2009), engine: 4.0L V6 }
          - { name: Detonator (2010-2011), engine: 4.0L V6 }
          - { name: Shock (2010-2011), engine: 4.0L V6 }
  - model: Raider
    class: suv
    generations:
      - years: 1987-1989
        body: 2D SUV
        drive: 4WD
        engine: [2.6L I4, 3.0L V6 (1989)]
  - model: Ramcharger
    class: suv
    generations:
      - years: 1981-1993
        body: 2D SUV
        drive: [2WD, 4WD]
        engine: [5.2L V8, 5.9L V8]
        series: [100 (1988-1989), 150 S (1990-1993), 150, 150 Royal SE (1981-1986), 150 LE (1987-1993), 150 Canyon Sport (1991-1993)]
