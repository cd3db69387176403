import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackedColumns } from '@/presentation/shared/hooks/useStackedColumns';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';

const modes = ['terms', 'amount', 'dinner'] as const;
export type CompareMode = (typeof modes)[number];

interface ModeTabsProps {
  mode: CompareMode;
  onChange: (mode: CompareMode) => void;
}

/** The three ways to compare. */
export function ModeTabs({ mode, onChange }: ModeTabsProps): ReactElement {
  const { t } = useTranslation('compare');
  const names = useStackedColumns(modes.length) ? 'shortModes' : 'modes';
  return (
    <SegmentedTabs
      label={t('modes.label')}
      options={modes.map((value) => ({ value, label: t(`${names}.${value}`) }))}
      value={mode}
      onChange={onChange}
    />
  );
}
