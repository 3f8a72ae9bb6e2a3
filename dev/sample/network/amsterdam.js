export const AMSTERDAM_STOPS = `
  asd-cs           52.3781 4.8996  Amsterdam, Centraal Station
  ijzijde          52.3806 4.8994  Amsterdam, Veer Centraal Station
  buiksloterweg    52.3822 4.9031  Amsterdam, Buiksloterweg
  ndsm             52.4011 4.8912  Amsterdam, NDSM-werf
  asd-noord        52.4020 4.9325  Amsterdam, Noord
  noorderpark      52.3891 4.9191  Amsterdam, Noorderpark
  rokin            52.3696 4.8923  Amsterdam, Rokin
  vijzelgracht     52.3594 4.8912  Amsterdam, Vijzelgracht
  pijp             52.3529 4.8906  Amsterdam, De Pijp
  europaplein      52.3407 4.8919  Amsterdam, Europaplein
  asd-zuid         52.3401 4.8737  Amsterdam, Station Zuid
  nieuwmarkt       52.3719 4.9013  Amsterdam, Nieuwmarkt
  waterlooplein    52.3675 4.9033  Amsterdam, Waterlooplein
  weesperplein     52.3613 4.9079  Amsterdam, Weesperplein
  wibautstraat     52.3556 4.9110  Amsterdam, Wibautstraat
  amstelstation    52.3465 4.9186  Amsterdam, Amstelstation
  spaklerweg       52.3400 4.9208  Amsterdam, Spaklerweg
  madeweg          52.3295 4.9305  Amsterdam, Van der Madeweg
  bijlmer          52.3116 4.9474  Amsterdam, Station Bijlmer ArenA
  holendrecht      52.2975 4.9594  Amsterdam, Station Holendrecht
  gein             52.2963 4.9889  Amsterdam, Gein
  isolatorweg      52.3952 4.8506  Amsterdam, Isolatorweg
  sloterdijk       52.3883 4.8388  Amsterdam, Station Sloterdijk
  galenstraat      52.3728 4.8356  Amsterdam, Jan van Galenstraat
  lelylaan         52.3573 4.8345  Amsterdam, Station Lelylaan
  heemstedestraat  52.3520 4.8344  Amsterdam, Heemstedestraat
  amstelveenseweg  52.3383 4.8575  Amsterdam, Amstelveenseweg
  overamstel       52.3315 4.9168  Amsterdam, Overamstel
  kolk             52.3763 4.8935  Amsterdam, Nieuwezijds Kolk
  dam              52.3735 4.8925  Amsterdam, Dam
  koningsplein     52.3677 4.8893  Amsterdam, Koningsplein
  keizersgracht    52.3663 4.8867  Amsterdam, Keizersgracht [inaccessible]
  leidseplein      52.3636 4.8822  Amsterdam, Leidseplein
  rijksmuseum      52.3604 4.8832  Amsterdam, Rijksmuseum
  museumplein      52.3580 4.8795  Amsterdam, Museumplein
  valeriusplein    52.3518 4.8630  Amsterdam, Valeriusplein
  hoofddorpplein   52.3515 4.8500  Amsterdam, Hoofddorpplein
  sloten           52.3455 4.7985  Amsterdam, Nieuw Sloten
  hartplein        52.3530 4.8822  Amsterdam, Roelof Hartplein
  victorieplein    52.3465 4.9060  Amsterdam, Victorieplein
  stadionweg       52.3475 4.8770  Amsterdam, Stadionweg
  elandsgracht     52.3690 4.8775  Amsterdam, Elandsgracht
  westermarkt      52.3740 4.8840  Amsterdam, Westermarkt
  marnixstraat     52.3722 4.8760  Amsterdam, Marnixstraat
  mercatorplein    52.3697 4.8505  Amsterdam, Mercatorplein
  geuzenveld       52.3770 4.8020  Amsterdam, Geuzenveld
  rembrandtplein   52.3662 4.8965  Amsterdam, Rembrandtplein [inaccessible]
  artis            52.3665 4.9112  Amsterdam, Artis
  alexanderplein   52.3635 4.9192  Amsterdam, Alexanderplein
  javaplein        52.3642 4.9390  Amsterdam, Javaplein
  muziekgebouw     52.3772 4.9125  Amsterdam, Muziekgebouw Bimhuis
  rietlandpark     52.3730 4.9340  Amsterdam, Rietlandpark
  steigereiland    52.3628 4.9810  Amsterdam, Steigereiland
  ijburg           52.3510 5.0050  Amsterdam, IJburg
  haarlemmerplein  52.3848 4.8835  Amsterdam, Haarlemmerplein
  kadijksplein     52.3703 4.9125  Amsterdam, Kadijksplein
  olympisch        52.3440 4.8568  Amsterdam, Olympisch Stadion
  schiphol-plaza   52.3086 4.7610  Schiphol, Plaza
  schiphol-noord   52.3230 4.7930  Schiphol, Knooppunt Noord
  amstelveen       52.3025 4.8590  Amstelveen, Busstation
  broek            52.4345 4.9985  Broek in Waterland, Dorp
  volendam         52.4945 5.0705  Volendam, Centrum
  edam             52.5105 5.0445  Edam, Busstation`;

