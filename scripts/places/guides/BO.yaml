- id: la-paz
  name: La Paz
  region: southAmerica
  breakTypes: [city, mountains, culture]
  lat: -16.5
  lon: -68.13
  elevation: 3640
  airport: LPB
  station: dwd-climat/85201
  stationNote: The station is at the airport on the rim above the city; the centre is several degrees milder.
  bestMonths: [5, 6, 7, 8, 9, 10]
  stayDays: [3, 5]
  sightsWithinKm: 130
  about: >-
    La Paz pours down a canyon below the snows of Illimani, with cable cars in place of a metro.
    You land above 4,000 metres, so plan nothing for the first day. Flights and night buses go
    on to the Uyuni salt flat.
  see:
    Mi Teleférico: Link the red, silver and yellow lines for a ride along the rim.
    Witches' Market: Stalls sell herbs and dried llama foetuses as offerings to the earth.
    Tiwanaku: Carved gateways and monoliths from a state that fell centuries before the Incas.
    Isla del Sol: A terraced island in Lake Titicaca with no cars, worth staying the night.
  eatDrink:
    Salteña: A mid-morning pasty full of broth, to be held upright.
    Api con pastel: A hot purple maize drink with a puffed cheese fritter.
    Sándwich de chola: Roast pork, crackling and pickled vegetables in a roll.
  stay:
    Sopocachi: Cafés and small squares, near a cable car station.
    Zona Sur: Several hundred metres lower, so warmer and easier for sleeping.
  next: [cusco, san-pedro-de-atacama, arequipa]
