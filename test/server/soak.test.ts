import { beforeAll, describe, expect, test } from 'vitest';
import { simulateMembers } from '../soak/simulateMembers';

describe('after a short soak', () => {
  let violations;

  beforeAll(async () => {
    ({ violations } = await simulateMembers({
      seed: 1,
      memberCount: 24,
      actionCount: 280,
      dayCount: 100,
    }));
  });

  test('every kind of action has succeeded', () => {
    expect(violations.coverage).toEqual([]);
  });

  test('every balance equals grants less spending', () => {
    expect(violations.balances).toEqual([]);
  });

  test('matches and mutual likes correspond one to one', () => {
    expect(violations.matches).toEqual([]);
  });

  test('the stored files are those that records refer to', () => {
    expect(violations.files).toEqual([]);
  });

  test('the index equals a rebuild', () => {
    expect(violations.index).toEqual([]);
  });

  test('sampled decks equal the brute-force ranking', () => {
    expect(violations.decks).toEqual([]);
  });
});
