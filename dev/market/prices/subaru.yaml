# Sample figures, model-labelled. They are not market data.
make: Subaru
models:
  Ascent: { segment: suv, retention: average, new: { 2019: [32000, 44700], 2024: [34400, 48700], 2026: [40800, 52000] } }
  B9 Tribeca: { segment: suv, retention: low, new: { 2006: [30700, 32300] } }
  Baja: { segment: pickup, retention: high, new: { 2003: [22000, 24000], 2006: [22500, 24500] } }
  Brat:
    segment: pickup
    retention: average
    new: { 1981: [5900, 6600], 1987: [8300, 8300] }
    collectible: [{ years: 1981-1987, retail: 9000 }]
  BRZ: { segment: sports, retention: high, new: { 2013: [25500, 27500], 2022: [28000, 30500], 2026: [35900, 39400] } }
  Crosstrek: { segment: suv, retention: high, new: { 2016: [21600, 27000], 2020: [22100, 30000], 2024: [25200, 32000], 2026: [27000, 34000] } }
  DL: { segment: economy, retention: low, new: { 1981: [5200, 5200], 1989: [9700, 9700] } }
  Forester: { segment: suv, retention: high, new: { 1998: [18700, 22200], 2006: [21800, 27500], 2014: [22000, 31500], 2020: [24500, 34600], 2026: [30000, 40000] } }
  GL: { segment: economy, retention: low, new: { 1981: [5700, 6400], 1989: [10500, 13500] } }
  GL-10: { segment: mainstream, retention: low, new: { 1985: [10500, 12000], 1989: [16400, 16400] } }
  Impreza:
    segment: economy
    retention: high
    new: { 1993: [11000, 15700], 2002: [17500, 23000], 2008: [17000, 25000], 2014: [17900, 27000], 2015: [18200, 23300], 2023: [19800, 27900], 2026: [26600, 29500] }
    premium: { WRX STI: 1.8, WRX STI Special Edition: 1.8, WRX STI Limited: 2.0 }
    collectible: [{ years: 2004-2007, series: WRX STI, retail: 25000 }, { years: 2007, series: WRX STI Limited, retail: 26000 }, { years: 2008-2014, series: WRX STI, retail: 20000 }, { years: 2010-2013, series: WRX STI Special Edition, retail: 21000 }, { years: 2011-2014, series: WRX STI Limited, retail: 21000 }, { years: 1998-2001, series: 2.5 RS, retail: 12000 }, { years: 2002-2007, series: WRX, retail: 10000 }]
  Justy: { segment: economy, retention: low, new: { 1987: [5700, 6700], 1994: [7700, 9000] } }
  Legacy: { segment: mainstream, retention: average, new: { 1990: [11300, 15000], 1997: [16900, 24500], 2005: [21300, 28000], 2015: [21700, 28500], 2025: [24900, 37000] } }
  Loyale: { segment: economy, retention: low, new: { 1990: [9300, 11500], 1994: [13600, 13600] } }
  Outback: { segment: suv, retention: high, new: { 2000: [22700, 26100], 2005: [24000, 32500], 2015: [24900, 32000], 2020: [26600, 38500], 2025: [28900, 42000], 2026: [35000, 47000] } }
  RX: { segment: sports, retention: average, new: { 1985: [10700, 10700], 1989: [16400, 16400] } }
  Solterra: { segment: suv, retention: very-low, new: { 2023: [45000, 52000], 2025: [38500, 45500] } }
  Standard: { segment: economy, retention: low, new: { 1981: [4700, 4700], 1987: [5900, 5900] } }
  SVX:
    segment: sports
    retention: average
    new: { 1992: [25000, 28000], 1997: [30600, 36700] }
    collectible: [{ years: 1992-1997, retail: 8000 }]
  Trailseeker: { segment: suv, retention: very-low, new: { 2026: [40000, 46600] } }
  Tribeca: { segment: suv, retention: low, new: { 2008: [30000, 32600], 2012: [30600, 35900], 2014: [34100, 34100] } }
  Uncharted: { segment: suv, retention: very-low, new: { 2026: [35000, 43000] } }
  WRX:
    segment: sports
    retention: high
    new: { 2015: [26300, 37500], 2021: [27500, 41000], 2022: [29100, 41900], 2025: [35800, 45700], 2026: [32500, 46000] }
    premium: { STI Type RA: 1.8, STI S209: 2.4 }
  XT: { segment: sports, retention: low, new: { 1985: [7900, 13500], 1991: [13400, 13400] } }
  XT6: { segment: sports, retention: average, new: { 1988: [17000, 17000], 1991: [18300, 18300] } }
  XV Crosstrek: { segment: suv, retention: high, new: { 2013: [22000, 24500], 2015: [21600, 27500] } }
