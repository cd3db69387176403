import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { foldReview } from '@/core/reviews/fold-review';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';

export function ReviewText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('reviews');
  // The text, not a flag: a list reuses this component for other rows.
  const [unfoldedText, setUnfoldedText] = useState<string>();
  const unfolded = unfoldedText === text;
  const { whole, start } = foldReview(text);
  return (
    <View>
      <AppText>{unfolded ? whole : (start ?? whole)}</AppText>
      {start !== null && (
        <Button
          label={t(unfolded ? 'fold' : 'unfold')}
          aria-expanded={unfolded}
          variant="text"
          size="small"
          onPress={() => setUnfoldedText(unfolded ? undefined : text)}
          style={tw`-mb-2 self-start px-0`}
        />
      )}
    </View>
  );
}
