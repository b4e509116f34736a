make: Subaru
models:
  - model: Ascent
    class: suv
    generations:
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 2.4L H4 Turbo
        series: [Base (2019-2024), Premium, Onyx Edition (2022-2025), Limited, Onyx Edition Limited (2023-2024), Bronze Edition (2025-2027), Touring, Onyx Edition Touring (2025-2027)]
  - model: B9 Tribeca
    class: suv
    generations:
      - { years: 2006-2007, body: 4D SUV, drive: AWD, engine: 3.0L H6, series: [Base, Limited] }
  - model: Baja
    class: truck
    generations:
      - { years: 2003-2006, body: 4D Pickup, drive: AWD, engine: 2.5L H4, series: [Sport, Base (2003), { name: Turbo (2004-2006), engine: 2.5L H4 Turbo }] }
  - model: Brat
    class: truck
    generations:
      - years: 1981-1987
        body: 2D Pickup
        drive: 4WD
        series:
          - { name: DL (1981-1983), engine: 1.8L H4 }
          - { name: GL, engine: [1.8L H4, 1.8L H4 Turbo (1983-1984)] }
  - model: BRZ
    class: car
    generations:
      - years: 2013-2020
        body: 2D Coupe
        drive: RWD
        engine: 2.0L H4
        series: [Premium (2013-2019), Limited, Series.Blue (2015), Series.HyperBlue (2016), Series.Yellow (2017), Series.Gray (2019), tS (2018), tS (2020)]
      - years: 2022-2027
        body: 2D Coupe
        drive: RWD
        engine: 2.4L H4
        series: [Premium (2022-2025), Limited, Series.Purple (2025), tS (2024-2027), Series.Yellow (2026)]
  - model: Crosstrek
    class: suv
    generations:
      - years: 2016-2017
        body: 4D SUV
        drive: AWD
        engine: 2.0L H4
        series: [2.0i, 2.0i Premium, 2.0i Premium Special Edition, 2.0i Limited, { name: Hybrid (2016), engine: 2.0L H4 Hybrid }, { name: Touring (2016), engine: 2.0L H4 Hybrid }]
      - years: 2018-2023
        body: 4D SUV
        drive: AWD
        engine: 2.0L H4
        series:
          - 2.0i (2018-2019)
          - Base (2020-2023)
          - 2.0i Premium (2018-2019)
          - Premium (2020-2023)
          - Special Edition (2023)
          - { name: Sport (2021-2023), engine: 2.5L H4 }
          - 2.0i Limited (2018-2019)
          - { name: Limited (2020-2023), engine: [2.0L H4 (2020), 2.5L H4 (2021-2023)] }
          - { name: Hybrid (2019-2023), engine: 2.0L H4 Plug-in Hybrid }
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: [2.0L H4 (2024-2025), 2.5L H4 (2026-2027)]
        series:
          - Base
          - { name: Premium, engine: [2.0L H4 (2024), 2.5L H4 (2025-2027)] }
          - { name: Sport, engine: [2.5L H4, 2.5L H4 Hybrid (2026-2027)] }
          - { name: Limited, engine: [2.5L H4, 2.5L H4 Hybrid (2026-2027)] }
          - { name: Wilderness, engine: 2.5L H4 }
  # Until 1989 Subaru's main car had no nameplate and was titled by its grade: Standard, DL, GL, GL-10 or RX.
  - model: DL
    class: car
    generations:
      - years: 1981-1984
        series:
          - { name: Base, body: [2D Hatchback, 2D Coupe, 4D Sedan], drive: FWD, engine: [1.6L H4, 1.8L H4 (1983-1984)] }
          - { name: Base, body: 4D Wagon, drive: [FWD, 4WD], engine: 1.8L H4 }
      - years: 1985-1989
        engine: 1.8L H4
        series:
          - { name: Base, body: [4D Sedan, 2D Liftback (1986-1989), 4D Wagon], drive: FWD }
          - { name: Base, body: 4D Wagon, drive: 4WD }
  - model: Forester
    class: suv
    generations:
      - { years: 1998-2002, body: 4D SUV, drive: AWD, engine: 2.5L H4, series: [Base (1998-1999), L, S, S Premium (2001-2002)] }
      - years: 2003-2008
        body: 4D SUV
        drive: AWD
        engine: 2.5L H4
        series:
          - 2.5X
          - Sports 2.5X (2007-2008)
          - 2.5XS (2003-2005)
          - 2.5X Premium (2006-2008)
          - 2.5XS Premium (2003-2005)
          - 2.5XS L.L.Bean Edition (2005)
          - 2.5X L.L.Bean Edition (2006-2008)
          - { name: 2.5XT (2004-2005), engine: 2.5L H4 Turbo }
          - { name: Sports 2.5XT (2007-2008), engine: 2.5L H4 Turbo }
          - { name: 2.5XT Premium (2004-2005), engine: 2.5L H4 Turbo }
          - { name: 2.5XT Limited (2006-2008), engine: 2.5L H4 Turbo }
      - years: 2009-2013
        body: 4D SUV
        drive: AWD
        engine: 2.5L H4
        series:
          - 2.5X
          - 2.5X Special Edition (2010)
          - 2.5X Premium
          - 2.5X L.L.Bean Edition (2009)
          - 2.5X Limited
          - { name: 2.5XT (2009), engine: 2.5L H4 Turbo }
          - { name: 2.5XT Premium (2010-2013), engine: 2.5L H4 Turbo }
          - 2.5X Touring (2011-2013)
          - { name: 2.5XT Limited (2009-2010), engine: 2.5L H4 Turbo }
          - { name: 2.5XT Touring (2011-2013), engine: 2.5L H4 Turbo }
      - years: 2014-2018
        body: 4D SUV
        drive: AWD
        engine: 2.5L H4
        series:
          - 2.5i
          - 2.5i Premium
          - 2.5i Black Edition (2018)
          - 2.5i Limited
          - { name: 2.0XT Premium, engine: 2.0L H4 Turbo }
          - 2.5i Touring
          - { name: 2.0XT Touring, engine: 2.0L H4 Turbo }
      - { years: 2019-2024, body: 4D SUV, drive: AWD, engine: 2.5L H4, series: [Base, Premium, Sport, Limited, Wilderness (2022-2024), Touring] }
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: [2.5L H4, 2.5L H4 Hybrid]
        series: [{ name: Base, engine: 2.5L H4 }, Premium, Sport, Limited, { name: Wilderness, engine: 2.5L H4 }, Touring]
  - model: GL
    class: car
    generations:
      - years: 1981-1984
        engine: 1.8L H4
        series:
          - { name: Base, body: [2D Hatchback, 2D Coupe (1983-1984), 4D Sedan, 4D Wagon], drive: FWD }
          - { name: Base, body: [2D Hatchback, 4D Sedan (1984), 4D Wagon], drive: 4WD }
          - { name: GLF (1981-1982), body: 2D Coupe, drive: FWD }
          - { name: Turbo (1983-1984), body: [2D Coupe (1984), 4D Wagon], drive: 4WD, engine: 1.8L H4 Turbo }
      - years: 1985-1989
        body: [4D Sedan, 2D Liftback (1986-1989), 4D Wagon]
        drive: [FWD, 4WD]
        engine: 1.8L H4
        series:
          - { name: Base, body: 2D Hatchback }
          - Base
          - { name: Turbo, body: [4D Sedan (1985-1987), 4D Wagon], drive: 4WD, engine: 1.8L H4 Turbo }
  - model: GL-10
    class: car
    generations:
      - years: 1985-1989
        body: [4D Sedan, 4D Wagon]
        series:
          - { name: Base (1985-1987), drive: FWD, engine: 1.8L H4 }
          - { name: Turbo, drive: [FWD (1986-1989), 4WD], engine: 1.8L H4 Turbo }
  - model: Impreza
    class: car
    generations:
      - years: 1993-2001
        body: [4D Sedan, 4D Wagon, 2D Coupe (1995-2001)]
        drive: AWD
        engine: 2.2L H4
        series:
          - { name: Base (1993-1995), body: [4D Sedan, 2D Coupe (1995)], drive: [FWD, AWD (1995)], engine: 1.8L H4 }
          - { name: Brighton (1996-1997), body: 2D Coupe, engine: [1.8L H4, 2.2L H4 (1997)] }
          - { name: L (1993-1995), drive: [FWD, AWD], engine: 1.8L H4 }
          - L (1995-2001)
          - { name: Outback (1995-1996), body: 4D Wagon, engine: [1.8L H4 (1995), 2.2L H4] }
          - { name: Outback Sport (1997-2001), body: 4D Wagon }
          - { name: LS (1993-1994), engine: 1.8L H4 }
          - LX (1995-1996)
          - { name: 2.5 RS (1998-2001), body: [2D Coupe, 4D Sedan (2000-2001)], engine: 2.5L H4 }
      # The WRX is a series of the Impreza until 2014 and a model from 2015.
      - years: 2002-2007
        body: [4D Sedan, 4D Wagon]
        drive: AWD
        engine: 2.5L H4
        series:
          - { name: 2.5 TS (2002-2004), body: 4D Wagon }
          - 2.5i (2006-2007)
          - 2.5i Special Edition (2007)
          - { name: Outback Sport, body: 4D Wagon }
          - { name: 2.5 RS (2002-2005), body: [4D Sedan, 4D Wagon (2005)] }
          - { name: Outback Sport Special Edition (2005-2007), body: 4D Wagon }
          - { name: WRX TR (2006-2007), body: 4D Sedan, engine: 2.5L H4 Turbo }
          - { name: WRX, engine: [2.0L H4 Turbo (2002-2005), 2.5L H4 Turbo (2006-2007)] }
          - { name: WRX Limited (2006-2007), engine: 2.5L H4 Turbo }
          - { name: WRX STI (2004-2007), body: 4D Sedan, engine: 2.5L H4 Turbo }
          - { name: WRX STI Limited (2007), body: 4D Sedan, engine: 2.5L H4 Turbo }
      - years: 2008-2011
        body: [4D Sedan, 4D Hatchback]
        drive: AWD
        engine: 2.5L H4 Turbo
        series:
          - { name: 2.5i, engine: 2.5L H4 }
          - { name: 2.5i Premium, engine: 2.5L H4 }
          - { name: Outback Sport, body: 4D Hatchback, engine: 2.5L H4 }
          - WRX
          - 2.5GT (2009-2010)
          - WRX Premium
          - WRX Limited (2010-2011)
          - { name: WRX STI Special Edition (2010), body: 4D Hatchback }
          - { name: WRX STI, body: [4D Sedan (2011), 4D Hatchback] }
          - { name: WRX STI Limited (2011), body: 4D Sedan }
      - years: 2012-2016
        body: [4D Sedan, 4D Hatchback]
        drive: AWD
        engine: 2.0L H4
        series:
          - 2.0i
          - 2.0i Premium
          - { name: 2.0i Sport Premium, body: 4D Hatchback }
          - 2.0i Limited
          - { name: 2.0i Sport Limited, body: 4D Hatchback }
          - { name: WRX (2012-2014), engine: 2.5L H4 Turbo }
          - { name: WRX Premium (2012-2014), engine: 2.5L H4 Turbo }
          - { name: WRX Special Edition (2013), body: 4D Sedan, engine: 2.5L H4 Turbo }
          - { name: WRX Limited (2012-2014), engine: 2.5L H4 Turbo }
          - { name: WRX STI (2012-2014), engine: 2.5L H4 Turbo }
          - { name: WRX STI Special Edition (2013), body: 4D Sedan, engine: 2.5L H4 Turbo }
          - { name: WRX STI Limited (2012-2014), body: 4D Sedan, engine: 2.5L H4 Turbo }
      - { years: 2017-2019, body: [4D Sedan, 4D Hatchback], drive: AWD, engine: 2.0L H4, series: [2.0i, 2.0i Premium, 2.0i Sport, 2.0i Limited] }
      - years: 2020-2023
        body: [4D Sedan, 4D Hatchback]
        drive: AWD
        engine: 2.0L H4
        series: [Base, Premium, Sport, { name: Limited, body: [4D Sedan (2020-2022), 4D Hatchback] }]
      - { years: 2024-2027, body: 4D Hatchback, drive: AWD, engine: 2.0L H4, series: [Base (2024-2025), Sport, { name: RS, engine: 2.5L H4 }] }
  - model: Justy
    class: car
    generations:
      - years: 1987-1994
        body: 2D Hatchback
        drive: FWD
        engine: 1.2L I3
        series:
          - DL (1987-1990)
          - Base (1991-1994)
          - { name: GL, drive: [FWD (1987-1993), 4WD (1988-1993)] }
          - { name: GL (1990-1994), body: 4D Hatchback, drive: 4WD }
          - { name: RS (1988-1989), drive: 4WD }
  - model: Legacy
    class: car
    generations:
      - years: 1990-1994
        body: [4D Sedan, 4D Wagon]
        drive: [FWD, AWD]
        engine: 2.2L H4
        series:
          - { name: Base (1990), drive: FWD }
          - L
          - LS
          - { name: Sport (1991-1994), body: 4D Sedan, drive: AWD, engine: 2.2L H4 Turbo }
          - { name: LSi (1991-1994), body: [4D Sedan, 4D Wagon (1993-1994)], drive: AWD }
          - { name: Touring (1992-1994), body: 4D Wagon, drive: AWD, engine: 2.2L H4 Turbo }
      # The Outback is a series of the Legacy until 1999 and a model from 2000.
      - years: 1995-1999
        body: [4D Sedan, 4D Wagon]
        drive: AWD
        engine: 2.5L H4
        series:
          - { name: Base (1995), body: 4D Sedan, drive: FWD, engine: 2.2L H4 }
          - { name: Brighton, body: 4D Wagon, engine: 2.2L H4 }
          - { name: L, drive: [FWD (1995-1996), AWD], engine: 2.2L H4 }
          - { name: L 30th Anniversary (1999), engine: 2.2L H4 }
          - { name: LS (1995-1996), engine: 2.2L H4 }
          - { name: Outback, body: 4D Wagon, engine: [2.2L H4 (1995-1996), 2.5L H4 (1996-1999)] }
          - GT (1996-1999)
          - { name: GT Limited (1997-1999), body: 4D Sedan }
          - { name: SUS (1998-1999), body: 4D Sedan }
          - { name: Outback Limited (1997-1999), body: 4D Wagon }
          - { name: SUS Limited (1999), body: 4D Sedan }
          - { name: LSi (1995-1997), engine: [2.2L H4 (1995), 2.5L H4 (1996-1997)] }
      - years: 2000-2004
        body: [4D Sedan, 4D Wagon]
        drive: AWD
        engine: 2.5L H4
        series:
          - { name: Brighton (2000), body: 4D Wagon }
          - L
          - L Special Edition (2003)
          - L 35th Anniversary Edition (2004)
          - GT
          - { name: GT Limited (2000-2002), body: 4D Sedan }
      - years: 2005-2009
        body: [4D Sedan, 4D Wagon (2005-2007)]
        drive: AWD
        engine: 2.5L H4
        series:
          - 2.5i
          - 2.5i Special Edition (2006-2009)
          - 2.5i Limited
          - { name: 2.5GT (2005), engine: 2.5L H4 Turbo }
          - { name: 3.0R (2009), engine: 3.0L H6 }
          - { name: 2.5GT Limited, engine: 2.5L H4 Turbo }
          - { name: 3.0R Limited (2008-2009), engine: 3.0L H6 }
          - { name: 2.5GT spec.B (2006-2009), body: 4D Sedan, engine: 2.5L H4 Turbo }
      - years: 2010-2019
        body: 4D Sedan
        drive: AWD
        engine: 2.5L H4
        series:
          - 2.5i
          - 2.5i Premium
          - 2.5i Sport (2013-2014)
          - 2.5i Sport (2017-2019)
          - 2.5i Limited
          - { name: 3.6R (2010-2013), engine: 3.6L H6 }
          - { name: 3.6R Premium (2010-2012), engine: 3.6L H6 }
          - { name: 3.6R Limited, engine: 3.6L H6 }
          - { name: 2.5GT Premium (2010), engine: 2.5L H4 Turbo }
          - { name: 2.5GT Limited (2010-2012), engine: 2.5L H4 Turbo }
      - years: 2020-2025
        body: 4D Sedan
        drive: AWD
        engine: 2.5L H4
        series:
          - Base
          - Premium
          - Sport (2020-2022)
          - Limited
          - { name: Sport (2023-2025), engine: 2.4L H4 Turbo }
          - { name: Limited XT (2020-2022), engine: 2.4L H4 Turbo }
          - { name: Touring XT, engine: 2.4L H4 Turbo }
  - model: Loyale
    class: car
    generations:
      - years: 1990-1994
        drive: [FWD (1990-1993), 4WD]
        series:
          - { name: Base, body: [2D Liftback (1990), 4D Sedan (1990-1993), 4D Wagon], engine: 1.8L H4 }
          - { name: Turbo (1990), body: [4D Sedan, 4D Wagon], engine: 1.8L H4 Turbo }
  - model: Outback
    class: suv
    generations:
      - years: 2000-2004
        class: car
        body: 4D Wagon
        drive: AWD
        engine: 3.0L H6
        series:
          - { name: Base, engine: 2.5L H4 }
          - { name: Limited, body: [4D Wagon, 4D Sedan], engine: 2.5L H4 }
          - { name: H6-3.0 (2002-2004), body: [4D Wagon (2003), 4D Sedan] }
          - H6-3.0 35th Anniversary Edition (2004)
          - L.L.Bean Edition (2001-2004)
          - { name: H6-3.0 VDC (2001-2004), body: [4D Wagon, 4D Sedan (2002-2004)] }
      - years: 2005-2009
        class: car
        body: 4D Wagon
        drive: AWD
        engine: 2.5L H4
        series:
          - Base (2007-2009)
          - 2.5i
          - 2.5i Special Edition (2006)
          - 2.5i Special Edition (2009)
          - { name: 2.5i Limited, body: [4D Wagon, 4D Sedan (2006-2007)] }
          - 2.5i L.L.Bean Edition (2007-2008)
          - 2.5i Limited L.L.Bean Edition (2007-2008)
          - { name: 2.5XT (2005-2006), engine: 2.5L H4 Turbo }
          - { name: 3.0R (2005-2006), body: [4D Sedan (2005), 4D Wagon (2006)], engine: 3.0L H6 }
          - { name: 2.5XT Limited, engine: 2.5L H4 Turbo }
          - { name: 3.0R L.L.Bean Edition (2005-2008), body: [4D Wagon, 4D Sedan (2006-2007)], engine: 3.0L H6 }
          - { name: 3.0R Limited (2009), engine: 3.0L H6 }
          - { name: 3.0R VDC Limited (2005-2006), engine: 3.0L H6 }
      - years: 2010-2019
        body: 4D Wagon
        drive: AWD
        engine: 2.5L H4
        series:
          - 2.5i
          - 2.5i Premium
          - { name: 3.6R (2010-2013), engine: 3.6L H6 }
          - 2.5i Limited
          - { name: 3.6R Premium (2010-2012), engine: 3.6L H6 }
          - { name: 3.6R Limited, engine: 3.6L H6 }
          - 2.5i Touring (2017-2019)
          - { name: 3.6R Touring (2017-2019), engine: 3.6L H6 }
      - years: 2020-2027
        body: [4D Wagon (2020-2025), 4D SUV (2026-2027)]
        drive: AWD
        engine: 2.5L H4
        series:
          - Base (2020-2025)
          - Premium
          - Onyx Edition (2023-2025)
          - Limited
          - { name: Onyx Edition XT (2020-2025), engine: 2.4L H4 Turbo }
          - { name: Wilderness (2022-2027), engine: 2.4L H4 Turbo }
          - Touring
          - { name: Limited XT, engine: 2.4L H4 Turbo }
          - { name: Touring XT, engine: 2.4L H4 Turbo }
  - model: RX
    class: car
    generations:
      - { years: 1985-1989, body: [4D Sedan (1985-1988), 2D Liftback (1987-1989)], drive: 4WD, engine: 1.8L H4 Turbo, series: [Turbo] }
  - model: Solterra
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series: [Premium, Limited, Limited XT (2026-2027), Touring (2023-2025), Touring Onyx Edition (2025), Touring XT (2026-2027)]
  - model: Standard
    class: car
    generations:
      - years: 1981-1987
        body: 2D Hatchback
        series:
          - { name: Base, drive: FWD, engine: 1.6L H4 }
          - { name: Base (1981-1983), drive: 4WD, engine: 1.8L H4 }
  - model: SVX
    class: car
    generations:
      - years: 1992-1997
        body: 2D Coupe
        drive: AWD
        engine: 3.3L H6
        series:
          - { name: L (1994-1997), drive: [FWD (1994-1995), AWD (1995-1997)] }
          - { name: LS (1992-1995), drive: [AWD (1992), FWD (1994-1995)] }
          - LS-L (1992-1993)
          - 25th Anniversary Edition (1993)
          - LSi (1994-1997)
  - model: Trailseeker
    class: suv
    generations:
      - { years: 2026-2027, body: 4D SUV, drive: AWD, engine: Electric, series: [Premium, Limited, Touring] }
  - model: Tribeca
    class: suv
    generations:
      - { years: 2008-2009, body: 4D SUV, drive: AWD, engine: 3.6L H6, series: [Base, Special Edition (2009), Limited] }
      - { years: 2010-2014, body: 4D SUV, drive: AWD, engine: 3.6L H6, series: [3.6R Premium (2010-2012), 3.6R Limited, 3.6R Touring (2010-2012)] }
  - model: Uncharted
    class: suv
    generations:
      - { years: 2026-2027, body: 4D SUV, drive: AWD, engine: Electric, series: [{ name: Premium, drive: FWD }, Sport, GT] }
  - model: WRX
    class: car
    generations:
      - years: 2015-2021
        body: 4D Sedan
        drive: AWD
        engine: 2.5L H4 Turbo
        series:
          - { name: Base, engine: 2.0L H4 Turbo }
          - { name: Premium, engine: 2.0L H4 Turbo }
          - { name: Limited, engine: 2.0L H4 Turbo }
          - { name: Series.Gray (2019), engine: 2.0L H4 Turbo }
          - { name: Series.White (2020), engine: 2.0L H4 Turbo }
          - STI
          - STI Launch Edition (2015)
          - STI Series.HyperBlue (2016)
          - STI Series.Gray (2019)
          - STI Limited
          - STI Series.White (2020)
          - STI Type RA (2018)
          - STI S209 (2019)
      - years: 2022-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.4L H4 Turbo
        series: [Base (2022-2024), Base (2026-2027), Premium, Limited, TR (2024), GT, tS (2025-2027), Series.Yellow (2026)]
  - model: XT
    class: car
    generations:
      - years: 1985-1991
        body: 2D Coupe
        drive: FWD
        engine: 1.8L H4
        series:
          - DL (1985-1988)
          - { name: GL, drive: [FWD, 4WD (1987-1991)] }
          - GL-10 (1985-1986)
          - { name: GL-10 Turbo (1985-1987), drive: [FWD (1986-1987), 4WD], engine: 1.8L H4 Turbo }
  - model: XT6
    class: car
    generations:
      - { years: 1988-1991, body: 2D Coupe, drive: [FWD, AWD], engine: 2.7L H6 }
  - model: XV Crosstrek
    class: suv
    generations:
      - years: 2013-2015
        body: 4D SUV
        drive: AWD
        engine: 2.0L H4
        series:
          - 2.0i (2015)
          - 2.0i Premium
          - 2.0i Premium Special Edition (2015)
          - 2.0i Limited
          - { name: Hybrid (2014-2015), engine: 2.0L H4 Hybrid }
          - { name: Touring (2014-2015), engine: 2.0L H4 Hybrid }
