import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { FileViewProps } from '../../services/fileServices';

export function NativePdfView({ uri, label, onError }: FileViewProps): ReactElement {
  return (
    <View style={styles.fill} accessibilityLabel={label}>
      <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
