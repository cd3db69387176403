import { limits, type VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { serveCourse, type Course } from '@/core/compare/dinner';
import { SideBySide, SideBySideRow } from '@/presentation/shared/components/side-by-side';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { SearchField } from '@/presentation/theme/components/search-field';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useDishFacts } from '../hooks/useDishFacts';
import { addCourse } from '../lib/dinner-actions';
import { setDishSearch, useDishSearch } from '../store/useDishSearch';
import { DishTile } from './dish-tile';

const MATCHES_SHOWN = 4;

/** The field for a dish's name, and under it each venue's matches to pick from. */
export function CourseSearch({ venues }: { venues: readonly VenuePage[] }): ReactElement {
  const { t } = useTranslation('compare');
  const { spoken } = useDishFacts();
  const text = useDishSearch();
  const [picks, setPicks] = useState<Course['picks']>({});
  const servings = serveCourse(venues, { text, picks });
  const found = servings.some(({ dish }) => dish);

  function type(next: string): void {
    setPicks({});
    setDishSearch(next);
  }

  function add(): void {
    addCourse(
      text,
      servings.flatMap(({ dish }) => dish ?? []),
    );
    type('');
    Keyboard.dismiss();
  }

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-2`}>
        <SearchField
          label={t('dinner.search')}
          value={text}
          onChangeText={type}
          maxLength={limits.name}
          style={tw`flex-1`}
        />
        {found && <Button label={t('dinner.add')} size="small" onPress={add} />}
      </View>
      {found && (
        <SideBySide label={t('dinner.matches')} columns={venues.map(({ name }) => name)}>
          <SideBySideRow
            label={t('dinner.pickOne')}
            cells={servings.map(({ matches, dish: picked }, column) => {
              if (!picked) return { text: t('dinner.lacking'), tone: 'muted' };
              const venue = venues[column]?.name;
              return {
                text: spoken(picked),
                hasControls: true,
                content: (
                  <View role="radiogroup" aria-label={venue} style={tw`-mx-1.5 gap-1`}>
                    {matches.slice(0, MATCHES_SHOWN).map((dish) => (
                      <DishTile
                        key={dish.id}
                        dish={dish}
                        role="radio"
                        aria-label={`${spoken(dish)}, ${venue}`}
                        aria-checked={dish.id === picked.id}
                        icon={dish.id === picked.id ? 'checkmark-circle' : 'ellipse-outline'}
                        onPress={() => setPicks({ ...picks, [dish.venueId]: dish.id })}
                        style={tw.style(
                          'border px-1.5 py-2',
                          dish.id === picked.id ? 'border-primary' : 'border-line',
                        )}
                      />
                    ))}
                    {matches.length > MATCHES_SHOWN && (
                      <AppText variant="small" style={tw`px-1.5`}>
                        {t('moreMatches', { count: matches.length - MATCHES_SHOWN })}
                      </AppText>
                    )}
                  </View>
                ),
              };
            })}
          />
        </SideBySide>
      )}
      {!found && text.trim() !== '' && <Notice message={t('dinner.nowhere')} />}
    </View>
  );
}
