import type { Language } from '../common';
import type { DrugBody } from './schemas';

export interface DrugTextSections {
  recommendations: string[];
  precautions: string[];
  interactions: string[];
  leaflet: string[];
}

function splitLines(...texts: string[]): string[] {
  return texts
    .flatMap(text => text.split('\n'))
    .map(line => line.trim())
    .filter(line => line !== '');
}

/** Lays a drug's texts out as the patient reads them, for the phone and the editor's preview. */
export function getDrugTextSections(drug: DrugBody, language: Language): DrugTextSections {
  return {
    recommendations: splitLines(
      drug.intakeAdvice[language],
      drug.lateDoseAdvice[language],
      drug.recommendations[language],
    ),
    precautions: splitLines(drug.precautions[language]),
    interactions: splitLines(drug.interactionText[language]),
    leaflet: splitLines(drug.leaflet[language]),
  };
}
