# Sample figures, model-labelled. They are not market data.
make: Land Rover
models:
  Range Rover:
    segment: luxury-suv
    retention: low
    new: { 1987: [31000, 31000], 1993: [44500, 49000], 1997: [55000, 63000], 2003: [71000, 71000], 2006: [75000, 90000], 2013: [83000, 100000], 2018: [87000, 110000], 2023: [105000, 130000], 2026: [113000, 140000] }
    premium: { Autobiography: 1.5, Autobiography LWB: 1.58, Autobiography Black LWB: 2.2, SVAutobiography Dynamic: 2.0, SVAutobiography LWB: 2.35, SV: 1.9, SV LWB: 2.2, Fifty: 1.65 }
    collectible:
      - { years: 1995, series: 4.0 SE, retail: 3500 }
      - { years: 1987-1995, retail: 19000 }
  Range Rover Sport:
    segment: luxury-suv
    retention: low
    new: { 2006: [56000, 70000], 2014: [63000, 93000], 2020: [69000, 89000], 2023: [83000, 122000], 2026: [84000, 120000] }
    premium: { SVR: 1.68, SV Edition One: 2.15, SV Edition Two: 2.15, SV: 1.85 }
  Range Rover Velar:
    segment: luxury-suv
    retention: low
    new: { 2018: [50000, 78000], 2022: [58000, 72000], 2026: [61600, 80000] }
    premium: { SVAutobiography Dynamic: 1.6 }
  Range Rover Evoque:
    segment: luxury-suv
    retention: low
    new: { 2012: [43000, 53000], 2017: [42000, 62500], 2020: [42700, 56000], 2026: [50000, 56000] }
  Discovery:
    segment: luxury-suv
    retention: low
    new: { 1994: [29000, 29000], 1999: [34500, 34500], 2004: [34400, 41000], 2017: [50000, 66000], 2026: [60000, 80000] }
  Discovery Sport:
    segment: luxury-suv
    retention: low
    new: { 2015: [37000, 45600], 2020: [37800, 53000], 2026: [49000, 54000] }
  Defender:
    segment: luxury-suv
    retention: high
    new: { 1993: [39900, 39900], 1994: [28000, 28000], 1997: [32000, 32000], 2020: [50000, 81000], 2021: [46000, 83000], 2026: [57000, 115000] }
    premium: { 110 OCTA: 2.7 }
    collectible:
      - { years: 1993, retail: 115000 }
      - { years: 1994-1997, retail: 70000 }
  Freelander:
    segment: luxury-suv
    retention: very-low
    new: { 2002: [25000, 31600], 2005: [27000, 27000] }
  LR2:
    segment: luxury-suv
    retention: low
    new: { 2008: [34000, 36000], 2015: [36600, 41700] }
  LR3:
    segment: luxury-suv
    retention: low
    new: { 2005: [38500, 49300], 2009: [46000, 55000] }
  LR4:
    segment: luxury-suv
    retention: average
    new: { 2010: [47300, 56800], 2016: [50400, 60600] }
