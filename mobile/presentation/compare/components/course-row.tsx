import type { VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bestValues } from '@/core/compare/best-values';
import type { ServedCourse } from '@/core/compare/dinner';
import { SideBySideRow } from '@/presentation/shared/components/side-by-side';
import { AppText } from '@/presentation/theme/components/app-text';
import { Stepper } from '@/presentation/theme/components/stepper';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useDishFacts } from '../hooks/useDishFacts';
import { editCourse } from '../lib/dinner-actions';
import { DishTile } from './dish-tile';

interface CourseRowProps {
  course: ServedCourse;
  venues: readonly VenuePage[];
  onChoose: (venue: VenuePage) => void;
}

/** One dish of the dinner with its quantity, as each venue serves it. */
export function CourseRow({ course, venues, onChoose }: CourseRowProps): ReactElement {
  const { t } = useTranslation('compare');
  const { spoken } = useDishFacts();
  const dishes = course.servings.map(({ dish }) => dish);
  const best = bestValues(
    dishes.map((dish) => dish?.price),
    'lower',
  );
  const title = course.title;

  return (
    <SideBySideRow
      label={title}
      heading={
        <View style={tw`flex-row items-center gap-2 pb-1.5`}>
          <AppText weight="semibold" numberOfLines={2} style={tw`flex-1`}>
            {title}
          </AppText>
          <Stepper
            name={title}
            value={course.qty}
            onChange={(qty) => editCourse(course.id, { qty })}
          />
        </View>
      }
      cells={venues.map((venue, column) => {
        const dish = dishes[column];
        const text = dish ? spoken(dish) : t('dinner.lacking');
        const tap = {
          'aria-label': t('dinner.change', { course: title, venue: venue.name, dish: text }),
          onPress: () => onChoose(venue),
        };
        return {
          text,
          best: best[column],
          hasControls: true,
          content: dish ? (
            <DishTile dish={dish} icon="chevron-down" {...tap} />
          ) : (
            <Tap {...tap} style={tw`min-h-11 grow gap-1 rounded-2xl`}>
              <AppText variant="small" weight="medium" tone="warning">
                {text}
              </AppText>
              <AppText variant="small" tone="default" weight="medium" style={tw`underline`}>
                {t('dinner.substitute')}
              </AppText>
            </Tap>
          ),
        };
      })}
    />
  );
}
