import { createMedication, type Content } from '@senda/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { STARTER_DRUGS } from '../server/data/drugs';
import { STARTER_SYMPTOM_PROTOCOLS } from '../server/data/symptomProtocols';
import {
  CAPECITABINE_PRESCRIPTION,
  createSymptomPayload,
  type SymptomScenario,
} from '../server/test/symptoms';
import { pressButton } from './interactions';
import { navigateTo, renderApp } from './render';
import { signInPatient } from './server';
import { createTestServices } from './services';

export const MILD_RASH_ANSWERS = [
  /None of these/,
  /A small area/,
  /dry and unbroken/,
  /everything as usual/,
];

export const PROTOCOL_CONTENT = STARTER_SYMPTOM_PROTOCOLS.map(
  item => ({ ...item, kind: 'symptomProtocol', version: 1 }) as const,
);

/** Renders the app for an offline patient on capecitabine who has reported `scenarios`. */
export async function renderSymptoms(scenarios: SymptomScenario[] = []) {
  const services = await createTestServices();
  const drugContent = STARTER_DRUGS.filter(({ key }) => key === 'capecitabine').map(
    (item): Content => ({ ...item, version: 1 }),
  );
  const medication = createMedication(
    { id: services.createUuid(), origin: 'prescribed', prescriberName: 'Elena Vidal' },
    CAPECITABINE_PRESCRIPTION,
    services.clock.now(),
  );
  services.server.publishContent([...PROTOCOL_CONTENT, ...drugContent]);
  services.server.addRecords({ medication: [medication] });
  const runtime = await signInPatient(services);
  services.flightMode.set(true);
  for (const scenario of scenarios) {
    await runtime.enqueueOperation('symptom.report', createSymptomPayload(scenario));
  }
  await renderApp({ services });
  navigateTo('Tabs', { screen: 'Symptoms' });
  return {
    services,
    runtime,
    listReports: () => runtime.records.getStore().listRecords('symptomReport'),
    restoreConnection: () =>
      act(async () => {
        services.flightMode.set(false);
        await runtime.sync.syncNow();
      }),
  };
}

export async function answerQuestions(answers: RegExp[]) {
  for (const answer of answers) {
    fireEvent.press(await screen.findByRole('radio', { name: answer }));
    await pressButton('Continue');
  }
}

export async function startReport(category: string, answers: RegExp[]) {
  navigateTo('SymptomWizard', { category });
  await answerQuestions(answers);
}
