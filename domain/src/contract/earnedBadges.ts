import type { OperationTable, RefusalTable } from './operation';

export const earnedBadgeOperations = {} satisfies OperationTable;

export const earnedBadgeRefusals = {} satisfies RefusalTable;
