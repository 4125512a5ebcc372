import type { SymptomProtocol } from '@senda/domain';
import { bleedingProtocol } from './bleeding';
import { chestPainProtocol } from './chestPain';
import { constipationProtocol } from './constipation';
import { diarrhoeaProtocol } from './diarrhoea';
import { fatigueProtocol } from './fatigue';
import { feverProtocol } from './fever';
import { handFootSyndromeProtocol } from './handFootSyndrome';
import { mucositisProtocol } from './mucositis';
import { nauseaProtocol } from './nausea';
import { neuropathyProtocol } from './neuropathy';
import { otherProtocol } from './other';
import { painProtocol } from './pain';
import { shortnessOfBreathProtocol } from './shortnessOfBreath';
import { skinRashProtocol } from './skinRash';
import { swellingProtocol } from './swelling';
import { vomitingProtocol } from './vomiting';

const PROTOCOL_BY_CATEGORY = {
  fever: feverProtocol,
  diarrhoea: diarrhoeaProtocol,
  nausea: nauseaProtocol,
  vomiting: vomitingProtocol,
  mucositis: mucositisProtocol,
  skin_rash: skinRashProtocol,
  hand_foot_syndrome: handFootSyndromeProtocol,
  pain: painProtocol,
  shortness_of_breath: shortnessOfBreathProtocol,
  chest_pain: chestPainProtocol,
  bleeding: bleedingProtocol,
  fatigue: fatigueProtocol,
  constipation: constipationProtocol,
  neuropathy: neuropathyProtocol,
  swelling: swellingProtocol,
  other: otherProtocol,
};

/** A model wrote these, without clinical review. A centre approves them before any patient use. */
export const STARTER_SYMPTOM_PROTOCOLS: { key: string; body: SymptomProtocol }[] = Object.entries(
  PROTOCOL_BY_CATEGORY,
).map(([key, protocol], index) => ({ key, body: { ...protocol, sortOrder: (index + 1) * 10 } }));
