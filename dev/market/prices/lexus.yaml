# Sample figures, model-labelled. They are not market data.
make: Lexus
models:
  CT: { segment: luxury, retention: high, new: { 2011: [29100, 30900], 2017: [31300, 33000] } }
  ES: { segment: luxury, retention: very-high, new: { 1990: [21100, 21100], 1997: [30000, 30000], 2007: [33200, 33200], 2013: [36100, 38900], 2019: [39600, 45000], 2025: [42100, 51500], 2026: [47500, 58000] } }
  GS: { segment: luxury, retention: high, new: { 1993: [37500, 37500], 1998: [36800, 44800], 2007: [44200, 54900], 2013: [46900, 58000], 2020: [51100, 54500] } }
  GS F: { segment: sports, retention: very-high, new: { 2016: [84400, 84400], 2019: [84600, 89400] } }
  GX: { segment: luxury-suv, retention: very-high, new: { 2003: [44300, 44300], 2010: [52000, 56800], 2014: [49100, 60700], 2023: [57600, 66900], 2026: [66000, 83000] } }
  HS: { segment: luxury, retention: average, new: { 2010: [34200, 37000], 2012: [37000, 39800] } }
  IS:
    segment: luxury
    retention: very-high
    new: { 2001: [30500, 30500], 2006: [30000, 35400], 2014: [36000, 44000], 2021: [39000, 42900], 2025: [40700, 46500], 2026: [45500, 50000] }
    premium: { IS 500 F Sport Performance: 1.45, IS 500 F Sport Performance Premium: 1.55, IS 500 Launch Edition: 1.7, IS 500 Ultimate Edition: 1.7 }
  IS F:
    segment: sports
    retention: very-high
    new: { 2008: [56000, 56000], 2014: [63600, 63600] }
    collectible: [{ years: 2011-2014, retail: 40000 }, { years: 2008-2010, retail: 29000 }]
  LC: { segment: sports, retention: very-high, new: { 2018: [92000, 104000], 2026: [101000, 116000] } }
  LFA:
    segment: exotic
    retention: very-high
    new: { 2012: [375000, 445000] }
    collectible: [{ years: 2012, series: Nurburgring Package, retail: 1750000 }, { years: 2012, retail: 850000 }]
  LS:
    segment: luxury
    retention: high
    new: { 1990: [38000, 38000], 1995: [51200, 51200], 2004: [55100, 55100], 2007: [61000, 71000], 2017: [72500, 81000], 2018: [75000, 82000], 2025: [80300, 90000], 2026: [98000, 98000] }
    premium: { LS 600h L: 1.6 }
  LX:
    segment: luxury-suv
    retention: very-high
    new: { 1996: [47500, 47500], 2003: [63100, 63100], 2008: [73800, 73800], 2016: [88900, 88900], 2022: [86900, 112000], 2026: [107000, 130000] }
    collectible: [{ years: 1996-1997, retail: 21000 }, { years: 1998-2007, retail: 16000 }]
  NX: { segment: luxury-suv, retention: very-high, new: { 2015: [34500, 39700], 2021: [37500, 45000], 2022: [38000, 54000], 2026: [44200, 61000] } }
  RC: { segment: sports, retention: high, new: { 2015: [42800, 46800], 2016: [40000, 47000], 2025: [45000, 52000] } }
  RC F: { segment: sports, retention: high, new: { 2015: [62400, 62400], 2020: [64800, 90000], 2025: [71000, 92000] } }
  RX: { segment: luxury-suv, retention: very-high, new: { 1999: [32000, 32000], 2006: [36400, 43000], 2013: [39300, 46000], 2020: [44200, 55000], 2023: [47400, 61000], 2026: [50000, 69000] } }
  RZ: { segment: luxury-suv, retention: very-low, new: { 2023: [58500, 64000], 2024: [54000, 64000], 2025: [42800, 57000], 2026: [46000, 57000] } }
  SC:
    segment: luxury
    retention: high
    new: { 1992: [31100, 37500], 2000: [43400, 55900], 2002: [58500, 58500], 2009: [66800, 69000] }
    collectible: [{ years: 2002-2010, retail: 15500 }, { years: 1992-2000, retail: 10500 }]
  TX: { segment: luxury-suv, retention: very-high, new: { 2024: [53700, 74000], 2026: [55800, 78000] } }
  UX: { segment: luxury-suv, retention: high, new: { 2019: [32000, 38500], 2026: [36800, 44500] } }
