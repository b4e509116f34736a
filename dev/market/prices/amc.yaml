# Sample figures, model-labelled. They are not market data.
make: AMC
models:
  Concord:
    segment: mainstream
    retention: low
    new: { 1981: [5800, 6700], 1983: [6700, 7700] }
    collectible: [{ years: 1981-1983, retail: 4500 }]
  Eagle:
    segment: mainstream
    retention: average
    new: { 1981: [6000, 8500], 1987: [11200, 13000] }
    collectible: [{ years: 1981-1987, retail: 9000 }]
  Spirit:
    segment: economy
    retention: low
    new: { 1981: [5100, 6000], 1983: [6000, 6500] }
    collectible: [{ years: 1981-1983, retail: 5500 }]
