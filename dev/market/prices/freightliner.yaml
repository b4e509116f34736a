# Sample figures, model-labelled. They are not market data.
make: Freightliner
models:
  Sprinter 1500:
    segment: van
    retention: high
    new: { 2019: [34000, 34000], 2021: [36400, 36400] }
  Sprinter 2500:
    segment: van
    retention: high
    new: { 2002: [26300, 26300], 2010: [36000, 36000], 2019: [36500, 36500], 2021: [39000, 39000] }
  Sprinter 3500:
    segment: van
    retention: high
    new: { 2002: [30000, 30000], 2010: [40000, 40000], 2019: [43500, 43500], 2021: [45000, 45000] }
