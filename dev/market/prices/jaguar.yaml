# Sample figures, model-labelled. They are not market data.
make: Jaguar
models:
  XJ:
    segment: luxury
    retention: very-low
    new: { 1981: [27500, 27500], 1988: [41000, 45000], 1995: [53500, 77000], 2004: [59000, 74000], 2008: [64000, 94000], 2011: [72000, 113000], 2019: [75000, 122000] }
    collectible:
      - { years: 1981-1997, retail: 6500 }
  XJS:
    segment: luxury
    retention: low
    new: { 1982: [32000, 32000], 1989: [48000, 48000], 1996: [61600, 61600] }
    collectible:
      - { years: 1993, series: XJR-S, retail: 35000 }
      - { years: 1992-1996, retail: 15000 }
      - { years: 1982-1991, retail: 10500 }
  XK:
    segment: sports
    retention: low
    new: { 1997: [65000, 65000], 2000: [66000, 77000], 2007: [75000, 86000], 2015: [84500, 97500] }
    premium: { XKR-S: 1.6, XKR-S GT: 2.2 }
  S-Type:
    segment: luxury
    retention: very-low
    new: { 2000: [42500, 48000], 2003: [42000, 62000], 2008: [48300, 65000] }
  X-Type:
    segment: luxury
    retention: very-low
    new: { 2002: [30000, 36000], 2008: [35000, 35000] }
  XE:
    segment: luxury
    retention: low
    new: { 2017: [35000, 52000], 2020: [40000, 46300] }
    premium: { SV Project 8: 5.0 }
  XF:
    segment: luxury
    retention: very-low
    new: { 2009: [49000, 63000], 2013: [47000, 68000], 2017: [47500, 66000], 2021: [44000, 50000], 2024: [50000, 54000] }
    premium: { XFR: 1.6, XFR-S: 2.05 }
  F-Type:
    segment: sports
    retention: average
    new: { 2014: [69000, 92000], 2016: [65000, 104000], 2019: [61000, 100000], 2024: [78000, 113000] }
    premium: { SVR: 2.0, Project 7: 2.6 }
    collectible:
      - { years: 2016, series: Project 7, retail: 175000 }
  E-Pace:
    segment: luxury-suv
    retention: low
    new: { 2018: [38600, 53000], 2024: [49400, 49400] }
  F-Pace:
    segment: luxury-suv
    retention: low
    new: { 2017: [41000, 58000], 2021: [50000, 65000], 2026: [57000, 69000] }
    premium: { SVR: 1.7, SVR 575 Edition: 1.63 }
  I-Pace:
    segment: luxury-suv
    retention: very-low
    new: { 2019: [69500, 86000], 2022: [70000, 70000], 2024: [72000, 72000] }
