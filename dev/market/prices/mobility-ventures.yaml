# Sample figures, model-labelled. They are not market data.
make: Mobility Ventures
models:
  MV-1:
    segment: van
    retention: low
    new: { 2014: [45000, 58000], 2016: [40000, 55000] }
