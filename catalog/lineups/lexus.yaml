make: Lexus
models:
  - model: CT
    class: car
    generations:
      - { years: 2011-2017, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 Hybrid, series: [CT 200h, CT 200h Premium (2011-2012), CT 200h F Sport (2012-2017)] }
  - model: ES
    class: car
    generations:
      - years: 1990-2018
        body: 4D Sedan
        drive: FWD
        series:
          - { name: ES 250 (1990-1991), engine: 2.5L V6 }
          - { name: ES 300 (1992-2003), engine: 3.0L V6 }
          - { name: ES 330 (2004-2006), engine: 3.3L V6 }
          - { name: ES 350 (2007-2018), engine: 3.5L V6 }
          - { name: ES 350 Crafted Line (2015), engine: 3.5L V6 }
          - { name: ES 300h (2013-2018), engine: 2.5L I4 Hybrid }
      - years: 2019-2025
        body: 4D Sedan
        drive: FWD
        engine: 3.5L V6
        series:
          - { name: ES 250 (2021-2025), drive: AWD, engine: 2.5L I4 }
          - ES 350
          - { name: ES 300h, engine: 2.5L I4 Hybrid }
          - { name: ES 250 F Sport (2021-2022), drive: AWD, engine: 2.5L I4 }
          - ES 350 F Sport (2019-2022)
          - { name: ES 300h F Sport (2022), engine: 2.5L I4 Hybrid }
          - { name: ES 250 F Sport Design (2023-2025), drive: AWD, engine: 2.5L I4 }
          - ES 350 F Sport Design (2023-2025)
          - { name: ES 300h F Sport Design (2023-2025), engine: 2.5L I4 Hybrid }
          - { name: ES 250 Luxury (2021-2025), drive: AWD, engine: 2.5L I4 }
          - ES 350 Luxury
          - ES 350 Black Line (2021)
          - { name: ES 300h Luxury, engine: 2.5L I4 Hybrid }
          - { name: ES 250 F Sport Handling (2023-2025), drive: AWD, engine: 2.5L I4 }
          - ES 350 F Sport Handling (2023-2025)
          - { name: ES 300h F Sport Handling (2023-2025), engine: 2.5L I4 Hybrid }
          - { name: ES 250 Ultra Luxury (2021-2025), drive: AWD, engine: 2.5L I4 }
          - ES 350 Ultra Luxury
          - { name: ES 300h Ultra Luxury, engine: 2.5L I4 Hybrid }
      - years: 2026-2027
        body: 4D Sedan
        drive: FWD
        engine: Electric
        series:
          - ES 350e Premium
          - { name: ES 350h Premium, drive: [FWD, AWD], engine: 2.5L I4 Hybrid }
          - { name: ES 500e Premium, drive: AWD }
          - { name: ES 350h Premium Plus, drive: [FWD, AWD], engine: 2.5L I4 Hybrid }
          - ES 350e Luxury
          - { name: ES 500e Luxury, drive: AWD }
  - model: GS
    class: car
    generations:
      - years: 1993-2005
        body: 4D Sedan
        drive: RWD
        series:
          - { name: GS 300, engine: 3.0L I6 }
          - { name: GS 300 SportDesign (2002-2003), engine: 3.0L I6 }
          - { name: GS 400 (1998-2000), engine: 4.0L V8 }
          - { name: GS 430 (2001-2005), engine: 4.3L V8 }
      # There was no 2012 model year.
      - years: 2006-2011
        body: 4D Sedan
        drive: RWD
        series:
          - { name: GS 300 (2006), drive: [RWD, AWD], engine: 3.0L V6 }
          - { name: GS 350 (2007-2011), drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: GS 430 (2006-2007), engine: 4.3L V8 }
          - { name: GS 460 (2008-2011), engine: 4.6L V8 }
          - { name: GS 450h (2007-2011), engine: 3.5L V6 Hybrid }
      - years: 2013-2020
        body: 4D Sedan
        drive: RWD
        engine: 2.0L I4 Turbo
        series:
          - GS 200t (2016-2017)
          - GS 300 (2018-2019)
          - { name: GS 350, drive: [RWD, AWD], engine: 3.5L V6 }
          - GS 200t F Sport (2016-2017)
          - GS 300 F Sport (2018-2019)
          - { name: GS 350 F Sport, drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: GS 350 Crafted Line (2015), drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: GS 350 F Sport Black Line (2020), drive: [RWD, AWD], engine: 3.5L V6 }
          - { name: GS 450h (2013-2018), engine: 3.5L V6 Hybrid }
          - { name: GS 450h F Sport (2015-2018), engine: 3.5L V6 Hybrid }
  - model: GS F
    class: car
    generations:
      - { years: 2016-2020, body: 4D Sedan, drive: RWD, engine: 5.0L V8, series: [Base, 10th Anniversary Edition (2019)] }
  - model: GX
    class: suv
    generations:
      - { years: 2003-2009, body: 4D SUV, drive: 4WD, engine: 4.7L V8, series: [GX 470] }
      - { years: 2010-2023, body: 4D SUV, drive: 4WD, engine: 4.6L V8, series: [GX 460, GX 460 Premium, GX 460 Black Line (2022-2023), GX 460 Luxury (2014-2023)] }
      - years: 2024-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.4L V6 Turbo
        series: [GX 550 Premium, GX 550 Premium Plus, GX 550 Overtrail, GX 550 Luxury, GX 550 Overtrail Plus, GX 550 Luxury Plus]
  - model: HS
    class: car
    generations:
      - { years: 2010-2012, body: 4D Sedan, drive: FWD, engine: 2.4L I4 Hybrid, series: [HS 250h, HS 250h Premium] }
  - model: IS
    class: car
    generations:
      - { years: 2001-2005, body: 4D Sedan, drive: RWD, engine: 3.0L I6, series: [IS 300, { name: IS 300 SportCross (2002-2005), body: 4D Wagon }] }
      - years: 2006-2015
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 2.5L V6
        series:
          - IS 250
          - IS 250 F Sport (2014-2015)
          - IS 250 Crafted Line (2015)
          - { name: IS 350, drive: [RWD, AWD (2011-2015)], engine: 3.5L V6 }
          - { name: IS 250 C (2010-2015), body: 2D Convertible, drive: RWD }
          - { name: IS 350 F Sport (2014-2015), engine: 3.5L V6 }
          - { name: IS 350 C (2010-2015), body: 2D Convertible, drive: RWD, engine: 3.5L V6 }
      - years: 2016-2027
        body: 4D Sedan
        drive: RWD
        engine: 3.5L V6
        series:
          - { name: IS 200t (2016-2017), engine: 2.0L I4 Turbo }
          - { name: IS 300 (2018-2025), engine: 2.0L I4 Turbo }
          - { name: IS 300 (2016-2025), drive: AWD }
          - { name: IS 200t F Sport (2016-2017), engine: 2.0L I4 Turbo }
          - { name: IS 300 F Sport (2018-2020), engine: 2.0L I4 Turbo }
          - { name: IS 300 F Sport (2016-2020), drive: AWD }
          - { name: IS 300 F Sport Design (2024-2025), engine: 2.0L I4 Turbo }
          - { name: IS 300 F Sport Design (2024-2025), drive: AWD }
          - { name: IS 350 (2016-2020), drive: [RWD, AWD] }
          - { name: IS 350 F Sport Design (2023-2027), drive: [RWD, AWD] }
          - { name: IS 350 F Sport, drive: [RWD, AWD] }
          - { name: IS 500 F Sport Performance (2022-2025), engine: 5.0L V8 }
          - { name: IS 500 F Sport Performance Premium (2022-2025), engine: 5.0L V8 }
          - { name: IS 500 Launch Edition (2022), engine: 5.0L V8 }
          - { name: IS 500 Ultimate Edition (2025), engine: 5.0L V8 }
  - model: IS F
    class: car
    generations:
      - { years: 2008-2014, body: 4D Sedan, drive: RWD, engine: 5.0L V8 }
  - model: LC
    class: car
    generations:
      - years: 2018-2026
        body: [2D Coupe, 2D Convertible (2021-2026)]
        drive: RWD
        engine: 5.0L V8
        series: [LC 500, { name: LC 500h (2018-2025), body: 2D Coupe, engine: 3.5L V6 Hybrid }, LC 500 Inspiration Series (2018-2024), LC 500 Inspiration Series (2026)]
  - model: LFA
    class: car
    generations:
      - { years: 2012, body: 2D Coupe, drive: RWD, engine: 4.8L V10, series: [Base, Nurburgring Package] }
  - model: LS
    class: car
    generations:
      - { years: 1990-2000, body: 4D Sedan, drive: RWD, engine: 4.0L V8, series: [LS 400] }
      - { years: 2001-2006, body: 4D Sedan, drive: RWD, engine: 4.3L V8, series: [LS 430] }
      - years: 2007-2017
        body: 4D Sedan
        drive: [RWD, AWD (2009-2017)]
        engine: 4.6L V8
        series:
          - LS 460
          - LS 460 L
          - LS 460 F Sport (2013-2017)
          - LS 460 Crafted Line (2015)
          - { name: LS 600h L (2008-2016), drive: AWD, engine: 5.0L V8 Hybrid }
      - years: 2018-2026
        body: 4D Sedan
        drive: [RWD, AWD]
        engine: 3.4L V6 Turbo
        series:
          - LS 500 (2018-2025)
          - LS 500 F Sport (2018-2025)
          - { name: LS 500h (2018-2025), drive: [RWD (2018-2021), AWD], engine: 3.5L V6 Hybrid }
          - LS 500 Inspiration Series (2020)
          - { name: LS 500 Heritage Edition (2026), drive: AWD }
  - model: LX
    class: suv
    generations:
      - { years: 1996-1997, body: 4D SUV, drive: 4WD, engine: 4.5L I6, series: [LX 450] }
      - { years: 1998-2007, body: 4D SUV, drive: 4WD, engine: 4.7L V8, series: [LX 470] }
      # There was no 2012 model year.
      - { years: 2008-2011, body: 4D SUV, drive: 4WD, engine: 5.7L V8, series: [LX 570] }
      - { years: 2013-2021, body: 4D SUV, drive: 4WD, engine: 5.7L V8, series: [LX 570 Two-Row (2018-2021), LX 570, LX 570 Inspiration Series (2019), LX 570 Inspiration Series (2021)] }
      - years: 2022-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.4L V6 Turbo
        series:
          - LX 600 (2022-2025)
          - LX 600 Premium
          - LX 600 F Sport Handling
          - LX 600 Luxury
          - { name: LX 700h Overtrail (2025-2027), engine: 3.4L V6 Turbo Hybrid }
          - { name: LX 700h F Sport Handling (2025-2027), engine: 3.4L V6 Turbo Hybrid }
          - { name: LX 700h Luxury (2025-2027), engine: 3.4L V6 Turbo Hybrid }
          - LX 600 Ultra Luxury (2022-2024)
          - { name: LX 700h Ultra Luxury (2025-2027), engine: 3.4L V6 Turbo Hybrid }
  - model: NX
    class: suv
    generations:
      - years: 2015-2021
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Turbo
        series:
          - NX 200t (2015-2017)
          - NX 300 (2018-2021)
          - NX 200t F Sport (2015-2017)
          - NX 300 F Sport (2018-2021)
          - { name: NX 300h, drive: [FWD (2015-2016), AWD], engine: 2.5L I4 Hybrid }
          - NX 300 Luxury (2019-2021)
          - { name: NX 300h Luxury (2019-2021), drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: NX 300h F Sport Black Line (2021), drive: AWD, engine: 2.5L I4 Hybrid }
      - years: 2022-2027
        body: 4D SUV
        drive: AWD
        engine: 2.4L I4 Turbo
        series:
          - { name: NX 250 (2022-2025), drive: [FWD, AWD], engine: 2.5L I4 }
          - { name: NX 250 Premium (2022-2025), drive: [FWD, AWD], engine: 2.5L I4 }
          - NX 350
          - { name: NX 350h, drive: [FWD (2026-2027), AWD], engine: 2.5L I4 Hybrid }
          - NX 350 Premium
          - { name: NX 350h Premium, drive: [FWD (2026-2027), AWD], engine: 2.5L I4 Hybrid }
          - { name: NX 250 Luxury (2022-2024), drive: [FWD, AWD], engine: 2.5L I4 }
          - NX 350 F Sport Handling
          - { name: NX 350h F Sport Handling (2026-2027), engine: 2.5L I4 Hybrid }
          - NX 350 Luxury
          - { name: NX 350h Luxury, drive: [FWD (2026-2027), AWD], engine: 2.5L I4 Hybrid }
          - { name: NX 450h+ Premium (2026-2027), engine: 2.5L I4 Plug-in Hybrid }
          - { name: NX 450h+ Luxury, engine: 2.5L I4 Plug-in Hybrid }
          - { name: NX 450h+ F Sport Handling, engine: 2.5L I4 Plug-in Hybrid }
  - model: RC
    class: car
    generations:
      - years: 2015-2025
        body: 2D Coupe
        drive: [RWD, AWD]
        engine: 3.5L V6
        series:
          - { name: RC 200t (2016-2017), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: RC 300 (2018-2025), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: RC 300 (2016-2025), drive: AWD }
          - RC 350
          - { name: RC 200t F Sport (2016-2017), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: RC 300 F Sport (2018-2025), drive: RWD, engine: 2.0L I4 Turbo }
          - { name: RC 300 F Sport (2016-2025), drive: AWD }
          - RC 350 F Sport
  - model: RC F
    class: car
    generations:
      - years: 2015-2025
        body: 2D Coupe
        drive: RWD
        engine: 5.0L V8
        series: [Base, 10th Anniversary Edition (2019), Final Edition (2025), Track Edition (2020), Track Edition (2023-2024), Fuji Speedway Edition (2021-2022)]
  - model: RX
    class: suv
    generations:
      - years: 1999-2009
        body: 4D SUV
        drive: [FWD, AWD]
        series:
          - { name: RX 300 (1999-2003), engine: 3.0L V6 }
          - { name: RX 330 (2004-2006), engine: 3.3L V6 }
          - { name: RX 350 (2007-2009), engine: 3.5L V6 }
          - { name: RX 400h (2006-2008), engine: 3.3L V6 Hybrid }
      - years: 2010-2015
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - RX 350
          - { name: RX 350 F Sport (2013-2015), drive: AWD }
          - { name: RX 450h, engine: 3.5L V6 Hybrid }
          - { name: RX 350 Crafted Line (2015), drive: AWD }
      - years: 2016-2022
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 3.5L V6
        series:
          - RX 350
          - { name: RX 450h, drive: [FWD (2016), AWD], engine: 3.5L V6 Hybrid }
          - RX 350L (2018-2022)
          - { name: RX 350 F Sport, drive: [FWD (2017-2022), AWD] }
          - RX 350 F Sport Black Line (2021)
          - RX 350 F Sport Performance (2020)
          - RX 350 F Sport Handling (2021-2022)
          - RX 350L Black Line (2022)
          - { name: RX 450hL (2018-2022), drive: AWD, engine: 3.5L V6 Hybrid }
          - { name: RX 450h F Sport, drive: AWD, engine: 3.5L V6 Hybrid }
          - { name: RX 450h F Sport Handling (2021-2022), drive: AWD, engine: 3.5L V6 Hybrid }
          - RX 350L Luxury (2018-2022)
          - { name: RX 450hL Luxury (2018-2022), drive: AWD, engine: 3.5L V6 Hybrid }
      - years: 2023-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4 Turbo
        series:
          - RX 350
          - { name: RX 350h, drive: AWD, engine: 2.5L I4 Hybrid }
          - RX 350 Premium
          - { name: RX 350h Premium, drive: AWD, engine: 2.5L I4 Hybrid }
          - RX 350 F Sport Design (2025-2027)
          - { name: RX 350h F Sport Design (2025-2027), drive: AWD, engine: 2.5L I4 Hybrid }
          - RX 350 Premium Plus
          - { name: RX 350h Premium Plus, drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: RX 350 F Sport Handling, drive: AWD }
          - RX 350 Luxury
          - { name: RX 350h Luxury, drive: AWD, engine: 2.5L I4 Hybrid }
          - { name: RX 500h F Sport Performance, drive: AWD, engine: 2.4L I4 Turbo Hybrid }
          - { name: RX 450h+ Premium (2026-2027), drive: AWD, engine: 2.5L I4 Plug-in Hybrid }
          - { name: RX 450h+ Luxury (2024-2027), drive: AWD, engine: 2.5L I4 Plug-in Hybrid }
  - model: RZ
    class: suv
    generations:
      - years: 2023-2027
        body: 4D SUV
        drive: AWD
        engine: Electric
        series:
          - { name: RZ 300e (2025), drive: FWD }
          - { name: RZ 350e (2026-2027), drive: FWD }
          - RZ 450e (2025-2027)
          - { name: RZ 300e Premium (2024-2025), drive: FWD }
          - { name: RZ 350e Premium (2026-2027), drive: FWD }
          - RZ 450e Premium
          - { name: RZ 300e Luxury (2024-2025), drive: FWD }
          - RZ 450e Luxury
          - RZ 550e F Sport (2026-2027)
  - model: SC
    class: car
    generations:
      - { years: 1992-2000, body: 2D Coupe, drive: RWD, series: [{ name: SC 300, engine: 3.0L I6 }, { name: SC 400, engine: 4.0L V8 }] }
      - { years: 2002-2010, body: 2D Convertible, drive: RWD, engine: 4.3L V8, series: [SC 430, SC 430 Pebble Beach Edition (2004-2009)] }
  - model: TX
    class: suv
    generations:
      - years: 2024-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.4L I4 Turbo
        series:
          - TX 350
          - TX 350 Premium
          - TX 350 Luxury
          - { name: TX 350 F Sport Handling (2025-2027), drive: AWD }
          - { name: TX 500h F Sport Performance Premium, drive: AWD, engine: 2.4L I4 Turbo Hybrid }
          - { name: TX 500h F Sport Performance Luxury, drive: AWD, engine: 2.4L I4 Turbo Hybrid }
          - { name: TX 550h+ Luxury, drive: AWD, engine: 3.5L V6 Plug-in Hybrid }
  - model: UX
    class: suv
    generations:
      - years: 2019-2024
        body: 4D SUV
        drive: [FWD (2023-2024), AWD]
        engine: 2.0L I4 Hybrid
        series:
          - { name: UX 200 (2019-2022), drive: FWD, engine: 2.0L I4 }
          - UX 250h
          - { name: UX 200 F Sport (2019-2022), drive: FWD, engine: 2.0L I4 }
          - UX 250h F Sport (2019-2022)
          - UX 250h Black Line (2021)
          - UX 250h Premium (2023-2024)
          - UX 250h F Sport Design (2023-2024)
          - { name: UX 200 Luxury (2019-2022), drive: FWD, engine: 2.0L I4 }
          - UX 250h Luxury (2019-2022)
          - UX 250h F Sport Handling (2023-2024)
      - years: 2025-2027
        body: 4D SUV
        drive: [FWD, AWD]
        engine: 2.0L I4 Hybrid
        series: [UX 300h, UX 300h Premium, UX 300h F Sport Design, { name: UX 300h F Sport Handling, drive: AWD }]
