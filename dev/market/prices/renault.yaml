# Sample figures, model-labelled. They are not market data.
make: Renault
models:
  Le Car:
    segment: economy
    retention: very-low
    new: { 1981: [5000, 5800] }
  18i:
    segment: economy
    retention: very-low
    new: { 1981: [7400, 8200] }
  Sportwagon:
    segment: economy
    retention: very-low
    new: { 1984: [9600, 9600] }
  Fuego:
    segment: sports
    retention: very-low
    new: { 1982: [8500, 10700], 1985: [9300, 9300] }
  Alliance:
    segment: economy
    retention: very-low
    new: { 1983: [5600, 7500], 1987: [6400, 8000] }
  Encore:
    segment: economy
    retention: very-low
    new: { 1984: [5800, 7500], 1986: [6700, 8000] }
  GTA:
    segment: economy
    retention: very-low
    new: { 1987: [9000, 9000] }
  Medallion:
    segment: mainstream
    retention: very-low
    new: { 1988: [10000, 10500] }
