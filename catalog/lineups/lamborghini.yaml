make: Lamborghini
models:
  - model: Countach
    class: car
    generations:
      - years: 1982-1989
        body: 2D Coupe
        drive: RWD
        series:
          - { name: LP500 S (1982-1985), engine: 4.8L V12 }
          - { name: 5000 Quattrovalvole (1986-1988), engine: 5.2L V12 }
          - { name: 25th Anniversary (1989), engine: 5.2L V12 }
      - years: 2022
        body: 2D Coupe
        drive: AWD
        engine: 6.5L V12
        series:
          - LPI 800-4
  - model: Jalpa
    class: car
    generations:
      - years: 1983-1988
        body: 2D Targa
        drive: RWD
        engine: 3.5L V8
  - model: LM002
    class: suv
    generations:
      - years: 1987-1990
        body: 4D SUV
        drive: 4WD
        engine: 5.2L V12
  - model: Diablo
    class: car
    generations:
      - years: 1991-1999
        body: 2D Coupe
        drive: RWD
        engine: 5.7L V12
        series:
          - Base (1991-1994)
          - SV (1998-1999)
          - { name: VT (1994-1999), body: [2D Coupe, 2D Roadster (1996-1999)], drive: AWD }
          - SE30 (1994)
      - years: 2001
        body: 2D Coupe
        drive: AWD
        engine: 6.0L V12
        series:
          - VT 6.0
  - model: Murcielago
    class: car
    generations:
      - years: 2002-2010
        body: [2D Coupe, 2D Roadster (2005-2010)]
        drive: AWD
        engine: 6.5L V12
        series:
          - { name: Base (2002-2006), engine: 6.2L V12 }
          - LP640 (2007-2010)
          - { name: LP670-4 SV (2010), body: 2D Coupe }
  - model: Gallardo
    class: car
    generations:
      - years: 2004-2008
        body: 2D Coupe
        drive: AWD
        engine: 5.0L V10
        series:
          - Base
          - SE (2006)
          - { name: Spyder (2006-2008), body: 2D Convertible }
          - Nera (2007)
          - Superleggera (2008)
      - years: 2009-2014
        body: 2D Coupe
        drive: AWD
        engine: 5.2L V10
        series:
          - { name: LP550-2 (2010-2014), body: [2D Coupe, 2D Convertible (2012-2014)], drive: RWD }
          - { name: LP560-4, body: [2D Coupe, 2D Convertible] }
          - LP570-4 Superleggera (2011-2014)
          - { name: LP570-4 Performante (2011-2014), body: 2D Convertible }
          - LP570-4 Super Trofeo Stradale (2012)
          - LP570-4 Squadra Corse (2014)
  - model: Huracan
    class: car
    generations:
      - years: 2015-2019
        body: [2D Coupe, 2D Convertible (2016-2019)]
        drive: AWD
        engine: 5.2L V10
        series:
          - { name: LP580-2 (2016-2019), body: [2D Coupe, 2D Convertible (2017-2019)], drive: RWD }
          - LP610-4
          - Performante (2018-2019)
      - years: 2020-2024
        body: 2D Coupe
        engine: 5.2L V10
        series:
          - { name: EVO, body: [2D Coupe (2020-2023), 2D Convertible], drive: [RWD (2020-2023), AWD] }
          - { name: Tecnica (2023-2024), drive: RWD }
          - { name: Sterrato (2023-2024), drive: AWD }
          - { name: STO (2021-2024), drive: RWD }
  - model: Temerario
    class: car
    generations:
      - years: 2026-2027
        body: 2D Coupe
        drive: AWD
        engine: 4.0L V8 Turbo Plug-in Hybrid
  - model: Aventador
    class: car
    generations:
      - years: 2012-2022
        body: [2D Coupe, 2D Roadster]
        drive: AWD
        engine: 6.5L V12
        series:
          - { name: LP700-4 (2012-2017), body: [2D Coupe, 2D Roadster (2013-2017)] }
          - { name: S (2017-2021), body: [2D Coupe, 2D Roadster (2018-2021)] }
          - 50th Anniversary (2014)
          - SV (2016-2017)
          - SVJ (2019-2021)
          - Ultimae (2022)
  - model: Veneno
    class: car
    generations:
      - years: 2014-2015
        body: [2D Coupe (2014), 2D Roadster (2015)]
        drive: AWD
        engine: 6.5L V12
  - model: Revuelto
    class: car
    generations:
      - years: 2024-2027
        body: 2D Coupe
        drive: AWD
        engine: 6.5L V12 Plug-in Hybrid
  - model: Urus
    class: suv
    generations:
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - Base (2019-2022)
          - S (2023-2024)
          - Performante (2023-2024)
          - { name: SE (2025-2027), engine: 4.0L V8 Turbo Plug-in Hybrid }
