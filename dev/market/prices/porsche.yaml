# Sample figures, model-labelled. They are not market data.
make: Porsche
models:
  911:
    segment: sports
    retention: very-high
    new: { 1981: [28000, 28000], 1989: [51000, 70000], 1995: [60000, 68000], 2005: [69000, 90000], 2012: [82000, 110000], 2017: [89000, 130000], 2022: [101000, 150000], 2026: [132000, 190000] }
    premium: { Turbo: 1.75, Turbo S: 2.1, GT3: 1.7, GT3 Touring: 1.75, GT3 RS: 2.25, GT2: 2.6, GT2 RS: 3.3, Dakar: 2.3, Sport Classic: 3.4, S/T: 4.5, Turbo S Exclusive Series: 2.85, Turbo 50 Years: 2.2, Spirit 70: 1.85 }
    collectible:
      - { years: 1989, series: Speedster, retail: 200000 }
      - { years: 1994, series: Speedster, retail: 180000 }
      - { years: 2011, series: Speedster, retail: 310000 }
      - { years: 2019, series: Speedster, retail: 390000 }
      - { years: 2016, series: R, retail: 480000 }
      - { years: 2011, series: GT3 RS 4.0, retail: 750000 }
      - { years: 2011, series: GT2 RS, retail: 650000 }
      - { years: 2002-2009, series: GT2, retail: 220000 }
      - { years: 2007-2011, series: GT3 RS, retail: 250000 }
      - { years: 2004-2019, series: GT3, retail: 145000 }
      - { years: 2018-2019, series: GT2 RS, retail: 450000 }
      - { years: 2016-2019, series: GT3 RS, retail: 205000 }
      - { years: 2023-2027, series: GT3 RS, retail: 370000 }
      - { years: 2022-2027, series: GT3, retail: 220000 }
      - { years: 2018-2027, series: GT3 Touring, retail: 235000 }
      - { years: 1993-1994, series: RS America, retail: 150000 }
      - { years: 1997, series: Turbo S, retail: 520000 }
      - { years: 1991-1997, series: Turbo, retail: 210000 }
      - { years: 1986-1989, series: Turbo, retail: 140000 }
      - { years: 1996-1998, series: Carrera 4S, retail: 135000 }
      - { years: 1997-1998, series: Carrera S, retail: 145000 }
      - { years: 2001-2005, series: Turbo, retail: 65000 }
      - { years: 2005, series: Turbo S, retail: 82000 }
      - { years: 2007-2013, series: Turbo, retail: 95000 }
      - { years: 1981-1983, retail: 50000 }
      - { years: 1984-1989, retail: 62000 }
      - { years: 1990-1998, retail: 75000 }
      - { years: 2002-2005, series: Carrera 4S, retail: 44000 }
      - { years: 1999-2004, retail: 29000 }
      - { years: 2005-2008, retail: 44000 }
      - { years: 2009-2012, retail: 56000 }
  924:
    segment: sports
    retention: average
    new: { 1981: [16800, 21500], 1988: [25000, 25000] }
    collectible:
      - { years: 1981-1988, retail: 8000 }
  928:
    segment: sports
    retention: average
    new: { 1981: [39000, 39000], 1987: [59000, 59000], 1995: [82000, 82000] }
    collectible:
      - { years: 1993-1995, retail: 85000 }
      - { years: 1987-1991, retail: 36000 }
      - { years: 1981-1986, retail: 21000 }
  944:
    segment: sports
    retention: average
    new: { 1983: [19000, 19000], 1986: [23000, 29500], 1989: [33000, 45000], 1991: [43000, 43000] }
    collectible:
      - { years: 1988, series: Turbo S, retail: 38000 }
      - { years: 1986-1989, series: Turbo, retail: 25000 }
      - { years: 1989-1991, series: S2, retail: 21000 }
      - { years: 1983-1989, retail: 12000 }
  968:
    segment: sports
    retention: average
    new: { 1992: [40000, 40000] }
    collectible:
      - { years: 1992-1995, retail: 26000 }
  Boxster:
    segment: sports
    retention: high
    new: { 1997: [40000, 40000], 2000: [41400, 50000], 2009: [46600, 56700], 2016: [52000, 75000] }
    premium: { Spyder: 1.55 }
    collectible:
      - { years: 2011-2012, series: Spyder, retail: 68000 }
      - { years: 2016, series: Spyder, retail: 95000 }
      - { years: 2000-2004, series: S, retail: 17000 }
      - { years: 1997-2004, retail: 12500 }
  Cayman:
    segment: sports
    retention: high
    new: { 2006: [59000, 59000], 2007: [49400, 59000], 2012: [52000, 67000], 2016: [52600, 75000] }
    premium: { GT4: 1.65 }
    collectible:
      - { years: 2016, series: GT4, retail: 98000 }
      - { years: 2012, series: R, retail: 70000 }
  718 Boxster:
    segment: sports
    retention: very-high
    new: { 2017: [56000, 68400], 2021: [62000, 89000], 2025: [75000, 102000] }
    premium: { Spyder: 1.6, Spyder RS: 2.3 }
  718 Cayman:
    segment: sports
    retention: very-high
    new: { 2017: [54000, 66300], 2021: [60000, 87000], 2025: [73000, 100000] }
    premium: { GT4: 1.7, GT4 RS: 2.45 }
  Carrera GT:
    segment: exotic
    retention: very-high
    new: { 2004: [440000, 440000] }
    collectible:
      - { years: 2004-2005, retail: 1600000 }
  918 Spyder:
    segment: exotic
    retention: very-high
    new: { 2015: [845000, 929000] }
    collectible:
      - { years: 2015, series: Weissach, retail: 2900000 }
      - { years: 2015, retail: 2200000 }
  Panamera:
    segment: luxury
    retention: average
    new: { 2010: [90000, 94000], 2011: [74000, 95000], 2014: [78000, 125000], 2018: [85000, 125000], 2026: [110000, 165000] }
    premium: { Turbo: 1.75, Turbo Executive: 1.95, Turbo S: 2.2, Turbo S Executive: 2.35, Turbo E-Hybrid: 1.85, Turbo S E-Hybrid: 2.15, Turbo S E-Hybrid Executive: 2.28 }
  Taycan:
    segment: luxury
    retention: very-low
    new: { 2020: [104000, 185000], 2021: [80000, 185000], 2025: [99000, 231000] }
  Cayenne:
    segment: luxury-suv
    retention: average
    new: { 2003: [56000, 56000], 2004: [43000, 56000], 2008: [43400, 69000], 2013: [49000, 82000], 2021: [67500, 107000], 2026: [89000, 132000] }
    premium: { Turbo: 1.95, Turbo S: 2.6, Turbo S E-Hybrid: 2.4, Turbo E-Hybrid: 1.85, Turbo GT: 2.45 }
  Macan:
    segment: luxury-suv
    retention: high
    new: { 2015: [50000, 72000], 2017: [47500, 76000], 2022: [55000, 80000], 2026: [65000, 96000] }
  Macan Electric:
    segment: luxury-suv
    retention: low
    new: { 2024: [79000, 105000], 2026: [80000, 113000] }
