export interface DrugColor {
  /** The face of the tablet or capsule. */
  fill: string;
  /** Its edge and imprint. */
  shade: string;
  /** The tile behind it, by colour scheme. */
  tint: { light: string; dark: string };
}

export const drugColors = {
  white: { fill: '#FFFFFF', shade: '#B9B6D3', tint: { light: '#ECEBF6', dark: '#34315C' } },
  yellow: { fill: '#F9DC72', shade: '#CFA51F', tint: { light: '#FEF6DB', dark: '#403820' } },
  orange: { fill: '#F9A857', shade: '#CE741B', tint: { light: '#FFF0DC', dark: '#45301D' } },
  peach: { fill: '#F6BD9C', shade: '#D98F66', tint: { light: '#FDEFE7', dark: '#45302F' } },
  pink: { fill: '#F6B3CB', shade: '#D6779B', tint: { light: '#FDECF2', dark: '#462A45' } },
  red: { fill: '#DE6B60', shade: '#A93D35', tint: { light: '#FCEAE8', dark: '#472433' } },
  brown: { fill: '#BC8A64', shade: '#8A5C39', tint: { light: '#F6ECE4', dark: '#3B2E30' } },
  beige: { fill: '#EAD9BB', shade: '#BBA071', tint: { light: '#F9F3E8', dark: '#3B353B' } },
  green: { fill: '#A9DBB6', shade: '#5FAE79', tint: { light: '#E6F5EB', dark: '#213B39' } },
  blue: { fill: '#9CC8F5', shade: '#5493D4', tint: { light: '#E4F1FD', dark: '#1A3157' } },
  purple: { fill: '#BFA6EE', shade: '#8966CE', tint: { light: '#F0E9FC', dark: '#33245E' } },
  grey: { fill: '#BDBCCB', shade: '#87859E', tint: { light: '#F1F0F6', dark: '#2F2D50' } },
} satisfies Record<string, DrugColor>;
