# Sample figures, model-labelled. They are not market data.
make: Saab
models:
  900:
    segment: luxury
    retention: low
    new: { 1981: [10400, 15000], 1987: [14400, 22000], 1993: [21000, 30500], 1998: [24500, 31000] }
    collectible:
      - { years: 1985-1991, series: SPG, retail: 17000 }
      - { years: 1981-1994, series: Turbo, retail: 10000 }
      - { years: 1981-1993, retail: 5000 }
  9000:
    segment: luxury
    retention: low
    new: { 1986: [22000, 22000], 1990: [25500, 33000], 1995: [29000, 41000], 1998: [38600, 38600] }
  9-2X:
    segment: mainstream
    retention: low
    new: { 2005: [23000, 27000] }
  9-3:
    segment: luxury
    retention: very-low
    new: { 1999: [25500, 38000], 2004: [26000, 33000], 2011: [29000, 38000] }
  9-5:
    segment: luxury
    retention: very-low
    new: { 1999: [30000, 37000], 2005: [32600, 40800], 2010: [49000, 49000], 2011: [38500, 49600] }
  9-4X:
    segment: luxury-suv
    retention: low
    new: { 2011: [33400, 48000] }
  9-7X:
    segment: luxury-suv
    retention: very-low
    new: { 2005: [38300, 40300], 2009: [42600, 49000] }
