import { formatTimestamp } from 'subtitle';

/** An SRT file with one of these lines each second, from 1 s on. */
export const srtOf = (...lines) =>
  lines
    .map((line, at) => {
      const startMs = (at + 1) * 1000;
      return `${at + 1}\r\n${formatTimestamp(startMs)} --> ${formatTimestamp(
        startMs + 900,
      )}\r\n${line}\r\n`;
    })
    .join('\r\n');

/** `[language, encoding, ...lines]` */
export const ENCODED_DIALOGUE = [
  [
    'el',
    'windows-1253',
    'Άφησε το φως αναμμένο για τα παιδιά.',
    'Δεν ξέρω πότε θα γυρίσουν από την πόλη.',
  ],
  [
    'ru',
    'windows-1251',
    'Оставь свет на крыльце, пожалуйста.',
    'Я не знаю, когда они вернутся домой.',
  ],
  [
    'bg',
    'koi8-r',
    'Остави лампата да свети за децата.',
    'Не знам кога ще се приберат от града.',
  ],
  [
    'fr',
    'windows-1252',
    'Laisse la lumière allumée, ma sœur arrive.',
    'Je ne sais pas à quelle heure elle rentre de l’école.',
  ],
  [
    'pl',
    'windows-1250',
    'Zostaw światło na ganku, proszę.',
    'Nie wiem, kiedy dzieci wrócą dzisiaj z miasta.',
  ],
  [
    'hr',
    'windows-1250',
    'Ostavi upaljeno svjetlo, još nisu došli.',
    'Ne znam kada će se djeca vratiti kući, možda večeras.',
  ],
  [
    'lt',
    'windows-1257',
    'Palik šviesą įjungtą vaikams.',
    'Nežinau, kada jie grįš iš miesto į namus.',
    'Tėtis sakė, kad traukinys vėluoja dvidešimt minučių.',
    'Ačiū, aš jų palauksiu virtuvėje.',
  ],
  [
    'th',
    'windows-874',
    'เปิดไฟหน้าบ้านทิ้งไว้ให้เด็กๆ ด้วย',
    'ฉันไม่รู้ว่าพวกเขาจะกลับบ้านเมื่อไร',
  ],
  [
    'tr',
    'windows-1254',
    'Verandanın ışığını açık bırak lütfen.',
    'Çocukların şehirden ne zaman döneceğini bilmiyorum.',
  ],
  [
    'he',
    'windows-1255',
    'תשאיר את האור דולק בשביל הילדים.',
    'אני לא יודעת מתי הם יחזרו מהעיר.',
  ],
  [
    'ar',
    'windows-1256',
    'اترك الضوء مشتعلا من أجل الأطفال.',
    'لا أعرف متى سيعودون من المدينة إلى البيت.',
  ],
  [
    'ja',
    'shift_jis',
    '玄関の明かりをつけておいてください。',
    '子供たちがいつ帰るかわかりません。',
  ],
  ['zh-Hans', 'gb18030', '请把门口的灯开着。', '我不知道他们什么时候回家。'],
  ['zh-Hant', 'big5', '請把門口的燈開著。', '我不知道他們什麼時候回家。'],
  [
    'ko',
    'euc-kr',
    '현관의 불을 켜 두세요.',
    '아이들이 언제 집에 오는지 모르겠어요.',
  ],
  ['cs', 'utf-16', 'Nech na zápraží rozsvíceno.', 'Nevím, kdy se děti vrátí.'],
  ['en', 'utf-8', '♪ Leave the light on ♪', 'They went to the café.'],
];
