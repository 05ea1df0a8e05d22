import type { OperationTable } from '@daylit/domain/contract/operation';
import type { OperationName, OPERATIONS } from '@daylit/domain/contract/operations';
import type { z } from 'zod';
import type { AccountContext, MemberContext, RequestContext } from './context';

interface ContextByAccess {
  public: RequestContext;
  account: AccountContext;
  member: MemberContext;
  active: MemberContext;
  moderator: AccountContext;
}

/** An operation's input after validation and normalization. */
export type ParsedInput<Name extends OperationName> = z.output<(typeof OPERATIONS)[Name]['input']>;

export type HandlerTable<Table extends OperationTable> = {
  [Name in keyof Table]: (
    context: ContextByAccess[Table[Name]['access']],
    input: z.output<Table[Name]['input']>,
  ) => Promise<z.input<Table[Name]['output']>>;
};
