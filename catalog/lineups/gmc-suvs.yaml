make: GMC
models:
  - model: Acadia
    class: suv
    generations:
      - years: 2007-2016
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - SL (2010-2012)
          - SLE (2010-2012)
          - SLE-1 (2007-2009)
          - SLE-1 (2013-2016)
          - SLE-2 (2013-2016)
          - SLT-1
          - SLT-2
          - Denali (2011-2016)
      - years: 2017-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: SL (2017-2021), drive: FWD, engine: 2.5L I4 }
          - { name: SLE-1 (2017-2019), engine: 2.5L I4 }
          - { name: SLE-2 (2017-2019), engine: [2.5L I4, 3.6L V6] }
          - { name: SLE (2020-2021), drive: FWD, engine: 2.5L I4 }
          - { name: SLE (2020), drive: AWD }
          - { name: SLE (2021-2023), engine: 2.0L I4 Turbo }
          - { name: All Terrain SLE-2 (2017-2019), drive: AWD }
          - { name: SLT-1 (2017-2019), drive: FWD, engine: 2.5L I4 }
          - SLT-1 (2017-2019)
          - { name: All Terrain SLT-1 (2017-2019), drive: AWD }
          - SLT-2 (2017-2019)
          - { name: SLT (2020-2023), engine: [2.0L I4 Turbo, 3.6L V6] }
          - { name: AT4 (2020-2023), drive: AWD }
          - { name: Denali, engine: [2.0L I4 Turbo (2021-2023), 3.6L V6] }
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4 Turbo
        series:
          - Elevation
          - { name: AT4, drive: AWD }
          - Denali
          - Denali Ultimate (2026-2027)
  - model: Acadia Limited
    class: suv
    generations:
      - years: 2017
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
  - model: Envoy
    class: suv
    generations:
      - years: 1998-2000
        body: 4D SUV
        drive: 4WD
        engine: 4.3L V6
      - years: 2002-2009
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.2L I6
        series:
          - SLE
          - SLT
          - { name: Denali (2005-2009), engine: 5.3L V8 }
  - model: Envoy XL
    class: suv
    generations:
      - years: 2002-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.2L I6, 5.3L V8 (2003-2006)]
        series:
          - SLE
          - SLT
          - { name: Denali (2005-2006), engine: 5.3L V8 }
  - model: Envoy XUV
    class: suv
    generations:
      - years: 2004-2005
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.2L I6, 5.3L V8]
        series:
          - SLE
          - SLT
  - model: Hummer EV SUV
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: 4WD
        engine: Electric
        series:
          - 2X
          - 3X
          - Edition 1 (2024)
          - 3X Omega Edition (2024)
          - 3X Carbon Fiber Edition (2026)
  # The full-size Jimmy ended in 1991, and the former S-15 Jimmy took the name in 1992.
  - model: Jimmy
    class: suv
    generations:
      - years: 1981-1991
        body: 2D SUV
        drive: 4WD
        engine: [4.1L I6 (1981-1982), 5.0L V8 (1981-1987), 5.7L V8, 6.2L V8 Diesel (1982-1991)]
        series:
          - Base
          - { name: Base (1981-1982), drive: 2WD, engine: [4.1L I6, 5.0L V8] }
          - High Sierra (1981-1982)
          - { name: High Sierra (1981-1982), drive: 2WD, engine: [4.1L I6, 5.0L V8] }
          - Sierra Classic (1981-1987)
          - { name: Sierra Classic (1981-1982), drive: 2WD, engine: [4.1L I6, 5.0L V8] }
          - SLE (1988-1991)
      - years: 1992-1994
        body: [2D SUV, 4D SUV]
        drive: [2WD, 4WD]
        engine: 4.3L V6
        series:
          - Base
          - SLS
          - SLE
          - SLT
      - years: 1995-2001
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.3L V6
        series:
          - { name: SL (1995-1999), body: [2D SUV, 4D SUV] }
          - { name: SLS, body: [2D SUV, 4D SUV (1995-1997)] }
          - SLE
          - { name: SLE (1995-1997), drive: AWD }
          - { name: SLT, body: [2D SUV (1995), 4D SUV] }
          - { name: SLT (1995-1997), drive: AWD }
          - Diamond Edition (2000-2001)
  - model: S-15 Jimmy
    class: suv
    generations:
      - years: 1983-1991
        body: [2D SUV, 4D SUV (1991)]
        drive: [2WD, 4WD]
        engine: [1.9L I4 (1983), 2.0L I4 (1983-1984), 2.5L I4 (1985-1987), 2.8L V6 (1983-1989), 4.3L V6 (1988-1991)]
        series:
          - Base
          - { name: Base (1988), drive: 2WD, engine: 2.5L I4 }
          - Sierra Classic (1983-1990)
          - { name: Sierra Classic (1988), drive: 2WD, engine: 2.5L I4 }
          - Gypsy (1983-1990)
          - Timberline (1986-1989)
          - SLS (1991)
          - SLE (1991)
  - model: Suburban
    class: suv
    generations:
      - years: 1981-1986
        body: 4D SUV
        series:
          - { name: C1500, drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: C1500 High Sierra, drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: C1500 Sierra Classic, drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: C2500, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - { name: C2500 High Sierra, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - { name: C2500 Sierra Classic, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - { name: K1500, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K1500 High Sierra, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K1500 Sierra Classic, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K2500, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K2500 High Sierra, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K2500 Sierra Classic, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
      - years: 1987-1991
        body: 4D SUV
        series:
          - { name: R1500, drive: 2WD, engine: [5.0L V8 (1987), 5.7L V8, 6.2L V8 Diesel] }
          - { name: R1500 High Sierra (1987), drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel] }
          - { name: R1500 Sierra Classic (1987), drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel] }
          - { name: R1500 SLE (1988-1991), drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: R2500, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: R2500 High Sierra (1987), drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: R2500 Sierra Classic (1987), drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: R2500 SLE (1988-1991), drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: V1500, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V1500 High Sierra (1987), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V1500 Sierra Classic (1987), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V1500 SLE (1988-1991), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V2500, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V2500 High Sierra (1987), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V2500 Sierra Classic (1987), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V2500 SLE (1988-1991), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
      - years: 1992-1999
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.5L V8 Turbo Diesel (1995-1999)]
        series:
          - 1500 SL
          - { name: 2500 SL, engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994-1999), 7.4L V8] }
          - 1500 SLE
          - { name: 2500 SLE, engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994-1999), 7.4L V8] }
          - 1500 SLT (1995-1999)
          - { name: 2500 SLT (1995-1999), engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8] }
  - model: Terrain
    class: suv
    generations:
      - years: 2010-2017
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.4L I4, 3.0L V6 (2010-2012), 3.6L V6 (2013-2017)]
        series:
          - { name: SL (2015-2017), drive: FWD, engine: 2.4L I4 }
          - { name: SLE-1, engine: 2.4L I4 }
          - SLE-2
          - SLT-1 (2010-2015)
          - SLT-2 (2010-2015)
          - SLT (2016-2017)
          - Denali (2013-2017)
      - years: 2018-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I4 Turbo
        series:
          - { name: SL (2018-2021), drive: FWD }
          - { name: SLE, engine: [1.5L I4 Turbo, 1.6L I4 Turbo Diesel (2018-2019), 2.0L I4 Turbo (2018-2019)] }
          - { name: SLT, engine: [1.5L I4 Turbo, 1.6L I4 Turbo Diesel (2018-2019), 2.0L I4 Turbo (2018-2020)] }
          - { name: AT4 (2022-2024), drive: AWD }
          - { name: Denali (2018-2020), engine: 2.0L I4 Turbo }
          - { name: Denali (2022-2024), drive: AWD }
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: 1.5L I4 Turbo
        series:
          - { name: Elevation, drive: [FWD, AWD] }
          - AT4 (2026-2027)
          - Denali (2026-2027)
  - model: Typhoon
    class: suv
    generations:
      - years: 1992-1993
        body: 2D SUV
        drive: AWD
        engine: 4.3L V6 Turbo
  - model: Yukon
    class: suv
    generations:
      - years: 1992-2000
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: SL (1992-1994), body: 2D SUV, drive: 4WD, engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994)] }
          - { name: SL (1995-1997), body: 2D SUV, drive: [2WD (1996-1997), 4WD] }
          - { name: SL (1995-1997), body: 2D SUV, drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - { name: SLE (1992-1994), body: 2D SUV, drive: 4WD, engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994)] }
          - { name: SLE (1995-1997), body: 2D SUV, drive: [2WD (1996-1997), 4WD] }
          - { name: SLE (1995-1997), body: 2D SUV, drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - SLE (1995-1999)
          - { name: GT (1993-1994), body: 2D SUV, drive: 4WD, engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994)] }
          - { name: GT (1995-1997), body: 2D SUV, drive: 4WD }
          - { name: SLT (1995-1997), body: 2D SUV, drive: [2WD (1996-1997), 4WD] }
          - { name: SLT (1995-1997), body: 2D SUV, drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - SLT (1995-1999)
          - { name: Denali (1999-2000), drive: 4WD }
      - years: 2000-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - SLE
          - { name: SLE, drive: [2WD, 4WD (2000-2005)], engine: 4.8L V8 }
          - SLT
          - { name: SLT (2000-2004), engine: 4.8L V8 }
          - { name: Denali (2001-2006), drive: AWD, engine: 6.0L V8 }
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - Fleet (2011-2014)
          - SLE
          - { name: SLE (2007-2009), drive: 2WD, engine: 4.8L V8 }
          - { name: XFE (2009), drive: 2WD }
          - SLT
          - { name: SLT (2008-2009), drive: [2WD, 4WD (2009)], engine: 6.2L V8 }
          - SLT-2
          - { name: Hybrid (2008-2013), engine: 6.0L V8 Hybrid }
          - { name: Denali, drive: [2WD (2008-2014), AWD], engine: 6.2L V8 }
          - { name: Denali (2009-2013), engine: 6.0L V8 Hybrid }
      - years: 2015-2020
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - SLE
          - SLT Standard Edition (2018-2020)
          - SLT
          - { name: SLT Graphite Edition (2019-2020), engine: [5.3L V8, 6.2L V8] }
          - { name: Denali, engine: 6.2L V8 }
      - years: 2021-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.3L V8, 3.0L I6 Turbo Diesel]
        series:
          - SLE (2021-2024)
          - SLT (2021-2024)
          - Elevation (2025-2027)
          - { name: AT4, drive: 4WD, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel (2025-2027)] }
          - { name: Denali, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
          - { name: AT4 Ultimate (2025-2027), drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
          - { name: Denali Ultimate (2023-2027), drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
  - model: Yukon XL
    class: suv
    generations:
      - years: 2000-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - 1500 SLE
          - { name: 2500 SLE, engine: [6.0L V8, 8.1L V8 (2001-2006)] }
          - 1500 SLT
          - { name: 2500 SLT, engine: [6.0L V8, 8.1L V8 (2001-2006)] }
          - { name: Denali (2001-2006), drive: AWD, engine: 6.0L V8 }
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - 1500 Fleet (2011-2014)
          - { name: 2500 Fleet (2011-2013), engine: 6.0L V8 }
          - 1500 SLE
          - { name: 2500 SLE (2007-2013), engine: 6.0L V8 }
          - { name: 1500 SLT, engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - { name: 2500 SLT (2007-2013), engine: 6.0L V8 }
          - { name: 1500 SLT-2, engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - { name: Denali, drive: [2WD (2008-2014), AWD], engine: 6.2L V8 }
      - years: 2015-2020
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - SLE
          - SLT Standard Edition (2018-2020)
          - SLT
          - { name: SLT Graphite Edition (2019-2020), engine: [5.3L V8, 6.2L V8] }
          - { name: Denali, engine: 6.2L V8 }
      - years: 2021-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.3L V8, 3.0L I6 Turbo Diesel]
        series:
          - SLE (2021-2024)
          - SLT (2021-2024)
          - Elevation (2025-2027)
          - { name: AT4, drive: 4WD, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel (2025-2027)] }
          - { name: Denali, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
          - { name: AT4 Ultimate (2025-2027), drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
          - { name: Denali Ultimate (2023-2027), drive: 4WD, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
