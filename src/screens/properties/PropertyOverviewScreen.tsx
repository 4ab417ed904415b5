import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditableEntity } from '@latvus/domain/records/entities.ts';

import type { IconName } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import { t } from '../../i18n/i18n.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords, selectRecord } from '../../store/records/recordSelectors.ts';
import { spacing, type Tone } from '../../theme/theme.ts';
import { PropertyFigures } from './PropertyFigures.tsx';
import { CanopyLossSummary } from '../damage/SuggestionCards.tsx';
import { RecommendationsLinkCard } from '../outlook/RecommendationsScreen.tsx';

interface OverviewLink {
  routeName:
    | 'CompartmentList'
    | 'HarvestList'
    | 'DamageList'
    | 'ActionList'
    | 'ForestPlan'
    | 'ProposalList'
    | 'WorkOrder'
    | 'MissionList'
    | 'OfflineMap'
    | 'Import'
    | 'Export';
  icon: IconName;
  tone: Tone;
  /** The entity whose records the subtitle counts. */
  countedEntity?: Exclude<EditableEntity, 'property'>;
}

const LINKS: OverviewLink[] = [
  { routeName: 'CompartmentList', icon: 'vector-polygon', tone: 'green', countedEntity: 'compartment' },
  { routeName: 'HarvestList', icon: 'pine-tree', tone: 'amber' },
  { routeName: 'DamageList', icon: 'map-marker-alert-outline', tone: 'error', countedEntity: 'damageRecord' },
  { routeName: 'ActionList', icon: 'axe', tone: 'information', countedEntity: 'action' },
  { routeName: 'ForestPlan', icon: 'chart-timeline-variant', tone: 'green' },
  { routeName: 'ProposalList', icon: 'file-sign', tone: 'information', countedEntity: 'proposal' },
  { routeName: 'WorkOrder', icon: 'clipboard-text-outline', tone: 'amber' },
  { routeName: 'MissionList', icon: 'quadcopter', tone: 'green', countedEntity: 'flightMission' },
  { routeName: 'OfflineMap', icon: 'download-outline', tone: 'neutral' },
  { routeName: 'Import', icon: 'file-import-outline', tone: 'neutral' },
  { routeName: 'Export', icon: 'file-export-outline', tone: 'neutral' },
];

function OverviewLinkCard({ propertyId, link }: { propertyId: string; link: OverviewLink }): ReactElement {
  const { routeName, countedEntity, ...cardProps } = link;
  const navigation = useAppNavigation();
  const count = useAppSelector((state) =>
    countedEntity ? selectPropertyRecords(state, countedEntity, propertyId).length : 0,
  );
  const title = t(`navigation:titles.${routeName}`);
  return (
    <ListCard
      {...cardProps}
      title={title}
      subtitle={t(`properties:overview.subtitles.${routeName}`, { count })}
      onPress={() => navigation.navigate(routeName, { propertyId })}
      testID={`overview:${title}`}
    />
  );
}

export function PropertyOverviewScreen({ route, navigation }: ScreenProps<'PropertyOverview'>): ReactElement {
  const { propertyId } = route.params;
  const openMap = useOpenMap();
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId));
  if (!property) return <MissingRecord entity="property" />;
  return (
    <Screen>
      <ListCard
        title={property.name}
        subtitle={property.ownerName || t('properties:overview.noOwner')}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('properties:edit')}
            onPress={() => navigation.navigate('PropertyEditor', { propertyId })}
          />
        }
      />
      <PropertyFigures property={property} />
      <View style={styles.links}>
        <CanopyLossSummary propertyId={propertyId} />
        <RecommendationsLinkCard propertyId={propertyId} />
        {LINKS.map((link) => (
          <OverviewLinkCard key={link.routeName} propertyId={propertyId} link={link} />
        ))}
        <ListCard
          title={t('properties:overview.boundary')}
          subtitle={
            property.boundary ? t('properties:overview.boundaryDrawn') : t('properties:overview.boundaryMissing')
          }
          icon="vector-square-edit"
          tone="neutral"
          onPress={() => openMap({ propertyId, mode: 'editBoundary', recordId: propertyId })}
          testID="overview:Property boundary"
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { gap: spacing.sm } });
