# Sample figures, model-labelled. They are not market data.
make: Checker
models:
  Marathon: { segment: mainstream, retention: high, new: { 1981: [8700, 9600] }, collectible: [{ years: 1981-1982, retail: 11000 }] }
