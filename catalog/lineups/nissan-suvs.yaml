make: Nissan
models:
  - model: Ariya
    class: suv
    generations:
      - years: 2023-2025
        body: 4D SUV
        drive: FWD
        engine: Electric
        series:
          - { name: Engage, drive: [FWD, AWD] }
          - Venture Plus (2023-2024)
          - { name: Engage Plus, drive: AWD }
          - { name: Evolve Plus, drive: [FWD, AWD] }
          - Empower Plus (2023-2024)
          - Premiere (2023)
          - { name: Platinum Plus, drive: AWD }
  - model: Armada
    class: suv
    generations:
      # The 2004 model wore Pathfinder Armada badges.
      - years: 2004-2015
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.6L V8
        series:
          - SE (2004-2010)
          - SV (2011-2015)
          - { name: SE Off-Road (2004-2006), drive: 4WD }
          - LE (2004-2009)
          - Titanium (2010)
          - SL (2011-2015)
          - Platinum (2010-2015)
          - Platinum Reserve (2013-2015)
      - years: 2017-2024
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 5.6L V8
        series: [S (2021-2023), SV, SL, Midnight Edition (2021-2024), Platinum, Platinum Reserve (2018-2020)]
      - years: 2025-2027
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.5L V6 Turbo
        series: [SV, SL, Platinum, { name: PRO-4X, drive: 4WD }, { name: NISMO (2026-2027), drive: 4WD }, Platinum Reserve]
  - model: Axxess
    class: suv
    generations:
      - { years: 1990, body: Minivan, drive: [FWD, AWD], engine: 2.4L I4, series: [XE, SE] }
  - model: Juke
    class: suv
    generations:
      - { years: 2011-2017, body: 4D SUV, drive: [FWD, AWD], engine: 1.6L I4 Turbo, series: [S, SV, NISMO (2013-2017), SL, NISMO RS (2014-2017)] }
  - model: Kicks
    class: suv
    generations:
      - { years: 2018-2024, body: 4D SUV, drive: FWD, engine: 1.6L I4, series: [S, SV, SR] }
      - { years: 2025-2027, body: 4D SUV, drive: [FWD, AWD], engine: 2.0L I4, series: [S, SV, SR] }
  - model: Kicks Play
    class: suv
    generations:
      - { years: 2025, body: 4D SUV, drive: FWD, engine: 1.6L I4, series: [S] }
  - model: Murano
    class: suv
    generations:
      # There was no 2008 model year.
      - { years: 2003-2007, body: 4D SUV, drive: [FWD, AWD], engine: 3.5L V6, series: [S (2005-2007), SL, { name: SE, drive: [FWD (2003-2005), AWD] }] }
      - years: 2009-2014
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - S
          - SV (2011-2014)
          - SL
          - { name: LE, drive: [FWD (2010-2014), AWD] }
          - Platinum Edition (2012-2014)
          - { name: CrossCabriolet (2011-2014), body: 2D Convertible SUV, drive: AWD }
      - years: 2015-2024
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - S (2015-2023)
          - SV
          - Midnight Edition (2022-2024)
          - { name: SL, engine: [3.5L V6, 2.5L I4 Supercharged Hybrid (2016)] }
          - { name: Platinum, engine: [3.5L V6, 2.5L I4 Supercharged Hybrid (2016)] }
      - { years: 2025-2027, body: 4D SUV, drive: AWD, engine: 2.0L I4 Turbo, series: [{ name: SV, drive: [FWD (2025), AWD] }, SL, Platinum] }
  - model: Pathfinder
    class: suv
    generations:
      - years: 1987-1995
        body: 4D SUV
        drive: 4WD
        engine: 3.0L V6
        series:
          - { name: E (1987-1988), body: 2D SUV, engine: 2.4L I4 }
          - { name: XE (1987-1989), body: 2D SUV, drive: [2WD (1989), 4WD] }
          - { name: XE (1990-1995), drive: [2WD, 4WD] }
          - { name: SE, body: [2D SUV (1987-1990), 4D SUV (1990-1995)] }
          - { name: LE (1994-1995), drive: [2WD (1995), 4WD] }
      - years: 1996-2004
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: [3.3L V6 (1996-2000), 3.5L V6 (2001-2004)]
        series: [XE (1996-2001), { name: SE, drive: [2WD (2000-2004), 4WD] }, SE Limited (1999), LE (1996-2003), LE Platinum (2004)]
      - years: 2005-2012
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series:
          - XE (2005)
          - S (2006-2012)
          - { name: S FE+ (2010), drive: 2WD }
          - SE (2005-2010)
          - { name: SE (2008), engine: 5.6L V8 }
          - SV (2011-2012)
          - { name: SE Off-Road (2005-2009), drive: [2WD (2005), 4WD] }
          - Silver Edition (2011-2012)
          - LE
          - { name: LE (2008-2012), drive: [2WD (2008-2009), 4WD], engine: 5.6L V8 }
      # There was no 2021 model year.
      - years: 2013-2020
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: [3.5L V6, 2.5L I4 Supercharged Hybrid (2014)]
        series: [{ name: S, engine: 3.5L V6 }, SV, SV Rock Creek (2019-2020), SL, SL Rock Creek (2019-2020), Platinum]
      - years: 2022-2027
        body: 4D SUV
        drive: [FWD, 4WD]
        engine: 3.5L V6
        series: [S (2022-2025), SV, SL, { name: Rock Creek (2023-2027), drive: 4WD }, Platinum]
  - model: Quest
    class: suv
    generations:
      - { years: 1993-1998, body: Minivan, drive: FWD, engine: 3.0L V6, series: [XE, GXE, GLE (1998)] }
      - { years: 1999-2002, body: Minivan, drive: FWD, engine: 3.3L V6, series: [GXE, SE, GLE] }
      - { years: 2004-2009, body: Minivan, drive: FWD, engine: 3.5L V6, series: [3.5 (2005-2009), 3.5 S, 3.5 S Special Edition (2006), 3.5 SL, 3.5 SE] }
      - { years: 2011-2017, body: Minivan, drive: FWD, engine: 3.5L V6, series: [S, SV, SL, LE (2011-2014), Platinum (2015-2017)] }
  - model: Rogue
    class: suv
    generations:
      - years: 2008-2013
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.5L I4
        series: [S, S Special Edition (2012-2013), SV (2011-2013), S Krom Edition (2010-2011), SL]
      - years: 2014-2020
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.5L I4, 2.0L I4 Hybrid (2017-2019)]
        series: [{ name: S, engine: 2.5L I4 }, SV, SL]
      - years: 2021-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: [2.5L I4 (2021), 1.5L I3 Turbo]
        series:
          - S (2021-2026)
          - SV
          - Midnight Edition (2023)
          - Dark Armor (2026-2027)
          - { name: Rock Creek (2025-2027), drive: AWD }
          - SL (2021-2025)
          - { name: SL (2026), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
          - { name: Platinum, drive: [FWD (2021-2025), AWD] }
          - { name: Platinum (2026), drive: AWD, engine: 2.4L I4 Plug-in Hybrid }
  - model: Rogue Select
    class: suv
    generations:
      - { years: 2014-2015, body: 4D SUV, drive: [FWD, AWD], engine: 2.5L I4, series: [S] }
  - model: Rogue Sport
    class: suv
    generations:
      - { years: 2017-2022, body: 4D SUV, drive: [FWD, AWD], engine: 2.0L I4, series: [S, SV, SL] }
  - model: Van
    class: suv
    generations:
      - { years: 1987-1988, body: Minivan, drive: RWD, engine: 2.4L I4, series: [XE, GXE] }
      - { years: 1990, body: Minivan, drive: RWD, engine: 2.4L I4, series: [XE, GXE] }
  - model: Xterra
    class: suv
    generations:
      - years: 2000-2004
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 3.3L V6
        series:
          - { name: XE, drive: 2WD, engine: 2.4L I4 }
          - XE
          - { name: XE S/C (2002), engine: 3.3L V6 Supercharged }
          - SE
          - { name: SE S/C (2002-2004), engine: 3.3L V6 Supercharged }
      - years: 2005-2015
        body: 4D SUV
        drive: [2WD, 4WD]
        engine: 4.0L V6
        series:
          - X (2006-2015)
          - S
          - { name: Off-Road (2005-2010), drive: [2WD (2005), 4WD] }
          - SE (2005-2010)
          - { name: PRO-4X (2011-2015), drive: 4WD }
