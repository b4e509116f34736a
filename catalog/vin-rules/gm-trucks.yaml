makes: [Chevrolet, GMC]
groups:
  - models: [C1*, C2*, C3*, K1*, K2*, K3*, R1*, R2*, R3*, V1*, V2*, V3*, Sierra*]
    years: 1981-2000
    vpicModels: [C/K Pickup, GMT-400, R Conventional, V Conventional]
  - models: [C1*, C2*, C3*, K1*, K2*, K3*, R1*, R2*, R3*, V1*, V2*, V3*, Sierra*, Silverado*]
    years: 1981-2009
    positions:
      - { position: 5, drive: { C R: 2WD, K V: [4WD, AWD] } }
      - { position: 5, years: 1987-1991, model: { R V: [R*, V*], C K: [not R*, not V*] } }
      - { position: 7, body: { 4: Regular Cab*, 9: Extended Cab*, 3: Crew Cab* } }
      # Position 4 is the weight rating.
      - { position: 4, years: 2001-2009, model: { E F: ['*1500', '*1500 Classic'], G: ['*1500HD*', '*2500'], H: ['*2500HD*', '*3500*'], J: '*3500*' } }
      - { position: 4, years: 2001-2009, body: { J: '*Dually' } }
      - { position: 4, years: 2008, model: { 'H*[2456]': '*2500HD', 'H*[3789]': '*3500HD' } }
      - { position: 6, years: 1981-2007, model: { 1 6: ['*10', '*1500*'], 2: ['*20', '*2500*'], 3: ['*30', '*3500*'] } }
      - { position: 4, years: 2001-2008, series: { '[EF]*[06]': [Denali, C3], other: [not Denali, not C3] } }
      - { position: 8, years: 2007, model: { 2 B D G N T U V Z: '*Classic', 0 3 6 8 C J K M Y: not *Classic } }
      - { position: 8, years: 1999-2007, engine: { W X: 4.3L V6, V: 4.8L V8, B Z: 5.3L V8, T: 5.3L*, N U: 6.0L V8, G: 8.1L V8, 1 2 D: 6.6L* } }
  - models: [Sierra*, Silverado*, Avalanche, Suburban, Tahoe, Yukon*]
    years: 2007-2009
    positions:
      - { position: 8, engine: { C: 4.8L V8, 0 3 J M: 5.3L V8, K Y: 6.0L V8, 5: 6.0L V8 Hybrid, 8: 6.2L V8, 6: 6.6L* } }
  - { models: [Silverado*HD, Sierra*HD], vpicModels: [Silverado HD, Sierra HD] }
  - { models: ['*1500 LD', '*1500 Limited'], vpicModels: [Silverado LD, Silverado LTD, Sierra Limited] }
  # vPIC reads position 6 as the trim from 2007, but it still gave the weight class.
  - { models: [Sierra*, Silverado*, Avalanche, Suburban, Tahoe, Yukon*], years: 2007-2008, ignoresVpicTrims: true }
  - { models: [Colorado, Canyon, Trailblazer, Envoy], years: 2007-2009, ignoresVpicTrims: true }
  - { models: [Sierra*, Silverado*], years: 2009, vpicTrims: { LS: Work Truck, SL: Work Truck } }
  # vPIC reads the LS as an LT, and the LT as an LTZ.
  - models: Silverado*
    years: 2010-2013
    ignoresVpicTrims: true
    positions:
      - { position: 6, model: { P R S T U: '*1500', V X Y: '*2500HD', Z 0 1: '*3500HD' } }
      - { position: 6, series: { P V Z: Work Truck, R: LS, S X 0: [LT, XFE], T Y 1: LTZ, U: Hybrid } }
  - models: [Sierra*, Silverado*, not *EV]
    years: 2010-
    positions:
      - { position: 5, drive: { 1 8 A C H W: 2WD, 2 9 D K U Y: [4WD, AWD] } }
      - { position: 4, years: 2010, body: { P 3 6: Regular Cab*, S 5 8: Extended Cab*, R 4 7: Crew Cab* } }
      - { position: 4, years: 2011-, body: { N 0 3: Regular Cab*, R V 2 5: [Extended Cab*, Double Cab*], P U 1 4: Crew Cab* } }
      - { position: 4, years: 2011-, model: { N P R U V: '*1500*', 0 1 2 3 4 5: '*HD' } }
      - { position: 8, years: 2016-2018, engine: { C: 5.3L V8, R: 5.3L V8 Hybrid } }
  - { models: Silverado 1500, years: 2019-, vpicTrims: { Work Truck: [Special Service, Police], SSV: [Special Service, Police], PPV: [Special Service, Police] } }
  - { models: Sierra*, years: 2022-, vpicTrims: { Base: Pro } }
  - models: [S-10, S-15, Sonoma, Colorado, Canyon]
    positions:
      - { position: 5, drive: { S 1 5: 2WD, T 2 6: 4WD } }
      - { position: 7, years: 1982-1990, body: { 9: Extended Cab } }
      - { position: 7, years: 1991-2009, body: { 4: Regular Cab, 9: Extended Cab, 3: Crew Cab } }
      - { position: 4, years: 2015-2022, body: { G P: Crew Cab, H R: Extended Cab } }
  - { models: Syclone, prefixes: [1GDCT14Z] }
  - { models: Express*, years: 1996, vpicModels: G-Series }
  - models: [G10, G20, G30, Vandura*, Rally*, Express*, Savana*]
    positions:
      - { position: 6, years: 1981-2009, model: { 1: [G10, '*1500'], 2: [G20, '*2500'], 3: [G30, '*3500'] } }
      - { position: 5, drive: { G: not AWD, H: AWD } }
      - { position: 7, years: 1997-, body: { 5 F: not Extended*, 9 G: Extended* } }
  - { models: [Astro, Safari], positions: [{ position: 5, drive: { M: RWD, L: AWD } }] }
