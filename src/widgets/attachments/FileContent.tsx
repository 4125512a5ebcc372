import { spacing } from '@senda/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useFileUri } from '../../features/attachments/useFileUri';
import type { ViewerFile } from '../../features/navigation/params/attachments';
import { useServices } from '../../shared/services';
import { Card, ErrorState, useTheme } from '../../shared/ui';
import { ZoomableImage } from './ZoomableImage';

export function FileContent({ file }: { file: ViewerFile }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfView, VideoView } = useServices();
  const { data: uri, error, isFetching, refetch } = useFileUri(file);
  const [isUnreadable, setIsUnreadable] = useState(false);

  async function reloadFile(): Promise<void> {
    await refetch();
    setIsUnreadable(false);
  }

  if (isFetching) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.onFill}
        aria-label={t('loading')}
        style={styles.centered}
      />
    );
  }
  if (uri === undefined || isUnreadable) {
    return (
      <View style={styles.centered}>
        <Card>
          <ErrorState error={error ?? 'file_cannot_open'} onRetry={reloadFile} />
        </Card>
      </View>
    );
  }
  const FileView = { image: ZoomableImage, video: VideoView, pdf: PdfView }[file.kind];
  return <FileView uri={uri} label={file.title} onError={() => setIsUnreadable(true)} />;
}

const styles = StyleSheet.create({
  centered: { flex: 1, justifyContent: 'center', padding: spacing.gutter },
});
