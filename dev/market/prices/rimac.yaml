# Sample figures, model-labelled. They are not market data.
make: Rimac
models:
  Nevera: { segment: exotic, retention: average, new: { 2024: [2200000, 2200000] } }
