import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text, TextGrowth } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { tabs, type TabName } from '@/constants/routes';
import { colors } from '@/constants/theme';

/** It looks afloat but has a row of its own, so nothing can hide beneath it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextGrowth value={1.25}>
      <View
        role="navigation"
        className="px-3 pt-1.5 column"
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        <View
          role="tablist"
          className="flex-row rounded-tile border border-line bg-white px-1 py-1.5 shadow-lg shadow-navy/5"
        >
          {state.routes.map(({ key, name }, index) => {
            const { label, icon } = tabs[name as TabName];
            const active = index === state.index;
            const open = (): void => {
              // The tab's own stack hears this, and returns to its first screen if it is already in view.
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!active) navigation.navigate(name);
            };
            return (
              <Touch
                key={key}
                role="tab"
                aria-label={t(`tabs.${label}`)}
                aria-selected={active}
                onPress={open}
                className="shrink grow items-center gap-0.5"
              >
                <View
                  className={`h-8 w-11 items-center justify-center rounded-control ${active ? 'bg-tab-soft' : ''}`}
                >
                  <Icon
                    name={active ? icon : `${icon}-outline`}
                    size={22}
                    color={active ? colors.tab.DEFAULT : colors.muted.DEFAULT}
                  />
                </View>
                <Text variant="label" color={active ? 'text-tab' : 'text-muted'} numberOfLines={1}>
                  {t(`tabs.${label}`)}
                </Text>
              </Touch>
            );
          })}
        </View>
      </View>
    </TextGrowth>
  );
}
