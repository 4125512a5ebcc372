import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientList } from '../../features/professional/patients';
import { useSearchText } from '../../features/professional/useSearchText';
import { EmptyState, IconButton, SegmentedControl, TabHeader } from '../../shared/ui';
import { PatientCard } from '../../widgets/professional/PatientCard';
import { Worklist } from '../../widgets/professional/Worklist';

const FILTERS = ['all', 'alerts', 'unread'] as const;

export function PatientListScreen(): ReactElement {
  const { t } = useTranslation(['professional', 'settings']);
  const navigation = useNavigation();
  const search = useSearchText();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = usePatientList(filter, search.query);
  const newPatientAction = {
    icon: Plus,
    label: t('newPatient.title'),
    onPress: () => navigation.navigate('NewPatient'),
  };

  function renderEmptyState(): ReactElement {
    if (search.query !== '') {
      return (
        <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
      );
    }
    if (filter === 'all') {
      return (
        <EmptyState
          icon={Users}
          title={t('patients.empty.all')}
          message={t('patients.emptyMessage')}
          action={newPatientAction}
        />
      );
    }
    return (
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title={t(`patients.empty.${filter}`)}
        message={t('liveMessage')}
      />
    );
  }

  const actions = (
    <>
      <IconButton {...newPatientAction} />
      <IconButton
        icon={Settings}
        label={t('settings:title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Worklist
      header={<TabHeader title={t('patients.title')} actions={actions} />}
      search={search}
      filters={
        <SegmentedControl
          label={t('filter')}
          options={FILTERS.map(value => ({ value, label: t(`patients.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      emptyState={renderEmptyState()}
      renderItem={patient => <PatientCard patient={patient} />}
    />
  );
}
