import { createContext, type RefObject, useRef, useState } from 'react';

import type { BulkEntity } from '../../store/bulk/bulkThunks.ts';
import type { Selection } from '../../utils/table/selection.ts';

/** The selection that the map and the table beside it share. */
export interface MapSelection extends Selection {
  entity: BulkEntity;
  setEntity: (entity: BulkEntity) => void;
  /** Empty without a table. */
  tableRef: RefObject<{ isActionListed: (id: string) => boolean } | null>;
}

const NO_IDS: ReadonlySet<string> = new Set();

export const MapSelectionContext = createContext<MapSelection | null>(null);

/** The selection lasts while the map is in its select mode, which selecting a row starts. */
export function useMapSelection(isSelecting: boolean, setIsSelecting: (isSelecting: boolean) => void): MapSelection {
  const [entity, setEntity] = useState<BulkEntity>('compartment');
  const tableRef: MapSelection['tableRef'] = useRef(null);
  const [ids, setIds] = useState(NO_IDS);
  const [wasSelecting, setWasSelecting] = useState(isSelecting);
  if (isSelecting !== wasSelecting) {
    setWasSelecting(isSelecting);
    if (!isSelecting) setIds(NO_IDS);
  }
  return {
    entity,
    tableRef,
    selectedIds: isSelecting ? ids : null,
    setEntity(nextEntity) {
      setEntity(nextEntity);
      if (nextEntity !== entity) setIds(NO_IDS);
    },
    setSelectedIds(nextIds) {
      setIds(nextIds ?? NO_IDS);
      if (isSelecting !== (nextIds !== null)) setIsSelecting(nextIds !== null);
    },
  };
}
