import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';

const links = [
  { label: 'category.title', href: routes.operatorCategories },
  { label: 'options.link', href: routes.operatorOptions },
  { label: 'file.link', href: routes.operatorMenuFile },
] as const;

export function MenuLinks(): ReactElement {
  const { t } = useTranslation('menuEditor');
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {links.map(({ label, href }) => (
        <Button
          key={href}
          label={t(label)}
          variant="secondary"
          size="small"
          onPress={() => router.push(href)}
          style={tw`grow`}
        />
      ))}
    </View>
  );
}
