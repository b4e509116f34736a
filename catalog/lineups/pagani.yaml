make: Pagani
models:
  - model: Huayra
    class: car
    generations:
      - years: 2014-2023
        drive: RWD
        engine: 6.0L V12 Turbo
        series:
          - { name: Base (2014), body: 2D Coupe }
          - { name: Base (2016), body: 2D Coupe }
          - { name: BC (2017), body: 2D Coupe }
          - { name: Base (2018), body: 2D Roadster }
          - { name: BC (2020), body: 2D Roadster }
          - { name: Codalunga (2023), body: 2D Coupe }
  - model: Utopia
    class: car
    generations:
      - { years: 2024-2025, body: 2D Coupe, drive: RWD, engine: 6.0L V12 Turbo }
