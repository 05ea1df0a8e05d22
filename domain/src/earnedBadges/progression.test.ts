import { expect, test } from 'vitest';
import { applyNight, createUnearnedBadge } from './progression';

const NOW = Date.parse('2027-01-20T02:00:00Z');

function buildBadge(level, qualifyingNights, overrides = {}) {
  return { ...createUnearnedBadge('member', 'respectful'), level, qualifyingNights, ...overrides };
}

test.each([
  [0, 0, 1],
  [1, 28, 1],
  [1, 29, 2],
  [2, 88, 2],
  [2, 89, 3],
  [3, 500, 3],
])(
  'a qualifying night at level %i with %i nights gives level %i',
  (level, nights, expectedLevel) => {
    expect(applyNight(buildBadge(level, nights), 'qualified', NOW).level).toBe(expectedLevel);
  },
);

test.each([
  [3, 120, { level: 2, qualifyingNights: 30, revokedAt: null }],
  [2, 89, { level: 1, qualifyingNights: 1, revokedAt: null }],
  [1, 29, { level: 0, qualifyingNights: 0, revokedAt: NOW }],
])('a failing night at level %i with %i nights drops one level', (level, nights, expected) => {
  expect(applyNight(buildBadge(level, nights), 'failed', NOW)).toMatchObject(expected);
});

test('a night is not applied twice', () => {
  expect(
    applyNight(buildBadge(1, 5, { lastEvaluatedDate: '2027-01-20' }), 'qualified', NOW),
  ).toBeNull();
});

test('a revoked badge keeps its level while the report counts', () => {
  expect(applyNight(buildBadge(3, 90, { revokedAt: 1 }), 'revoked', NOW)).toBeNull();
});

test('a revoked badge starts again at level 1', () => {
  expect(applyNight(buildBadge(3, 90, { revokedAt: 1 }), 'qualified', NOW)).toMatchObject({
    level: 1,
    qualifyingNights: 1,
    revokedAt: null,
  });
});
