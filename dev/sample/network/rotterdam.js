export const ROTTERDAM_STOPS = `
  rtd-cs           51.9238 4.4700  Rotterdam, Centraal Station
  stadhuis         51.9232 4.4782  Rotterdam, Stadhuis
  beurs            51.9183 4.4812  Rotterdam, Beurs
  leuvehaven       51.9128 4.4822  Rotterdam, Leuvehaven
  wilhelminaplein  51.9070 4.4925  Rotterdam, Wilhelminaplein
  rijnhaven        51.9035 4.4970  Rotterdam, Rijnhaven
  maashaven        51.8972 4.4947  Rotterdam, Maashaven
  zuidplein        51.8868 4.4885  Rotterdam, Zuidplein
  slinge           51.8745 4.4777  Rotterdam, Slinge
  blijdorp         51.9305 4.4580  Rotterdam, Blijdorp
  meijersplein     51.9560 4.4625  Rotterdam, Meijersplein
  rodenrijs        51.9757 4.4607  Berkel en Rodenrijs, Rodenrijs
  pijnacker        52.0200 4.4378  Pijnacker, Centrum
  nootdorp         52.0478 4.4143  Nootdorp, Metrostation
  schiedam         51.9220 4.4097  Schiedam, Station Centrum
  marconiplein     51.9133 4.4327  Rotterdam, Marconiplein
  delfshaven       51.9100 4.4458  Rotterdam, Delfshaven
  dijkzigt         51.9122 4.4662  Rotterdam, Dijkzigt
  eendrachtsplein  51.9165 4.4735  Rotterdam, Eendrachtsplein
  blaak            51.9198 4.4895  Rotterdam, Station Blaak
  oostplein        51.9232 4.4970  Rotterdam, Oostplein
  kralingse-zoom   51.9215 4.5335  Rotterdam, Kralingse Zoom
  alexander        51.9515 4.5522  Rotterdam, Station Alexander
  kruisplein       51.9215 4.4712  Rotterdam, Kruisplein
  museumpark       51.9142 4.4755  Rotterdam, Museumpark [inaccessible]
  willemsplein     51.9090 4.4815  Rotterdam, Willemsplein
  woudestein       51.9195 4.5245  Rotterdam, Erasmus Universiteit
  kuip             51.8930 4.5195  Rotterdam, Stadion Feijenoord
  beverwaard       51.8905 4.5680  Rotterdam, Beverwaard
  diergaarde       51.9275 4.4500  Rotterdam, Diergaarde Blijdorp
  rtd-airport      51.9490 4.4340  Rotterdam, Rotterdam The Hague Airport
  euromast         51.9058 4.4655  Rotterdam, Euromast
  erasmusbrug      51.9098 4.4835  Rotterdam, Erasmusbrug
  stormpolder      51.9055 4.5745  Krimpen aan den IJssel, Stormpolder
  kinderdijk       51.8895 4.6345  Kinderdijk, Molenkade
  merwekade        51.8205 4.6745  Dordrecht, Merwekade`;

const METRO = { agencyId: 'RET', mode: 'metro', headwayMinutes: 10 };
const TRAM = { agencyId: 'RET', mode: 'tram', headwayMinutes: 15 };
const BUS = { agencyId: 'RET', mode: 'bus', headwayMinutes: 20 };

export const ROTTERDAM_LINES = [
  {
    ...METRO,
    name: 'E',
    startMinutes: [4, 1],
    calls: `gvc-cs:11/12 3 noi 9 nootdorp 4 pijnacker 7 rodenrijs 3 meijersplein 4 blijdorp
      2 rtd-cs 1 stadhuis 2 beurs 1 leuvehaven 2 wilhelminaplein 1 rijnhaven 1 maashaven
      2 zuidplein 3 slinge`,
  },
  {
    ...METRO,
    name: 'B',
    startMinutes: [2, 7],
    calls: `schiedam 3 marconiplein 2 delfshaven 3 dijkzigt 1 eendrachtsplein 1 beurs:3/4 2 blaak
      1 oostplein 5 kralingse-zoom 9 alexander`,
  },
  {
    ...TRAM,
    name: '3',
    startMinutes: [3, 9],
    runsAllNight: true,
    calls: 'rtd-cs 1 kruisplein 4 beurs 2 leuvehaven 3 wilhelminaplein 8 kuip 11 beverwaard',
  },
  {
    ...TRAM,
    name: '7',
    startMinutes: [6, 12],
    isAccessible: false,
    calls: `willemsplein 4 museumpark 1 eendrachtsplein 2 kruisplein 2 rtd-cs 3 stadhuis
      8 oostplein 8 woudestein`,
  },
  {
    ...BUS,
    name: '33',
    startMinutes: [5, 14],
    calls: 'rtd-cs 6 diergaarde 14 rtd-airport 7 meijersplein',
  },
  { ...BUS, name: '44', startMinutes: [11, 2], calls: 'rtd-cs 7 dijkzigt 2 euromast 10 zuidplein' },
  {
    agencyId: 'WATERBUS',
    mode: 'ferry',
    name: '20',
    headwayMinutes: 30,
    serviceHours: [7, 21],
    startMinutes: [5, 0],
    calls: 'erasmusbrug 18 stormpolder 12 kinderdijk 28 merwekade',
  },
];
