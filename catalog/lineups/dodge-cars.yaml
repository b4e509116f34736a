make: Dodge
models:
  - model: 400
    class: car
    generations:
      - years: 1982-1983
        body: [2D Coupe, 4D Sedan, 2D Convertible]
        drive: FWD
        engine: [2.2L I4, 2.6L I4]
        series:
          - Base
          - { name: LS (1982), body: [2D Coupe, 4D Sedan] }
  - model: 600
    class: car
    generations:
      - years: 1983-1988
        body: 4D Sedan
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1988), 2.6L I4 (1983-1985), 2.2L I4 Turbo (1984-1988)]
        series:
          - { name: Base, body: [2D Coupe (1984-1986), 4D Sedan (1983-1984), 4D Sedan (1986-1988), 2D Convertible (1984-1986)] }
          - SE (1985-1988)
          - ES (1983-1984)
          - { name: ES Turbo (1984-1986), body: 2D Convertible, engine: 2.2L I4 Turbo }
  - model: Aries
    class: car
    generations:
      - years: 1981-1989
        body: [2D Sedan, 4D Sedan, 4D Wagon (1981-1988)]
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1989), 2.6L I4 (1981-1985)]
        series:
          - { name: Base (1981-1987), body: [2D Sedan, 4D Sedan] }
          - { name: Custom (1981-1984), body: [2D Sedan (1981-1982), 4D Sedan (1981-1982), 4D Wagon] }
          - SE (1981-1986)
          - LE (1985-1987)
          - America LE (1988-1989)
  - model: Avenger
    class: car
    generations:
      - years: 1995-2000
        body: 2D Coupe
        drive: FWD
        series:
          - { name: Base, engine: [2.0L I4 (1995-1999), 2.5L V6 (1997-2000)] }
          - { name: ES, engine: [2.0L I4 (1997-1999), 2.5L V6] }
      - years: 2008-2014
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - SE (2008-2009)
          - { name: SE (2012-2014), engine: [2.4L I4, 3.6L V6] }
          - { name: SXT (2008-2010), engine: [2.4L I4, 2.7L V6] }
          - Express (2010-2011)
          - { name: Mainstreet (2011), engine: [2.4L I4, 3.6L V6] }
          - { name: SXT (2012-2014), engine: [2.4L I4, 3.6L V6] }
          - { name: Lux (2011), engine: [2.4L I4, 3.6L V6] }
          - { name: Heat (2011), engine: 3.6L V6 }
          - { name: SXT Plus (2012), engine: 3.6L V6 }
          - { name: R/T, engine: [2.4L I4 (2009-2010), 2.7L V6 (2009-2010), 3.5L V6 (2008-2010), 3.6L V6 (2011-2014)] }
          - { name: R/T (2008), drive: AWD, engine: 3.5L V6 }
  - model: Caliber
    class: car
    generations:
      - years: 2007-2012
        body: 4D Hatchback
        drive: FWD
        engine: [1.8L I4 (2007-2009), 2.0L I4]
        series:
          - SE (2007-2010)
          - SE (2012)
          - Express (2010-2011)
          - SXT (2007-2010)
          - SXT (2012)
          - Mainstreet (2010-2011)
          - Heat (2010-2011)
          - SXT Plus (2012)
          - Uptown (2010-2011)
          - { name: Rush (2010-2011), engine: 2.4L I4 }
          - { name: R/T (2007-2010), drive: [FWD, AWD (2007-2008)], engine: 2.4L I4 }
          - { name: SRT4 (2008-2009), engine: 2.4L I4 Turbo }
  - model: Challenger
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: 2.6L I4
      - years: 2008-2014
        body: 2D Coupe
        drive: RWD
        engine: 5.7L V8
        series:
          - { name: SE (2009-2011), engine: [3.5L V6 (2009-2010), 3.6L V6 (2011)] }
          - { name: SXT (2012-2014), engine: 3.6L V6 }
          - { name: SE Rallye (2009-2011), engine: [3.5L V6 (2009-2010), 3.6L V6 (2011)] }
          - { name: SXT Plus (2012-2014), engine: 3.6L V6 }
          - { name: Rallye Redline (2012-2014), engine: 3.6L V6 }
          - { name: SXT 100th Anniversary (2014), engine: 3.6L V6 }
          - R/T (2009-2014)
          - R/T Plus (2011-2014)
          - R/T Classic (2009-2014)
          - R/T 100th Anniversary (2014)
          - R/T Shaker (2014)
          - { name: SRT8 Core (2013-2014), engine: 6.4L V8 }
          - { name: SRT8 (2008-2010), engine: 6.1L V8 }
          - { name: SRT8 392 (2011-2014), engine: 6.4L V8 }
          - { name: SRT8 392 Inaugural Edition (2011), engine: 6.4L V8 }
          - { name: SRT8 392 Yellow Jacket (2012), engine: 6.4L V8 }
      - years: 2015-2023
        body: 2D Coupe
        drive: RWD
        engine: 6.2L V8 Supercharged
        series:
          - { name: SXT, drive: [RWD, AWD (2019-2023)], engine: 3.6L V6 }
          - { name: SXT Plus (2015-2018), engine: 3.6L V6 }
          - { name: GT (2017-2023), drive: [RWD (2019-2023), AWD], engine: 3.6L V6 }
          - { name: R/T, engine: 5.7L V8 }
          - { name: R/T Plus (2015-2018), engine: 5.7L V8 }
          - { name: R/T Shaker (2015-2018), engine: 5.7L V8 }
          - { name: T/A (2017-2018), engine: 5.7L V8 }
          - { name: R/T Plus Shaker (2015-2018), engine: 5.7L V8 }
          - { name: T/A Plus (2017-2018), engine: 5.7L V8 }
          - { name: R/T Scat Pack, engine: 6.4L V8 }
          - { name: 392 Hemi Scat Pack Shaker (2015-2018), engine: 6.4L V8 }
          - { name: T/A 392 (2017-2018), engine: 6.4L V8 }
          - { name: R/T Scat Pack 1320 (2019-2022), engine: 6.4L V8 }
          - { name: R/T Scat Pack Widebody (2019-2023), engine: 6.4L V8 }
          - { name: R/T Scat Pack Shakedown (2023), engine: 6.4L V8 }
          - { name: R/T Scat Pack Swinger (2023), engine: 6.4L V8 }
          - { name: SRT 392 (2015-2018), engine: 6.4L V8 }
          - SRT Hellcat
          - SRT Hellcat Jailbreak (2023)
          - SRT Hellcat Widebody (2018-2023)
          - SRT Hellcat Redeye (2019-2023)
          - SRT Hellcat Redeye Widebody (2019-2023)
          - SRT Hellcat Redeye Jailbreak (2022-2023)
          - SRT Super Stock (2020-2023)
          - SRT Black Ghost (2023)
          - SRT Demon (2018)
          - SRT Demon 170 (2023)
  - model: Charger
    class: car
    generations:
      - years: 1983-1987
        body: 2D Hatchback
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: Base, engine: [1.6L I4 (1983-1986), 1.7L I4 (1983), 2.2L I4] }
          - 2.2 (1983-1986)
          - { name: Shelby, engine: [2.2L I4 HO (1983-1984), 2.2L I4 Turbo (1985-1987)] }
          - { name: Shelby GLH-S (1987), engine: 2.2L I4 Turbo }
      - years: 2006-2010
        body: 4D Sedan
        drive: RWD
        engine: 5.7L V8
        series:
          - { name: Police, engine: [3.5L V6, 5.7L V8] }
          - { name: SE, engine: [2.7L V6, 3.5L V6] }
          - { name: SE (2007-2008), drive: AWD, engine: 3.5L V6 }
          - { name: SXT, drive: [RWD, AWD (2007-2010)], engine: 3.5L V6 }
          - { name: Rallye (2010), drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: R/T, drive: [RWD, AWD (2007-2010)] }
          - Daytona R/T (2006-2009)
          - { name: SRT8, engine: 6.1L V8 }
          - { name: SRT8 Super Bee (2007-2009), engine: 6.1L V8 }
      - years: 2011-2014
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 5.7L V8
        series:
          - { name: Police Pursuit, drive: RWD, engine: [3.6L V6, 5.7L V8] }
          - { name: Police Pursuit (2014), drive: AWD }
          - { name: SE, drive: [RWD, AWD (2013-2014)], engine: 3.6L V6 }
          - { name: Rallye (2011), drive: RWD, engine: 3.6L V6 }
          - { name: Rallye Plus (2011), drive: RWD, engine: 3.6L V6 }
          - { name: SXT (2012-2014), engine: 3.6L V6 }
          - { name: SXT Plus (2012-2014), engine: 3.6L V6 }
          - { name: SXT 100th Anniversary (2014), drive: RWD, engine: 3.6L V6 }
          - R/T
          - R/T Plus
          - { name: R/T Road & Track, drive: RWD }
          - { name: R/T 100th Anniversary (2014), drive: RWD }
          - R/T Max
          - { name: SRT8 Super Bee (2012-2014), drive: RWD, engine: 6.4L V8 }
          - { name: SRT8 (2012-2014), drive: RWD, engine: 6.4L V8 }
      - years: 2015-2023
        body: 4D Sedan
        drive: RWD
        engine: 6.4L V8
        series:
          - { name: Police Pursuit, drive: [RWD (2015-2020), AWD (2021-2023)], engine: 3.6L V6 }
          - { name: Police Pursuit, drive: [RWD, AWD (2015-2020)], engine: 5.7L V8 }
          - { name: SE (2015-2017), drive: [RWD, AWD], engine: 3.6L V6 }
          - { name: SXT, drive: [RWD, AWD (2015-2017), AWD (2019-2023)], engine: 3.6L V6 }
          - { name: SXT Plus (2018), engine: 3.6L V6 }
          - { name: GT (2018-2023), drive: [RWD (2019-2023), AWD (2018), AWD (2020-2023)], engine: 3.6L V6 }
          - { name: GT Plus (2018), drive: AWD, engine: 3.6L V6 }
          - { name: R/T, engine: 5.7L V8 }
          - { name: R/T Road & Track (2015-2016), engine: 5.7L V8 }
          - { name: Daytona (2017-2018), engine: 5.7L V8 }
          - R/T Scat Pack
          - Daytona 392 (2017-2018)
          - Scat Pack Widebody (2020-2023)
          - Scat Pack Super Bee (2023)
          - Scat Pack Swinger (2023)
          - SRT 392 (2015-2018)
          - { name: SRT Hellcat (2015-2019), engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat Widebody (2020-2023), engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat Daytona 50th Anniversary (2020), engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat Jailbreak (2023), engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat Redeye Widebody (2021-2023), engine: 6.2L V8 Supercharged }
          - { name: SRT Hellcat Redeye Jailbreak (2022-2023), engine: 6.2L V8 Supercharged }
          - { name: SRT King Daytona (2023), engine: 6.2L V8 Supercharged }
      - years: 2024-2027
        body: [2D Coupe, 4D Sedan (2026-2027)]
        drive: AWD
        engine: Electric
        series:
          - { name: R/T (2026-2027), engine: 3.0L I6 Turbo }
          - { name: R/T Plus (2026-2027), engine: 3.0L I6 Turbo }
          - { name: Scat Pack (2026-2027), engine: 3.0L I6 HO Turbo }
          - { name: Scat Pack Plus (2026-2027), engine: 3.0L I6 HO Turbo }
          - Daytona R/T (2024-2025)
          - Daytona Scat Pack
  - model: Colt
    class: car
    generations:
      - years: 1981-1984
        body: [2D Hatchback, 4D Hatchback (1982-1984)]
        drive: FWD
        engine: 1.4L I4
        series:
          - Base (1981-1983)
          - E (1984)
          - { name: Deluxe (1981-1983), engine: [1.4L I4, 1.6L I4] }
          - { name: DL (1984), engine: 1.6L I4 }
          - { name: Custom (1981-1983), engine: 1.6L I4 }
          - { name: GTS Turbo (1984), body: 2D Hatchback, engine: 1.6L I4 Turbo }
      - years: 1985-1992
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - Base (1988-1992)
          - { name: E (1985-1989), body: [2D Hatchback, 4D Hatchback (1985), 4D Sedan (1986-1988)] }
          - GL (1990-1992)
          - { name: DL (1985-1990), body: [2D Hatchback (1985-1988), 4D Sedan (1985-1988), 4D Wagon (1988-1990)] }
          - { name: DL (1989-1990), body: 4D Wagon, drive: 4WD, engine: 1.8L I4 }
          - { name: Premier (1985-1988), body: 4D Sedan, engine: [1.5L I4, 1.6L I4 Turbo] }
          - { name: GTS Turbo (1985-1988), engine: 1.6L I4 Turbo }
          - { name: GT (1989-1990), engine: [1.5L I4, 1.6L I4 (1990), 1.6L I4 Turbo (1989)] }
      - years: 1993-1994
        body: 2D Coupe
        drive: FWD
        engine: [1.5L I4, 1.8L I4]
        series:
          - { name: Base, engine: 1.5L I4 }
          - { name: Base, body: 4D Sedan, engine: 1.8L I4 }
          - { name: GL (1993), engine: 1.5L I4 }
          - { name: GL (1993), body: 4D Sedan, engine: 1.8L I4 }
          - ES (1994)
          - { name: ES (1994), body: 4D Sedan, engine: 1.8L I4 }
  - model: Colt Vista
    class: car
    generations:
      - years: 1984-1991
        body: 4D Wagon
        drive: [FWD, 4WD (1985-1991)]
        engine: 2.0L I4
  - model: Conquest
    class: car
    generations:
      - years: 1984-1986
        body: 2D Hatchback
        drive: RWD
        engine: 2.6L I4 Turbo
        series: [Base, TSi (1986)]
  - model: Dart
    class: car
    generations:
      - years: 2013-2016
        body: 4D Sedan
        drive: FWD
        engine: [2.0L I4 (2013), 1.4L I4 Turbo (2013), 2.4L I4 (2014-2016)]
        series:
          - { name: SE, engine: 2.0L I4 }
          - { name: SXT Sport (2016), engine: 2.0L I4 }
          - SXT
          - Rallye (2013)
          - SXT Rallye (2014-2016)
          - { name: Aero, engine: 1.4L I4 Turbo }
          - { name: Turbo (2016), engine: 1.4L I4 Turbo }
          - { name: GT, engine: 2.4L I4 }
          - GT Sport (2016)
          - Limited
  - model: Daytona
    class: car
    generations:
      - years: 1984-1993
        body: 2D Hatchback
        drive: FWD
        engine: 2.2L I4 Turbo
        series:
          - { name: Base, engine: [2.2L I4 (1984-1986), 2.5L I4 (1986-1993), 2.2L I4 Turbo (1984-1985), 2.2L I4 Turbo (1988), 2.5L I4 Turbo (1989-1991), 3.0L V6 (1990-1993)] }
          - Turbo (1984-1985)
          - Turbo Z (1984-1986)
          - { name: ES (1989-1993), engine: [2.5L I4, 3.0L V6 (1990-1993)] }
          - { name: ES Turbo (1989-1990), engine: 2.5L I4 Turbo }
          - Shelby Z (1987-1988)
          - Pacifica (1987-1988)
          - { name: Shelby (1989-1991), engine: [2.2L I4 Turbo (1989-1990), 2.5L I4 Turbo (1991)] }
          - { name: IROC (1991-1993), engine: [3.0L V6, 2.5L I4 Turbo (1991-1992)] }
          - IROC R/T (1992-1993)
  - model: Diplomat
    class: car
    generations:
      - years: 1981-1989
        body: [2D Coupe (1981), 4D Sedan]
        drive: RWD
        engine: [3.7L I6 (1981-1983), 5.2L V8]
        series:
          - { name: Base (1981), body: 4D Wagon }
          - Base (1988-1989)
          - { name: Sport (1981), body: 2D Coupe }
          - { name: Salon, body: [2D Coupe (1981), 4D Sedan, 4D Wagon (1981)] }
          - Medallion (1981-1983)
          - SE (1984-1989)
  - model: Dynasty
    class: car
    generations:
      - years: 1988-1993
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base, engine: [2.5L I4, 3.0L V6, 3.3L V6 (1990-1993)] }
          - { name: LE, engine: [2.5L I4 (1988), 3.0L V6, 3.3L V6 (1990-1993)] }
  - model: Intrepid
    class: car
    generations:
      - years: 1993-1997
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base, engine: [3.3L V6, 3.5L V6 (1994-1995), 3.5L V6 (1997)] }
          - { name: ES, engine: [3.3L V6 (1993-1995), 3.5L V6] }
      - years: 1998-2004
        body: 4D Sedan
        drive: FWD
        engine: 2.7L V6
        series:
          - Base (1998-2000)
          - SE (2001-2004)
          - { name: ES, engine: [2.7L V6 (2000-2001), 3.2L V6 (1998-2001), 3.5L V6 (2002-2004)] }
          - { name: SXT (2002-2004), engine: 3.5L V6 }
          - { name: R/T (2000-2002), engine: 3.5L V6 }
  - model: Lancer
    class: car
    generations:
      - years: 1985-1989
        body: 4D Hatchback
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1989), 2.2L I4 Turbo (1985-1988), 2.5L I4 Turbo (1989)]
        series:
          - Base
          - { name: ES, engine: [2.2L I4 (1985-1987), 2.5L I4 (1986-1989), 2.2L I4 Turbo (1985-1988), 2.5L I4 Turbo (1989)] }
          - { name: Shelby (1987-1989), engine: 2.2L I4 Turbo }
  - model: Magnum
    class: car
    generations:
      - years: 2005-2008
        body: 4D Wagon
        drive: [RWD, AWD]
        series:
          - { name: SE, drive: RWD, engine: 2.7L V6 }
          - { name: SXT, engine: 3.5L V6 }
          - { name: R/T, engine: 5.7L V8 }
          - { name: SRT8 (2006-2008), drive: RWD, engine: 6.1L V8 }
  - model: Mirada
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: [3.7L I6, 5.2L V8]
        series: [Base, CMX]
  - model: Monaco
    class: car
    generations:
      - years: 1990-1992
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
        series: [LE, ES]
  - model: Neon
    class: car
    generations:
      - years: 1995-2005
        body: [2D Coupe (1995-1999), 4D Sedan]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: Base (1995-1999), body: [2D Coupe (1996-1999), 4D Sedan] }
          - S (2002)
          - Base (2002)
          - Highline (1995-2000)
          - SE (2001-2005)
          - ACR (1995-1999)
          - ACR (2001-2002)
          - Sport (1995-1999)
          - ES (2000-2002)
          - SXT (2002-2005)
          - R/T (1998-1999)
          - R/T (2001-2004)
          - { name: SRT-4 (2003-2005), engine: 2.4L I4 Turbo }
          - { name: SRT-4 ACR (2005), engine: 2.4L I4 Turbo }
  - model: Omni
    class: car
    generations:
      - years: 1981-1990
        body: 4D Hatchback
        drive: FWD
        engine: [1.6L I4 (1983-1986), 1.7L I4 (1981-1983), 2.2L I4]
        series:
          - { name: Miser (1981-1982), engine: 1.7L I4 }
          - { name: 024 Miser (1981-1982), body: 2D Hatchback, engine: 1.7L I4 }
          - Base (1981)
          - Base (1983-1986)
          - America (1987-1990)
          - Custom (1982-1983)
          - SE (1984-1986)
          - { name: 024 (1981-1982), body: 2D Hatchback }
          - { name: 024 De Tomaso (1981), body: 2D Hatchback, engine: 2.2L I4 }
          - { name: 024 Charger 2.2 (1981-1982), body: 2D Hatchback, engine: 2.2L I4 }
          - { name: GLH (1984-1986), engine: [2.2L I4 HO, 2.2L I4 Turbo (1985-1986)] }
          - { name: Shelby GLH-S (1986), engine: 2.2L I4 Turbo }
  - model: Shadow
    class: car
    generations:
      - years: 1987-1994
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        series:
          - { name: America (1991-1992), engine: [2.2L I4, 2.5L I4 (1992)] }
          - { name: Base (1987-1990), engine: [2.2L I4, 2.5L I4 (1988-1990), 2.2L I4 Turbo (1987-1988), 2.5L I4 Turbo (1989-1990)] }
          - { name: Base (1993-1994), engine: [2.2L I4, 2.5L I4] }
          - { name: Highline (1991-1992), engine: [2.2L I4, 2.5L I4, 2.5L I4 Turbo] }
          - { name: Highline (1991-1993), body: 2D Convertible, engine: [2.5L I4, 2.5L I4 Turbo (1991-1992)] }
          - { name: ES, body: [2D Hatchback, 4D Hatchback, 2D Convertible (1991-1993)], engine: [2.2L I4 (1994), 2.5L I4 (1989-1994), 2.2L I4 Turbo (1987-1988), 2.2L I4 Turbo (1990), 2.5L I4 Turbo (1989-1992), 3.0L V6 (1992-1994)] }
          - { name: Shelby CSX (1987-1989), body: 2D Hatchback, engine: 2.2L I4 Turbo }
  - model: Spirit
    class: car
    generations:
      - years: 1989-1995
        body: 4D Sedan
        drive: FWD
        engine: [2.5L I4, 2.5L I4 Turbo (1989-1992), 3.0L V6 (1990-1995)]
        series:
          - Base
          - LE (1989-1992)
          - { name: ES (1989-1993), engine: [2.5L I4 (1993), 2.5L I4 Turbo (1989-1992), 3.0L V6] }
          - { name: R/T (1991-1992), engine: 2.2L I4 Turbo }
  - model: St. Regis
    class: car
    generations:
      - years: 1981
        body: 4D Sedan
        drive: RWD
        engine: [3.7L I6, 5.2L V8]
  - model: Stealth
    class: car
    generations:
      - years: 1991-1996
        body: 2D Hatchback
        drive: FWD
        engine: 3.0L V6
        series:
          - Base
          - ES (1991-1993)
          - R/T
          - R/T Luxury (1994)
          - { name: R/T Turbo, drive: AWD, engine: 3.0L V6 Turbo }
  - model: Stratus
    class: car
    generations:
      - years: 1995-2000
        body: 4D Sedan
        drive: FWD
        engine: [2.0L I4, 2.4L I4]
        series:
          - Base (1995-1999)
          - SE (2000)
          - { name: ES, engine: [2.0L I4 (1995-1997), 2.4L I4 (1995-1999), 2.5L V6] }
      - years: 2001-2006
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 2.7L V6]
        series:
          - SE (2001-2004)
          - { name: SE (2001-2002), body: 2D Coupe, engine: [2.4L I4, 3.0L V6] }
          - SXT (2002-2006)
          - { name: SXT (2002-2005), body: 2D Coupe, engine: 2.4L I4 }
          - SE Plus (2002)
          - { name: ES (2001-2004), engine: 2.7L V6 }
          - { name: R/T (2002-2006), engine: 2.7L V6 }
          - { name: R/T (2001-2005), body: 2D Coupe, engine: 3.0L V6 }
  - model: Viper
    class: car
    generations:
      - years: 1992-2002
        body: 2D Coupe
        drive: RWD
        engine: 8.0L V10
        series:
          - { name: RT/10, body: 2D Roadster }
          - GTS (1996-2002)
          - GTS ACR (1999-2002)
          - GT2 (1998)
      - years: 2003-2006
        body: [2D Convertible, 2D Coupe (2006)]
        drive: RWD
        engine: 8.3L V10
        series: [SRT-10]
      - years: 2008-2010
        body: [2D Convertible, 2D Coupe]
        drive: RWD
        engine: 8.4L V10
        series:
          - SRT-10
          - { name: SRT-10 ACR, body: 2D Coupe }
      # The 2013 and 2014 cars were badged SRT Viper, but their VINs decode as Dodge.
      - years: 2013-2017
        body: 2D Coupe
        drive: RWD
        engine: 8.4L V10
        series: [SRT, GT (2015-2016), GTC (2015-2017), SRT TA (2014-2016), SRT GTS (2013-2014), GTS (2015-2017), ACR (2016-2017)]
