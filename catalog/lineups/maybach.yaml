make: Maybach
models:
  - model: 57
    class: car
    generations:
      - years: 2003-2012
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Base, engine: 5.5L V12 Turbo }
          - { name: S (2006-2012), engine: 6.0L V12 Turbo }
          - { name: Zeppelin (2010), engine: 6.0L V12 Turbo }
  - model: 62
    class: car
    generations:
      - years: 2003-2012
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Base, engine: 5.5L V12 Turbo }
          - { name: S (2007-2012), engine: 6.0L V12 Turbo }
          - { name: Landaulet (2009-2012), engine: 6.0L V12 Turbo }
