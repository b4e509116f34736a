# Sample figures, model-labelled. They are not market data.
make: Spyker
models:
  C8:
    segment: exotic
    retention: very-high
    new: { 2005: [260000, 260000], 2011: [220000, 220000] }
    collectible:
      - { years: 2005-2011, retail: 420000 }
