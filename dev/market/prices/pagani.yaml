# Sample figures, model-labelled. They are not market data.
make: Pagani
models:
  Huayra:
    segment: exotic
    retention: very-high
    new: { 2014: [1400000, 1400000], 2018: [2400000, 2400000], 2020: [3400000, 3400000] }
    collectible:
      - { years: 2014-2023, retail: 3000000 }
  Utopia: { segment: exotic, retention: very-high, new: { 2024: [2500000, 2500000] }, collectible: [{ years: 2024-2025, retail: 3500000 }] }
