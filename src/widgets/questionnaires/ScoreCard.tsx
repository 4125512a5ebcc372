import { formatScore, formatScoreOutOf, getLocalDate } from '@senda/domain';
import { spacing } from '@senda/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { QuestionnaireResult } from '../../features/questionnaires/hooks';
import { useFormatter } from '../../shared/localisation';
import { Badge, Card, Text, useTheme } from '../../shared/ui';
import { getAlertTone } from '../measurements/alertTone';

const RING_SIZE = 148;
const RING_WIDTH = 12;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

interface ScoreRingProps {
  score: number;
  maxScore: number;
  color: string;
}

function ScoreRing({ score, maxScore, color }: ScoreRingProps): ReactElement {
  const { t } = useTranslation('questionnaires');
  const { colors } = useTheme();
  const { language } = useFormatter();
  const circleProps = {
    cx: RING_CENTER,
    cy: RING_CENTER,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={t('result.score', { score: formatScoreOutOf(score, maxScore, language) })}
      style={styles.ring}
    >
      <View style={styles.arc}>
        <Svg width={RING_SIZE} height={RING_SIZE}>
          <Circle {...circleProps} stroke={colors.border} />
          {score > 0 && (
            <Circle
              {...circleProps}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[(score / maxScore) * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" maxFontSizeMultiplier={1.2}>
        {formatScore(score, language)}
      </Text>
      <Text variant="secondary" color="textMuted" maxFontSizeMultiplier={1.4}>
        {t('result.outOf', { maxScore: formatScore(maxScore, language) })}
      </Text>
    </View>
  );
}

export function ScoreCard({
  response,
  previousResponse,
  content,
}: QuestionnaireResult): ReactElement {
  const { t } = useTranslation(['questionnaires', 'measurements']);
  const { colors } = useTheme();
  const { language, timeZone, localizeText, formatDate } = useFormatter();
  const { score, maxScore, bandLabel, alertLevel, retractedAt } = response;
  const notes = [
    score === null && t('result.endedEarlyMessage'),
    score !== null &&
      content &&
      t(content.body.isHigherScoreBetter ? 'result.higherIsBetter' : 'result.lowerIsBetter'),
    score !== null &&
      previousResponse &&
      t('result.previousScore', {
        score: formatScore(previousResponse.score ?? 0, language),
        date: formatDate(getLocalDate(previousResponse.completedAt, timeZone), 'dayMonthLong'),
      }),
  ];

  return (
    <Card style={styles.card}>
      {score !== null && (
        <ScoreRing
          score={score}
          maxScore={maxScore}
          color={retractedAt ? colors.outline : colors[getAlertTone(alertLevel)]}
        />
      )}
      <Text variant="title" align="center" isHeading>
        {bandLabel ? localizeText(bandLabel) : t('result.endedEarly')}
      </Text>
      {retractedAt !== null && <Badge label={t('measurements:retraction.badge')} />}
      <Text variant="secondary" color="textMuted" align="center">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingVertical: 20 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
  },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
