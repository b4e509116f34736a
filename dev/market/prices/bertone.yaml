# Sample figures, model-labelled. They are not market data.
make: Bertone
models:
  X1/9:
    segment: sports
    retention: low
    new: { 1983: [14000, 14000], 1989: [13000, 13000] }
    collectible:
      - { years: 1983-1989, retail: 9000 }
