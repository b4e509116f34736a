makes: Mazda
groups:
  - { models: MX-6, years: 1995, vpicModels: 626 }
  - { models: Mazdaspeed6, prefixes: [JM1GG12L] }
  - { models: Mazdaspeed3, vpicModels: Mazda3 }
  - models: [Mazda3, Mazdaspeed3]
    positions:
      - { position: 8, years: 2007-2009, model: { L M: Mazdaspeed3, other: Mazda3 } }
      - { position: 8, years: 2010-2013, model: { 3 4: Mazdaspeed3, other: Mazda3 } }
  - models: B-Series
    years: 1994-2009
    positions:
      - { position: 7, drive: { 2 6: 2WD, 3 7: 4WD } }
      - { position: 7, body: { 2 3: Regular Cab, 6 7: Cab Plus } }
  - { models: [626, MX-6], years: 1993-2002, positions: [{ position: 8, engine: { A C E: 2.0L I4, B D F: 2.5L V6 } }] }
  - { models: [CX-5, CX-9, CX-30], positions: [{ position: 6, drive: { 2 A: FWD, 3 4 B: AWD } }] }
