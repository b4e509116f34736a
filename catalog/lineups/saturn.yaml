make: Saturn
models:
  - model: Astra
    class: car
    generations:
      - years: 2008
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4
        series:
          - XE
          - { name: XR, body: [2D Hatchback, 4D Hatchback] }
  - model: Aura
    class: car
    generations:
      - years: 2007-2009
        body: 4D Sedan
        drive: FWD
        series:
          - { name: XE, engine: [2.4L I4 (2008-2009), 3.5L V6 (2007-2008)] }
          - { name: Green Line (2007-2008), engine: 2.4L I4 Hybrid }
          - { name: Hybrid (2009), engine: 2.4L I4 Hybrid }
          - { name: XR, engine: [2.4L I4 (2009), 3.6L V6] }
  - model: Ion
    class: car
    generations:
      - years: 2003-2007
        body: [4D Sedan, 4D Coupe]
        drive: FWD
        engine: 2.2L I4
        series:
          - { name: 1 (2003-2005), body: 4D Sedan }
          - 2
          - { name: 3, engine: [2.2L I4, 2.4L I4 (2006-2007)] }
          - { name: Red Line (2004-2007), body: 4D Coupe, engine: 2.0L I4 Supercharged }
  - model: L-Series
    class: car
    generations:
      - years: 2000-2003
        body: 4D Sedan
        drive: FWD
        engine: 2.2L I4
        series:
          - LS (2000)
          - L100 (2001-2002)
          - LS1 (2000)
          - L200 (2001-2003)
          - { name: LW1 (2000), body: 4D Wagon }
          - { name: LW200 (2001-2003), body: 4D Wagon }
          - { name: LS2 (2000), engine: 3.0L V6 }
          - { name: L300 (2001-2003), engine: 3.0L V6 }
          - { name: LW2 (2000), body: 4D Wagon, engine: 3.0L V6 }
          - { name: LW300 (2001-2003), body: 4D Wagon, engine: 3.0L V6 }
  # The whole L-Series took the L300 name in 2004.
  - model: L300
    class: car
    generations:
      - years: 2004-2005
        body: [4D Sedan, 4D Wagon (2004)]
        drive: FWD
        engine: 3.0L V6
        series:
          - { name: 1 (2004), engine: 2.2L I4 }
          - 2
          - 3 (2004)
  - model: Outlook
    class: suv
    generations:
      - years: 2007-2010
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - XE
          - XE Premium (2010)
          - XR (2007-2009)
          - XR-L (2010)
          - XR-L Premium (2010)
  - model: Relay
    class: suv
    generations:
      - years: 2005-2007
        body: Minivan
        drive: FWD
        engine: [3.5L V6 (2005-2006), 3.9L V6 (2007)]
        series:
          - 1 (2007)
          - 2
          - { name: 3, engine: [3.5L V6 (2005-2006), 3.9L V6 (2006-2007)] }
          - { name: 3 (2005-2006), drive: AWD }
  - model: S-Series
    class: car
    generations:
      - years: 1991-2002
        body: 4D Sedan
        drive: FWD
        engine: 1.9L I4
        series:
          - SL
          - SL1
          - { name: SW1 (1993-1999), body: 4D Wagon }
          - { name: SC1 (1993-2002), body: [2D Coupe (1993-1999), 3D Coupe (1999-2002)] }
          - SL2
          - { name: SW2 (1993-2001), body: 4D Wagon }
          - { name: SC (1991-1992), body: 2D Coupe }
          - { name: SC2 (1993-2002), body: [2D Coupe (1993-1999), 3D Coupe (1999-2002)] }
  - model: Sky
    class: car
    generations:
      - years: 2007-2009
        body: 2D Convertible
        drive: RWD
        engine: 2.4L I4
        series:
          - Base
          - { name: Red Line, engine: 2.0L I4 Turbo }
          - { name: Ruby Red Special Edition (2009), engine: [2.4L I4, 2.0L I4 Turbo] }
          - { name: Hydro Blue Special Edition (2009), engine: [2.4L I4, 2.0L I4 Turbo] }
  - model: Vue
    class: suv
    generations:
      - years: 2002-2007
        body: 4D SUV
        drive: [FWD, AWD]
        series:
          - { name: Base, drive: [FWD, AWD (2002-2005)], engine: 2.2L I4 }
          - { name: Base (2002-2003), drive: [FWD (2003), AWD], engine: 3.0L V6 }
          - { name: Base (2004-2007), engine: 3.5L V6 }
          - { name: Green Line (2007), drive: FWD, engine: 2.4L I4 Hybrid }
          - { name: Red Line (2004-2007), engine: 3.5L V6 }
      - years: 2008-2010
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.6L V6
        series:
          - { name: XE, drive: FWD, engine: 2.4L I4 }
          - { name: XE, drive: AWD, engine: 3.5L V6 }
          - { name: Green Line (2008), drive: FWD, engine: 2.4L I4 Hybrid }
          - { name: Hybrid (2009), drive: FWD, engine: 2.4L I4 Hybrid }
          - XR
          - { name: XR (2009-2010), drive: FWD, engine: 2.4L I4 }
          - XR-L (2010)
          - { name: XR-L (2010), drive: FWD, engine: 2.4L I4 }
          - Red Line (2008-2009)
