import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSymptomReport } from '../../features/symptoms/hooks';
import { Button } from '../../shared/ui';

/** Renders nothing when the report could not be saved. */
export function OpenReportButton({ reportId }: { reportId: string }): ReactElement | null {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const { data: report } = useSymptomReport(reportId);
  if (!report) {
    return null;
  }
  return (
    <Button
      label={t('urgent.openReport')}
      icon={ImagePlus}
      variant="plain"
      onPress={() => navigation.navigate('SymptomReport', { reportId })}
    />
  );
}
