make: Ford
models:
  - model: Bronco
    class: suv
    generations:
      - years: 1981-1996
        body: 2D SUV
        drive: 4WD
        engine: [4.9L I6 (1981-1992), 5.0L V8, 5.8L V8]
        series:
          - Custom (1981)
          - Base (1982-1986)
          - Custom (1987-1993)
          - XL (1994-1996)
          - XLS (1982-1983)
          - Ranger XLT (1981)
          - XLT Lariat (1982)
          - XLT (1983-1996)
          - { name: XLT Nite (1991-1992), engine: [5.0L V8, 5.8L V8] }
          - XLT Sport (1995-1996)
          - { name: Eddie Bauer (1985-1996), engine: [4.9L I6 (1985-1991), 5.0L V8, 5.8L V8] }
          - { name: Silver Anniversary (1991), engine: [5.0L V8, 5.8L V8] }
      - years: 2021-2027
        body: [2D SUV, 4D SUV]
        drive: 4WD
        engine: [2.3L I4 Turbo, 2.7L V6 Turbo]
        series:
          - Base (2021-2023)
          - { name: Base (2025-2027), engine: 2.3L I4 Turbo }
          - { name: Big Bend, body: [2D SUV (2021-2024), 4D SUV], engine: [2.3L I4 Turbo, 2.7L V6 Turbo (2021-2024)] }
          - Black Diamond (2021-2024)
          - { name: Outer Banks, body: [2D SUV (2021-2023), 4D SUV] }
          - Heritage Edition (2023-2027)
          - Badlands
          - { name: Everglades (2022-2024), body: 4D SUV, engine: 2.3L I4 Turbo }
          - { name: Wildtrak (2021-2024), engine: 2.7L V6 Turbo }
          - { name: First Edition (2021), engine: 2.7L V6 Turbo }
          - { name: Heritage Limited Edition (2023-2024), engine: 2.7L V6 Turbo }
          - { name: Stroppe Edition (2025-2026), body: [2D SUV (2025), 4D SUV (2026)], engine: 2.7L V6 Turbo }
          - { name: Raptor (2022-2027), body: 4D SUV, engine: 3.0L V6 Turbo }
  - model: Bronco II
    class: suv
    generations:
      - years: 1984-1990
        body: 2D SUV
        drive: [2WD (1986-1990), 4WD]
        engine: [2.8L V6 (1984-1985), 2.9L V6 (1986-1990), 2.3L I4 Turbo Diesel (1985)]
        series: [Base (1984-1986), XL (1987-1990), XLS (1984-1985), XL Sport (1988-1990), XLT, Eddie Bauer]
  - model: Bronco Sport
    class: suv
    generations:
      - years: 2021-2027
        body: 4D SUV
        drive: 4WD
        engine: 1.5L I3 Turbo
        series:
          - Base (2021-2023)
          - Big Bend
          - Heritage (2023-2027)
          - Free Wheeling (2024-2025)
          - Outer Banks
          - { name: Badlands, engine: 2.0L I4 Turbo }
          - { name: First Edition (2021), engine: 2.0L I4 Turbo }
          - { name: Heritage Limited (2023), engine: 2.0L I4 Turbo }
  - model: EcoSport
    class: suv
    generations:
      - years: 2018-2022
        body: 4D SUV
        drive: 4WD
        engine: 2.0L I4
        series:
          - { name: S (2018-2021), drive: FWD, engine: 1.0L I3 Turbo }
          - S
          - { name: SE (2018-2021), drive: FWD, engine: 1.0L I3 Turbo }
          - SE
          - SES
          - { name: Titanium (2018-2021), drive: FWD, engine: 1.0L I3 Turbo }
          - Titanium
  - model: Edge
    class: suv
    generations:
      - years: 2007-2014
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: SE, drive: [FWD, AWD (2007-2010), AWD (2013-2014)] }
          - { name: SE (2012-2014), drive: FWD, engine: 2.0L I4 Turbo }
          - SEL
          - { name: SEL (2012-2014), drive: FWD, engine: 2.0L I4 Turbo }
          - SEL Plus (2007)
          - Limited (2008-2014)
          - { name: Limited (2012-2014), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: Sport (2009-2014), engine: [3.5L V6 (2009-2010), 3.7L V6 (2011-2014)] }
      - years: 2015-2024
        body: 4D SUV
        drive: [FWD (2015-2021), AWD]
        engine: [2.0L I4 Turbo, 3.5L V6 (2015-2018)]
        series:
          - { name: SE, engine: [2.0L I4 Turbo, 3.5L V6 (2015)] }
          - SEL
          - ST-Line (2020-2024)
          - Titanium
          - { name: Sport (2015-2018), drive: [FWD (2015), AWD], engine: 2.7L V6 Turbo }
          - { name: ST (2019-2024), drive: AWD, engine: 2.7L V6 Turbo }
  - model: Escape
    class: suv
    generations:
      - years: 2001-2007
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 3.0L V6
        series:
          - { name: XLS, drive: FWD, engine: [2.0L I4 (2001-2004), 2.3L I4 (2005-2007), 3.0L V6 (2001-2004)] }
          - { name: XLS, drive: 4WD, engine: [2.0L I4 (2001-2003), 2.3L I4 (2005-2007), 3.0L V6 (2001-2004)] }
          - { name: XLT, engine: [2.0L I4 (2001), 2.3L I4 (2005-2007), 3.0L V6] }
          - XLT Sport (2002-2007)
          - Limited (2003-2007)
          - { name: Hybrid (2005-2007), engine: 2.3L I4 Hybrid }
      - years: 2008-2012
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: [2.3L I4 (2008), 2.5L I4 (2009-2012), 3.0L V6]
        series:
          - { name: XLS, engine: [2.3L I4 (2008), 2.5L I4 (2009-2012)] }
          - XLT
          - { name: Limited, engine: [2.5L I4 (2009-2012), 3.0L V6] }
          - { name: Hybrid, engine: [2.3L I4 Hybrid (2008), 2.5L I4 Hybrid (2009-2012)] }
          - { name: Hybrid Limited (2009-2012), engine: 2.5L I4 Hybrid }
      - years: 2013-2019
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: [1.6L I4 Turbo (2013-2016), 1.5L I4 Turbo (2017-2019), 2.0L I4 Turbo (2013-2017)]
        series:
          - { name: S, drive: FWD, engine: 2.5L I4 }
          - SE
          - { name: SE (2015-2016), drive: FWD, engine: 2.5L I4 }
          - SEL (2013)
          - SEL (2018-2019)
          - { name: Titanium, engine: [1.6L I4 Turbo (2014-2016), 1.5L I4 Turbo (2017), 2.0L I4 Turbo] }
      - years: 2020-2026
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 1.5L I3 Turbo
        series:
          - S (2020-2022)
          - Base (2023)
          - Active (2023-2026)
          - { name: SE (2020-2022), engine: [1.5L I3 Turbo, 2.5L I4 Hybrid (2021-2022)] }
          - { name: SE (2021-2022), drive: FWD, engine: 2.5L I4 Plug-in Hybrid }
          - { name: SE Sport (2020), engine: 2.5L I4 Hybrid }
          - ST-Line (2023-2026)
          - { name: ST-Line (2023-2024), drive: FWD, engine: 2.5L I4 Hybrid }
          - { name: SEL (2020-2022), engine: [1.5L I3 Turbo, 2.5L I4 Hybrid (2021-2022)] }
          - { name: SEL (2020-2022), drive: AWD, engine: 2.0L I4 Turbo }
          - { name: SEL (2021-2022), drive: FWD, engine: 2.5L I4 Plug-in Hybrid }
          - { name: ST-Line Select (2023-2026), drive: AWD, engine: [2.0L I4 Turbo, 2.5L I4 Hybrid] }
          - { name: Titanium (2020-2022), engine: 2.5L I4 Hybrid }
          - { name: Titanium (2020-2022), drive: AWD, engine: 2.0L I4 Turbo }
          - { name: Titanium (2021-2022), drive: FWD, engine: 2.5L I4 Plug-in Hybrid }
          - { name: Platinum (2023-2026), drive: AWD, engine: [2.0L I4 Turbo, 2.5L I4 Hybrid] }
          - { name: ST-Line Elite (2023-2026), drive: AWD, engine: [2.0L I4 Turbo, 2.5L I4 Hybrid] }
          - { name: PHEV (2023-2026), drive: FWD, engine: 2.5L I4 Plug-in Hybrid }
  - model: Excursion
    class: suv
    generations:
      - years: 2000-2005
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [6.8L V10, 7.3L V8 Turbo Diesel (2000-2003), 6.0L V8 Turbo Diesel (2003-2005)]
        series:
          - { name: XLS (2004-2005), engine: [5.4L V8, 6.8L V10, 6.0L V8 Turbo Diesel] }
          - { name: XLT, drive: [2WD, 4WD (2003-2005)], engine: 5.4L V8 }
          - XLT
          - { name: Eddie Bauer (2003-2005), engine: 5.4L V8 }
          - Eddie Bauer (2003-2005)
          - { name: Limited, drive: [2WD, 4WD (2003-2005)], engine: 5.4L V8 }
          - Limited
  - model: Expedition
    class: suv
    generations:
      - years: 1997-2002
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.6L V8, 5.4L V8]
        series:
          - XLT
          - { name: Eddie Bauer, drive: 2WD }
          - { name: Eddie Bauer, drive: 4WD, engine: [4.6L V8 (1997-1998), 5.4L V8] }
      - years: 2003-2006
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [4.6L V8 (2003-2004), 5.4L V8]
        series:
          - XLS (2004-2006)
          - XLT
          - XLT Sport (2004-2006)
          - { name: XLT FX4 (2003), drive: 4WD, engine: 5.4L V8 }
          - { name: NBX (2004-2005), drive: 4WD, engine: 5.4L V8 }
          - { name: Eddie Bauer, drive: 2WD }
          - { name: Eddie Bauer, drive: 4WD, engine: 5.4L V8 }
          - Limited (2005-2006)
          - King Ranch (2005-2006)
      - years: 2007-2017
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.4L V8 (2007-2014), 3.5L V6 Turbo (2015-2017)]
        series: [XL (2011-2017), XLT, Eddie Bauer (2007-2010), Limited, King Ranch (2008-2017), Platinum (2015-2017)]
      - years: 2018-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.5L V6 Turbo
        series:
          - XL
          - XL STX (2021-2024)
          - XLT (2018-2024)
          - Active (2025-2027)
          - Limited (2018-2024)
          - { name: Timberline (2022-2024), drive: 4WD, engine: 3.5L V6 HO Turbo }
          - { name: Limited Stealth Performance (2022-2024), engine: 3.5L V6 HO Turbo }
          - King Ranch (2020-2024)
          - Platinum
          - { name: Platinum (2025-2027), drive: 4WD, engine: 3.5L V6 HO Turbo }
          - { name: Tremor (2025-2027), drive: 4WD, engine: 3.5L V6 HO Turbo }
          - { name: King Ranch (2025-2027), drive: 4WD }
  - model: Expedition EL
    class: suv
    generations:
      - years: 2007-2017
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [5.4L V8 (2007-2014), 3.5L V6 Turbo (2015-2017)]
        series: [XL (2011-2017), XLT, Eddie Bauer (2007-2010), Limited, King Ranch (2008-2017), Platinum (2015-2017)]
  - model: Expedition MAX
    class: suv
    generations:
      - years: 2018-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.5L V6 Turbo
        series:
          - XL
          - XLT (2018-2024)
          - Active (2025-2027)
          - Limited (2018-2024)
          - { name: Limited Stealth Performance (2022-2024), engine: 3.5L V6 HO Turbo }
          - King Ranch (2020-2024)
          - { name: Platinum, drive: [2WD (2018-2024), 4WD], engine: [3.5L V6 Turbo, 3.5L V6 HO Turbo (2025-2027)] }
          - { name: King Ranch (2025-2027), drive: 4WD }
  - model: Explorer
    class: suv
    generations:
      - years: 1991-1994
        body: [2D SUV, 4D SUV]
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series:
          - XL
          - { name: Sport, body: 2D SUV }
          - { name: XLT, body: 4D SUV }
          - Eddie Bauer
          - { name: Limited (1993-1994), body: 4D SUV }
      - years: 1995-2003
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series:
          - { name: XL (1995-2000), body: [2D SUV (1995-1997), 4D SUV] }
          - { name: Sport (1995-2002), body: 2D SUV }
          - { name: Sport XLS (2003), body: 2D SUV }
          - { name: Sport XLT (2003), body: 2D SUV }
          - XLS (1999-2001)
          - XLT (1995-2001)
          - { name: XLT (1996-2001), drive: [2WD, AWD], engine: 5.0L V8 }
          - { name: Expedition (1995), body: 2D SUV, drive: 4WD }
          - Eddie Bauer (1995-2001)
          - { name: Eddie Bauer (1996-2001), drive: [2WD, AWD], engine: 5.0L V8 }
          - Limited (1995-2001)
          - { name: Limited (1996-2001), drive: [2WD, AWD], engine: 5.0L V8 }
      - years: 2002-2010
        body: 4D SUV
        drive: [2WD, 4WD, AWD (2003-2004)]
        engine: [4.0L V6, 4.6L V8]
        series:
          - { name: XLS (2002-2006), engine: 4.0L V6 }
          - { name: XLS Sport (2003-2005), engine: 4.0L V6 }
          - XLT
          - { name: XLT (2008-2010), drive: AWD }
          - XLT Sport (2003-2005)
          - { name: NBX (2003-2004), drive: 4WD }
          - Eddie Bauer
          - { name: Eddie Bauer (2008-2010), drive: AWD }
          - Limited
          - { name: Limited (2008-2010), drive: AWD }
      - years: 2011-2019
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: [3.5L V6, 2.3L I4 Turbo (2016-2019)]
        series:
          - { name: Police Interceptor (2013-2019), drive: AWD, engine: [3.7L V6, 3.5L V6 Turbo (2014-2019)] }
          - Base
          - { name: Base (2012-2015), drive: FWD, engine: 2.0L I4 Turbo }
          - XLT
          - { name: XLT (2012-2015), drive: FWD, engine: 2.0L I4 Turbo }
          - Limited
          - { name: Limited (2012-2015), drive: FWD, engine: 2.0L I4 Turbo }
          - { name: Sport (2013-2019), drive: 4WD, engine: 3.5L V6 Turbo }
          - { name: Platinum (2016-2019), drive: 4WD, engine: 3.5L V6 Turbo }
      - years: 2020-2027
        body: 4D SUV
        drive: [RWD, 4WD]
        engine: 2.3L I4 Turbo
        series:
          - { name: Police Interceptor, drive: AWD, engine: [3.3L V6, 3.3L V6 Hybrid, 3.0L V6 Turbo] }
          - Base (2020-2024)
          - XLT (2020-2024)
          - Active (2025-2027)
          - ST-Line (2022-2027)
          - { name: Limited (2020-2024), engine: [2.3L I4 Turbo, 3.3L V6 Hybrid (2020-2023)] }
          - { name: Timberline (2021-2024), drive: 4WD }
          - { name: Tremor (2026-2027), drive: 4WD, engine: [2.3L I4 Turbo, 3.0L V6 Turbo] }
          - Platinum (2025-2027)
          - { name: ST, drive: [RWD (2022-2027), 4WD], engine: 3.0L V6 Turbo }
          - { name: King Ranch (2021-2024), engine: 3.0L V6 Turbo }
          - { name: Platinum, drive: [RWD (2021-2024), 4WD], engine: [3.0L V6 Turbo, 3.3L V6 Hybrid (2021-2023)] }
  - model: Flex
    class: suv
    generations:
      - years: 2009-2019
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - { name: SE, drive: FWD }
          - SEL
          - { name: SEL (2010-2012), drive: AWD, engine: 3.5L V6 Turbo }
          - Limited
          - { name: Limited (2010-2019), drive: AWD, engine: 3.5L V6 Turbo }
          - Titanium (2011-2012)
          - { name: Titanium (2011-2012), drive: AWD, engine: 3.5L V6 Turbo }
  - model: Freestyle
    class: suv
    generations:
      - years: 2005-2007
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.0L V6
        series: [SE (2005-2006), SEL, Limited]
  - model: Mustang Mach-E
    class: suv
    generations:
      - years: 2021-2027
        body: 4D SUV
        drive: [RWD, AWD]
        engine: Electric
        series:
          - Select
          - Premium
          - { name: California Route 1 (2021-2023), drive: [RWD (2021-2022), AWD (2022-2023)] }
          - { name: First Edition (2021), drive: AWD }
          - { name: GT, drive: AWD }
          - { name: GT Performance Edition (2021-2023), drive: AWD }
          - { name: Rally (2024-2027), drive: AWD }
  - model: Taurus X
    class: suv
    generations:
      - years: 2008-2009
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series: [SEL, Eddie Bauer, Limited]
