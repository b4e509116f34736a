# Sample figures, model-labelled. They are not market data.
make: Panoz
models:
  Roadster:
    segment: sports
    retention: high
    new: { 1992: [44000, 44000], 1999: [60000, 60000] }
    collectible:
      - { years: 1992-1999, retail: 42000 }
  Esperante:
    segment: sports
    retention: average
    new: { 2001: [80000, 80000], 2006: [92000, 121000] }
    collectible:
      - { years: 2001-2007, retail: 42000 }
