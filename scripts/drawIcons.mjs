// Redraws the app icon and the launch mark at every size: `node scripts/drawIcons.mjs`.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

const [NAVY, AMBER, WHITE] = ['#2C3D5B', '#F5B942', '#FFFFFF'];
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Tablemoot/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const dot = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const PIPS = [
  [0, 0],
  [-10, -10],
  [10, -10],
  [-10, 10],
  [10, 10],
];

// A die as the table, with four seats around it. The amber one goes first.
const MARK = `<g transform="rotate(45)">
  <mask id="pips"><rect x="-20" y="-20" width="40" height="40" fill="white"/>
    ${PIPS.map(([x, y]) => dot(x, y, 3.7, 'black')).join('')}</mask>
  <rect x="-20" y="-20" width="40" height="40" rx="10" fill="${WHITE}" mask="url(#pips)"/>
  ${dot(0, -32.5, 8, AMBER)}${dot(31, 0, 6.5, WHITE)}${dot(0, 31, 6.5, WHITE)}${dot(-31, 0, 6.5, WHITE)}
</g>`;

/** `span` is how many of the mark's units fit across; `corner` rounds a navy ground. */
async function draw(file, pixels, {span = 92, corner}) {
  const box = `x="${-span / 2}" y="${-span / 2}" width="${span}" height="${span}"`;
  const ground =
    corner === undefined
      ? ''
      : `<rect ${box} rx="${corner * span}" fill="${NAVY}"/>`;
  const image = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${ground}${MARK}</svg>`),
  );
  mkdirSync(path.dirname(file), {recursive: true});
  // The App Store refuses an icon with an alpha channel.
  await (corner === 0 ? image.removeAlpha() : image).toFile(file);
}

async function drawIosSet(name, images, options) {
  const entries = [];
  for (const {points, scale, ...entry} of images) {
    const filename = `${points}@${scale}x.png`;
    await draw(`${IOS}/${name}/${filename}`, points * scale, options);
    entries.push({...entry, filename, scale: `${scale}x`});
  }
  const contents = {images: entries, info: {author: 'xcode', version: 1}};
  writeFileSync(
    `${IOS}/${name}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const folder = `${ANDROID}/mipmap-${density}`;
  await draw(`${folder}/ic_launcher.png`, 48 * scale, {corner: 0.2});
  await draw(`${folder}/ic_launcher_round.png`, 48 * scale, {
    span: 104,
    corner: 0.5,
  });
  await draw(`${folder}/ic_launcher_foreground.png`, 108 * scale, {span: 150});
}

const iconOf = (points, scale, idiom = 'iphone') => ({
  points,
  scale,
  idiom,
  size: `${points}x${points}`,
});
await drawIosSet(
  'AppIcon.appiconset',
  [
    ...[20, 29, 40, 60].flatMap(points => [
      iconOf(points, 2),
      iconOf(points, 3),
    ]),
    iconOf(1024, 1, 'ios-marketing'),
  ],
  {corner: 0},
);
await drawIosSet(
  'LaunchMark.imageset',
  [1, 2, 3].map(scale => ({points: 160, scale, idiom: 'universal'})),
  {},
);
