import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';

const PAGE = 20;

interface PagedRowsProps<Item> extends Pick<ViewProps, 'role' | 'aria-label'> {
  items: readonly Item[];
  /** Gives each row its `key`. */
  children: (item: Item) => ReactElement;
}

/** A sheet is as tall as its content and cannot recycle rows, so it draws them a page at a time. */
export function PagedRows<Item>({ items, children, ...group }: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  if (items.length === 0) {
    return (
      <AppText tone="muted" centred>
        {t('nothingFound')}
      </AppText>
    );
  }
  return (
    <>
      <View {...group}>{items.slice(0, shown).map((item) => children(item))}</View>
      {items.length > shown && (
        <Button
          label={t('showMore')}
          variant="secondary"
          size="small"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
