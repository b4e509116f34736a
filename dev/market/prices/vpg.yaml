# Sample figures, model-labelled. They are not market data.
make: VPG
models:
  MV-1:
    segment: van
    retention: low
    new: { 2011: [40000, 42000] }
