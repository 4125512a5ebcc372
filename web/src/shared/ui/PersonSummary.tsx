import { Anchor, Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { PersonAvatar } from './PersonAvatar';

interface PersonSummaryProps {
  name: string;
  detail?: ReactNode;
  /** Makes the name a link. */
  to?: string;
}

export function PersonSummary({ name, detail, to }: PersonSummaryProps): ReactNode {
  return (
    <Group gap="sm" wrap="nowrap" miw={0}>
      <PersonAvatar name={name} />
      <Box miw={0}>
        {to ? (
          <Anchor component={Link} to={to} c="inherit" fw={600}>
            {name}
          </Anchor>
        ) : (
          <Text fw={600}>{name}</Text>
        )}
        <Text component="div" size="xs" c="dimmed">
          {detail}
        </Text>
      </Box>
    </Group>
  );
}
