make: Ford
models:
  - model: Courier
    class: truck
    generations:
      - years: 1981-1982
        body: Regular Cab
        drive: 2WD
        engine: [2.0L I4, 2.3L I4]
        series: [Base, XLT]
  - model: Explorer Sport Trac
    class: truck
    generations:
      - years: 2001-2005
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series: [Base (2001), Value (2002), Choice (2002), Premium (2002), XLS (2003-2005), XLT (2003-2005), Adrenalin (2004-2005), XLT Premium (2003-2005)]
      - years: 2007-2010
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: [4.0L V6, 4.6L V8]
        series:
          - XLT
          - Limited
          - { name: Adrenalin (2008-2010), drive: [2WD, AWD] }
  - model: F-100
    class: truck
    generations:
      - years: 1981-1983
        body: Regular Cab
        drive: 2WD
        engine: [3.8L V6 (1982-1983), 4.9L I6, 4.2L V8 (1981-1982), 5.0L V8]
        series: [Custom (1981), Ranger (1981), Ranger XLT (1981), Ranger Lariat (1981), Base (1982-1983), XL (1982-1983), XLS (1982-1983), XLT Lariat (1982), XLT (1983)]
  - model: F-150
    class: truck
    generations:
      - years: 1981-1986
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [4.9L I6, 5.0L V8, 5.8L V8]
        series:
          - Custom (1981)
          - Ranger (1981)
          - Ranger XLT (1981)
          - Ranger Lariat (1981)
          - Base (1982-1986)
          - XL (1982-1986)
          - { name: XLS (1982-1983), body: Regular Cab }
          - XLT (1983-1984)
          - XLT Lariat (1982)
          - XLT Lariat (1985-1986)
      - years: 1987-1996
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [4.9L I6, 5.0L V8, 5.8L V8]
        series:
          - { name: S (1988-1994), body: Regular Cab, engine: [4.9L I6, 5.0L V8] }
          - { name: S (1990-1994), body: SuperCab, drive: 2WD, engine: [4.9L I6, 5.0L V8] }
          - { name: Special (1995-1996), body: Regular Cab, engine: [4.9L I6, 5.0L V8] }
          - { name: Special (1995-1996), body: SuperCab, drive: 2WD, engine: [4.9L I6, 5.0L V8] }
          - Custom (1987-1992)
          - XL
          - XLT Lariat (1987-1991)
          - XLT (1992-1996)
          - { name: Nite (1991-1992), body: [Regular Cab, SuperCab (1992)], engine: [5.0L V8, 5.8L V8] }
          - Eddie Bauer (1995-1996)
          - { name: SVT Lightning (1993-1995), body: Regular Cab, drive: 2WD, engine: 5.8L V8 }
      - years: 1997-2003
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [4.6L V8, 5.4L V8]
        series:
          - { name: Standard (1997-1998), body: Regular Cab, engine: 4.2L V6 }
          - { name: Standard (1997-1998), body: SuperCab, drive: 2WD, engine: 4.2L V6 }
          - Standard (1997-1998)
          - { name: Work (1999-2000), body: Regular Cab, engine: 4.2L V6 }
          - { name: Work (1999-2000), body: SuperCab, drive: 2WD, engine: 4.2L V6 }
          - Work (1999-2000)
          - { name: XL, body: Regular Cab, engine: 4.2L V6 }
          - { name: XL, body: SuperCab, drive: 2WD, engine: 4.2L V6 }
          - XL
          - { name: XL (2000-2003), body: Regular Cab, drive: 2WD, engine: 5.4L V8 CNG }
          - { name: STX (2003), drive: 2WD, engine: 4.2L V6 }
          - { name: STX (2003), engine: 4.6L V8 }
          - { name: XLT, body: Regular Cab, engine: 4.2L V6 }
          - { name: XLT, body: SuperCab, drive: 2WD, engine: 4.2L V6 }
          - { name: XLT, body: [Regular Cab, SuperCab, SuperCrew (2001-2003)] }
          - { name: Lariat, body: [Regular Cab (1997-1999), SuperCab, SuperCrew (2001-2003)] }
          - { name: King Ranch (2001-2003), body: [SuperCab (2002-2003), SuperCrew] }
          - { name: Harley-Davidson (2000-2003), body: [SuperCab (2000), SuperCrew (2001-2003)], drive: 2WD, engine: [5.4L V8 (2000-2001), 5.4L V8 Supercharged (2002-2003)] }
          - { name: SVT Lightning (1999-2003), body: Regular Cab, drive: 2WD, engine: 5.4L V8 Supercharged }
      - years: 2004-2008
        body: [Regular Cab, SuperCab, SuperCrew]
        drive: [2WD, 4WD]
        engine: [4.6L V8, 5.4L V8]
        series:
          - { name: XL (2005-2008), body: Regular Cab, drive: 2WD, engine: 4.2L V6 }
          - { name: XL, body: [Regular Cab, SuperCab, SuperCrew (2008)] }
          - { name: STX (2005-2008), body: Regular Cab, drive: 2WD, engine: 4.2L V6 }
          - { name: STX, body: [Regular Cab, SuperCab], engine: 4.6L V8 }
          - XLT
          - { name: FX2 (2007-2008), body: [SuperCab, SuperCrew], drive: 2WD }
          - { name: 60th Anniversary (2008), body: [SuperCab, SuperCrew], engine: 5.4L V8 }
          - { name: FX4, drive: 4WD, engine: 5.4L V8 }
          - { name: Lariat, body: [SuperCab, SuperCrew], engine: 5.4L V8 }
          - { name: King Ranch (2005-2008), body: SuperCrew, engine: 5.4L V8 }
          - { name: Harley-Davidson (2006-2008), body: [SuperCab (2006), SuperCrew (2007-2008)], drive: [2WD, AWD], engine: 5.4L V8 }
          - { name: Limited (2008), body: SuperCrew, drive: [2WD, AWD], engine: 5.4L V8 }
      - years: 2009-2010
        body: [Regular Cab, SuperCab, SuperCrew]
        drive: [2WD, 4WD]
        engine: 5.4L V8
        series:
          - { name: XL, engine: [4.6L V8, 5.4L V8] }
          - { name: STX, body: [Regular Cab, SuperCab], engine: 4.6L V8 }
          - { name: XLT, engine: [4.6L V8, 5.4L V8] }
          - { name: FX2 (2010), body: [SuperCab, SuperCrew], drive: 2WD, engine: [4.6L V8, 5.4L V8] }
          - { name: FX4, body: [SuperCab, SuperCrew], drive: 4WD }
          - { name: Lariat, body: [SuperCab, SuperCrew] }
          - { name: King Ranch, body: SuperCrew }
          - { name: Platinum, body: SuperCrew }
          - { name: Harley-Davidson (2010), body: SuperCrew, drive: [2WD, AWD] }
          - { name: SVT Raptor (2010), body: SuperCab, drive: 4WD, engine: [5.4L V8, 6.2L V8] }
      - years: 2011-2014
        body: SuperCrew
        drive: [2WD, 4WD]
        engine: [5.0L V8, 3.5L V6 Turbo]
        series:
          - { name: XL, body: [Regular Cab, SuperCab], engine: [3.7L V6, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XL, drive: 2WD, engine: 3.7L V6 }
          - XL
          - { name: STX, body: [Regular Cab, SuperCab], engine: [3.7L V6, 5.0L V8] }
          - { name: STX (2014), drive: 2WD, engine: 3.7L V6 }
          - { name: STX (2014), engine: 5.0L V8 }
          - { name: XLT, body: [Regular Cab, SuperCab], engine: [3.7L V6, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XLT, drive: 2WD, engine: 3.7L V6 }
          - XLT
          - { name: XLT (2013-2014), body: [SuperCab, SuperCrew], engine: 6.2L V8 }
          - { name: FX2, body: [SuperCab, SuperCrew], drive: 2WD, engine: [5.0L V8, 3.5L V6 Turbo, 6.2L V8 (2013-2014)] }
          - { name: FX2 Tremor (2014), body: Regular Cab, drive: 2WD, engine: 3.5L V6 Turbo }
          - { name: FX4, body: [SuperCab, SuperCrew], drive: 4WD, engine: [5.0L V8, 3.5L V6 Turbo, 6.2L V8 (2013-2014)] }
          - { name: FX4 Tremor (2014), body: Regular Cab, drive: 4WD, engine: 3.5L V6 Turbo }
          - { name: Lariat, body: [SuperCab, SuperCrew] }
          - { name: Lariat, body: [SuperCab (2013-2014), SuperCrew], engine: 6.2L V8 }
          - King Ranch
          - { name: Platinum, engine: [5.0L V8, 3.5L V6 Turbo, 6.2L V8] }
          - { name: Lariat Limited (2011), engine: 6.2L V8 }
          - { name: Harley-Davidson (2011-2012), engine: 6.2L V8 }
          - { name: Limited (2013-2014), engine: [3.5L V6 Turbo, 6.2L V8 (2013)] }
          - { name: SVT Raptor, body: [SuperCab, SuperCrew], drive: 4WD, engine: 6.2L V8 }
      - years: 2015-2020
        body: [Regular Cab, SuperCab, SuperCrew]
        drive: [2WD, 4WD]
        engine: [3.5L V6 (2015-2017), 3.3L V6 (2018-2020), 2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo]
        series:
          - XL
          - { name: XL (2018-2020), body: [SuperCab, SuperCrew], engine: 3.0L V6 Turbo Diesel }
          - { name: Police Responder (2018-2020), body: SuperCrew, drive: 4WD, engine: 3.5L V6 Turbo }
          - { name: XL STX (2017-2020), body: [SuperCab, SuperCrew], engine: [2.7L V6 Turbo, 5.0L V8] }
          - XLT
          - { name: XLT (2018-2020), body: [SuperCab, SuperCrew], engine: 3.0L V6 Turbo Diesel }
          - { name: Lariat, body: [SuperCab, SuperCrew], engine: [2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo, 3.0L V6 Turbo Diesel (2018-2020)] }
          - { name: King Ranch, body: SuperCrew, engine: [5.0L V8, 3.5L V6 Turbo, 3.0L V6 Turbo Diesel (2018-2020)] }
          - { name: Platinum, body: SuperCrew, engine: [5.0L V8, 3.5L V6 Turbo, 3.0L V6 Turbo Diesel (2018-2020)] }
          - { name: Limited (2016-2020), body: SuperCrew, engine: [3.5L V6 Turbo (2016-2018), 3.5L V6 HO Turbo (2019-2020)] }
          - { name: Raptor (2017-2020), body: [SuperCab, SuperCrew], drive: 4WD, engine: 3.5L V6 HO Turbo }
      - years: 2021-2023
        body: SuperCrew
        drive: [2WD, 4WD]
        engine: [5.0L V8, 3.5L V6 Turbo, 3.5L V6 Turbo Hybrid]
        series:
          - { name: XL, body: [Regular Cab, SuperCab, SuperCrew], engine: [3.3L V6, 2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XL, engine: 3.5L V6 Turbo Hybrid }
          - { name: XL (2021), body: [SuperCab, SuperCrew], drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Police Responder, drive: 4WD, engine: 3.5L V6 Turbo }
          - { name: XL STX, body: [SuperCab, SuperCrew], engine: [2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XLT, body: [Regular Cab, SuperCab, SuperCrew], engine: [3.3L V6, 2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XLT, engine: 3.5L V6 Turbo Hybrid }
          - { name: XLT (2021), body: [SuperCab, SuperCrew], drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Lariat, body: [SuperCab (2021-2022), SuperCrew], engine: [2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo] }
          - { name: Lariat, engine: 3.5L V6 Turbo Hybrid }
          - { name: Lariat (2021), body: [SuperCab, SuperCrew], drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Tremor, drive: 4WD, engine: [5.0L V8 (2023), 3.5L V6 Turbo] }
          - King Ranch
          - { name: King Ranch (2021), drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - Platinum
          - { name: Platinum (2021), drive: 4WD, engine: 3.0L V6 Turbo Diesel }
          - { name: Limited, drive: [2WD (2021-2022), 4WD], engine: [3.5L V6 Turbo, 3.5L V6 Turbo Hybrid] }
          - { name: Raptor, drive: 4WD, engine: 3.5L V6 HO Turbo }
          - { name: Raptor R (2023), drive: 4WD, engine: 5.2L V8 Supercharged }
      - years: 2024-2027
        body: SuperCrew
        drive: 4WD
        engine: [5.0L V8, 3.5L V6 Turbo, 3.5L V6 Turbo Hybrid]
        series:
          - { name: XL, body: [Regular Cab, SuperCab, SuperCrew], drive: [2WD, 4WD], engine: [2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XL, engine: 3.5L V6 Turbo Hybrid }
          - { name: Police Responder, engine: 3.5L V6 Turbo }
          - { name: STX, body: [SuperCab, SuperCrew], drive: [2WD, 4WD], engine: [2.7L V6 Turbo, 5.0L V8] }
          - { name: STX (2025-2027), engine: [3.5L V6 Turbo, 3.5L V6 Turbo Hybrid] }
          - { name: XLT, body: [SuperCab, SuperCrew], drive: [2WD, 4WD], engine: [2.7L V6 Turbo, 5.0L V8, 3.5L V6 Turbo] }
          - { name: XLT, engine: 3.5L V6 Turbo Hybrid }
          - { name: STX Lobo (2025-2027), engine: 5.0L V8 }
          - { name: Tremor, engine: [5.0L V8, 3.5L V6 Turbo] }
          - Lariat
          - King Ranch
          - Platinum
          - { name: Raptor, engine: 3.5L V6 HO Turbo }
          - { name: Raptor R, engine: 5.2L V8 Supercharged }
  - model: F-150 Heritage
    class: truck
    generations:
      - years: 2004
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [4.6L V8, 5.4L V8]
        series:
          - { name: XL, body: Regular Cab, engine: 4.2L V6 }
          - { name: XL, body: SuperCab, drive: 2WD, engine: 4.2L V6 }
          - XL
          - { name: XLT, body: Regular Cab, engine: 4.2L V6 }
          - { name: XLT, body: SuperCab, drive: 2WD, engine: 4.2L V6 }
          - XLT
          - { name: SVT Lightning, body: Regular Cab, drive: 2WD, engine: 5.4L V8 Supercharged }
  - model: F-150 Lightning
    class: truck
    generations:
      - years: 2022-2025
        body: SuperCrew
        drive: 4WD
        engine: Electric
        series: [Pro, XLT, Pro Extended Range, XLT Extended Range (2022-2023), Flash (2024-2025), Lariat, Lariat Extended Range (2022-2023), Platinum]
  - model: F-250
    class: truck
    generations:
      - years: 1981-1982
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [4.9L I6, 5.0L V8, 5.8L V8, 6.6L V8]
        series: [Custom (1981), Ranger (1981), Ranger XLT (1981), Ranger Lariat (1981), Base (1982), XL (1982), XLT Lariat (1982)]
      - years: 1983-1996
        body: [Regular Cab, SuperCab, Crew Cab (1996)]
        drive: [2WD, 4WD]
        engine: [5.8L V8 (1983-1995), 7.5L V8, 6.9L V8 Diesel (1983-1987), 7.3L V8 Diesel (1988-1994), 7.3L V8 Turbo Diesel (1993-1996)]
        series:
          - { name: Base (1983-1986), body: Regular Cab, engine: [4.9L I6, 5.0L V8] }
          - { name: Base (1983-1986), body: SuperCab, drive: 2WD, engine: 4.9L I6 }
          - Base (1983-1986)
          - { name: Custom (1987-1992), body: Regular Cab, engine: [4.9L I6, 5.0L V8] }
          - { name: Custom (1987-1992), body: SuperCab, drive: 2WD, engine: [4.9L I6, 5.0L V8 (1992)] }
          - Custom (1987-1992)
          - { name: XL, body: Regular Cab, drive: [2WD, 4WD (1983-1991)], engine: [4.9L I6, 5.0L V8] }
          - { name: XL, body: SuperCab, drive: 2WD, engine: [4.9L I6, 5.0L V8 (1992-1996)] }
          - { name: XL (1996), body: [Regular Cab, SuperCab], engine: 5.8L V8 }
          - XL
          - { name: XLT (1983-1984), body: Regular Cab, engine: [4.9L I6, 5.0L V8] }
          - { name: XLT (1983-1984), body: SuperCab, drive: 2WD, engine: 4.9L I6 }
          - XLT (1983-1984)
          - { name: XLT Lariat (1985-1991), body: Regular Cab, engine: [4.9L I6, 5.0L V8] }
          - { name: XLT Lariat (1985-1991), body: SuperCab, drive: 2WD, engine: 4.9L I6 }
          - XLT Lariat (1985-1991)
          - { name: XLT (1992-1996), body: [Regular Cab, SuperCab], drive: 2WD, engine: [4.9L I6, 5.0L V8] }
          - { name: XLT (1996), body: [Regular Cab, SuperCab], engine: 5.8L V8 }
          - XLT (1992-1996)
      # In 1997 the old truck continued as the F-250 HD beside the new light-duty F-250.
      - years: 1997
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [5.8L V8, 7.5L V8, 7.3L V8 Turbo Diesel]
        series:
          - HD XL
          - { name: HD XL, body: Crew Cab, engine: [7.5L V8, 7.3L V8 Turbo Diesel] }
          - HD XLT
          - { name: HD XLT, body: Crew Cab, engine: [7.5L V8, 7.3L V8 Turbo Diesel] }
      - years: 1997-1999
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [4.6L V8, 5.4L V8]
        series:
          - Standard (1997-1998)
          - Work (1999)
          - XL
          - { name: XL, body: Regular Cab, drive: 2WD, engine: 5.4L V8 CNG }
          - XLT
          - Lariat
  - model: F-250 Super Duty
    class: truck
    generations:
      - years: 1999-2010
        body: [Regular Cab, SuperCab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [5.4L V8, 6.8L V10, 7.3L V8 Turbo Diesel (1999-2003), 6.0L V8 Turbo Diesel (2003-2007), 6.4L V8 Turbo Diesel (2008-2010)]
        series:
          - XL
          - XLT
          - { name: FX4 (2008-2009), body: [SuperCab, Crew Cab], drive: 4WD }
          - { name: Lariat, body: [Regular Cab (1999-2001), SuperCab, Crew Cab] }
          - { name: Cabela's (2009-2010), body: Crew Cab, drive: 4WD }
          - { name: King Ranch (2003-2010), body: Crew Cab }
          - { name: Harley-Davidson (2004-2009), body: [SuperCab (2004), Crew Cab], drive: 4WD, engine: [6.8L V10 (2004-2005), 6.0L V8 Turbo Diesel (2004-2007), 6.4L V8 Turbo Diesel (2008-2009)] }
      - years: 2011-2022
        body: [Regular Cab, SuperCab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [6.2L V8, 7.3L V8 (2020-2022), 6.7L V8 Turbo Diesel]
        series:
          - XL
          - XL STX (2017-2022)
          - XLT
          - { name: Lariat, body: [SuperCab, Crew Cab] }
          - { name: King Ranch, body: Crew Cab }
          - { name: Platinum (2013-2022), body: Crew Cab, drive: [2WD (2013-2016), 4WD] }
          - { name: Limited (2018-2022), body: Crew Cab, drive: 4WD, engine: 6.7L V8 Turbo Diesel }
      - years: 2023-2027
        body: Crew Cab
        drive: 4WD
        engine: [7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel]
        series:
          - { name: XL, body: [Regular Cab, SuperCab, Crew Cab], drive: [2WD, 4WD], engine: [6.8L V8, 7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel] }
          - { name: XL STX, body: [Regular Cab, SuperCab, Crew Cab], drive: [2WD, 4WD], engine: [6.8L V8, 7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel] }
          - { name: XLT, body: [Regular Cab, SuperCab, Crew Cab], drive: [2WD (2024-2027), 4WD], engine: [6.8L V8 (2024-2027), 7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel] }
          - { name: Lariat, body: [SuperCab (2023-2025), Crew Cab], engine: [6.8L V8 (2024-2027), 7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel] }
          - King Ranch
          - Platinum
          - { name: Limited (2023-2024), engine: 6.7L V8 HO Turbo Diesel }
  - model: F-350
    class: truck
    generations:
      - years: 1981-1982
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: [4.9L I6, 5.8L V8, 6.6L V8]
        series: [Custom (1981), Ranger (1981), Ranger XLT (1981), Ranger Lariat (1981), Base (1982), XL (1982), XLT Lariat (1982)]
      - years: 1981-1982
        body: [Regular Cab Dually, SuperCab (1981)]
        drive: 2WD
        engine: [5.8L V8, 6.6L V8]
        series: [Custom (1981), Ranger (1981), Ranger XLT (1981), Ranger Lariat (1981), Base (1982), XL (1982), XLT Lariat (1982)]
      - years: 1983-1997
        body: [Regular Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [5.8L V8, 7.5L V8, 6.9L V8 Diesel (1983-1987), 7.3L V8 Diesel (1988-1994), 7.3L V8 Turbo Diesel (1993-1997)]
        series:
          - { name: Base (1983-1986), body: Regular Cab, engine: 4.9L I6 }
          - Base (1983-1986)
          - Custom (1987-1992)
          - { name: XL (1983-1986), body: Regular Cab, engine: 4.9L I6 }
          - XL
          - { name: XLT (1983-1984), body: Regular Cab }
          - XLT Lariat (1985-1991)
          - XLT (1992-1997)
      # Dual-rear-wheel pickups had no factory 4WD before 1999.
      - years: 1983-1997
        body: [Regular Cab Dually, SuperCab Dually (1988-1997), Crew Cab Dually (1985-1997)]
        drive: 2WD
        engine: [7.5L V8, 6.9L V8 Diesel (1983-1987), 7.3L V8 Diesel (1988-1994), 7.3L V8 Turbo Diesel (1993-1997)]
        series:
          - { name: Base (1983-1986), body: Regular Cab Dually, engine: 5.8L V8 }
          - Base (1983-1986)
          - { name: Custom (1987-1992), body: Regular Cab Dually, engine: 5.8L V8 }
          - Custom (1987-1992)
          - { name: XL, body: Regular Cab Dually, engine: 5.8L V8 }
          - XL
          - { name: XLT (1983-1984), engine: [5.8L V8, 7.5L V8, 6.9L V8 Diesel] }
          - { name: XLT Lariat (1985-1991), body: Regular Cab Dually, engine: 5.8L V8 }
          - XLT Lariat (1985-1991)
          - { name: XLT (1992-1997), body: Regular Cab Dually, engine: 5.8L V8 }
          - XLT (1992-1997)
  - model: F-350 Super Duty
    class: truck
    generations:
      - years: 1999-2010
        body: [Regular Cab, SuperCab, Crew Cab, Regular Cab Dually, SuperCab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.8L V10, 7.3L V8 Turbo Diesel (1999-2003), 6.0L V8 Turbo Diesel (2003-2007), 6.4L V8 Turbo Diesel (2008-2010)]
        series:
          - { name: XL, body: [Regular Cab, SuperCab, Crew Cab, Regular Cab Dually (2005-2007), SuperCab Dually (2005-2007), Crew Cab Dually (2005-2007)], engine: 5.4L V8 }
          - XL
          - { name: XLT, body: [Regular Cab, SuperCab, Crew Cab, Regular Cab Dually (2005-2007), SuperCab Dually (2005-2007), Crew Cab Dually (2005-2007)], engine: 5.4L V8 }
          - XLT
          - { name: FX4 (2008-2009), body: [SuperCab, Crew Cab], drive: 4WD, engine: 5.4L V8 }
          - { name: FX4 (2008-2009), body: [SuperCab, Crew Cab, SuperCab Dually, Crew Cab Dually], drive: 4WD }
          - { name: Lariat, body: [Regular Cab (1999-2001), SuperCab, Crew Cab], engine: 5.4L V8 }
          - { name: Lariat, body: [Regular Cab (1999-2001), SuperCab, Crew Cab, Regular Cab Dually (1999-2001), SuperCab Dually, Crew Cab Dually] }
          - { name: Cabela's (2009-2010), body: Crew Cab, drive: 4WD, engine: [5.4L V8, 6.8L V10, 6.4L V8 Turbo Diesel] }
          - { name: King Ranch (2003-2010), body: [Crew Cab, Crew Cab Dually] }
          - { name: Harley-Davidson (2004-2009), body: [SuperCab (2004), Crew Cab], drive: 4WD, engine: [6.8L V10 (2004-2005), 6.0L V8 Turbo Diesel (2004-2007), 6.4L V8 Turbo Diesel (2008-2009)] }
      - years: 2011-2022
        body: [Regular Cab, SuperCab, Crew Cab, Regular Cab Dually, SuperCab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [6.2L V8, 7.3L V8 (2020-2022), 6.7L V8 Turbo Diesel]
        series:
          - XL
          - XL STX (2017-2022)
          - XLT
          - { name: Lariat, body: [SuperCab, Crew Cab, SuperCab Dually, Crew Cab Dually] }
          - { name: King Ranch, body: [Crew Cab, Crew Cab Dually] }
          - { name: Platinum (2013-2022), body: [Crew Cab, Crew Cab Dually], drive: [2WD (2013-2016), 4WD] }
          - { name: Limited (2018-2022), body: [Crew Cab, Crew Cab Dually], drive: 4WD, engine: 6.7L V8 Turbo Diesel }
      - years: 2023-2027
        body: [Regular Cab, SuperCab, Crew Cab, Regular Cab Dually, SuperCab Dually, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: [7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel]
        series:
          - { name: XL, body: [Regular Cab, SuperCab, Crew Cab], engine: 6.8L V8 }
          - XL
          - { name: XL STX, body: [Regular Cab, SuperCab, Crew Cab], engine: [6.8L V8, 7.3L V8, 6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel] }
          - { name: XLT (2024-2027), body: [Regular Cab, SuperCab, Crew Cab], engine: 6.8L V8 }
          - { name: XLT, drive: [2WD (2024-2027), 4WD] }
          - { name: Lariat (2024-2027), body: [SuperCab (2024-2025), Crew Cab], drive: 4WD, engine: 6.8L V8 }
          - { name: Lariat, body: [SuperCab (2023-2025), Crew Cab, SuperCab Dually (2023-2025), Crew Cab Dually], drive: 4WD }
          - { name: King Ranch, body: [Crew Cab, Crew Cab Dually], drive: 4WD }
          - { name: Platinum, body: [Crew Cab, Crew Cab Dually], drive: 4WD }
          - { name: Limited (2023-2024), body: [Crew Cab, Crew Cab Dually], drive: 4WD, engine: 6.7L V8 HO Turbo Diesel }
  - model: F-450 Super Duty
    class: truck
    generations:
      - years: 2008-2016
        body: Crew Cab Dually
        drive: [2WD (2008-2010), 4WD]
        engine: [6.4L V8 Turbo Diesel (2008-2010), 6.7L V8 Turbo Diesel (2011-2016)]
        series:
          - XL
          - XLT
          - Lariat
          - King Ranch
          - Platinum (2013-2016)
          - { name: Harley-Davidson (2009), drive: 4WD }
      - years: 2017-2027
        body: Crew Cab Dually
        drive: [2WD (2018-2022), 4WD]
        engine: [6.7L V8 Turbo Diesel, 6.7L V8 HO Turbo Diesel (2023-2027)]
        series:
          - { name: XL, body: [Regular Cab Dually (2019-2027), Crew Cab Dually], drive: [2WD (2018-2027), 4WD] }
          - { name: XLT, body: [Regular Cab Dually (2019-2027), Crew Cab Dually] }
          - Lariat
          - King Ranch
          - { name: Platinum, drive: 4WD }
          - { name: Limited (2018-2024), drive: 4WD, engine: [6.7L V8 Turbo Diesel (2018-2022), 6.7L V8 HO Turbo Diesel (2023-2024)] }
  - model: Maverick
    class: truck
    generations:
      - years: 2022-2027
        body: SuperCrew
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - { name: XL, drive: [FWD, AWD (2025-2027)], engine: 2.5L I4 Hybrid }
          - { name: XL, drive: [FWD (2022-2024), FWD (2026-2027), AWD] }
          - { name: XLT, drive: [FWD, AWD (2025-2027)], engine: 2.5L I4 Hybrid }
          - { name: XLT, drive: [FWD (2022-2024), FWD (2026-2027), AWD] }
          - XLT Tremor (2023-2024)
          - Lobo (2025-2027)
          - { name: Lariat, drive: [FWD (2022-2024), AWD (2025-2027)], engine: 2.5L I4 Hybrid }
          - { name: Lariat, drive: [FWD (2022-2023), AWD] }
          - { name: Lariat First Edition (2022), drive: FWD, engine: 2.5L I4 Hybrid }
          - { name: Lariat First Edition (2022), drive: [FWD, AWD] }
          - Lariat Tremor (2023-2024)
          - Tremor (2025-2027)
          - Lobo High (2025-2027)
  - model: Ranger
    class: truck
    generations:
      - years: 1983-1985
        body: Regular Cab
        drive: [2WD, 4WD]
        engine: [2.3L I4, 2.8L V6, 2.3L I4 Turbo Diesel (1985)]
        series:
          - { name: S (1984-1985), drive: 2WD, engine: 2.0L I4 }
          - { name: Base, drive: 2WD, engine: [2.0L I4, 2.2L I4 Diesel (1983-1984)] }
          - Base
          - { name: XL (1983-1984), drive: 2WD, engine: [2.0L I4, 2.2L I4 Diesel] }
          - XL
          - { name: XLS (1983-1984), drive: 2WD, engine: [2.0L I4, 2.2L I4 Diesel] }
          - XLS
          - { name: XLT (1983-1984), drive: 2WD, engine: [2.0L I4, 2.2L I4 Diesel] }
          - XLT
      - years: 1986-1992
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [2.9L V6 (1986-1990), 4.0L V6 (1990-1992)]
        series:
          - { name: S, body: Regular Cab, drive: 2WD, engine: [2.0L I4 (1986-1988), 2.3L I4 (1989-1992)] }
          - { name: S (1990-1992), body: Regular Cab, drive: 4WD, engine: 2.3L I4 }
          - { name: Base (1986-1987), body: Regular Cab, engine: [2.3L I4, 2.3L I4 Turbo Diesel] }
          - { name: Base (1986-1987), body: SuperCab, drive: 2WD, engine: 2.3L I4 }
          - Base (1986-1987)
          - { name: Custom (1988-1992), drive: 2WD, engine: [2.3L I4, 3.0L V6 (1991-1992)] }
          - { name: Custom (1988-1992), body: Regular Cab, drive: 4WD, engine: 2.3L I4 }
          - { name: Custom (1991-1992), drive: 4WD, engine: 2.9L V6 }
          - Custom (1988-1992)
          - { name: XL (1986-1987), body: Regular Cab, engine: [2.3L I4, 2.3L I4 Turbo Diesel] }
          - { name: XL (1986-1987), body: SuperCab, drive: 2WD, engine: 2.3L I4 }
          - XL (1986-1987)
          - { name: Sport (1991-1992), body: Regular Cab, drive: 2WD, engine: [2.3L I4, 3.0L V6, 4.0L V6] }
          - { name: Sport (1991-1992), body: Regular Cab, drive: 4WD, engine: [2.3L I4, 2.9L V6, 4.0L V6] }
          - { name: XLT, drive: 2WD, engine: [2.3L I4, 3.0L V6 (1991-1992)] }
          - { name: XLT, body: Regular Cab, drive: 4WD, engine: 2.3L I4 }
          - { name: XLT (1986-1987), body: Regular Cab, engine: 2.3L I4 Turbo Diesel }
          - { name: XLT (1991-1992), drive: 4WD, engine: 2.9L V6 }
          - XLT
          - STX
          - { name: STX (1991-1992), drive: 2WD, engine: 3.0L V6 }
          - { name: STX (1991-1992), drive: 4WD, engine: 2.9L V6 }
          - { name: GT (1987-1989), body: Regular Cab, drive: 2WD }
      - years: 1993-1997
        body: [Regular Cab, SuperCab]
        drive: [2WD, 4WD]
        engine: [3.0L V6, 4.0L V6]
        series:
          - { name: XL, body: Regular Cab, drive: [2WD, 4WD (1993-1996)], engine: 2.3L I4 }
          - { name: XL, body: SuperCab, drive: 2WD, engine: 2.3L I4 }
          - XL
          - { name: XL Sport (1993-1995), body: Regular Cab, engine: [2.3L I4, 3.0L V6, 4.0L V6] }
          - { name: XLT, body: Regular Cab, drive: [2WD, 4WD (1993-1996)], engine: 2.3L I4 }
          - { name: XLT, body: SuperCab, drive: 2WD, engine: 2.3L I4 }
          - XLT
          - { name: STX, drive: [2WD (1993-1994), 4WD] }
          - { name: Splash, body: Regular Cab, drive: 2WD, engine: 2.3L I4 }
          - { name: Splash, body: [Regular Cab, SuperCab (1994-1997)] }
      - years: 1998-2011
        body: [Regular Cab, SuperCab]
        drive: 2WD
        engine: [3.0L V6 (1998-2008), 4.0L V6]
        series:
          - { name: XL, body: Regular Cab, engine: [2.5L I4 (1998-2001), 2.3L I4 (2001-2011), 3.0L V6 (1998-2008), 4.0L V6 (1998-2000), 4.0L V6 (2006-2011)] }
          - { name: XL, body: SuperCab, engine: [2.5L I4 (1998-2000), 2.3L I4 (2006-2011), 3.0L V6 (1998-2008), 4.0L V6 (1998-2000), 4.0L V6 (2006-2011)] }
          - { name: XL (1998-2000), drive: 4WD }
          - { name: XL (2005-2011), body: [Regular Cab (2006-2009), SuperCab], drive: 4WD, engine: [3.0L V6 (2006-2008), 4.0L V6] }
          - STX (2005-2007)
          - { name: XLT, body: Regular Cab, engine: [2.5L I4 (1998-2001), 2.3L I4 (2001-2011), 3.0L V6 (1998-2008), 4.0L V6 (1998-2000)] }
          - { name: XLT, body: SuperCab, engine: [2.5L I4 (1998-2000), 2.3L I4 (2007-2011), 3.0L V6 (1998-2008), 4.0L V6] }
          - { name: XLT (1998-2008), body: Regular Cab, drive: 4WD }
          - { name: XLT, body: SuperCab, drive: 4WD, engine: [3.0L V6 (1998-2001), 4.0L V6] }
          - { name: Splash (1998), engine: [2.5L I4, 3.0L V6, 4.0L V6] }
          - { name: Splash (1998), drive: 4WD }
          - { name: Edge (2001-2005), body: Regular Cab, drive: [2WD, 4WD], engine: 3.0L V6 }
          - { name: Edge (2001-2005), body: SuperCab }
          - { name: Edge (2001-2005), body: SuperCab, drive: 4WD, engine: [3.0L V6 (2001-2003), 4.0L V6] }
          - { name: Edge Plus (2001-2003), body: SuperCab }
          - { name: Edge Plus (2001-2003), body: SuperCab, drive: 4WD, engine: 4.0L V6 }
          - { name: Sport (2006-2008), body: Regular Cab, drive: [2WD, 4WD], engine: 3.0L V6 }
          - { name: Sport (2006-2011), body: SuperCab }
          - { name: Sport (2006-2011), body: SuperCab, drive: 4WD, engine: 4.0L V6 }
          - { name: Tremor (2002-2004), body: SuperCab }
          - { name: XLT FX4 (2002-2004), body: SuperCab, drive: 4WD, engine: 4.0L V6 }
          - { name: FX4 Off-Road (2005-2009), body: SuperCab, drive: 4WD, engine: 4.0L V6 }
          - { name: FX4 Level II (2003-2007), body: SuperCab, drive: 4WD, engine: 4.0L V6 }
          - { name: EV (1998-2001), body: Regular Cab, engine: Electric }
      - years: 2019-2023
        body: [SuperCab, SuperCrew]
        drive: [2WD, 4WD]
        engine: 2.3L I4 Turbo
        series:
          - XL
          - XL STX
          - XLT
          - Lariat
          - { name: XLT Tremor (2021-2023), body: SuperCrew, drive: 4WD }
          - { name: Lariat Tremor (2021-2023), body: SuperCrew, drive: 4WD }
      - years: 2024-2027
        body: SuperCrew
        drive: [2WD, 4WD]
        engine: 2.3L I4 Turbo
        series:
          - XL
          - XL STX
          - XLT
          - { name: XLT, drive: 4WD, engine: 2.7L V6 Turbo }
          - Lariat
          - { name: Lariat, drive: 4WD, engine: 2.7L V6 Turbo }
          - { name: Raptor, drive: 4WD, engine: 3.0L V6 Turbo }
