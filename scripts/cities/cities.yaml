mainAirports:
  [
    LHR,
    CDG,
    JFK,
    HND,
    FCO,
    MXP,
    ORD,
    IAD,
    ICN,
    PEK,
    PVG,
    IST,
    SVO,
    GRU,
    GIG,
    EZE,
    BKK,
    DXB,
    YYZ,
    ARN,
  ]
leftOut: []
cityNames: { JFK: New York, LGA: New York, EWR: New York }
otherNames: { MUC: [München], VIE: [Wien] }
