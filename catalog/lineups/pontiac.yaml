make: Pontiac
models:
  - model: 1000
    class: car
    generations:
      - years: 1983-1987
        body: [2D Hatchback, 4D Hatchback]
        drive: RWD
        engine: [1.6L I4, 1.8L I4 Diesel (1983-1985)]
  - model: 2000
    class: car
    generations:
      - years: 1983
        body: [2D Coupe, 2D Hatchback, 4D Sedan, 4D Wagon]
        drive: FWD
        engine: [1.8L I4, 2.0L I4]
        series:
          - Base
          - { name: LE, body: [2D Coupe, 4D Sedan, 4D Wagon] }
          - { name: SE, body: 2D Hatchback }
          - { name: Sunbird LE, body: 2D Convertible, engine: 1.8L I4 }
  - model: 6000
    class: car
    generations:
      - years: 1982-1991
        body: [2D Coupe (1982-1987), 4D Sedan, 4D Wagon (1984-1991)]
        drive: FWD
        engine: [2.5L I4, 2.8L V6 (1982-1989), 3.1L V6 (1990-1991), 4.3L V6 Diesel (1982-1985)]
        series:
          - Base (1982-1988)
          - { name: LE, body: [2D Coupe (1982-1986), 4D Sedan, 4D Wagon (1984-1991)] }
          - { name: SE (1986-1991), body: [4D Sedan, 4D Wagon (1986-1990)], engine: [2.8L V6 (1986-1989), 3.1L V6 (1990-1991)] }
          - { name: SE (1990), body: 4D Sedan, drive: AWD, engine: 3.1L V6 }
          - { name: STE (1983-1988), body: 4D Sedan, engine: 2.8L V6 }
          - { name: STE (1988-1989), body: 4D Sedan, drive: AWD, engine: 3.1L V6 }
  - model: Aztek
    class: suv
    generations:
      - years: 2001-2005
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.4L V6
        series:
          - Base
          - GT (2001)
          - Rally Edition (2003-2005)
  - model: Bonneville
    class: car
    generations:
      - years: 1981
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.8L V6, 4.3L V8, 5.0L V8, 5.7L V8 Diesel]
        series:
          - Base
          - Brougham
          - { name: Safari, body: 4D Wagon, engine: [5.0L V8, 5.7L V8 Diesel] }
      - years: 1982-1986
        body: 4D Sedan
        drive: RWD
        engine: [3.8L V6, 4.1L V6 (1982), 4.3L V6 (1986), 5.0L V8 (1983-1986), 5.7L V8 Diesel (1982-1984)]
        series:
          - { name: Base, body: [4D Sedan, 4D Wagon (1982-1983)] }
          - LE (1984-1986)
          - Brougham
      - years: 1987-1991
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Base (1987)
          - LE
          - SE
          - SSE (1988-1991)
      - years: 1992-1999
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - SE
          - SLE (1993-1999)
          - { name: SSE, engine: [3.8L V6, 3.8L V6 Supercharged (1992-1997)] }
          - { name: SSEi, engine: 3.8L V6 Supercharged }
      - years: 2000-2005
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - SE
          - SLE
          - { name: SSEi (2000-2003), engine: 3.8L V6 Supercharged }
          - { name: GXP (2004-2005), engine: 4.6L V8 }
  - model: Catalina
    class: car
    generations:
      - years: 1981
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.8L V6, 4.3L V8, 5.0L V8, 5.7L V8 Diesel]
        series:
          - Base
          - { name: Safari, body: 4D Wagon, engine: [5.0L V8, 5.7L V8 Diesel] }
  - model: Fiero
    class: car
    generations:
      - years: 1984-1988
        body: 2D Coupe
        drive: RWD
        engine: 2.5L I4
        series:
          - Base
          - Sport (1984-1987)
          - { name: SE (1984-1987), engine: [2.5L I4, 2.8L V6 (1985-1987)] }
          - Indy Pace Car (1984)
          - { name: Formula (1988), engine: 2.8L V6 }
          - { name: GT (1985-1988), engine: 2.8L V6 }
  - model: Firebird
    class: car
    generations:
      - years: 1981
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 4.3L V8, 4.9L V8, 5.0L V8]
        series:
          - Base
          - Esprit
          - { name: Formula, engine: [4.3L V8, 4.9L V8, 4.9L V8 Turbo, 5.0L V8] }
          - { name: Trans Am, engine: [4.9L V8, 5.0L V8] }
          - { name: Trans Am Special Edition, engine: [4.9L V8, 4.9L V8 Turbo, 5.0L V8] }
          - { name: Turbo Trans Am, engine: 4.9L V8 Turbo }
      - years: 1982-1992
        body: 2D Coupe
        drive: RWD
        engine: [5.0L V8, 5.7L V8 (1987-1992)]
        series:
          - { name: Base, body: [2D Coupe, 2D Convertible (1991-1992)], engine: [2.5L I4 (1982-1986), 2.8L V6 (1982-1989), 3.1L V6 (1990-1992), 5.0L V8] }
          - { name: SE (1982-1986), engine: [2.5L I4 (1982-1984), 2.8L V6, 5.0L V8] }
          - Formula (1987-1992)
          - { name: Trans Am, engine: [5.0L V8, 5.0L V8 HO (1983-1986), 5.7L V8 (1987-1992)] }
          - { name: Trans Am (1991-1992), body: 2D Convertible, engine: 5.0L V8 }
          - Trans Am GTA (1987-1992)
          - { name: Turbo Trans Am (1989), engine: 3.8L V6 Turbo }
          - { name: Firehawk (1992), engine: 5.7L V8 }
      - years: 1993-2002
        body: [2D Coupe, 2D Convertible (1994-2002)]
        drive: RWD
        engine: 5.7L V8
        series:
          - { name: Base, engine: [3.4L V6 (1993-1995), 3.8L V6 (1995-2002)] }
          - { name: Formula, body: [2D Coupe, 2D Convertible (1994-1997)] }
          - Trans Am
          - { name: Formula WS6 (1996-2000), body: [2D Coupe, 2D Convertible (1997)] }
          - Trans Am 25th Anniversary (1994)
          - { name: Trans Am WS6 (1996-2002), body: [2D Coupe, 2D Convertible (1997-2002)] }
          - Trans Am 30th Anniversary (1999)
          - Trans Am Collector Edition (2002)
          - { name: Firehawk (1993-1997), body: [2D Coupe, 2D Convertible (1995-1997)] }
          - Firehawk (1999-2002)
  - model: G3
    class: car
    generations:
      - years: 2009
        body: 4D Hatchback
        drive: FWD
        engine: 1.6L I4
  - model: G5
    class: car
    generations:
      - years: 2007-2009
        body: 2D Coupe
        drive: FWD
        engine: 2.2L I4
        series:
          - Base
          - XFE (2008-2009)
          - { name: GT, engine: [2.4L I4 (2007-2008), 2.2L I4 (2009)] }
  - model: G6
    class: car
    generations:
      - years: 2005-2010
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Value Leader (2006-2009), engine: 2.4L I4 }
          - { name: Base, engine: [2.4L I4 (2006-2010), 3.5L V6] }
          - { name: Base (2009), body: 2D Coupe, engine: 2.4L I4 }
          - { name: GT, body: [4D Sedan, 2D Coupe (2006-2009), 2D Convertible (2006-2009)], engine: 3.5L V6 }
          - { name: GT (2007-2009), body: [4D Sedan (2007), 2D Coupe (2007), 2D Convertible], engine: 3.9L V6 }
          - { name: GTP (2006), body: [4D Sedan, 2D Coupe, 2D Convertible], engine: 3.9L V6 }
          - { name: GTP (2007), body: [4D Sedan, 2D Coupe], engine: 3.6L V6 }
          - { name: GXP (2008-2009), body: [4D Sedan, 2D Coupe], engine: 3.6L V6 }
  - model: G8
    class: car
    generations:
      - years: 2008-2009
        body: 4D Sedan
        drive: RWD
        series:
          - { name: Base, engine: 3.6L V6 }
          - { name: GT, engine: 6.0L V8 }
          - { name: GXP (2009), engine: 6.2L V8 }
  - model: Grand Am
    class: car
    generations:
      - years: 1985-1991
        body: [2D Coupe, 4D Sedan (1986-1991)]
        drive: FWD
        engine: [2.5L I4, 2.3L I4 (1988-1991), 3.0L V6 (1985-1987)]
        series:
          - Base (1985-1988)
          - { name: Base (1991), engine: 2.5L I4 }
          - LE
          - { name: LE (1987-1988), engine: 2.0L I4 Turbo }
          - { name: SE (1986-1991), engine: [3.0L V6 (1986-1987), 2.0L I4 Turbo (1987-1989), 2.3L I4 (1988-1991)] }
      - years: 1992-1998
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [2.3L I4 (1992-1995), 2.4L I4 (1996-1998), 3.1L V6 (1994-1998), 3.3L V6 (1992-1993)]
        series:
          - SE
          - GT
      - years: 1999-2005
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 3.4L V6
        series:
          - { name: SE, body: [2D Coupe (1999-2002), 4D Sedan], engine: [2.4L I4 (1999-2001), 2.2L I4 (2002-2005), 3.4L V6 (2005)] }
          - { name: SE1 (1999-2004), body: [2D Coupe (1999-2002), 4D Sedan], engine: [2.4L I4 (1999-2001), 2.2L I4 (2002-2004), 3.4L V6] }
          - SE2 (1999-2000)
          - { name: SE2 (2003-2004), body: 4D Sedan }
          - { name: GT, body: [2D Coupe, 4D Sedan (1999-2004)] }
          - { name: GT1, body: [2D Coupe, 4D Sedan (1999-2004)] }
  - model: Grand Prix
    class: car
    generations:
      - years: 1981-1987
        body: 2D Coupe
        drive: RWD
        engine: [3.8L V6, 4.1L V6 (1982), 4.3L V8 (1981), 4.3L V6 (1986-1987), 5.0L V8 (1983-1987), 5.7L V8 Diesel (1981-1984)]
        series:
          - Base
          - LJ (1981-1983)
          - LE (1984-1987)
          - Brougham
          - { name: 2+2 (1986), engine: 5.0L V8 }
      - years: 1988-1996
        body: 2D Coupe
        drive: FWD
        engine: [2.8L V6 (1988-1989), 3.1L V6 (1989-1996)]
        series:
          - Base (1988-1989)
          - { name: LE (1988-1993), body: [2D Coupe (1988-1990), 4D Sedan (1990-1993)], engine: [2.3L I4 (1990-1991), 2.8L V6 (1988-1989), 3.1L V6 (1989-1993), 3.4L V6 (1992-1993)] }
          - { name: SE, body: [2D Coupe, 4D Sedan (1991-1996)], engine: [2.3L I4 (1991), 2.8L V6 (1988-1989), 3.1L V6 (1989-1996), 3.4L V6 (1991-1996)] }
          - { name: GT (1991-1996), body: [2D Coupe (1991-1993), 4D Sedan (1994-1996)], engine: [3.1L V6 (1991-1993), 3.4L V6] }
          - { name: STE (1990-1993), body: 4D Sedan, engine: [3.1L V6, 3.1L V6 Turbo (1990), 3.4L V6 (1991-1993)] }
          - { name: GTP (1991-1996), engine: 3.4L V6 }
          - { name: Turbo (1989-1990), engine: 3.1L V6 Turbo }
      - years: 1997-2003
        body: [2D Coupe (1997-2002), 4D Sedan]
        drive: FWD
        engine: 3.8L V6
        series:
          - { name: SE, body: 4D Sedan, engine: [3.1L V6, 3.8L V6 (1997-1999)] }
          - GT
          - { name: GTP, engine: 3.8L V6 Supercharged }
      - years: 2004-2008
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - Base (2005-2008)
          - GT1 (2004)
          - GT2 (2004)
          - { name: GT (2005-2007), engine: [3.8L V6 (2005), 3.8L V6 Supercharged (2006-2007)] }
          - { name: GTP (2004-2005), engine: 3.8L V6 Supercharged }
          - { name: GTP Comp G (2004-2005), engine: 3.8L V6 Supercharged }
          - { name: GXP (2005-2008), engine: 5.3L V8 }
  - model: GTO
    class: car
    generations:
      - years: 2004-2006
        body: 2D Coupe
        drive: RWD
        engine: [5.7L V8 (2004), 6.0L V8 (2005-2006)]
  - model: LeMans
    class: car
    generations:
      - years: 1981
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.8L V6, 4.3L V8]
        series:
          - Base
          - { name: LJ, body: 4D Sedan }
          - { name: Safari, body: 4D Wagon, engine: [3.8L V6, 4.3L V8, 4.9L V8] }
      - years: 1988-1993
        body: [2D Hatchback, 4D Sedan]
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: Value Leader, body: 2D Hatchback }
          - Base (1988)
          - LE (1989-1991)
          - { name: SE (1988-1990), body: 4D Sedan, engine: [1.6L I4 (1988), 2.0L I4 (1989-1990)] }
          - SE (1992-1993)
          - { name: GSE (1988-1990), body: 2D Hatchback, engine: 2.0L I4 }
  - model: Grand LeMans
    class: car
    generations:
      - years: 1981
        body: [2D Coupe, 4D Sedan]
        drive: RWD
        engine: [3.8L V6, 4.3L V8]
        series:
          - Base
          - { name: Safari, body: 4D Wagon, engine: [3.8L V6, 4.3L V8, 4.9L V8] }
  - model: Montana
    class: suv
    generations:
      - years: 1999-2005
        body: [Minivan (1999-2004), Extended Minivan]
        drive: FWD
        engine: 3.4L V6
        series:
          - Value (2001-2004)
          - Base
          - { name: Base (2002-2004), body: Extended Minivan, drive: AWD }
          - { name: Luxury (2001-2004), body: Extended Minivan }
          - { name: Luxury (2002-2004), body: Extended Minivan, drive: AWD }
          - { name: MontanaVision (2000-2004), body: Extended Minivan }
  - model: Montana SV6
    class: suv
    generations:
      - years: 2005-2006
        body: Minivan
        drive: FWD
        series:
          - { name: Base, engine: [3.5L V6, 3.9L V6 (2006)] }
          - { name: Base, drive: AWD, engine: 3.5L V6 }
  - model: Parisienne
    class: car
    generations:
      - years: 1983-1986
        body: 4D Sedan
        drive: RWD
        engine: [3.8L V6 (1983-1984), 4.3L V6 (1985-1986), 5.0L V8, 5.7L V8 Diesel (1983-1985)]
        series:
          - Base
          - { name: Base, body: 4D Wagon, engine: [5.0L V8, 5.7L V8 Diesel (1983-1985)] }
          - Brougham
  - model: Phoenix
    class: car
    generations:
      - years: 1981-1984
        body: [2D Coupe, 4D Hatchback]
        drive: FWD
        engine: [2.5L I4, 2.8L V6]
        series:
          - Base
          - LJ (1981-1983)
          - LE (1984)
          - SJ (1981)
          - { name: SJ (1982-1983), engine: 2.8L V6 HO }
          - { name: SE (1984), body: 2D Coupe, engine: 2.8L V6 HO }
  - model: Safari
    class: car
    generations:
      - years: 1987-1989
        body: 4D Wagon
        drive: RWD
        engine: 5.0L V8
  - model: Solstice
    class: car
    generations:
      - years: 2006-2009
        body: [2D Convertible, 2D Targa (2009)]
        drive: RWD
        series:
          - { name: Base, engine: 2.4L I4 }
          - { name: Street Edition (2009), body: 2D Convertible, engine: 2.4L I4 }
          - { name: GXP (2007-2009), engine: 2.0L I4 Turbo }
  - model: Sunbird
    class: car
    generations:
      - years: 1984-1994
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: [1.8L I4 (1984-1986), 2.0L I4 (1984-1985), 2.0L I4 (1987-1994)]
        series:
          - { name: Base (1984-1988), body: [2D Coupe (1984-1985), 2D Hatchback (1984-1985), 4D Sedan, 4D Wagon (1984-1987)] }
          - Base (1991)
          - { name: LE (1984-1985), body: [2D Coupe, 4D Sedan, 2D Convertible, 4D Wagon] }
          - { name: LE (1989-1994), body: [2D Coupe, 4D Sedan, 2D Convertible (1990-1991), 2D Convertible (1994)] }
          - { name: LE (1984-1985), body: [2D Coupe, 4D Sedan, 2D Convertible], engine: 1.8L I4 Turbo }
          - { name: LE (1990), body: 2D Convertible, engine: 2.0L I4 Turbo }
          - { name: LE (1991), body: [2D Coupe, 4D Sedan, 2D Convertible], engine: 3.1L V6 }
          - { name: LE (1994), body: [2D Coupe, 4D Sedan, 2D Convertible], engine: 3.1L V6 }
          - { name: SE (1984-1985), body: [2D Coupe, 2D Hatchback, 4D Sedan], engine: [1.8L I4, 1.8L I4 Turbo] }
          - { name: SE (1986-1993), body: [2D Coupe, 2D Hatchback (1986-1987), 4D Sedan (1988), 4D Sedan (1992-1993), 2D Convertible (1986-1987), 2D Convertible (1992-1993), 4D Wagon (1988)] }
          - { name: SE (1991-1994), body: [2D Coupe, 4D Sedan (1992-1993), 2D Convertible (1992-1993)], engine: 3.1L V6 }
          - { name: GT (1986-1993), body: [2D Coupe, 2D Hatchback (1986-1987), 4D Sedan (1986-1987), 2D Convertible (1986-1989)], engine: [1.8L I4 Turbo (1986), 2.0L I4 Turbo (1987-1990), 3.1L V6 (1991-1993)] }
  - model: Sunfire
    class: car
    generations:
      - years: 1995-2005
        body: 2D Coupe
        drive: FWD
        engine: 2.2L I4
        series:
          - Special Value (2004-2005)
          - Base (2003-2005)
          - { name: SE (1995-2002), body: [2D Coupe, 4D Sedan, 2D Convertible (1995-1999)], engine: [2.2L I4, 2.3L I4 (1995), 2.4L I4 (1996-2000)] }
          - { name: GT (1995-2002), body: [2D Coupe, 2D Convertible (1999-2000)], engine: [2.3L I4 (1995), 2.4L I4 (1996-2002)] }
  - model: J2000
    class: car
    generations:
      - years: 1982
        body: [2D Coupe, 4D Sedan]
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: S, body: [2D Coupe, 4D Sedan, 4D Wagon] }
          - { name: Base, body: [2D Coupe, 2D Hatchback, 4D Sedan, 4D Wagon] }
          - LE
          - { name: SE, body: 2D Hatchback }
  - model: T1000
    class: car
    generations:
      - years: 1981-1982
        body: [2D Hatchback, 4D Hatchback]
        drive: RWD
        engine: 1.6L I4
  - model: Torrent
    class: suv
    generations:
      - years: 2006-2009
        body: 4D SUV
        drive: [FWD, AWD]
        series:
          - { name: Base, engine: 3.4L V6 }
          - { name: GXP (2008-2009), engine: 3.6L V6 }
  - model: Trans Sport
    class: suv
    generations:
      - years: 1990-1996
        body: Minivan
        drive: FWD
        engine: [3.1L V6 (1990-1995), 3.4L V6 (1996), 3.8L V6 (1992-1995)]
        series:
          - Base (1990-1991)
          - SE
          - { name: GT (1992), engine: 3.8L V6 }
      - years: 1997-1998
        body: [Minivan, Extended Minivan]
        drive: FWD
        engine: 3.4L V6
        series:
          - SE (1997)
          - Base (1998)
          - Montana
  - model: Vibe
    class: car
    generations:
      - years: 2003-2008
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4
        series:
          - { name: Base, drive: [FWD, AWD (2003-2006)] }
          - GT (2003-2006)
      - years: 2009-2010
        body: 4D Hatchback
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: Base, engine: [1.8L I4, 2.4L I4] }
          - { name: Base, drive: AWD }
          - GT
