import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Locked } from '@/components/providers/locked';
import { colors } from '@/constants/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It also serves to confirm, since `Alert` does nothing on the web. */
export function BottomSheet({ title, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      visible={!use(Locked)}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-ink/50" style={{ paddingTop: top + 24 }}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View className="shrink rounded-t-sheet bg-white column" style={{ paddingBottom: bottom }}>
            <View className="flex-row items-center gap-2 pl-gutter pr-1.5 pt-2">
              <Text role="heading" aria-level={2} variant="lead" className="flex-1">
                {title}
              </Text>
              <Touch aria-label={t('common.close')} onPress={onClose} className="items-center justify-center">
                <Icon name="close" size={24} color={colors.muted.strong} />
              </Touch>
            </View>
            <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
              <View className="gap-3 p-gutter pt-2">{children}</View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
