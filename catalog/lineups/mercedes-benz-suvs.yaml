make: Mercedes-Benz
models:
  - model: GLA
    class: suv
    generations:
      - years: 2015-2020
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: GLA250, drive: [FWD, AWD] }
          - GLA45 AMG (2015)
          - AMG GLA45 (2016-2019)
      - years: 2021-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: GLA250, drive: [FWD, AWD] }
          - AMG GLA35
          - AMG GLA45 (2021-2023)
  - model: GLB
    class: suv
    generations:
      - years: 2020-2026
        body: 4D SUV
        engine: 2.0L I4 Turbo
        series:
          - { name: GLB250, drive: [FWD, AWD] }
          - { name: AMG GLB35 (2021-2026), drive: AWD }
  - model: GLK
    class: suv
    generations:
      - years: 2010-2015
        body: 4D SUV
        series:
          - { name: GLK350, drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: GLK250 BlueTEC (2013-2015), drive: AWD, engine: 2.1L I4 Turbo Diesel }
  - model: GLC
    class: suv
    generations:
      - years: 2016-2022
        body: [4D SUV, 4D SUV Coupe (2017-2022)]
        drive: AWD
        series:
          - { name: GLC300, body: 4D SUV, drive: RWD, engine: 2.0L I4 Turbo }
          - { name: GLC300, engine: 2.0L I4 Turbo }
          - { name: GLC350e (2018-2020), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: AMG GLC43 (2017-2022), engine: 3.0L V6 Turbo }
          - { name: AMG GLC63 (2018-2021), engine: 4.0L V8 Turbo }
          - { name: AMG GLC63 S (2018-2021), body: 4D SUV Coupe, engine: 4.0L V8 Turbo }
      - years: 2023-2027
        body: [4D SUV, 4D SUV Coupe]
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: GLC300, body: 4D SUV, drive: RWD }
          - GLC300
          - { name: GLC350e (2025-2027), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: GLC400 Electric (2027), body: 4D SUV, engine: Electric }
          - { name: AMG GLC43 (2023), body: 4D SUV Coupe, engine: 3.0L V6 Turbo }
          - AMG GLC43 (2024-2026)
          - { name: AMG GLC53 (2027), engine: 3.0L I6 Turbo }
          - { name: AMG GLC63 S E Performance (2025-2026), engine: 2.0L I4 Turbo Plug-in Hybrid }
  - model: M-Class
    class: suv
    generations:
      - years: 1998-2005
        body: 4D SUV
        drive: 4WD
        series:
          - { name: ML320 (1998-2003), engine: 3.2L V6 }
          - { name: ML350 (2003-2005), engine: 3.7L V6 }
          - { name: ML430 (1999-2001), engine: 4.3L V8 }
          - { name: ML500 (2002-2005), engine: 5.0L V8 }
          - { name: ML55 AMG (2000-2003), engine: 5.4L V8 }
      - years: 2006-2011
        body: 4D SUV
        drive: AWD
        series:
          - { name: ML350, drive: [RWD (2009-2011), AWD], engine: 3.5L V6 }
          - { name: ML320 CDI (2007-2008), engine: 3.0L V6 Turbo Diesel }
          - { name: ML320 BlueTEC (2009), engine: 3.0L V6 Turbo Diesel }
          - { name: ML350 BlueTEC (2010-2011), engine: 3.0L V6 Turbo Diesel }
          - { name: ML450 (2010-2011), engine: 3.5L V6 Hybrid }
          - { name: ML500 (2006-2007), engine: 5.0L V8 }
          - { name: ML550 (2008-2011), engine: 5.5L V8 }
          - { name: ML63 AMG (2007-2011), engine: 6.2L V8 }
      - years: 2012-2015
        body: 4D SUV
        drive: AWD
        series:
          - { name: ML350, drive: [RWD (2013-2015), AWD], engine: 3.5L V6 }
          - { name: ML250 BlueTEC (2015), engine: 2.1L I4 Turbo Diesel }
          - { name: ML350 BlueTEC (2012-2014), engine: 3.0L V6 Turbo Diesel }
          - { name: ML400 (2015), engine: 3.0L V6 Turbo }
          - { name: ML550 (2012-2014), engine: 4.7L V8 Turbo }
          - { name: ML63 AMG, engine: 5.5L V8 Turbo }
  - model: GLE
    class: suv
    generations:
      - years: 2016-2019
        body: 4D SUV
        drive: AWD
        series:
          - { name: GLE350 (2016-2018), drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: GLE300d (2016), engine: 2.1L I4 Turbo Diesel }
          - { name: GLE400, engine: 3.0L V6 Turbo }
          - { name: GLE450 AMG (2016), body: 4D SUV Coupe, engine: 3.0L V6 Turbo }
          - { name: GLE550e (2016-2018), engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: AMG GLE43 (2017-2019), body: [4D SUV, 4D SUV Coupe], engine: 3.0L V6 Turbo }
          - { name: AMG GLE63, engine: 5.5L V8 Turbo }
          - { name: AMG GLE63 S, body: [4D SUV, 4D SUV Coupe], engine: 5.5L V8 Turbo }
      - years: 2020-2027
        body: 4D SUV
        drive: AWD
        series:
          - { name: GLE350, drive: [RWD, AWD], engine: 2.0L I4 Turbo }
          - { name: GLE450, body: [4D SUV, 4D SUV Coupe (2025-2027)], engine: 3.0L I6 Turbo }
          - { name: GLE450e (2024-2026), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: AMG GLE53 (2021-2027), body: [4D SUV, 4D SUV Coupe], engine: 3.0L I6 Turbo }
          - { name: GLE580, engine: 4.0L V8 Turbo }
          - { name: AMG GLE63 S (2021-2027), body: [4D SUV, 4D SUV Coupe], engine: 4.0L V8 Turbo }
  - model: GL-Class
    class: suv
    generations:
      - years: 2007-2012
        body: 4D SUV
        drive: AWD
        series:
          - { name: GL320 CDI (2007-2008), engine: 3.0L V6 Turbo Diesel }
          - { name: GL320 BlueTEC (2009), engine: 3.0L V6 Turbo Diesel }
          - { name: GL350 BlueTEC (2010-2012), engine: 3.0L V6 Turbo Diesel }
          - { name: GL450, engine: 4.7L V8 }
          - { name: GL550 (2008-2012), engine: 5.5L V8 }
      - years: 2013-2016
        body: 4D SUV
        drive: AWD
        series:
          - { name: GL350 BlueTEC, engine: 3.0L V6 Turbo Diesel }
          - { name: GL450, engine: [4.7L V8 Turbo (2013-2014), 3.0L V6 Turbo (2015-2016)] }
          - { name: GL550, engine: 4.7L V8 Turbo }
          - { name: GL63 AMG (2013-2015), engine: 5.5L V8 Turbo }
          - { name: AMG GL63 (2016), engine: 5.5L V8 Turbo }
  - model: GLS
    class: suv
    generations:
      - years: 2017-2019
        body: 4D SUV
        drive: AWD
        series:
          - { name: GLS450, engine: 3.0L V6 Turbo }
          - { name: GLS550, engine: 4.7L V8 Turbo }
          - { name: AMG GLS63, engine: 5.5L V8 Turbo }
      - years: 2020-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - { name: GLS450, engine: 3.0L I6 Turbo }
          - GLS580
          - AMG GLS63 (2021-2027)
          - Maybach GLS600 (2021-2027)
  - model: G-Class
    class: suv
    generations:
      - years: 2002-2018
        body: 4D SUV
        drive: 4WD
        series:
          - { name: G500 (2002-2008), engine: 5.0L V8 }
          - { name: G550 (2009-2018), engine: [5.5L V8 (2009-2015), 4.0L V8 Turbo (2016-2018)] }
          - { name: G55 AMG (2003-2011), engine: [5.4L V8 (2003-2004), 5.4L V8 Supercharged (2005-2011)] }
          - { name: G63 AMG (2013-2015), engine: 5.5L V8 Turbo }
          - { name: AMG G63 (2016-2018), engine: 5.5L V8 Turbo }
          - { name: AMG G65 (2016-2018), engine: 6.0L V12 Turbo }
          - { name: G550 4x4 Squared (2017-2018), engine: 4.0L V8 Turbo }
      - years: 2019-2027
        body: 4D SUV
        drive: 4WD
        engine: 4.0L V8 Turbo
        series:
          - { name: G550, engine: [4.0L V8 Turbo (2019-2024), 3.0L I6 Turbo (2025-2027)] }
          - { name: G580 (2025-2027), engine: Electric }
          - AMG G63
          - AMG G63 4x4 Squared (2022-2024)
  - model: R-Class
    class: suv
    generations:
      - years: 2006-2012
        body: 4D Wagon
        drive: AWD
        series:
          - { name: R350, drive: [RWD (2008), AWD], engine: 3.5L V6 }
          - { name: R320 CDI (2007-2008), engine: 3.0L V6 Turbo Diesel }
          - { name: R320 BlueTEC (2009), engine: 3.0L V6 Turbo Diesel }
          - { name: R350 BlueTEC (2010-2012), engine: 3.0L V6 Turbo Diesel }
          - { name: R500 (2006-2007), engine: 5.0L V8 }
          - { name: R63 AMG (2007), engine: 6.2L V8 }
  - model: EQB
    class: suv
    generations:
      - years: 2022-2025
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: EQB250 (2023), drive: FWD }
          - { name: EQB250+ (2024-2025), drive: FWD }
          - EQB300
          - EQB350
  - model: EQE SUV
    class: suv
    generations:
      - years: 2023-2026
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: EQE320+ (2026), drive: RWD }
          - { name: EQE350+ (2023-2025), drive: RWD }
          - EQE320 (2026)
          - EQE350 (2023-2025)
          - EQE500 (2023-2025)
          - AMG EQE (2024-2026)
  - model: EQS SUV
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - EQS400 (2026-2027)
          - { name: EQS450+ (2023-2025), drive: RWD }
          - EQS450 (2023-2025)
          - EQS550 (2026-2027)
          - EQS580 (2023-2025)
          - Maybach EQS680 (2024-2027)
