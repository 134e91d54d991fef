import { createEmptyLedger } from '@/domain/ledgerUpdates';
import type { Services } from '@/services';
import { createHttpSpotProvider } from '@/services/httpSpotProvider';
import { writeStoredLedger } from '@/store/persistence/ledgerStorage';
import { MANIFEST_KEY } from '@/store/persistence/manifest';
import { writeRecoveryCopy } from '@/store/persistence/recoveryCopy';
import type { Ledger } from '@/types/ledger';

import { createFakeSpot } from './fakeSpot';
import { buildExtremeLedger } from './ledgers/extremeLedger';
import { generateLedger } from './ledgers/generateLedger';
import { buildSampleLedger } from './ledgers/sampleLedger';
import type { Scenario } from './scenario';
import { createFakeAuthenticator } from './standIns/authenticator';
import { createFakeNotifications } from './standIns/notifications';
import {
  createFakeSecureStorage,
  createMemoryRecoveryFile,
  createMemoryStorage,
} from './standIns/storage';

function buildScenarioLedger({ ledger, seed }: Scenario, { clock, region }: Services): Ledger {
  const now = clock.getNow();
  if (typeof ledger === 'number') return generateLedger({ holdingCount: ledger, seed, now });
  if (ledger === 'empty') return createEmptyLedger(region.currencyCode);
  return ledger === 'extreme' ? buildExtremeLedger(now) : buildSampleLedger(now);
}

/** A scenario's ledger lives in memory, because 10,000 holdings overflow a browser's storage. */
async function createScenarioStorage(
  scenario: Scenario,
  services: Services,
): Promise<Partial<Services>> {
  const ledger = buildScenarioLedger(scenario, services);
  if (scenario.spot === 'missing-metal') {
    ledger.quotes = ledger.quotes.filter(({ metal }) => metal !== 'platinum');
  }
  const storage = createMemoryStorage();
  const recoveryFile = createMemoryRecoveryFile();
  await writeStoredLedger(storage, ledger, null);
  if (scenario.ledger === 'damaged') {
    await writeRecoveryCopy(recoveryFile, ledger, services.clock.getNow());
    await storage.setItem(MANIFEST_KEY, '{');
  }
  return { storage, recoveryFile, secureStorage: createFakeSecureStorage() };
}

/** Returns `services` with the stand-ins that `scenario` selects. Prices are never live. */
export async function applyScenario(services: Services, scenario: Scenario): Promise<Services> {
  const { clock } = services;
  const { spot, auth, notifications } = scenario;
  return {
    ...services,
    spotProvider:
      typeof spot === 'string'
        ? createFakeSpot(clock, spot)
        : createHttpSpotProvider({ ...spot, clock }),
    ...(auth && { authenticator: createFakeAuthenticator(auth) }),
    ...(notifications && {
      notifications: createFakeNotifications(clock, notifications === 'granted'),
    }),
    ...(scenario.ledger !== undefined && (await createScenarioStorage(scenario, services))),
  };
}
