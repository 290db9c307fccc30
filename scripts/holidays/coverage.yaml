# Which countries, years and regions the app offers.
#
#   uninhabited  nobody lives there, so the territory is left out
#   lastYear     the last year for which the package has the country's moving holidays
#   needsRegion  the national list is incomplete, so setup must ask for a region
#   leftOut      regions that are not offered
#   codes        a code of ours for a place that matters to workers and has none in ISO 3166-2
#   names        English names, where the package's differ
#   note         follows the name of every region, in brackets

AQ: { uninhabited: true }
BV: { uninhabited: true }
GS: { uninhabited: true }
HM: { uninhabited: true }
IO: { uninhabited: true }
TF: { uninhabited: true }
UM: { uninhabited: true }

AU:
  needsRegion: true
  codes: { Brisbane: BNE }
  names: { BNE: Queensland (Brisbane) }
CA:
  needsRegion: true
CH:
  needsRegion: true
  codes: { Stadt Zurich: ZRH }
  names: { FR: Fribourg, GE: Geneva, LU: Lucerne, SG: St Gallen, ZH: Zurich, ZRH: Zurich (city) }
DE:
  codes: { Augsburg: AGB }
  names:
    BY: Bavaria
    HE: Hesse
    MV: Mecklenburg-Western Pomerania
    NI: Lower Saxony
    NW: North Rhine-Westphalia
    RP: Rhineland-Palatinate
    SN: Saxony
    ST: Saxony-Anhalt
    TH: Thuringia
ES:
  needsRegion: true
  codes: { Barcelona: BCN }
  names:
    AN: Andalusia
    AR: Aragon
    BCN: Catalonia (Barcelona)
    CL: Castile and León
    CM: Castile-La Mancha
    CN: Canary Islands
    CT: Catalonia
    IB: Balearic Islands
    NC: Navarre
    PV: Basque Country
    VC: Valencian Community
FI:
  # Åland is offered as a country.
  leftOut: ['01']
FR:
  # The overseas collectivities are offered as countries.
  leftOut: [BL, MF, NC, PF, PM, TF, WF]
  names: { '973': French Guiana, '974': Réunion }
GB:
  needsRegion: true
US:
  # A state's list says when its own offices close, and binds no other employer.
  note: state government
  # The territories are offered as countries.
  leftOut: [AS, GU, MP, PR, UM, VI]
