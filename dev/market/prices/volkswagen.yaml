# Sample figures, model-labelled. They are not market data.
make: Volkswagen
models:
  Rabbit:
    segment: economy
    retention: average
    new: { 1981: [5800, 7200], 1984: [6500, 8400], 2006: [15000, 15000], 2009: [16000, 16000] }
    collectible:
      - { years: 1983-1984, series: GTI, retail: 13000 }
      - { years: 1981-1984, retail: 5000 }
  Cabriolet:
    segment: economy
    retention: average
    new: { 1985: [11600, 11600], 1993: [18400, 19900] }
    collectible:
      - { years: 1985-1993, retail: 5500 }
  Cabrio:
    segment: economy
    retention: average
    new: { 1995: [20000, 20000], 1997: [18000, 21700], 2002: [19600, 22300] }
  Dasher:
    segment: economy
    retention: low
    new: { 1981: [9000, 9000] }
  Scirocco:
    segment: sports
    retention: average
    new: { 1981: [8500, 9500], 1986: [10000, 12500], 1988: [14000, 14000] }
    collectible:
      - { years: 1981-1988, retail: 7500 }
  Corrado:
    segment: sports
    retention: average
    new: { 1990: [18000, 18000], 1994: [25000, 25000] }
    collectible:
      - { years: 1992-1994, series: SLC, retail: 16000 }
      - { years: 1990-1992, retail: 10000 }
  Quantum:
    segment: mainstream
    retention: low
    new: { 1982: [10300, 13000], 1988: [18000, 18000] }
  Fox:
    segment: economy
    retention: low
    new: { 1987: [5700, 6600], 1993: [8700, 9500] }
  Golf:
    segment: economy
    retention: average
    new: { 1985: [6800, 6800], 1995: [12500, 14200], 2003: [15300, 17500], 2012: [18000, 24000], 2016: [18500, 27400], 2021: [23200, 23200] }
  Golf GTI:
    segment: sports
    retention: average
    new: { 1985: [9000, 9000], 1992: [11000, 14000], 1999: [17500, 22000], 2006: [22000, 22000], 2015: [24400, 29600], 2026: [34600, 42000] }
    collectible:
      - { years: 1985-1992, retail: 10000 }
  R32:
    segment: sports
    retention: high
    new: { 2004: [29000, 29000], 2008: [33000, 33000] }
    collectible:
      - { years: 2004, retail: 27000 }
      - { years: 2008, retail: 14000 }
  Golf R:
    segment: sports
    retention: high
    new: { 2012: [34000, 34000], 2019: [40400, 40400], 2022: [43600, 43600], 2026: [49500, 49500] }
  Golf SportWagen:
    segment: mainstream
    retention: average
    new: { 2015: [21400, 30300], 2019: [21900, 30000] }
  Golf Alltrack:
    segment: mainstream
    retention: high
    new: { 2017: [25900, 32900], 2019: [26900, 36000] }
  e-Golf:
    segment: economy
    retention: very-low
    new: { 2015: [33500, 35400], 2019: [31900, 38900] }
  Jetta:
    segment: economy
    retention: average
    new: { 1981: [7900, 7900], 1990: [10000, 13800], 1999: [16700, 23500], 2006: [17900, 24000], 2012: [15500, 25500], 2019: [18600, 27000], 2026: [24000, 30500] }
  Jetta SportWagen:
    segment: mainstream
    retention: average
    new: { 2009: [19000, 26000], 2014: [21000, 26600] }
  New Beetle:
    segment: economy
    retention: low
    new: { 1998: [15200, 16500], 2003: [16000, 21700], 2010: [18500, 20300] }
  Beetle:
    segment: economy
    retention: high
    new: { 2012: [19000, 23400], 2016: [19600, 31000], 2019: [20900, 26000] }
  Passat:
    segment: mainstream
    retention: low
    new: { 1990: [14800, 14800], 1998: [20800, 26000], 2006: [23000, 30000], 2012: [20000, 33000], 2018: [23000, 34700], 2022: [27300, 31000] }
    premium: { W8: 1.72 }
  CC:
    segment: mainstream
    retention: low
    new: { 2009: [27000, 39000], 2017: [32000, 38000] }
  Arteon:
    segment: mainstream
    retention: low
    new: { 2019: [35800, 45000], 2023: [43000, 50000] }
  Eos:
    segment: mainstream
    retention: low
    new: { 2007: [28000, 37000], 2012: [34000, 39000], 2016: [32000, 32000] }
  Phaeton:
    segment: luxury
    retention: very-low
    new: { 2004: [64600, 94600], 2006: [66700, 96600] }
  Taos:
    segment: suv
    retention: average
    new: { 2022: [23000, 31500], 2026: [26500, 36000] }
  Tiguan:
    segment: suv
    retention: average
    new: { 2009: [23200, 31000], 2017: [25000, 34500], 2018: [24600, 36300], 2026: [30800, 43000] }
  Tiguan Limited:
    segment: suv
    retention: low
    new: { 2018: [22000, 22000] }
  Atlas:
    segment: suv
    retention: average
    new: { 2018: [30500, 48500], 2026: [39300, 54600] }
  Atlas Cross Sport:
    segment: suv
    retention: average
    new: { 2020: [30500, 49800], 2026: [38300, 53000] }
  Touareg:
    segment: suv
    retention: low
    new: { 2004: [35000, 58000], 2008: [39300, 68000], 2011: [44500, 60600], 2017: [49500, 60000] }
  ID.4:
    segment: suv
    retention: very-low
    new: { 2021: [40000, 44500], 2023: [39000, 53000], 2026: [45000, 55000] }
  ID. Buzz:
    segment: minivan
    retention: low
    new: { 2025: [60000, 65500] }
  Routan:
    segment: minivan
    retention: low
    new: { 2009: [24700, 38400], 2012: [27000, 43900] }
  Vanagon:
    segment: minivan
    retention: high
    new: { 1981: [10400, 14000], 1991: [14600, 22000] }
    collectible:
      - { years: 1986-1991, series: Syncro Camper, retail: 52000 }
      - { years: 1981-1991, series: Camper, retail: 23000 }
      - { years: 1986-1991, series: Syncro, retail: 28000 }
      - { years: 1981-1991, retail: 13000 }
  EuroVan:
    segment: minivan
    retention: high
    new: { 1993: [16600, 21900], 1999: [30000, 31400], 2003: [26200, 27700] }
    collectible:
      - { years: 1995-2003, series: Camper, retail: 29000 }
      - { years: 1993-2003, series: MV Weekender, retail: 20000 }
      - { years: 1993-2003, retail: 9000 }
  Rabbit Pickup:
    segment: pickup
    retention: average
    new: { 1981: [6400, 7300], 1983: [6900, 7900] }
    collectible:
      - { years: 1981-1983, retail: 8000 }
