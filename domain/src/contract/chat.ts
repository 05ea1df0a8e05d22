import type { OperationTable, RefusalTable } from './operation';

export const chatOperations = {} satisfies OperationTable;

export const chatRefusals = {} satisfies RefusalTable;
