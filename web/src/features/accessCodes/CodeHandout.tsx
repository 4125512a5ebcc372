import { formatCode } from '@senda/domain';
import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { createFormatter, useNow } from '../../shared/format';
import { useCentre } from '../../shared/session';
import { Logo } from '../../shared/ui';
import classes from './CodeHandout.module.css';
import type { IssuedCode } from './issuedCode';

const STEP_NAMES = ['first', 'second', 'third'] as const;

/** Appears only on paper. It omits the date of birth, so that a lost sheet opens no account. */
export function CodeHandout({ issuedCode }: { issuedCode: IssuedCode }): ReactNode {
  const { purpose, code, expiresAt, name, language } = issuedCode;
  const { t, i18n } = useTranslation('accessCodes', { lng: language });
  const centre = useCentre();
  const now = useNow();
  const { formatDateTime } = createFormatter({
    language,
    timeZone: centre.timeZone,
    now,
    t: i18n.getFixedT(language),
  });
  const address = location.origin + import.meta.env.BASE_URL;

  return createPortal(
    <article lang={language} className={classes.handout}>
      <header>
        <Logo size={36} isMonochrome />
        {centre.name}
      </header>
      <h1>{t(`issued.titles.${purpose}`, { name })}</h1>
      <p className={classes.code}>
        <strong>{formatCode(code)}</strong>
        {t('handout.validUntil', { time: formatDateTime(expiresAt) })}
      </p>
      <ol>
        {STEP_NAMES.map(stepName => (
          <li key={stepName}>{t(`handout.steps.${purpose}.${stepName}`, { address })}</li>
        ))}
      </ol>
      {(purpose === 'access' || purpose === 'recovery') && (
        <footer>
          <strong>{t('handout.notForEmergencies')}</strong>
          <p>{t('handout.urgentPhone', { phone: centre.urgentPhone })}</p>
          <p>{t('handout.emergencyPhone', { phone: centre.emergencyPhone })}</p>
        </footer>
      )}
    </article>,
    document.body,
  );
}
