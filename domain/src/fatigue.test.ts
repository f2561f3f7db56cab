import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  fatigueLevel,
  fatigueScore,
  gradeCounts,
  heaviestQuestions,
  levelRanges,
  usualScore,
} from './fatigue';
import { defaultSettings } from './settings';

test('all 3,125 answer sets are scored and graded as the table says', () => {
  const table = [...Array(8).fill('low'), ...Array(6).fill('moderate'), ...Array(7).fill('high')];
  for (let set = 0; set < 5 ** 5; set++) {
    const [a, b, c, d, e] = Array.from(set.toString(5).padStart(5, '0'), Number);
    const score = fatigueScore([a, b, c, d, e]);
    expect([score, fatigueLevel(score, defaultSettings)]).toEqual([
      a + b + c + d + e,
      table[a + b + c + d + e],
    ]);
  }
});

test('under any thresholds, the bands that are drawn are the levels that are given', () => {
  const limits = fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { minLength: 2, maxLength: 2 });
  fc.assert(
    fc.property(limits, (pair) => {
      const thresholds = { fatigueModerateMin: Math.min(...pair), fatigueHighMin: Math.max(...pair) };
      const counts = gradeCounts(Array(21).fill(1), thresholds);
      for (const [level, [least, most]] of Object.entries(levelRanges(thresholds))) {
        expect([fatigueLevel(least, thresholds), fatigueLevel(most, thresholds), counts[level]]).toEqual([
          level,
          level,
          most - least + 1,
        ]);
      }
    }),
    { seed: 1 },
  );
});

test('the usual is the median, once there are five results', () => {
  expect([usualScore([1, 2, 3, 4]), usualScore([20, 2, 10, 3, 4]), usualScore([20, 2, 10, 3, 4, 5])]).toEqual(
    [null, 4, 4.5],
  );
});

test('the heaviest answers come first, and a zero never counts', () => {
  expect([heaviestQuestions([1, 4, 2, 4, 3]), heaviestQuestions([0, 0, 1, 0, 0])]).toEqual([[1, 3, 4], [2]]);
});
