make: Land Rover
models:
  - model: Range Rover
    class: suv
    generations:
      - years: 1987-1995
        body: 4D SUV
        drive: 4WD
        engine: [3.5L V8 (1987-1988), 3.9L V8 (1989-1995)]
        series:
          - Hunter (1991)
          - Base (1987-1992)
          - County (1989-1994)
          - Great Divide Edition (1991)
          - County Classic (1995)
          - { name: County LWB (1993-1995), engine: 4.2L V8 }
      - years: 1995-2002
        body: 4D SUV
        drive: 4WD
        engine: 4.6L V8
        series:
          - { name: 4.0 SE (1995-2000), engine: 4.0L V8 }
          - 4.6 SE (2001)
          - 4.6 HSE (1996-2002)
      - years: 2003-2012
        body: 4D SUV
        drive: 4WD
        series:
          - { name: HSE, engine: [4.4L V8 (2003-2009), 5.0L V8 (2010-2012)] }
          - { name: HSE Lux (2010-2012), engine: 5.0L V8 }
          - { name: Westminster (2004-2005), engine: 4.4L V8 }
          - { name: Supercharged (2006-2012), engine: [4.2L V8 Supercharged (2006-2009), 5.0L V8 Supercharged (2010-2012)] }
          - { name: Autobiography (2009-2012), engine: [4.2L V8 Supercharged (2009), 5.0L V8 Supercharged (2010-2012)] }
      - years: 2013-2021
        body: 4D SUV
        drive: 4WD
        engine: 5.0L V8 Supercharged
        series:
          - { name: Base, engine: [5.0L V8 (2013), 3.0L V6 Supercharged (2014-2019), 3.0L I6 Turbo (2020-2021)] }
          - { name: HSE, engine: [5.0L V8 (2013), 3.0L V6 Supercharged (2014-2019), 3.0L I6 Turbo (2020-2021)] }
          - { name: Td6 (2016-2020), engine: 3.0L V6 Turbo Diesel }
          - { name: HSE Td6 (2016-2021), engine: 3.0L V6 Turbo Diesel }
          - { name: HSE P400e (2019-2021), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Westminster (2021), engine: [3.0L I6 Turbo, 5.0L V8 Supercharged] }
          - Supercharged (2013-2019)
          - P525 HSE (2020)
          - Supercharged LWB (2014-2020)
          - Westminster LWB (2021)
          - { name: Autobiography, engine: [5.0L V8 Supercharged, 2.0L I4 Turbo Plug-in Hybrid (2020-2021)] }
          - Autobiography LWB (2014-2021)
          - Fifty (2021)
          - SVAutobiography Dynamic (2017-2021)
          - Autobiography Black LWB (2014-2015)
          - SVAutobiography LWB (2016-2021)
      - years: 2022-2027
        body: 4D SUV
        drive: 4WD
        engine: 4.4L V8 Turbo
        series:
          - { name: Westminster (2022), engine: [3.0L I6 Turbo, 5.0L V8 Supercharged] }
          - { name: SE, engine: [3.0L I6 Turbo, 4.4L V8 Turbo, 3.0L I6 Turbo Plug-in Hybrid (2023-2027)] }
          - { name: SE LWB, engine: [3.0L I6 Turbo, 4.4L V8 Turbo] }
          - { name: Autobiography, engine: [4.4L V8 Turbo, 3.0L I6 Turbo Plug-in Hybrid (2023-2027)] }
          - Autobiography LWB
          - First Edition (2022-2023)
          - First Edition LWB (2022-2023)
          - SV (2023-2027)
          - SV LWB (2023-2027)
  - model: Range Rover Sport
    class: suv
    generations:
      - years: 2006-2013
        body: 4D SUV
        drive: 4WD
        engine: [4.2L V8 Supercharged (2006-2009), 5.0L V8 Supercharged (2010-2013)]
        series:
          - { name: HSE, engine: [4.4L V8 (2006-2009), 5.0L V8 (2010-2013)] }
          - { name: HSE Lux (2010-2013), engine: 5.0L V8 }
          - { name: GT Limited Edition (2011-2013), engine: 5.0L V8 }
          - Supercharged
          - Autobiography (2011-2013)
      - years: 2014-2022
        body: 4D SUV
        drive: 4WD
        engine: 5.0L V8 Supercharged
        series:
          - { name: SE, engine: [3.0L V6 Supercharged (2014-2019), 3.0L I6 Turbo (2019-2022)] }
          - { name: HSE (2014-2020), engine: [3.0L V6 Supercharged (2014-2019), 3.0L I6 Turbo (2019-2020)] }
          - { name: SE Td6 (2016-2020), engine: 3.0L V6 Turbo Diesel }
          - { name: HSE Td6 (2016-2020), engine: 3.0L V6 Turbo Diesel }
          - { name: HSE Silver Edition (2021-2022), engine: [3.0L I6 Turbo, 3.0L V6 Turbo Diesel (2021), 2.0L I4 Turbo Plug-in Hybrid (2021)] }
          - { name: HSE Dynamic (2017-2022), engine: [3.0L V6 Supercharged (2017-2019), 5.0L V8 Supercharged (2020-2022)] }
          - { name: HSE P400e (2019-2020), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: HST (2016), engine: 3.0L V6 Supercharged }
          - { name: HST (2019-2022), engine: 3.0L I6 Turbo }
          - Supercharged (2014-2019)
          - Supercharged Dynamic (2016-2019)
          - { name: Autobiography, engine: [5.0L V8 Supercharged, 2.0L I4 Turbo Plug-in Hybrid (2019-2021)] }
          - SVR (2015-2022)
          - SVR Carbon Edition (2021-2022)
      - years: 2023-2027
        body: 4D SUV
        drive: 4WD
        engine: 4.4L V8 Turbo
        series:
          - { name: SE, engine: 3.0L I6 Turbo }
          - { name: Dynamic SE, engine: [3.0L I6 Turbo, 3.0L I6 Turbo Plug-in Hybrid (2024-2027), 4.4L V8 Turbo (2024-2027)] }
          - { name: Dynamic HSE (2025-2027), engine: 3.0L I6 Turbo }
          - { name: Autobiography, engine: [3.0L I6 Turbo Plug-in Hybrid, 4.4L V8 Turbo (2025-2027)] }
          - First Edition (2023)
          - SV (2026-2027)
          - SV Edition One (2024)
          - SV Edition Two (2025)
  - model: Range Rover Velar
    class: suv
    generations:
      - years: 2018-2020
        body: 4D SUV
        drive: AWD
        engine: [2.0L I4 Turbo, 3.0L V6 Supercharged, 2.0L I4 Turbo Diesel (2018-2019)]
        series:
          - { name: Base (2018-2019), engine: 2.0L I4 Turbo }
          - S
          - R-Dynamic S (2020)
          - SE (2018)
          - R-Dynamic SE (2018-2019)
          - { name: R-Dynamic HSE, engine: [2.0L I4 Turbo (2018-2019), 3.0L V6 Supercharged] }
          - { name: First Edition (2018), engine: 3.0L V6 Supercharged }
          - { name: SVAutobiography Dynamic (2020), engine: 5.0L V8 Supercharged }
      - years: 2021-2027
        body: 4D SUV
        drive: AWD
        engine: [2.0L I4 Turbo, 3.0L I6 Turbo]
        series:
          - { name: S, engine: [2.0L I4 Turbo, 3.0L I6 Turbo (2021-2023)] }
          - R-Dynamic S (2021-2023)
          - Dynamic SE (2024-2027)
          - { name: R-Dynamic HSE (2021-2022), engine: 3.0L I6 Turbo }
          - { name: HST (2023), engine: 3.0L I6 Turbo }
          - { name: Dynamic HSE (2024-2025), engine: 3.0L I6 Turbo }
          - { name: Autobiography (2026-2027), engine: 3.0L I6 Turbo }
  - model: Range Rover Evoque
    class: suv
    generations:
      - years: 2012-2015
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Pure (2013-2015)
          - { name: Pure Plus, body: [2D SUV, 4D SUV] }
          - { name: Pure Premium, body: [2D SUV, 4D SUV] }
          - { name: Dynamic, body: [2D SUV, 4D SUV] }
          - Prestige
          - Autobiography (2015)
      - years: 2016-2019
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - SE
          - { name: SE Premium, body: [2D SUV (2016-2017), 4D SUV] }
          - Landmark Edition (2018-2019)
          - { name: SE Dynamic (2017-2019), body: 2D Convertible SUV }
          - HSE
          - { name: HSE Dynamic, body: [2D SUV (2016-2017), 4D SUV, 2D Convertible SUV (2017-2019)] }
          - Autobiography
      - years: 2020-2027
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - S
          - R-Dynamic S (2020-2023)
          - SE (2020-2023)
          - R-Dynamic SE (2020-2023)
          - Dynamic SE (2024-2027)
          - Bronze Collection (2022-2023)
          - R-Dynamic HSE (2020-2021)
          - HST (2022-2023)
          - First Edition (2020)
  - model: Discovery
    class: suv
    generations:
      - years: 1994-1999
        body: 4D SUV
        drive: 4WD
        engine: [3.9L V8 (1994-1995), 4.0L V8 (1996-1999)]
        series:
          - Base (1994-1995)
          - SD (1996-1997)
          - SD (1999)
          - XD (1997)
          - LE (1998)
          - SE (1996-1997)
          - SE7 (1996-1997)
          - LSE (1997-1998)
          - 50th Anniversary (1998)
      - years: 1999-2004
        body: 4D SUV
        drive: 4WD
        engine: [4.0L V8 (1999-2002), 4.6L V8 (2003-2004)]
        series:
          - Series II (1999-2000)
          - Series II SD (2001-2002)
          - Series II LE (2001)
          - Series II SE (2001-2002)
          - S (2003-2004)
          - SE (2003-2004)
          - HSE (2003-2004)
      - years: 2017-2020
        body: 4D SUV
        drive: 4WD
        engine: [3.0L V6 Supercharged, 3.0L V6 Turbo Diesel]
        series:
          - { name: SE, engine: [3.0L V6 Supercharged, 3.0L V6 Turbo Diesel (2018-2020)] }
          - { name: Landmark Edition (2020), engine: 3.0L V6 Supercharged }
          - HSE
          - HSE Luxury
          - { name: First Edition (2017), engine: 3.0L V6 Supercharged }
      - years: 2021-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.0L I6 Turbo
        series:
          - { name: S, engine: 2.0L I4 Turbo }
          - { name: R-Dynamic S (2021-2023), engine: [2.0L I4 Turbo, 3.0L I6 Turbo] }
          - { name: Dynamic SE (2024-2027), engine: [2.0L I4 Turbo, 3.0L I6 Turbo] }
          - R-Dynamic HSE (2021-2023)
          - Gemini (2026)
          - Metropolitan Edition (2023-2025)
          - Tempest (2026)
  - model: Discovery Sport
    class: suv
    generations:
      - years: 2015-2019
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - SE
          - HSE
          - Landmark Edition (2019)
          - HSE Luxury
      - years: 2020-2026
        body: 4D SUV
        drive: AWD
        engine: 2.0L I4 Turbo
        series:
          - Base (2020)
          - S (2020-2025)
          - R-Dynamic S (2020-2022)
          - SE (2020-2023)
          - R-Dynamic SE (2020-2023)
          - Dynamic SE (2024-2026)
          - Landmark (2026)
          - R-Dynamic HSE (2020)
  - model: Defender
    class: suv
    generations:
      - years: 1993
        body: 4D SUV
        drive: 4WD
        engine: 3.9L V8
        series:
          - 110
      - years: 1994-1995
        body: [2D Convertible SUV, 2D SUV (1995)]
        drive: 4WD
        engine: 3.9L V8
        series:
          - 90
      - years: 1997
        body: [2D Convertible SUV, 2D SUV]
        drive: 4WD
        engine: 4.0L V8
        series:
          - 90
      - years: 2020-2027
        body: 4D SUV
        drive: 4WD
        engine: 3.0L I6 Turbo
        series:
          - { name: 90 (2021-2022), body: 2D SUV, engine: 2.0L I4 Turbo }
          - { name: 90 S (2021-2027), body: 2D SUV, engine: 2.0L I4 Turbo }
          - { name: 110 (2020-2022), engine: 2.0L I4 Turbo }
          - { name: 110 S, engine: 2.0L I4 Turbo }
          - { name: 90 X-Dynamic S (2021-2022), body: 2D SUV }
          - { name: 90 SE (2023), body: 2D SUV }
          - { name: 90 X-Dynamic SE (2022-2025), body: 2D SUV }
          - 110 SE (2020-2023)
          - { name: 90 First Edition (2021), body: 2D SUV }
          - 130 S (2023-2027)
          - 110 X-Dynamic SE (2021-2027)
          - 110 HSE (2020)
          - 110 First Edition (2020)
          - 110 X-Dynamic HSE (2021-2022)
          - 110 XS Edition (2022)
          - 130 SE (2023)
          - 130 X-Dynamic SE (2023-2027)
          - 130 Outbound (2024-2027)
          - 130 First Edition (2023)
          - 110 Trophy Edition (2022-2023)
          - 110 Trophy Edition (2026-2027)
          - { name: 90 X (2021-2024), body: 2D SUV }
          - 110 X
          - 110 75th Limited Edition (2023)
          - 130 X (2023-2027)
          - { name: 90 V8 (2022-2026), body: 2D SUV, engine: 5.0L V8 Supercharged }
          - { name: 90 Carpathian Edition (2022-2024), body: 2D SUV, engine: 5.0L V8 Supercharged }
          - { name: 110 V8 (2022-2026), engine: 5.0L V8 Supercharged }
          - { name: 110 Carpathian Edition (2022-2024), engine: 5.0L V8 Supercharged }
          - { name: 130 V8 (2024-2026), engine: 5.0L V8 Supercharged }
          - { name: 110 OCTA (2025-2027), engine: 4.4L V8 Turbo }
  - model: Freelander
    class: suv
    generations:
      - years: 2002-2005
        body: 4D SUV
        drive: AWD
        engine: 2.5L V6
        series:
          - S (2002-2003)
          - SE
          - { name: SE3 (2003-2005), body: 2D SUV }
          - HSE (2002-2004)
  - model: LR2
    class: suv
    generations:
      - years: 2008-2015
        body: 4D SUV
        drive: AWD
        engine: [3.2L I6 (2008-2012), 2.0L I4 Turbo (2013-2015)]
        series:
          - SE (2008)
          - Base (2011-2015)
          - HSE
          - HSE Lux (2011-2015)
  - model: LR3
    class: suv
    generations:
      - years: 2005-2009
        body: 4D SUV
        drive: 4WD
        engine: 4.4L V8
        series:
          - { name: Base (2005-2006), engine: 4.0L V6 }
          - { name: SE, engine: [4.0L V6 (2007), 4.4L V8] }
          - HSE
          - HSE Lux (2009)
  - model: LR4
    class: suv
    generations:
      - years: 2010-2016
        body: 4D SUV
        drive: 4WD
        engine: [5.0L V8 (2010-2013), 3.0L V6 Supercharged (2014-2016)]
        series:
          - Base
          - HSE
          - HSE Lux
          - Landmark Edition (2016)
