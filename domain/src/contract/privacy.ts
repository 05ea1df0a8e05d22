import type { OperationTable, RefusalTable } from './operation';

export const privacyOperations = {} satisfies OperationTable;

export const privacyRefusals = {} satisfies RefusalTable;
