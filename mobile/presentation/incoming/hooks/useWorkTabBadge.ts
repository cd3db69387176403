import { useQuery } from '@tanstack/react-query';
import type { BottomTabNavigationOptions } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { fontFaces, palette, typeScale } from '@/constants/theme';
import { incomingQuery } from '@/core/incoming/incoming-cache';
import { isUnanswered } from '@/core/incoming/triage';
import { useIsOperator } from './useIncoming';

/** Counts the unanswered orders on the Work tab. */
export function useWorkTabBadge(): BottomTabNavigationOptions {
  const { t } = useTranslation(['incoming', 'common']);
  const enabled = useIsOperator();
  const { data: total } = useQuery({
    ...incomingQuery,
    enabled,
    select: ({ items }) => items.filter(isUnanswered).length,
  });
  if (!enabled || !total) return {};
  return {
    tabBarBadge: total,
    tabBarBadgeStyle: {
      backgroundColor: palette.danger,
      fontFamily: fontFaces.medium,
      fontSize: typeScale.small.fontSize,
    },
    tabBarAccessibilityLabel: t('tabWithNew', { tab: t('common:tabs.work'), total }),
  };
}
