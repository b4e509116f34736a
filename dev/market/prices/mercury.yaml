# Sample figures, model-labelled. They are not market data.
make: Mercury
models:
  Capri:
    segment: sports
    retention: average
    new: { 1981: [6700, 7400], 1986: [8300, 11000], 1991: [12600, 15500], 1994: [13200, 14900] }
    collectible: [{ years: 1984-1986, series: ASC McLaren, retail: 15000 }, { years: 1982-1984, series: RS, retail: 11000 }, { years: 1981-1986, retail: 7000 }]
  Cougar: { segment: mainstream, retention: low, new: { 1981: [6500, 8000], 1989: [15400, 19700], 1997: [17800, 18500], 2002: [16500, 19500] } }
  Grand Marquis: { segment: mainstream, retention: average, new: { 1981: [9300, 9300], 1992: [20200, 20600], 2003: [24100, 29500], 2011: [29900, 29900] } }
  LN7: { segment: economy, retention: low, new: { 1982: [7800, 7800], 1983: [7400, 8800] } }
  Lynx: { segment: economy, retention: low, new: { 1981: [5600, 7100], 1987: [6600, 8800] } }
  Marauder:
    segment: sports
    retention: high
    new: { 2003: [33800, 33800] }
    collectible: [{ years: 2003-2004, retail: 20000 }]
  Mariner: { segment: suv, retention: low, new: { 2005: [21400, 24700], 2011: [23600, 30100] } }
  Marquis: { segment: mainstream, retention: low, new: { 1981: [7800, 9300], 1986: [9700, 10100] } }
  Milan: { segment: mainstream, retention: low, new: { 2006: [18300, 20200], 2011: [22000, 28300] } }
  Montego: { segment: mainstream, retention: low, new: { 2005: [24300, 26500], 2007: [24200, 27200] } }
  Monterey: { segment: minivan, retention: very-low, new: { 2004: [29300, 34800], 2007: [27800, 27800] } }
  Mountaineer: { segment: suv, retention: low, new: { 1997: [27200, 27200], 2004: [29400, 36000], 2010: [30000, 35500] } }
  Mystique: { segment: mainstream, retention: low, new: { 1995: [13900, 15200], 2000: [16200, 17800] } }
  Sable: { segment: mainstream, retention: low, new: { 1986: [10700, 12600], 1996: [18400, 21300], 2009: [24300, 28500] } }
  Topaz: { segment: economy, retention: low, new: { 1984: [7500, 7900], 1991: [10400, 13000], 1994: [11300, 11300] } }
  Tracer: { segment: economy, retention: low, new: { 1988: [8000, 8000], 1993: [10200, 12000], 1999: [11500, 13100] } }
  Villager: { segment: minivan, retention: low, new: { 1993: [16500, 21800], 2002: [19300, 26700] } }
  Zephyr: { segment: mainstream, retention: low, new: { 1981: [6100, 6700], 1983: [6500, 7300] } }
