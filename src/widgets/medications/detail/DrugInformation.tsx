import { getDrugTextSections, type Drug, type InteractionCheck } from '@senda/domain';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/localisation';
import { Banner, Text } from '../../../shared/ui';
import { CentreFileCard } from '../../attachments/CentreFileCard';
import { BulletList } from './BulletList';
import { DetailCard } from './DetailCard';

function CheckSummary({ check }: { check: InteractionCheck }): ReactElement {
  const { t } = useTranslation('medications');
  const { localizeText, formatList } = useFormatter();
  const [interactingNames, uncheckedNames] = [check.interactions, check.uncheckedMedications].map(
    medications => formatList(medications.map(({ name }) => localizeText(name))),
  );
  const sentences = [
    interactingNames
      ? t('interactions.found', { names: interactingNames })
      : t('interactions.noneFound'),
    ...(uncheckedNames ? [t('interactions.uncheckedOthers', { names: uncheckedNames })] : []),
  ];
  return <Banner tone="neutral" message={sentences.join(' ')} />;
}

interface DrugInformationProps {
  drug: Drug;
  /** Null for a drug that the patient no longer takes. */
  check: InteractionCheck | null;
}

/** The centre's texts about a drug. */
export function DrugInformation({ drug, check }: DrugInformationProps): ReactElement {
  const { t } = useTranslation('medications');
  const { language, localizeText } = useFormatter();
  const sections = getDrugTextSections(drug, language);
  const leafletFileId = drug.leafletFileIds[language];
  return (
    <>
      <DetailCard title={t('detail.recommendations')} icon={Lightbulb}>
        <BulletList items={sections.recommendations} />
      </DetailCard>
      <DetailCard title={t('detail.precautions')} icon={ShieldAlert} tone="warning">
        <BulletList items={sections.precautions} />
      </DetailCard>
      <DetailCard title={t('detail.interactions')} icon={ArrowLeftRight} tone="accent">
        {check && <CheckSummary check={check} />}
        <BulletList items={sections.interactions} />
      </DetailCard>
      <DetailCard title={t('detail.leaflet')} icon={BookOpen}>
        {leafletFileId !== null && (
          <CentreFileCard
            fileId={leafletFileId}
            title={t('detail.leafletFile', { name: localizeText(drug.name) })}
          />
        )}
        {sections.leaflet.map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </DetailCard>
    </>
  );
}
