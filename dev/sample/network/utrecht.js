export const UTRECHT_STOPS = `
  centrumzijde    52.0902 5.1116  Utrecht, CS Centrumzijde
  jaarbeurszijde  52.0885 5.1085  Utrecht, CS Jaarbeurszijde
  vredenburg      52.0930 5.1140  Utrecht, Vredenburg
  neude           52.0934 5.1188  Utrecht, Neude
  janskerkhof     52.0932 5.1222  Utrecht, Janskerkhof
  schouwburg      52.0935 5.1275  Utrecht, Stadsschouwburg
  wittevrouwen    52.0950 5.1305  Utrecht, Wittevrouwen
  oorsprongpark   52.0947 5.1385  Utrecht, Oorsprongpark
  rijnsweerd      52.0905 5.1560  Utrecht, Rijnsweerd Noord
  botanisch       52.0875 5.1690  Utrecht, Botanische Tuinen
  vaartsche-rijn  52.0785 5.1225  Utrecht, Station Vaartsche Rijn
  galgenwaard     52.0795 5.1470  Utrecht, Stadion Galgenwaard
  padualaan       52.0845 5.1685  Utrecht, Padualaan
  heidelberglaan  52.0850 5.1745  Utrecht, Heidelberglaan
  umc             52.0856 5.1795  Utrecht, UMC Utrecht
  science-park    52.0905 5.1830  Utrecht, P+R Science Park
  kanaleneiland   52.0665 5.1000  Utrecht, Kanaleneiland Zuid
  westraven       52.0575 5.1050  Utrecht, P+R Westraven
  nieuwegein      52.0285 5.0835  Nieuwegein, City
  domplein        52.0910 5.1220  Utrecht, Domplein [inaccessible]
  centraal-museum 52.0838 5.1262  Utrecht, Centraal Museum
  spoorwegmuseum  52.0885 5.1310  Utrecht, Maliebaan [inaccessible]
  wilhelminapark  52.0880 5.1405  Utrecht, Wilhelminapark
  diakonessenhuis 52.0825 5.1385  Utrecht, Diakonessenhuis
  lombok          52.0900 5.0985  Utrecht, Lombok
  oog-in-al       52.0860 5.0850  Utrecht, Oog in Al
  de-meern        52.0820 5.0365  De Meern, Centrum`;

const TRAM = { agencyId: 'UOV', mode: 'tram', headwayMinutes: 10 };
const BUS = { agencyId: 'UOV', mode: 'bus', headwayMinutes: 20 };

export const UTRECHT_LINES = [
  {
    ...TRAM,
    name: '22',
    startMinutes: [5, 2],
    calls: `centrumzijde:A2/A1 3 vaartsche-rijn 5 galgenwaard 4 padualaan 1 heidelberglaan 2 umc
      2 science-park`,
  },
  {
    ...TRAM,
    name: '20',
    headwayMinutes: 15,
    startMinutes: [1, 8],
    calls: 'centrumzijde:A1/A2 9 kanaleneiland 2 westraven 9 nieuwegein',
  },
  {
    ...BUS,
    name: '28',
    headwayMinutes: 10,
    startMinutes: [4, 0],
    runsAllNight: true,
    calls: `de-meern 10 oog-in-al 4 lombok 4 centrumzijde:B2/B1 2 vredenburg 1 neude 1 janskerkhof
      2 schouwburg 1 wittevrouwen 2 oorsprongpark 4 rijnsweerd 3 botanisch 3 umc 2 science-park`,
  },
  {
    ...BUS,
    name: '2',
    startMinutes: [8, 16],
    isAccessible: false,
    calls: `centrumzijde:B3 2 vredenburg 2 neude 1 janskerkhof 2 domplein 5 centraal-museum
      3 vaartsche-rijn`,
  },
  {
    ...BUS,
    name: '8',
    startMinutes: [15, 3],
    calls: `jaarbeurszijde:C5 4 vredenburg ~neude 2 janskerkhof 2 schouwburg 2 spoorwegmuseum
      3 wilhelminapark 3 diakonessenhuis`,
  },
];
