# Sample figures, model-labelled. They are not market data.
make: Triumph
models:
  TR7:
    segment: sports
    retention: low
    new: { 1981: [9500, 9500] }
    collectible:
      - { years: 1981, retail: 6500 }
  TR8:
    segment: sports
    retention: average
    new: { 1981: [13000, 13000] }
    collectible:
      - { years: 1981, retail: 15000 }
