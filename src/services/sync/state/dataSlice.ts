import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { Map as ImmutableMap, Set as ImmutableSet } from 'immutable';

import type { EntityRecord } from '@latvus/domain/records/entities.ts';
import { PROPERTY_ENTITIES } from '@latvus/domain/records/entityAccess.ts';
import { parseStoredRecord } from '@latvus/domain/records/storedRecord.ts';
import { hasEqualValues } from '@latvus/domain/sync/fieldGroups.ts';

import {
  type ChangeGroup,
  type Collection,
  type Entry,
  type EntryByCollection,
  isLoadedByProperty,
  type PropertyManifest,
  type StoredEntries,
} from '../../storage/storageFormat.ts';
import { EMPTY_QUEUE_INDEX, getAffectedRecords, type QueueIndex, updateQueueIndex } from '../queue/queueIndex.ts';
import { getRecordKey } from '../queue/recordKeys.ts';
import { getTableKey, type RecordView, updateRecordView } from '../queue/recordView.ts';

type Collections = { [Name in Collection]: ImmutableMap<string, EntryByCollection[Name]> };

/** The open account's stored collections, and two indexes that are derived from `records` and `groups`. */
export interface DataState extends Collections {
  queueIndex: QueueIndex;
  view: RecordView;
  /** The properties whose chunks are not in `records`. */
  unloadedPropertyIds: ImmutableSet<string>;
}

interface EntryChanges {
  collection: Collection;
  /** An undefined value removes the entry. */
  entries: readonly (readonly [id: string, value: unknown])[];
}

interface PropertyChanges {
  loadedIds?: readonly string[];
  unloadedIds?: readonly string[];
  manifests?: readonly Entry<'manifests'>[];
  records?: EntryChanges['entries'];
}

export const dataLoaded = createAction<StoredEntries>('data/loaded');
export const entriesChanged = createAction<EntryChanges>('data/entriesChanged');
export const propertiesChanged = createAction<PropertyChanges>('data/propertiesChanged');

const EMPTY_DATA: DataState = {
  records: ImmutableMap(),
  manifests: ImmutableMap(),
  groups: ImmutableMap(),
  cursors: ImmutableMap(),
  notices: ImmutableMap(),
  photos: ImmutableMap(),
  missionUploads: ImmutableMap(),
  missionPhotos: ImmutableMap(),
  drafts: ImmutableMap(),
  values: ImmutableMap(),
  listChunks: ImmutableMap(),
  queueIndex: EMPTY_QUEUE_INDEX,
  view: ImmutableMap(),
  unloadedPropertyIds: ImmutableSet(),
};

export function isPropertyLoaded({ unloadedPropertyIds }: DataState, propertyId: string): boolean {
  return !unloadedPropertyIds.has(propertyId);
}

/** The map's sources and the geometry caches compare by identity, so an unchanged geometry keeps its visible object. */
function reuseGeometry(view: RecordView, item: EntityRecord): EntityRecord {
  const { entity, record } = item;
  const visible = view.get(getTableKey(entity))?.get(record.id);
  return visible && 'geometry' in visible && 'geometry' in record && hasEqualValues(['geometry'], visible, record)
    ? ({ ...item, record: { ...record, geometry: visible.geometry } } as EntityRecord)
    : item;
}

function applyEntryChanges(state: DataState, { collection, entries }: EntryChanges): DataState {
  const previousTable: ImmutableMap<string, unknown> = state[collection];
  const removedValues: unknown[] = [];
  const addedValues: unknown[] = [];
  const table = previousTable.withMutations((mutableTable) => {
    for (const [id, storedValue] of entries) {
      const value =
        collection === 'records' && storedValue
          ? reuseGeometry(state.view, parseStoredRecord(storedValue as EntityRecord))
          : storedValue;
      const previousValue = previousTable.get(id);
      if (previousValue !== undefined) removedValues.push(previousValue);
      if (value !== undefined) addedValues.push(value);
      if (value !== undefined) mutableTable.set(id, value);
      else mutableTable.delete(id);
    }
  });

  const next: DataState = { ...state, [collection]: table };
  const changedValues = removedValues.concat(addedValues);
  let affectedRecords: EntityRecord[];
  if (collection === 'records') {
    affectedRecords = changedValues as EntityRecord[];
  } else if (collection === 'groups') {
    next.queueIndex = updateQueueIndex(state.queueIndex, removedValues as ChangeGroup[], addedValues as ChangeGroup[]);
    affectedRecords = (changedValues as ChangeGroup[]).flatMap(getAffectedRecords);
  } else {
    return next;
  }
  return {
    ...next,
    view: updateRecordView(next.view, affectedRecords, next.records, next.queueIndex.groupsByRecordKey),
  };
}

function listChunkedRecordKeys({ view }: DataState, propertyId: string): string[] {
  return PROPERTY_ENTITIES.filter(isLoadedByProperty).flatMap((entity) =>
    Array.from(view.get(getTableKey(entity, propertyId))?.keys() ?? [], (id) => getRecordKey(entity, id)),
  );
}

function applyPropertyChanges(state: DataState, changes: PropertyChanges): DataState {
  const { loadedIds = [], unloadedIds = [], manifests = [], records = [] } = changes;
  const removals = unloadedIds
    .flatMap((id) => listChunkedRecordKeys(state, id))
    .map((key) => [key, undefined] as const);
  return {
    ...applyEntryChanges(state, { collection: 'records', entries: records.concat(removals) }),
    manifests: state.manifests.merge(manifests as [string, PropertyManifest][]),
    unloadedPropertyIds: state.unloadedPropertyIds.subtract(loadedIds).union(unloadedIds),
  };
}

/** A plain reducer, because Immer would traverse and freeze every vertex of every geometry. */
export function dataReducer(state: DataState = EMPTY_DATA, action: UnknownAction): DataState {
  if (entriesChanged.match(action)) return applyEntryChanges(state, action.payload);
  if (propertiesChanged.match(action)) return applyPropertyChanges(state, action.payload);
  if (!dataLoaded.match(action)) return state;
  const unloadedPropertyIds = ImmutableSet(action.payload.manifests?.map(([propertyId]) => propertyId));
  return Object.entries(action.payload)
    .filter(([collection]) => collection in EMPTY_DATA)
    .reduce(
      (data, [collection, entries]) => applyEntryChanges(data, { collection: collection as Collection, entries }),
      { ...EMPTY_DATA, unloadedPropertyIds },
    );
}
