# Sample figures, model-labelled. They are not market data.
make: Saturn
models:
  Astra: { segment: economy, retention: low, new: { 2008: [15400, 17900] } }
  Aura: { segment: mainstream, retention: low, new: { 2007: [20000, 24000], 2009: [22700, 27300] } }
  Ion:
    segment: economy
    retention: low
    new: { 2003: [11500, 15000], 2007: [12300, 15500] }
    premium: { Red Line: 1.6 }
  L-Series: { segment: mainstream, retention: low, new: { 2000: [15000, 21400], 2003: [17600, 22600] } }
  L300: { segment: mainstream, retention: low, new: { 2004: [16400, 22500], 2005: [21400, 21400] } }
  Outlook: { segment: suv, retention: low, new: { 2007: [27300, 29600], 2010: [30600, 35000] } }
  Relay: { segment: minivan, retention: low, new: { 2005: [23800, 26900], 2007: [21600, 27000] } }
  S-Series: { segment: economy, retention: low, new: { 1991: [8000, 11800], 1996: [10500, 13300], 2002: [10600, 16100] } }
  Sky:
    segment: sports
    retention: average
    new: { 2007: [24200, 27300], 2009: [27600, 31800] }
    collectible:
      - { years: 2007-2009, series: Red Line, retail: 14500 }
      - { years: 2007-2009, retail: 10500 }
  Vue: { segment: suv, retention: low, new: { 2002: [16300, 16300], 2005: [17100, 24000], 2008: [20800, 27000], 2010: [23600, 28000] } }
