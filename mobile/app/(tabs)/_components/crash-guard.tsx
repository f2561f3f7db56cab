import { reloadAppAsync } from 'expo';
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Placeholder } from '@/components/ui/read-state';

/** One screen that fails, or cannot be fetched, must not take the credential down with it. */
export class CrashGuard extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <Placeholder
          icon="alert-circle-outline"
          tone="bad"
          title={t('common.screenFailed')}
          text={t('common.screenFailedHint')}
        >
          <Button label={t('common.reload')} onPress={reloadAppAsync} />
        </Placeholder>
      </View>
    );
  }
}
