import type { EntryType } from '@nocontact/domain';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddButton, Button, LIST_END_ROOM } from '@/components/Button';
import { optionsOf, Segmented } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { paths } from '@/components/navigation';
import { useEntries } from '@/store/entries';
import { space } from '@/theme';
import { EntryCard } from './EntryCard';
import { TYPE_NAMES } from './entryTypes';

const PAGE = 10;
const FILTERS = optionsOf({ all: 'All', ...TYPE_NAMES });

export function JournalScreen({ journey }: JourneyProps): ReactElement {
  const [filter, setFilter] = useState<EntryType | 'all'>('all');
  const [count, setCount] = useState(PAGE);
  const type = filter === 'all' ? undefined : filter;
  const page = useEntries(journey.id, type, count);
  const write = () => router.push(paths.newEntry(journey.id, type ?? 'reflection'));

  const filters = (
    <View style={styles.edge}>
      <Segmented
        label="Type"
        options={FILTERS}
        value={filter}
        onChange={(next) => {
          setFilter(next);
          setCount(PAGE);
        }}
      />
    </View>
  );
  const empty = page && (
    <View style={styles.edge}>
      <EmptyState
        icon="book-outline"
        title={type ? `No ${type} entries yet` : 'No entries yet'}
        message="A place for what you feel, what you are thankful for, and what you will never send."
      >
        <Button label="Write your first entry" onPress={write} />
      </EmptyState>
    </View>
  );

  return (
    <JourneyScreen
      journey={journey}
      title="Journal"
      list
      floating={<AddButton label="New entry" onPress={write} />}
    >
      <FlashList
        // Recycled rows keep their old place in the reading order, so a new top row starts afresh.
        key={page?.entries[0]?.id}
        data={page?.entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <EntryCard entry={item} />}
        ListHeaderComponent={filters}
        ListEmptyComponent={empty}
        onEndReached={() => page?.hasMore && setCount(count + 2 * PAGE)}
        onEndReachedThreshold={0.3}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </JourneyScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.md, paddingBottom: LIST_END_ROOM },
  edge: { paddingHorizontal: space.edge, paddingBottom: space.lg },
});
