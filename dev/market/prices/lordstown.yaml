# Sample figures, model-labelled. They are not market data.
make: Lordstown
models:
  Endurance:
    segment: pickup
    retention: very-low
    new: { 2023: [65000, 65000] }
