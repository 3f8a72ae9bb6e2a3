const TRAIN = { mode: 'train', headwayMinutes: 30 };
const SPRINTER = { ...TRAIN, agencyId: 'IFF:NS', name: 'Sprinter' };
const ARRIVA = { ...TRAIN, agencyId: 'IFF:ARRIVA' };
const KEOLIS = { ...TRAIN, agencyId: 'IFF:KEOLIS' };

export const STOPPING_TRAIN_LINES = [
  {
    ...SPRINTER,
    headwayMinutes: 15,
    startMinutes: [1, 4],
    calls: 'asd:11a 6 ass:11/12 4 asdl 8 shl:4/3 5 hfd:3/1 11 ssh 7 ledn:8/5 12 laa:4/3 4 gvc:11',
  },
  {
    ...SPRINTER,
    startMinutes: [14, 8],
    calls: `utg 11 zzs 5 zd:5/1 6 ass:6/4 8 asd:2b/7a 5 asdm:9/8 3 asa:4/1 4 dvd:8/5 2 asb:7/2
      5 ac 8 bkl 4 mas 8 ut:14`,
  },
  { ...SPRINTER, startMinutes: [26, 4], calls: 'asd:1 5 ass:7/8 14 hlm:8/1 4 ovn 6 zvt' },
  { ...SPRINTER, startMinutes: [0, 22], calls: 'hlm:8 15 bv 9 utg 5 cas 11 amr:3 8 hwd 15 hn:3' },
  {
    ...SPRINTER,
    startMinutes: [8, 12],
    calls: `asd:13b 6 asdm:3/2 5 dmn 7 wp:5/2 7 ampo 8 alm:3/2 6 almb 14 lls:4/1 12 dron 8 kpnz
      11 zl:1`,
  },
  {
    ...SPRINTER,
    startMinutes: [11, 10],
    calls: 'asd:11b 5 asdm:3/2 6 dmn 7 wp:6/1 6 ndb 10 hvs:2/5 6 brn 8 amf:4',
  },
  {
    ...SPRINTER,
    startMinutes: [27, 20],
    calls: 'hfd 6 shl:3/4 7 asdz:2/4 2 rai 4 dvd 11 wp:6/1 6 ndb 10 hvs:3/5 15 uto 4 ut:2',
  },
  {
    ...SPRINTER,
    startMinutes: [21, 23],
    calls: 'ut:3 4 uto 5 bhv 4 dld 9 amf:2/5 12 nkk 10 eml 4 hd 8 ns 6 hde 13 zl:9',
  },
  {
    ...SPRINTER,
    startMinutes: [24, 2],
    calls: 'zl:5 16 mp 11 hgv 8 bl 10 asn:1/3 17 gerp:3/4 3 gn:5',
  },
  {
    ...SPRINTER,
    startMinutes: [7, 2],
    calls: `gvc:4 4 vb 8 ztm 17 gd:5/10 13 wd:4/6 11 utlr 7 ut:21/20 2 utvr:4/1 7 htn 9 cl
      9 gdm:4/3 6 zbm 9 ht:4`,
  },
  { ...SPRINTER, startMinutes: [15, 20], calls: 'gdm:5 12 tl' },
  { ...SPRINTER, startMinutes: [22, 24], calls: 'ledn:1 15 apn 7 bdg 8 wd:4/6 12 ut:20' },
  {
    ...SPRINTER,
    headwayMinutes: 15,
    startMinutes: [6, 3],
    calls: 'gvc:2 4 gv:3/5 6 rsw 4 dt 9 sdm:3/5 6 rtd:7/8 3 rtb:4/1 3 rtz 7 brd 6 zwd 3 ddr:3',
  },
  { ...SPRINTER, startMinutes: [9, 27], calls: 'rtd:16 5 rtn 4 rta 14 gd:5' },
  {
    ...SPRINTER,
    startMinutes: [23, 1],
    calls: 'ah:6 9 est 11 nm:3/4 11 wc 11 o 18 ht:7/1 17 tb:3/1 19 bd:8/3 13 zlw 11 ddr:4',
  },
  {
    ...SPRINTER,
    startMinutes: [8, 5],
    calls: 'ht:4 5 vg 7 btl:5/6 7 bet 5 ehs 6 ehv:3/4 6 gp 17 wt:3',
  },
  {
    ...ARRIVA,
    name: 'RS18',
    headwayMinutes: 15,
    startMinutes: [6, 3],
    runsAllNight: true,
    calls: 'mtr 4 mt:5a/4b 4 mtn 3 mes 3 sgl 3 vk 4 sog 3 kmr 4 vdl 6 hrl:5/1 4 lg 8 krd',
  },
  {
    ...ARRIVA,
    name: 'RS12',
    startMinutes: [12, 4],
    calls: 'mtr 3 mt:4a/5b 7 bde 6 bk 4 lut 6 std:1/3 6 srn 4 ec 9 rm:1',
  },
  { ...ARRIVA, name: 'RS15', startMinutes: [18, 20], calls: 'std:20 4 gln 8 nh 4 hb 4 hrl:2' },
  {
    ...ARRIVA,
    name: 'RS11',
    startMinutes: [8, 6],
    calls: 'nm:35 4 nmh 9 ck 10 bmr 13 vry 13 br 5 vl:1 12 rv 11 rm:3b',
  },
  { ...ARRIVA, name: 'RE1', startMinutes: [14, 9], calls: 'lw:8 9 fwd 8 bp 8 zh 10 gn:2' },
  { ...ARRIVA, name: 'RS2', startMinutes: [20, 12], calls: 'lw:5 16 fn 11 hlgh:1' },
  { ...ARRIVA, name: 'RS3', startMinutes: [23, 16], calls: 'lw:1 19 sk' },
  {
    ...ARRIVA,
    mode: 'bus',
    name: 'Stopbus i.p.v. trein',
    headwayMinutes: 60,
    startMinutes: [48, 27],
    isAccessible: false,
    calls: 'sk 21 wk 22 stv',
  },
  { ...ARRIVA, name: 'RS5', startMinutes: [18, 2], calls: 'gn:1 11 swd 21 apg 6 dz' },
  { ...ARRIVA, name: 'RS6', startMinutes: [22, 4], calls: 'gn:3 3 gerp 13 hgz 17 ws' },
  {
    ...ARRIVA,
    name: 'RS20',
    startMinutes: [21, 15],
    calls: 'zl:15 8 dl 8 omn 6 mrb 6 hdb 12 co 17 emn',
  },
  { ...ARRIVA, name: 'RS30', startMinutes: [2, 6], calls: 'apd:3 19 zp:1 15 rl 18 ww' },
  { ...ARRIVA, name: 'RS32', startMinutes: [1, 20], calls: 'ah:6b 16 zv:4/3 17 dtc 23 atn 9 ww' },
  { ...KEOLIS, name: 'RS22', startMinutes: [18, 3], calls: 'zl:12 11 kpn:1' },
  {
    ...KEOLIS,
    name: 'RS23',
    startMinutes: [7, 4],
    calls: 'zl:9 17 rat 10 nvd 7 wdn 5 aml:2/4 15 hgl:3/2 9 es:4',
  },
  { ...KEOLIS, name: 'RS34', startMinutes: [10, 14], calls: 'amf:4b 17 bnc 8 ltn 11 ed:1' },
  {
    ...TRAIN,
    agencyId: 'IFF:QBUZZ',
    name: 'Stoptrein',
    startMinutes: [4, 8],
    calls: 'ddr:15 12 sdt 16 gr 24 gdm:1',
  },
];
