make: Toyota
models:
  - model: 86
    class: car
    generations:
      - years: 2017-2020
        body: 2D Coupe
        drive: RWD
        engine: 2.0L H4
        series: [Base, GT (2018-2020), 860 Special Edition (2017), Hakone Edition (2020), TRD Special Edition (2019)]
  - model: Avalon
    class: car
    generations:
      - { years: 1995-2004, body: 4D Sedan, drive: FWD, engine: 3.0L V6, series: [XL, XLS] }
      - years: 2005-2012
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series: [XL (2005-2010), Base (2011-2012), Touring (2005-2008), XLS (2005-2010), Limited]
      - years: 2013-2018
        body: 4D Sedan
        drive: FWD
        engine: [3.5L V6, 2.5L I4 Hybrid]
        series:
          - { name: XLE, engine: 3.5L V6 }
          - XLE Plus (2016-2018)
          - XLE Premium
          - XLE Touring (2013-2015)
          - { name: XLE Touring Sport Edition (2015), engine: 3.5L V6 }
          - { name: Touring (2016-2018), engine: 3.5L V6 }
          - Limited
      - years: 2019-2022
        body: 4D Sedan
        drive: FWD
        engine: [3.5L V6, 2.5L I4 Hybrid]
        series:
          - XLE
          - { name: XLE (2021), drive: AWD, engine: 2.5L I4 }
          - { name: XSE (2019-2021), engine: [3.5L V6 (2019-2020), 2.5L I4 Hybrid] }
          - { name: XSE Nightshade (2021-2022), engine: [3.5L V6 (2021), 2.5L I4 Hybrid (2022)] }
          - Limited
          - { name: Limited (2021), drive: AWD, engine: 2.5L I4 }
          - { name: TRD (2020-2021), engine: 3.5L V6 }
          - { name: Touring, engine: 3.5L V6 }
  - model: Camry
    class: car
    generations:
      - years: 1983-1986
        body: [4D Sedan, 4D Liftback]
        drive: FWD
        engine: 2.0L I4
        series:
          - Deluxe
          - { name: Deluxe (1984-1986), body: 4D Sedan, engine: [1.8L I4 Turbo Diesel (1984-1985), 2.0L I4 Turbo Diesel (1986)] }
          - LE
      - years: 1987-1991
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - Base
          - { name: Deluxe, body: [4D Sedan, 4D Wagon] }
          - { name: Deluxe (1988-1991), body: [4D Sedan, 4D Wagon (1988-1990)], engine: 2.5L V6 }
          - { name: Deluxe (1988-1991), drive: AWD }
          - { name: LE, body: [4D Sedan, 4D Wagon (1987-1989)] }
          - { name: LE (1988-1991), body: [4D Sedan, 4D Wagon], engine: 2.5L V6 }
          - { name: LE (1988-1991), drive: AWD }
      - years: 1992-1996
        body: 4D Sedan
        drive: FWD
        engine: [2.2L I4, 3.0L V6]
        series:
          - { name: DX, engine: [2.2L I4, 3.0L V6 (1992-1993)] }
          - { name: DX (1994-1996), body: 2D Coupe, engine: 2.2L I4 }
          - { name: LE, body: [4D Sedan, 4D Wagon, 2D Coupe (1994-1996)] }
          - { name: SE, body: [4D Sedan, 2D Coupe (1994-1996)], engine: 3.0L V6 }
          - XLE
      - years: 1997-2001
        body: 4D Sedan
        drive: FWD
        engine: [2.2L I4, 3.0L V6]
        series:
          - { name: CE, engine: [2.2L I4, 3.0L V6 (1997-1998)] }
          - { name: LE, engine: [2.2L I4, 3.0L V6, 2.2L I4 CNG (1999-2001)] }
          - XLE
      - years: 2002-2006
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 3.0L V6]
        series:
          - { name: Standard (2005-2006), engine: 2.4L I4 }
          - LE
          - { name: SE, engine: [2.4L I4, 3.0L V6 (2002-2003), 3.3L V6 (2004-2006)] }
          - XLE
      - years: 2007-2011
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4 (2007-2009), 2.5L I4 (2010-2011), 3.5L V6]
        series:
          - { name: CE (2007), engine: 2.4L I4 }
          - { name: Base (2008-2011), engine: [2.4L I4 (2008-2009), 2.5L I4 (2010-2011)] }
          - LE
          - SE
          - { name: Hybrid, engine: 2.4L I4 Hybrid }
          - XLE
      - years: 2012-2017
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - L (2012-2014)
          - { name: LE, engine: [2.5L I4, 2.5L I4 Hybrid] }
          - { name: SE, engine: [2.5L I4, 3.5L V6 (2012-2014), 2.5L I4 Hybrid (2015-2017)] }
          - SE Sport Limited Edition (2012)
          - SE Sport (2014)
          - { name: SE Limited Edition (2014), engine: 2.5L I4 Hybrid }
          - Special Edition (2016)
          - { name: XSE (2015-2017), engine: [2.5L I4, 3.5L V6] }
          - { name: XLE, engine: [2.5L I4, 3.5L V6, 2.5L I4 Hybrid] }
      - years: 2018-2024
        body: 4D Sedan
        drive: [FWD, AWD (2020-2024)]
        engine: 2.5L I4
        series:
          - { name: L (2018-2020), drive: FWD }
          - LE
          - { name: LE, drive: FWD, engine: 2.5L I4 Hybrid }
          - SE
          - { name: SE, drive: FWD, engine: 2.5L I4 Hybrid }
          - SE Nightshade (2019-2024)
          - { name: SE Nightshade (2022-2024), drive: FWD, engine: 2.5L I4 Hybrid }
          - XLE
          - { name: XLE, drive: FWD, engine: [3.5L V6, 2.5L I4 Hybrid] }
          - XSE
          - { name: XSE, drive: FWD, engine: [3.5L V6, 2.5L I4 Hybrid (2021-2024)] }
          - { name: TRD (2020-2024), drive: FWD, engine: 3.5L V6 }
      - years: 2025-2027
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.5L I4 Hybrid
        series: [LE, SE, Nightshade (2026-2027), XLE, XSE]
  - model: Camry Solara
    class: car
    generations:
      - years: 1999-2003
        body: [2D Coupe, 2D Convertible (2000-2003)]
        drive: FWD
        engine: 3.0L V6
        series:
          - { name: SE, engine: [2.2L I4 (1999-2001), 2.4L I4 (2002-2003), 3.0L V6] }
          - SLE
      - years: 2004-2008
        body: 2D Coupe
        drive: FWD
        engine: [2.4L I4, 3.3L V6]
        series:
          - SE
          - { name: SE, body: 2D Convertible, engine: 3.3L V6 }
          - SE Sport (2004-2006)
          - Sport (2007-2008)
          - { name: Sport (2007-2008), body: 2D Convertible, engine: 3.3L V6 }
          - SLE
          - { name: SLE, body: 2D Convertible, engine: 3.3L V6 }
  - model: Celica
    class: car
    generations:
      - years: 1981-1985
        body: [2D Coupe, 2D Liftback]
        drive: RWD
        engine: 2.4L I4
        series:
          - { name: ST, body: 2D Coupe }
          - GT
          - { name: GT-S (1983-1985), body: [2D Coupe, 2D Liftback, 2D Convertible (1984-1985)] }
      - years: 1986-1989
        body: [2D Coupe, 2D Liftback]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: ST, body: 2D Coupe }
          - { name: GT, body: [2D Coupe, 2D Liftback, 2D Convertible (1987-1989)] }
          - GT-S
          - { name: All-Trac Turbo (1988-1989), body: 2D Liftback, drive: AWD, engine: 2.0L I4 Turbo }
      - years: 1990-1993
        body: 2D Liftback
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: ST, body: 2D Coupe, engine: 1.6L I4 }
          - { name: GT, body: [2D Coupe, 2D Liftback, 2D Convertible (1991-1993)] }
          - GT-S
          - { name: All-Trac Turbo, drive: AWD, engine: 2.0L I4 Turbo }
      - years: 1994-1999
        drive: FWD
        series:
          - { name: ST (1994-1997), body: [2D Coupe, 2D Liftback], engine: 1.8L I4 }
          - { name: ST 25th Anniversary (1996), body: 2D Liftback, engine: 1.8L I4 }
          - { name: ST Limited Edition (1997), body: 2D Liftback, engine: 1.8L I4 }
          - { name: GT, body: [2D Coupe (1994-1996), 2D Coupe (1998), 2D Liftback, 2D Convertible (1995-1999)], engine: 2.2L I4 }
          - { name: GT 25th Anniversary (1996), body: 2D Convertible, engine: 2.2L I4 }
          - { name: GT Limited Edition (1997), body: 2D Convertible, engine: 2.2L I4 }
      - { years: 2000-2005, body: 2D Liftback, drive: FWD, engine: 1.8L I4, series: [GT, GT-S] }
  - model: Celica Supra
    class: car
    generations:
      - { years: 1981-1986, body: 2D Liftback, drive: RWD, engine: 2.8L I6, series: [L-Type (1982-1985), Base] }
  - model: Corolla
    class: car
    generations:
      - years: 1981-1983
        drive: RWD
        engine: [1.8L I4 (1981-1982), 1.6L I4 (1983)]
        series:
          - { name: Base, body: 2D Sedan }
          - { name: Deluxe, body: [2D Sedan, 4D Sedan, 4D Wagon, 2D Coupe, 2D Liftback] }
          - { name: SR5, body: [2D Coupe, 2D Liftback] }
      - years: 1984-1987
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: FX (1987), body: 2D Hatchback }
          - { name: Deluxe, body: [4D Sedan, 4D Liftback], engine: [1.6L I4, 1.8L I4 Diesel (1984-1985)] }
          - { name: LE, body: [4D Sedan, 4D Liftback (1984-1985)] }
          - LE Limited (1985-1986)
          - { name: FX16 (1987), body: 2D Hatchback }
          - { name: SR5, body: [2D Coupe, 2D Liftback (1984-1986)], drive: RWD }
          - { name: FX16 GT-S (1987), body: 2D Hatchback }
          - { name: GT-S (1985-1987), body: [2D Coupe, 2D Liftback (1985-1986)], drive: RWD }
      - years: 1988-1992
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: FX (1988), body: 2D Hatchback }
          - Base (1990-1992)
          - { name: Deluxe, body: [4D Sedan, 4D Wagon] }
          - { name: Deluxe, body: [4D Sedan (1989-1990), 4D Wagon], drive: AWD }
          - { name: FX16 (1988), body: 2D Hatchback }
          - LE
          - { name: SR5 (1988-1991), body: 2D Coupe }
          - { name: SR5 (1988-1990), body: 4D Wagon, drive: AWD }
          - { name: FX16 GT-S (1988), body: 2D Hatchback }
          - { name: GT-S (1988-1991), body: 2D Coupe }
      - years: 1993-1997
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base, engine: 1.6L I4 }
          - { name: CE (1997), engine: 1.6L I4 }
          - { name: DX, body: [4D Sedan, 4D Wagon (1993-1996)] }
          - LE (1993-1995)
      - { years: 1998-2002, body: 4D Sedan, drive: FWD, engine: 1.8L I4, series: [VE (1998-2000), CE, S (2001-2002), LE] }
      - { years: 2003-2008, body: 4D Sedan, drive: FWD, engine: 1.8L I4, series: [CE, S, LE, XRS (2005-2006)] }
      - years: 2009-2013
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - Base (2009-2011)
          - L (2012-2013)
          - LE
          - S
          - XLE (2009-2010)
          - LE Special Edition (2013)
          - S Special Edition (2013)
          - { name: XRS (2009-2010), engine: 2.4L I4 }
      - years: 2014-2016
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series: [L, LE, LE Plus, LE Eco, S, LE Eco Plus, S Plus, LE Premium, LE Eco Premium, Special Edition (2016), S Premium]
      - years: 2017-2019
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series: [L, LE, LE Eco, SE, XLE, 50th Anniversary Special Edition (2017), XSE]
      - years: 2019-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: L (2020-2022), engine: 1.8L I4 }
          - { name: LE (2020-2027), engine: [1.8L I4 (2020-2022), 2.0L I4 (2023-2027)] }
          - { name: LE (2020-2027), drive: [FWD, AWD (2023-2027)], engine: 1.8L I4 Hybrid }
          - { name: SE, body: [4D Sedan (2020-2027), 4D Hatchback] }
          - { name: SE (2023-2027), drive: [FWD, AWD], engine: 1.8L I4 Hybrid }
          - { name: SE Nightshade (2020-2022), body: [4D Sedan, 4D Hatchback] }
          - { name: Nightshade (2024-2025), body: [4D Sedan (2024), 4D Hatchback] }
          - { name: Nightshade (2024), drive: [FWD, AWD], engine: 1.8L I4 Hybrid }
          - { name: SE Infrared Edition (2023), engine: 1.8L I4 Hybrid }
          - { name: FX (2025-2026), body: [4D Sedan (2025), 4D Hatchback (2026)] }
          - { name: XLE (2020-2027), engine: [1.8L I4 (2020-2022), 1.8L I4 Hybrid (2023-2027)] }
          - SE Apex Edition (2021-2022)
          - { name: XSE, body: [4D Sedan (2020-2027), 4D Hatchback] }
          - XSE Apex Edition (2021-2022)
  - model: Corolla iM
    class: car
    generations:
      - { years: 2017-2018, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 }
  - model: Corona
    class: car
    generations:
      - years: 1981-1982
        drive: RWD
        engine: 2.4L I4
        series:
          - { name: Deluxe, body: [4D Sedan, 4D Wagon] }
          - { name: LE, body: [4D Sedan, 4D Liftback] }
  - model: Cressida
    class: car
    generations:
      - { years: 1981-1988, body: [4D Sedan, 4D Wagon (1981-1987)], drive: RWD, engine: 2.8L I6, series: [Luxury] }
      - { years: 1989-1992, body: 4D Sedan, drive: RWD, engine: 3.0L I6, series: [Luxury] }
  - model: Crown
    class: car
    generations:
      - years: 2023-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.5L I4 Hybrid
        series: [XLE, Limited, Nightshade (2025-2027), { name: Platinum, engine: 2.4L I4 Turbo Hybrid }]
  - model: Echo
    class: car
    generations:
      - { years: 2000-2005, body: [2D Coupe, 4D Sedan], drive: FWD, engine: 1.5L I4 }
  - model: GR Corolla
    class: car
    generations:
      - years: 2023-2027
        body: 4D Hatchback
        drive: AWD
        engine: 1.6L I3 Turbo
        series: [Core (2023-2025), Base (2026-2027), Premium (2024-2025), Circuit Edition (2023-2024), Premium Plus (2025-2027), Morizo Edition (2023)]
  - model: GR Supra
    class: car
    generations:
      - years: 2020-2026
        body: 2D Coupe
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - { name: 2.0 (2021-2024), engine: 2.0L I4 Turbo }
          - 3.0
          - 3.0 Premium
          - Launch Edition (2020)
          - A91 Edition (2021)
          - A91-CF Edition (2022)
          - A91-MT Edition (2023)
          - 45th Anniversary Edition (2024)
          - MkV Final Edition (2026)
  - model: GR86
    class: car
    generations:
      - years: 2022-2027
        body: 2D Coupe
        drive: RWD
        engine: 2.4L H4
        series: [Base, Premium, 10th Anniversary Special Edition (2023), Trueno Edition (2024), Hakone Edition (2025), Yuzu Edition (2026)]
  - model: Matrix
    class: car
    generations:
      - years: 2003-2008
        body: 4D Wagon
        drive: [FWD, AWD (2003-2006)]
        engine: 1.8L I4
        series: [Base, XR, { name: XRS (2003-2006), drive: FWD }]
      - years: 2009-2013
        body: 4D Wagon
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: Base (2009-2011), engine: 1.8L I4 }
          - { name: L (2012-2013), engine: 1.8L I4 }
          - { name: S, drive: [FWD, AWD] }
          - XRS (2009-2010)
  - model: Mirai
    class: car
    generations:
      - { years: 2016-2020, body: 4D Sedan, drive: FWD, engine: Electric Fuel Cell }
      - { years: 2021-2027, body: 4D Sedan, drive: RWD, engine: Electric Fuel Cell, series: [XLE, Limited (2021-2024)] }
  - model: MR2
    class: car
    generations:
      - years: 1985-1989
        body: 2D Coupe
        drive: RWD
        engine: 1.6L I4
        series: [Base, { name: Supercharged (1988-1989), engine: 1.6L I4 Supercharged }]
      - years: 1991-1995
        body: 2D Coupe
        drive: RWD
        engine: 2.2L I4
        series: [Base, { name: Turbo, engine: 2.0L I4 Turbo }]
  - model: MR2 Spyder
    class: car
    generations:
      - { years: 2000-2005, body: 2D Convertible, drive: RWD, engine: 1.8L I4 }
  - model: Paseo
    class: car
    generations:
      - { years: 1992-1997, body: [2D Coupe, 2D Convertible (1997)], drive: FWD, engine: 1.5L I4 }
  - model: Prius
    class: car
    generations:
      - { years: 2001-2003, body: 4D Sedan, drive: FWD, engine: 1.5L I4 Hybrid }
      - { years: 2004-2009, body: 4D Hatchback, drive: FWD, engine: 1.5L I4 Hybrid, series: [Standard (2008-2009), Base, Touring (2007-2009)] }
      - { years: 2010, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 Hybrid, series: [I, II, III, IV, V] }
      - years: 2011-2015
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4 Hybrid
        series: [One, Two, Three, Persona Series (2013), Persona Series (2015), Four, Five]
      - years: 2016-2018
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4 Hybrid
        series: [One (2017-2018), Two, Two Eco, Three, Three Touring, Four, Four Touring]
      - years: 2019-2022
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4 Hybrid
        series:
          - L Eco
          - { name: LE, drive: [FWD, AWD] }
          - { name: XLE, drive: [FWD, AWD] }
          - { name: Nightshade (2022), drive: [FWD, AWD] }
          - 20th Anniversary Edition (2021)
          - Limited
      - years: 2023-2027
        body: 4D Hatchback
        drive: [FWD, AWD]
        engine: 2.0L I4 Hybrid
        series: [LE, XLE, Nightshade (2025-2027), Limited]
  - model: Prius c
    class: car
    generations:
      - { years: 2012-2018, body: 4D Hatchback, drive: FWD, engine: 1.5L I4 Hybrid, series: [One, Two, Persona Series (2016), Three, Four] }
      - { years: 2019, body: 4D Hatchback, drive: FWD, engine: 1.5L I4 Hybrid, series: [L, LE] }
  - model: Prius Plug-in
    class: car
    generations:
      - { years: 2012-2015, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 Plug-in Hybrid, series: [Base, Advanced] }
      - { years: 2025-2027, body: 4D Hatchback, drive: FWD, engine: 2.0L I4 Plug-in Hybrid, series: [SE, XSE, Nightshade (2026-2027), XSE Premium] }
  - model: Prius Prime
    class: car
    generations:
      - { years: 2017-2019, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 Plug-in Hybrid, series: [Plus, Premium, Advanced] }
      - { years: 2020-2022, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 Plug-in Hybrid, series: [LE, XLE, Limited] }
      - { years: 2023-2024, body: 4D Hatchback, drive: FWD, engine: 2.0L I4 Plug-in Hybrid, series: [SE, XSE, XSE Premium] }
  - model: Prius v
    class: car
    generations:
      - { years: 2012-2017, body: 4D Wagon, drive: FWD, engine: 1.8L I4 Hybrid, series: [Two, Three, Four (2015-2017), Five] }
  - model: Starlet
    class: car
    generations:
      - { years: 1981-1984, body: 2D Hatchback, drive: RWD, engine: 1.3L I4 }
  - model: Supra
    class: car
    generations:
      - years: 1986-1998
        body: [2D Liftback, 2D Targa]
        drive: RWD
        engine: 3.0L I6
        series:
          - Base
          - { name: Turbo (1987-1998), body: [2D Liftback (1987-1994), 2D Liftback (1997), 2D Targa], engine: 3.0L I6 Turbo }
  - model: Tercel
    class: car
    generations:
      - years: 1981-1982
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, body: 2D Sedan }
          - { name: Deluxe, body: [2D Sedan, 4D Sedan, 2D Liftback] }
          - { name: SR5, body: 2D Liftback }
      - years: 1983-1986
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, body: 2D Hatchback }
          - { name: Deluxe, body: [2D Hatchback, 4D Hatchback, 4D Wagon (1984-1986)] }
          - { name: Deluxe, body: 4D Wagon, drive: 4WD }
          - { name: SR5 (1983), body: 2D Hatchback }
          - { name: SR5, body: 4D Wagon, drive: 4WD }
      - years: 1987-1990
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: EZ (1988-1990), body: 2D Hatchback }
          - { name: Base, body: [2D Hatchback, 2D Coupe] }
          - { name: Deluxe, body: [2D Hatchback (1987-1989), 4D Hatchback (1987-1989), 2D Coupe, 4D Wagon (1987)] }
          - { name: Deluxe (1987-1988), body: 4D Wagon, drive: 4WD }
          - { name: SR5 (1987-1988), body: 4D Wagon, drive: 4WD }
      - years: 1991-1998
        body: 2D Sedan
        drive: FWD
        engine: 1.5L I4
        series:
          - Base (1991-1996)
          - { name: DX (1991-1996), body: [2D Sedan, 4D Sedan] }
          - { name: CE (1997-1998), body: [2D Sedan, 4D Sedan (1997)] }
          - Limited Edition (1997)
          - { name: LE (1991-1993), body: 4D Sedan }
  - model: Yaris
    class: car
    generations:
      - years: 2007-2011
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, body: [2D Hatchback, 4D Hatchback (2009-2011), 4D Sedan] }
          - { name: S (2007-2009), body: [2D Hatchback (2008-2009), 4D Hatchback (2009), 4D Sedan] }
      - years: 2012-2018
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.5L I4
        series: [L, LE, { name: SE, body: 4D Hatchback }]
      - years: 2019-2020
        body: [4D Sedan, 4D Hatchback (2020)]
        drive: FWD
        engine: 1.5L I4
        series: [{ name: L, body: 4D Sedan }, LE, XLE]
  - model: Yaris iA
    class: car
    generations:
      - { years: 2017-2018, body: 4D Sedan, drive: FWD, engine: 1.5L I4 }
