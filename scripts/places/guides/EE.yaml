- id: tallinn
  name: Tallinn
  region: europe
  breakTypes: [city, culture]
  lat: 59.44
  lon: 24.75
  elevation: 20
  airport: TLL
  station: wmo-9120/26038
  bestMonths: [5, 6, 7, 8, 9, 12]
  stayDays: [2, 3]
  about: >-
    Tallinn kept its Hanseatic walls, red-capped towers and merchants' houses
    almost complete. After a day inside them, cross the railway to the wooden
    suburbs and old factories where Estonians go out.
  see:
    Town Hall Square: A pharmacy on one corner has been trading since at least 1422.
    Alexander Nevsky Cathedral: Tsarist onion domes planted pointedly opposite the castle on Toompea hill.
    Seaplane Harbour: Climb inside a 1930s submarine under three huge concrete domes.
    Kadriorg Palace: Peter the Great's summer house shares a park with the Kumu art museum.
  eatDrink:
    Kiluvõileib: Spiced sprat and boiled egg on black bread.
    Kama: Roasted grain and pea flour stirred into kefir or made into mousse.
    Kohuke: A chocolate-coated curd bar from any supermarket fridge.
  stay:
    Old Town: Thick walls and beams, with cobbles that defeat wheeled cases.
    Kalamaja: Painted timber houses between the sea and Telliskivi's bars.
  next: [helsinki, riga, stockholm]
