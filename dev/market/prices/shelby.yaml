# Sample figures, model-labelled. They are not market data.
make: Shelby
models:
  Series 1: { segment: exotic, retention: very-high, new: { 1999: [135000, 135000] }, collectible: [{ years: 1999, retail: 130000 }] }
