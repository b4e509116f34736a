# Sample figures, model-labelled. They are not market data.
make: Nissan
models:
  200SX: { segment: sports, retention: average, new: { 1984: [8700, 11900], 1988: [12300, 15400], 1995: [11000, 15300], 1998: [13100, 16700] } }
  240SX:
    segment: sports
    retention: high
    new: { 1989: [13000, 13200], 1995: [17500, 21200], 1998: [18400, 24400] }
    collectible: [{ years: 1995-1998, retail: 15000 }, { years: 1989-1994, retail: 11000 }]
  300ZX:
    segment: sports
    retention: high
    new: { 1984: [15800, 19700], 1989: [22300, 24700], 1990: [27300, 33000], 1996: [37400, 44000] }
    collectible: [{ years: 1990-1996, series: Turbo, retail: 29000 }, { years: 1990-1996, retail: 13000 }, { years: 1984-1989, retail: 10000 }]
  350Z: { segment: sports, retention: high, new: { 2003: [26300, 34100], 2008: [28100, 38000], 2009: [31000, 37000] } }
  370Z: { segment: sports, retention: high, new: { 2009: [29900, 39100], 2020: [30100, 45800] } }
  Altima: { segment: mainstream, retention: average, new: { 1993: [13000, 18300], 2002: [16300, 22300], 2007: [18000, 27000], 2013: [21500, 29000], 2019: [23800, 33000], 2026: [27600, 31500] } }
  Ariya: { segment: suv, retention: very-low, new: { 2023: [43200, 57000], 2025: [39800, 52000] } }
  Armada: { segment: suv, retention: low, new: { 2004: [33300, 37800], 2010: [37200, 49400], 2017: [44400, 58000], 2024: [56000, 68500], 2026: [58800, 80000] } }
  Axxess: { segment: minivan, retention: low, new: { 1990: [13900, 16000] } }
  Cube: { segment: economy, retention: average, new: { 2009: [14000, 18500], 2014: [16900, 19100] } }
  Frontier: { segment: pickup, retention: high, new: { 1998: [11500, 16000], 2005: [15500, 21500], 2012: [17800, 26000], 2019: [19000, 28500], 2020: [26800, 33500], 2026: [32200, 39000] } }
  GT-R:
    segment: sports
    retention: very-high
    new: { 2009: [76800, 79100], 2014: [99600, 115700], 2020: [113500, 145000], 2024: [121000, 141000] }
    premium: { NISMO: 1.8 }
    collectible: [{ years: 2015-2024, series: NISMO, retail: 230000 }, { years: 2021-2024, series: T-spec, retail: 205000 }, { years: 2020-2024, retail: 135000 }, { years: 2017-2019, retail: 105000 }, { years: 2012-2016, retail: 78000 }, { years: 2009-2011, retail: 63000 }]
  Juke: { segment: suv, retention: low, new: { 2011: [19000, 22600], 2017: [20300, 28000] } }
  Kicks: { segment: suv, retention: average, new: { 2018: [18000, 20300], 2026: [22400, 27000] } }
  Kicks Play: { segment: suv, retention: average, new: { 2025: [21500, 21500] } }
  Leaf: { segment: economy, retention: very-low, new: { 2011: [32800, 33700], 2013: [28800, 34800], 2019: [30000, 42500], 2023: [27800, 35800], 2026: [30000, 39000] } }
  Maxima: { segment: mainstream, retention: average, new: { 1984: [11400, 11400], 1995: [20000, 24800], 2004: [27000, 29000], 2014: [31000, 34000], 2016: [32400, 39900], 2023: [38100, 44300] } }
  Murano: { segment: suv, retention: average, new: { 2003: [28200, 29000], 2009: [26900, 34500], 2015: [29600, 39000], 2023: [34700, 45000], 2026: [41700, 49800] } }
  NV1500: { segment: van, retention: high, new: { 2012: [24600, 26200], 2021: [30600, 31600] } }
  NV200: { segment: van, retention: average, new: { 2013: [20000, 21000], 2021: [23600, 24600] } }
  NV2500 HD: { segment: van, retention: high, new: { 2012: [25600, 27200], 2021: [31700, 35500] } }
  NV3500 HD: { segment: van, retention: high, new: { 2012: [28200, 34000], 2021: [34200, 39000] } }
  NX: { segment: economy, retention: average, new: { 1991: [11100, 13000] } }
  Pathfinder: { segment: suv, retention: average, new: { 1987: [12300, 15400], 1996: [22400, 30000], 2005: [24700, 32600], 2013: [28300, 39200], 2022: [33400, 46200], 2026: [37500, 49400] } }
  Pickup: { segment: pickup, retention: high, new: { 1984: [5600, 8300], 1990: [8200, 12500], 1997: [11000, 16500] } }
  Pulsar NX: { segment: economy, retention: low, new: { 1984: [7700, 7700], 1988: [11700, 13000] } }
  Quest: { segment: minivan, retention: low, new: { 1993: [17100, 21500], 2004: [24200, 32200], 2011: [27800, 41400], 2017: [26600, 43200] } }
  Rogue: { segment: suv, retention: average, new: { 2008: [19300, 20700], 2014: [22500, 28100], 2021: [25700, 35400], 2026: [29100, 38000] } }
  Rogue Select: { segment: suv, retention: average, new: { 2014: [20000, 20000] } }
  Rogue Sport: { segment: suv, retention: average, new: { 2017: [21400, 26100], 2022: [24300, 29000] } }
  Sentra: { segment: economy, retention: average, new: { 1984: [5200, 7500], 1995: [10300, 14500], 2007: [14800, 19500], 2016: [16800, 22200], 2020: [19100, 21400], 2026: [22400, 28000] } }
  Stanza: { segment: mainstream, retention: low, new: { 1984: [8300, 9600], 1992: [12800, 17100] } }
  Titan: { segment: pickup, retention: average, new: { 2004: [22400, 28800], 2015: [29400, 38000], 2017: [29800, 47000], 2023: [39700, 57000], 2024: [45800, 59000] } }
  Titan XD: { segment: heavy-pickup, retention: low, new: { 2016: [35300, 51000], 2019: [32900, 52000], 2020: [44600, 61600], 2024: [51900, 65800] } }
  Van: { segment: minivan, retention: low, new: { 1987: [12600, 14900] } }
  Versa: { segment: economy, retention: average, new: { 2007: [12500, 14500], 2012: [11000, 16500], 2019: [12400, 15900], 2025: [17200, 21200] } }
  Versa Note: { segment: economy, retention: average, new: { 2014: [14000, 16500], 2019: [15700, 18400] } }
  Xterra: { segment: off-road, retention: average, new: { 2000: [17300, 22000], 2005: [20800, 25300], 2015: [23700, 29000] } }
  Z:
    segment: sports
    retention: average
    new: { 2023: [40000, 53000], 2026: [43000, 56000] }
    premium: { NISMO: 1.53 }
  Altra EV: { segment: economy, retention: very-low, new: { 1998: [51000, 51000] } }
  Hypermini: { segment: economy, retention: very-low, new: { 2001: [30000, 30000] } }
