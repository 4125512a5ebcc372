import { getDrugInitials, type DrugProduct } from '@senda/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrugPicture } from '../../features/medications/useDrugPicture';
import { createThemedStyles, Text } from '../../shared/ui';
import { DrugDrawing } from './DrugDrawing';

interface DrugImageProps {
  medication: DrugProduct;
  size?: number;
}

/** The centre's photograph, else an illustration, else initials. The name beside it is its label. */
export function DrugImage({ medication, size = 48 }: DrugImageProps): ReactElement {
  const styles = useStyles();
  const { photoUri, illustration } = useDrugPicture(medication);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 3 }]}>
      {illustration ? (
        <DrugDrawing illustration={illustration} size={size} />
      ) : (
        <Text
          variant="heading"
          color="accent"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size / 2 }}
        >
          {getDrugInitials(medication.name)}
        </Text>
      )}
      {photoUri !== null && (
        <Image
          source={{ uri: photoUri }}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
