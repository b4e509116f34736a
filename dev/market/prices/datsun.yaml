# Sample figures, model-labelled. They are not market data.
make: Datsun
models:
  200SX: { segment: sports, retention: average, new: { 1981: [7200, 8300], 1983: [8000, 9300] } }
  210: { segment: economy, retention: average, new: { 1981: [4500, 6200] } }
  280ZX:
    segment: sports
    retention: average
    new: { 1981: [11300, 17000], 1983: [14800, 19000] }
    collectible: [{ years: 1981-1983, series: Turbo, retail: 17000 }, { years: 1981-1983, retail: 12000 }]
  310: { segment: economy, retention: low, new: { 1981: [5200, 6000] } }
  510: { segment: economy, retention: average, new: { 1981: [6200, 6200] } }
  810: { segment: mainstream, retention: average, new: { 1981: [8100, 10900] } }
  Maxima: { segment: mainstream, retention: average, new: { 1982: [11000, 11000] } }
  Pickup:
    segment: pickup
    retention: high
    new: { 1981: [5500, 7500] }
    collectible: [{ years: 1981-1983, retail: 6000 }]
  Pulsar: { segment: economy, retention: low, new: { 1983: [6400, 8300] } }
  Sentra: { segment: economy, retention: low, new: { 1982: [4900, 6800] } }
  Stanza: { segment: mainstream, retention: low, new: { 1982: [6800, 8300] } }
