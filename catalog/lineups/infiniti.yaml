make: Infiniti
models:
  - model: EX35
    class: suv
    generations:
      - { years: 2008-2012, body: 4D SUV, drive: [RWD, AWD], engine: 3.5L V6, series: [Base, Journey] }
  - model: EX37
    class: suv
    generations:
      - { years: 2013, body: 4D SUV, drive: [RWD, AWD], engine: 3.7L V6, series: [Base, Journey] }
  - model: FX35
    class: suv
    generations:
      - { years: 2003-2012, body: 4D SUV, drive: [RWD, AWD], engine: 3.5L V6, series: [Base, { name: Limited Edition (2012), drive: AWD }] }
  - model: FX37
    class: suv
    generations:
      - { years: 2013, body: 4D SUV, drive: [RWD, AWD], engine: 3.7L V6, series: [Base, { name: Limited Edition, drive: AWD }] }
  - model: FX45
    class: suv
    generations:
      - { years: 2003-2008, body: 4D SUV, drive: AWD, engine: 4.5L V8 }
  - model: FX50
    class: suv
    generations:
      - { years: 2009-2013, body: 4D SUV, drive: AWD, engine: 5.0L V8 }
  - model: G20
    class: car
    generations:
      - { years: 1991-1996, body: 4D Sedan, drive: FWD, engine: 2.0L I4, series: [Base, Touring (1994-1996)] }
      - { years: 1999-2002, body: 4D Sedan, drive: FWD, engine: 2.0L I4, series: [Base, Touring (1999-2001), Sport (2002)] }
  # The G and M sold their all-wheel-drive versions as the series "x" (G35x).
  - model: G25
    class: car
    generations:
      - { years: 2011-2012, body: 4D Sedan, drive: RWD, engine: 2.5L V6, series: [Base, Journey, { name: x, drive: AWD }] }
  - model: G35
    class: car
    generations:
      - years: 2003-2008
        body: 4D Sedan
        drive: RWD
        engine: 3.5L V6
        series:
          - { name: Base, body: [4D Sedan, 2D Coupe (2003-2007)] }
          - Journey (2007-2008)
          - Sport (2007-2008)
          - { name: x (2004-2008), drive: AWD }
  - model: G37
    class: car
    generations:
      - years: 2008-2013
        body: [2D Coupe, 4D Sedan (2009-2013)]
        drive: RWD
        engine: 3.7L V6
        series:
          - { name: Base, body: [2D Coupe (2008-2012), 4D Sedan (2009-2010), 2D Convertible (2009-2013)] }
          - Journey
          - { name: x (2009-2013), drive: AWD }
          - { name: Sport Appearance Edition (2011-2012), body: 4D Sedan, drive: [RWD, AWD] }
          - { name: Sport, body: [2D Coupe, 4D Sedan (2009-2013), 2D Convertible (2009-2013)] }
          - { name: Limited Edition (2011), body: [4D Sedan, 2D Convertible] }
          - { name: Anniversary Edition (2010), body: [2D Coupe, 4D Sedan, 2D Convertible] }
          - { name: Anniversary Edition (2010), body: 4D Sedan, drive: AWD }
          - { name: IPL (2011-2013), body: [2D Coupe, 2D Convertible (2013)] }
  - model: I30
    class: car
    generations:
      - { years: 1996-2001, body: 4D Sedan, drive: FWD, engine: 3.0L V6, series: [Base, Limited (1999), Touring] }
  - model: I35
    class: car
    generations:
      - { years: 2002-2004, body: 4D Sedan, drive: FWD, engine: 3.5L V6 }
  - model: J30
    class: car
    generations:
      - { years: 1993-1997, body: 4D Sedan, drive: RWD, engine: 3.0L V6, series: [Base, Touring] }
  - model: JX35
    class: suv
    generations:
      - { years: 2013, body: 4D SUV, drive: [FWD, AWD], engine: 3.5L V6 }
  - model: M30
    class: car
    generations:
      - { years: 1990-1992, body: [2D Coupe, 2D Convertible (1991-1992)], drive: RWD, engine: 3.0L V6 }
  - model: M35
    class: car
    generations:
      - { years: 2006-2010, body: 4D Sedan, drive: RWD, engine: 3.5L V6, series: [Base, Sport (2006-2007), { name: x, drive: AWD }] }
  - model: M35h
    class: car
    generations:
      - { years: 2012-2013, body: 4D Sedan, drive: RWD, engine: 3.5L V6 Hybrid }
  - model: M37
    class: car
    generations:
      - { years: 2011-2013, body: 4D Sedan, drive: RWD, engine: 3.7L V6, series: [Base, { name: x, drive: AWD }] }
  - model: M45
    class: car
    generations:
      - { years: 2003-2004, body: 4D Sedan, drive: RWD, engine: 4.5L V8 }
      - { years: 2006-2010, body: 4D Sedan, drive: RWD, engine: 4.5L V8, series: [Base, Sport (2006-2007), { name: x (2008-2010), drive: AWD }] }
  - model: M56
    class: car
    generations:
      - { years: 2011-2013, body: 4D Sedan, drive: RWD, engine: 5.6L V8, series: [Base, { name: x, drive: AWD }] }
  - model: Q40
    class: car
    generations:
      - { years: 2015, body: 4D Sedan, drive: [RWD, AWD], engine: 3.7L V6 }
  - model: Q45
    class: car
    generations:
      - { years: 1990-1996, body: 4D Sedan, drive: RWD, engine: 4.5L V8, series: [Base, Touring, Active (1991-1995)] }
      - { years: 1997-2001, body: 4D Sedan, drive: RWD, engine: 4.1L V8, series: [Base, Touring, Anniversary Edition (2000)] }
      - { years: 2002-2006, body: 4D Sedan, drive: RWD, engine: 4.5L V8, series: [Base (2002-2005), Sport (2006), Premium (2002-2005)] }
  - model: Q50
    class: car
    generations:
      - years: 2014-2015
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: [3.7L V6, 3.5L V6 Hybrid]
        series: [{ name: Base, engine: 3.7L V6 }, Premium, Sport]
      - years: 2016-2024
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.0L V6 Turbo
        series:
          - { name: 2.0t (2016-2017), engine: 2.0L I4 Turbo }
          - { name: 2.0t Pure (2018-2019), engine: 2.0L I4 Turbo }
          - { name: 2.0t Premium (2016-2017), engine: 2.0L I4 Turbo }
          - { name: 2.0t Luxe (2018), engine: 2.0L I4 Turbo }
          - { name: 2.0t Sport (2017), engine: 2.0L I4 Turbo }
          - 3.0t Pure (2020-2021)
          - 3.0t Premium (2016-2017)
          - 3.0t Luxe (2018-2024)
          - 3.0t Signature Edition (2017)
          - 3.0t Signature Edition (2019)
          - 3.0t Sport (2016-2020)
          - Edition 30 (2020)
          - 3.0t Sensory (2021-2024)
          - 3.0t Signature Edition (2021)
          - { name: Premium (2016-2017), engine: 3.5L V6 Hybrid }
          - { name: Luxe (2018), engine: 3.5L V6 Hybrid }
          - Red Sport 400
  - model: Q60
    class: car
    generations:
      - years: 2014-2015
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.7L V6
        series:
          - { name: Journey, body: 2D Coupe }
          - { name: Base, body: 2D Coupe, drive: AWD }
          - { name: Base, body: 2D Convertible }
          - Sport
          - { name: S Limited (2015), body: 2D Coupe, drive: [RWD, AWD] }
          - { name: IPL, body: [2D Coupe (2014), 2D Convertible] }
      - years: 2017-2022
        body: 2D Coupe
        drive: [RWD, AWD]
        engine: 3.0L V6 Turbo
        series:
          - { name: 2.0t (2017), engine: 2.0L I4 Turbo }
          - { name: 2.0t Pure (2018-2019), engine: 2.0L I4 Turbo }
          - { name: 2.0t Premium (2017), engine: 2.0L I4 Turbo }
          - { name: 2.0t Luxe (2018), engine: 2.0L I4 Turbo }
          - 3.0t Pure (2019-2022)
          - 3.0t Premium (2017)
          - 3.0t Luxe (2018-2022)
          - 3.0t Sport (2017-2018)
          - Edition 30 (2020)
          - Red Sport 400
  - model: Q70
    class: car
    generations:
      - years: 2014-2019
        body: 4D Sedan
        drive: [RWD, AWD]
        series:
          - { name: 3.7 (2014-2017), engine: 3.7L V6 }
          - { name: 3.7 Luxe (2018-2019), engine: 3.7L V6 }
          - { name: Hybrid (2014-2018), drive: RWD, engine: 3.5L V6 Hybrid }
          - { name: 5.6 (2014-2017), engine: 5.6L V8 }
          - { name: 5.6 Luxe (2018-2019), engine: 5.6L V8 }
  - model: Q70L
    class: car
    generations:
      - years: 2015-2019
        body: 4D Sedan
        drive: [RWD, AWD]
        series:
          - { name: 3.7 (2015-2017), engine: 3.7L V6 }
          - { name: 3.7 Luxe (2018-2019), engine: 3.7L V6 }
          - { name: 5.6 (2015-2017), engine: 5.6L V8 }
          - { name: 5.6 Luxe (2018-2019), engine: 5.6L V8 }
  - model: QX30
    class: suv
    generations:
      - years: 2017-2019
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: Base (2017-2018), drive: FWD }
          - { name: Pure (2019), drive: FWD }
          - Luxury (2017-2018)
          - Luxe (2019)
          - Premium (2017-2018)
          - Essential (2019)
          - { name: Sport, drive: [FWD, AWD (2019)] }
  - model: QX4
    class: suv
    generations:
      - { years: 1997-2003, body: 4D SUV, drive: [2WD (2001-2003), 4WD], engine: [3.3L V6 (1997-2000), 3.5L V6 (2001-2003)] }
  - model: QX50
    class: suv
    generations:
      - { years: 2014-2017, body: 4D SUV, drive: [RWD, AWD], engine: 3.7L V6, series: [Base, Journey (2014-2015)] }
      - years: 2019-2025
        body: 4D SUV
        drive: [FWD (2019-2024), AWD]
        engine: 2.0L I4 Turbo
        series: [Pure, Luxe, Essential (2019-2022), Sport (2023-2025), Sensory (2020-2024), { name: Autograph (2020-2024), drive: [FWD (2020-2021), AWD] }]
  - model: QX55
    class: suv
    generations:
      - { years: 2022-2025, body: 4D SUV Coupe, drive: AWD, engine: 2.0L I4 Turbo, series: [Luxe, Essential, Sensory] }
  - model: QX56
    class: suv
    generations:
      - { years: 2004-2013, body: 4D SUV, drive: [2WD, 4WD], engine: 5.6L V8 }
  - model: QX60
    class: suv
    generations:
      # There was no 2021 model year.
      - years: 2014-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series: [Base (2014-2018), Pure (2019-2020), Luxe (2019-2020), Signature Edition (2020), { name: Hybrid (2014-2017), engine: 2.5L I4 Supercharged Hybrid }]
      - years: 2022-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [3.5L V6 (2022-2024), 2.0L I4 Turbo (2025-2027)]
        series: [Pure, Luxe, Sensory (2022-2025), { name: Sport (2026-2027), drive: AWD }, { name: Autograph, drive: [FWD (2022-2023), AWD] }]
  - model: QX65
    class: suv
    generations:
      - { years: 2027, body: 4D SUV Coupe, drive: AWD, engine: 2.0L I4 Turbo, series: [Luxe, Sport, Autograph] }
  - model: QX70
    class: suv
    generations:
      - years: 2014-2017
        body: 4D SUV
        series:
          - { name: Base, drive: [RWD, AWD], engine: 3.7L V6 }
          - { name: 5.0 (2014), drive: AWD, engine: 5.0L V8 }
  - model: QX80
    class: suv
    generations:
      - years: 2014-2024
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.6L V8
        series: [Base (2014-2018), Luxe (2019-2024), Premium Select (2021-2024), Sensory (2021-2024), Signature Edition (2017), { name: Limited (2015-2017), drive: 4WD }, { name: Limited (2019-2020), drive: 4WD }]
      - years: 2025-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.5L V6 Turbo
        series: [{ name: Pure, drive: [2WD, 4WD] }, { name: Luxe, drive: [2WD, 4WD] }, Sensory (2025), Sport (2026-2027), Autograph]
