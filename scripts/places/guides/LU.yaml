- id: luxembourg
  name: Luxembourg
  otherNames: [Luxembourg City, Lëtzebuerg]
  region: europe
  breakTypes: [city, culture, nature]
  lat: 49.61
  lon: 6.13
  elevation: 300
  airport: LUX
  station: wmo-9120/06590
  bestMonths: [5, 6, 7, 8, 9]
  stayDays: [2, 3]
  sightsWithinKm: 50
  about: >-
    The capital stands on cliffs above two winding gorges, with lifts between
    the upper town and the villages at the bottom. Castles and forest trails are
    about an hour away on the country's buses and trains.
  see:
    Bock Casemates: Gun galleries tunnelled through the rock, later used as air-raid shelters.
    Grand Ducal Palace: Stands right on an ordinary street, and admits visitors only in summer.
    Mudam: Contemporary art in I. M. Pei's glass building on top of an old fort.
    Vianden Castle: Restored from a ruin, above a river town where Victor Hugo stayed.
  eatDrink:
    Judd mat Gaardebounen: Smoked pork collar with broad beans, the dish for a cold day.
    Gromperekichelcher: Potato fritters from fairground stalls, dipped in apple sauce.
    Crémant: Sparkling wine from the Moselle, poured at the slightest excuse.
  stay:
    Ville Haute: The level old centre, near the tram and the shops.
    Grund: Riverside cottages and pubs at the foot of the walls.
  next: [brussels, strasbourg, cologne]
