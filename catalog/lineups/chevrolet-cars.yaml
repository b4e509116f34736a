make: Chevrolet
models:
  - model: Aveo
    class: car
    generations:
      - years: 2004-2006
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.6L I4
        series:
          - SVM
          - Base (2004)
          - LS
          - LT (2005-2006)
      - years: 2007-2011
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: SVM (2007-2008), body: 4D Hatchback }
          - LS
          - { name: LT (2007-2008), body: 4D Sedan }
          - LT (2009-2011)
          - 2LT (2009-2011)
  - model: Beretta
    class: car
    generations:
      - years: 1987-1996
        body: 2D Coupe
        drive: FWD
        series:
          - { name: Base, engine: [2.0L I4 (1987-1989), 2.2L I4 (1990-1996), 2.8L V6 (1987-1989), 3.1L V6 (1990-1996)] }
          - { name: GT (1988-1993), engine: [2.2L I4 (1992-1993), 2.8L V6 (1988-1989), 3.1L V6 (1990-1993)] }
          - { name: GTU (1988-1989), engine: 2.8L V6 }
          - { name: Indy (1990), engine: 3.1L V6 }
          - { name: GTZ (1990-1993), engine: [2.3L I4, 3.1L V6 (1991-1993)] }
          - { name: Z26 (1994-1996), engine: [2.3L I4 (1994), 3.1L V6] }
  - model: Bolt
    class: car
    generations:
      - years: 2027
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series:
          - LT
          - RS
  - model: Bolt EUV
    class: car
    generations:
      - years: 2022-2023
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series:
          - LT
          - Premier
          - Premier Launch Edition (2022)
  - model: Bolt EV
    class: car
    generations:
      - years: 2017-2023
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series:
          - LT (2017-2021)
          - Premier (2017-2021)
          - 1LT (2022-2023)
          - 2LT (2022-2023)
  - model: Caprice
    class: car
    generations:
      - years: 1981-1990
        body: 4D Sedan
        drive: RWD
        engine: [3.8L V6 (1981-1984), 4.3L V6 (1985-1988), 4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel (1981-1985)]
        series:
          - { name: Base (1986-1990), engine: [4.3L V6, 5.0L V8, 5.7L V8] }
          - { name: Base (1987), body: 4D Wagon, engine: 5.0L V8 }
          - { name: Classic, body: [4D Sedan, 2D Coupe (1981-1982), 2D Coupe (1984-1987)] }
          - { name: Classic, body: 4D Wagon, engine: [4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel (1981-1985)] }
          - { name: Classic Landau (1981), body: 2D Coupe }
          - { name: Classic Landau (1984-1987), body: 2D Coupe }
          - Classic Brougham (1986-1990)
          - Classic Brougham LS (1987-1990)
      - years: 1991-1996
        body: 4D Sedan
        drive: RWD
        engine: [5.0L V8 (1991-1993), 4.3L V8 (1994-1996), 5.7L V8 (1994-1996)]
        series:
          - { name: Base (1991-1992), engine: [4.3L V6 (1992), 5.0L V8, 5.7L V8] }
          - { name: Base (1991-1992), body: 4D Wagon, engine: [5.0L V8, 5.7L V8 (1992)] }
          - { name: Classic, engine: [4.3L V6 (1993), 4.3L V8 (1994-1996), 5.0L V8 (1991-1993), 5.7L V8 (1993-1996)] }
          - { name: Classic (1993-1996), body: 4D Wagon, engine: [5.0L V8 (1993), 5.7L V8] }
          - Classic LS (1993-1994)
          - { name: Classic LTZ (1991-1993), engine: [5.0L V8 (1991-1992), 5.7L V8 (1993)] }
      - years: 2011-2017
        body: 4D Sedan
        drive: RWD
        engine: [3.6L V6 (2012-2017), 6.0L V8]
        series:
          - Police
  - model: Cavalier
    class: car
    generations:
      - years: 1982-1987
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: [1.8L I4 (1982), 2.0L I4 (1983-1987)]
        series:
          - { name: Cadet (1982), body: [2D Coupe, 4D Sedan, 4D Wagon] }
          - { name: Base, body: [2D Coupe (1982-1983), 2D Coupe (1986-1987), 2D Hatchback (1982), 4D Sedan, 4D Wagon] }
          - { name: CL (1982), body: [2D Coupe, 2D Hatchback, 4D Sedan, 4D Wagon] }
          - { name: CS (1983-1987), body: [2D Coupe (1983), 2D Hatchback (1983), 2D Hatchback (1986-1987), 2D Convertible (1983), 4D Sedan, 4D Wagon] }
          - { name: CS (1985-1987), body: [4D Sedan (1985-1986), 4D Wagon], engine: 2.8L V6 }
          - { name: Type 10 (1984-1985), body: [2D Coupe, 2D Hatchback, 2D Convertible], engine: [2.0L I4, 2.8L V6 (1985)] }
          - { name: RS (1986-1987), body: [2D Coupe, 2D Hatchback, 2D Convertible, 4D Sedan, 4D Wagon], engine: [2.0L I4, 2.8L V6] }
          - { name: Z24 (1986-1987), body: [2D Coupe, 2D Hatchback], engine: 2.8L V6 }
      - years: 1988-1994
        body: [2D Coupe, 4D Sedan, 4D Wagon]
        drive: FWD
        engine: [2.0L I4 (1988-1989), 2.2L I4 (1990-1994)]
        series:
          - { name: VL, body: [2D Coupe, 4D Sedan (1990-1994), 4D Wagon (1990-1993)] }
          - { name: VL (1990-1993), body: 4D Wagon, engine: 3.1L V6 }
          - Base (1988-1990)
          - { name: Base (1988-1990), body: 4D Wagon, engine: [2.8L V6 (1988-1989), 3.1L V6 (1990)] }
          - { name: Base (1994), body: 4D Wagon, engine: [2.2L I4, 3.1L V6] }
          - { name: RS (1988), body: [2D Coupe, 4D Sedan] }
          - { name: RS (1991-1994), body: [2D Coupe, 4D Sedan, 4D Wagon (1991-1993), 2D Convertible] }
          - { name: RS (1991-1994), body: [2D Coupe (1992-1994), 4D Sedan (1992-1994), 4D Wagon (1991-1993), 2D Convertible], engine: 3.1L V6 }
          - { name: Z24, body: [2D Coupe, 2D Convertible (1988-1989), 2D Convertible (1992-1994)], engine: [2.8L V6 (1988-1989), 3.1L V6 (1990-1994)] }
      - years: 1995-2005
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 2.2L I4
        series:
          - Base
          - { name: RS (1997-1999), body: 2D Coupe }
          - { name: LS (1995-2001), body: [4D Sedan, 2D Convertible (1995-1997)], engine: [2.2L I4, 2.3L I4 (1995), 2.4L I4 (1996-2001)] }
          - LS (2002-2005)
          - LS Sport (2002-2005)
          - { name: Z24 (1995-2002), body: [2D Coupe, 2D Convertible (1998-2000), 4D Sedan (2002)], engine: [2.3L I4 (1995), 2.4L I4 (1996-2002)] }
  - model: Celebrity
    class: car
    generations:
      - years: 1982-1990
        body: [2D Coupe (1982-1988), 4D Sedan (1982-1989), 4D Wagon (1984-1990)]
        drive: FWD
        engine: [2.5L I4, 2.8L V6 (1982-1989), 3.1L V6 (1990), 4.3L V6 Diesel (1982-1985)]
        series:
          - Base
          - CS (1982-1983)
          - CL
          - Classic (1984-1987)
          - Eurosport (1984-1990)
          - { name: Eurosport VR (1987-1988), body: [2D Coupe (1988), 4D Sedan, 4D Wagon], engine: 2.8L V6 }
  - model: Chevette
    class: car
    generations:
      - years: 1981-1987
        body: [2D Hatchback, 4D Hatchback]
        drive: RWD
        engine: [1.6L I4, 1.8L I4 Diesel (1981-1986)]
        series:
          - { name: Scooter (1981-1983), body: [2D Hatchback, 4D Hatchback (1982-1983)], engine: 1.6L I4 }
          - Base (1981-1984)
          - CS (1984-1987)
  - model: Citation
    class: car
    generations:
      - years: 1981-1985
        body: [2D Hatchback, 4D Hatchback, 2D Coupe (1982-1984)]
        drive: FWD
        engine: [2.5L I4, 2.8L V6]
        series:
          - Base (1981-1983)
          - II (1984-1985)
          - { name: X-11, body: [2D Hatchback, 2D Coupe (1983-1984)], engine: 2.8L V6 HO }
  # The fleet-only continuation of the 1997-2003 Malibu.
  - model: Classic
    class: car
    generations:
      - years: 2004-2005
        body: 4D Sedan
        drive: FWD
        engine: 2.2L I4
  - model: Cobalt
    class: car
    generations:
      - years: 2005-2010
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 2.2L I4
        series:
          - Base (2005)
          - Base (2010)
          - LS
          - LS XFE (2008-2010)
          - { name: LT (2005), body: 4D Sedan }
          - LT (2006-2010)
          - 2LT (2007-2010)
          - { name: LTZ (2006-2007), body: 4D Sedan }
          - { name: Sport (2008), engine: 2.4L I4 }
          - { name: SS (2006-2007), engine: 2.4L I4 }
          - { name: SS (2008-2010), body: [2D Coupe, 4D Sedan (2009)], engine: 2.0L I4 Turbo }
          - { name: SS Supercharged (2005-2007), body: 2D Coupe, engine: 2.0L I4 Supercharged }
  - model: Corsica
    class: car
    generations:
      - years: 1987-1996
        body: [4D Sedan, 4D Hatchback (1989-1991)]
        drive: FWD
        engine: [2.0L I4 (1987-1989), 2.2L I4 (1990-1996), 2.8L V6 (1987-1989), 3.1L V6 (1990-1996)]
        series:
          - Base (1987-1989)
          - Base (1994-1996)
          - LT (1987-1993)
          - { name: LTZ (1989-1990), body: 4D Sedan, engine: [2.8L V6 (1989), 3.1L V6 (1990)] }
  - model: Cruze
    class: car
    generations:
      - years: 2011-2015
        body: 4D Sedan
        drive: FWD
        engine: 1.4L I4 Turbo
        series:
          - { name: L (2015), engine: 1.8L I4 }
          - { name: LS, engine: 1.8L I4 }
          - LT Fleet (2011-2014)
          - 1LT
          - Eco
          - 2LT
          - LTZ
          - { name: Diesel (2014-2015), engine: 2.0L I4 Turbo Diesel }
      - years: 2016-2019
        body: 4D Sedan
        drive: FWD
        engine: 1.4L I4 Turbo
        series:
          - L
          - { name: LS, body: [4D Sedan, 4D Hatchback (2019)] }
          - { name: LT, body: [4D Sedan, 4D Hatchback (2017-2019)] }
          - { name: LT (2017-2019), body: [4D Sedan, 4D Hatchback (2018-2019)], engine: 1.6L I4 Turbo Diesel }
          - { name: Premier, body: [4D Sedan, 4D Hatchback (2017-2019)] }
  - model: Cruze Limited
    class: car
    generations:
      - years: 2016
        body: 4D Sedan
        drive: FWD
        engine: 1.4L I4 Turbo
        series:
          - { name: L, engine: 1.8L I4 }
          - { name: LS, engine: 1.8L I4 }
          - 1LT
          - Eco
          - 2LT
          - LTZ
  - model: Impala
    class: car
    generations:
      - years: 1981-1985
        body: [4D Sedan, 2D Coupe (1981)]
        drive: RWD
        engine: [3.8L V6 (1981-1984), 4.3L V6 (1985), 4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel]
        series:
          - Base
          - { name: Base (1981-1982), body: 4D Wagon, engine: [4.4L V8, 5.0L V8, 5.7L V8 Diesel] }
          - { name: Police, body: 4D Sedan, engine: 5.7L V8 }
      - years: 1994-1996
        body: 4D Sedan
        drive: RWD
        engine: 5.7L V8
        series:
          - SS
      - years: 2000-2005
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - { name: Base, engine: [3.4L V6, 3.8L V6] }
          - Police
          - LS
          - { name: SS (2004-2005), engine: 3.8L V6 Supercharged }
      - years: 2006-2013
        body: 4D Sedan
        drive: FWD
        engine: [3.9L V6 (2006-2011), 3.6L V6 (2012-2013)]
        series:
          - { name: LS, engine: [3.5L V6 (2006-2011), 3.6L V6 (2012-2013)] }
          - Police
          - { name: LT, engine: [3.5L V6 (2006-2011), 3.9L V6 (2006-2009), 3.6L V6 (2012-2013)] }
          - { name: 50th Anniversary (2008), engine: 3.5L V6 }
          - LTZ
          - { name: SS (2006-2009), engine: 5.3L V8 }
      - years: 2014-2020
        body: 4D Sedan
        drive: FWD
        engine: [2.5L I4 (2014-2019), 3.6L V6]
        series:
          - { name: LS (2014-2019), engine: [2.5L I4, 3.6L V6 (2016-2019), 3.6L V6 CNG (2015-2017)] }
          - { name: LS Eco (2014), engine: 2.4L I4 Hybrid }
          - { name: LT, engine: [2.5L I4 (2014-2019), 3.6L V6, 3.6L V6 CNG (2015-2017)] }
          - { name: LT Eco (2014), engine: 2.4L I4 Hybrid }
          - { name: LTZ (2014-2016), engine: [2.5L I4 (2014-2015), 3.6L V6] }
          - { name: Premier (2017-2020), engine: 3.6L V6 }
  - model: Impala Limited
    class: car
    generations:
      - years: 2014-2016
        body: 4D Sedan
        drive: FWD
        engine: 3.6L V6
        series:
          - LS
          - Police
          - LT
          - LTZ
  - model: Lumina
    class: car
    generations:
      - years: 1990-1994
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 3.1L V6
        series:
          - { name: Base, body: [2D Coupe (1990-1993), 4D Sedan], engine: [2.5L I4 (1990-1992), 3.1L V6] }
          - { name: Base (1993), body: 4D Sedan, engine: 2.2L I4 }
          - Euro
          - { name: Euro (1992-1994), body: 4D Sedan, engine: 3.4L V6 }
          - { name: Z34 (1991-1994), body: 2D Coupe, engine: 3.4L V6 }
      - years: 1995-2001
        body: 4D Sedan
        drive: FWD
        engine: 3.1L V6
        series:
          - Base
          - { name: LS (1995-1999), engine: [3.1L V6, 3.4L V6 (1995-1996)] }
          - { name: LTZ (1997-1999), engine: [3.1L V6 (1997-1998), 3.4L V6 (1997), 3.8L V6 (1998-1999)] }
  - model: Malibu
    class: car
    generations:
      - years: 1981-1983
        body: [4D Sedan, 4D Wagon, 2D Coupe (1981)]
        drive: RWD
        engine: [3.8L V6, 4.4L V8 (1981-1982), 5.0L V8, 5.7L V8 Diesel (1982-1983)]
        series:
          - Base (1981)
          - Base (1983)
          - { name: Base (1983), body: 4D Sedan, engine: 4.3L V6 Diesel }
          - Classic (1981-1982)
          - { name: Classic (1982), body: 4D Sedan, engine: 4.3L V6 Diesel }
          - { name: Classic Landau (1981), body: 2D Coupe }
      - years: 1997-2003
        body: 4D Sedan
        drive: FWD
        engine: 3.1L V6
        series:
          - { name: Base, engine: [2.4L I4 (1997-1999), 3.1L V6] }
          - LS
      - years: 2004-2007
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series:
          - { name: Base (2004-2005), engine: 2.2L I4 }
          - { name: LS, engine: [2.2L I4 (2006-2007), 3.5L V6] }
          - { name: Maxx LS, body: 4D Hatchback }
          - { name: LT, engine: [2.2L I4 (2006-2007), 3.5L V6] }
          - { name: Maxx LT, body: 4D Hatchback }
          - LTZ (2006-2007)
          - { name: Maxx LTZ (2006-2007), body: 4D Hatchback }
          - { name: SS (2006-2007), engine: 3.9L V6 }
          - { name: Maxx SS (2006-2007), body: 4D Hatchback, engine: 3.9L V6 }
      - years: 2008-2012
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: Fleet, engine: [2.4L I4, 3.5L V6 (2008-2010)] }
          - LS
          - { name: LT, engine: [2.4L I4, 3.5L V6 (2009-2010), 3.6L V6 (2012)] }
          - { name: 2LT, engine: [2.4L I4, 3.6L V6] }
          - { name: 3LT (2012), engine: 3.6L V6 }
          - { name: Hybrid (2008-2010), engine: 2.4L I4 Hybrid }
          - { name: LTZ, engine: [2.4L I4, 3.6L V6] }
      - years: 2013-2015
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - LS Fleet
          - LS
          - LT
          - { name: Eco (2013-2014), engine: 2.4L I4 Hybrid }
          - 2LT
          - { name: 3LT, engine: 2.0L I4 Turbo }
          - { name: LTZ, engine: [2.5L I4, 2.0L I4 Turbo] }
      - years: 2016-2025
        body: 4D Sedan
        drive: FWD
        engine: 1.5L I4 Turbo
        series:
          - L (2016-2021)
          - LS Fleet
          - LS
          - RS (2019-2025)
          - LT
          - { name: 2LT (2016), engine: 2.0L I4 Turbo }
          - 2LT (2023-2025)
          - { name: Hybrid (2016-2019), engine: 1.8L I4 Hybrid }
          - { name: Premier (2016-2022), engine: 2.0L I4 Turbo }
  - model: Malibu Classic
    class: car
    generations:
      - years: 2008
        body: 4D Sedan
        drive: FWD
        engine: [2.2L I4, 3.5L V6]
        series:
          - LS
          - { name: LT, engine: 3.5L V6 }
  - model: Malibu Limited
    class: car
    generations:
      - years: 2016
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - LS Fleet
          - LS
          - LT
          - LTZ
  - model: Metro
    class: car
    generations:
      - years: 1998-2001
        body: 2D Hatchback
        drive: FWD
        engine: 1.0L I3
        series:
          - Base (1998-2000)
          - { name: LSi, body: [2D Hatchback (1998-2000), 4D Sedan], engine: 1.3L I4 }
  - model: Nova
    class: car
    generations:
      - years: 1985-1988
        body: [4D Sedan, 4D Hatchback (1986-1988)]
        drive: FWD
        engine: 1.6L I4
        series:
          - Base
          - CL
          - { name: Twin Cam (1988), body: 4D Sedan }
  - model: Prizm
    class: car
    generations:
      - years: 1998-2002
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - Base
          - LSi
  - model: Sonic
    class: car
    generations:
      - years: 2012-2020
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: [1.8L I4 (2012-2018), 1.4L I4 Turbo]
        series:
          - { name: LS, body: [4D Sedan, 4D Hatchback (2012-2016)], engine: [1.8L I4 (2012-2018), 1.4L I4 Turbo (2019-2020)] }
          - LT
          - { name: LTZ (2012-2016), engine: [1.8L I4 (2012-2014), 1.4L I4 Turbo] }
          - { name: Premier (2017-2020), engine: 1.4L I4 Turbo }
          - { name: RS (2013-2016), body: [4D Sedan (2014-2016), 4D Hatchback], engine: 1.4L I4 Turbo }
  - model: Spark
    class: car
    generations:
      - years: 2013-2022
        body: 4D Hatchback
        drive: FWD
        engine: [1.2L I4 (2013-2015), 1.4L I4 (2016-2022)]
        series:
          - LS
          - 1LT
          - ACTIV (2017-2022)
          - 2LT
  - model: Spark EV
    class: car
    generations:
      - years: 2014-2016
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series:
          - 1LT
          - 2LT
  - model: Spectrum
    class: car
    generations:
      - years: 1985-1988
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Express (1987-1988), body: 2D Hatchback }
          - Base
          - CL (1987-1988)
          - { name: Turbo (1987-1988), body: 4D Sedan, engine: 1.5L I4 Turbo }
  - model: Sprint
    class: car
    generations:
      - years: 1985-1988
        body: 2D Hatchback
        drive: FWD
        engine: 1.0L I3
        series:
          - Metro (1988)
          - ER (1986-1987)
          - { name: Base, body: [2D Hatchback, 4D Hatchback (1987-1988)] }
          - { name: Plus (1986), body: 4D Hatchback }
          - { name: Turbo (1987-1988), engine: 1.0L I3 Turbo }
  - model: Volt
    class: car
    generations:
      - years: 2011-2015
        body: 4D Hatchback
        drive: FWD
        engine: 1.4L I4 Plug-in Hybrid
        series:
          - Base
          - Premium
      - years: 2016-2019
        body: 4D Hatchback
        drive: FWD
        engine: 1.5L I4 Plug-in Hybrid
        series:
          - LT
          - Premier
