# Sample figures, model-labelled. They are not market data.
make: BMW
models:
  1 Series:
    segment: luxury
    retention: average
    new: { 2008: [28600, 35000], 2013: [31200, 43300] }
  1 Series M:
    segment: sports
    retention: very-high
    new: { 2011: [46000, 46000] }
    collectible:
      - { years: 2011, retail: 58000 }
  2 Series:
    segment: luxury
    retention: average
    new: { 2014: [32000, 43000], 2020: [35300, 46000], 2026: [39600, 53000] }
  3 Series:
    segment: luxury
    retention: average
    new: { 1981: [13000, 15000], 1988: [24000, 29000], 1995: [21000, 32000], 2001: [27000, 35000], 2012: [35000, 50000], 2026: [47500, 62000] }
    collectible:
      - { years: 1987-1991, series: 325is, retail: 15000 }
      - { years: 1988-1991, series: 325iX, retail: 14000 }
      - { years: 1981-1991, retail: 8500 }
  4 Series:
    segment: luxury
    retention: average
    new: { 2014: [40500, 46000], 2021: [45600, 58500], 2026: [52000, 67000] }
  5 Series:
    segment: luxury
    retention: low
    new: { 1981: [22500, 22500], 1988: [32000, 38000], 1997: [39000, 50000], 2008: [44000, 59000], 2018: [53000, 73000], 2026: [60000, 75000] }
    collectible:
      - { years: 1987-1988, series: 535is, retail: 16000 }
      - { years: 1981-1988, retail: 7500 }
  6 Series:
    segment: luxury
    retention: low
    new: { 1981: [35000, 35000], 1989: [47000, 47000], 2004: [69000, 69000], 2010: [78000, 78000], 2012: [74000, 83000], 2019: [71000, 94000] }
    premium: { Alpina B6 Gran Coupe: 1.55 }
    collectible:
      - { years: 1981-1989, retail: 16000 }
  7 Series:
    segment: luxury
    retention: very-low
    new: { 1981: [32000, 32000], 1988: [54000, 69000], 1998: [62000, 93000], 2005: [70000, 117000], 2017: [82000, 154000], 2026: [99000, 125000] }
  8 Series:
    segment: luxury
    retention: low
    new: { 1991: [74000, 74000], 1994: [68000, 85000], 1997: [76000, 95000], 2019: [112000, 112000], 2020: [85000, 112000], 2026: [92000, 112000] }
    premium: { Alpina B8 Gran Coupe: 1.65 }
    collectible:
      - { years: 1994-1995, series: 850CSi, retail: 105000 }
      - { years: 1991-1997, retail: 23000 }
  M2:
    segment: sports
    retention: very-high
    new: { 2016: [52000, 52000], 2020: [59000, 59000], 2026: [68000, 68000] }
    premium: { CS: 1.43 }
  M3:
    segment: sports
    retention: high
    new: { 1988: [34000, 34000], 1995: [36000, 36000], 2001: [46000, 46000], 2008: [55000, 55000], 2015: [62000, 62000], 2026: [78000, 83000] }
    premium: { CS: 1.5 }
    collectible:
      - { years: 1988-1991, retail: 68000 }
      - { years: 1995, series: Lightweight, retail: 95000 }
      - { years: 1995-1999, retail: 19000 }
      - { years: 2001-2006, retail: 27000 }
      - { years: 2008-2013, retail: 30000 }
  M4:
    segment: sports
    retention: high
    new: { 2015: [64000, 64000], 2021: [72000, 75000], 2026: [81000, 85000] }
    premium: { CS: 1.5, GTS: 2.0, CSL: 1.9 }
  M5:
    segment: sports
    retention: average
    new: { 1988: [46000, 46000], 2000: [69000, 69000], 2006: [81000, 81000], 2013: [90000, 90000], 2019: [103000, 110000], 2026: [122000, 122000] }
    premium: { CS: 1.4 }
    collectible:
      - { years: 1988, retail: 52000 }
      - { years: 1991-1993, retail: 34000 }
      - { years: 2000-2003, retail: 36000 }
  M6:
    segment: sports
    retention: low
    new: { 1987: [56000, 56000], 2006: [96000, 96000], 2013: [108000, 113000], 2019: [120000, 120000] }
    collectible:
      - { years: 1987-1988, retail: 52000 }
  M8:
    segment: sports
    retention: low
    new: { 2020: [130000, 146000], 2022: [130000, 131000], 2025: [140000, 141000] }
  Z3:
    segment: sports
    retention: average
    new: { 1996: [29000, 29000], 1998: [29400, 42000], 2002: [31300, 46000] }
    collectible:
      - { years: 1999-2002, series: M Coupe, retail: 40000 }
      - { years: 1998-2002, series: M Roadster, retail: 21000 }
      - { years: 1996-2002, retail: 9000 }
  Z4:
    segment: sports
    retention: average
    new: { 2003: [33000, 40000], 2008: [36000, 43000], 2009: [46000, 52000], 2016: [50000, 66000], 2020: [50000, 64000], 2026: [56000, 68000] }
  Z4 M:
    segment: sports
    retention: high
    new: { 2006: [50000, 50000], 2008: [51000, 51000] }
    collectible:
      - { years: 2006-2008, retail: 28000 }
  Z8:
    segment: exotic
    retention: very-high
    new: { 2000: [128000, 128000], 2003: [131000, 137000] }
    collectible:
      - { years: 2003, series: Alpina, retail: 255000 }
      - { years: 2000-2003, retail: 205000 }
  i3:
    segment: luxury
    retention: very-low
    new: { 2014: [41400, 45200], 2021: [44500, 51500] }
  i4:
    segment: luxury
    retention: very-low
    new: { 2022: [55400, 66000], 2026: [58000, 71000] }
  i5:
    segment: luxury
    retention: very-low
    new: { 2024: [67000, 84000], 2026: [67000, 84000] }
  i7:
    segment: luxury
    retention: very-low
    new: { 2023: [119000, 119000], 2024: [106000, 169000] }
  i8:
    segment: sports
    retention: low
    new: { 2014: [136000, 136000], 2020: [148000, 148000] }
  X1:
    segment: luxury-suv
    retention: low
    new: { 2013: [31000, 38500], 2016: [35000, 35000], 2023: [39000, 39000], 2024: [40500, 50000], 2026: [43000, 52000] }
  X2:
    segment: luxury-suv
    retention: low
    new: { 2018: [36400, 38400], 2019: [36400, 46500], 2026: [44000, 53000] }
  X3:
    segment: luxury-suv
    retention: average
    new: { 2004: [30000, 36000], 2010: [39000, 39000], 2011: [37000, 41000], 2018: [42500, 54500], 2026: [51000, 66000] }
  X3 M:
    segment: luxury-suv
    retention: average
    new: { 2020: [70000, 77000], 2024: [75500, 82500] }
  X4:
    segment: luxury-suv
    retention: average
    new: { 2015: [45000, 48000], 2019: [50500, 60500], 2025: [55000, 67000] }
  X4 M:
    segment: luxury-suv
    retention: average
    new: { 2020: [73400, 80400], 2025: [80000, 87000] }
  X5:
    segment: luxury-suv
    retention: average
    new: { 2000: [49000, 49000], 2002: [39000, 66000], 2007: [46000, 55000], 2014: [53000, 68000], 2020: [59000, 82000], 2026: [68000, 94000] }
  X5 M:
    segment: luxury-suv
    retention: low
    new: { 2010: [85500, 85500], 2018: [101000, 101000], 2020: [105000, 114000], 2024: [122000, 122000], 2026: [131000, 131000] }
  X6:
    segment: luxury-suv
    retention: average
    new: { 2008: [52500, 63000], 2015: [60000, 73000], 2020: [64000, 86000], 2026: [77000, 98000] }
    premium: { ActiveHybrid: 1.55 }
  X6 M:
    segment: luxury-suv
    retention: low
    new: { 2010: [89000, 89000], 2019: [106000, 106000], 2020: [109000, 118000], 2024: [127000, 127000], 2026: [136000, 136000] }
  X7:
    segment: luxury-suv
    retention: average
    new: { 2019: [74000, 93000], 2023: [78000, 103000], 2026: [87000, 115000] }
    premium: { Alpina XB7: 1.85 }
  XM:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [159000, 159000], 2024: [159000, 185000], 2025: [160000, 185000], 2026: [160000, 160000] }
  iX:
    segment: luxury-suv
    retention: very-low
    new: { 2022: [83000, 83000], 2023: [84000, 109000], 2026: [75000, 112000] }
  iX3:
    segment: luxury-suv
    retention: low
    new: { 2027: [61000, 61000] }
  ActiveE: { segment: luxury, retention: very-low, new: { 2011: [45000, 45000] } }
