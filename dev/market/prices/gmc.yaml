# Sample figures, model-labelled. They are not market data.
make: GMC
models:
  Acadia: { segment: suv, retention: average, new: { 2007: [29300, 35400], 2013: [34000, 46000], 2017: [29100, 45000], 2023: [36800, 49000], 2026: [43800, 62500] } }
  Acadia Limited: { segment: suv, retention: low, new: { 2017: [43900, 43900] } }
  C1500:
    segment: pickup
    retention: high
    new: { 1981: [6000, 7300], 1986: [8000, 9600] }
    collectible:
      - { years: 1981-1986, series: Sierra Classic, retail: 18500 }
      - { years: 1981-1986, retail: 13500 }
  C2500:
    segment: heavy-pickup
    retention: average
    new: { 1981: [7100, 8400], 1986: [9400, 11000] }
    collectible:
      - { years: 1981-1986, retail: 10000 }
  C3500:
    segment: heavy-pickup
    retention: average
    new: { 1981: [7500, 8800], 1986: [10500, 12100] }
    collectible:
      - { years: 1981-1986, retail: 11500 }
  Caballero:
    segment: pickup
    retention: average
    new: { 1981: [7000, 7400], 1987: [10500, 10900] }
    collectible:
      - { years: 1981-1987, series: Diablo, retail: 14000 }
      - { years: 1981-1987, retail: 12000 }
  Canyon:
    segment: pickup
    retention: high
    new: { 2004: [15900, 21000], 2012: [17500, 27000], 2015: [21000, 29000], 2019: [21500, 39000], 2022: [26800, 41000], 2023: [36900, 51000], 2026: [38900, 53000] }
    premium: { AT4X: 1.48, AT4X AEV Edition: 1.75 }
  Envoy: { segment: suv, retention: low, new: { 1998: [34100, 34100], 2000: [34700, 34700], 2002: [28600, 31400], 2005: [29800, 36500], 2009: [30600, 36000] } }
  Envoy XL: { segment: suv, retention: low, new: { 2002: [30900, 33500], 2006: [28600, 37000] } }
  Envoy XUV: { segment: suv, retention: low, new: { 2004: [31200, 35800], 2005: [31500, 36000] } }
  Hummer EV Pickup: { segment: pickup, retention: low, new: { 2022: [108700, 108700], 2024: [96600, 108000], 2026: [97000, 115000] } }
  Hummer EV SUV: { segment: luxury-suv, retention: low, new: { 2024: [96600, 108000], 2026: [97000, 115000] } }
  Jimmy:
    segment: suv
    retention: average
    new: { 1981: [8900, 10300], 1988: [14600, 16100], 1991: [17700, 19500], 1992: [15000, 19000], 1995: [18300, 23500], 2001: [19300, 29000] }
    collectible:
      - { years: 1981-1991, retail: 20000 }
  K1500:
    segment: pickup
    retention: high
    new: { 1981: [7500, 8800], 1986: [10300, 11900] }
    collectible:
      - { years: 1981-1986, series: Sierra Classic, retail: 24000 }
      - { years: 1981-1986, retail: 18500 }
  K2500:
    segment: heavy-pickup
    retention: high
    new: { 1981: [8500, 9800], 1986: [11300, 12900] }
    collectible:
      - { years: 1981-1986, retail: 15500 }
  K3500:
    segment: heavy-pickup
    retention: high
    new: { 1981: [10300, 11600], 1986: [13300, 14900] }
    collectible:
      - { years: 1981-1986, retail: 18500 }
  R1500:
    segment: pickup
    retention: high
    new: { 1987: [8800, 10400] }
    collectible:
      - { years: 1987, retail: 17500 }
  R2500:
    segment: heavy-pickup
    retention: average
    new: { 1987: [10200, 11800], 1989: [14800, 16500] }
    collectible:
      - { years: 1987-1989, retail: 11000 }
  R3500:
    segment: heavy-pickup
    retention: average
    new: { 1987: [11700, 13300], 1991: [16400, 18300] }
    collectible:
      - { years: 1987-1991, retail: 13000 }
  Rally 1500:
    segment: van
    retention: average
    new: { 1981: [7600, 9000], 1988: [12200, 14500], 1993: [16700, 18500] }
    collectible:
      - { years: 1981-1993, retail: 5500 }
  Rally 2500:
    segment: van
    retention: average
    new: { 1981: [7900, 9500], 1988: [12500, 15000], 1995: [19000, 21500] }
    collectible:
      - { years: 1981-1995, retail: 5500 }
  Rally 3500:
    segment: van
    retention: average
    new: { 1981: [9000, 10300], 1988: [14200, 16500], 1996: [21000, 23500] }
    collectible:
      - { years: 1981-1996, retail: 5500 }
  S-15: { segment: pickup, retention: average, new: { 1982: [6300, 7500], 1990: [8000, 10500] } }
  S-15 Jimmy: { segment: suv, retention: average, new: { 1983: [8300, 9300], 1991: [14000, 16000] } }
  Safari: { segment: minivan, retention: average, new: { 1985: [7900, 10600], 1990: [12200, 16400], 1996: [18400, 22600], 2005: [22900, 28500] } }
  Savana 1500: { segment: van, retention: average, new: { 1996: [18700, 24000], 2003: [22000, 28000], 2014: [26600, 33000] } }
  Savana 2500: { segment: van, retention: high, new: { 1996: [19200, 26500], 2003: [22600, 29500], 2014: [27700, 33500], 2020: [32000, 37000], 2026: [42200, 50000] } }
  Savana 3500: { segment: van, retention: high, new: { 1996: [20500, 27000], 2003: [25300, 30000], 2014: [31300, 36000], 2020: [35000, 40000], 2026: [45500, 52000] } }
  Sierra 1500:
    segment: pickup
    retention: high
    new: { 1988: [10400, 11900], 1993: [11300, 16000], 1999: [16000, 26000], 2003: [18600, 30500], 2007: [18000, 31000], 2013: [23600, 37000], 2014: [26100, 46000], 2019: [29600, 52000], 2022: [35400, 58000], 2026: [38300, 63000] }
    premium: { C3: 2.0, Denali: 1.75, AT4X: 1.95, AT4X AEV Edition: 2.1, Denali Ultimate: 2.05 }
    collectible:
      - { years: 1988-1998, retail: 7500 }
  Sierra 1500 Classic:
    segment: pickup
    retention: high
    new: { 1999: [22600, 24500], 2007: [16000, 31000] }
    premium: { Denali: 2.2 }
  Sierra 1500 Limited: { segment: pickup, retention: high, new: { 2019: [33500, 38500], 2022: [31200, 56000] } }
  Sierra 1500HD: { segment: pickup, retention: high, new: { 2001: [26500, 31500], 2006: [28000, 33500] } }
  Sierra 1500HD Classic: { segment: pickup, retention: high, new: { 2007: [28000, 33500] } }
  Sierra 2500:
    segment: heavy-pickup
    retention: high
    new: { 1988: [11400, 12900], 1994: [15200, 18500], 1999: [21100, 28600], 2004: [24100, 33200] }
    collectible:
      - { years: 1988-1998, retail: 7000 }
  Sierra 2500 Classic: { segment: heavy-pickup, retention: average, new: { 1999: [19000, 23500], 2000: [19700, 24000] } }
  Sierra 2500HD:
    segment: heavy-pickup
    retention: high
    new: { 2001: [23200, 32500], 2007: [23900, 36000], 2014: [31600, 47000], 2015: [33000, 50000], 2020: [35800, 60000], 2026: [46700, 72000] }
    premium: { Denali Ultimate: 1.7, AT4X: 1.65, AT4X AEV Edition: 1.85 }
  Sierra 2500HD Classic: { segment: heavy-pickup, retention: high, new: { 2007: [23200, 34500] } }
  Sierra 3500:
    segment: heavy-pickup
    retention: high
    new: { 1988: [12600, 14100], 1994: [16900, 20000], 2001: [26200, 34500], 2006: [27200, 37500] }
    collectible:
      - { years: 1988-1998, retail: 9000 }
  Sierra 3500 Classic: { segment: heavy-pickup, retention: high, new: { 1999: [19800, 24500], 2007: [27200, 37500] } }
  Sierra 3500HD:
    segment: heavy-pickup
    retention: high
    new: { 2007: [24800, 37000], 2014: [32300, 48000], 2015: [34000, 51500], 2020: [37000, 61500], 2026: [47900, 74000] }
    premium: { Denali Ultimate: 1.7 }
  Sierra EV: { segment: pickup, retention: very-low, new: { 2024: [97500, 97500], 2025: [89900, 89900], 2026: [62400, 79500] } }
  Sonoma:
    segment: pickup
    retention: average
    new: { 1991: [8500, 11000], 1994: [9800, 13000], 1999: [12300, 17000], 2003: [14500, 19500], 2004: [24400, 24400] }
    premium: { GT: 1.8 }
    collectible:
      - { years: 1992, series: GT, retail: 19000 }
  Suburban:
    segment: suv
    retention: high
    new: { 1981: [8500, 11000], 1988: [14700, 18000], 1995: [21700, 28000], 1999: [25700, 35000] }
    collectible:
      - { years: 1981-1991, retail: 13500 }
  Syclone:
    segment: pickup
    retention: very-high
    new: { 1991: [25500, 25500] }
    collectible:
      - { years: 1991, retail: 42000 }
  Terrain: { segment: suv, retention: average, new: { 2010: [24300, 29300], 2013: [25800, 34500], 2018: [25000, 37500], 2024: [28600, 38800], 2026: [30100, 41900] } }
  Typhoon:
    segment: suv
    retention: very-high
    new: { 1992: [29500, 29500], 1993: [29800, 29800] }
    collectible:
      - { years: 1992-1993, retail: 34000 }
  V1500:
    segment: pickup
    retention: high
    new: { 1987: [10900, 12500] }
    collectible:
      - { years: 1987, retail: 23000 }
  V2500:
    segment: heavy-pickup
    retention: high
    new: { 1987: [12000, 13600] }
    collectible:
      - { years: 1987, retail: 16500 }
  V3500:
    segment: heavy-pickup
    retention: high
    new: { 1987: [14600, 16200], 1991: [19400, 21300] }
    collectible:
      - { years: 1987-1991, retail: 22000 }
  Vandura 1500:
    segment: van
    retention: average
    new: { 1981: [6400, 6400], 1988: [10300, 10300], 1995: [16500, 16500] }
    collectible:
      - { years: 1981-1995, retail: 6000 }
  Vandura 2500:
    segment: van
    retention: average
    new: { 1981: [7000, 7000], 1988: [10800, 10800], 1995: [16700, 16700] }
    collectible:
      - { years: 1981-1995, retail: 6500 }
  Vandura 3500:
    segment: van
    retention: average
    new: { 1981: [7800, 7800], 1988: [12100, 12100], 1996: [18100, 18100] }
    collectible:
      - { years: 1981-1996, retail: 6000 }
  Yukon:
    segment: suv
    retention: high
    new: { 1992: [19500, 22500], 1997: [23800, 32000], 2001: [32200, 45900], 2007: [34700, 47700], 2015: [46300, 62700], 2021: [50700, 68400], 2026: [69200, 82000] }
    premium: { AT4 Ultimate: 1.42, Denali Ultimate: 1.52 }
  Yukon XL:
    segment: suv
    retention: high
    new: { 2000: [34300, 38000], 2001: [35500, 47500], 2007: [38000, 50200], 2015: [49000, 65400], 2021: [53400, 71100], 2026: [72200, 85000] }
    premium: { AT4 Ultimate: 1.4, Denali Ultimate: 1.5 }
