import type { Annotation, CodeableConcept } from '@medplum/fhirtypes';
import { v5 as createUuidV5 } from 'uuid';

const LOINC_SYSTEM = 'http://loinc.org';
export const UCUM_SYSTEM = 'http://unitsofmeasure.org';

export function createFullUrl(id: string): string {
  return `urn:uuid:${id}`;
}

export function createReference({ id }: { id: string }): { reference: string } {
  return { reference: createFullUrl(id) };
}

/** Gives a resource that has no row of its own the same id in every export. */
export function deriveResourceId(source: { id: string }, purpose: string): string {
  return createUuidV5(`${source.id}/${purpose}`, createUuidV5.URL);
}

/** `codeSystem` names a code system of terminology.hl7.org. */
export function createHl7Concept(codeSystem: string, code: string): CodeableConcept {
  return { coding: [{ system: `http://terminology.hl7.org/CodeSystem/${codeSystem}`, code }] };
}

export function createLoincConcept(code: string, text?: string): CodeableConcept {
  return { coding: [{ system: LOINC_SYSTEM, code }], text };
}

export function createNotes(...texts: (string | null | undefined)[]): Annotation[] {
  return texts.flatMap(text => (text ? [{ text }] : []));
}
