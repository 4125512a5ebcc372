import { spacing } from '@senda/theme';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import { Button, Text } from '../../shared/ui';
import { AddFileSheet } from './AddFileSheet';
import { DraftCard } from './DraftCard';

/** The photos and videos of a form, with the button that adds one. */
export function AttachmentField({ draft }: { draft: AttachmentDraft }): ReactElement {
  const { t } = useTranslation('attachments');
  return (
    <View style={styles.field}>
      {draft.items.map(item => (
        <DraftCard key={item.file.id} item={item} onRemove={() => draft.removeFile(item.file)} />
      ))}
      {draft.canAdd && (
        <Button
          label={t('sheet.mediaTitle')}
          icon={Camera}
          variant="tinted"
          onPress={draft.openPicker}
        />
      )}
      <Text variant="secondary" color="textMuted" align="center">
        {t(draft.canAdd ? 'field.privacy' : 'field.full')}
      </Text>
      <AddFileSheet draft={draft} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
