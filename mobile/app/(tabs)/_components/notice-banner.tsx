import type { Notice } from '@workplace/domain/notice';
import { SECOND } from '@workplace/domain/site-time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Touch } from '@/components/ui/touch';
import { isKnownNotice } from '@/constants/notice-kinds';
import { colors } from '@/constants/theme';
import { useAccount } from '@/hooks/auth/use-account';
import { useGo } from '@/hooks/use-go';
import { noticeRow, useOpenNotice } from '@/hooks/use-notices';
import { alerts } from '@/services/alerts';

const SHOWN_FOR = 10 * SECOND;

/** Shows a notice over whatever screen is open, with or without the device's permission. */
export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { push } = useAccount();
  const [notice, setNotice] = useState<Notice>();
  const go = useGo();
  const openNotice = useOpenNotice();
  const open = useLatestCallback((tapped: Pick<Notice, 'kind' | 'subjectId'>) => {
    setNotice(undefined);
    openNotice(tapped);
  });

  useEffect(() => {
    const stops = [
      push.onNotification(setNotice),
      alerts.onTap((data) =>
        isKnownNotice(data)
          ? open(data as Pick<Notice, 'kind' | 'subjectId'>)
          : data.reminder && go.to('PreAccess'),
      ),
    ];
    void push.register();
    return () => stops.forEach((stop) => stop());
  }, [push, open, go]);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(() => setNotice(undefined), SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice) return null;
  return (
    <View role="alert" aria-live="assertive" className="absolute px-2 column" style={{ top: top + 6 }}>
      <View className="flex-row items-center rounded-card border border-line bg-white py-2 pl-3 shadow-lg shadow-ink/30">
        <View className="flex-1">
          <ListRow bare {...noticeRow(notice)} onPress={() => open(notice)} />
        </View>
        <Touch
          aria-label={t('notices.dismiss')}
          onPress={() => setNotice(undefined)}
          className="items-center justify-center"
        >
          <Icon name="close" color={colors.muted.strong} />
        </Touch>
      </View>
    </View>
  );
}
