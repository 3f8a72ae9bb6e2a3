/** Rail stations by province, under their NS station codes. See ../README.md for the notation. */
export const RAIL_STATIONS_BY_PROVINCE = {
  Groningen: `
    gn    53.2106 6.5647  Groningen
    gerp  53.2048 6.5854  Groningen Europapark
    zh    53.2486 6.4062  Zuidhorn
    swd   53.2911 6.5404  Sauwerd
    apg   53.3258 6.8620  Appingedam
    dz    53.3337 6.9241  Delfzijl
    hgz   53.1598 6.7708  Hoogezand-Sappemeer
    ws    53.1392 7.0351  Winschoten`,
  Fryslân: `
    lw    53.1958 5.7922  Leeuwarden
    hr    52.9614 5.9142  Heerenveen
    wv    52.8808 6.0036  Wolvega [inaccessible]
    bp    53.2565 6.1446  Buitenpost
    fwd   53.2352 5.9887  Feanwâlden
    fn    53.1824 5.5483  Franeker
    hlgh  53.1749 5.4113  Harlingen Haven
    sk    53.0329 5.6524  Sneek
    wk    52.9725 5.4564  Workum
    stv   52.8866 5.3600  Stavoren`,
  Drenthe: `
    asn   52.9917 6.5708  Assen
    bl    52.8547 6.5211  Beilen
    hgv   52.7339 6.4736  Hoogeveen
    mp    52.6908 6.1975  Meppel
    co    52.6636 6.7356  Coevorden
    emn   52.7900 6.8994  Emmen`,
  Overijssel: `
    zl    52.5047 6.0919  Zwolle
    swk   52.7915 6.1146  Steenwijk
    kpn   52.5597 5.9217  Kampen
    kpnz  52.5331 5.9131  Kampen Zuid
    dl    52.4983 6.2586  Dalfsen
    omn   52.5094 6.4158  Ommen
    mrb   52.5094 6.5753  Mariënberg
    hdb   52.5728 6.6286  Hardenberg
    rat   52.3917 6.2775  Raalte
    nvd   52.3661 6.4620  Nijverdal
    wdn   52.3614 6.5917  Wierden
    aml   52.3581 6.6539  Almelo
    hgl   52.2617 6.7939  Hengelo
    es    52.2225 6.8900  Enschede
    wh    52.3903 6.1406  Wijhe
    ost   52.3347 6.1131  Olst
    dv    52.2575 6.1606  Deventer`,
  Flevoland: `
    ampo  52.3428 5.1519  Almere Poort
    alm   52.3750 5.2176  Almere Centrum
    almb  52.3942 5.2781  Almere Buiten
    lls   52.5078 5.4728  Lelystad Centrum
    dron  52.5344 5.7209  Dronten`,
  Gelderland: `
    ah    51.9850 5.8992  Arnhem Centraal
    est   51.9169 5.8550  Elst
    nm    51.8436 5.8522  Nijmegen
    nmh   51.8269 5.8675  Nijmegen Heyendaal
    wc    51.8117 5.7308  Wijchen
    ed    52.0278 5.6731  Ede-Wageningen
    apd   52.2092 5.9703  Apeldoorn
    zp    52.1453 6.1942  Zutphen
    dr    52.0450 6.1031  Dieren
    rl    52.0811 6.4493  Ruurlo
    zv    51.9231 6.0719  Zevenaar
    dtc   51.9586 6.2962  Doetinchem
    atn   51.9213 6.5786  Aalten
    ww    51.9677 6.7155  Winterswijk
    bnc   52.1400 5.5903  Barneveld Centrum
    ltn   52.0853 5.6244  Lunteren
    nkk   52.2222 5.4939  Nijkerk
    eml   52.3017 5.6147  Ermelo
    hd    52.3375 5.6197  Harderwijk
    ns    52.3708 5.7853  Nunspeet
    hde   52.4092 5.8936  't Harde [inaccessible]
    cl    51.9467 5.2269  Culemborg
    gdm   51.8830 5.2713  Geldermalsen
    zbm   51.8089 5.2633  Zaltbommel
    tl    51.8894 5.4222  Tiel`,
  Utrecht: `
    ut    52.0889 5.1103  Utrecht Centraal
    uto   52.1100 5.1247  Utrecht Overvecht
    utvr  52.0789 5.1217  Utrecht Vaartsche Rijn
    utlr  52.0990 5.0652  Utrecht Leidsche Rijn
    amf   52.1539 5.3706  Amersfoort Centraal
    bhv   52.1300 5.2039  Bilthoven
    dld   52.1403 5.2428  Den Dolder [inaccessible]
    brn   52.2083 5.2808  Baarn
    ac    52.2785 4.9770  Abcoude
    bkl   52.1715 4.9906  Breukelen
    mas   52.1353 5.0336  Maarssen
    wd    52.0850 4.8936  Woerden
    htn   52.0340 5.1682  Houten
    db    52.0653 5.2586  Driebergen-Zeist
    klp   52.0458 5.5739  Veenendaal-De Klomp`,
  'Noord-Holland': `
    asd   52.3789 4.9003  Amsterdam Centraal
    asa   52.3467 4.9178  Amsterdam Amstel
    asb   52.3122 4.9469  Amsterdam Bijlmer ArenA
    asdl  52.3578 4.8339  Amsterdam Lelylaan
    asdm  52.3606 4.9311  Amsterdam Muiderpoort
    rai   52.3372 4.8903  Amsterdam RAI
    ass   52.3889 4.8378  Amsterdam Sloterdijk
    asdz  52.3389 4.8724  Amsterdam Zuid
    dvd   52.3233 4.9364  Duivendrecht
    dmn   52.3451 4.9676  Diemen
    wp    52.3128 5.0431  Weesp
    ndb   52.2803 5.1569  Naarden-Bussum
    hvs   52.2258 5.1819  Hilversum
    shl   52.3094 4.7619  Schiphol Airport
    hfd   52.2933 4.7006  Hoofddorp
    hlm   52.3878 4.6383  Haarlem
    had   52.3592 4.6067  Heemstede-Aerdenhout
    ovn   52.3911 4.6061  Overveen [inaccessible]
    zvt   52.3753 4.5328  Zandvoort aan Zee
    bv    52.4783 4.6567  Beverwijk
    zd    52.4389 4.8136  Zaandam
    zzs   52.4692 4.8050  Zaandijk Zaanse Schans
    utg   52.5217 4.7017  Uitgeest
    cas   52.5458 4.6586  Castricum
    amr   52.6378 4.7397  Alkmaar
    hwd   52.6697 4.8228  Heerhugowaard
    sgn   52.7844 4.8053  Schagen
    hdr   52.9553 4.7611  Den Helder
    pmr   52.5031 4.9536  Purmerend
    hn    52.6447 5.0556  Hoorn
    ekz   52.6992 5.2864  Enkhuizen`,
  'Zuid-Holland': `
    rtd   51.9250 4.4689  Rotterdam Centraal
    rta   51.9519 4.5536  Rotterdam Alexander
    rtb   51.9203 4.4889  Rotterdam Blaak
    rtn   51.9422 4.4817  Rotterdam Noord [inaccessible]
    rtz   51.9044 4.5103  Rotterdam Zuid
    gvc   52.0803 4.3250  Den Haag Centraal
    gv    52.0697 4.3225  Den Haag HS
    laa   52.0786 4.3428  Den Haag Laan van NOI
    rsw   52.0397 4.3192  Rijswijk
    dt    52.0067 4.3564  Delft
    sdm   51.9212 4.4090  Schiedam Centrum
    brd   51.8547 4.5533  Barendrecht
    zwd   51.8150 4.6417  Zwijndrecht
    ddr   51.8072 4.6683  Dordrecht
    sdt   51.8297 4.7783  Sliedrecht
    gr    51.8339 4.9683  Gorinchem
    ledn  52.1661 4.4817  Leiden Centraal
    ssh   52.2153 4.5172  Sassenheim
    apn   52.1244 4.6578  Alphen aan den Rijn
    bdg   52.0814 4.7461  Bodegraven
    gd    52.0175 4.7044  Gouda
    ztm   52.0475 4.4772  Zoetermeer
    vb    52.0667 4.3594  Voorburg`,
  Zeeland: `
    vs    51.4458 3.5953  Vlissingen
    mdb   51.4947 3.6172  Middelburg
    gs    51.4981 3.8906  Goes
    krg   51.4650 4.0372  Kruiningen-Yerseke
    rb    51.4228 4.1611  Rilland-Bath`,
  'Noord-Brabant': `
    ht    51.6905 5.2936  's-Hertogenbosch
    vg    51.6556 5.2919  Vught [inaccessible]
    btl   51.5843 5.3191  Boxtel
    bet   51.5100 5.3892  Best
    ehs   51.4511 5.4558  Eindhoven Strijp-S
    ehv   51.4433 5.4814  Eindhoven Centraal
    gp    51.4197 5.5506  Geldrop
    hm    51.4756 5.6619  Helmond
    dn    51.4558 5.7889  Deurne
    tb    51.5606 5.0836  Tilburg
    bd    51.5956 4.7800  Breda
    zlw   51.6911 4.6631  Lage Zwaluwe
    etn   51.5750 4.6358  Etten-Leur
    rsd   51.5403 4.4583  Roosendaal
    bgn   51.4939 4.2961  Bergen op Zoom
    o     51.7656 5.5322  Oss
    ck    51.7267 5.8743  Cuijk
    bmr   51.6445 5.9390  Boxmeer`,
  Limburg: `
    mt    50.8503 5.7056  Maastricht
    mtn   50.8709 5.7177  Maastricht Noord
    mtr   50.8386 5.7172  Maastricht Randwyck
    mes   50.8829 5.7510  Meerssen
    sgl   50.8733 5.7972  Houthem-St. Gerlach [inaccessible]
    vk    50.8697 5.8322  Valkenburg
    sog   50.8564 5.8722  Schin op Geul
    kmr   50.8664 5.8906  Klimmen-Ransdaal
    vdl   50.8872 5.9303  Voerendaal
    hrl   50.8908 5.9750  Heerlen
    lg    50.8964 6.0192  Landgraaf
    krd   50.8617 6.0575  Kerkrade Centrum
    bde   50.8969 5.7367  Bunde
    bk    50.9475 5.7867  Beek-Elsloo [inaccessible]
    lut   50.9756 5.8247  Geleen-Lutterade
    gln   50.9669 5.8431  Geleen Oost
    nh    50.9194 5.8928  Nuth
    hb    50.9056 5.9306  Hoensbroek
    std   51.0017 5.8586  Sittard
    srn   51.0614 5.8631  Susteren
    ec    51.1006 5.8789  Echt
    rm    51.1931 5.9942  Roermond
    wt    51.2486 5.7036  Weert
    rv    51.2832 6.0790  Reuver
    vl    51.3636 6.1728  Venlo
    br    51.3725 6.1550  Blerick
    hrt   51.4264 6.0422  Horst-Sevenum
    vry   51.5266 6.0142  Venray`,
};
