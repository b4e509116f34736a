# Sample figures, model-labelled. They are not market data.
make: Peugeot
models:
  405:
    segment: mainstream
    retention: very-low
    new: { 1989: [14500, 20700], 1991: [15300, 21700] }
  504:
    segment: mainstream
    retention: low
    new: { 1981: [11700, 11700] }
  505:
    segment: mainstream
    retention: low
    new: { 1981: [11000, 14000], 1986: [12600, 18700], 1991: [18600, 26000] }
  604:
    segment: luxury
    retention: very-low
    new: { 1982: [20000, 20000] }
