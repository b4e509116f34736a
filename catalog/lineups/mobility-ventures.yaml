make: Mobility Ventures
models:
  - model: MV-1
    class: truck
    generations:
      - years: 2014-2016
        body: Passenger Van
        drive: RWD
        engine: [4.6L V8 (2014), 3.7L V6 (2015-2016)]
        series:
          - SE
          - DX
          - LX
