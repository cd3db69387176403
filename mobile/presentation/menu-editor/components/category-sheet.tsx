import { dishCards, nameField, type MenuSection } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '@/core/api/api-error';
import { categoryWrites, removeCategory } from '@/core/menu-editor/services/menu-editor.service';
import { createRecordSaver } from '@/core/staff/record-saver';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { PromptSheet } from '@/presentation/staff/components/prompt-sheet';
import { RemoveButton } from '@/presentation/staff/components/remove-button';
import { useGiftWarning } from '../hooks/useGiftWarning';

interface CategorySheetProps extends SheetControls {
  venueId: string;
  /** Without it, the sheet adds a category. */
  section?: MenuSection;
}

export function CategorySheet({ venueId, section, ...sheet }: CategorySheetProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const [save] = useState(createRecordSaver);
  const dishes = section?.dishes ?? [];
  const withGiftWarning = useGiftWarning(venueId, dishes);
  const count = dishCards(dishes).length;
  const wordError = (error: unknown): string => {
    if (hasErrorCode(error, 'already_exists')) return t('category.exists');
    const [problem] = error instanceof ApiError ? error.problems : [];
    return problem?.rule === 'too_many'
      ? t('limit.categories', { limit: problem.limit })
      : errorMessage(error);
  };
  return (
    <PromptSheet
      {...sheet}
      title={t(section ? 'category.one' : 'category.new')}
      field={{ label: t('category.name') }}
      rule={nameField}
      initial={section?.name}
      submitLabel={t(section ? 'common:save' : 'common:add')}
      write={(name) => save(categoryWrites(venueId, section?.id), name)}
      wordError={wordError}
    >
      {section && (
        <RemoveButton
          label={t('category.remove')}
          title={t('category.removeTitle', { name: section.name })}
          message={withGiftWarning(
            count > 0 ? t('category.removeDishes', { count }) : t('category.removeEmpty'),
          )}
          write={() => removeCategory(section.id)}
          onDone={sheet.onClose}
        />
      )}
    </PromptSheet>
  );
}
