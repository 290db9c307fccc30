- id: riga
  name: Riga
  otherNames: [Rīga, Jūrmala]
  region: europe
  breakTypes: [city, culture]
  lat: 56.95
  lon: 24.11
  elevation: 10
  airport: RIX
  station: wmo-9120/26422
  bestMonths: [5, 6, 7, 8, 9]
  stayDays: [2, 4]
  about: >-
    Riga boomed around 1900, and about a third of the buildings in its centre
    are Art Nouveau, so keep looking up. A canal park separates those streets
    from the medieval core. The beach at Jūrmala is half an hour by train.
  see:
    House of the Blackheads: The hall of a guild of bachelor merchants, rebuilt from nothing in the 1990s.
    Riga Central Market: Smoked fish and pickles in pavilions made from Zeppelin hangars.
    Alberta iela: One short street with the wildest façades, full of masks and sphinxes.
    St. Peter's Church: A lift goes up the tiered spire for a view across the Daugava.
  eatDrink:
    Grey peas with bacon: A Christmas dish that pubs serve all year with beer.
    Rye bread pudding: Dark crumbs layered with cranberries and whipped cream.
    Black Balsam: A bitter herbal spirit, easier in hot blackcurrant juice.
  stay:
    Vecrīga: The old town is convenient, but avoid rooms above bars.
    Quiet Centre: Embassies and ornate apartment blocks, fifteen minutes' walk north.
  next: [tallinn, vilnius]
  listedAs:
    Alberta iela: Albert Street
