# Sample figures, model-labelled. They are not market data.
make: INEOS
models:
  Grenadier:
    segment: off-road
    retention: low
    new: { 2024: [71500, 79000], 2026: [71000, 80000] }
  Grenadier Quartermaster:
    segment: pickup
    retention: low
    new: { 2024: [85500, 94000], 2026: [84000, 93000] }
