import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tabs } from '@/constants/routes';
import type { Read } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { Bell } from './bell';
import { RoundButton } from './button';
import { Pill } from './pill';
import { Text, TextGrowth } from './text';

export interface FrameProps {
  title: string;
  subtitle?: string;
  /** Round buttons at the right of the title. */
  actions?: ReactNode;
  /** Stays under the title while the sheet scrolls. */
  pinned?: ReactNode;
  /** What the screen shows from the server; it brings the Offline tag and pull to refresh. */
  read?: Read<unknown>;
  onBack?(): void;
}

/** The navy header, over whatever fills the rest of the screen. */
export function Frame({
  title,
  subtitle,
  actions,
  pinned,
  read,
  onBack,
  children,
}: FrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { name } = useRoute();
  const go = useGo();
  const startsTab = Object.values(tabs).some(({ first }) => first === name);
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View role="main" className="flex-1 bg-navy" style={{ paddingTop: top }}>
        <TextGrowth value={1.4}>
          <View className="gap-2.5 px-gutter py-3 column">
            <View className="min-h-12 flex-row items-center gap-2.5">
              {!startsTab && (
                <RoundButton icon="arrow-back" label={t('common.back')} onPress={onBack ?? go.back} />
              )}
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2.5 gap-y-1">
                <View className="max-w-full">
                  <Text role="heading" aria-level={1} variant="title" color="text-white" numberOfLines={2}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="detail" color="text-tint" numberOfLines={1}>
                      {subtitle}
                    </Text>
                  ) : null}
                </View>
                {read?.offline && (
                  <Pill tone="caution" icon="cloud-offline-outline" label={t('common.offline')} />
                )}
              </View>
              {actions}
              {startsTab && <Bell />}
            </View>
            {pinned}
          </View>
        </TextGrowth>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function usePullToRefresh(read: Read<unknown> | undefined): {
  refreshing: boolean;
  onRefresh(): void;
} {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    void read?.refresh().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

interface Props extends FrameProps {
  /** On navy, above the sheet. It scrolls away, to leave room on a small phone. */
  hero?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ hero, scrollRef, children, ...frame }: Props): ReactElement {
  const pull = usePullToRefresh(frame.read);
  return (
    <Frame {...frame}>
      <View className="flex-1 overflow-hidden">
        <View className="absolute bottom-0 h-1/2 w-full bg-page" />
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          refreshControl={frame.read && <RefreshControl {...pull} />}
        >
          <View className="bg-navy">{hero && <View className="px-gutter pb-4 column">{hero}</View>}</View>
          <View className="grow bg-navy">
            <View className="grow rounded-t-sheet bg-page">
              <View className="gap-3 p-gutter column">{children}</View>
            </View>
          </View>
        </ScrollView>
      </View>
    </Frame>
  );
}
