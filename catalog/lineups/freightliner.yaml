make: Freightliner
models:
  - model: Sprinter 1500
    class: truck
    generations:
      - years: 2019-2021
        body: [Cargo Van Low Roof, Passenger Van Low Roof]
        drive: RWD
        engine: 2.0L I4 Turbo
  - model: Sprinter 2500
    class: truck
    generations:
      - years: 2002-2006
        body: [Cargo Van Low Roof, Cargo Van High Roof, Passenger Van Low Roof, Passenger Van High Roof]
        drive: RWD
        engine: 2.7L I5 Turbo Diesel
      - years: 2007-2009
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Passenger Van Low Roof, Passenger Van High Roof]
        drive: RWD
        engine: [3.0L V6 Turbo Diesel, 3.5L V6 (2007-2008)]
      - years: 2010-2018
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof (2011-2018), Crew Van High Roof (2011-2018), Passenger Van Low Roof, Passenger Van High Roof]
        series:
          - { name: Base, drive: RWD, engine: [2.1L I4 Turbo Diesel (2014-2017), 3.0L V6 Turbo Diesel] }
          - { name: Base (2015-2018), drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2019-2021
        body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van Low Roof, Crew Van High Roof, Passenger Van Low Roof, Passenger Van High Roof]
        series:
          - { name: Base, body: [Cargo Van Low Roof, Cargo Van High Roof, Crew Van Low Roof, Crew Van High Roof, Passenger Van Low Roof, Passenger Van High Roof], drive: RWD, engine: 2.0L I4 Turbo }
          - { name: Base, drive: RWD, engine: [2.0L I4 Turbo Diesel (2021), 3.0L V6 Turbo Diesel] }
          - { name: Base, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
  - model: Sprinter 3500
    class: truck
    generations:
      - years: 2002-2006
        body: [Cargo Van Low Roof, Cargo Van High Roof]
        drive: RWD
        engine: 2.7L I5 Turbo Diesel
      - years: 2007-2009
        body: [Cargo Van High Roof, Extended Cargo Van High Roof]
        drive: RWD
        engine: 3.0L V6 Turbo Diesel
      - years: 2010-2018
        body: [Cargo Van High Roof, Extended Cargo Van High Roof]
        series:
          - { name: Base, drive: RWD, engine: [2.1L I4 Turbo Diesel (2014-2017), 3.0L V6 Turbo Diesel] }
          - { name: Base (2015-2018), drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2019-2021
        body: [Cargo Van High Roof, Extended Cargo Van High Roof, Crew Van High Roof]
        drive: RWD
        engine: [2.0L I4 Turbo Diesel (2021), 3.0L V6 Turbo Diesel]
        series:
          - Base
          - XD
          - { name: XD, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
