# Sample figures, model-labelled. They are not market data.
make: Genesis
models:
  G70:
    segment: luxury
    retention: average
    new: { 2019: [35000, 50000], 2022: [37500, 51000], 2026: [43500, 56000] }
  G80:
    segment: luxury
    retention: low
    new: { 2017: [41400, 54600], 2021: [47700, 65000], 2026: [58500, 79000] }
  Electrified G80:
    segment: luxury
    retention: very-low
    new: { 2023: [80000, 80000], 2024: [74400, 80000] }
  G90:
    segment: luxury
    retention: very-low
    new: { 2017: [68000, 70000], 2022: [75000, 79000], 2023: [88000, 99000], 2026: [92700, 106000] }
  GV60:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [59000, 68000], 2026: [52500, 72000] }
  GV70:
    segment: luxury-suv
    retention: average
    new: { 2022: [41000, 62600], 2026: [48000, 70000] }
  Electrified GV70:
    segment: luxury-suv
    retention: very-low
    new: { 2023: [66000, 72700], 2026: [64400, 75400] }
  GV80:
    segment: luxury-suv
    retention: average
    new: { 2021: [49000, 71000], 2026: [57700, 85000] }
