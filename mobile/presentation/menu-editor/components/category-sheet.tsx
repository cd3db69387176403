import { nameField, type MenuSection } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  addCategory,
  removeCategory,
  renameCategory,
} from '@/core/menu-editor/services/menu-editor.service';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { RemoveButton } from '@/presentation/staff/components/remove-button';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';

interface CategorySheetProps extends SheetControls {
  venueId: string;
  /** Without it, the sheet adds a category. */
  section?: MenuSection;
}

export function CategorySheet({ venueId, section, ...sheet }: CategorySheetProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const count = section?.dishes.length ?? 0;
  return (
    <PromptSheet
      {...sheet}
      title={t(section ? 'category.one' : 'category.new')}
      field={{ label: t('category.name') }}
      rule={nameField}
      initial={section?.name}
      submitLabel={t(section ? 'common:save' : 'common:add')}
      write={(name) => (section ? renameCategory(section.id, name) : addCategory(venueId, name))}
    >
      {section && (
        <RemoveButton
          label={t('category.remove')}
          title={t('category.removeTitle', { name: section.name })}
          message={count > 0 ? t('category.removeDishes', { count }) : t('category.removeEmpty')}
          write={() => removeCategory(section.id)}
          onDone={sheet.onClose}
        />
      )}
    </PromptSheet>
  );
}
