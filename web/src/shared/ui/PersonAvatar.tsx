import { Avatar } from '@mantine/core';
import type { ReactNode } from 'react';

interface PersonAvatarProps {
  name: string;
  size?: number;
}

export function PersonAvatar({ name, size = 40 }: PersonAvatarProps): ReactNode {
  return (
    <Avatar
      name={name}
      size={size}
      color="initials"
      allowedInitialsColors={['accent', 'primary']}
      aria-hidden
    />
  );
}
