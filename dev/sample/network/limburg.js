export const LIMBURG_STOPS = `
  mt-station        50.8507 5.7045  Maastricht, Station
  wilhelminasingel  50.8491 5.7021  Maastricht, Wilhelminasingel
  mosae-forum       50.8523 5.6936  Maastricht, Mosae Forum
  mt-markt          50.8514 5.6900  Maastricht, Markt
  vrijthof          50.8496 5.6890  Maastricht, Vrijthof
  emmaplein         50.8493 5.6782  Maastricht, Koningin Emmaplein
  brusselse-poort   50.8503 5.6697  Maastricht, Brusselse Poort
  malberg           50.8630 5.6564  Maastricht, Malbergplein
  ceramique         50.8453 5.7020  Maastricht, Centre Céramique
  bonnefanten       50.8428 5.7025  Maastricht, Bonnefantenmuseum
  mecc              50.8370 5.7128  Maastricht, Forum MECC
  mumc              50.8352 5.7129  Maastricht, MUMC
  de-heeg           50.8281 5.7245  Maastricht, De Heeg
  mt-koningsplein   50.8481 5.7105  Maastricht, Koningsplein
  scharn            50.8479 5.7247  Maastricht, Scharn Kerk
  geusselt          50.8563 5.7181  Maastricht, De Geusselt
  tongerseplein     50.8453 5.6810  Maastricht, Tongerseplein
  pietersberg       50.8386 5.6864  Maastricht, Sint Pietersberg [inaccessible]
  berg              50.8615 5.7835  Berg en Terblijt, Kerk
  vk-centrum        50.8640 5.8300  Valkenburg, Centrum
  vk-station        50.8692 5.8326  Valkenburg, Station
  cauberg           50.8585 5.8200  Valkenburg, Cauberg
  cadier            50.8285 5.7690  Cadier en Keer, Rijksweg
  margraten         50.8215 5.8050  Margraten, Amerikaanse Begraafplaats
  gulpen            50.8155 5.8920  Gulpen, Busstation
  wittem            50.8120 5.9130  Wittem, Klooster
  vaals             50.7735 6.0130  Vaals, Busstation
  epen              50.7765 5.9115  Epen, Kerk [inaccessible]
  slenaken          50.7700 5.8620  Slenaken, Dorpsstraat
  eijsden           50.7790 5.7130  Eijsden, Centrum
  mt-airport        50.9159 5.7686  Beek, Maastricht Aachen Airport
  geleen            50.9690 5.8280  Geleen, Centrum
  std-station       51.0012 5.8597  Sittard, Station
  hrl-station       50.8900 5.9745  Heerlen, Busstation
  zuyderland        50.8775 5.9810  Heerlen, Zuyderland Ziekenhuis
  gaiazoo           50.8700 6.0490  Kerkrade, GaiaZOO
  krd-centrum       50.8660 6.0650  Kerkrade, Busstation
  vl-station        51.3650 6.1715  Venlo, Station
  viecuri           51.3545 6.1560  Venlo, VieCuri Ziekenhuis
  tegelen           51.3425 6.1375  Tegelen, Centrum`;

const BUS = { agencyId: 'ARR', mode: 'bus', headwayMinutes: 30 };

export const LIMBURG_LINES = [
  {
    ...BUS,
    name: '1',
    headwayMinutes: 15,
    startMinutes: [4, 9],
    runsAllNight: true,
    calls: `de-heeg 5 mumc 1 mecc 3 bonnefanten 1 ceramique 4 mt-station:A/F 2 wilhelminasingel
      2 mosae-forum 1 mt-markt 1 vrijthof 3 emmaplein 2 brusselse-poort 7 malberg`,
  },
  {
    ...BUS,
    name: '4',
    startMinutes: [5, 12],
    calls: `mt-markt 1 mosae-forum 2 wilhelminasingel 3 mt-station:G/B 2 mt-koningsplein 3 scharn
      9 berg 5 cauberg 3 vk-centrum 3 vk-station`,
  },
  {
    ...BUS,
    name: '13',
    startMinutes: [12, 0],
    isAccessible: false,
    calls: 'mt-station:C 2 wilhelminasingel 3 mt-markt 1 vrijthof 4 tongerseplein 3 pietersberg',
  },
  {
    ...BUS,
    name: '15',
    serviceId: 'weekdays',
    startMinutes: [20, 16],
    calls: 'mt-station:F 6 mecc 1 mumc 16 eijsden',
  },
  {
    ...BUS,
    name: '30',
    startMinutes: [14, 22],
    calls: 'mt-station:H 5 geusselt 16 mt-airport 17 geleen 12 std-station',
  },
  {
    ...BUS,
    name: '350',
    headwayMinutes: 15,
    startMinutes: [10, 2],
    calls: 'mt-station:D 2 mt-koningsplein 9 cadier 4 margraten 9 gulpen 3 wittem 13 vaals',
  },
  { ...BUS, name: '54', startMinutes: [28, 5], calls: 'vk-station 3 vk-centrum 15 gulpen' },
  {
    ...BUS,
    name: '20',
    startMinutes: [17, 7],
    calls: 'hrl-station 6 zuyderland 14 gaiazoo 5 krd-centrum',
  },
  { ...BUS, name: '66', startMinutes: [6, 11], calls: 'vl-station 5 viecuri 6 tegelen' },
  {
    ...BUS,
    name: '857',
    headwayMinutes: 60,
    serviceHours: [7, 23],
    startMinutes: [40, 5],
    requiresBooking: true,
    calls: 'gulpen 11 epen 9 slenaken',
  },
];
