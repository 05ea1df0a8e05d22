import { isEqual, sortBy, uniqBy, uniqWith } from 'es-toolkit';
import { DOCUMENT_ID_FIELD, type QueryShape, type SourceQuery } from './findQueries';

interface FieldMode {
  order?: string;
  arrayConfig?: string;
}

type IndexField = FieldMode & { fieldPath: string };

interface CompositeIndex {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

export interface IndexConfig {
  indexes: CompositeIndex[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    ttl?: boolean;
    indexes: (FieldMode & { queryScope?: string })[];
  }[];
}

const RANGE_OPERATORS = ['<', '<=', '>', '>=', '!=', 'not-in'];

function listFields(
  { constraints }: QueryShape,
  operators: string[],
  mode: FieldMode,
): IndexField[] {
  const matches = constraints.filter(({ operator }) => operators.includes(operator));
  return sortBy(matches, ['field']).map(({ field }) => ({ fieldPath: field, ...mode }));
}

function getFilterFields(query: QueryShape): IndexField[] {
  return [
    ...listFields(query, ['array-contains', 'array-contains-any'], { arrayConfig: 'CONTAINS' }),
    ...listFields(query, ['==', 'in'], { order: 'ASCENDING' }),
  ];
}

/** Firestore sorts by the `orderBy` fields, then by the other range fields, then by document id. */
function getSortFields(query: QueryShape): IndexField[] {
  const explicitFields = query.constraints
    .filter(({ operator }) => operator === 'asc' || operator === 'desc')
    .map(({ field, operator }) => ({
      fieldPath: field,
      order: operator === 'asc' ? 'ASCENDING' : 'DESCENDING',
    }));
  const order = explicitFields.at(-1)?.order ?? 'ASCENDING';
  const fields = [...explicitFields, ...listFields(query, RANGE_OPERATORS, { order })];
  return uniqBy(fields, (field) => field.fieldPath).filter(
    (field) => field.fieldPath !== DOCUMENT_ID_FIELD,
  );
}

/** Null when single-field indexes serve the query: only equalities, or only one sorted field. */
function getCompositeIndex(query: QueryShape): CompositeIndex | null {
  const sortFields = getSortFields(query);
  const filterFields = getFilterFields(query).filter(
    ({ fieldPath }) => !sortFields.some((field) => field.fieldPath === fieldPath),
  );
  const fields = [...filterFields, ...sortFields];
  if (sortFields.length === 0 || fields.length === 1) return null;
  return { collectionGroup: query.collectionGroup, queryScope: query.queryScope, fields };
}

export function listCompositeIndexes(queries: QueryShape[]): CompositeIndex[] {
  const indexes = queries.flatMap((query) => getCompositeIndex(query) ?? []);
  return sortBy(uniqWith(indexes, isEqual), [(index) => JSON.stringify(index)]);
}

function hasSingleFieldIndex(
  config: IndexConfig,
  query: QueryShape,
  { fieldPath, ...mode }: IndexField,
): boolean {
  // A field inherits the override of its nearest ancestor, and `*` covers the collection.
  const overrides = config.fieldOverrides.filter(
    (override) =>
      override.collectionGroup === query.collectionGroup &&
      (override.fieldPath === '*' || `${fieldPath}.`.startsWith(`${override.fieldPath}.`)),
  );
  const override = sortBy(overrides, ['fieldPath']).at(-1);
  if (!override) return query.queryScope === 'COLLECTION';
  return override.indexes.some(
    ({ queryScope = 'COLLECTION', ...indexMode }) =>
      queryScope === query.queryScope && isEqual(indexMode, mode),
  );
}

function listMissingIndexes(config: IndexConfig, query: SourceQuery): string[] {
  const required = getCompositeIndex(query);
  if (required) {
    const isDeclared = config.indexes.some((index) => isEqual(index, required));
    return isDeclared ? [] : [`${query.location}: missing index ${JSON.stringify(required)}`];
  }
  return [...getFilterFields(query), ...getSortFields(query)]
    .filter((field) => !hasSingleFieldIndex(config, query, field))
    .map(
      (field) =>
        `${query.location}: fieldOverrides lacks the ${query.queryScope} index ${JSON.stringify(field)}`,
    );
}

export function listIndexProblems(config: IndexConfig, queries: SourceQuery[]): string[] {
  const requiredIndexes = listCompositeIndexes(queries);
  const unusedIndexes = config.indexes.filter(
    (index) => !requiredIndexes.some((required) => isEqual(index, required)),
  );
  return [
    ...queries.flatMap((query) => listMissingIndexes(config, query)),
    ...unusedIndexes.map((index) => `unused index ${JSON.stringify(index)}`),
  ];
}
