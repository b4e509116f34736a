# Sample figures, model-labelled. They are not market data.
make: Sterling
models:
  825:
    segment: luxury
    retention: very-low
    new: { 1987: [19000, 24000] }
  827:
    segment: luxury
    retention: very-low
    new: { 1989: [23300, 29700] }
