# Sample figures, model-labelled. They are not market data.
make: Morgan
models:
  Plus 8:
    segment: sports
    retention: very-high
    new: { 1998: [52000, 52000], 2003: [65000, 65000] }
    collectible:
      - { years: 1998-2003, retail: 60000 }
  Aero 8:
    segment: sports
    retention: very-high
    new: { 2005: [110000, 110000] }
    collectible:
      - { years: 2005-2006, retail: 95000 }
