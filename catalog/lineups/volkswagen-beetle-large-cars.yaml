make: Volkswagen
models:
  - model: New Beetle
    class: car
    generations:
      - years: 1998-2005
        body: 2D Hatchback
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (1998)
          - { name: GL (1999-2005), body: [2D Hatchback, 2D Convertible (2003-2005)] }
          - { name: TDI (1998), engine: 1.9L I4 Turbo Diesel }
          - { name: GL TDI (2003-2004), engine: 1.9L I4 Turbo Diesel }
          - { name: GLS (1999-2005), body: [2D Hatchback, 2D Convertible (2003-2005)], engine: [2.0L I4, 1.8L I4 Turbo] }
          - { name: GLS TDI (1999-2005), engine: 1.9L I4 Turbo Diesel }
          - { name: Sport (2001-2002), engine: 1.8L I4 Turbo }
          - { name: GLX (1999-2003), engine: 1.8L I4 Turbo }
          - { name: Turbo S (2002-2004), engine: 1.8L I4 Turbo }
          - { name: GLX (2003), body: 2D Convertible, engine: 1.8L I4 Turbo }
      - years: 2006-2010
        body: [2D Hatchback, 2D Convertible]
        drive: FWD
        engine: 2.5L I5
        series:
          - 2.5 (2006-2007)
          - S (2008)
          - Base (2009-2010)
          - { name: TDI (2006), body: 2D Hatchback, engine: 1.9L I4 Turbo Diesel }
          - SE (2008)
          - { name: Triple White (2007-2008), body: [2D Convertible (2007), 2D Hatchback (2008)] }
          - { name: Blush Edition (2009), body: 2D Convertible }
          - { name: Red Rock Edition (2010), body: 2D Hatchback }
          - Final Edition (2010)
  - model: Beetle
    class: car
    generations:
      - years: 2012-2019
        body: [2D Hatchback, 2D Convertible (2013-2019)]
        drive: FWD
        engine: [1.8L I4 Turbo (2014-2017), 2.0L I4 Turbo (2018-2019)]
        series:
          - { name: 2.5L (2012-2014), engine: 2.5L I5 }
          - 1.8T (2014-2015)
          - S (2016-2019)
          - Classic (2015-2017)
          - { name: Wolfsburg Edition (2016), body: 2D Hatchback }
          - Pink Edition (2017)
          - Coast (2018)
          - { name: Denim (2016), body: 2D Convertible }
          - Final Edition SE (2019)
          - SE (2016-2019)
          - Dune (2016-2018)
          - { name: TDI (2013-2015), engine: 2.0L I4 Turbo Diesel }
          - { name: Turbo (2012-2013), engine: 2.0L I4 Turbo }
          - { name: R-Line (2014-2015), engine: 2.0L I4 Turbo }
          - { name: R-Line SE (2016), engine: 2.0L I4 Turbo }
          - { name: R-Line S (2016), body: 2D Convertible, engine: 2.0L I4 Turbo }
          - { name: Fender Edition (2013), body: 2D Hatchback, engine: [2.5L I5, 2.0L I4 Turbo] }
          - { name: 50s Edition (2013), body: 2D Convertible, engine: 2.5L I5 }
          - { name: 70s Edition (2013), body: 2D Convertible, engine: 2.5L I5 }
          - { name: 60s Edition (2013), body: 2D Convertible, engine: 2.0L I4 Turbo }
          - SEL (2016-2017)
          - Final Edition SEL (2019)
          - { name: GSR (2014), body: 2D Hatchback, engine: 2.0L I4 Turbo }
          - { name: R-Line SEL (2016-2017), body: [2D Hatchback, 2D Convertible (2016)], engine: 2.0L I4 Turbo }
  - model: Passat
    class: car
    generations:
      - years: 1990-1997
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        series:
          - { name: GL (1990-1993), engine: 2.0L I4 }
          - { name: GLS (1995-1996), body: 4D Sedan, engine: 2.0L I4 }
          - { name: TDI (1996-1997), engine: 1.9L I4 Turbo Diesel }
          - { name: GLX (1993-1997), engine: 2.8L V6 }
      - years: 1998-2005
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: 1.8L I4 Turbo
        series:
          - GL (2003-2005)
          - { name: GL TDI (2004-2005), engine: 2.0L I4 Turbo Diesel }
          - { name: GLS, drive: [FWD, AWD (2004-2005)] }
          - { name: GLS (1998-2003), body: [4D Sedan, 4D Wagon (1999-2003)], drive: [FWD, AWD (2000-2002)], engine: 2.8L V6 }
          - { name: GLS TDI (2004-2005), engine: 2.0L I4 Turbo Diesel }
          - { name: GLX, body: [4D Sedan, 4D Wagon (2000-2005)], drive: [FWD, AWD (2000-2005)], engine: 2.8L V6 }
          - { name: W8 (2002-2004), drive: AWD, engine: 4.0L W8 }
      - years: 2006-2010
        body: [4D Sedan, 4D Wagon (2007-2010)]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: Value Edition (2006-2007), body: [4D Sedan (2006), 4D Wagon (2007)] }
          - Base (2007)
          - 2.0T (2006-2007)
          - Turbo (2008)
          - { name: Wolfsburg Edition (2007), body: 4D Sedan }
          - Komfort (2008-2010)
          - Lux (2008)
          - { name: 3.6 (2006-2007), drive: [FWD, AWD], engine: 3.6L V6 }
          - { name: VR6 (2008), body: 4D Sedan, engine: 3.6L V6 }
          - { name: VR6 (2008), drive: AWD, engine: 3.6L V6 }
      - years: 2012-2019
        body: 4D Sedan
        drive: FWD
        engine: [2.5L I5 (2012-2014), 1.8L I4 Turbo (2014-2017), 2.0L I4 Turbo (2018-2019)]
        series:
          - S (2012-2018)
          - Wolfsburg Edition (2013-2015)
          - Wolfsburg Edition (2019)
          - Limited Edition (2015)
          - R-Line (2016-2018)
          - SE (2012-2018)
          - { name: SE (2012-2014), engine: 3.6L V6 }
          - { name: Sport (2014-2015), engine: 1.8L I4 Turbo }
          - { name: TDI SE (2012-2015), engine: 2.0L I4 Turbo Diesel }
          - { name: SE with Technology (2016-2018), engine: [1.8L I4 Turbo (2016-2017), 2.0L I4 Turbo (2018), 3.6L V6 (2017)] }
          - SE R-Line (2019)
          - { name: GT (2018), engine: 3.6L V6 }
          - SEL (2012-2013)
          - SEL (2016)
          - { name: SEL Premium (2012-2018), engine: [2.5L I5 (2012-2013), 1.8L I4 Turbo (2014-2017), 2.0L I4 Turbo (2018), 3.6L V6] }
          - { name: TDI SEL Premium (2012-2015), engine: 2.0L I4 Turbo Diesel }
      - years: 2020-2022
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - S (2020-2021)
          - SE
          - R-Line
          - Limited Edition (2022)
          - SEL (2020)
  - model: CC
    class: car
    generations:
      - years: 2009-2017
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - Trend (2016)
          - Sport
          - Sport Plus (2013)
          - R-Line (2011-2016)
          - Luxury (2009-2010)
          - Lux (2011-2013)
          - Lux Plus (2011-2012)
          - Lux Limited (2011-2012)
          - Executive (2014-2015)
          - R-Line Executive (2016-2017)
          - { name: VR6 Sport (2009-2010), engine: 3.6L V6 }
          - { name: VR6 Lux (2013), engine: 3.6L V6 }
          - { name: VR6 (2009-2010), drive: AWD, engine: 3.6L V6 }
          - { name: VR6 Executive (2011-2016), drive: AWD, engine: 3.6L V6 }
  - model: Arteon
    class: car
    generations:
      - years: 2019-2023
        body: 4D Liftback
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: SE (2019-2021), drive: [FWD, AWD (2019-2020)] }
          - { name: SE R-Line (2019), drive: [FWD, AWD] }
          - { name: SE R-Line (2022-2023), drive: [FWD, AWD (2023)] }
          - SEL (2019-2020)
          - { name: SEL R-Line, drive: [FWD (2019-2021), AWD] }
          - { name: SEL Premium (2019), drive: AWD }
          - { name: SEL Premium R-Line, drive: AWD }
  - model: Eos
    class: car
    generations:
      - years: 2007-2016
        body: 2D Convertible
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - Base (2007)
          - 2.0T (2007)
          - Turbo (2008)
          - Komfort (2008-2016)
          - Sport (2013-2014)
          - Lux (2008-2013)
          - Final Edition (2015)
          - Executive (2012-2015)
          - { name: 3.2L (2007), engine: 3.2L V6 }
          - { name: VR6 (2008), engine: 3.2L V6 }
  - model: Phaeton
    class: car
    generations:
      - years: 2004-2006
        body: 4D Sedan
        drive: AWD
        series:
          - { name: V8, engine: 4.2L V8 }
          - { name: W12, engine: 6.0L W12 }
