# Sample figures, model-labelled. They are not market data.
make: Hyundai
models:
  Excel:
    segment: economy
    retention: very-low
    new: { 1986: [5000, 6900], 1994: [7200, 8500] }
  Scoupe:
    segment: economy
    retention: low
    new: { 1991: [8400, 9700], 1995: [10000, 13000] }
  Accent:
    segment: economy
    retention: low
    new: { 1995: [8100, 9500], 2005: [10000, 11300], 2012: [12500, 16000], 2022: [16600, 19600] }
  Elantra:
    segment: economy
    retention: average
    new: { 1992: [9000, 10500], 2001: [12500, 14000], 2011: [15000, 20000], 2017: [17200, 22400], 2021: [19700, 26000], 2026: [22600, 29500] }
  Elantra Touring:
    segment: economy
    retention: low
    new: { 2009: [17800, 17800], 2010: [16000, 19000], 2012: [16000, 19500] }
  Elantra GT:
    segment: economy
    retention: average
    new: { 2013: [18400, 18400], 2017: [18800, 18800], 2018: [19400, 23300], 2020: [20700, 23500] }
  Elantra N:
    segment: sports
    retention: average
    new: { 2022: [32000, 32000], 2026: [35000, 35000] }
  Sonata:
    segment: mainstream
    retention: average
    new: { 1989: [9700, 13000], 1999: [15000, 17800], 2006: [17900, 23000], 2011: [19200, 26000], 2016: [21800, 34000], 2021: [23700, 34000], 2026: [27300, 37000] }
  Tiburon:
    segment: sports
    retention: low
    new: { 1997: [13500, 15000], 2003: [16000, 18000], 2008: [17000, 23000] }
  XG300:
    segment: mainstream
    retention: low
    new: { 2001: [23500, 25000] }
  XG350:
    segment: mainstream
    retention: low
    new: { 2002: [24000, 25600], 2005: [24400, 26000] }
  Azera:
    segment: mainstream
    retention: low
    new: { 2006: [24300, 26800], 2011: [25500, 30000], 2012: [32000, 32000], 2014: [31000, 35000], 2017: [34000, 39000] }
  Genesis:
    segment: luxury
    retention: low
    new: { 2009: [32000, 37000], 2012: [34000, 46000], 2016: [39000, 54000] }
  Genesis Coupe:
    segment: sports
    retention: average
    new: { 2010: [22000, 30000], 2014: [26400, 33400], 2016: [27000, 33800] }
  Equus:
    segment: luxury
    retention: very-low
    new: { 2011: [58000, 64500], 2016: [61500, 69000] }
  Veloster:
    segment: economy
    retention: average
    new: { 2012: [17300, 17300], 2013: [17600, 22000], 2017: [18100, 22600], 2021: [18900, 28400] }
  Veloster N:
    segment: sports
    retention: average
    new: { 2019: [27000, 27000], 2022: [32500, 32500] }
  Ioniq:
    segment: economy
    retention: average
    new: { 2017: [22200, 27500], 2022: [23600, 31600] }
  Ioniq 6:
    segment: mainstream
    retention: very-low
    new: { 2023: [41600, 52600], 2025: [37800, 51000] }
  Ioniq 6 N:
    segment: sports
    retention: low
    new: { 2026: [68000, 68000] }
  Venue:
    segment: suv
    retention: average
    new: { 2020: [17400, 22000], 2026: [20500, 23500] }
  Kona:
    segment: suv
    retention: average
    new: { 2018: [19500, 27400], 2023: [22100, 29000], 2026: [25400, 32600] }
  Kona Electric:
    segment: suv
    retention: very-low
    new: { 2019: [36500, 44700], 2022: [34000, 42500], 2025: [33000, 41000] }
  Kona N:
    segment: suv
    retention: average
    new: { 2022: [34200, 34200], 2023: [34700, 34700] }
  Tucson:
    segment: suv
    retention: average
    new: { 2005: [17500, 21200], 2010: [19000, 24300], 2016: [22700, 30000], 2022: [25000, 35000], 2026: [29200, 39000] }
  Santa Fe:
    segment: suv
    retention: average
    new: { 2001: [16500, 21000], 2007: [21000, 26000], 2013: [28400, 33000], 2017: [31000, 39000], 2019: [25500, 36000], 2023: [28200, 42000], 2026: [34800, 48000] }
  Santa Fe Sport:
    segment: suv
    retention: average
    new: { 2013: [24500, 27700], 2018: [25000, 35700] }
  Santa Fe XL:
    segment: suv
    retention: average
    new: { 2019: [30900, 39600] }
  Veracruz:
    segment: suv
    retention: low
    new: { 2007: [26300, 32300], 2012: [28300, 34400] }
  Palisade:
    segment: suv
    retention: high
    new: { 2020: [31600, 44700], 2023: [35000, 49000], 2026: [39000, 54500] }
  Nexo:
    segment: suv
    retention: very-low
    new: { 2019: [58300, 61800], 2025: [61500, 65000] }
  Ioniq 5:
    segment: suv
    retention: very-low
    new: { 2022: [40000, 51000], 2025: [42600, 54300], 2026: [35000, 45000] }
  Ioniq 5 N:
    segment: suv
    retention: low
    new: { 2025: [66200, 66200] }
  Ioniq 9:
    segment: suv
    retention: very-low
    new: { 2026: [59000, 76500] }
  Entourage:
    segment: minivan
    retention: low
    new: { 2007: [23800, 28800], 2009: [24000, 30000] }
  Santa Cruz:
    segment: pickup
    retention: average
    new: { 2022: [24000, 39700], 2026: [29500, 43500] }
