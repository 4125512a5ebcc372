import { getLocalDate, type CodeStatus } from '@senda/domain';
import { spacing, type Tone } from '@senda/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRevokeCode, type AccessCode } from '../../features/professional/accessCodes';
import { useFormatter } from '../../shared/localisation';
import { Badge, Button, ButtonRow, Card, ConfirmSheet, Text, useToast } from '../../shared/ui';
import { IssueCodeButton } from './IssueCodeButton';

const STATUS_TONES: Record<CodeStatus, Tone> = {
  issued: 'primary',
  used: 'success',
  revoked: 'neutral',
  expired: 'warning',
};

export function AccessCodeCard({ code }: { code: AccessCode }): ReactElement {
  const { t } = useTranslation('professional');
  const { formatDate, timeZone } = useFormatter();
  const { showToast } = useToast();
  const revokeCode = useRevokeCode();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const { patient, status, kind } = code;
  const statusDate = getLocalDate(code.usedAt ?? code.revokedAt ?? code.expiresAt, timeZone);

  async function confirmRevocation(): Promise<void> {
    await revokeCode(code);
    setIsPromptOpen(false);
    showToast({ message: t('codes.revokeDone') });
  }

  return (
    <Card>
      <View accessible>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.name}>
            {patient.name}
          </Text>
          <Badge label={t(`codes.status.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        <Text variant="secondary" color="textMuted">
          {patient.recordNumber} · {t(`codes.${kind}.name`)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t(`codes.statusDate.${status}`, { date: formatDate(statusDate) })}
        </Text>
      </View>
      {(status === 'issued' || !patient.isActivated) && (
        <ButtonRow>
          <IssueCodeButton patient={patient} label={t('codes.reissue')} />
          {status === 'issued' && (
            <Button
              label={t('codes.revoke')}
              variant="secondary"
              size="compact"
              onPress={() => setIsPromptOpen(true)}
            />
          )}
        </ButtonRow>
      )}
      <ConfirmSheet
        isOpen={isPromptOpen}
        title={t('codes.revokeTitle')}
        message={t('codes.revokeMessage', { name: patient.name })}
        confirmLabel={t('codes.confirmRevoke')}
        isDestructive
        onConfirm={confirmRevocation}
        onClose={() => setIsPromptOpen(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
