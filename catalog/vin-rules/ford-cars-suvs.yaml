makes: [Ford, Lincoln, Mercury]
groups:
  - { models: EXP, vpicModels: Escort }
  - { models: [Escort, EXP], years: 1982-1988, positions: [{ position: 6, model: { 01 17 18: EXP, other: Escort } }] }
  - { models: LN7, vpicModels: Lynx }
  # vPIC gives every Explorer of these years the trim XL.
  - { models: Explorer, years: 1991-1999, ignoresVpicTrims: true }
  - models: [Explorer, Explorer Sport Trac]
    positions:
      - { position: 6, years: 1991-1999, drive: { 22 32: 2WD, 24 34 35: not 2WD } }
      - { position: 6, years: 2000-2010, drive: { 3 6: 2WD, 5 7 8: not 2WD } }
      - { position: 6, years: 2011-, drive: { 7: [not 4WD, not AWD], 8: [4WD, AWD] } }
  - { models: Expedition EL, vpicModels: [Expedition, Expedition MAX] }
  - { models: Expedition, years: 2007-2017, vpicModels: Expedition MAX }
  - models: Expedition*
    positions:
      - { position: 5, model: { U: Expedition, K: not Expedition } }
      - { position: 6, drive: { 13 15 17 19 1F 1H 1K 1L 1N: 2WD, 14 16 18 20 1G 1J 2A 1M 1P: 4WD } }
  - models: Escape
    positions:
      - { position: 6, years: 2001-2002, drive: { 01 03: FWD, 02 04: not FWD } }
      - { position: 6, years: 2003-2006, drive: { 0 95: FWD, 92 93 94 96: not FWD } }
      - { position: 6, years: 2007-, drive: { 0 4: FWD, 5 9: not FWD } }
  - { models: Edge, positions: [{ position: 6, drive: { 3: FWD, 4: AWD } }] }
  - { models: Flex, positions: [{ position: 6, drive: { 5: FWD, 6: AWD } }] }
  - { models: EcoSport, positions: [{ position: 4, drive: { 3: FWD, 6: not FWD } }] }
  - { models: [Freestyle, Taurus X], positions: [{ position: 6, drive: { 01 02 03: FWD, 04 05 06: AWD } }] }
  - { models: Mountaineer, positions: [{ position: 6, drive: { 3 52 6: 2WD, 4 54 55 7 8: not 2WD } }] }
  - { models: Navigator L, vpicModels: Navigator }
  - models: Navigator*
    positions:
      - { position: 7, years: 1998-2017, drive: { 7 H: 2WD, 8 J: 4WD } }
      - { position: 5, model: { U J2: Navigator, L J3: Navigator L } }
  - { models: [Aviator, MKX, Nautilus], positions: [{ position: 6, drive: { 6: not AWD, 7 8: AWD } }] }
  - { models: [MKC, Corsair], positions: [{ position: 6, drive: { 1: FWD, 2: AWD } }] }
  - { models: Mustang, years: 2001-2004, vpicTrims: { Base: [Deluxe, Premium] } }
