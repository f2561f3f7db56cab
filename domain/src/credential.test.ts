import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgedAt, readCode, tokenTiming, writeCode } from './credential';

const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });

test.each([
  [-2001, 'early'],
  [-2000, 'good'],
  [29_999, 'good'],
  [30_000, 'stale'],
])('%i ms after its start a token is %s', (elapsed, timing) => {
  expect(tokenTiming(1_000_000, 1_000_000 + elapsed)).toBe(timing);
});

test('a read counts at most 5 seconds back, and never ahead', () => {
  expect([
    judgedAt(60_000),
    judgedAt(60_000, 57_000),
    judgedAt(60_000, 1000),
    judgedAt(60_000, 99_000),
  ]).toEqual([60_000, 57_000, 55_000, 60_000]);
});

test('a code reads back as written', () => {
  const claims = fc.record({
    session: bytes(16),
    salt: bytes(6),
    startsAt: fc.integer({ min: 0, max: 2 ** 47 }),
  });
  fc.assert(
    fc.property(claims, bytes(16), (claim, proof) => {
      expect(readCode(writeCode(claim, proof))).toEqual({ claim, proof });
    }),
    { seed: 1 },
  );
});

test('short or foreign text is no code', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 40 }),
      (text) => readCode(text) === null && readCode(`W1.${text}`) === null,
    ),
    { seed: 1 },
  );
});
