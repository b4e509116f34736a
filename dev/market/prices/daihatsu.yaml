# Sample figures, model-labelled. They are not market data.
make: Daihatsu
models:
  Charade: { segment: economy, retention: low, new: { 1988: [6400, 9200], 1992: [6800, 9500] } }
  Rocky:
    segment: off-road
    retention: average
    new: { 1990: [10900, 12500] }
    collectible: [{ years: 1990-1992, retail: 6500 }]
