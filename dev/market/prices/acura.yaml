# Sample figures, model-labelled. They are not market data.
make: Acura
models:
  ADX: { segment: luxury-suv, retention: average, new: { 2025: [35000, 42000] } }
  CL: { segment: luxury, retention: average, new: { 1997: [22100, 26500], 2003: [28200, 30600] } }
  ILX: { segment: luxury, retention: high, new: { 2013: [25900, 31400], 2018: [28100, 35100], 2022: [27300, 33500] } }
  Integra:
    segment: sports
    retention: high
    new: { 1986: [9300, 10600], 1994: [14700, 19700], 2001: [19300, 24500], 2023: [30800, 35800], 2026: [33400, 39200] }
    premium: { Type S: 1.6 }
    collectible: [{ years: 1997-2001, series: Type R, retail: 55000 }, { years: 1992-2001, series: GS-R, retail: 14000 }, { years: 1986-2001, retail: 5500 }]
  Legend:
    segment: luxury
    retention: average
    new: { 1986: [19900, 19900], 1988: [21500, 28000], 1995: [35500, 42000] }
    collectible: [{ years: 1986-1995, retail: 6500 }]
  MDX: { segment: luxury-suv, retention: high, new: { 2001: [34400, 37000], 2007: [40000, 45600], 2014: [42300, 54500], 2022: [46900, 65000], 2026: [51800, 71000] } }
  NSX:
    segment: exotic
    retention: high
    new: { 1991: [60000, 60000], 1997: [84000, 88000], 2005: [89000, 89000], 2017: [156000, 156000], 2022: [169500, 169500] }
    collectible: [{ years: 1999, series: Zanardi Edition, retail: 220000 }, { years: 2002-2005, retail: 125000 }, { years: 1997-2001, retail: 105000 }, { years: 1991-1996, retail: 78000 }, { years: 2022, retail: 215000 }, { years: 2017-2021, retail: 130000 }]
  RDX: { segment: luxury-suv, retention: high, new: { 2007: [33000, 36500], 2016: [35300, 42000], 2022: [39300, 50000], 2026: [45100, 54800] } }
  RL: { segment: luxury, retention: low, new: { 1996: [41000, 44000], 2005: [48900, 48900], 2012: [48200, 56500] } }
  RLX: { segment: luxury, retention: low, new: { 2014: [48500, 60500], 2020: [54900, 59000] } }
  RSX: { segment: sports, retention: high, new: { 2002: [20000, 23200], 2006: [20300, 23800] } }
  SLX: { segment: luxury-suv, retention: low, new: { 1996: [33900, 38000], 1999: [36300, 36300] } }
  TL: { segment: luxury, retention: high, new: { 1995: [27900, 29400], 2002: [28900, 31200], 2009: [35000, 40500], 2014: [36000, 43000] } }
  TLX: { segment: luxury, retention: high, new: { 2015: [31000, 40000], 2021: [37500, 50000], 2025: [45400, 55000] } }
  TSX: { segment: luxury, retention: high, new: { 2004: [26500, 26500], 2009: [29000, 32100], 2014: [30600, 33700] } }
  Vigor: { segment: luxury, retention: low, new: { 1992: [23300, 25300] } }
  ZDX:
    segment: luxury-suv
    retention: very-low
    new: { 2010: [45500, 56000], 2013: [50900, 50900], 2024: [64500, 73500] }
    collectible: [{ years: 2010-2013, retail: 13000 }]
