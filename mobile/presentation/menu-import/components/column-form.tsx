import { menuColumnFields, type MenuColumn, type MenuColumnField } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '@/presentation/shared/components/choice-sheet';
import { useSheetFor } from '@/presentation/shared/hooks/useSheetFor';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { Tag } from '@/presentation/theme/components/tag';
import { Screen } from '@/presentation/theme/layout/screen';

interface ColumnFormProps {
  fileName: string;
  columns: MenuColumn[];
  onBack: () => void;
  onDone: (choices: string[]) => void;
}

/** Asks which column is which, with the server's best guess filled in and its doubts on top. */
export function ColumnForm({ fileName, columns, onBack, onDone }: ColumnFormProps): ReactElement {
  const { t } = useTranslation('menuImport');
  const [changes, setChanges] = useState<Record<string, MenuColumnField>>({});
  const sheet = useSheetFor<MenuColumn>();
  const shown = [...columns]
    .sort((a, b) => Number(b.unclear) - Number(a.unclear))
    .map((column) => ({ ...column, field: changes[column.key] ?? column.field }));
  const titleOf = ({ key, heading }: MenuColumn): string =>
    heading || t('columns.unnamed', { letter: key.replace(/\d/g, '') });

  return (
    <Screen
      title={t('columns.title')}
      subtitle={fileName}
      back={onBack}
      scroll={false}
      footer={
        <WriteButton
          label={t('columns.done')}
          onPress={() => onDone(shown.map(({ key, field }) => `${key}:${field}`))}
        />
      }
    >
      <List
        data={shown}
        keyExtractor={({ key }) => key}
        ListHeaderComponent={
          <Notice message={t(shown[0]?.unclear ? 'refusal.columns' : 'columns.hint')} />
        }
        renderItem={({ item: column }) => (
          <Card onPress={() => sheet.show(column)}>
            <AppText weight="medium">
              {[column.sheet, titleOf(column)].filter(Boolean).join(' · ')}
            </AppText>
            {column.samples.length > 0 && (
              <AppText variant="detail" tone="muted" numberOfLines={2}>
                {column.samples.join(' · ')}
              </AppText>
            )}
            <Tag
              label={t(`column.${column.field}`)}
              icon={
                column.unclear && !changes[column.key] ? 'help-circle-outline' : 'create-outline'
              }
              tone={
                column.unclear && !changes[column.key]
                  ? 'warning'
                  : column.field === 'ignored'
                    ? 'muted'
                    : 'accent'
              }
            />
          </Card>
        )}
      />
      <ChoiceSheet
        key={sheet.opening}
        {...sheet.controls}
        title={sheet.subject ? titleOf(sheet.subject) : ''}
        choices={menuColumnFields.map((id) => ({ id, name: t(`column.${id}`) }))}
        selectedId={sheet.subject?.field}
        onPick={(field) => setChanges({ ...changes, [sheet.subject?.key ?? '']: field })}
      />
    </Screen>
  );
}
