import assert from 'node:assert/strict';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getInspection } from '../../src/modules/inspections/inspections.service.js';
import { inspectionSchema } from '../../src/modules/inspections/inspections.schemas.js';
import { tradeSchema } from '../../src/modules/trades/trades.schemas.js';
import { getTrade } from '../../src/modules/trades/trades.service.js';
import { COMMANDS, IDEMPOTENT_COMMANDS, STEP_DURATIONS_MS } from './commands.js';
import { DEEP_STATES } from './coverage.js';
import { checkFinalSettlement } from './finalSettlement.js';
import { checkInvariants } from './invariants.js';
import { Simulation } from './Simulation.js';
import { readSnapshot } from './snapshot.js';

const RUN_COUNT = Number(process.env.TRADE_MODEL_RUN_COUNT ?? 100);
const SEED = Number(process.env.TRADE_MODEL_SEED ?? 1);

const choiceArbitrary = fc.noBias(fc.nat());
const stepArbitrary = fc.record({
  commandChoice: choiceArbitrary,
  argumentChoice: choiceArbitrary,
  timingChoice: choiceArbitrary,
});
const sequenceArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 90, size: 'max' }));

/** Reads `choice` as a mixed-radix number, one digit for each pick. */
function createPicker(choice) {
  let remainder = choice;
  return options => {
    const option = options[remainder % options.length];
    remainder = Math.floor(remainder / options.length);
    return option;
  };
}

function pickCommandName(simulation, snapshot, choice) {
  const weightedNames = Object.entries(COMMANDS).flatMap(([name, { weight, listTargets }]) =>
    listTargets(snapshot, simulation).length > 0 ? Array(weight).fill(name) : [],
  );
  return createPicker(choice)(weightedNames);
}

async function runStep(simulation, snapshot, step, trace) {
  const name = pickCommandName(simulation, snapshot, step.commandChoice);
  const { listTargets, runCommand } = COMMANDS[name];
  const sendRequest = () => {
    const pickOne = createPicker(step.argumentChoice);
    return runCommand(simulation, pickOne(listTargets(snapshot, simulation)), pickOne);
  };
  const pickTiming = createPicker(step.timingChoice);
  const isReplayed = pickTiming([false, false, false, true]) && name in IDEMPOTENT_COMMANDS;
  const durationMs = pickTiming(STEP_DURATIONS_MS);
  trace.log(`${name}${isReplayed ? ' twice' : ''}, then ${durationMs} ms`);

  const hasSucceeded = await simulation.runRequest(sendRequest);
  let nextSnapshot = readSnapshot(simulation.db);
  checkInvariants(nextSnapshot, simulation);
  // With tasks outstanding, a replay may rightly finish the first request's provider calls.
  if (isReplayed && hasSucceeded && nextSnapshot.rows.tasks.length === 0) {
    await simulation.runRequest(sendRequest);
    assert.deepEqual(readSnapshot(simulation.db).rows, nextSnapshot.rows);
  }
  if (durationMs > 0) {
    await simulation.advanceClock(durationMs);
    nextSnapshot = readSnapshot(simulation.db);
    checkInvariants(nextSnapshot, simulation);
  }
  return nextSnapshot;
}

function checkResponses({ context, authenticators }, { trades, sides }) {
  trades.forEach(({ id }) =>
    inspectionSchema.parse(getInspection(context, authenticators[0].id, id)),
  );
  sides.forEach(side => tradeSchema.parse(getTrade(context, side.user_id, side.trade_id)));
}

test(
  'the invariants hold after every step, and every trade settles once faults stop',
  { timeout: 0 },
  async ({ annotate }) => {
    const simulation = new Simulation();
    const reachCounts = Object.fromEntries(Object.keys(DEEP_STATES).map(name => [name, 0]));

    const property = fc.asyncProperty(sequenceArbitrary, fc.context(), async (steps, trace) => {
      simulation.resetState();
      const reachedStates = new Set();
      let snapshot = readSnapshot(simulation.db);
      for (const step of steps) {
        snapshot = await runStep(simulation, snapshot, step, trace);
        Object.keys(DEEP_STATES)
          .filter(name => DEEP_STATES[name](snapshot))
          .forEach(name => reachedStates.add(name));
      }
      reachedStates.forEach(name => (reachCounts[name] += 1));
      checkResponses(simulation, snapshot);
      await checkFinalSettlement(simulation);
    });
    await fc.assert(property, { numRuns: RUN_COUNT, seed: SEED });

    await annotate(`Sequences that reached each state: ${JSON.stringify(reachCounts)}`);
    expect(Object.keys(reachCounts).filter(name => reachCounts[name] === 0)).toEqual([]);
  },
);
