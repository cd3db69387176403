import type { Ink } from '@/constants/theme';
import type { SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { AppText } from '@/presentation/theme/components/app-text';

/** A table cell with a line of small print under its figure. */
export function notedCell(figure: string, note: string, tone?: Ink): SideBySideCell {
  return {
    text: `${figure}, ${note}`,
    content: (
      <>
        <AppText variant="detail" weight="medium" tone={tone}>
          {figure}
        </AppText>
        <AppText variant="small">{note}</AppText>
      </>
    ),
  };
}
