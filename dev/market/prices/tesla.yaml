# Sample figures, model-labelled. They are not market data.
make: Tesla
models:
  Roadster:
    segment: sports
    retention: average
    new: { 2008: [98000, 109000], 2011: [109000, 128000] }
    collectible:
      - { years: 2008-2011, retail: 85000 }
  Model S:
    segment: luxury
    retention: very-low
    new: { 2012: [58000, 98000], 2015: [71000, 105000], 2018: [75000, 135000], 2020: [75000, 95000], 2022: [100000, 136000], 2024: [75000, 90000], 2026: [95000, 110000] }
  Model X:
    segment: luxury-suv
    retention: very-low
    new: { 2016: [80000, 135000], 2020: [80000, 100000], 2022: [115000, 139000], 2024: [80000, 95000], 2026: [100000, 115000] }
  Model 3:
    segment: mainstream
    retention: low
    new: { 2017: [44000, 44000], 2019: [37000, 57000], 2022: [47000, 63000], 2024: [39000, 55000], 2026: [37000, 55000] }
  Model Y:
    segment: suv
    retention: low
    new: { 2020: [50000, 60000], 2022: [60000, 70000], 2024: [43000, 52000], 2026: [40000, 58000] }
  Cybertruck:
    segment: pickup
    retention: low
    new: { 2024: [80000, 120000], 2025: [70000, 100000], 2026: [80000, 115000] }
