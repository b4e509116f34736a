# Sample figures, model-labelled. They are not market data.
make: Maybach
models:
  57:
    segment: exotic
    retention: low
    new: { 2003: [305000, 305000], 2006: [335000, 375000], 2012: [377000, 417000] }
    collectible:
      - { years: 2003-2012, retail: 70000 }
  62:
    segment: exotic
    retention: low
    new: { 2003: [355000, 355000], 2007: [385000, 426000], 2012: [428000, 469000] }
    premium: { Landaulet: 3.1 }
    collectible:
      - { years: 2009-2012, series: Landaulet, retail: 900000 }
      - { years: 2003-2012, retail: 115000 }
