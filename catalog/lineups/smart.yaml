make: smart
models:
  - model: fortwo
    class: car
    generations:
      - years: 2008-2015
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 1.0L I3
        series:
          - { name: Pure, body: 2D Coupe }
          - Passion
          - Brabus (2009-2010)
          - { name: Electric Drive (2011), engine: Electric }
          - { name: Electric Drive (2013-2015), engine: Electric }
      - years: 2016-2019
        body: [2D Coupe, 2D Convertible (2017-2019)]
        drive: RWD
        engine: [0.9L I3 Turbo (2016-2017), Electric (2017-2019)]
        series:
          - { name: Pure, body: 2D Coupe }
          - Passion
          - Prime
          - Proxy (2016-2017)
          - { name: Electric Drive (2016), engine: Electric }
