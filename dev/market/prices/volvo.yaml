# Sample figures, model-labelled. They are not market data.
make: Volvo
models:
  240:
    segment: mainstream
    retention: high
    new: { 1981: [9500, 14500], 1988: [17000, 20500], 1993: [22000, 24000] }
    collectible:
      - { years: 1981-1985, series: Turbo, retail: 11000 }
      - { years: 1981-1993, retail: 6500 }
  260:
    segment: luxury
    retention: average
    new: { 1981: [16000, 19500] }
    collectible:
      - { years: 1981, retail: 8000 }
  740:
    segment: luxury
    retention: average
    new: { 1985: [18000, 21000], 1992: [24300, 28700] }
    collectible:
      - { years: 1985-1992, retail: 4500 }
  760:
    segment: luxury
    retention: average
    new: { 1983: [20000, 20000], 1990: [33000, 34000] }
    collectible:
      - { years: 1983-1990, retail: 4500 }
  780:
    segment: luxury
    retention: average
    new: { 1987: [35000, 35000], 1991: [42000, 42000] }
    collectible:
      - { years: 1987-1991, retail: 9000 }
  850:
    segment: luxury
    retention: average
    new: { 1993: [24000, 24000], 1997: [28000, 39000] }
    collectible:
      - { years: 1995, series: T-5R, retail: 14000 }
      - { years: 1996-1997, series: R, retail: 11000 }
  940:
    segment: luxury
    retention: average
    new: { 1991: [28000, 33000], 1995: [23400, 24400] }
  960:
    segment: luxury
    retention: average
    new: { 1992: [34000, 34000], 1997: [34300, 34300] }
  C30:
    segment: luxury
    retention: low
    new: { 2008: [22700, 25700], 2013: [25500, 27900] }
  C70:
    segment: luxury
    retention: low
    new: { 1998: [39000, 39000], 2002: [37000, 39000], 2006: [38700, 38700], 2013: [41200, 41200] }
  S40:
    segment: luxury
    retention: low
    new: { 2000: [23000, 23000], 2005: [23300, 26300], 2011: [27800, 31000] }
  V40:
    segment: luxury
    retention: low
    new: { 2000: [24000, 24000], 2004: [25700, 25700] }
  V50:
    segment: luxury
    retention: low
    new: { 2005: [25700, 28000], 2011: [29000, 33000] }
  S60:
    segment: luxury
    retention: low
    new: { 2001: [26500, 32000], 2007: [31000, 39000], 2012: [31000, 42500], 2019: [35800, 55000], 2025: [42600, 59000] }
    premium: { Polestar: 1.75 }
  S60 Cross Country:
    segment: luxury
    retention: low
    new: { 2016: [43500, 43500], 2018: [44700, 44700] }
  V60:
    segment: luxury
    retention: average
    new: { 2015: [35300, 46000], 2019: [39000, 49400], 2022: [68000, 68000], 2025: [71000, 71000] }
    premium: { Polestar: 1.7 }
  V60 Cross Country:
    segment: luxury
    retention: average
    new: { 2015: [41000, 44700], 2020: [45000, 45000], 2026: [52000, 58000] }
  S70:
    segment: luxury
    retention: low
    new: { 1998: [27000, 34000], 2000: [27500, 33500] }
  V70:
    segment: luxury
    retention: average
    new: { 1998: [28300, 41000], 2005: [29400, 39000], 2010: [33600, 38000] }
  XC70:
    segment: luxury
    retention: average
    new: { 2003: [34000, 34000], 2009: [37300, 39500], 2016: [37000, 44000] }
  S80:
    segment: luxury
    retention: low
    new: { 1999: [36000, 40400], 2007: [38700, 47400], 2016: [43500, 48400] }
  S90:
    segment: luxury
    retention: very-low
    new: { 1998: [34300, 34300], 2017: [47000, 55500], 2018: [48000, 68000], 2025: [58300, 72000] }
  V90:
    segment: luxury
    retention: average
    new: { 1998: [35900, 35900], 2018: [50000, 58000], 2021: [51800, 57800] }
  V90 Cross Country:
    segment: luxury
    retention: average
    new: { 2017: [55300, 55300], 2026: [60000, 65000] }
  XC40:
    segment: luxury-suv
    retention: average
    new: { 2019: [33200, 40000], 2023: [36400, 46000], 2026: [40000, 51000] }
  XC40 Recharge:
    segment: luxury-suv
    retention: very-low
    new: { 2021: [54000, 54000], 2024: [52500, 59000] }
  C40 Recharge:
    segment: luxury-suv
    retention: very-low
    new: { 2022: [58800, 58800], 2024: [53600, 60000] }
  EX30:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [45000, 46600], 2026: [39000, 48000] }
  EX40:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [52500, 60000] }
  EX60:
    segment: luxury-suv
    retention: low
    new: { 2027: [58000, 66000] }
  EX90:
    segment: luxury-suv
    retention: very-low
    new: { 2025: [80000, 89000] }
  XC60:
    segment: luxury-suv
    retention: average
    new: { 2010: [32400, 41600], 2016: [36600, 51000], 2018: [41500, 57000], 2026: [50000, 72000] }
  XC90:
    segment: luxury-suv
    retention: average
    new: { 2003: [33400, 40000], 2008: [36200, 49300], 2014: [39700, 45000], 2016: [44000, 72000], 2026: [61000, 85000] }
    premium: { T8 Excellence: 2.25 }
