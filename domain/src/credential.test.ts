import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCode, tokenTiming, writeCode } from './credential';

const bytes = (length: number) => fc.uint8Array({ minLength: length, maxLength: length });

test.each([
  [-2001, 'early'],
  [-2000, 'good'],
  [29_999, 'good'],
  [30_000, 'stale'],
])('%i ms after its start a token is %s', (elapsed, timing) => {
  expect(tokenTiming(1_000_000, 1_000_000 + elapsed)).toBe(timing);
});

test.each([
  ['read in time and 3 s on its way', 32_000, 29_000, 'good'],
  ['said to be read more than 5 s ago', 35_000, 1000, 'stale'],
  ['read by a phone whose clock is fast', 29_000, 99_000, 'good'],
  ['fresh, and read by a phone whose clock is slow', 0, -99_000, 'good'],
])('a token %s', (_, receivedAt, readAt, timing) => {
  expect(tokenTiming(0, receivedAt, readAt)).toBe(timing);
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
