make: Dodge
models:
  - model: D100
    class: truck
    generations:
      - years: 1984-1989
        body: Regular Cab
        drive: 2WD
        engine: [3.7L I6 (1984-1987), 3.9L V6 (1988-1989), 5.2L V8]
  - model: D150
    class: truck
    generations:
      - years: 1981-1993
        body: [Regular Cab, Club Cab (1981-1982)]
        drive: 2WD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1988-1993), 5.2L V8, 5.9L V8 (1984-1993)]
        series:
          - { name: Miser (1982-1983), body: Regular Cab, engine: 3.7L I6 }
          - { name: S (1990-1991), engine: [3.9L V6, 5.2L V8] }
          - Custom (1981-1986)
          - Base (1987-1993)
          - { name: Base (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8] }
          - Royal (1981-1984)
          - Royal SE (1981-1986)
          - LE (1987-1993)
          - { name: LE (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8] }
  - model: D250
    class: truck
    generations:
      - years: 1981-1993
        body: [Regular Cab, Club Cab (1981-1982)]
        drive: 2WD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1988-1993), 5.2L V8, 5.9L V8, 5.9L I6 Turbo Diesel (1989-1993)]
        series:
          - Custom (1981-1986)
          - Base (1987-1993)
          - { name: Base (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8, 5.9L I6 Turbo Diesel (1992-1993)] }
          - Royal (1981-1984)
          - Royal SE (1981-1986)
          - LE (1987-1993)
          - { name: LE (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8, 5.9L I6 Turbo Diesel (1992-1993)] }
  - model: D350
    class: truck
    generations:
      - years: 1981-1993
        body: [Regular Cab, Club Cab (1981-1982), Crew Cab (1981-1985), Regular Cab Dually]
        drive: 2WD
        engine: [5.2L V8 (1981-1982), 5.9L V8, 5.9L I6 Turbo Diesel (1989-1993)]
        series:
          - Custom (1981-1986)
          - Base (1987-1993)
          - { name: Base (1992-1993), body: Club Cab Dually, engine: 5.9L I6 Turbo Diesel }
          - Royal (1981-1984)
          - Royal SE (1981-1986)
          - LE (1987-1993)
          - { name: LE (1992-1993), body: Club Cab Dually, engine: 5.9L I6 Turbo Diesel }
  - model: Dakota
    class: truck
    generations:
      - years: 1987-1996
        body: [Regular Cab, Club Cab (1991-1996)]
        drive: [2WD, 4WD]
        engine: [3.9L V6, 5.2L V8 (1991-1996)]
        series:
          - { name: S (1988-1993), body: Regular Cab, drive: 2WD, engine: [2.2L I4 (1988), 2.5L I4 (1989-1993)] }
          - { name: WS (1994-1996), body: Regular Cab, drive: 2WD, engine: 2.5L I4 }
          - { name: WS (1994-1996), body: Regular Cab, engine: 3.9L V6 }
          - { name: Base, body: Regular Cab, drive: 2WD, engine: [2.2L I4 (1987-1988), 2.5L I4 (1989-1996)] }
          - Base
          - { name: Base (1990), body: Club Cab, drive: 2WD }
          - SE (1987-1991)
          - { name: SE (1990), body: Club Cab, drive: 2WD }
          - { name: Sport (1992-1996), body: Regular Cab, drive: 2WD, engine: 2.5L I4 }
          - Sport (1988-1996)
          - { name: Sport (1990), body: Club Cab, drive: 2WD }
          - LE (1987-1993)
          - { name: LE (1990), body: Club Cab, drive: 2WD }
          - SLT (1994-1996)
          - { name: Sport Convertible (1989-1991), body: Regular Cab, engine: 3.9L V6 }
          - { name: Shelby (1989), drive: 2WD, engine: 5.2L V8 }
      - years: 1997-2004
        body: [Regular Cab, Club Cab, Quad Cab (2000-2004)]
        drive: [2WD, 4WD]
        engine: [3.9L V6 (1997-2003), 3.7L V6 (2004), 4.7L V8 (2000-2004), 5.2L V8 (1997-1999)]
        series:
          - { name: Base (1997-2002), body: [Regular Cab, Club Cab], drive: 2WD, engine: 2.5L I4 }
          - { name: Base, body: [Regular Cab, Club Cab] }
          - { name: SXT (2002-2004), body: [Regular Cab, Club Cab, Quad Cab (2003-2004)], engine: [3.9L V6 (2002-2003), 3.7L V6 (2004)] }
          - { name: Sport (1997-2002), body: [Regular Cab, Club Cab], drive: 2WD, engine: 2.5L I4 }
          - Sport
          - { name: Sport (2000-2003), body: Quad Cab, engine: 5.9L V8 }
          - Sport Plus (2000-2004)
          - { name: SLT (1997-2000), body: [Regular Cab, Club Cab], drive: 2WD, engine: 2.5L I4 }
          - SLT
          - { name: SLT (2000-2003), body: Quad Cab, engine: 5.9L V8 }
          - SLT Plus (2000-2004)
          - { name: R/T (1998-2003), body: [Regular Cab, Club Cab], drive: 2WD, engine: 5.9L V8 }
      - years: 2005-2007
        body: [Club Cab, Quad Cab]
        drive: [2WD, 4WD]
        engine: [3.7L V6, 4.7L V8, 4.7L V8 HO]
        series:
          - { name: ST, engine: [3.7L V6, 4.7L V8] }
          - SLT
          - { name: TRX4 Off-Road (2006-2007), drive: 4WD }
          - Laramie
          - { name: R/T (2006-2007), engine: 4.7L V8 HO }
      - years: 2008-2010
        body: [Extended Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: [3.7L V6, 4.7L V8]
        series:
          - { name: ST, engine: 3.7L V6 }
          - SXT (2008)
          - Big Horn
          - Lone Star
          - SLT (2008)
          - { name: TRX, drive: [2WD (2008), 4WD] }
          - Sport (2008)
          - { name: Laramie, body: [Extended Cab (2008), Crew Cab] }
  - model: Ram 50
    class: truck
    generations:
      - years: 1981-1986
        body: Regular Cab
        drive: [2WD, 4WD (1982-1986)]
        series:
          - { name: Custom (1981-1985), engine: 2.0L I4 }
          - { name: Base (1986), drive: 2WD, engine: 2.0L I4 }
          - { name: Base (1986), drive: 4WD, engine: 2.6L I4 }
          - { name: Royal (1981-1985), engine: [2.6L I4, 2.3L I4 Turbo Diesel (1983-1985)] }
          - { name: Sport, engine: 2.6L I4 }
      - years: 1987-1993
        body: [Regular Cab, Extended Cab (1988-1991)]
        drive: 2WD
        engine: [2.6L I4 (1987-1989), 2.4L I4 (1990-1993)]
        series:
          - { name: Base, engine: [2.0L I4 (1987-1989), 2.4L I4 (1990-1993)] }
          - { name: Base, body: Regular Cab, drive: 4WD }
          - { name: Custom (1987-1989), drive: [2WD, 4WD] }
          - { name: Sport (1987-1989), drive: [2WD, 4WD] }
          - SE (1990-1993)
          - { name: SE (1990-1991), drive: 4WD, engine: 3.0L V6 }
          - { name: LE (1990-1991), body: Extended Cab }
          - { name: LE (1990-1991), body: Extended Cab, drive: 4WD, engine: 3.0L V6 }
  - model: Ram 1500
    class: truck
    generations:
      - years: 1994-2001
        body: [Regular Cab, Club Cab (1995-2001), Quad Cab (1998-2001)]
        drive: [2WD, 4WD]
        engine: [5.2L V8, 5.9L V8]
        series:
          - { name: WS, body: Regular Cab, drive: 2WD, engine: 3.9L V6 }
          - { name: LT (1994-1997), body: Regular Cab, drive: 2WD, engine: 3.9L V6 }
          - { name: LT (1994-1997), body: Regular Cab }
          - { name: ST, body: Regular Cab, drive: 2WD, engine: 3.9L V6 }
          - ST
          - { name: Laramie SLT (1994-1999), body: Regular Cab, drive: 2WD, engine: 3.9L V6 }
          - Laramie SLT (1994-1999)
          - { name: SLT (2000-2001), body: Regular Cab, drive: 2WD, engine: 3.9L V6 }
          - SLT (2000-2001)
          - Sport (1995-2001)
          - SLT Plus (2000-2001)
          - { name: Indy 500 Edition (1996), body: Regular Cab, drive: 2WD, engine: 5.9L V8 }
          - { name: SS/T (1997-1998), body: Regular Cab, drive: 2WD, engine: 5.9L V8 }
      - years: 2002-2008
        body: [Regular Cab, Quad Cab]
        drive: [2WD, 4WD]
        engine: [4.7L V8, 5.7L V8 (2003-2008), 5.9L V8 (2002-2003)]
        series:
          - { name: ST, drive: 2WD, engine: 3.7L V6 }
          - ST
          - { name: SXT (2008), drive: 2WD, engine: 3.7L V6 }
          - SXT (2008)
          - { name: SLT (2002-2005), body: Regular Cab, drive: 2WD, engine: 3.7L V6 }
          - SLT
          - { name: SXT (2008), body: Mega Cab, engine: 5.7L V8 }
          - { name: SLT (2006-2008), body: Mega Cab, engine: 5.7L V8 }
          - { name: TRX4 Off-Road (2006-2008), drive: 4WD }
          - { name: SLT Big Horn (2005-2008), body: Quad Cab }
          - { name: SLT Lone Star (2003-2008), body: Quad Cab }
          - { name: Sport, engine: [4.7L V8 (2002-2005), 5.7L V8 (2003-2008), 5.9L V8 (2002-2003)] }
          - SLT Plus (2002)
          - { name: Rumble Bee (2004-2005), body: Regular Cab, engine: 5.7L V8 }
          - { name: Daytona (2005), engine: 5.7L V8 }
          - { name: Laramie (2003-2008), body: [Regular Cab (2003-2006), Quad Cab], engine: [4.7L V8 (2003-2006), 5.7L V8, 5.9L V8 (2003)] }
          - { name: Laramie (2006-2008), body: Mega Cab, engine: 5.7L V8 }
          - { name: SRT-10 (2004-2006), body: [Regular Cab, Quad Cab (2005-2006)], drive: 2WD, engine: 8.3L V10 }
      - years: 2009-2010
        body: [Quad Cab, Crew Cab]
        drive: [2WD, 4WD]
        engine: 5.7L V8
        series:
          - { name: ST, body: [Regular Cab, Quad Cab], drive: 2WD, engine: 3.7L V6 }
          - { name: ST, body: [Regular Cab, Quad Cab, Crew Cab], engine: [4.7L V8, 5.7L V8] }
          - { name: SLT, body: [Regular Cab, Quad Cab, Crew Cab], engine: [4.7L V8, 5.7L V8] }
          - { name: TRX, engine: [4.7L V8, 5.7L V8] }
          - { name: TRX, body: Regular Cab, drive: 4WD, engine: [4.7L V8, 5.7L V8] }
          - SLT Big Horn
          - SLT Lone Star
          - { name: Sport, body: [Regular Cab, Quad Cab, Crew Cab] }
          - { name: R/T, body: Regular Cab, drive: 2WD }
          - Laramie
  - model: Ram 2500
    class: truck
    generations:
      - years: 1994-2002
        body: [Regular Cab, Club Cab (1995-1999), Quad Cab (1998-2002)]
        drive: [2WD, 4WD]
        engine: [5.9L V8, 8.0L V10, 5.9L I6 Turbo Diesel, 5.9L I6 HO Turbo Diesel (2001-2002)]
        series:
          - { name: LT (1994-1996), body: Regular Cab, engine: 5.2L V8 }
          - { name: LT (1994-1997), body: Regular Cab }
          - { name: ST (1994-1996), body: Regular Cab, engine: 5.2L V8 }
          - ST
          - { name: Laramie SLT (1994-1996), body: Regular Cab, engine: 5.2L V8 }
          - Laramie SLT (1994-1999)
          - SLT (2000-2002)
          - Sport (1997-2002)
          - SLT Plus (2000-2002)
      - years: 2003-2009
        body: [Regular Cab, Quad Cab, Mega Cab (2006-2009)]
        drive: [2WD, 4WD]
        engine: [5.7L V8, 8.0L V10 (2003), 5.9L I6 Turbo Diesel (2003-2007), 5.9L I6 HO Turbo Diesel (2003-2004), 6.7L I6 Turbo Diesel (2007-2009)]
        series:
          - { name: ST, body: [Regular Cab, Quad Cab] }
          - SXT (2008-2009)
          - { name: SLT, body: [Regular Cab, Quad Cab, Mega Cab (2006-2008)] }
          - { name: TRX4 Off-Road (2006-2008), body: [Regular Cab, Quad Cab], drive: 4WD }
          - { name: SLT Big Horn (2005-2009), body: Quad Cab }
          - { name: SLT Lone Star (2005-2009), body: Quad Cab }
          - { name: Sport (2003-2007), body: [Regular Cab, Quad Cab] }
          - { name: Power Wagon (2005-2009), body: [Regular Cab (2005-2008), Quad Cab], drive: 4WD, engine: 5.7L V8 }
          - { name: Laramie, body: [Regular Cab (2003-2006), Quad Cab, Mega Cab (2006-2009)] }
      - years: 2010
        body: Crew Cab
        drive: [2WD, 4WD]
        engine: [5.7L V8, 6.7L I6 Turbo Diesel]
        series:
          - { name: ST, body: [Regular Cab, Crew Cab] }
          - { name: SLT, body: [Regular Cab, Crew Cab, Mega Cab] }
          - { name: TRX, body: [Regular Cab, Crew Cab] }
          - SLT Big Horn
          - SLT Lone Star
          - { name: Power Wagon, drive: 4WD, engine: 5.7L V8 }
          - { name: Laramie, body: [Crew Cab, Mega Cab] }
  - model: Ram 3500
    class: truck
    generations:
      - years: 1994-2002
        body: [Regular Cab Dually, Club Cab Dually (1995-1997), Quad Cab Dually (1998-2002)]
        drive: [2WD, 4WD]
        engine: [5.9L V8, 8.0L V10, 5.9L I6 Turbo Diesel, 5.9L I6 HO Turbo Diesel (2001-2002)]
        series:
          - { name: LT (1994-1997), body: Regular Cab Dually }
          - ST
          - Laramie SLT (1994-1999)
          - SLT (2000-2002)
          - SLT Plus (2000-2002)
      - years: 2003-2009
        body: [Quad Cab, Mega Cab (2006-2009), Regular Cab Dually, Quad Cab Dually, Mega Cab Dually (2006-2009)]
        drive: [2WD, 4WD]
        engine: [5.9L I6 Turbo Diesel (2003-2007), 5.9L I6 HO Turbo Diesel (2003-2004), 6.7L I6 Turbo Diesel (2007-2009)]
        series:
          - { name: ST (2003-2008), body: [Regular Cab Dually, Quad Cab Dually], engine: [5.7L V8, 8.0L V10 (2003)] }
          - { name: ST, body: [Quad Cab, Regular Cab Dually, Quad Cab Dually] }
          - SXT (2008-2009)
          - { name: SLT (2003-2008), body: [Regular Cab Dually, Quad Cab Dually], engine: [5.7L V8, 8.0L V10 (2003)] }
          - { name: SLT, body: [Quad Cab, Mega Cab (2006-2008), Regular Cab Dually, Quad Cab Dually, Mega Cab Dually (2006-2008)] }
          - { name: SLT Big Horn (2005-2009), body: [Quad Cab, Quad Cab Dually] }
          - { name: SLT Lone Star (2005-2009), body: [Quad Cab, Quad Cab Dually] }
          - { name: Sport (2003-2007), body: [Quad Cab, Quad Cab Dually] }
          - { name: Laramie (2003-2007), body: [Regular Cab Dually (2003-2005), Quad Cab Dually], engine: [5.7L V8, 8.0L V10 (2003)] }
          - { name: Laramie, body: [Quad Cab, Mega Cab (2006-2009), Regular Cab Dually (2003-2005), Quad Cab Dually, Mega Cab Dually (2006-2009)] }
      - years: 2010
        body: [Crew Cab, Crew Cab Dually]
        drive: [2WD, 4WD]
        engine: 6.7L I6 Turbo Diesel
        series:
          - { name: ST, body: [Crew Cab, Regular Cab Dually, Crew Cab Dually] }
          - { name: SLT, body: [Crew Cab, Mega Cab, Regular Cab Dually, Crew Cab Dually, Mega Cab Dually] }
          - SLT Big Horn
          - SLT Lone Star
          - { name: Laramie, body: [Crew Cab, Mega Cab, Crew Cab Dually, Mega Cab Dually] }
  - model: Rampage
    class: truck
    generations:
      - years: 1982-1984
        body: 2D Pickup
        drive: FWD
        engine: 2.2L I4
        series: [Base, Sport (1982), 2.2 (1983-1984)]
  - model: W100
    class: truck
    generations:
      - years: 1984-1989
        body: Regular Cab
        drive: 4WD
        engine: [3.7L I6 (1984-1987), 3.9L V6 (1989), 5.2L V8]
  - model: W150
    class: truck
    generations:
      - years: 1981-1993
        body: [Regular Cab, Club Cab (1981)]
        drive: 4WD
        engine: [3.7L I6 (1981-1987), 3.9L V6 (1989-1993), 5.2L V8, 5.9L V8]
        series:
          - { name: Miser (1982-1983), engine: 3.7L I6 }
          - { name: S (1990-1991), engine: [3.9L V6, 5.2L V8] }
          - Custom (1981-1986)
          - Base (1987-1993)
          - { name: Base (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8] }
          - Royal (1981-1984)
          - Royal SE (1981-1986)
          - LE (1987-1993)
          - { name: LE (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8] }
  - model: W250
    class: truck
    generations:
      - years: 1981-1993
        body: [Regular Cab, Club Cab (1981-1982)]
        drive: 4WD
        engine: [5.2L V8, 5.9L V8, 5.9L I6 Turbo Diesel (1989-1993)]
        series:
          - Custom (1981-1986)
          - Base (1987-1993)
          - { name: Base (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8, 5.9L I6 Turbo Diesel (1992-1993)] }
          - Royal (1981-1984)
          - Royal SE (1981-1986)
          - LE (1987-1993)
          - { name: LE (1990-1993), body: Club Cab, engine: [5.2L V8, 5.9L V8, 5.9L I6 Turbo Diesel (1992-1993)] }
  - model: W350
    class: truck
    generations:
      - years: 1981-1993
        body: [Regular Cab, Crew Cab (1982-1985), Regular Cab Dually (1989-1993)]
        drive: 4WD
        engine: [5.9L V8, 5.9L I6 Turbo Diesel (1989-1993)]
        series:
          - Custom (1981-1986)
          - Base (1987-1993)
          - { name: Base (1992-1993), body: Club Cab Dually, engine: 5.9L I6 Turbo Diesel }
          - Royal (1981-1984)
          - Royal SE (1981-1986)
          - LE (1987-1993)
          - { name: LE (1992-1993), body: Club Cab Dually, engine: 5.9L I6 Turbo Diesel }
