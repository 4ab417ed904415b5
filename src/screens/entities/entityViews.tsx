import type { ReactElement } from 'react';

import { listCompartmentFields } from '@latvus/domain/compartments/compartmentFields.ts';
import { getProposalState } from '@latvus/domain/proposals/proposalTransitions.ts';
import type { EditableEntity, RecordByEntity } from '@latvus/domain/records/entities.ts';
import { getMissionName } from '@latvus/domain/records/flightMission.ts';
import { convertToDisplay } from '@latvus/domain/units/units.ts';

import type { IconName } from '../../components/Icon.tsx';
import { ActionLayer } from '../../components/map/layers/ActionLayer.tsx';
import { DamageLayer } from '../../components/map/layers/DamageLayer.tsx';
import { MarkerLayer } from '../../components/map/layers/MarkerLayer.tsx';
import { PlotLayer } from '../../components/map/layers/PlotLayer.tsx';
import type { DisplayNumberLookup } from '../../hooks/useDisplayNumber.ts';
import type { Units } from '../../hooks/useUnits.ts';
import { t } from '../../i18n/i18n.ts';
import type { StackParams } from '../../navigation/types.ts';
import { describeEstimate } from '../../utils/damageTexts.ts';
import { formatActionName } from '../../utils/formatActionSummary.ts';
import { formatCompartmentField } from '../../utils/formatCompartmentField.ts';
import { formatDate } from '../../utils/formatDate.ts';
import { CompartmentSheet } from '../compartments/CompartmentSheet.tsx';
import { getDamageTitle } from '../damage/damageLabels.ts';
import { DamageSheet } from '../damage/DamageSheet.tsx';
import { MarkerSheet } from '../markers/MarkerSheet.tsx';
import { PlotSheet } from '../plots/PlotSheet.tsx';
import { describeStrata } from '../plots/plotText.ts';
import { CompartmentLayers } from './CompartmentLayers.tsx';
import { createCountField, createField, createGeometryField, type DisplayField } from './displayFields.ts';
import { listPriceListFields, listPricingFields, listTermFields } from './pricingFields.ts';

type EditorRoute = { [Name in keyof StackParams]: [name: Name, params: StackParams[Name]] }[keyof StackParams];

interface EntityLayer {
  /** Key in featureVisibilityPreference. */
  visibilityKey: string;
  getLabel: () => string;
  renderLayer: (propertyId: string) => ReactElement;
}

interface EntityView<Fields> {
  icon: IconName;
  getTitle: (record: Fields, getDisplayNumber: DisplayNumberLookup) => string;
  getEditorRoute: (record: Fields) => EditorRoute;
  /** A map layer with a switch in the layer panel. */
  layer: EntityLayer | null;
  /** The sheet that a tap on the record's geometry opens. */
  renderSheet: ((record: Fields, onClose: () => void) => ReactElement) | null;
  /** The fields by which two versions are compared. */
  listFields: (record: Fields, units: Units) => DisplayField[];
}

