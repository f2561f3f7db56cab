import { holderDenial } from '@workplace/domain/gate';
import type { User } from '@workplace/domain/person';
import type { Status } from '@/utils/status-pill';

export function standingOf(user: User, today: string): Status {
  return holderDenial(user, today) ?? 'active';
}
