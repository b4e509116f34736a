# Sample figures, model-labelled. They are not market data.
make: Lincoln
models:
  Aviator: { segment: luxury-suv, retention: low, new: { 2003: [39300, 42200], 2020: [51100, 84000], 2026: [57000, 86000] } }
  Blackwood:
    segment: pickup
    retention: average
    new: { 2002: [51800, 51800] }
    collectible: [{ years: 2002, retail: 15000 }]
  Continental:
    segment: luxury
    retention: low
    new: { 1982: [21300, 24800], 1994: [33800, 35800], 2002: [38000, 39500], 2017: [44000, 63000], 2020: [46000, 70000] }
    premium: { Coach Door Edition: 2.8 }
  Corsair: { segment: luxury-suv, retention: low, new: { 2020: [35900, 42600], 2026: [40000, 54000] } }
  LS: { segment: luxury, retention: very-low, new: { 2000: [30900, 35700], 2005: [32400, 45000], 2006: [39300, 39300] } }
  Mark LT: { segment: pickup, retention: high, new: { 2006: [38700, 38700], 2008: [38300, 38300] } }
  Mark VI:
    segment: luxury
    retention: average
    new: { 1981: [17200, 22800], 1983: [20200, 24500] }
    collectible: [{ years: 1981-1983, retail: 8000 }]
  Mark VII:
    segment: luxury
    retention: average
    new: { 1984: [21700, 24800], 1992: [32000, 33000] }
    collectible: [{ years: 1984-1992, retail: 8500 }]
  Mark VIII:
    segment: luxury
    retention: low
    new: { 1993: [36600, 36600], 1998: [37800, 40900] }
    collectible: [{ years: 1993-1998, retail: 7000 }]
  MKC: { segment: luxury-suv, retention: low, new: { 2015: [33100, 46200], 2019: [34000, 47000] } }
  MKS: { segment: luxury, retention: low, new: { 2009: [38000, 38000], 2010: [40900, 46000], 2016: [39000, 44000] } }
  MKT: { segment: luxury-suv, retention: low, new: { 2010: [44200, 47500], 2019: [46000, 52500] } }
  MKX: { segment: luxury-suv, retention: low, new: { 2007: [34100, 34100], 2015: [38900, 38900], 2016: [38300, 53500], 2018: [39000, 54000] } }
  MKZ: { segment: luxury, retention: low, new: { 2007: [29200, 29200], 2014: [35200, 35200], 2015: [35200, 45600], 2020: [36800, 42500] } }
  Nautilus: { segment: luxury-suv, retention: average, new: { 2019: [40300, 57000], 2026: [54000, 77000] } }
  Navigator: { segment: luxury-suv, retention: low, new: { 1998: [39300, 39300], 2005: [49800, 53500], 2015: [61500, 68500], 2018: [72100, 93700], 2026: [92000, 119000] } }
  Navigator L: { segment: luxury-suv, retention: low, new: { 2007: [48700, 51000], 2015: [63600, 71000], 2018: [78800, 96900], 2026: [95000, 122000] } }
  Town Car:
    segment: luxury
    retention: average
    new: { 1981: [14000, 15500], 1990: [27300, 32100], 2003: [40300, 50500], 2011: [46500, 52900] }
    collectible: [{ years: 1981-1989, retail: 7000 }, { years: 1990-1997, retail: 5500 }]
  Zephyr: { segment: luxury, retention: low, new: { 2006: [29000, 29000] } }
