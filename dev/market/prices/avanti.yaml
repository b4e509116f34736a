# Sample figures, model-labelled. They are not market data.
make: Avanti
models:
  Avanti:
    segment: sports
    retention: average
    new: { 1981: [23000, 23000], 1985: [35000, 35000], 1990: [48000, 48000] }
    collectible:
      - { years: 1981-1991, retail: 19000 }
