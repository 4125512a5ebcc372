import type { DrugForm, DrugShape } from './schemas';

function createRoundedRectangle(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}` +
    `${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}` +
    `${arc} ${radius} ${-radius}z`
  );
}

export const TABLET_PATHS: Record<DrugShape, string> = {
  round: 'M15 32a17 17 0 1 0 34 0a17 17 0 1 0-34 0z',
  oval: 'M9 32a23 13.5 0 1 0 46 0a23 13.5 0 1 0-46 0z',
  oblong: createRoundedRectangle(9, 21.5, 46, 21, 10),
  triangle: 'M26 14q6-9 12 0l13 23q5 10-6 10H19q-11 0-6-10z',
  square: createRoundedRectangle(16, 16, 32, 32, 10),
  trapezoid: 'M23 18h18q4 0 5 4l5 18q1.5 6-5 6H18q-6.5 0-5-6l5-18q1-4 5-4z',
};

export const CAPSULE_PATHS = {
  cap: 'M33 22H19a10 10 0 0 0 0 20h14z',
  body: 'M30 23h16a9 9 0 0 1 0 18H30z',
  seam: 'M32 22h1v20h-1z',
};

type PackForm = Exclude<DrugForm, 'tablet' | 'capsule'>;

/** One path for each tone of the palette: closure, container and label. */
export const PACK_PATHS: Record<PackForm, Record<'shade' | 'fill' | 'tint', string>> = {
  liquid: {
    shade: createRoundedRectangle(24, 10, 16, 9, 2),
    fill: 'M27 19h10v2q8 2 8 9v19q0 5-5 5H24q-5 0-5-5V30q0-7 8-9z',
    tint: createRoundedRectangle(24, 32, 16, 14, 2),
  },
  drops: {
    shade: 'M30 11q2-3 4 0l2 10h2q2 0 2 2v6H24v-6q0-2 2-2h2z',
    fill: createRoundedRectangle(20, 28, 24, 26, 6),
    tint: 'M32 33q5 7 5 10a5 5 0 0 1-10 0q0-3 5-10z',
  },
  sachet: {
    shade: createRoundedRectangle(17, 11, 30, 42, 3),
    fill: 'M17 17h30v30H17z',
    tint: 'M25 32a7 7 0 1 0 14 0a7 7 0 1 0-14 0z',
  },
  injection: {
    shade: 'M25 7h14v3h-5v7h8v3H22v-3h8v-7h-5zM29 44h6v4h-2l-1 11l-1-11h-2z',
    fill: 'M25 20h14v22q0 3-3 3h-8q-3 0-3-3z',
    tint: 'M25 25h7v2h-7zM25 31h7v2h-7zM25 37h7v2h-7z',
  },
  patch: {
    shade: createRoundedRectangle(14, 16, 36, 36, 9),
    fill: createRoundedRectangle(14, 13, 36, 36, 9),
    tint: createRoundedRectangle(23, 22, 18, 18, 4),
  },
  cream: {
    shade: 'M18 10h28v5H18zM25 45h14v7q0 2-2 2H27q-2 0-2-2z',
    fill: 'M18 15h28l-5 27q-.5 3-4 3H27q-3.5 0-4-3z',
    tint: createRoundedRectangle(27, 21, 10, 15, 3),
  },
  inhaler: {
    shade: createRoundedRectangle(21, 9, 13, 14, 3) + createRoundedRectangle(40, 39, 10, 14, 3),
    fill: 'M18 18h19v17q0 3 3 3h3v16H26q-8 0-8-8z',
    tint: createRoundedRectangle(23, 24, 9, 14, 2),
  },
  other: {
    shade: createRoundedRectangle(17, 12, 30, 10, 3),
    fill: 'M19 22h26v25q0 5-5 5H24q-5 0-5-5z',
    tint: 'M30 29h4v5h5v4h-5v5h-4v-5h-5v-4h5z',
  },
};
