import type { Notice } from '@workplace/domain/notice';
import { t } from 'i18next';
import { useEffect } from 'react';
import type { RowProps } from '@/components/ui/list-row';
import { noticeLooks } from '@/constants/notice-kinds';
import type { Send } from '@/services/http';
import { useAccount } from './auth/use-account';
import { useGo } from './use-go';

export function noticeRow({ kind, about, reminder }: Notice): RowProps {
  const { icon, tone } = noticeLooks[kind];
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
    go.to(noticeLooks[kind].opens, subjectId);
  };
}

/** Seeing a record counts as reading the notices about it. */
export function useMarkNoticesRead(subjectId: string | undefined): void {
  const { send } = useAccount();
  useEffect(() => {
    if (subjectId) markRead(send, subjectId);
  }, [send, subjectId]);
}
