make: Ferrari
models:
  - model: 308
    class: car
    generations:
      - years: 1981-1985
        drive: RWD
        engine: 2.9L V8
        series:
          - { name: GTBi (1981-1982), body: 2D Coupe }
          - { name: GTB Quattrovalvole (1983-1985), body: 2D Coupe }
          - { name: GTSi (1981-1982), body: 2D Targa }
          - { name: GTS Quattrovalvole (1983-1985), body: 2D Targa }
  - model: 328
    class: car
    generations:
      - years: 1986-1989
        drive: RWD
        engine: 3.2L V8
        series:
          - { name: GTB, body: 2D Coupe }
          - { name: GTS, body: 2D Targa }
  - model: Mondial
    class: car
    generations:
      - years: 1981-1993
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        series:
          - { name: 8 (1981-1982), body: 2D Coupe, engine: 2.9L V8 }
          - { name: Quattrovalvole (1983-1985), engine: 2.9L V8 }
          - { name: 3.2 (1986-1988), engine: 3.2L V8 }
          - { name: t (1989-1993), body: [2D Coupe (1989), 2D Convertible], engine: 3.4L V8 }
  - model: Testarossa
    class: car
    generations:
      # The flat twelve is a 180-degree V12.
      - years: 1985-1991
        body: 2D Coupe
        drive: RWD
        engine: 4.9L V12
  - model: 512
    class: car
    generations:
      # The flat twelve is a 180-degree V12.
      - years: 1992-1995
        body: 2D Coupe
        drive: RWD
        engine: 4.9L V12
        series:
          - TR (1992-1994)
          - F512 M (1995)
  - model: 348
    class: car
    generations:
      - years: 1989-1995
        drive: RWD
        engine: 3.4L V8
        series:
          - { name: tb (1989-1993), body: 2D Coupe }
          - { name: ts (1989-1993), body: 2D Targa }
          - { name: Serie Speciale (1993), body: [2D Coupe, 2D Targa] }
          - { name: Spider (1993-1995), body: 2D Convertible }
  - model: F355
    class: car
    generations:
      - years: 1995-1999
        drive: RWD
        engine: 3.5L V8
        series:
          - { name: Berlinetta, body: 2D Coupe }
          - { name: GTS, body: 2D Targa }
          - { name: Spider, body: 2D Convertible }
          - { name: Serie Fiorano (1999), body: 2D Convertible }
  - model: 360
    class: car
    generations:
      - years: 1999-2005
        body: 2D Coupe
        drive: RWD
        engine: 3.6L V8
        series:
          - Modena (1999-2004)
          - { name: Spider (2001-2005), body: 2D Convertible }
          - Challenge Stradale (2004)
  - model: F430
    class: car
    generations:
      - years: 2005-2009
        body: 2D Coupe
        drive: RWD
        engine: 4.3L V8
        series:
          - Base
          - { name: Spider, body: 2D Convertible }
          - Scuderia (2008-2009)
          - { name: Scuderia Spider 16M (2009), body: 2D Convertible }
  - model: 458
    class: car
    generations:
      - years: 2010-2015
        body: 2D Coupe
        drive: RWD
        engine: 4.5L V8
        series:
          - Italia
          - { name: Spider (2012-2015), body: 2D Convertible }
          - Speciale (2014-2015)
          - { name: Speciale A (2015), body: 2D Convertible }
  - model: 488
    class: car
    generations:
      - years: 2016-2020
        body: 2D Coupe
        drive: RWD
        engine: 3.9L V8 Turbo
        series:
          - GTB (2016-2019)
          - { name: Spider (2016-2019), body: 2D Convertible }
          - Pista (2019-2020)
          - { name: Pista Spider (2019-2020), body: 2D Convertible }
  - model: F8
    class: car
    generations:
      - years: 2020-2023
        drive: RWD
        engine: 3.9L V8 Turbo
        series:
          - { name: Tributo, body: 2D Coupe }
          - { name: Spider (2021-2023), body: 2D Convertible }
  - model: 296
    class: car
    generations:
      - years: 2022-2027
        body: 2D Coupe
        drive: RWD
        engine: 3.0L V6 Turbo Plug-in Hybrid
        series:
          - GTB (2022-2025)
          - { name: GTS (2023-2025), body: 2D Convertible }
          - Speciale (2026-2027)
          - { name: Speciale A (2027), body: 2D Convertible }
  - model: 456
    class: car
    generations:
      - years: 1995-2003
        body: 2D Coupe
        drive: RWD
        engine: 5.5L V12
        series:
          - GT (1995)
          - GT (1997-1998)
          - GTA (1997-1998)
          - M GT (1999-2003)
          - M GTA (1999-2003)
  - model: 550
    class: car
    generations:
      - years: 1997-2001
        drive: RWD
        engine: 5.5L V12
        series:
          - { name: Maranello, body: 2D Coupe }
          - { name: Barchetta (2001), body: 2D Roadster }
  - model: 575M
    class: car
    generations:
      - years: 2002-2005
        drive: RWD
        engine: 5.7L V12
        series:
          - { name: Maranello, body: 2D Coupe }
          - { name: Superamerica (2005), body: 2D Convertible }
  - model: 599
    class: car
    generations:
      - years: 2007-2011
        body: 2D Coupe
        drive: RWD
        engine: 6.0L V12
        series:
          - GTB Fiorano
          - GTO (2011)
          - { name: SA Aperta (2011), body: 2D Roadster }
  - model: 612 Scaglietti
    class: car
    generations:
      - years: 2005-2011
        body: 2D Coupe
        drive: RWD
        engine: 5.7L V12
  - model: California
    class: car
    generations:
      - years: 2009-2018
        body: 2D Convertible
        drive: RWD
        series:
          - { name: Base (2009-2014), engine: 4.3L V8 }
          - { name: T (2015-2018), engine: 3.9L V8 Turbo }
  - model: Portofino
    class: car
    generations:
      - years: 2019-2023
        body: 2D Convertible
        drive: RWD
        engine: 3.9L V8 Turbo
        series:
          - Base (2019-2021)
          - M (2021-2023)
  - model: Roma
    class: car
    generations:
      - years: 2021-2026
        drive: RWD
        engine: 3.9L V8 Turbo
        series:
          - { name: Base (2021-2024), body: 2D Coupe }
          - { name: Spider (2024-2026), body: 2D Convertible }
  - model: Amalfi
    class: car
    generations:
      - years: 2027
        body: 2D Coupe
        drive: RWD
        engine: 3.9L V8 Turbo
  - model: FF
    class: car
    generations:
      - years: 2012-2016
        body: 2D Hatchback
        drive: AWD
        engine: 6.3L V12
  - model: GTC4Lusso
    class: car
    generations:
      - years: 2017-2020
        body: 2D Hatchback
        series:
          - { name: T (2018-2020), drive: RWD, engine: 3.9L V8 Turbo }
          - { name: Base, drive: AWD, engine: 6.3L V12 }
  - model: F12
    class: car
    generations:
      - years: 2013-2017
        body: 2D Coupe
        drive: RWD
        engine: 6.3L V12
        series:
          - Berlinetta
          - tdf (2016-2017)
  - model: 812
    class: car
    generations:
      - years: 2018-2024
        body: 2D Coupe
        drive: RWD
        engine: 6.5L V12
        series:
          - Superfast (2018-2021)
          - { name: GTS (2021-2023), body: 2D Convertible }
          - Competizione (2022-2024)
          - { name: Competizione A (2023-2024), body: 2D Targa }
  - model: 12Cilindri
    class: car
    generations:
      - years: 2025-2027
        drive: RWD
        engine: 6.5L V12
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider, body: 2D Convertible }
  - model: SF90
    class: car
    generations:
      - years: 2021-2025
        body: 2D Coupe
        drive: AWD
        engine: 4.0L V8 Turbo Plug-in Hybrid
        series:
          - Stradale (2021-2024)
          - { name: Spider (2022-2025), body: 2D Convertible }
          - XX Stradale (2025)
          - { name: XX Spider (2025), body: 2D Convertible }
  - model: 849 Testarossa
    class: car
    generations:
      - years: 2027
        drive: AWD
        engine: 4.0L V8 Turbo Plug-in Hybrid
        series:
          - { name: Base, body: 2D Coupe }
          - { name: Spider, body: 2D Convertible }
  - model: Purosangue
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: 6.5L V12
  - model: F40
    class: car
    generations:
      - years: 1990-1992
        body: 2D Coupe
        drive: RWD
        engine: 2.9L V8 Turbo
  - model: F50
    class: car
    generations:
      - years: 1995
        body: 2D Targa
        drive: RWD
        engine: 4.7L V12
  - model: Enzo
    class: car
    generations:
      - years: 2003
        body: 2D Coupe
        drive: RWD
        engine: 6.0L V12
  - model: LaFerrari
    class: car
    generations:
      - years: 2014-2015
        body: 2D Coupe
        drive: RWD
        engine: 6.3L V12 Hybrid
      - years: 2017
        body: 2D Targa
        drive: RWD
        engine: 6.3L V12 Hybrid
        series:
          - Aperta
  - model: F60 America
    class: car
    generations:
      - years: 2016
        body: 2D Roadster
        drive: RWD
        engine: 6.3L V12
  - model: Monza
    class: car
    generations:
      - years: 2023
        body: 2D Roadster
        drive: RWD
        engine: 6.5L V12
        series:
          - SP1
          - SP2
  - model: Daytona SP3
    class: car
    generations:
      - years: 2023-2025
        body: 2D Targa
        drive: RWD
        engine: 6.5L V12
