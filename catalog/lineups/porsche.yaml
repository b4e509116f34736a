make: Porsche
models:
  - model: 911
    class: car
    generations:
      - years: 1981-1983
        body: [2D Coupe, 2D Targa, 2D Convertible (1983)]
        drive: RWD
        engine: 3.0L H6
        series:
          - SC
      - years: 1984-1989
        body: [2D Coupe, 2D Targa, 2D Convertible]
        drive: RWD
        engine: 3.2L H6
        series:
          - Carrera
          - { name: Carrera Club Sport (1988-1989), body: 2D Coupe }
          - { name: Speedster (1989), body: 2D Convertible }
          - { name: Turbo (1986-1989), body: [2D Coupe, 2D Targa (1987-1989), 2D Convertible (1987-1989)], engine: 3.3L H6 Turbo }
      - years: 1989-1994
        body: [2D Coupe, 2D Targa (1990-1993), 2D Convertible (1990-1994)]
        drive: RWD
        engine: 3.6L H6
        series:
          - { name: RS America (1993-1994), body: 2D Coupe }
          - Carrera 2 (1990-1994)
          - { name: Speedster (1994), body: 2D Convertible }
          - { name: Carrera 4, body: [2D Coupe, 2D Targa (1990-1993), 2D Convertible (1990-1993)], drive: AWD }
          - { name: America Roadster (1992-1993), body: 2D Convertible }
          - { name: Turbo (1991-1992), body: 2D Coupe, engine: 3.3L H6 Turbo }
          - { name: Turbo (1994), body: 2D Coupe, engine: 3.6L H6 Turbo }
      - years: 1995-1998
        body: 2D Coupe
        drive: RWD
        engine: 3.6L H6
        series:
          - { name: Carrera, body: [2D Coupe (1995-1997), 2D Convertible] }
          - Carrera S (1997-1998)
          - { name: Carrera 4, body: [2D Coupe (1995-1996), 2D Convertible], drive: AWD }
          - { name: Targa (1996-1998), body: 2D Targa }
          - { name: Carrera 4S (1996-1998), drive: AWD }
          - { name: Turbo (1996-1997), drive: AWD, engine: 3.6L H6 Turbo }
          - { name: Turbo S (1997), drive: AWD, engine: 3.6L H6 Turbo }
      - years: 1999-2004
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: [3.4L H6 (1999-2001), 3.6L H6 (2002-2004)]
        series:
          - Carrera
          - { name: Carrera 4, body: [2D Coupe (1999-2001), 2D Convertible], drive: AWD }
          - { name: Targa (2002-2004), body: 2D Targa }
          - { name: Carrera 4S (2002-2004), body: [2D Coupe, 2D Convertible (2004)], drive: AWD }
          - { name: 40th Anniversary (2004), body: 2D Coupe }
          - { name: GT3 (2004), body: 2D Coupe }
          - { name: Turbo (2001-2004), body: [2D Coupe, 2D Convertible (2004)], drive: AWD, engine: 3.6L H6 Turbo }
          - { name: GT2 (2002-2004), body: 2D Coupe, engine: 3.6L H6 Turbo }
      - years: 2005-2011
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.8L H6
        series:
          - { name: Carrera, engine: 3.6L H6 }
          - { name: Targa (2005), body: 2D Targa, engine: 3.6L H6 }
          - { name: Carrera 4 (2006-2011), drive: AWD, engine: 3.6L H6 }
          - Carrera S
          - { name: Targa 4 (2007-2011), body: 2D Targa, drive: AWD, engine: 3.6L H6 }
          - { name: Carrera 4S, drive: AWD, engine: [3.6L H6 (2005), 3.8L H6 (2006-2011)] }
          - { name: Targa 4S (2007-2011), body: 2D Targa, drive: AWD }
          - Carrera GTS (2011)
          - { name: GT3 (2005), body: 2D Coupe, engine: 3.6L H6 }
          - { name: GT3 (2007-2008), body: 2D Coupe, engine: 3.6L H6 }
          - { name: GT3 (2010-2011), body: 2D Coupe, engine: 3.8L H6 }
          - { name: GT3 RS (2007-2008), body: 2D Coupe, engine: 3.6L H6 }
          - { name: GT3 RS (2010-2011), body: 2D Coupe, engine: 3.8L H6 }
          - { name: Turbo (2005), body: [2D Coupe, 2D Convertible], drive: AWD, engine: 3.6L H6 Turbo }
          - { name: Turbo (2007-2011), body: [2D Coupe, 2D Convertible (2008-2011)], drive: AWD, engine: [3.6L H6 Turbo (2007-2009), 3.8L H6 Turbo (2010-2011)] }
          - { name: Turbo S (2005), drive: AWD, engine: 3.6L H6 Turbo }
          - { name: Turbo S (2011), drive: AWD, engine: 3.8L H6 Turbo }
          - { name: GT3 RS 4.0 (2011), body: 2D Coupe, engine: 4.0L H6 }
          - { name: GT2 (2005), body: 2D Coupe, engine: 3.6L H6 Turbo }
          - { name: GT2 (2008-2009), body: 2D Coupe, engine: 3.6L H6 Turbo }
          - { name: Speedster (2011), body: 2D Convertible }
          - { name: GT2 RS (2011), body: 2D Coupe, engine: 3.6L H6 Turbo }
      - years: 2012-2016
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.8L H6
        series:
          - { name: Carrera, engine: [3.4L H6, 3.6L H6 (2012)] }
          - { name: Black Edition (2012), engine: 3.6L H6 }
          - { name: Black Edition (2016), engine: 3.4L H6 }
          - { name: Carrera 4, drive: AWD, engine: [3.6L H6 (2012), 3.4L H6 (2013-2016)] }
          - Carrera S
          - { name: Targa 4 (2012), body: 2D Targa, drive: AWD, engine: 3.6L H6 }
          - { name: Targa 4 (2014-2016), body: 2D Targa, drive: AWD, engine: 3.4L H6 }
          - { name: Carrera 4S, drive: AWD }
          - { name: Targa 4S (2012), body: 2D Targa, drive: AWD }
          - { name: Targa 4S (2014-2016), body: 2D Targa, drive: AWD }
          - Carrera GTS (2012)
          - Carrera GTS (2015-2016)
          - { name: Carrera 4 GTS (2012), drive: AWD }
          - { name: Carrera 4 GTS (2015-2016), drive: AWD }
          - { name: 50th Anniversary (2014), body: 2D Coupe }
          - { name: Targa 4 GTS (2016), body: 2D Targa, drive: AWD }
          - { name: GT3 (2014-2016), body: 2D Coupe }
          - { name: Turbo, drive: AWD, engine: 3.8L H6 Turbo }
          - { name: Turbo S, drive: AWD, engine: 3.8L H6 Turbo }
          - { name: GT3 RS (2016), body: 2D Coupe, engine: 4.0L H6 }
          - { name: R (2016), body: 2D Coupe, engine: 4.0L H6 }
      - years: 2017-2019
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.0L H6 Turbo
        series:
          - Carrera
          - { name: Carrera 4, drive: AWD }
          - { name: Carrera T (2018-2019), body: 2D Coupe }
          - Carrera S
          - { name: Targa 4, body: 2D Targa, drive: AWD }
          - { name: Carrera 4S, drive: AWD }
          - Carrera GTS
          - { name: Targa 4S, body: 2D Targa, drive: AWD }
          - { name: Carrera 4 GTS, drive: AWD }
          - { name: Targa 4 GTS, body: 2D Targa, drive: AWD }
          - { name: GT3 (2018-2019), body: 2D Coupe, engine: 4.0L H6 }
          - { name: GT3 Touring (2018-2019), body: 2D Coupe, engine: 4.0L H6 }
          - { name: Turbo, drive: AWD, engine: 3.8L H6 Turbo }
          - { name: Turbo S, drive: AWD, engine: 3.8L H6 Turbo }
          - { name: GT3 RS (2019), body: 2D Coupe, engine: 4.0L H6 }
          - { name: Turbo S Exclusive Series (2018-2019), body: [2D Coupe (2018), 2D Convertible (2019)], drive: AWD, engine: 3.8L H6 Turbo }
          - { name: Speedster (2019), body: 2D Convertible, engine: 4.0L H6 }
          - { name: GT2 RS (2018-2019), body: 2D Coupe, engine: 3.8L H6 Turbo }
      - years: 2020-2027
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.0L H6 Turbo
        series:
          - Carrera
          - { name: Carrera 4 (2020-2024), drive: AWD }
          - { name: Carrera T (2023-2027), body: [2D Coupe, 2D Convertible (2025-2027)] }
          - Carrera S
          - { name: Targa 4 (2021-2024), body: 2D Targa, drive: AWD }
          - { name: Carrera 4S (2020-2024), drive: AWD }
          - { name: Carrera 4S (2026-2027), drive: AWD }
          - { name: Targa 4S (2021-2024), body: 2D Targa, drive: AWD }
          - { name: Targa 4S (2026-2027), body: 2D Targa, drive: AWD }
          - { name: Carrera GTS (2022-2027), engine: [3.0L H6 Turbo (2022-2024), 3.6L H6 Turbo Hybrid (2025-2027)] }
          - { name: Carrera 4 GTS (2022-2027), drive: AWD, engine: [3.0L H6 Turbo (2022-2024), 3.6L H6 Turbo Hybrid (2025-2027)] }
          - { name: Targa 4 GTS (2022-2027), body: 2D Targa, drive: AWD, engine: [3.0L H6 Turbo (2022-2024), 3.6L H6 Turbo Hybrid (2025-2027)] }
          - { name: Targa 4S Heritage Design Edition (2021), body: 2D Targa, drive: AWD }
          - { name: GT3 (2022-2027), body: 2D Coupe, engine: 4.0L H6 }
          - { name: GT3 Touring (2022-2027), body: 2D Coupe, engine: 4.0L H6 }
          - { name: Turbo (2021-2025), drive: AWD, engine: 3.7L H6 Turbo }
          - { name: Turbo S (2021-2027), drive: AWD, engine: [3.7L H6 Turbo (2021-2025), 3.6L H6 Turbo Hybrid (2026-2027)] }
          - { name: Dakar (2023-2024), body: 2D Coupe, drive: AWD }
          - { name: GT3 RS (2023-2025), body: 2D Coupe, engine: 4.0L H6 }
          - { name: Spirit 70 (2026), body: 2D Convertible, engine: 3.6L H6 Turbo Hybrid }
          - { name: Turbo 50 Years (2025), body: 2D Coupe, drive: AWD, engine: 3.7L H6 Turbo }
          - { name: Sport Classic (2023), body: 2D Coupe, engine: 3.7L H6 Turbo }
          - { name: S/T (2024), body: 2D Coupe, engine: 4.0L H6 }
  - model: 924
    class: car
    generations:
      - years: 1981-1982
        body: 2D Coupe
        drive: RWD
        series:
          - { name: Base, engine: 2.0L I4 }
          - { name: Turbo, engine: 2.0L I4 Turbo }
      - years: 1987-1988
        body: 2D Coupe
        drive: RWD
        engine: 2.5L I4
        series:
          - S
  - model: 928
    class: car
    generations:
      - years: 1981-1995
        body: 2D Coupe
        drive: RWD
        engine: 5.0L V8
        series:
          - { name: Base (1981-1982), engine: 4.5L V8 }
          - { name: S (1983-1986), engine: [4.7L V8 (1983-1984), 5.0L V8 (1985-1986)] }
          - S4 (1987-1991)
          - GT (1989-1991)
          - { name: GTS (1993-1995), engine: 5.4L V8 }
  - model: 944
    class: car
    generations:
      - years: 1983-1991
        body: 2D Coupe
        drive: RWD
        engine: 2.5L I4
        series:
          - { name: Base (1983-1989), engine: [2.5L I4 (1983-1988), 2.7L I4 (1989)] }
          - S (1987-1988)
          - { name: S2 (1989-1991), body: [2D Coupe, 2D Convertible (1990-1991)], engine: 3.0L I4 }
          - { name: Turbo (1986-1989), engine: 2.5L I4 Turbo }
          - { name: Turbo S (1988), engine: 2.5L I4 Turbo }
  - model: 968
    class: car
    generations:
      - years: 1992-1995
        body: [2D Coupe, 2D Convertible]
        drive: RWD
        engine: 3.0L I4
  - model: Boxster
    class: car
    generations:
      - years: 1997-2004
        body: 2D Roadster
        drive: RWD
        series:
          - { name: Base, engine: [2.5L H6 (1997-1999), 2.7L H6 (2000-2004)] }
          - { name: S (2000-2004), engine: 3.2L H6 }
          - { name: S 550 Anniversary Edition (2004), engine: 3.2L H6 }
      - years: 2005-2012
        body: 2D Roadster
        drive: RWD
        engine: 3.4L H6
        series:
          - { name: Base, engine: [2.7L H6 (2005-2008), 2.9L H6 (2009-2012)] }
          - { name: S, engine: [3.2L H6 (2005-2006), 3.4L H6 (2007-2012)] }
          - RS 60 Spyder (2008)
          - Spyder (2011-2012)
          - S Black Edition (2012)
      - years: 2013-2016
        body: 2D Roadster
        drive: RWD
        engine: 3.4L H6
        series:
          - { name: Base, engine: 2.7L H6 }
          - { name: Black Edition (2016), engine: 2.7L H6 }
          - S
          - GTS (2015-2016)
          - { name: Spyder (2016), engine: 3.8L H6 }
  - model: Cayman
    class: car
    generations:
      - years: 2006-2012
        body: 2D Coupe
        drive: RWD
        engine: 3.4L H6
        series:
          - { name: Base (2007-2012), engine: [2.7L H6 (2007-2008), 2.9L H6 (2009-2012)] }
          - S
          - S Design Edition 1 (2008)
          - S Sport (2008)
          - R (2012)
          - S Black Edition (2012)
      - years: 2014-2016
        body: 2D Coupe
        drive: RWD
        engine: 3.4L H6
        series:
          - { name: Base, engine: 2.7L H6 }
          - { name: Black Edition (2016), engine: 2.7L H6 }
          - S
          - GTS (2015-2016)
          - { name: GT4 (2016), engine: 3.8L H6 }
  - model: 718 Boxster
    class: car
    generations:
      - years: 2017-2025
        body: 2D Roadster
        drive: RWD
        engine: 2.0L H4 Turbo
        series:
          - Base
          - T (2020-2023)
          - Style Edition (2024-2025)
          - { name: S, engine: 2.5L H4 Turbo }
          - { name: GTS (2018-2019), engine: 2.5L H4 Turbo }
          - { name: GTS 4.0 (2021-2025), engine: 4.0L H6 }
          - { name: Spyder (2020-2023), engine: 4.0L H6 }
          - { name: Spyder RS (2024-2025), engine: 4.0L H6 }
  - model: 718 Cayman
    class: car
    generations:
      - years: 2017-2025
        body: 2D Coupe
        drive: RWD
        engine: 2.0L H4 Turbo
        series:
          - Base
          - T (2020-2023)
          - Style Edition (2024-2025)
          - { name: S, engine: 2.5L H4 Turbo }
          - { name: GTS (2018-2019), engine: 2.5L H4 Turbo }
          - { name: GTS 4.0 (2021-2025), engine: 4.0L H6 }
          - { name: GT4 (2020-2023), engine: 4.0L H6 }
          - { name: GT4 RS (2022-2025), engine: 4.0L H6 }
  - model: Carrera GT
    class: car
    generations:
      - years: 2004-2005
        body: 2D Roadster
        drive: RWD
        engine: 5.7L V10
  - model: 918 Spyder
    class: car
    generations:
      - years: 2015
        body: 2D Roadster
        drive: AWD
        engine: 4.6L V8 Plug-in Hybrid
        series:
          - Base
          - Weissach
  - model: Panamera
    class: car
    generations:
      - years: 2010-2016
        body: 4D Liftback
        drive: AWD
        series:
          - { name: Base (2011-2016), drive: RWD, engine: 3.6L V6 }
          - { name: Platinum Edition (2013), drive: RWD, engine: 3.6L V6 }
          - { name: Edition (2016), drive: RWD, engine: 3.6L V6 }
          - { name: 4 (2011-2016), engine: 3.6L V6 }
          - { name: 4 Platinum Edition (2013), engine: 3.6L V6 }
          - { name: 4 Edition (2016), engine: 3.6L V6 }
          - { name: S, drive: RWD, engine: [4.8L V8 (2010-2013), 3.0L V6 Turbo (2014-2016), 3.0L V6 Supercharged Hybrid (2012-2013)] }
          - { name: S E-Hybrid (2014-2016), drive: RWD, engine: 3.0L V6 Supercharged Plug-in Hybrid }
          - { name: 4S, engine: [4.8L V8 (2010-2013), 3.0L V6 Turbo (2014-2016)] }
          - { name: GTS (2013-2016), engine: 4.8L V8 }
          - { name: 4S Executive (2014-2016), engine: 3.0L V6 Turbo }
          - { name: Turbo, engine: 4.8L V8 Turbo }
          - { name: Turbo Executive (2014-2016), engine: 4.8L V8 Turbo }
          - { name: Turbo S (2012-2016), engine: 4.8L V8 Turbo }
          - { name: Turbo S Executive (2014-2016), engine: 4.8L V8 Turbo }
      - years: 2017-2023
        body: [4D Liftback, 4D Wagon (2018-2023)]
        drive: AWD
        engine: [3.0L V6 Turbo (2017-2020), 2.9L V6 Turbo (2021-2023)]
        series:
          - { name: Base, body: 4D Liftback, drive: RWD }
          - 4
          - { name: 4 Executive, body: 4D Liftback }
          - { name: 10 Years Edition (2020), body: 4D Liftback, drive: [RWD, AWD] }
          - { name: Platinum Edition (2022-2023), body: 4D Liftback, drive: [RWD, AWD] }
          - { name: 4 E-Hybrid (2018-2023), engine: 2.9L V6 Turbo Plug-in Hybrid }
          - { name: 4S, engine: 2.9L V6 Turbo }
          - { name: 4 E-Hybrid Executive (2018-2023), body: 4D Liftback, engine: 2.9L V6 Turbo Plug-in Hybrid }
          - { name: 4S Executive, body: 4D Liftback, engine: 2.9L V6 Turbo }
          - { name: 4S E-Hybrid (2021-2023), engine: 2.9L V6 Turbo Plug-in Hybrid }
          - { name: 4S E-Hybrid Executive (2021-2023), body: 4D Liftback, engine: 2.9L V6 Turbo Plug-in Hybrid }
          - { name: GTS (2019-2023), engine: 4.0L V8 Turbo }
          - { name: Turbo (2017-2020), engine: 4.0L V8 Turbo }
          - { name: Turbo S (2021-2023), engine: 4.0L V8 Turbo }
          - { name: Turbo Executive (2017-2020), body: 4D Liftback, engine: 4.0L V8 Turbo }
          - { name: Turbo S Executive (2021-2023), body: 4D Liftback, engine: 4.0L V8 Turbo }
          - { name: Turbo S E-Hybrid (2018-2023), engine: 4.0L V8 Turbo Plug-in Hybrid }
          - { name: Turbo S E-Hybrid Executive (2018-2023), body: 4D Liftback, engine: 4.0L V8 Turbo Plug-in Hybrid }
      - years: 2024-2027
        body: 4D Liftback
        drive: AWD
        engine: 2.9L V6 Turbo
        series:
          - { name: Base, drive: RWD }
          - 4
          - { name: 4 E-Hybrid (2025-2027), engine: 2.9L V6 Turbo Plug-in Hybrid }
          - { name: 4S E-Hybrid (2025-2027), engine: 2.9L V6 Turbo Plug-in Hybrid }
          - { name: GTS (2025-2027), engine: 4.0L V8 Turbo }
          - { name: Turbo E-Hybrid (2025-2027), engine: 4.0L V8 Turbo Plug-in Hybrid }
          - { name: Turbo S E-Hybrid (2025-2027), engine: 4.0L V8 Turbo Plug-in Hybrid }
  - model: Taycan
    class: car
    generations:
      - years: 2020-2027
        body: 4D Sedan
        drive: AWD
        engine: Electric
        series:
          - { name: Base (2021-2027), drive: RWD }
          - 4 (2025-2027)
          - { name: 4 Cross Turismo (2021-2026), body: 4D Wagon }
          - 4S
          - { name: 4S Cross Turismo (2021-2026), body: 4D Wagon }
          - GTS (2022-2027)
          - { name: GTS Sport Turismo (2022-2026), body: 4D Wagon }
          - Turbo
          - { name: Turbo Cross Turismo (2021-2026), body: 4D Wagon }
          - Turbo S
          - { name: Turbo S Cross Turismo (2021-2026), body: 4D Wagon }
          - Turbo GT (2025-2027)
  - model: Cayenne
    class: suv
    generations:
      - years: 2003-2006
        body: 4D SUV
        drive: AWD
        series:
          - { name: Base (2004-2006), engine: 3.2L V6 }
          - { name: S, engine: 4.5L V8 }
          - { name: S Titanium Edition (2006), engine: 4.5L V8 }
          - { name: Turbo, engine: 4.5L V8 Turbo }
          - { name: Turbo S (2006), engine: 4.5L V8 Turbo }
      - years: 2008-2010
        body: 4D SUV
        drive: AWD
        engine: 4.8L V8
        series:
          - { name: Base, engine: 3.6L V6 }
          - S
          - S Transsyberia (2010)
          - GTS
          - { name: Turbo, engine: 4.8L V8 Turbo }
          - { name: Turbo S (2009-2010), engine: 4.8L V8 Turbo }
      - years: 2011-2018
        body: 4D SUV
        drive: AWD
        series:
          - { name: Base (2011-2014), engine: 3.6L V6 }
          - { name: Base (2016-2018), engine: 3.6L V6 }
          - { name: Platinum Edition (2014), engine: 3.6L V6 }
          - { name: Platinum Edition (2017-2018), engine: 3.6L V6 }
          - { name: Diesel (2013-2016), engine: 3.0L V6 Turbo Diesel }
          - { name: Diesel Platinum Edition (2014), engine: 3.0L V6 Turbo Diesel }
          - { name: S, engine: [4.8L V8 (2011-2014), 3.0L V6 Supercharged Hybrid (2011-2014), 3.6L V6 Turbo (2015-2018)] }
          - { name: S E-Hybrid (2015-2018), engine: 3.0L V6 Supercharged Plug-in Hybrid }
          - { name: S E-Hybrid Platinum Edition (2017-2018), engine: 3.0L V6 Supercharged Plug-in Hybrid }
          - { name: GTS (2013-2014), engine: 4.8L V8 }
          - { name: GTS (2016-2018), engine: 3.6L V6 Turbo }
          - { name: Turbo, engine: 4.8L V8 Turbo }
          - { name: Turbo S (2014), engine: 4.8L V8 Turbo }
          - { name: Turbo S (2016-2018), engine: 4.8L V8 Turbo }
      - years: 2019-2027
        body: [4D SUV, 4D SUV Coupe (2020-2027)]
        drive: AWD
        engine: 4.0L V8 Turbo
        series:
          - { name: Base, engine: 3.0L V6 Turbo }
          - { name: Platinum Edition (2022-2023), engine: 3.0L V6 Turbo }
          - { name: E-Hybrid, engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: E-Hybrid Platinum Edition (2022-2023), engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: S, engine: [2.9L V6 Turbo (2019-2023), 4.0L V8 Turbo (2024-2027)] }
          - { name: S E-Hybrid (2024-2027), engine: 3.0L V6 Turbo Plug-in Hybrid }
          - { name: Electric (2026-2027), body: 4D SUV, engine: Electric }
          - GTS (2021-2023)
          - GTS (2025-2027)
          - Turbo (2019-2023)
          - { name: Turbo (2026-2027), body: 4D SUV, engine: Electric }
          - { name: Turbo S E-Hybrid (2020-2023), engine: 4.0L V8 Turbo Plug-in Hybrid }
          - { name: Turbo E-Hybrid (2024-2027), engine: 4.0L V8 Turbo Plug-in Hybrid }
          - { name: Turbo GT (2022-2027), body: 4D SUV Coupe }
  - model: Macan
    class: suv
    generations:
      - years: 2015-2027
        body: 4D SUV
        drive: AWD
        series:
          - { name: Base (2017-2027), engine: 2.0L I4 Turbo }
          - { name: T (2023-2027), engine: 2.0L I4 Turbo }
          - { name: Sport Edition (2018), engine: 2.0L I4 Turbo }
          - { name: S, engine: [3.0L V6 Turbo (2015-2021), 2.9L V6 Turbo (2022-2027)] }
          - { name: GTS (2017-2018), engine: 3.0L V6 Turbo }
          - { name: GTS (2020-2027), engine: 2.9L V6 Turbo }
          - { name: Turbo (2015-2018), engine: 3.6L V6 Turbo }
          - { name: Turbo (2020-2021), engine: 2.9L V6 Turbo }
  - model: Macan Electric
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: Base (2025-2027), drive: RWD }
          - 4
          - 4S (2025-2027)
          - GTS (2026-2027)
          - Turbo
