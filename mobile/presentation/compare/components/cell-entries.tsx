import { View } from 'react-native';
import type { SideBySideCell } from '@/presentation/shared/components/side-by-side';
import { AppText } from '@/presentation/theme/components/app-text';
import { tw } from '@/presentation/theme/lib/tailwind';

interface Entry {
  title?: string;
  notes?: string[];
}

/** A cell that lists things, each a title over grey notes, in type small enough for a third of a phone. */
export function entriesCell(entries: readonly Entry[]): SideBySideCell {
  return {
    text: entries
      .map(({ title, notes }) => [title ?? [], notes ?? []].flat().join(', '))
      .join('; '),
    content: (
      <View style={tw`gap-2.5`}>
        {entries.map(({ title, notes }, index) => (
          <View key={index}>
            {title ? (
              <AppText variant="small" tone="default" weight="medium">
                {title}
              </AppText>
            ) : null}
            {notes && <AppText variant="small">{notes.join('\n')}</AppText>}
          </View>
        ))}
      </View>
    ),
  };
}
