- id: prague
  name: Prague
  otherNames: [Praha, Czech Republic]
  region: europe
  breakTypes: [city, culture]
  lat: 50.09
  lon: 14.42
  elevation: 200
  airport: PRG
  station: wmo-9120/11520
  bestMonths: [4, 5, 6, 9, 10, 12]
  stayDays: [3, 4]
  about: >-
    Gothic towers and baroque domes survive on both banks of the Vltava, hardly
    touched by war. Nearly every visitor follows one route from the clock to the
    castle, so step two streets off it for lunch.
  see:
    Charles Bridge: At sunrise you share it with thirty statues and a few photographers.
    Prague Castle: Take tram 22 to the top, see St Vitus Cathedral and walk down.
    Astronomical Clock: The hourly parade is brief; the dial from 1410 deserves the longer look.
    Old Jewish Cemetery: Graves were layered for lack of space, leaving thousands of stones leaning together.
  eatDrink:
    Svíčková: Beef in a creamy root vegetable sauce, with bread dumplings and cranberries.
    Tank pilsner: Unpasteurised lager poured with a deep head on purpose.
    Chlebíčky: Small open sandwiches on potato salad, chosen at a deli counter.
  stay:
    Malá Strana: Palaces and walled gardens below the castle, hushed after dark.
    Vinohrady: Handsome residential streets and a beer garden, a few metro stops out.
  next: [cesky-krumlov, vienna, dresden, krakow]

- id: cesky-krumlov
  name: Český Krumlov
  otherNames: [Krumlov, South Bohemia, Czech Republic]
  region: europe
  breakTypes: [culture, nature]
  lat: 48.81
  lon: 14.32
  elevation: 490
  airport: PRG
  station: wmo-9120/11546
  bestMonths: [5, 6, 7, 8, 9]
  stayDays: [2, 3]
  about: >-
    The Vltava loops almost all the way round this small Bohemian town, beneath
    a castle far too large for it. Czechs come to drift through by canoe,
    shooting the weirs and stopping for beer. Buses from Prague take about three
    hours.
  see:
    Český Krumlov Castle: Climb the painted tower, and book the baroque theatre with its original stage machinery.
    Egon Schiele Art Centrum: A former brewery recalls the painter, whom the townspeople drove out.
    St. Vitus Church: Its thin spire and steep roof answer the castle across the river.
    Kleť: A wooded hill to the north whose stone lookout sometimes shows the Alps.
  eatDrink:
    Carp: Raised in South Bohemian ponds since the Middle Ages, and usually fried.
    Kulajda: Mushroom and dill soup with soured cream and an egg.
    Fruit dumplings: Filled with plums or blueberries and counted as a main course.
  stay:
    Inner Town: Creaky guesthouses inside the river bend; cars stay outside.
    Latrán: The old servants' street at the castle gate.
  next: [prague, hallstatt, salzburg]
