# Sample figures, model-labelled. They are not market data.
make: Mitsubishi
models:
  3000GT:
    segment: sports
    retention: average
    new: { 1991: [19400, 31000], 1995: [28500, 43900], 1999: [25500, 44600] }
    collectible: [{ years: 1995-1996, series: Spyder VR-4, retail: 48000 }, { years: 1995-1996, series: Spyder SL, retail: 24000 }, { years: 1991-1999, series: VR-4, retail: 26000 }, { years: 1991-1999, retail: 9000 }]
  Cordia: { segment: economy, retention: low, new: { 1983: [7000, 8900], 1988: [10800, 12100] } }
  Diamante: { segment: mainstream, retention: low, new: { 1992: [19900, 25100], 2004: [25000, 27600] } }
  Eclipse:
    segment: sports
    retention: low
    new: { 1990: [10600, 15500], 1997: [13800, 23000], 2005: [19400, 26000], 2012: [19500, 28500] }
    collectible: [{ years: 1990-1999, series: GSX, retail: 15000 }]
  Eclipse Cross: { segment: suv, retention: low, new: { 2018: [23300, 27500], 2026: [27700, 32000] } }
  Endeavor: { segment: suv, retention: low, new: { 2004: [25600, 31700], 2011: [28300, 31500] } }
  Expo: { segment: economy, retention: low, new: { 1992: [13500, 14500], 1995: [17900, 17900] } }
  Expo LRV: { segment: economy, retention: low, new: { 1992: [11200, 12000], 1994: [13000, 16800] } }
  Galant:
    segment: mainstream
    retention: low
    new: { 1985: [12000, 12000], 1989: [11000, 15300], 1999: [17000, 23500], 2012: [21900, 24200] }
    collectible: [{ years: 1991-1992, series: VR-4, retail: 16000 }]
  i-MiEV: { segment: economy, retention: very-low, new: { 2012: [29100, 31100], 2014: [23000, 23000] } }
  Lancer:
    segment: economy
    retention: average
    new: { 2002: [13900, 15500], 2008: [14000, 17500], 2017: [17800, 21500] }
    premium: { Ralliart: 1.4, Sportback Ralliart: 1.4 }
  Lancer Evolution:
    segment: sports
    retention: very-high
    new: { 2003: [29000, 29000], 2006: [28700, 35200], 2015: [34500, 39000] }
    collectible: [{ years: 2015, series: Final Edition, retail: 41000 }, { years: 2006, retail: 38000 }, { years: 2003-2005, retail: 30000 }, { years: 2008-2015, retail: 27000 }]
  Mighty Max: { segment: pickup, retention: average, new: { 1983: [5700, 7300], 1990: [7700, 9300], 1996: [10800, 10800] } }
  Mirage: { segment: economy, retention: low, new: { 1985: [5400, 7700], 1993: [7600, 11500], 2002: [11900, 14800], 2014: [13000, 14200], 2024: [16700, 18600] } }
  Mirage G4: { segment: economy, retention: low, new: { 2017: [14000, 17000], 2024: [17800, 19200] } }
  Montero: { segment: off-road, retention: average, new: { 1983: [9200, 9200], 1992: [19000, 24000], 2001: [31000, 35000], 2006: [36200, 36200] } }
  Montero Sport: { segment: suv, retention: low, new: { 1997: [17600, 28000], 2004: [23400, 26500] } }
  Outlander: { segment: suv, retention: low, new: { 2003: [18000, 19800], 2010: [20800, 27500], 2018: [23900, 30000], 2022: [25800, 35500], 2026: [30000, 41000] } }
  Outlander Sport: { segment: suv, retention: low, new: { 2011: [18500, 21700], 2018: [20400, 24200], 2026: [25000, 30000] } }
  Precis: { segment: economy, retention: very-low, new: { 1987: [5200, 6600], 1994: [7500, 7500] } }
  Raider: { segment: pickup, retention: low, new: { 2006: [19200, 28000], 2008: [21100, 21100] } }
  Sigma: { segment: mainstream, retention: low, new: { 1989: [17100, 17100] } }
  Starion:
    segment: sports
    retention: average
    new: { 1983: [12100, 14000], 1989: [19900, 19900] }
    collectible: [{ years: 1983-1989, retail: 14000 }]
  Tredia: { segment: economy, retention: low, new: { 1983: [6500, 8700], 1987: [9400, 10500] } }
  Van: { segment: minivan, retention: low, new: { 1987: [9800, 9800], 1990: [11200, 11200] } }
  Wagon: { segment: minivan, retention: low, new: { 1987: [12800, 14000], 1990: [14900, 16600] } }
