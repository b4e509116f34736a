make: Bugatti
models:
  - model: Veyron
    class: car
    generations:
      - years: 2006-2015
        drive: AWD
        engine: 8.0L W16 Turbo
        series:
          - { name: 16.4 (2006-2012), body: 2D Coupe }
          - { name: Grand Sport (2010-2013), body: 2D Targa }
          - { name: Super Sport (2011-2013), body: 2D Coupe }
          - { name: Grand Sport Vitesse (2013-2015), body: 2D Targa }
  - model: Chiron
    class: car
    generations:
      - years: 2018-2024
        body: 2D Coupe
        drive: AWD
        engine: 8.0L W16 Turbo
        series:
          - Base (2018-2022)
          - Sport (2019-2022)
          - Pur Sport (2021-2023)
          - Super Sport (2022-2024)
  - model: Divo
    class: car
    generations:
      - years: 2020-2021
        body: 2D Coupe
        drive: AWD
        engine: 8.0L W16 Turbo
  - model: Mistral
    class: car
    generations:
      - years: 2025-2026
        body: 2D Roadster
        drive: AWD
        engine: 8.0L W16 Turbo
