makes: Ford
groups:
  - models: [F-1*, F-2*, F-3*, F-4*]
    positions:
      - { position: 5, body: { F: Regular Cab*, X: SuperCab*, W: [SuperCrew, Crew Cab*] } }
  - models: [F-100, F-150, F-250, F-350, E-100, E-150, E-250, E-350, Bronco]
    years: 1981-1996
    positions:
      # Both engines displace 4.9 L, so vPIC's figure does not tell them apart.
      - { position: 8, engine: { E Y: 4.9L I6, N: 5.0L V8 } }
      - { position: 8, years: 1981-1985, engine: { F: 5.0L V8 } }
      - { position: 8, years: 1993-1996, engine: { M: 7.3L V8 Diesel, C F K: 7.3L V8 Turbo Diesel } }
  - models: F-150*
    positions:
      - { position: 6, years: 1981-1996, drive: { 15: 2WD, 14: 4WD } }
      - { position: 6, years: 1997-2009, drive: { 02 07 12 17: 2WD, 04 08 14 18: [4WD, AWD] } }
      - { position: 7, years: 2010-, drive: { C K: 2WD, E L P R: [4WD, AWD] } }
      - { position: 4, years: 2022-2025, model: { 6 V: F-150 Lightning, other: F-150 } }
      - { position: 8, years: 1993-1995, series: { R: SVT Lightning, other: not SVT Lightning } }
      - { position: 7, years: 2010-, series: { R: '*Raptor*', P: Police Responder, other: not Police Responder } }
      # The 2010 Raptor has the code of any 4WD SuperCab.
      - { position: 7, years: 2011-, series: { C E K L: not *Raptor* } }
      - { position: 8, years: 1997-2004, engine: { L: 5.4L V8, 3: 5.4L V8 Supercharged } }
      - { position: 8, years: 2015-2017, engine: { 8: 3.5L V6, G T: 3.5L*Turbo } }
      - { position: 8, years: 2021-, engine: { D: '*Hybrid', 8 G: 3.5L*Turbo } }
  - models: [F-250, F-350]
    years: 1981-1998
    positions:
      - { position: 7, drive: { 5 7: 2WD, 6 8: 4WD } }
  - models: F-250*
    years: 1999
    positions:
      - { position: 7, model: { 7 8: F-250, 0 1: F-250 Super Duty } }
  - { models: F-250, years: 1999, positions: [{ position: 7, drive: { 7: 2WD, 8: 4WD } }] }
  - models: '*Super Duty'
    positions:
      - { position: 7, drive: { 0 2 4 6 A C E G: 2WD, 1 3 5 7 B D F H: 4WD } }
      - { position: 7, body: { 0 1 4 5 A B E F: not *Dually, 2 3 6 7 C D G H: '*Dually' } }
  # FT is a truck, FD and FE an incomplete vehicle, and FC a stripped chassis.
  - { models: [F-450 Super Duty, Ranger, Maverick], manufacturerCodes: '*FT' }
  - { models: [F-1*, F-2*, F-3*], manufacturerCodes: ['*FT', '*FD', '*FE'] }
  - { manufacturerCodes: not *FC }
  - models: Ranger
    positions:
      - { position: 7, years: 1983-2023, drive: { 0 4 A E: 2WD, 1 5 F: 4WD } }
      - { position: 7, years: 2024-, drive: { B G J: 2WD, H K L P: 4WD } }
      - { position: 7, years: 1983-2011, body: { 0 1 A: Regular Cab, 4 5 E F: SuperCab } }
      - { position: 6, years: 2019-2023, body: { 1: SuperCab, 4: SuperCrew } }
  - models: Maverick
    positions:
      - { position: 7, drive: { A E H M: FWD, B F J S: AWD } }
  # vPIC gives these Rangers, and many Econolines, the trim XL whatever their series.
  - { models: Ranger, years: 1991-1997, ignoresVpicTrims: true }
  - models: [E-100, E-150, E-250, E-350]
    ignoresVpicTrims: true
    positions:
      - { position: 5, body: { E: not Extended*, S: Extended* } }
      - { position: 7, body: { 1 B: '*Passenger Van', 4 E: '*Cargo Van' } }
  - models: [Transit 150, Transit 250, Transit 350]
    positions:
      - { position: 5, body: { K U X: '*Passenger*', E F R S W: not *Passenger* } }
      - { position: 5, model: { E K: Transit 150, R: Transit 250, F S U W X: Transit 350 } }
  - models: Transit Connect
    years: 2014-
    positions:
      - { position: 6, body: { 6: Cargo Van, 7: Extended Cargo Van, 8: Passenger Van, 9: Extended Passenger Van } }
