import { MAX_HOLDING_COUNT } from '@/constants/limits';
import { z } from 'zod';

import { FAKE_SPOT_MODES } from './fakeSpot';
import { AUTH_MODES } from './standIns/authenticator';

const loopbackSourceSchema = z
  .string()
  .regex(/^http:\/\/(localhost|127\.0\.0\.1):\d+$/)
  .transform((baseUrl) => ({ baseUrl }));

const scenarioSchema = z.object({
  /** A named ledger or a holding count. When absent, the stored ledger is used. */
  ledger: z
    .union([
      z.enum(['empty', 'sample', 'extreme', 'damaged']),
      z.coerce.number().int().min(1).max(MAX_HOLDING_COUNT),
    ])
    .optional(),
  /** Seeds the ledger that is generated for a holding count. */
  seed: z.coerce.number().int().default(1),
  spot: z.union([z.enum(FAKE_SPOT_MODES), loopbackSourceSchema]).default('ok'),
  /** When absent, a phone uses its own authenticator and a browser uses `ok`. */
  auth: z.enum(AUTH_MODES).optional(),
  /** When absent, a phone uses its own notifications and a browser uses `granted`. */
  notifications: z.enum(['granted', 'denied']).optional(),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export function parseScenario(queryString: string): Scenario {
  return scenarioSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
