# Sample figures, model-labelled. They are not market data.
# Thousands of vehicles sold new in a typical year; `default` is for the models not listed.
Acura:
  default: 15
  models:
    MDX: 55
    RDX: 50
    TL: 45
    TLX: 28
    TSX: 28
Alfa Romeo:
  default: 5
AMC:
  default: 20
Audi:
  default: 7
  models:
    A3: 18
    A4: 35
    A6: 18
    Q3: 20
    Q5: 60
    Q7: 28
BMW:
  default: 7
  models:
    3 Series: 85
    4 Series: 30
    5 Series: 45
    X1: 22
    X3: 55
    X5: 55
Buick:
  default: 35
  models:
    Century: 120
    Enclave: 50
    Encore: 70
    LeSabre: 130
Cadillac:
  default: 14
  models:
    CTS: 35
    DeVille: 100
    Escalade: 28
    SRX: 50
    XT5: 50
Chevrolet:
  default: 35
  models:
    C1500: 250
    Camaro: 65
    Cavalier: 240
    Cobalt: 170
    Colorado: 95
    Corvette: 25
    Cruze: 210
    Equinox: 270
    Express 2500: 45
    Impala: 160
    K1500: 200
    Malibu: 180
    SS: 3
    Silverado 1500: 430
    Silverado 2500HD: 110
    Tahoe: 100
    Traverse: 115
    Trax: 110
Chrysler:
  default: 30
  models:
    200: 120
    300: 55
    PT Cruiser: 95
    Pacifica: 105
    Town & Country: 115
Datsun:
  default: 40
Dodge:
  default: 35
  models:
    Avenger: 75
    Challenger: 55
    Charger: 85
    Dakota: 100
    Dart: 75
    Durango: 65
    Grand Caravan: 130
    Journey: 85
    Ram 1500: 270
Eagle:
  default: 12
Fiat:
  default: 7
Ford:
  default: 35
  models:
    Bronco: 110
    Bronco Sport: 115
    Edge: 120
    Escape: 250
    Escort: 280
    Expedition: 50
    Explorer: 220
    F-150: 560
    F-250 Super Duty: 140
    F-350 Super Duty: 75
    F-450 Super Duty: 8
    Focus: 190
    Fusion: 230
    Maverick: 110
    Mustang: 80
    Mustang Mach-E: 40
    Ranger: 95
    Taurus: 100
    Transit 250: 65
Genesis:
  default: 11
Geo:
  default: 45
GMC:
  default: 16
  models:
    Acadia: 80
    Canyon: 30
    Sierra 1500: 175
    Sierra 2500HD: 50
    Terrain: 95
    Yukon: 48
    Yukon XL: 32
Honda:
  default: 25
  models:
    Accord: 280
    CR-V: 350
    Civic: 300
    Fit: 55
    HR-V: 105
    Odyssey: 105
    Pilot: 125
Hummer:
  default: 12
Hyundai:
  default: 25
  models:
    Accent: 50
    Elantra: 170
    Kona: 75
    Palisade: 90
    Santa Fe: 110
    Sonata: 150
    Tucson: 140
Infiniti:
  default: 10
  models:
    G35: 55
    G37: 45
    Q50: 32
    QX60: 38
Isuzu:
  default: 12
Jaguar:
  default: 4
Jeep:
  default: 35
  models:
    Cherokee: 160
    Compass: 110
    Gladiator: 65
    Grand Cherokee: 210
    Patriot: 80
    Renegade: 75
    Wrangler: 170
Kia:
  default: 22
  models:
    Forte: 105
    K5: 70
    Optima: 120
    Seltos: 55
    Sorento: 100
    Soul: 105
    Sportage: 100
    Telluride: 95
Land Rover:
  default: 8
  models:
    Defender: 18
    Range Rover: 16
    Range Rover Sport: 20
Lexus:
  default: 7
  models:
    ES: 55
    GX: 27
    IS: 32
    NX: 60
    RX: 105
Lincoln:
  default: 18
Mazda:
  default: 18
  models:
    CX-30: 65
    CX-5: 135
    Mazda3: 75
    Mazda6: 40
Mercedes-Benz:
  default: 7
  models:
    C-Class: 60
    E-Class: 48
    GLA: 24
    GLC: 62
    GLE: 55
    GLS: 24
    M-Class: 35
    S-Class: 14
Mercury:
  default: 28
MINI:
  default: 9
Mitsubishi:
  default: 16
  models:
    Outlander: 38
    Outlander Sport: 30
Nissan:
  default: 25
  models:
    Altima: 240
    Frontier: 70
    Kicks: 65
    Maxima: 45
    Murano: 62
    Pathfinder: 68
    Rogue: 290
    Sentra: 170
    Versa: 90
Oldsmobile:
  default: 45
Plymouth:
  default: 40
Polestar:
  default: 10
Pontiac:
  default: 45
Porsche:
  default: 5
  models:
    911: 10
    Cayenne: 17
    Macan: 22
Ram:
  default: 14
  models:
    1500: 380
    2500: 115
    3500: 60
Rivian:
  default: 40
Saab:
  default: 9
Saturn:
  default: 40
Scion:
  default: 18
smart:
  default: 6
Subaru:
  default: 20
  models:
    Crosstrek: 130
    Forester: 160
    Impreza: 55
    Outback: 160
    WRX: 26
Suzuki:
  default: 9
Tesla:
  default: 60
  models:
    Model 3: 180
    Model Y: 300
Toyota:
  default: 28
  models:
    4Runner: 110
    Camry: 350
    Corolla: 290
    Highlander: 200
    Land Cruiser: 4
    Mirai: 2
    Prius: 90
    RAV4: 390
    Sienna: 95
    Tacoma: 210
    Tundra: 115
Volkswagen:
  default: 16
  models:
    Atlas: 65
    Jetta: 120
    Passat: 60
    Tiguan: 85
Volvo:
  default: 7
  models:
    XC60: 30
    XC90: 32
