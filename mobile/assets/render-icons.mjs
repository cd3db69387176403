// Draws every icon from mark.svg. After changing it, run: node mobile/assets/render-icons.mjs
import sharp from 'sharp';

const ground = '#1c1c1e';
const folder = import.meta.dirname;

async function render(name, { side, markShare = 1, cornerShare }) {
  const markSide = Math.round(side * markShare);
  const mark = await sharp(`${folder}/mark.svg`).resize(markSide).toBuffer();
  const tile =
    cornerShare === undefined
      ? ''
      : `<rect width="${side}" height="${side}" rx="${side * cornerShare}" fill="${ground}"/>`;
  await sharp(new TextEncoder().encode(`<svg width="${side}" height="${side}">${tile}</svg>`))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`${folder}/images/${name}.png`);
}

await render('icon', { side: 1024, cornerShare: 0 });
// Android brings the ground, and its mask may cut away all but the middle 61%.
await render('adaptive-icon', { side: 1024, markShare: 0.72 });
await render('splash-icon', { side: 512, cornerShare: 0.28 });
await render('favicon', { side: 96, cornerShare: 0.22 });

// Android draws a notification's icon from its outline alone, and wants it white.
const outline = await sharp(`${folder}/mark.svg`).trim().toBuffer();
await sharp(outline)
  .resize(96, 96, { fit: 'contain', background: '#0000' })
  .linear([0, 0, 0], [255, 255, 255])
  .toFile(`${folder}/images/notification-icon.png`);
