import { MAX_MESSAGE_LENGTH } from '@senda/domain';
import { sizes, spacing } from '@senda/theme';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import type { Thread } from '../../features/messages/thread';
import { useMessageDraft } from '../../features/messages/useMessageDraft';
import { useConsentDeferral } from '../../features/session/hooks';
import { useServices } from '../../shared/services';
import {
  createThemedStyles,
  DiscardSheet,
  IconButton,
  TextField,
  useBottomInset,
  useDiscardGuard,
} from '../../shared/ui';
import { AttachmentTray } from '../attachments/AttachmentTray';

const MAX_INPUT_HEIGHT = 140;
const LENGTH_HINT_THRESHOLD = 200;

interface MessageComposerProps {
  thread: Thread;
  onSent: () => void;
}

export function MessageComposer({ thread, onSent }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { createUuid, haptics } = useServices();
  const [{ messageId, text }, setDraft] = useMessageDraft(thread.side === 'patient');
  const attachments = useAttachmentDraft({ parentType: 'message', parentId: messageId });
  const hasContent = text.trim() !== '' || attachments.ids.length > 0;
  const remainingLength = MAX_MESSAGE_LENGTH - text.length;
  // A patient's draft is on disk. A professional's lasts only as long as this screen.
  const discardGuard = useDiscardGuard(hasContent && thread.side === 'team');
  useConsentDeferral(hasContent);

  async function sendMessage(): Promise<void> {
    await thread.sendMessage(messageId, text.trim(), attachments);
    const nextMessageId = createUuid();
    // What was typed during an upload belongs to the next message.
    setDraft(draft => ({
      messageId: nextMessageId,
      text: draft.text.startsWith(text) ? draft.text.slice(text.length) : '',
    }));
    haptics.playEffect('selection');
    onSent();
  }

  return (
    <View style={[styles.composer, { paddingBottom: bottomInset + spacing.sm }]}>
      <AttachmentTray draft={attachments} />
      <View style={styles.controls}>
        <IconButton
          icon={Paperclip}
          label={t('composer.attach')}
          variant="muted"
          isDisabled={!attachments.canAdd}
          onPress={attachments.openPicker}
        />
        <TextField
          label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          isLabelHidden
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          hint={
            remainingLength < LENGTH_HINT_THRESHOLD
              ? t('composer.remaining', { count: remainingLength })
              : undefined
          }
          value={text}
          onChangeText={nextText => setDraft(draft => ({ ...draft, text: nextText }))}
          containerStyle={styles.field}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t('composer.send')}
          variant="filled"
          isDisabled={!hasContent || attachments.isPreparing}
          onPress={sendMessage}
        />
      </View>
      <DiscardSheet guard={discardGuard} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.surface,
  },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1, marginVertical: -spacing.xxs },
  input: { minHeight: sizes.minTarget, maxHeight: MAX_INPUT_HEIGHT, paddingTop: 14 },
}));
