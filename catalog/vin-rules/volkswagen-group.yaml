makes: [Audi, Bentley, Porsche, Volkswagen]
groups:
  - { models: [Coupe, Coupe GT, Quattro], years: 1981-1987, vpicModels: 4000 }
  - { models: Continental Flying Spur, years: 2006, prefixes: [SCBBR53W] }
  - { models: 928, years: 1983-1988, prefixes: ['WP0J[AB]092'] }
  - { models: Carrera GT, prefixes: [WP0CA298] }
  - { models: 718 Boxster, vpicModels: 718 Spyder }
  - { models: Vanagon, years: 1981-1982, prefixes: ['WV2[XYZ]**25'] }
  - { models: CC, years: 2009-2013, vpicModels: Passat }
  - models: [CC, Passat]
    positions:
      - { position: 4, years: 2009-2010, model: { E G H M N: CC, other: Passat } }
      - { position: 7, years: 2012-2013, model: { AN: CC, A3: Passat } }
