import { describe, expect, test } from 'vitest';
import { addStatement, createReport } from './reports';

describe('addStatement', () => {
  const identity = { id: 'report', reporterId: 'a', reportedId: 'b', reportedName: 'Bo' };
  const report = createReport(identity, { reason: 'scam', text: 'First', createdAt: 1 });

  test('raises the priority for a more severe reason', () => {
    const updated = addStatement(report, { reason: 'threats', text: '', createdAt: 2 });
    expect(updated).toMatchObject({ reason: 'threats', priority: 1, createdAt: 1 });
  });

  test('keeps the priority for a less severe reason', () => {
    const updated = addStatement(report, { reason: 'other', text: '', createdAt: 2 });
    expect(updated).toMatchObject({ reason: 'scam', priority: 4 });
  });
});
