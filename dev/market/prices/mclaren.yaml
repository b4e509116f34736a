# Sample figures, model-labelled. They are not market data.
make: McLaren
models:
  MP4-12C:
    segment: exotic
    retention: average
    new: { 2012: [229000, 229000], 2014: [239000, 266000] }
    collectible:
      - { years: 2012-2014, retail: 92000 }
  650S:
    segment: exotic
    retention: average
    new: { 2015: [265000, 280000] }
  675LT:
    segment: exotic
    retention: high
    new: { 2016: [350000, 373000] }
    collectible:
      - { years: 2016, retail: 245000 }
  570S:
    segment: exotic
    retention: average
    new: { 2016: [185000, 185000], 2020: [192000, 211000] }
  570GT:
    segment: exotic
    retention: average
    new: { 2017: [199000, 199000] }
  600LT:
    segment: exotic
    retention: high
    new: { 2019: [240000, 240000], 2020: [257000, 257000] }
  620R:
    segment: exotic
    retention: high
    new: { 2020: [299000, 299000] }
  720S:
    segment: exotic
    retention: average
    new: { 2018: [285000, 297000], 2023: [305000, 317000] }
  750S:
    segment: exotic
    retention: average
    new: { 2024: [324000, 345000] }
  765LT:
    segment: exotic
    retention: very-high
    new: { 2021: [358000, 358000], 2022: [383000, 383000] }
    collectible:
      - { years: 2021-2022, retail: 520000 }
  GT:
    segment: exotic
    retention: low
    new: { 2020: [210000, 210000] }
  GTS:
    segment: exotic
    retention: low
    new: { 2025: [220000, 220000] }
  Artura:
    segment: exotic
    retention: low
    new: { 2023: [233000, 233000], 2025: [250000, 274000] }
  P1:
    segment: exotic
    retention: very-high
    new: { 2014: [1150000, 1150000] }
    collectible:
      - { years: 2014-2015, retail: 1700000 }
  Senna:
    segment: exotic
    retention: very-high
    new: { 2019: [960000, 960000] }
    collectible:
      - { years: 2019, retail: 1200000 }
  MSO HS:
    segment: exotic
    retention: very-high
    new: { 2016: [550000, 550000] }
    collectible:
      - { years: 2016, retail: 600000 }
  Speedtail:
    segment: exotic
    retention: high
    new: { 2020: [2250000, 2250000] }
    collectible:
      - { years: 2020, retail: 2200000 }
  Sabre:
    segment: exotic
    retention: high
    new: { 2020: [3400000, 3400000] }
    collectible:
      - { years: 2020, retail: 3500000 }
  Elva:
    segment: exotic
    retention: average
    new: { 2021: [1690000, 1690000] }
