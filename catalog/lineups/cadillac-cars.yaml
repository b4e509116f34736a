make: Cadillac
models:
  - model: Allante
    class: car
    generations:
      - years: 1987-1993
        body: 2D Convertible
        drive: FWD
        engine: [4.1L V8 (1987-1988), 4.5L V8 (1989-1992), 4.6L V8 (1993)]
  - model: ATS
    class: car
    generations:
      - years: 2013-2019
        body: [4D Sedan (2013-2018), 2D Coupe (2015-2019)]
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: Base (2013-2016), body: 4D Sedan, drive: RWD, engine: 2.5L I4 }
          - Base
          - { name: Luxury (2013-2016), body: 4D Sedan, drive: RWD, engine: 2.5L I4 }
          - { name: Luxury, engine: [2.0L I4 Turbo, 3.6L V6 (2013-2016)] }
          - { name: Performance (2013-2016), engine: [2.0L I4 Turbo, 3.6L V6] }
          - { name: Premium (2013-2016), engine: [2.0L I4 Turbo, 3.6L V6] }
          - { name: Premium Luxury (2017-2019), engine: 3.6L V6 }
          - { name: Premium Performance (2017-2019), drive: RWD, engine: 3.6L V6 }
  - model: ATS-V
    class: car
    generations:
      - years: 2016-2019
        body: [4D Sedan (2016-2018), 2D Coupe]
        drive: RWD
        engine: 3.6L V6 Turbo
  - model: Brougham
    class: car
    generations:
      - years: 1987-1992
        body: 4D Sedan
        drive: RWD
        engine: [5.0L V8, 5.7L V8 (1990-1992)]
        series:
          - Base
          - d'Elegance
  - model: Catera
    class: car
    generations:
      - years: 1997-2001
        body: 4D Sedan
        drive: RWD
        engine: 3.0L V6
        series:
          - Base
          - Sport (1999-2001)
  - model: Celestiq
    class: car
    generations:
      - years: 2025-2027
        body: 4D Hatchback
        drive: AWD
        engine: Electric
  - model: Cimarron
    class: car
    generations:
      - years: 1982-1988
        body: 4D Sedan
        drive: FWD
        engine: [1.8L I4 (1982), 2.0L I4 (1983-1986), 2.8L V6 (1985-1988)]
        series:
          - Base
          - D'Oro (1983-1986)
  - model: CT4
    class: car
    generations:
      - years: 2020-2026
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Luxury
          - { name: Premium Luxury, engine: [2.0L I4 Turbo, 2.7L I4 Turbo] }
          - Sport
          - { name: V-Series, engine: 2.7L I4 Turbo }
          - { name: V-Series Blackwing (2022-2026), drive: RWD, engine: 3.6L V6 Turbo }
  - model: CT5
    class: car
    generations:
      - years: 2020-2026
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Luxury (2020-2024)
          - { name: Premium Luxury, engine: [2.0L I4 Turbo, 3.0L V6 Turbo] }
          - Sport
          - { name: V-Series, engine: 3.0L V6 Turbo }
          - { name: V-Series Blackwing (2022-2026), drive: RWD, engine: 6.2L V8 Supercharged }
  - model: CT6
    class: car
    generations:
      - years: 2016-2020
        body: 4D Sedan
        drive: AWD
        engine: 3.6L V6
        series:
          - { name: Base (2016-2018), drive: RWD, engine: 2.0L I4 Turbo }
          - Base (2016-2018)
          - { name: Luxury (2016-2019), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: Luxury, engine: [3.6L V6, 3.0L V6 Turbo (2016-2018)] }
          - { name: Premium Luxury, engine: [3.6L V6, 3.0L V6 Turbo (2016-2018)] }
          - { name: Premium Luxury (2019), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: Premium Luxury (2017-2018), drive: RWD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Sport (2019), engine: 3.0L V6 Turbo }
          - { name: Platinum, engine: [3.6L V6 (2016-2018), 3.0L V6 Turbo (2016-2019), 4.2L V8 Turbo (2019-2020)] }
          - { name: V-Series (2019-2020), engine: 4.2L V8 Turbo }
  - model: CTS
    class: car
    generations:
      - years: 2003-2007
        body: 4D Sedan
        drive: RWD
        engine: [2.8L V6 (2005-2007), 3.2L V6 (2003-2004), 3.6L V6 (2004-2007)]
        series:
          - Base
          - Luxury
          - Luxury Sport (2003-2004)
          - { name: Sport (2005-2007), engine: 3.6L V6 }
      - years: 2008-2013
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.6L V6
        series:
          - Base (2008-2009)
          - { name: Base (2010-2012), body: [4D Sedan, 4D Wagon], engine: 3.0L V6 }
          - { name: Base (2013), body: 4D Wagon, engine: 3.0L V6 }
          - { name: Base (2011-2013), body: 2D Coupe }
          - { name: Luxury (2010-2013), body: [4D Sedan, 4D Wagon], engine: 3.0L V6 }
          - { name: Performance (2010-2011), body: [4D Sedan, 4D Wagon], engine: 3.0L V6 }
          - { name: Performance (2010-2013), body: [4D Sedan, 4D Wagon, 2D Coupe (2011-2013)] }
          - { name: Premium (2010-2013), body: [4D Sedan, 4D Wagon, 2D Coupe (2011-2013)] }
      - years: 2014
        body: [2D Coupe, 4D Wagon]
        drive: [RWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Luxury, body: 4D Wagon, engine: 3.0L V6 }
          - Performance
          - Premium
      - years: 2014-2019
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: [2.0L I4 Turbo, 3.6L V6]
        series:
          - { name: Base, engine: 2.0L I4 Turbo }
          - Luxury
          - { name: Performance (2014-2016), engine: [2.0L I4 Turbo (2014-2015), 3.6L V6] }
          - { name: Premium (2014-2016), engine: [2.0L I4 Turbo (2014-2015), 3.6L V6] }
          - { name: Premium Luxury (2017-2019), engine: 3.6L V6 }
          - { name: V-Sport, drive: RWD, engine: 3.6L V6 Turbo }
          - { name: V-Sport Premium (2014-2016), drive: RWD, engine: 3.6L V6 Turbo }
          - { name: V-Sport Premium Luxury (2017-2019), drive: RWD, engine: 3.6L V6 Turbo }
  - model: CTS-V
    class: car
    generations:
      - years: 2004-2007
        body: 4D Sedan
        drive: RWD
        engine: [5.7L V8 (2004-2005), 6.0L V8 (2006-2007)]
      - years: 2009-2015
        body: [4D Sedan (2009-2014), 2D Coupe (2011-2015), 4D Wagon (2011-2014)]
        drive: RWD
        engine: 6.2L V8 Supercharged
      - years: 2016-2019
        body: 4D Sedan
        drive: RWD
        engine: 6.2L V8 Supercharged
  - model: DeVille
    class: car
    generations:
      - years: 1981-1984
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [4.1L V6 (1981-1982), 4.1L V8 (1982-1984), 5.7L V8 Diesel, 6.0L V8 (1981)]
        series:
          - Base
          - d'Elegance
      - years: 1985-1993
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [4.1L V8 (1985-1987), 4.3L V6 Diesel (1985), 4.5L V8 (1988-1990), 4.9L V8 (1991-1993)]
        series:
          - Base
          - Touring (1986-1987)
          - { name: Touring (1991-1993), body: 4D Sedan }
      - years: 1994-1999
        body: 4D Sedan
        drive: FWD
        engine: 4.6L V8
        series:
          - { name: Base, engine: [4.9L V8 (1994-1995), 4.6L V8 (1996-1999)] }
          - d'Elegance (1997-1999)
          - Concours
      - years: 2000-2005
        body: 4D Sedan
        drive: FWD
        engine: 4.6L V8
        series:
          - Base
          - DHS
          - DTS
  - model: DTS
    class: car
    generations:
      - years: 2006-2011
        body: 4D Sedan
        drive: FWD
        engine: 4.6L V8
        series:
          - Base
          - Luxury I (2006-2008)
          - Luxury II (2006-2008)
          - Luxury III (2006)
          - Luxury III (2008)
          - Luxury (2009-2011)
          - Premium Luxury (2009)
          - Premium (2010-2011)
          - Performance (2006-2009)
          - Platinum (2008-2011)
  - model: Eldorado
    class: car
    generations:
      - years: 1981-1985
        body: 2D Coupe
        drive: FWD
        engine: [4.1L V6 (1981-1982), 4.1L V8 (1982-1985), 5.7L V8 Diesel, 6.0L V8 (1981)]
        series:
          - Base
          - { name: Touring (1982-1985), engine: 4.1L V8 }
          - Biarritz
          - { name: Biarritz (1984-1985), body: 2D Convertible, engine: 4.1L V8 }
      - years: 1986-1991
        body: 2D Coupe
        drive: FWD
        engine: [4.1L V8 (1986-1987), 4.5L V8 (1988-1990), 4.9L V8 (1991)]
        series:
          - Base
          - Touring (1990-1991)
          - Biarritz
      - years: 1992-2002
        body: 2D Coupe
        drive: FWD
        engine: 4.6L V8
        series:
          - { name: Base (1992-1999), engine: [4.9L V8 (1992-1993), 4.6L V8 (1994-1999)] }
          - Sport (1993)
          - ESC (2000-2002)
          - { name: Touring (1992-1999), engine: [4.9L V8 (1992), 4.6L V8 (1993-1999)] }
          - ETC (2000-2002)
          - Collector Series (2002)
  - model: ELR
    class: car
    generations:
      - years: 2014
        body: 2D Coupe
        drive: FWD
        engine: 1.4L I4 Plug-in Hybrid
        series:
          - Base
          - Luxury
      - years: 2016
        body: 2D Coupe
        drive: FWD
        engine: 1.4L I4 Plug-in Hybrid
        series:
          - Base
          - Sport
  - model: Fleetwood
    class: car
    generations:
      - years: 1981-1986
        body: [2D Coupe (1981-1985), 4D Sedan]
        drive: RWD
        engine: [4.1L V6 (1981-1982), 4.1L V8 (1982-1985), 5.0L V8 (1986), 5.7L V8 Diesel (1981-1985), 6.0L V8 (1981)]
        series:
          - Brougham
          - Brougham d'Elegance
          - { name: Seventy-Five (1981-1984), body: 4D Sedan, engine: 6.0L V8 }
      - years: 1985-1992
        body: 4D Sedan
        drive: FWD
        engine: [4.1L V8 (1985-1987), 4.5L V8 (1988-1990), 4.9L V8 (1991-1992)]
        series:
          - { name: Base (1985-1986), body: [2D Coupe, 4D Sedan], engine: [4.1L V8, 4.3L V6 Diesel (1985)] }
          - { name: Base (1989-1992), body: [2D Coupe, 4D Sedan] }
          - d'Elegance (1985-1988)
          - Sixty Special (1987-1992)
          - Seventy-Five (1985-1987)
      - years: 1993-1996
        body: 4D Sedan
        drive: RWD
        engine: 5.7L V8
        series:
          - Base
          - Brougham
  - model: Seville
    class: car
    generations:
      - years: 1981-1985
        body: 4D Sedan
        drive: FWD
        engine: [4.1L V6 (1981-1982), 4.1L V8 (1982-1985), 5.7L V8 Diesel, 6.0L V8 (1981)]
        series:
          - Base
          - Elegante
      - years: 1986-1991
        body: 4D Sedan
        drive: FWD
        engine: [4.1L V8 (1986-1987), 4.5L V8 (1988-1990), 4.9L V8 (1991)]
        series:
          - Base
          - Elegante (1986-1988)
          - STS (1988-1991)
      - years: 1992-1997
        body: 4D Sedan
        drive: FWD
        engine: 4.6L V8
        series:
          - { name: Base (1992-1993), engine: 4.9L V8 }
          - SLS (1994-1997)
          - { name: STS, engine: [4.9L V8 (1992), 4.6L V8 (1993-1997)] }
      - years: 1998-2004
        body: 4D Sedan
        drive: FWD
        engine: 4.6L V8
        series:
          - SLS
          - STS (1998-2003)
  - model: Sixty Special
    class: car
    generations:
      - years: 1993
        body: 4D Sedan
        drive: FWD
        engine: 4.9L V8
        series:
          - Base
          - Ultra
  - model: STS
    class: car
    generations:
      - years: 2005-2011
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: [3.6L V6, 4.6L V8 (2005-2010)]
        series:
          - { name: Base (2005-2009), drive: RWD }
          - { name: Base (2005-2009), drive: AWD, engine: [3.6L V6 (2006-2009), 4.6L V8] }
          - { name: Luxury, drive: RWD }
          - { name: Luxury, drive: AWD, engine: [3.6L V6 (2006-2011), 4.6L V8 (2005-2010)] }
          - { name: Luxury Performance (2005-2008), drive: RWD }
          - { name: Luxury Performance (2005-2008), drive: AWD, engine: [3.6L V6 (2006-2008), 4.6L V8] }
          - { name: Luxury Sport (2010-2011), engine: 3.6L V6 }
          - Premium (2010-2011)
          - { name: Platinum (2007-2009), engine: 4.6L V8 }
  - model: STS-V
    class: car
    generations:
      - years: 2006-2009
        body: 4D Sedan
        drive: RWD
        engine: 4.4L V8 Supercharged
  - model: XLR
    class: car
    generations:
      - years: 2004-2009
        body: 2D Convertible
        drive: RWD
        engine: 4.6L V8
        series:
          - Base (2004-2008)
          - Passion Red Edition (2007)
          - Alpine White Edition (2008)
          - Platinum (2007-2009)
  - model: XLR-V
    class: car
    generations:
      - years: 2006-2009
        body: 2D Convertible
        drive: RWD
        engine: 4.4L V8 Supercharged
  - model: XTS
    class: car
    generations:
      - years: 2013-2019
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: Base, drive: FWD }
          - { name: Livery, drive: FWD }
          - Luxury
          - Premium (2013-2016)
          - Premium Luxury (2017-2019)
          - Platinum
          - { name: V-Sport Premium (2014-2016), drive: AWD, engine: 3.6L V6 Turbo }
          - { name: V-Sport Premium Luxury (2017), drive: AWD, engine: 3.6L V6 Turbo }
          - { name: V-Sport Platinum (2014-2019), drive: AWD, engine: 3.6L V6 Turbo }
