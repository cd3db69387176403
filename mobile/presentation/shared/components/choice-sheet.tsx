import { matchesSearch } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { PagedRows } from './paged-rows';
import { ServerPicture } from './server-picture';
import { VenueLogo } from './venue-logo';

export interface SheetChoice<Id extends string = string> {
  id: Id;
  name: string;
  hint?: string;
  /** A `photoUrl`. Null draws the blank picture, which keeps the rows aligned. */
  picture?: string | null;
  /** The same for a `logoUrl`. */
  logo?: string | null;
}

interface ChoicesProps<Id extends string> {
  title: string;
  choices: readonly SheetChoice<Id>[];
  selectedId: Id | undefined;
  onPick: (id: Id) => void;
}

const SEARCH_FROM = 9;

function Choices<Id extends string>({
  title,
  choices,
  selectedId,
  onPick,
}: ChoicesProps<Id>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const found = choices.filter(({ name, hint = '' }) => matchesSearch(`${name} ${hint}`, search));
  return (
    <>
      {choices.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChangeText={setSearch} />
      )}
      <PagedRows key={search} items={found} role="radiogroup" aria-label={title}>
        {({ id, name, hint, picture, logo }) => (
          <OptionRow
            key={id}
            label={name}
            hint={hint}
            leading={
              logo !== undefined ? (
                <VenueLogo path={logo} size={44} />
              ) : (
                picture !== undefined && <ServerPicture path={picture} size={44} />
              )
            }
            selected={id === selectedId}
            onPress={() => onPick(id)}
          />
        )}
      </PagedRows>
    </>
  );
}

interface ChoiceSheetProps<Id extends string> extends ChoicesProps<Id> {
  open: boolean;
  onClose: () => void;
}

/** Picks one of several and closes. A long list gets a search field. */
export function ChoiceSheet<Id extends string>({
  open,
  onClose,
  onPick,
  ...list
}: ChoiceSheetProps<Id>): ReactElement {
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
