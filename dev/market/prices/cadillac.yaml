# Sample figures, model-labelled. They are not market data.
make: Cadillac
models:
  Allante:
    segment: luxury
    retention: low
    new: { 1987: [54700, 54700], 1993: [60000, 60000] }
    collectible:
      - { years: 1993, retail: 11500 }
      - { years: 1987-1992, retail: 8500 }
  ATS: { segment: luxury, retention: low, new: { 2013: [33100, 44900], 2019: [35500, 49500] } }
  ATS-V: { segment: sports, retention: average, new: { 2016: [60500, 60500], 2019: [67800, 67800] } }
  Brougham:
    segment: luxury
    retention: average
    new: { 1987: [22600, 24900], 1992: [31700, 33600] }
    collectible:
      - { years: 1987-1992, retail: 10000 }
  Catera: { segment: luxury, retention: very-low, new: { 1997: [30000, 30000], 2001: [31300, 33800] } }
  Celestiq: { segment: exotic, retention: low, new: { 2025: [340000, 340000], 2026: [400000, 400000] } }
  Cimarron: { segment: luxury, retention: very-low, new: { 1982: [12200, 12200], 1988: [16100, 16100] } }
  CT4:
    segment: luxury
    retention: average
    new: { 2020: [33000, 44500], 2026: [35600, 48000] }
    premium: { V-Series Blackwing: 1.8 }
  CT5:
    segment: luxury
    retention: average
    new: { 2020: [36900, 47700], 2024: [38400, 51500], 2025: [47600, 57000] }
    premium: { V-Series Blackwing: 2.4 }
  CT6: { segment: luxury, retention: low, new: { 2016: [53500, 83500], 2020: [59000, 96500] } }
  CTS: { segment: luxury, retention: low, new: { 2003: [29400, 33000], 2008: [32700, 32700], 2010: [35200, 46500], 2014: [45100, 65000], 2019: [47000, 71800] } }
  CTS-V:
    segment: sports
    retention: high
    new: { 2004: [49300, 49300], 2009: [57900, 57900], 2015: [69900, 69900], 2016: [84000, 84000], 2019: [87000, 87000] }
    collectible:
      - { years: 2004-2007, retail: 18000 }
      - { years: 2009-2015, retail: 38000 }
  DeVille:
    segment: luxury
    retention: low
    new: { 1981: [13500, 14800], 1985: [18000, 18000], 1990: [27000, 30000], 1994: [33000, 36600], 2000: [39500, 44700], 2005: [45700, 51300] }
    collectible:
      - { years: 1981-1984, retail: 8500 }
  DTS: { segment: luxury, retention: low, new: { 2006: [41200, 48500], 2011: [46700, 59900] } }
  Eldorado:
    segment: luxury
    retention: low
    new: { 1981: [16500, 19400], 1986: [24300, 27300], 1992: [32500, 36500], 2002: [42000, 45300] }
    collectible:
      - { years: 1981-1985, series: Biarritz, retail: 14000 }
      - { years: 1981-1985, retail: 10000 }
      - { years: 2002, series: Collector Series, retail: 14000 }
  ELR: { segment: luxury, retention: very-low, new: { 2014: [75000, 76700], 2016: [65000, 67000] } }
  Escalade:
    segment: luxury-suv
    retention: high
    new: { 1999: [45900, 45900], 2002: [48000, 48000], 2007: [54000, 54000], 2011: [63200, 82500], 2015: [71700, 90000], 2021: [76200, 100000], 2026: [91100, 122600] }
    premium: { V-Series: 1.85 }
  Escalade ESV:
    segment: luxury-suv
    retention: high
    new: { 2003: [55400, 55400], 2007: [57000, 57000], 2011: [65800, 85000], 2015: [74700, 93000], 2021: [79200, 103000], 2026: [94100, 125600] }
    premium: { V-Series: 1.82 }
  Escalade EXT: { segment: luxury-suv, retention: high, new: { 2002: [49200, 49200], 2007: [53300, 53300], 2013: [63100, 69600] } }
  Escalade IQ: { segment: luxury-suv, retention: low, new: { 2025: [127700, 148200], 2026: [127400, 147700] } }
  Escalade IQL: { segment: luxury-suv, retention: low, new: { 2026: [130400, 151000] } }
  Fleetwood:
    segment: luxury
    retention: average
    new: { 1981: [15900, 17400], 1987: [26100, 27000], 1992: [36400, 36400], 1996: [37000, 38700] }
    premium: { Seventy-Five: 1.55, Sixty Special: 1.2 }
    collectible:
      - { years: 1993-1996, retail: 11000 }
      - { years: 1981-1986, series: Brougham, retail: 10500 }
      - { years: 1981-1986, series: Brougham d'Elegance, retail: 12000 }
      - { years: 1981-1984, series: Seventy-Five, retail: 9000 }
  Lyriq:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [58800, 61800], 2024: [57200, 70000], 2026: [59200, 69000] }
    premium: { V-Series: 1.3, V-Series Premium: 1.4 }
  Optiq:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [52900, 55600], 2026: [50900, 55200] }
    premium: { V-Series: 1.3 }
  Seville:
    segment: luxury
    retention: low
    new: { 1981: [21100, 24000], 1986: [26800, 30400], 1992: [35000, 38000], 1998: [42500, 47000], 2004: [45500, 45500] }
    collectible:
      - { years: 1981-1985, retail: 8000 }
  Sixty Special: { segment: luxury, retention: low, new: { 1993: [37200, 40800] } }
  SRX: { segment: luxury-suv, retention: low, new: { 2004: [38000, 38000], 2009: [40500, 40500], 2010: [33300, 44000], 2016: [37600, 48900] } }
  STS: { segment: luxury, retention: very-low, new: { 2005: [40300, 47000], 2008: [42400, 55000], 2011: [47300, 56400] } }
  STS-V:
    segment: luxury
    retention: low
    new: { 2006: [74300, 74300], 2009: [80800, 80800] }
    collectible:
      - { years: 2006-2009, retail: 18500 }
  Vistiq: { segment: luxury-suv, retention: very-low, new: { 2026: [77400, 96500] } }
  XLR:
    segment: luxury
    retention: average
    new: { 2004: [75400, 75400], 2009: [86200, 86200] }
    collectible:
      - { years: 2004-2008, retail: 22000 }
      - { years: 2009, retail: 35000 }
  XLR-V:
    segment: sports
    retention: average
    new: { 2006: [97500, 97500], 2009: [104200, 104200] }
    collectible:
      - { years: 2006-2009, retail: 40000 }
  XT4: { segment: luxury-suv, retention: average, new: { 2019: [34800, 39300], 2025: [40500, 43600] } }
  XT5: { segment: luxury-suv, retention: low, new: { 2017: [39000, 60500], 2020: [44100, 54000], 2026: [44300, 57000] } }
  XT6: { segment: luxury-suv, retention: low, new: { 2020: [52700, 56000], 2021: [48000, 56000], 2025: [49200, 60000] } }
  XTS: { segment: luxury, retention: low, new: { 2013: [44100, 58200], 2019: [46900, 73000] } }
