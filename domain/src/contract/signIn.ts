import type { OperationTable, RefusalTable } from './operation';

export const signInOperations = {} satisfies OperationTable;

export const signInRefusals = {} satisfies RefusalTable;
