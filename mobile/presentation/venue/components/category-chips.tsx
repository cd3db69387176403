import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { POINTS_SECTION, type MenuStop } from '@/core/venue/menu-rows';
import { Chip } from '@/presentation/theme/components/chip';
import { ChipRow } from '@/presentation/theme/components/chip-row';

interface CategoryChipsProps {
  stops: readonly MenuStop[];
  currentId: string | undefined;
  onJump: (id: string) => void;
}

/** The dishes for points end the menu, but their chip comes first, where it is seen. */
export function CategoryChips({ stops, currentId, onJump }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation('venue');
  const points = stops.find(({ id }) => id === POINTS_SECTION);
  const options = stops
    .filter((stop) => stop !== points)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <ChipRow label={t('categories')} options={options} value={currentId} onChange={onJump}>
      {points && (
        <Chip
          label={points.name}
          icon="sparkles-outline"
          selected={currentId === points.id}
          onPress={() => onJump(points.id)}
        />
      )}
    </ChipRow>
  );
}
