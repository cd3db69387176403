import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { usePictureUpload } from '../hooks/usePictureUpload';

interface PictureFieldProps {
  label: string;
  value: string | null | undefined;
  /** For a logo, which is shown whole. */
  fit?: 'contain';
  onChange: (path: string | null) => void;
}

export function PictureField({ label, value, fit, onChange }: PictureFieldProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const { choose, uploading, error } = usePictureUpload((path) => onChange(path));
  const action = t(value ? 'picture.replace' : 'picture.choose');
  return (
    <View style={tw`flex-row gap-4`}>
      <ServerPicture
        path={value}
        size={96}
        fit={fit}
        icon="image-outline"
        label={value ? label : undefined}
      />
      <View style={tw`flex-1 gap-1.5`}>
        <AppText variant="detail" weight="medium">
          {label}
        </AppText>
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            label={action}
            aria-label={`${action}: ${label}`}
            variant="secondary"
            size="small"
            loading={uploading}
            onPress={choose}
          />
          {value && !uploading ? (
            <RoundButton
              icon="trash-outline"
              label={`${t('common:remove')}: ${label}`}
              onPress={() => onChange(null)}
            />
          ) : null}
        </View>
        <FieldNote hint={t('picture.hint')} error={error ? errorMessage(error) : undefined} />
      </View>
    </View>
  );
}
