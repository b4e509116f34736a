makes: [Dodge, Ram]
groups:
  - { models: [1500, 2500, 3500], years: 2011-2012, vpicMake: Dodge, vpicModels: Ram }
  - { models: Dakota, years: 2011, vpicMake: Dodge }
  - { models: Sprinter*, vpicMake: Sprinter (Dodge or Freightliner) }
  - { models: Ram Van*, vpicModels: Ram Van }
  - { models: Ram Wagon*, vpicModels: Ram Wagon }
  - { models: Mini Ram Van, vpicModels: '*Mini Ram*' }
  - { models: Ram 50, vpicModels: D50 }
  - { models: C/V, vpicModels: Cargo Van }
  - { models: C/V, years: 2012, vpicMake: Dodge, vpicModels: Ram }
  - { models: [1500, 2500, 3500, C/V], years: 2012, positions: [{ position: 6, model: { G: C/V, other: not C/V } }] }
  - models: [D1*, D2*, D3*, W1*, W2*, W3*]
    positions:
      - { position: 6, model: { 1: [D1*, W1*], 2: '*250', 3: '*350' } }
      - { position: 7, years: 1990-1993, body: { 6: Regular Cab*, 3: Club Cab* } }
  - models: [Ram 1500, Ram 2500, Ram 3500, 1500, 2500, 3500]
    years: 1994-2011
    positions:
      - { position: 6, model: { 1: '*1500', 2: '*2500', 3 4: '*3500' } }
      - { position: 5, drive: { A B C L M P R: 2WD, F S T U V X Y: 4WD } }
      - { position: 7, body: { 6 E: Regular Cab*, 2 3: [Club Cab*, Quad Cab*, Crew Cab], 8 G: Quad Cab*, 9 H: Mega Cab*, C: Crew Cab* } }
      - { position: 7, years: 2009, body: { 3: Crew Cab } }
      - { position: 6, years: 2003-2011, body: { 3: not *Dually, 4: '*Dually' } }
      - { position: 8, years: 2001-2004, engine: { 6: 5.9L I6 Turbo Diesel, 7 C: 5.9L I6 HO Turbo Diesel } }
  - models: [1500*, 2500, 3500]
    years: 2012-
    vpicTrims: { ST: [Tradesman*, Express], SLT: [Big Horn, Lone Star, Outdoorsman, Harvest], Sport: [R/T, Night], Big Horn: Lone Star, SSV: Special Service }
    positions:
      - { position: 6, drive: { 2 4 6 E P: 2WD, 3 5 7 F R: 4WD } }
      - { position: 6, body: { 2 3: not *Dually, P R: '*Dually' } }
  - { models: [1500, 2500, 3500], years: 2012-2018, vpicTrims: { Longhorn: '*Limited*' } }
  - { models: 1500 Classic, vpicTrims: { SLT: Warlock, Tradesman: Express } }
  - models: 1500*
    years: 2012-
    positions:
      - { position: 6, years: 2019-2024, model: { 6 7: 1500 Classic, E F: 1500 } }
      - { position: 6, body: { '[67][A-E]': Regular Cab, '[67][F-J] [EF][B-E]': Quad Cab, '[67][K-PS-Y] [EF][F-U]': Crew Cab } }
  - models: [2500, 3500]
    years: 2012-
    positions:
      - { position: 7, body: { A B: Regular Cab*, C D E F G H J K R S: Crew Cab*, L M N P T: Mega Cab* } }
  # vPIC gives every Dakota of these years the trim Base.
  - { models: Dakota, years: 2000-2001, ignoresVpicTrims: true }
  - models: Dakota
    positions:
      - { position: 5, drive: { E L N: 2WD, G R W: 4WD } }
      - { position: 7, years: 1990-, body: { 6: Regular Cab, 2 3 B: [Club Cab, Extended Cab], 8 A G: [Quad Cab, Crew Cab] } }
  - models: Durango
    vpicTrims: { Boulevard: Citadel }
    positions:
      - { position: 5, years: 1998-2011, drive: { D R: [not 4WD, not AWD], B E S: [4WD, AWD] } }
      - { position: 6, years: 2012-, drive: { H: not AWD, J: AWD } }
  - { models: Nitro, positions: [{ position: 5, drive: { T: not 4WD, U: 4WD } }] }
  - { models: Journey, positions: [{ position: 5, drive: { G DC: FWD, H DD: AWD } }] }
  - { models: [Charger, Magnum], years: 2005-2010, positions: [{ position: 5, drive: { A V: RWD, K Z: AWD } }] }
  # Position 3 is the vehicle type. 4 and 8 are SUVs and minivans, and 5 is a bus.
  - { models: [Dakota, Ram 1500, Ram 2500, Ram 3500], manufacturerCodes: [not *4, not *5, not *8] }
  - { models: [1500*, 2500, 3500], years: 2013-, manufacturerCodes: not *4 }
