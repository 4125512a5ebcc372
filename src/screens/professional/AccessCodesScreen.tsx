import { useNavigation } from '@react-navigation/native';
import { codeStatusSchema, type CodeStatus } from '@senda/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccessCodes } from '../../features/professional/accessCodes';
import { useSearchText } from '../../features/professional/useSearchText';
import { Chip, ChipGroup, EmptyState, IconButton, TabHeader } from '../../shared/ui';
import { AccessCodeCard } from '../../widgets/professional/AccessCodeCard';
import { Worklist } from '../../widgets/professional/Worklist';

export function AccessCodesScreen(): ReactElement {
  const { t } = useTranslation('professional');
  const navigation = useNavigation();
  const search = useSearchText();
  const [status, setStatus] = useState<CodeStatus>();
  const query = useAccessCodes(status, search.query);
  const newPatientAction = {
    icon: Plus,
    label: t('newPatient.title'),
    onPress: () => navigation.navigate('NewPatient'),
  };
  return (
    <Worklist
      header={<TabHeader title={t('codes.title')} actions={<IconButton {...newPatientAction} />} />}
      search={search}
      filters={
        <ChipGroup label={t('filter')} isScrollable>
          <Chip
            label={t('patients.filters.all')}
            isSelected={!status}
            onPress={() => setStatus(undefined)}
          />
          {codeStatusSchema.options.map(option => (
            <Chip
              key={option}
              label={t(`codes.status.${option}`)}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipGroup>
      }
      query={query}
      emptyState={
        status || search.query ? (
          <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
        ) : (
          <EmptyState
            icon={KeyRound}
            title={t('codes.emptyTitle')}
            message={t('codes.emptyMessage')}
            action={newPatientAction}
          />
        )
      }
      renderItem={code => <AccessCodeCard code={code} />}
    />
  );
}
