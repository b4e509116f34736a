make: Toyota
models:
  - model: Pickup
    class: truck
    generations:
      - years: 1981-1983
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Base, drive: 2WD }
          - Deluxe
          - { name: Deluxe, drive: 2WD, engine: 2.2L I4 Diesel }
          - SR5
      - years: 1984-1988
        body: [Regular Cab, Xtracab]
        drive: [2WD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Base, body: Regular Cab }
          - Deluxe
          - { name: Deluxe (1984-1985), drive: 2WD, engine: 2.4L I4 Diesel }
          - { name: Deluxe (1984-1985), body: Regular Cab, drive: 4WD, engine: [2.4L I4 Diesel (1984), 2.4L I4 Turbo Diesel (1985)] }
          - { name: Deluxe (1985), body: Xtracab, drive: 2WD, engine: 2.4L I4 Turbo Diesel }
          - { name: 1-Ton (1985-1988), body: Regular Cab, drive: 2WD }
          - SR5
          - { name: SR5 (1988), drive: 4WD, engine: 3.0L V6 }
          - { name: SR5 (1985-1988), body: Xtracab, drive: [2WD, 4WD (1986-1987)], engine: 2.4L I4 Turbo }
      - years: 1989-1995
        body: [Regular Cab, Xtracab]
        drive: [2WD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Base, body: Regular Cab, drive: 2WD }
          - { name: Deluxe (1989-1992), engine: [2.4L I4, 3.0L V6] }
          - Deluxe (1993)
          - { name: Deluxe (1993), body: Xtracab, engine: 3.0L V6 }
          - { name: Deluxe (1993), body: Regular Cab, drive: 4WD, engine: 3.0L V6 }
          - DX (1994-1995)
          - { name: DX (1994-1995), body: Xtracab, engine: 3.0L V6 }
          - { name: DX (1994-1995), body: Regular Cab, drive: 4WD, engine: 3.0L V6 }
          - { name: 1-Ton (1989-1992), body: Regular Cab, drive: 2WD, engine: 3.0L V6 }
          - { name: SR5, body: Xtracab, engine: [2.4L I4 (1989-1991), 3.0L V6] }
          - { name: SR5 (1989-1990), body: Regular Cab, drive: 4WD, engine: 3.0L V6 }
  - model: T100
    class: truck
    generations:
      - years: 1993-1994
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: 3.0L V6
        series:
          - Base (1993)
          - { name: Base (1994), drive: 2WD, engine: 2.7L I4 }
          - DX (1994)
          - { name: 1-Ton, drive: 2WD }
          - SR5
      - years: 1995-1998
        body: Xtracab
        drive: [2WD, 4WD]
        engine: 3.4L V6
        series:
          - { name: Base, body: Regular Cab, drive: 2WD, engine: [2.7L I4, 3.4L V6 (1995)] }
          - Base (1996-1998)
          - { name: DX (1995), body: [Regular Cab, Xtracab] }
          - { name: 1-Ton (1995), body: Regular Cab, drive: 2WD }
          - SR5
  - model: Tacoma
    class: truck
    generations:
      # SR5, TRD Sport and TRD Off-Road were option packages from 1998 to 2015, but dealers name the truck by them.
      - years: 1995-2004
        body: Xtracab
        drive: 2WD
        engine: 3.4L V6
        series:
          - { name: Base, body: [Regular Cab, Xtracab], engine: 2.4L I4 }
          - Base (1995-2000)
          - { name: Base, body: [Regular Cab, Xtracab], drive: 4WD, engine: 2.7L I4 }
          - { name: Base, body: [Regular Cab (1995-1997), Xtracab, Double Cab (2001-2004)], drive: 4WD }
          - { name: PreRunner (1998-2004), body: [Regular Cab (1999-2004), Xtracab, Double Cab (2001-2004)], engine: 2.7L I4 }
          - { name: PreRunner (1998-2004), body: [Xtracab, Double Cab (2001-2004)] }
          - S-Runner (2001-2004)
          - { name: SR5 (1998-2004), engine: 2.4L I4 }
          - { name: SR5 (1998-2004), drive: 4WD, engine: 2.7L I4 }
          - { name: SR5, body: [Xtracab, Double Cab (2001-2004)], drive: 4WD }
          - { name: PreRunner SR5 (1998-2004), body: [Xtracab, Double Cab (2001-2004)], engine: [2.7L I4, 3.4L V6] }
          - { name: PreRunner TRD Off-Road (1998-2004), body: [Xtracab, Double Cab (2001-2004)] }
          - { name: TRD Off-Road (1998-2004), body: [Xtracab, Double Cab (2001-2004)], drive: 4WD }
          - { name: Limited (1998-2004), body: [Xtracab, Double Cab (2001-2004)], drive: 4WD }
      - years: 2005-2015
        body: [Access Cab, Double Cab]
        drive: 2WD
        engine: 4.0L V6
        series:
          - { name: Base, body: [Regular Cab (2005-2014), Access Cab], drive: [2WD, 4WD], engine: 2.7L I4 }
          - { name: Base (2011-2015), body: Double Cab, engine: 2.7L I4 }
          - { name: Base, drive: 4WD }
          - { name: PreRunner, body: [Regular Cab (2005-2010), Access Cab, Double Cab (2011-2015)], engine: 2.7L I4 }
          - PreRunner
          - { name: SR5, body: Access Cab, drive: [2WD, 4WD], engine: 2.7L I4 }
          - { name: SR5 (2011-2015), body: Double Cab, engine: 2.7L I4 }
          - { name: SR5, drive: 4WD }
          - { name: PreRunner SR5, body: [Access Cab, Double Cab (2011-2015)], engine: 2.7L I4 }
          - PreRunner SR5
          - { name: X-Runner (2005-2013), body: Access Cab }
          - PreRunner TRD Sport
          - { name: TRD Sport, drive: 4WD }
          - PreRunner TRD Off-Road
          - { name: TRD Off-Road, drive: 4WD }
          - { name: PreRunner Limited (2013-2015), body: Double Cab }
          - { name: Limited (2013-2015), body: Double Cab, drive: 4WD }
          - { name: TRD Pro (2015), drive: 4WD }
      - years: 2016-2023
        body: [Access Cab, Double Cab]
        drive: [2WD, 4WD]
        engine: 3.5L V6
        series:
          - { name: SR, body: Access Cab, engine: [2.7L I4, 3.5L V6 (2019-2023)] }
          - { name: SR, body: Double Cab, drive: 2WD, engine: 2.7L I4 }
          - { name: SR, body: Double Cab, drive: 4WD }
          - { name: SR5, body: Access Cab, engine: 2.7L I4 }
          - { name: SR5, body: Double Cab, drive: 2WD, engine: 2.7L I4 }
          - SR5
          - { name: Trail Edition (2021-2023), body: Double Cab, drive: [2WD (2021), 4WD] }
          - TRD Sport
          - { name: TRD Off-Road, body: Double Cab }
          - { name: TRD Off-Road, body: Access Cab, drive: [2WD (2016-2017), 4WD] }
          - { name: Limited, body: Double Cab }
          - { name: Nightshade (2021-2022), body: Double Cab }
          - { name: TRD Pro (2017-2023), body: Double Cab, drive: 4WD }
      - years: 2024-2027
        body: Double Cab
        drive: 4WD
        engine: 2.4L I4 Turbo
        series:
          - { name: SR, body: [Xtracab, Double Cab], drive: [2WD, 4WD] }
          - { name: SR5, body: [Xtracab, Double Cab], drive: [2WD, 4WD] }
          - { name: TRD PreRunner, body: Xtracab, drive: 2WD }
          - { name: TRD Sport, drive: [2WD, 4WD] }
          - { name: TRD Sport, engine: 2.4L I4 Turbo Hybrid }
          - { name: TRD Off-Road, engine: [2.4L I4 Turbo, 2.4L I4 Turbo Hybrid] }
          - { name: Limited, engine: [2.4L I4 Turbo, 2.4L I4 Turbo Hybrid] }
          - { name: Trailhunter, engine: 2.4L I4 Turbo Hybrid }
          - { name: TRD Pro, engine: 2.4L I4 Turbo Hybrid }
  - model: Tundra
    class: truck
    generations:
      - years: 2000-2006
        body: [Access Cab, Double Cab (2004-2006)]
        drive: [2WD, 4WD]
        engine: 4.7L V8
        series:
          - { name: Base, body: Regular Cab, drive: 2WD, engine: [3.4L V6 (2000-2004), 4.0L V6 (2005-2006)] }
          - { name: Base (2005-2006), body: Regular Cab }
          - { name: SR5 (2000-2004), body: Access Cab, engine: 3.4L V6 }
          - { name: SR5 (2005-2006), body: Access Cab, drive: 2WD, engine: 4.0L V6 }
          - { name: SR5 (2000-2004), body: Regular Cab, drive: 4WD, engine: [3.4L V6 (2000), 4.7L V8] }
          - SR5
          - Limited
      - years: 2007-2009
        body: [Double Cab, CrewMax]
        drive: [2WD, 4WD]
        engine: [4.7L V8, 5.7L V8]
        series:
          - { name: Base, body: [Regular Cab, Double Cab (2008-2009)], drive: 2WD, engine: 4.0L V6 }
          - { name: Base, body: [Regular Cab, Double Cab (2008-2009), CrewMax (2008-2009)] }
          - { name: SR5, body: Double Cab, drive: 2WD, engine: 4.0L V6 }
          - SR5
          - Limited
      - years: 2010-2013
        body: [Double Cab, CrewMax]
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: Base, body: [Regular Cab, Double Cab], drive: 2WD, engine: 4.0L V6 }
          - { name: Base, body: Regular Cab, engine: [4.6L V8 (2010-2011), 5.7L V8] }
          - { name: Base, engine: [4.6L V8, 5.7L V8] }
          - { name: SR5, engine: [4.6L V8, 5.7L V8] }
          - Limited
          - { name: Platinum, body: CrewMax }
      - years: 2014-2021
        body: [Double Cab, CrewMax]
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: SR (2014), body: [Regular Cab, Double Cab], drive: 2WD, engine: 4.0L V6 }
          - { name: SR (2014-2017), body: Regular Cab }
          - { name: SR, body: Double Cab, engine: [4.6L V8 (2014-2019), 5.7L V8] }
          - { name: SR5, engine: [4.6L V8 (2014-2019), 5.7L V8] }
          - { name: Trail Edition (2021), body: CrewMax }
          - Limited
          - { name: Nightshade (2021), body: CrewMax }
          - { name: Platinum, body: CrewMax }
          - { name: 1794 Edition, body: CrewMax }
          - { name: TRD Pro (2015-2017), drive: 4WD }
          - { name: TRD Pro (2019-2021), body: [Double Cab (2020-2021), CrewMax], drive: 4WD }
      - years: 2022-2027
        body: CrewMax
        drive: [2WD, 4WD]
        engine: [3.4L V6 Turbo, 3.4L V6 Turbo Hybrid]
        series:
          - { name: SR, body: [Double Cab, CrewMax], engine: 3.4L V6 Turbo }
          - { name: SR5, body: [Double Cab, CrewMax], engine: 3.4L V6 Turbo }
          - { name: Limited (2022-2025), body: Double Cab, engine: 3.4L V6 Turbo }
          - Limited
          - { name: Platinum, drive: 2WD, engine: [3.4L V6 Turbo, 3.4L V6 Turbo Hybrid (2022-2023)] }
          - { name: Platinum, drive: 4WD }
          - { name: 1794 Edition, drive: 2WD, engine: [3.4L V6 Turbo, 3.4L V6 Turbo Hybrid (2022-2023)] }
          - { name: 1794 Edition, drive: 4WD }
          - { name: TRD Pro, drive: 4WD, engine: 3.4L V6 Turbo Hybrid }
          - { name: 1794 Limited Edition (2024), drive: 4WD, engine: 3.4L V6 Turbo Hybrid }
          - { name: Capstone, drive: 4WD, engine: 3.4L V6 Turbo Hybrid }
