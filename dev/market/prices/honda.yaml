# Sample figures, model-labelled. They are not market data.
make: Honda
models:
  Accord: { segment: mainstream, retention: high, new: { 1981: [7000, 9900], 1990: [12100, 16600], 2003: [15800, 23200], 2013: [21700, 30500], 2020: [24000, 33500], 2026: [28400, 38000] } }
  Accord Crosstour: { segment: suv, retention: average, new: { 2010: [29700, 32600] } }
  Civic:
    segment: economy
    retention: high
    new: { 1981: [4600, 6500], 1992: [8100, 13600], 2001: [12800, 17500], 2012: [15800, 23000], 2019: [19500, 27500], 2026: [24600, 31500] }
    premium: { Type R: 1.8, Type R Limited Edition: 2.2, Mugen Si: 1.9 }
    collectible: [{ years: 1999-2000, series: Si, retail: 15000 }, { years: 1986-1995, series: Si, retail: 9500 }]
  Civic del Sol: { segment: sports, retention: high, new: { 1993: [13200, 16000], 1997: [15100, 19600] }, collectible: [{ years: 1993-1997, retail: 6500 }] }
  Clarity: { segment: mainstream, retention: low, new: { 2017: [33400, 36600] } }
  CR-V: { segment: suv, retention: high, new: { 1997: [18400, 20300], 2007: [20600, 24800], 2015: [23300, 31500], 2022: [26400, 34000], 2026: [30900, 40000] } }
  CR-Z: { segment: economy, retention: average, new: { 2011: [19200, 20800], 2016: [20300, 24400] } }
  Crosstour: { segment: suv, retention: average, new: { 2012: [27700, 30800], 2015: [27500, 31200] } }
  CRX: { segment: sports, retention: high, new: { 1984: [6200, 7500], 1991: [9100, 11100] }, collectible: [{ years: 1985-1991, series: Si, retail: 14000 }, { years: 1984-1991, retail: 8000 }] }
  Element: { segment: suv, retention: very-high, new: { 2003: [16100, 18500], 2011: [20800, 23000] } }
  Fit: { segment: economy, retention: very-high, new: { 2007: [13900, 15200], 2015: [15500, 19800], 2020: [16200, 20600] } }
  HR-V: { segment: suv, retention: high, new: { 2016: [19100, 24600], 2022: [21900, 26800], 2026: [26200, 30100] } }
  Insight: { segment: economy, retention: average, new: { 2000: [18900, 18900], 2011: [18200, 21500], 2022: [25200, 29200] } }
  Odyssey: { segment: minivan, retention: high, new: { 1995: [23000, 25000], 2005: [25000, 34500], 2014: [28800, 44500], 2022: [32100, 47800], 2023: [37500, 49600], 2026: [42500, 51500] } }
  Passport: { segment: suv, retention: average, new: { 1994: [15700, 23000], 2002: [23300, 28500], 2019: [32000, 42000], 2023: [41100, 46600], 2026: [44800, 53700] } }
  Pilot: { segment: suv, retention: high, new: { 2003: [26900, 30500], 2009: [27600, 36800], 2016: [30000, 44600], 2022: [37600, 49500], 2026: [42200, 53500] } }
  Prelude: { segment: sports, retention: high, new: { 1981: [7500, 7500], 1988: [13500, 18000], 2001: [23600, 26100], 2026: [42000, 42000] }, collectible: [{ years: 1997-2001, retail: 10000 }, { years: 1981-1996, retail: 7500 }] }
  Prologue: { segment: suv, retention: very-low, new: { 2024: [47400, 56000] } }
  Ridgeline: { segment: pickup, retention: average, new: { 2006: [27700, 31500], 2014: [29600, 37500], 2017: [29500, 41000], 2021: [36500, 43900], 2026: [40600, 47200] } }
  S2000: { segment: sports, retention: very-high, new: { 2000: [32000, 32000], 2009: [35000, 38000] }, collectible: [{ years: 2008-2009, series: CR, retail: 72000 }, { years: 2004-2009, retail: 31000 }, { years: 2000-2003, retail: 25000 }] }
  EV Plus: { segment: economy, retention: very-low, new: { 1997: [53900, 53900] } }
  FCX Clarity: { segment: mainstream, retention: very-low, new: { 2008: [50000, 50000] } }
