# Sample figures, model-labelled. They are not market data.
make: Kia
models:
  Sephia:
    segment: economy
    retention: very-low
    new: { 1994: [8500, 10200], 2001: [10600, 12600] }
  Spectra:
    segment: economy
    retention: low
    new: { 2000: [10800, 13000], 2009: [13600, 16500] }
  Rio:
    segment: economy
    retention: low
    new: { 2001: [8600, 8600], 2006: [10600, 13500], 2012: [13400, 17700], 2018: [13900, 18700], 2023: [16500, 17400] }
  Forte:
    segment: economy
    retention: average
    new: { 2010: [13700, 17200], 2014: [15900, 21000], 2019: [17700, 22000], 2024: [19800, 25200] }
  Forte Koup:
    segment: economy
    retention: average
    new: { 2010: [16600, 17700], 2016: [19900, 21300] }
  K4:
    segment: economy
    retention: average
    new: { 2025: [22000, 28000], 2026: [22200, 28400] }
  Optima:
    segment: mainstream
    retention: average
    new: { 2001: [15300, 18000], 2008: [16400, 19500], 2011: [19200, 26000], 2016: [22000, 35800], 2020: [23400, 32200] }
  K5:
    segment: mainstream
    retention: average
    new: { 2021: [23500, 30500], 2026: [27400, 35000] }
  Amanti:
    segment: mainstream
    retention: very-low
    new: { 2004: [25000, 25000], 2009: [26000, 26000] }
  Cadenza:
    segment: mainstream
    retention: low
    new: { 2014: [35000, 42400], 2017: [32000, 44400], 2020: [37900, 43600] }
  K900:
    segment: luxury
    retention: very-low
    new: { 2015: [54500, 60000], 2018: [50000, 62000], 2019: [60000, 60000] }
  Stinger:
    segment: sports
    retention: average
    new: { 2018: [31900, 49200], 2023: [36600, 51900] }
  Rondo:
    segment: economy
    retention: low
    new: { 2007: [16400, 19200], 2010: [17500, 21300] }
  Soul:
    segment: economy
    retention: average
    new: { 2010: [13300, 17000], 2014: [14700, 20300], 2020: [17500, 27500], 2025: [20300, 24800] }
  Soul EV:
    segment: economy
    retention: very-low
    new: { 2015: [33700, 35700], 2019: [34000, 36000] }
  Seltos:
    segment: suv
    retention: average
    new: { 2021: [22000, 27900], 2026: [23700, 31200] }
  Niro:
    segment: suv
    retention: average
    new: { 2017: [22900, 29700], 2022: [24700, 33000], 2026: [27100, 35500] }
  Niro EV:
    segment: suv
    retention: very-low
    new: { 2019: [38500, 44000], 2026: [39700, 44700] }
  Sportage:
    segment: suv
    retention: average
    new: { 1995: [13500, 15000], 2005: [15900, 20000], 2011: [18300, 26000], 2017: [23000, 32500], 2023: [26000, 37000], 2026: [28700, 39600] }
  Sorento:
    segment: suv
    retention: average
    new: { 2003: [19500, 24000], 2011: [20000, 32000], 2016: [25000, 41000], 2021: [29400, 42600], 2026: [32200, 47600] }
  Borrego:
    segment: suv
    retention: low
    new: { 2009: [26200, 38000] }
  Telluride:
    segment: suv
    retention: high
    new: { 2020: [31700, 41500], 2023: [35700, 52800], 2025: [36400, 53700], 2027: [39200, 56800] }
  EV6:
    segment: suv
    retention: very-low
    new: { 2022: [40900, 51200], 2023: [42600, 61600], 2025: [42900, 63800], 2026: [38000, 49000] }
  EV9:
    segment: suv
    retention: very-low
    new: { 2024: [54900, 73900], 2026: [54900, 71900] }
  Sedona:
    segment: minivan
    retention: low
    new: { 2002: [19000, 21000], 2008: [20700, 26200], 2015: [26000, 39700], 2021: [30400, 41500] }
  Carnival:
    segment: minivan
    retention: high
    new: { 2022: [32100, 46100], 2026: [37000, 51000] }
