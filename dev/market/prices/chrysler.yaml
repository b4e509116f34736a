# Sample figures, model-labelled. They are not market data.
make: Chrysler
models:
  200: { segment: mainstream, retention: low, new: { 2011: [19200, 26200], 2017: [22100, 27800] } }
  300:
    segment: mainstream
    retention: average
    new: { 2005: [23000, 32400], 2011: [27200, 38200], 2017: [32300, 42800], 2022: [33500, 42000], 2023: [34300, 55000] }
    premium: { C SRT8: 1.7, SRT8 Core: 1.7, SRT8: 1.85 }
    collectible: [{ years: 2005-2010, series: C SRT8, retail: 16000 }, { years: 2012-2014, series: SRT8, retail: 27000 }, { years: 2013-2014, series: SRT8 Core, retail: 25000 }]
  300M: { segment: mainstream, retention: low, new: { 1999: [28700, 28700], 2004: [29200, 32600] } }
  Aspen: { segment: suv, retention: low, new: { 2007: [30700, 30700], 2009: [34700, 34700] } }
  Cirrus: { segment: mainstream, retention: low, new: { 1995: [17400, 19400], 2000: [16200, 20100] } }
  Concorde: { segment: mainstream, retention: low, new: { 1993: [18300, 18300], 1998: [21300, 24200], 2004: [23500, 28900] } }
  Conquest:
    segment: sports
    retention: average
    new: { 1987: [14400, 17500], 1989: [19000, 19000] }
    collectible: [{ years: 1987-1989, retail: 13000 }]
  Cordoba: { segment: mainstream, retention: average, new: { 1981: [7200, 8000], 1983: [9600, 9600] } }
  Crossfire:
    segment: sports
    retention: average
    new: { 2004: [33600, 33600], 2005: [29000, 34100], 2008: [34700, 34700] }
    premium: { SRT-6: 1.55 }
    collectible: [{ years: 2005-2006, series: SRT-6, retail: 17000 }, { years: 2004-2008, retail: 8500 }]
  E Class: { segment: mainstream, retention: low, new: { 1983: [9300, 9300], 1984: [9600, 9600] } }
  Executive: { segment: luxury, retention: low, new: { 1983: [18900, 21900], 1986: [27500, 27500] } }
  Fifth Avenue: { segment: luxury, retention: average, new: { 1984: [14000, 14000], 1989: [18300, 18300] } }
  Grand Voyager: { segment: minivan, retention: low, new: { 2000: [22000, 24300] } }
  Imperial:
    segment: luxury
    retention: low
    new: { 1981: [18300, 19400], 1990: [25000, 25000], 1993: [29400, 29400] }
    collectible: [{ years: 1981-1983, retail: 8000 }]
  Laser: { segment: sports, retention: low, new: { 1984: [8600, 10500], 1986: [9400, 11900] } }
  LeBaron: { segment: mainstream, retention: low, new: { 1981: [6500, 8000], 1987: [10700, 12500], 1993: [14000, 17500], 1995: [17500, 19000] } }
  LeBaron GTS: { segment: mainstream, retention: low, new: { 1985: [9000, 10000], 1989: [11500, 13500] } }
  LHS: { segment: luxury, retention: very-low, new: { 1994: [30300, 30300], 2001: [28700, 28700] } }
  New Yorker: { segment: luxury, retention: low, new: { 1981: [10500, 12500], 1988: [17400, 19500], 1993: [18800, 22000], 1996: [27300, 27300] } }
  Newport: { segment: mainstream, retention: low, new: { 1981: [7800, 7800] } }
  Pacifica: { segment: minivan, retention: low, new: { 2004: [28800, 28800], 2008: [24600, 34200], 2017: [28600, 44000], 2021: [35000, 51000], 2026: [43000, 55000] } }
  Prowler:
    segment: sports
    retention: very-high
    new: { 2001: [44600, 44600] }
    collectible: [{ years: 2001-2002, retail: 35000 }]
  PT Cruiser: { segment: economy, retention: very-low, new: { 2001: [15500, 19500], 2006: [14300, 23000], 2010: [18300, 19300] } }
  Sebring: { segment: mainstream, retention: low, new: { 1995: [15400, 19000], 2001: [18000, 24000], 2010: [20100, 23500] } }
  TC by Maserati:
    segment: luxury
    retention: low
    new: { 1989: [33000, 33000], 1991: [37000, 37000] }
    collectible: [{ years: 1989-1991, retail: 7000 }]
  Town & Country: { segment: minivan, retention: low, new: { 1990: [23500, 23500], 1999: [26500, 33500], 2005: [21000, 35500], 2011: [30200, 38700], 2016: [30000, 40600] } }
  Voyager: { segment: minivan, retention: low, new: { 2000: [18700, 23200], 2003: [20000, 20000], 2020: [27000, 33000], 2026: [41400, 41400] } }
