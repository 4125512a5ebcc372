import { radius } from '@senda/theme';
import { Image } from 'expo-image';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FileIdentity } from '../../features/attachments/localFiles';
import { useFileUri } from '../../features/attachments/useFileUri';
import { Icon, useTheme } from '../../shared/ui';

const KIND_APPEARANCES = {
  image: { icon: ImageIcon, tone: 'primary' },
  video: { icon: CirclePlay, tone: 'accent' },
  pdf: { icon: FileText, tone: 'danger' },
} as const;

interface FileThumbnailProps {
  file: FileIdentity;
  size?: number;
  /** False while there is no stored file to show. */
  hasContent?: boolean;
}

export function FileThumbnail({
  file: { id, kind },
  size = 48,
  hasContent = true,
}: FileThumbnailProps): ReactElement {
  const { tones } = useTheme();
  const { data: uri } = useFileUri(
    hasContent && kind === 'image' ? { owner: 'patient', id, kind } : null,
    'thumbnail',
  );
  const { icon, tone } = KIND_APPEARANCES[kind];
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Icon icon={icon} color={tone} size={Math.min(36, size / 2)} />
      {uri !== undefined && (
        // The disk cache would keep a copy that sign-out does not clear.
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
});
