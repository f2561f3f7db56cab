import type { Person } from '@workplace/domain/person';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Loaded, Placeholder } from '@/components/ui/read-state';
import { PickerOpener } from '@/components/ui/select-field';
import { usePeopleSearch } from '../../_components/people-search';

function Search({ onPick }: { onPick(person: Person | undefined): void }): ReactElement {
  const { t } = useTranslation();
  const { field, read } = usePeopleSearch();
  return (
    <>
      {field}
      <ListRow bare icon="people-outline" title={t('people.everyone')} onPress={() => onPick(undefined)} />
      <Loaded read={read}>
        {(items) =>
          items.length === 0 ? (
            <Placeholder icon="search-outline" title={t('people.noMatch')} />
          ) : (
            items.map((person) => (
              <ListRow
                key={person.id}
                bare
                icon="person-outline"
                title={person.fullName}
                lines={[person.employeeNo]}
                onPress={() => onPick(person)}
              />
            ))
          )
        }
      </Loaded>
    </>
  );
}

export function PersonFilter({
  value,
  onChange,
}: {
  value: Person | undefined;
  onChange(person: Person | undefined): void;
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  function pick(person: Person | undefined): void {
    onChange(person);
    setOpen(false);
  }
  return (
    <>
      <PickerOpener
        label={t('accessLog.person')}
        shown={value?.fullName ?? t('people.everyone')}
        icon="search-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <BottomSheet title={t('accessLog.person')} onClose={() => setOpen(false)}>
          <Search onPick={pick} />
        </BottomSheet>
      )}
    </>
  );
}
