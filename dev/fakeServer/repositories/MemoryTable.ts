/** Rows in insertion order. Filters match on every field that is not undefined. */
export class MemoryTable<Row extends object> {
  private rows: Row[] = [];

  listRows(filter: Partial<Row> = {}): Row[] {
    const keys = (Object.keys(filter) as (keyof Row)[]).filter((key) => filter[key] !== undefined);
    return this.rows.filter((row) => keys.every((key) => row[key] === filter[key]));
  }

  findRow(filter: Partial<Row>): Row | undefined {
    return this.listRows(filter).at(0);
  }

  insertRows(rows: Row[]): void {
    this.rows = this.rows.concat(rows);
  }

  /** Returns the function that restores the current rows. */
  createSavepoint(): () => void {
    const { rows } = this;
    return () => {
      this.rows = rows;
    };
  }

  /** Replaces the rows, so that objects that were returned earlier keep their values. Returns whether there were any. */
  updateRows(rows: Row[], fields: Partial<Row>): boolean {
    const targets = new Set(rows);
    this.rows = this.rows.map((row) => (targets.has(row) ? { ...row, ...fields } : row));
    return rows.length > 0;
  }

  /** Returns whether any row matched. */
  deleteRows(predicate: (row: Row) => boolean): boolean {
    const previousCount = this.rows.length;
    this.rows = this.rows.filter((row) => !predicate(row));
    return this.rows.length < previousCount;
  }
}
