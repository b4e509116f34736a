make: Lincoln
models:
  - model: Aviator
    class: suv
    generations:
      - years: 2003-2005
        body: 4D SUV
        drive: [2WD, AWD]
        engine: 4.6L V8
        series: [Luxury, Premium (2003), Ultimate (2004)]
      - years: 2020-2027
        body: 4D SUV
        drive: [RWD, AWD]
        engine: 3.0L V6 Turbo
        series:
          - Standard (2020-2023)
          - Premiere (2024-2027)
          - Reserve
          - { name: Grand Touring (2020-2023), drive: AWD, engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: Black Label, drive: AWD }
          - { name: Black Label Grand Touring (2020-2023), drive: AWD, engine: 3.0L V6 Turbo Plug-in Hybrid }
  - model: Blackwood
    class: truck
    generations:
      - years: 2002
        body: Crew Cab
        drive: 2WD
        engine: 5.4L V8
  - model: Continental
    class: car
    generations:
      - years: 1982-1987
        body: 4D Sedan
        drive: RWD
        engine: [3.8L V6 (1982), 5.0L V8, 2.4L I6 Turbo Diesel (1984-1985)]
        series: [Base, Signature (1982), Valentino (1983-1985), Givenchy]
      - years: 1988-1994
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series: [Base (1988-1990), Executive (1991-1994), Signature]
      - years: 1995-2002
        body: 4D Sedan
        drive: FWD
        engine: 4.6L V8
        series: [Base, Collector's Edition (2002)]
      - years: 2017-2020
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.7L V6
        series:
          - Livery
          - Premiere (2017-2018)
          - Standard (2019-2020)
          - { name: Select (2017-2019), engine: [3.7L V6, 2.7L V6 Turbo] }
          - { name: Reserve, engine: 2.7L V6 Turbo }
          - { name: Reserve, drive: AWD, engine: 3.0L V6 Turbo }
          - { name: Black Label, drive: [FWD (2017-2018), AWD], engine: 2.7L V6 Turbo }
          - { name: Black Label, drive: AWD, engine: 3.0L V6 Turbo }
          - { name: Coach Door Edition (2019-2020), drive: AWD, engine: 3.0L V6 Turbo }
  - model: Corsair
    class: suv
    generations:
      - years: 2020-2026
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Standard (2020-2023)
          - Premiere (2024-2026)
          - Reserve
          - { name: Reserve (2020-2022), drive: AWD, engine: 2.3L I4 Turbo }
          - { name: Grand Touring (2021-2026), drive: AWD, engine: 2.5L I4 Plug-in Hybrid }
  - model: LS
    class: car
    generations:
      - years: 2000-2006
        body: 4D Sedan
        drive: RWD
        engine: 3.9L V8
        series:
          - { name: V6 (2000-2003), engine: 3.0L V6 }
          - { name: V6 Luxury (2004-2005), engine: 3.0L V6 }
          - { name: V6 Sport (2000-2002), engine: 3.0L V6 }
          - { name: V6 Premium (2002-2005), engine: 3.0L V6 }
          - V8 (2000-2002)
          - V8 Sport
          - V8 Premium Sport (2003)
          - V8 Ultimate (2004-2005)
          - { name: LSE (2002), engine: [3.0L V6, 3.9L V8] }
          - LSE (2004-2005)
  - model: Mark LT
    class: truck
    generations:
      - years: 2006-2008
        body: SuperCrew
        drive: [2WD, 4WD]
        engine: 5.4L V8
  - model: Mark VI
    class: car
    generations:
      - years: 1981-1983
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: 5.0L V8
        series:
          - Base
          - { name: Cartier (1981), body: 2D Coupe }
          - { name: Givenchy (1981-1982), body: 2D Coupe }
          - { name: Pucci, body: [2D Coupe (1981), 2D Coupe (1983), 4D Sedan (1982-1983)] }
          - { name: Bill Blass, body: 2D Coupe }
          - Signature
  - model: Mark VII
    class: car
    generations:
      - years: 1984-1992
        body: 2D Coupe
        drive: RWD
        engine: [5.0L V8, 2.4L I6 Turbo Diesel (1984-1985)]
        series:
          - Base (1984-1987)
          - { name: LSC, engine: [5.0L V8, 2.4L I6 Turbo Diesel (1984)] }
          - Versace (1984-1985)
          - Bill Blass
          - LSC Special Edition (1990-1992)
  - model: Mark VIII
    class: car
    generations:
      - years: 1993-1998
        body: 2D Coupe
        drive: RWD
        engine: 4.6L V8
        series: [Base, LSC (1995-1998), Collector's Edition (1998)]
  - model: MKC
    class: suv
    generations:
      - years: 2015-2019
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Premiere (2015-2018)
          - Standard (2019)
          - Select
          - { name: Select, drive: AWD, engine: 2.3L I4 Turbo }
          - Reserve
          - { name: Reserve, drive: AWD, engine: 2.3L I4 Turbo }
          - Black Label
          - { name: Black Label, drive: AWD, engine: 2.3L I4 Turbo }
  - model: MKS
    class: car
    generations:
      - years: 2009-2016
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.7L V6
        series:
          - Base
          - { name: EcoBoost (2010-2016), drive: AWD, engine: 3.5L V6 Turbo }
  - model: MKT
    class: suv
    generations:
      - years: 2010-2019
        body: 4D SUV
        drive: AWD
        engine: 3.5L V6 Turbo
        series:
          - { name: Town Car Livery (2013-2016), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: Town Car Livery (2013-2019), engine: 3.7L V6 }
          - { name: Base (2010-2017), drive: [FWD, AWD (2010-2011)], engine: 3.7L V6 }
          - { name: Premiere (2018), drive: FWD, engine: 3.7L V6 }
          - EcoBoost (2010-2017)
          - Standard (2019)
          - Reserve (2018-2019)
  - model: MKX
    class: suv
    generations:
      - years: 2007-2015
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.5L V6 (2007-2010), 3.7L V6 (2011-2015)]
      - years: 2016-2018
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.7L V6, 2.7L V6 Turbo]
        series: [Premiere, Select, Reserve, Black Label]
  - model: MKZ
    class: car
    generations:
      - years: 2007-2012
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - Base
          - { name: Base (2011-2012), drive: FWD, engine: 2.5L I4 Hybrid }
      - years: 2013-2016
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: [2.0L I4 Turbo, 3.7L V6]
        series:
          - Base
          - { name: Base, drive: FWD, engine: 2.0L I4 Hybrid }
          - Black Label (2015-2016)
          - { name: Black Label (2015-2016), drive: FWD, engine: 2.0L I4 Hybrid }
      - years: 2017-2020
        body: 4D Sedan
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Premiere (2017-2018)
          - { name: Premiere (2017-2018), drive: FWD, engine: 2.0L I4 Hybrid }
          - Standard (2019-2020)
          - { name: Standard (2019-2020), drive: FWD, engine: 2.0L I4 Hybrid }
          - Select (2017-2018)
          - { name: Select (2017-2018), drive: FWD, engine: 2.0L I4 Hybrid }
          - Reserve I (2019)
          - { name: Reserve I (2019), drive: FWD, engine: 2.0L I4 Hybrid }
          - { name: Reserve (2017-2018), engine: [2.0L I4 Turbo, 3.0L V6 Turbo] }
          - { name: Reserve (2017-2018), drive: FWD, engine: 2.0L I4 Hybrid }
          - { name: Reserve (2020), engine: [2.0L I4 Turbo, 3.0L V6 Turbo] }
          - { name: Reserve (2020), drive: FWD, engine: 2.0L I4 Hybrid }
          - { name: Reserve II (2019), engine: [2.0L I4 Turbo, 3.0L V6 Turbo] }
          - { name: Reserve II (2019), drive: FWD, engine: 2.0L I4 Hybrid }
          - { name: Black Label (2017-2018), engine: [2.0L I4 Turbo, 3.0L V6 Turbo] }
          - { name: Black Label (2017-2018), drive: FWD, engine: 2.0L I4 Hybrid }
  - model: Nautilus
    class: suv
    generations:
      - years: 2019-2023
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - Standard
          - { name: Select (2019), engine: [2.0L I4 Turbo, 2.7L V6 Turbo] }
          - Reserve
          - { name: Reserve, drive: [FWD (2019), AWD], engine: 2.7L V6 Turbo }
          - Black Label (2019)
          - { name: Black Label, drive: [FWD (2019), AWD], engine: 2.7L V6 Turbo }
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: [2.0L I4 Turbo, 2.0L I4 Turbo Hybrid]
        series: [Premiere, Reserve, Black Label]
  - model: Navigator
    class: suv
    generations:
      - years: 1998-2014
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.4L V8
        series: [Base (1998-2002), Base (2008-2014), Luxury (2003-2007), Premium (2003), Ultimate (2003-2007)]
      - years: 2015-2027
        body: 4D SUV
        drive: [2WD (2015-2023), 4WD]
        engine: 3.5L V6 Turbo
        series:
          - Premiere (2018)
          - Standard (2019-2023)
          - Premiere (2024)
          - Premiere (2026-2027)
          - Select (2015-2019)
          - { name: Reserve, drive: [2WD (2015-2017), 2WD (2020-2022), 4WD] }
          - { name: Black Label (2018-2027), drive: 4WD }
  - model: Navigator L
    class: suv
    generations:
      - years: 2007-2014
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.4L V8
        series: [Base (2008-2014), Luxury (2007), Ultimate (2007)]
      - years: 2015-2027
        body: 4D SUV
        drive: [2WD (2015-2021), 4WD]
        engine: 3.5L V6 Turbo
        series:
          - Standard (2020-2022)
          - Premiere (2026-2027)
          - Select (2015-2019)
          - { name: Reserve, drive: [2WD (2015-2017), 2WD (2020-2021), 4WD] }
          - { name: Black Label (2018-2027), drive: 4WD }
  - model: Town Car
    class: car
    generations:
      - years: 1981-1989
        body: [2D Sedan (1981), 4D Sedan]
        drive: RWD
        engine: 5.0L V8
        series: [Base, Signature, Cartier (1982-1989)]
      - years: 1990-2011
        body: 4D Sedan
        drive: RWD
        engine: [5.0L V8 (1990), 4.6L V8 (1991-2011)]
        series: [Base (1990), Executive (1991-2011), Signature (1990-2007), Signature Touring (1997-2002), Executive L (2000-2011), Signature Premium (2002-2003), Signature Limited (2005-2011), Cartier (1990-2003), Ultimate (2004), Designer (2006-2007), Cartier L (2000-2003), Ultimate L (2004), Signature L (2005-2011)]
  - model: Zephyr
    class: car
    generations:
      - years: 2006
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
