make: Ram
models:
  - model: 1500
    class: truck
    generations:
      - years: 2011-2012
        body: [Regular Cab, Quad Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: ST, body: [Regular Cab, Quad Cab], drive: 2WD, engine: 3.7L V6 }
          - { name: ST, engine: [4.7L V8, 5.7L V8] }
          - { name: Tradesman, body: [Regular Cab, Quad Cab (2012), Crew Cab (2012)], engine: [4.7L V8 (2012), 5.7L V8] }
          - { name: Express, body: [Regular Cab, Quad Cab (2012), Crew Cab (2012)] }
          - { name: Tradesman HD (2012), body: Regular Cab }
          - { name: SLT, engine: [4.7L V8, 5.7L V8] }
          - { name: Outdoorsman, engine: [4.7L V8 (2011), 5.7L V8] }
          - { name: Big Horn, body: [Quad Cab, Crew Cab] }
          - { name: Lone Star, body: [Quad Cab, Crew Cab] }
          - Sport
          - { name: R/T, body: Regular Cab, drive: 2WD }
          - { name: Laramie, body: [Quad Cab, Crew Cab] }
          - { name: Laramie Longhorn, body: Crew Cab }
          - { name: Laramie Limited (2012), body: Crew Cab }
      - years: 2013-2018
        body: [Regular Cab, Quad Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [3.6L V6, 5.7L V8, 3.0L V6 Turbo Diesel (2014-2018)]
        series:
          - Tradesman
          - { name: Tradesman (2013), engine: 4.7L V8 }
          - { name: Special Service, body: Crew Cab, drive: 4WD, engine: 5.7L V8 }
          - { name: Express, engine: [3.6L V6 (2015-2018), 5.7L V8] }
          - { name: HFE (2013-2016), body: Regular Cab, drive: 2WD, engine: 3.6L V6 }
          - { name: HFE (2015-2018), body: Quad Cab, drive: 2WD, engine: 3.0L V6 Turbo Diesel }
          - SLT
          - { name: SLT (2013), engine: 4.7L V8 }
          - { name: Big Horn, body: [Regular Cab (2014-2018), Quad Cab, Crew Cab] }
          - { name: Lone Star, body: [Regular Cab (2014-2018), Quad Cab, Crew Cab] }
          - { name: Outdoorsman (2013-2016), body: Crew Cab }
          - { name: Outdoorsman (2013-2016), body: Quad Cab, drive: 4WD }
          - { name: Harvest (2018), body: [Quad Cab, Crew Cab], engine: 5.7L V8 }
          - { name: Sport, engine: 5.7L V8 }
          - { name: R/T (2013-2017), body: Regular Cab, drive: 2WD, engine: 5.7L V8 }
          - { name: Night (2017-2018), engine: 5.7L V8 }
          - { name: Laramie, body: [Quad Cab, Crew Cab], engine: [3.6L V6 (2014-2018), 5.7L V8, 3.0L V6 Turbo Diesel (2014-2018)] }
          - { name: Rebel (2015-2018), body: Crew Cab, engine: [3.6L V6 (2016-2018), 5.7L V8] }
          - { name: Laramie Longhorn, body: Crew Cab, engine: [5.7L V8, 3.0L V6 Turbo Diesel (2014-2018)] }
          - { name: Laramie Limited (2013-2015), body: Crew Cab, engine: [5.7L V8, 3.0L V6 Turbo Diesel (2014-2015)] }
          - { name: Limited (2016-2018), body: Crew Cab, engine: [5.7L V8, 3.0L V6 Turbo Diesel] }
          - { name: Limited Tungsten (2018), body: Crew Cab, engine: [5.7L V8, 3.0L V6 Turbo Diesel] }
      - years: 2019-2024
        body: [Quad Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [3.6L V6, 5.7L V8, 3.0L V6 Turbo Diesel (2020-2022)]
        series:
          - Tradesman
          - { name: HFE, body: Quad Cab, drive: 2WD, engine: [3.6L V6, 3.0L V6 Turbo Diesel (2021-2022)] }
          - Big Horn
          - Lone Star
          - { name: Laramie, body: [Quad Cab (2019-2023), Crew Cab] }
          - { name: Rebel, body: [Quad Cab (2019-2022), Crew Cab], drive: 4WD }
          - { name: Rebel (2019-2022), body: Crew Cab, drive: 2WD }
          - { name: Laramie Longhorn (2019-2020), body: Crew Cab }
          - { name: Limited Longhorn (2021-2024), body: Crew Cab, engine: [3.6L V6 (2021-2022), 5.7L V8, 3.0L V6 Turbo Diesel (2021-2022)] }
          - { name: Limited, body: Crew Cab, engine: [3.6L V6 (2019-2022), 5.7L V8, 3.0L V6 Turbo Diesel (2020-2022)] }
          - { name: TRX (2021-2024), body: Crew Cab, drive: 4WD, engine: 6.2L V8 Supercharged }
          # The 2023 diesel came only as a 4WD Crew Cab.
          - { name: Tradesman (2023), body: Crew Cab, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Big Horn (2023), body: Crew Cab, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Lone Star (2023), body: Crew Cab, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Laramie (2023), body: Crew Cab, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Limited Longhorn (2023), body: Crew Cab, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Limited (2023), body: Crew Cab, drive: 4WD, engine: 3.0L V6 Turbo Diesel }
      - years: 2025-2027
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: [3.0L I6 Turbo, 5.7L V8 (2026-2027)]
        series:
          - { name: Tradesman, body: [Quad Cab, Crew Cab], engine: 3.6L V6 }
          - Tradesman
          - { name: HFE (2025), body: Quad Cab, drive: 2WD, engine: 3.6L V6 }
          - { name: Express (2026-2027), body: [Quad Cab, Crew Cab], engine: 3.6L V6 }
          - Express (2026-2027)
          - { name: Big Horn, body: [Quad Cab, Crew Cab], engine: 3.6L V6 }
          - Big Horn
          - { name: Lone Star, body: [Quad Cab, Crew Cab], engine: 3.6L V6 }
          - Lone Star
          - { name: Warlock, drive: 4WD }
          - Laramie
          - { name: Rebel, drive: 4WD }
          - { name: Rebel X, drive: 4WD }
          - { name: RHO, drive: 4WD, engine: 3.0L I6 HO Turbo }
          - { name: Limited, drive: 4WD, engine: [3.0L I6 HO Turbo, 5.7L V8 (2026-2027)] }
          - { name: Limited Longhorn, drive: 4WD, engine: [3.0L I6 HO Turbo, 5.7L V8 (2026-2027)] }
          - { name: Tungsten, drive: 4WD, engine: 3.0L I6 HO Turbo }
          - { name: SRT TRX (2027), drive: 4WD, engine: 6.2L V8 Supercharged }
  - model: 1500 Classic
    class: truck
    generations:
      - years: 2019-2024
        body: [Quad Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [3.6L V6, 5.7L V8]
        series:
          - { name: Tradesman, body: [Regular Cab (2019-2023), Quad Cab, Crew Cab] }
          - { name: Tradesman (2019), engine: 3.0L V6 Turbo Diesel }
          - { name: Special Service, body: Crew Cab, drive: 4WD, engine: 5.7L V8 }
          - { name: Express, body: [Regular Cab (2019-2022), Quad Cab, Crew Cab] }
          - { name: SLT, body: [Regular Cab (2019-2021), Quad Cab, Crew Cab] }
          - Warlock
          - { name: Big Horn (2019), engine: [3.6L V6, 5.7L V8, 3.0L V6 Turbo Diesel] }
          - { name: Lone Star (2019), engine: [3.6L V6, 5.7L V8, 3.0L V6 Turbo Diesel] }
          - { name: Laramie (2019), body: Crew Cab, engine: [5.7L V8, 3.0L V6 Turbo Diesel] }
  - model: 2500
    class: truck
    generations:
      - years: 2011-2018
        body: [Crew Cab, Mega Cab]
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.4L V8 (2014-2018), 6.7L I6 Turbo Diesel]
        series:
          - { name: ST (2011-2012), body: [Regular Cab, Crew Cab] }
          - { name: Tradesman (2013-2018), body: [Regular Cab, Crew Cab] }
          - { name: Tradesman (2013-2018), body: Crew Cab, drive: 4WD, engine: 5.7L V8 CNG }
          - { name: SLT, body: [Regular Cab, Crew Cab, Mega Cab (2011-2016)] }
          - { name: Big Horn, body: [Crew Cab, Mega Cab (2013-2018)] }
          - { name: Lone Star, body: [Crew Cab, Mega Cab (2013-2018)] }
          - { name: Outdoorsman (2011-2016), body: [Regular Cab (2011-2012), Crew Cab, Mega Cab (2011-2012)], drive: 4WD }
          - { name: Harvest (2018), body: Crew Cab }
          - { name: Tradesman Power Wagon (2013-2018), body: Crew Cab, drive: 4WD, engine: [5.7L V8 (2013), 6.4L V8 (2014-2018)] }
          - Laramie
          - { name: Power Wagon, body: Crew Cab, drive: 4WD, engine: [5.7L V8 (2011-2013), 6.4L V8 (2014-2018)] }
          - { name: Laramie Power Wagon (2012-2016), body: Crew Cab, drive: 4WD, engine: [5.7L V8 (2012-2013), 6.4L V8 (2014-2016)] }
          - Laramie Longhorn
          - Laramie Limited (2012-2015)
          - Limited (2016-2018)
          - Limited Tungsten (2018)
      - years: 2019-2027
        body: [Crew Cab, Mega Cab]
        drive: 4WD
        engine: [6.4L V8, 6.7L I6 Turbo Diesel (2019-2024), 6.7L I6 HO Turbo Diesel (2025-2027)]
        series:
          - { name: Tradesman, body: [Regular Cab, Crew Cab], drive: [2WD, 4WD] }
          - { name: Black Express (2026-2027), body: Crew Cab, drive: [2WD, 4WD] }
          - { name: Big Horn, body: [Regular Cab (2019-2024), Crew Cab], drive: [2WD, 4WD] }
          - { name: Big Horn (2019-2024), body: Mega Cab, drive: [2WD (2019), 4WD] }
          - { name: Lone Star, body: [Regular Cab (2019-2024), Crew Cab], drive: [2WD, 4WD] }
          - { name: Lone Star (2019-2024), body: Mega Cab, drive: [2WD (2019), 4WD] }
          - { name: Warlock (2026-2027), body: Crew Cab }
          - Laramie
          - { name: Laramie, body: [Crew Cab, Mega Cab (2019)], drive: 2WD }
          - { name: Rebel (2023-2027), body: Crew Cab }
          - { name: Power Wagon, body: Crew Cab, engine: [6.4L V8, 6.7L I6 HO Turbo Diesel (2027)] }
          - Laramie Longhorn (2019-2020)
          - { name: Laramie Longhorn (2019-2020), body: [Crew Cab, Mega Cab (2019)], drive: 2WD }
          - Limited Longhorn (2021-2027)
          - { name: Limited Longhorn (2021-2022), body: Crew Cab, drive: 2WD }
          - Limited
          - { name: Limited (2019-2022), body: [Crew Cab, Mega Cab (2019)], drive: 2WD }
  - model: 3500
    class: truck
    generations:
      - years: 2011-2018
        body: [Crew Cab, Mega Cab, Crew Cab Dually, Mega Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.4L V8 (2014-2018), 6.7L I6 Turbo Diesel, 6.7L I6 HO Turbo Diesel (2013-2018)]
        series:
          - { name: ST (2011-2012), body: [Crew Cab, Regular Cab Dually, Crew Cab Dually] }
          - { name: Tradesman (2013-2018), body: [Regular Cab, Crew Cab], engine: 5.7L V8 }
          - { name: Tradesman (2013-2018), body: [Regular Cab, Crew Cab, Regular Cab Dually, Crew Cab Dually] }
          - { name: SLT (2013-2018), body: [Regular Cab, Crew Cab, Mega Cab (2013-2016)], engine: 5.7L V8 }
          - { name: SLT, body: [Regular Cab (2013-2018), Crew Cab, Mega Cab (2011-2016), Regular Cab Dually, Crew Cab Dually, Mega Cab Dually (2011-2016)] }
          - { name: Big Horn (2013-2018), body: [Crew Cab, Mega Cab], engine: 5.7L V8 }
          - { name: Big Horn, body: [Crew Cab, Mega Cab (2013-2018), Crew Cab Dually, Mega Cab Dually (2013-2018)] }
          - { name: Lone Star (2013-2018), body: [Crew Cab, Mega Cab], engine: 5.7L V8 }
          - { name: Lone Star, body: [Crew Cab, Mega Cab (2013-2018), Crew Cab Dually, Mega Cab Dually (2013-2018)] }
          - { name: Outdoorsman (2011-2012), body: Crew Cab, drive: 4WD }
          - { name: Laramie (2013-2018), body: [Crew Cab, Mega Cab], engine: 5.7L V8 }
          - Laramie
          - { name: Laramie Longhorn (2013-2018), body: [Crew Cab, Mega Cab], engine: 5.7L V8 }
          - Laramie Longhorn
          - Laramie Limited (2012-2015)
          - Limited (2016-2018)
          - Limited Tungsten (2018)
      - years: 2019-2027
        body: [Crew Cab, Mega Cab, Crew Cab Dually, Mega Cab Dually]
        drive: 4WD
        engine: [6.4L V8, 6.7L I6 Turbo Diesel (2019-2024), 6.7L I6 HO Turbo Diesel]
        series:
          - { name: Tradesman, body: [Regular Cab, Crew Cab, Regular Cab Dually, Crew Cab Dually], drive: [2WD, 4WD] }
          - { name: Big Horn, body: [Regular Cab (2019-2024), Crew Cab, Regular Cab Dually (2019-2024), Crew Cab Dually], drive: [2WD, 4WD] }
          - { name: Big Horn (2019-2024), body: [Mega Cab, Mega Cab Dually] }
          - { name: Lone Star, body: [Regular Cab (2019-2024), Crew Cab, Regular Cab Dually (2019-2024), Crew Cab Dually], drive: [2WD, 4WD] }
          - { name: Lone Star (2019-2024), body: [Mega Cab, Mega Cab Dually] }
          - Laramie
          - { name: Laramie, body: [Crew Cab, Crew Cab Dually], drive: 2WD }
          - Laramie Longhorn (2019-2020)
          - { name: Laramie Longhorn (2019-2020), body: [Crew Cab, Crew Cab Dually], drive: 2WD }
          - Limited Longhorn (2021-2027)
          - { name: Limited Longhorn (2021-2022), body: [Crew Cab, Crew Cab Dually], drive: 2WD }
          - Limited
          - { name: Limited (2019-2022), body: [Crew Cab, Crew Cab Dually], drive: 2WD }
  - model: C/V
    class: truck
    generations:
      - years: 2012-2015
        body: Cargo Minivan
        drive: FWD
        engine: 3.6L V6
        series: [Base (2012), Tradesman (2013-2015)]
  - model: Dakota
    class: truck
    generations:
      - years: 2011
        body: [Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [3.7L V6, 4.7L V8]
        series:
          - { name: ST, body: Extended Cab, engine: 3.7L V6 }
          - Big Horn
          - Lone Star
          - { name: Laramie, body: Crew Cab }
  - model: ProMaster 1500
    class: truck
    generations:
      - years: 2014-2027
        body: [Cargo Van Low Roof, Cargo Van High Roof]
        drive: FWD
        engine: [3.6L V6, 3.0L I4 Turbo Diesel (2014-2016)]
        series: [Base (2014-2023), Tradesman (2024-2027), SLT (2024-2027), SLT+ (2024-2027)]
  - model: ProMaster 2500
    class: truck
    generations:
      - years: 2014-2027
        body: [Cargo Van Low Roof (2021-2027), Cargo Van High Roof, Window Van High Roof (2014-2023)]
        drive: FWD
        engine: [3.6L V6, 3.0L I4 Turbo Diesel (2014-2016)]
        series: [Base (2014-2023), Tradesman (2024-2027), SLT (2024-2027), SLT+ (2024-2027)]
  - model: ProMaster 3500
    class: truck
    generations:
      - years: 2014-2027
        body: [Cargo Van Low Roof (2021-2027), Cargo Van High Roof, Extended Cargo Van High Roof, Extended Window Van High Roof (2016-2027)]
        drive: FWD
        engine: [3.6L V6, 3.0L I4 Turbo Diesel (2014-2016)]
        series:
          - Base (2014-2023)
          - { name: Tradesman (2024-2027), body: [Cargo Van Low Roof, Cargo Van High Roof, Extended Cargo Van High Roof] }
          - SLT (2024-2027)
          - SLT+ (2024-2027)
          - { name: EV (2024-2026), body: [Cargo Van High Roof (2025-2026), Extended Cargo Van High Roof], engine: Electric }
  - model: ProMaster City
    class: truck
    generations:
      - years: 2015-2022
        body: Cargo Van
        drive: FWD
        engine: 2.4L I4
        series:
          - Tradesman
          - { name: Base, body: Passenger Van }
          - Tradesman SLT (2015-2021)
          - { name: SLT (2015-2021), body: Passenger Van }
