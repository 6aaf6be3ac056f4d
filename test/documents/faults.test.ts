import { listChanges, runOperation } from './runOperation';
import { OPERATIONS } from './operations';

const FAULTS = {
  Cancel: { inject: ({ controller }) => controller.abort(), errorCode: 'cancelled' },
  'a full disk': {
    inject: ({ faults }) => (faults.isDiskFull = true),
    errorCode: 'notEnoughSpace',
  },
  'a crash': { inject: ({ faults }) => faults.crash(), errorCode: undefined },
};

/** Calls `inject` before the write step whose index is `faultStep`. */
async function runWithFault(operation, inject, faultStep) {
  let stepCount = 0;
  const prepare = (controls) => {
    controls.faults.onWriteStep = () => {
      if (stepCount++ === faultStep) inject(controls);
    };
  };
  return { ...(await runOperation(operation, { prepare })), stepCount };
}

// The index reports the updates that a full disk refuses.
beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  let complete;
  beforeAll(async () => (complete = await runWithFault(operation, undefined, Infinity)));

  test('changes only what it should, and deletes its temporary files', () => {
    expect(complete.error).toBeUndefined();
    expect(complete.stepCount).toBeGreaterThan(0);
    expect(listChanges(complete.before, complete.afterRestart)).toEqual(operation.changes);
    expect(complete.temporaryFiles).toEqual([]);
  });

  test.each(Object.entries(FAULTS))(
    'is all or nothing with %s at each write step',
    async (_, fault) => {
      for (let faultStep = 0; faultStep < complete.stepCount; faultStep += 1) {
        const run = await runWithFault(operation, fault.inject, faultStep);
        const expectedStorage = {
          done: [complete.afterRestart],
          failed: [run.before],
          crashed: [run.before, complete.afterRestart],
        }[run.status];
        expect(expectedStorage).toContainEqual(run.afterRestart);
        if (run.status === 'done') expect(run.temporaryFiles).toEqual([]);
        if (run.status === 'failed') {
          expect(run.error).toMatchObject({ code: fault.errorCode });
          expect(run.after).toEqual(run.before);
        }
      }
    },
  );
});
