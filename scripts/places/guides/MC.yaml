- id: monaco
  name: Monaco
  otherNames: [Monte Carlo]
  region: europe
  breakTypes: [city, beach]
  lat: 43.74
  lon: 7.42
  elevation: 40
  airport: NCE
  station: wmo-9120/07690
  bestMonths: [4, 5, 6, 9, 10]
  stayDays: [2, 3]
  about: >-
    Two square kilometres of towers and yachts are stacked between a cliff and
    the sea, with public lifts to spare your legs. Trains from Nice take about
    25 minutes. Streets are fenced off for weeks around the Grand Prix.
  see:
    Monte Carlo Casino: Bring a passport and smart clothes if you want to play in the gilded rooms.
    Oceanographic Museum: Aquariums and whale skeletons in a building that rises straight from the cliff.
    Prince's Palace: The Grimaldis' home on the Rock, with a daily changing of the guard.
    Monaco Cathedral: Grace Kelly was married here and lies near the altar.
  eatDrink:
    Barbagiuan: A fried parcel of chard and ricotta, the national snack.
    Stocafi: Dried cod stewed with tomatoes and black olives.
    Fougasse monégasque: A sweet bread scented with orange flower and scattered with sugared aniseed.
  stay:
    La Condamine: The harbour and market district, the nearest thing to everyday life.
    Larvotto: Beside the man-made beach of fine gravel, below the casino.
  next: [nice, provence, corsica]
  listedAs:
    Oceanographic Museum: Musée océanographique de Monaco
    Monaco Cathedral: Cathedral of Our Lady Immaculate
