makes: [Hyundai, Kia]
groups:
  - models: [Kona, Palisade, Santa Cruz, Santa Fe*, Tucson, Veracruz, Seltos, Sorento, Sportage, Telluride]
    years: 2010-2023
    positions:
      - { position: 6, drive: { 2 3 4: FWD, C D: not FWD } }
  - { models: [Santa Fe, Tucson, Veracruz], years: 2001-2009, positions: [{ position: 6, drive: { 1: FWD, 7: not FWD } }] }
  - { models: [Sorento, Sportage], years: 1995-2009, positions: [{ position: 5, drive: { B D F: not 4WD, A C E: 4WD } }] }
  - { models: Soul*, years: 2015-2019, positions: [{ position: 8, model: { E: Soul EV, other: Soul } }] }
  - { models: Sonata, years: 2011-2019, positions: [{ position: 8, engine: { A B C F: not *Hybrid, 1 3 4: '*I4 Hybrid', 2: '*Plug-in Hybrid' } }] }
  - { models: Optima, years: 2011-2020, positions: [{ position: 8, engine: { 1 2 3 6 7: not *Hybrid, C D E: '*Hybrid' } }] }
