import { ActionIcon } from '@mantine/core';
import { useMediaQuery } from '@mantine/hooks';
import {
  Bell,
  GitBranch,
  Hospital,
  KeyRound,
  ListChecks,
  Menu,
  MessageCircle,
  Pill,
  Users,
  X,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { AlertsBadge } from '../../features/alerts/AlertsBadge';
import { DeletionBadge } from '../../features/deletion/DeletionBadge';
import { MessagesBadge } from '../../features/messages/MessagesBadge';
import { useProfessional } from '../../shared/session';
import { Logo } from '../../shared/ui';
import { AccountMenu } from './AccountMenu';
import classes from './Sidebar.module.css';

const LINKS = [
  { name: 'patients', to: '/patients', icon: Users },
  { name: 'alerts', to: '/alerts', icon: Bell, badge: <AlertsBadge /> },
  { name: 'messages', to: '/messages', icon: MessageCircle, badge: <MessagesBadge /> },
  { name: 'accessCodes', to: '/access-codes', icon: KeyRound },
  { name: 'drugs', to: '/drugs', icon: Pill },
  { name: 'protocols', to: '/protocols', icon: GitBranch },
  { name: 'questionnaires', to: '/questionnaires', icon: ListChecks },
] as const;

const CENTRE_LINK = {
  name: 'centre',
  to: '/centre',
  icon: Hospital,
  badge: <DeletionBadge />,
} as const;

/** A column on a monitor, and a bar with a menu on a narrower screen. */
export function Sidebar(): ReactNode {
  const { t } = useTranslation();
  const { isAdministrator } = useProfessional();
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useMediaQuery('(max-width: 62em)');
  const links = isAdministrator ? [...LINKS, CENTRE_LINK] : LINKS;

  return (
    <header className={classes.sidebar}>
      <div className={classes.panel}>
        <div className={classes.brand}>
          <Logo />
          {isNarrow && !isExpanded && (
            <NavLink to="/alerts" className={classes.alertsShortcut}>
              <Bell size={20} strokeWidth={1.8} role="img" aria-label={t('navigation.alerts')} />
              <AlertsBadge />
            </NavLink>
          )}
          <ActionIcon
            size={44}
            className={classes.menuButton}
            aria-label={t('navigation.open')}
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            {isExpanded ? <X /> : <Menu />}
          </ActionIcon>
        </div>
        <div className={classes.menu} data-expanded={isExpanded}>
          <nav aria-label={t('navigation.label')} className={classes.links}>
            {links.map(link => (
              <NavLink
                key={link.to}
                to={link.to}
                className={classes.link}
                onClick={() => setIsExpanded(false)}
              >
                <link.icon size={20} strokeWidth={1.8} />
                <span className={classes.linkLabel}>{t(`navigation.${link.name}`)}</span>
                {'badge' in link && link.badge}
              </NavLink>
            ))}
          </nav>
          <AccountMenu onNavigate={() => setIsExpanded(false)} />
        </div>
      </div>
    </header>
  );
}
