makes: [Buick, Cadillac, Chevrolet, Geo, GMC, Oldsmobile, Pontiac, Saturn]
groups:
  - { models: Celebrity, years: 1982-1983, vpicModels: Malibu }
  - { models: [Celebrity, Malibu], years: 1982-1983, positions: [{ position: 6, model: { 19 27: Celebrity, 35 69: Malibu } }] }
  - { models: Impala, years: 1994-1996, prefixes: [1G1BL52P, 1G1BN52P] }
  - { models: Malibu, years: 2013-2015, positions: [{ position: 8, engine: { A L: 2.5L I4, R: '*Hybrid', X: '*Turbo' } }] }
  - { models: Malibu, years: 2013, vpicTrims: { 2LT: 3LT } }
  - { models: Estate Wagon, years: 1990, prefixes: [1G4BR8] }
  - { models: Sixty Special, vpicModels: 60 Special }
  - { models: Fleetwood, years: 1991-1992, vpicModels: 60 Special }
  - { models: Cutlass Cruiser, years: 1984-1995, vpicModels: Cutlass Ciera }
  - { models: [Cutlass Ciera, Cutlass Cruiser], years: 1987-1995, positions: [{ position: 6, body: { 8: '*Wagon', other: not *Wagon } }] }
  - { models: Sunbird, years: 1988-1993, prefixes: [1G2JU] }
  - { models: Sunfire, years: 1995, vpicModels: Sunbird }
  - { models: S-Series, vpicModels: [SC*, SL*, SW*] }
  - { models: L-Series, vpicModels: [LS*, LW*, L200, L300] }
  - { models: L300, vpicModels: LW300 }
  - { models: Montana, years: 2005, vpicModels: Montana SV6 }
  - models: [Venture, Montana, Trans Sport, Silhouette]
    years: 1997-2004
    positions:
      - { position: 5, drive: { U X: FWD, V: AWD } }
  - { models: S-10 Blazer, vpicModels: Blazer }
  - { models: [S-15 Jimmy, Jimmy], vpicModels: [S15 Utility, Jimmy, Jimmy Utility] }
  - models: [Blazer, S-10 Blazer, Jimmy, S-15 Jimmy]
    years: 1981-2005
    positions:
      - { position: 5, years: 1983-1991, model: { C K V: [Blazer, Jimmy], S T: S-1* } }
      - { position: 5, drive: { C S: 2WD, K T V: not 2WD } }
  - { models: '*Blazer', years: 1992-1994, positions: [{ position: 5, model: { K: Blazer, S T: S-10 Blazer } }] }
  - { models: Envoy, years: 1998-2000, prefixes: [1GKDT13W] }
  - { models: Suburban, years: 1992-1999, vpicModels: Yukon XL }
  - { models: Yukon XL, vpicModels: Yukon }
  - { models: [Escalade ESV, Escalade EXT], years: 2002-2016, vpicModels: Escalade }
  - models: [Avalanche, Suburban, Tahoe, Yukon*, Escalade*, not Escalade IQ*]
    positions:
      - { position: 5, drive: { C R 1 3 5 8: [not 4WD, not AWD], K V 2 4 6 9: [4WD, AWD] } }
  - models: [Avalanche, Suburban, Yukon XL]
    years: 1981-2008
    positions:
      - { position: 4, years: 2000-2008, series: { E F: not *2500*, G: '*2500*' } }
      - { position: 6, years: 1981-1999, series: { 1: not *2*, 2: '*2*' } }
  - models: [Yukon*, Escalade*]
    years: 2000-2009
    positions:
      - { position: 7, model: { 3: [Yukon, Escalade, Escalade EXT], 6: [Yukon XL, Escalade ESV], 2: Escalade EXT } }
      - { position: 7, years: 2004-2009, model: { 3: not Escalade EXT } }
  - models: Yukon*
    positions:
      - { position: 4, years: 2001-2008, series: { '[EF]*[06]': '*Denali', other: not *Denali } }
      - { position: 6, years: 2010-2014, model: { A B C D E F G: Yukon, H J K L M N P R S: Yukon XL } }
      - { position: 6, years: 2015-, model: { A B C D E: Yukon, F G H J K: Yukon XL } }
  - models: Escalade*
    years: 2010-2016
    positions:
      - { position: 6, years: 2010-2014, model: { A B C D E F: Escalade, G H J K: Escalade ESV, L M N: Escalade EXT } }
      - { position: 6, years: 2015-2016, model: { A B C D L M N P: Escalade, G H J K R S T U: Escalade ESV } }
  - models: [Trailblazer*, Envoy*, Rainier, Bravada]
    years: 2002-2009
    positions:
      - { position: 5, drive: { S: 2WD, T: not 2WD } }
      - { position: 7, model: { 3: [Trailblazer, Envoy, Rainier, Bravada], 6: [Trailblazer EXT, Envoy XL], 2: Envoy XUV } }
  - { models: [Traverse, Acadia, Enclave, Outlook], years: 2007-2024, positions: [{ position: 5, drive: { R: FWD, V: AWD } }] }
  - models: [Equinox, Torrent]
    vpicTrims: { 2FL: LT }
    positions:
      - { position: 6, years: 2005-2007, drive: { 1 6: FWD, 2 7: AWD } }
      - { position: 4, years: 2010-2017, drive: { A: FWD } }
      - { position: 6, years: 2018-2024, drive: { H J K L M N P: FWD, S T U V W X Y: AWD } }
  - { models: Equinox, years: 2027-, prefixes: [3GNAR] }
  - { models: [Equinox*, Blazer*], years: 2024-, positions: [{ position: 4, model: { A KB: not *EV, 7 KD: '*EV' } }] }
  - { models: Acadia*, years: 2017, positions: [{ position: 5, model: { R V: Acadia Limited, N: Acadia } }] }
  - { models: Trax, years: 2015-2022, positions: [{ position: 6, drive: { K L M: FWD, N P R: AWD } }] }
  - { models: Encore, positions: [{ position: 6, drive: { 1 A B C D: FWD, 2 E F G H: AWD } }] }
  - { models: [XT4, XT5], positions: [{ position: 6, drive: { A C E: FWD, B D F: AWD } }] }
  - { models: Rendezvous, positions: [{ position: 5, drive: { A: FWD, B: AWD } }] }
  - { models: Vue, years: 2002-2007, positions: [{ position: 6, drive: { 2 3 5: FWD, 4 6: AWD } }] }
  - { models: Tracker, positions: [{ position: 5, drive: { E: 2WD, J: 4WD } }] }
  - { models: Tracker, years: 1995-1997, vpicMake: Chevrolet }
