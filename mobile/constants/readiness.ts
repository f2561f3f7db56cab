import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { Readiness } from '@/hooks/api/use-declarations';

export const readinessLooks: Record<Readiness, { tone: Tone; icon: IconName }> = {
  ready: { tone: 'good', icon: 'checkmark-circle' },
  checking: { tone: 'info', icon: 'time' },
  unsent: { tone: 'caution', icon: 'cloud-offline' },
  undeclared: { tone: 'caution', icon: 'alert-circle' },
  referred: { tone: 'bad', icon: 'medkit' },
  suspended: { tone: 'bad', icon: 'ban' },
  disabled: { tone: 'bad', icon: 'ban' },
  lapsed: { tone: 'bad', icon: 'ban' },
};
