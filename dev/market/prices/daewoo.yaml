# Sample figures, model-labelled. They are not market data.
make: Daewoo
models:
  Lanos:
    segment: economy
    retention: very-low
    new: { 1999: [9000, 12000], 2002: [9200, 13000] }
  Nubira:
    segment: economy
    retention: very-low
    new: { 1999: [12500, 14600], 2002: [11700, 14200] }
  Leganza:
    segment: mainstream
    retention: very-low
    new: { 1999: [14800, 18900], 2002: [14600, 18600] }
