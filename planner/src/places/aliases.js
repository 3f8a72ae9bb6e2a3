/** Nicknames and other-language names, by the Dutch name that timetables use. */
export const ALIASES_BY_NAME = {
  Amsterdam:
    "A'dam|Mokum|阿姆斯特丹|アムステルダム|암스테르담|Амстердам|أمستردام|آمستردام|אמסטרדם|Άμστερνταμ|एम्स्टर्डम|อัมสเตอร์ดัม",
  Rotterdam:
    "R'dam|鹿特丹|ロッテルダム|로테르담|Роттердам|Ротердам|روتردام|רוטרדם|Ρότερνταμ|रॉटरडैम|รอตเทอร์ดาม",
  'Den Haag':
    "The Hague|Hague|'s-Gravenhage|La Haye|La Haya|L'Aia|Haia|Haga|Lahey|海牙|デン・ハーグ|ハーグ|헤이그|Гаага|Хага|لاهاي|لاهه|האג|Χάγη|द हेग|เดอะเฮก",
  "'s-Hertogenbosch": 'Den Bosch|Bois-le-Duc|Herzogenbusch|Bolduque|斯海尔托亨博斯|Хертогенбос',
  'Den Bosch': "'s-Hertogenbosch",
  Utrecht: '乌得勒支|烏得勒支|烏特勒支|ユトレヒト|위트레흐트|Утрехт|أوتريخت|אוטרכט|Ουτρέχτη',
  Maastricht:
    'Mestreech|Mastrique|马斯特里赫特|馬斯特里赫特|マーストリヒト|마스트리흐트|Маастрихт|ماستريخت|מאסטריכט|Μάαστριχτ',
  Schiphol: 'Amsterdam Airport|史基浦|スキポール|스히폴|Схипхол|Схіпгол|سخيبول|סכיפהול',
  Eindhoven: '埃因霍温|埃因霍溫|アイントホーフェン|에인트호번|Эйндховен|Ейндговен|آيندهوفن',
  Groningen:
    'Groningue|Groninga|格罗宁根|格羅寧根|フローニンゲン|흐로닝언|Гронинген|Гронінген|خرونينغن',
  Leiden: 'Leyde|Leida|莱顿|萊頓|ライデン|레이던|Лейден|لايدن',
  Delft: '代尔夫特|台夫特|デルフト|델프트|Делфт|دلفت',
  Haarlem: '哈勒姆|ハールレム|하를럼|Харлем|Гарлем|هارلم',
  Nijmegen: 'Nimwegen|Nimègue|Nimega|奈梅亨|ナイメーヘン|Неймеген|نايميخن',
  Arnhem: 'Arnheim|阿纳姆|アーネム|Арнем|آرنم',
  Leeuwarden: 'Ljouwert|吕伐登|Леуварден',
  Sneek: 'Snits',
  Vlissingen: 'Flushing|Flessingue',
  Centraal: '中央车站|中央車站|中央火车站|中央駅|중앙역',
  Station: '火车站|火車站|车站|車站|駅|вокзал|محطة',
  Airport: '机场|機場|空港|공항|аэропорт|аеропорт|مطار',
};
