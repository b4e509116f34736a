# Sample figures, model-labelled. They are not market data.
make: Pininfarina
models:
  Spider:
    segment: sports
    retention: average
    new: { 1983: [15000, 15000], 1985: [17000, 17000] }
    collectible:
      - { years: 1983-1985, retail: 13000 }
