import { CAPSULE_PATHS, PACK_PATHS, TABLET_PATHS } from './illustrationPaths';
import type { DrugAppearance, DrugColor, DrugForm, DrugShape } from './schemas';

export const DRUG_ILLUSTRATION_SIZE = 64;

const TILT = 'rotate(-28 32 32)';
const ELONGATED_SHAPES: DrugShape[] = ['oval', 'oblong'];
const MAX_IMPRINT_FONT_SIZE = 11;
/** Mean advance of a bold Inter character, in em. */
const CHARACTER_WIDTH = 0.68;

/** `neutral` marks an unknown appearance, which is drawn in a colour that no real drug has here. */
export interface DrugPaint {
  color: DrugColor | 'neutral';
  tone: 'background' | 'fill' | 'shade' | 'ink';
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

function drawTablet(color: DrugPaint['color'], shape: DrugShape, text: string): Figure {
  const isElongated = ELONGATED_SHAPES.includes(shape);
  const tilt = isElongated ? ` ${TILT}` : '';
  const path = TABLET_PATHS[shape];
  const transform = `translate(0 -1.5)${tilt}`;
  const textWidth = isElongated ? 32 : 22;
  const fontSize = Math.min(MAX_IMPRINT_FONT_SIZE, textWidth / (text.length * CHARACTER_WIDTH));
  const paint: DrugPaint = { color, tone: 'ink' };
  return {
    layers: [
      { path, paint: { color, tone: 'shade' }, transform: `translate(0 1.5)${tilt}` },
      { path, paint: { color, tone: 'fill' }, transform },
    ],
    imprint:
      text === '' ? null : { text, x: 32, y: 32 + fontSize * 0.36, fontSize, paint, transform },
  };
}

function drawCapsule(capColor: DrugPaint['color'], bodyColor: DrugPaint['color']): Figure {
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

function drawFigure(form: DrugForm, appearance: DrugAppearance | null): Figure {
  const color = appearance?.color ?? 'neutral';
  if (form === 'tablet') {
    return drawTablet(color, appearance?.shape ?? 'round', appearance?.imprint ?? '');
  }
  if (form === 'capsule') {
    return drawCapsule(color, appearance?.secondColor ?? color);
  }
  const tones = ['shade', 'fill', 'background'] as const;
  return {
    layers: tones.map(tone => ({ path: PACK_PATHS[form][tone], paint: { color, tone } })),
    imprint: null,
  };
}

/** Describes a drug's picture, so that the phone and the web app draw the same one. */
export function getDrugIllustration(
  form: DrugForm,
  appearance: DrugAppearance | null,
): DrugIllustration {
  return {
    background: { color: appearance?.color ?? 'neutral', tone: 'background' },
    ...drawFigure(form, appearance),
  };
}
