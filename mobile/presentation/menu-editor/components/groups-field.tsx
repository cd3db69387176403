import { groupsById, groupsOf, limits, type OptionGroup } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedRows } from '@/presentation/shared/components/paged-rows';
import { Notice } from '@/presentation/theme/components/notice';
import { Tick } from '@/presentation/theme/components/tick';
import { TicksField } from './ticks-field';

interface GroupsFieldProps {
  groups: OptionGroup[];
  value: string[];
  onChange: (groupIds: string[]) => void;
}

/** Groups may share a name, as the crusts of two sizes do, so each is shown with how it starts. */
function wordGroup({ name, options }: OptionGroup): string {
  const first = options
    .slice(0, 2)
    .map((option) => `${option.name}${option.price ? ` +${option.price}` : ''}`);
  return `${name}: ${first.join(', ')}${options.length > first.length ? '…' : ''}`;
}

/** A dish's groups. The customer is asked them in the order in which they were ticked. */
export function GroupsField({ groups, value, onChange }: GroupsFieldProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const chosen = groupsOf({ optionGroupIds: value }, groupsById(groups));
  const isFull = chosen.length >= limits.groupsPerDish;
  return (
    <TicksField
      label={t('options.title')}
      shown={chosen.map(({ name }) => name).join(', ') || t('dish.noGroups')}
    >
      {isFull && <Notice message={t('limit.optionGroupIds', { limit: limits.groupsPerDish })} />}
      <PagedRows items={groups}>
        {(group) => (
          <Tick
            key={group.id}
            label={wordGroup(group)}
            checked={value.includes(group.id)}
            disabled={isFull && !value.includes(group.id)}
            onChange={(checked) =>
              onChange(checked ? [...value, group.id] : value.filter((id) => id !== group.id))
            }
          />
        )}
      </PagedRows>
    </TicksField>
  );
}
