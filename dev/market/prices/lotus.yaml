# Sample figures, model-labelled. They are not market data.
make: Lotus
models:
  Esprit:
    segment: sports
    retention: high
    new: { 1983: [48000, 48000], 1990: [68000, 80000], 1997: [80000, 80000], 2004: [91000, 91000] }
    collectible:
      - { years: 1983-1995, retail: 42000 }
      - { years: 1997-2004, retail: 72000 }
  Elan:
    segment: sports
    retention: average
    new: { 1991: [39000, 39000] }
    collectible:
      - { years: 1991-1992, retail: 17000 }
  Elise:
    segment: sports
    retention: very-high
    new: { 2005: [40000, 40000], 2011: [47000, 55000] }
    collectible:
      - { years: 2005-2011, retail: 45000 }
  Exige:
    segment: sports
    retention: very-high
    new: { 2006: [51000, 51000], 2011: [66000, 75000] }
    collectible:
      - { years: 2006-2011, retail: 65000 }
  Evora:
    segment: sports
    retention: very-high
    new: { 2010: [64000, 64000], 2014: [69000, 80000], 2017: [92000, 92000], 2021: [97000, 97000] }
    collectible:
      - { years: 2010-2014, retail: 47000 }
  Emira:
    segment: sports
    retention: high
    new: { 2024: [100000, 100000], 2026: [103000, 113000] }
