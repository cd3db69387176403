import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { ColumnForm } from '@/presentation/menu-import/components/column-form';
import { FileRefusal } from '@/presentation/menu-import/components/file-refusal';
import { FileTools } from '@/presentation/menu-import/components/file-tools';
import { ImportPreview } from '@/presentation/menu-import/components/import-preview';
import { useMenuImport } from '@/presentation/menu-import/hooks/useMenuImport';
import { WriteButton } from '@/presentation/staff/components/write-button';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';

export function MenuFileScreen(): ReactElement {
  const { t } = useTranslation('menuImport');
  const { venueId, venue } = useOperatedVenue();
  const importing = useMenuImport(venueId, () => {
    showToast(t('applied'), { tone: 'success' });
    router.dismissTo(routes.operatorMenu);
  });
  const { fileName, preview, refusal, isReading } = importing;

  if (fileName && preview) {
    return <ImportPreview fileName={fileName} preview={preview} importing={importing} />;
  }
  if (fileName && refusal?.columns) {
    return (
      <ColumnForm
        fileName={fileName}
        columns={refusal.columns}
        onBack={importing.drop}
        onDone={(columns) => importing.readAgain({ columns })}
      />
    );
  }
  return (
    <Screen
      title={t('title')}
      subtitle={fileName ?? venue?.name}
      back
      footer={
        <WriteButton
          label={t(fileName ? 'pickAnother' : 'pick')}
          icon="document-outline"
          loading={isReading}
          onPress={importing.pick}
        />
      }
    >
      <FileRefusal importing={importing} />
      {isReading && <Skeleton height={52} count={5} />}
      {!fileName && <FileTools venueId={venueId} />}
    </Screen>
  );
}
