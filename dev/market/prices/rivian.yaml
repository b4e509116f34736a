# Sample figures, model-labelled. They are not market data.
make: Rivian
models:
  R1T:
    segment: pickup
    retention: high
    new: { 2022: [73000, 75000], 2024: [70000, 87000], 2026: [71000, 116000] }
  R1S:
    segment: luxury-suv
    retention: high
    new: { 2022: [76000, 78000], 2024: [75000, 92000], 2026: [77000, 122000] }
  R2:
    segment: suv
    retention: average
    new: { 2027: [54000, 58000] }
