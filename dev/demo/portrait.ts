import {PHOTO_SIDE_PX} from '@midmar/core';
import sharp from 'sharp';

const SKIES = [
  ['#F2A65A', '#FDE9C3'],
  ['#6FB7CF', '#EAF4EE'],
  ['#2F6F98', '#9CCBD8'],
  ['#D9788A', '#FBD9B0'],
] as const;

const BODY = `M87 27Q89 31 85 32L78 32Q76 34 76 40Q75 54 63 57L62 67 63 70 62 84 65 86H59L59 70 57 59
  Q46 61 37 54L33 64 30 69 31 84 34 86H28L26 68 27 60Q21 52 24 45Q26 40 32 37Q38 26 45 27Q51 28 56 39
  Q61 46 66 44Q69 42 69 32Q69 26 72 24L71 20 75 23Q80 22 83 25Z`;
const FAR_LEGS =
  'M56 55 53 69 50 83 53 85H47L50 68 50 55ZM37 50 38 67 41 83 44 85H38L34 68 30 55Z';

/** A camel in its racing blanket against the dunes, as a JPEG. */
export const drawPortrait = async (
  coat: string,
  scene: number,
): Promise<ArrayBuffer> => {
  const [zenith, horizon] = SKIES[scene % SKIES.length] ?? SKIES[0];
  const facing = scene % 2 === 0 ? '' : 'transform="matrix(-1 0 0 1 100 0)"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${PHOTO_SIDE_PX}" height="${PHOTO_SIDE_PX}">
    <linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${zenith}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect width="100" height="100" fill="url(#sky)"/>
    <g ${facing}>
      <circle cx="19" cy="${18 + (scene % 3) * 5}" r="8" fill="#FFF8E6" opacity="0.85"/>
      <path d="M0 66Q22 56 48 66T100 62V100H0Z" fill="#E3B877"/>
      <path d="M0 80Q34 68 66 76T100 74V100H0Z" fill="#D39D55"/>
      <g transform="translate(-4)" fill="${coat}">
        <ellipse cx="46" cy="86" rx="26" ry="2.2" fill="#000" opacity="0.14"/>
        <path d="${FAR_LEGS}" opacity="0.75"/>
        <path d="${BODY}"/>
        <path d="M25 44Q20 49 21 59" fill="none" stroke="${coat}" stroke-width="1.6" stroke-linecap="round"/>
        <path d="M32 37Q38 25.6 45 26.7Q51 27.7 56 39L54 47H34Z" fill="#027683"/>
        <path d="M33.5 44H54.7" stroke="#E5A83B" stroke-width="1.4"/>
        <path d="M82.5 24.8 81.5 32" stroke="#027683" stroke-width="1.2"/>
        <circle cx="78" cy="26" r="0.8" fill="#1B120B"/>
      </g>
    </g>
  </svg>`;
  return new Uint8Array(await sharp(Buffer.from(svg)).jpeg().toBuffer()).buffer;
};
