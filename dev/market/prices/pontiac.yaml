# Sample figures, model-labelled. They are not market data.
make: Pontiac
models:
  1000: { segment: economy, retention: low, new: { 1983: [5600, 5600], 1987: [6000, 6000] } }
  2000: { segment: economy, retention: low, new: { 1983: [6500, 8400] } }
  6000: { segment: mainstream, retention: low, new: { 1982: [8700, 9300], 1986: [9500, 15900], 1991: [13000, 18000] } }
  Aztek: { segment: suv, retention: low, new: { 2001: [21400, 24400], 2005: [21400, 23000] } }
  Bonneville:
    segment: mainstream
    retention: low
    new: { 1981: [7800, 8800], 1987: [13400, 15500], 1992: [18600, 28000], 2000: [23700, 31600], 2005: [27900, 35400] }
    collectible:
      - { years: 1981-1986, retail: 5500 }
  Catalina:
    segment: mainstream
    retention: low
    new: { 1981: [7400, 8600] }
    collectible:
      - { years: 1981, retail: 6000 }
  Fiero:
    segment: sports
    retention: average
    new: { 1984: [8000, 9600], 1988: [9000, 14000] }
    collectible:
      - { years: 1988, series: GT, retail: 15000 }
      - { years: 1988, series: Formula, retail: 12000 }
      - { years: 1985-1987, series: GT, retail: 10500 }
      - { years: 1984, series: Indy Pace Car, retail: 11000 }
      - { years: 1984-1988, retail: 6000 }
  Firebird:
    segment: sports
    retention: high
    new: { 1981: [7000, 9000], 1987: [10400, 15600], 1993: [14000, 21400], 2002: [20000, 31000] }
    premium: { Turbo Trans Am: 1.9 }
    collectible:
      - { years: 1989, series: Turbo Trans Am, retail: 48000 }
      - { years: 1981, series: Turbo Trans Am, retail: 29000 }
      - { years: 1981, series: Trans Am Special Edition, retail: 38000 }
      - { years: 1981, series: Trans Am, retail: 26000 }
      - { years: 1981, retail: 14000 }
      - { years: 1987-1992, series: Trans Am GTA, retail: 21000 }
      - { years: 1982-1992, series: Trans Am, retail: 15000 }
      - { years: 1987-1992, series: Formula, retail: 12000 }
      - { years: 1992, series: Firehawk, retail: 80000 }
      - { years: 1982-1992, retail: 7500 }
      - { years: 1993-2002, series: Firehawk, retail: 32000 }
      - { years: 1996-2002, series: Trans Am WS6, retail: 28000 }
      - { years: 2002, series: Trans Am Collector Edition, retail: 35000 }
      - { years: 1999, series: Trans Am 30th Anniversary, retail: 34000 }
      - { years: 1994, series: Trans Am 25th Anniversary, retail: 19000 }
      - { years: 1993-2002, series: Trans Am, retail: 16000 }
      - { years: 1996-2000, series: Formula WS6, retail: 19000 }
      - { years: 1993-2002, series: Formula, retail: 12000 }
  G3: { segment: economy, retention: low, new: { 2009: [14300, 14300] } }
  G5: { segment: economy, retention: low, new: { 2007: [14800, 17900], 2009: [16300, 19900] } }
  G6: { segment: mainstream, retention: low, new: { 2005: [20700, 23300], 2007: [17200, 24700], 2009: [19300, 28000], 2010: [21300, 24700] } }
  G8:
    segment: sports
    retention: average
    new: { 2008: [26900, 29300], 2009: [28200, 37600] }
    collectible:
      - { years: 2009, series: GXP, retail: 38000 }
      - { years: 2008-2009, series: GT, retail: 17000 }
  Grand Am: { segment: mainstream, retention: low, new: { 1985: [8000, 8500], 1990: [10500, 14900], 1996: [13500, 15500], 2005: [20600, 23000] } }
  Grand LeMans:
    segment: mainstream
    retention: low
    new: { 1981: [7000, 7700] }
    collectible:
      - { years: 1981, retail: 6500 }
  Grand Prix:
    segment: mainstream
    retention: low
    new: { 1981: [7400, 8900], 1988: [12500, 15200], 1997: [18600, 21500], 2004: [21800, 26000], 2008: [22200, 29300] }
    collectible:
      - { years: 1986, series: 2+2, retail: 17000 }
      - { years: 1981-1987, retail: 8000 }
  GTO:
    segment: sports
    retention: high
    new: { 2004: [31800, 31800], 2006: [31300, 31300] }
    collectible:
      - { years: 2004, retail: 17500 }
      - { years: 2005-2006, retail: 22000 }
  J2000: { segment: economy, retention: low, new: { 1982: [6700, 7700] } }
  LeMans:
    segment: economy
    retention: low
    new: { 1981: [6700, 7700], 1988: [6000, 8400], 1993: [8200, 9900] }
    collectible:
      - { years: 1981, retail: 6500 }
  Montana: { segment: minivan, retention: low, new: { 1999: [21000, 21000], 2002: [24400, 29000], 2005: [26000, 28000] } }
  Montana SV6: { segment: minivan, retention: low, new: { 2005: [24500, 24500], 2006: [24200, 24200] } }
  Parisienne:
    segment: mainstream
    retention: low
    new: { 1983: [9600, 9900], 1986: [11200, 12000] }
    collectible:
      - { years: 1983-1986, retail: 6000 }
  Phoenix: { segment: economy, retention: low, new: { 1981: [6300, 7200], 1984: [7100, 9100] } }
  Safari:
    segment: mainstream
    retention: low
    new: { 1987: [14000, 14000], 1989: [15700, 15700] }
    collectible:
      - { years: 1987-1989, retail: 7000 }
  Solstice:
    segment: sports
    retention: average
    new: { 2006: [20000, 20000], 2009: [24300, 29500] }
    collectible:
      - { years: 2007-2009, series: GXP, retail: 14000 }
      - { years: 2006-2009, retail: 9000 }
  Sunbird: { segment: economy, retention: low, new: { 1984: [6800, 9200], 1988: [8500, 10900], 1994: [9800, 12400] } }
  Sunfire: { segment: economy, retention: low, new: { 1995: [11100, 12800], 2000: [14000, 16300], 2005: [10900, 15100] } }
  T1000: { segment: economy, retention: low, new: { 1981: [5400, 5400], 1982: [5800, 5800] } }
  Torrent: { segment: suv, retention: low, new: { 2006: [22400, 22400], 2009: [23700, 28600] } }
  Trans Sport: { segment: minivan, retention: low, new: { 1990: [15000, 18100], 1998: [20800, 23000] } }
  Vibe: { segment: economy, retention: average, new: { 2003: [16300, 19300], 2010: [16100, 20900] } }
