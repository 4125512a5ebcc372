import type { StoredSymptomDraft } from '../../symptoms/drafts';

/** A patient record that can raise an alert. */
export type AlertSource = {
  sourceType: 'symptomReport' | 'measurement' | 'questionnaireResponse';
  sourceId: string;
};

export type UrgentResult = AlertSource & {
  /** What the patient recorded, as a sentence. */
  summary: string;
  /** The centre's text for this result. */
  advice: string;
  /** Puts emergency services before the centre's line. */
  isEmergency?: boolean;
};

export type SymptomsParamList = {
  /** Without parameters it is plain emergency help. */
  Urgent: UrgentResult | undefined;
  /** `category` skips the list of symptoms. An unknown one is ignored. `draft` is resumed. */
  SymptomWizard: { category?: string; draft?: StoredSymptomDraft } | undefined;
  SymptomResult: { reportId: string };
  SymptomReport: { reportId: string };
};
