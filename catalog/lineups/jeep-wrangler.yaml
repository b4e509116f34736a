make: Jeep
models:
  - model: Wrangler
    class: suv
    generations:
      - years: 1987-1995
        body: 2D SUV
        drive: 4WD
        engine: [4.2L I6 (1987-1990), 4.0L I6 (1991-1995)]
        series:
          - { name: S (1988-1995), engine: 2.5L I4 }
          - { name: Rio Grande (1995), engine: 2.5L I4 }
          - { name: Base (1987-1993), engine: [2.5L I4, 4.2L I6 (1987-1990), 4.0L I6 (1991-1993)] }
          - SE (1994-1995)
          - { name: Islander (1989-1992), engine: [2.5L I4, 4.2L I6 (1989-1990), 4.0L I6 (1991-1992)] }
          - Sport (1993-1994)
          - { name: Sahara (1988-1995), engine: [2.5L I4 (1988-1991), 4.2L I6 (1988-1990), 4.0L I6 (1991-1995)] }
          - { name: Laredo (1987-1990), engine: [2.5L I4 (1987), 4.2L I6] }
          - Renegade (1991-1994)
      # There was no 1996 model year.
      - years: 1997-2006
        body: 2D SUV
        drive: 4WD
        engine: 4.0L I6
        series:
          - { name: SE, engine: [2.5L I4 (1997-2002), 2.4L I4 (2003-2006), 4.0L I6 (2005-2006)] }
          - X (2002-2006)
          - X Apex (2002)
          - X Freedom Edition (2003)
          - X Columbia Edition (2004)
          - X Rocky Mountain (2004-2005)
          - X 65th Anniversary (2006)
          - Sport
          - Sport RHD (2003-2006)
          - Sport Golden Eagle (2006)
          - Willys (2004-2005)
          - Sahara (1997-2004)
          - 60th Anniversary (2001)
          - Unlimited (2004-2006)
          - Rubicon (2003-2006)
          - Unlimited Rubicon (2005-2006)
      - years: 2007-2017
        body: 2D SUV
        drive: 4WD
        engine: [3.8L V6 (2007-2011), 3.6L V6 (2012-2017)]
        series:
          - X (2007-2009)
          - { name: Unlimited X (2007-2009), body: 4D SUV, drive: [2WD, 4WD] }
          - { name: Unlimited X RHD (2008-2009), body: 4D SUV }
          - Sport (2010-2017)
          - { name: Unlimited Sport (2010-2017), body: 4D SUV, drive: [2WD (2010), 4WD] }
          - { name: Unlimited Sport RHD (2010-2017), body: 4D SUV }
          - Sport S (2011-2017)
          - { name: Unlimited Sport S (2011-2017), body: 4D SUV }
          - Islander (2010)
          - { name: Unlimited Islander (2010), body: 4D SUV }
          - Mountain (2010)
          - { name: Unlimited Mountain (2010), body: 4D SUV }
          - Mojave (2011)
          - { name: Unlimited Mojave (2011), body: 4D SUV }
          - Willys Wheeler (2014-2017)
          - { name: Unlimited Willys Wheeler (2014-2017), body: 4D SUV }
          - Freedom Edition (2012-2017)
          - { name: Unlimited Freedom Edition (2012-2017), body: 4D SUV }
          - Black Bear (2016)
          - { name: Unlimited Black Bear (2016), body: 4D SUV }
          - Big Bear (2017)
          - { name: Unlimited Big Bear (2017), body: 4D SUV }
          - Sahara
          - { name: Unlimited Sahara, body: 4D SUV, drive: [2WD (2007-2010), 4WD] }
          - 70th Anniversary (2011)
          - { name: Unlimited 70th Anniversary (2011), body: 4D SUV }
          - Arctic (2012)
          - { name: Unlimited Arctic (2012), body: 4D SUV }
          - Altitude (2014-2015)
          - { name: Unlimited Altitude (2012), body: 4D SUV }
          - { name: Unlimited Altitude (2014-2015), body: 4D SUV }
          - Moab (2013)
          - { name: Unlimited Moab (2013), body: 4D SUV }
          - Polar Edition (2014)
          - { name: Unlimited Polar Edition (2014), body: 4D SUV }
          - { name: Unlimited Dragon Edition (2014), body: 4D SUV }
          - X Edition (2015)
          - { name: Unlimited X Edition (2015), body: 4D SUV }
          - Backcountry (2016)
          - { name: Unlimited Backcountry (2016), body: 4D SUV }
          - 75th Anniversary (2016-2017)
          - { name: Unlimited 75th Anniversary (2016-2017), body: 4D SUV }
          - Smoky Mountain (2017)
          - { name: Unlimited Smoky Mountain (2017), body: 4D SUV }
          - Chief (2017)
          - { name: Unlimited Chief (2017), body: 4D SUV }
          - Winter (2017)
          - { name: Unlimited Winter (2017), body: 4D SUV }
          - Rubicon
          - { name: Unlimited Rubicon, body: 4D SUV }
          - Rubicon Call of Duty (2011-2012)
          - { name: Unlimited Rubicon Call of Duty (2011-2012), body: 4D SUV }
          - Rubicon 10th Anniversary (2013)
          - { name: Unlimited Rubicon 10th Anniversary (2013), body: 4D SUV }
          - Rubicon X (2014)
          - { name: Unlimited Rubicon X (2014), body: 4D SUV }
          - Rubicon Hard Rock (2015-2017)
          - { name: Unlimited Rubicon Hard Rock (2015-2017), body: 4D SUV }
          - Rubicon Recon (2017)
          - { name: Unlimited Rubicon Recon (2017), body: 4D SUV }
      - years: 2018-2023
        body: 4D SUV
        drive: 4WD
        engine: [3.6L V6, 2.0L I4 Turbo, 3.0L V6 Turbo Diesel (2020-2023)]
        series:
          - { name: Sport, body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: Unlimited Sport, engine: [3.6L V6, 2.0L I4 Turbo, 3.0L V6 Turbo Diesel (2020-2022)] }
          - { name: Unlimited Sport RHD (2020-2023), engine: 3.6L V6 }
          - { name: Willys Sport (2020-2023), body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: Unlimited Willys Sport (2020-2023), engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: Sport S, body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: Unlimited Sport S, engine: [3.6L V6, 2.0L I4 Turbo, 3.0L V6 Turbo Diesel (2020-2022)] }
          - { name: Black and Tan (2020), body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - Unlimited Black and Tan (2020)
          - { name: Islander (2021), body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - Unlimited Islander (2021)
          - { name: Freedom (2020-2023), body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: Unlimited Freedom (2020-2023), engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: Unlimited Sport Altitude (2019-2023), engine: [3.6L V6, 2.0L I4 Turbo] }
          - { name: 80th Anniversary (2021), body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - Unlimited 80th Anniversary (2021)
          - { name: Willys (2020-2023), body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - Unlimited Willys (2020-2023)
          - { name: Unlimited Willys 4xe (2023), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - Unlimited Sahara
          - { name: Unlimited Sahara 4xe (2021-2023), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - Unlimited Sahara Altitude (2019-2023)
          - Unlimited North Edition (2020)
          - { name: Unlimited High Tide (2022-2023), engine: 3.6L V6 }
          - { name: Rubicon, body: 2D SUV, engine: [3.6L V6, 2.0L I4 Turbo] }
          - Unlimited Rubicon
          - { name: Unlimited Rubicon 4xe (2021-2023), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - Unlimited Moab (2018-2019)
          - { name: Rubicon Recon (2020), body: 2D SUV, engine: 2.0L I4 Turbo }
          - { name: Unlimited Rubicon Recon (2020), engine: 2.0L I4 Turbo }
          - Unlimited High Altitude (2020-2023)
          - { name: Unlimited High Altitude 4xe (2021-2023), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Unlimited Rubicon 20th Anniversary 4xe (2023), engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Unlimited Rubicon 392 (2021-2023), engine: 6.4L V8 }
      # The four-door dropped the Unlimited name.
      - years: 2024-2027
        body: [2D SUV, 4D SUV]
        drive: 4WD
        engine: [3.6L V6, 2.0L I4 Turbo]
        series:
          - Sport
          - { name: Sport RHD, body: 4D SUV, engine: 3.6L V6 }
          - Sport S
          - { name: Sport S 4xe (2024-2025), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - Willys
          - { name: Willys 4xe (2024-2025), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Sahara, body: 4D SUV }
          - { name: Sahara 4xe (2024-2025), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Backcountry 4xe (2025), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - Rubicon
          - { name: Rubicon 4xe (2024-2025), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: High Altitude 4xe (2024), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - Rubicon X
          - { name: Rubicon X 4xe (2024-2025), body: 4D SUV, engine: 2.0L I4 Turbo Plug-in Hybrid }
          - { name: Willys 392 (2026-2027), body: 4D SUV, engine: 6.4L V8 }
          - { name: Moab 392 (2026-2027), body: 4D SUV, engine: 6.4L V8 }
          - { name: Rubicon 392 (2024), body: 4D SUV, engine: 6.4L V8 }
          - { name: Rubicon 392 Final Edition (2024-2025), body: 4D SUV, engine: 6.4L V8 }
  # The old generation was sold as the Wrangler JK beside the new Wrangler in 2018.
  - model: Wrangler JK
    class: suv
    generations:
      - years: 2018
        body: 2D SUV
        drive: 4WD
        engine: 3.6L V6
        series:
          - Sport
          - { name: Unlimited Sport, body: 4D SUV }
          - Sport S
          - { name: Unlimited Sport S, body: 4D SUV }
          - Willys Wheeler
          - { name: Unlimited Willys Wheeler, body: 4D SUV }
          - Freedom Edition
          - { name: Unlimited Freedom Edition, body: 4D SUV }
          - Golden Eagle
          - { name: Unlimited Golden Eagle, body: 4D SUV }
          - Sahara
          - { name: Unlimited Sahara, body: 4D SUV }
          - Altitude
          - { name: Unlimited Altitude, body: 4D SUV }
          - Rubicon
          - { name: Unlimited Rubicon, body: 4D SUV }
          - Rubicon Recon
          - { name: Unlimited Rubicon Recon, body: 4D SUV }
