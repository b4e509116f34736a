makes: [BMW, MINI]
groups:
  - { models: 1 Series, vpicModels: [12*, 13*] }
  - { models: 2 Series, vpicModels: [22*, 23*] }
  - { models: 3 Series, vpicModels: 3* }
  - { models: 4 Series, vpicModels: 4* }
  - { models: 5 Series, vpicModels: 5* }
  - { models: 6 Series, vpicModels: 6* }
  - { models: 7 Series, vpicModels: 7* }
  - { models: 8 Series, vpicModels: 8* }
  - { models: 3 Series, years: 2019, prefixes: [3MW5R] }
  - { models: Z4 M, years: 2007, prefixes: [5UMBT93, 5UMDU93] }
  - { models: Cooper, vpicModels: Hardtop }
