# Sample figures, model-labelled. They are not market data.
make: Bentley
models:
  Mulsanne:
    segment: exotic
    retention: low
    new: { 1981: [105000, 105000], 1992: [135000, 135000], 2011: [285000, 285000], 2020: [310000, 365000] }
    collectible:
      - { years: 1981-1992, retail: 16000 }
  Corniche:
    segment: exotic
    retention: average
    new: { 1981: [162000, 162000] }
    collectible:
      - { years: 1981-1984, retail: 55000 }
  Eight:
    segment: exotic
    retention: low
    new: { 1987: [90000, 90000], 1991: [115000, 115000] }
    collectible:
      - { years: 1987-1991, retail: 14000 }
  Turbo R:
    segment: exotic
    retention: low
    new: { 1989: [150000, 150000], 1998: [212000, 212000] }
    collectible:
      - { years: 1989-1998, retail: 20000 }
  Brooklands:
    segment: exotic
    retention: average
    new: { 1993: [139000, 139000], 1998: [155000, 155000], 2009: [341000, 341000] }
    collectible:
      - { years: 1993-1998, retail: 19000 }
      - { years: 2009-2010, retail: 160000 }
  Continental:
    segment: exotic
    retention: average
    new: { 1985: [160000, 160000], 1993: [250000, 270000], 2003: [280000, 320000] }
    collectible:
      - { years: 1985-2003, retail: 70000 }
  Azure:
    segment: exotic
    retention: low
    new: { 1996: [319000, 319000], 2010: [363000, 363000] }
    collectible:
      - { years: 1996-2003, retail: 62000 }
      - { years: 2007-2010, retail: 115000 }
  Arnage:
    segment: exotic
    retention: low
    new: { 1999: [204000, 204000], 2003: [200000, 257000], 2009: [225000, 268000] }
    collectible:
      - { years: 1999-2009, retail: 35000 }
  Continental GT:
    segment: exotic
    retention: low
    new: { 2004: [150000, 150000], 2010: [183000, 267000], 2014: [178000, 218000], 2020: [203000, 225000], 2026: [260000, 305000] }
  Continental Flying Spur:
    segment: exotic
    retention: very-low
    new: { 2006: [165000, 165000], 2013: [184000, 210000] }
  Flying Spur:
    segment: exotic
    retention: low
    new: { 2014: [200000, 200000], 2018: [189000, 245000], 2022: [204000, 260000], 2026: [250000, 300000] }
  Bentayga:
    segment: exotic
    retention: low
    new: { 2017: [229000, 229000], 2019: [165000, 229000], 2021: [177000, 245000], 2026: [210000, 340000] }
