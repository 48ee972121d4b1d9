// Redraws the app's icons from mark.svg: node dev/artwork/drawIcons.mjs
import sharp from 'sharp';

const FOREST = '#012B13';
const CLEAR = '#00000000';

const ICONS = [
  { name: 'icon', side: 1024, markSide: 760, background: FOREST },
  // Android cuts the icon to a shape of its choice inside the middle two thirds.
  { name: 'adaptive-icon', side: 1024, markSide: 560, background: CLEAR },
  { name: 'mark', side: 512, markSide: 512, background: CLEAR },
];

for (const { name, side, markSide, background } of ICONS) {
  const mark = await sharp('dev/artwork/mark.svg').resize(markSide).toBuffer();
  await sharp({ create: { width: side, height: side, channels: 4, background } })
    .composite([{ input: mark }])
    .toFile(`frontend/assets/${name}.png`);
}
