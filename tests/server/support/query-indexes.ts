/** The emulator serves a query without its index; production rejects it. */
import { isDeepStrictEqual } from 'node:util';

import indexConfig from '../../../firestore.indexes.json';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

function flattenFilters(filter) {
  if (!filter) return [];
  return (
    filter.compositeFilter?.filters.flatMap(flattenFilters) ?? [
      filter.fieldFilter ?? filter.unaryFilter,
    ]
  );
}

/** Returns the equality fields, and the ordered fields as [path, direction] pairs. */
function getQueryFields({ where, orderBy = [] }) {
  const filters = flattenFilters(where).filter(({ field }) => field.fieldPath !== '__name__');
  const directions = new Map(orderBy.map(({ field, direction }) => [field.fieldPath, direction]));
  directions.delete('__name__');
  for (const { field, op } of filters) {
    if (!EQUALITY_OPERATORS.includes(op) && !directions.has(field.fieldPath))
      directions.set(field.fieldPath, 'ASCENDING');
  }
  const equalityPaths = filters
    .filter(({ op }) => EQUALITY_OPERATORS.includes(op))
    .map(({ field }) => field.fieldPath);
  return { equalityPaths: equalityPaths.sort(), orderedFields: [...directions] };
}

function hasFieldIndex(collectionId: string, queryScope: string, path: string) {
  const override = indexConfig.fieldOverrides.find(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collectionId && [path, '*'].includes(fieldPath),
  );
  return override
    ? override.indexes.some((index) => index.queryScope === queryScope)
    : queryScope === 'COLLECTION';
}

/** Returns true when firestore.indexes.json, or an automatic index, serves the `StructuredQuery`. */
export function hasIndex(query) {
  const [{ collectionId, allDescendants }] = query.from;
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { equalityPaths, orderedFields } = getQueryFields(query);
  const paths = [...equalityPaths, ...orderedFields.map(([path]) => path)];
  if (orderedFields.length === 0 || paths.length === 1) {
    return paths.every((path) => hasFieldIndex(collectionId, queryScope, path));
  }
  return indexConfig.indexes
    .filter((index) => index.collectionGroup === collectionId && index.queryScope === queryScope)
    .some(({ fields }) => {
      const leadingPaths = fields.slice(0, equalityPaths.length).map(({ fieldPath }) => fieldPath);
      const trailingFields = fields
        .slice(equalityPaths.length)
        .map(({ fieldPath, order }) => [fieldPath, order]);
      return isDeepStrictEqual(
        [leadingPaths.sort(), trailingFields],
        [equalityPaths, orderedFields],
      );
    });
}
