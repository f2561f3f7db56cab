import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedRead } from '@/hooks/api/use-read';
import { Button } from './button';
import { Caption } from './card';
import { ListRow, type RowProps } from './list-row';
import { Placeholder, ReadState, type PlaceholderProps } from './read-state';
import { Frame, usePullToRefresh, type FrameProps } from './screen';
import { Text } from './text';

interface Props<Item> extends FrameProps {
  read: PagedRead<Item>;
  row(item: Item): RowProps;
  empty: PlaceholderProps;
  /** Names the rows, on a screen whose title names something else. */
  caption?: string;
  /** Filters and the like, above the rows. */
  children?: ReactNode;
}

function CountPill({ count, more }: { count: number; more: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="rounded-full bg-white/15 px-3 py-1">
      <Text variant="label" color="text-white">
        {t(more ? 'common.countAndMore' : 'common.count', { count })}
      </Text>
    </View>
  );
}

/** Every list and queue: paged, with its loading, empty, error and offline states. */
export function ListScreen<Item extends { id: string }>({
  row,
  empty,
  caption,
  children,
  actions,
  ...frame
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const { read } = frame;
  const { data, loadMore } = read;
  const count =
    data?.length && !read.offline && !caption ? (
      <CountPill count={data.length} more={loadMore !== undefined} />
    ) : null;
  return (
    <Frame
      {...frame}
      actions={
        <>
          {count}
          {actions}
        </>
      }
    >
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-page">
        <FlashList
          data={data ?? []}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          // Otherwise a new first row is inserted above the part in view.
          maintainVisibleContentPosition={{ disabled: true }}
          tabIndex={0}
          {...usePullToRefresh(read)}
          onEndReached={loadMore}
          renderItem={({ item }) => (
            <View className="px-gutter pb-2 column">
              <ListRow {...row(item)} />
            </View>
          )}
          ListHeaderComponent={
            <View className="gap-3 px-gutter pt-gutter column">
              {children}
              {caption !== undefined && <Caption>{caption}</Caption>}
              <ReadState read={read} />
              {data?.length === 0 && <Placeholder {...empty} />}
              {/* Makes a gap above the rows only when something stands over them. */}
              <View />
            </View>
          }
          ListFooterComponent={
            <View className="px-gutter pb-gutter column">
              {loadMore && <Button kind="quiet" label={t('common.showMore')} onPress={loadMore} />}
            </View>
          }
        />
      </View>
    </Frame>
  );
}
