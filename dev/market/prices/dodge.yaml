# Sample figures, model-labelled. They are not market data.
make: Dodge
models:
  400: { segment: mainstream, retention: low, new: { 1982: [8000, 8300], 1983: [8000, 8000] } }
  600: { segment: mainstream, retention: low, new: { 1983: [8800, 9400], 1988: [10700, 11600] } }
  Aries: { segment: economy, retention: low, new: { 1981: [5900, 6800], 1989: [7600, 7600] } }
  Avenger: { segment: mainstream, retention: low, new: { 1995: [13300, 17200], 2000: [18900, 21200], 2008: [18600, 23400], 2014: [20600, 25800] } }
  Caliber: { segment: economy, retention: low, new: { 2007: [13700, 17200], 2012: [17400, 18800] }, premium: { SRT4: 1.8 } }
  Caravan: { segment: minivan, retention: low, new: { 1984: [8300, 9100], 1995: [15500, 22500], 2007: [18500, 22000] } }
  Challenger:
    segment: sports
    retention: high
    new: { 1981: [7500, 7500], 1983: [8300, 8300], 2008: [21000, 21000], 2009: [21300, 32000], 2015: [27000, 37500], 2023: [31000, 41000] }
    premium: { SRT8: 1.9, SRT8 Core: 1.6, SRT8 392: 1.8, SRT8 392 Inaugural Edition: 1.95, SRT8 392 Yellow Jacket: 1.9, R/T Scat Pack: 1.6, 392 Hemi Scat Pack Shaker: 1.7, T/A 392: 1.75, R/T Scat Pack 1320: 1.7, R/T Scat Pack Widebody: 1.85, R/T Scat Pack Shakedown: 2.05, R/T Scat Pack Swinger: 2.1, SRT 392: 1.85, SRT Hellcat: 2.45, SRT Hellcat Jailbreak: 2.6, SRT Hellcat Widebody: 2.7, SRT Hellcat Redeye: 2.9, SRT Hellcat Redeye Widebody: 3.1, SRT Hellcat Redeye Jailbreak: 3.2, SRT Super Stock: 3.4, SRT Black Ghost: 4.0, SRT Demon: 3.5, SRT Demon 170: 3.6 }
    collectible: [{ years: 2018, series: SRT Demon, retail: 125000 }, { years: 2023, series: SRT Demon 170, retail: 155000 }, { years: 2008-2010, series: SRT8, retail: 24000 }, { years: 1981-1983, retail: 5000 }]
  Charger:
    segment: mainstream
    retention: high
    new: { 1983: [6400, 8300], 1987: [7000, 9800], 2006: [22300, 32000], 2015: [28000, 36000], 2023: [33000, 43000], 2024: [45000, 55000], 2026: [50000, 61000] }
    premium: { SRT8: 1.8, SRT8 Super Bee: 1.75, R/T Scat Pack: 1.6, Daytona 392: 1.75, Scat Pack Widebody: 1.8, Scat Pack Super Bee: 1.95, Scat Pack Swinger: 2.05, SRT 392: 1.85, SRT Hellcat: 2.6, SRT Hellcat Widebody: 2.7, SRT Hellcat Daytona 50th Anniversary: 3.1, SRT Hellcat Jailbreak: 2.8, SRT Hellcat Redeye Widebody: 3.0, SRT Hellcat Redeye Jailbreak: 3.2, SRT King Daytona: 3.6 }
    collectible: [{ years: 1987, series: Shelby GLH-S, retail: 16000 }, { years: 1983-1987, series: Shelby, retail: 7500 }, { years: 2006-2010, series: SRT8, retail: 17000 }, { years: 2007-2009, series: SRT8 Super Bee, retail: 22000 }]
  Colt: { segment: economy, retention: low, new: { 1981: [5200, 5900], 1988: [6000, 8900], 1994: [9100, 10100] } }
  Colt Vista: { segment: economy, retention: low, new: { 1984: [8100, 8100], 1991: [12000, 12000] } }
  Conquest:
    segment: sports
    retention: average
    new: { 1984: [12200, 12200], 1986: [13400, 15500] }
    collectible: [{ years: 1984-1986, retail: 10000 }]
  D100:
    segment: pickup
    retention: average
    new: { 1984: [6400, 6400], 1989: [9900, 9900] }
    collectible: [{ years: 1984-1989, retail: 6000 }]
  D150:
    segment: pickup
    retention: average
    new: { 1981: [6000, 7000], 1993: [13700, 15200] }
    collectible: [{ years: 1981-1993, retail: 6500 }]
  D250:
    segment: heavy-pickup
    retention: high
    new: { 1981: [6700, 7700], 1993: [14700, 16200] }
    collectible: [{ years: 1989-1993, retail: 9500 }, { years: 1981-1988, retail: 6000 }]
  D350:
    segment: heavy-pickup
    retention: high
    new: { 1981: [7400, 8400], 1993: [16000, 17500] }
    collectible: [{ years: 1989-1993, retail: 10500 }, { years: 1981-1988, retail: 6500 }]
  Dakota:
    segment: pickup
    retention: average
    new: { 1987: [7000, 8500], 1997: [12700, 14800], 2005: [19500, 24500], 2010: [22800, 29000] }
    collectible: [{ years: 1989, series: Shelby, retail: 15000 }, { years: 1989-1991, series: Sport Convertible, retail: 11000 }, { years: 1998-2003, series: R/T, retail: 10500 }]
  Dart: { segment: economy, retention: low, new: { 2013: [16000, 21000], 2016: [17000, 24400] } }
  Daytona:
    segment: sports
    retention: low
    new: { 1984: [8300, 11500], 1993: [10900, 19200] }
    collectible: [{ years: 1992-1993, series: IROC R/T, retail: 12000 }, { years: 1984-1993, retail: 4500 }]
  Diplomat: { segment: mainstream, retention: low, new: { 1981: [6500, 7800], 1989: [12000, 14800] } }
  Durango:
    segment: suv
    retention: average
    new: { 1998: [24000, 27000], 2004: [25900, 32000], 2011: [29200, 41800], 2020: [30800, 46000], 2026: [39000, 53000] }
    premium: { SRT: 2.0, SRT 392: 1.9, SRT Hellcat: 2.3, SRT Hellcat Jailbreak: 2.35 }
  Dynasty: { segment: mainstream, retention: low, new: { 1988: [11700, 12200], 1993: [14700, 16300] } }
  Grand Caravan: { segment: minivan, retention: low, new: { 1987: [11800, 12600], 1996: [17900, 24500], 2003: [22000, 30500], 2012: [21000, 30000], 2020: [27500, 33000] } }
  Hornet: { segment: suv, retention: very-low, new: { 2023: [30000, 35000], 2024: [31400, 46400], 2025: [30000, 46700] } }
  Intrepid: { segment: mainstream, retention: low, new: { 1993: [15900, 17200], 2004: [21400, 25400] } }
  Journey: { segment: suv, retention: low, new: { 2009: [19400, 26500], 2015: [20300, 30000], 2020: [23700, 28600] } }
  Lancer: { segment: mainstream, retention: low, new: { 1985: [8700, 9700], 1989: [11200, 17400] } }
  Magnum:
    segment: mainstream
    retention: average
    new: { 2005: [21900, 29400], 2008: [23400, 31700] }
    premium: { SRT8: 1.7 }
    collectible: [{ years: 2006-2008, series: SRT8, retail: 24000 }, { years: 2005-2008, series: R/T, retail: 8500 }]
  Mini Ram Van: { segment: minivan, retention: low, new: { 1984: [7700, 8300], 1988: [9700, 10400] } }
  Mirada: { segment: mainstream, retention: average, new: { 1981: [7700, 8700], 1983: [9000, 9900] } }
  Monaco: { segment: mainstream, retention: very-low, new: { 1990: [15000, 17600], 1992: [14400, 17200] } }
  Neon:
    segment: economy
    retention: low
    new: { 1995: [9500, 13300], 2005: [13700, 16000] }
    premium: { SRT-4: 1.5, SRT-4 ACR: 1.6 }
    collectible: [{ years: 2003-2005, series: SRT-4, retail: 12000 }, { years: 2005, series: SRT-4 ACR, retail: 17000 }]
  Nitro: { segment: suv, retention: low, new: { 2007: [19200, 25300], 2011: [22000, 27500] } }
  Omni:
    segment: economy
    retention: low
    new: { 1981: [5300, 7000], 1986: [6200, 7900], 1990: [7000, 7000] }
    collectible: [{ years: 1986, series: Shelby GLH-S, retail: 22000 }, { years: 1984-1986, series: GLH, retail: 10000 }]
  Raider:
    segment: off-road
    retention: average
    new: { 1987: [10200, 10200], 1989: [12500, 12500] }
    collectible: [{ years: 1987-1989, retail: 7500 }]
  Ram 50: { segment: pickup, retention: average, new: { 1981: [5900, 7100], 1993: [8900, 10000] } }
  Ram 1500:
    segment: pickup
    retention: average
    new: { 1994: [12700, 17000], 2002: [17000, 23000], 2010: [20600, 33000] }
    premium: { SRT-10: 2.3 }
    collectible: [{ years: 2004-2006, series: SRT-10, retail: 38000 }, { years: 1996, series: Indy 500 Edition, retail: 15000 }, { years: 1997-1998, series: SS/T, retail: 13000 }]
  Ram 2500: { segment: heavy-pickup, retention: high, new: { 1994: [16200, 19500], 2003: [23000, 29000], 2010: [27200, 36000] } }
  Ram 3500: { segment: heavy-pickup, retention: high, new: { 1994: [18700, 22000], 2003: [26000, 32500], 2010: [34700, 44000] } }
  Ram Van B150: { segment: van, retention: low, new: { 1981: [6200, 6200], 1994: [13000, 13000] } }
  Ram Van B250: { segment: van, retention: low, new: { 1981: [6700, 6700], 1994: [14500, 14500] } }
  Ram Van B350: { segment: van, retention: low, new: { 1981: [7500, 7500], 1994: [16500, 16500] } }
  Ram Van 1500: { segment: van, retention: low, new: { 1995: [14000, 14000], 2003: [18700, 24000] } }
  Ram Van 2500: { segment: van, retention: low, new: { 1995: [15000, 20000], 2003: [21000, 21000] } }
  Ram Van 3500: { segment: van, retention: low, new: { 1995: [17500, 17500], 2003: [22500, 22500] } }
  Ram Wagon B150: { segment: van, retention: low, new: { 1981: [7500, 8800], 1994: [14500, 16500] } }
  Ram Wagon B250: { segment: van, retention: low, new: { 1981: [8200, 9500], 1994: [18300, 20200] } }
  Ram Wagon B350: { segment: van, retention: low, new: { 1981: [9200, 10500], 1994: [19500, 21500] } }
  Ram Wagon 1500: { segment: van, retention: low, new: { 1995: [15500, 17500], 2002: [21500, 23500] } }
  Ram Wagon 2500: { segment: van, retention: low, new: { 1995: [19500, 21500], 2002: [23500, 25500] } }
  Ram Wagon 3500: { segment: van, retention: low, new: { 1995: [20800, 22800], 2002: [26500, 28500] } }
  Ramcharger:
    segment: off-road
    retention: high
    new: { 1981: [8300, 9200], 1993: [17600, 21500] }
    collectible: [{ years: 1981-1993, retail: 12000 }]
  Rampage:
    segment: pickup
    retention: average
    new: { 1982: [6700, 7200], 1984: [6800, 7300] }
    collectible: [{ years: 1982-1984, retail: 6000 }]
  Shadow:
    segment: economy
    retention: low
    new: { 1987: [7500, 9500], 1994: [8800, 10300] }
    collectible: [{ years: 1987-1989, series: Shelby CSX, retail: 10000 }]
  Spirit:
    segment: mainstream
    retention: low
    new: { 1989: [10000, 12500], 1992: [11500, 15000], 1995: [14300, 14300] }
    collectible: [{ years: 1991-1992, series: R/T, retail: 9000 }]
  Sprinter 2500: { segment: van, retention: high, new: { 2003: [27000, 27000], 2009: [37500, 37500] } }
  Sprinter 3500: { segment: van, retention: high, new: { 2003: [30500, 30500], 2009: [40500, 40500] } }
  St. Regis: { segment: mainstream, retention: low, new: { 1981: [7700, 7700] } }
  Stealth:
    segment: sports
    retention: average
    new: { 1991: [16300, 29300], 1996: [24600, 35400] }
    collectible: [{ years: 1991-1996, series: R/T Turbo, retail: 19000 }, { years: 1991-1996, retail: 7000 }]
  Stratus: { segment: mainstream, retention: low, new: { 1995: [14000, 17300], 2006: [20500, 23400] } }
  Viper:
    segment: exotic
    retention: very-high
    new: { 1992: [50000, 50000], 2002: [71700, 84000], 2010: [90300, 105000], 2017: [90500, 121000] }
    collectible: [{ years: 2016-2017, series: ACR, retail: 275000 }, { years: 2013-2017, retail: 150000 }, { years: 2008-2010, series: SRT-10 ACR, retail: 135000 }, { years: 2008-2010, retail: 88000 }, { years: 2003-2006, retail: 58000 }, { years: 1998, series: GT2, retail: 140000 }, { years: 1992-2002, series: RT/10, retail: 50000 }, { years: 1996-2002, retail: 78000 }]
  W100:
    segment: pickup
    retention: high
    new: { 1984: [8400, 8400], 1989: [12000, 12000] }
    collectible: [{ years: 1984-1989, retail: 8000 }]
  W150:
    segment: pickup
    retention: high
    new: { 1981: [7700, 8700], 1993: [16700, 18200] }
    collectible: [{ years: 1981-1993, retail: 9000 }]
  W250:
    segment: heavy-pickup
    retention: high
    new: { 1981: [8400, 9400], 1993: [17400, 18900] }
    collectible: [{ years: 1989-1993, retail: 15000 }, { years: 1981-1988, retail: 8500 }]
  W350:
    segment: heavy-pickup
    retention: high
    new: { 1981: [9500, 10500], 1993: [19000, 20500] }
    collectible: [{ years: 1989-1993, retail: 16500 }, { years: 1981-1988, retail: 10000 }]
