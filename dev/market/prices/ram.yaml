# Sample figures, model-labelled. They are not market data.
make: Ram
models:
  1500: { segment: pickup, retention: average, new: { 2011: [20800, 37000], 2018: [27300, 49000], 2019: [32000, 52000], 2024: [39400, 63000], 2026: [41000, 78000] }, premium: { TRX: 2.3, SRT TRX: 2.3 } }
  1500 Classic: { segment: pickup, retention: average, new: { 2019: [27400, 37000], 2022: [30200, 37000], 2024: [38700, 45000] } }
  2500: { segment: heavy-pickup, retention: high, new: { 2011: [27500, 41000], 2018: [32500, 55000], 2022: [38500, 63000], 2026: [46000, 72000] } }
  3500: { segment: heavy-pickup, retention: high, new: { 2011: [35000, 49000], 2013: [30500, 46000], 2018: [33700, 56000], 2022: [40000, 64500], 2026: [47000, 74000] } }
  C/V: { segment: van, retention: low, new: { 2012: [22400, 22400], 2015: [22500, 22500] } }
  Dakota: { segment: pickup, retention: average, new: { 2011: [23100, 29000] } }
  ProMaster 1500: { segment: van, retention: average, new: { 2014: [28600, 28600], 2021: [32000, 32000], 2024: [44000, 49000], 2026: [45000, 50500] } }
  ProMaster 2500: { segment: van, retention: average, new: { 2014: [32000, 32000], 2021: [36500, 36500], 2024: [47000, 52000], 2026: [48000, 53500] } }
  ProMaster 3500: { segment: van, retention: average, new: { 2014: [35000, 35000], 2021: [39000, 39000], 2024: [49500, 56000], 2026: [50500, 57000] } }
  ProMaster City: { segment: van, retention: low, new: { 2015: [23100, 25700], 2022: [30000, 32000] } }
