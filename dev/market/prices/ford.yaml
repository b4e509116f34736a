# Sample figures, model-labelled. They are not market data.
make: Ford
models:
  Aerostar: { segment: minivan, retention: low, new: { 1986: [9000, 12500], 1990: [12000, 19500], 1997: [17200, 19500] } }
  Aspire: { segment: economy, retention: low, new: { 1994: [8200, 9200], 1997: [9500, 10100] } }
  Bronco:
    segment: off-road
    retention: high
    new: { 1981: [9100, 10200], 1990: [17000, 22000], 1996: [22800, 29000], 2021: [31000, 52000], 2025: [39000, 62000] }
    premium: { Raptor: 2.2 }
    collectible: [{ years: 1992-1996, series: Eddie Bauer, retail: 21000 }, { years: 1992-1996, retail: 17500 }, { years: 1981-1991, retail: 15000 }]
  Bronco II:
    segment: suv
    retention: average
    new: { 1984: [10000, 12800], 1990: [13000, 16500] }
    collectible: [{ years: 1984-1990, retail: 6000 }]
  Bronco Sport: { segment: suv, retention: average, new: { 2021: [27000, 36000], 2026: [31700, 40300] } }
  C-Max: { segment: mainstream, retention: low, new: { 2013: [25200, 31000], 2018: [24200, 27300] } }
  Contour: { segment: mainstream, retention: low, new: { 1995: [13300, 15700], 2000: [16900, 22700] } }
  Courier:
    segment: pickup
    retention: average
    new: { 1981: [6200, 6800], 1982: [6600, 7200] }
    collectible: [{ years: 1981-1982, retail: 4500 }]
  Crown Victoria: { segment: mainstream, retention: average, new: { 1992: [19300, 23000], 2002: [22800, 28000], 2011: [27000, 29900] } }
  E-100: { segment: van, retention: average, new: { 1981: [6400, 7600], 1983: [7100, 9200] } }
  E-150: { segment: van, retention: average, new: { 1981: [6700, 9200], 1992: [14500, 21000], 2003: [21500, 28000], 2014: [28600, 33000] } }
  E-250: { segment: van, retention: average, new: { 1981: [7200, 10000], 1991: [13500, 19000], 1992: [15000, 15800], 2003: [22500, 23300], 2014: [29800, 31000] } }
  E-350: { segment: van, retention: average, new: { 1981: [7700, 11000], 1992: [16000, 22500], 2003: [25500, 31000], 2014: [32600, 36500] } }
  E-Transit 350: { segment: van, retention: very-low, new: { 2022: [47000, 47000], 2026: [53000, 53000] } }
  EcoSport: { segment: suv, retention: low, new: { 2018: [20000, 25900], 2022: [22000, 27500] } }
  Edge: { segment: suv, retention: low, new: { 2007: [25300, 30000], 2015: [28100, 38100], 2024: [37000, 46000] } }
  Escape: { segment: suv, retention: low, new: { 2001: [18000, 19700], 2008: [19100, 26000], 2015: [23100, 29500], 2020: [24900, 33400], 2026: [30400, 38000] } }
  Escort: { segment: economy, retention: low, new: { 1981: [5200, 6500], 1991: [8000, 11500], 1998: [11300, 13000], 2003: [12900, 14300] } }
  Excursion:
    segment: suv
    retention: very-high
    new: { 2000: [33500, 37500], 2005: [38000, 46000] }
    collectible: [{ years: 2000-2005, retail: 12500 }]
  EXP: { segment: economy, retention: low, new: { 1982: [7400, 7400], 1984: [6700, 9900], 1988: [8100, 8100] } }
  Expedition: { segment: suv, retention: average, new: { 1997: [27600, 32000], 2007: [29200, 37500], 2015: [43800, 60000], 2020: [50000, 74000], 2026: [60000, 81000] } }
  Expedition EL: { segment: suv, retention: average, new: { 2007: [33800, 40000], 2012: [40500, 51000], 2017: [47000, 66500] } }
  Expedition MAX: { segment: suv, retention: average, new: { 2018: [52000, 75500], 2026: [63000, 84000] } }
  Explorer: { segment: suv, retention: average, new: { 1991: [14900, 20000], 2002: [24000, 32500], 2011: [28200, 37500], 2016: [30700, 50000], 2020: [32800, 54000], 2026: [38500, 54000] } }
  Explorer Sport Trac: { segment: pickup, retention: average, new: { 2001: [23000, 23000], 2005: [24000, 29500], 2010: [28200, 35500] } }
  F-100:
    segment: pickup
    retention: high
    new: { 1981: [6000, 7100], 1983: [6900, 8000] }
    collectible: [{ years: 1981-1983, retail: 7500 }]
  F-150:
    segment: pickup
    retention: high
    new: { 1981: [6300, 7500], 1996: [14200, 19000], 2004: [21200, 31000], 2014: [25000, 44000], 2020: [29000, 59000], 2026: [39300, 66000] }
    premium: { SVT Lightning: 1.7, SVT Raptor: 1.9, Raptor: 2.0, Raptor R: 2.8 }
    collectible: [{ years: 1993-1995, series: SVT Lightning, retail: 25000 }, { years: 1999-2003, series: SVT Lightning, retail: 28000 }, { years: 2000-2003, series: Harley-Davidson, retail: 15000 }, { years: 1981-1996, retail: 7500 }]
  F-150 Heritage:
    segment: pickup
    retention: high
    new: { 2004: [19100, 22500] }
    premium: { SVT Lightning: 1.7 }
    collectible: [{ years: 2004, series: SVT Lightning, retail: 30000 }]
  F-150 Lightning: { segment: pickup, retention: low, new: { 2022: [42000, 88000], 2025: [50000, 85000] } }
  F-250:
    segment: heavy-pickup
    retention: high
    new: { 1981: [6800, 8000], 1990: [12500, 14500], 1999: [18500, 24500] }
    collectible: [{ years: 1992-1996, retail: 10000 }, { years: 1997, series: HD XLT, retail: 13000 }, { years: 1997, series: HD XL, retail: 10000 }, { years: 1981-1991, retail: 7500 }]
  F-250 Super Duty: { segment: heavy-pickup, retention: high, new: { 1999: [19500, 25000], 2008: [23300, 37000], 2017: [32500, 54000], 2022: [39000, 68000], 2026: [46000, 73000] } }
  F-350:
    segment: heavy-pickup
    retention: high
    new: { 1981: [7500, 8800], 1990: [14500, 16500], 1997: [19000, 22000] }
    collectible: [{ years: 1992-1997, retail: 13000 }, { years: 1981-1991, retail: 8500 }]
  F-350 Super Duty: { segment: heavy-pickup, retention: high, new: { 1999: [20500, 26000], 2008: [24200, 38000], 2017: [33700, 55500], 2022: [40500, 69500], 2026: [47500, 74500] } }
  F-450 Super Duty: { segment: heavy-pickup, retention: high, new: { 2008: [40000, 52000], 2017: [54500, 77000], 2026: [62000, 95000] } }
  Fairmont: { segment: mainstream, retention: low, new: { 1981: [5700, 6400], 1983: [6000, 6600] } }
  Festiva: { segment: economy, retention: low, new: { 1988: [5800, 6900], 1993: [6900, 7900] } }
  Fiesta: { segment: economy, retention: low, new: { 2011: [13300, 17100], 2019: [14300, 18000] }, premium: { ST: 1.8 } }
  Five Hundred: { segment: mainstream, retention: low, new: { 2005: [22100, 26100], 2007: [23000, 26600] } }
  Flex: { segment: suv, retention: average, new: { 2009: [28300, 34700], 2019: [30600, 38800] } }
  Focus: { segment: economy, retention: very-low, new: { 2000: [12000, 15300], 2008: [14300, 16400], 2012: [16500, 22700], 2018: [17900, 24300] }, premium: { SVT: 1.5, ST: 1.7, RS: 3.2, Electric: 1.1 } }
  Freestar: { segment: minivan, retention: very-low, new: { 2004: [21700, 32900], 2007: [19700, 29600] } }
  Freestyle: { segment: suv, retention: low, new: { 2005: [25000, 28500], 2007: [25900, 29000] } }
  Fusion: { segment: mainstream, retention: average, new: { 2006: [17100, 19000], 2010: [19600, 27000], 2013: [21700, 33000], 2020: [23200, 35000] } }
  Granada: { segment: mainstream, retention: low, new: { 1981: [6500, 7100], 1982: [7100, 7800] } }
  GT:
    segment: exotic
    retention: very-high
    new: { 2005: [140000, 153000], 2017: [450000, 520000], 2022: [500000, 750000] }
    collectible: [{ years: 2006, series: Heritage Edition, retail: 650000 }, { years: 2005-2006, retail: 440000 }, { years: 2017-2022, series: Base, retail: 850000 }, { years: 2017-2022, retail: 1100000 }]
  LTD: { segment: mainstream, retention: low, new: { 1981: [7500, 8700], 1986: [10000, 10600] } }
  LTD Crown Victoria: { segment: mainstream, retention: average, new: { 1983: [9100, 10300], 1991: [17000, 19800] } }
  Maverick: { segment: pickup, retention: very-high, new: { 2022: [20500, 27500], 2026: [27500, 39500] } }
  Mustang:
    segment: sports
    retention: high
    new: { 1981: [6200, 7500], 1994: [13400, 17500], 2005: [19200, 26000], 2015: [23800, 37000], 2021: [27200, 40500], 2026: [32600, 51000] }
    premium: { SVO: 2.0, SVT Cobra: 1.7, SVT Cobra 10th Anniversary: 2.0, SVT Cobra R: 2.6, Shelby GT: 1.9, Shelby GT-H: 2.0, Boss 302: 1.9, Boss 302 Laguna Seca: 2.2, Bullitt: 1.8, Mach 1: 1.9, Mach 1 Premium: 2.0, Shelby GT350: 2.6, Shelby GT350R: 3.4, Shelby GT500: 2.9, Shelby GT500KR: 4.0, Dark Horse: 1.9, Dark Horse Premium: 2.05, Dark Horse SC: 3.2, GTD: 11 }
    collectible:
      - { years: 1993, series: SVT Cobra R, retail: 120000 }
      - { years: 1995, series: SVT Cobra R, retail: 42000 }
      - { years: 2000, series: SVT Cobra R, retail: 105000 }
      - { years: 1993, series: SVT Cobra, retail: 48000 }
      - { years: 1994-2001, series: SVT Cobra, retail: 16500 }
      - { years: 2003-2004, series: SVT Cobra, retail: 36000 }
      - { years: 2003, series: SVT Cobra 10th Anniversary, retail: 40000 }
      - { years: 2003-2004, series: Mach 1, retail: 18000 }
      - { years: 2001-2009, series: GT Bullitt, retail: 17000 }
      - { years: 2006-2007, series: Shelby GT-H, retail: 38000 }
      - { years: 2007-2008, series: Shelby GT, retail: 27000 }
      - { years: 2008-2009, series: Shelby GT500KR, retail: 68000 }
      - { years: 2007-2012, series: Shelby GT500, retail: 38000 }
      - { years: 2013-2014, series: Shelby GT500, retail: 57000 }
      - { years: 2020-2022, series: Shelby GT500, retail: 90000 }
      - { years: 2015-2020, series: Shelby GT350, retail: 56000 }
      - { years: 2015-2020, series: Shelby GT350R, retail: 85000 }
      - { years: 2012-2013, series: Boss 302, retail: 35000 }
      - { years: 2012-2013, series: Boss 302 Laguna Seca, retail: 47000 }
      - { years: 1984-1986, series: SVO, retail: 17000 }
      - { years: 1989-1993, series: LX 5.0, retail: 19000 }
      - { years: 1987-1993, series: GT, retail: 19000 }
      - { years: 1982-1986, series: GT, retail: 14000 }
      - { years: 1994-2000, series: GT, retail: 8500 }
      - { years: 2001-2009, series: GT Deluxe, retail: 10500 }
      - { years: 2001-2009, series: GT Premium, retail: 11500 }
      - { years: 1981-1993, retail: 7500 }
  Mustang Mach-E: { segment: suv, retention: very-low, new: { 2021: [42900, 62000], 2026: [37800, 56000] } }
  Probe: { segment: sports, retention: low, new: { 1989: [10500, 13600], 1997: [14300, 16800] } }
  Ranger: { segment: pickup, retention: high, new: { 1983: [6200, 7200], 1995: [10300, 13800], 2005: [14600, 20000], 2011: [18000, 21500], 2019: [24300, 32400], 2026: [33400, 44000] }, premium: { Raptor: 1.65 } }
  Taurus: { segment: mainstream, retention: low, new: { 1986: [9600, 13400], 1996: [18000, 24000], 2007: [21000, 23200], 2010: [25200, 35000], 2019: [27800, 40000] } }
  Taurus X: { segment: suv, retention: low, new: { 2008: [26600, 30700], 2009: [28000, 32500] } }
  Tempo: { segment: economy, retention: low, new: { 1984: [7000, 7700], 1994: [10700, 12600] } }
  Thunderbird:
    segment: mainstream
    retention: average
    new: { 1981: [7600, 11400], 1989: [14600, 19800], 1997: [17900, 17900], 2002: [35000, 40000], 2005: [37600, 43800] }
    collectible: [{ years: 2002-2005, retail: 17000 }, { years: 1983-1988, series: Turbo Coupe, retail: 9500 }, { years: 1989-1995, series: Super Coupe, retail: 8500 }, { years: 1981-1997, retail: 4500 }]
  Transit 150: { segment: van, retention: average, new: { 2015: [29600, 33500], 2020: [34500, 40500], 2026: [48400, 53000] } }
  Transit 250: { segment: van, retention: average, new: { 2015: [30600, 30600], 2020: [35500, 35500], 2026: [49400, 49400] } }
  Transit 350: { segment: van, retention: average, new: { 2015: [33000, 40000], 2020: [37500, 47000], 2026: [50500, 64000] } }
  Transit Connect: { segment: van, retention: average, new: { 2010: [21200, 22500], 2016: [22700, 29300], 2023: [33000, 37500] } }
  Windstar: { segment: minivan, retention: very-low, new: { 1995: [17700, 23800], 2003: [21000, 34000] } }
  Th!nk City: { segment: economy, retention: very-low, new: { 2001: [22000, 22000] } }
