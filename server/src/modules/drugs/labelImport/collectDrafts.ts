import type { DrugBody } from '@senda/domain';
import { convertLabel } from './convertLabel';
import { getIngredientIdentity } from './ingredientNames';
import { parseLabelRecord } from './labelRecord';
import { readLabelFile } from './readLabelFile';

const PROGRESS_INTERVAL_RECORDS = 1000;

export interface ImportReporter {
  reportProgress: (path: string, recordCount: number) => void;
  /** `location` is the file and the 1-based record number. */
  reportSkip: (location: string, reason: string) => void;
  reportWarning: (location: string, message: string) => void;
}

export interface DraftCandidate {
  location: string;
  body: DrugBody;
}

function getEffectiveDate({ body }: DraftCandidate): string {
  return body.sourceLabel?.effectiveDate ?? '';
}

async function readCandidates(
  path: string,
  reporter: ImportReporter,
  onCandidate: (candidate: DraftCandidate) => void,
): Promise<void> {
  let recordCount = 0;
  let labelCount = 0;
  await readLabelFile(path, record => {
    recordCount += 1;
    const location = `${path} record ${recordCount}`;
    const parsed = parseLabelRecord(record);
    labelCount += 'label' in parsed ? 1 : 0;
    const conversion =
      'label' in parsed
        ? convertLabel(parsed.label, parsed.setId)
        : { skipReason: `not a drug label: ${parsed.error}` };
    if ('body' in conversion) {
      onCandidate({ location, body: conversion.body });
    } else {
      reporter.reportSkip(location, conversion.skipReason);
    }
    if (recordCount % PROGRESS_INTERVAL_RECORDS === 0) {
      reporter.reportProgress(path, recordCount);
    }
  });
  if (labelCount === 0) {
    throw new Error('the file contains no drug-label record');
  }
  reporter.reportProgress(path, recordCount);
}

/** Returns the newest label of each ingredient. Rejects when any file is not openFDA label JSON. */
export async function collectDrafts(
  paths: string[],
  reporter: ImportReporter,
): Promise<DraftCandidate[]> {
  const candidatesByIdentity = new Map<string, DraftCandidate>();

  function addCandidate(candidate: DraftCandidate): void {
    const identity = getIngredientIdentity(candidate.body.activeIngredient);
    const previous = candidatesByIdentity.get(identity);
    const [newest, superseded] =
      !previous || getEffectiveDate(candidate) > getEffectiveDate(previous)
        ? [candidate, previous]
        : [previous, candidate];
    candidatesByIdentity.set(identity, newest);
    if (superseded) {
      reporter.reportSkip(
        superseded.location,
        `${newest.location} has an equal or newer label for ${newest.body.activeIngredient}`,
      );
    }
  }

  for (const path of paths) {
    try {
      await readCandidates(path, reporter, addCandidate);
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      throw new Error(
        `Cannot import ${path}: ${cause}\nExpected complete, unzipped openFDA drug-label JSON. Nothing was changed.`,
        { cause: error },
      );
    }
  }
  return [...candidatesByIdentity.values()];
}
