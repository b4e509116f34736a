# Sample figures, model-labelled. They are not market data.
make: Vector
models:
  W8:
    segment: exotic
    retention: very-high
    new: { 1991: [400000, 400000] }
    collectible:
      - { years: 1991-1993, retail: 850000 }
  M12:
    segment: exotic
    retention: high
    new: { 1996: [189000, 189000] }
    collectible:
      - { years: 1996-1997, retail: 280000 }
