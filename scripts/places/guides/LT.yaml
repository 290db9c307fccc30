- id: vilnius
  name: Vilnius
  otherNames: [Trakai]
  region: europe
  breakTypes: [city, culture]
  lat: 54.69
  lon: 25.28
  elevation: 110
  airport: VNO
  station: dwd-climat/26730
  bestMonths: [5, 6, 7, 8, 9]
  stayDays: [2, 4]
  about: >-
    Vilnius is inland, Catholic and baroque, quite unlike the other Baltic
    capitals. Its large old town hides courtyards and traces of a great Jewish
    community destroyed in the Holocaust. On still summer evenings hot-air
    balloons drift right over the roofs.
  see:
    Gediminas' Tower: The brick remnant of the upper castle, and the place to get your bearings.
    St. Anne's Church: Its flame-like Gothic front uses thirty-three shapes of brick.
    Gate of Dawn: Pilgrims climb to an icon in the last surviving city gate.
    Trakai Island Castle: A red fortress reached by footbridges over a lake, an easy half-day out.
  eatDrink:
    Cepelinai: Airship-shaped potato dumplings with pork and sour cream; one may be enough.
    Šaltibarščiai: Cold, shocking pink beetroot soup with hot potatoes alongside.
    Kibinai: Mutton pasties brought to Trakai by Karaites from Crimea.
  stay:
    Senamiestis: The old town, where several former monasteries take guests.
    Užupis: An artists' quarter over the stream that calls itself a republic.
  next: [riga, warsaw]
