# Sample figures, model-labelled. They are not market data.
make: Audi
models:
  4000:
    segment: luxury
    retention: low
    new: { 1981: [10000, 11500], 1987: [15900, 19900] }
    collectible:
      - { years: 1984-1987, retail: 5500 }
  5000:
    segment: luxury
    retention: low
    new: { 1981: [12400, 18600], 1988: [22900, 31000] }
  Coupe:
    segment: sports
    retention: average
    new: { 1981: [12000, 12000], 1983: [12700, 12700] }
    collectible:
      - { years: 1981-1983, retail: 7000 }
  Coupe GT: { segment: sports, retention: average, new: { 1984: [14500, 14500], 1987: [17600, 17600] }, collectible: [{ years: 1984-1987, retail: 8000 }] }
  Coupe Quattro:
    segment: sports
    retention: average
    new: { 1990: [29800, 29800], 1991: [31000, 31000] }
    collectible:
      - { years: 1990-1991, retail: 9000 }
  Quattro:
    segment: sports
    retention: high
    new: { 1983: [35000, 35000] }
    collectible:
      - { years: 1983-1985, retail: 60000 }
  80:
    segment: luxury
    retention: low
    new: { 1988: [18600, 18600], 1992: [22700, 22700] }
  90:
    segment: luxury
    retention: low
    new: { 1988: [24300, 24300], 1993: [26000, 29000], 1995: [25700, 26000] }
  100:
    segment: luxury
    retention: low
    new: { 1989: [25000, 28000], 1994: [35000, 41000] }
  200:
    segment: luxury
    retention: low
    new: { 1989: [33000, 33000], 1991: [34500, 42400] }
  V8:
    segment: luxury
    retention: low
    new: { 1990: [47500, 47500], 1994: [58700, 58700] }
  Cabriolet:
    segment: luxury
    retention: low
    new: { 1994: [39000, 39000], 1998: [34600, 34600] }
  A3:
    segment: luxury
    retention: average
    new: { 2006: [24700, 34000], 2013: [27300, 32000], 2015: [30000, 41000], 2022: [34000, 42000], 2026: [40000, 46000] }
  S3:
    segment: sports
    retention: average
    new: { 2015: [41000, 47000], 2022: [45000, 51500], 2026: [52000, 58000] }
  RS 3:
    segment: sports
    retention: high
    new: { 2017: [54500, 54500], 2022: [59000, 59000], 2026: [66000, 66000] }
  A4:
    segment: luxury
    retention: average
    new: { 1996: [26500, 26500], 1997: [23000, 27400], 2005: [26000, 34000], 2010: [31500, 41000], 2017: [35000, 46000], 2025: [42000, 51000] }
  A4 allroad:
    segment: luxury
    retention: average
    new: { 2013: [39600, 48800], 2017: [44000, 51400], 2025: [47600, 56000] }
  S4:
    segment: sports
    retention: average
    new: { 1992: [44000, 44000], 2000: [38000, 38000], 2005: [46000, 46000], 2010: [46000, 52000], 2018: [51000, 56000], 2025: [55000, 63000] }
    collectible:
      - { years: 1992-1994, retail: 14000 }
  RS 4:
    segment: sports
    retention: high
    new: { 2007: [66000, 66000], 2008: [67000, 67000] }
    collectible:
      - { years: 2007-2008, retail: 32000 }
  A5:
    segment: luxury
    retention: average
    new: { 2008: [40000, 40000], 2010: [36000, 50000], 2018: [42600, 50000], 2024: [45000, 57000], 2026: [50000, 57000] }
  S5:
    segment: sports
    retention: average
    new: { 2008: [50500, 50500], 2010: [52000, 58000], 2018: [54500, 59000], 2026: [63000, 71000] }
  RS 5:
    segment: sports
    retention: average
    new: { 2013: [69000, 69000], 2018: [70000, 70000], 2025: [80000, 80000] }
  A6:
    segment: luxury
    retention: low
    new: { 1995: [30600, 30600], 2000: [34000, 49000], 2006: [41000, 54000], 2012: [41700, 57000], 2019: [54000, 67000], 2026: [64000, 72000] }
  allroad:
    segment: luxury
    retention: low
    new: { 2001: [42000, 42000], 2003: [40000, 40000], 2005: [40300, 47300] }
  A6 allroad:
    segment: luxury
    retention: average
    new: { 2020: [66000, 70400], 2026: [72000, 78000] }
  A6 e-tron:
    segment: luxury
    retention: very-low
    new: { 2025: [66000, 72000] }
  S6:
    segment: sports
    retention: low
    new: { 1995: [45000, 45000], 2002: [59000, 59000], 2007: [72000, 72000], 2013: [72000, 72000], 2025: [78000, 86000] }
    collectible:
      - { years: 1995, retail: 16000 }
  S6 e-tron:
    segment: luxury
    retention: very-low
    new: { 2025: [79000, 85000] }
  RS 6:
    segment: sports
    retention: high
    new: { 2003: [83000, 83000], 2021: [109000, 109000], 2026: [131000, 131000] }
    collectible:
      - { years: 2003, retail: 22000 }
  A7:
    segment: luxury
    retention: low
    new: { 2012: [59000, 66000], 2019: [68000, 76000], 2025: [72000, 82000] }
  S7:
    segment: sports
    retention: low
    new: { 2013: [79000, 79000], 2020: [84000, 90000], 2025: [87000, 96000] }
  RS 7:
    segment: sports
    retention: average
    new: { 2014: [105000, 105000], 2016: [109000, 129000], 2021: [114000, 114000], 2026: [133000, 133000] }
  A8:
    segment: luxury
    retention: very-low
    new: { 1997: [57000, 64500], 2005: [66600, 70000], 2013: [72000, 87000], 2019: [84000, 97000], 2026: [95000, 95000] }
    premium: { L W12: 1.75 }
  S8:
    segment: luxury
    retention: low
    new: { 2001: [72500, 72500], 2007: [92000, 92000], 2013: [110000, 110000], 2020: [130000, 130000], 2026: [130000, 130000] }
  TT:
    segment: sports
    retention: average
    new: { 2000: [30500, 30500], 2004: [33000, 40000], 2008: [35000, 41500], 2016: [43000, 43000], 2023: [52000, 52000] }
  TTS:
    segment: sports
    retention: average
    new: { 2009: [45500, 51000], 2016: [52000, 52000], 2023: [62000, 62000] }
  TT RS:
    segment: sports
    retention: high
    new: { 2012: [57000, 57000], 2018: [65000, 65000], 2022: [73000, 73000] }
  R8:
    segment: exotic
    retention: high
    new: { 2008: [109000, 109000], 2010: [114000, 146000], 2015: [116000, 175000], 2017: [163000, 190000], 2023: [159000, 210000] }
    premium: { GT: 1.65 }
    collectible:
      - { years: 2008-2015, series: V8, retail: 72000 }
      - { years: 2010-2015, retail: 105000 }
  e-tron GT:
    segment: luxury
    retention: very-low
    new: { 2022: [100000, 140000], 2025: [126000, 167000] }
  Q3:
    segment: luxury-suv
    retention: average
    new: { 2015: [32500, 36400], 2019: [34700, 43000], 2025: [39800, 43700], 2026: [43700, 43700] }
  Q5:
    segment: luxury-suv
    retention: average
    new: { 2009: [37000, 48000], 2013: [36000, 51000], 2018: [41500, 51000], 2024: [44000, 58000], 2026: [53000, 61000] }
  SQ5:
    segment: luxury-suv
    retention: average
    new: { 2014: [52000, 59400], 2019: [52400, 61000], 2026: [65000, 73000] }
  Q7:
    segment: luxury-suv
    retention: low
    new: { 2007: [40000, 60000], 2012: [46000, 63000], 2017: [49000, 64000], 2026: [62000, 80000] }
  SQ7:
    segment: luxury-suv
    retention: low
    new: { 2020: [85000, 90000], 2026: [93000, 100000] }
  Q8:
    segment: luxury-suv
    retention: average
    new: { 2019: [67400, 76600], 2026: [75600, 86000] }
  SQ8:
    segment: luxury-suv
    retention: average
    new: { 2020: [89000, 94500], 2026: [99000, 106000] }
  RS Q8:
    segment: luxury-suv
    retention: average
    new: { 2020: [113000, 113000], 2026: [138000, 138000] }
  e-tron:
    segment: luxury-suv
    retention: very-low
    new: { 2019: [75000, 82000], 2022: [66000, 93000] }
  Q4 e-tron:
    segment: luxury-suv
    retention: very-low
    new: { 2022: [50000, 58000], 2026: [51000, 63000] }
  Q6 e-tron:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [64000, 71000] }
  SQ6 e-tron:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [73000, 79000] }
  Q8 e-tron:
    segment: luxury-suv
    retention: very-low
    new: { 2024: [74400, 85000] }
  SQ8 e-tron:
    segment: luxury-suv
    retention: very-low
    new: { 2024: [90000, 96000] }
