import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';

/** The start of a list, and the button that shows the rest for as long as there is more. */
export function useFirstFew<Item>(
  items: readonly Item[],
  few: number,
): [readonly Item[], ReactElement | null] {
  const { t } = useTranslation();
  const [all, setAll] = useState(false);
  // A button that hides one item takes as much room as the item.
  if (all || items.length <= few + 1) return [items, null];
  const button = (
    <Button
      small
      kind="text"
      label={t('tips.showAll', { count: items.length })}
      onPress={() => setAll(true)}
    />
  );
  return [items.slice(0, few), button];
}
