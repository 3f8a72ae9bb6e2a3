export const AMSTERDAM_JUNCTIONS = `
  hall 52.3789 4.9003            ij-hall 52.3797 4.9012         ferry 52.3805 4.8992
  ruijter-east 52.3787 4.9048    square 52.3782 4.8995          square-west 52.3790 4.8974
  square-east 52.3775 4.9016     hendrik-singel 52.3797 4.8948  hendrik-west 52.3783 4.8963
  damrak 52.3773 4.8983          hendrik-zeedijk 52.3767 4.8998 hendrik-east 52.3765 4.9018
  kalkmarkt 52.3745 4.9048       oosterdok 52.3728 4.9080       oudebrug 52.3756 4.8961
  beurs 52.3744 4.8946           dam-east 52.3731 4.8932        dam 52.3734 4.8924
  dam-west 52.3736 4.8906        monument 52.3727 4.8941        rokin 52.3708 4.8925
  rokin-spui 52.3688 4.8921      munt 52.3671 4.8932            martelaar 52.3777 4.8954
  hekelveld 52.3772 4.8947       kolk 52.3762 4.8935            voorburgwal 52.3749 4.8917
  postzegelmarkt 52.3712 4.8899  spui 52.3688 4.8889            singel 52.3790 4.8939
  haringpakker 52.3770 4.8962    nieuwendijk-kolk 52.3759 4.8950 zoutsteeg 52.3746 4.8936
  olof 52.3762 4.9000            niezel 52.3751 4.8981          warmoes 52.3738 4.8959
  zeedijk 52.3757 4.9008         stormsteeg 52.3744 4.9005      gelderse 52.3743 4.9014
  nieuwmarkt 52.3727 4.9001      antonie 52.3718 4.9007         zuiderkerk 52.3706 4.9008
  sluis 52.3696 4.9012           visserplein 52.3681 4.9041     blauwbrug 52.3666 4.9018
  rembrandt 52.3662 4.8967       damstraat 52.3719 4.8960       hoogstraat 52.3712 4.8982
  doelen 52.3681 4.8960          kalver 52.3712 4.8915          kalver-spui 52.3688 4.8908
  lijnbaan 52.3768 4.8911        raadhuis 52.3735 4.8885        singel-spui 52.3690 4.8879
  koningsplein 52.3677 4.8893    westermarkt 52.3740 4.8840     haarlemmer 52.3812 4.8893`;

export const AMSTERDAM_STREETS = `
  Stationspassage: square hall ij-hall
  De Ruijterkade: ferry ij-hall ruijter-east
  Cuyperspassage: square-west ferry
  Stationsplein: hendrik-west square-west square square-east hendrik-east
  Stationsplein: damrak square
  Prins Hendrikkade: hendrik-singel hendrik-west damrak hendrik-zeedijk hendrik-east
  Prins Hendrikkade: hendrik-east kalkmarkt oosterdok
  Damrak: damrak oudebrug beurs dam-east
  Dam: dam-west dam dam-east monument
  Rokin: dam-east rokin rokin-spui munt
  Martelaarsgracht: hendrik-west martelaar hekelveld
  Nieuwezijds Voorburgwal: hekelveld kolk voorburgwal dam-west postzegelmarkt spui
  Nieuwendijk: singel martelaar haringpakker nieuwendijk-kolk zoutsteeg dam
  Haarlemmerstraat: singel haarlemmer
  Oudebrugsteeg: nieuwendijk-kolk oudebrug niezel
  Nieuwezijds Kolk: nieuwendijk-kolk kolk
  Lijnbaanssteeg: kolk lijnbaan
  Warmoesstraat: olof niezel warmoes monument
  Beursplein: beurs warmoes
  Zeedijk: hendrik-zeedijk olof zeedijk stormsteeg nieuwmarkt
  Geldersekade: hendrik-east gelderse nieuwmarkt
  Lange Niezel: niezel stormsteeg gelderse
  Sint Antoniesbreestraat: nieuwmarkt antonie zuiderkerk sluis
  Jodenbreestraat: sluis visserplein
  Waterlooplein: visserplein blauwbrug
  Oudeschans: sluis oosterdok
  Amstelstraat: blauwbrug rembrandt
  Reguliersbreestraat: rembrandt munt
  Damstraat: monument damstraat
  Oude Hoogstraat: damstraat hoogstraat zuiderkerk
  Kloveniersburgwal: nieuwmarkt hoogstraat doelen
  Nieuwe Doelenstraat: doelen munt
  Kalverstraat: dam kalver kalver-spui munt
  Spui: singel-spui spui kalver-spui rokin-spui
  Singel: hendrik-singel singel lijnbaan raadhuis singel-spui koningsplein munt
  Raadhuisstraat: dam-west raadhuis westermarkt`;
