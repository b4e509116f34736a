make: MINI
models:
  - model: Cooper
    class: car
    generations:
      - years: 2002-2006
        body: [2D Hatchback, 2D Convertible (2005-2006)]
        drive: FWD
        series:
          - { name: Base, engine: 1.6L I4 }
          - { name: S, engine: 1.6L I4 Supercharged }
          - { name: John Cooper Works GP (2006), body: 2D Hatchback, engine: 1.6L I4 Supercharged }
      - years: 2007-2013
        body: [2D Hatchback, 2D Convertible]
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: Base, engine: 1.6L I4 }
          - { name: S, body: [2D Hatchback, 2D Convertible (2009-2013)] }
          - { name: S (2007-2008), body: 2D Convertible, engine: 1.6L I4 Supercharged }
          - John Cooper Works (2009-2013)
          - { name: John Cooper Works GP (2013), body: 2D Hatchback }
      - years: 2012-2015
        body: [2D Coupe, 2D Roadster, 2D Convertible (2014-2015)]
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: Base, engine: 1.6L I4 }
          - S
          - John Cooper Works
      - years: 2014-2024
        body: [2D Hatchback, 4D Hatchback (2015-2024), 2D Convertible (2016-2024)]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - { name: Oxford Edition (2019-2022), body: [2D Hatchback, 4D Hatchback], engine: 1.5L I3 Turbo }
          - { name: Base, engine: 1.5L I3 Turbo }
          - S
          - { name: SE (2020-2024), body: 2D Hatchback, engine: Electric }
          - { name: John Cooper Works (2015-2024), body: [2D Hatchback, 2D Convertible (2017-2024)] }
          - { name: John Cooper Works GP (2021), body: 2D Hatchback }
      - years: 2025-2027
        body: [2D Hatchback, 4D Hatchback, 2D Convertible]
        drive: FWD
        engine: 2.0L I4 Turbo
        series:
          - C
          - S
          - { name: John Cooper Works, body: [2D Hatchback, 2D Convertible] }
  - model: Clubman
    class: car
    generations:
      - years: 2008-2014
        body: 3D Wagon
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: Cooper, engine: 1.6L I4 }
          - { name: Clubvan (2013), engine: 1.6L I4 }
          - Cooper S
          - John Cooper Works (2009-2014)
      - years: 2016-2024
        body: 4D Wagon
        drive: [FWD, AWD (2017-2024)]
        engine: 2.0L I4 Turbo
        series:
          - { name: Cooper (2016-2019), engine: 1.5L I3 Turbo }
          - Cooper S
          - { name: John Cooper Works (2017-2024), drive: AWD }
  - model: Countryman
    class: suv
    generations:
      - years: 2011-2016
        body: 4D SUV
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: Cooper, engine: 1.6L I4 }
          - { name: Cooper S, drive: [FWD, AWD] }
          - { name: John Cooper Works (2013-2016), drive: AWD }
      - years: 2017-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - { name: Oxford Edition (2021-2022), engine: 1.5L I3 Turbo }
          - { name: Cooper, engine: 1.5L I3 Turbo }
          - Cooper S
          - { name: Cooper SE (2018-2023), drive: AWD, engine: 1.5L I3 Turbo Plug-in Hybrid }
          - { name: John Cooper Works (2018-2024), drive: AWD }
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - S
          - { name: SE, engine: Electric }
          - John Cooper Works
  - model: Paceman
    class: suv
    generations:
      - years: 2013-2016
        body: 2D SUV
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: Cooper, engine: 1.6L I4 }
          - { name: Cooper S, drive: [FWD, AWD] }
          - { name: John Cooper Works, drive: AWD }
  - model: E
    class: car
    generations:
      - { years: 2008, body: 2D Hatchback, drive: FWD, engine: Electric }
