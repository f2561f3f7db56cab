import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RoundButton } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Screen } from '@/components/ui/screen';
import { ChoiceSheet } from '@/components/ui/select-field';
import { useSettings } from '@/hooks/auth/use-account';
import { useAppSelector } from '@/store';
import { ManualEntry } from './_components/manual-entry';
import { RecentScans } from './_components/recent-scans';
import { useCheckpoint } from './_components/use-checkpoint';
import { useScanner } from './_components/use-scanner';
import { Verdict } from './_components/verdict';
import { Viewfinder } from './_components/viewfinder';

/** Mounted only while in view: leaving the tab frees the camera and forgets any verdict. */
function Station({ checkpoint }: { checkpoint: string }): ReactElement {
  const { t } = useTranslation();
  const scanner = useScanner(checkpoint);
  const { stage, recorded } = scanner;
  const online = useAppSelector(({ connection }) => connection.online);
  return (
    <>
      {!online && stage.name !== 'verdict' && stage.name !== 'failed' && (
        <Callout tone="caution" icon="cloud-offline" title={t('gate.cannotVerify')} />
      )}
      {recorded && (
        <Callout
          tone="info"
          title={t(`gate.recorded.${recorded.result}_${recorded.direction}`)}
          text={recorded.person?.fullName}
        />
      )}
      <Viewfinder checking={stage.name === 'checking'} onCode={scanner.onCode} />
      <Button kind="secondary" icon="keypad-outline" label={t('gate.manual')} onPress={scanner.startTyping} />
      <RecentScans />
      {stage.name === 'typing' && <ManualEntry onSubmit={scanner.checkNumber} onClose={scanner.dismiss} />}
      {(stage.name === 'verdict' || stage.name === 'failed') && <Verdict stage={stage} scanner={scanner} />}
    </>
  );
}

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const { checkpoints } = useSettings();
  const [checkpoint, setCheckpoint] = useCheckpoint();
  const [choosing, setChoosing] = useState(false);
  const focused = useIsFocused();
  return (
    <Screen
      title={t('gate.title')}
      subtitle={checkpoint}
      actions={
        <RoundButton
          icon="location-outline"
          label={t('gate.changeCheckpoint')}
          onPress={() => setChoosing(true)}
        />
      }
    >
      {focused && <Station checkpoint={checkpoint} />}
      {choosing && (
        <ChoiceSheet
          label={t('gate.checkpoint')}
          options={checkpoints.map((name) => ({ value: name, label: name }))}
          value={checkpoint}
          onChange={setCheckpoint}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}
