import { ActionIcon, Group, Stack, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { createPendingMessage, MAX_MESSAGE_LENGTH } from '@senda/domain';
import { useMutation } from '@tanstack/react-query';
import { ArrowUp } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../shared/api';
import { serverClock } from '../../shared/format';
import { UnsavedChangesGuard } from '../../shared/forms';
import { useProfessional } from '../../shared/session';
import { AttachButton } from '../attachments/AttachButton';
import { AttachmentTray } from '../attachments/AttachmentTray';
import { useAttachmentDraft } from '../attachments/useAttachmentDraft';
import classes from './Thread.module.css';
import { useMessageOutbox } from './useMessageOutbox';

interface MessageComposerProps {
  patientId: string;
  patientName: string;
  onSent: () => void;
}

export function MessageComposer({
  patientId,
  patientName,
  onSent,
}: MessageComposerProps): ReactNode {
  const { t } = useTranslation('messages');
  const { userId: senderUserId, name: senderName, role: senderRole } = useProfessional();
  const { showError, hideError } = useErrorToast();
  const outbox = useMessageOutbox();
  const attachments = useAttachmentDraft();
  const [text, setText] = useState('');
  // A retry after a failed upload must attach the remaining files to the same message.
  const [messageId, setMessageId] = useState(() => crypto.randomUUID());
  const hasContent = text.trim() !== '' || attachments.ids.length > 0;

  const submission = useMutation({
    mutationFn: async () => {
      await attachments.upload({ patientId, parentId: messageId });
      const event = {
        messageId,
        patientId,
        body: text.trim(),
        attachmentIds: attachments.ids,
        sentAt: serverClock.now().toISOString(),
      };
      outbox.addMessage(createPendingMessage(event, { senderUserId, senderName, senderRole }));
    },
    onSuccess: () => {
      setText('');
      setMessageId(crypto.randomUUID());
      attachments.clear();
      onSent();
    },
    onMutate: hideError,
    onError: showError,
  });

  function sendMessage(): void {
    if (hasContent && !submission.isPending) {
      submission.mutate();
    }
  }

  return (
    <Stack gap={6}>
      <AttachmentTray draft={attachments} />
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <AttachButton draft={attachments} />
        <Textarea
          aria-label={t('composer.label', { patientName })}
          placeholder={t('composer.label', { patientName })}
          autosize
          maxRows={6}
          maxLength={MAX_MESSAGE_LENGTH}
          flex={1}
          classNames={{ input: classes.composerInput }}
          readOnly={attachments.isUploading}
          value={text}
          onChange={event => setText(event.currentTarget.value)}
          onKeyDown={getHotkeyHandler([['mod+Enter', sendMessage]])}
        />
        <ActionIcon
          variant="filled"
          color="primary"
          size={44}
          aria-label={t('composer.send')}
          disabled={!hasContent}
          loading={attachments.isUploading}
          onClick={sendMessage}
        >
          <ArrowUp size={20} />
        </ActionIcon>
      </Group>
      <Text size="xs" c="dimmed" ta="center">
        {t('composer.hint')}
      </Text>
      <UnsavedChangesGuard isDirty={hasContent} />
    </Stack>
  );
}
