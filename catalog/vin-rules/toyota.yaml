makes: [Toyota, Lexus, Scion]
groups:
  - { models: [FR-S, iA, iM, iQ, tC, xA, xB, xD], vpicMake: Toyota }
  - { models: Matrix, vpicModels: Corolla Matrix }
  - { models: Prius Plug-in, years: 2025-, vpicModels: Prius Prime* }
  - { models: [Prius, Prius Plug-in], years: 2012-2015, positions: [{ position: 8, model: { U: Prius, P: Prius Plug-in } }] }
  - { models: RAV4 Plug-in, vpicModels: RAV4 Prime* }
  - { models: Celica Supra, vpicModels: Supra }
  - models: Pickup
    positions:
      - { position: 4, engine: { R: [2.4L*, not *Diesel], V: 3.0L V6, L: '*Diesel' } }
      - { position: 6, years: 1984-1995, drive: { 5 7 8 9: 2WD, 0 1 6: 4WD } }
      - { position: 6, years: 1989-1995, body: { 0 8: Regular Cab, 1 9: Xtracab } }
  - { models: T100, positions: [{ position: 6, drive: { 1: 2WD, 2: 4WD } }] }
  # vPIC's grades for the Tacoma are not the names it was sold under.
  - models: Tacoma
    years: 1996-2015
    ignoresVpicTrims: true
    positions:
      - { position: 4, body: { N P: Regular Cab, S T U V W: [Xtracab, Access Cab], G H J K L M: Double Cab } }
      - { position: 4, drive: { G J K N S T V: 2WD, H L M P U W: 4WD } }
      - { position: 5, engine: { L: 2.4L I4, M X: 2.7L I4, N: 3.4L V6, U: 4.0L V6 } }
      - { position: 6, years: 1998-2004, series: { 9: PreRunner*, other: not PreRunner* } }
      - { position: 6, years: 2005-2009, series: { 6 7: PreRunner*, other: not PreRunner* } }
      - { position: 7, years: 2010-2015, series: { G H: PreRunner*, other: not PreRunner* } }
  - models: Tacoma
    years: 2016-2023
    ignoresVpicTrims: true
    positions:
      - { position: 7, drive: { C D G: 2WD, A B E: 4WD } }
      - { position: 7, body: { A B C D: Double Cab, E G: Access Cab } }
      - { position: 4, series: { E F G H: [Limited, Nightshade], other: [not Limited, not Nightshade] } }
  - models: Tacoma
    years: 2024-
    positions:
      - { position: 7, drive: { F H: 2WD, J K L: 4WD } }
      - { position: 5, engine: { C: '*Hybrid', B D E: not *Hybrid } }
  - models: Tundra
    positions:
      - { position: 4, years: 2000-2006, body: { J K: Regular Cab, B C R S: Access Cab, D E: Double Cab } }
      - { position: 4, years: 2007-2021, body: { J K L M N P: Regular Cab, B C R S T U: Double Cab, A D E F G H: CrewMax } }
      - { position: 4, years: 2000-2021, drive: { E F G J L N R S T: 2WD, A B C D H K M P U: 4WD } }
      - { position: 5, years: 2000-2021, engine: { N: 3.4L V6, U: 4.0L V6, M: 4.6L V8, T: 4.7L V8, V W Y: 5.7L V8 } }
      - { position: 7, years: 2022-, drive: { A B C: 2WD, D E G: 4WD } }
      - { position: 8, years: 2022-, body: { A D: Double Cab, B C: CrewMax } }
      - { position: 5, years: 2022-, engine: { C: '*Hybrid', A B: not *Hybrid } }
  - { models: Tundra, years: 2007-2013, vpicTrims: { SR5: Base, Delux: Base, Limited: Platinum } }
  - models: Tundra
    years: 2014-2021
    vpicTrims: { SR5: [SR, TRD Pro, Trail Edition], TRD Pro: [SR, SR5], Limited: Nightshade, Platinum: 1794 Edition }
  - { models: 4Runner, years: 1996-2019, positions: [{ position: 4, drive: { G Z: 2WD, B H: 4WD } }] }
  - { models: Sequoia, years: 2001-2019, positions: [{ position: 4, drive: { K Y Z: 2WD, B D J: 4WD } }] }
  # The Limited has the same codes as the base series.
  - { models: Highlander, years: 2001-2007, ignoresVpicTrims: true }
  - models: Highlander
    positions:
      - { position: 4, years: 2001-2009, drive: { D G: FWD, E H: AWD } }
      - { position: 4, years: 2010-2019, drive: { K Y Z: FWD, B D J: AWD } }
      - { position: 7, years: 2020-2022, drive: { A: FWD, B C: AWD } }
  - models: RAV4
    positions:
      - { position: 4, years: 1996-2005, drive: { G: FWD, H: not FWD } }
      - { position: 4, years: 2006-2018, drive: { K W Y Z: FWD, B D J R: not FWD } }
      - { position: 4, years: 2019-2025, drive: { C1 H1 K1 W1 Y1: FWD, A1 F1 G1 J1 N1 P1: not FWD } }
      - { position: 5, years: 2019-2025, engine: { 1: not *Hybrid, 6 W: '*Hybrid' } }
  - { models: Sienna, years: 2004-2020, positions: [{ position: 4, drive: { K X Y Z: FWD, B D J: AWD } }] }
  - { models: Venza, years: 2009-2015, positions: [{ position: 4, drive: { Z: FWD, B: AWD } }] }
  - models: RX
    positions:
      - { position: 4, years: 1999-2009, drive: { G: FWD, H: AWD } }
      - { position: 4, years: 2010-2019, drive: { Z: FWD, B: AWD } }
  - { models: NX, years: 2015-2019, positions: [{ position: 4, drive: { Y: FWD, B: AWD } }] }
  - { models: [GS, IS, LS], years: 2006-2019, positions: [{ position: 4, drive: { B: RWD, C: AWD } }] }
