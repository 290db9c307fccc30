- id: singapore
  name: Singapore
  region: asia
  breakTypes: [city, food]
  lat: 1.29
  lon: 103.85
  elevation: 10
  airport: SIN
  station: wmo-9120/48698
  bestMonths: [2, 3, 6, 7, 8, 9]
  stayDays: [3, 5]
  about: >-
    An island city on the equator where trees grow up the buildings and the
    metro goes nearly everywhere. Rooms and drinks are dear, but hawker centres
    feed everyone cheaply. A packet of tissues on a table means that it is
    taken.
  see:
    Gardens by the Bay: Lie beneath the steel Supertrees for the evening light show.
    Singapore Botanic Gardens: Holds a patch of original rainforest and orchids named after visiting leaders.
    National Gallery Singapore: South-East Asian art in the old Supreme Court, holding cells included.
    Singapore Zoo: Orangutans swing overhead, and moats take the place of most cages.
  eatDrink:
    Hainanese chicken rice: Judged by the rice, cooked in stock, and by the chilli sauce.
    Chilli crab: More sweet than hot; order fried buns to mop the plate.
    Kaya toast: Coconut jam and cold butter, dipped in soft eggs with soy.
  stay:
    Chinatown: Small shophouse rooms between three of the best hawker centres.
    Marina Bay: Tall hotels with skyline views and covered walks to the trains.
  next: [malacca, kuala-lumpur, bali]
