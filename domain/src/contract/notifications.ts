import type { OperationTable, RefusalTable } from './operation';

export const notificationOperations = {} satisfies OperationTable;

export const notificationRefusals = {} satisfies RefusalTable;
