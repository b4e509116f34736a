make: Ford
models:
  - model: Aspire
    class: car
    generations:
      - years: 1994-1997
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.3L I4
        series:
          - Base
          - { name: SE (1994-1995), body: 2D Hatchback }
  - model: C-Max
    class: car
    generations:
      - years: 2013-2018
        body: 4D Wagon
        drive: FWD
        engine: 2.0L I4 Hybrid
        series:
          - SE
          - SEL (2013-2016)
          - Titanium (2017-2018)
          - { name: Energi SE (2017), engine: 2.0L I4 Plug-in Hybrid }
          - { name: Energi SEL (2013-2016), engine: 2.0L I4 Plug-in Hybrid }
          - { name: Energi Titanium (2017), engine: 2.0L I4 Plug-in Hybrid }
  - model: Contour
    class: car
    generations:
      - years: 1995-2000
        body: 4D Sedan
        drive: FWD
        engine: [2.0L I4, 2.5L V6]
        series:
          - { name: Base (1997-1998), engine: 2.0L I4 }
          - GL (1995-1998)
          - LX (1995-1999)
          - { name: SE, engine: [2.0L I4 (1998-2000), 2.5L V6] }
          - { name: SE Sport (2000), engine: 2.5L V6 }
          - { name: SVT (1998-2000), engine: 2.5L V6 }
  - model: Crown Victoria
    class: car
    generations:
      - years: 1992-2011
        body: 4D Sedan
        drive: RWD
        engine: 4.6L V8
        series:
          - { name: Police Interceptor, engine: [4.6L V8, 4.6L V8 CNG (1996-2004)] }
          - S (1992-1997)
          - { name: Base (1992-2008), engine: [4.6L V8, 4.6L V8 CNG (1996-2004)] }
          - Commercial LWB (2002-2011)
          - LX
          - LX Sport (2002-2006)
          - Touring (1992)
  - model: Escort
    class: car
    generations:
      - years: 1981-1985
        body: [2D Hatchback, 4D Hatchback (1982-1985), 4D Wagon]
        drive: FWD
        engine: [1.6L I4, 1.9L I4 (1985), 2.0L I4 Diesel (1984-1985)]
        series:
          - { name: Base (1981-1982), body: [2D Hatchback, 4D Hatchback (1982), 4D Wagon (1981)] }
          - { name: Base (1984-1985), body: [2D Hatchback, 4D Hatchback], engine: 1.6L I4 }
          - { name: Base (1985), body: 2D Hatchback, engine: 1.9L I4 }
          - L
          - GL
          - GLX (1981-1983)
          - SS (1981)
          - { name: LX (1984-1985), body: [4D Hatchback, 4D Wagon], engine: 1.6L I4 }
          - { name: GT (1982-1985), body: 2D Hatchback, engine: 1.6L I4 }
          - { name: Turbo GT (1984-1985), body: 2D Hatchback, engine: 1.6L I4 Turbo }
      - years: 1986-1990
        body: [2D Hatchback, 4D Hatchback, 4D Wagon]
        drive: FWD
        engine: [1.9L I4, 2.0L I4 Diesel (1986-1987)]
        series:
          - { name: Pony, body: 2D Hatchback, engine: 1.9L I4 }
          - L (1986)
          - GL (1987-1988)
          - { name: LX (1986), body: [2D Hatchback, 4D Wagon] }
          - LX (1988-1990)
          - { name: GT, body: 2D Hatchback, engine: 1.9L I4 HO }
      - years: 1991-1996
        body: 2D Hatchback
        drive: FWD
        engine: 1.9L I4
        series:
          - Pony (1991-1992)
          - Base (1993-1996)
          - { name: LX, body: [2D Hatchback, 4D Hatchback, 4D Sedan (1992-1996), 4D Wagon] }
          - LX Sport (1993-1996)
          - { name: LX-E (1992-1993), body: 4D Sedan, engine: 1.8L I4 }
          - { name: GT, engine: 1.8L I4 }
      - years: 1997-2003
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (1997)
          - Base (2000-2002)
          - { name: LX (1997-1999), body: [4D Sedan, 4D Wagon (1997)] }
          - { name: SE (1998-2002), body: [4D Sedan, 4D Wagon (1998-1999)] }
          - { name: ZX2 (2000-2003), body: 2D Coupe }
          - { name: ZX2 Cool (1998-1999), body: 2D Coupe }
          - { name: ZX2 Hot (1998-1999), body: 2D Coupe }
          - { name: ZX2 Deluxe (2002-2003), body: 2D Coupe }
          - { name: ZX2 Premium (2002-2003), body: 2D Coupe }
          - { name: ZX2 S/R (1999-2000), body: 2D Coupe }
  - model: EXP
    class: car
    generations:
      - years: 1982-1988
        body: 2D Hatchback
        drive: FWD
        engine: [1.6L I4 (1982-1985), 1.9L I4 (1986-1988)]
        series:
          - Base (1982-1985)
          - { name: HO (1983), engine: 1.6L I4 HO }
          - { name: HO Sport (1983), engine: 1.6L I4 HO }
          - Luxury (1983-1988)
          - { name: Sport (1986-1987), engine: 1.9L I4 HO }
          - { name: Turbo (1984-1985), engine: 1.6L I4 Turbo }
  - model: Fairmont
    class: car
    generations:
      - years: 1981-1983
        drive: RWD
        engine: [2.3L I4, 3.3L I6, 4.2L V8 (1981)]
        series:
          - { name: S (1981), body: 2D Sedan, engine: [2.3L I4, 3.3L I6] }
          - { name: S (1983), body: [2D Sedan, 4D Sedan] }
          - { name: Base (1981), body: [2D Sedan, 4D Sedan, 4D Wagon] }
          - { name: Futura, body: [2D Sedan (1982-1983), 2D Coupe, 4D Sedan, 4D Wagon (1981)] }
  - model: Festiva
    class: car
    generations:
      - years: 1988-1993
        body: 2D Hatchback
        drive: FWD
        engine: 1.3L I4
        series: [L, L Plus (1988-1990), GL (1991-1993), LX (1988-1990)]
  - model: Fiesta
    class: car
    generations:
      - years: 2011-2019
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: S, body: [4D Sedan, 4D Hatchback (2012-2018)] }
          - { name: SE, engine: [1.6L I4, 1.0L I3 Turbo (2014-2017)] }
          - { name: SEL (2011-2012), body: 4D Sedan }
          - { name: SES (2011-2012), body: 4D Hatchback }
          - { name: ST-Line (2019), body: 4D Hatchback }
          - Titanium (2013-2018)
          - { name: ST (2014-2019), body: 4D Hatchback, engine: 1.6L I4 Turbo }
  - model: Five Hundred
    class: car
    generations:
      - years: 2005-2007
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.0L V6
        series: [SE (2005-2006), SEL, Limited]
  - model: Focus
    class: car
    generations:
      - years: 2000-2004
        body: 4D Sedan
        drive: FWD
        engine: [2.0L I4, 2.3L I4 (2003-2004)]
        series:
          - { name: ZX3, body: 2D Hatchback }
          - LX
          - { name: SE, body: [4D Sedan, 4D Wagon] }
          - { name: SE Comfort (2002-2004), body: [4D Sedan, 4D Wagon] }
          - { name: ZX3 Kona (2000), body: 2D Hatchback }
          - { name: ZX3 S2 (2001), body: 2D Hatchback }
          - { name: ZX5 (2002-2004), body: 4D Hatchback }
          - ZTS
          - { name: ZTW (2002-2004), body: 4D Wagon }
          - { name: SVT (2002-2004), body: [2D Hatchback, 4D Hatchback (2003-2004)], engine: 2.0L I4 }
      - years: 2005-2007
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: ZX3 S, body: 2D Hatchback }
          - ZX4 S
          - { name: ZX5 S, body: 4D Hatchback }
          - { name: ZX3 SE, body: 2D Hatchback }
          - ZX4 SE
          - { name: ZX5 SE, body: 4D Hatchback }
          - { name: ZX3 SES, body: 2D Hatchback }
          - ZX4 SES
          - { name: ZX5 SES, body: 4D Hatchback }
          - { name: ZXW SE, body: 4D Wagon }
          - { name: ZXW SES, body: 4D Wagon }
          - { name: ZX4 ST, engine: 2.3L I4 }
      - years: 2008-2011
        body: [4D Sedan, 2D Coupe (2008-2010)]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: S, body: [4D Sedan, 2D Coupe (2008)] }
          - SE
          - SES
          - { name: SEL (2009-2011), body: 4D Sedan }
      - years: 2012-2018
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: S, body: 4D Sedan }
          - SE
          - { name: SE (2015-2018), body: [4D Sedan, 4D Hatchback (2015-2016)], engine: 1.0L I3 Turbo }
          - SEL (2012)
          - SEL (2017-2018)
          - Titanium
          - { name: Electric, body: 4D Hatchback, engine: Electric }
          - { name: ST (2013-2018), body: 4D Hatchback, engine: 2.0L I4 Turbo }
          - { name: RS (2016-2018), body: 4D Hatchback, drive: AWD, engine: 2.3L I4 Turbo }
  - model: Fusion
    class: car
    generations:
      - years: 2006-2012
        body: 4D Sedan
        drive: FWD
        engine: [2.3L I4 (2006-2009), 2.5L I4 (2010-2012), 3.0L V6]
        series:
          - { name: S, engine: [2.3L I4 (2006-2009), 2.5L I4 (2010-2012)] }
          - SE
          - { name: SE (2007-2009), drive: AWD, engine: 3.0L V6 }
          - SEL
          - { name: SEL (2007-2012), drive: AWD, engine: 3.0L V6 }
          - { name: Sport (2010-2012), drive: [FWD, AWD], engine: 3.5L V6 }
          - { name: Hybrid (2010-2012), engine: 2.5L I4 Hybrid }
      - years: 2013-2020
        body: 4D Sedan
        drive: FWD
        series:
          - { name: S, engine: [2.5L I4, 2.0L I4 Hybrid (2014-2018)] }
          - { name: Police Responder (2019-2020), engine: 2.0L I4 Hybrid }
          - { name: SE, engine: [2.5L I4 (2013-2018), 1.5L I4 Turbo (2014-2020), 1.6L I4 Turbo (2013-2014), 2.0L I4 Turbo (2013-2018), 2.0L I4 Hybrid] }
          - { name: SE (2015-2020), drive: AWD, engine: 2.0L I4 Turbo }
          - { name: SEL (2019-2020), engine: [1.5L I4 Turbo, 2.0L I4 Hybrid] }
          - { name: SEL (2019-2020), drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Titanium, engine: [2.0L I4 Turbo, 2.0L I4 Hybrid] }
          - { name: Titanium, drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Energi SE Luxury (2013-2018), engine: 2.0L I4 Plug-in Hybrid }
          - { name: Energi Titanium, engine: 2.0L I4 Plug-in Hybrid }
          - { name: Platinum (2017-2018), engine: [2.0L I4 Turbo, 2.0L I4 Hybrid] }
          - { name: Platinum (2017-2018), drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Energi Platinum (2017-2018), engine: 2.0L I4 Plug-in Hybrid }
          - { name: Sport (2017-2019), drive: AWD, engine: 2.7L V6 Turbo }
  - model: Granada
    class: car
    generations:
      - years: 1981-1982
        body: [2D Sedan, 4D Sedan]
        drive: RWD
        engine: [2.3L I4, 3.3L I6, 3.8L V6 (1982), 4.2L V8 (1981)]
        series:
          - L
          - { name: L (1982), body: 4D Wagon, engine: [3.3L I6, 3.8L V6] }
          - GL
          - { name: GL (1982), body: 4D Wagon, engine: [3.3L I6, 3.8L V6] }
          - GLX
  - model: GT
    class: car
    generations:
      - years: 2005-2006
        body: 2D Coupe
        drive: RWD
        engine: 5.4L V8 Supercharged
        series: [Base, Heritage Edition (2006)]
      - years: 2017-2022
        body: 2D Coupe
        drive: RWD
        engine: 3.5L V6 Turbo
        series: [Base, Competition Series (2017-2018), Heritage Edition, Carbon Series (2019-2022), Studio Collection (2021-2022), Liquid Carbon (2020-2022), LM Edition (2022)]
  - model: LTD
    class: car
    generations:
      - years: 1981-1982
        body: [2D Sedan, 4D Sedan]
        drive: RWD
        engine: [4.2L V8, 5.0L V8, 5.8L V8 (1981)]
        series:
          - { name: S, body: 4D Sedan, engine: [4.2L V8, 5.0L V8, 5.8L V8] }
          - { name: S, body: 4D Wagon, engine: [5.0L V8, 5.8L V8 (1981)] }
          - Base
          - { name: Base, body: 4D Wagon, engine: [5.0L V8, 5.8L V8 (1981)] }
          - Crown Victoria
          - { name: Country Squire, body: 4D Wagon, engine: [5.0L V8, 5.8L V8 (1981)] }
      - years: 1983-1986
        body: 4D Sedan
        drive: RWD
        engine: [2.3L I4, 3.3L I6 (1983), 3.8L V6]
        series:
          - Base
          - { name: Base, body: 4D Wagon, engine: [3.3L I6 (1983), 3.8L V6] }
          - Brougham
          - { name: Squire, body: 4D Wagon, engine: [3.3L I6 (1983), 3.8L V6] }
          - { name: LX (1984-1985), engine: 5.0L V8 }
  - model: LTD Crown Victoria
    class: car
    generations:
      - years: 1983-1991
        body: [2D Sedan (1983-1987), 4D Sedan, 4D Wagon]
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: S, body: 4D Sedan, engine: [5.0L V8, 5.8L V8] }
          - { name: S (1983-1987), body: 4D Wagon }
          - Base
          - LX (1986-1991)
          - { name: Country Squire, body: 4D Wagon }
          - { name: Country Squire LX (1986-1991), body: 4D Wagon }
  - model: Mustang
    class: car
    generations:
      - years: 1981-1986
        body: [2D Coupe, 2D Hatchback]
        drive: RWD
        engine: [2.3L I4, 3.3L I6 (1981-1982), 3.8L V6 (1983-1986), 4.2L V8 (1981-1982), 5.0L V8 (1982-1986)]
        series:
          - Base (1981)
          - L (1982-1984)
          - GL (1982-1983)
          - LX (1984-1986)
          - { name: LX (1984-1986), body: 2D Convertible, engine: [3.8L V6, 5.0L V8] }
          - Ghia (1981)
          - GLX (1982-1983)
          - { name: GLX (1983), body: 2D Convertible, engine: [3.8L V6, 5.0L V8] }
          - { name: Cobra (1981), body: 2D Hatchback, engine: 4.2L V8 }
          - { name: GT (1982-1986), body: [2D Hatchback, 2D Convertible (1983-1986)], engine: [4.2L V8 (1982), 5.0L V8] }
          - { name: Turbo GT (1983-1984), body: [2D Hatchback, 2D Convertible (1984)], engine: 2.3L I4 Turbo }
          - { name: GT350 20th Anniversary (1984), body: [2D Hatchback, 2D Convertible], engine: [2.3L I4 Turbo, 5.0L V8] }
          - { name: SVO (1984-1986), body: 2D Hatchback, engine: 2.3L I4 Turbo }
      - years: 1987-1993
        body: [2D Coupe, 2D Hatchback, 2D Convertible]
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: LX, engine: [2.3L I4, 5.0L V8 (1987-1988)] }
          - LX 5.0 (1989-1993)
          - { name: GT, body: [2D Hatchback, 2D Convertible] }
          - { name: SVT Cobra (1993), body: 2D Hatchback }
          - { name: SVT Cobra R (1993), body: 2D Hatchback }
      - years: 1994-2004
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: [5.0L V8 (1994-1995), 4.6L V8 (1996-2004)]
        series:
          - { name: Base, body: [2D Coupe, 2D Convertible (1994-2000)], engine: [3.8L V6, 3.9L V6 (2004)] }
          - { name: Deluxe (2001-2004), engine: [3.8L V6, 3.9L V6 (2004)] }
          - { name: Premium (2001-2004), engine: [3.8L V6, 3.9L V6 (2004)] }
          - { name: GTS (1995), body: 2D Coupe }
          - GT (1994-2000)
          - GT Deluxe (2001-2004)
          - GT Premium (2001-2004)
          - { name: GT Bullitt (2001), body: 2D Coupe }
          - { name: Mach 1 (2003-2004), body: 2D Coupe }
          - SVT Cobra (1994-1999)
          - SVT Cobra (2001)
          - { name: SVT Cobra (2003-2004), engine: 4.6L V8 Supercharged }
          - { name: SVT Cobra 10th Anniversary (2003), engine: 4.6L V8 Supercharged }
          - { name: SVT Cobra R (1995), body: 2D Coupe, engine: 5.8L V8 }
          - { name: SVT Cobra R (2000), body: 2D Coupe, engine: 5.4L V8 }
      - years: 2005-2014
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: [4.6L V8 (2005-2010), 5.0L V8 (2011-2014)]
        series:
          - { name: V6 Standard (2006), engine: 4.0L V6 }
          - { name: V6 Deluxe (2005-2009), engine: 4.0L V6 }
          - { name: V6 (2010-2014), engine: [4.0L V6 (2010), 3.7L V6 (2011-2014)] }
          - { name: V6 Premium, engine: [4.0L V6 (2005-2010), 3.7L V6 (2011-2014)] }
          - GT Deluxe (2005-2009)
          - GT (2010-2014)
          - GT Premium
          - { name: GT Bullitt (2008-2009), body: 2D Coupe }
          - { name: Shelby GT (2007-2008), body: [2D Coupe, 2D Convertible (2008)] }
          - { name: Shelby GT-H (2006-2007), body: [2D Coupe (2006), 2D Convertible (2007)] }
          - { name: Boss 302 (2012-2013), body: 2D Coupe }
          - { name: Boss 302 Laguna Seca (2012-2013), body: 2D Coupe }
          - { name: Shelby GT500 (2007-2014), engine: [5.4L V8 Supercharged (2007-2012), 5.8L V8 Supercharged (2013-2014)] }
          - { name: Shelby GT500KR (2008-2009), body: 2D Coupe, engine: 5.4L V8 Supercharged }
      - years: 2015-2023
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: V6 (2015-2017), engine: 3.7L V6 }
          - { name: EcoBoost, engine: [2.3L I4 Turbo, 2.3L I4 HO Turbo (2020-2023)], body: [2D Coupe, 2D Convertible (2018-2023)] }
          - { name: EcoBoost Premium, engine: [2.3L I4 Turbo, 2.3L I4 HO Turbo (2020-2023)] }
          - { name: GT, body: 2D Coupe }
          - GT Premium
          - { name: GT 50 Years Limited Edition (2015), body: 2D Coupe }
          - { name: Bullitt (2019-2020), body: 2D Coupe }
          - { name: Mach 1 (2021-2023), body: 2D Coupe }
          - { name: Mach 1 Premium (2021-2023), body: 2D Coupe }
          - { name: Shelby GT350 (2015-2020), body: 2D Coupe, engine: 5.2L V8 }
          - { name: Shelby GT350R (2015-2020), body: 2D Coupe, engine: 5.2L V8 }
          - { name: Shelby GT500 (2020-2022), body: 2D Coupe, engine: 5.2L V8 Supercharged }
      - years: 2024-2027
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: EcoBoost, engine: 2.3L I4 Turbo }
          - { name: EcoBoost Premium, engine: 2.3L I4 Turbo }
          - { name: GT, body: 2D Coupe }
          - GT Premium
          - GT 60th Anniversary (2025)
          - { name: Dark Horse, body: 2D Coupe }
          - { name: Dark Horse Premium, body: 2D Coupe }
          - { name: Dark Horse SC (2026-2027), body: 2D Coupe, engine: 5.2L V8 Supercharged }
          - { name: GTD (2025-2026), body: 2D Coupe, engine: 5.2L V8 Supercharged }
  - model: Probe
    class: car
    generations:
      - years: 1989-1992
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: GL, engine: 2.2L I4 }
          - { name: LX, engine: [2.2L I4 (1989), 3.0L V6 (1990-1992)] }
          - { name: GT, engine: 2.2L I4 Turbo }
      - years: 1993-1997
        body: 2D Hatchback
        drive: FWD
        engine: 2.0L I4
        series:
          - Base
          - SE (1994-1996)
          - { name: GT, engine: 2.5L V6 }
  - model: Taurus
    class: car
    generations:
      - years: 1986-1995
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: [3.0L V6, 3.8L V6 (1988-1995)]
        series:
          - { name: L (1986-1991), body: 4D Sedan, engine: 2.5L I4 }
          - { name: L (1986-1992), engine: 3.0L V6 }
          - { name: MT5 (1986-1988), body: [4D Sedan, 4D Wagon (1986-1987)], engine: 2.5L I4 }
          - { name: GL (1986-1991), body: 4D Sedan, engine: 2.5L I4 }
          - GL
          - { name: SE (1995), body: 4D Sedan }
          - { name: LX, body: 4D Sedan }
          - { name: LX, body: 4D Wagon, engine: [3.0L V6 (1986-1988), 3.8L V6 (1988-1995)] }
          - { name: SHO (1989-1995), body: 4D Sedan, engine: [3.0L V6, 3.2L V6 (1993-1995)] }
      - years: 1996-2007
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
        series:
          - G (1996-1997)
          - { name: GL (1996-1997), body: [4D Sedan, 4D Wagon] }
          - { name: LX (1996-2004), body: [4D Sedan, 4D Wagon (1996-1997)] }
          - { name: SE (1998-2007), body: [4D Sedan, 4D Wagon (1998-2005)] }
          - { name: SES (2000-2004), body: [4D Sedan, 4D Wagon (2000-2001)] }
          - SES Deluxe (2002-2003)
          - { name: SEL (2000-2007), body: [4D Sedan, 4D Wagon (2002-2005)] }
          - SEL Premium (2002-2003)
          - { name: SHO (1996-1999), engine: 3.4L V8 }
      - years: 2008-2019
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: Police Interceptor (2013-2019), drive: FWD, engine: [3.5L V6, 2.0L I4 Turbo (2014-2017)] }
          - { name: Police Interceptor (2013-2019), drive: AWD, engine: [3.5L V6 (2013), 3.7L V6, 3.5L V6 Turbo] }
          - { name: SE (2009-2019), drive: FWD, engine: [3.5L V6, 2.0L I4 Turbo (2013-2017)] }
          - SEL
          - { name: SEL (2013-2017), drive: FWD, engine: 2.0L I4 Turbo }
          - Limited
          - { name: Limited (2013-2017), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: SHO (2010-2019), drive: AWD, engine: 3.5L V6 Turbo }
  - model: Tempo
    class: car
    generations:
      - years: 1984-1994
        body: [2D Sedan, 4D Sedan]
        drive: FWD
        engine: [2.3L I4, 2.0L I4 Diesel (1984-1986), 3.0L V6 (1992-1994)]
        series:
          - L (1984-1985)
          - L (1991)
          - GL
          - { name: Sport GL (1985-1987), engine: 2.3L I4 }
          - GLX (1984-1985)
          - { name: GLS (1988-1992), engine: [2.3L I4 (1988-1991), 3.0L V6 (1992)] }
          - { name: LX (1986-1994), body: [2D Sedan (1986-1987), 4D Sedan] }
          # All Wheel Drive was a series of its own, with no other trim name.
          - { name: All Wheel Drive (1987-1991), body: [2D Sedan (1987), 4D Sedan], drive: AWD }
  - model: Th!nk City
    class: car
    generations:
      - { years: 2001-2002, body: 2D Hatchback, drive: FWD, engine: Electric }
  - model: Thunderbird
    class: car
    generations:
      - years: 1981-1982
        body: 2D Coupe
        drive: RWD
        engine: [3.3L I6, 3.8L V6 (1982), 4.2L V8, 5.0L V8 (1981)]
        series:
          - Base
          - Town Landau
          - { name: Heritage, engine: [3.8L V6 (1982), 4.2L V8, 5.0L V8 (1981)] }
      - years: 1983-1988
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 5.0L V8]
        series:
          - Base
          - Elan (1984-1986)
          - { name: Sport (1987-1988), engine: 5.0L V8 }
          - LX (1987-1988)
          - Heritage (1983)
          - Fila (1984-1985)
          - { name: 30th Anniversary (1985), engine: 5.0L V8 }
          - { name: Turbo Coupe, engine: 2.3L I4 Turbo }
      - years: 1989-1997
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 5.0L V8 (1991-1993), 4.6L V8 (1994-1997)]
        series:
          - Base (1989-1992)
          - { name: Sport (1992), engine: 5.0L V8 }
          - LX
          - { name: Super Coupe (1989-1995), engine: 3.8L V6 Supercharged }
      - years: 2002-2005
        body: 2D Convertible
        drive: RWD
        engine: 3.9L V8
        series: [Deluxe, Premium, Neiman Marcus Edition (2002), 007 Edition (2003), Pacific Coast Roadster (2004), 50th Anniversary (2005)]
