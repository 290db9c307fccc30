- id: nairobi
  name: Nairobi
  region: africa
  breakTypes: [city, nature]
  lat: -1.29
  lon: 36.82
  elevation: 1680
  airport: NBO
  station: dwd-climat-short/63740
  bestMonths: [1, 2, 6, 7, 8, 9]
  stayDays: [2, 3]
  about: >-
    A high, green capital with cool evenings and wild rhino inside the city limits. It deserves
    a couple of days either side of a safari. Traffic is heavy, so group your visits by side of
    town.
  see:
    Nairobi National Park: Lions and giraffes against office towers, best entered at first light.
    Sheldrick Elephant Orphanage: Rescued calves run in for their bottles once a day; reserve well ahead.
    Giraffe Centre: You feed Rothschild's giraffes from a platform level with their heads.
    Karura Forest: Fenced trails and a waterfall, saved from developers by Wangari Maathai's campaign.
  eatDrink:
    Nyama choma: Goat roasted over charcoal, chopped on a board and eaten with kachumbari salad.
    Ugali and sukuma wiki: Maize meal and collard greens, the everyday lunch.
    Dawa: Vodka, lime and honey; the name is Swahili for medicine.
  stay:
    Karen: Large gardens near the wildlife sights and the safari airfield at Wilson.
    Westlands: High-rise rooms close to the best food and nightlife.
  next: [maasai-mara, diani-beach, kilimanjaro]

- id: maasai-mara
  name: Maasai Mara
  otherNames: [Masai Mara, The Mara]
  region: africa
  breakTypes: [nature]
  lat: -1.4
  lon: 35.01
  elevation: 1580
  airport: MRE
  station: wmo-9120/63733
  stationNote: >-
    Musoma lies down the same Mara basin and shares its two rainy seasons. It is about 430 m
    lower and beside Lake Victoria, so nights on the plains are several degrees cooler.
  bestMonths: [1, 2, 7, 8, 9, 10]
  stayDays: [3, 5]
  sightsWithinKm: 60
  about: >-
    Open, rolling grassland where lions and cheetahs are easy to see all year. The wildebeest
    usually arrive from the Serengeti between July and October, and so do the crowds. It is
    under an hour by small plane from Nairobi, or most of a day by road.
  see:
    Maasai Mara National Reserve: The central plains around the Talek River are the classic big cat country.
    Mara River: Herds can dither on the bank for hours before crossing, so bring lunch.
    Mara Triangle: The western section has fewer camps and stricter limits on vehicles at sightings.
    Oloololo Escarpment: From the rim you see the dotted plain that gave the Mara its name.
  eatDrink:
    Roast goat: The Maasai feast dish, cooked on stakes beside the fire.
    Chai: Tea boiled with milk and ginger, brought to your tent before dawn.
    Mandazi: Lightly sweet cardamom doughnuts that turn up in most bush breakfasts.
  stay:
    Talek: Modest tented camps by a gate near the middle of the reserve.
    Mara North: Land leased from Maasai owners, where walks and night drives are permitted.
  next: [nairobi, diani-beach, serengeti]
  listedAs:
    Mara River: Mara-Fluss

- id: diani-beach
  name: Diani Beach
  otherNames: [Mombasa, Ukunda]
  region: africa
  breakTypes: [beach, nature]
  lat: -4.3
  lon: 39.58
  elevation: 10
  airport: MBA
  station: dwd-climat-short/63820
  bestMonths: [1, 2, 3, 7, 8, 9, 12]
  stayDays: [5, 8]
  sightsWithinKm: 70
  about: >-
    A long run of white sand behind a reef south of Mombasa, with colobus monkeys in the trees
    along the road. The tide goes a long way out, so swimming follows a timetable. Kitesurfers
    get two windy seasons a year.
  see:
    Kisite-Mpunguti Marine Park: A dhow day from Shimoni, with dolphins likely and lunch on Wasini Island.
    Shimba Hills National Reserve: Cool coastal forest that shelters Kenya's only sable antelope.
    Kaya Kinondo Sacred Forest: Digo guides lend you a black wrap and explain the grove's medicinal trees.
    Fort Jesus: The Portuguese fort of 1593 guards the carved balconies of Mombasa's old town.
  eatDrink:
    Samaki wa kupaka: Grilled fish coated in coconut and tamarind sauce.
    Viazi karai: Battered potatoes from street pans, with a sour dip.
    Madafu: Green coconut, opened with a machete on the beach.
  stay:
    Central Diani: Within a tuk-tuk ride of the beach bars and supermarkets.
    Galu: The wider, emptier southern stretch, home to the kite schools.
  next: [nairobi, maasai-mara, zanzibar]
