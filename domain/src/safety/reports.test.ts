import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../time';
import { addStatement, createReport, getReportDelayMs } from './reports';

describe('addStatement', () => {
  const identity = { id: 'report', reporterId: 'a', reportedId: 'b', reportedName: 'Bo' };
  const report = createReport(identity, { reason: 'scam', text: 'First', createdAt: 1 });

  it('raises the priority for a more severe reason', () => {
    const updated = addStatement(report, { reason: 'threats', text: '', createdAt: 2 });
    expect(updated).toMatchObject({ reason: 'threats', priority: 1, createdAt: 1 });
  });

  it('keeps the priority for a less severe reason', () => {
    const updated = addStatement(report, { reason: 'other', text: '', createdAt: 2 });
    expect(updated).toMatchObject({ reason: 'scam', priority: 4 });
  });
});

describe('getReportDelayMs', () => {
  it('is 0 for the 20th report of a day', () => {
    expect(getReportDelayMs(range(19), 100)).toBe(0);
  });

  it('lasts until the oldest of 20 reports is a day old', () => {
    expect(getReportDelayMs(range(20), 100)).toBe(DAY_MS - 100);
  });

  it('is 0 once the oldest of 20 reports is a day old', () => {
    expect(getReportDelayMs(range(20), DAY_MS)).toBe(0);
  });
});
