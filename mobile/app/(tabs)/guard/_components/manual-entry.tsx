import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { useWrite } from '@/hooks/api/use-write';
import { failureText } from '@/utils/failure-text';
import type { Scanner } from './use-scanner';

export function ManualEntry({
  onSubmit,
  onClose,
}: {
  onSubmit: Scanner['checkNumber'];
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const [number, setNumber] = useState('');
  const { run, busy, failure } = useWrite(onSubmit);
  return (
    <BottomSheet title={t('gate.manual')} onClose={() => busy || onClose()}>
      <TextField
        label={t('person.employeeNo')}
        hint={t('gate.manualHint')}
        error={failure && (failure.status === 0 ? t('gate.cannotVerify') : failureText(failure))}
        value={number}
        onChangeText={setNumber}
        onSubmitEditing={() => run(number)}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
      />
      <Button label={t('gate.check')} busy={busy} onPress={() => run(number)} />
    </BottomSheet>
  );
}
