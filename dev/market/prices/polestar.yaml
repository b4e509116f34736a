# Sample figures, model-labelled. They are not market data.
make: Polestar
models:
  1:
    segment: sports
    retention: low
    new: { 2020: [155000, 155000] }
  2:
    segment: luxury
    retention: very-low
    new: { 2021: [60000, 60000], 2022: [46000, 55000], 2024: [50000, 61000], 2025: [65000, 65000] }
  3:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [67500, 79400] }
  4:
    segment: luxury-suv
    retention: very-low
    new: { 2026: [56400, 73000] }
