makes: [Bugatti, CODA, Ferrari, Freightliner, Lamborghini, Lotus, Maserati, Mobility Ventures, Pagani, Qvale, Sterling, VPG]
groups:
  - { models: Chiron, years: 2022-2024, prefixes: [VF9S*3V3] }
  - { models: Sedan, vpicModels: CODA }
  - { models: F355, vpicModels: 355* }
  - { models: 512, years: 1992, vpicModels: Testarossa }
  - { models: California, years: 2009, prefixes: [ZFFLJ65] }
  - { models: Sprinter*, vpicMake: Sprinter (Dodge or Freightliner) }
  - { models: Countach, years: 1982-1989, prefixes: [ZA9C*05] }
  - { models: LM002, prefixes: [ZA9LU45] }
  - { models: Diablo, prefixes: ['ZA9[DR]U[0-4][17]'] }
  - { models: Murcielago, years: 2002, prefixes: [ZA9BC10] }
  - { models: Exige, years: 2006-2007, vpicModels: Elise }
  - { models: GranSport, vpicModels: [Coupe, Spyder] }
  - { models: MCPura, vpicModels: MC20 }
  - { models: Huayra, prefixes: [ZA9H1] }
  - { models: Mangusta, prefixes: [ZF4AH] }
  - { models: [825, 827], vpicMake: Sterling Motor Car }
  - { models: MV-1, vpicMake: The Vehicle Production Group }
  - { models: MV-1, years: 2014-2016, prefixes: [57WM] }
