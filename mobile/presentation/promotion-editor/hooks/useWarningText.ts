import type { PromotionWarning } from '@yuzhny-stol/contract';
import { useTranslation } from 'react-i18next';

export function useWarningText(): (warning: PromotionWarning) => {
  title: string;
  message: string;
} {
  const { t } = useTranslation('promotionEditor');
  return (warning) => {
    const titles = warning.code === 'always_beaten' ? warning.rivalTitles : [];
    const rivals = titles.map((title) => t('warning.quoted', { title })).join(', ');
    return { title: t('warning.title'), message: t(`warning.${warning.code}`, { rivals }) };
  };
}
