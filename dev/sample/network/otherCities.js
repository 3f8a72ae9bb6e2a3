export const OTHER_CITY_STOPS = `
  gn-station      53.2113 6.5660  Groningen, Hoofdstation
  zuiderdiep      53.2152 6.5680  Groningen, Zuiderdiep
  umcg            53.2208 6.5755  Groningen, UMCG Hoofdingang
  zernike         53.2405 6.5335  Groningen, Zernike
  ehv-station     51.4440 5.4790  Eindhoven, Station
  philips         51.4410 5.4680  Eindhoven, Philips Stadion
  evoluon         51.4432 5.4475  Eindhoven, Evoluon
  ehv-airport     51.4580 5.3925  Eindhoven, Airport
  tb-station      51.5603 5.0815  Tilburg, Station
  efteling        51.6520 5.0470  Kaatsheuvel, Efteling
  waalwijk        51.6850 5.0690  Waalwijk, Centrum
  ht-station      51.6900 5.2950  's-Hertogenbosch, Centraal Station
  ah-station      51.9842 5.9005  Arnhem, Centraal Station
  sonsbeek        51.9915 5.9075  Arnhem, Sonsbeek
  openluchtmuseum 52.0085 5.9110  Arnhem, Openluchtmuseum
  burgers-zoo     52.0090 5.9000  Arnhem, Burgers' Zoo
  ledn-station    52.1655 4.4835  Leiden, Centraal Station
  rijnsburg       52.1900 4.4440  Rijnsburg, Centrum
  katwijk         52.2040 4.3960  Katwijk, Boulevard
  keukenhof       52.2690 4.5490  Lisse, Keukenhof`;

const BUS = { mode: 'bus', headwayMinutes: 30 };

export const OTHER_CITY_LINES = [
  {
    ...BUS,
    agencyId: 'QBUZZ',
    name: '1',
    startMinutes: [4, 10],
    calls: 'gn-station 3 zuiderdiep 5 umcg 14 zernike',
  },
  {
    ...BUS,
    agencyId: 'CXX',
    name: '401',
    startMinutes: [7, 15],
    calls: 'ehv-station 4 philips 5 evoluon 14 ehv-airport',
  },
  {
    ...BUS,
    agencyId: 'ARR',
    name: '300',
    startMinutes: [12, 21],
    calls: 'tb-station 22 efteling 9 waalwijk 24 ht-station',
  },
  {
    ...BUS,
    agencyId: 'CXX',
    name: '3',
    startMinutes: [9, 25],
    calls: 'ah-station 5 sonsbeek 7 openluchtmuseum 2 burgers-zoo',
  },
  {
    ...BUS,
    agencyId: 'QBUZZ',
    name: '431',
    startMinutes: [18, 3],
    calls: 'ledn-station 11 rijnsburg 12 katwijk',
  },
  {
    ...BUS,
    agencyId: 'QBUZZ',
    name: '858',
    serviceHours: [8, 20],
    startMinutes: [0, 10],
    calls: 'schiphol-plaza:B5 30 keukenhof 25 ledn-station',
  },
];
