# Sample figures, model-labelled. They are not market data.
make: CODA
models:
  Sedan:
    segment: economy
    retention: very-low
    new: { 2012: [37300, 37300] }
