import type { ReactElement } from 'react';
import { WaitingReadingsBanner } from '../bluetooth/WaitingReadingsBanner';
import { PendingFollowUpBanner } from '../measurements/PendingFollowUpBanner';
import { UnsentQuestionnaireBanners } from '../questionnaires/UnsentQuestionnaireBanners';
import { DraftReportBanners } from '../symptoms/DraftReportBanners';

/** A killed app restarts on the Schedule, so that screen lists whatever was interrupted. */
export function UnfinishedEntryBanners(): ReactElement {
  return (
    <>
      <WaitingReadingsBanner />
      <DraftReportBanners />
      <UnsentQuestionnaireBanners />
      <PendingFollowUpBanner />
    </>
  );
}
