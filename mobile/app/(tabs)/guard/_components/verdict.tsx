import { directions, type AccessEvent, type Direction } from '@workplace/domain/gate';
import { SECOND } from '@workplace/domain/site-time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text, TextGrowth } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { colors } from '@/constants/theme';
import { useWrite } from '@/hooks/api/use-write';
import { usePhoto } from '@/hooks/use-photo';
import type { Scanner, Stage } from './use-scanner';
import { VerdictFace, verdictLook } from './verdict-face';

const SECONDS_SHOWN = 12;

/** An old green must not admit the next person: it goes after a few seconds, or as soon as the app leaves view. */
function useSelfClearing(onClear: () => void, held: boolean): number {
  const [left, setLeft] = useState(SECONDS_SHOWN);
  const clear = useLatestCallback(onClear);
  useEffect(() => {
    const timer = setInterval(() => setLeft((seconds) => Math.max(0, seconds - 1)), SECOND);
    const appState = AppState.addEventListener('change', (state) => state !== 'active' && clear());
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [clear]);
  useEffect(() => {
    if (left === 0 && !held) clear();
  }, [left, held, clear]);
  return left;
}

function DirectionButtons({
  event,
  onPress,
}: {
  event: AccessEvent;
  onPress(direction: Direction): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      {directions.map((direction) => (
        <Touch
          key={direction}
          aria-label={t(`gate.directions.${direction}`)}
          onPress={() => onPress(direction)}
          className="min-h-22 flex-1 items-center justify-center rounded-tile bg-white p-2"
        >
          <Icon
            name={direction === 'entry' ? 'log-in-outline' : 'log-out-outline'}
            size={28}
            color={colors.navy}
          />
          <Text variant="title" color="text-navy">
            {t(`gate.directions.${direction}`)}
          </Text>
          {event.result === 'denied' && (
            <Text variant="small" color="text-muted-strong" className="text-center">
              {t(`gate.whenDenied.${direction}`)}
            </Text>
          )}
        </Touch>
      ))}
    </View>
  );
}

export function Verdict({
  stage,
  scanner,
}: {
  stage: Extract<Stage, { name: 'verdict' | 'failed' }>;
  scanner: Scanner;
}): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const confirm = useWrite(([event, direction]: [AccessEvent, Direction]) =>
    scanner.confirm(event, direction),
  );
  // With no verdict given, the same code may be read again.
  const close = stage.name === 'failed' ? scanner.rescan : scanner.dismiss;
  const left = useSelfClearing(close, confirm.busy);
  const look = verdictLook(stage);
  const photo = usePhoto(stage.name === 'verdict' ? stage.event.person?.photoUrl : null);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={look.word}
      onRequestClose={() => confirm.busy || close()}
    >
      <TextGrowth value={1.2}>
        <View className={`flex-1 ${look.ground}`} style={{ paddingTop: top, paddingBottom: bottom }}>
          <ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
            <VerdictFace look={look} event={stage.name === 'verdict' ? stage.event : undefined} />
          </ScrollView>
          <View className="gap-2.5 p-gutter column">
            {/* Beside the buttons, where no small screen can scroll it out of view. */}
            {stage.name === 'verdict' && stage.event.manual && (
              <View className="rounded-control bg-white px-3 py-2">
                <Text variant="strong" className="text-center">
                  {t(photo === null ? 'gate.noPhoto' : 'gate.comparePhoto')}
                </Text>
              </View>
            )}
            <ProgressBar onDark label={t('gate.clearsIn')} value={left} of={SECONDS_SHOWN} />
            {confirm.failure && <Callout tone="caution" title={t('gate.notConfirmed')} />}
            {stage.name === 'verdict' && (
              <DirectionButtons
                event={stage.event}
                onPress={(direction) => confirm.run([stage.event, direction])}
              />
            )}
            <Button
              kind="glass"
              icon="scan-outline"
              label={t('gate.rescan')}
              busy={confirm.busy}
              onPress={scanner.rescan}
              className="min-h-14"
            />
          </View>
        </View>
      </TextGrowth>
    </Modal>
  );
}
