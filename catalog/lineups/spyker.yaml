make: Spyker
models:
  - model: C8
    class: car
    generations:
      - years: 2005-2011
        body: 2D Coupe
        drive: RWD
        engine: 4.2L V8
        series:
          - Laviolette (2005-2009)
          - { name: Spyder (2005-2009), body: 2D Roadster }
          - Aileron (2010-2011)
