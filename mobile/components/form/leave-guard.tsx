import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';

/** While `active`, asks before the screen closes on what was typed. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <BottomSheet title={t('form.discard')} onClose={() => setLeaving(undefined)}>
      <Button label={t('form.keepEditing')} onPress={() => setLeaving(undefined)} />
      <Button kind="secondary" label={t('form.leave')} onPress={() => navigation.dispatch(leaving)} />
    </BottomSheet>
  );
}
