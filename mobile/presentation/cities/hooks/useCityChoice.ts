import type { City } from '@yuzhny-stol/contract';
import { getLocales } from 'expo-localization';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { preselectCity } from '@/core/cities/city-choice';
import { useEditMe } from '@/presentation/auth/hooks/useEditMe';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { showError } from '@/presentation/shared/lib/errors';
import { usePreferences } from '@/presentation/shared/store/usePreferences';
import { goBack } from '@/presentation/theme/layout/screen-header';

interface CityChoice {
  city: City | undefined;
  pick: (city: City) => void;
  save: () => void;
  saving: boolean;
}

export function useCityChoice(cities: readonly City[] = []): CityChoice {
  const { cityId } = useMe();
  const lastCityId = usePreferences((preferences) => preferences.lastCityId);
  const [pickedId, setPickedId] = useState<string | null>(null);
  const editMe = useEditMe();
  const city = preselectCity(cities, [pickedId, cityId, lastCityId], getLocales()[0].regionCode);

  // The guard of the tabs may learn of the city after this screen, and drops a move until then.
  const canLeave = useNavigationState(({ routeNames }) => routeNames.includes('(tabs)'));
  const saved = editMe.isSuccess && editMe.data.cityId === cityId;
  useEffect(() => {
    if (!saved || !canLeave) return;
    usePreferences.setState({ lastCityId: cityId });
    goBack();
  }, [saved, canLeave, cityId]);

  return {
    city,
    pick: ({ id }) => setPickedId(id),
    save: () => editMe.mutate({ cityId: city?.id }, { onError: showError }),
    saving: editMe.isPending || saved,
  };
}
