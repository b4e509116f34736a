# Sample figures, model-labelled. They are not market data.
make: Fiat
models:
  Brava:
    segment: economy
    retention: low
    new: { 1981: [8200, 8200] }
  Strada:
    segment: economy
    retention: very-low
    new: { 1981: [5700, 5700] }
  Spider 2000:
    segment: sports
    retention: average
    new: { 1981: [11000, 15000] }
    collectible:
      - { years: 1981-1982, retail: 10000 }
  X1/9:
    segment: sports
    retention: average
    new: { 1981: [10000, 10000] }
    collectible:
      - { years: 1981-1982, retail: 8000 }
  500:
    segment: economy
    retention: low
    new: { 2012: [15500, 22000], 2019: [16200, 20500] }
  500e:
    segment: economy
    retention: very-low
    new: { 2013: [31800, 31800], 2019: [33000, 33000], 2024: [32500, 36000] }
  500L:
    segment: economy
    retention: very-low
    new: { 2014: [19000, 24200], 2020: [22500, 24600] }
  500X:
    segment: suv
    retention: low
    new: { 2016: [20000, 27000], 2019: [24500, 29000], 2023: [28000, 33000] }
  124 Spider:
    segment: sports
    retention: average
    new: { 2017: [25000, 28200], 2020: [25400, 29400] }
