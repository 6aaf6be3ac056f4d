/** One sentence per script, each with features that need shaping. */
export const SCRIPT_SAMPLES = {
  Latin: 'AVATAR To Wave: Dvořák, Łódź, Việt Nam, İstanbul -> 3x4 office',
  'Latin with combining marks': 'Yoru\u0300ba\u0301 ẹ\u0300kọ\u0301 ɕʑ',
  Greek: 'Ξεσκεπάζω την ψυχοφθόρα βδελυγμία ἀρχὴ',
  Cyrillic: 'Съешь ещё этих мягких булок, Привіт Қазақ',
  Arabic: 'السلام عليكم لا بأس في الله',
  'vowelled Arabic': 'بِسْمِ الرَّحْمَنِ الرَّحِيمِ',
  Hebrew: 'שלום עולם מה שלומך',
  'pointed Hebrew': 'בְּרֵאשִׁית בָּרָא אֱלֹהִים',
  Devanagari: 'नमस्ते दुनिया, हिन्दी क्षत्रिय कार्य किताब श्री।',
  Thai: 'สวัสดีครับ น้ำที่นี่ป่าปู่ญี่ปุ่น',
  Chinese: '机密文件，请勿外传。繁體中文直骨',
  Japanese: '東京都庁へ行きます。カタカナ直骨',
  Korean: '안녕하세요 세계 대한민국',
  emoji: 'Hi 😀 👍🏽 👨‍👩‍👧 ❤️ 🇬🇧 1️⃣',
};
