import type { OperationTable, RefusalTable } from './operation';

export const billingOperations = {} satisfies OperationTable;

export const billingRefusals = {} satisfies RefusalTable;
