makes: Volvo
groups:
  - { models: V60 Cross Country, vpicModels: V60CC }
  - { models: V90 Cross Country, vpicModels: V90CC }
  - { models: XC70, years: 2003, vpicModels: V70 }
  - { models: [V70, XC70], years: 2003, positions: [{ position: 5, model: { Z: XC70, other: V70 } }] }
  - models: [850, C70, S60, S70, S80, V70, XC90]
    years: 1993-2009
    positions:
      - { position: 6, engine: { 55 61 64: 2.4L I5, 52 53 54 56 57 58: '*I5 Turbo', 59: 2.5L I5 Turbo, 90 91: '*I6 Turbo', 92 94 97 98: '*I6', 85: 4.4L V8 } }
      - { position: 6, engine: { 53 57: 2.3L*, 56: 2.4L* } }
      - { position: 5, drive: { H Z: AWD, Y: FWD } }
