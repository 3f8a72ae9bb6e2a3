// As in the national feed, wheelchair access is unknown here and comes from the accessibility table.
const INTERCITY = {
  agencyId: 'IFF:NS',
  mode: 'train',
  name: 'IC',
  headwayMinutes: 30,
  dwellMinutes: 1,
  isAccessible: null,
};

export const INTERCITY_LINES = [
  {
    ...INTERCITY,
    startMinutes: [3, 1],
    runsAllNight: true,
    calls: `amr:4/5 9 cas ~utg 13 zd:4/2 7 ass:5/3 8 asd:4b/8a 8 asa:4/1 ~asb ~bkl 19 ut:18/7
      ~cl ~gdm 29 ht:6/3 ~btl 21 ehv:2/5 ~gp 17 wt 14 rm:2/3 ~ec 15 std:3/2 ~bde 15 mt:3`,
  },
  {
    ...INTERCITY,
    startMinutes: [23, 1],
    calls: `ekz 26 hn 12 pmr ~zd 16 ass:5/3 8 asd:5b/7a 8 asa:4/1 ~asb ~bkl 19 ut:18/7 ~cl ~gdm
      29 ht:6/3 ~btl 21 ehv:2/5 ~gp 17 wt 14 rm:2/3 ~ec 14 std:3/2`,
    portions: ['std:3/2 ~bde 15 mt:2', 'std:3/2 ~gln ~nh 15 hrl:4'],
  },
  {
    ...INTERCITY,
    startMinutes: [17, 13],
    calls: `hdr 19 sgn 10 hwd 9 amr:4/5 10 cas ~utg 13 zd:4/2 7 ass:5/3 8 asd:5a/8a 8 asa:4/1
      ~asb ~bkl 20 ut:19/5 9 db 13 klp 7 ed:4/3 14 ah:8/11 ~est 12 nm:1a`,
  },
  {
    ...INTERCITY,
    startMinutes: [3, 28],
    calls: `gvc:9 16 ledn:5/8 ~hfd 18 shl:1/5 9 asdz:1/3 7 asb:8/1 ~bkl 19 ut:19/5 ~db ~klp
      25 ed:4/3 14 ah:8/11 ~est 12 nm:1a`,
  },
  {
    ...INTERCITY,
    startMinutes: [20, 3],
    calls: `shl:2/4 9 asdz:1/3 6 asb:8/1 ~bkl 20 ut:15/5 ~cl ~gdm 29 ht:6/3 ~btl 22 ehv:1/6
      10 hm 7 dn 11 hrt 7 br 3 vl:3`,
  },
  {
    ...INTERCITY,
    name: 'IC direct',
    headwayMinutes: 15,
    startMinutes: [8, 5],
    calls: 'asd:14a ~ass ~asdl 15 shl:6/3 ~hfd 27 rtd:3/12 ~brd ~zlw 23 bd:6',
  },
  {
    ...INTERCITY,
    startMinutes: [5, 6],
    calls: `asd:2a 6 ass:7/8 10 hlm:6/3 4 had 14 ledn:9/4 10 laa:5/6 4 gv:4/6 7 dt 8 sdm:3/5
      7 rtd:6/9 3 rtb:3/2 ~brd 12 ddr:5/2 ~zlw 24 rsd:4/1 10 bgn 10 rb 8 krg 9 gs 13 mdb 7 vs`,
  },
  {
    ...INTERCITY,
    startMinutes: [20, 18],
    calls: 'asd:1 6 ass:7/8 11 hlm:6/3 5 had 16 ledn:9/4 11 gvc:10',
  },
  {
    ...INTERCITY,
    startMinutes: [12, 27],
    calls: 'asd:13a 6 ass:11/12 ~asdl 11 shl:5/3 ~hfd 16 ledn:9/4 12 gv:4/6 7 dt ~sdm 12 rtd:8',
  },
  {
    ...INTERCITY,
    startMinutes: [17, 14],
    calls: 'gvc:1 5 gv:3/5 7 dt ~sdm 15 rtd:4/11 ~brd ~zlw 23 bd:5/7 16 tb ~btl 22 ehv:5',
  },
  {
    ...INTERCITY,
    startMinutes: [24, 16],
    calls: `gvc:5 ~ztm 19 gd:3/8 ~wd 22 ut:11/8 ~dld 15 amf:1/6 25 apd:4/1 12 dv:3/4 ~wdn
      26 aml:2/4 12 hgl:3/2 7 es`,
  },
  {
    ...INTERCITY,
    startMinutes: [5, 18],
    calls: `rtd:14 8 rta 11 gd:3/8 ~wd 21 ut:11/9 ~dld 15 amf:2/7 ~hd ~hde 38 zl:6/3 ~mp ~hgv
      39 asn:1/3 17 gn:4`,
  },
  { ...INTERCITY, startMinutes: [20, 3], calls: 'rtd:14 8 rta 11 gd:3/8 ~wd 18 ut:12/9' },
  {
    ...INTERCITY,
    startMinutes: [3, 16],
    calls: `shl:1/5 9 asdz:2/4 ~wp ~ampo 21 alm:4/1 ~almb 15 lls:3/2 ~dron ~kpnz 28 zl:7/5
      16 mp 10 swk 9 wv 8 hr 19 lw:3`,
  },
  {
    ...INTERCITY,
    startMinutes: [0, 18],
    calls: 'asd:10b ~wp ~ndb 22 hvs:2/5 ~brn 13 amf:1/6 26 apd:4/1 10 dv:1',
  },
  {
    ...INTERCITY,
    startMinutes: [20, 27],
    calls: `zl:10 11 wh 6 ost 8 dv:4/3 13 zp:3/2 9 dr 16 ah:4/3 ~est 15 nm:4/3 ~wc 16 o
      16 ht:7/1 17 tb:3/1 17 bd:8/3 8 etn 11 rsd:3`,
  },
  {
    ...INTERCITY,
    name: 'Nachtnet',
    headwayMinutes: 60,
    serviceHours: [24, 29],
    startMinutes: [17, 2],
    calls: `ut:7 ~bkl 18 asb:1/8 13 asd:7a/4b ~ass ~asdl 19 shl:6/3 ~hfd 19 ledn:9/4 15 gv:4/6
      7 dt ~sdm 12 rtd:9`,
  },
];
