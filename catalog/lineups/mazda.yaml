make: Mazda
models:
  - model: 323
    class: car
    generations:
      - years: 1986-1989
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: Base, body: [2D Hatchback, 4D Sedan (1988-1989), 4D Wagon (1988)] }
          - { name: SE (1987-1989), body: [2D Hatchback, 4D Sedan (1988-1989)] }
          - { name: DX (1986-1987), body: [2D Hatchback, 4D Sedan, 4D Wagon (1987)] }
          - { name: LX, body: [2D Hatchback (1986), 4D Sedan] }
          - { name: GT (1988), body: 4D Sedan, engine: 1.6L I4 Turbo }
          - { name: GTX (1988-1989), body: 2D Hatchback, drive: AWD, engine: 1.6L I4 Turbo }
      - { years: 1990-1994, body: 2D Hatchback, drive: FWD, engine: 1.6L I4, series: [Base, SE (1990-1993)] }
  - model: 626
    class: car
    generations:
      - { years: 1981-1982, body: [2D Coupe, 4D Sedan], drive: RWD, engine: 2.0L I4, series: [Base, Luxury] }
      - years: 1983-1987
        body: [2D Coupe, 4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: DX, body: [2D Coupe, 4D Sedan] }
          - LX
          - { name: LX (1984-1985), body: 4D Sedan, engine: 2.0L I4 Diesel }
          - { name: GT (1986-1987), engine: 2.0L I4 Turbo }
      - years: 1988-1992
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: DX, body: 4D Sedan }
          - { name: LX, body: [4D Sedan, 4D Hatchback (1988-1991)] }
          - { name: Turbo (1988-1989), body: [4D Sedan (1988), 4D Hatchback], engine: 2.2L I4 Turbo }
          - { name: GT (1990-1991), body: 4D Hatchback, engine: 2.2L I4 Turbo }
      - years: 1993-2002
        body: 4D Sedan
        drive: FWD
        series:
          - { name: DX (1993-1998), engine: 2.0L I4 }
          - { name: LX, engine: [2.0L I4, 2.5L V6 (1994-2002)] }
          - { name: ES, engine: [2.0L I4 (1999-2001), 2.5L V6] }
  - model: 929
    class: car
    generations:
      - { years: 1988-1995, body: 4D Sedan, drive: RWD, engine: 3.0L V6, series: [Base, S (1990-1991)] }
  - model: B-Series
    class: truck
    generations:
      - years: 1981-1984
        body: Regular Cab
        drive: 2WD
        engine: 2.0L I4
        series: [B2000 Sundowner, B2000 Sport (1982-1983), B2000 SE-5 (1984), { name: B2200 (1982-1984), engine: 2.2L I4 Diesel }]
      # There was no 1985 model year.
      - years: 1986-1993
        body: [Regular Cab, Cab Plus]
        drive: 2WD
        engine: 2.2L I4
        series:
          - { name: B2000 (1986-1987), engine: 2.0L I4 }
          - B2200 (1987-1993)
          - { name: B2000 SE-5 (1986-1987), engine: 2.0L I4 }
          - B2200 SE-5 (1987-1993)
          - { name: B2000 LX (1986-1987), engine: 2.0L I4 }
          - B2200 LX (1987-1989)
          - B2200 LE-5 (1990-1993)
          - { name: B2600 (1987-1988), drive: 4WD, engine: 2.6L I4 }
          - { name: B2600 SE-5 (1987-1988), drive: 4WD, engine: 2.6L I4 }
          - { name: B2600 LX (1987-1988), drive: [2WD, 4WD], engine: 2.6L I4 }
          - { name: B2600i (1989-1993), drive: [2WD (1990-1993), 4WD], engine: 2.6L I4 }
          - { name: B2600i SE-5 (1989-1993), drive: 4WD, engine: 2.6L I4 }
          - { name: B2600i LX (1989), drive: 4WD, engine: 2.6L I4 }
          - { name: B2600i LE-5 (1990-1993), drive: [2WD, 4WD], engine: 2.6L I4 }
      - years: 1994-1997
        body: [Regular Cab, Cab Plus]
        drive: 2WD
        engine: 2.3L I4
        series:
          - { name: B2300, body: [Regular Cab, Cab Plus (1994-1996)] }
          - { name: B2300 (1995-1996), body: Regular Cab, drive: 4WD }
          - { name: B2300 SE, body: [Regular Cab, Cab Plus (1995-1997)] }
          - { name: B3000 (1994-1996), body: [Regular Cab (1994), Cab Plus], drive: 4WD, engine: 3.0L V6 }
          - { name: B3000 SE (1994-1996), body: [Regular Cab (1994-1995), Cab Plus], drive: [2WD, 4WD (1994-1995)], engine: 3.0L V6 }
          - { name: B4000 (1997), drive: 4WD, engine: 4.0L V6 }
          - { name: B4000 SE, body: [Regular Cab (1994-1995), Cab Plus], drive: [2WD, 4WD], engine: 4.0L V6 }
          - { name: B4000 LE (1994-1996), body: Cab Plus, drive: [2WD, 4WD], engine: 4.0L V6 }
      - years: 1998-2009
        body: Cab Plus
        drive: 2WD
        engine: 3.0L V6
        series:
          - { name: B2300 (2002-2009), body: [Regular Cab, Cab Plus (2003-2005)], engine: 2.3L I4 }
          - { name: B2300 SX (2001), body: Regular Cab, engine: 2.3L I4 }
          - { name: B2500 SX (1998-2001), body: Regular Cab, engine: 2.5L I4 }
          - { name: B2300 SE (2001-2004), body: [Regular Cab (2001), Cab Plus (2003-2004)], engine: 2.3L I4 }
          - { name: B2500 SE (1998-2001), body: [Regular Cab, Cab Plus (1998-2000)], engine: 2.5L I4 }
          - { name: B2500 Troy Lee (1999), body: [Regular Cab, Cab Plus], engine: 2.5L I4 }
          - { name: B3000 SX (1998-2000), body: Regular Cab, drive: [4WD (1998), 2WD (2000)] }
          - { name: B3000 (2002-2007), drive: [4WD (2002), 2WD (2005-2007)] }
          - { name: B3000 SE (1998-2004), body: [Regular Cab (2000-2001), Cab Plus] }
          - { name: B3000 SE (1998-2001), body: [Regular Cab, Cab Plus], drive: 4WD }
          - B3000 Troy Lee (1999-2000)
          - { name: B3000 Dual Sport (2001-2007), body: [Regular Cab (2001-2006), Cab Plus] }
          - { name: B4000 Dual Sport (2001-2004), engine: 4.0L V6 }
          - { name: B4000 (2002-2009), drive: 4WD, engine: 4.0L V6 }
          - { name: B4000 SE (1998-2007), drive: [2WD (1998-2000), 4WD], engine: 4.0L V6 }
          - { name: B4000 Troy Lee (1999-2000), drive: 4WD, engine: 4.0L V6 }
  - model: CX-3
    class: suv
    generations:
      - { years: 2016-2021, body: 4D SUV, drive: [FWD, AWD], engine: 2.0L I4, series: [Sport, Touring (2016-2019), Grand Touring (2016-2019)] }
  - model: CX-30
    class: suv
    generations:
      - years: 2020-2021
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - Base (2020)
          - 2.5 S (2021)
          - Select
          - Preferred
          - Premium
          - { name: 2.5 Turbo (2021), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium (2021), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium Plus (2021), drive: AWD, engine: 2.5L I4 Turbo }
      - years: 2022-2027
        body: 4D SUV
        drive: AWD
        engine: 2.5L I4
        series:
          - 2.5 S
          - 2.5 S Select (2022-2023)
          - 2.5 S Select Sport (2024-2027)
          - 2.5 S Preferred
          - 2.5 S Aire Edition (2026-2027)
          - 2.5 S Carbon Edition
          - 2.5 S Premium
          - { name: 2.5 Turbo (2022), engine: 2.5L I4 Turbo }
          - { name: 2.5 Carbon Turbo (2024-2025), engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Aire Edition (2026-2027), engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium (2022-2025), engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium Plus, engine: 2.5L I4 Turbo }
  - model: CX-5
    class: suv
    generations:
      - years: 2013-2016
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.0L I4 (2013), 2.5L I4 (2014-2016)]
        series:
          - { name: Sport, drive: [FWD, AWD (2013-2015)], engine: 2.0L I4 }
          - Sport (2016)
          - Touring
          - Grand Touring
      - years: 2017-2021
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - Sport
          - Touring
          - Grand Select (2017)
          - { name: Carbon Edition (2021), engine: [2.5L I4, 2.5L I4 Turbo] }
          - Grand Touring
          - { name: Grand Touring Reserve (2019-2021), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: Signature (2019-2021), drive: AWD, engine: [2.5L I4 Turbo, 2.2L I4 Turbo Diesel (2019)] }
      - years: 2022-2027
        body: 4D SUV
        drive: AWD
        engine: 2.5L I4
        series:
          - 2.5 S (2022-2023)
          - 2.5 S (2025-2027)
          - 2.5 S Select
          - 2.5 S Preferred
          - 2.5 S Carbon Edition (2022-2025)
          - 2.5 S Premium (2022-2024)
          - 2.5 S Premium (2026-2027)
          - 2.5 S Premium Plus
          - { name: 2.5 Turbo (2022-2023), engine: 2.5L I4 Turbo }
          - { name: 2.5 Carbon Turbo (2024-2025), engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium (2024-2025), engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Signature (2022-2025), engine: 2.5L I4 Turbo }
  - model: CX-50
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: 2.5L I4
        series:
          - 2.5 S (2023)
          - 2.5 S Select
          - 2.5 S Preferred
          - 2.5 S Preferred Plus (2023)
          - 2.5 S Meridian Edition (2026-2027)
          - { name: Preferred (2025-2027), engine: 2.5L I4 Hybrid }
          - 2.5 S Premium
          - 2.5 S Premium Plus (2023-2025)
          - { name: Premium (2025-2027), engine: 2.5L I4 Hybrid }
          - { name: 2.5 Turbo, engine: 2.5L I4 Turbo }
          - { name: Premium Plus (2025-2027), engine: 2.5L I4 Hybrid }
          - { name: 2.5 Turbo Meridian Edition, engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium (2023-2025), engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium Plus, engine: 2.5L I4 Turbo }
  - model: CX-7
    class: suv
    generations:
      - { years: 2007-2009, body: 4D SUV, drive: [FWD, AWD], engine: 2.3L I4 Turbo, series: [Sport, Touring, Grand Touring] }
      - years: 2010-2012
        body: 4D SUV
        drive: FWD
        engine: 2.5L I4
        series:
          - i SV
          - i Sport
          - i Touring (2011-2012)
          - { name: s Touring, drive: [FWD, AWD], engine: 2.3L I4 Turbo }
          - { name: s Grand Touring, drive: [FWD, AWD], engine: 2.3L I4 Turbo }
  - model: CX-70
    class: suv
    generations:
      - years: 2025-2027
        body: 4D SUV
        drive: AWD
        engine: 3.3L I6 Turbo
        series:
          - 3.3 Turbo Preferred
          - { name: SC (2026-2027), engine: 2.5L I4 Plug-in Hybrid }
          - 3.3 Turbo Premium
          - { name: SC Plus (2026-2027), engine: 2.5L I4 Plug-in Hybrid }
          - 3.3 Turbo Premium Plus
          - 3.3 Turbo S Premium
          - { name: Premium (2025), engine: 2.5L I4 Plug-in Hybrid }
          - 3.3 Turbo S Premium Plus
          - { name: Premium Plus (2025), engine: 2.5L I4 Plug-in Hybrid }
  - model: CX-9
    class: suv
    generations:
      - { years: 2007-2015, body: 4D SUV, drive: [FWD, AWD], engine: [3.5L V6 (2007), 3.7L V6 (2008-2015)], series: [Sport, Touring, Grand Touring] }
      - years: 2016-2023
        body: 4D SUV
        drive: [FWD (2016-2021), AWD]
        engine: 2.5L I4 Turbo
        series: [Sport (2016-2022), Touring, Touring Plus (2022-2023), Carbon Edition (2021-2023), Grand Touring, { name: Signature, drive: AWD }]
  - model: CX-90
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: AWD
        engine: 3.3L I6 Turbo
        series:
          - 3.3 Turbo Select
          - 3.3 Turbo Preferred
          - 3.3 Turbo Preferred Plus (2024)
          - 3.3 Turbo Premium Sport (2025-2027)
          - 3.3 Turbo Premium (2024-2025)
          - { name: Preferred, engine: 2.5L I4 Plug-in Hybrid }
          - 3.3 Turbo Premium Plus
          - 3.3 Turbo S (2024)
          - 3.3 Turbo S Premium Sport (2025-2027)
          - { name: Premium Sport (2025-2027), engine: 2.5L I4 Plug-in Hybrid }
          - { name: Premium (2024-2025), engine: 2.5L I4 Plug-in Hybrid }
          - 3.3 Turbo S Premium (2024-2025)
          - { name: Premium Plus, engine: 2.5L I4 Plug-in Hybrid }
          - 3.3 Turbo S Premium Plus
  - model: GLC
    class: car
    generations:
      - years: 1981-1985
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - Base
          - { name: Custom (1981-1983), body: [2D Hatchback, 4D Hatchback (1981), 4D Sedan] }
          - { name: Custom (1981-1983), body: 4D Wagon, drive: RWD }
          - { name: Deluxe (1984-1985), body: [2D Hatchback, 4D Sedan] }
          - { name: Custom L (1981-1983), body: [2D Hatchback, 4D Sedan] }
          - { name: Luxury (1984-1985), body: [2D Hatchback, 4D Sedan] }
          - { name: Sport (1981-1983), body: [2D Hatchback, 4D Sedan (1983)] }
  - model: Mazda2
    class: car
    generations:
      - { years: 2011-2014, body: 4D Hatchback, drive: FWD, engine: 1.5L I4, series: [Sport, Touring] }
  - model: Mazda3
    class: car
    generations:
      - years: 2004-2009
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - i (2004-2006)
          - i Sport (2007-2009)
          - i Touring (2006-2008)
          - i Touring Value (2008-2009)
          - { name: s (2004-2006), body: [4D Sedan, 4D Hatchback], engine: 2.3L I4 }
          - { name: s Sport (2007-2009), body: [4D Sedan, 4D Hatchback], engine: 2.3L I4 }
          - { name: s Touring (2006-2009), body: [4D Sedan, 4D Hatchback], engine: 2.3L I4 }
          - { name: SP23 Special Edition (2005), body: [4D Sedan, 4D Hatchback], engine: 2.3L I4 }
          - { name: s Grand Touring (2006-2009), body: [4D Sedan, 4D Hatchback], engine: 2.3L I4 }
      - years: 2010-2013
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 2.5L I4
        series:
          - { name: i SV, body: 4D Sedan, engine: 2.0L I4 }
          - { name: i Sport, body: 4D Sedan, engine: 2.0L I4 }
          - { name: i Touring, body: [4D Sedan, 4D Hatchback (2012-2013)], engine: 2.0L I4 }
          - s Sport (2010-2011)
          - s Touring (2012)
          - { name: i Grand Touring (2012-2013), engine: 2.0L I4 }
          - s Grand Touring
      - years: 2014-2018
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: i SV (2014-2015), body: 4D Sedan }
          - i Sport (2014-2016)
          - Sport (2017-2018)
          - i Touring (2014-2016)
          - { name: Touring (2017-2018), engine: [2.0L I4 (2017), 2.5L I4 (2018)] }
          - { name: Touring 2.5 (2017), body: 4D Hatchback, engine: 2.5L I4 }
          - i Grand Touring (2014-2016)
          - { name: s Touring (2014-2016), engine: 2.5L I4 }
          - { name: s Grand Touring (2014-2016), engine: 2.5L I4 }
          - { name: Grand Touring (2017-2018), engine: 2.5L I4 }
      - years: 2019-2021
        body: [4D Sedan, 4D Hatchback]
        drive: [FWD, AWD]
        engine: 2.5L I4
        series:
          - { name: 2.0 (2021), body: 4D Sedan, drive: FWD, engine: 2.0L I4 }
          - { name: Base (2019-2020), drive: FWD }
          - { name: Base (2019-2020), body: 4D Hatchback, drive: AWD }
          - { name: 2.5 S (2021), drive: FWD }
          - { name: Select, body: [4D Sedan, 4D Hatchback (2021)] }
          - Preferred
          - Premium
          - { name: 2.5 Turbo (2021), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium Plus (2021), drive: AWD, engine: 2.5L I4 Turbo }
      - years: 2022-2027
        body: [4D Sedan, 4D Hatchback]
        drive: FWD
        engine: 2.5L I4
        series:
          - { name: 2.0 (2022), body: 4D Sedan, engine: 2.0L I4 }
          - 2.5 S
          - { name: 2.5 S Select (2022-2023), drive: [FWD, AWD (2022)] }
          - 2.5 S Select Sport (2024-2027)
          - { name: 2.5 S Preferred, drive: [FWD, AWD (2022)] }
          - { name: 2.5 S Carbon Edition, drive: [FWD (2022-2023), AWD] }
          - { name: 2.5 S Premium (2022-2023), drive: [FWD, AWD] }
          - { name: 2.5 S Premium (2024-2027), body: 4D Hatchback }
          - { name: 2.5 Turbo (2022), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: 2.5 Carbon Turbo (2024-2025), drive: AWD, engine: 2.5L I4 Turbo }
          - { name: 2.5 Turbo Premium Plus, drive: AWD, engine: 2.5L I4 Turbo }
  - model: Mazda5
    class: suv
    generations:
      - { years: 2006-2010, body: Minivan, drive: FWD, engine: 2.3L I4, series: [Sport, Touring, Grand Touring (2007-2010)] }
      - { years: 2012-2015, body: Minivan, drive: FWD, engine: 2.5L I4, series: [Sport, Touring, Grand Touring] }
  - model: Mazda6
    class: car
    generations:
      - years: 2003-2008
        body: [4D Sedan, 4D Hatchback (2004-2008)]
        drive: FWD
        engine: 2.3L I4
        series:
          - i (2003-2006)
          - i Sport (2005-2008)
          - i Sport Value Edition (2007-2008)
          - { name: s (2003-2006), body: [4D Sedan, 4D Hatchback (2004-2006), 4D Wagon (2004-2006)], engine: 3.0L V6 }
          - { name: s Sport (2005-2006), body: [4D Sedan, 4D Hatchback, 4D Wagon], engine: 3.0L V6 }
          - { name: s Sport Value Edition (2007-2008), body: [4D Sedan, 4D Hatchback, 4D Wagon (2007)], engine: 3.0L V6 }
          - i Touring (2007-2008)
          - { name: s Touring (2007-2008), body: [4D Sedan, 4D Hatchback, 4D Wagon (2007)], engine: 3.0L V6 }
          - { name: i Grand Touring (2005-2008), body: [4D Sedan, 4D Hatchback (2007-2008)] }
          - i Grand Sport (2006)
          - { name: s Grand Touring (2005-2008), body: [4D Sedan, 4D Hatchback (2007-2008), 4D Wagon (2005-2007)], engine: 3.0L V6 }
          - { name: s Grand Sport (2006), body: [4D Sedan, 4D Hatchback, 4D Wagon], engine: 3.0L V6 }
      - years: 2009-2013
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - i SV (2009-2010)
          - i Sport
          - i Touring
          - i Touring Plus (2010-2013)
          - { name: s Sport (2009), engine: 3.7L V6 }
          - { name: s Touring (2009), engine: 3.7L V6 }
          - i Grand Touring
          - { name: s Touring Plus (2010-2012), engine: 3.7L V6 }
          - { name: s Grand Touring, engine: 3.7L V6 }
      - { years: 2014-2016, body: 4D Sedan, drive: FWD, engine: 2.5L I4, series: [i Sport, i Touring, i Grand Touring] }
      - years: 2017-2021
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4 Turbo
        series:
          - { name: Sport, engine: 2.5L I4 }
          - { name: Touring, engine: 2.5L I4 }
          - { name: Grand Touring, engine: [2.5L I4 (2017), 2.5L I4 Turbo (2018-2021)] }
          - Grand Touring Reserve (2018-2021)
          - Carbon Edition (2021)
          - Signature (2018-2021)
  - model: Mazdaspeed3
    class: car
    generations:
      - { years: 2007-2013, body: 4D Hatchback, drive: FWD, engine: 2.3L I4 Turbo, series: [Sport (2007-2011), Touring (2012-2013), Grand Touring (2007-2009)] }
  - model: Mazdaspeed6
    class: car
    generations:
      - { years: 2006-2007, body: 4D Sedan, drive: AWD, engine: 2.3L I4 Turbo, series: [Sport, Grand Touring] }
  - model: Millenia
    class: car
    generations:
      - years: 1995-2002
        body: 4D Sedan
        drive: FWD
        engine: 2.5L V6
        series:
          - Base (1995-2000)
          - L (1995-1997)
          - Premium (2001-2002)
          - { name: S, engine: 2.3L V6 Supercharged }
          - { name: Millennium Edition (2000), engine: 2.3L V6 Supercharged }
  - model: MPV
    class: suv
    generations:
      - years: 1989-1998
        body: Minivan
        drive: [RWD, 4WD]
        engine: 3.0L V6
        series:
          - { name: Base (1989-1994), body: [Minivan, Cargo Minivan (1989-1993)], drive: RWD, engine: 2.6L I4 }
          - Base (1989-1994)
          - { name: L (1995), drive: RWD }
          - { name: DX (1996), drive: RWD }
          - LX (1995-1998)
          - LXE (1995)
          - ES (1996-1998)
      - years: 2000-2006
        body: Minivan
        drive: FWD
        engine: [2.5L V6 (2000-2001), 3.0L V6 (2002-2006)]
        series: [DX (2000-2001), LX-SV (2003-2006), LX, ES]
  - model: MX-3
    class: car
    generations:
      - { years: 1992-1995, body: 2D Hatchback, drive: FWD, engine: 1.6L I4, series: [Base, { name: GS (1992-1994), engine: 1.8L V6 }, { name: Special Edition (1993), engine: 1.8L V6 }] }
  - model: MX-30
    class: suv
    generations:
      - { years: 2022-2023, body: 4D SUV, drive: FWD, engine: Electric, series: [Base, Premium Plus] }
  - model: MX-5 Miata
    class: car
    generations:
      # There was no 1998 model year.
      - years: 1990-1997
        body: 2D Convertible
        drive: RWD
        engine: [1.6L I4 (1990-1993), 1.8L I4 (1994-1997)]
        series: [Base, Special Edition (1991), Limited Edition (1993), STO (1997), M Edition (1994-1997)]
      - years: 1999-2005
        body: 2D Convertible
        drive: RWD
        engine: 1.8L I4
        series: [Base, Shinsen (2003), LS (2000-2005), Special Edition (2000-2003), 10th Anniversary (1999), { name: Mazdaspeed (2004-2005), engine: 1.8L I4 Turbo }]
      - years: 2006-2015
        body: 2D Convertible
        drive: RWD
        engine: 2.0L I4
        series:
          - Club Spec (2006)
          - SV (2007-2009)
          - Base (2006)
          - Sport
          - Touring (2006-2012)
          - Club (2013-2015)
          - Sport Hard Top (2007-2008)
          - Touring Hard Top (2007-2012)
          - Grand Touring
          - Club Hard Top (2013-2015)
          - Grand Touring Hard Top (2007-2015)
          - 3rd Generation Limited (2006)
          - Special Edition (2008)
          - Special Edition (2011-2012)
          - 25th Anniversary (2015)
      - years: 2016-2027
        body: 2D Convertible
        drive: RWD
        engine: 2.0L I4
        series:
          - Sport
          - Club
          - Grand Touring
          - Launch Edition (2016)
          - { name: RF Club (2017-2027), body: 2D Targa }
          - { name: RF Grand Touring (2017-2027), body: 2D Targa }
          - { name: RF Launch Edition (2017), body: 2D Targa }
          - 30th Anniversary (2019)
          - { name: RF 30th Anniversary (2019), body: 2D Targa }
          - 100th Anniversary (2020)
          - { name: RF 100th Anniversary (2020), body: 2D Targa }
          - 35th Anniversary (2025)
  - model: MX-6
    class: car
    generations:
      - { years: 1988-1992, body: 2D Coupe, drive: FWD, engine: 2.2L I4, series: [DX, LX, { name: GT, engine: 2.2L I4 Turbo }, { name: GT 4WS (1989-1990), engine: 2.2L I4 Turbo }] }
      - { years: 1993-1997, body: 2D Coupe, drive: FWD, engine: 2.5L V6, series: [{ name: Base, engine: 2.0L I4 }, LS, M Edition (1996)] }
  - model: Navajo
    class: suv
    generations:
      - { years: 1991-1994, body: 2D SUV, drive: [2WD (1992-1994), 4WD], engine: 4.0L V6, series: [Base (1991), DX (1992-1994), LX (1992-1994)] }
  - model: Protege
    class: car
    generations:
      - { years: 1990-1994, body: 4D Sedan, drive: FWD, engine: 1.8L I4, series: [Base (1994), SE (1990), DX (1991-1994), LX, { name: Base (1990-1991), drive: AWD }] }
      - { years: 1995-1998, body: 4D Sedan, drive: FWD, engine: 1.5L I4, series: [DX, LX, { name: ES, engine: 1.8L I4 }] }
      - years: 1999-2003
        body: 4D Sedan
        drive: FWD
        series:
          - { name: DX, engine: [1.6L I4 (1999-2001), 2.0L I4 (2002-2003)] }
          - { name: LX, engine: [1.6L I4 (1999-2001), 2.0L I4 (2001-2003)] }
          - { name: ES, engine: [1.8L I4 (1999-2000), 2.0L I4 (2001-2003)] }
          - { name: MP3 (2001), engine: 2.0L I4 }
          - { name: Mazdaspeed (2003), engine: 2.0L I4 Turbo }
  - model: Protege5
    class: car
    generations:
      - { years: 2002-2003, body: 4D Wagon, drive: FWD, engine: 2.0L I4 }
  - model: RX-7
    class: car
    generations:
      - { years: 1981-1985, body: 2D Coupe, drive: RWD, engine: 1.1L Rotary, series: [S, GS, Limited Edition (1983), GSL, { name: GSL-SE (1984-1985), engine: 1.3L Rotary }] }
      - years: 1986-1991
        body: 2D Coupe
        drive: RWD
        engine: 1.3L Rotary
        series:
          - { name: Base, body: [2D Coupe (1986-1987), 2D Coupe (1991), 2D Convertible (1988-1991)] }
          - SE (1988)
          - GTU (1988-1990)
          - GTUs (1989-1990)
          - GXL (1986-1990)
          - { name: Turbo (1987-1991), engine: 1.3L Rotary Turbo }
          - { name: 10th Anniversary (1988), engine: 1.3L Rotary Turbo }
      - { years: 1993-1995, body: 2D Coupe, drive: RWD, engine: 1.3L Rotary Turbo, series: [Base, R1 (1993), R2 (1994-1995), Touring (1993-1994)] }
  - model: RX-8
    class: car
    generations:
      - years: 2004-2011
        body: 4D Coupe
        drive: RWD
        engine: 1.3L Rotary
        series: [Base (2004-2006), Sport, Touring (2004-2009), Grand Touring, Shinka (2005-2006), 40th Anniversary (2008), R3 (2009-2011)]
  - model: Tribute
    class: suv
    generations:
      - years: 2001-2006
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 3.0L V6
        series:
          - { name: DX (2001-2004), engine: [2.0L I4, 3.0L V6 (2001-2002)] }
          - { name: i (2005-2006), engine: 2.3L I4 }
          - LX (2001-2004)
          - ES (2001-2004)
          - s (2005-2006)
      - years: 2008-2011
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: [2.3L I4 (2008), 2.5L I4 (2009-2011)]
        series:
          - i Sport
          - { name: s Sport (2008-2009), engine: 3.0L V6 }
          - i Touring
          - { name: s Touring (2008-2009), engine: 3.0L V6 }
          - i Grand Touring
          - { name: s Grand Touring, engine: 3.0L V6 }
          - { name: Touring (2008-2009), engine: [2.3L I4 Hybrid (2008), 2.5L I4 Hybrid (2009)] }
          - { name: Grand Touring (2008-2009), engine: [2.3L I4 Hybrid (2008), 2.5L I4 Hybrid (2009)] }
