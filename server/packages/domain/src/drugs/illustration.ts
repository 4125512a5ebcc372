import { CAPSULE_PATHS, PACK_PATHS, TABLET_PATHS } from './illustrationPaths';
import type { DrugAppearance, DrugColor, DrugForm, DrugShape } from './schemas';

export const DRUG_ILLUSTRATION_SIZE = 64;

const DEFAULT_PACK_COLOR = 'blue';
const TILT = 'rotate(-28 32 32)';
const ELONGATED_SHAPES: DrugShape[] = ['oval', 'oblong'];
const MAX_IMPRINT_FONT_SIZE = 11;
/** Mean advance of a bold Inter character, in em. */
const CHARACTER_WIDTH = 0.68;

export interface DrugPaint {
  color: DrugColor;
  tone: 'tint' | 'fill' | 'shade';
}

export interface DrugIllustration {
  background: DrugPaint;
  /** SVG paths in painting order, on a square of `DRUG_ILLUSTRATION_SIZE`. */
  layers: { path: string; paint: DrugPaint; transform?: string }[];
  /** Text centred on `x`, with its baseline at `y`. */
  imprint: {
    text: string;
    x: number;
    y: number;
    fontSize: number;
    paint: DrugPaint;
    transform?: string;
  } | null;
}

type Figure = Omit<DrugIllustration, 'background'>;

function drawTablet({ color, shape, imprint: text }: DrugAppearance): Figure {
  const isElongated = ELONGATED_SHAPES.includes(shape);
  const tilt = isElongated ? ` ${TILT}` : '';
  const path = TABLET_PATHS[shape];
  const transform = `translate(0 -1.5)${tilt}`;
  const textWidth = isElongated ? 32 : 22;
  const fontSize = Math.min(MAX_IMPRINT_FONT_SIZE, textWidth / (text.length * CHARACTER_WIDTH));
  const paint: DrugPaint = { color, tone: 'shade' };
  return {
    layers: [
      { path, paint: { color, tone: 'shade' }, transform: `translate(0 1.5)${tilt}` },
      { path, paint: { color, tone: 'fill' }, transform },
    ],
    imprint:
      text === '' ? null : { text, x: 32, y: 32 + fontSize * 0.36, fontSize, paint, transform },
  };
}

function drawCapsule(capColor: DrugColor, bodyColor: DrugColor): Figure {
  const shadeTransform = `translate(0 1.2) ${TILT}`;
  const fillTransform = `translate(0 -1.2) ${TILT}`;
  const { cap, body } = CAPSULE_PATHS;
  return {
    layers: [
      { path: body, paint: { color: bodyColor, tone: 'shade' }, transform: shadeTransform },
      { path: body, paint: { color: bodyColor, tone: 'fill' }, transform: fillTransform },
      { path: cap, paint: { color: capColor, tone: 'shade' }, transform: shadeTransform },
      { path: cap, paint: { color: capColor, tone: 'fill' }, transform: fillTransform },
      {
        path: CAPSULE_PATHS.seam,
        paint: { color: capColor, tone: 'shade' },
        transform: fillTransform,
      },
    ],
    imprint: null,
  };
}

function drawPack(form: keyof typeof PACK_PATHS, color: DrugColor): Figure {
  const tones = ['shade', 'fill', 'tint'] as const;
  return {
    layers: tones.map(tone => ({ path: PACK_PATHS[form][tone], paint: { color, tone } })),
    imprint: null,
  };
}

/**
 * Describes a drug's picture, so that the phone and the web app draw the same one. Returns null for
 * a tablet or capsule of unknown appearance: an invented one could resemble another of the
 * patient's drugs.
 */
export function getDrugIllustration(
  form: DrugForm,
  appearance: DrugAppearance | null,
): DrugIllustration | null {
  const color = appearance?.color ?? DEFAULT_PACK_COLOR;
  const background: DrugPaint = { color, tone: 'tint' };
  if (form !== 'tablet' && form !== 'capsule') {
    return { background, ...drawPack(form, color) };
  }
  if (appearance === null) {
    return null;
  }
  const figure =
    form === 'tablet'
      ? drawTablet(appearance)
      : drawCapsule(color, appearance.secondColor ?? color);
  return { background, ...figure };
}

/** Shown where a drug has no picture: `paracetamol` gives `Pa`. */
export function getDrugInitials(name: string): string {
  const [firstLetter = '', secondLetter = ''] = name.replace(/[^\p{L}\d]/gu, '');
  return firstLetter.toUpperCase() + secondLetter.toLowerCase();
}
