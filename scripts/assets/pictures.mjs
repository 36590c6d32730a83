// Renders the avatars from Fluent Emoji, and draws the app's icon and splash.
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const AVATARS =
  `panda unicorn fox lion tiger-face elephant monkey-face rabbit-face cat-face dog-face koala
  frog penguin owl parrot peacock butterfly turtle dolphin octopus t-rex robot rocket teddy-bear`.split(
    /\s+/,
  );

const svg = (size, body) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 32 32">${body}</svg>`,
    ),
  );

const { icons } = JSON.parse(
  await readFile('node_modules/@iconify-json/fluent-emoji/icons.json', 'utf8'),
);
for (const [index, name] of AVATARS.entries()) {
  // The margin lets the image view be its own disc.
  await svg(256, `<g transform="translate(4.48 4.48) scale(.72)">${icons[name].body}</g>`)
    .webp({ quality: 72, alphaQuality: 70, effort: 6 })
    .toFile(`assets/avatars/avatar-${String(index + 1).padStart(2, '0')}.webp`);
}

const EMBLEM = `
  <path d="M16 6.2l2.1 4.3 4.7.7-3.4 3.3.8 4.7-4.2-2.2-4.2 2.2.8-4.7-3.4-3.3 4.7-.7z"
        fill="#E9B44C" stroke="#E9B44C" stroke-width="1.4" stroke-linejoin="round"/>
  <path d="M8.5 24h15" stroke="#8A6547" stroke-width="2.6" stroke-linecap="round"/>
  <path d="M8.5 24h10.5" stroke="#F4ECE3" stroke-width="2.6" stroke-linecap="round"/>`;
const ground = (radius) => `<rect width="32" height="32" rx="${radius}" fill="#6B3F22"/>`;
const draw = (name, size, body) =>
  svg(size, body).png({ palette: true }).toFile(`assets/${name}.png`);

await draw('icon', 1024, ground(0) + EMBLEM);
await draw('adaptive-icon', 1024, `<g transform="translate(4.8 4.8) scale(.7)">${EMBLEM}</g>`);
await draw('splash', 512, ground(16) + EMBLEM);
await draw('favicon', 48, ground(7) + EMBLEM);
