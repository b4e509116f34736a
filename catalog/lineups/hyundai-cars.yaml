make: Hyundai
models:
  - model: Excel
    class: car
    generations:
      - years: 1986-1989
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, body: [2D Hatchback (1987-1989), 4D Hatchback, 4D Sedan (1988-1989)] }
          - { name: GL, body: [2D Hatchback (1987-1989), 4D Hatchback, 4D Sedan] }
          - { name: GLS, body: [2D Hatchback (1987), 4D Hatchback, 4D Sedan] }
          - { name: GS (1988-1989), body: 2D Hatchback }
      - years: 1990-1994
        drive: FWD
        engine: 1.5L I4
        series:
          - { name: Base, body: [2D Hatchback, 4D Sedan (1990-1993)] }
          - { name: GL, body: [4D Hatchback (1990), 4D Sedan, 2D Hatchback (1994)] }
          - { name: GS, body: 2D Hatchback }
          - { name: GLS (1990-1991), body: 4D Sedan }
  - model: Scoupe
    class: car
    generations:
      - years: 1991-1995
        body: 2D Coupe
        drive: FWD
        engine: 1.5L I4
        series:
          - Base
          - LS
          - { name: Turbo (1993-1995), engine: 1.5L I4 Turbo }
  - model: Accent
    class: car
    generations:
      - years: 1995-1999
        body: 2D Hatchback
        drive: FWD
        engine: 1.5L I4
        series:
          - L
          - { name: Base (1995-1996), body: [2D Hatchback, 4D Sedan] }
          - GS (1997-1999)
          - { name: GL (1997-1999), body: 4D Sedan }
          - GT (1996-1997)
          - GSi (1998)
      - years: 2000-2005
        body: 2D Hatchback
        drive: FWD
        engine: [1.5L I4 (2000), 1.6L I4 (2001-2005)]
        series:
          - { name: L (2000-2002), engine: 1.5L I4 }
          - { name: Base (2003-2004), engine: [1.5L I4 (2003), 1.6L I4] }
          - GS (2000-2002)
          - { name: GL (2000-2004), body: [2D Hatchback (2003-2004), 4D Sedan] }
          - { name: GLS (2005), body: [2D Hatchback, 4D Sedan] }
          - GT (2003-2005)
      - years: 2006-2011
        body: 2D Hatchback
        drive: FWD
        engine: 1.6L I4
        series:
          - Blue (2010)
          - GL (2011)
          - GS (2007-2011)
          - { name: GLS, body: 4D Sedan }
          - SE (2007-2011)
      - years: 2012-2017
        body: 4D Hatchback
        drive: FWD
        engine: 1.6L I4
        series:
          - { name: GLS (2012-2015), body: 4D Sedan }
          - GS (2012-2015)
          - SE (2012-2014)
          - { name: SE (2016-2017), body: [4D Sedan, 4D Hatchback] }
          - { name: Value Edition (2017), body: 4D Sedan }
          - Sport (2015-2017)
      - years: 2018-2022
        body: 4D Sedan
        drive: FWD
        engine: 1.6L I4
        series:
          - SE
          - SEL
          - Limited
  - model: Elantra
    class: car
    generations:
      - years: 1992-1995
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base, engine: [1.6L I4, 1.8L I4 (1993-1995)] }
          - { name: GLS, engine: [1.6L I4 (1992), 1.8L I4 (1993-1995)] }
      - years: 1996-2000
        body: [4D Sedan, 4D Wagon]
        drive: FWD
        engine: [1.8L I4 (1996-1998), 2.0L I4 (1999-2000)]
        series:
          - Base (1996-1998)
          - GL (1999)
          - GLS
      - years: 2001-2006
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: GLS, body: [4D Sedan, 4D Hatchback (2005-2006)] }
          - { name: GT (2001-2005), body: [4D Hatchback, 4D Sedan (2003-2005)] }
          - { name: GT (2006), body: 4D Hatchback }
          - Limited (2006)
      - years: 2007-2010
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - Blue (2010)
          - GLS
          - SE
          - Limited (2007)
      - years: 2011-2016
        body: 4D Sedan
        drive: FWD
        engine: 1.8L I4
        series:
          - GLS (2011-2013)
          - SE (2014-2016)
          - { name: GS (2013), body: 2D Coupe }
          - { name: Base (2014), body: 2D Coupe, engine: 2.0L I4 }
          - { name: SE (2013), body: 2D Coupe }
          - Value Edition (2016)
          - { name: Sport (2014-2016), engine: 2.0L I4 }
          - Limited
      - years: 2017-2020
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - SE
          - SEL (2018-2020)
          - Value Edition
          - { name: Eco, engine: 1.4L I4 Turbo }
          - { name: Sport, engine: 1.6L I4 Turbo }
          - Limited
      - years: 2021-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - SE
          - SEL (2021-2024)
          - { name: SEL Sport (2025-2027), engine: [2.0L I4, 1.6L I4 Hybrid] }
          - SEL Convenience (2025)
          - SEL Sport Premium (2026-2027)
          - { name: Blue, engine: 1.6L I4 Hybrid }
          - { name: Limited, engine: [2.0L I4, 1.6L I4 Hybrid] }
          - { name: N Line, engine: 1.6L I4 Turbo }
  - model: Elantra Touring
    class: car
    generations:
      - years: 2009-2012
        body: 4D Wagon
        drive: FWD
        engine: 2.0L I4
        series:
          - Base (2009)
          - GLS (2010-2012)
          - SE (2010-2012)
  - model: Elantra GT
    class: car
    generations:
      - years: 2013-2017
        body: 4D Hatchback
        drive: FWD
        engine: [1.8L I4 (2013), 2.0L I4 (2014-2017)]
        series:
          - Base
          - Value Edition (2017)
      - years: 2018-2020
        body: 4D Hatchback
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: Base, engine: 2.0L I4 }
          - Sport (2018)
          - N Line (2019-2020)
  - model: Elantra N
    class: car
    generations:
      - years: 2022-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4 Turbo
  - model: Sonata
    class: car
    generations:
      - years: 1989-1994
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4 (1989-1991), 2.0L I4 (1992-1994), 3.0L V6 (1990-1994)]
        series:
          - Base
          - GLS
      - years: 1995-1998
        body: 4D Sedan
        drive: FWD
        engine: 2.0L I4
        series:
          - Base
          - { name: GL, engine: [2.0L I4, 3.0L V6] }
          - { name: GLS, engine: 3.0L V6 }
      - years: 1999-2001
        body: 4D Sedan
        drive: FWD
        series:
          - { name: Base, engine: 2.4L I4 }
          - { name: GLS, engine: 2.5L V6 }
      - years: 2002-2005
        body: 4D Sedan
        drive: FWD
        engine: 2.7L V6
        series:
          - { name: Base (2002-2004), engine: [2.4L I4, 2.7L V6] }
          - { name: GL (2005), engine: [2.4L I4, 2.7L V6] }
          - GLS
          - LX
      - years: 2006-2010
        body: 4D Sedan
        drive: FWD
        engine: 3.3L V6
        series:
          - { name: GL (2006), engine: 2.4L I4 }
          - { name: GLS, engine: [2.4L I4, 3.3L V6 (2006), 3.3L V6 (2008-2009)] }
          - { name: SE (2007-2010), engine: [2.4L I4 (2008-2010), 3.3L V6] }
          - LX (2006)
          - { name: Limited (2007-2010), engine: [2.4L I4 (2008-2010), 3.3L V6] }
      - years: 2011-2014
        body: 4D Sedan
        drive: FWD
        engine: [2.4L I4, 2.0L I4 Turbo]
        series:
          - { name: GLS, engine: 2.4L I4 }
          - SE
          - { name: Hybrid, engine: 2.4L I4 Hybrid }
          - { name: Limited, engine: [2.4L I4, 2.0L I4 Turbo, 2.4L I4 Hybrid (2013-2014)] }
      - years: 2015-2019
        body: 4D Sedan
        drive: FWD
        engine: 2.4L I4
        series:
          - { name: SE, engine: [2.4L I4, 2.0L I4 Hybrid (2016-2019)] }
          - { name: Eco, engine: 1.6L I4 Turbo }
          - SEL (2018-2019)
          - Sport
          - { name: Hybrid (2015), engine: 2.4L I4 Hybrid }
          - { name: Plug-in Hybrid (2016-2019), engine: 2.0L I4 Plug-in Hybrid }
          - { name: Limited, engine: [2.4L I4, 2.4L I4 Hybrid (2015), 2.0L I4 Hybrid (2016-2019), 2.0L I4 Plug-in Hybrid (2016-2019)] }
          - { name: Sport 2.0T (2015-2016), engine: 2.0L I4 Turbo }
          - { name: Sport 2.0T (2018), engine: 2.0L I4 Turbo }
          - { name: Limited 2.0T, engine: 2.0L I4 Turbo }
      - years: 2020-2023
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - SE
          - { name: SEL, engine: [2.5L I4, 2.0L I4 Hybrid] }
          - { name: Blue, engine: 2.0L I4 Hybrid }
          - { name: SEL Plus, engine: 1.6L I4 Turbo }
          - { name: N Line (2021-2023), engine: 2.5L I4 Turbo }
          - { name: N Line Night Edition (2022), engine: 2.5L I4 Turbo }
          - { name: Limited, engine: [1.6L I4 Turbo, 2.0L I4 Hybrid] }
      - years: 2024-2027
        body: 4D Sedan
        drive: FWD
        engine: 2.5L I4
        series:
          - SE (2025-2027)
          - { name: SEL (2024-2025), drive: [FWD, AWD] }
          - { name: SEL Sport (2026-2027), drive: [FWD, AWD] }
          - { name: Blue (2026-2027), engine: 2.0L I4 Hybrid }
          - { name: SEL, engine: 2.0L I4 Hybrid }
          - SEL Convenience (2024-2025)
          - { name: N Line, engine: 2.5L I4 Turbo }
          - { name: Limited, engine: 2.0L I4 Hybrid }
  - model: Tiburon
    class: car
    generations:
      - years: 1997-2001
        body: 2D Coupe
        drive: FWD
        engine: 2.0L I4
        series:
          - { name: Base, engine: [1.8L I4 (1997), 2.0L I4 (1998-2001)] }
          - FX (1997-1999)
      - years: 2003-2008
        body: 2D Coupe
        drive: FWD
        engine: 2.7L V6
        series:
          - { name: Base (2003-2004), engine: 2.0L I4 }
          - { name: GS (2005-2008), engine: 2.0L I4 }
          - GT
          - GT Special Edition (2004)
          - GT Limited (2006-2008)
          - SE (2005-2008)
  - model: XG300
    class: car
    generations:
      - years: 2001
        body: 4D Sedan
        drive: FWD
        engine: 3.0L V6
        series:
          - Base
          - L
  - model: XG350
    class: car
    generations:
      - years: 2002-2005
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series:
          - Base
          - L
  - model: Azera
    class: car
    generations:
      - years: 2006-2011
        body: 4D Sedan
        drive: FWD
        engine: 3.8L V6
        series:
          - { name: GLS (2007-2011), engine: 3.3L V6 }
          - SE (2006-2007)
          - Limited
      - years: 2012-2017
        body: 4D Sedan
        drive: FWD
        engine: 3.3L V6
        series:
          - Base
          - Limited (2014-2017)
  - model: Genesis
    class: car
    generations:
      - years: 2009-2014
        body: 4D Sedan
        drive: RWD
        series:
          - { name: 3.8, engine: 3.8L V6 }
          - { name: 4.6 (2009-2012), engine: 4.6L V8 }
          - { name: 5.0 (2012), engine: 5.0L V8 }
          - { name: 5.0 R-Spec (2012-2014), engine: 5.0L V8 }
      - years: 2015-2016
        body: 4D Sedan
        series:
          - { name: 3.8, drive: [RWD, AWD], engine: 3.8L V6 }
          - { name: 5.0, drive: RWD, engine: 5.0L V8 }
  - model: Genesis Coupe
    class: car
    generations:
      - years: 2010-2016
        body: 2D Coupe
        drive: RWD
        engine: 3.8L V6
        series:
          - { name: 2.0T (2010-2014), engine: 2.0L I4 Turbo }
          - { name: 2.0T R-Spec (2010-2014), engine: 2.0L I4 Turbo }
          - { name: 2.0T Premium (2010-2014), engine: 2.0L I4 Turbo }
          - { name: 2.0T Track (2010), engine: 2.0L I4 Turbo }
          - 3.8 (2010)
          - 3.8 (2015-2016)
          - 3.8 R-Spec (2011-2016)
          - 3.8 Grand Touring (2010-2014)
          - 3.8 Track (2010-2013)
          - 3.8 Ultimate (2014-2016)
  - model: Equus
    class: car
    generations:
      - years: 2011-2016
        body: 4D Sedan
        drive: RWD
        engine: [4.6L V8 (2011), 5.0L V8 (2012-2016)]
        series:
          - Signature
          - Ultimate
  - model: Veloster
    class: car
    generations:
      - years: 2012-2017
        body: 3D Coupe
        drive: FWD
        engine: 1.6L I4
        series:
          - Base
          - Value Edition (2017)
          - RE:FLEX (2014-2015)
          - { name: Turbo R-Spec (2014-2017), engine: 1.6L I4 Turbo }
          - { name: Turbo (2013-2017), engine: 1.6L I4 Turbo }
          - { name: Turbo Rally Edition (2016), engine: 1.6L I4 Turbo }
      - years: 2019-2021
        body: 3D Coupe
        drive: FWD
        engine: 1.6L I4 Turbo
        series:
          - { name: 2.0, engine: 2.0L I4 }
          - { name: 2.0 Premium, engine: 2.0L I4 }
          - Turbo R-Spec
          - Turbo
          - Turbo Ultimate
  - model: Veloster N
    class: car
    generations:
      - years: 2019-2022
        body: 3D Coupe
        drive: FWD
        engine: 2.0L I4 Turbo
  - model: Ioniq
    class: car
    generations:
      - years: 2017-2022
        body: 4D Hatchback
        drive: FWD
        engine: 1.6L I4 Hybrid
        series:
          - Blue
          - { name: Base (2017-2019), engine: [1.6L I4 Plug-in Hybrid (2018-2019), Electric] }
          - { name: SE (2020-2022), engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid, Electric (2020-2021)] }
          - { name: SEL, engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid (2020-2022)] }
          - { name: Limited, engine: [1.6L I4 Hybrid, 1.6L I4 Plug-in Hybrid (2018-2022), Electric (2017-2021)] }
  - model: Ioniq 6
    class: car
    generations:
      - years: 2023-2025
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: Electric
        series:
          - { name: SE Standard Range, drive: RWD }
          - SE
          - SEL
          - Limited
  - model: Ioniq 6 N
    class: car
    generations:
      - years: 2026-2027
        body: 4D Sedan
        drive: AWD
        engine: Electric