const ENTITY_VIEWS: { [Name in EditableEntity]: EntityView<RecordByEntity[Name]> } = {
  property: {
    icon: 'forest',
    getTitle: ({ name }) => name,
    getEditorRoute: ({ id }) => ['PropertyEditor', { propertyId: id }],
    layer: null,
    renderSheet: null,
    listFields: (record, units) => [
      createField(t('common:name'), record.name),
      createField(t('sync:fields.owner'), record.ownerName),
      createField(t('pricing:fields.contactDetails'), record.ownerContact),
      createField(t('pricing:fields.registerNumber'), record.registerNumber),
      createGeometryField(t('sync:fields.boundary'), record.boundary, units),
    ],
  },

  compartment: {
    icon: 'vector-polygon',
    getTitle: (record, getDisplayNumber) => t('compartments:title', { number: getDisplayNumber(record) }),
    getEditorRoute: ({ id, propertyId }) => ['CompartmentEditor', { propertyId, compartmentId: id }],
    layer: {
      visibilityKey: 'compartments',
      getLabel: () => t('layers:features.compartments'),
      renderLayer: (propertyId) => <CompartmentLayers propertyId={propertyId} />,
    },
    renderSheet: ({ id }, onClose) => <CompartmentSheet compartmentId={id} onClose={onClose} />,
    listFields: (record, units) => [
      createGeometryField(t('sync:fields.boundary'), record.geometry, units),
      createCountField(t('sync:fields.photos'), record.photoKeys),
      ...listCompartmentFields('comparison').map((field) =>
        createField(t(`compartmentRules:fields.${field}`), record[field], () =>
          formatCompartmentField(record, field, units.unitSystem),
        ),
      ),
    ],
  },

  damageRecord: {
    icon: 'alert-outline',
    getTitle: ({ type }) => getDamageTitle(type),
    getEditorRoute: ({ id, propertyId }) => ['DamageEditor', { propertyId, damageId: id }],
    layer: {
      visibilityKey: 'damage',
      getLabel: () => t('layers:features.damage'),
      renderLayer: (propertyId) => <DamageLayer propertyId={propertyId} />,
    },
    renderSheet: (damage, onClose) => <DamageSheet damage={damage} onClose={onClose} />,
    listFields: (record, units) => [
      createField(t('sync:fields.type'), t(`records:damageTypes.${record.type}`)),
      createField(t('sync:fields.severity'), record.severity),
      createGeometryField(t('sync:fields.location'), record.geometry, units),
      createField(t('sync:fields.damagedVolume'), record.damagedVolumeM3, (volumeM3) =>
        units.formatQuantity(volumeM3, 'volume'),
      ),
      createField(t('damage:estimate.title'), describeEstimate(record, units.unitSystem)),
      createCountField(t('sync:fields.photos'), record.photoKeys),
      createField(t('common:note'), record.note),
    ],
  },

  damageSuggestion: {
    icon: 'radar',
    getTitle: () => t('damage:suggestions.title'),
    getEditorRoute: ({ id, propertyId }) => ['Map', { propertyId, mode: 'reviewDamage', recordId: id }],
    layer: null,
    renderSheet: null,
    listFields: (record, units) => [
      createGeometryField(t('sync:fields.location'), record.geometry, units),
      createField(t('sync:fields.status'), record.isDismissed ? t('damage:suggestions.dismissed') : null),
    ],
  },

  samplePlot: {
    icon: 'record-circle-outline',
    getTitle: ({ observedAt }) => `${t('field:plot.title')} ${formatDate(observedAt)}`,
    getEditorRoute: ({ id, propertyId }) => ['PlotEditor', { propertyId, plotId: id }],
    layer: {
      visibilityKey: 'plots',
      getLabel: () => t('field:plot.listTitle'),
      renderLayer: (propertyId) => <PlotLayer propertyId={propertyId} />,
    },
    renderSheet: (plot, onClose) => <PlotSheet plot={plot} onClose={onClose} />,
    listFields: (record, units) => [
      createField(t('field:plot.trees'), record.strata, () =>
        describeStrata(record, units)
          .map((texts) => texts.join(' '))
          .join('\n'),
      ),
      createGeometryField(t('sync:fields.location'), record.geometry, units),
      createCountField(t('sync:fields.photos'), record.photoKeys),
      createField(t('common:note'), record.note),
    ],
  },

  siteMarker: {
    icon: 'flag-outline',
    getTitle: ({ type }) => t(`fieldRules:markerTypes.${type}`),
    getEditorRoute: ({ id, propertyId }) => ['MarkerEditor', { propertyId, markerId: id }],
    layer: {
      visibilityKey: 'markers',
      getLabel: () => t('field:marker.listTitle'),
      renderLayer: (propertyId) => <MarkerLayer propertyId={propertyId} />,
    },
    renderSheet: (marker, onClose) => <MarkerSheet marker={marker} onClose={onClose} />,
    listFields: (record, units) => [
      createField(t('sync:fields.type'), t(`fieldRules:markerTypes.${record.type}`)),
      createGeometryField(t('sync:fields.location'), record.geometry, units),
      createCountField(t('sync:fields.photos'), record.photoKeys),
      createField(t('common:note'), record.note),
    ],
  },

  action: {
    icon: 'axe',
    getTitle: (record) => `${formatActionName(record)} ${record.plannedYear}`,
    getEditorRoute: ({ id, propertyId }) => ['ActionEditor', { propertyId, actionId: id }],
    layer: {
      visibilityKey: 'actions',
      getLabel: () => t('layers:features.actions'),
      renderLayer: (propertyId) => <ActionLayer propertyId={propertyId} />,
    },
    renderSheet: null,
    listFields: (record, units) => [
      createField(t('sync:fields.type'), t(`records:actionTypes.${record.type}`)),
      createField(t('sync:fields.status'), t(`records:actionStatuses.${record.status}`)),
      createField(t('actions:editor.completedOn'), record.completedAt, formatDate),
      createCountField(t('sync:fields.compartments'), record.compartmentIds),
      createGeometryField(t('sync:fields.boundary'), record.area, units),
      createField(t('field:exclusion.legend'), record.exclusions, (exclusions) =>
        exclusions
          .map(
            ({ markerType, bufferM }) =>
              `${t(`fieldRules:markerTypes.${markerType}`)} ${units.formatQuantity(bufferM, 'length')}`,
          )
          .join(', '),
      ),
      createField(t('sync:fields.plannedYear'), record.plannedYear),
      createField(t('common:volume'), record.volumeM3, (volumeM3) => units.formatQuantity(volumeM3, 'volume')),
      createField(
        t('sync:fields.price', { unit: units.getUnitLabel('pricePerVolume') }),
        convertToDisplay(record.pricePerM3, 'pricePerVolume', units.unitSystem),
        units.formatMoney,
      ),
      ...listPricingFields(record, units),
      createField(t('common:note'), record.note),
    ],
  },

  proposal: {
    icon: 'file-document-outline',
    getTitle: ({ createdAt }) => t('sync:titles.proposal', { date: formatDate(createdAt) }),
    getEditorRoute: ({ id, propertyId }) => ['Proposal', { propertyId, proposalId: id }],
    layer: null,
    renderSheet: null,
    listFields: (record, units) => [
      createField(t('sync:fields.status'), t(`records:proposalStatuses.${getProposalState(record)}`)),
      createCountField(t('sync:fields.actions'), record.actionIds),
      createField(t('sync:fields.totalValue'), record.totalValue, units.formatMoney),
      ...listTermFields(record),
      createField(t('common:note'), record.note),
    ],
  },

  priceList: {
    icon: 'tag-multiple-outline',
    getTitle: () => t('navigation:titles.PriceList'),
    getEditorRoute: () => ['PriceList', undefined],
    layer: null,
    renderSheet: null,
    listFields: listPriceListFields,
  },
  flightMission: {
    icon: 'quadcopter',
    getTitle: getMissionName,
    getEditorRoute: ({ id, propertyId }) => ['Mission', { propertyId, missionId: id }],
    layer: null,
    renderSheet: null,
    listFields: (record, units) => [
      createField(t('common:name'), record.name),
      createGeometryField(t('sync:fields.flightArea'), record.area, units),
      createField(t('sync:fields.altitude'), record.altitudeM, (altitudeM) =>
        units.formatQuantity(altitudeM, 'length'),
      ),
      createField(
        t('sync:fields.overlap'),
        [record.frontOverlapPct, record.sideOverlapPct].map((value) => t('common:percentage', { value })).join(' / '),
      ),
      createGeometryField(t('navigation:titles.TakeOffPoint'), record.takeOffPoint, units),
      createField(t('flights:terrain.title'), record.followsTerrain ? t('flights:terrain.follow') : null),
      createField(t('sync:fields.state'), t(`records:missionStates.${record.state}`)),
    ],
  },
};

/** The view's functions must be given a record of `entity`. */
export function getEntityView(entity: EditableEntity): EntityView<RecordByEntity[EditableEntity]> {
  return ENTITY_VIEWS[entity] as EntityView<RecordByEntity[EditableEntity]>;
}
