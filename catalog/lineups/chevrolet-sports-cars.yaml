make: Chevrolet
models:
  - model: Camaro
    class: car
    generations:
      - years: 1981
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 4.4L V8, 5.0L V8]
        series:
          - Base
          - Berlinetta
          - { name: Z28, engine: [5.0L V8, 5.7L V8] }
      - years: 1982-1992
        body: 2D Coupe
        drive: RWD
        series:
          - { name: Base (1982-1988), body: [2D Coupe, 2D Convertible (1987-1988)], engine: [2.5L I4 (1982-1986), 2.8L V6, 5.0L V8] }
          - { name: RS (1987-1988), engine: 2.8L V6 }
          - { name: RS (1989-1992), engine: [2.8L V6 (1989), 3.1L V6 (1990-1992), 5.0L V8] }
          - { name: RS (1989-1992), body: 2D Convertible, engine: [3.1L V6 (1991-1992), 5.0L V8] }
          - { name: Berlinetta (1982-1986), engine: [2.8L V6, 5.0L V8] }
          - { name: LT (1987), engine: [2.8L V6, 5.0L V8] }
          - { name: Z28 (1982-1987), engine: [5.0L V8, 5.0L V8 HO (1983-1986)] }
          - { name: Z28 (1991-1992), engine: [5.0L V8, 5.7L V8] }
          - { name: Z28 (1987), body: 2D Convertible, engine: 5.0L V8 }
          - { name: Z28 (1991-1992), body: 2D Convertible, engine: 5.0L V8 }
          - { name: IROC-Z (1985-1990), engine: [5.0L V8, 5.7L V8 (1987-1990)] }
          - { name: IROC-Z (1987-1990), body: 2D Convertible, engine: 5.0L V8 }
      - years: 1993-2002
        body: [2D Coupe, 2D Convertible (1994-2002)]
        drive: RWD
        engine: [3.4L V6 (1993-1995), 3.8L V6 (1995-2002)]
        series:
          - Base
          - RS (1996-1997)
          - { name: Z28, engine: 5.7L V8 }
          - { name: SS (1996-2002), engine: 5.7L V8 }
      - years: 2010-2015
        body: [2D Coupe, 2D Convertible (2011-2015)]
        drive: RWD
        engine: 3.6L V6
        series:
          - { name: LS, body: 2D Coupe }
          - { name: 2LS (2011-2015), body: 2D Coupe }
          - 1LT
          - 2LT
          - { name: 1SS, engine: 6.2L V8 }
          - { name: 2SS, engine: 6.2L V8 }
          - { name: ZL1 (2012-2015), body: [2D Coupe, 2D Convertible (2013-2015)], engine: 6.2L V8 Supercharged }
          - { name: Z/28 (2014-2015), body: 2D Coupe, engine: 7.0L V8 }
      - years: 2016-2024
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: [2.0L I4 Turbo (2016-2023), 3.6L V6]
        series:
          - { name: 1LS (2017-2023), body: [2D Coupe, 2D Convertible (2017-2018)], engine: [2.0L I4 Turbo, 3.6L V6 (2017-2019)] }
          - 1LT
          - 2LT
          - 3LT (2019-2024)
          - { name: LT1 (2020-2024), engine: 6.2L V8 }
          - { name: 1SS, engine: 6.2L V8 }
          - { name: 2SS, engine: 6.2L V8 }
          - { name: 1SS 1LE (2017-2024), body: 2D Coupe, engine: 6.2L V8 }
          - { name: 2SS 1LE (2018-2024), body: 2D Coupe, engine: 6.2L V8 }
          - { name: ZL1 (2017-2024), engine: 6.2L V8 Supercharged }
          - { name: ZL1 1LE (2018-2024), body: 2D Coupe, engine: 6.2L V8 Supercharged }
  - model: Corvette
    class: car
    generations:
      - years: 1981-1982
        body: 2D Coupe
        drive: RWD
        engine: 5.7L V8
        series:
          - Base
          - Collector Edition (1982)
      - years: 1984-1996
        body: [2D Coupe, 2D Convertible (1986-1996)]
        drive: RWD
        engine: 5.7L V8
        series:
          - Base
          - { name: 35th Anniversary (1988), body: 2D Coupe }
          - 40th Anniversary (1993)
          - Collector Edition (1996)
          - { name: Indy Pace Car (1995), body: 2D Convertible }
          - Grand Sport (1996)
          - { name: Callaway Twin Turbo (1987-1991), engine: 5.7L V8 Turbo }
          - { name: ZR-1 (1990-1995), body: 2D Coupe }
      - years: 1997-2004
        body: [2D Coupe, 2D Convertible (1998-2004)]
        drive: RWD
        engine: 5.7L V8
        series:
          - { name: Hardtop (1999-2000), body: 2D Coupe }
          - Base
          - 50th Anniversary (2003)
          - Commemorative Edition (2004)
          - { name: Indy Pace Car (1998), body: 2D Convertible }
          - { name: Z06 (2001-2004), body: 2D Coupe }
      - years: 2005-2013
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: [6.0L V8 (2005-2007), 6.2L V8 (2008-2013)]
        series:
          - Base (2005-2007)
          - 1LT (2008-2013)
          - 2LT (2008-2013)
          - 3LT (2008-2013)
          - 4LT (2008-2013)
          - Grand Sport 1LT (2010-2013)
          - Grand Sport 2LT (2010-2013)
          - Grand Sport 3LT (2010-2013)
          - Grand Sport 4LT (2010-2013)
          - { name: Z06 (2006-2007), body: 2D Coupe, engine: 7.0L V8 }
          - { name: Z06 1LZ (2008-2013), body: 2D Coupe, engine: 7.0L V8 }
          - { name: Z06 2LZ (2008-2013), body: 2D Coupe, engine: 7.0L V8 }
          - { name: Z06 3LZ (2008-2013), body: 2D Coupe, engine: 7.0L V8 }
          - { name: 427 1SA (2013), body: 2D Convertible, engine: 7.0L V8 }
          - { name: 427 1SB (2013), body: 2D Convertible, engine: 7.0L V8 }
          - { name: 427 1SC (2013), body: 2D Convertible, engine: 7.0L V8 }
          - { name: ZR1 1ZR (2009-2013), body: 2D Coupe, engine: 6.2L V8 Supercharged }
          - { name: ZR1 3ZR (2009-2013), body: 2D Coupe, engine: 6.2L V8 Supercharged }
      - years: 2014-2019
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 6.2L V8
        series:
          - Stingray 1LT
          - Stingray Z51 1LT
          - Stingray 2LT
          - Stingray Z51 2LT
          - Stingray 3LT
          - Stingray Z51 3LT
          - Grand Sport 1LT (2017-2019)
          - Grand Sport 2LT (2017-2019)
          - Grand Sport 3LT (2017-2019)
          - { name: Z06 1LZ (2015-2019), engine: 6.2L V8 Supercharged }
          - { name: Z06 2LZ (2015-2019), engine: 6.2L V8 Supercharged }
          - { name: Z06 3LZ (2015-2019), engine: 6.2L V8 Supercharged }
          - { name: ZR1 1ZR (2019), engine: 6.2L V8 Supercharged }
          - { name: ZR1 3ZR (2019), engine: 6.2L V8 Supercharged }
      - years: 2020-2027
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: [6.2L V8 (2020-2026), 6.7L V8 (2027)]
        series:
          - Stingray 1LT
          - Stingray 2LT
          - Stingray 3LT
          - Grand Sport 1LT (2027)
          - Grand Sport 2LT (2027)
          - Grand Sport 3LT (2027)
          - { name: E-Ray 1LZ (2024-2026), drive: AWD, engine: 6.2L V8 Hybrid }
          - { name: E-Ray 2LZ (2024-2026), drive: AWD, engine: 6.2L V8 Hybrid }
          - { name: E-Ray 3LZ (2024-2026), drive: AWD, engine: 6.2L V8 Hybrid }
          - { name: Z06 1LZ (2023-2027), engine: 5.5L V8 }
          - { name: Z06 2LZ (2023-2027), engine: 5.5L V8 }
          - { name: Z06 3LZ (2023-2027), engine: 5.5L V8 }
          - { name: ZR1 1LZ (2025-2027), engine: 5.5L V8 Turbo }
          - { name: ZR1 3LZ (2025-2027), engine: 5.5L V8 Turbo }
          - { name: ZR1X 1LZ (2026-2027), drive: AWD, engine: 5.5L V8 Turbo Hybrid }
          - { name: ZR1X 3LZ (2026-2027), drive: AWD, engine: 5.5L V8 Turbo Hybrid }
  - model: Monte Carlo
    class: car
    generations:
      - years: 1981-1988
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6 (1981-1984), 3.8L V6 Turbo (1981), 4.3L V6 (1985-1988), 4.3L V6 Diesel (1982-1983), 4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel (1982-1984)]
        series:
          - Base (1981-1986)
          - Landau (1981)
          - LS (1986-1988)
          - { name: SS (1983-1988), engine: 5.0L V8 HO }
          - { name: SS Aerocoupe (1986-1987), engine: 5.0L V8 HO }
      - years: 1995-1999
        body: 2D Coupe
        drive: FWD
        engine: 3.1L V6
        series:
          - LS
          - { name: Z34, engine: [3.4L V6 (1995-1997), 3.8L V6 (1998-1999)] }
      - years: 2000-2007
        body: 2D Coupe
        drive: FWD
        series:
          - { name: LS, engine: [3.4L V6 (2000-2005), 3.5L V6 (2006-2007)] }
          - { name: LT (2005-2007), engine: [3.8L V6 (2005), 3.5L V6 (2006-2007), 3.9L V6 (2006)] }
          - { name: LTZ (2006), engine: 3.9L V6 }
          - { name: SS (2000-2004), engine: 3.8L V6 }
          - { name: SS (2006-2007), engine: 5.3L V8 }
          - { name: SS Dale Earnhardt Edition (2002), engine: 3.8L V6 }
          - { name: SS Jeff Gordon Edition (2003), engine: 3.8L V6 }
          - { name: Supercharged SS (2004-2005), engine: 3.8L V6 Supercharged }
          - { name: Intimidator SS (2004), engine: 3.8L V6 Supercharged }
  - model: SS
    class: car
    generations:
      - years: 2014-2017
        body: 4D Sedan
        drive: RWD
        engine: 6.2L V8
