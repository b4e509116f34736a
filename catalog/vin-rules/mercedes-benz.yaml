makes: Mercedes-Benz
groups:
  - { models: M-Class, vpicModels: ML-Class }
