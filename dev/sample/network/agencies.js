/** Agency ids as in the national feed, where one operator can have several. */
export const AGENCIES = [
  { id: 'IFF:NS', name: 'NS', url: 'https://www.ns.nl' },
  { id: 'IFF:ARRIVA', name: 'Arriva', url: 'https://www.arriva.nl' },
  { id: 'ARR', name: 'Arriva', url: 'https://www.arriva.nl' },
  { id: 'IFF:KEOLIS', name: 'Keolis', url: 'https://www.keolis.nl' },
  { id: 'IFF:QBUZZ', name: 'Qbuzz', url: 'https://www.qbuzz.nl' },
  { id: 'QBUZZ', name: 'Qbuzz', url: 'https://www.qbuzz.nl' },
  { id: 'GVB', name: 'GVB', url: 'https://www.gvb.nl' },
  { id: 'RET', name: 'RET', url: 'https://www.ret.nl' },
  { id: 'HTM', name: 'HTM', url: 'https://www.htm.nl' },
  { id: 'UOV', name: 'U-OV', url: 'https://www.u-ov.info' },
  { id: 'CXX', name: 'Connexxion', url: 'https://www.connexxion.nl' },
  { id: 'EBS', name: 'EBS', url: 'https://www.ebs-ov.nl' },
  { id: 'WATERBUS', name: 'Waterbus', url: 'https://www.waterbus.nl' },
];
