- id: brussels
  name: Brussels
  otherNames: [Bruxelles, Brussel]
  region: europe
  breakTypes: [city, food, culture]
  lat: 50.85
  lon: 4.35
  elevation: 30
  airport: BRU
  station: wmo-9120/06447
  bestMonths: [4, 5, 6, 7, 8, 9, 12]
  stayDays: [2, 3]
  about: >-
    Brussels is an untidy, bilingual city with one perfect square and a dry
    sense of humour. The best of it lies outside the centre, in streets of Art
    Nouveau houses and corner cafés with long beer lists.
  see:
    Grand-Place: The gilded guildhalls went up within a few years of the 1695 bombardment.
    Atomium: An iron crystal enlarged for the 1958 World's Fair, with escalators inside the tubes.
    Magritte Museum: Follows the surrealist from advertising jobs to bowler hats and night skies.
    Horta Museum: The architect's own house, designed down to the door handles.
  eatDrink:
    Frites: Fried twice in beef fat and handed over in a cone with mayonnaise.
    Brussels waffle: The light, rectangular one, which needs only icing sugar.
    Gueuze: Sour, sparkling beer fermented by wild yeast from the Senne valley.
  stay:
    Sainte-Catherine: Fish restaurants along filled-in docks, five minutes from the main square.
    Ixelles: Ponds, markets and Congolese cafés, a short tram ride south.
  next: [bruges, amsterdam, luxembourg, paris]

- id: bruges
  name: Bruges
  otherNames: [Brugge]
  region: europe
  breakTypes: [culture, city, food]
  lat: 51.21
  lon: 3.22
  elevation: 10
  airport: BRU
  station: wmo-9120/06407
  bestMonths: [4, 5, 6, 7, 8, 9, 12]
  stayDays: [2, 3]
  about: >-
    When its channel to the sea silted up, this rich cloth-trading city stopped
    growing and kept its brick gables and canals. Stay the night, because the
    lanes empty once the coaches leave.
  see:
    Belfry of Bruges: The 366 steps pass the drum that plays the carillon.
    Groeningemuseum: A small collection where you can stand close to Jan van Eyck's brushwork.
    Church of Our Lady: Holds a Michelangelo Madonna that left Italy in his lifetime.
    Begijnhof: White houses round a silent green, covered in daffodils in early spring.
  eatDrink:
    Stoofvlees: Beef braised in dark beer and thickened with mustard-spread bread.
    Shrimp croquettes: Crisp shells of grey North Sea shrimp, topped with fried parsley.
    Pralines: Filled chocolates sold by weight; choose a shop that makes its own.
  stay:
    Around the Markt: Everything is close, including bells every quarter of an hour.
    Sint-Anna: Residential streets leading to the windmills on the eastern ramparts.
  next: [brussels, rotterdam, amsterdam]
  listedAs:
    Begijnhof: Ten Wijngaerde
