import { useNavigation } from '@react-navigation/native';
import { formatMeasurement, MEASUREMENT_FINDINGS, type Measurement } from '@senda/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportOutcome } from '../../features/bluetooth/monitorImporter';
import type { MonitorKind } from '../../features/bluetooth/monitorProfiles';
import { useMeasurement } from '../../features/measurements/hooks';
import { useFormatter } from '../../shared/localisation';
import { Banner, ListCard } from '../../shared/ui';
import { MeasurementRow } from '../measurements/MeasurementRow';
import { ProtocolStep, RejectedValueBanner } from '../measurements/ProtocolStep';
import { SaveFailureBanner } from '../measurements/SaveFailureBanner';
import { MEASUREMENT_TYPES_BY_MONITOR_KIND } from './monitorAppearance';

/** A cuff's memory can hold a hundred readings; History lists the rest. */
const MAX_LISTED_MEASUREMENTS = 10;
const MAX_LISTED_REJECTIONS = 3;

/** Follows the stored record, whose follow-up answer or retraction may change after the import. */
function useStoredMeasurement(measurement: Measurement): Measurement {
  return useMeasurement(measurement.id).data ?? measurement;
}

function ImportedStep({ measurement }: { measurement: Measurement }): ReactElement {
  return <ProtocolStep measurement={useStoredMeasurement(measurement)} />;
}

function ImportedRow({ measurement }: { measurement: Measurement }): ReactElement {
  const navigation = useNavigation();
  return (
    <MeasurementRow
      measurement={useStoredMeasurement(measurement)}
      onPress={() => navigation.navigate('MeasurementDetail', { measurementId: measurement.id })}
    />
  );
}

interface ImportResultsProps {
  outcomes: ImportOutcome[];
  kind: MonitorKind;
}

export function ImportResults({ outcomes, kind }: ImportResultsProps): ReactElement {
  const { t } = useTranslation('bluetooth');
  const { language, formatList } = useFormatter();
  const saved = outcomes
    .flatMap(outcome => (outcome.kind === 'saved' ? outcome.measurement : []))
    .sort((first, second) => Date.parse(second.takenAt) - Date.parse(first.takenAt));
  const latestOfEachFinding = MEASUREMENT_FINDINGS.flatMap(
    finding => saved.find(measurement => measurement.finding === finding) ?? [],
  );
  const rejectedValues = outcomes
    .flatMap(outcome =>
      outcome.kind === 'rejected' ? formatMeasurement(outcome.values, language) : [],
    )
    .slice(-MAX_LISTED_REJECTIONS);
  const saveFailures = outcomes.filter(outcome => outcome.kind === 'saveFailed');
  const savedCount = saved.filter(
    ({ type }) => type === MEASUREMENT_TYPES_BY_MONITOR_KIND[kind],
  ).length;
  const duplicateCount = outcomes.filter(outcome => outcome.kind === 'duplicate').length;
  const otherUserCount = outcomes.filter(outcome => outcome.kind === 'otherUser').length;

  return (
    <>
      {/* Some cuffs replay old failures before the new reading, so only a final failure counts. */}
      {outcomes.at(-1)?.kind === 'failedReading' && (
        <Banner
          tone="warning"
          icon={RotateCw}
          title={t('results.failedTitle')}
          message={t(`results.failedMessages.${kind}`)}
        />
      )}
      {rejectedValues.length > 0 && (
        <RejectedValueBanner
          title={t('results.rejected', { values: formatList(rejectedValues) })}
        />
      )}
      {saveFailures.slice(-MAX_LISTED_REJECTIONS).map(({ values, error }, index) => (
        <SaveFailureBanner key={index} values={values} error={error} />
      ))}
      {latestOfEachFinding.map(measurement => (
        <ImportedStep key={measurement.id} measurement={measurement} />
      ))}
      {savedCount > 0 && (
        <Banner
          tone={latestOfEachFinding.length > 0 ? 'neutral' : 'success'}
          icon={CircleCheck}
          title={t('results.saved', { count: savedCount })}
        />
      )}
      {saved.length > 0 && (
        <ListCard>
          {saved.slice(0, MAX_LISTED_MEASUREMENTS).map(measurement => (
            <ImportedRow key={measurement.id} measurement={measurement} />
          ))}
        </ListCard>
      )}
      {duplicateCount > 0 && (
        <Banner icon={CircleCheck} message={t('results.duplicate', { count: duplicateCount })} />
      )}
      {otherUserCount > 0 && (
        <Banner
          icon={Users}
          title={t('results.otherUser', { count: otherUserCount })}
          message={t('results.otherUserHint')}
        />
      )}
    </>
  );
}
