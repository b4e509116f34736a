# Sample figures, model-labelled. They are not market data.
make: Suzuki
models:
  Aerio: { segment: economy, retention: low, new: { 2002: [13500, 14500], 2007: [14500, 15500] } }
  Equator: { segment: pickup, retention: average, new: { 2009: [17200, 24000], 2012: [17900, 25000] } }
  Esteem: { segment: economy, retention: very-low, new: { 1995: [11400, 13000], 2002: [13300, 15600] } }
  Forenza: { segment: economy, retention: very-low, new: { 2004: [12500, 15500], 2008: [14200, 15500] } }
  Forsa: { segment: economy, retention: low, new: { 1985: [5000, 5000], 1988: [6000, 7800] } }
  Grand Vitara: { segment: suv, retention: low, new: { 1999: [18000, 19500], 2006: [19000, 23000], 2013: [19900, 24000] } }
  Kizashi: { segment: mainstream, retention: low, new: { 2010: [19000, 24400], 2013: [20000, 27000] } }
  Reno: { segment: economy, retention: very-low, new: { 2005: [13400, 16500], 2008: [13600, 14500] } }
  Samurai:
    segment: off-road
    retention: high
    new: { 1986: [6600, 7200], 1995: [10000, 10000] }
    collectible: [{ years: 1986-1995, retail: 9500 }]
  Sidekick: { segment: off-road, retention: average, new: { 1989: [9000, 12000], 1998: [13100, 18000] } }
  SJ410:
    segment: off-road
    retention: average
    new: { 1984: [5500, 5500] }
    collectible: [{ years: 1984-1985, retail: 7500 }]
  Swift: { segment: economy, retention: low, new: { 1989: [7500, 9000], 2001: [9300, 10300] } }
  SX4: { segment: economy, retention: low, new: { 2007: [15000, 16400], 2013: [15500, 19500] } }
  Verona: { segment: mainstream, retention: very-low, new: { 2004: [16500, 19500], 2006: [18300, 20300] } }
  Vitara: { segment: suv, retention: low, new: { 1999: [13500, 15000], 2004: [16800, 16800] } }
  X-90: { segment: suv, retention: average, new: { 1996: [13500, 13500] } }
  XL7: { segment: suv, retention: low, new: { 2001: [19800, 25000], 2009: [25000, 28500] } }
