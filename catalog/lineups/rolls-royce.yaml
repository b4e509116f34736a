make: Rolls-Royce
models:
  - model: Silver Spirit
    class: car
    generations:
      - years: 1981-1994
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8
        series:
          - Base (1981-1989)
          - II (1990-1993)
          - III (1994)
  - model: Silver Spur
    class: car
    generations:
      - years: 1981-1999
        body: 4D Sedan
        drive: RWD
        engine: [6.8L V8 (1981-1996), 6.8L V8 Turbo (1997-1999)]
        series:
          - Base (1981-1989)
          - Base (1996-1999)
          - II (1990-1993)
          - III (1994-1995)
          - { name: Flying Spur (1995), engine: 6.8L V8 Turbo }
          - Limousine (1984-1988)
          - Limousine (1993-1996)
          - Park Ward (1997-1999)
  - model: Silver Dawn
    class: car
    generations:
      - years: 1995-1997
        body: 4D Sedan
        drive: RWD
        engine: 6.8L V8
  - model: Camargue
    class: car
    generations:
      - years: 1981-1987
        body: 2D Coupe
        drive: RWD
        engine: 6.8L V8
  - model: Corniche
    class: car
    generations:
      - years: 1981-1995
        body: 2D Convertible
        drive: RWD
        engine: 6.8L V8
        series:
          - Base (1981-1985)
          - II (1986-1989)
          - III (1990-1991)
          - IV (1992-1995)
          - { name: S (1995), engine: 6.8L V8 Turbo }
      - years: 2000-2002
        body: 2D Convertible
        drive: RWD
        engine: 6.8L V8 Turbo
  - model: Silver Seraph
    class: car
    generations:
      - years: 1999-2002
        body: 4D Sedan
        drive: RWD
        engine: 5.4L V12
        series:
          - Base
          - Park Ward (2001-2002)
  - model: Phantom
    class: car
    generations:
      - years: 2004-2017
        body: 4D Sedan
        drive: RWD
        engine: 6.7L V12
        series:
          - { name: Base, body: [4D Sedan, 2D Coupe (2009-2017)] }
          - { name: Drophead (2008-2017), body: 2D Convertible }
          - Extended (2007-2017)
      - years: 2018-2027
        body: 4D Sedan
        drive: RWD
        engine: 6.7L V12 Turbo
        series:
          - Base
          - Extended
  - model: Ghost
    class: car
    generations:
      - years: 2010-2020
        body: 4D Sedan
        drive: RWD
        engine: 6.6L V12 Turbo
        series:
          - Base
          - Extended (2012-2020)
          - Black Badge (2017-2020)
      - years: 2021-2027
        body: 4D Sedan
        drive: AWD
        engine: 6.7L V12 Turbo
        series:
          - Base
          - Extended
          - Black Badge (2022-2027)
  - model: Wraith
    class: car
    generations:
      - years: 2014-2021
        body: 2D Coupe
        drive: RWD
        engine: 6.6L V12 Turbo
        series:
          - Base
          - Black Badge (2017-2021)
  - model: Dawn
    class: car
    generations:
      - years: 2016-2021
        body: 2D Convertible
        drive: RWD
        engine: 6.6L V12 Turbo
        series:
          - Base
          - Black Badge (2018-2021)
  - model: Cullinan
    class: suv
    generations:
      - years: 2019-2027
        body: 4D SUV
        drive: AWD
        engine: 6.7L V12 Turbo
        series:
          - Base
          - Black Badge (2020-2027)
  - model: Spectre
    class: car
    generations:
      - years: 2024-2027
        body: 2D Coupe
        drive: AWD
        engine: Electric
        series:
          - Base
          - Black Badge (2025-2027)
