import type { User } from '@workplace/domain/person';
import type { Settings } from '@workplace/domain/settings';
import { use, type ContextType } from 'react';
import { AccountContext } from '@/components/providers/account-provider';
import { useAppSelector } from '@/store';

export function useAccount(): NonNullable<ContextType<typeof AccountContext>> {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs someone to be signed in');
  return account;
}

export function useUser(): User {
  return useAppSelector(({ session }) => session.user);
}

export function useSettings(): Settings {
  return useAppSelector(({ session }) => session.settings);
}
