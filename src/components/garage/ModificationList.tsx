import { Fragment, type ReactNode } from 'react';
import { ListRow, RowGroup, Typography } from '@/components/ui';
import type { Modification } from '@/domain/apiTypes';
import { modificationCategories } from './modificationCategories';

export function ModificationList({ modifications }: { modifications: Modification[] }): ReactNode {
  return modificationCategories.map(({ category, label, icon, tone }) => {
    const members = modifications.filter((modification) => modification.category === category);
    if (members.length === 0) return null;
    return (
      <Fragment key={category}>
        <Typography variant="label" color="neutral">
          {label}
        </Typography>
        <RowGroup>
          {members.map(({ id, name, note }) => (
            <ListRow key={id} icon={icon} tone={tone} title={name} subtitle={note} />
          ))}
        </RowGroup>
      </Fragment>
    );
  });
}
