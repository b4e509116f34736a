# Sample figures, model-labelled. They are not market data.
make: Infiniti
models:
  EX35: { segment: luxury-suv, retention: average, new: { 2008: [31300, 34900], 2012: [35800, 38100] } }
  EX37: { segment: luxury-suv, retention: average, new: { 2013: [36900, 39200] } }
  FX35: { segment: luxury-suv, retention: average, new: { 2003: [34200, 34200], 2011: [42600, 42600], 2012: [43700, 50000] } }
  FX37: { segment: luxury-suv, retention: average, new: { 2013: [44300, 51000] } }
  FX45: { segment: luxury-suv, retention: low, new: { 2003: [44200, 44200], 2008: [50100, 50100] } }
  FX50: { segment: luxury-suv, retention: low, new: { 2009: [56700, 56700], 2013: [60700, 60700] } }
  G20: { segment: luxury, retention: low, new: { 1991: [17500, 17500], 1996: [23800, 26900], 2002: [21400, 23500] } }
  G25: { segment: luxury, retention: average, new: { 2011: [31000, 33000] } }
  G35: { segment: luxury, retention: average, new: { 2003: [27100, 27100], 2008: [32300, 33500] } }
  G37: { segment: luxury, retention: average, new: { 2008: [34300, 35600], 2013: [37400, 46000] } }
  I30: { segment: luxury, retention: low, new: { 1996: [28400, 32000], 2001: [29500, 31500] } }
  I35: { segment: luxury, retention: low, new: { 2002: [28800, 28800], 2004: [30600, 30600] } }
  J30: { segment: luxury, retention: low, new: { 1993: [33000, 35500], 1997: [35800, 37800] } }
  JX35: { segment: luxury-suv, retention: low, new: { 2013: [40500, 40500] } }
  M30: { segment: luxury, retention: low, new: { 1990: [23500, 23500] } }
  M35: { segment: luxury, retention: low, new: { 2006: [39900, 42700], 2010: [45800, 46500] } }
  M35h: { segment: luxury, retention: low, new: { 2012: [53700, 53700] } }
  M37: { segment: luxury, retention: low, new: { 2011: [46300, 47000], 2013: [48700, 49500] } }
  M45: { segment: luxury, retention: low, new: { 2003: [42300, 42300], 2010: [52200, 53000] } }
  M56: { segment: luxury, retention: low, new: { 2011: [57600, 58500], 2013: [61200, 62000] } }
  Q40: { segment: luxury, retention: average, new: { 2015: [34000, 34000] } }
  Q45: { segment: luxury, retention: low, new: { 1990: [38000, 40500], 1996: [53500, 57000], 1997: [47900, 49900], 2006: [58100, 58100] } }
  Q50: { segment: luxury, retention: average, new: { 2014: [36700, 43200], 2018: [34200, 51000], 2024: [43100, 57300] } }
  Q60: { segment: sports, retention: average, new: { 2014: [40400, 52000], 2017: [39000, 51300], 2022: [41800, 58200] } }
  Q70: { segment: luxury, retention: low, new: { 2014: [49500, 60000], 2019: [50400, 63000] } }
  Q70L: { segment: luxury, retention: low, new: { 2015: [51400, 62000], 2019: [52100, 64000] } }
  QX30: { segment: luxury-suv, retention: low, new: { 2017: [30000, 38500] } }
  QX4: { segment: luxury-suv, retention: low, new: { 1997: [35600, 35600], 2003: [34800, 34800] } }
  QX50: { segment: luxury-suv, retention: low, new: { 2014: [34600, 36900], 2019: [36600, 43400], 2023: [40300, 55500], 2025: [43000, 50000] } }
  QX55: { segment: luxury-suv, retention: low, new: { 2022: [46500, 57100], 2025: [50200, 58400] } }
  QX56: { segment: luxury-suv, retention: low, new: { 2004: [47400, 47400], 2013: [60700, 60700] } }
  QX60: { segment: luxury-suv, retention: low, new: { 2014: [41600, 44600], 2020: [44400, 50000], 2022: [46900, 60400], 2026: [51200, 65000] } }
  QX65: { segment: luxury-suv, retention: low, new: { 2027: [54000, 62600] } }
  QX70: { segment: luxury-suv, retention: low, new: { 2014: [45000, 56000], 2015: [45900, 45900] } }
  QX80: { segment: luxury-suv, retention: low, new: { 2014: [61400, 61400], 2016: [63300, 85000], 2021: [69100, 78000], 2024: [74200, 85400], 2026: [83800, 108000] } }
