# Sample figures, model-labelled. They are not market data.
make: Lucid
models:
  Air:
    segment: luxury
    retention: very-low
    new: { 2022: [139000, 169000], 2023: [87000, 179000], 2024: [70000, 110000], 2026: [71000, 115000] }
    premium: { Sapphire: 3.5 }
  Gravity:
    segment: luxury-suv
    retention: low
    new: { 2025: [95000, 95000], 2026: [80000, 95000] }
    premium: { Dream Edition: 1.75 }
