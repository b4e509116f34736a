make: Scion
models:
  - model: FR-S
    class: car
    generations:
      - { years: 2013-2016, body: 2D Coupe, drive: RWD, engine: 2.0L H4, series: [Base, 10 Series (2013), Monogram (2014), Release Series 1.0 (2015), Release Series 2.0 (2016)] }
  - model: iA
    class: car
    generations:
      - { years: 2016, body: 4D Sedan, drive: FWD, engine: 1.5L I4 }
  - model: iM
    class: car
    generations:
      - { years: 2016, body: 4D Hatchback, drive: FWD, engine: 1.8L I4 }
  - model: iQ
    class: car
    generations:
      - { years: 2012-2015, body: 2D Hatchback, drive: FWD, engine: 1.3L I4, series: [Base, 10 Series (2014)] }
  - model: tC
    class: car
    generations:
      - years: 2005-2010
        body: 2D Coupe
        drive: FWD
        engine: 2.4L I4
        series: [Spec (2007-2008), Base, Release Series 1.0 (2005), Release Series 2.0 (2006), Release Series 3.0 (2007), Release Series 4.0 (2008), Release Series 5.0 (2009), Release Series 6.0 (2010)]
      - years: 2011-2016
        body: 2D Coupe
        drive: FWD
        engine: 2.5L I4
        series: [Base, Monogram (2014), 10 Series (2014), Release Series 7.0 (2012), Release Series 8.0 (2013), Release Series 9.0 (2015), Release Series 10.0 (2016)]
  - model: xA
    class: car
    generations:
      - { years: 2004-2006, body: 4D Hatchback, drive: FWD, engine: 1.5L I4, series: [Base, Release Series (2005-2006)] }
  - model: xB
    class: car
    generations:
      - { years: 2004-2006, body: 4D Wagon, drive: FWD, engine: 1.5L I4, series: [Base, Release Series 1.0 (2004), Release Series 2.0 (2005), Release Series 3.0 (2006), Release Series 4.0 (2006)] }
      - years: 2008-2015
        body: 4D Wagon
        drive: FWD
        engine: 2.4L I4
        series: [Base, Release Series 5.0 (2008), Release Series 6.0 (2009), Release Series 7.0 (2010), Release Series 8.0 (2011), Release Series 9.0 (2012), 10 Series (2013), Release Series 10.0 (2014), 686 Parklan Edition (2015)]
  - model: xD
    class: car
    generations:
      - years: 2008-2014
        body: 4D Hatchback
        drive: FWD
        engine: 1.8L I4
        series: [Base, Release Series 1.0 (2008), Release Series 2.0 (2009), Release Series 3.0 (2011), Release Series 4.0 (2012), 10 Series (2013)]
