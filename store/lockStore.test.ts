import { createStandIns } from '@/dev/standIns';
import type { AppVisibility } from '@/domain/lock';
import type { AuthenticationResult } from '@/services/authenticator';
import { waitForDelay } from '@/utils/delay';

import { createLockStore } from './lockStore';

/**
 * Launches the lock and plays `sequence`. A step is an `AppState` status, the result of the open
 * prompt, or a movement in seconds of both clocks (`time:60`), the wall clock or the monotonic
 * clock.
 */
async function playSequence(sequence: string, relockSeconds = 0) {
  const time = { wall: 0, monotonic: 0 };
  const prompts: ((result: AuthenticationResult) => void)[] = [];
  const { getState } = createLockStore({
    ...createStandIns(),
    clock: {
      getNow: () => new Date(time.wall * 1000),
      getMonotonicMs: () => time.monotonic * 1000,
    },
    authenticator: {
      getMethod: async () => 'faceId',
      authenticateUser: () => new Promise((resolve) => prompts.push(resolve)),
    },
  });
  void getState().loadLock();
  await waitForDelay(0);
  await getState().updateLockSettings({ relockSeconds });

  for (const [step, seconds] of sequence.split(' ').map((text) => text.split(':'))) {
    if (step === 'time' || step === 'wall') time.wall += Number(seconds);
    if (step === 'time' || step === 'monotonic') time.monotonic += Number(seconds);
    if (step === 'verifyOwner') void getState().verifyOwner('Confirm');
    if (['success', 'cancelled', 'failed'].includes(step)) {
      prompts.at(-1)!(step as AuthenticationResult);
    }
    if (['active', 'inactive', 'background'].includes(step)) {
      getState().setVisibility(step as AppVisibility);
    }
    await waitForDelay(0);
  }
  return { promptCount: prompts.length, isLocked: getState().lock.isLocked };
}

describe('the lock with a delay of 0', () => {
  it.each([
    ['Face ID that settles before active', 'inactive success active', 1, false],
    ['Face ID that settles after active', 'inactive active success', 1, false],
    [
      'an Android passcode that settles before active',
      'background time:20 success active',
      1,
      false,
    ],
    [
      'an Android passcode that settles after active',
      'background time:20 active success',
      1,
      false,
    ],
    ['a Face ID cancellation before active', 'inactive cancelled active', 1, true],
    ['a Face ID failure after active', 'inactive active failed', 1, true],
    ['an Android cancellation before active', 'background cancelled active', 1, true],
    ['an Android cancellation after active', 'background active cancelled', 1, true],
    ['Control Centre', 'success inactive time:60 active', 1, false],
    ['leaving on iOS', 'success inactive background active inactive success active', 2, false],
    ['an Android share sheet', 'success background active', 2, true],
    ['staying in the background', 'success background', 1, true],
    ['returning after a cancellation', 'cancelled background active', 2, true],
    ['leaving as a prompt succeeds', 'background success time:600 active', 2, true],
    [
      'leaving during a confirmation prompt',
      'success verifyOwner background cancelled time:600 active',
      2,
      true,
    ],
    [
      'an Android passcode for a confirmation',
      'success verifyOwner background success active',
      2,
      false,
    ],
  ])('handles %s', async (_name, sequence, promptCount, isLocked) => {
    expect(await playSequence(sequence)).toEqual({ promptCount, isLocked });
  });
});

describe('the lock with a delay of 60 s', () => {
  it.each([
    ['time:59', false],
    ['time:60', true],
    ['wall:60', true],
    ['monotonic:60', true],
    ['wall:-1', true],
  ])('after %s away has isLocked %p', async (clockStep, isLocked) => {
    expect(await playSequence(`success background ${clockStep} active`, 60)).toMatchObject({
      isLocked,
    });
  });
});

describe('loadLock', () => {
  async function isLockedAfterLoad(services: ReturnType<typeof createStandIns>) {
    services.authenticator.mode = 'fail';
    const { getState } = createLockStore(services);
    await getState().loadLock();
    return getState().lock.isLocked;
  }

  it('ignores a setting that survived a reinstall', async () => {
    const services = createStandIns();
    await services.secureStorage.setItem('lockSettings', '{"lockEnabled":false,"relockSeconds":0}');

    expect(await isLockedAfterLoad(services)).toBe(true);
  });

  it('locks when the setting is unreadable', async () => {
    const services = createStandIns();
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('keystore failed'));

    expect(await isLockedAfterLoad(services)).toBe(true);
  });

  it.each(['getMethod', 'authenticateUser'] as const)(
    'stays locked when %s rejects',
    async (methodName) => {
      const services = createStandIns();
      jest.spyOn(services.authenticator, methodName).mockRejectedValue(new Error('native failure'));

      expect(await isLockedAfterLoad(services)).toBe(true);
    },
  );
});
