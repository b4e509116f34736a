makes: [Honda, Acura, Isuzu]
groups:
  - { models: CRX, vpicModels: Civic }
  - { models: [Civic, CRX], years: 1984-1991, positions: [{ position: 4, model: { AE AF EC1 ED8 ED9: CRX, other: Civic } }] }
  - { models: Civic*, years: 1993-1997, vpicModels: [Civic, del Sol] }
  - { models: Civic*, years: 1993-1997, positions: [{ position: 4, model: { EG1 EG2 EH6: Civic del Sol, other: Civic } }] }
  - { models: Amigo, years: 2000, vpicModels: Rodeo }
  - { models: [Passport, Rodeo*, Amigo], years: 1991-2004, positions: [{ position: 5, drive: { G K: 2WD, M Y: 4WD } }] }
  - models: CR-V
    positions:
      - { position: 5, drive: { D2 D6 E3 M3 W1 W5 S3 S5: FWD, D1 D7 E4 M4 W2 W6 T6 S4 S6: not FWD } }
  - models: [Pilot, Passport]
    years: 2003-2025
    positions:
      - { position: 5, drive: { F2 F3 F5 F7 G2: FWD, F1 F4 F6 F8 G1: not FWD } }
      - { position: 8, years: 2016-2022, series: { 1: LX, 5: EX-L, 9: Touring, 0: Elite } }
  - { models: Odyssey, years: 2018-2022, positions: [{ position: 8, series: { 2: LX, 5: EX, 7: EX-L, 8: Touring, 9: Elite } }] }
  - { models: HR-V, positions: [{ position: 5, drive: { U5 Z1: FWD, U6 Z2: AWD } }] }
  - { models: Element, positions: [{ position: 6, drive: { 1: FWD, 2: not FWD } }] }
  - { models: Ridgeline, years: 2017-, positions: [{ position: 6, drive: { 2: FWD, 3: not FWD } }] }
  - { models: MDX, positions: [{ position: 5, drive: { D3 D9: FWD, D4 D7 E1: AWD } }] }
  - models: RDX
    positions:
      - { position: 5, drive: { B2 B3 C1: FWD, B1 B4 C2: AWD } }
      - { position: 8, years: 2019-, series: { 3: Base, 5: Technology Package, 6: A-Spec, 7: Advance Package } }
  - { models: TLX, positions: [{ position: 6, drive: { 1 2 5: FWD, 3 6 7: AWD } }] }
  - { models: TL, years: 2009-2014, positions: [{ position: 6, drive: { 8: FWD, 9: AWD } }] }
  - { models: [Accord, Civic, CR-V, Odyssey, Pilot], vpicTrims: { SE: '*Special Edition' } }
  - { models: Accord, years: 1995-1997, positions: [{ position: 4, engine: { CE6: 2.7L V6, other: not 2.7L V6 } }] }
