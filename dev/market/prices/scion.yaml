# Sample figures, model-labelled. They are not market data.
make: Scion
models:
  FR-S: { segment: sports, retention: high, new: { 2013: [24200, 27400], 2016: [25300, 29500] } }
  iA: { segment: economy, retention: high, new: { 2016: [15700, 15700] } }
  iM: { segment: economy, retention: high, new: { 2016: [18500, 18500] } }
  iQ: { segment: economy, retention: average, new: { 2012: [15300, 15300], 2014: [15700, 17900] } }
  tC: { segment: economy, retention: high, new: { 2005: [16000, 17500], 2016: [19400, 23200] } }
  xA: { segment: economy, retention: average, new: { 2004: [12500, 12500], 2006: [12800, 14300] } }
  xB: { segment: economy, retention: high, new: { 2004: [13700, 14900], 2015: [17100, 19700] } }
  xD: { segment: economy, retention: average, new: { 2008: [14600, 16400], 2014: [15900, 17000] } }
