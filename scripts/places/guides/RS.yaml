- id: belgrade
  name: Belgrade
  otherNames: [Beograd]
  region: europe
  breakTypes: [city, food]
  lat: 44.82
  lon: 20.46
  elevation: 115
  airport: BEG
  station: wmo-9120/13274
  bestMonths: [4, 5, 6, 9, 10]
  stayDays: [2, 4]
  about: >-
    Serbia's capital stands where the Sava joins the Danube and has been knocked down often enough
    to be a jumble. Come for long tavern meals, Yugoslav concrete and very late nights. In summer
    the city swims at Ada Ciganlija, a river island turned lake.
  see:
    Belgrade Fortress: Half the city sits on its walls at sunset, above the two rivers.
    Church of Saint Sava: Gold mosaic lines almost the whole of its enormous interior.
    Museum of Yugoslavia: Tito's tomb, with the relay batons carried to him each birthday.
    Zemun: A former Habsburg border town with fish restaurants along the quay.
  eatDrink:
    Pljeskavica: A wide grilled patty, best with a spoonful of creamy kajmak.
    Sarma: Sour cabbage rolls cooked with smoked ribs.
    Šljivovica: Plum brandy, sipped slowly before the meal.
  stay:
    Dorćol: Cafés and bars on streets sloping towards the Danube.
    Vračar: A residential quarter round the Kalenić market.
  next: [sarajevo, sofia, durmitor]
  listedAs:
    Museum of Yugoslavia: Museum of Yugoslavia and Tito's Mausoleum
