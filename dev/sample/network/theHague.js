export const THE_HAGUE_STOPS = `
  gvc-cs         52.0810 4.3240  Den Haag, Centraal Station
  hollands-spoor 52.0705 4.3215  Den Haag, Station Hollands Spoor
  noi            52.0790 4.3437  Den Haag, Station Laan van NOI
  beatrix        52.0812 4.3350  Den Haag, Beatrixkwartier
  spui           52.0778 4.3145  Den Haag, Spui
  grote-markt    52.0755 4.3090  Den Haag, Grote Markt
  westeinde      52.0738 4.3000  Den Haag, HMC Westeinde
  fahrenheit     52.0765 4.2740  Den Haag, Fahrenheitstraat
  loosduinen     52.0555 4.2350  Den Haag, Loosduinen
  bierkade       52.0748 4.3182  Den Haag, Bierkade [inaccessible]
  buitenhof      52.0795 4.3105  Den Haag, Buitenhof
  kneuterdijk    52.0818 4.3092  Den Haag, Kneuterdijk
  vredespaleis   52.0872 4.2980  Den Haag, Vredespaleis
  world-forum    52.0945 4.2880  Den Haag, World Forum
  keizerstraat   52.1045 4.2760  Den Haag, Keizerstraat [inaccessible]
  kurhaus        52.1125 4.2840  Den Haag, Kurhaus
  scheveningen   52.1168 4.2895  Den Haag, Scheveningen Noord
  malieveld      52.0848 4.3170  Den Haag, Malieveld
  madurodam      52.0990 4.2995  Den Haag, Madurodam
  haagse-markt   52.0630 4.2985  Den Haag, Haagse Markt
  zuiderpark     52.0565 4.2935  Den Haag, Zuiderpark
  kunstmuseum    52.0890 4.2805  Den Haag, Kunstmuseum
  kijkduin       52.0678 4.2225  Den Haag, Kijkduin
  herenstraat    52.0535 4.3400  Rijswijk, Herenstraat
  prinsenhof     52.0120 4.3535  Delft, Prinsenhof
  dt-station     52.0075 4.3572  Delft, Station
  leidschenveen  52.0648 4.3995  Den Haag, Leidschenveen
  centrum-west   52.0605 4.4870  Zoetermeer, Centrum-West`;

const TRAM = { agencyId: 'HTM', mode: 'tram', headwayMinutes: 15 };

export const THE_HAGUE_LINES = [
  {
    ...TRAM,
    name: '1',
    startMinutes: [2, 8],
    isAccessible: false,
    calls: `scheveningen 2 kurhaus 4 keizerstraat 4 world-forum 3 vredespaleis 4 kneuterdijk
      1 buitenhof 3 bierkade 3 hollands-spoor 8 herenstraat 14 prinsenhof 2 dt-station`,
  },
  {
    ...TRAM,
    name: '3',
    startMinutes: [5, 0],
    calls: `loosduinen 12 fahrenheit 7 westeinde 2 grote-markt 1 spui 2 gvc-cs 2 beatrix 2 noi
      7 leidschenveen 10 centrum-west`,
  },
  {
    ...TRAM,
    name: '9',
    headwayMinutes: 10,
    startMinutes: [6, 3],
    runsAllNight: true,
    calls: `scheveningen 2 kurhaus 5 madurodam 6 malieveld 2 gvc-cs 4 bierkade 3 hollands-spoor
      6 haagse-markt 3 zuiderpark`,
  },
  {
    agencyId: 'HTM',
    mode: 'bus',
    name: '24',
    headwayMinutes: 20,
    startMinutes: [9, 4],
    calls: 'gvc-cs 5 kneuterdijk 4 vredespaleis 4 kunstmuseum 15 kijkduin',
  },
];
