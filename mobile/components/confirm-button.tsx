import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/hooks/api/use-write';
import type { Reply } from '@/services/http';
import { BottomSheet } from './ui/bottom-sheet';
import { Button } from './ui/button';
import { FailureCallout } from './ui/callout';
import type { IconName } from './ui/icon';
import { Text } from './ui/text';

interface Props {
  icon: IconName;
  /** `label` is on the button, and the rest in the sheet that it opens. */
  words: Record<'label' | 'question' | 'text' | 'confirm', string>;
  onConfirm(): Promise<Reply<unknown> | null>;
  onDone?(): void;
}

/** Asks before something that cannot be taken back. A refusal shows in the sheet, which stays open. */
export function ConfirmButton({ icon, words, onConfirm, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  // Null means that another write on the screen is under way, and this one was not sent.
  const { run, busy, failure } = useWrite(
    async () => (await onConfirm()) ?? { error: { status: 0, code: 'server_error' } },
  );

  async function confirm(): Promise<void> {
    const reply = await run(null);
    if (!reply || reply.error) return;
    setOpen(false);
    onDone?.();
  }
  return (
    <>
      <Button kind="secondary" icon={icon} label={words.label} onPress={() => setOpen(true)} />
      {open && (
        <BottomSheet title={words.question} onClose={() => setOpen(false)}>
          <Text>{words.text}</Text>
          <FailureCallout failure={failure} />
          <Button kind="danger" label={words.confirm} busy={busy} onPress={confirm} />
          <Button kind="secondary" label={t('common.goBack')} onPress={() => setOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
}
