makes: [AMC, Chrysler, Eagle, Jeep, Renault]
groups:
  - { models: [Concord, Eagle, Spirit], vpicMake: American Motors }
  - { models: Wagon, vpicMake: American Motors, vpicModels: Eagle }
  - { models: Medallion, vpicMake: Eagle }
  - { models: Sportwagon, vpicModels: 18i }
  - { models: GTA, vpicModels: Alliance }
  - { models: TC by Maserati, vpicMake: Maserati }
  - { models: 300, years: 2005-2010, positions: [{ position: 5, drive: { A: RWD, K: AWD } }] }
  - { models: Aspen, positions: [{ position: 5, drive: { X: not 4WD, W: 4WD } }] }
  - { models: Pacifica, positions: [{ position: 5, drive: { M C1: FWD, F C3: AWD } }] }
  - models: Grand Cherokee*
    positions:
      - { position: 5, years: 1993-1998, drive: { W X: not 4WD, Z: 4WD } }
      - { position: 5, years: 1999-2011, drive: { 2 S X: not 4WD, R W: 4WD } }
      - { position: 6, years: 2012-, drive: { E G J: not 4WD, F H K Y: 4WD } }
      - { position: 6, years: 2022, model: { E F: Grand Cherokee WK, G H Y: Grand Cherokee } }
  - models: Cherokee
    positions:
      - { position: 5, years: 1989-2001, drive: { T: not 4WD, F J: 4WD } }
      - { position: 6, years: 2014-2023, drive: { L: FWD, M: 4WD } }
  - { models: Liberty, positions: [{ position: 5, drive: { K P JL: not 4WD, L N JM: 4WD } }] }
  - { models: [Compass, Patriot], positions: [{ position: 5, drive: { T JC JP: FWD, F JD JR: 4WD } }] }
  - { models: Commander, positions: [{ position: 5, drive: { H: not 4WD, G: 4WD } }] }
  - { models: Renegade, positions: [{ position: 6, drive: { A C: FWD, B D: 4WD } }] }
  - { models: Wrangler, years: 2010-2011, vpicTrims: { X: '*Sport*' } }
