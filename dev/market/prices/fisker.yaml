# Sample figures, model-labelled. They are not market data.
make: Fisker
models:
  Karma:
    segment: luxury
    retention: low
    new: { 2012: [102000, 115000] }
    collectible:
      - { years: 2012, retail: 28000 }
  Ocean:
    segment: suv
    retention: very-low
    new: { 2023: [50000, 69000], 2024: [39000, 61000] }
    collectible:
      - { years: 2023-2024, retail: 15000 }
