# Sample figures, model-labelled. They are not market data.
make: MINI
models:
  Cooper:
    segment: economy
    retention: average
    new: { 2002: [16300, 19300], 2009: [18600, 28600], 2015: [20700, 30600], 2026: [29500, 39000] }
    premium: { John Cooper Works GP: 1.95 }
  Clubman:
    segment: economy
    retention: average
    new: { 2008: [20000, 23500], 2009: [20000, 30800], 2017: [24800, 35000], 2024: [34000, 42000] }
  Countryman:
    segment: suv
    retention: average
    new: { 2011: [21700, 25300], 2013: [22000, 35000], 2018: [26600, 38000], 2025: [39000, 47000] }
  Paceman:
    segment: suv
    retention: low
    new: { 2013: [23200, 35500], 2016: [23600, 36000] }
  E: { segment: economy, retention: very-low, new: { 2008: [40000, 40000] } }
