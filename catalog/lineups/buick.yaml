make: Buick
models:
  - model: Cascada
    class: car
    generations:
      - years: 2016-2019
        body: 2D Convertible
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - Base
          - Premium
          - Sport Touring (2017-2019)
  - model: Century
    class: car
    generations:
      - years: 1981
        body: 4D Sedan
        drive: RWD
        engine: [3.8L V6, 4.3L V8, 5.7L V8 Diesel]
        series:
          - { name: Base, body: [4D Sedan, 4D Wagon] }
          - Limited
          - { name: Estate, body: 4D Wagon }
      - years: 1982-1996
        body: 4D Sedan
        drive: FWD
        engine: [2.5L I4 (1982-1992), 2.8L V6 (1986-1989), 3.0L V6 (1982-1985), 3.1L V6 (1994-1996), 3.3L V6 (1989-1993), 3.8L V6 (1984-1988), 4.3L V6 Diesel (1982-1985)]
        series:
          - { name: Special (1991-1996), body: [4D Sedan, 4D Wagon (1993-1996)] }
          - { name: Special (1993-1996), body: [4D Sedan, 4D Wagon (1993-1994)], engine: 2.2L I4 }
          - { name: Custom, body: [2D Coupe (1982-1993), 4D Sedan, 4D Wagon (1984-1993)] }
          - { name: Custom (1993), body: [2D Coupe, 4D Sedan], engine: 2.2L I4 }
          - { name: Limited (1982-1993), body: [2D Coupe (1982-1988), 4D Sedan, 4D Wagon (1990-1992)] }
          - Limited (1995-1996)
          - { name: T-Type (1983-1986), body: [2D Coupe (1983-1985), 4D Sedan], engine: [2.5L I4 (1984-1985), 3.0L V6 (1983-1984), 3.8L V6 (1984-1986)] }
          - { name: Estate (1984-1989), body: 4D Wagon }
          - { name: Gran Sport (1986), body: 2D Coupe, engine: 3.8L V6 }
      - years: 1997-2005
        body: 4D Sedan
        drive: FWD
        engine: 3.1L V6
        series:
          - Base (2003-2005)
          - Custom
          - Special Edition (2005)
          - Limited
  - model: Electra
    class: car
    generations:
      - years: 1981-1984
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [4.1L V6, 5.0L V8, 5.7L V8 Diesel]
        series:
          - Limited
          - Park Avenue
      - years: 1985-1990
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - { name: Base (1985-1986), body: [2D Coupe, 4D Sedan], engine: [3.0L V6 (1985), 3.8L V6, 4.3L V6 Diesel (1985)] }
          - Limited (1987-1990)
          - { name: T-Type, body: [2D Coupe (1985), 4D Sedan] }
          - { name: Park Avenue, body: [2D Coupe (1985-1987), 4D Sedan], engine: [3.8L V6, 4.3L V6 Diesel (1985)] }
          - Park Avenue Ultra (1989-1990)
      - years: 1981-1989
        body: 4D Wagon
        drive: RWD
        engine: [5.0L V8, 5.7L V8 Diesel (1981-1985)]
        series:
          - Estate
  - model: Enclave
    class: suv
    generations:
      - years: 2008-2017
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - CX (2008-2011)
          - CXL (2008-2009)
          - CXL-1 (2010-2011)
          - CXL-2 (2010-2011)
          - Base (2012)
          - { name: Convenience (2012-2017), drive: [FWD, AWD (2012-2014)] }
          - Leather (2012-2017)
          - Premium (2012-2017)
      - years: 2018-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Base (2018), drive: FWD }
          - { name: Preferred (2019-2021), drive: FWD }
          - Essence
          - Premium
          - Avenir
      - years: 2025-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4 Turbo
        series:
          - Preferred
          - Sport Touring
          - Avenir
  - model: Encore
    class: suv
    generations:
      - years: 2013-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.4L I4 Turbo
        series:
          - { name: Base (2013-2021), drive: [FWD, AWD (2013-2016)] }
          - Convenience (2013-2016)
          - Preferred (2017-2022)
          - Sport Touring (2016-2020)
          - Preferred II (2017-2018)
          - Leather (2013-2016)
          - Essence (2017-2020)
          - Premium (2013-2018)
  - model: Encore GX
    class: suv
    generations:
      - years: 2020-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.3L I3 Turbo
        series:
          - Preferred
          - { name: Preferred, drive: FWD, engine: 1.2L I3 Turbo }
          - Select (2020-2023)
          - { name: Select (2020-2023), drive: FWD, engine: 1.2L I3 Turbo }
          - Sport Touring (2024-2027)
          - { name: Sport Touring (2024-2027), drive: FWD, engine: 1.2L I3 Turbo }
          - Essence (2020-2023)
          - { name: Essence (2020-2021), drive: FWD, engine: 1.2L I3 Turbo }
          - Avenir (2024-2027)
  - model: Envision
    class: suv
    generations:
      - years: 2016-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - { name: Base (2017-2020), drive: FWD }
          - Preferred (2017-2020)
          - Essence (2017-2020)
          - { name: Premium, drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Premium II, drive: AWD, engine: 2.0L I4 Turbo }
      - years: 2021-2027
        body: 4D SUV
        drive: [FWD (2021-2023), AWD]
        engine: 2.0L I4 Turbo
        series:
          - Preferred
          - Essence (2021-2023)
          - Sport Touring (2024-2027)
          - Avenir
  - model: Envista
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: FWD
        engine: 1.2L I3 Turbo
        series:
          - Preferred
          - Sport Touring
          - Avenir
  - model: Estate Wagon
    class: car
    generations:
      - years: 1990
        body: 4D Wagon
        drive: RWD
        engine: 5.0L V8
  - model: LaCrosse
    class: car
    generations:
      - years: 2005-2009
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - CX
          - CXL
          - { name: CXS (2005-2008), engine: 3.6L V6 }
          - { name: Super (2008-2009), engine: 5.3L V8 }
      - years: 2010-2016
        body: 4D Sedan
        drive: FWD
        engine: 3.6L V6
        series:
          - { name: CX (2010-2011), engine: [2.4L I4, 3.0L V6 (2010), 3.6L V6 (2011)] }
          - { name: CXL (2010-2011), engine: [2.4L I4, 3.0L V6 (2010), 3.6L V6 (2011)] }
          - { name: CXL (2010-2011), drive: AWD, engine: [3.0L V6 (2010), 3.6L V6 (2011)] }
          - CXS (2010-2011)
          - 1SV (2015-2016)
          - { name: Base (2012-2016), engine: [2.4L I4 Hybrid, 3.6L V6] }
          - { name: Convenience (2012), engine: [2.4L I4 Hybrid, 3.6L V6] }
          - Sport Touring (2016)
          - { name: Leather (2012-2016), drive: [FWD, AWD] }
          - { name: Leather (2012-2016), engine: 2.4L I4 Hybrid }
          - { name: Premium I (2012-2016), drive: [FWD, AWD] }
          - { name: Premium I (2012), engine: 2.4L I4 Hybrid }
          - Premium II (2012-2016)
          - Premium III (2012)
          - Touring (2012-2013)
      - years: 2017-2019
        body: 4D Sedan
        drive: FWD
        engine: [2.5L I4 Hybrid (2018-2019), 3.6L V6]
        series:
          - Base
          - Preferred
          - Essence
          - { name: Essence (2018-2019), drive: AWD, engine: 3.6L V6 }
          - { name: Sport Touring (2019), engine: 3.6L V6 }
          - { name: Premium, drive: [FWD, AWD], engine: 3.6L V6 }
          - { name: Avenir (2018-2019), drive: [FWD, AWD], engine: 3.6L V6 }
  - model: LeSabre
    class: car
    generations:
      - years: 1981-1985
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.8L V6, 4.1L V6 (1981-1984), 5.0L V8, 5.7L V8 Diesel]
        series:
          - Base (1981)
          - Custom (1982-1985)
          - Limited
          - Collectors Edition (1985)
      - years: 1986-1991
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [3.0L V6 (1986), 3.8L V6]
        series:
          - { name: Base (1987-1991), body: [4D Sedan (1987), 2D Coupe (1988-1991)] }
          - { name: Custom, body: [2D Coupe (1986-1987), 4D Sedan] }
          - Limited
          - { name: Grand National (1986), body: 2D Coupe, engine: 3.8L V6 }
          - { name: T-Type (1987-1989), body: 2D Coupe }
      - years: 1981-1989
        body: 4D Wagon
        drive: RWD
        engine: [5.0L V8, 5.7L V8 Diesel (1981-1985)]
        series:
          - Estate (1981-1983)
          - Estate (1985-1989)
      - years: 1992-1999
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Custom
          - 90th Anniversary (1993)
          - Limited
      - years: 2000-2005
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Custom
          - Limited
          - Celebration Edition (2003-2005)
  - model: Lucerne
    class: car
    generations:
      - years: 2006-2011
        body: 4D Sedan
        drive: FWD
        engine: [3.8L V6 (2006-2008), 3.9L V6 (2009-2011)]
        series:
          - CX
          - { name: CXL, engine: [3.8L V6 (2006-2008), 3.9L V6 (2009-2011), 4.6L V8 (2006-2007)] }
          - CXL Special Edition (2008-2010)
          - CXL Premium (2010-2011)
          - { name: CXS (2006-2008), engine: 4.6L V8 }
          - { name: Super (2008-2011), engine: 4.6L V8 }
  - model: Park Avenue
    class: car
    generations:
      - years: 1991-1996
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Base
          - { name: Ultra, engine: [3.8L V6 (1991), 3.8L V6 Supercharged (1992-1996)] }
      - years: 1997-2005
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Base
          - { name: Ultra, engine: 3.8L V6 Supercharged }
  - model: Rainier
    class: suv
    generations:
      - years: 2004-2007
        body: 4D SUV
        drive: [2WD, AWD]
        engine: [4.2L I6, 5.3L V8]
        series:
          - CXL
          - CXL Plus (2004)
  - model: Reatta
    class: car
    generations:
      - years: 1988-1991
        body: [2D Coupe, 2D Convertible (1990-1991)]
        drive: FWD
        engine: 3.8L V6
  - model: Regal
    class: car
    generations:
      - years: 1981-1987
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 4.1L V6 (1982-1984), 4.3L V8 (1981), 4.3L V6 Diesel (1982-1985), 5.0L V8 (1986-1987), 5.7L V8 Diesel (1981-1984)]
        series:
          - { name: Base, body: [2D Coupe, 4D Sedan (1982-1984)] }
          - { name: Limited, body: [2D Coupe, 4D Sedan (1982-1984)] }
          - { name: Limited (1987), engine: 3.8L V6 Turbo }
          - { name: Estate (1982-1983), body: 4D Wagon, engine: [3.8L V6, 4.1L V6, 5.7L V8 Diesel] }
          - { name: Sport (1981-1982), engine: 3.8L V6 Turbo }
          - { name: T-Type (1983-1986), engine: 3.8L V6 Turbo }
          - { name: Turbo T (1987), engine: 3.8L V6 Turbo }
          - { name: Grand National (1982), engine: [4.1L V6, 3.8L V6 Turbo] }
          - { name: Grand National (1984-1987), engine: 3.8L V6 Turbo }
          - { name: GNX (1987), engine: 3.8L V6 Turbo }
      - years: 1988-1996
        body: [2D Coupe, 4D Sedan (1991-1996)]
        drive: FWD
        engine: [2.8L V6 (1988-1989), 3.1L V6 (1989-1996), 3.8L V6 (1990-1996)]
        series:
          - Custom
          - { name: Limited, body: [2D Coupe (1988-1993), 4D Sedan (1991-1996)], engine: [2.8L V6 (1988-1989), 3.1L V6 (1989-1993), 3.8L V6 (1990-1996)] }
          - { name: Gran Sport, engine: [2.8L V6 (1988-1989), 3.1L V6 (1989-1990), 3.8L V6 (1990-1996)] }
      - years: 1997-2004
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - LS
          - LSE (1999-2000)
          - { name: GS, engine: 3.8L V6 Supercharged }
          - { name: GSE (1999-2000), engine: 3.8L V6 Supercharged }
      - years: 2011-2017
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: CXL (2011), engine: 2.4L I4 }
          - { name: Base (2012), engine: 2.4L I4 }
          - { name: Base (2013), engine: 2.4L I4 Hybrid }
          - { name: 1SV (2015-2017), engine: 2.4L I4 }
          - CXL Turbo (2011)
          - Sport Touring (2016-2017)
          - { name: Turbo (2014-2017), drive: [FWD, AWD] }
          - { name: Premium I (2012-2016), engine: [2.4L I4 (2012), 2.4L I4 Hybrid (2012-2015), 2.0L I4 Turbo] }
          - { name: Premium I (2014-2016), drive: AWD }
          - { name: Premium II (2012-2017), drive: [FWD, AWD (2014-2017)] }
          - { name: Premium II (2012), engine: [2.4L I4, 2.4L I4 Hybrid] }
          - Premium III (2012-2013)
          - { name: GS (2012-2017), drive: [FWD, AWD (2014-2017)] }
      - years: 2018-2020
        body: 4D Hatchback
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - Sportback
          - Sportback Preferred
          - { name: Sportback Preferred II (2018-2019), drive: [FWD, AWD] }
          - { name: Sportback Essence, drive: [FWD, AWD] }
          - Sportback Avenir (2019-2020)
          - { name: Sportback GS, drive: AWD, engine: 3.6L V6 }
  - model: Regal TourX
    class: car
    generations:
      - years: 2018-2020
        body: 4D Wagon
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Base
          - Preferred
          - Essence
  - model: Rendezvous
    class: suv
    generations:
      - years: 2002-2007
        body: 4D SUV
        drive: [FWD, AWD (2002-2006)]
        engine: [3.4L V6 (2002-2005), 3.5L V6 (2006-2007)]
        series:
          - CX
          - { name: CXL, drive: [FWD (2003-2007), AWD (2002-2006)] }
          - { name: CXL (2005-2006), engine: 3.6L V6 }
          - { name: Ultra (2004-2005), drive: [FWD (2005), AWD], engine: 3.6L V6 }
  - model: Riviera
    class: car
    generations:
      - years: 1981-1985
        body: 2D Coupe
        drive: FWD
        engine: [4.1L V6 (1981-1984), 5.0L V8, 5.7L V8 Diesel]
        series:
          - Base
          - { name: Base (1982-1985), body: 2D Convertible, engine: [4.1L V6 (1982-1984), 5.0L V8, 3.8L V6 Turbo (1984-1985)] }
          - { name: T-Type, engine: 3.8L V6 Turbo }
          - { name: XX (1983), engine: [4.1L V6, 5.0L V8] }
      - years: 1986-1993
        body: 2D Coupe
        drive: FWD
        engine: 3.8L V6
        series:
          - Base
          - T-Type (1986-1988)
      - years: 1995-1999
        body: 2D Coupe
        drive: FWD
        engine: [3.8L V6 (1995-1997), 3.8L V6 Supercharged]
        series:
          - Base
          - Silver Arrow (1999)
  - model: Roadmaster
    class: car
    generations:
      - years: 1991-1996
        body: 4D Sedan
        drive: RWD
        engine: 5.7L V8
        series:
          - Base (1992-1996)
          - Limited (1992-1996)
          - { name: Estate, body: 4D Wagon, engine: [5.0L V8 (1991), 5.7L V8 (1992-1996)] }
  - model: Skyhawk
    class: car
    generations:
      - years: 1982-1989
        body: [2D Coupe, 4D Sedan, 4D Wagon (1983-1989)]
        drive: FWD
        engine: [1.8L I4 (1982-1986), 2.0L I4 (1983-1989)]
        series:
          - Base (1988-1989)
          - Custom (1982-1987)
          - { name: Sport (1986-1987), body: 2D Hatchback }
          - { name: Sport (1987), body: 2D Hatchback, engine: 2.0L I4 Turbo }
          - Limited (1982-1987)
          - { name: S/E (1988-1989), body: 2D Coupe }
          - { name: T-Type (1983-1986), body: [2D Coupe, 2D Hatchback (1986)], engine: [1.8L I4, 1.8L I4 Turbo (1984-1986)] }
  - model: Skylark
    class: car
    generations:
      - years: 1981-1985
        body: [2D Coupe (1981-1984), 4D Sedan]
        drive: FWD
        engine: [2.5L I4, 2.8L V6]
        series:
          - Base (1981-1982)
          - Custom (1983-1985)
          - Limited
          - Sport (1981-1982)
          - { name: T-Type (1983-1984), body: 2D Coupe, engine: 2.8L V6 HO }
      - years: 1986-1991
        body: [2D Coupe (1988-1991), 4D Sedan]
        drive: FWD
        engine: [2.3L I4 (1988-1991), 2.5L I4, 3.0L V6 (1986-1988), 3.3L V6 (1989-1991)]
        series:
          - Base (1990-1991)
          - Custom
          - Limited (1986-1989)
          - { name: Gran Sport (1990-1991), body: 2D Coupe }
          - { name: Luxury Edition (1990-1991), body: 4D Sedan }
      - years: 1992-1998
        body: [2D Coupe (1992-1997), 4D Sedan]
        drive: FWD
        engine: [2.3L I4 (1992-1995), 2.4L I4 (1996-1998), 3.1L V6 (1994-1998), 3.3L V6 (1992-1993)]
        series:
          - Base (1992)
          - Custom (1993-1998)
          - { name: Limited (1993-1997), body: [2D Coupe (1993), 2D Coupe (1995-1997), 4D Sedan] }
          - { name: Gran Sport (1992-1997), engine: [3.3L V6 (1992-1993), 3.1L V6 (1994-1997)] }
  - model: Somerset
    class: car
    generations:
      - years: 1985-1987
        body: 2D Coupe
        drive: FWD
        engine: [2.5L I4, 3.0L V6]
        series:
          - Regal (1985)
          - Regal Limited (1985)
          - Custom (1986-1987)
          - Limited (1986-1987)
          - { name: T-Type (1986), engine: 3.0L V6 }
  - model: Terraza
    class: suv
    generations:
      - years: 2005-2007
        body: Minivan
        drive: FWD
        engine: [3.5L V6 (2005-2006), 3.9L V6 (2006-2007)]
        series:
          - CX
          - { name: CX (2005-2006), drive: AWD, engine: 3.5L V6 }
          - CX Plus (2007)
          - CXL
          - { name: CXL (2005-2006), drive: AWD, engine: 3.5L V6 }
  - model: Verano
    class: car
    generations:
      - years: 2012-2017
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - 1SV (2015-2017)
          - Base
          - Sport Touring (2016-2017)
          - Convenience (2012-2016)
          - Leather
          - { name: Premium (2013-2016), engine: 2.0L I4 Turbo }
