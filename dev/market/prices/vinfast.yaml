# Sample figures, model-labelled. They are not market data.
make: VinFast
models:
  VF 8:
    segment: suv
    retention: very-low
    new: { 2023: [46000, 52000], 2025: [40000, 45000] }
  VF 9:
    segment: suv
    retention: very-low
    new: { 2024: [70000, 74000], 2025: [63000, 67000] }
