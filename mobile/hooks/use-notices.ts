import type { Notice, NoticeKind } from '@workplace/domain/notice';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { RowProps } from '@/components/ui/list-row';
import type { ScreenName } from '@/constants/routes';
import type { Send } from '@/services/http';
import { useAccount } from './auth/use-account';
import { useGo } from './use-go';

const kinds = {
  fatigue_high: { icon: 'warning', tone: 'bad', opens: 'FollowUp' },
  declaration_referred: { icon: 'medkit', tone: 'bad', opens: 'FollowUp' },
  fatigue_seen: { icon: 'eye', tone: 'info', opens: 'FatigueResult' },
} as const satisfies Record<NoticeKind, Pick<RowProps, 'icon' | 'tone'> & { opens: ScreenName }>;

/** A newer server may send a kind that this release has not heard of. */
export function isKnownNotice({ kind }: { kind?: string }): boolean {
  return kind !== undefined && kind in kinds;
}

export function noticeRow({ kind, about, reminder }: Notice): RowProps {
  const { icon, tone } = kinds[kind];
  return { icon, tone, title: t(`notices.kinds.${kind}`), lines: [about, reminder && t('notices.reminder')] };
}

function markRead(send: Send, subjectId: string): void {
  void send({ method: 'POST', url: '/notices/read', data: { subjectId } });
}

export function useOpenNotice(): (notice: Pick<Notice, 'kind' | 'subjectId'>) => void {
  const go = useGo();
  const { send } = useAccount();
  return ({ kind, subjectId }) => {
    markRead(send, subjectId);
    go.to(kinds[kind].opens, subjectId);
  };
}

/** Seeing a record counts as reading the notices about it. */
export function useMarkNoticesRead(subjectId: string | undefined): void {
  const { send } = useAccount();
  useEffect(() => {
    if (subjectId) markRead(send, subjectId);
  }, [send, subjectId]);
}
