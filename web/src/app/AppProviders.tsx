import { MantineProvider, mergeThemeOverrides } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { queryClient } from '../shared/api';
import { mantineTheme, resolveCssVariables } from '../shared/theme';

const TOAST_DURATION_MS = 5000;

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const theme = useMemo(
    () =>
      mergeThemeOverrides(mantineTheme, {
        components: {
          CloseButton: { defaultProps: { 'aria-label': t('actions.close') } },
          PasswordInput: {
            defaultProps: {
              visibilityToggleButtonProps: { 'aria-label': t('actions.reveal'), tabIndex: 0 },
            },
          },
        },
      }),
    [t],
  );

  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <QueryClientProvider client={queryClient}>
        {children}
        {/* Not in a portal, which the lock screen would hide along with a failed sign-out's error. */}
        <Notifications
          position="bottom-center"
          autoClose={TOAST_DURATION_MS}
          withinPortal={false}
        />
      </QueryClientProvider>
    </MantineProvider>
  );
}
