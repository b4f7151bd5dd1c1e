// For thousands of rows of numbers: as bytes they take half the time that printing and parsing them does.

const NUMBER_BYTES = Float64Array.BYTES_PER_ELEMENT;

/** An aggregate of these numeric columns, none of which may be null. */
export const packedRowsSql = (columns: string[]): string =>
  `coalesce(string_agg(${columns.map(column => `float8send(${column})`).join(' || ')}, ''), '')`;

/** The rows of a `packedRowsSql`, in the order of their first column. */
export const unpackRows = <Row extends [number, ...number[]]>(
  packed: Buffer,
  columnCount: Row['length'],
): Row[] => {
  const bytes = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const rows: Row[] = [];
  for (let at = 0; at < packed.length; at += columnCount * NUMBER_BYTES) {
    const row = new Array<number>(columnCount);
    for (let column = 0; column < columnCount; column++) {
      row[column] = bytes.getFloat64(at + column * NUMBER_BYTES);
    }
    rows.push(row as Row);
  }
  return rows.sort((a, b) => a[0] - b[0]);
};
