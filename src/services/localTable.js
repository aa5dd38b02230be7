import { createStore } from 'zustand/vanilla';

/**
 * Opens a SQLite table of JSON values by key. Writes reach SQLite first and then `store`, a
 * snapshot of the whole table that screens subscribe to.
 */
export function openLocalTable(database, tableName) {
  const rows = database.getAll(`SELECT key, value FROM ${tableName}`);
  const store = createStore(() =>
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );

  function getValue(key) {
    return store.getState()[key] ?? null;
  }

  /** Writes the changed entries of `valuesByKey` in one transaction. A null value deletes its key. */
  function setValues(valuesByKey) {
    const changes = Object.entries(valuesByKey).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(getValue(key)),
    );
    if (changes.length === 0) return;

    database.runTransaction(() => {
      for (const [key, value] of changes) {
        if (value === null) {
          database.run(`DELETE FROM ${tableName} WHERE key = ?`, [key]);
        } else {
          database.run(`REPLACE INTO ${tableName} VALUES (?, ?)`, [key, JSON.stringify(value)]);
        }
      }
    });
    const entries = Object.entries({ ...store.getState(), ...Object.fromEntries(changes) });
    store.setState(Object.fromEntries(entries.filter(([, value]) => value !== null)), true);
  }

  function listKeys() {
    return Object.keys(store.getState());
  }

  function deleteValues(keys) {
    setValues(Object.fromEntries(keys.map((key) => [key, null])));
  }

  return {
    store,
    getValue,
    listKeys,
    listValues: () => Object.values(store.getState()),
    setValue: (key, value) => setValues({ [key]: value }),
    setValues,
    deleteValues,
    clearValues: () => deleteValues(listKeys()),
  };
}
