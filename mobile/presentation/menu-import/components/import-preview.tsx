import {
  importOutcomes,
  type MenuColumn,
  type MenuImport,
  type PreviewedDish,
  type RowProblem,
} from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { Chip } from '@/presentation/theme/components/chip';
import { Divider } from '@/presentation/theme/components/divider';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Notice } from '@/presentation/theme/components/notice';
import { RoundButton } from '@/presentation/theme/components/round-button';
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

const HEADINGS_SHOWN = 4;

/** The first few filled columns that are left out, so that a heading which was not known is noticed. */
function unreadHeadings(columns: MenuColumn[]): string {
  const headings = columns
    .filter(({ field, heading, samples }) => field === 'ignored' && heading && samples.length > 0)
    .map(({ heading }) => heading);
  return (
    headings.slice(0, HEADINGS_SHOWN).join(', ') + (headings.length > HEADINGS_SHOWN ? '…' : '')
  );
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
  const unread = unreadHeadings(preview.columns);

  const header = (
    <>
      {preview.added + preview.changed === 0 && preview.unchanged > 0 && (
        <Notice tone="success" message={t('upToDate')} />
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
      {onSale > 0 && (
        <Toggle
          label={t('markAbsent')}
          hint={t('markAbsentHint', { count: onSale })}
          checked={markAbsent}
          onChange={setMarkAbsent}
        />
      )}
      {preview.columns.length > 0 && (
        <ListRow
          label={t('columns.title')}
          hint={unread && t('unread', { headings: unread })}
          onPress={() => setEditsColumns(true)}
        />
      )}
      <Divider />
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
    <Screen
      title={t('title')}
      subtitle={fileName}
      back
      action={
        <RoundButton icon="folder-open-outline" label={t('pickAnother')} onPress={importing.pick} />
      }
      scroll={false}
      footer={footer}
    >
      <List
        data={rows}
        separator="line"
        ListHeaderComponent={header}
        ListHeaderComponentStyle={tw`gap-1`}
        getItemType={(row) => ('reason' in row ? 'problem' : 'dish')}
        renderItem={({ item }) =>
          'reason' in item ? <ProblemRow problem={item} /> : <PreviewedDishRow dish={item} />
        }
      />
    </Screen>
  );
}
