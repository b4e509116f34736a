# Sample figures, model-labelled. They are not market data.
make: GM
models:
  EV1: { segment: economy, retention: very-low, new: { 1997: [34000, 34000] } }
