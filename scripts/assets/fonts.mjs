// Cuts each font down to the characters that the app shows with it.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const range = (from, to) =>
  String.fromCodePoint(...Array.from({ length: to - from + 1 }, (_, index) => from + index));

const BASIC = range(0x20, 0x7e) + '\u00a0·×−–—‘’“”…';
const JOINERS = '\u200b\u200c\u200d\u25cc';
const LATIN = BASIC + '→▲▼' + range(0xa1, 0x17f);
const SINHALA = BASIC + JOINERS + range(0xd80, 0xdff);
const TAMIL = BASIC + JOINERS + range(0xb80, 0xbff);

const FAMILIES = [
  ['inter', 'Inter', LATIN, ['400Regular', '500Medium', '600SemiBold', '700Bold']],
  ['noto-sans-sinhala', 'NotoSansSinhala', SINHALA, ['400Regular', '600SemiBold']],
  ['noto-sans-tamil', 'NotoSansTamil', TAMIL, ['400Regular', '600SemiBold']],
];

const ICONS =
  `add alert-circle arrow-back calendar-outline card-outline checkmark checkmark-circle chevron-back
  chevron-down chevron-forward close create-outline download-outline ellipse-outline
  ellipsis-horizontal flag flag-outline gift
  language-outline lock-closed pencil people people-outline person-add-outline
  refresh-outline remove reorder-two-outline settings settings-outline share-outline sparkles
  sparkles-outline star star-outline stats-chart-outline trophy trophy-outline`.split(/\s+/);

async function subset(source, name, characters, options) {
  const font = await subsetFont(await readFile(source), characters, {
    targetFormat: 'truetype',
    ...options,
  });
  await writeFile(`assets/fonts/${name}.ttf`, font);
}

for (const [slug, family, characters, weights] of FAMILIES) {
  const folder = `node_modules/@expo-google-fonts/${slug}`;
  // The Indic fonts need every shaping feature; Inter's alternates are never used.
  const options = family === 'Inter' ? { keepFeatures: ['kern', 'mark', 'ccmp'] } : {};
  for (const weight of weights) {
    const name = `${family}_${weight}`;
    await subset(`${folder}/${weight}/${name}.ttf`, name, characters, {
      noHinting: true,
      ...options,
    });
  }
  await copyFile(`${folder}/LICENSE_FONT`, `assets/licenses/${family}.txt`);
}

const vendor = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const codes = JSON.parse(await readFile(`${vendor}/glyphmaps/Ionicons.json`, 'utf8'));
const iconCodes = Object.fromEntries(ICONS.map((name) => [name, codes[name]]));
await subset(
  `${vendor}/Fonts/Ionicons.ttf`,
  'Ionicons',
  String.fromCodePoint(...Object.values(iconCodes)),
);
await writeFile('src/theme/iconCodes.json', `${JSON.stringify(iconCodes, null, 2)}\n`);
