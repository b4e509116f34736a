# Sample figures, model-labelled. They are not market data.
make: Aston Martin
models:
  V8:
    segment: exotic
    retention: high
    new: { 1981: [96000, 115000], 1989: [130000, 165000] }
    collectible:
      - { years: 1981-1989, retail: 190000 }
  Lagonda:
    segment: exotic
    retention: average
    new: { 1983: [150000, 150000], 1989: [197000, 197000] }
    collectible:
      - { years: 1983-1989, retail: 75000 }
  Virage:
    segment: exotic
    retention: low
    new: { 1991: [240000, 240000], 2012: [208000, 208000] }
    collectible:
      - { years: 1991-1993, retail: 75000 }
  DB7:
    segment: exotic
    retention: low
    new: { 1997: [125000, 135000], 2003: [142000, 160000] }
    collectible:
      - { years: 1997-2003, retail: 32000 }
  DB AR1:
    segment: exotic
    retention: high
    new: { 2003: [226000, 226000] }
    collectible:
      - { years: 2003, retail: 220000 }
  DB9:
    segment: exotic
    retention: low
    new: { 2005: [155000, 168000], 2016: [200000, 215000] }
    collectible:
      - { years: 2005-2012, retail: 43000 }
  DB11:
    segment: exotic
    retention: low
    new: { 2017: [212000, 212000], 2019: [199000, 241000], 2023: [217000, 260000] }
  DB12:
    segment: exotic
    retention: low
    new: { 2024: [245000, 265000] }
  DBS:
    segment: exotic
    retention: average
    new: { 2009: [265000, 265000], 2012: [276000, 291000], 2019: [305000, 305000], 2023: [330000, 390000] }
    collectible:
      - { years: 2009-2012, retail: 125000 }
  Vanquish:
    segment: exotic
    retention: average
    new: { 2002: [228000, 228000], 2006: [255000, 255000], 2014: [280000, 298000], 2018: [295000, 313000], 2025: [429000, 429000], 2026: [436000, 484000] }
    collectible:
      - { years: 2002-2006, retail: 75000 }
  Vantage:
    segment: exotic
    retention: low
    new: { 2006: [110000, 110000], 2011: [120000, 180000], 2016: [104000, 185000], 2019: [150000, 150000], 2023: [144000, 171000], 2025: [191000, 191000], 2026: [192000, 197000] }
    premium: { V12: 1.7 }
    collectible:
      - { years: 2006-2010, retail: 40000 }
  Rapide:
    segment: exotic
    retention: very-low
    new: { 2010: [200000, 200000], 2017: [207000, 207000], 2019: [240000, 240000] }
  DBX:
    segment: exotic
    retention: very-low
    new: { 2021: [177000, 177000], 2023: [189000, 236000], 2026: [256000, 270000] }
  Valour:
    segment: exotic
    retention: very-high
    new: { 2024: [1500000, 1500000] }
  Valhalla:
    segment: exotic
    retention: high
    new: { 2026: [1050000, 1050000] }
