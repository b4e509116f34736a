# Sample figures, model-labelled. They are not market data.
make: Karma
models:
  Revero:
    segment: luxury
    retention: very-low
    new: { 2018: [130000, 130000], 2020: [135000, 135000] }
  GS-6:
    segment: luxury
    retention: very-low
    new: { 2021: [84000, 104000] }
