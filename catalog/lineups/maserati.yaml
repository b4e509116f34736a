make: Maserati
models:
  - model: Biturbo
    class: car
    generations:
      - years: 1984-1987
        drive: RWD
        engine: 2.5L V6 Turbo
        series:
          - { name: Base (1984-1986), body: 2D Coupe }
          - { name: E (1985), body: 2D Coupe }
          - { name: Si (1987), body: 2D Coupe }
          - { name: 425 (1985-1987), body: 4D Sedan }
          - { name: Spyder (1986-1987), body: 2D Convertible }
  - model: 228
    class: car
    generations:
      - years: 1989-1990
        body: 2D Coupe
        drive: RWD
        engine: 2.8L V6 Turbo
  - model: 430
    class: car
    generations:
      - years: 1989-1990
        body: 4D Sedan
        drive: RWD
        engine: 2.8L V6 Turbo
  - model: Karif
    class: car
    generations:
      - years: 1989-1990
        body: 2D Coupe
        drive: RWD
        engine: 2.8L V6 Turbo
  - model: Spyder
    class: car
    generations:
      - years: 1989-1990
        body: 2D Convertible
        drive: RWD
        engine: 2.8L V6 Turbo
      - years: 2002-2005
        body: 2D Convertible
        drive: RWD
        engine: 4.2L V8
        series:
          - GT
          - Cambiocorsa
          - 90th Anniversary (2005)
  - model: Coupe
    class: car
    generations:
      - years: 2002-2006
        body: 2D Coupe
        drive: RWD
        engine: 4.2L V8
        series:
          - GT
          - Cambiocorsa
  - model: GranSport
    class: car
    generations:
      - years: 2005-2006
        body: [2D Coupe, 2D Convertible (2006)]
        drive: RWD
        engine: 4.2L V8
  - model: Merak
    class: car
    generations:
      - years: 1981-1982
        body: 2D Coupe
        drive: RWD
        engine: 3.0L V6
        series:
          - SS
  - model: Quattroporte
    class: car
    generations:
      - years: 1981-1986
        body: 4D Sedan
        drive: RWD
        engine: 4.9L V8
      - years: 2005-2013
        body: 4D Sedan
        drive: RWD
        engine: 4.2L V8
        series:
          - Base (2005-2011)
          - Sport GT (2006-2008)
          - Executive GT (2006-2008)
          - { name: S (2009-2013), engine: 4.7L V8 }
          - { name: Sport GT S (2008-2013), engine: [4.2L V8 (2008), 4.7L V8 (2009-2013)] }
      - years: 2014-2024
        body: 4D Sedan
        drive: RWD
        engine: 3.0L V6 Turbo
        series:
          - GT (2022-2023)
          - S (2015-2021)
          - { name: S Q4 (2014-2021), drive: AWD }
          - S GranLusso (2017-2021)
          - S GranSport (2017-2021)
          - { name: S Q4 GranLusso (2017-2021), drive: AWD }
          - { name: S Q4 GranSport (2017-2021), drive: AWD }
          - { name: Modena (2022-2023), drive: [RWD, AWD] }
          - { name: Modena Ultima (2024), drive: AWD }
          - { name: GTS (2014-2016), engine: 3.8L V8 Turbo }
          - { name: GTS GranLusso (2017-2020), engine: 3.8L V8 Turbo }
          - { name: GTS GranSport (2017-2020), engine: 3.8L V8 Turbo }
          - { name: Trofeo (2021-2024), engine: 3.8L V8 Turbo }
  - model: Ghibli
    class: car
    generations:
      - years: 2014-2024
        body: 4D Sedan
        drive: RWD
        engine: 3.0L V6 Turbo
        series:
          - Base (2014-2021)
          - GT (2022-2024)
          - S (2016-2021)
          - GranLusso (2018-2021)
          - GranSport (2018-2021)
          - { name: S Q4 (2014-2021), drive: AWD }
          - S GranLusso (2018-2021)
          - S GranSport (2018-2021)
          - { name: S Q4 GranLusso (2018-2021), drive: AWD }
          - { name: S Q4 GranSport (2018-2021), drive: AWD }
          - { name: Modena (2022-2023), drive: [RWD, AWD] }
          - { name: Modena Ultima (2024), drive: AWD }
          - { name: Trofeo (2021-2024), engine: 3.8L V8 Turbo }
  - model: GranTurismo
    class: car
    generations:
      - years: 2008-2019
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 4.7L V8
        series:
          - { name: Base (2008-2011), body: 2D Coupe, engine: 4.2L V8 }
          - { name: Base (2010-2017), body: 2D Convertible }
          - { name: S (2009-2012), body: 2D Coupe }
          - { name: Sport (2012-2019), body: [2D Coupe (2013-2019), 2D Convertible] }
          - { name: MC (2012-2019), body: [2D Coupe, 2D Convertible (2013-2019)] }
          - MC Centennial (2015-2017)
      - years: 2024-2027
        body: 2D Coupe
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Base (2025-2027)
          - Modena (2024-2025)
          - Trofeo
          - { name: Folgore, engine: Electric }
  - model: GranCabrio
    class: car
    generations:
      - years: 2024-2027
        body: 2D Convertible
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Base (2025-2027)
          - Trofeo
          - { name: Folgore, engine: Electric }
  - model: Levante
    class: suv
    generations:
      - years: 2017-2024
        body: 4D SUV
        drive: AWD
        engine: 3.0L V6 Turbo
        series:
          - Base (2017-2021)
          - GT (2022-2023)
          - GT Ultima (2024)
          - GranLusso (2018-2021)
          - GranSport (2018-2021)
          - S (2017-2021)
          - S GranLusso (2018-2021)
          - S GranSport (2018-2021)
          - Modena (2022-2023)
          - Modena Ultima (2024)
          - { name: GTS (2019-2021), engine: 3.8L V8 Turbo }
          - { name: Modena S (2022-2023), engine: 3.8L V8 Turbo }
          - { name: Trofeo (2019-2024), engine: 3.8L V8 Turbo }
  - model: Grecale
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        series:
          - { name: GT (2023-2024), engine: 2.0L I4 Turbo }
          - { name: Base (2025), engine: 2.0L I4 Turbo }
          - { name: Modena, engine: [2.0L I4 Turbo (2023-2025), 3.0L V6 Turbo (2026-2027)] }
          - { name: Folgore (2025-2027), engine: Electric }
          - { name: Trofeo, engine: 3.0L V6 Turbo }
  - model: MC20
    class: car
    generations:
      - years: 2022-2025
        body: 2D Coupe
        drive: RWD
        engine: 3.0L V6 Turbo
        series:
          - Base
          - { name: Cielo (2023-2025), body: 2D Convertible }
          - GT2 Stradale (2025)
  - model: MCPura
    class: car
    generations:
      - years: 2026-2027
        drive: RWD
        engine: 3.0L V6 Turbo
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Cielo, body: 2D Convertible }
