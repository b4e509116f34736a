# Sample figures, model-labelled. They are not market data.
make: Saleen
models:
  S7: { segment: exotic, retention: very-high, new: { 2002: [395000, 395000] }, collectible: [{ years: 2002-2007, retail: 700000 }] }
