# Sample figures, model-labelled. They are not market data.
make: Oldsmobile
models:
  Achieva: { segment: economy, retention: low, new: { 1992: [12700, 15500], 1998: [17800, 17800] } }
  Alero: { segment: mainstream, retention: low, new: { 1999: [16300, 20900], 2004: [18200, 23000] } }
  Aurora: { segment: luxury, retention: low, new: { 1995: [31400, 31400], 1999: [36200, 36200], 2001: [30500, 30500], 2003: [34100, 34100] } }
  Bravada: { segment: suv, retention: low, new: { 1991: [23800, 23800], 1996: [29500, 29500], 2004: [33500, 33500] } }
  Calais: { segment: economy, retention: low, new: { 1985: [8500, 8900], 1987: [9700, 11000] } }
  Custom Cruiser:
    segment: mainstream
    retention: average
    new: { 1981: [8800, 8800], 1986: [13400, 13400], 1992: [21000, 21000] }
    collectible:
      - { years: 1981-1992, retail: 7500 }
  Cutlass:
    segment: mainstream
    retention: low
    new: { 1981: [7000, 8100], 1997: [17300, 18700], 1999: [17800, 19400] }
    collectible:
      - { years: 1981, retail: 6500 }
  Cutlass Calais:
    segment: mainstream
    retention: low
    new: { 1981: [8000, 8000], 1984: [10300, 12600], 1988: [10300, 13700], 1991: [10300, 16300] }
    collectible:
      - { years: 1983-1984, series: Hurst Olds, retail: 26000 }
      - { years: 1981-1984, retail: 10000 }
  Cutlass Ciera: { segment: mainstream, retention: low, new: { 1982: [8800, 9600], 1988: [11000, 15000], 1992: [12800, 16900], 1996: [14500, 16500] } }
  Cutlass Cruiser:
    segment: mainstream
    retention: low
    new: { 1981: [7400, 7700], 1984: [9600, 9600], 1990: [13400, 15300], 1996: [17500, 17500] }
    collectible:
      - { years: 1981-1983, retail: 7000 }
  Cutlass Salon:
    segment: mainstream
    retention: average
    new: { 1985: [10800, 14000], 1987: [12700, 12700] }
    collectible:
      - { years: 1985-1986, series: 442, retail: 24000 }
      - { years: 1985-1987, retail: 11000 }
  Cutlass Supreme:
    segment: mainstream
    retention: low
    new: { 1981: [7500, 8000], 1987: [11500, 14000], 1992: [15700, 21800], 1997: [19000, 19000] }
    collectible:
      - { years: 1987, series: 442, retail: 25000 }
      - { years: 1981-1987, retail: 10000 }
      - { years: 1988, series: Classic, retail: 11000 }
      - { years: 1988, series: Classic Brougham, retail: 12000 }
  Delta 88:
    segment: mainstream
    retention: low
    new: { 1981: [7500, 8200], 1985: [10500, 14300], 1988: [14500, 15500] }
    collectible:
      - { years: 1981-1985, retail: 6000 }
  Eighty-Eight: { segment: mainstream, retention: low, new: { 1989: [15200, 16300], 1992: [18500, 21400], 1999: [23600, 27400] } }
  Firenza: { segment: economy, retention: low, new: { 1982: [7400, 8100], 1988: [9300, 9300] } }
  Intrigue: { segment: mainstream, retention: low, new: { 1998: [20700, 24100], 2002: [22800, 27900] } }
  LSS: { segment: mainstream, retention: low, new: { 1996: [26000, 26000], 1999: [28700, 28700] } }
  Ninety-Eight:
    segment: luxury
    retention: low
    new: { 1981: [10000, 10600], 1985: [14700, 16000], 1991: [23700, 28600], 1996: [28200, 28200] }
    collectible:
      - { years: 1981-1984, retail: 7000 }
  Omega: { segment: economy, retention: low, new: { 1981: [6300, 7000], 1984: [7600, 8400] } }
  Regency: { segment: mainstream, retention: low, new: { 1997: [28000, 28000], 1998: [28400, 28400] } }
  Silhouette: { segment: minivan, retention: low, new: { 1990: [17200, 17200], 1997: [21700, 26200], 2004: [28100, 34500] } }
  Toronado:
    segment: luxury
    retention: low
    new: { 1981: [12100, 12100], 1985: [16800, 18800], 1992: [24700, 27300] }
    collectible:
      - { years: 1981-1985, retail: 7500 }
