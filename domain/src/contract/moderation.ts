import type { OperationTable, RefusalTable } from './operation';

export const moderationOperations = {} satisfies OperationTable;

export const moderationRefusals = {} satisfies RefusalTable;
