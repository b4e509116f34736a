make: BMW
models:
  - model: 1 Series
    class: car
    generations:
      - years: 2008-2013
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.0L I6 Turbo
        series:
          - { name: 128i, engine: 3.0L I6 }
          - 135i
          - 135is (2013)
  - model: 1 Series M
    class: car
    generations:
      - years: 2011
        body: 2D Coupe
        drive: RWD
        engine: 3.0L I6 Turbo
  - model: 2 Series
    class: car
    generations:
      - years: 2014-2021
        body: [2D Coupe, 2D Convertible (2015-2021)]
        drive: [RWD, AWD (2015-2021)]
        engine: 2.0L I4 Turbo
        series:
          - 228i (2014-2016)
          - 230i (2017-2021)
          - { name: 228i Gran Coupe (2020-2021), body: 4D Sedan, drive: [FWD (2021), AWD] }
          - { name: M235i (2014-2016), drive: RWD, engine: 3.0L I6 Turbo }
          - { name: M235i (2015-2016), body: [2D Coupe, 2D Convertible (2016)], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: M235i Gran Coupe (2020-2021), body: 4D Sedan, drive: AWD }
          - { name: M240i (2017-2021), engine: 3.0L I6 Turbo }
      - years: 2022-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: 228i Gran Coupe (2022-2024), drive: [FWD, AWD] }
          - { name: 228 Gran Coupe (2025-2027), drive: [FWD (2026-2027), AWD] }
          - { name: 230i, body: 2D Coupe, drive: [RWD, AWD (2023-2027)] }
          - M235i Gran Coupe (2022-2024)
          - M235 Gran Coupe (2025-2027)
          - { name: M240i, body: 2D Coupe, drive: [RWD (2023-2027), AWD], engine: 3.0L I6 Turbo }
  - model: 3 Series
    class: car
    generations:
      - years: 1981-1983
        body: 2D Sedan
        drive: RWD
        engine: 1.8L I4
        series:
          - 320i
          - 320is
      - years: 1984-1991
        body: [2D Sedan, 4D Sedan]
        drive: RWD
        engine: 2.5L I6
        series:
          - { name: 318i (1984-1985), body: [2D Sedan, 4D Sedan (1985)], engine: 1.8L I4 }
          - { name: 318i (1991), body: [4D Sedan, 2D Convertible], engine: 1.8L I4 }
          - { name: 318is (1991), body: 2D Sedan, engine: 1.8L I4 }
          - { name: 325 (1986-1988), engine: 2.7L I6 }
          - { name: 325e (1984-1987), body: [2D Sedan (1984-1985), 4D Sedan (1985-1987)], engine: 2.7L I6 }
          - { name: 325es (1986-1987), body: 2D Sedan, engine: 2.7L I6 }
          - { name: 325i (1987-1991), body: [2D Sedan (1988-1991), 4D Sedan, 2D Convertible] }
          - { name: 325is (1987-1990), body: 2D Sedan }
          - { name: 325iX (1988-1991), body: [2D Sedan, 4D Sedan (1989-1991)], drive: AWD }
      - years: 1992-1998
        drive: RWD
        engine: [1.8L I4 (1992-1995), 1.9L I4 (1996-1998)]
        series:
          - { name: 318ti (1995-1998), body: 2D Hatchback }
          - { name: 318i, body: [4D Sedan, 2D Convertible (1992), 2D Convertible (1994-1997)] }
          - { name: 318is (1992-1997), body: 2D Coupe }
          - { name: 323is (1998), body: 2D Coupe, engine: 2.5L I6 }
          - { name: 323i (1998), body: 2D Convertible, engine: 2.5L I6 }
          - { name: 325i (1992-1995), body: [4D Sedan, 2D Convertible], engine: 2.5L I6 }
          - { name: 325is (1992-1995), body: 2D Coupe, engine: 2.5L I6 }
          - { name: 328i (1996-1998), body: [4D Sedan, 2D Convertible], engine: 2.8L I6 }
          - { name: 328is (1996-1998), body: 2D Coupe, engine: 2.8L I6 }
      - years: 1999-2005
        drive: RWD
        engine: 2.5L I6
        series:
          - { name: 318ti (1999), body: 2D Hatchback, engine: 1.9L I4 }
          - { name: 323i (1999-2000), body: [4D Sedan, 2D Convertible (1999), 4D Wagon (2000)] }
          - { name: 323is (1999), body: 2D Coupe }
          - { name: 323Ci (2000), body: [2D Coupe, 2D Convertible] }
          - { name: 325i (2001-2005), body: [4D Sedan, 4D Wagon] }
          - { name: 325xi (2001-2005), body: [4D Sedan, 4D Wagon], drive: AWD }
          - { name: 325Ci (2001-2005), body: [2D Coupe, 2D Convertible] }
          - { name: 328i (1999-2000), body: [4D Sedan, 2D Convertible (1999)], engine: 2.8L I6 }
          - { name: 328is (1999), body: 2D Coupe, engine: 2.8L I6 }
          - { name: 328Ci (2000), body: 2D Coupe, engine: 2.8L I6 }
          - { name: 330i (2001-2005), body: 4D Sedan, engine: 3.0L I6 }
          - { name: 330xi (2001-2005), body: 4D Sedan, drive: AWD, engine: 3.0L I6 }
          - { name: 330Ci (2001-2005), body: [2D Coupe, 2D Convertible], engine: 3.0L I6 }
      - years: 2006-2011
        body: 4D Sedan
        drive: RWD
        engine: 3.0L I6
        series:
          - 325i (2006)
          - { name: 325xi (2006), body: [4D Sedan, 4D Wagon], drive: AWD }
          - { name: 325Ci (2006), body: [2D Coupe, 2D Convertible], engine: 2.5L I6 }
          - { name: 328i (2007-2011), body: [4D Sedan, 4D Wagon, 2D Coupe, 2D Convertible] }
          - { name: 328i (2009-2011), body: [4D Sedan, 4D Wagon, 2D Coupe], drive: AWD }
          - { name: 328xi (2007-2008), body: [4D Sedan, 4D Wagon, 2D Coupe], drive: AWD }
          - 330i (2006)
          - { name: 330xi (2006), drive: AWD }
          - { name: 330Ci (2006), body: [2D Coupe, 2D Convertible] }
          - { name: 335i (2007-2011), body: [4D Sedan, 2D Coupe, 2D Convertible], engine: 3.0L I6 Turbo }
          - { name: 335i (2009-2011), body: [4D Sedan, 2D Coupe], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 335xi (2007-2008), body: [4D Sedan, 2D Coupe (2008)], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 335d (2009-2011), engine: 3.0L I6 Turbo Diesel }
          - { name: 335is (2011), body: [2D Coupe, 2D Convertible], engine: 3.0L I6 Turbo }
      - years: 2012-2018
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - 320i (2013-2018)
          - { name: 328i (2012-2016), drive: [RWD, AWD (2013-2016)] }
          - { name: 328i (2012-2013), body: [2D Coupe, 4D Wagon (2012)], engine: 3.0L I6 }
          - { name: 328i (2012-2013), body: 2D Convertible, drive: RWD, engine: 3.0L I6 }
          - { name: 328i (2014-2016), body: 4D Wagon, drive: AWD }
          - 330i (2017-2018)
          - { name: 330i (2017-2018), body: 4D Wagon, drive: AWD }
          - { name: 328d (2014-2018), engine: 2.0L I4 Turbo Diesel }
          - { name: 328d (2014-2018), body: 4D Wagon, drive: AWD, engine: 2.0L I4 Turbo Diesel }
          - { name: 328i Gran Turismo (2014-2016), body: 4D Hatchback, drive: AWD }
          - { name: 330i Gran Turismo (2017-2018), body: 4D Hatchback, drive: AWD }
          - { name: 330e (2016-2018), drive: RWD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: 335i (2012-2015), drive: [RWD, AWD (2013-2015)], engine: 3.0L I6 Turbo }
          - { name: 335i (2012-2013), body: 2D Coupe, engine: 3.0L I6 Turbo }
          - { name: 335i (2012-2013), body: 2D Convertible, drive: RWD, engine: 3.0L I6 Turbo }
          - { name: 340i (2016-2018), engine: 3.0L I6 Turbo }
          - { name: 335i Gran Turismo (2014-2016), body: 4D Hatchback, drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 340i Gran Turismo (2017-2018), body: 4D Hatchback, drive: AWD, engine: 3.0L I6 Turbo }
          - { name: ActiveHybrid 3 (2013-2015), drive: RWD, engine: 3.0L I6 Turbo Hybrid }
          - { name: 335is (2012-2013), body: [2D Coupe, 2D Convertible], drive: RWD, engine: 3.0L I6 Turbo }
      - years: 2019-2027
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - 330i
          - { name: 330i Gran Turismo (2019), body: 4D Hatchback, drive: AWD }
          - { name: 330e (2021-2024), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: 340i Gran Turismo (2019), body: 4D Hatchback, drive: AWD, engine: 3.0L I6 Turbo }
          - { name: M340i (2020-2027), engine: 3.0L I6 Turbo }
  - model: 4 Series
    class: car
    generations:
      - years: 2014-2020
        body: [2D Coupe, 2D Convertible]
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - 428i (2014-2016)
          - 430i (2017-2020)
          - { name: 428i Gran Coupe (2015-2016), body: 4D Liftback }
          - { name: 430i Gran Coupe (2017-2020), body: 4D Liftback }
          - { name: 435i (2014-2016), drive: RWD, engine: 3.0L I6 Turbo }
          - { name: 435i (2014-2016), body: [2D Coupe, 2D Convertible (2015-2016)], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 440i (2017-2020), engine: 3.0L I6 Turbo }
          - { name: 435i Gran Coupe (2015-2016), body: 4D Liftback, engine: 3.0L I6 Turbo }
          - { name: 440i Gran Coupe (2017-2020), body: 4D Liftback, engine: 3.0L I6 Turbo }
      - years: 2021-2027
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: 430i Gran Coupe (2022-2027), body: 4D Liftback, drive: [RWD, AWD (2023-2027)] }
          - { name: 430i, body: 2D Coupe }
          - { name: 430i, body: 2D Convertible, drive: [RWD, AWD (2022-2027)] }
          - { name: M440i Gran Coupe (2022-2027), body: 4D Liftback, drive: [RWD (2023-2027), AWD], engine: 3.0L I6 Turbo }
          - { name: M440i, body: 2D Coupe, drive: [RWD (2022-2027), AWD], engine: 3.0L I6 Turbo }
          - { name: M440i, body: 2D Convertible, drive: [RWD, AWD (2022-2027)], engine: 3.0L I6 Turbo }
  - model: 5 Series
    class: car
    generations:
      - years: 1981-1988
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 528i (1981), engine: 2.8L I6 }
          - { name: 528e (1982-1988), engine: 2.7L I6 }
          - { name: 524td (1985-1986), engine: 2.4L I6 Turbo Diesel }
          - { name: 533i (1983-1984), engine: 3.2L I6 }
          - { name: 535i (1985-1988), engine: 3.4L I6 }
          - { name: 535is (1987-1988), engine: 3.4L I6 }
      - years: 1989-1995
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 525i, body: [4D Sedan, 4D Wagon (1992-1995)], engine: 2.5L I6 }
          - { name: 530i (1994-1995), body: [4D Sedan, 4D Wagon], engine: 3.0L V8 }
          - { name: 535i (1989-1993), engine: 3.4L I6 }
          - { name: 540i (1994-1995), engine: 4.0L V8 }
      - years: 1997-2003
        body: [4D Sedan, 4D Wagon (1999-2003)]
        drive: RWD
        series:
          - { name: 525i (2001-2003), engine: 2.5L I6 }
          - { name: 528i (1997-2000), engine: 2.8L I6 }
          - { name: 530i (2001-2003), body: 4D Sedan, engine: 3.0L I6 }
          - { name: 540i, engine: 4.4L V8 }
      - years: 2004-2010
        body: 4D Sedan
        drive: RWD
        engine: 3.0L I6
        series:
          - { name: 525i (2004-2007), engine: [2.5L I6 (2004-2005), 3.0L I6 (2006-2007)] }
          - { name: 525xi (2006-2007), drive: AWD }
          - { name: 528i (2008-2010), drive: [RWD, AWD (2009-2010)] }
          - { name: 528xi (2008), drive: AWD }
          - 530i (2004-2007)
          - { name: 530xi (2006-2007), body: [4D Sedan, 4D Wagon], drive: AWD }
          - { name: 535i (2008-2010), engine: 3.0L I6 Turbo }
          - { name: 535i (2009-2010), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 535xi (2008), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 535i Gran Turismo (2010), body: 4D Hatchback, engine: 3.0L I6 Turbo }
          - { name: 545i (2004-2005), engine: 4.4L V8 }
          - { name: 550i (2006-2010), engine: 4.8L V8 }
          - { name: 550i Gran Turismo (2010), body: 4D Hatchback, drive: [RWD, AWD], engine: 4.4L V8 Turbo }
      - years: 2011-2016
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.0L I6 Turbo
        series:
          - { name: 528i, drive: [RWD, AWD (2012-2016)], engine: [3.0L I6 (2011), 2.0L I4 Turbo (2012-2016)] }
          - 535i
          - { name: 535d (2014-2016), engine: 3.0L I6 Turbo Diesel }
          - { name: 535i Gran Turismo, body: 4D Hatchback }
          - { name: ActiveHybrid 5 (2012-2016), drive: RWD, engine: 3.0L I6 Turbo Hybrid }
          - { name: 550i, engine: 4.4L V8 Turbo }
          - { name: 550i Gran Turismo, body: 4D Hatchback, drive: [RWD (2011-2015), AWD], engine: 4.4L V8 Turbo }
      - years: 2017-2023
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.0L I6 Turbo
        series:
          - { name: 530i, engine: 2.0L I4 Turbo }
          - { name: 530e (2018-2023), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - 540i
          - { name: 535i Gran Turismo (2017), body: 4D Hatchback }
          - { name: 540d (2018), drive: AWD, engine: 3.0L I6 Turbo Diesel }
          - { name: 550i Gran Turismo (2017), body: 4D Hatchback, drive: AWD, engine: 4.4L V8 Turbo }
          - { name: M550i (2018-2023), drive: AWD, engine: 4.4L V8 Turbo }
      - years: 2024-2027
        body: 4D Sedan
        drive: AWD
        series:
          - { name: 530i, drive: [RWD, AWD], engine: 2.0L I4 Turbo }
          - { name: 540i, engine: 3.0L I6 Turbo }
          - { name: 550e (2025-2027), engine: 3.0L I6 Turbo Plug-in Hybrid }
  - model: 6 Series
    class: car
    generations:
      - years: 1981-1989
        body: 2D Coupe
        drive: RWD
        series:
          - { name: 633CSi (1981-1984), engine: 3.2L I6 }
          - { name: 635CSi (1985-1989), engine: 3.4L I6 }
          - { name: L6 (1987), engine: 3.4L I6 }
      - years: 2004-2010
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        series:
          - { name: 645Ci (2004-2005), engine: 4.4L V8 }
          - { name: 650i (2006-2010), engine: 4.8L V8 }
      - years: 2012-2019
        body: [2D Coupe (2012-2017), 2D Convertible (2012-2018)]
        drive: [RWD, AWD]
        engine: 4.4L V8 Turbo
        series:
          - { name: 640i Gran Turismo (2018-2019), body: 4D Hatchback, drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 640i (2012-2018), drive: [RWD, AWD (2014-2018)], engine: 3.0L I6 Turbo }
          - { name: 640i Gran Coupe (2013-2019), body: 4D Sedan, drive: [RWD, AWD (2014-2019)], engine: 3.0L I6 Turbo }
          - 650i (2012-2018)
          - { name: 650i Gran Coupe (2013-2019), body: 4D Sedan }
          - { name: Alpina B6 Gran Coupe (2015-2019), body: 4D Sedan, drive: AWD }
  - model: 7 Series
    class: car
    generations:
      - years: 1981-1987
        body: 4D Sedan
        drive: RWD
        engine: 3.4L I6
        series:
          - { name: 733i (1981-1984), engine: 3.2L I6 }
          - 735i (1985-1987)
          - L7 (1986-1987)
      - years: 1988-1994
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 735i (1988-1992), engine: 3.4L I6 }
          - { name: 735iL (1988-1992), engine: 3.4L I6 }
          - { name: 740i (1993-1994), engine: 4.0L V8 }
          - { name: 740iL (1993-1994), engine: 4.0L V8 }
          - { name: 750iL, engine: 5.0L V12 }
      - years: 1995-2001
        body: 4D Sedan
        drive: RWD
        engine: [4.0L V8 (1995), 4.4L V8 (1996-2001)]
        series:
          - 740i (1995)
          - 740i (1997-2001)
          - 740iL
          - { name: 750iL, engine: 5.4L V12 }
      - years: 2002-2008
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 745i (2002-2005), engine: 4.4L V8 }
          - { name: 745Li (2002-2005), engine: 4.4L V8 }
          - { name: 750i (2006-2008), engine: 4.8L V8 }
          - { name: 750Li (2006-2008), engine: 4.8L V8 }
          - { name: 760i (2004-2006), engine: 6.0L V12 }
          - { name: Alpina B7 (2007-2008), engine: 4.4L V8 Supercharged }
          - { name: 760Li (2003-2008), engine: 6.0L V12 }
      - years: 2009-2015
        body: 4D Sedan
        drive: [RWD, AWD (2010-2015)]
        engine: 4.4L V8 Turbo
        series:
          - { name: 740i (2011-2015), drive: RWD, engine: 3.0L I6 Turbo }
          - { name: 740Li (2011-2015), drive: [RWD, AWD (2013-2015)], engine: 3.0L I6 Turbo }
          - { name: 740Ld (2015), drive: AWD, engine: 3.0L I6 Turbo Diesel }
          - { name: ActiveHybrid 7 (2013-2015), drive: RWD, engine: 3.0L I6 Turbo Hybrid }
          - 750i
          - 750Li
          - { name: ActiveHybrid 750i (2011-2012), drive: RWD, engine: 4.4L V8 Turbo Hybrid }
          - { name: ActiveHybrid 750Li (2011-2012), drive: RWD, engine: 4.4L V8 Turbo Hybrid }
          - Alpina B7 (2011-2015)
          - Alpina B7 LWB (2011-2015)
          - { name: 760Li (2010-2015), drive: RWD, engine: 6.0L V12 Turbo }
      - years: 2016-2022
        body: 4D Sedan
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - { name: 740i, drive: [RWD, AWD (2017-2022)], engine: 3.0L I6 Turbo }
          - { name: 740e (2017-2019), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: 745e (2020-2022), engine: 3.0L I6 Turbo Plug-in Hybrid }
          - { name: 750i, drive: [RWD (2016-2019), AWD] }
          - Alpina B7 (2017-2022)
          - { name: M760i (2017-2022), engine: 6.6L V12 Turbo }
      - years: 2023-2027
        body: 4D Sedan
        drive: AWD
        series:
          - { name: 740i, drive: [RWD, AWD (2024-2027)], engine: 3.0L I6 Turbo }
          - { name: 750e (2024-2027), engine: 3.0L I6 Turbo Plug-in Hybrid }
          - { name: 760i (2023-2026), engine: 4.4L V8 Turbo }
  - model: 8 Series
    class: car
    generations:
      - years: 1991-1997
        body: 2D Coupe
        drive: RWD
        series:
          - { name: 840Ci (1994-1997), engine: [4.0L V8 (1994-1995), 4.4L V8 (1996-1997)] }
          - { name: 850i (1991-1992), engine: 5.0L V12 }
          - { name: 850Ci (1993-1997), engine: [5.0L V12 (1993-1994), 5.4L V12 (1995-1997)] }
          - { name: 850CSi (1994-1995), engine: 5.6L V12 }
      - years: 2019-2026
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 4.4L V8 Turbo
        series:
          - { name: 840i Gran Coupe (2020-2026), body: 4D Sedan, drive: [RWD, AWD], engine: 3.0L I6 Turbo }
          - { name: 840i (2020-2026), drive: [RWD, AWD], engine: 3.0L I6 Turbo }
          - { name: M850i Gran Coupe (2020-2026), body: 4D Sedan }
          - M850i
          - { name: Alpina B8 Gran Coupe (2022-2025), body: 4D Sedan }