const METRO = { agencyId: 'GVB', mode: 'metro', headwayMinutes: 10 };
const TRAM = { agencyId: 'GVB', mode: 'tram', headwayMinutes: 12 };
const BUS = { agencyId: 'GVB', mode: 'bus', headwayMinutes: 15 };
const FERRY = { agencyId: 'GVB', mode: 'ferry', headwayMinutes: 15 };

export const AMSTERDAM_LINES = [
  {
    ...METRO,
    name: '50',
    startMinutes: [2, 6],
    calls: `isolatorweg 2 sloterdijk 4 galenstraat 3 lelylaan 1 heemstedestraat 4 amstelveenseweg
      2 asd-zuid 5 overamstel 2 madeweg 4 bijlmer 3 holendrecht 4 gein`,
  },
  {
    ...METRO,
    name: '52',
    startMinutes: [0, 3],
    calls: `asd-noord 2 noorderpark 2 asd-cs:3/4 2 rokin 2 vijzelgracht 2 pijp 2 europaplein
      3 asd-zuid:3`,
  },
  {
    ...METRO,
    name: '54',
    startMinutes: [7, 1],
    calls: `asd-cs 2 nieuwmarkt 1 waterlooplein 1 weesperplein 2 wibautstraat 2 amstelstation
      1 spaklerweg 2 madeweg 4 bijlmer 3 holendrecht 4 gein`,
  },
  {
    ...TRAM,
    name: '2',
    startMinutes: [1, 5],
    calls: `asd-cs 2 kolk 2 dam 3 koningsplein 1 keizersgracht 3 leidseplein 2 rijksmuseum
      2 museumplein 4 valeriusplein 3 hoofddorpplein 4 heemstedestraat 8 sloten`,
  },
  {
    ...TRAM,
    name: '5',
    startMinutes: [4, 9],
    calls: `asd-zuid 3 stadionweg 3 hartplein 2 museumplein 2 rijksmuseum 2 leidseplein
      3 elandsgracht 2 marnixstraat`,
  },
  {
    ...TRAM,
    name: '12',
    startMinutes: [7, 2],
    calls: `asd-cs 2 kolk 2 dam 3 koningsplein 1 keizersgracht 3 leidseplein 2 rijksmuseum
      2 museumplein 2 hartplein 2 pijp 6 victorieplein 4 amstelstation`,
  },
  {
    ...TRAM,
    name: '13',
    startMinutes: [10, 3],
    calls: `asd-cs 2 kolk 2 dam 2 westermarkt 2 marnixstraat 7 mercatorplein 4 galenstraat
      9 geuzenveld`,
  },
  {
    ...TRAM,
    name: '14',
    startMinutes: [5, 8],
    isAccessible: false,
    calls: `asd-cs 3 dam 2 rokin 2 rembrandtplein 2 waterlooplein 3 artis 2 alexanderplein
      6 javaplein`,
  },
  {
    ...TRAM,
    name: '26',
    startMinutes: [3, 0],
    calls: 'asd-cs 2 muziekgebouw 3 rietlandpark 6 steigereiland 6 ijburg',
  },
  {
    ...BUS,
    name: '22',
    startMinutes: [6, 11],
    calls: 'sloterdijk 13 haarlemmerplein 7 asd-cs 5 kadijksplein 10 javaplein',
  },
  {
    ...BUS,
    name: 'N85',
    serviceId: 'friday-saturday',
    headwayMinutes: 60,
    serviceHours: [24, 29],
    startMinutes: [30, 15],
    calls: 'asd-cs 3 dam 4 rembrandtplein 4 weesperplein 6 amstelstation 12 bijlmer 11 gein',
  },
  {
    ...BUS,
    agencyId: 'CXX',
    name: '397',
    startMinutes: [2, 9],
    runsAllNight: true,
    calls: `schiphol-plaza:B17 6 schiphol-noord 9 amstelveenseweg 2 olympisch 8 museumplein
      2 rijksmuseum 2 leidseplein 3 elandsgracht`,
  },
  {
    ...BUS,
    agencyId: 'CXX',
    name: '300',
    startMinutes: [8, 4],
    calls: 'schiphol-plaza:B11 6 schiphol-noord 8 amstelveen 14 bijlmer',
  },
  {
    ...BUS,
    agencyId: 'EBS',
    name: '316',
    headwayMinutes: 30,
    startMinutes: [12, 20],
    calls: 'asd-cs 8 asd-noord 8 broek 13 volendam 9 edam',
  },
  {
    ...FERRY,
    name: 'F3',
    headwayMinutes: 6,
    startMinutes: [0, 3],
    runsAllNight: true,
    calls: 'ijzijde 3 buiksloterweg',
  },
  { ...FERRY, name: 'F4', startMinutes: [0, 0], calls: 'ijzijde 14 ndsm' },
];
