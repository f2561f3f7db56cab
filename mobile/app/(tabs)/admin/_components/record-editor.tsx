import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Form } from '@/components/form/form';
import { Loaded } from '@/components/ui/read-state';
import { Screen } from '@/components/ui/screen';
import { NEW } from '@/constants/routes';
import { useFreshRead } from '@/hooks/api/use-read';
import { useLiveWrite } from '@/hooks/api/use-write';
import { useGo, useRouteId } from '@/hooks/use-go';

interface Props<Item> {
  /** Of the list. */
  url: string;
  titles: Record<'add' | 'edit', string>;
  schema: z.ZodType<object>;
  blank: FieldValues;
  /** `item` is undefined for a new record. */
  fields(item: Item | undefined): ReactNode;
  /** Goes below the form of a record that exists. */
  footer?(item: Item): ReactNode;
  /** By default, the screen closes. */
  onSaved?(item: Item): void;
}

function RecordForm<Item extends { id: string }>({
  url,
  schema,
  blank,
  fields,
  onSaved,
  item,
}: Props<Item> & { item?: Item }): ReactElement {
  const { t } = useTranslation();
  const go = useGo();
  const { run } = useLiveWrite<Item>();
  return (
    <Form
      schema={schema}
      initial={item ?? blank}
      submit={{ label: t('form.save') }}
      onSubmit={(values, changed) =>
        run(item ? { method: 'PATCH', url: `${url}/${item.id}`, data: changed } : { url, data: values })
      }
      onDone={onSaved ?? go.back}
    >
      {fields(item)}
    </Form>
  );
}

function Editing<Item extends { id: string }>({ id, ...props }: Props<Item> & { id: string }): ReactElement {
  const read = useFreshRead<Item>(`${props.url}/${id}`);
  return (
    <Screen title={props.titles.edit} read={read}>
      <Loaded read={read}>
        {(item) => (
          <>
            <RecordForm {...props} item={item} />
            {props.footer?.(item)}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** The create and edit screen of every admin record. Its address holds the record's id, or `NEW`. */
export function RecordEditor<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const id = useRouteId();
  if (id !== NEW) return <Editing key={id} id={id} {...props} />;
  return (
    <Screen title={props.titles.add}>
      <RecordForm {...props} />
    </Screen>
  );
}
