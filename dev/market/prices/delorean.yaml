# Sample figures, model-labelled. They are not market data.
make: DeLorean
models:
  DMC-12:
    segment: sports
    retention: high
    new: { 1981: [25000, 25000], 1983: [34000, 34000] }
    collectible:
      - { years: 1981-1983, retail: 58000 }
