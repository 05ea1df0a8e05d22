import { uniq } from 'es-toolkit';
import ts from 'typescript';
import { getCalleeName, listCalls, listStrings, throwUnresolved } from './expressionValues';

const TTL_FIELD = 'deleteAt';

/** A field override for each `getCollection<Model>` whose model has the TTL field. */
export function listTtlPolicies(program: ts.Program) {
  const checker = program.getTypeChecker();
  const collectionNames = listCalls(program).flatMap((call) => {
    const modelNode = call.typeArguments?.[0];
    if (getCalleeName(call) !== 'getCollection' || !modelNode) return [];
    if (!checker.getTypeFromTypeNode(modelNode).getProperty(TTL_FIELD)) return [];
    return listStrings(checker, call.arguments.at(-1) ?? throwUnresolved(call));
  });
  return uniq(collectionNames)
    .sort()
    .map((collectionGroup) => ({ collectionGroup, fieldPath: TTL_FIELD, ttl: true, indexes: [] }));
}
