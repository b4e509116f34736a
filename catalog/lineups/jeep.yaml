make: Jeep
models:
  - model: Cherokee
    class: suv
    generations:
      - years: 1981-1983
        body: [2D SUV, 4D SUV]
        drive: 4WD
        engine: [4.2L I6, 5.9L V8]
        series:
          - Base
          - { name: Chief, body: 2D SUV }
          - Laredo
      - years: 1984-1990
        body: [2D SUV, 4D SUV]
        drive: [RWD (1985-1990), 4WD]
        engine: [2.5L I4, 2.8L V6 (1984-1986), 4.0L I6 (1987-1990), 2.1L I4 Turbo Diesel (1985-1987)]
        series:
          - Base
          - { name: Sport (1988-1990), body: [2D SUV, 4D SUV (1990)], engine: 4.0L I6 }
          - Pioneer
          - { name: Chief (1984-1988), drive: 4WD }
          - { name: Laredo, engine: [2.5L I4 (1984-1988), 2.8L V6 (1984-1986), 4.0L I6 (1987-1990), 2.1L I4 Turbo Diesel (1985-1987)] }
          - { name: Limited (1987-1990), drive: 4WD, engine: 4.0L I6 }
      - years: 1991-2001
        body: [2D SUV, 4D SUV]
        drive: [RWD, 4WD]
        engine: 4.0L I6
        series:
          - { name: Base (1991-1993), engine: [2.5L I4, 4.0L I6] }
          - { name: SE (1994-2001), engine: [2.5L I4 (1994-2000), 4.0L I6] }
          - Sport
          - Laredo (1991-1992)
          - { name: Classic (1996), body: 4D SUV }
          - { name: Classic (1998-2001), body: 4D SUV }
          - { name: 60th Anniversary (2001), body: 4D SUV }
          - { name: Country (1993-1997), body: [2D SUV (1993-1994), 4D SUV] }
          - { name: Briarwood (1991-1992), body: 4D SUV, drive: 4WD }
          - { name: Limited (1991-1992), body: 4D SUV, drive: 4WD }
          - { name: Limited (1998-2001), body: 4D SUV }
      - years: 2014-2023
        body: 4D SUV
        drive: [FWD (2014-2022), 4WD]
        engine: [2.4L I4, 3.2L V6 (2014-2020)]
        series:
          - Sport (2014-2017)
          - Sport Altitude (2016-2017)
          - Latitude (2014-2021)
          - Freedom (2021)
          - { name: Latitude Plus (2018-2022), engine: [2.4L I4, 3.2L V6 (2018-2020), 2.0L I4 Turbo (2019-2020)] }
          - { name: Altitude (2014-2021), engine: [2.4L I4, 3.2L V6, 2.0L I4 Turbo (2019-2020)] }
          - 75th Anniversary (2016-2017)
          - { name: Upland (2019-2020), drive: 4WD }
          - { name: Latitude Lux (2020-2022), engine: [3.2L V6, 2.0L I4 Turbo (2021-2022)] }
          - { name: X (2022), drive: 4WD, engine: 3.2L V6 }
          - { name: 80th Anniversary (2021), engine: [3.2L V6, 2.0L I4 Turbo] }
          - Altitude Lux (2023)
          - { name: Limited (2014-2022), engine: [2.4L I4 (2014-2020), 3.2L V6, 2.0L I4 Turbo (2019-2022)] }
          - { name: Trailhawk, drive: 4WD, engine: [2.4L I4 (2014-2018), 3.2L V6 (2014-2022), 2.0L I4 Turbo (2019-2020), 2.0L I4 Turbo (2023)] }
          - { name: High Altitude (2016-2017), engine: [2.4L I4, 3.2L V6] }
          - { name: High Altitude (2019-2021), engine: [2.4L I4 (2019-2020), 3.2L V6, 2.0L I4 Turbo] }
          - { name: Trailhawk Elite (2019-2020), drive: 4WD, engine: [3.2L V6, 2.0L I4 Turbo] }
          - { name: Overland (2016-2020), engine: [2.4L I4 (2016-2017), 3.2L V6, 2.0L I4 Turbo (2019-2020)] }
      - years: 2026-2027
        body: 4D SUV
        drive: 4WD
        engine: 1.6L I4 Turbo Hybrid
        series: [Base, Laredo, Limited, Overland]
  - model: CJ-5
    class: suv
    generations:
      - years: 1981-1983
        body: 2D SUV
        drive: 4WD
        engine: [2.5L I4 (1981-1982), 4.2L I6, 5.0L V8 (1981)]
        series: [Base, Renegade, Laredo (1981-1982)]
  - model: CJ-7
    class: suv
    generations:
      - years: 1981-1986
        body: 2D SUV
        drive: 4WD
        engine: [2.5L I4, 4.2L I6, 5.0L V8 (1981)]
        series: [Base, Renegade, Laredo, Jamboree (1982), Limited (1982-1983)]
  - model: CJ-8 Scrambler
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: 4WD
        engine: [2.5L I4 (1981-1985), 4.2L I6]
        series: [Base, SR (1981-1984), SL (1981-1984), Renegade (1985), Laredo (1985)]
  - model: Comanche
    class: truck
    generations:
      - years: 1986-1992
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: [2.5L I4, 2.8L V6 (1986), 4.0L I6 (1987-1992), 2.1L I4 Turbo Diesel (1986)]
        series:
          - Custom (1986)
          - X (1986)
          - XLS (1986)
          - Base (1987-1992)
          - { name: Base (1987), drive: 2WD, engine: 2.1L I4 Turbo Diesel }
          - Pioneer (1987-1992)
          - Chief (1987-1988)
          - Laredo (1987-1988)
          - { name: Eliminator (1988-1992), drive: [2WD, 4WD (1989-1992)], engine: 4.0L I6 }
  - model: Commander
    class: suv
    generations:
      - years: 2006-2010
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: [3.7L V6, 4.7L V8 (2006-2009)]
        series:
          - Base (2006)
          - 65th Anniversary (2006)
          - { name: Sport (2007-2010), engine: [3.7L V6, 4.7L V8 (2007-2009), 5.7L V8 (2010)] }
          - Rocky Mountain (2007-2009)
          - { name: Limited, engine: [4.7L V8 (2006-2009), 5.7L V8] }
          - { name: Overland (2007-2009), engine: 5.7L V8 }
  - model: Compass
    class: suv
    generations:
      - years: 2007-2016
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Sport, drive: FWD, engine: 2.0L I4 }
          - Sport
          - { name: Sport SE (2016), drive: FWD, engine: 2.0L I4 }
          - Sport SE (2016)
          - { name: Altitude (2012-2015), drive: FWD, engine: 2.0L I4 }
          - Altitude (2012-2015)
          - { name: 75th Anniversary (2016), drive: FWD, engine: 2.0L I4 }
          - 75th Anniversary (2016)
          - { name: Latitude (2010-2016), drive: FWD, engine: 2.0L I4 }
          - Latitude (2010-2016)
          - { name: High Altitude (2014-2016), drive: FWD, engine: 2.0L I4 }
          - High Altitude (2014-2016)
          - Limited (2007-2015)
      # Both generations were sold in 2017. Jeep prefixed the second one with All New.
      - years: 2017
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Sport, drive: FWD, engine: 2.0L I4 }
          - Sport
          - { name: Sport SE, drive: FWD, engine: 2.0L I4 }
          - Sport SE
          - { name: 75th Anniversary, drive: FWD, engine: 2.0L I4 }
          - 75th Anniversary
          - { name: Latitude, drive: FWD, engine: 2.0L I4 }
          - Latitude
          - { name: High Altitude, drive: FWD, engine: 2.0L I4 }
          - High Altitude
          - All New Sport
          - All New Latitude
          - { name: All New Trailhawk, drive: 4WD }
          - { name: All New Limited, drive: 4WD }
      - years: 2018-2027
        body: 4D SUV
        drive: [FWD (2018-2022), 4WD]
        engine: [2.4L I4 (2018-2022), 2.0L I4 Turbo (2023-2027)]
        series:
          - Sport (2018-2025)
          - { name: Upland (2019), drive: 4WD }
          - Freedom (2021)
          - Latitude
          - { name: Sun and Wheel (2018-2019), drive: FWD }
          - Sun and Safety (2020)
          - Altitude (2018-2023)
          - Latitude Altitude (2026-2027)
          - 80th Anniversary (2021)
          - Latitude Lux (2022-2024)
          - { name: Limited, drive: [FWD (2018-2021), 4WD] }
          - Limited Altitude (2026-2027)
          - { name: Trailhawk, drive: 4WD }
          - { name: RED Edition (2022-2023), drive: 4WD }
          - { name: High Altitude (2019-2023), drive: [FWD (2019-2020), 4WD] }
  - model: Gladiator
    class: truck
    generations:
      - years: 2020-2027
        body: Crew Cab
        drive: 4WD
        engine: [3.6L V6, 3.0L V6 Turbo Diesel (2021-2023)]
        series:
          - { name: Sport, engine: [3.6L V6, 3.0L V6 Turbo Diesel (2021-2022)] }
          - { name: Willys Sport (2021-2023), engine: [3.6L V6, 3.0L V6 Turbo Diesel (2021-2022)] }
          - Sport S
          - Altitude (2020-2022)
          - Nighthawk (2024-2025)
          - Texas Trail (2021-2026)
          - 80th Anniversary (2021)
          - Freedom (2021-2023)
          - High Tide (2024-2025)
          - Big Bear (2025)
          - Willys (2021-2027)
          - Overland (2020-2023)
          - Sahara (2026-2027)
          - North Edition (2020)
          - Rubicon
          - { name: Mojave, engine: 3.6L V6 }
          - High Altitude (2021-2023)
          - Rubicon Launch Edition (2020)
          - Rubicon X (2024-2027)
          - Mojave X (2024-2027)
  - model: Grand Cherokee
    class: suv
    generations:
      - years: 1993-1998
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 4.0L I6
        series:
          - Base (1993)
          - { name: Base (1993), drive: 4WD, engine: 5.2L V8 }
          - SE (1994-1995)
          - { name: SE (1994-1995), drive: 4WD, engine: 5.2L V8 }
          - Laredo
          - { name: Laredo, drive: [RWD (1997-1998), 4WD], engine: 5.2L V8 }
          - { name: Special Edition (1998), engine: [4.0L I6, 5.2L V8] }
          - { name: TSi (1997-1998), engine: [4.0L I6, 5.2L V8] }
          - { name: Limited, drive: [RWD (1995-1998), 4WD] }
          - { name: Limited, drive: [RWD (1997-1998), 4WD], engine: 5.2L V8 }
          - { name: Orvis (1995-1997), drive: 4WD, engine: [4.0L I6, 5.2L V8] }
          - { name: 5.9 Limited (1998), drive: 4WD, engine: 5.9L V8 }
      - years: 1999-2004
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: [4.0L I6, 4.7L V8]
        series:
          - Sport (2002)
          - { name: Laredo, engine: 4.0L I6 }
          - { name: Laredo, drive: [RWD (2000-2004), 4WD], engine: 4.7L V8 }
          - Columbia Edition (2004)
          - Freedom Edition (2004)
          - Special Edition (2002)
          - Special Edition (2004)
          - { name: Limited, engine: [4.0L I6, 4.7L V8 HO (2002-2004)] }
          - { name: Limited, drive: [RWD (2000-2004), 4WD], engine: 4.7L V8 }
          - { name: 60th Anniversary (2001), drive: 4WD }
          - { name: Overland (2002-2004), drive: [RWD (2004), 4WD], engine: 4.7L V8 HO }
      - years: 2005-2010
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: [3.7L V6, 4.7L V8 (2005-2009)]
        series:
          - { name: Laredo, engine: [3.7L V6, 4.7L V8 (2005-2009), 3.0L V6 Turbo Diesel (2008)] }
          - 65th Anniversary (2006)
          - Rocky Mountain (2005)
          - Rocky Mountain (2008-2009)
          - { name: Limited, engine: [3.7L V6 (2009-2010), 4.7L V8 (2005-2009), 5.7L V8, 3.0L V6 Turbo Diesel (2007-2008)] }
          - { name: Overland (2006-2009), engine: [5.7L V8, 3.0L V6 Turbo Diesel (2007-2008)] }
          - { name: SRT8 (2006-2010), drive: 4WD, engine: 6.1L V8 }
      - years: 2011-2021
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 3.6L V6
        series:
          - Laredo
          - Laredo E (2014-2021)
          - Freedom (2021)
          - { name: Upland (2018-2020), drive: [RWD (2019-2020), 4WD] }
          - Laredo 75th Anniversary (2016-2017)
          - { name: Laredo X (2011-2013), engine: [3.6L V6, 5.7L V8] }
          - Laredo X (2021)
          - { name: Altitude (2012-2015), engine: [3.6L V6, 5.7L V8 (2012-2013)] }
          - Altitude (2017-2020)
          - { name: North Edition (2020), drive: 4WD }
          - { name: 70th Anniversary (2011), engine: [3.6L V6, 5.7L V8] }
          - { name: Limited, engine: [3.6L V6, 5.7L V8 (2011-2015), 3.0L V6 Turbo Diesel (2014-2018)] }
          - { name: Limited (2016-2021), drive: 4WD, engine: 5.7L V8 }
          - Limited 75th Anniversary (2016-2017)
          - { name: Limited 75th Anniversary (2016-2017), drive: 4WD, engine: 5.7L V8 }
          - Sterling Edition (2018)
          - { name: Sterling Edition (2018), drive: 4WD, engine: 5.7L V8 }
          - 80th Anniversary (2021)
          - { name: 80th Anniversary (2021), drive: 4WD, engine: 5.7L V8 }
          - Limited X (2019-2021)
          - { name: Limited X (2019-2021), drive: 4WD, engine: 5.7L V8 }
          - { name: Trailhawk (2013), drive: 4WD, engine: [3.6L V6, 5.7L V8] }
          - { name: Trailhawk (2017-2021), drive: 4WD, engine: [3.6L V6, 5.7L V8, 3.0L V6 Turbo Diesel (2017-2019)] }
          - { name: Overland, engine: [3.6L V6, 5.7L V8 (2011-2015), 3.0L V6 Turbo Diesel (2014-2018)] }
          - { name: Overland (2016-2021), drive: 4WD, engine: [5.7L V8, 3.0L V6 Turbo Diesel (2019)] }
          - High Altitude (2015-2016)
          - { name: High Altitude (2015-2016), drive: 4WD, engine: [5.7L V8, 3.0L V6 Turbo Diesel] }
          - High Altitude (2018-2021)
          - { name: High Altitude (2018-2021), drive: 4WD, engine: [5.7L V8, 3.0L V6 Turbo Diesel (2018)] }
          - { name: Overland Summit (2011-2013), engine: [3.6L V6, 5.7L V8] }
          - { name: Summit (2014-2021), engine: [3.6L V6, 5.7L V8 (2014-2015), 3.0L V6 Turbo Diesel (2014-2018)] }
          - { name: Summit (2016-2021), drive: 4WD, engine: [5.7L V8, 3.0L V6 Turbo Diesel (2019)] }
          - { name: SRT8 (2012-2013), drive: 4WD, engine: 6.4L V8 }
          - { name: SRT (2014-2021), drive: 4WD, engine: 6.4L V8 }
          - { name: Trackhawk (2018-2021), drive: 4WD, engine: 6.2L V8 Supercharged }
      - years: 2022-2027
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: [3.6L V6 (2022-2025), 2.0L I4 Turbo (2026-2027)]
        series:
          - { name: Laredo, engine: 3.6L V6 }
          - { name: Laredo X (2023-2027), engine: 3.6L V6 }
          - Altitude (2022-2025)
          - Altitude X (2023-2025)
          - Laredo Altitude (2026-2027)
          - Limited
          - Limited Reserve (2026-2027)
          - { name: 4xe (2022-2025), drive: 4WD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Trailhawk (2022), drive: 4WD, engine: [3.6L V6, 5.7L V8] }
          - { name: Anniversary 4xe (2023-2025), drive: 4WD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Trailhawk 4xe (2022-2025), drive: 4WD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Overland (2022-2025), drive: [RWD (2022-2023), 4WD] }
          - { name: Overland (2022), drive: 4WD, engine: 5.7L V8 }
          - { name: Overland 4xe (2022-2025), drive: 4WD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Summit, drive: [RWD (2022-2025), 4WD] }
          - { name: Summit (2022), drive: 4WD, engine: 5.7L V8 }
          - { name: Summit 4xe (2022-2025), drive: 4WD, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Summit Reserve (2022-2025), drive: 4WD, engine: [3.6L V6, 5.7L V8 (2022-2023)] }
          - { name: Summit Reserve 4xe (2022-2025), drive: 4WD, engine: 2.0L I4 Turbo Plug-in Hybrid }
  - model: Grand Cherokee L
    class: suv
    generations:
      - years: 2021-2027
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: [3.6L V6 (2021-2025), 2.0L I4 Turbo (2026-2027)]
        series:
          - { name: Laredo, engine: 3.6L V6 }
          - { name: Laredo X (2023-2027), engine: 3.6L V6 }
          - Altitude (2021-2025)
          - Altitude X (2023-2025)
          - Laredo Altitude (2026-2027)
          - Limited
          - Limited Reserve (2026-2027)
          - { name: Overland (2021-2025), drive: [RWD (2021-2023), 4WD] }
          - { name: Overland (2021-2024), drive: 4WD, engine: 5.7L V8 }
          - { name: Summit, drive: [RWD (2021-2025), 4WD] }
          - { name: Summit (2021-2024), drive: 4WD, engine: 5.7L V8 }
          - { name: Summit Reserve (2021-2025), drive: 4WD, engine: [3.6L V6, 5.7L V8 (2021-2024)] }
  - model: Grand Cherokee WK
    class: suv
    generations:
      - years: 2022
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 3.6L V6
        series: [Laredo E, Laredo X, Limited]
  - model: Grand Wagoneer
    class: suv
    generations:
      - years: 1984-1991
        body: 4D SUV
        drive: 4WD
        engine: [4.2L I6 (1984-1987), 5.9L V8]
      - years: 1993
        body: 4D SUV
        drive: 4WD
        engine: 5.2L V8
      - years: 2022-2025
        body: 4D SUV
        drive: 4WD
        engine: [6.4L V8 (2022), 3.0L I6 HO Turbo]
        series:
          - { name: Series I (2022), engine: 6.4L V8 }
          - { name: Base (2023-2025), engine: [6.4L V8 (2023), 3.0L I6 HO Turbo (2024-2025)] }
          - Series II
          - Obsidian
          - Series III
          - Series III Obsidian (2024-2025)
      - years: 2026-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.0L I6 Turbo
        series:
          - { name: Base, drive: [2WD, 4WD] }
          - Upland
          - Limited Altitude
          - Limited Reserve
          - Summit Obsidian
          - Summit Reserve
  - model: Grand Wagoneer L
    class: suv
    generations:
      - years: 2023-2025
        body: 4D SUV
        drive: 4WD
        engine: 3.0L I6 HO Turbo
        series: [Base, Series II, Obsidian, Series III, Series III Obsidian (2024-2025)]
      - years: 2026-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.0L I6 Turbo
        series:
          - { name: Base, drive: [2WD, 4WD] }
          - Limited Altitude
          - Limited Reserve
          - Summit Obsidian
          - Summit Reserve
  - model: J-10
    class: truck
    generations:
      - years: 1981-1988
        body: Regular Cab
        drive: 4WD
        engine: [4.2L I6, 5.9L V8]
        series: [Base, Custom (1981-1982), Pioneer (1983-1988), Honcho (1981-1983), Laredo (1981-1985)]
  - model: J-20
    class: truck
    generations:
      - years: 1981-1988
        body: Regular Cab
        drive: 4WD
        engine: 5.9L V8
        series: [Base, Custom (1981-1982), Pioneer (1983-1988)]
  - model: Liberty
    class: suv
    generations:
      - years: 2002-2007
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 3.7L V6
        series:
          - { name: Sport, engine: [2.4L I4 (2002-2005), 3.7L V6] }
          - { name: Sport (2005-2006), drive: 4WD, engine: 2.8L I4 Turbo Diesel }
          - Freedom Edition (2003)
          - Columbia Edition (2004)
          - Rocky Mountain (2004-2005)
          - 65th Anniversary (2006)
          - Latitude (2007)
          - Renegade (2002-2006)
          - Limited
          - { name: Limited (2005-2006), drive: 4WD, engine: 2.8L I4 Turbo Diesel }
      - years: 2008-2012
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 3.7L V6
        series:
          - Sport
          - Rocky Mountain (2009)
          - Latitude (2012)
          - 70th Anniversary (2011)
          - { name: Arctic (2012), drive: 4WD }
          - Sport Jet (2011)
          - { name: Renegade (2010-2011), drive: 4WD }
          - Limited
          - Limited Jet (2011-2012)
  - model: Patriot
    class: suv
    generations:
      - years: 2007-2017
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 2.4L I4
        series:
          - { name: Sport, drive: FWD, engine: 2.0L I4 }
          - Sport
          - { name: Sport SE (2016-2017), drive: FWD, engine: 2.0L I4 }
          - Sport SE (2016-2017)
          - { name: Altitude (2012-2015), drive: FWD, engine: 2.0L I4 }
          - Altitude (2012-2015)
          - { name: 75th Anniversary (2016-2017), drive: FWD, engine: 2.0L I4 }
          - 75th Anniversary (2016-2017)
          - { name: Latitude (2010-2017), drive: FWD, engine: 2.0L I4 }
          - Latitude (2010-2017)
          - { name: High Altitude (2014-2017), drive: FWD, engine: 2.0L I4 }
          - High Altitude (2014-2017)
          - Latitude X (2011)
          - 70th Anniversary (2011)
          - Limited (2007-2010)
          - Limited (2012-2015)
  - model: Recon
    class: suv
    generations:
      - years: 2026-2027
        body: 4D SUV
        drive: 4WD
        engine: Electric
        series: [Moab]
  - model: Renegade
    class: suv
    generations:
      - years: 2015-2023
        body: 4D SUV
        drive: [FWD (2015-2022), 4WD]
        engine: [2.4L I4 (2015-2021), 1.3L I4 Turbo (2019-2023)]
        series:
          - { name: Sport (2015-2022), engine: [1.4L I4 Turbo (2015-2018), 2.4L I4 (2015-2021), 1.3L I4 Turbo (2022)] }
          - { name: Jeepster (2020-2021), engine: 2.4L I4 }
          - { name: Freedom (2021), engine: 2.4L I4 }
          - { name: Upland (2018-2021), drive: 4WD, engine: 2.4L I4 }
          - { name: Latitude, engine: [1.4L I4 Turbo (2015-2018), 2.4L I4 (2015-2021), 1.3L I4 Turbo (2019-2023)] }
          - Upland (2023)
          - Altitude (2017-2023)
          - 75th Anniversary (2016)
          - { name: Dawn of Justice (2016), drive: 4WD }
          - Islander (2021)
          - 80th Anniversary (2021)
          - { name: RED Edition (2022-2023), drive: 4WD }
          - { name: Limited, drive: [FWD (2015-2020), 4WD] }
          - { name: Trailhawk, drive: 4WD, engine: [2.4L I4 (2015-2018), 1.3L I4 Turbo (2019-2023)] }
          - { name: Deserthawk (2017), drive: 4WD }
          - High Altitude (2019-2020)
  - model: Wagoneer
    class: suv
    generations:
      - years: 1981-1983
        body: 4D SUV
        drive: 4WD
        engine: [4.2L I6, 5.9L V8]
        series: [Custom (1981-1982), Brougham, Limited]
      - years: 1984-1990
        body: 4D SUV
        drive: 4WD
        engine: [2.5L I4 (1984-1987), 2.8L V6 (1984-1986), 4.0L I6 (1987-1990), 2.1L I4 Turbo Diesel (1985)]
        series: [Base (1984-1987), Limited]
      - years: 2022-2025
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.7L V8 (2022), 3.0L I6 Turbo (2023-2025)]
        series:
          - Series I (2022)
          - { name: Base (2023-2025), engine: [5.7L V8 (2023), 3.0L I6 Turbo (2024-2025)] }
          - Series II
          - Series II Carbide (2023-2025)
          - { name: Series II Overland (2025), drive: 4WD }
          - Series III
  - model: Wagoneer L
    class: suv
    generations:
      - years: 2023-2025
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.0L I6 Turbo
        series: [Base, Series II, Series II Carbide, Series III]
  - model: Wagoneer S
    class: suv
    generations:
      - years: 2024-2026
        body: 4D SUV
        drive: AWD
        engine: Electric
        series: [Limited (2025-2026), Launch Edition (2024-2025)]
