import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { SideBySideTray } from '@/presentation/shared/components/side-by-side-tray';
import { useTicksFollowCatalogue } from '../hooks/useTicksFollowCatalogue';
import { clearTicks } from '../lib/tick-actions';
import { useComparison } from '../store/useComparison';

export function CompareTray(): ReactElement {
  const { t } = useTranslation('compare');
  const ticked = useComparison((comparison) => comparison.ticked);
  useTicksFollowCatalogue();
  return (
    <SideBySideTray
      ticked={ticked}
      oneMore={t('tray.oneMore')}
      onOpen={() => router.navigate(routes.compare)}
      onClear={clearTicks}
    />
  );
}
