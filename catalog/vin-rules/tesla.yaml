makes: Tesla
groups:
  - { models: [Model 3, Model Y], positions: [{ position: 8, drive: { A D: RWD, B C E F: AWD } }, { position: 8, series: { C F: Performance } }] }
  - { models: Model S, years: 2015-, positions: [{ position: 8, drive: { 1: RWD, 2 4 5 6: AWD } }] }
