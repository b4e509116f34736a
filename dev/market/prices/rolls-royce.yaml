# Sample figures, model-labelled. They are not market data.
make: Rolls-Royce
models:
  Silver Spirit:
    segment: exotic
    retention: low
    new: { 1981: [109000, 109000], 1994: [150000, 150000] }
    collectible:
      - { years: 1981-1994, retail: 15000 }
  Silver Spur:
    segment: exotic
    retention: low
    new: { 1981: [117000, 117000], 1999: [190000, 190000] }
    premium: { Limousine: 1.7, Park Ward: 1.55 }
    collectible:
      - { years: 1981-1993, retail: 18000 }
      - { years: 1994-1999, retail: 28000 }
  Silver Dawn:
    segment: exotic
    retention: low
    new: { 1995: [149000, 149000] }
    collectible:
      - { years: 1995-1997, retail: 24000 }
  Camargue:
    segment: exotic
    retention: average
    new: { 1981: [156000, 156000], 1987: [175000, 175000] }
    collectible:
      - { years: 1981-1987, retail: 58000 }
  Corniche:
    segment: exotic
    retention: average
    new: { 1981: [163000, 163000], 1995: [269000, 315000], 2000: [360000, 360000] }
    collectible:
      - { years: 1981-1989, retail: 48000 }
      - { years: 1990-1995, retail: 80000 }
      - { years: 2000-2002, retail: 115000 }
  Silver Seraph:
    segment: exotic
    retention: low
    new: { 1999: [216000, 216000], 2002: [230000, 263000] }
    collectible:
      - { years: 1999-2002, retail: 48000 }
  Phantom:
    segment: exotic
    retention: average
    new: { 2004: [320000, 320000], 2009: [380000, 450000], 2017: [418000, 492000], 2018: [450000, 530000], 2026: [520000, 600000] }
    collectible:
      - { years: 2008-2017, series: Drophead, retail: 190000 }
      - { years: 2004-2012, retail: 90000 }
  Ghost:
    segment: exotic
    retention: low
    new: { 2010: [245000, 245000], 2012: [250000, 290000], 2020: [312000, 360000], 2026: [358000, 420000] }
  Wraith:
    segment: exotic
    retention: average
    new: { 2014: [285000, 285000], 2021: [330000, 380000] }
  Dawn:
    segment: exotic
    retention: average
    new: { 2016: [335000, 335000], 2021: [357000, 405000] }
  Cullinan:
    segment: exotic
    retention: average
    new: { 2019: [325000, 325000], 2020: [330000, 382000], 2026: [410000, 475000] }
  Spectre:
    segment: exotic
    retention: low
    new: { 2024: [420000, 420000], 2026: [423000, 490000] }
