import { radius, sizes, spacing, type Tone } from '@senda/theme';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useErrorMessage } from '../../localisation';
import { useServices } from '../../services';
import { IconCircle, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';
import { createThemedStyles } from '../theme';
import { ToastContext, type Toast, type ToastActions } from './toastContext';

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  primary: Info,
  accent: Info,
  success: Check,
  warning: TriangleAlert,
  danger: CircleAlert,
};

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 9000;
/** Clears the tab bar, or a footer with one button. */
const BOTTOM_OFFSET = 76;
/** Clears the offline banner and the header, which has the back and SOS buttons. */
const TOP_OFFSET = 92;

function isSuccess({ tone = 'success' }: Toast): boolean {
  return tone === 'success';
}

function isError({ tone, action }: Toast): boolean {
  return tone === 'danger' && !action;
}

interface ToastCardProps {
  toast: Toast;
  onDismiss: () => void;
}

function ToastCard({ toast, onDismiss }: ToastCardProps): ReactElement {
  const styles = useStyles();
  const { message, tone = 'success', action } = toast;

  function runAction(): unknown {
    onDismiss();
    return action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      pointerEvents="box-none"
      style={[styles.card, isError(toast) && styles.errorCard]}
    >
      <View accessible role="status" style={styles.content}>
        <IconCircle icon={TONE_ICONS[tone]} tone={tone} size={36} />
        <Text variant="secondaryStrong" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Button label={action.label} variant="tinted" size="compact" onPress={runAction} />
      )}
    </Animated.View>
  );
}

/** At the bottom, an error would cover the button that retries, in a sheet or beside a message. */
function PositionedToast(props: ToastCardProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return isError(props.toast) ? (
    <View pointerEvents="box-none" style={[styles.container, { top: top + TOP_OFFSET }]}>
      <ToastCard {...props} />
    </View>
  ) : (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}
    >
      <ToastCard {...props} />
    </KeyboardStickyView>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const { getRecommendedTimeoutMs } = useServices();
  const [content, setContent] = useState<Toast | { error: unknown } | null>(null);
  // Translating an error here keeps `actions` the same across a change of language.
  const toast = useMemo<Toast | null>(
    () =>
      content && 'error' in content
        ? { message: getErrorMessage(content.error), tone: 'danger' }
        : content,
    [content, getErrorMessage],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isPlainSuccess = isSuccess(toast) && !toast.action;
    const durationMs = isPlainSuccess ? SHORT_DURATION_MS : LONG_DURATION_MS;
    const timerPromise = getRecommendedTimeoutMs(durationMs).then(timeoutMs =>
      setTimeout(() => setContent(null), timeoutMs),
    );
    return () => void timerPromise.then(clearTimeout);
  }, [toast, getRecommendedTimeoutMs]);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setContent,
      showErrorToast: error => setContent({ error }),
      dismissErrorToast: () =>
        setContent(current => (current && 'error' in current ? null : current)),
    }),
    [],
  );

  /** An "Undo" must not stay over the controls of whatever the user goes on to do. */
  function handleTouchOutside(): false {
    if (toast?.action && isSuccess(toast)) {
      setContent(null);
    }
    return false;
  }

  return (
    <ToastContext value={actions}>
      <View onStartShouldSetResponderCapture={handleTouchOutside} style={styles.app}>
        {children}
      </View>
      {toast && <PositionedToast toast={toast} onDismiss={() => setContent(null)} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  app: { flex: 1 },
  container: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 24px ${colors.heroCard}`,
  },
  errorCard: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.minTarget,
    paddingHorizontal: 6,
    pointerEvents: 'none',
  },
  message: { flex: 1, paddingVertical: spacing.xs },
}));
