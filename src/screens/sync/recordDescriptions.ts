import { ACTION_TYPE_LABELS } from '@latvus/domain/records/action.ts';
import type { EditableEntity, RecordEdit } from '@latvus/domain/records/entities.ts';
import { getMissionName } from '@latvus/domain/records/flightMission.ts';
import type { DamageGeometry } from '@latvus/domain/geometry/geometrySchemas.ts';

import type { IconName } from '../../components/Icon.tsx';
import type { StackParams } from '../../navigation/types.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { getDamageTitle } from '../damage/damageLabels.ts';

export const ENTITY_ICONS: Record<EditableEntity, IconName> = {
  property: 'forest',
  compartment: 'vector-polygon',
  damageRecord: 'alert-outline',
  action: 'axe',
  proposal: 'file-document-outline',
  flightMission: 'quadcopter',
};

export function describeRecord({ entity, record }: RecordEdit): string {
  switch (entity) {
    case 'property':
      return record.name;
    case 'compartment':
      return `Compartment ${record.number}`;
    case 'damageRecord':
      return getDamageTitle(record.type);
    case 'action':
      return `${ACTION_TYPE_LABELS[record.type]} ${record.plannedYear}`;
    case 'proposal':
      return `Proposal of ${formatDate(record.createdAt)}`;
    case 'flightMission':
      return getMissionName(record);
  }
}

/** The proposal among `edits`, whose actions are saved with it, or else the first. */
export function findMainEdit(edits: readonly RecordEdit[]): RecordEdit {
  return edits.find(({ entity }) => entity === 'proposal') ?? edits[0];
}

/** Names the main one of `edits`, which is not empty, and counts the others. */
export function describeRecords(edits: readonly RecordEdit[]): string {
  return describeRecord(findMainEdit(edits)) + (edits.length > 1 ? ` and ${edits.length - 1} more` : '');
}

export function getRecordGeometry({ entity, record }: RecordEdit): DamageGeometry | null {
  if (record.deleted) return null;
  if (entity === 'property') return record.boundary;
  if (entity === 'flightMission') return record.area;
  return 'geometry' in record ? record.geometry : null;
}

type EditorRoute = { [Name in keyof StackParams]: [name: Name, params: StackParams[Name]] }[keyof StackParams];

export function getEditorRoute({ entity, record }: RecordEdit): EditorRoute {
  if (entity === 'property') return ['PropertyEditor', { propertyId: record.id }];
  const { id, propertyId } = record;
  const routesByEntity: Record<typeof entity, EditorRoute> = {
    compartment: ['CompartmentEditor', { propertyId, compartmentId: id }],
    damageRecord: ['DamageEditor', { propertyId, damageId: id }],
    action: ['ActionEditor', { propertyId, actionId: id }],
    proposal: ['Proposal', { propertyId, proposalId: id }],
    flightMission: ['Mission', { propertyId, missionId: id }],
  };
  return routesByEntity[entity];
}
