makes: [Mitsubishi, Subaru, Suzuki]
groups:
  - { models: Mighty Max, vpicModels: [SP, SPX] }
  - { models: Montero Sport, positions: [{ position: 5, drive: { S: 2WD, T: 4WD } }] }
  - { models: Outlander Sport, years: 2011-2020, positions: [{ position: 5, drive: { P: FWD, R: not FWD } }] }
  - { models: Outlander, years: 2014-2020, positions: [{ position: 5, drive: { D: FWD, Z: not FWD } }] }
  - { models: Outback, years: 2000-2003, vpicModels: Legacy }
  - { models: [Legacy, Outback], years: 2000-2003, positions: [{ position: 7, model: { 0 6 7 8 9: Outback, 2 3 4 5: Legacy } }] }
  - { models: XL7, vpicModels: Grand Vitara XL-7 }
  - { models: XL7, years: 2001, vpicModels: Grand Vitara }
