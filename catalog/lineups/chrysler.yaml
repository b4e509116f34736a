make: Chrysler
models:
  - model: 200
    class: car
    generations:
      - years: 2011-2014
        body: [4D Sedan, 2D Convertible]
        drive: FWD
        engine: [2.4L I4, 3.6L V6]
        series:
          - { name: LX, body: 4D Sedan, engine: 2.4L I4 }
          - Touring
          - { name: Limited (2011-2013), body: 4D Sedan, engine: 2.4L I4 }
          - { name: Limited, engine: 3.6L V6 }
          - { name: S, body: [4D Sedan (2011-2012), 2D Convertible], engine: 3.6L V6 }
      - years: 2015-2017
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 3.6L V6]
        series:
          - { name: LX, engine: 2.4L I4 }
          - { name: Touring (2016-2017), engine: 2.4L I4 }
          - Limited
          - Limited Platinum (2016-2017)
          - S
          - { name: S, drive: AWD, engine: 3.6L V6 }
          - C (2015-2016)
          - { name: C (2015-2016), drive: AWD, engine: 3.6L V6 }
          - C Platinum (2016-2017)
          - { name: C Platinum (2016-2017), drive: AWD, engine: 3.6L V6 }
  - model: 300
    class: car
    generations:
      - years: 2005-2010
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.5L V6
        series:
          - { name: Base (2005-2007), drive: RWD, engine: 2.7L V6 }
          - { name: LX (2008-2009), drive: RWD, engine: 2.7L V6 }
          - { name: Touring (2010), drive: RWD, engine: 2.7L V6 }
          - Touring
          - Touring Signature Series
          - Limited
          - { name: S V6 (2010), drive: RWD }
          - { name: C, engine: 5.7L V8 }
          - { name: S V8 (2010), drive: RWD, engine: 5.7L V8 }
          - { name: C Heritage Edition (2006), drive: RWD, engine: 5.7L V8 }
          - { name: C SRT8, drive: RWD, engine: 6.1L V8 }
      - years: 2011-2023
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Base (2011-2014), drive: [RWD, AWD (2013-2014)] }
          - Touring (2018-2023)
          - Touring L (2018-2023)
          - Uptown Edition (2014)
          - { name: Limited (2011-2012), drive: [RWD, AWD (2012)] }
          - Limited (2015-2020)
          - Limited Anniversary Edition (2016)
          - S (2012-2023)
          - { name: S (2012-2023), drive: [RWD, AWD (2012-2014)], engine: 5.7L V8 }
          - S Alloy Edition (2016-2017)
          - { name: S Alloy Edition (2016-2017), drive: RWD, engine: 5.7L V8 }
          - C (2013-2017)
          - { name: C (2011-2020), drive: [RWD, AWD (2011-2014)], engine: 5.7L V8 }
          - { name: C (2023), drive: RWD, engine: 6.4L V8 }
          - { name: C Luxury Series (2012-2013), engine: [3.6L V6, 5.7L V8] }
          - { name: C John Varvatos (2013-2014), engine: [3.6L V6, 5.7L V8] }
          - C Platinum (2015-2017)
          - { name: C Platinum (2015-2017), drive: RWD, engine: 5.7L V8 }
          - { name: SRT8 Core (2013-2014), drive: RWD, engine: 6.4L V8 }
          - { name: SRT8 (2012-2014), drive: RWD, engine: 6.4L V8 }
  - model: 300M
    class: car
    generations:
      - years: 1999-2004
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series: [Base, Special (2002-2004)]
  - model: Aspen
    class: suv
    generations:
      - years: 2007-2009
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.7L V8, 5.7L V8]
        series:
          - Limited
          - { name: Limited (2009), drive: 4WD, engine: 5.7L V8 Hybrid }
  - model: Cirrus
    class: car
    generations:
      - years: 1995-2000
        body: 4D Sedan
        drive: FWD
        series:
          - { name: LX (1995-1997), engine: [2.4L I4, 2.5L V6] }
          - { name: LX (2000), engine: 2.4L I4 }
          - { name: LXi, engine: [2.4L I4 (1997), 2.5L V6] }
  - model: Concorde
    class: car
    generations:
      - years: 1993-1997
        body: 4D Sedan
        drive: FWD
        engine: [3.3L V6 (1993-1996), 3.5L V6]
        series:
          - Base (1993-1995)
          - LX (1996-1997)
          - { name: LXi (1996-1997), engine: 3.5L V6 }
      - years: 1998-2004
        body: 4D Sedan
        drive: FWD
        series:
          - { name: LX, engine: 2.7L V6 }
          - { name: LXi, engine: [3.2L V6 (1998-2001), 3.5L V6 (2002-2004)] }
          - { name: Limited (2002-2004), engine: 3.5L V6 }
  - model: Conquest
    class: car
    generations:
      - years: 1987-1989
        body: 2D Hatchback
        drive: RWD
        engine: 2.6L I4 Turbo
        series: [Base (1987), TSi]
  - model: Cordoba
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: [3.7L I6, 5.2L V8]
        series: [LS (1981-1982), Base]
  - model: Crossfire
    class: car
    generations:
      - years: 2004-2008
        body: [2D Coupe, 2D Roadster (2005-2008)]
        drive: RWD
        engine: 3.2L V6
        series:
          - Base (2004-2007)
          - Limited (2005-2008)
          - { name: SRT-6 (2005-2006), engine: 3.2L V6 Supercharged }
  - model: E Class
    class: car
    generations:
      - years: 1983-1984
        body: 4D Sedan
        drive: FWD
        engine: [2.2L I4, 2.6L I4, 2.2L I4 Turbo (1984)]
  - model: Executive
    class: car
    generations:
      - years: 1983-1986
        body: 4D Sedan
        drive: FWD
        engine: [2.6L I4 (1983-1985), 2.2L I4 Turbo (1986)]
        series: [Base (1983-1984), Limousine]
  - model: Fifth Avenue
    class: car
    generations:
      - years: 1984-1989
        body: 4D Sedan
        drive: RWD
        engine: 5.2L V8
  - model: Grand Voyager
    class: suv
    generations:
      - years: 2000
        body: Minivan
        drive: FWD
        series:
          - { name: Base, engine: [3.0L V6, 3.3L V6] }
          - { name: SE, engine: 3.3L V6 }
  - model: Imperial
    class: car
    generations:
      - years: 1981-1983
        body: 2D Coupe
        drive: RWD
        engine: 5.2L V8
        series: [Base, Frank Sinatra Edition (1981-1982)]
      - years: 1990-1993
        body: 4D Sedan
        drive: FWD
        engine: [3.3L V6 (1990), 3.8L V6 (1991-1993)]
  - model: Laser
    class: car
    generations:
      - years: 1984-1986
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: Base, engine: [2.2L I4, 2.5L I4 (1986), 2.2L I4 Turbo] }
          - { name: XE, engine: [2.2L I4 (1984-1985), 2.5L I4 (1986), 2.2L I4 Turbo] }
          - { name: XT (1986), engine: 2.2L I4 Turbo }
  - model: LeBaron
    class: car
    generations:
      - years: 1981
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.7L I6, 5.2L V8]
        series:
          - Special
          - { name: Base, body: 4D Wagon }
          - Salon
          - Medallion
          - { name: Town & Country, body: 4D Wagon }
      - years: 1982-1988
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1988), 2.6L I4 (1982-1985), 2.2L I4 Turbo (1984-1988)]
        series:
          - { name: Base, body: [2D Coupe (1982-1986), 4D Sedan, 2D Convertible (1982-1986)] }
          - { name: Medallion (1982), body: [2D Coupe, 4D Sedan, 2D Convertible] }
          - { name: Town & Country, body: [4D Wagon, 2D Convertible (1983-1986)], engine: [2.2L I4 (1982-1984), 2.5L I4 (1986-1988), 2.6L I4 (1982-1985), 2.2L I4 Turbo (1984-1988)] }
          - { name: Mark Cross (1982-1986), body: 2D Convertible, engine: [2.5L I4 (1986), 2.6L I4 (1982-1985), 2.2L I4 Turbo (1984-1986)] }
      - years: 1987-1995
        body: [2D Coupe (1987-1993), 2D Convertible]
        drive: FWD
        engine: [2.5L I4 (1987-1993), 2.2L I4 Turbo (1987-1988), 2.5L I4 Turbo (1989-1992), 3.0L V6 (1990-1995)]
        series:
          - { name: Highline (1987-1993), body: [2D Coupe, 2D Convertible (1988-1993)] }
          - { name: Base (1990-1992), body: 4D Sedan, engine: [2.5L I4 (1992), 3.0L V6] }
          - { name: LE (1993-1994), body: 4D Sedan, engine: [2.5L I4, 3.0L V6] }
          - { name: GT (1989-1990), engine: [2.5L I4 (1989), 2.5L I4 Turbo, 3.0L V6 (1990)] }
          - { name: Landau (1992-1994), body: 4D Sedan, engine: [2.5L I4 (1992), 3.0L V6] }
          - { name: Premium (1987-1990), engine: [2.5L I4 (1987-1989), 2.2L I4 Turbo (1987-1988), 2.5L I4 Turbo (1989), 3.0L V6 (1990)] }
          - { name: GTC (1988-1995), engine: [2.2L I4 Turbo (1988-1990), 2.5L I4 Turbo (1989-1992), 3.0L V6 (1991-1995)] }
          - { name: LX (1991-1995), body: [2D Coupe (1991-1993), 4D Sedan (1992), 2D Convertible], engine: 3.0L V6 }
  - model: LeBaron GTS
    class: car
    generations:
      - years: 1985-1989
        body: 4D Hatchback
        drive: FWD
        engine: [2.2L I4, 2.5L I4 (1986-1989), 2.2L I4 Turbo (1985-1988), 2.5L I4 Turbo (1989)]
        series:
          - Highline
          - { name: Premium, engine: [2.2L I4 (1985-1987), 2.5L I4 (1986-1989), 2.2L I4 Turbo (1985-1988), 2.5L I4 Turbo (1989)] }
          - { name: Turbo (1989), engine: 2.2L I4 Turbo }
  - model: LHS
    class: car
    generations:
      - years: 1994-1997
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
      - years: 1999-2001
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
  - model: New Yorker
    class: car
    generations:
      - years: 1981-1982
        body: 4D Sedan
        drive: RWD
        engine: [3.7L I6 (1982), 5.2L V8]
        series:
          - Base
          - { name: Fifth Avenue, engine: 5.2L V8 }
      - years: 1983-1996
        body: 4D Sedan
        drive: FWD
        engine: [3.0L V6 (1988-1989), 3.3L V6 (1990-1993), 3.5L V6 (1994-1996)]
        series:
          - { name: Base (1983-1987), engine: [2.2L I4 (1983-1984), 2.5L I4 (1986-1987), 2.6L I4 (1983-1985), 2.2L I4 Turbo (1984-1987)] }
          - { name: Turbo (1988), engine: 2.2L I4 Turbo }
          - Base (1988-1989)
          - Base (1994-1996)
          - Salon (1990-1993)
          - Landau (1988-1990)
          - { name: Fifth Avenue (1983), drive: RWD, engine: [3.7L I6, 5.2L V8] }
          - { name: Fifth Avenue (1990-1993), engine: [3.3L V6, 3.8L V6 (1991-1993)] }
  - model: Newport
    class: car
    generations:
      - years: 1981
        body: 4D Sedan
        drive: RWD
        engine: [3.7L I6, 5.2L V8]
  - model: Pacifica
    class: suv
    generations:
      - years: 2004-2008
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.5L V6 (2004-2006), 4.0L V6 (2007-2008)]
        series:
          - { name: Base (2004-2007), drive: FWD, engine: [3.5L V6 (2004), 3.8L V6 (2005), 3.5L V6 (2006), 3.8L V6 (2007)] }
          - { name: Base (2004-2007), drive: AWD }
          - { name: LX (2008), drive: FWD, engine: 3.8L V6 }
          - { name: LX (2008), drive: AWD }
          - Touring (2005-2008)
          - Touring Signature Series (2005-2008)
          - { name: Limited (2005-2008), drive: [FWD (2006-2008), AWD] }
      - years: 2017-2027
        body: Minivan
        drive: FWD
        engine: 3.6L V6
        series:
          - L (2018-2019)
          - LX (2017-2019)
          - LX (2027)
          - { name: Touring (2017-2024), drive: [FWD, AWD (2021-2022)] }
          - { name: Touring (2020-2021), engine: 3.6L V6 Plug-in Hybrid }
          - { name: Touring Plus (2017-2019), engine: [3.6L V6, 3.6L V6 Plug-in Hybrid (2018-2019)] }
          - { name: Touring L (2017-2024), drive: [FWD, AWD (2021-2024)] }
          - { name: Touring L (2018-2023), engine: 3.6L V6 Plug-in Hybrid }
          - { name: Select (2025-2027), drive: [FWD, AWD] }
          - { name: Select (2024-2026), engine: 3.6L V6 Plug-in Hybrid }
          - { name: Touring L 35th Anniversary (2019-2020), engine: [3.6L V6, 3.6L V6 Plug-in Hybrid] }
          - Touring L Plus (2017-2020)
          - { name: Launch Edition (2020), drive: AWD }
          - { name: Premium (2017), engine: 3.6L V6 Plug-in Hybrid }
          - { name: Limited, drive: [FWD, AWD (2021-2027)] }
          - { name: Limited (2018-2023), engine: 3.6L V6 Plug-in Hybrid }
          - { name: Limited 35th Anniversary (2019-2020), engine: [3.6L V6, 3.6L V6 Plug-in Hybrid] }
          - { name: Platinum (2017), engine: 3.6L V6 Plug-in Hybrid }
          - { name: Red S Edition (2020), engine: [3.6L V6, 3.6L V6 Plug-in Hybrid] }
          - { name: Pinnacle (2021-2027), drive: [FWD (2022-2027), AWD] }
          - { name: Pinnacle (2021-2026), engine: 3.6L V6 Plug-in Hybrid }
  - model: Prowler
    class: car
    generations:
      - years: 2001-2002
        body: 2D Roadster
        drive: RWD
        engine: 3.5L V6
  - model: PT Cruiser
    class: car
    generations:
      - years: 2001-2010
        body: 4D Wagon
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: Base (2001-2008), body: [4D Wagon (2001-2007), 2D Convertible (2005-2008)] }
          - LX (2008-2009)
          - Classic (2010)
          - Street Cruiser (2006-2008)
          - { name: Touring (2001-2009), body: [4D Wagon, 2D Convertible (2005-2008)], engine: [2.4L I4, 2.4L I4 Turbo (2004-2009)] }
          - { name: Limited (2001-2009), engine: [2.4L I4 (2001-2007), 2.4L I4 Turbo (2004-2009)] }
          - Couture Edition (2010)
          - { name: Dream Cruiser (2002-2004), engine: [2.4L I4 (2002), 2.4L I4 HO Turbo (2003-2004)] }
          - { name: GT (2003-2007), body: [4D Wagon, 2D Convertible (2005-2007)], engine: 2.4L I4 HO Turbo }
  - model: Sebring
    class: car
    generations:
      - years: 1995-2000
        body: 2D Convertible
        drive: FWD
        engine: 2.5L V6
        series:
          - { name: LX, body: 2D Coupe, engine: [2.0L I4 (1995-1999), 2.5L V6] }
          - { name: JX (1996-2000), engine: [2.4L I4 (1996-1998), 2.5L V6] }
          - { name: LXi, body: 2D Coupe }
          - { name: JXi (1996-2000), engine: [2.4L I4 (1996-1998), 2.5L V6] }
          - Limited (1998-2000)
      - years: 2001-2006
        body: [4D Sedan, 2D Convertible]
        drive: FWD
        engine: 2.7L V6
        series:
          - { name: LX (2001-2004), body: [4D Sedan, 2D Convertible (2002-2004)], engine: 2.4L I4 }
          - LX (2001-2004)
          - { name: LX (2001-2003), body: 2D Coupe, engine: [2.4L I4, 3.0L V6 (2001-2002)] }
          - { name: Base (2004-2006), body: [2D Coupe (2004-2005), 4D Sedan, 2D Convertible], engine: 2.4L I4 }
          - Base (2004-2005)
          - { name: GTC (2002-2006), body: 2D Convertible }
          - LXi (2001-2004)
          - { name: LXi (2001-2003), body: 2D Coupe, engine: 3.0L V6 }
          - Touring (2004-2006)
          - { name: Limited, body: [4D Sedan (2004-2006), 2D Convertible] }
          - { name: Limited (2004-2005), body: 2D Coupe, engine: 3.0L V6 }
          - { name: TSi (2005-2006), body: 4D Sedan }
      - years: 2007-2010
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 2.7L V6]
        series:
          - Base (2007)
          - { name: LX (2008-2010), body: [4D Sedan (2008-2009), 2D Convertible], engine: [2.4L I4, 2.7L V6 (2008)] }
          - Touring
          - { name: Touring (2008-2010), body: 2D Convertible, engine: 2.7L V6 }
          - { name: Limited, engine: [2.4L I4, 2.7L V6, 3.5L V6] }
          - { name: Limited (2008), drive: AWD, engine: 3.5L V6 }
          - { name: Limited (2008-2010), body: 2D Convertible, engine: 3.5L V6 }
  - model: TC by Maserati
    class: car
    generations:
      - years: 1989-1991
        body: 2D Convertible
        drive: FWD
        engine: [2.2L I4 Turbo (1989-1990), 3.0L V6 (1990-1991)]
  - model: Town & Country
    class: suv
    generations:
      - years: 1990-1995
        body: Minivan
        drive: [FWD, AWD (1992-1995)]
        engine: [3.3L V6 (1990-1993), 3.8L V6 (1994-1995)]
      - years: 1996-2007
        body: Minivan
        drive: FWD
        engine: 3.8L V6
        series:
          - { name: Base (2003-2007), engine: 3.3L V6 }
          - { name: eL (2002-2003), engine: 3.3L V6 }
          - { name: SX (1997-1999), engine: [3.3L V6, 3.8L V6] }
          - { name: LX, engine: [3.3L V6, 3.8L V6 (1996-2000)] }
          - { name: LX (1997-2003), drive: AWD }
          - { name: Base (1996), engine: [3.3L V6, 3.8L V6] }
          - EX (2001-2004)
          - { name: Touring (2004-2007), drive: [FWD, AWD (2004)] }
          - Touring Signature Series (2005-2007)
          - { name: LXi (1996-2003), engine: [3.3L V6 (2000-2002), 3.8L V6] }
          - { name: LXi (1997-2003), drive: AWD }
          - { name: Limited (1999-2007), drive: [FWD, AWD (1999-2004)] }
      - years: 2008-2016
        body: Minivan
        drive: FWD
        engine: 3.6L V6
        series:
          - { name: LX (2008-2010), engine: 3.3L V6 }
          - LX (2015-2016)
          - { name: Touring, engine: [3.8L V6 (2008-2010), 4.0L V6 (2009-2010), 3.6L V6 (2011-2016)] }
          - { name: Touring Plus (2010), engine: [3.8L V6, 4.0L V6] }
          - S (2013-2016)
          - Touring-L (2011-2016)
          - Touring-L 30th Anniversary (2014)
          - Touring-L Anniversary Edition (2016)
          - { name: Limited, engine: [4.0L V6 (2008-2010), 3.6L V6 (2011-2016)] }
          - Limited Platinum (2015-2016)
  - model: Voyager
    class: suv
    generations:
      - years: 2000-2003
        body: Minivan
        drive: FWD
        engine: 3.3L V6
        series:
          - { name: eC (2002), engine: 2.4L I4 }
          - { name: Base (2000-2002), engine: [2.4L I4, 3.0L V6 (2000), 3.3L V6] }
          - SE (2000)
          - { name: LX (2001-2003), engine: [2.4L I4 (2003), 3.3L V6] }
      - years: 2020-2026
        body: Minivan
        drive: FWD
        engine: 3.6L V6
        series: [L (2020-2021), LX, LXi (2020-2021)]
