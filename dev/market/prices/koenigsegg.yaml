# Sample figures, model-labelled. They are not market data.
make: Koenigsegg
models:
  Agera:
    segment: exotic
    retention: very-high
    new: { 2018: [2500000, 2500000] }
    collectible:
      - { years: 2018, retail: 4500000 }
  Regera:
    segment: exotic
    retention: very-high
    new: { 2019: [2000000, 2000000] }
    collectible:
      - { years: 2019-2021, retail: 3000000 }
