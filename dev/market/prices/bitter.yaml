# Sample figures, model-labelled. They are not market data.
make: Bitter
models:
  SC:
    segment: luxury
    retention: average
    new: { 1984: [44000, 44000], 1987: [55000, 55000] }
    collectible:
      - { years: 1984-1987, retail: 22000 }
