import type { VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SideBySide } from '@/presentation/shared/components/side-by-side';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useDinner } from '../hooks/useDinner';
import { editCourse } from '../lib/dinner-actions';
import { setDishSearch, useDishSearch } from '../store/useDishSearch';
import { Bills } from './bills';
import { CourseRow } from './course-row';
import { CourseSearch } from './course-search';
import { DinnerIdeas } from './dinner-ideas';
import { DishChoice } from './dish-choice';
import { GiftRow } from './gift-row';

interface Choosing {
  courseId: number;
  venue: VenuePage;
  text: string;
  dishId: string | undefined;
}

/** "The same dinner": the dishes that the customer names, and what they come to at each venue. */
export function DinnerTable({ venues }: { venues: readonly VenuePage[] }): ReactElement {
  const { t } = useTranslation('compare');
  const { courses, pricing } = useDinner(venues);
  const searching = useDishSearch((text) => text !== '');
  // It outlives `open`, so that the sheet keeps its content while it slides away.
  const [choosing, setChoosing] = useState<Choosing>();
  const [open, setOpen] = useState(false);
  const columns = venues.map(({ name }) => name);

  return (
    <View style={tw`gap-3 pt-3`}>
      <CourseSearch venues={venues} />
      {courses.length === 0 && !searching && <DinnerIdeas venues={venues} onPick={setDishSearch} />}
      {courses.length > 0 && (
        <>
          <SideBySide label={t('modes.dinner')} columns={columns}>
            {courses.map((course) => (
              <CourseRow
                key={course.id}
                course={course}
                venues={venues}
                onChoose={(venue) => {
                  const { dish, matches = [] } = course.servings[venues.indexOf(venue)] ?? {};
                  const start = matches.length > 0 ? course.text : '';
                  setChoosing({ courseId: course.id, venue, text: start, dishId: dish?.id });
                  setOpen(true);
                }}
              />
            ))}
          </SideBySide>
          <Bills columns={columns} pricing={pricing}>
            <GiftRow bills={pricing.bills ?? []} />
          </Bills>
        </>
      )}
      {choosing && (
        <Sheet open={open} onClose={() => setOpen(false)} title={choosing.venue.name}>
          <DishChoice
            venue={choosing.venue}
            initialText={choosing.text}
            pickedId={choosing.dishId}
            onPick={(dishId) => {
              editCourse(choosing.courseId, { picks: { [choosing.venue.id]: dishId } });
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </View>
  );
}
