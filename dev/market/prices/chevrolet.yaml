# Sample figures, model-labelled. They are not market data.
make: Chevrolet
models:
  Astro: { segment: minivan, retention: average, new: { 1985: [7800, 10500], 1990: [12100, 16300], 1996: [18300, 22500], 2005: [22900, 28500] } }
  Avalanche: { segment: pickup, retention: average, new: { 2002: [30200, 36000], 2007: [32000, 42000], 2013: [36000, 47900] } }
  Aveo: { segment: economy, retention: low, new: { 2004: [9500, 12600], 2011: [12000, 15400] } }
  Beretta: { segment: mainstream, retention: low, new: { 1987: [9600, 10500], 1990: [10300, 13800], 1996: [13500, 16700] } }
  Blazer:
    segment: suv
    retention: average
    new: { 1981: [8900, 10300], 1988: [14500, 16000], 1994: [21100, 23500], 1995: [18100, 23000], 2005: [21300, 27000], 2019: [28800, 42700], 2026: [34300, 44000] }
    collectible:
      - { years: 1981-1991, retail: 21000 }
      - { years: 1992-1994, retail: 12500 }
  Blazer EV: { segment: suv, retention: very-low, new: { 2024: [48800, 54800], 2026: [44600, 60600] } }
  Bolt: { segment: economy, retention: low, new: { 2027: [29000, 33000] } }
  Bolt EUV: { segment: economy, retention: low, new: { 2022: [33000, 37500], 2023: [27800, 32300] } }
  Bolt EV: { segment: economy, retention: very-low, new: { 2017: [36600, 40900], 2021: [36500, 41700], 2022: [31000, 34200], 2023: [26500, 29700] } }
  BrightDrop 400: { segment: van, retention: very-low, new: { 2025: [77900, 77900], 2026: [68000, 68000] } }
  BrightDrop 600: { segment: van, retention: very-low, new: { 2025: [79800, 79800], 2026: [70000, 70000] } }
  C10:
    segment: pickup
    retention: high
    new: { 1981: [6000, 7300], 1986: [7900, 9500] }
    collectible:
      - { years: 1981-1986, series: Silverado, retail: 19000 }
      - { years: 1981-1986, retail: 14000 }
  C1500:
    segment: pickup
    retention: high
    new: { 1988: [10300, 11800], 1993: [11200, 16000], 1998: [15000, 20000], 1999: [22500, 22500] }
    premium: { 454 SS: 1.75 }
    collectible:
      - { years: 1990-1993, series: 454 SS, retail: 34000 }
      - { years: 1988-1999, retail: 7000 }
  C20:
    segment: heavy-pickup
    retention: average
    new: { 1981: [7100, 8400], 1986: [9300, 10900] }
    collectible:
      - { years: 1981-1986, retail: 10000 }
  C2500: { segment: heavy-pickup, retention: average, new: { 1988: [11300, 12800], 1994: [15100, 17500], 2000: [19600, 22500] } }
  C30:
    segment: heavy-pickup
    retention: average
    new: { 1981: [7500, 8800], 1986: [10400, 12000] }
    collectible:
      - { years: 1981-1986, retail: 11500 }
  C3500:
    segment: heavy-pickup
    retention: average
    new: { 1988: [12500, 14000], 1994: [16800, 19300], 2000: [20200, 23200] }
    collectible:
      - { years: 1988-2000, retail: 8000 }
  Camaro:
    segment: sports
    retention: high
    new: { 1981: [6800, 8300], 1987: [10000, 13500], 1993: [13400, 16800], 2002: [18100, 26500], 2010: [22700, 33700], 2016: [25700, 41300], 2024: [30900, 47300] }
    premium: { ZL1: 2.35, ZL1 1LE: 2.65, Z/28: 3.1 }
    collectible:
      - { years: 1981, series: Z28, retail: 26000 }
      - { years: 1981, retail: 15000 }
      - { years: 1985-1990, series: IROC-Z, retail: 21000 }
      - { years: 1982-1992, series: Z28, retail: 15000 }
      - { years: 1982-1992, retail: 8000 }
      - { years: 1996-2002, series: SS, retail: 19000 }
      - { years: 1993-2002, series: Z28, retail: 11500 }
      - { years: 2014-2015, series: Z/28, retail: 56000 }
      - { years: 2012-2015, series: ZL1, retail: 38000 }
  Caprice:
    segment: mainstream
    retention: average
    new: { 1981: [7500, 8100], 1986: [10200, 12000], 1990: [14500, 17500], 1996: [19900, 22400], 2011: [31000, 32000], 2017: [33000, 34000] }
    collectible:
      - { years: 1981-1990, retail: 8500 }
      - { years: 1991-1996, retail: 6000 }
  Captiva Sport: { segment: suv, retention: low, new: { 2012: [23400, 31000], 2015: [24400, 29300] } }
  Cavalier: { segment: economy, retention: low, new: { 1982: [6300, 8100], 1988: [7000, 10700], 1995: [10100, 13800], 2002: [13900, 16500], 2005: [10300, 17500] } }
  Celebrity: { segment: mainstream, retention: low, new: { 1982: [8300, 9000], 1986: [8700, 9800], 1990: [12400, 13000] } }
  Chevette: { segment: economy, retention: low, new: { 1981: [4700, 5300], 1987: [5000, 5500] } }
  Citation: { segment: economy, retention: low, new: { 1981: [6300, 7700], 1985: [7000, 8200] } }
  City Express: { segment: van, retention: low, new: { 2015: [22000, 23500], 2018: [22900, 24400] } }
  Classic: { segment: mainstream, retention: low, new: { 2004: [19000, 19000], 2005: [19500, 19500] } }
  Cobalt: { segment: economy, retention: low, new: { 2005: [13600, 21400], 2010: [15000, 24500] } }
  Colorado:
    segment: pickup
    retention: high
    new: { 2004: [15700, 20500], 2012: [17500, 24500], 2015: [20100, 28500], 2019: [21300, 36000], 2022: [25400, 39000], 2023: [29200, 44000], 2026: [32400, 47000] }
    premium: { ZR2: 1.6, ZR2 Bison: 1.85 }
  Corsica: { segment: mainstream, retention: low, new: { 1987: [9000, 9500], 1990: [9500, 12800], 1996: [14400, 14400] } }
  Corvette:
    segment: sports
    retention: very-high
    new: { 1981: [16300, 16300], 1984: [21800, 21800], 1997: [37500, 37500], 2009: [48600, 56000], 2014: [51000, 62000], 2017: [55500, 75000], 2019: [55900, 76000], 2020: [59000, 71000], 2026: [70000, 82000], 2027: [71000, 98000] }
    premium: { ZR-1: 1.85, Callaway Twin Turbo: 1.8, Z06: 1.3, Z06 1LZ: 1.6, Z06 2LZ: 1.7, Z06 3LZ: 1.8, 427 1SA: 1.55, 427 1SB: 1.7, 427 1SC: 1.8, E-Ray 1LZ: 1.55, E-Ray 2LZ: 1.63, E-Ray 3LZ: 1.7, ZR1 1ZR: 2.2, ZR1 3ZR: 2.4, ZR1 1LZ: 2.6, ZR1 3LZ: 2.75, ZR1X 1LZ: 2.95, ZR1X 3LZ: 3.1 }
    collectible:
      - { years: 1982, series: Collector Edition, retail: 23000 }
      - { years: 1981-1982, retail: 16000 }
      - { years: 1990-1995, series: ZR-1, retail: 33000 }
      - { years: 1987-1991, series: Callaway Twin Turbo, retail: 42000 }
      - { years: 1996, series: Grand Sport, retail: 41000 }
      - { years: 1984-1991, retail: 9500 }
      - { years: 1992-1996, retail: 13000 }
      - { years: 2001-2004, series: Z06, retail: 28000 }
      - { years: 1997-2004, retail: 18500 }
      - { years: 2009-2013, series: ZR1 1ZR, retail: 90000 }
      - { years: 2009-2013, series: ZR1 3ZR, retail: 98000 }
      - { years: 2006-2007, series: Z06, retail: 42000 }
      - { years: 2008-2013, series: Z06 1LZ, retail: 45000 }
      - { years: 2008-2013, series: Z06 2LZ, retail: 47000 }
      - { years: 2008-2013, series: Z06 3LZ, retail: 50000 }
      - { years: 2013, series: 427 1SA, retail: 54000 }
      - { years: 2013, series: 427 1SB, retail: 57000 }
      - { years: 2013, series: 427 1SC, retail: 60000 }
      - { years: 2005-2007, retail: 24000 }
      - { years: 2008-2009, retail: 28000 }
      - { years: 2010-2013, retail: 34000 }
      - { years: 2019, series: ZR1 1ZR, retail: 165000 }
      - { years: 2019, series: ZR1 3ZR, retail: 180000 }
  Cruze: { segment: economy, retention: low, new: { 2011: [16300, 22000], 2015: [16200, 25700], 2019: [17000, 25600] } }
  Cruze Limited: { segment: economy, retention: low, new: { 2016: [16100, 24400] } }
  El Camino:
    segment: pickup
    retention: average
    new: { 1981: [7000, 7400], 1987: [10500, 10900] }
    collectible:
      - { years: 1981-1987, series: SS, retail: 17000 }
      - { years: 1981-1987, retail: 13000 }
  Equinox: { segment: suv, retention: average, new: { 2005: [21100, 22800], 2010: [22600, 28000], 2018: [23600, 30800], 2024: [26600, 32300], 2026: [28700, 33500] } }
  Equinox EV: { segment: suv, retention: very-low, new: { 2024: [41900, 45400], 2025: [33600, 43400] } }
  Express 1500: { segment: van, retention: average, new: { 1996: [18600, 24000], 2003: [22000, 28000], 2014: [26600, 33000] } }
  Express 2500: { segment: van, retention: high, new: { 1996: [19100, 26500], 2003: [22600, 29500], 2014: [27700, 33500], 2020: [32000, 37000], 2026: [42200, 50000] } }
  Express 3500: { segment: van, retention: high, new: { 1996: [20400, 27000], 2003: [25300, 30000], 2014: [31300, 36000], 2020: [35000, 40000], 2026: [45500, 52000] } }
  G10:
    segment: van
    retention: average
    new: { 1981: [6400, 9000], 1988: [10200, 14500], 1995: [16400, 16400] }
    collectible:
      - { years: 1981-1995, retail: 5500 }
  G20:
    segment: van
    retention: average
    new: { 1981: [7000, 9500], 1988: [10700, 15000], 1995: [16600, 21500] }
    collectible:
      - { years: 1981-1995, retail: 6000 }
  G30:
    segment: van
    retention: average
    new: { 1981: [7800, 10300], 1988: [12000, 16500], 1996: [18000, 23500] }
    collectible:
      - { years: 1981-1996, retail: 5500 }
  HHR: { segment: economy, retention: low, new: { 2006: [15400, 18200], 2009: [18700, 24800], 2011: [18700, 21400] } }
  Impala:
    segment: mainstream
    retention: low
    new: { 1981: [7100, 7100], 1985: [9500, 9500], 1995: [22900, 22900], 2000: [18700, 22400], 2008: [21300, 28400], 2014: [26900, 35800], 2020: [31600, 36700] }
    collectible:
      - { years: 1994-1996, series: SS, retail: 21000 }
      - { years: 1981-1985, retail: 6500 }
  Impala Limited: { segment: mainstream, retention: low, new: { 2014: [25900, 30400], 2016: [26800, 31200] } }
  K10:
    segment: pickup
    retention: high
    new: { 1981: [7500, 8800], 1986: [10200, 11800] }
    collectible:
      - { years: 1981-1986, series: Silverado, retail: 25000 }
      - { years: 1981-1986, retail: 19000 }
  K1500:
    segment: pickup
    retention: high
    new: { 1988: [12100, 13800], 1993: [14500, 18500], 1998: [18700, 23500], 1999: [25500, 26000] }
    collectible:
      - { years: 1988-1999, retail: 9000 }
  K20:
    segment: heavy-pickup
    retention: high
    new: { 1981: [8500, 9800], 1986: [11200, 12800] }
    collectible:
      - { years: 1981-1986, retail: 16000 }
  K2500:
    segment: heavy-pickup
    retention: high
    new: { 1988: [12600, 14100], 1994: [17000, 19500], 2000: [22400, 25300] }
    collectible:
      - { years: 1988-2000, retail: 8500 }
  K30:
    segment: heavy-pickup
    retention: high
    new: { 1981: [10300, 11600], 1986: [13200, 14800] }
    collectible:
      - { years: 1981-1986, retail: 19000 }
  K3500:
    segment: heavy-pickup
    retention: high
    new: { 1988: [14800, 16300], 1994: [19400, 22000], 2000: [23200, 26200] }
    collectible:
      - { years: 1988-2000, retail: 11000 }
  Lumina: { segment: mainstream, retention: low, new: { 1990: [12100, 14200], 1994: [15300, 19300], 2001: [18900, 19500] } }
  Lumina APV: { segment: minivan, retention: low, new: { 1990: [12900, 15800], 1993: [14700, 17000] } }
  Lumina Minivan: { segment: minivan, retention: low, new: { 1994: [15700, 18500], 1996: [18400, 20400] } }
  LUV:
    segment: pickup
    retention: average
    new: { 1981: [5900, 6400], 1982: [6300, 6800] }
    collectible:
      - { years: 1981-1982, retail: 6500 }
  Malibu:
    segment: mainstream
    retention: low
    new: { 1981: [6500, 7100], 1997: [15500, 18200], 2004: [18400, 22900], 2010: [21800, 27000], 2016: [21600, 30900], 2025: [25800, 31500] }
    collectible:
      - { years: 1981-1983, retail: 10000 }
  Malibu Classic: { segment: mainstream, retention: low, new: { 2008: [18500, 20500] } }
  Malibu Limited: { segment: mainstream, retention: low, new: { 2016: [22600, 28300] } }
  Metro: { segment: economy, retention: low, new: { 1998: [8700, 10100], 2001: [10900, 10900] } }
  Monte Carlo:
    segment: mainstream
    retention: average
    new: { 1981: [7300, 8000], 1988: [12300, 14300], 1995: [16800, 19000], 2002: [20100, 22600], 2007: [21000, 27700] }
    collectible:
      - { years: 1986-1987, series: SS Aerocoupe, retail: 26000 }
      - { years: 1983-1988, series: SS, retail: 20000 }
      - { years: 1981-1988, retail: 10000 }
  Nova: { segment: economy, retention: low, new: { 1985: [7200, 7800], 1988: [8800, 11400] } }
  Prizm: { segment: economy, retention: average, new: { 1998: [12100, 14700], 2002: [14300, 16400] } }
  R10:
    segment: pickup
    retention: high
    new: { 1987: [8700, 10300] }
    collectible:
      - { years: 1987, retail: 18000 }
  R20:
    segment: heavy-pickup
    retention: average
    new: { 1987: [10100, 11700], 1988: [14000, 15600] }
    collectible:
      - { years: 1987-1988, retail: 11000 }
  R2500:
    segment: heavy-pickup
    retention: average
    new: { 1989: [14700, 16400] }
    collectible:
      - { years: 1989, retail: 12000 }
  R30:
    segment: heavy-pickup
    retention: average
    new: { 1987: [11600, 13200], 1988: [14300, 16000] }
    collectible:
      - { years: 1987-1988, retail: 12500 }
  R3500:
    segment: heavy-pickup
    retention: average
    new: { 1989: [15000, 16700], 1991: [16300, 18200] }
    collectible:
      - { years: 1989-1991, retail: 14000 }
  S-10: { segment: pickup, retention: average, new: { 1982: [6300, 7500], 1988: [6600, 9000], 1994: [9700, 14000], 1999: [12200, 17500], 2003: [14200, 19500], 2004: [24100, 24100] } }
  S-10 Blazer: { segment: suv, retention: average, new: { 1983: [8200, 9200], 1989: [11700, 13000], 1994: [15400, 20500] } }
  Silverado 1500:
    segment: pickup
    retention: high
    new: { 1999: [15400, 25000], 2003: [18400, 30000], 2007: [17900, 30000], 2013: [23600, 36000], 2014: [25600, 42000], 2019: [28300, 49000], 2022: [33800, 54000], 2026: [36900, 60000] }
    premium: { SS: 1.9, Intimidator SS: 2.1, ZR2: 1.8, ZR2 Bison: 2.05 }
    collectible:
      - { years: 2003-2006, series: SS, retail: 22000 }
      - { years: 2006, series: Intimidator SS, retail: 33000 }
  Silverado 1500 Classic:
    segment: pickup
    retention: high
    new: { 2007: [15800, 30000] }
    premium: { SS: 2.0 }
    collectible:
      - { years: 2007, series: SS, retail: 22000 }
  Silverado 1500 LD: { segment: pickup, retention: high, new: { 2019: [31000, 37000] } }
  Silverado 1500 Limited: { segment: pickup, retention: high, new: { 2022: [30400, 51000] } }
  Silverado 1500HD: { segment: pickup, retention: high, new: { 2001: [26000, 31000], 2006: [27500, 33000] } }
  Silverado 1500HD Classic: { segment: pickup, retention: high, new: { 2007: [27500, 33000] } }
  Silverado 2500: { segment: heavy-pickup, retention: high, new: { 1999: [21000, 28500], 2004: [24000, 33000] } }
  Silverado 2500HD:
    segment: heavy-pickup
    retention: high
    new: { 2001: [23000, 32000], 2007: [23600, 35000], 2014: [31300, 42000], 2015: [32000, 48000], 2020: [34100, 56000], 2026: [45900, 68000] }
    premium: { ZR2 Bison: 1.65 }
  Silverado 2500HD Classic: { segment: heavy-pickup, retention: high, new: { 2007: [23000, 34000] } }
  Silverado 3500: { segment: heavy-pickup, retention: high, new: { 2001: [26000, 34000], 2006: [27000, 37000] } }
  Silverado 3500 Classic: { segment: heavy-pickup, retention: high, new: { 2007: [27000, 37000] } }
  Silverado 3500HD: { segment: heavy-pickup, retention: high, new: { 2007: [24500, 36500], 2014: [32000, 43000], 2015: [33200, 49500], 2020: [35300, 57500], 2026: [47100, 69500] } }
  Silverado EV: { segment: pickup, retention: very-low, new: { 2024: [72900, 94500], 2025: [55000, 87300], 2026: [52800, 72000] } }
  Sonic: { segment: economy, retention: low, new: { 2012: [13900, 17400], 2016: [14300, 20500], 2020: [16700, 20700] } }
  Spark: { segment: economy, retention: average, new: { 2013: [12200, 15000], 2022: [13600, 17900] } }
  Spark EV: { segment: economy, retention: very-low, new: { 2014: [26700, 27000], 2016: [25100, 25500] } }
  Spectrum: { segment: economy, retention: low, new: { 1985: [6300, 6600], 1988: [6500, 10700] } }
  Sprint: { segment: economy, retention: low, new: { 1985: [4900, 4900], 1988: [5500, 8200] } }
  SS:
    segment: sports
    retention: very-high
    new: { 2014: [43500, 43500], 2017: [46600, 46600] }
    collectible:
      - { years: 2014-2017, retail: 39000 }
  SSR:
    segment: sports
    retention: high
    new: { 2003: [41400, 41400], 2006: [39300, 39300] }
    collectible:
      - { years: 2003-2004, retail: 24000 }
      - { years: 2005-2006, retail: 31000 }
  Suburban:
    segment: suv
    retention: high
    new: { 1981: [8500, 11000], 1988: [14600, 18000], 1995: [21600, 28000], 2000: [25900, 36000], 2007: [36600, 46000], 2014: [46300, 58000], 2021: [51700, 72300], 2026: [63700, 83700] }
    collectible:
      - { years: 1981-1991, retail: 14000 }
  Tahoe: { segment: suv, retention: high, new: { 1995: [22900, 29000], 2000: [25000, 34500], 2007: [33100, 43500], 2014: [43600, 56300], 2021: [49000, 69600], 2026: [60700, 80700] } }
  Tracker: { segment: suv, retention: average, new: { 1998: [13700, 15600], 2001: [15200, 20500], 2004: [19900, 22300] } }
  Trailblazer:
    segment: suv
    retention: average
    new: { 2002: [25200, 31500], 2006: [24400, 31500], 2009: [29200, 37200], 2021: [19000, 25400], 2026: [23100, 27100] }
    collectible:
      - { years: 2006-2009, series: SS, retail: 16000 }
  Trailblazer EXT: { segment: suv, retention: low, new: { 2002: [30800, 30800], 2004: [29800, 35000], 2006: [26300, 29000] } }
  Traverse: { segment: suv, retention: average, new: { 2009: [28300, 39100], 2017: [28700, 42200], 2018: [29900, 51900], 2023: [34500, 52000], 2026: [40700, 55100] } }
  Traverse Limited: { segment: suv, retention: average, new: { 2024: [34500, 52000] } }
  Trax: { segment: suv, retention: average, new: { 2015: [20100, 25000], 2020: [21300, 27800], 2022: [21400, 23200], 2024: [20400, 23900], 2026: [21700, 25400] } }
  Uplander: { segment: minivan, retention: low, new: { 2005: [20700, 28700], 2008: [21900, 29100] } }
  V10:
    segment: pickup
    retention: high
    new: { 1987: [10800, 12400] }
    collectible:
      - { years: 1987, retail: 24000 }
  V20:
    segment: heavy-pickup
    retention: high
    new: { 1987: [11900, 13500] }
    collectible:
      - { years: 1987, retail: 17000 }
  V30:
    segment: heavy-pickup
    retention: high
    new: { 1987: [14500, 16100], 1988: [17200, 19000] }
    collectible:
      - { years: 1987-1988, retail: 21000 }
  V3500:
    segment: heavy-pickup
    retention: high
    new: { 1989: [17900, 19600], 1991: [19300, 21200] }
    collectible:
      - { years: 1989-1991, retail: 24000 }
  Venture: { segment: minivan, retention: low, new: { 1997: [19900, 22700], 2001: [21000, 30700], 2005: [23400, 30800] } }
  Volt: { segment: mainstream, retention: very-low, new: { 2011: [40300, 43000], 2014: [34200, 36500], 2019: [33500, 38100] } }
