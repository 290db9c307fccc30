- id: ohrid
  name: Ohrid
  otherNames: [Lake Ohrid]
  region: europe
  breakTypes: [culture, nature, beach]
  lat: 41.11
  lon: 20.8
  elevation: 700
  airport: OHD
  station: wmo-6190/6MC13583
  bestMonths: [5, 6, 7, 8, 9]
  stayDays: [3, 5]
  about: >-
    One of Europe's oldest lakes serves as North Macedonia's seaside. The town above it is full
    of small frescoed churches and houses that overhang the lanes, and the water is clear enough
    to count pebbles.
  see:
    St John at Kaneo: Reach this clifftop church by the boardwalk and return by boat taxi.
    Samuel's Fortress: Restored ramparts with a view across the lake into Albania.
    Monastery of Saint Naum: Rowing boats drift over the springs behind it, and peacocks patrol the yard.
    Bay of Bones: A prehistoric stilt village rebuilt above its sunken remains.
  eatDrink:
    Tavče gravče: Beans baked with paprika in an earthenware dish.
    Gjomleze: A plain, dense pie built up from layers of batter.
    Ajvar: Roast pepper relish, made in back yards every autumn.
  stay:
    Varoš: The old quarter, with lake views and steep approaches.
    Lagadin: A small beach settlement down the eastern shore.
  next: [tirana, albanian-riviera, meteora]
  listedAs:
    Samuel's Fortress: Tsar Samuel's Fortress
