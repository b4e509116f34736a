# Sample figures, model-labelled. They are not market data.
make: Plymouth
models:
  Acclaim: { segment: mainstream, retention: low, new: { 1989: [9900, 13200], 1995: [14300, 14300] } }
  Arrow Pickup: { segment: pickup, retention: average, new: { 1981: [5900, 7100], 1982: [6400, 7500] } }
  Breeze: { segment: mainstream, retention: low, new: { 1996: [14100, 14100], 2000: [16100, 16500] } }
  Caravelle: { segment: mainstream, retention: low, new: { 1985: [8900, 8900], 1988: [10700, 11600] } }
  Champ: { segment: economy, retention: low, new: { 1981: [5200, 5900], 1982: [5500, 6200] } }
  Colt: { segment: economy, retention: low, new: { 1983: [5000, 6100], 1988: [6000, 8900], 1994: [9100, 10100] } }
  Colt Vista: { segment: economy, retention: low, new: { 1984: [8100, 8100], 1994: [13000, 14200] } }
  Conquest:
    segment: sports
    retention: average
    new: { 1984: [12200, 12200], 1986: [13400, 15500] }
    collectible: [{ years: 1984-1986, retail: 10000 }]
  Gran Fury: { segment: mainstream, retention: low, new: { 1981: [7400, 7400], 1989: [12000, 12400] } }
  Grand Voyager: { segment: minivan, retention: low, new: { 1987: [11800, 12600], 1995: [18600, 23700], 2000: [22000, 24300] } }
  Horizon: { segment: economy, retention: low, new: { 1981: [5300, 6800], 1990: [7000, 7000] } }
  Laser:
    segment: sports
    retention: average
    new: { 1990: [10900, 13900], 1994: [11500, 15400] }
    collectible: [{ years: 1990-1994, series: RS Turbo, retail: 8000 }]
  Neon: { segment: economy, retention: low, new: { 1995: [9500, 13300], 2001: [12700, 14500] } }
  Prowler:
    segment: sports
    retention: very-high
    new: { 1997: [38300, 38300], 2001: [44200, 44200] }
    collectible: [{ years: 1997-2001, retail: 34000 }]
  Reliant: { segment: economy, retention: low, new: { 1981: [5900, 6800], 1989: [7600, 7600] } }
  Sapporo: { segment: sports, retention: average, new: { 1981: [7500, 7500], 1983: [8300, 8300] } }
  Scamp:
    segment: pickup
    retention: average
    new: { 1983: [6700, 7300] }
    collectible: [{ years: 1983, retail: 6500 }]
  Sundance: { segment: economy, retention: low, new: { 1987: [7600, 7600], 1994: [8800, 11000] } }
  Trail Duster:
    segment: off-road
    retention: high
    new: { 1981: [8300, 9200] }
    collectible: [{ years: 1981, retail: 12000 }]
  Turismo: { segment: economy, retention: low, new: { 1983: [6400, 7300], 1987: [7200, 7800] } }
  Voyager: { segment: minivan, retention: low, new: { 1981: [7500, 9200], 1984: [8300, 9100], 1995: [16200, 23400], 2000: [18700, 23200] } }
