make: Chevrolet
models:
  # The name covers three vehicles: the full-size K5 to 1994, the former S-10 Blazer from 1995, and the crossover from 2019.
  - model: Blazer
    class: suv
    generations:
      - years: 1981-1991
        body: 2D SUV
        drive: 4WD
        engine: [4.1L I6 (1981-1982), 5.0L V8 (1981-1987), 5.7L V8, 6.2L V8 Diesel (1982-1991)]
        series:
          - K5 Custom Deluxe (1981-1988)
          - { name: K5 Custom Deluxe (1981-1982), drive: 2WD, engine: [4.1L I6, 5.0L V8] }
          - K5 Scottsdale (1989-1991)
          - K5 Silverado
          - { name: K5 Silverado (1981-1982), drive: 2WD, engine: [4.1L I6, 5.0L V8] }
      - years: 1992-1994
        body: 2D SUV
        drive: 4WD
        engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994)]
        series:
          - Cheyenne
          - Silverado
          - Sport
      - years: 1995-2005
        body: [2D SUV, 4D SUV]
        drive: [2WD, 4WD]
        engine: 4.3L V6
        series:
          - Base (1995-1999)
          - { name: Base (2000), body: 2D SUV }
          - LS
          - { name: Xtreme (2001-2004), body: 2D SUV, drive: 2WD }
          - { name: ZR2 (1997-2005), body: 2D SUV, drive: 4WD }
          - { name: LT (1995-2002), body: 4D SUV }
          - { name: LT (1995-1997), body: 4D SUV, drive: AWD }
          - { name: TrailBlazer (1999-2001), body: 4D SUV }
      - years: 2019-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: L (2019-2021), drive: FWD, engine: 2.5L I4 }
          - { name: 1LT (2019-2021), drive: FWD, engine: 2.5L I4 }
          - { name: 2LT, engine: [2.0L I4 Turbo (2020-2027), 3.6L V6] }
          - { name: 3LT, engine: [2.0L I4 Turbo (2020-2027), 3.6L V6] }
          - RS
          - { name: Premier, engine: [2.0L I4 Turbo (2021-2027), 3.6L V6] }
  - model: Blazer EV
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: LT, drive: [FWD (2025-2027), AWD] }
          - Police
          - { name: RS, drive: [FWD (2025-2027), RWD (2024-2025), AWD] }
          - SS (2025-2027)
  - model: Captiva Sport
    class: suv
    generations:
      - years: 2012-2015
        body: 4D SUV
        drive: FWD
        engine: 2.4L I4
        series:
          - LS
          - 2LS
          - { name: LT, engine: [3.0L V6 (2012), 2.4L I4 (2013-2015)] }
          - { name: LTZ (2012), drive: AWD, engine: 3.0L V6 }
          - LTZ (2013-2015)
  - model: Equinox
    class: suv
    generations:
      - years: 2005-2009
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.4L V6
        series:
          - LS
          - LT
          - 2LT (2008-2009)
          - LTZ (2008-2009)
          - { name: Sport (2008-2009), engine: 3.6L V6 }
      - years: 2010-2017
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.4L I4, 3.0L V6 (2010-2012), 3.6L V6 (2013-2017)]
        series:
          - { name: L (2015-2017), drive: FWD, engine: 2.4L I4 }
          - { name: LS, engine: 2.4L I4 }
          - LT (2010-2015)
          - 2LT (2010-2015)
          - LT (2016-2017)
          - LTZ (2010-2016)
          - Premier (2017)
      - years: 2018-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I4 Turbo
        series:
          - { name: L (2018-2021), drive: FWD }
          - LS
          - { name: LT, engine: [1.5L I4 Turbo, 1.6L I4 Turbo Diesel (2018-2019), 2.0L I4 Turbo (2018-2020)] }
          - RS (2022-2024)
          - { name: Premier, engine: [1.5L I4 Turbo, 1.6L I4 Turbo Diesel (2018-2019), 2.0L I4 Turbo (2018-2020)] }
      - years: 2025-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I4 Turbo
        series:
          - LT
          - RS
          - ACTIV
  - model: Equinox EV
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: Electric
        series:
          - 2LT (2024)
          - 2RS (2024)
          - 3LT (2024)
          - 3RS (2024)
          - LT 1 (2025-2027)
          - LT 2 (2025-2027)
          - RS (2025-2027)
  - model: HHR
    class: suv
    generations:
      - years: 2006-2011
        body: 4D SUV
        drive: FWD
        engine: [2.2L I4, 2.4L I4]
        series:
          - { name: LS, engine: 2.2L I4 }
          - { name: Panel LS (2007-2011), engine: 2.2L I4 }
          - LT
          - Panel LT (2007-2009)
          - { name: 2LT, engine: 2.4L I4 }
          - { name: SS (2008-2010), engine: 2.0L I4 Turbo }
          - { name: Panel SS (2009), engine: 2.0L I4 Turbo }
  - model: S-10 Blazer
    class: suv
    generations:
      - years: 1983-1994
        body: [2D SUV, 4D SUV (1991-1994)]
        drive: [2WD, 4WD]
        engine: [1.9L I4 (1983), 2.0L I4 (1983-1984), 2.5L I4 (1985-1987), 2.8L V6 (1983-1989), 4.3L V6 (1988-1994)]
        series:
          - Base
          - { name: Base (1988), drive: 2WD, engine: 2.5L I4 }
          - Tahoe
          - { name: Tahoe (1988), drive: 2WD, engine: 2.5L I4 }
          - Sport (1983-1992)
          - Tahoe LT (1991-1994)
  - model: Suburban
    class: suv
    generations:
      - years: 1981-1986
        body: 4D SUV
        series:
          - { name: C10 Custom Deluxe, drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: C10 Scottsdale, drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: C10 Silverado, drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: C20 Custom Deluxe, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - { name: C20 Scottsdale, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - { name: C20 Silverado, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986), 7.4L V8] }
          - { name: K10 Custom Deluxe, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K10 Scottsdale, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K10 Silverado, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K20 Custom Deluxe, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K20 Scottsdale, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
          - { name: K20 Silverado, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel (1982-1986)] }
      - years: 1987-1988
        body: 4D SUV
        series:
          - { name: R10 Custom Deluxe (1987), drive: 2WD, engine: [5.0L V8, 5.7L V8, 6.2L V8 Diesel] }
          - { name: R10 Scottsdale, drive: 2WD, engine: [5.0L V8 (1987), 5.7L V8, 6.2L V8 Diesel] }
          - { name: R10 Silverado, drive: 2WD, engine: [5.0L V8 (1987), 5.7L V8, 6.2L V8 Diesel] }
          - { name: R20 Custom Deluxe (1987), drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: R20 Scottsdale, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: R20 Silverado, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: V10 Custom Deluxe (1987), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V10 Scottsdale, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V10 Silverado, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V20 Custom Deluxe (1987), drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V20 Scottsdale, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
          - { name: V20 Silverado, drive: 4WD, engine: [5.7L V8, 6.2L V8 Diesel] }
      - years: 1989-1991
        body: 4D SUV
        engine: [5.7L V8, 6.2L V8 Diesel]
        series:
          - { name: R1500 Scottsdale, drive: 2WD }
          - { name: R1500 Silverado, drive: 2WD }
          - { name: R2500 Scottsdale, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: R2500 Silverado, drive: 2WD, engine: [5.7L V8, 6.2L V8 Diesel, 7.4L V8] }
          - { name: V1500 Scottsdale, drive: 4WD }
          - { name: V1500 Silverado, drive: 4WD }
          - { name: V2500 Scottsdale, drive: 4WD }
          - { name: V2500 Silverado, drive: 4WD }
      - years: 1992-1999
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.5L V8 Turbo Diesel (1995-1999)]
        series:
          - 1500
          - { name: 2500, engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994-1999), 7.4L V8] }
          - 1500 Silverado (1992-1994)
          - 1500 LS (1995-1999)
          - { name: 2500 Silverado (1992-1994), engine: [5.7L V8, 6.5L V8 Turbo Diesel (1994), 7.4L V8] }
          - { name: 2500 LS (1995-1999), engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8] }
          - 1500 LT (1995-1999)
          - { name: 2500 LT (1995-1999), engine: [5.7L V8, 6.5L V8 Turbo Diesel, 7.4L V8] }
      - years: 2000-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - 1500 (2000-2001)
          - { name: 2500 (2000-2001), engine: [6.0L V8, 8.1L V8 (2001)] }
          - 1500 LS
          - { name: 2500 LS, engine: [6.0L V8, 8.1L V8 (2001-2006)] }
          - { name: 1500 Z71 (2001-2006), drive: [2WD (2005-2006), 4WD] }
          - 1500 LT
          - { name: 2500 LT, engine: [6.0L V8, 8.1L V8 (2001-2006)] }
          - { name: 1500 LTZ (2006), drive: AWD, engine: 6.0L V8 }
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - 1500 Fleet (2011-2014)
          - { name: 2500 Fleet (2011-2013), engine: 6.0L V8 }
          - 1500 LS
          - { name: 2500 LS (2007-2013), engine: 6.0L V8 }
          - { name: 1500 LT, engine: [5.3L V8, 6.0L V8 (2007-2009)] }
          - { name: 2500 LT (2007-2013), engine: 6.0L V8 }
          - 1500 Z71
          - { name: 1500 LTZ, engine: [5.3L V8, 6.0L V8 (2007-2009)] }
      - years: 2015-2020
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - Fleet
          - LS
          - LT
          - { name: LT Z71, drive: 4WD }
          - LT RST (2018-2020)
          - LTZ (2015-2016)
          - Premier (2017-2020)
          - { name: Premier RST (2018-2020), engine: [5.3L V8, 6.2L V8 (2019-2020)] }
          - { name: Premier Plus (2019-2020), engine: 6.2L V8 }
          - { name: 3500HD LS (2016-2019), drive: 4WD, engine: 6.0L V8 }
          - { name: 3500HD LT (2016-2019), drive: 4WD, engine: 6.0L V8 }
      - years: 2021-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.3L V8, 3.0L I6 Turbo Diesel]
        series:
          - { name: Fleet (2021-2024), engine: 5.3L V8 }
          - { name: LS, engine: [5.3L V8, 3.0L I6 Turbo Diesel (2021-2024)] }
          - LT
          - { name: RST, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel] }
          - { name: Z71, drive: 4WD, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel (2025-2027)] }
          - { name: Premier, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel] }
          - { name: High Country, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
  - model: Tahoe
    class: suv
    generations:
      - years: 1995-2000
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: Base (1995-1999), body: 2D SUV, drive: [2WD (1996-1999), 4WD] }
          - { name: Base (1995-1999), body: 2D SUV, drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - LS (1995-1999)
          - { name: LS (1995-1999), body: 2D SUV, drive: [2WD (1996-1999), 4WD] }
          - { name: LS (1995-1999), body: 2D SUV, drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - LT (1995-1999)
          - { name: LT (1995-1999), body: 2D SUV, drive: [2WD (1996-1999), 4WD] }
          - { name: LT (1995-1999), body: 2D SUV, drive: 4WD, engine: 6.5L V8 Turbo Diesel }
          - { name: Limited (2000), drive: 2WD }
          - { name: Z71 (2000), drive: 4WD }
      - years: 2000-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - { name: Base (2000-2001), engine: 4.8L V8 }
          - { name: Police (2005-2006), drive: 2WD }
          - LS
          - { name: LS, drive: [2WD, 4WD (2000-2005)], engine: 4.8L V8 }
          - { name: Z71 (2001-2006), drive: 4WD }
          - LT
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - { name: Police, drive: 2WD }
          - { name: Special Service, drive: 4WD }
          - Fleet (2011-2014)
          - LS
          - { name: LS (2007-2009), drive: 2WD, engine: 4.8L V8 }
          - LT
          - { name: XFE (2009), drive: 2WD }
          - Z71
          - { name: Hybrid (2008-2013), engine: 6.0L V8 Hybrid }
          - LTZ
          - { name: LTZ (2008-2009), drive: [2WD, 4WD (2009)], engine: 6.2L V8 }
      - years: 2015-2020
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - Police
          - { name: Special Service, drive: 4WD }
          - Fleet
          - Custom (2018-2020)
          - LS
          - LT
          - { name: LT Z71, drive: 4WD }
          - LT RST (2018-2020)
          - LTZ (2015-2016)
          - Premier (2017-2020)
          - { name: Premier RST (2018-2020), engine: [5.3L V8, 6.2L V8] }
          - { name: Premier Plus (2019-2020), engine: 6.2L V8 }
      - years: 2021-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.3L V8
        series:
          - Police
          - { name: Special Service, drive: 4WD }
          - Fleet
          - { name: LS, engine: [5.3L V8, 3.0L I6 Turbo Diesel (2021-2024)] }
          - { name: LT, engine: [5.3L V8, 3.0L I6 Turbo Diesel] }
          - { name: RST, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel] }
          - { name: Z71, drive: 4WD, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel (2025-2027)] }
          - { name: Premier, engine: [5.3L V8, 6.2L V8 (2022-2027), 3.0L I6 Turbo Diesel] }
          - { name: High Country, engine: [6.2L V8, 3.0L I6 Turbo Diesel] }
  - model: Tracker
    class: suv
    generations:
      - years: 1998
        body: [2D Convertible SUV, 4D SUV]
        drive: [2WD, 4WD]
        engine: 1.6L I4
        series:
          - Base
          - { name: LSi, body: 4D SUV }
      - years: 1999-2004
        body: 4D SUV
        drive: [2WD, 4WD]
        series:
          - { name: Base (1999-2003), body: 2D Convertible SUV, engine: [1.6L I4 (1999-2000), 2.0L I4] }
          - { name: Base, engine: [2.0L I4 (1999-2003), 2.5L V6 (2004)] }
          - { name: ZR2 (2001-2003), body: 2D Convertible SUV, drive: 4WD, engine: 2.0L I4 }
          - { name: ZR2 (2001-2004), drive: 4WD, engine: 2.5L V6 }
          - { name: LT (2001-2004), engine: 2.5L V6 }
  - model: Trailblazer
    class: suv
    generations:
      - years: 2002-2009
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.2L I6
        series:
          - { name: LS (2002-2007), engine: [4.2L I6, 5.3L V8 (2006-2007)] }
          - { name: LT, engine: [4.2L I6, 5.3L V8 (2006-2008)] }
          - Fleet (2008-2009)
          - North Face (2003-2004)
          - LTZ (2002-2003)
          - { name: SS (2006-2009), drive: [2WD, AWD], engine: 6.0L V8 }
      - years: 2021-2027
        body: 4D SUV
        drive: FWD
        engine: 1.2L I3 Turbo
        series:
          - L (2021)
          - LS
          - { name: LS, drive: AWD, engine: 1.3L I3 Turbo }
          - LT
          - { name: LT, drive: [FWD, AWD], engine: 1.3L I3 Turbo }
          - { name: ACTIV, drive: [FWD, AWD], engine: 1.3L I3 Turbo }
          - { name: RS, drive: [FWD, AWD], engine: 1.3L I3 Turbo }
  - model: Trailblazer EXT
    class: suv
    generations:
      - years: 2002-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.2L I6, 5.3L V8 (2003-2006)]
        series:
          - LS (2003-2006)
          - LT
          - North Face (2003-2004)
  - model: Traverse
    class: suv
    generations:
      - years: 2009-2017
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - LS
          - LT
          - 2LT
          - LTZ (2009-2016)
          - Premier (2017)
      - years: 2018-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: L (2018-2021), drive: FWD }
          - LS
          - LT Cloth
          - LT Leather
          - { name: RS (2018-2019), drive: FWD, engine: 2.0L I4 Turbo }
          - RS (2019-2023)
          - Premier
          - { name: High Country, drive: [FWD (2020-2023), AWD] }
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4 Turbo
        series:
          - LS (2024)
          - LT
          - { name: Z71, drive: AWD }
          - High Country (2025-2027)
          - RS
  - model: Traverse Limited
    class: suv
    generations:
      - years: 2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - LS
          - LT Cloth
          - LT Leather
          - RS
          - Premier
          - High Country
  - model: Trax
    class: suv
    generations:
      - years: 2015-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.4L I4 Turbo
        series:
          - LS
          - LT
          - LTZ (2015-2016)
          - Premier (2017-2020)
      - years: 2024-2027
        body: 4D SUV
        drive: FWD
        engine: 1.2L I3 Turbo
        series:
          - LS
          - 1RS
          - LT
          - 2RS
          - ACTIV
