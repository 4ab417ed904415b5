import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditableEntity } from '@latvus/domain/records/entities.ts';
import { formatCount } from '@latvus/domain/units/format.ts';

import type { IconName } from '../../components/Icon.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { ListCard } from '../../components/ListCard.tsx';
import { MissingRecord } from '../../components/MissingRecord.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAppNavigation, useOpenMap } from '../../hooks/useAppNavigation.ts';
import type { ScreenProps } from '../../navigation/types.ts';
import { useAppSelector } from '../../store/core/hooks.ts';
import { selectPropertyRecords, selectRecord } from '../../store/records/recordSelectors.ts';
import { spacing, type Tone } from '../../theme/theme.ts';
import { PropertyFigures } from './PropertyFigures.tsx';

interface OverviewLink {
  routeName:
    | 'CompartmentList'
    | 'HarvestList'
    | 'DamageList'
    | 'ActionList'
    | 'ProposalList'
    | 'MissionList'
    | 'OfflineMap'
    | 'Import'
    | 'Export';
  title: string;
  icon: IconName;
  tone: Tone;
  /** A text, or the entity whose records are counted and its noun. */
  subtitle: string | [Exclude<EditableEntity, 'property'>, string];
}

const LINKS: OverviewLink[] = [
  {
    routeName: 'CompartmentList',
    title: 'Compartments',
    icon: 'vector-polygon',
    tone: 'green',
    subtitle: ['compartment', 'compartment'],
  },
  {
    routeName: 'HarvestList',
    title: 'Harvest-ready',
    icon: 'pine-tree',
    tone: 'amber',
    subtitle: 'Stands that meet the harvest rule',
  },
  {
    routeName: 'DamageList',
    title: 'Damage',
    icon: 'map-marker-alert-outline',
    tone: 'error',
    subtitle: ['damageRecord', 'record'],
  },
  { routeName: 'ActionList', title: 'Actions', icon: 'axe', tone: 'information', subtitle: ['action', 'action'] },
  {
    routeName: 'ProposalList',
    title: 'Proposals',
    icon: 'file-sign',
    tone: 'information',
    subtitle: ['proposal', 'proposal'],
  },
  {
    routeName: 'MissionList',
    title: 'Flights',
    icon: 'quadcopter',
    tone: 'green',
    subtitle: ['flightMission', 'flight'],
  },
  {
    routeName: 'OfflineMap',
    title: 'Offline map',
    icon: 'download-outline',
    tone: 'neutral',
    subtitle: 'Take the map layers to the forest',
  },
  {
    routeName: 'Import',
    title: 'Import compartments',
    icon: 'file-import-outline',
    tone: 'neutral',
    subtitle: 'From a stand file or a table',
  },
  {
    routeName: 'Export',
    title: 'Export',
    icon: 'file-export-outline',
    tone: 'neutral',
    subtitle: 'For a GIS or a spreadsheet',
  },
];

function OverviewLinkCard({
  propertyId,
  link: { routeName, subtitle, ...cardProps },
}: {
  propertyId: string;
  link: OverviewLink;
}): ReactElement {
  const navigation = useAppNavigation();
  const subtitleText = useAppSelector((state) =>
    typeof subtitle === 'string'
      ? subtitle
      : formatCount(selectPropertyRecords(state, subtitle[0], propertyId).length, subtitle[1]),
  );
  return (
    <ListCard
      {...cardProps}
      subtitle={subtitleText}
      onPress={() => navigation.navigate(routeName, { propertyId })}
      testID={`overview:${cardProps.title}`}
    />
  );
}

export function PropertyOverviewScreen({ route, navigation }: ScreenProps<'PropertyOverview'>): ReactElement {
  const { propertyId } = route.params;
  const openMap = useOpenMap();
  const property = useAppSelector((state) => selectRecord(state, 'property', propertyId));
  if (!property) return <MissingRecord recordLabel="property" />;
  return (
    <Screen>
      <ListCard
        title={property.name}
        subtitle={property.ownerName || 'No owner entered'}
        trailing={
          <IconButton
            icon="pencil-outline"
            label="Edit property"
            onPress={() => navigation.navigate('PropertyEditor', { propertyId })}
          />
        }
      />
      <PropertyFigures property={property} />
      <View style={styles.links}>
        {LINKS.map((link) => (
          <OverviewLinkCard key={link.routeName} propertyId={propertyId} link={link} />
        ))}
        <ListCard
          title="Property boundary"
          subtitle={property.boundary ? 'Edit it on the map' : 'Not drawn: the area is the sum of the compartments'}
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
