import { outcomes } from '@workplace/domain/declaration';
import { denialReasons, type Board } from '@workplace/domain/gate';
import { SECOND } from '@workplace/domain/site-time';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { FactRows } from '@/components/ui/facts';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { SideBySide } from '@/components/ui/side-by-side';
import { Text } from '@/components/ui/text';
import { tones } from '@/constants/theme';
import { useRead } from '@/hooks/api/use-read';
import { useGo } from '@/hooks/use-go';
import { formatDay } from '@/utils/dates';
import { statusPill } from '@/utils/status-pill';

function Figures({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <>
      <Card caption={t('board.declarations')}>
        <SideBySide>
          {outcomes.map((outcome) => {
            const { label, tone } = statusPill(outcome);
            return (
              <View
                key={outcome}
                accessible
                role="group"
                aria-label={`${label}: ${board[outcome]}`}
                className={`rounded-control p-3 ${tones[tone].soft}`}
              >
                <Text variant="hero" color={tones[tone].text}>
                  {board[outcome]}
                </Text>
                <Text variant="strong">{label}</Text>
              </View>
            );
          })}
        </SideBySide>
      </Card>
      <Card caption={t('board.denials')}>
        <FactRows
          facts={denialReasons.map((reason) => [t(`gate.reasons.${reason}`), String(board.denials[reason])])}
        />
      </Card>
      <ListRow
        icon="location-outline"
        title={t('board.inside')}
        pill={{ tone: 'info', label: String(board.inside) }}
        onPress={() => go.to('Inside')}
      />
    </>
  );
}

export default function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const read = useRead<Board>('/admin/board');
  const { refresh } = read;
  useEffect(() => {
    // It is left open on a desk through a shift change.
    const timer = setInterval(refresh, 15 * SECOND);
    return () => clearInterval(timer);
  }, [refresh]);
  return (
    <Screen title={t('admin.screens.Board')} subtitle={read.data && formatDay(read.data.date)} read={read}>
      <Loaded read={read}>{(board) => <Figures board={board} />}</Loaded>
    </Screen>
  );
}
