import type { DishSizes, VenuePage } from '@yuzhny-stol/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { findSizes } from '@/core/venue/menu-rows';
import { haptics } from '@/helpers/haptics';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Notice } from '@/presentation/theme/components/notice';
import { Sheet } from '@/presentation/theme/components/sheet';
import { Stepper } from '@/presentation/theme/components/stepper';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCartAccess } from '../hooks/useCartAccess';
import { useDishChoice, type DishStart } from '../hooks/useDishChoice';
import { useTextRoom } from '../hooks/useTextRoom';
import { addToCart, replaceLine } from '../lib/cart-actions';
import { DishFacts } from './dish-facts';
import { DishPayment } from './dish-payment';
import { OptionGroupRows } from './option-group-rows';
import { SizePills } from './size-pills';

interface DishSheetProps extends SheetControls {
  venue: VenuePage;
  start: DishStart;
}

function DishForm({
  venue,
  sizes,
  start,
  ...controls
}: DishSheetProps & { sizes: DishSizes }): ReactElement {
  const { t } = useTranslation(['venue', 'common']);
  const format = useFormat();
  const room = useTextRoom();
  const access = useCartAccess(venue);
  const choice = useDishChoice(venue, sizes, start);
  const { dish, groups, unmet, item } = choice;
  const { edited } = start;

  const scroller = useRef<ScrollView>(null);
  const body = useRef<View>(null);
  const firstUnmet = useRef<View>(null);
  const [insisting, setInsisting] = useState(false);

  function pointAtMissingChoice(): void {
    haptics.refusal();
    setInsisting(true);
    if (!body.current) return;
    firstUnmet.current?.measureLayout(body.current, (_, y) => scroller.current?.scrollTo({ y }));
  }

  async function putInCart(): Promise<void> {
    if (unmet.length > 0) return pointAtMissingChoice();
    if (!(edited ? replaceLine(edited, item) : await addToCart(venue, item))) return;
    haptics.success();
    controls.onClose();
  }

  const soldOut = choice.isSoldOut(dish);
  // The sheet takes a moment to leave, and another tap would add the dish again.
  const disabled = !controls.open || soldOut || access !== 'allowed';
  const charge = item.paidWithPoints
    ? format.points((item.pointsPrice ?? 0) * item.qty)
    : format.roubles(item.price * item.qty);

  return (
    <Sheet
      {...controls}
      title={dish.name}
      scrollRef={scroller}
      footer={
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-center gap-2`}>
          <Stepper
            name={dish.name}
            value={item.qty}
            min={1}
            max={choice.mostQty}
            disabled={disabled}
            onChange={choice.setQty}
          />
          <Button
            label={t(edited ? 'common:done' : item.paidWithPoints ? 'dish.take' : 'common:add')}
            detail={charge}
            size="large"
            disabled={disabled}
            onPress={putInCart}
            style={room === 'wide' ? tw`min-w-48 flex-1 px-4` : tw`w-full px-5`}
          />
        </View>
      }
    >
      <View ref={body} collapsable={false} style={tw`gap-4`}>
        {soldOut && <Notice tone="warning" title={t('soldOut')} message={t('dish.soldOutHint')} />}
        {!soldOut && access !== 'allowed' && (
          <Notice title={t(`notice.${access}.title`)} message={t(`notice.${access}.message`)} />
        )}
        <DishFacts dish={dish} editing={edited !== undefined} />
        {sizes.length > 1 && <SizePills sizes={sizes} choice={choice} />}
        <DishPayment choice={choice} />
        {groups.map((group) => (
          <OptionGroupRows
            key={group.id}
            ref={group === unmet[0] ? firstUnmet : undefined}
            group={group}
            choice={choice}
            insisting={insisting}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A dish with its sizes and options, to add or to change. Give each opening a `key` of its own. */
export function DishSheet(props: DishSheetProps): ReactElement {
  const { t } = useTranslation('venue');
  const { venue, start, open, onClose } = props;
  const sizes = findSizes(venue.categories, start.dishId);
  if (sizes) return <DishForm {...props} sizes={sizes} />;
  return (
    <Sheet open={open} onClose={onClose} title={venue.name}>
      <EmptyState icon="restaurant-outline" title={t('dish.missing')} />
    </Sheet>
  );
}
