makes: [Nissan, Datsun, Infiniti]
groups:
  - { years: 1981-1983, vpicMake: Nissan }
  - { models: 810, vpicMake: Nissan, vpicModels: Maxima }
  - { models: EX37, vpicModels: EX35 }
  - models: [Pickup, Frontier]
    positions:
      - { position: 7, body: { 1 2: Regular Cab, 6 C: King Cab, 7 9 E F: Crew Cab } }
      - { position: 8, years: 1981-2019, drive: { R S T U X: 2WD, V W Y: 4WD } }
      - { position: 8, years: 2020-, drive: { A J L: 2WD, B K M: 4WD } }
  - { models: [Frontier, Xterra], years: 1999-2004, positions: [{ position: 4, engine: { D: 2.4L I4, E: 3.3L V6, M: 3.3L V6 Supercharged } }] }
  - models: Titan*
    positions:
      - { position: 7, body: { R: Regular Cab, 6 C: King Cab, 7 E F: Crew Cab } }
      - { position: 8, years: 2004-2015, drive: { A D H K: 2WD, B C J: 4WD } }
      - { position: 8, years: 2016-2019, drive: { 2 6 K: 2WD, 4 5 J: 4WD } }
      - { position: 8, years: 2020-2024, drive: { F: 2WD, D: 4WD } }
      - { position: 7, years: 2017-2024, model: { E: Titan, F: Titan XD } }
  - { models: [Pathfinder, Xterra, QX4], years: 1987-2020, positions: [{ position: 8, drive: { N S T U X: not 4WD, B M W Y: 4WD } }] }
  - { models: [Armada, QX56, QX80], years: 2004-2020, positions: [{ position: 8, drive: { A D F: 2WD, B C E: 4WD } }] }
  - { models: [Murano, FX35, FX37, QX70], years: 2003-2024, positions: [{ position: 8, drive: { G J T U: not AWD, H S W: AWD } }] }
  - { models: [Rogue, Rogue Select], years: 2008-2025, positions: [{ position: 8, drive: { A C T: FWD, B D V: AWD } }] }
  - { models: Rogue Sport, positions: [{ position: 8, drive: { P V: FWD, R W: AWD } }] }
  - { models: Murano, years: 2020-2024, positions: [{ position: 7, series: { A: S, B: [not S, not SL, not Platinum], C: SL, D: Platinum } }] }
  - { models: Rogue, years: 2021-2024, positions: [{ position: 7, series: { A: S, B: [not S, not SL, not Platinum], C: SL, D: Platinum } }] }
  - { models: [Sentra, Kicks], years: 2020-2024, positions: [{ position: 7, series: { B: S, C: SV*, D: SR* } }] }
  - models: Altima
    years: 2019-2025
    positions:
      - { position: 8, drive: { V: FWD, W: AWD } }
      - { position: 7, series: { B: '*S', C: '*SR*', D: '*SV*', E: '*SL' } }
  - { models: [JX35, QX60], years: 2013-2020, positions: [{ position: 8, drive: { N: FWD, M: AWD } }] }
  - models: [G25, G35, G37, M35, M37, M45, M56, EX*, Q40, Q50, Q60, Q70*]
    positions:
      - { position: 8, years: 2003-2009, drive: { E: RWD, F: AWD } }
      - { position: 8, years: 2010-, drive: { K P: RWD, L R: AWD } }
