# Sample figures, model-labelled. They are not market data.
make: smart
models:
  fortwo:
    segment: economy
    retention: low
    new: { 2008: [11600, 13600], 2015: [13300, 15000], 2017: [14700, 18500], 2018: [23900, 26700] }
    premium: { Electric Drive: 1.5 }
