# Sample figures, model-labelled. They are not market data.
make: Alfa Romeo
models:
  Spider:
    segment: sports
    retention: average
    new: { 1981: [14000, 14000], 1986: [14000, 20000], 1994: [22600, 27600] }
    collectible:
      - { years: 1981-1994, retail: 12500 }
  GTV-6:
    segment: sports
    retention: average
    new: { 1981: [17000, 17000], 1986: [16500, 16500] }
    collectible:
      - { years: 1981-1986, retail: 19000 }
  Milano:
    segment: luxury
    retention: low
    new: { 1987: [13000, 20000], 1989: [17600, 22700] }
    collectible:
      - { years: 1987-1989, retail: 9000 }
  164:
    segment: luxury
    retention: low
    new: { 1991: [24500, 29500], 1995: [36000, 38800] }
    collectible:
      - { years: 1991-1995, retail: 8000 }
  8C:
    segment: exotic
    retention: very-high
    new: { 2008: [260000, 260000], 2009: [299000, 299000] }
    collectible:
      - { years: 2008-2009, retail: 300000 }
  4C:
    segment: sports
    retention: very-high
    new: { 2015: [54000, 68000], 2020: [67000, 75000] }
  Giulia:
    segment: luxury
    retention: low
    new: { 2017: [38000, 40000], 2021: [39500, 47000], 2026: [44000, 48000] }
    premium: { Quadrifoglio: 1.88 }
  Stelvio:
    segment: luxury-suv
    retention: low
    new: { 2018: [42000, 46500], 2021: [41500, 51000], 2026: [50000, 55000] }
    premium: { Quadrifoglio: 1.9 }
  Tonale:
    segment: luxury-suv
    retention: very-low
    new: { 2024: [43000, 47500], 2025: [36500, 50000], 2026: [37000, 45000] }
