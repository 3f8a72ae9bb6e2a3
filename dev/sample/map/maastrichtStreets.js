export const MAASTRICHT_JUNCTIONS = `
  platforms 50.8503 5.7056    station 50.8498 5.7050     bus-station 50.8507 5.7045
  maarten 50.8519 5.7038      footbridge 50.8503 5.7075  meerssen 50.8481 5.7090
  koningsplein 50.8481 5.7105 spoorweglaan 50.8478 5.7060 percee 50.8495 5.7020
  wyck 50.8494 5.6988         bridge-east 50.8493 5.6975 bridge-west 50.8492 5.6948
  kersenmarkt 50.8492 5.6931  dinghuis 50.8500 5.6925    spilstraat 50.8499 5.6908
  vrijthof 50.8497 5.6891     bredestraat 50.8484 5.6893 munt 50.8510 5.6918
  markt 50.8514 5.6902        singel-north 50.8514 5.6997 singel-south 50.8471 5.7027
  mosae 50.8521 5.6940        ceramique 50.8453 5.7021   bonnefanten 50.8428 5.7028
  hoogbrug 50.8472 5.6996     boulevard 50.8476 5.6953   vrouweplein 50.8477 5.6929`;

export const MAASTRICHT_STREETS = `
  Stationshal: station platforms
  Passerelle [steps]: platforms footbridge
  Meerssenerweg: footbridge meerssen
  Scharnerweg: spoorweglaan meerssen koningsplein
  Parallelweg: station bus-station maarten
  Spoorweglaan: station spoorweglaan
  Sint Maartenslaan: maarten singel-north
  Akerstraat: spoorweglaan singel-south
  Stationsstraat: station percee
  Wycker Brugstraat: percee wyck bridge-east
  Sint Servaasbrug: bridge-east bridge-west
  Maastrichter Brugstraat: bridge-west kersenmarkt
  Kleine Staat: kersenmarkt dinghuis
  Grote Staat: dinghuis spilstraat vrijthof
  Muntstraat: dinghuis munt
  Markt: munt markt
  Spilstraat: markt spilstraat
  Wilhelminasingel: singel-south percee singel-north
  Wilhelminabrug: singel-north mosae
  Gubbelstraat: mosae markt
  Maasboulevard: mosae bridge-west boulevard
  Avenue Céramique: singel-south ceramique bonnefanten
  Rechtstraat: wyck hoogbrug
  Hoogbrugstraat: hoogbrug singel-south
  Graanmarkt: boulevard vrouweplein
  Wolfstraat: vrouweplein kersenmarkt
  Bredestraat: vrouweplein bredestraat
  Vrijthof: bredestraat vrijthof`;
