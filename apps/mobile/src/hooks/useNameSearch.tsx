import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, SearchField } from '../components/kit';

/** Fewer rows than this are taken in at a glance. */
const SEARCH_FROM_COUNT = 7;

const plain = (text: string): string => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

interface NameSearch<Item> {
  found: readonly Item[];
  /** The search box, for a list long enough to need one. */
  field: ReactElement | false;
  /** What to show in place of the list when the search has emptied it. */
  noMatch: ReactElement | false;
}

/** Narrows a list to the items whose name holds the typed text, whatever its case and accents. */
export function useNameSearch<Key extends string, Item extends Record<Key, string | null>>(
  items: readonly Item[] | undefined,
  nameKey: Key,
  label: string,
): NameSearch<Item> {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const sought = plain(typed.trim());
  const found = useMemo(
    () => items?.filter((item) => !sought || plain(item[nameKey] ?? '').includes(sought)) ?? [],
    [items, nameKey, sought],
  );
  return {
    found,
    field: (!!typed || found.length >= SEARCH_FROM_COUNT) && (
      <SearchField label={label} value={typed} onChangeText={setTyped} />
    ),
    noMatch: !!sought && found.length === 0 && (
      <AppText ink="muted" role="status" centred>
        {t('common.noMatch')}
      </AppText>
    ),
  };
}
