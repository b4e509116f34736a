# Sample figures, model-labelled. They are not market data.
make: Buick
models:
  Cascada: { segment: mainstream, retention: low, new: { 2016: [33100, 36100], 2019: [33100, 37100] } }
  Century: { segment: mainstream, retention: low, new: { 1981: [7100, 8000], 1982: [9000, 9600], 1990: [13200, 14500], 1997: [17800, 19200], 2005: [22000, 25000] } }
  Electra:
    segment: mainstream
    retention: low
    new: { 1981: [10200, 11500], 1985: [14300, 15500], 1990: [20200, 27800] }
    collectible:
      - { years: 1981-1989, series: Estate, retail: 8500 }
      - { years: 1981-1984, retail: 6500 }
  Enclave: { segment: suv, retention: low, new: { 2008: [32100, 34300], 2013: [38400, 45600], 2018: [40000, 53500], 2026: [46200, 59700] } }
  Encore: { segment: suv, retention: low, new: { 2013: [24200, 28200], 2017: [23000, 30500], 2022: [24600, 24600] } }
  Encore GX: { segment: suv, retention: average, new: { 2020: [24100, 28500], 2026: [26200, 33700] } }
  Envision: { segment: suv, retention: low, new: { 2016: [42100, 44700], 2017: [34000, 45000], 2021: [31800, 40200], 2026: [37900, 48000] } }
  Envista: { segment: suv, retention: average, new: { 2024: [22400, 28600], 2026: [24600, 29500] } }
  Estate Wagon:
    segment: mainstream
    retention: average
    new: { 1990: [17900, 17900] }
    collectible:
      - { years: 1990, retail: 8000 }
  LaCrosse: { segment: mainstream, retention: low, new: { 2005: [22800, 28300], 2010: [26200, 33000], 2014: [33100, 39200], 2019: [29600, 44900] } }
  LeSabre:
    segment: mainstream
    retention: low
    new: { 1981: [7700, 9000], 1986: [12500, 13700], 1992: [18700, 20800], 2000: [23200, 27300], 2005: [26700, 32400] }
    collectible:
      - { years: 1981-1989, series: Estate, retail: 7500 }
      - { years: 1981-1985, retail: 5500 }
      - { years: 1986, series: Grand National, retail: 14000 }
  Lucerne: { segment: mainstream, retention: low, new: { 2006: [25300, 34300], 2011: [29700, 42200] } }
  Park Avenue: { segment: luxury, retention: low, new: { 1991: [24400, 27400], 1997: [30000, 35000], 2005: [35600, 40700] } }
  Rainier: { segment: suv, retention: low, new: { 2004: [35200, 36900], 2007: [31400, 31400] } }
  Reatta:
    segment: luxury
    retention: average
    new: { 1988: [25000, 25000], 1991: [29300, 29300] }
    collectible:
      - { years: 1988-1991, retail: 6500 }
  Regal:
    segment: mainstream
    retention: low
    new: { 1981: [7600, 8500], 1987: [11600, 13500], 1992: [16600, 18600], 2004: [24300, 28400], 2011: [26200, 29000], 2014: [29700, 36900], 2020: [25400, 39100] }
    premium: { GNX: 2.4 }
    collectible:
      - { years: 1987, series: GNX, retail: 165000 }
      - { years: 1986-1987, series: Grand National, retail: 46000 }
      - { years: 1982-1985, series: Grand National, retail: 30000 }
      - { years: 1983-1986, series: T-Type, retail: 25000 }
      - { years: 1987, series: Turbo T, retail: 32000 }
      - { years: 1981-1987, retail: 10000 }
  Regal TourX: { segment: mainstream, retention: average, new: { 2018: [29100, 35100], 2020: [29400, 35100] } }
  Rendezvous:
    segment: suv
    retention: low
    new: { 2002: [24900, 30000], 2007: [25000, 29000] }
    premium: { Ultra: 1.45 }
  Riviera:
    segment: luxury
    retention: low
    new: { 1981: [12100, 13100], 1986: [19800, 21600], 1993: [26300, 26300], 1999: [33800, 33800] }
    collectible:
      - { years: 1981-1985, series: T-Type, retail: 11000 }
      - { years: 1981-1985, retail: 8500 }
      - { years: 1986-1999, retail: 4500 }
  Roadmaster:
    segment: mainstream
    retention: average
    new: { 1991: [21400, 21400], 1992: [21900, 24200], 1996: [25600, 27600] }
    collectible:
      - { years: 1991-1996, series: Estate, retail: 10000 }
      - { years: 1992-1996, retail: 6500 }
  Skyhawk: { segment: economy, retention: low, new: { 1982: [7300, 7900], 1989: [9300, 10300] } }
  Skylark: { segment: economy, retention: low, new: { 1981: [6600, 7200], 1986: [9600, 10300], 1992: [13600, 15600], 1998: [16200, 16200] } }
  Somerset: { segment: economy, retention: low, new: { 1985: [8900, 9500], 1987: [10000, 10600] } }
  Terraza: { segment: minivan, retention: low, new: { 2005: [28100, 31200], 2007: [26700, 31400] } }
  Verano: { segment: mainstream, retention: low, new: { 2012: [22600, 26000], 2013: [23100, 29100], 2017: [21100, 26600] } }
