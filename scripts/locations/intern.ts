/** A list without duplicates. `addValue` returns the index of the value, compared as JSON. */
export function createInternTable<Value>(): { values: Value[]; addValue(value: Value): number } {
  const values: Value[] = [];
  const indexByJson = new Map<string, number>();
  return {
    values,
    addValue(value) {
      const json = JSON.stringify(value);
      const index = indexByJson.get(json) ?? values.push(value) - 1;
      indexByJson.set(json, index);
      return index;
    },
  };
}
