import { useNavigation } from '@react-navigation/native';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../features/navigation';
import {
  useQuestionnaireResult,
  type QuestionnaireResult,
} from '../../features/questionnaires/hooks';
import { useEnqueueOperation } from '../../features/sync/hooks';
import { useFormatter } from '../../shared/localisation';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonDetail,
  StackHeader,
  Text,
  useToast,
} from '../../shared/ui';
import { AdviceBanner } from '../../widgets/measurements/AdviceBanner';
import { RetractButton } from '../../widgets/measurements/RetractButton';
import { AnswerList } from '../../widgets/questionnaires/AnswerList';
import { ScoreCard } from '../../widgets/questionnaires/ScoreCard';
import { DeliveryStatus } from '../../widgets/symptoms/DeliveryStatus';

function NextSteps({ response, suggestedSymptoms }: QuestionnaireResult): ReactElement {
  const { t } = useTranslation('questionnaires');
  const navigation = useNavigation();
  const { localizeText } = useFormatter();
  const { id, advice, alertLevel } = response;
  return (
    <>
      {advice && (
        <AdviceBanner
          level={alertLevel}
          title={alertLevel ? t(`levels.${alertLevel}`) : undefined}
          message={localizeText(advice)}
          hasCallButton={alertLevel !== null}
        />
      )}
      {suggestedSymptoms.length > 0 && (
        <>
          <SectionHeader title={t('result.suggestedSymptoms')} />
          <ListCard>
            {suggestedSymptoms.map(({ key, body }) => (
              <ListRow
                key={key}
                icon={ClipboardPlus}
                title={localizeText(body.title)}
                subtitle={t('result.reportSymptom')}
                onPress={() => navigation.navigate('SymptomWizard', { category: key })}
              />
            ))}
          </ListCard>
        </>
      )}
      {alertLevel && <DeliveryStatus sourceType="questionnaireResponse" sourceId={id} />}
    </>
  );
}

export function QuestionnaireResultScreen({
  navigation,
  route,
}: ScreenProps<'QuestionnaireResult'>): ReactElement {
  const { responseId } = route.params;
  const { t } = useTranslation(['questionnaires', 'common']);
  const { localizeText, formatDateTime } = useFormatter();
  const enqueueOperation = useEnqueueOperation();
  const { showToast } = useToast();
  const query = useQuestionnaireResult(responseId);
  const response = query.data?.response;

  async function retractResponse(): Promise<void> {
    await enqueueOperation('questionnaire.retract', { responseId });
    showToast({ message: t('result.retracted') });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={response ? localizeText(response.title) : t('list.title')}
          subtitle={response && formatDateTime(response.completedAt)}
        />
      }
      footer={<Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryState query={query} skeleton={<SkeletonDetail />}>
        {result =>
          result ? (
            <>
              <ScoreCard {...result} />
              {!result.response.retractedAt && <NextSteps {...result} />}
              <SectionHeader title={t('result.answers')} />
              <AnswerList answers={result.response.answers} />
              {result.content?.body.isValidated === false && (
                <Text variant="caption" color="textMuted" align="center">
                  {t('notValidated')}
                </Text>
              )}
              {!result.response.retractedAt && (
                <RetractButton
                  hasAlert={result.response.alertLevel !== null}
                  onRetract={retractResponse}
                />
              )}
            </>
          ) : (
            <EmptyState icon={SearchX} title={t('result.missing')} />
          )
        }
      </QueryState>
    </Screen>
  );
}
