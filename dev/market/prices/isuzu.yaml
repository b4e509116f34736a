# Sample figures, model-labelled. They are not market data.
make: Isuzu
models:
  Amigo: { segment: suv, retention: average, new: { 1989: [9000, 10500], 1994: [14800, 15500], 2000: [16000, 16000] } }
  Ascender: { segment: suv, retention: very-low, new: { 2003: [28600, 35000], 2008: [27100, 27100] } }
  Axiom: { segment: suv, retention: very-low, new: { 2002: [26000, 28500] } }
  Hombre: { segment: pickup, retention: low, new: { 1996: [11300, 11700], 2000: [11300, 12500] } }
  i-280: { segment: pickup, retention: average, new: { 2006: [17000, 19300] } }
  i-290: { segment: pickup, retention: average, new: { 2007: [17000, 19300] } }
  i-350: { segment: pickup, retention: average, new: { 2006: [27400, 27400] } }
  i-370: { segment: pickup, retention: average, new: { 2007: [21000, 21000] } }
  I-Mark: { segment: economy, retention: low, new: { 1981: [5900, 7200], 1989: [7800, 11000] } }
  Impulse: { segment: sports, retention: low, new: { 1983: [10000, 10000], 1989: [14300, 16300], 1992: [12500, 14800] } }
  Oasis: { segment: minivan, retention: low, new: { 1996: [23500, 26000], 1999: [23700, 23700] } }
  Pickup: { segment: pickup, retention: average, new: { 1981: [5700, 6500], 1988: [7200, 9500], 1995: [10000, 10000] } }
  Rodeo: { segment: suv, retention: low, new: { 1991: [12500, 16000], 1999: [18200, 27000], 2004: [20600, 20600] } }
  Rodeo Sport: { segment: suv, retention: low, new: { 2001: [15400, 15400], 2003: [14600, 14600] } }
  Stylus: { segment: economy, retention: low, new: { 1991: [9200, 11300] } }
  Trooper: { segment: suv, retention: average, new: { 1984: [8700, 8700], 1990: [13500, 17000], 1995: [25000, 35000], 2002: [28100, 32500] } }
  VehiCROSS:
    segment: off-road
    retention: high
    new: { 1999: [28900, 29900] }
    collectible: [{ years: 1999-2001, retail: 14000 }]
