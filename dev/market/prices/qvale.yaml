# Sample figures, model-labelled. They are not market data.
make: Qvale
models:
  Mangusta:
    segment: sports
    retention: average
    new: { 2000: [79000, 79000] }
    collectible:
      - { years: 2000-2001, retail: 30000 }
