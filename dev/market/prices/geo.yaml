# Sample figures, model-labelled. They are not market data.
make: Geo
models:
  Metro: { segment: economy, retention: low, new: { 1989: [6000, 6900], 1993: [6700, 8200], 1997: [8600, 9200] } }
  Prizm: { segment: economy, retention: average, new: { 1989: [9700, 9700], 1993: [10000, 10600], 1997: [12800, 13500] } }
  Spectrum: { segment: economy, retention: low, new: { 1989: [7300, 7300] } }
  Storm: { segment: economy, retention: low, new: { 1990: [10400, 11700], 1993: [11500, 13500] } }
  Tracker: { segment: off-road, retention: average, new: { 1989: [10200, 12500], 1997: [13400, 15500] } }
