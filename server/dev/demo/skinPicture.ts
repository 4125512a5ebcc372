import sharp from 'sharp';

const WIDTH = 1200;
const HEIGHT = 900;
const GOLDEN_ANGLE = 2.39996;

/** Draws a patch of skin with `spotCount` red spots, as a JPEG. */
export function drawSkinPicture(spotCount: number): Promise<Buffer> {
  const spots = Array.from({ length: spotCount }, (_, index) => {
    const distance = 34 * Math.sqrt(index) + 22 * Math.sin(index * 7.3);
    const x = WIDTH / 2 + 1.3 * distance * Math.cos(index * GOLDEN_ANGLE);
    const y = HEIGHT / 2 + distance * Math.sin(index * GOLDEN_ANGLE);
    return `<circle cx="${x}" cy="${y}" r="${24 + 12 * Math.sin(index * 3.7)}" fill="url(#spot)"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="skin" r="0.8"><stop stop-color="#EDB79F"/><stop offset="1" stop-color="#D9A888"/></radialGradient>
    <radialGradient id="spot"><stop stop-color="#C4463F" stop-opacity="0.8"/><stop offset="1" stop-color="#DE7F6C" stop-opacity="0"/></radialGradient>
    <rect width="100%" height="100%" fill="url(#skin)"/>${spots.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
