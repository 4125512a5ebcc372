import { DRUG_ILLUSTRATION_SIZE, type DrugIllustration, type DrugPaint } from '@senda/domain';
import { drugColors } from '@senda/theme';
import type { ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { fontFamilies, useTheme } from '../../shared/ui';

interface DrugDrawingProps {
  illustration: DrugIllustration;
  size: number;
}

export function DrugDrawing({ illustration, size }: DrugDrawingProps): ReactElement {
  const { scheme } = useTheme();
  const { background, layers, imprint } = illustration;
  const getFill = ({ color, tone }: DrugPaint): string =>
    tone === 'tint' ? drugColors[color].tint[scheme] : drugColors[color][tone];
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${DRUG_ILLUSTRATION_SIZE} ${DRUG_ILLUSTRATION_SIZE}`}
    >
      <Rect
        width={DRUG_ILLUSTRATION_SIZE}
        height={DRUG_ILLUSTRATION_SIZE}
        fill={getFill(background)}
      />
      {layers.map(({ path, paint, transform }, index) => (
        <Path key={index} d={path} fill={getFill(paint)} transform={transform} />
      ))}
      {imprint && (
        <G transform={imprint.transform}>
          <Text
            x={imprint.x}
            y={imprint.y}
            textAnchor="middle"
            fontFamily={fontFamilies[700]}
            fontSize={imprint.fontSize}
            fill={getFill(imprint.paint)}
          >
            {imprint.text}
          </Text>
        </G>
      )}
    </Svg>
  );
}
