make: Mercedes-Benz
models:
  - model: A-Class
    class: car
    generations:
      - years: 2019-2022
        body: 4D Sedan
        engine: 2.0L I4 Turbo
        series:
          - { name: A220, drive: [FWD, AWD] }
          - { name: AMG A35 (2020-2021), drive: AWD }
  - model: B-Class
    class: car
    generations:
      - years: 2014-2017
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series:
          - Electric Drive (2014-2015)
          - B250e (2016-2017)
  - model: C-Class
    class: car
    generations:
      - years: 1994-2000
        body: 4D Sedan
        drive: RWD
        series:
          - { name: C220 (1994-1996), engine: 2.2L I4 }
          - { name: C230 (1997-1998), engine: 2.3L I4 }
          - { name: C230 Kompressor (1999-2000), engine: 2.3L I4 Supercharged }
          - { name: C280, engine: [2.8L I6 (1994-1997), 2.8L V6 (1998-2000)] }
          - { name: C36 AMG (1995-1997), engine: 3.6L I6 }
          - { name: C43 AMG (1998-2000), engine: 4.3L V8 }
      - years: 2001-2007
        body: 4D Sedan
        drive: RWD
        series:
          - { name: C230 Kompressor (2002-2005), body: [2D Coupe, 4D Sedan (2003-2005)], engine: [2.3L I4 Supercharged (2002), 1.8L I4 Supercharged (2003-2005)] }
          - { name: C230 Sport (2006-2007), engine: 2.5L V6 }
          - { name: C240 (2001-2005), body: [4D Sedan, 4D Wagon (2003-2005)], drive: [RWD, AWD (2003-2005)], engine: 2.6L V6 }
          - { name: C280 Luxury (2006-2007), drive: [RWD, AWD], engine: 3.0L V6 }
          - { name: C320 (2001-2005), body: [4D Sedan, 4D Wagon (2002-2004)], drive: [RWD, AWD (2003-2005)], engine: 3.2L V6 }
          - { name: C320 (2003-2005), body: 2D Coupe, engine: 3.2L V6 }
          - { name: C350 Luxury (2006-2007), drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: C350 Sport (2006-2007), engine: 3.5L V6 }
          - { name: C32 AMG (2002-2004), engine: 3.2L V6 Supercharged }
          - { name: C55 AMG (2005-2006), engine: 5.4L V8 }
      - years: 2008-2014
        body: 4D Sedan
        drive: RWD
        series:
          - { name: C250 Sport (2012-2014), engine: 1.8L I4 Turbo }
          - { name: C250 Luxury (2012-2014), engine: 1.8L I4 Turbo }
          - { name: C250 (2012-2014), body: 2D Coupe, engine: 1.8L I4 Turbo }
          - { name: C300 Sport, drive: [RWD (2008-2011), AWD], engine: [3.0L V6 (2008-2012), 3.5L V6 (2013-2014)] }
          - { name: C300 Luxury, drive: [RWD (2008-2011), AWD], engine: [3.0L V6 (2008-2012), 3.5L V6 (2013-2014)] }
          - { name: C350 Sport, engine: 3.5L V6 }
          - { name: C350 (2012-2014), body: 2D Coupe, drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: C63 AMG, body: [4D Sedan, 2D Coupe (2012-2014)], engine: 6.2L V8 }
          - { name: C63 AMG Edition 507 (2014), body: [4D Sedan, 2D Coupe], engine: 6.2L V8 }
          - { name: C63 AMG Black Series (2012-2013), body: 2D Coupe, engine: 6.2L V8 }
      - years: 2015-2021
        body: [4D Sedan, 2D Coupe (2017-2021), 2D Convertible (2017-2021)]
        drive: RWD
        series:
          - { name: C250 (2015), body: 2D Coupe, engine: 1.8L I4 Turbo }
          - { name: C300, drive: [RWD, AWD], engine: 2.0L I4 Turbo }
          - { name: C300 Sport (2015-2016), body: 4D Sedan, drive: [RWD, AWD], engine: 2.0L I4 Turbo }
          - { name: C300 Luxury (2015-2016), body: 4D Sedan, drive: [RWD, AWD], engine: 2.0L I4 Turbo }
          - { name: C350 (2015), body: 2D Coupe, drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: C350e (2016-2018), body: 4D Sedan, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: C400 (2015), drive: AWD, engine: 3.0L V6 Turbo }
          - { name: C450 AMG (2016), drive: AWD, engine: 3.0L V6 Turbo }
          - { name: AMG C43 (2017-2021), drive: AWD, engine: 3.0L V6 Turbo }
          - { name: C63 AMG (2015), body: 2D Coupe, engine: 6.2L V8 }
          - { name: C63 AMG Edition 507 (2015), body: 2D Coupe, engine: 6.2L V8 }
          - { name: AMG C63, engine: 4.0L V8 Turbo }
          - { name: AMG C63 S, engine: 4.0L V8 Turbo }
      - years: 2022-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: C300, body: [4D Sedan, 2D Coupe (2022-2023), 2D Convertible (2022-2023)], drive: [RWD, AWD] }
          - AMG C43 (2023-2026)
          - { name: AMG C43 (2022-2023), body: [2D Coupe, 2D Convertible], engine: 3.0L V6 Turbo }
          - { name: AMG C63 S (2023), body: [2D Coupe, 2D Convertible], drive: RWD, engine: 4.0L V8 Turbo }
          - { name: AMG C63 S E Performance (2024-2026), engine: 2.0L I4 Turbo Plug-in Hybrid }
  - model: CLA
    class: car
    generations:
      - years: 2014-2019
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: CLA250, drive: [FWD, AWD] }
          - CLA45 AMG (2014-2015)
          - AMG CLA45 (2016-2019)
      - years: 2020-2027
        body: 4D Sedan
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: CLA220 (2027), drive: [FWD, AWD], engine: 1.5L I4 Turbo Hybrid }
          - { name: CLA250 (2020-2026), drive: [FWD, AWD] }
          - { name: CLA250+ Electric (2026-2027), drive: RWD, engine: Electric }
          - { name: CLA350 Electric (2026-2027), engine: Electric }
          - AMG CLA35 (2020-2026)
          - AMG CLA45 (2020-2023)
          - AMG CLA45 S (2024-2026)
  - model: CLE
    class: car
    generations:
      - years: 2024-2027
        body: [2D Coupe, 2D Convertible]
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: CLE300, engine: 2.0L I4 Turbo }
          - CLE450
          - { name: AMG CLE53, body: [2D Coupe, 2D Convertible (2025-2027)] }
  - model: CLK
    class: car
    generations:
      - years: 1998-2002
        body: 2D Coupe
        drive: RWD
        series:
          - { name: CLK320, body: [2D Coupe, 2D Convertible (1999-2002)], engine: 3.2L V6 }
          - { name: CLK430 (1999-2002), body: [2D Coupe, 2D Convertible (2000-2002)], engine: 4.3L V8 }
          - { name: CLK55 AMG (2001-2002), body: [2D Coupe, 2D Convertible (2002)], engine: 5.4L V8 }
      - years: 2003-2009
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        series:
          - { name: CLK320 (2003-2005), engine: 3.2L V6 }
          - { name: CLK350 (2006-2009), engine: 3.5L V6 }
          - { name: CLK430 (2003), body: 2D Convertible, engine: 4.3L V8 }
          - { name: CLK500 (2003-2006), body: [2D Coupe, 2D Convertible (2004-2006)], engine: 5.0L V8 }
          - { name: CLK550 (2007-2009), engine: 5.5L V8 }
          - { name: CLK55 AMG (2003-2006), body: [2D Coupe (2003-2005), 2D Convertible (2004-2006)], engine: 5.4L V8 }
          - { name: CLK63 AMG (2007-2008), body: 2D Convertible, engine: 6.2L V8 }
          - { name: CLK63 AMG Black Series (2008), body: 2D Coupe, engine: 6.2L V8 }
  - model: E-Class
    class: car
    generations:
      - years: 1994-1995
        body: 4D Sedan
        drive: RWD
        series:
          - { name: E300 Diesel (1995), engine: 3.0L I6 Diesel }
          - { name: E320, body: [4D Sedan, 4D Wagon, 2D Coupe, 2D Convertible], engine: 3.2L I6 }
          - { name: E420, engine: 4.2L V8 }
          - { name: E500 (1994), engine: 5.0L V8 }
      - years: 1996-2002
        body: 4D Sedan
        drive: RWD
        series:
          - { name: E300 Diesel (1996-1997), engine: 3.0L I6 Diesel }
          - { name: E300 Turbodiesel (1998-1999), engine: 3.0L I6 Turbo Diesel }
          - { name: E320 (1996-1997), engine: 3.2L I6 }
          - { name: E320 (1998-2002), body: [4D Sedan, 4D Wagon], drive: [RWD, AWD], engine: 3.2L V6 }
          - { name: E420 (1997), engine: 4.2L V8 }
          - { name: E430 (1998-2002), drive: [RWD, AWD (2000-2002)], engine: 4.3L V8 }
          - { name: E55 AMG (1999-2002), engine: 5.4L V8 }
      - years: 2003-2009
        body: 4D Sedan
        drive: RWD
        series:
          - { name: E320 (2003-2005), body: [4D Sedan, 4D Wagon], engine: 3.2L V6 }
          - { name: E320 (2003-2005), body: [4D Sedan (2004-2005), 4D Wagon], drive: AWD, engine: 3.2L V6 }
          - { name: E350 (2006-2009), body: [4D Sedan, 4D Wagon (2006)], engine: 3.5L V6 }
          - { name: E350 (2006-2009), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 3.5L V6 }
          - { name: E320 CDI (2005-2006), engine: 3.2L I6 Turbo Diesel }
          - { name: E320 BlueTEC (2007-2009), engine: 3.0L V6 Turbo Diesel }
          - { name: E500 (2003-2006), engine: 5.0L V8 }
          - { name: E500 (2004-2006), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 5.0L V8 }
          - { name: E550 (2007-2009), drive: [RWD, AWD], engine: 5.5L V8 }
          - { name: E55 AMG (2003-2006), body: [4D Sedan, 4D Wagon (2005-2006)], engine: 5.4L V8 Supercharged }
          - { name: E63 AMG (2007-2009), body: [4D Sedan, 4D Wagon], engine: 6.2L V8 }
      - years: 2010-2016
        body: 4D Sedan
        drive: RWD
        series:
          - { name: E250 BlueTEC (2014-2016), drive: [RWD, AWD], engine: 2.1L I4 Turbo Diesel }
          - { name: E350, body: [4D Sedan, 2D Coupe (2010-2014), 2D Convertible (2011-2014)], engine: 3.5L V6 }
          - { name: E350, body: [4D Sedan, 4D Wagon (2011-2016), 2D Coupe (2012-2014)], drive: AWD, engine: 3.5L V6 }
          - { name: E350 BlueTEC (2011-2013), engine: 3.0L V6 Turbo Diesel }
          - { name: E400 (2013-2015), engine: 3.5L V6 Hybrid }
          - { name: E400 (2015-2016), body: [4D Sedan, 2D Coupe, 2D Convertible], engine: 3.0L V6 Turbo }
          - { name: E400 (2015-2016), body: [4D Sedan, 2D Coupe], drive: AWD, engine: 3.0L V6 Turbo }
          - { name: E550, body: [4D Sedan (2010-2011), 2D Coupe, 2D Convertible (2011-2016)], engine: [5.5L V8 (2010-2011), 4.7L V8 Turbo (2012-2016)] }
          - { name: E550 (2010-2014), drive: AWD, engine: [5.5L V8 (2010-2011), 4.7L V8 Turbo (2012-2014)] }
          - { name: E63 AMG (2010-2013), body: [4D Sedan, 4D Wagon (2012-2013)], engine: [6.2L V8 (2010-2011), 5.5L V8 Turbo (2012-2013)] }
          - { name: E63 AMG (2014-2015), drive: AWD, engine: 5.5L V8 Turbo }
          - { name: E63 AMG S (2014-2015), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 5.5L V8 Turbo }
          - { name: AMG E63 S (2016), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 5.5L V8 Turbo }
      - years: 2017-2023
        body: 4D Sedan
        drive: [RWD, AWD]
        series:
          - { name: E300 (2017-2019), engine: 2.0L I4 Turbo }
          - { name: E350 (2020-2023), engine: 2.0L I4 Turbo }
          - { name: E400 (2017-2018), body: [2D Coupe, 2D Convertible], drive: RWD, engine: 3.0L V6 Turbo }
          - { name: E400 (2017-2018), body: [4D Sedan (2018), 4D Wagon, 2D Coupe, 2D Convertible (2018)], drive: AWD, engine: 3.0L V6 Turbo }
          - { name: E450 (2019-2023), body: [2D Coupe, 2D Convertible], engine: [3.0L V6 Turbo (2019-2020), 3.0L I6 Turbo (2021-2023)] }
          - { name: E450 (2019-2023), body: [4D Sedan, 4D Wagon (2019-2020)], drive: AWD, engine: [3.0L V6 Turbo (2019-2020), 3.0L I6 Turbo (2021-2023)] }
          - { name: E450 All-Terrain (2021-2023), body: 4D Wagon, drive: AWD, engine: 3.0L I6 Turbo }
          - { name: E550 (2017), body: [2D Coupe, 2D Convertible], drive: RWD, engine: 4.7L V8 Turbo }
          - { name: AMG E43 (2017-2018), drive: AWD, engine: 3.0L V6 Turbo }
          - { name: AMG E53 (2019-2023), body: [4D Sedan, 2D Coupe, 2D Convertible], drive: AWD, engine: 3.0L I6 Turbo }
          - { name: AMG E63 S (2018-2021), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 4.0L V8 Turbo }
          - { name: AMG E63 S (2023), body: [4D Sedan, 4D Wagon], drive: AWD, engine: 4.0L V8 Turbo }
      - years: 2024-2027
        body: 4D Sedan
        drive: AWD
        engine: 3.0L I6 Turbo
        series:
          - { name: E350, drive: [RWD (2025-2027), AWD], engine: 2.0L I4 Turbo }
          - E450
          - { name: E450 All-Terrain, body: 4D Wagon }
          - { name: AMG E53 (2025-2027), body: [4D Sedan, 4D Wagon (2026-2027)], engine: 3.0L I6 Turbo Plug-in Hybrid }
  - model: CLS
    class: car
    generations:
      - years: 2006-2011
        body: 4D Sedan
        drive: RWD
        series:
          - { name: CLS500 (2006), engine: 5.0L V8 }
          - { name: CLS550 (2007-2011), engine: 5.5L V8 }
          - { name: CLS55 AMG (2006), engine: 5.4L V8 Supercharged }
          - { name: CLS63 AMG (2007-2011), engine: 6.2L V8 }
      - years: 2012-2018
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 5.5L V8 Turbo
        series:
          - { name: CLS400 (2015-2017), engine: 3.0L V6 Turbo }
          - { name: CLS550, engine: 4.7L V8 Turbo }
          - { name: CLS63 AMG (2012-2014), drive: [RWD (2012-2013), AWD (2014)] }
          - { name: CLS63 AMG S (2014-2015), drive: AWD }
          - { name: AMG CLS63 S (2016-2018), drive: AWD }
      - years: 2019-2023
        body: 4D Sedan
        engine: 3.0L I6 Turbo
        series:
          - { name: CLS450, drive: [RWD (2019-2021), AWD] }
          - { name: AMG CLS53 (2019-2021), drive: AWD }
  - model: CL-Class
    class: car
    generations:
      - years: 1998-1999
        body: 2D Coupe
        drive: RWD
        series:
          - { name: CL500, engine: 5.0L V8 }
          - { name: CL600, engine: 6.0L V12 }
      - years: 2000-2006
        body: 2D Coupe
        drive: RWD
        series:
          - { name: CL500, engine: 5.0L V8 }
          - { name: CL55 AMG (2001-2006), engine: [5.4L V8 (2001-2002), 5.4L V8 Supercharged (2003-2006)] }
          - { name: CL600 (2001-2006), engine: [5.8L V12 (2001-2002), 5.5L V12 Turbo (2003-2006)] }
          - { name: CL65 AMG (2005-2006), engine: 6.0L V12 Turbo }
      - years: 2007-2014
        body: 2D Coupe
        drive: RWD
        series:
          - { name: CL550, drive: [RWD (2007-2008), AWD (2009-2014)], engine: [5.5L V8 (2007-2010), 4.7L V8 Turbo (2011-2014)] }
          - { name: CL63 AMG (2008-2014), engine: [6.2L V8 (2008-2010), 5.5L V8 Turbo (2011-2014)] }
          - { name: CL600, engine: 5.5L V12 Turbo }
          - { name: CL65 AMG (2008-2014), engine: 6.0L V12 Turbo }
  - model: S-Class
    class: car
    generations:
      - years: 1994-1999
        body: 4D Sedan
        drive: RWD
        series:
          - { name: S320, engine: 3.2L I6 }
          - { name: S320 LWB (1995-1999), engine: 3.2L I6 }
          - { name: S350 Turbodiesel (1994-1995), engine: 3.5L I6 Turbo Diesel }
          - { name: S420, engine: 4.2L V8 }
          - { name: S500, body: [4D Sedan, 2D Coupe (1994-1997)], engine: 5.0L V8 }
          - { name: S600, body: [4D Sedan, 2D Coupe (1994-1997)], engine: 6.0L V12 }
      - years: 2000-2006
        body: 4D Sedan
        drive: RWD
        series:
          - { name: S350 (2006), engine: 3.7L V6 }
          - { name: S430, drive: [RWD, AWD (2003-2006)], engine: 4.3L V8 }
          - { name: S500, drive: [RWD, AWD (2003-2006)], engine: 5.0L V8 }
          - { name: S55 AMG (2001-2006), engine: [5.4L V8 (2001-2002), 5.4L V8 Supercharged (2003-2006)] }
          - { name: S600 (2001-2006), engine: [5.8L V12 (2001-2002), 5.5L V12 Turbo (2003-2006)] }
          - { name: S65 AMG (2006), engine: 6.0L V12 Turbo }
      - years: 2007-2013
        body: 4D Sedan
        drive: RWD
        series:
          - { name: S400 (2010-2013), engine: 3.5L V6 Hybrid }
          - { name: S350 BlueTEC (2012-2013), drive: AWD, engine: 3.0L V6 Turbo Diesel }
          - { name: S550, drive: [RWD, AWD], engine: [5.5L V8 (2007-2011), 4.7L V8 Turbo (2012-2013)] }
          - { name: S63 AMG (2008-2013), engine: [6.2L V8 (2008-2010), 5.5L V8 Turbo (2011-2013)] }
          - { name: S600, engine: 5.5L V12 Turbo }
          - { name: S65 AMG, engine: 6.0L V12 Turbo }
      - years: 2014-2020
        body: 4D Sedan
        drive: RWD
        series:
          - { name: S450 (2018-2020), drive: [RWD, AWD], engine: 3.0L V6 Turbo }
          - { name: S550 (2014-2017), body: [4D Sedan, 2D Convertible (2017)], engine: 4.7L V8 Turbo }
          - { name: S550 (2014-2017), body: [4D Sedan, 2D Coupe (2015-2017)], drive: AWD, engine: 4.7L V8 Turbo }
          - { name: S550e (2015-2017), engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: S560 (2018-2020), body: [4D Sedan, 2D Convertible], engine: 4.0L V8 Turbo }
          - { name: S560 (2018-2020), body: [4D Sedan, 2D Coupe], drive: AWD, engine: 4.0L V8 Turbo }
          - { name: S560e (2019-2020), engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: S63 AMG (2014-2015), body: [4D Sedan, 2D Coupe (2015)], drive: AWD, engine: 5.5L V8 Turbo }
          - { name: AMG S63 (2016-2020), body: [4D Sedan, 2D Coupe, 2D Convertible (2017-2020)], drive: AWD, engine: [5.5L V8 Turbo (2016-2017), 4.0L V8 Turbo (2018-2020)] }
          - { name: Maybach S550 (2017), drive: AWD, engine: 4.7L V8 Turbo }
          - { name: Maybach S560 (2018-2020), drive: AWD, engine: 4.0L V8 Turbo }
          - { name: S600 (2015-2017), engine: 6.0L V12 Turbo }
          - { name: Maybach S600 (2016-2017), engine: 6.0L V12 Turbo }
          - { name: Maybach S650 (2017-2020), body: [2D Convertible (2017), 4D Sedan (2018-2020)], engine: 6.0L V12 Turbo }
          - { name: S65 AMG (2015), body: [4D Sedan, 2D Coupe], engine: 6.0L V12 Turbo }
          - { name: AMG S65 (2016-2020), body: [4D Sedan, 2D Coupe (2016-2019), 2D Convertible (2017-2019)], engine: 6.0L V12 Turbo }
      - years: 2021-2027
        body: 4D Sedan
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - { name: S500, engine: 3.0L I6 Turbo }
          - { name: S580e (2023-2027), engine: 3.0L I6 Turbo Plug-in Hybrid }
          - S580
          - { name: S560 (2021), body: 2D Coupe }
          - { name: S560 (2021), body: 2D Convertible, drive: RWD }
          - { name: AMG S63 (2021), body: [2D Coupe, 2D Convertible] }
          - { name: AMG S63 E Performance (2024-2027), engine: 4.0L V8 Turbo Plug-in Hybrid }
          - Maybach S580
          - { name: Maybach S680 (2022-2027), engine: 6.0L V12 Turbo }
  - model: SL-Class
    class: car
    generations:
      - years: 1994-2002
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SL320 (1994-1997), engine: 3.2L I6 }
          - { name: SL500, engine: 5.0L V8 }
          - { name: SL500 Silver Arrow (2002), engine: 5.0L V8 }
          - { name: SL600, engine: 6.0L V12 }
      - years: 2003-2009
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SL500 (2003-2006), engine: 5.0L V8 }
          - { name: SL550 (2007-2009), engine: 5.5L V8 }
          - { name: SL55 AMG (2003-2008), engine: 5.4L V8 Supercharged }
          - { name: SL63 AMG (2009), engine: 6.2L V8 }
          - { name: SL600 (2004-2009), engine: 5.5L V12 Turbo }
          - { name: SL65 AMG (2005-2009), engine: 6.0L V12 Turbo }
          - { name: SL65 AMG Black Series (2009), body: 2D Coupe, engine: 6.0L V12 Turbo }
      - years: 2011-2012
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SL550, engine: 5.5L V8 }
          - { name: SL63 AMG, engine: 6.2L V8 }
          - { name: SL65 AMG (2011), engine: 6.0L V12 Turbo }
      - years: 2013-2020
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SL400 (2015-2016), engine: 3.0L V6 Turbo }
          - { name: SL450 (2017-2020), engine: 3.0L V6 Turbo }
          - { name: SL550, engine: 4.7L V8 Turbo }
          - { name: SL63 AMG (2013-2015), engine: 5.5L V8 Turbo }
          - { name: AMG SL63 (2016-2019), engine: 5.5L V8 Turbo }
          - { name: SL65 AMG (2013-2015), engine: 6.0L V12 Turbo }
          - { name: AMG SL65 (2016-2018), engine: 6.0L V12 Turbo }
      - years: 2022-2027
        body: 2D Roadster
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - { name: AMG SL43 (2023-2027), drive: RWD, engine: 2.0L I4 Turbo }
          - AMG SL55
          - AMG SL63
          - { name: AMG SL63 S E Performance (2025-2027), engine: 4.0L V8 Turbo Plug-in Hybrid }
          - Maybach SL680 (2026-2027)
  - model: SLK
    class: car
    generations:
      - years: 1998-2004
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SLK230 Kompressor, engine: 2.3L I4 Supercharged }
          - { name: SLK320 (2001-2004), engine: 3.2L V6 }
          - { name: SLK32 AMG (2002-2004), engine: 3.2L V6 Supercharged }
      - years: 2005-2011
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SLK280 (2006-2008), engine: 3.0L V6 }
          - { name: SLK300 (2009-2011), engine: 3.0L V6 }
          - { name: SLK350, engine: 3.5L V6 }
          - { name: SLK55 AMG (2005-2010), engine: 5.4L V8 }
      - years: 2012-2016
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SLK250 (2012-2015), engine: 1.8L I4 Turbo }
          - { name: SLK300 (2016), engine: 2.0L I4 Turbo }
          - { name: SLK350, engine: 3.5L V6 }
          - { name: SLK55 AMG (2012-2015), engine: 5.5L V8 }
          - { name: AMG SLK55 (2016), engine: 5.5L V8 }
  - model: SLC
    class: car
    generations:
      - years: 2017-2020
        body: 2D Roadster
        drive: RWD
        series:
          - { name: SLC300, engine: 2.0L I4 Turbo }
          - { name: AMG SLC43, engine: 3.0L V6 Turbo }
  - model: SLR McLaren
    class: car
    generations:
      - years: 2005-2009
        drive: RWD
        engine: 5.4L V8 Supercharged
        series:
          - { name: Base (2005-2006), body: 2D Coupe }
          - { name: Base (2008-2009), body: 2D Roadster }
          - { name: 722 Edition (2007), body: 2D Coupe }
          - { name: 722 S (2009), body: 2D Roadster }
  - model: SLS AMG
    class: car
    generations:
      - years: 2011-2015
        body: [2D Coupe, 2D Roadster (2012-2015)]
        drive: RWD
        engine: 6.2L V8
        series:
          - Base (2011-2012)
          - GT (2013-2014)
          - GT Final Edition (2015)
          - { name: Black Series (2014), body: 2D Coupe }
  - model: AMG GT
    class: car
    generations:
      - years: 2016-2021
        body: [2D Coupe, 2D Roadster (2018-2021)]
        drive: RWD
        engine: 4.0L V8 Turbo
        series:
          - { name: 43 (2021), body: 4D Liftback, drive: AWD, engine: 3.0L I6 Turbo }
          - { name: 53 (2019-2021), body: 4D Liftback, drive: AWD, engine: 3.0L I6 Turbo }
          - Base (2017-2021)
          - { name: S (2016-2019), body: 2D Coupe }
          - Stealth Edition (2021)
          - { name: 63 (2019-2021), body: 4D Liftback, drive: AWD }
          - C (2018-2021)
          - { name: 63 S (2019-2021), body: 4D Liftback, drive: AWD }
          - { name: R (2018-2021), body: [2D Coupe, 2D Roadster (2020)] }
          - { name: R Pro (2020), body: 2D Coupe }
          - { name: Black Series (2021), body: 2D Coupe }
      - years: 2022-2027
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - { name: 43 (2022-2026), body: 4D Liftback, engine: 3.0L I6 Turbo }
          - { name: 43 (2025-2027), body: 2D Coupe, drive: RWD, engine: 2.0L I4 Turbo }
          - { name: 53 (2022-2026), body: 4D Liftback, engine: 3.0L I6 Turbo }
          - { name: 55 (2024-2027), body: 2D Coupe }
          - { name: 63 (2023-2027), body: [4D Liftback (2023-2026), 2D Coupe (2024-2027)] }
          - { name: 63 S (2023), body: 4D Liftback }
          - { name: 63 Pro (2025-2027), body: 2D Coupe }
          - { name: 63 S E Performance (2024-2027), body: [4D Liftback (2024-2026), 2D Coupe (2025-2027)], engine: 4.0L V8 Turbo Plug-in Hybrid }
  - model: EQE
    class: car
    generations:
      - years: 2023-2026
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - { name: EQE320+ (2026), drive: RWD }
          - { name: EQE350+ (2023-2025), drive: RWD }
          - EQE320 (2026)
          - EQE350 (2023-2025)
          - EQE500 (2023-2025)
          - AMG EQE
  - model: EQS
    class: car
    generations:
      - years: 2022-2027
        body: 4D Liftback
        drive: AWD
        engine: Electric
        series:
          - { name: EQS450+, drive: RWD }
          - EQS450 (2023-2027)
          - EQS580
          - AMG EQS (2022-2025)
