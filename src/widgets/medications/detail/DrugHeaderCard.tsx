import { formatMedicationName } from '@senda/domain';
import { spacing } from '@senda/theme';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TreatmentEntry } from '../../../features/medications/treatment';
import { useDrugPicture } from '../../../features/medications/useDrugPicture';
import { useFormatter } from '../../../shared/localisation';
import { Badge, Card, Text } from '../../../shared/ui';
import { DrugImage } from '../DrugImage';
import { PhaseBadge } from '../PhaseBadge';

export function DrugHeaderCard({ entry }: { entry: TreatmentEntry }): ReactElement {
  const { t } = useTranslation('medications');
  const { localizeText, formatList } = useFormatter();
  const medication = { ...entry.medication, name: localizeText(entry.check.name) };
  const { photoUri, illustration } = useDrugPicture(medication);
  const brands = entry.drug?.brands ?? [];
  return (
    <Card style={styles.card}>
      <DrugImage medication={medication} size={photoUri ? 168 : 120} />
      <View>
        <Text variant="title" align="center" isHeading>
          {formatMedicationName(medication)}
        </Text>
        {brands.length > 0 && (
          <Text color="textMuted" align="center">
            {t('detail.brands', { brands: formatList(brands) })}
          </Text>
        )}
      </View>
      <View style={styles.badges}>
        {medication.origin === 'prescribed' ? (
          <Badge tone="primary" icon={Lock} label={t('list.prescribed')} />
        ) : (
          <Badge tone="accent" icon={User} label={t('list.own')} />
        )}
        <PhaseBadge entry={entry} />
      </View>
      {Boolean(photoUri ?? illustration) && (
        <Text variant="caption" color="textMuted" align="center">
          {t(photoUri ? 'detail.photoNote' : 'detail.illustrationNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
