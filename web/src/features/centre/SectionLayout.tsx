import { VisuallyHidden } from '@mantine/core';
import { BookCheck, Check, FileText, Phone, ShieldCheck, Siren } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useParams } from 'react-router';
import { IconCircle, SectionCard } from '../../shared/ui';
import classes from './SectionLayout.module.css';

/** In the order of the first run. */
export const SECTIONS = ['contact', 'emergency', 'consent', 'security', 'approval'] as const;
export type Section = (typeof SECTIONS)[number];

const SECTION_ICONS = {
  contact: Phone,
  emergency: Siren,
  consent: FileText,
  security: ShieldCheck,
  approval: BookCheck,
};

export function useSectionParam(): Section | undefined {
  const params = useParams();
  return SECTIONS.find(section => section === params.section);
}

interface SectionLayoutProps {
  basePath: string;
  section: Section;
  /** Shows the sections as steps: earlier ones are ticked, and later ones cannot be opened yet. */
  isSequential?: boolean;
  children: ReactNode;
}

export function SectionLayout({
  basePath,
  section,
  isSequential = false,
  children,
}: SectionLayoutProps): ReactNode {
  const { t } = useTranslation('centre');
  const currentIndex = SECTIONS.indexOf(section);

  function renderItem(item: Section, index: number): ReactNode {
    const isDone = isSequential && index < currentIndex;
    const content = (
      <>
        {isDone ? (
          <IconCircle size={36} icon={Check} tone="success" />
        ) : (
          <IconCircle
            size={36}
            icon={SECTION_ICONS[item]}
            tone={item === section ? 'primary' : 'neutral'}
          />
        )}
        {t(`sections.${item}.title`)}
        {isDone && <VisuallyHidden>{t('setup.stepDone')}</VisuallyHidden>}
      </>
    );
    return isSequential && index > currentIndex ? (
      <div key={item} className={classes.item}>
        {content}
      </div>
    ) : (
      <NavLink key={item} to={`${basePath}/${item}`} className={classes.item}>
        {content}
      </NavLink>
    );
  }

  return (
    <div className={classes.layout}>
      <nav aria-label={t('sections.label')} className={classes.items}>
        {SECTIONS.map(renderItem)}
      </nav>
      <SectionCard
        key={section}
        p={24}
        title={t(`sections.${section}.title`)}
        description={t(`sections.${section}.description`)}
      >
        {children}
      </SectionCard>
    </div>
  );
}
