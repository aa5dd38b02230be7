/**
 * A list of rows, oldest first. A `condition` is a predicate, or an object of values that must all
 * be equal. Writes replace `rows` and never change a row, so the old array is a snapshot.
 */
class Table {
  rows = [];

  filter(condition) {
    return this.rows.filter((row) => matchesCondition(row, condition));
  }

  findLast(condition) {
    return this.filter(condition).at(-1) ?? null;
  }

  /** Returns null instead when a row matches any of `duplicateConditions`. */
  insert(row, duplicateConditions = []) {
    if (duplicateConditions.some((condition) => this.findLast(condition))) return null;
    this.rows = [...this.rows, row];
    return row;
  }

  update(condition, changes) {
    this.rows = this.rows.map((row) =>
      matchesCondition(row, condition) ? { ...row, ...changes } : row,
    );
  }

  /** Returns the deleted rows. */
  delete(condition) {
    const deletedRows = this.filter(condition);
    this.rows = this.rows.filter((row) => !matchesCondition(row, condition));
    return deletedRows;
  }
}

function matchesCondition(row, condition) {
  if (typeof condition === 'function') return condition(row);
  return Object.entries(condition).every(([column, value]) => row[column] === value);
}

const TABLE_NAMES = [
  'accidents',
  'caseSamples',
  'deletedAccidents',
  'estimates',
  'injuries',
  'partners',
  'rateTables',
  'reservedSamples',
  'sampledAccidents',
  'serviceRequests',
  'sessions',
  'shares',
  'signInCodes',
  'unpublishedEvents',
  'users',
];

export function createStore() {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, new Table()]));
}

/** Returns a function that restores the store's present rows. */
export function createSnapshot(store) {
  const entries = Object.values(store).map((table) => [table, table.rows]);
  return () => entries.forEach(([table, rows]) => (table.rows = rows));
}

/** Returns a comparator that orders by each key in turn, ascending. */
export function compareBy(...getKeys) {
  return (first, second) => {
    const getKey = getKeys.find((get) => get(first) !== get(second));
    if (!getKey) return 0;
    return getKey(first) < getKey(second) ? -1 : 1;
  };
}
