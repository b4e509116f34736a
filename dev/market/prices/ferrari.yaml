# Sample figures, model-labelled. They are not market data.
make: Ferrari
models:
  308:
    segment: exotic
    retention: high
    new: { 1981: [48000, 53000], 1985: [55000, 60000] }
    collectible:
      - { years: 1981-1982, retail: 62000 }
      - { years: 1983-1985, retail: 85000 }
  328:
    segment: exotic
    retention: high
    new: { 1986: [59000, 64000], 1989: [73000, 78000] }
    collectible:
      - { years: 1986-1989, retail: 105000 }
  Mondial:
    segment: exotic
    retention: average
    new: { 1981: [64000, 64000], 1986: [64000, 64000], 1993: [100000, 100000] }
    collectible:
      - { years: 1981-1993, retail: 46000 }
  Testarossa:
    segment: exotic
    retention: high
    new: { 1985: [87000, 87000], 1991: [162000, 162000] }
    collectible:
      - { years: 1985-1991, retail: 160000 }
  512:
    segment: exotic
    retention: high
    new: { 1992: [190000, 190000], 1995: [220000, 220000] }
    collectible:
      - { years: 1992-1994, retail: 290000 }
      - { years: 1995, retail: 650000 }
  348:
    segment: exotic
    retention: average
    new: { 1989: [95000, 100000], 1995: [122000, 122000] }
    collectible:
      - { years: 1989-1995, retail: 72000 }
  F355:
    segment: exotic
    retention: high
    new: { 1995: [115000, 125000], 1999: [127000, 138000] }
    collectible:
      - { years: 1995-1999, retail: 108000 }
  360:
    segment: exotic
    retention: high
    new: { 1999: [138000, 138000], 2004: [152000, 177000] }
    collectible:
      - { years: 2004, series: Challenge Stradale, retail: 400000 }
      - { years: 1999-2005, retail: 95000 }
  F430:
    segment: exotic
    retention: high
    new: { 2005: [168000, 193000], 2009: [187000, 217000] }
    collectible:
      - { years: 2009, series: Scuderia Spider 16M, retail: 520000 }
      - { years: 2008-2009, series: Scuderia, retail: 310000 }
      - { years: 2005-2009, retail: 130000 }
  458:
    segment: exotic
    retention: very-high
    new: { 2010: [225000, 225000], 2012: [230000, 257000], 2015: [240000, 264000] }
    collectible:
      - { years: 2015, series: Speciale A, retail: 1100000 }
      - { years: 2014-2015, series: Speciale, retail: 600000 }
      - { years: 2010-2015, retail: 200000 }
  488:
    segment: exotic
    retention: very-high
    new: { 2016: [243000, 273000], 2019: [256000, 285000], 2020: [345000, 395000] }
    collectible:
      - { years: 2019-2020, series: Pista Spider, retail: 850000 }
      - { years: 2019-2020, series: Pista, retail: 620000 }
      - { years: 2016-2019, retail: 235000 }
  F8:
    segment: exotic
    retention: very-high
    new: { 2020: [270000, 270000], 2021: [276000, 297000], 2023: [280000, 320000] }
    collectible:
      - { years: 2020-2023, retail: 345000 }
  296:
    segment: exotic
    retention: high
    new: { 2022: [318000, 318000], 2023: [338000, 367000], 2025: [342000, 375000], 2026: [475000, 475000] }
  456:
    segment: exotic
    retention: average
    new: { 1995: [207000, 207000], 2003: [228000, 233000] }
    collectible:
      - { years: 1995-2003, retail: 65000 }
  550:
    segment: exotic
    retention: high
    new: { 1997: [200000, 200000], 2001: [213000, 258000] }
    collectible:
      - { years: 2001, series: Barchetta, retail: 580000 }
      - { years: 1997-2001, retail: 175000 }
  575M:
    segment: exotic
    retention: high
    new: { 2002: [215000, 215000], 2005: [225000, 305000] }
    collectible:
      - { years: 2005, series: Superamerica, retail: 350000 }
      - { years: 2002-2005, retail: 125000 }
  599:
    segment: exotic
    retention: high
    new: { 2007: [274000, 274000], 2011: [311000, 411000] }
    collectible:
      - { years: 2011, series: SA Aperta, retail: 1500000 }
      - { years: 2011, series: GTO, retail: 850000 }
      - { years: 2007-2011, retail: 160000 }
  612 Scaglietti:
    segment: exotic
    retention: average
    new: { 2005: [248000, 248000], 2011: [313000, 313000] }
    collectible:
      - { years: 2005-2011, retail: 95000 }
  California:
    segment: exotic
    retention: average
    new: { 2009: [192000, 192000], 2018: [203000, 203000] }
    collectible:
      - { years: 2009-2014, retail: 88000 }
      - { years: 2015-2018, retail: 120000 }
  Portofino:
    segment: exotic
    retention: high
    new: { 2019: [211000, 211000], 2023: [245000, 245000] }
  Roma:
    segment: exotic
    retention: average
    new: { 2021: [219000, 219000], 2024: [243000, 273000], 2026: [277000, 277000] }
  Amalfi:
    segment: exotic
    retention: high
    new: { 2027: [267000, 267000] }
  FF:
    segment: exotic
    retention: average
    new: { 2012: [295000, 295000] }
    collectible:
      - { years: 2012-2016, retail: 125000 }
  GTC4Lusso:
    segment: exotic
    retention: average
    new: { 2017: [299000, 299000], 2018: [256000, 299000] }
  F12:
    segment: exotic
    retention: very-high
    new: { 2013: [316000, 316000], 2017: [320000, 320000] }
    premium: { tdf: 1.55 }
    collectible:
      - { years: 2016-2017, series: tdf, retail: 1300000 }
      - { years: 2013-2017, retail: 255000 }
  812:
    segment: exotic
    retention: very-high
    new: { 2018: [335000, 335000], 2021: [338000, 398000], 2024: [600000, 695000] }
    collectible:
      - { years: 2022-2024, series: Competizione, retail: 1600000 }
      - { years: 2023-2024, series: Competizione A, retail: 2500000 }
      - { years: 2021-2023, series: GTS, retail: 560000 }
      - { years: 2018-2021, retail: 365000 }
  12Cilindri:
    segment: exotic
    retention: very-high
    new: { 2025: [460000, 505000] }
  SF90:
    segment: exotic
    retention: average
    new: { 2021: [507000, 507000], 2022: [511000, 558000], 2025: [525000, 590000] }
    premium: { XX Stradale: 1.9, XX Spider: 2.1 }
  849 Testarossa:
    segment: exotic
    retention: high
    new: { 2027: [565000, 615000] }
  Purosangue:
    segment: exotic
    retention: very-high
    new: { 2024: [394000, 394000], 2026: [429000, 429000] }
  F40:
    segment: exotic
    retention: very-high
    new: { 1990: [400000, 400000] }
    collectible:
      - { years: 1990-1992, retail: 2900000 }
  F50:
    segment: exotic
    retention: very-high
    new: { 1995: [480000, 480000] }
    collectible:
      - { years: 1995, retail: 5300000 }
  Enzo:
    segment: exotic
    retention: very-high
    new: { 2003: [643000, 643000] }
    collectible:
      - { years: 2003, retail: 4500000 }
  LaFerrari:
    segment: exotic
    retention: very-high
    new: { 2014: [1416000, 1416000], 2017: [2200000, 2200000] }
    collectible:
      - { years: 2017, retail: 6000000 }
      - { years: 2014-2015, retail: 4000000 }
  F60 America:
    segment: exotic
    retention: very-high
    new: { 2016: [2500000, 2500000] }
    collectible:
      - { years: 2016, retail: 4200000 }
  Monza:
    segment: exotic
    retention: very-high
    new: { 2023: [1800000, 1800000] }
    collectible:
      - { years: 2023, retail: 3000000 }
  Daytona SP3:
    segment: exotic
    retention: very-high
    new: { 2023: [2220000, 2220000] }
    collectible:
      - { years: 2023-2025, retail: 4800000 }
