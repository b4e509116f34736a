# Sample figures, model-labelled. They are not market data.
make: Eagle
models:
  Medallion: { segment: mainstream, retention: very-low, new: { 1988: [10000, 10500], 1989: [10400, 10900] } }
  Premier: { segment: mainstream, retention: very-low, new: { 1988: [12500, 14100], 1992: [15700, 20200] } }
  Summit: { segment: economy, retention: low, new: { 1989: [9300, 10400], 1996: [10100, 14500] } }
  Talon:
    segment: sports
    retention: average
    new: { 1990: [13000, 14800], 1998: [14500, 18500] }
    collectible: [{ years: 1990-1998, series: TSi, retail: 10500 }]
  Vision: { segment: mainstream, retention: low, new: { 1993: [17400, 21100], 1997: [20300, 24500] } }
  Wagon:
    segment: mainstream
    retention: average
    new: { 1988: [13000, 13000] }
    collectible: [{ years: 1988, retail: 10000 }]
