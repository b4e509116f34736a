# Sample figures, model-labelled. They are not market data.
make: Mazda
models:
  323:
    segment: economy
    retention: low
    new: { 1986: [5500, 7800], 1989: [6300, 9500], 1994: [8400, 8400] }
    premium: { GTX: 1.9 }
    collectible: [{ years: 1988-1989, series: GTX, retail: 11000 }]
  626: { segment: mainstream, retention: low, new: { 1981: [7000, 8400], 1988: [10500, 14500], 1995: [14700, 21500], 2002: [18800, 21900] } }
  929: { segment: luxury, retention: low, new: { 1988: [19000, 19000], 1991: [23900, 25300], 1995: [35800, 35800] } }
  B-Series: { segment: pickup, retention: average, new: { 1981: [5700, 6500], 1988: [7000, 10000], 1995: [10300, 15000], 2002: [12800, 18000], 2009: [15800, 20000] } }
  CX-3: { segment: suv, retention: average, new: { 2016: [20000, 25000], 2019: [20400, 25700], 2020: [20600, 20600] } }
  CX-30: { segment: suv, retention: average, new: { 2020: [21900, 28200], 2022: [22200, 33500], 2026: [26000, 37000] } }
  CX-5: { segment: suv, retention: high, new: { 2013: [20700, 27000], 2019: [24400, 34500], 2023: [26700, 38500], 2026: [30000, 39000] } }
  CX-50: { segment: suv, retention: high, new: { 2023: [26800, 40500], 2026: [29900, 42000] } }
  CX-7: { segment: suv, retention: low, new: { 2007: [23800, 26300], 2012: [22200, 30500] } }
  CX-70: { segment: suv, retention: average, new: { 2025: [40400, 56000], 2026: [42300, 56700] } }
  CX-9: { segment: suv, retention: average, new: { 2007: [29000, 32700], 2016: [31500, 42500], 2023: [38800, 48500] } }
  CX-90: { segment: suv, retention: average, new: { 2024: [39600, 59000], 2026: [38800, 57400] } }
  GLC: { segment: economy, retention: low, new: { 1981: [4800, 6500], 1985: [5200, 7200] } }
  Mazda2: { segment: economy, retention: average, new: { 2011: [14000, 15400], 2014: [14700, 16200] } }
  Mazda3: { segment: economy, retention: high, new: { 2004: [13700, 16400], 2010: [15000, 21000], 2016: [17800, 25000], 2019: [21000, 26500], 2026: [24600, 34000] } }
  Mazda5: { segment: minivan, retention: average, new: { 2006: [17400, 19000], 2015: [21200, 24800] } }
  Mazda6: { segment: mainstream, retention: average, new: { 2003: [18500, 21000], 2009: [18600, 27000], 2014: [20900, 29500], 2021: [24300, 35000] } }
  Mazdaspeed3: { segment: sports, retention: high, new: { 2007: [22200, 24000], 2013: [24200, 24200] } }
  Mazdaspeed6: { segment: sports, retention: average, new: { 2006: [28000, 29900] } }
  Millenia: { segment: luxury, retention: low, new: { 1995: [26000, 31400], 2002: [28100, 31100] } }
  MPV: { segment: minivan, retention: low, new: { 1989: [13800, 13800], 1996: [21500, 25100], 2006: [22100, 28500] } }
  MX-3: { segment: economy, retention: average, new: { 1992: [11000, 13800], 1995: [14400, 14400] } }
  MX-30: { segment: suv, retention: very-low, new: { 2022: [33500, 36500] } }
  MX-5 Miata:
    segment: sports
    retention: high
    new: { 1990: [13800, 13800], 1997: [19100, 24300], 2006: [20400, 26700], 2016: [24900, 30500], 2026: [30400, 39000] }
    collectible: [{ years: 1990-2005, retail: 8000 }]
  MX-6: { segment: sports, retention: low, new: { 1988: [10900, 14500], 1997: [20200, 24000] } }
  Navajo: { segment: suv, retention: low, new: { 1991: [17600, 17600], 1994: [17800, 19000] } }
  Protege:
    segment: economy
    retention: average
    new: { 1990: [9300, 10300], 1997: [12100, 15300], 2003: [13400, 15500] }
    premium: { Mazdaspeed: 1.45 }
  Protege5: { segment: economy, retention: average, new: { 2002: [16300, 16300] } }
  RX-7:
    segment: sports
    retention: high
    new: { 1981: [9000, 11300], 1986: [12000, 16600], 1991: [19300, 27100], 1993: [32500, 35500], 1995: [37500, 39500] }
    collectible: [{ years: 1993-1995, retail: 46000 }, { years: 1987-1991, series: Turbo, retail: 17000 }, { years: 1981-1991, retail: 10000 }]
  RX-8:
    segment: sports
    retention: low
    new: { 2004: [25200, 30500], 2011: [26800, 32300] }
    collectible: [{ years: 2009-2011, retail: 10000 }, { years: 2004-2008, retail: 7000 }]
  Tribute: { segment: suv, retention: low, new: { 2001: [17200, 21500], 2011: [20600, 26500] } }
