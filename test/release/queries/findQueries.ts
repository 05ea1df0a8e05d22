import ts from 'typescript';
import {
  formatLocation,
  getCalleeName,
  isFirestoreImport,
  listCalls,
  listReturnValues,
  listStrings,
  listValues,
  throwUnresolved,
} from './expressionValues';

export const DOCUMENT_ID_FIELD = '__name__';

interface Constraint {
  field: string;
  /** A `where` operator, or `asc` or `desc` for `orderBy`. */
  operator: string;
}

export interface QueryShape {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  constraints: Constraint[];
}

export type SourceQuery = QueryShape & { location: string };

const INDEXED_CALLS = ['where', 'orderBy'];
const UNINDEXED_CALLS = [
  'limit',
  'limitToLast',
  'offset',
  'select',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
  'withConverter',
];
const COLLECTION_CALLS = ['collection', 'collectionGroup', 'getCollection'];

/** Each resolver returns every alternative that conditionals and union types allow. */
function resolveConstraintCall(checker: ts.TypeChecker, call: ts.CallExpression): Constraint[][] {
  const name = getCalleeName(call);
  if (UNINDEXED_CALLS.includes(name)) return [[]];
  const [fieldNode, operatorNode] = call.arguments;
  if (!INDEXED_CALLS.includes(name) || !fieldNode) return throwUnresolved(call);
  const isDocumentId = ts.isCallExpression(fieldNode) && getCalleeName(fieldNode) === 'documentId';
  const fields = isDocumentId ? [DOCUMENT_ID_FIELD] : listStrings(checker, fieldNode);
  const operators = operatorNode ? listStrings(checker, operatorNode) : ['asc'];
  return fields.flatMap((field) => operators.map((operator) => [{ field, operator }]));
}

function resolveConstraintList(
  checker: ts.TypeChecker,
  [first, ...rest]: readonly ts.Expression[],
): Constraint[][] {
  if (!first) return [[]];
  const heads = listValues(checker, first).flatMap((value) => {
    if (ts.isArrayLiteralExpression(value)) return resolveConstraintList(checker, value.elements);
    return ts.isCallExpression(value)
      ? resolveConstraintCall(checker, value)
      : throwUnresolved(value);
  });
  const tails = resolveConstraintList(checker, rest);
  return heads.flatMap((head) => tails.map((tail) => [...head, ...tail]));
}

function resolveCollection(checker: ts.TypeChecker, call: ts.CallExpression): QueryShape[] {
  const pathNode = call.arguments.at(-1) ?? throwUnresolved(call);
  const paths = ts.isTemplateExpression(pathNode)
    ? [pathNode.getText().slice(1, -1)]
    : listStrings(checker, pathNode);
  return paths.map((collectionPath) => ({
    collectionGroup: /(?:^|\/)(\w+)$/.exec(collectionPath)?.[1] ?? throwUnresolved(pathNode),
    queryScope: getCalleeName(call) === 'collectionGroup' ? 'COLLECTION_GROUP' : 'COLLECTION',
    constraints: [],
  }));
}

function addConstraints(queries: QueryShape[], alternatives: Constraint[][]): QueryShape[] {
  return queries.flatMap((query) =>
    alternatives.map((added) => ({ ...query, constraints: [...query.constraints, ...added] })),
  );
}

function resolveQuery(checker: ts.TypeChecker, node: ts.Expression): QueryShape[] {
  return listValues(checker, node).flatMap((call) => {
    if (!ts.isCallExpression(call)) return throwUnresolved(call);
    const name = getCalleeName(call);
    const [base, ...constraintNodes] = call.arguments;
    if (COLLECTION_CALLS.includes(name)) return resolveCollection(checker, call);
    if (name === 'query' && base) {
      return addConstraints(
        resolveQuery(checker, base),
        resolveConstraintList(checker, constraintNodes),
      );
    }
    if (
      ts.isPropertyAccessExpression(call.expression) &&
      [...INDEXED_CALLS, ...UNINDEXED_CALLS].includes(name)
    ) {
      return addConstraints(
        resolveQuery(checker, call.expression.expression),
        resolveConstraintCall(checker, call),
      );
    }
    return listReturnValues(checker, call).flatMap((value) => resolveQuery(checker, value));
  });
}

function isFollowedByConstraint({ parent }: ts.Node): boolean {
  if (!ts.isPropertyAccessExpression(parent)) return false;
  return INDEXED_CALLS.includes(parent.name.text) || isFollowedByConstraint(parent.parent);
}

/** A constraint that is pushed, assigned or passed on would be missing from its resolved query. */
function assertStaticallyPlaced(node: ts.Node): void {
  const { parent } = node;
  if (ts.isVariableDeclaration(parent)) return;
  if (ts.isCallExpression(parent) && getCalleeName(parent) === 'query') return;
  const isContainer = [
    ts.isArrayLiteralExpression,
    ts.isConditionalExpression,
    ts.isParenthesizedExpression,
    ts.isSpreadElement,
  ].some((isKind) => isKind(parent));
  if (!isContainer) throwUnresolved(parent);
  assertStaticallyPlaced(parent);
}

/** Finds Admin SDK chains and modular `query(...)` calls. Throws for one it cannot resolve. */
export function findQueries(program: ts.Program): SourceQuery[] {
  const checker = program.getTypeChecker();
  return listCalls(program).flatMap((call) => {
    const name = getCalleeName(call);
    const isModular = ts.isIdentifier(call.expression);
    if (isModular && !isFirestoreImport(checker, call.expression)) return [];
    const isConstraint = INDEXED_CALLS.includes(name);
    if (isModular && isConstraint) assertStaticallyPlaced(call);
    const isCompleteQuery = isModular
      ? name === 'query'
      : isConstraint && !isFollowedByConstraint(call);
    if (!isCompleteQuery) return [];
    return resolveQuery(checker, call).map((query) => ({
      ...query,
      location: formatLocation(call),
    }));
  });
}
