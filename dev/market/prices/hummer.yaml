# Sample figures, model-labelled. They are not market data.
make: Hummer
models:
  H1:
    segment: off-road
    retention: very-high
    new: { 1992: [45000, 45000], 1996: [52000, 52000], 2000: [80000, 80000], 2004: [106000, 106000], 2006: [129000, 129000] }
    collectible:
      - { years: 2006, series: Alpha, retail: 165000 }
      - { years: 1992-1996, retail: 65000 }
      - { years: 1997-2004, retail: 88000 }
  H2:
    segment: off-road
    retention: high
    new: { 2003: [48100, 51000], 2009: [63100, 70500] }
    collectible:
      - { years: 2003-2007, retail: 19500 }
      - { years: 2008-2009, retail: 42000 }
  H2 SUT:
    segment: off-road
    retention: high
    new: { 2005: [52500, 56000], 2009: [61600, 69000] }
    collectible:
      - { years: 2005-2007, retail: 24000 }
      - { years: 2008-2009, retail: 48000 }
  H3: { segment: off-road, retention: average, new: { 2006: [28900, 32200], 2010: [33400, 41700] } }
  H3T:
    segment: off-road
    retention: high
    new: { 2009: [30800, 36000], 2010: [30900, 38000] }
    collectible:
      - { years: 2009-2010, series: Alpha, retail: 25000 }
      - { years: 2009-2010, retail: 18000 }
