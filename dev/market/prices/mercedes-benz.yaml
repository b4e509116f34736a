# Sample figures, model-labelled. They are not market data.
make: Mercedes-Benz
models:
  190:
    segment: luxury
    retention: average
    new: { 1984: [23000, 24000], 1993: [29000, 35000] }
    premium: { 190E 2.3-16: 1.45 }
    collectible:
      - { years: 1986-1987, series: 190E 2.3-16, retail: 30000 }
      - { years: 1984-1993, retail: 6000 }
  240:
    segment: luxury
    retention: average
    new: { 1981: [20000, 20000], 1983: [22500, 22500] }
    collectible:
      - { years: 1981-1983, retail: 8000 }
  260:
    segment: luxury
    retention: average
    new: { 1987: [34000, 34000], 1989: [39000, 39000] }
    collectible:
      - { years: 1987-1989, retail: 5000 }
  280:
    segment: luxury
    retention: average
    new: { 1981: [28000, 31000] }
    collectible:
      - { years: 1981, retail: 9000 }
  300:
    segment: luxury
    retention: average
    new: { 1981: [26000, 35000], 1986: [34000, 44000], 1990: [40000, 55000], 1993: [43000, 70000] }
    premium: { 300SL: 1.9 }
    collectible:
      - { years: 1981-1987, series: 300TD, retail: 16000 }
      - { years: 1990-1993, series: 300SL, retail: 12000 }
      - { years: 1981-1985, retail: 10000 }
      - { years: 1986-1993, retail: 7500 }
  350:
    segment: luxury
    retention: average
    new: { 1990: [57000, 57000], 1991: [54000, 58000] }
    collectible:
      - { years: 1990-1991, retail: 9000 }
  380:
    segment: luxury
    retention: average
    new: { 1981: [39000, 46000], 1985: [43000, 44000] }
    collectible:
      - { years: 1981-1985, series: 380SL, retail: 12000 }
      - { years: 1981-1985, retail: 8000 }
  400:
    segment: luxury
    retention: average
    new: { 1992: [55000, 78000], 1993: [56000, 79000] }
    collectible:
      - { years: 1992-1993, retail: 7000 }
  420:
    segment: luxury
    retention: average
    new: { 1986: [47000, 47000], 1991: [64000, 64000] }
    collectible:
      - { years: 1986-1991, retail: 9000 }
  500:
    segment: luxury
    retention: average
    new: { 1984: [51000, 57000], 1990: [84000, 84000], 1993: [80000, 99000] }
    collectible:
      - { years: 1992-1993, series: 500E, retail: 50000 }
      - { years: 1990-1993, series: 500SL, retail: 14000 }
      - { years: 1984-1993, retail: 11000 }
  560:
    segment: luxury
    retention: high
    new: { 1986: [51000, 62000], 1991: [75000, 83000] }
    collectible:
      - { years: 1986-1989, series: 560SL, retail: 26000 }
      - { years: 1986-1991, series: 560SEC, retail: 29000 }
      - { years: 1986-1991, retail: 14000 }
  600:
    segment: luxury
    retention: low
    new: { 1992: [128000, 128000], 1993: [120000, 132000] }
    collectible:
      - { years: 1993, series: 600SL, retail: 24000 }
      - { years: 1992-1993, retail: 16000 }
  A-Class:
    segment: luxury
    retention: average
    new: { 2019: [32500, 32500], 2020: [32800, 45000], 2021: [33700, 46000], 2022: [34000, 34000] }
  B-Class:
    segment: luxury
    retention: very-low
    new: { 2014: [41500, 41500], 2017: [40000, 40000] }
  C-Class:
    segment: luxury
    retention: average
    new: { 1994: [30000, 35000], 2001: [30000, 37000], 2008: [31000, 36500], 2015: [38400, 48600], 2021: [41600, 41600], 2026: [49700, 49700] }
    premium: { C36 AMG: 1.6, C43 AMG: 1.7, C32 AMG: 1.8, C55 AMG: 1.9, C63 AMG: 1.75, C63 AMG Edition 507: 2.0, C63 AMG Black Series: 3.1, AMG C43: 1.33, AMG C63: 1.65, AMG C63 S: 1.85, AMG C63 S E Performance: 1.75 }
    collectible:
      - { years: 2012-2013, series: C63 AMG Black Series, retail: 135000 }
      - { years: 2014-2015, series: C63 AMG Edition 507, retail: 52000 }
      - { years: 2008-2015, series: C63 AMG, retail: 29000 }
  CLA:
    segment: luxury
    retention: average
    new: { 2014: [30000, 47500], 2020: [36700, 55000], 2025: [44000, 66000] }
  CLE:
    segment: luxury
    retention: average
    new: { 2024: [56500, 74000], 2026: [60000, 76000] }
  CLK:
    segment: luxury
    retention: low
    new: { 1998: [40000, 40000], 1999: [41000, 48000], 2009: [48000, 57000] }
    premium: { CLK55 AMG: 1.6, CLK63 AMG: 1.8, CLK63 AMG Black Series: 2.9 }
    collectible:
      - { years: 2008, series: CLK63 AMG Black Series, retail: 115000 }
  E-Class:
    segment: luxury
    retention: low
    new: { 1994: [42500, 51000], 2003: [47000, 55000], 2010: [48000, 56000], 2017: [52000, 66000], 2021: [54000, 63000], 2026: [64000, 77000] }
    premium: { E500: 1.25, E55 AMG: 1.6, E63 AMG: 1.75, E63 AMG S: 1.9, AMG E43: 1.38, AMG E53: 1.38, AMG E63 S: 1.98 }
    collectible:
      - { years: 1994, series: E500, retail: 55000 }
  CLS:
    segment: luxury
    retention: low
    new: { 2006: [65000, 87000], 2012: [71000, 95000], 2016: [67000, 108000], 2019: [69000, 80000], 2023: [76500, 76500] }
  CL-Class:
    segment: luxury
    retention: very-low
    new: { 1998: [92000, 135000], 2002: [90000, 117000], 2008: [104000, 148000], 2014: [117000, 163000] }
    premium: { CL65 AMG: 1.85 }
  S-Class:
    segment: luxury
    retention: low
    new: { 1994: [71000, 130000], 2001: [71000, 114000], 2008: [87000, 145000], 2015: [94000, 167000], 2021: [110000, 185000], 2026: [120000, 207000] }
    premium: { S65 AMG: 2.3, AMG S65: 2.4, Maybach S600: 2.0, Maybach S650: 2.2, Maybach S680: 2.05 }
  SL-Class:
    segment: sports
    retention: low
    new: { 1994: [85000, 120000], 2003: [86000, 113000], 2009: [98000, 137000], 2017: [87000, 151000], 2020: [91000, 115000], 2022: [137000, 178000], 2026: [113000, 208000] }
    premium: { SL65 AMG: 2.0, AMG SL65: 2.5, SL65 AMG Black Series: 3.1, Maybach SL680: 2.0 }
    collectible:
      - { years: 2009, series: SL65 AMG Black Series, retail: 330000 }
      - { years: 1994-2002, series: SL600, retail: 27000 }
      - { years: 1994-2002, retail: 13000 }
  SLK:
    segment: sports
    retention: low
    new: { 1998: [40000, 40000], 2002: [40000, 55000], 2006: [43000, 62000], 2012: [43000, 68000], 2016: [47000, 73000] }
  SLC:
    segment: sports
    retention: average
    new: { 2017: [48000, 60000], 2020: [50000, 65000] }
  SLR McLaren:
    segment: exotic
    retention: high
    new: { 2005: [452000, 452000], 2009: [495000, 495000] }
    collectible:
      - { years: 2007, series: 722 Edition, retail: 700000 }
      - { years: 2009, series: 722 S, retail: 850000 }
      - { years: 2005-2009, retail: 360000 }
  SLS AMG:
    segment: exotic
    retention: very-high
    new: { 2011: [183000, 183000], 2015: [222000, 222000] }
    premium: { Black Series: 1.37 }
    collectible:
      - { years: 2014, series: Black Series, retail: 800000 }
      - { years: 2015, retail: 380000 }
      - { years: 2011-2014, retail: 190000 }
  AMG GT:
    segment: sports
    retention: average
    new: { 2016: [130000, 130000], 2018: [112000, 157000], 2021: [90000, 165000], 2026: [102000, 200000] }
    premium: { Black Series: 3.6, R Pro: 2.0 }
    collectible:
      - { years: 2021, series: Black Series, retail: 400000 }
  EQE:
    segment: luxury
    retention: very-low
    new: { 2023: [75000, 107000], 2026: [65000, 98000] }
  EQS:
    segment: luxury
    retention: very-low
    new: { 2022: [102000, 148000], 2025: [104000, 148000], 2026: [100000, 124000] }
  GLA:
    segment: luxury-suv
    retention: low
    new: { 2015: [31300, 48300], 2021: [36200, 54500], 2026: [41500, 58000] }
  GLB:
    segment: luxury-suv
    retention: average
    new: { 2020: [36600, 36600], 2021: [38000, 49500], 2026: [44000, 60000] }
  GLK:
    segment: luxury-suv
    retention: average
    new: { 2010: [34600, 34600], 2015: [38000, 39400] }
  GLC:
    segment: luxury-suv
    retention: average
    new: { 2016: [39000, 39000], 2017: [39000, 55000], 2022: [44000, 60000], 2026: [49500, 68000] }
    premium: { AMG GLC63: 1.75, AMG GLC63 S: 1.95, AMG GLC63 S E Performance: 1.75 }
  M-Class:
    segment: luxury-suv
    retention: low
    new: { 1998: [34000, 34000], 1999: [35000, 44000], 2006: [40000, 49000], 2015: [48000, 63000] }
    premium: { ML55 AMG: 1.8, ML63 AMG: 2.0 }
  GLE:
    segment: luxury-suv
    retention: average
    new: { 2016: [51000, 66000], 2020: [54000, 77000], 2026: [62000, 92000] }
    premium: { AMG GLE63: 1.95, AMG GLE63 S: 2.1 }
  GL-Class:
    segment: luxury-suv
    retention: low
    new: { 2007: [53000, 55000], 2008: [53000, 77000], 2016: [64000, 91000] }
    premium: { GL63 AMG: 1.88, AMG GL63: 1.9 }
  GLS:
    segment: luxury-suv
    retention: low
    new: { 2017: [69000, 94000], 2021: [76000, 99000], 2026: [90000, 115000] }
    premium: { AMG GLS63: 1.72, Maybach GLS600: 2.05 }
  G-Class:
    segment: luxury-suv
    retention: very-high
    new: { 2002: [72500, 72500], 2005: [78000, 100000], 2013: [113000, 134000], 2019: [125000, 148000], 2026: [154000, 196000] }
    premium: { AMG G65: 1.8, G550 4x4 Squared: 1.85, AMG G63 4x4 Squared: 2.5 }
    collectible:
      - { years: 2017-2018, series: G550 4x4 Squared, retail: 165000 }
      - { years: 2002-2008, retail: 33000 }
  R-Class:
    segment: luxury-suv
    retention: very-low
    new: { 2006: [48000, 56000], 2012: [53000, 54000] }
    premium: { R63 AMG: 2.0 }
  EQB:
    segment: luxury-suv
    retention: very-low
    new: { 2022: [54500, 58000], 2025: [53000, 61000] }
  EQE SUV:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [78000, 90000], 2024: [78000, 109000], 2026: [65000, 98000] }
  EQS SUV:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [104000, 126000], 2026: [90000, 113000] }
    premium: { Maybach EQS680: 1.8 }
  Metris:
    segment: van
    retention: average
    new: { 2016: [29000, 29000], 2019: [27000, 31000], 2023: [40000, 40000] }
  Sprinter 1500:
    segment: van
    retention: high
    new: { 2019: [34000, 34000], 2021: [36400, 36400] }
  Sprinter 2500:
    segment: van
    retention: high
    new: { 2010: [36000, 36000], 2019: [36500, 36500], 2023: [44000, 44000], 2026: [52000, 52000] }
  Sprinter 3500:
    segment: van
    retention: high
    new: { 2010: [40000, 40000], 2019: [43500, 43500], 2023: [51000, 51000], 2026: [58000, 58000] }
  eSprinter:
    segment: van
    retention: very-low
    new: { 2024: [72000, 75000], 2025: [61000, 65000] }
