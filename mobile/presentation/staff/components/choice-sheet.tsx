import { matchesSearch } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Sheet } from '@/presentation/theme/components/sheet';

export interface SheetChoice {
  id: string;
  name: string;
  hint?: string;
}

interface ChoicesProps {
  title: string;
  choices: readonly SheetChoice[];
  selectedId: string | undefined;
  onPick: (id: string) => void;
}

const SEARCH_FROM = 9;

function Choices({ title, choices, selectedId, onPick }: ChoicesProps): ReactElement {
  const { t } = useTranslation(['common', 'menuEditor']);
  const [search, setSearch] = useState('');
  const found = choices.filter(({ name, hint = '' }) => matchesSearch(`${name} ${hint}`, search));
  return (
    <>
      {choices.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      )}
      <View role="radiogroup" aria-label={title}>
        {found.map(({ id, name, hint }) => (
          <OptionRow
            key={id}
            label={name}
            hint={hint}
            selected={id === selectedId}
            onPress={() => onPick(id)}
          />
        ))}
      </View>
      {found.length === 0 && (
        <AppText tone="muted" centred>
          {t('menuEditor:nothingFound')}
        </AppText>
      )}
    </>
  );
}

interface ChoiceSheetProps extends ChoicesProps {
  open: boolean;
  onClose: () => void;
}

/** Picks one of several and closes. A long list gets a search field. */
export function ChoiceSheet({ open, onClose, onPick, ...list }: ChoiceSheetProps): ReactElement {
  return (
    <Sheet open={open} onClose={onClose} title={list.title}>
      <Choices
        {...list}
        onPick={(id) => {
          onPick(id);
          onClose();
        }}
      />
    </Sheet>
  );
}
