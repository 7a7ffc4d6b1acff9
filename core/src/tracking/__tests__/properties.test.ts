import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createStraightLine, createTestCourse, toPosition } from '../../../test/geometry';
import { createRaceTiming, finishTrace, reduceTrace, STARTED_AT } from '../../../test/trace';
import { getTrackedDistanceM } from '../progress';
import { createTrackingState, finishTracking, reduceTrackPoints } from '../reducer';
import { selectTrackPoints } from '../selectTrackPoints';

fc.configureGlobal({ seed: 1, numRuns: 60 });

const race = createRaceTiming(createTestCourse(createStraightLine(800), 200));

function createRare(usualArbitrary, rareArbitrary) {
  return fc.oneof(
    { arbitrary: usualArbitrary, weight: 50 },
    { arbitrary: rareArbitrary, weight: 1 },
  );
}

const eventArbitrary = fc.record({
  intervalMs: createRare(
    fc.integer({ min: 400, max: 3000 }),
    fc.integer({ min: 3000, max: 60_000 }),
  ),
  speedMps: fc.integer({ min: 0, max: 7 }),
  eastM: createRare(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -500, max: 500 })),
  accuracyM: fc.option(fc.integer({ min: 3, max: 28 })),
  pauseMs: createRare(fc.constant(0), fc.integer({ min: 1, max: 60_000 })),
});

/** A run along the course with uneven speed, outliers, signal gaps and pauses. */
const traceArbitrary = fc
  .array(eventArbitrary, { minLength: 200, maxLength: 300 })
  .map((events) => {
    const segments = [{ startedAt: STARTED_AT, endedAt: STARTED_AT }];
    let northM = 0;
    const fixes = events.map(({ intervalMs, speedMps, eastM, accuracyM, pauseMs }) => {
      const resumedAt = segments.at(-1).endedAt + pauseMs;
      if (pauseMs > 0) segments.push({ startedAt: resumedAt, endedAt: resumedAt });
      segments.at(-1).endedAt += intervalMs;
      northM += (speedMps * intervalMs) / 1000;
      return { t: segments.at(-1).endedAt, ...toPosition([eastM, northM]), accuracyM };
    });
    return { segments, fixes };
  });

function reduceBatch(state, fixes, segments) {
  return reduceTrackPoints(state, selectTrackPoints(fixes, segments, state.lastPointT), {
    segments,
    plan: race.plan,
  });
}

function sumSeconds(splits) {
  return splits.reduce((total, { seconds }) => total + seconds, 0);
}

test('batch boundaries never change the state', () => {
  fc.assert(
    fc.property(
      traceArbitrary,
      fc.infiniteStream(fc.integer({ min: 1, max: 40 })),
      (trace, batchSizes) => {
        const remainingFixes = [...trace.fixes];
        let state = createTrackingState();
        while (remainingFixes.length > 0) {
          state = reduceBatch(
            state,
            remainingFixes.splice(0, batchSizes.next().value),
            trace.segments,
          );
        }

        expect(state).toEqual(reduceTrace(trace, race.plan));
      },
    ),
  );
});

test('duplicates never change the state', () => {
  fc.assert(
    fc.property(traceArbitrary, fc.integer({ min: 1, max: 5 }), (trace, overlapCount) => {
      const state = trace.fixes.reduce(
        (current, _, index) =>
          reduceBatch(
            current,
            trace.fixes.slice(Math.max(0, index - overlapCount), index + 1),
            trace.segments,
          ),
        createTrackingState(),
      );

      expect(state).toEqual(reduceTrace(trace, race.plan));
    }),
  );
});

test('the state survives a JSON round trip at any point', () => {
  fc.assert(
    fc.property(traceArbitrary, fc.nat(300), ({ segments, fixes }, fixCount) => {
      const state = reduceTrace({ segments, fixes: fixes.slice(0, fixCount) }, race.plan);

      expect(JSON.parse(JSON.stringify(state))).toStrictEqual(state);
    }),
  );
});

test('distance never decreases', () => {
  fc.assert(
    fc.property(traceArbitrary, ({ segments, fixes }) => {
      const states = [createTrackingState()];
      for (const fix of fixes) states.push(reduceBatch(states.at(-1), [fix], segments));
      states.push(finishTracking(states.at(-1), { segments, plan: race.plan }));

      const distancesM = states.map(getTrackedDistanceM);
      expect(distancesM).toEqual(distancesM.toSorted((firstM, secondM) => firstM - secondM));
    }),
  );
});

test('kilometre splits add up to the moving time', () => {
  fc.assert(
    fc.property(traceArbitrary, (trace) => {
      const { splits, movingSeconds, distanceM } = finishTrace(trace);
      fc.pre(distanceM > 0);

      expect(sumSeconds(splits)).toBe(movingSeconds);
    }),
  );
});

test('checkpoint splits add up to the race time', () => {
  fc.assert(
    fc.property(traceArbitrary, (trace) => {
      const { splits, result } = finishTrace(trace, race);
      fc.pre(result !== null);

      expect(sumSeconds(splits)).toBe(result.elapsedSeconds);
    }),
  );
});
