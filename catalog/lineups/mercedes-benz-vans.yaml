make: Mercedes-Benz
models:
  - model: Metris
    class: truck
    generations:
      - years: 2016-2023
        body: [Cargo Van, Passenger Van]
        drive: RWD
        engine: 2.0L I4 Turbo
        series:
          - Worker (2017-2020)
          - { name: Base, body: [Cargo Van, Extended Cargo Van (2018-2023), Passenger Van] }
  - model: Sprinter 1500
    class: truck
    generations:
      - years: 2019-2022
        body: [Cargo Van Low Roof, Passenger Van Low Roof]
        drive: RWD
        engine: 2.0L I4 Turbo
  - model: Sprinter 2500
    class: truck
    generations:
      - years: 2010-2018
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof (2011-2018), Crew Van High Roof (2011-2018), Passenger Van Low Roof, Passenger Van High Roof]
        series:
          - { name: Base, drive: RWD, engine: [2.1L I4 Turbo Diesel (2014-2017), 3.0L V6 Turbo Diesel] }
          - { name: Base (2015-2018), drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2019-2022
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof, Crew Van High Roof, Passenger Van Low Roof, Passenger Van High Roof]
        series:
          - { name: Base, body: [Cargo Van Low Roof, Cargo Van High Roof, Crew Van Low Roof, Crew Van High Roof, Passenger Van Low Roof, Passenger Van High Roof], drive: RWD, engine: 2.0L I4 Turbo }
          - { name: Base, drive: RWD, engine: [2.0L I4 Turbo Diesel (2021-2022), 3.0L V6 Turbo Diesel] }
          - { name: Base, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2023-2027
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof, Crew Van High Roof, Passenger Van Low Roof, Passenger Van High Roof]
        series:
          - { name: Base (2023), body: [Cargo Van Low Roof, Cargo Van High Roof, Crew Van Low Roof, Crew Van High Roof, Passenger Van Low Roof, Passenger Van High Roof], drive: RWD, engine: 2.0L I4 Turbo }
          - { name: Base, drive: RWD, engine: [2.0L I4 Turbo Diesel, 2.0L I4 HO Turbo Diesel] }
          - { name: Base, drive: AWD, engine: 2.0L I4 HO Turbo Diesel }
  - model: Sprinter 3500
    class: truck
    generations:
      - years: 2010-2018
        body: [Cargo Van High Roof, Extended Cargo Van High Roof]
        series:
          - { name: Base, drive: RWD, engine: [2.1L I4 Turbo Diesel (2014-2017), 3.0L V6 Turbo Diesel] }
          - { name: Base (2015-2018), drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2019-2022
        body: [Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van High Roof]
        drive: RWD
        engine: [2.0L I4 Turbo Diesel (2021-2022), 3.0L V6 Turbo Diesel]
        series:
          - Base
          - XD
          - { name: XD, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2023-2027
        body: [Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van High Roof]
        drive: RWD
        engine: 2.0L I4 HO Turbo Diesel
        series:
          - Base
          - { name: XD, drive: [RWD, AWD] }
  - model: eSprinter
    class: truck
    generations:
      - years: 2024-2027
        body: [Cargo Van High Roof, Cargo Van Low Roof (2025-2027)]
        drive: RWD
        engine: Electric
        series:
          - Standard Output
          - High Output
