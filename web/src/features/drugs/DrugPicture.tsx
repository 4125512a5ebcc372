import { Center, Image, useComputedColorScheme } from '@mantine/core';
import {
  DRUG_ILLUSTRATION_SIZE,
  getDrugIllustration,
  getDrugInitials,
  type DrugIllustration,
  type DrugPaint,
  type DrugPresentation,
} from '@senda/domain';
import { drugColors } from '@senda/theme';
import type { ReactNode } from 'react';
import { useCentreFileUrl } from '../attachments/useCentreFileUrl';

function DrugDrawing({ background, layers, imprint }: DrugIllustration): ReactNode {
  const scheme = useComputedColorScheme('light', { getInitialValueInEffect: false });
  const getFill = ({ color, tone }: DrugPaint): string =>
    tone === 'tint' ? drugColors[color].tint[scheme] : drugColors[color][tone];

  return (
    <svg viewBox={`0 0 ${DRUG_ILLUSTRATION_SIZE} ${DRUG_ILLUSTRATION_SIZE}`} width="100%">
      <rect width="100%" height="100%" fill={getFill(background)} />
      {layers.map((layer, index) => (
        <path key={index} d={layer.path} fill={getFill(layer.paint)} transform={layer.transform} />
      ))}
      {imprint && (
        <text
          x={imprint.x}
          y={imprint.y}
          transform={imprint.transform}
          fill={getFill(imprint.paint)}
          fontSize={imprint.fontSize}
          fontWeight={700}
          textAnchor="middle"
        >
          {imprint.text}
        </text>
      )}
    </svg>
  );
}

interface DrugPictureProps {
  name: string;
  presentation: Omit<DrugPresentation, 'strength'> | undefined;
  size: number;
}

/** The centre's photograph, else an illustration, else initials. The name beside it is its label. */
export function DrugPicture({ name, presentation, size }: DrugPictureProps): ReactNode {
  const illustration =
    presentation && getDrugIllustration(presentation.form, presentation.appearance);
  const photoUrl = useCentreFileUrl(presentation?.photoFileId ?? null);
  const fallback = illustration ? <DrugDrawing {...illustration} /> : getDrugInitials(name);

  return (
    <Center
      aria-hidden
      w={size}
      h={size}
      flex="none"
      bdrs={size / 3}
      bg="var(--senda-accentTint)"
      c="var(--senda-accent)"
      fz={size * 0.38}
      fw={600}
      style={{ overflow: 'hidden' }}
    >
      {photoUrl ? <Image src={photoUrl} alt="" w={size} h={size} /> : fallback}
    </Center>
  );
}
