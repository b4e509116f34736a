# Sample figures, model-labelled. They are not market data.
make: Yugo
models:
  GV:
    segment: economy
    retention: very-low
    new: { 1986: [4000, 4000], 1988: [4200, 5700], 1991: [4800, 4800] }
    premium: { Cabrio: 1.9 }
