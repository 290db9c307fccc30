- id: amsterdam
  name: Amsterdam
  otherNames: [Holland]
  region: europe
  breakTypes: [city, culture]
  lat: 52.37
  lon: 4.9
  elevation: 0
  airport: AMS
  station: wmo-9120/06240
  bestMonths: [4, 5, 6, 7, 8, 9]
  stayDays: [3, 5]
  about: >-
    Rings of seventeenth-century canals make a city best seen slowly, on foot or
    from a small open boat. The main museums sell timed tickets that go weeks
    ahead. Red asphalt is a cycle lane, and riders will not stop for you.
  see:
    Rijksmuseum: Head first to the Gallery of Honour for the Vermeers and Rembrandts.
    Anne Frank House: The hiding place behind the bookcase is left unfurnished, as her father wished.
    Van Gogh Museum: Hung in order, so you watch the colour arrive when he reaches France.
    Keukenhof: Bulb gardens near Lisse that open for about eight weeks each spring.
  eatDrink:
    Hollandse nieuwe: Lightly cured herring from a street stall, with onion and pickle.
    Bitterballen: Fried balls of beef ragout, dipped in mustard alongside a beer.
    Rijsttafel: A dozen or more small Indonesian dishes shared over rice.
  stay:
    Jordaan: Narrow canals and brown cafés, in houses with ladder-like stairs.
    De Pijp: A big street market and a metro stop, near the museums.
  next: [rotterdam, bruges, cologne]

- id: rotterdam
  name: Rotterdam
  otherNames: [Kinderdijk, Holland]
  region: europe
  breakTypes: [city, culture]
  lat: 51.92
  lon: 4.48
  elevation: 0
  airport: AMS
  station: wmo-9120/06344
  bestMonths: [4, 5, 6, 7, 8, 9]
  stayDays: [2, 3]
  about: >-
    Bombed flat in 1940, Rotterdam has let architects experiment ever since. It
    is a roomy port city where the quickest way across the river is a yellow and
    black water taxi. Delft is a quarter of an hour away by train.
  see:
    Cube Houses: One of the tilted homes is open, to show where the furniture goes.
    Markthal: An arch of flats over food stalls, its ceiling printed with giant fruit.
    Erasmus Bridge: Known as the Swan, it leads to the pier where emigrants sailed for America.
    Kinderdijk: Nineteen windmills along drainage canals, reachable by waterbus with a bicycle.
  eatDrink:
    Kapsalon: Chips, shawarma, melted cheese and salad, first ordered by a local hairdresser.
    Broodje pom: A Surinamese roll of chicken baked with grated root and citrus.
    Stroopwafel: Get one pressed fresh at the market, while the syrup still runs.
  stay:
    Witte de Withkwartier: Galleries and bars on the way to the museum park.
    Kop van Zuid: High rooms in the old docks, looking back at the skyline.
  next: [amsterdam, bruges, brussels]
  listedAs:
    Cube Houses: Cube House
    Erasmus Bridge: Erasmusbrug
