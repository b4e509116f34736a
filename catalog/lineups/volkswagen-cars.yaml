make: Volkswagen
models:
  - model: Rabbit
    class: car
    generations:
      - years: 1981-1984
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: [1.7L I4, 1.6L I4 Diesel]
        series:
          - { name: Base (1981-1982), body: 2D Hatchback, engine: 1.7L I4 }
          - L
          - LS (1981-1983)
          - { name: S (1981-1982), body: 2D Hatchback, engine: 1.7L I4 }
          - { name: GL (1983-1984), body: 4D Hatchback }
          - { name: GTI (1983-1984), body: 2D Hatchback, engine: 1.8L I4 }
          - { name: Base, body: 2D Convertible, engine: [1.7L I4 (1981-1983), 1.8L I4 (1984)] }
      - years: 2006-2009
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 2.5L I5
        series:
          - Base (2006-2007)
          - S (2008-2009)
  - model: Cabriolet
    class: car
    generations:
      - years: 1985-1993
        body: 2D Convertible
        drive: FWD
        engine: 1.8L I4
        series:
          - Base
          - Wolfsburg Edition (1985-1989)
          - Bestseller (1988-1990)
          - Boutique (1988-1990)
          - Carat (1991-1992)
          - Etienne Aigner (1991)
          - Classic (1993)
  - model: Cabrio
    class: car
    generations:
      - years: 1995-2002
        body: 2D Convertible
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (1995-1997)
          - GL (1998-2002)
          - Highline (1997)
          - GLS (1998-2002)
          - GLX (2001-2002)
  - model: Dasher
    class: car
    generations:
      - years: 1981
        body: [2D Hatchback, 4D Hatchback, 4D Wagon]
        drive: FWD
        engine: 1.6L I4 Diesel
  - model: Scirocco
    class: car
    generations:
      - years: 1981-1988
        body: 2D Hatchback
        drive: FWD
        engine: [1.7L I4 (1981-1983), 1.8L I4 (1983-1988)]
        series:
          - Base (1981-1987)
          - S (1981)
          - 16V (1986-1988)
  - model: Corrado
    class: car
    generations:
      - years: 1990-1994
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: G60 (1990-1992), engine: 1.8L I4 Supercharged }
          - { name: SLC (1992-1994), engine: 2.8L V6 }
  - model: Quantum
    class: car
    generations:
      - years: 1982-1988
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        series:
          - { name: Base (1982-1983), body: [2D Hatchback, 4D Sedan, 4D Wagon], engine: 1.7L I4 }
          - { name: Base (1985), body: 4D Wagon, engine: 1.8L I4 }
          - { name: GL, engine: [1.7L I4 (1982), 2.1L I5 (1983-1984), 2.2L I5 (1985-1988), 1.6L I4 Turbo Diesel (1983-1985)] }
          - { name: Syncro (1986-1988), body: 4D Wagon, drive: AWD, engine: 2.2L I5 }
  - model: Fox
    class: car
    generations:
      - years: 1987-1993
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base, body: 2D Sedan }
          - { name: GL, body: [2D Sedan (1989-1990), 4D Sedan, 2D Wagon (1987-1990)] }
          - { name: GL Sport (1988-1990), body: [2D Sedan (1989-1990), 4D Sedan (1988-1989)] }
  - model: Golf
    class: car
    generations:
      - years: 1985-1992
        body: [2D Hatchback, 4D Hatchback]
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base (1985-1986), engine: [1.8L I4, 1.6L I4 Diesel] }
          - { name: Base (1988-1989), engine: 1.8L I4 }
          - { name: GL (1987-1992), engine: [1.8L I4, 1.6L I4 Diesel (1987)] }
          - GT (1987-1988)
      - years: 1993-1998
        body: 4D Hatchback
        drive: FWD
        engine: 2.0L I4
        series:
          - City (1995)
          - { name: GL, body: [2D Hatchback (1994), 4D Hatchback] }
          - { name: Sport (1995), body: 2D Hatchback }
          - Celebration (1995)
          - Harlequin (1996)
          - Trek (1997)
          - K2 (1997-1998)
          - Wolfsburg Edition (1998)
      - years: 1999-2006
        body: 4D Hatchback
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: GL, body: [2D Hatchback (1999-2005), 4D Hatchback (1999), 4D Hatchback (2002-2006)] }
          - Wolfsburg Edition (1999)
          - { name: GL TDI, body: [2D Hatchback (1999-2003), 4D Hatchback (2002-2006)], engine: 1.9L I4 Turbo Diesel }
          - { name: GLS, engine: [2.0L I4, 1.8L I4 Turbo (2000-2001)] }
          - { name: GLS TDI, engine: 1.9L I4 Turbo Diesel }
      - years: 2010-2014
        body: [2D Hatchback (2010-2013), 4D Hatchback]
        drive: FWD
        series:
          - { name: 2.5L, engine: 2.5L I5 }
          - { name: TDI, engine: 2.0L I4 Turbo Diesel }
      - years: 2015-2021
        body: 4D Hatchback
        drive: FWD
        engine: [1.8L I4 Turbo (2015-2018), 1.4L I4 Turbo (2019-2021)]
        series:
          - { name: Launch Edition (2015), body: 2D Hatchback }
          - { name: Base (2016), body: 2D Hatchback }
          - { name: S (2015-2019), body: [2D Hatchback (2015-2016), 4D Hatchback] }
          - TSI (2020-2021)
          - Wolfsburg Edition (2017)
          - { name: TDI S (2015), engine: 2.0L I4 Turbo Diesel }
          - SE (2015-2019)
          - { name: TDI SE (2015), engine: 2.0L I4 Turbo Diesel }
          - SEL (2015-2017)
          - { name: TDI SEL (2015), engine: 2.0L I4 Turbo Diesel }
  - model: Golf GTI
    class: car
    generations:
      - years: 1985-1992
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: Base (1985-1987), engine: 1.8L I4 }
          - { name: Base (1990-1992), engine: 1.8L I4 }
          - { name: 16V (1987-1992), engine: [1.8L I4 (1987-1989), 2.0L I4 (1990-1992)] }
      - years: 1995-1998
        body: 2D Hatchback
        drive: FWD
        series:
          - { name: Base (1996-1998), engine: 2.0L I4 }
          - { name: VR6, engine: 2.8L V6 }
      - years: 1999-2005
        body: 2D Hatchback
        drive: FWD
        engine: 1.8L I4 Turbo
        series:
          - { name: GLS (1999-2001), engine: [2.0L I4 (1999-2000), 1.8L I4 Turbo (2000-2001)] }
          - 1.8T (2002-2005)
          - { name: VR6 (1999), engine: 2.8L V6 }
          - { name: VR6 (2002-2005), engine: 2.8L V6 }
          - { name: GLX (1999-2001), engine: 2.8L V6 }
          - 337 Edition (2002)
          - 20th Anniversary Edition (2003)
      - years: 2006-2014
        body: [2D Hatchback (2006-2013), 4D Hatchback (2007-2014)]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: 1.8T (2006), engine: 1.8L I4 Turbo }
          - Base (2006-2013)
          - { name: Wolfsburg Edition (2013-2014), body: 4D Hatchback }
          - { name: Fahrenheit (2007), body: 2D Hatchback }
          - Autobahn (2011-2013)
          - { name: Driver's Edition (2013-2014), body: 4D Hatchback }
      - years: 2015-2021
        body: [2D Hatchback (2015-2016), 4D Hatchback]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - S
          - Sport (2017)
          - Rabbit Edition (2019)
          - SE
          - { name: Autobahn, body: [2D Hatchback (2016), 4D Hatchback] }
      - years: 2022-2027
        body: 4D Hatchback
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - S
          - 380 S (2024)
          - 40th Anniversary Edition (2023)
          - SE
          - 380 SE (2024)
          - Autobahn
          - 380 Autobahn (2024)
  - model: R32
    class: car
    generations:
      - years: 2004
        body: 2D Hatchback
        drive: AWD
        engine: 3.2L V6
      - years: 2008
        body: 2D Hatchback
        drive: AWD
        engine: 3.2L V6
  - model: Golf R
    class: car
    generations:
      - years: 2012-2013
        body: [2D Hatchback, 4D Hatchback]
        drive: AWD
        engine: 2.0L I4 Turbo
      - years: 2015-2019
        body: 4D Hatchback
        drive: AWD
        engine: 2.0L I4 Turbo
      - years: 2022-2027
        body: 4D Hatchback
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Base
          - 20th Anniversary Edition (2023)
          - Black Edition (2025)
  - model: Golf SportWagen
    class: car
    generations:
      - years: 2015-2019
        body: 4D Wagon
        drive: FWD
        engine: 1.8L I4 Turbo
        series:
          - { name: S, engine: [1.8L I4 Turbo (2015-2018), 1.4L I4 Turbo (2019)] }
          - { name: S (2017-2019), drive: AWD }
          - { name: TDI S (2015), engine: 2.0L I4 Turbo Diesel }
          - Limited Edition (2016)
          - { name: SE, engine: [1.8L I4 Turbo (2015-2018), 1.4L I4 Turbo (2019)] }
          - { name: TDI SE (2015), engine: 2.0L I4 Turbo Diesel }
          - SEL (2015-2018)
          - { name: TDI SEL (2015), engine: 2.0L I4 Turbo Diesel }
  - model: Golf Alltrack
    class: car
    generations:
      - years: 2017-2019
        body: 4D Wagon
        drive: AWD
        engine: 1.8L I4 Turbo
        series:
          - S
          - SE
          - SEL
  - model: e-Golf
    class: car
    generations:
      - years: 2015-2019
        body: 4D Hatchback
        drive: FWD
        engine: Electric
        series:
          - Limited Edition (2015)
          - Limited Edition (2017)
          - SE (2016-2019)
          - SEL Premium
  - model: Jetta
    class: car
    generations:
      - years: 1981-1984
        body: [2D Sedan, 4D Sedan]
        drive: FWD
        engine: 1.7L I4
        series:
          - { name: Base, engine: [1.7L I4, 1.6L I4 Diesel (1982-1984)] }
          - { name: GL (1984), body: 4D Sedan, engine: [1.7L I4, 1.6L I4 Turbo Diesel] }
          - { name: GLI (1984), body: 4D Sedan, engine: 1.8L I4 }
      - years: 1985-1992
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base (1985-1989), body: [2D Sedan, 4D Sedan], engine: [1.8L I4, 1.6L I4 Diesel (1985-1986), 1.6L I4 Diesel (1989)] }
          - { name: GL, body: [2D Sedan (1990-1991), 4D Sedan] }
          - { name: GL (1985-1986), engine: 1.6L I4 Turbo Diesel }
          - { name: GL (1990-1991), engine: 1.6L I4 Diesel }
          - { name: ECOdiesel (1991-1992), engine: 1.6L I4 Turbo Diesel }
          - Wolfsburg Edition (1987)
          - Wolfsburg Edition (1989-1990)
          - Carat (1988-1992)
          - GLI (1985-1987)
          - { name: GLI 16V (1987-1992), engine: [1.8L I4 (1987-1989), 2.0L I4 (1990-1992)] }
      - years: 1993-1998
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - City (1995)
          - GL
          - Celebration (1995)
          - Trek (1996-1997)
          - GT (1997-1998)
          - K2 (1998)
          - Wolfsburg Edition (1998)
          - { name: TDI (1997-1998), engine: 1.9L I4 Turbo Diesel }
          - GLS (1994-1998)
          - { name: GLX (1994-1998), engine: 2.8L V6 }
      - years: 1999-2005
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: GL, body: [4D Sedan, 4D Wagon (2002-2005)], engine: [2.0L I4, 1.8L I4 Turbo (2003-2004)] }
          - { name: Wolfsburg Edition (1999), engine: 2.0L I4 }
          - { name: Wolfsburg Edition (2001), engine: 1.8L I4 Turbo }
          - { name: Wolfsburg Edition (2003), engine: 1.8L I4 Turbo }
          - { name: GL TDI, body: [4D Sedan (1999-2004), 4D Wagon (2002-2005)], engine: 1.9L I4 Turbo Diesel }
          - { name: GLS, body: [4D Sedan, 4D Wagon (2001-2005)], engine: [2.0L I4, 2.8L V6 (1999-2002)] }
          - { name: GLS (2000-2005), body: [4D Sedan (2000-2004), 4D Wagon (2002-2005)], engine: 1.8L I4 Turbo }
          - { name: GLS TDI, body: [4D Sedan, 4D Wagon (2002-2005)], engine: 1.9L I4 Turbo Diesel }
          - { name: GLI (2002-2005), engine: [2.8L V6 (2002-2004), 1.8L I4 Turbo (2004-2005)] }
          - { name: GLX (1999-2003), body: [4D Sedan, 4D Wagon (2001-2002)], engine: 2.8L V6 }
      - years: 2005-2010
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I5
        series:
          - Value Edition (2005-2006)
          - Base (2007)
          - S (2008-2010)
          - 2.5 (2005-2007)
          - Limited Edition (2010)
          - SE (2008-2010)
          - { name: Wolfsburg Edition (2007-2010), engine: [2.5L I5 (2007), 2.0L I4 Turbo (2008-2010)] }
          - { name: TDI (2005-2006), engine: 1.9L I4 Turbo Diesel }
          - { name: TDI (2009-2010), engine: 2.0L I4 Turbo Diesel }
          - SEL (2008-2010)
          - { name: 2.0T (2006-2007), engine: 2.0L I4 Turbo }
          - { name: GLI (2006-2009), engine: 2.0L I4 Turbo }
          - { name: TDI Cup Edition (2010), engine: 2.0L I4 Turbo Diesel }
          - { name: GLI Fahrenheit (2007), engine: 2.0L I4 Turbo }
      - years: 2011-2018
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base (2011-2015), engine: 2.0L I4 }
          - { name: S, engine: [2.0L I4 (2011-2015), 1.4L I4 Turbo (2016-2018)] }
          - { name: Wolfsburg Edition (2018), engine: 1.4L I4 Turbo }
          - { name: SE, engine: [2.5L I5 (2011-2013), 1.8L I4 Turbo (2014-2015), 1.4L I4 Turbo (2016-2018)] }
          - { name: Sport (2015-2017), engine: 1.8L I4 Turbo }
          - { name: SE Sport (2018), engine: 1.8L I4 Turbo }
          - { name: TDI Value Edition (2014), engine: 2.0L I4 Turbo Diesel }
          - { name: TDI S (2015), engine: 2.0L I4 Turbo Diesel }
          - { name: TDI (2011-2014), engine: 2.0L I4 Turbo Diesel }
          - { name: TDI SE (2015), engine: 2.0L I4 Turbo Diesel }
          - { name: SEL, engine: [2.5L I5 (2011-2013), 1.8L I4 Turbo (2014-2018)] }
          - { name: SEL Premium (2016), engine: 1.8L I4 Turbo }
          - { name: GLI (2012-2014), engine: 2.0L I4 Turbo }
          - { name: GLI (2017-2018), engine: 2.0L I4 Turbo }
          - { name: GLI Edition 30 (2014), engine: 2.0L I4 Turbo }
          - { name: GLI SE (2015-2016), engine: 2.0L I4 Turbo }
          - { name: TDI SEL (2015), engine: 2.0L I4 Turbo Diesel }
          - { name: GLI Autobahn (2012-2014), engine: 2.0L I4 Turbo }
          - { name: GLI SEL (2015-2016), engine: 2.0L I4 Turbo }
          - { name: Hybrid (2013), engine: 1.4L I4 Turbo Hybrid }
          - { name: SE (2013-2015), engine: 1.4L I4 Turbo Hybrid }
          - { name: SEL (2013-2015), engine: 1.4L I4 Turbo Hybrid }
          - { name: SEL Premium (2013-2016), engine: 1.4L I4 Turbo Hybrid }
      - years: 2019-2027
        body: 4D Sedan
        drive: FWD
        engine: [1.4L I4 Turbo (2019-2021), 1.5L I4 Turbo (2022-2027)]
        series:
          - S
          - Sport (2022-2027)
          - SE
          - R-Line (2019-2021)
          - SEL
          - { name: GLI S (2019-2021), engine: 2.0L I4 Turbo }
          - { name: GLI 35th Anniversary Edition (2019), engine: 2.0L I4 Turbo }
          - { name: GLI 40th Anniversary Edition (2024), engine: 2.0L I4 Turbo }
          - SEL Premium (2019-2021)
          - { name: GLI Autobahn, engine: 2.0L I4 Turbo }
  - model: Jetta SportWagen
    class: car
    generations:
      - years: 2009-2014
        body: 4D Wagon
        drive: FWD
        engine: 2.5L I5
        series:
          - S
          - SE
          - { name: TDI, engine: 2.0L I4 Turbo Diesel }
          - { name: SEL (2009), engine: 2.0L I4 Turbo }
