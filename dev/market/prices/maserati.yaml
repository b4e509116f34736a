# Sample figures, model-labelled. They are not market data.
make: Maserati
models:
  Biturbo:
    segment: luxury
    retention: very-low
    new: { 1984: [26000, 26000], 1987: [28000, 35000] }
    collectible:
      - { years: 1984-1987, retail: 7500 }
  228:
    segment: luxury
    retention: very-low
    new: { 1989: [53000, 53000] }
    collectible:
      - { years: 1989-1990, retail: 13000 }
  430:
    segment: luxury
    retention: very-low
    new: { 1989: [41500, 41500] }
    collectible:
      - { years: 1989-1990, retail: 10000 }
  Karif:
    segment: sports
    retention: low
    new: { 1989: [55000, 55000] }
    collectible:
      - { years: 1989-1990, retail: 25000 }
  Spyder:
    segment: sports
    retention: low
    new: { 1989: [45000, 45000], 2002: [85000, 90000], 2005: [87000, 100000] }
    collectible:
      - { years: 1989-1990, retail: 12000 }
  Coupe:
    segment: sports
    retention: low
    new: { 2002: [79000, 83000], 2006: [80000, 84000] }
  GranSport:
    segment: sports
    retention: low
    new: { 2005: [98000, 98000] }
    collectible:
      - { years: 2005-2006, retail: 29000 }
  Merak:
    segment: exotic
    retention: average
    new: { 1981: [42000, 42000] }
    collectible:
      - { years: 1981-1982, retail: 58000 }
  Quattroporte:
    segment: luxury
    retention: very-low
    new: { 1981: [55000, 55000], 1986: [67000, 67000], 2005: [96000, 96000], 2009: [120000, 133000], 2014: [102000, 140000], 2024: [140000, 160000] }
    collectible:
      - { years: 1981-1986, retail: 15000 }
  Ghibli:
    segment: luxury
    retention: very-low
    new: { 2014: [66000, 76000], 2018: [74000, 87000], 2024: [109000, 115000] }
    premium: { Trofeo: 1.45 }
  GranTurismo:
    segment: sports
    retention: low
    new: { 2008: [110000, 110000], 2012: [123000, 140000], 2018: [134000, 150000], 2024: [174000, 205000], 2026: [158000, 200000] }
  GranCabrio:
    segment: sports
    retention: low
    new: { 2024: [192000, 206000], 2026: [168000, 209000] }
  Levante:
    segment: luxury-suv
    retention: very-low
    new: { 2017: [72000, 83000], 2019: [76000, 92000], 2024: [102000, 120000] }
    premium: { GTS: 1.6, Modena S: 1.5, Trofeo: 2.0 }
  Grecale:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [63500, 103000], 2026: [84000, 119000] }
  MC20:
    segment: exotic
    retention: low
    new: { 2022: [212000, 212000], 2023: [217000, 260000], 2025: [240000, 310000] }
  MCPura:
    segment: exotic
    retention: low
    new: { 2026: [246000, 281000] }
