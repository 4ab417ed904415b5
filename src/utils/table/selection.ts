export interface Selection {
  /** Null while the user is not selecting. */
  selectedIds: ReadonlySet<string> | null;
  setSelectedIds: (ids: ReadonlySet<string> | null) => void;
}

type Identified = { id: string };

export function areAllSelected({ selectedIds }: Selection, items: readonly Identified[]): boolean {
  return items.length > 0 && items.every(({ id }) => selectedIds?.has(id));
}

/** Adds `items` to `selection`, or removes them if all are in it. */
export function toggleSelected(selection: Selection, items: readonly Identified[]): void {
  const ids = new Set(selection.selectedIds);
  const operation = areAllSelected(selection, items) ? 'delete' : 'add';
  for (const { id } of items) ids[operation](id);
  selection.setSelectedIds(ids);
}
