import { useDispatch } from 'react-redux';
import { useSettings } from '@/hooks/auth/use-account';
import { useAppSelector } from '@/store';
import { remembered } from '@/store/slices/device';

/** The checkpoint that this phone remembers, for as long as the site still has it. */
export function useCheckpoint(): [string, (name: string) => void] {
  const dispatch = useDispatch();
  const { checkpoints } = useSettings();
  const chosen = useAppSelector(({ device }) => device.checkpoint);
  const checkpoint = checkpoints.find((name) => name === chosen) ?? checkpoints[0] ?? '';
  return [checkpoint, (name) => dispatch(remembered({ checkpoint: name }))];
}
