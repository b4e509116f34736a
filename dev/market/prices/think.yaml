# Sample figures, model-labelled. They are not market data.
make: Think
models:
  City: { segment: economy, retention: very-low, new: { 2011: [36500, 36500] } }
