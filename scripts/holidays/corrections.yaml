- for: [SE]
  why: Midsummer Eve, Christmas Eve and New Year's Eve count as Sundays for annual leave.
  source: holidays 0.112, countries/sweden.py
  copy: { category: de_facto }
