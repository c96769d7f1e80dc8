/** Collects rows as `tuples` of the `variedFields`, those in which some row differs from `firstRow`. It retains no row. */
export function createRowPacker<Row>(firstRow: Row, fields: readonly (keyof Row)[]) {
  const sharedValues = fields.map((field) => ({ field, value: firstRow[field] }));
  const variedFields: (keyof Row)[] = [];
  const tuples: unknown[][] = [];

  function addRow(row: Row): void {
    for (let index = sharedValues.length - 1; index >= 0; index -= 1) {
      const { field, value } = sharedValues[index];
      if (row[field] === value) continue;
      sharedValues.splice(index, 1);
      variedFields.push(field);
      for (const tuple of tuples) tuple.push(value);
    }
    tuples.push(variedFields.map((field) => row[field]));
  }

  return { firstRow, variedFields, tuples, addRow };
}
