make: Mitsubishi
models:
  - model: 3000GT
    class: car
    generations:
      - years: 1991-1999
        body: 2D Coupe
        drive: FWD
        engine: 3.0L V6
        series:
          - Base
          - SL
          - { name: VR-4, drive: AWD, engine: 3.0L V6 Turbo }
          - { name: Spyder SL (1995-1996), body: 2D Convertible }
          - { name: Spyder VR-4 (1995-1996), body: 2D Convertible, drive: AWD, engine: 3.0L V6 Turbo }
  - model: Cordia
    class: car
    generations:
      - years: 1983-1988
        body: 2D Hatchback
        drive: FWD
        engine: [1.8L I4 (1983), 2.0L I4 (1984-1988)]
        series: [Base (1983-1984), L, LS (1983-1984), { name: Turbo (1984-1988), engine: 1.8L I4 Turbo }]
  - model: Diamante
    class: car
    generations:
      - years: 1992-1996
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
        series: [Base (1992), { name: ES (1993-1996), body: [4D Sedan, 4D Wagon (1993-1995)] }, LS]
      - { years: 1997-2004, body: 4D Sedan, drive: FWD, engine: 3.5L V6, series: [Base (1999), ES (1997-1998), ES (2000-2004), VR-X (2002-2004), LS (1997-1998), LS (2000-2004)] }
  - model: Eclipse
    class: car
    generations:
      - years: 1990-1994
        body: 2D Coupe
        drive: FWD
        series:
          - { name: Base, engine: 1.8L I4 }
          - { name: GS, engine: [1.8L I4, 2.0L I4] }
          - { name: GS Turbo, engine: 2.0L I4 Turbo }
          - { name: GSX, drive: AWD, engine: 2.0L I4 Turbo }
      - years: 1995-1999
        body: 2D Coupe
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (1996-1997)
          - RS
          - GS
          - { name: Spyder GS (1996-1999), body: 2D Convertible, engine: 2.4L I4 }
          - { name: GS-T, engine: 2.0L I4 Turbo }
          - { name: GSX, drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Spyder GS-T (1996-1999), body: 2D Convertible, engine: 2.0L I4 Turbo }
      - years: 2000-2005
        body: 2D Coupe
        drive: FWD
        engine: 2.4L I4
        series:
          - RS (2000-2004)
          - GS
          - GS Remix Edition (2005)
          - { name: GT, engine: 3.0L V6 }
          - { name: Spyder GS (2001-2005), body: 2D Convertible }
          - { name: GTS (2003-2005), engine: 3.0L V6 }
          - { name: Spyder GT (2001-2005), body: 2D Convertible, engine: 3.0L V6 }
          - { name: Spyder GTS (2003-2005), body: 2D Convertible, engine: 3.0L V6 }
      - years: 2006-2012
        body: 2D Coupe
        drive: FWD
        engine: 2.4L I4
        series:
          - GS
          - GS Sport (2010-2012)
          - { name: SE (2007-2008), engine: [2.4L I4, 3.8L V6 (2008)] }
          - SE (2012)
          - { name: Spyder GS (2007-2010), body: 2D Convertible }
          - { name: Spyder GS Sport (2011-2012), body: 2D Convertible }
          - { name: Spyder SE (2012), body: 2D Convertible }
          - { name: GT, engine: 3.8L V6 }
          - { name: Spyder GT (2007-2012), body: 2D Convertible, engine: 3.8L V6 }
  - model: Eclipse Cross
    class: suv
    generations:
      # There was no 2021 model year.
      - years: 2018-2020
        body: 4D SUV
        drive: [FWD (2019-2020), AWD]
        engine: 1.5L I4 Turbo
        series: [{ name: ES, drive: [FWD, AWD] }, LE, SP (2019-2020), SE, SEL]
      - years: 2022-2026
        body: 4D SUV
        drive: [FWD (2022), AWD]
        engine: 1.5L I4 Turbo
        series: [ES, LE, Ralliart (2023), Ralliart (2026), Black Edition (2025-2026), SE, SE Special Edition (2022), SEL, SEL Special Edition (2022)]
  - model: Endeavor
    class: suv
    generations:
      - { years: 2004-2008, body: 4D SUV, drive: [FWD, AWD], engine: 3.8L V6, series: [LS, XLS (2004-2005), SE (2007-2008), Limited (2004-2006)] }
      # The 2009 model went only to fleets.
      - { years: 2009-2011, body: 4D SUV, drive: [FWD, AWD], engine: 3.8L V6, series: [LS, SE (2010-2011)] }
  - model: Expo
    class: car
    generations:
      - { years: 1992-1995, body: 4D Wagon, drive: [FWD, AWD], engine: 2.4L I4, series: [Base, SP (1992-1993)] }
  - model: Expo LRV
    class: car
    generations:
      - years: 1992-1994
        body: 3D Wagon
        drive: FWD
        series:
          - { name: Base, engine: 1.8L I4 }
          - { name: Base (1993), drive: AWD, engine: 2.4L I4 }
          - { name: Sport, drive: [FWD, AWD (1992)], engine: [1.8L I4 (1992), 2.4L I4 (1993-1994)] }
  - model: Galant
    class: car
    generations:
      - { years: 1985-1988, body: 4D Sedan, drive: FWD, engine: 2.4L I4, series: [Base (1985-1987), { name: Sigma (1988), engine: 3.0L V6 }] }
      - years: 1989-1993
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (1989-1992)
          - S (1993)
          - ES (1993)
          - LS
          - GS (1989-1992)
          - GSR (1991-1992)
          - { name: GSX (1990-1992), drive: AWD }
          - { name: VR-4 (1991-1992), drive: AWD, engine: 2.0L I4 Turbo }
      - { years: 1994-1998, body: 4D Sedan, drive: FWD, engine: 2.4L I4, series: [S (1994-1996), DE (1997-1998), ES, LS, GS (1994)] }
      - years: 1999-2003
        body: 4D Sedan
        drive: FWD
        series:
          - { name: DE, engine: 2.4L I4 }
          - { name: ES, engine: [2.4L I4, 3.0L V6] }
          - { name: LS, engine: [2.4L I4 (2002-2003), 3.0L V6] }
          - { name: GTZ, engine: 3.0L V6 }
      - years: 2004-2012
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - DE (2004-2008)
          - FE (2010-2012)
          - ES
          - Sport Edition (2009)
          - SE (2005-2007)
          - SE (2010-2012)
          - { name: LS (2004-2006), engine: 3.8L V6 }
          - { name: Sport (2009), engine: 3.8L V6 }
          - { name: GTS (2004-2007), engine: 3.8L V6 }
          - { name: Ralliart (2007-2009), engine: 3.8L V6 }
  - model: i-MiEV
    class: car
    generations:
      # There was no 2013 or 2015 model year in the US.
      - { years: 2012-2017, body: 4D Hatchback, drive: RWD, engine: Electric, series: [ES (2012), ES (2014), ES (2016-2017), SE (2012)] }
  - model: Lancer
    class: car
    generations:
      - years: 2002-2007
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - ES
          - SE (2006)
          - LS (2002-2004)
          - O-Z Rally (2002-2006)
          - { name: Sportback LS (2004), body: 4D Wagon, engine: 2.4L I4 }
          - { name: Ralliart (2004-2006), engine: 2.4L I4 }
          - { name: Sportback Ralliart (2004), body: 4D Wagon, engine: 2.4L I4 }
      - years: 2008-2017
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: DE (2008-2013), engine: 2.0L I4 }
          - { name: ES, engine: 2.0L I4 }
          - { name: ES (2016-2017), drive: AWD }
          - { name: LE (2017), engine: 2.0L I4 }
          - { name: Sportback ES (2011-2014), body: 4D Hatchback, engine: 2.0L I4 }
          - { name: SE (2012-2017), drive: AWD }
          - { name: GTS (2008-2011), engine: [2.0L I4 (2008), 2.4L I4 (2009-2011)] }
          - { name: Sportback GTS (2010-2011), body: 4D Hatchback }
          - { name: SEL (2016-2017), drive: AWD }
          - GT (2012-2016)
          - { name: Sportback GT (2012-2014), body: 4D Hatchback }
          - { name: Ralliart (2009-2015), drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Sportback Ralliart (2010-2011), body: 4D Hatchback, drive: AWD, engine: 2.0L I4 Turbo }
  - model: Lancer Evolution
    class: car
    generations:
      - years: 2003-2006
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series: [VIII RS (2004-2005), VIII (2003-2005), VIII MR Edition (2005), IX RS (2006), IX (2006), IX SE (2006), IX MR Edition (2006)]
      # There was no 2007 or 2009 model year.
      - { years: 2008, body: 4D Sedan, drive: AWD, engine: 2.0L I4 Turbo, series: [GSR, MR] }
      - { years: 2010-2015, body: 4D Sedan, drive: AWD, engine: 2.0L I4 Turbo, series: [GSR, SE (2010), Final Edition (2015), MR, MR Touring (2010)] }
  - model: Mighty Max
    class: truck
    generations:
      - years: 1983-1986
        body: Regular Cab
        drive: [2WD, 4WD]
        series:
          - { name: Base, drive: [2WD, 4WD (1983-1984)], engine: 2.0L I4 }
          - { name: Base (1985-1986), drive: 4WD, engine: 2.6L I4 }
          - { name: SP (1983-1985), engine: 2.3L I4 Turbo Diesel }
          - { name: SPX, engine: 2.6L I4 }
      - years: 1987-1989
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: 2.6L I4
        series:
          - { name: Base, drive: 2WD, engine: 2.0L I4 }
          - { name: Base, drive: 4WD }
          - { name: Base (1988-1989), body: Macrocab, drive: 2WD }
          - { name: Sport, drive: 2WD, engine: 2.0L I4 }
          - { name: Sport, drive: 4WD }
          - { name: 1-Ton, drive: 2WD }
          - { name: SPX, body: [Regular Cab, Macrocab (1988-1989)] }
      - years: 1990-1996
        body: Regular Cab
        drive: 2WD
        engine: 2.4L I4
        series:
          - { name: Base, body: [Regular Cab, Macrocab (1990-1994)] }
          - { name: Base (1990-1994), drive: 4WD, engine: 3.0L V6 }
          - 1-Ton (1990-1992)
  - model: Mirage
    class: car
    generations:
      - years: 1985-1988
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - Base (1985-1987)
          - { name: L, body: [2D Hatchback (1985-1987), 4D Sedan (1987-1988)] }
          - LS (1985)
          - { name: Turbo, engine: 1.6L I4 Turbo }
      - years: 1989-1992
        body: 4D Sedan
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: VL (1990-1992), body: 2D Hatchback }
          - { name: Base, body: [2D Hatchback, 4D Sedan] }
          - { name: RS (1990), body: [2D Hatchback, 4D Sedan] }
          - LS
          - { name: GS (1991-1992), engine: 1.6L I4 }
          - { name: Turbo (1989), body: 2D Hatchback, engine: 1.6L I4 Turbo }
      - years: 1993-2002
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 1.5L I4
        series:
          - S (1993-1996)
          - { name: DE (1997-2002), body: [2D Coupe, 4D Sedan (1997-1999)] }
          - { name: DE (2000), body: 4D Sedan, engine: 1.8L I4 }
          - { name: ES (1993-1995), body: 2D Coupe }
          - { name: ES, body: [4D Sedan (1993-1995), 4D Sedan (2001)], engine: 1.8L I4 }
          - { name: LS (1993), body: 2D Coupe }
          - { name: LS, body: [2D Coupe (1994-2002), 4D Sedan (1993-1994), 4D Sedan (1997-2001)], engine: 1.8L I4 }
      - { years: 2014-2015, body: 4D Hatchback, drive: FWD, engine: 1.2L I3, series: [DE, ES, RF (2015)] }
      - years: 2017-2024
        body: 4D Hatchback
        drive: FWD
        engine: 1.2L I3
        series: [ES, RF (2019), LE (2019-2024), Carbonite Edition (2021), Black Edition (2022-2024), SE, Ralliart (2023-2024), GT (2017-2020)]
  - model: Mirage G4
    class: car
    generations:
      - { years: 2017-2024, body: 4D Sedan, drive: FWD, engine: 1.2L I3, series: [ES, RF (2019), LE (2020-2024), Carbonite Edition (2021), Black Edition (2022-2024), SE] }
  - model: Montero
    class: suv
    generations:
      - years: 1983-1991
        body: 2D SUV
        drive: 4WD
        engine: 3.0L V6
        series:
          - { name: Base (1983-1987), engine: 2.6L I4 }
          - { name: SP (1988-1990), engine: [2.6L I4 (1988-1989), 3.0L V6 (1989-1990)] }
          - { name: Sport (1985-1990), engine: [2.6L I4 (1985-1988), 3.0L V6 (1989-1990)] }
          - { name: Base (1989-1991), body: 4D SUV }
          - { name: RS (1990-1991), body: 4D SUV }
          - { name: LS (1989-1991), body: 4D SUV }
      - years: 1992-2000
        body: 4D SUV
        drive: 4WD
        engine: 3.0L V6
        series:
          - { name: Base, engine: [3.0L V6 (1992-1993), 3.5L V6 (1998-2000)] }
          - RS (1992-1993)
          - { name: LS (1992-1997), engine: [3.0L V6 (1992-1996), 3.5L V6 (1997)] }
          - { name: SR (1992-1997), engine: [3.0L V6 (1992-1993), 3.5L V6 (1994-1997)] }
      - years: 2001-2006
        body: 4D SUV
        drive: 4WD
        engine: [3.5L V6 (2001-2002), 3.8L V6 (2003-2006)]
        series: [XLS (2001-2003), Limited, 20th Anniversary Edition (2003)]
  - model: Montero Sport
    class: suv
    generations:
      - years: 1997-2004
        body: 4D SUV
        drive: [2WD, 4WD]
        series:
          - { name: ES (1997-1999), drive: 2WD, engine: 2.4L I4 }
          - { name: ES (2000-2003), drive: [2WD, 4WD (2001-2003)], engine: 3.0L V6 }
          - { name: LS, engine: [3.0L V6 (1997-2003), 3.5L V6 (2004)] }
          - { name: 3.5XS (2001), engine: 3.5L V6 }
          - { name: XLS, drive: [2WD (1998-2004), 4WD], engine: [3.0L V6 (1997-2001), 3.5L V6 (2002-2004)] }
          - { name: Limited (1999-2003), engine: 3.5L V6 }
  - model: Outlander
    class: suv
    generations:
      - { years: 2003-2006, body: 4D SUV, drive: [FWD, AWD], engine: 2.4L I4, series: [LS, XLS (2003-2005), SE (2006), Limited (2005-2006)] }
      - years: 2007-2013
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.0L V6
        series:
          - { name: ES (2007), drive: FWD }
          - { name: ES (2008-2013), drive: [FWD, AWD (2008-2010)], engine: 2.4L I4 }
          - LS (2007-2008)
          - { name: SE (2008-2013), engine: 2.4L I4 }
          - { name: XLS (2007-2011), drive: [FWD, AWD (2007-2010)] }
          - { name: GT (2010-2013), drive: [FWD (2012-2013), AWD] }
      - years: 2014-2021
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4
        series:
          - { name: ES (2014-2020), drive: [FWD, AWD (2016-2020)] }
          - SE (2014-2020)
          - LE (2018-2020)
          - SP (2020)
          - SEL (2016-2020)
          - { name: SEL (2018-2021), drive: AWD, engine: [2.0L I4 Plug-in Hybrid (2018-2020), 2.4L I4 Plug-in Hybrid (2021)] }
          - { name: LE (2021), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - { name: GT, drive: AWD, engine: [3.0L V6 (2014-2020), 2.0L I4 Plug-in Hybrid (2018-2020), 2.4L I4 Plug-in Hybrid (2021)] }
      - years: 2022-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.5L I4 (2022-2025), 1.5L I4 Turbo (2026-2027)]
        series:
          - ES
          - { name: ES (2023-2027), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - LE (2026-2027)
          - SE
          - { name: SE (2023-2027), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - SE Launch Edition (2022)
          - Black Edition (2022-2023)
          - SE Black Edition (2023-2024)
          - { name: Ralliart (2023), drive: AWD }
          - { name: Trail Edition (2025-2027), drive: AWD }
          - SEL
          - { name: SEL, drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - { name: LE (2022), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - SEL Launch Edition (2022)
          - SEL Black Edition (2023-2027)
          - { name: SEL Black Edition (2024-2027), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - { name: GT (2022), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - { name: 40th Anniversary Edition (2023), drive: AWD, engine: [2.5L I4, 2.4L I4 Plug-in Hybrid] }
          - { name: Platinum Edition (2024-2025), drive: AWD }
  - model: Outlander Sport
    class: suv
    generations:
      - years: 2011-2026
        body: 4D SUV
        drive: [FWD (2011-2022), AWD]
        engine: 2.0L I4
        series:
          - { name: S (2021-2026), drive: [FWD (2021-2022), AWD (2023-2026)] }
          - { name: ES, drive: [FWD (2011-2022), AWD (2013-2026)] }
          - { name: ES (2015-2016), engine: 2.4L I4 }
          - LE (2013)
          - LE (2017-2026)
          - SP (2019-2020)
          - Black Edition (2020-2021)
          - { name: SE, engine: [2.0L I4 (2011-2015), 2.4L I4 (2016-2018), 2.0L I4 (2019-2026)] }
          - Ralliart (2023)
          - Ralliart (2026)
          - Trail Edition (2024-2026)
          - { name: SEL (2016-2018), engine: 2.4L I4 }
          - { name: SEL (2024-2026), engine: 2.4L I4 }
          - { name: GT (2015-2017), engine: 2.4L I4 }
          - { name: GT (2019-2023), engine: 2.4L I4 }
  - model: Precis
    class: car
    generations:
      - years: 1987-1994
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series: [Base, RS (1988-1991), { name: LS (1987-1990), body: [2D Hatchback, 4D Hatchback (1987-1989)] }]
  - model: Raider
    class: truck
    generations:
      - years: 2006-2009
        body: Double Cab
        drive: [2WD, 4WD]
        engine: 4.7L V8
        series:
          - { name: LS, body: Extended Cab, drive: 2WD, engine: 3.7L V6 }
          - { name: LS, engine: 3.7L V6 }
          - { name: DuroCross (2006), body: [Extended Cab, Double Cab], drive: 2WD, engine: 3.7L V6 }
          - { name: DuroCross (2006), body: [Extended Cab, Double Cab] }
          - { name: SE (2007), drive: 2WD }
          - { name: XLS (2006), drive: [2WD, AWD] }
  - model: Sigma
    class: car
    generations:
      - { years: 1989-1990, body: 4D Sedan, drive: FWD, engine: 3.0L V6 }
  - model: Starion
    class: car
    generations:
      - years: 1983-1989
        body: 2D Coupe
        drive: RWD
        engine: 2.6L I4 Turbo
        series: [Base (1983), LS (1983-1986), ES (1984-1985), LE (1984-1987), ESI (1985-1986), ESI (1988), ESI-R (1986-1989)]
  - model: Tredia
    class: car
    generations:
      - years: 1983-1987
        body: 4D Sedan
        drive: FWD
        engine: [1.8L I4 (1983), 2.0L I4 (1984-1987)]
        series: [Base (1983-1986), L, LS (1983-1984), { name: Turbo (1984-1987), engine: 1.8L I4 Turbo }]
  - model: Van
    class: suv
    generations:
      - { years: 1987-1990, body: Cargo Minivan, drive: RWD, engine: 2.4L I4 }
  - model: Wagon
    class: suv
    generations:
      - { years: 1987-1990, body: Minivan, drive: RWD, engine: 2.4L I4, series: [Base, LS] }
