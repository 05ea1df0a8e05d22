import type { OperationTable, RefusalTable } from './operation';

export const safetyOperations = {} satisfies OperationTable;

export const safetyRefusals = {} satisfies RefusalTable;
