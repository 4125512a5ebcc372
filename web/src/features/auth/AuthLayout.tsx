import { Stack, Text, Title } from '@mantine/core';
import { logo } from '@senda/theme';
import { Bell, MessageCircle, Pill } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageSwitch, Logo, usePageTitle } from '../../shared/ui';
import classes from './AuthLayout.module.css';

const HIGHLIGHTS = [
  { name: 'doses', icon: Pill },
  { name: 'alerts', icon: Bell },
  { name: 'messages', icon: MessageCircle },
] as const;

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthLayout({ title, description, children }: AuthLayoutProps): ReactNode {
  const { t } = useTranslation('auth');
  usePageTitle(title);

  return (
    <div className={classes.page}>
      <header className={classes.hero}>
        <svg viewBox={logo.viewBox} className={classes.watermark} aria-hidden>
          <path d={logo.path} strokeWidth={logo.strokeWidth} />
        </svg>
        <Logo size={44} isMonochrome />
        <div className={classes.introduction}>
          <p className={classes.tagline}>{t('hero.tagline')}</p>
          <ul className={classes.highlights}>
            {HIGHLIGHTS.map(({ name, icon: Icon }) => (
              <li key={name}>
                <Icon size={20} />
                {t(`hero.${name}`)}
              </li>
            ))}
          </ul>
        </div>
      </header>
      <main className={classes.panel}>
        <Stack gap="lg" className={classes.content}>
          <Stack gap={6}>
            <Title order={1}>{title}</Title>
            <Text size="md" c="dimmed">
              {description}
            </Text>
          </Stack>
          {children}
        </Stack>
        <LanguageSwitch />
      </main>
    </div>
  );
}
