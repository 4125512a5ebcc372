import { Box, Group, Paper, Text, Title, type PaperProps } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface SectionCardProps extends PaperProps {
  title?: ReactNode;
  description?: ReactNode;
  actions?: ReactNode;
  children?: ReactNode;
}

export function SectionCard({
  title,
  description,
  actions,
  children,
  ...paperProps
}: SectionCardProps): ReactNode {
  const titleId = useId();

  return (
    <Paper
      component="section"
      aria-labelledby={title ? titleId : undefined}
      p="lg"
      miw={0}
      {...paperProps}
    >
      {title && (
        <Group justify="space-between" gap="sm" mb="md">
          <Box flex="1 1 10rem" miw={0}>
            <Title order={2} id={titleId}>
              {title}
            </Title>
            {description && (
              <Text component="div" c="dimmed" mt={2}>
                {description}
              </Text>
            )}
          </Box>
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
      )}
      {children}
    </Paper>
  );
}
