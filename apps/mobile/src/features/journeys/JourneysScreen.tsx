import { type Journey, JOURNEY_LIMIT_REASON, MAX_JOURNEYS } from '@nocontact/domain';
import { FlashList } from '@shopify/flash-list';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { AddButton, Button, IconButton, LIST_END_ROOM } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { paths } from '@/components/navigation';
import { Screen } from '@/components/Screen';
import { Tap } from '@/components/Tap';
import { useJourneys } from '@/store/journeys';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import { space, useColors } from '@/theme';
import { ArchivedCard, JourneyCard } from './JourneyCard';
import { useListIsWanted } from './reopening';

const ARCHIVE_HEADING = 'archive-heading';
type Item = Journey | typeof ARCHIVE_HEADING;

export function JourneysScreen(): ReactElement {
  return useListIsWanted() ? <Journeys /> : <Screen />;
}

function Journeys() {
  const journeys = useJourneys();
  const { onboardingDone } = useSettings();
  if (!journeys) return <Screen />;
  if (journeys.length === 0 && !onboardingDone) return <Redirect href={paths.onboarding} />;

  const add = () =>
    journeys.length >= MAX_JOURNEYS
      ? showToast(JOURNEY_LIMIT_REASON)
      : router.push(paths.newJourney);

  return (
    <Screen
      header={<Title />}
      list={journeys.length > 0}
      floating={<AddButton label="New journey" onPress={add} />}
    >
      {journeys.length > 0 ? (
        <JourneyList journeys={journeys} />
      ) : (
        <EmptyState
          icon="leaf-outline"
          title="No journeys yet"
          message="A journey counts your time away from one person. It can start now, or on the day you really began."
        >
          <Button label="Start a journey" onPress={add} />
        </EmptyState>
      )}
    </Screen>
  );
}

function Title() {
  return (
    <View style={styles.header}>
      <View style={styles.grow}>
        <AppText variant="label" tone="tint">
          One day at a time
        </AppText>
        <AppText heading={1} variant="hero">
          Your journeys
        </AppText>
      </View>
      <IconButton
        label="Settings"
        icon="settings-outline"
        onPress={() => router.push(paths.settings)}
      />
    </View>
  );
}

function JourneyList({ journeys }: { journeys: Journey[] }) {
  const { muted } = useColors();
  const current = journeys.filter((journey) => !journey.archived);
  const archived = journeys.filter((journey) => journey.archived);
  const [folded, setFolded] = useState(false);
  const items: Item[] =
    archived.length > 0 ? [...current, ARCHIVE_HEADING, ...(folded ? [] : archived)] : current;

  function renderItem(item: Item) {
    if (item !== ARCHIVE_HEADING) {
      return item.archived ? <ArchivedCard journey={item} /> : <JourneyCard journey={item} />;
    }
    return (
      <Tap aria-expanded={!folded} onPress={() => setFolded(!folded)} style={styles.archive}>
        <AppText variant="label" tone="muted" style={styles.grow}>
          Archived ({archived.length})
        </AppText>
        <Icon name={folded ? 'chevron-forward' : 'chevron-down'} size={18} color={muted} />
      </Tap>
    );
  }

  return (
    <FlashList
      // Recycled rows keep their old place in the reading order, so a new order starts afresh.
      key={current.map(({ id }) => id).join()}
      data={items}
      extraData={folded}
      keyExtractor={(item) => (item === ARCHIVE_HEADING ? item : item.id)}
      renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.edge,
    paddingRight: space.md,
    paddingTop: space.section,
    paddingBottom: space.sm,
  },
  grow: { flex: 1 },
  list: { paddingTop: space.md, paddingBottom: LIST_END_ROOM },
  item: { paddingHorizontal: space.edge, paddingBottom: space.md },
  archive: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
});
