import type { Dish } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Tag } from '@/presentation/theme/components/tag';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useDishesInCart } from '../hooks/useCartQuantity';
import { useTextRoom } from '../hooks/useTextRoom';

/** The sheet's title may cut a longer name short. */
const SHORT_NAME = 40;
/** A longer description is folded, or it would push the choices out of sight. */
const SHORT_DESCRIPTION = 200;

function Description({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('venue');
  const [folded, setFolded] = useState(text.length > SHORT_DESCRIPTION);
  return (
    <View>
      <AppText variant="detail" tone="muted" numberOfLines={folded ? 3 : undefined}>
        {text}
      </AppText>
      {folded && (
        <Button
          label={t('dish.readMore')}
          variant="text"
          size="small"
          onPress={() => setFolded(false)}
          style={tw`-mb-3 -ml-4 self-start`}
        />
      )}
    </View>
  );
}

/** Shows how many are in the cart already, unless the sheet is `editing` one of those. */
export function DishFacts({ dish, editing }: { dish: Dish; editing: boolean }): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();
  const room = useTextRoom();
  const paid = useDishesInCart([dish], false);
  const forPoints = useDishesInCart([dish], true);
  const measures = [dish.portion, dish.weightG && format.weight(dish.weightG)].filter(Boolean);
  return (
    <>
      {dish.photoUrl && (
        <ServerPicture
          path={dish.photoUrl}
          large
          style={tw.style(
            'aspect-3/2 w-full self-center',
            room === 'wide' ? 'max-w-100' : 'max-w-52',
          )}
        />
      )}
      <View style={tw`gap-1`}>
        {dish.name.length > SHORT_NAME && <AppText weight="medium">{dish.name}</AppText>}
        <View style={tw`flex-row flex-wrap items-baseline gap-x-3`}>
          <AppText variant="subheading" role="none" weight="semibold">
            {format.roubles(dish.price)}
          </AppText>
          <AppText tone="muted" style={tw`shrink`}>
            {measures.join(' · ')}
          </AppText>
        </View>
        {dish.description ? <Description text={dish.description} /> : null}
        {!editing && paid > 0 && (
          <Tag label={t('dish.inCart', { qty: paid })} tone="success" icon="checkmark" />
        )}
        {!editing && forPoints > 0 && (
          <Tag
            label={t('dish.inCartForPoints', { qty: forPoints })}
            tone="accent"
            icon="checkmark"
          />
        )}
      </View>
    </>
  );
}
