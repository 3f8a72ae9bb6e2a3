/** One landmark a line: latitude, longitude, and its name followed by other names after `|`. */
export const LANDMARKS_BY_TOWN = {
  Amsterdam: `
    52.3600 4.8852  Rijksmuseum | 荷兰国立博物馆 | متحف ريكز | Рейксмюсеум
    52.3584 4.8811  Van Gogh Museum | 梵高博物馆 | متحف فان جوخ | Музей Ван Гога
    52.3752 4.8840  Anne Frank Huis | Anne Frank House | 安妮之家 | بيت آن فرانك
    52.3731 4.8914  Koninklijk Paleis | Royal Palace | Paleis op de Dam
    52.3563 4.8790  Concertgebouw
    52.3660 4.9165  ARTIS | Artis Zoo
    52.3741 4.9123  NEMO Science Museum
    52.3743 4.8981  Oude Kerk | Old Church
    52.3750 4.8962  Beurs van Berlage
    52.3843 4.9008  Eye Filmmuseum
    52.3580 4.8686  Vondelpark
    52.3143 4.9419  Johan Cruijff ArenA | Ajax Stadium
    52.3412 4.8885  RAI Amsterdam
    52.3632 4.9120  Universiteit van Amsterdam | UvA Roeterseiland
    52.3340 4.8657  Vrije Universiteit | VU
    52.2946 4.9580  Amsterdam UMC | AMC Ziekenhuis
    52.3583 4.9156  OLVG Oost | Onze Lieve Vrouwe Gasthuis Ziekenhuis`,
  Rotterdam: `
    51.9201 4.4869  Markthal | Market Hall
    51.9054 4.4666  Euromast
    51.9090 4.4868  Erasmusbrug | Erasmus Bridge
    51.9203 4.4906  Kubuswoningen | Cube Houses
    51.9273 4.4500  Diergaarde Blijdorp | Rotterdam Zoo
    51.8939 4.5231  De Kuip | Stadion Feijenoord
    51.9107 4.4686  Erasmus MC | Erasmus Ziekenhuis
    51.9177 4.5256  Erasmus Universiteit | EUR Woudestein
    51.8828 4.4882  Rotterdam Ahoy`,
  'Den Haag': `
    52.0804 4.3143  Mauritshuis | 莫瑞泰斯皇家美术馆
    52.0796 4.3130  Binnenhof | Parliament
    52.0866 4.2955  Vredespaleis | Peace Palace | 和平宫 | قصر السلام
    52.0995 4.2975  Madurodam
    52.1150 4.2820  De Pier | Scheveningen Beach
    52.0897 4.2807  Kunstmuseum Den Haag
    52.0557 4.2637  HagaZiekenhuis | Haga Ziekenhuis Leyweg`,
  Utrecht: `
    52.0907 5.1214  Domtoren | Dom Tower
    52.0878 5.1318  Spoorwegmuseum | Railway Museum
    52.0925 5.1130  TivoliVredenburg
    52.0872 5.1047  Jaarbeurs
    52.0866 5.1797  UMC Utrecht | Academisch Ziekenhuis
    52.0850 5.1720  Universiteit Utrecht | UU De Uithof
    52.0783 5.1458  Stadion Galgenwaard`,
  Maastricht: `
    50.8487 5.6872  Sint-Servaasbasiliek | Basilica of Saint Servatius
    50.8425 5.7019  Bonnefanten | Bonnefanten Museum
    50.8503 5.6898  Boekhandel Dominicanen
    50.8345 5.7135  Maastricht UMC+ | Academisch Ziekenhuis
    50.8470 5.6866  Universiteit Maastricht
    50.8378 5.7133  MECC Maastricht`,
  Valkenburg: `
    50.8620 5.8308  Kasteelruïne Valkenburg | Valkenburg Castle
    50.8575 5.8225  Thermae 2000`,
  Kerkrade: `
    50.8706 6.0480  GaiaZOO`,
  Vaals: `
    50.7545 6.0208  Drielandenpunt | Three-Country Point`,
  Delft: `
    52.0022 4.3736  TU Delft | Technische Universiteit Delft`,
  Leiden: `
    52.1570 4.4855  Universiteit Leiden
    52.1662 4.4775  LUMC | Leids Universitair Ziekenhuis
    52.1648 4.4731  Naturalis`,
  Eindhoven: `
    51.4478 5.4856  TU Eindhoven | Technische Universiteit Eindhoven
    51.4417 5.4675  Philips Stadion | PSV Stadium`,
  Groningen: `
    53.2123 6.5660  Groninger Museum
    53.2193 6.5630  Rijksuniversiteit Groningen | RUG Universiteit
    53.2210 6.5760  UMCG | Universitair Ziekenhuis`,
  Nijmegen: `
    51.8225 5.8650  Radboud Universiteit
    51.8240 5.8610  Radboudumc | Radboud Ziekenhuis`,
  Haarlem: `
    52.3804 4.6403  Teylers Museum`,
  "'s-Hertogenbosch": `
    51.6880 5.3085  Sint-Janskathedraal | Saint John's Cathedral`,
};
