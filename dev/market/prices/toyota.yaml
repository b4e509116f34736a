# Sample figures, model-labelled. They are not market data.
make: Toyota
models:
  4Runner:
    segment: off-road
    retention: very-high
    new: { 1984: [10000, 12200], 1996: [20000, 31000], 2005: [27500, 34500], 2015: [33200, 42000], 2024: [40700, 53000], 2025: [41000, 63000] }
    collectible: [{ years: 1984-1989, retail: 16000 }, { years: 1990-2002, retail: 7500 }]
  86: { segment: sports, retention: high, new: { 2017: [26300, 29200], 2020: [27000, 30500] } }
  Avalon: { segment: mainstream, retention: high, new: { 1995: [22800, 26700], 2005: [26400, 33500], 2013: [31000, 39700], 2022: [36400, 43100] } }
  bZ: { segment: suv, retention: very-low, new: { 2026: [34900, 43300] } }
  bZ Woodland: { segment: suv, retention: very-low, new: { 2026: [45300, 47400] } }
  bZ4X: { segment: suv, retention: very-low, new: { 2023: [42000, 46700], 2025: [37100, 41800] } }
  C-HR: { segment: suv, retention: average, new: { 2018: [22500, 24400], 2022: [24000, 27000], 2026: [37000, 39000] } }
  Camry: { segment: mainstream, retention: high, new: { 1983: [8000, 9700], 1992: [14400, 19000], 2002: [19000, 22300], 2012: [22000, 25000], 2020: [24400, 30500], 2026: [29000, 35200] } }
  Camry Solara: { segment: mainstream, retention: average, new: { 1999: [18700, 23500], 2008: [20200, 24500] } }
  Celica:
    segment: sports
    retention: average
    new: { 1981: [6700, 7500], 1990: [12300, 17000], 1997: [16700, 21000], 2005: [17700, 22300] }
    premium: { All-Trac Turbo: 1.6 }
    collectible: [{ years: 1988-1993, series: All-Trac Turbo, retail: 19000 }, { years: 1981-1985, retail: 9000 }]
  Celica Supra: { segment: sports, retention: high, new: { 1981: [11300, 12000], 1986: [16500, 17000] }, collectible: [{ years: 1981-1986, retail: 14000 }] }
  Corolla:
    segment: economy
    retention: high
    new: { 1981: [4800, 6600], 1993: [11200, 15000], 2005: [13700, 16500], 2014: [16800, 20400], 2020: [19600, 25500], 2026: [22700, 28400] }
    collectible: [{ years: 1985-1987, series: GT-S, retail: 21000 }, { years: 1984-1987, series: SR5, retail: 10000 }]
  Corolla Cross: { segment: suv, retention: high, new: { 2022: [22200, 26300], 2026: [24700, 31000] } }
  Corolla iM: { segment: economy, retention: high, new: { 2017: [18800, 18800] } }
  Corona: { segment: mainstream, retention: average, new: { 1981: [6700, 8300] } }
  Cressida: { segment: luxury, retention: average, new: { 1981: [11600, 11600], 1992: [23500, 23500] }, collectible: [{ years: 1981-1992, retail: 6500 }] }
  Crown: { segment: mainstream, retention: average, new: { 2023: [40000, 52400], 2026: [41400, 55000] } }
  Crown Signia: { segment: suv, retention: high, new: { 2025: [43600, 48000] } }
  Echo: { segment: economy, retention: average, new: { 2000: [10000, 10000], 2005: [10500, 10500] } }
  FJ Cruiser:
    segment: off-road
    retention: very-high
    new: { 2007: [22000, 28000], 2014: [27700, 35000] }
    collectible: [{ years: 2014, series: Trail Teams Ultimate Edition, retail: 42000 }, { years: 2010-2013, series: Trail Teams Special Edition, retail: 28000 }, { years: 2011-2014, retail: 23000 }, { years: 2007-2010, retail: 15000 }]
  GR Corolla: { segment: sports, retention: high, new: { 2023: [35900, 46000], 2026: [39900, 46000] } }
  GR Supra: { segment: sports, retention: very-high, new: { 2020: [50000, 55300], 2021: [43000, 56000], 2024: [46400, 65000], 2025: [56300, 59400], 2026: [57500, 68000] } }
  GR86: { segment: sports, retention: high, new: { 2022: [27700, 30300], 2026: [30800, 36400] } }
  Grand Highlander: { segment: suv, retention: very-high, new: { 2024: [43100, 53500], 2026: [41400, 54500] } }
  Highlander: { segment: suv, retention: high, new: { 2001: [23500, 28500], 2008: [27300, 32700], 2014: [29200, 41000], 2020: [34600, 46900], 2025: [39800, 51500], 2026: [45300, 53000] } }
  Land Cruiser:
    segment: off-road
    retention: very-high
    new: { 1981: [10500, 10500], 1991: [23000, 23000], 1998: [46000, 46000], 2008: [63200, 63200], 2021: [85500, 87800], 2024: [56000, 66000] }
    collectible: [{ years: 1981-1990, retail: 27000 }, { years: 1991-1997, retail: 21000 }, { years: 1998-2007, retail: 18000 }]
  Matrix: { segment: economy, retention: high, new: { 2003: [14700, 18800], 2013: [19300, 20300] } }
  Mirai: { segment: mainstream, retention: very-low, new: { 2016: [57500, 57500], 2021: [49500, 66000], 2025: [51800, 51800] } }
  MR2:
    segment: sports
    retention: high
    new: { 1985: [11000, 11000], 1991: [14900, 18200], 1995: [24000, 29200] }
    collectible: [{ years: 1991-1995, series: Turbo, retail: 24000 }, { years: 1988-1989, series: Supercharged, retail: 18000 }, { years: 1985-1995, retail: 11500 }]
  MR2 Spyder: { segment: sports, retention: high, new: { 2000: [23100, 23100], 2005: [25100, 25100] }, collectible: [{ years: 2000-2005, retail: 11000 }] }
  Paseo: { segment: economy, retention: average, new: { 1992: [10000, 10000], 1997: [13200, 13200] } }
  Pickup: { segment: pickup, retention: very-high, new: { 1981: [5500, 7000], 1989: [7900, 11500], 1995: [10300, 16500] }, collectible: [{ years: 1981-1995, series: SR5, retail: 12500 }, { years: 1981-1995, retail: 7500 }] }
  Previa: { segment: minivan, retention: average, new: { 1991: [14000, 18700], 1997: [24800, 29400] } }
  Prius: { segment: economy, retention: high, new: { 2001: [20000, 20000], 2009: [22000, 24300], 2010: [21500, 28000], 2018: [23500, 30600], 2026: [28600, 35600] } }
  Prius c: { segment: economy, retention: high, new: { 2012: [19000, 23200], 2019: [21500, 23500] } }
  Prius Plug-in: { segment: economy, retention: average, new: { 2012: [32000, 39500], 2015: [30000, 34900], 2025: [33400, 40100] } }
  Prius Prime: { segment: economy, retention: high, new: { 2017: [27100, 33100], 2024: [33000, 39700] } }
  Prius v: { segment: economy, retention: high, new: { 2012: [26400, 30000], 2017: [26700, 30900] } }
  RAV4: { segment: suv, retention: very-high, new: { 1996: [15000, 17000], 2006: [20300, 22600], 2013: [23300, 27000], 2019: [25500, 33500], 2025: [29300, 38100], 2026: [31900, 42000] } }
  RAV4 EV: { segment: suv, retention: very-low, new: { 1998: [42000, 42000], 2012: [49800, 49800] } }
  RAV4 Plug-in: { segment: suv, retention: high, new: { 2025: [44300, 48100], 2026: [41500, 48500] } }
  RAV4 Prime: { segment: suv, retention: high, new: { 2021: [38100, 41400], 2024: [43700, 47600] } }
  Sequoia: { segment: suv, retention: high, new: { 2001: [31000, 40000], 2008: [34200, 52000], 2015: [44400, 61000], 2022: [50500, 67000], 2026: [64000, 83000] } }
  Sienna: { segment: minivan, retention: very-high, new: { 1998: [21100, 27100], 2004: [23000, 34500], 2011: [24500, 38500], 2018: [30900, 46500], 2026: [40100, 57200] } }
  Starlet: { segment: economy, retention: average, new: { 1981: [4700, 4700], 1984: [5900, 5900] }, collectible: [{ years: 1981-1984, retail: 8000 }] }
  Supra:
    segment: sports
    retention: high
    new: { 1986: [18000, 21000], 1992: [25300, 28800], 1993: [34000, 40000], 1998: [31100, 40300] }
    collectible: [{ years: 1993-1998, series: Turbo, retail: 98000 }, { years: 1993-1998, retail: 52000 }, { years: 1987-1992, series: Turbo, retail: 20000 }, { years: 1986-1992, retail: 12000 }]
  T100: { segment: pickup, retention: very-high, new: { 1993: [14000, 16000], 1998: [14800, 19500] } }
  Tacoma:
    segment: pickup
    retention: very-high
    new: { 1995: [12000, 15500], 2005: [13700, 18500], 2014: [18100, 21000], 2016: [23300, 32000], 2023: [28000, 39000], 2024: [31500, 47000] }
    premium: { TRD Pro: 1.55, Trailhunter: 1.55 }
    collectible: [{ years: 2005-2015, retail: 11500 }, { years: 1995-2004, retail: 7500 }]
  Tercel: { segment: economy, retention: average, new: { 1981: [4500, 5900], 1991: [6500, 9500], 1998: [12700, 12700] } }
  Tundra: { segment: pickup, retention: very-high, new: { 2000: [15500, 23000], 2007: [22300, 31000], 2014: [26000, 39000], 2021: [34000, 47000], 2026: [41300, 70000] } }
  Van: { segment: minivan, retention: average, new: { 1984: [8500, 10900], 1989: [11500, 16200] } }
  Venza: { segment: suv, retention: high, new: { 2009: [26000, 26000], 2012: [27400, 35000], 2021: [32500, 39800], 2024: [35000, 43200] } }
  Yaris: { segment: economy, retention: high, new: { 2007: [11000, 13400], 2012: [14100, 16400], 2020: [15700, 18800] } }
  Yaris iA: { segment: economy, retention: high, new: { 2017: [16000, 16000] } }
