/** Groups `rows` by the value of `field`, keeping their order. A null value is left out. */
export function groupRows<Field extends string, Row extends Record<Field, string | null>>(
  rows: Iterable<Row>,
  field: Field,
): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = row[field];
    if (key === null) continue;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
