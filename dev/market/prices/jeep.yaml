# Sample figures, model-labelled. They are not market data.
make: Jeep
models:
  Cherokee:
    segment: suv
    retention: low
    new: { 1981: [9600, 12000], 1990: [13300, 23500], 2001: [18800, 23000], 2014: [23000, 29000], 2020: [25800, 36000], 2023: [37700, 40000], 2026: [35000, 44000] }
    collectible: [{ years: 1981-1983, retail: 17000 }, { years: 1997-2001, retail: 7000 }, { years: 1984-1996, retail: 5500 }]
  CJ-5:
    segment: off-road
    retention: very-high
    new: { 1981: [7200, 9300], 1983: [7500, 8600] }
    collectible: [{ years: 1981-1983, retail: 12500 }]
  CJ-7:
    segment: off-road
    retention: very-high
    new: { 1981: [7500, 9500], 1986: [7500, 10300] }
    collectible: [{ years: 1981-1986, series: Laredo, retail: 20000 }, { years: 1981-1986, retail: 15000 }]
  CJ-8 Scrambler:
    segment: off-road
    retention: very-high
    new: { 1981: [7300, 9300], 1986: [7500, 10000] }
    collectible: [{ years: 1981-1986, retail: 27000 }]
  Comanche:
    segment: pickup
    retention: high
    new: { 1986: [7000, 8800], 1992: [9000, 12000] }
    collectible: [{ years: 1986-1992, retail: 9000 }]
  Commander: { segment: suv, retention: low, new: { 2006: [27300, 35600], 2010: [31600, 40200] } }
  Compass: { segment: suv, retention: low, new: { 2007: [15500, 19600], 2016: [19700, 25000], 2018: [21000, 28000], 2023: [29000, 37500], 2026: [29400, 34500] } }
  Gladiator: { segment: pickup, retention: high, new: { 2020: [33500, 48000], 2026: [38800, 60000] } }
  Grand Cherokee:
    segment: suv
    retention: average
    new: { 1993: [19000, 27000], 2004: [27200, 36000], 2011: [30200, 42000], 2020: [32200, 52000], 2023: [40000, 68000], 2026: [38400, 60000] }
    premium: { SRT8: 1.85, SRT: 2.2, Trackhawk: 3.4 }
    collectible: [{ years: 1998, series: 5.9 Limited, retail: 11000 }, { years: 2006-2010, series: SRT8, retail: 22000 }]
  Grand Cherokee L: { segment: suv, retention: average, new: { 2021: [37000, 60000], 2026: [40400, 62000] } }
  Grand Cherokee WK: { segment: suv, retention: average, new: { 2022: [37000, 44000] } }
  Grand Wagoneer:
    segment: luxury-suv
    retention: low
    new: { 1984: [19300, 19300], 1993: [29300, 29300], 2022: [87000, 104000], 2025: [85000, 112000], 2026: [63500, 96000] }
    collectible: [{ years: 1984-1991, retail: 30000 }, { years: 1993, retail: 10000 }]
  Grand Wagoneer L: { segment: luxury-suv, retention: low, new: { 2023: [92000, 112000], 2025: [88000, 115000], 2026: [66500, 99000] } }
  J-10:
    segment: pickup
    retention: high
    new: { 1981: [8000, 10000], 1988: [13100, 13900] }
    collectible: [{ years: 1981-1988, retail: 15000 }]
  J-20:
    segment: heavy-pickup
    retention: high
    new: { 1981: [8800, 9200], 1988: [14300, 15000] }
    collectible: [{ years: 1981-1988, retail: 14000 }]
  Liberty: { segment: suv, retention: low, new: { 2002: [16500, 22000], 2012: [23400, 27500] } }
  Patriot: { segment: suv, retention: low, new: { 2007: [14500, 19500], 2017: [18000, 25500] } }
  Recon: { segment: off-road, retention: low, new: { 2026: [65000, 65000] } }
  Renegade: { segment: suv, retention: low, new: { 2015: [18000, 25000], 2020: [22400, 28000], 2023: [27700, 32500] } }
  Wagoneer:
    segment: suv
    retention: low
    new: { 1981: [10500, 15200], 1990: [24800, 24800], 2022: [58000, 73000], 2025: [60000, 75000] }
    collectible: [{ years: 1981-1983, retail: 21000 }, { years: 1984-1990, retail: 7500 }]
  Wagoneer L: { segment: suv, retention: low, new: { 2023: [62500, 79000], 2025: [63000, 78000] } }
  Wagoneer S: { segment: luxury-suv, retention: very-low, new: { 2024: [70800, 70800], 2025: [65200, 70800] } }
  Wrangler:
    segment: off-road
    retention: very-high
    new: { 1987: [9900, 13000], 1997: [13500, 19300], 2006: [18400, 28400], 2012: [22000, 34000], 2018: [27500, 42000], 2022: [30000, 48000], 2026: [34000, 57000] }
    premium: { Unlimited Rubicon 392: 2.3, Rubicon 392: 2.5, Rubicon 392 Final Edition: 2.7, Willys 392: 2.0, Moab 392: 2.25 }
    collectible: [{ years: 2005-2006, series: Unlimited Rubicon, retail: 23000 }, { years: 2004-2006, series: Unlimited, retail: 15500 }, { years: 2003-2006, series: Rubicon, retail: 15500 }, { years: 1997-2006, retail: 10000 }, { years: 1987-1995, retail: 8500 }]
  Wrangler JK: { segment: off-road, retention: high, new: { 2018: [24000, 40000] } }
