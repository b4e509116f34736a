# Sample figures, model-labelled. They are not market data.
make: TVR
models:
  280i:
    segment: sports
    retention: average
    new: { 1984: [23000, 23000], 1986: [25000, 25000] }
    collectible:
      - { years: 1984-1986, retail: 12000 }
