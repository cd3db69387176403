import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exportMenu } from '@/core/menu-import/services/menu-file.service';
import { showError } from '@/presentation/shared/lib/errors';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { DishPhotos } from './dish-photos';
import { ToolCard } from './tool-card';

/** What the screen offers before a file is picked. The photos and the export need a menu. */
export function FileTools({ venueId }: { venueId: string }): ReactElement {
  const { t } = useTranslation('menuImport');
  const menu = useVenuePage(venueId).data?.categories ?? [];
  const exporting = useMutation({ mutationFn: exportMenu, onError: showError });

  return (
    <>
      <ToolCard variant="filled" title={t('intro.title')} hint={t('intro.hint')} />
      {menu.some(({ dishes }) => dishes.length > 0) && (
        <>
          <DishPhotos menu={menu} />
          <ToolCard title={t('export.title')} hint={t('export.hint')}>
            <WriteButton
              label={t('export.save')}
              icon="download-outline"
              variant="secondary"
              size="medium"
              loading={exporting.isPending}
              onPress={() => exporting.mutate(venueId)}
            />
          </ToolCard>
        </>
      )}
    </>
  );
}
