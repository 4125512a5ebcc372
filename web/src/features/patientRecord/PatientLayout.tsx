import { Button, Container, Group, Paper, Stack, Text } from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet } from 'react-router';
import { preventLineBreaks } from '../../shared/format';
import { useCentre, useSignOut } from '../../shared/session';
import { LanguageSwitch, Logo } from '../../shared/ui';

const CONTAINER_PROPS = { size: '76rem', px: { base: 'sm', sm: 'xl' } };

/** The frame of the patient's own record: no navigation beyond the record's tabs. */
export function PatientLayout(): ReactNode {
  const { t } = useTranslation(['patientRecord', 'common']);
  const centre = useCentre();
  const signOut = useSignOut();

  return (
    <>
      <Paper component="header" radius={0} py="sm">
        <Container {...CONTAINER_PROPS}>
          <Group justify="space-between" gap="xs">
            <Logo />
            <Button variant="default" leftSection={<LogOut size={18} />} onClick={signOut}>
              {t('common:actions.signOut')}
            </Button>
          </Group>
        </Container>
      </Paper>
      <Container {...CONTAINER_PROPS} py="lg">
        <Stack component="main">
          <Outlet />
        </Stack>
        <Group component="footer" justify="space-between" mt="xl">
          <Text c="dimmed" flex="1 1 16rem">
            {t('footer', {
              centreName: centre.name,
              phone: preventLineBreaks(centre.urgentPhone),
            })}
          </Text>
          <LanguageSwitch />
        </Group>
      </Container>
    </>
  );
}
