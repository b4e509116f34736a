# Sample figures, model-labelled. They are not market data.
make: Bugatti
models:
  Veyron:
    segment: exotic
    retention: very-high
    new: { 2006: [1250000, 1250000], 2011: [1700000, 2400000], 2015: [2250000, 2250000] }
    collectible:
      - { years: 2006-2015, retail: 2000000 }
  Chiron:
    segment: exotic
    retention: very-high
    new: { 2018: [3000000, 3000000], 2022: [3300000, 3825000] }
    collectible:
      - { years: 2018-2024, retail: 3600000 }
  Divo:
    segment: exotic
    retention: very-high
    new: { 2020: [5800000, 5800000] }
    collectible:
      - { years: 2020-2021, retail: 9000000 }
  Mistral:
    segment: exotic
    retention: very-high
    new: { 2025: [5100000, 5100000] }
