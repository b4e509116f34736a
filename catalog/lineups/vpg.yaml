make: VPG
models:
  - model: MV-1
    class: truck
    generations:
      - years: 2011-2012
        body: Passenger Van
        drive: RWD
        engine: 4.6L V8
        series:
          - SE
          - DX
