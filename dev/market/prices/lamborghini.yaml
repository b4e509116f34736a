# Sample figures, model-labelled. They are not market data.
make: Lamborghini
models:
  Countach:
    segment: exotic
    retention: very-high
    new: { 1982: [100000, 100000], 1989: [145000, 145000], 2022: [2640000, 2640000] }
    collectible:
      - { years: 1982-1989, retail: 560000 }
      - { years: 2022, retail: 2300000 }
  Jalpa:
    segment: exotic
    retention: average
    new: { 1983: [53000, 53000], 1988: [65000, 65000] }
    collectible:
      - { years: 1983-1988, retail: 95000 }
  LM002:
    segment: exotic
    retention: very-high
    new: { 1987: [120000, 120000], 1990: [158000, 158000] }
    collectible:
      - { years: 1987-1990, retail: 350000 }
  Diablo:
    segment: exotic
    retention: very-high
    new: { 1991: [239000, 239000], 2001: [275000, 275000] }
    collectible:
      - { years: 1991-2001, retail: 380000 }
  Murcielago:
    segment: exotic
    retention: very-high
    new: { 2002: [273000, 273000], 2010: [354000, 450000] }
    collectible:
      - { years: 2010, series: LP670-4 SV, retail: 1000000 }
      - { years: 2007-2010, retail: 350000 }
      - { years: 2002-2006, retail: 270000 }
  Gallardo:
    segment: exotic
    retention: high
    new: { 2004: [166000, 166000], 2008: [186000, 223000], 2014: [192000, 260000] }
    collectible:
      - { years: 2004-2008, retail: 105000 }
      - { years: 2009-2014, retail: 130000 }
  Huracan:
    segment: exotic
    retention: very-high
    new: { 2015: [237000, 237000], 2016: [200000, 238000], 2020: [209000, 261000], 2024: [249000, 340000] }
  Temerario:
    segment: exotic
    retention: very-high
    new: { 2026: [383000, 383000] }
  Aventador:
    segment: exotic
    retention: very-high
    new: { 2012: [388000, 388000], 2016: [400000, 490000], 2021: [418000, 518000], 2022: [500000, 500000] }
    collectible:
      - { years: 2019-2021, series: SVJ, retail: 800000 }
      - { years: 2022, retail: 780000 }
      - { years: 2016-2017, series: SV, retail: 560000 }
      - { years: 2017-2021, retail: 400000 }
      - { years: 2012-2017, retail: 300000 }
  Veneno:
    segment: exotic
    retention: very-high
    new: { 2014: [4000000, 4000000], 2015: [4500000, 4500000] }
    collectible:
      - { years: 2014-2015, retail: 9000000 }
  Revuelto:
    segment: exotic
    retention: very-high
    new: { 2024: [604000, 604000] }
  Urus:
    segment: exotic
    retention: high
    new: { 2019: [200000, 200000], 2023: [230000, 261000], 2026: [259000, 259000] }
