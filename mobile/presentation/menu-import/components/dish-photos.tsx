import type { MenuSection } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRows } from '@/presentation/shared/components/paged-rows';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { AppText } from '@/presentation/theme/components/app-text';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Meter } from '@/presentation/theme/components/meter';
import { Notice } from '@/presentation/theme/components/notice';
import { useDishPhotos } from '../hooks/useDishPhotos';
import { ToolCard } from './tool-card';

export function DishPhotos({ menu }: { menu: MenuSection[] }): ReactElement {
  const { t } = useTranslation('menuImport');
  const { progress, isSending, error, pick, resume } = useDishPhotos(menu);
  const attached =
    progress && t('photos.attached', { attached: progress.attached, picked: progress.picked });

  return (
    <ToolCard title={t('photos.title')} hint={t('photos.hint')}>
      <WriteButton
        label={t('photos.pick')}
        icon="images-outline"
        variant="secondary"
        size="medium"
        loading={isSending}
        onPress={pick}
      />
      {progress && attached ? (
        <>
          <Meter
            label={attached}
            value={progress.picked - progress.waiting.length}
            max={progress.picked}
          />
          <AppText weight="medium" aria-live="polite">
            {attached}
          </AppText>
          {error && (
            <Notice
              tone="danger"
              message={errorMessage(error)}
              action={{ label: t('photos.resume'), onPress: resume }}
            />
          )}
          <PagedRows items={progress.left.map((photo, key) => ({ ...photo, key }))}>
            {({ key, name, miss, error: fault }) => (
              <ListRow
                key={key}
                icon="alert-circle-outline"
                label={name}
                hint={miss ? t(`photos.miss.${miss}`) : errorMessage(fault)}
              />
            )}
          </PagedRows>
        </>
      ) : null}
    </ToolCard>
  );
}
