import {
  importOutcomes,
  type MenuImport,
  type PreviewedDish,
  type RowProblem,
} from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { Button } from '@/presentation/theme/components/button';
import { Chip } from '@/presentation/theme/components/chip';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { Toggle } from '@/presentation/theme/components/toggle';
import { Screen } from '@/presentation/theme/layout/screen';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { MenuImporting } from '../hooks/useMenuImport';
import { ColumnForm } from './column-form';
import { wordImportError } from './file-refusal';
import { PreviewedDishRow, ProblemRow } from './preview-rows';

const groups = ['problems', ...importOutcomes] as const;
type Group = (typeof groups)[number];

interface ImportPreviewProps {
  fileName: string;
  preview: MenuImport;
  importing: MenuImporting;
}

export function ImportPreview({ fileName, preview, importing }: ImportPreviewProps): ReactElement {
  const { t } = useTranslation('menuImport');
  const countOf = (group: Group): number =>
    group === 'problems' ? preview.problems.length : preview[group];
  const filled = groups.filter((group) => countOf(group) > 0);
  const [shown, setShown] = useState(
    filled.find((group) => group === 'changed' || group === 'added') ?? filled[0],
  );
  const [markAbsent, setMarkAbsent] = useState(false);
  const [editsColumns, setEditsColumns] = useState(false);

  if (editsColumns) {
    return (
      <ColumnForm
        fileName={fileName}
        columns={preview.columns}
        onBack={() => setEditsColumns(false)}
        onDone={(columns) => importing.readAgain({ columns })}
      />
    );
  }

  const rows: (PreviewedDish | RowProblem)[] =
    shown === 'problems'
      ? preview.problems
      : preview.dishes.filter(({ outcome }) => outcome === shown);
  const onSale = preview.dishes.filter(
    ({ outcome, available }) => outcome === 'absent' && available,
  ).length;
  const hasWork = preview.added + preview.changed > 0 || markAbsent;
  const unread = preview.columns.filter(
    ({ field, heading, samples }) => field === 'ignored' && heading && samples.length > 0,
  );

  const header = (
    <>
      {preview.added + preview.changed === 0 && preview.unchanged > 0 && (
        <Notice tone="success" message={t('upToDate')} />
      )}
      {unread.length > 0 && (
        <Notice
          message={t('unread', {
            headings:
              unread
                .slice(0, 4)
                .map(({ heading }) => heading)
                .join(', ') + (unread.length > 4 ? '…' : ''),
          })}
        />
      )}
      <View style={tw`flex-row flex-wrap gap-2`}>
        {preview.columns.length > 0 && (
          <Button
            label={t('columns.title')}
            icon="grid-outline"
            variant="secondary"
            size="small"
            onPress={() => setEditsColumns(true)}
          />
        )}
        <Button
          label={t('pickAnother')}
          icon="document-outline"
          variant="secondary"
          size="small"
          onPress={importing.pick}
        />
      </View>
      {onSale > 0 && (
        <Toggle
          label={t('markAbsent')}
          hint={t('markAbsentHint', { count: onSale })}
          checked={markAbsent}
          onChange={setMarkAbsent}
        />
      )}
      <View role="group" aria-label={t('groups')} style={tw`flex-row flex-wrap gap-x-2`}>
        {filled.map((group) => (
          <Chip
            key={group}
            label={t(`group.${group}`)}
            icon={group === 'problems' ? 'alert-circle-outline' : undefined}
            count={countOf(group)}
            selected={group === shown}
            onPress={() => setShown(group)}
          />
        ))}
      </View>
    </>
  );
  const footer = (
    <>
      {importing.applyError && (
        <Notice tone="danger" message={wordImportError(t, importing.applyError)} />
      )}
      <WriteButton
        label={t('apply')}
        disabled={!hasWork}
        loading={importing.isApplying}
        onPress={() => importing.apply(markAbsent)}
      />
    </>
  );

  return (
    <Screen title={t('title')} subtitle={fileName} back scroll={false} footer={footer}>
      <List
        data={rows}
        separator="line"
        ListHeaderComponent={header}
        getItemType={(row) => ('reason' in row ? 'problem' : 'dish')}
        renderItem={({ item }) =>
          'reason' in item ? <ProblemRow problem={item} /> : <PreviewedDishRow dish={item} />
        }
      />
    </Screen>
  );
}
