import type { PromotionWarning } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';

const RIVALS_NAMED = 3;

export function useWarningText(): (warning: PromotionWarning) => {
  title: string;
  message: string;
} {
  const { t } = useTranslation('promotionEditor');
  return (warning) => {
    const titles = warning.code === 'always_beaten' ? warning.rivalTitles : [];
    const named = titles.slice(0, RIVALS_NAMED).map((title) => t('warning.quoted', { title }));
    const rivals = named.join(', ') + (titles.length > RIVALS_NAMED ? t('warning.andOthers') : '');
    return { title: t('warning.title'), message: t(`warning.${warning.code}`, { rivals }) };
  };
}
