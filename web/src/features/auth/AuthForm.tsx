import { Button, Stack } from '@mantine/core';
import type { ComponentProps, ReactNode } from 'react';
import { useErrorMessage } from '../../shared/api';
import { Banner } from '../../shared/ui';

interface AuthFormProps {
  submitLabel: string;
  error: unknown;
  isPending: boolean;
  onSubmit: ComponentProps<'form'>['onSubmit'];
  children: ReactNode;
}

export function AuthForm({
  submitLabel,
  error,
  isPending,
  onSubmit,
  children,
}: AuthFormProps): ReactNode {
  const getErrorMessage = useErrorMessage();

  return (
    <form noValidate onSubmit={onSubmit}>
      <Stack>
        {children}
        {Boolean(error) && <Banner tone="danger">{getErrorMessage(error)}</Banner>}
        <Button type="submit" size="md" mt="xs" loading={isPending}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
