import type { User } from '@workplace/domain/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/text-field';
import { usePages, type PagedRead } from '@/hooks/api/use-read';
import { useSettled } from '@/hooks/use-settled';

/** A search field, and the people that match it. */
export function usePeopleSearch(): { field: ReactElement; read: PagedRead<User> } {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return {
    read: usePages<User>('/admin/people', { search: useSettled(search) }),
    field: (
      <TextField
        label={t('people.search')}
        hint={t('people.searchHint')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
      />
    ),
  };
}
