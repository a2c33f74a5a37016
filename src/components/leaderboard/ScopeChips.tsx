import type { ReactNode } from 'react';
import { FilterChip, HorizontalScroller } from '@/components/ui';
import { useGroup, useMyGroups } from '@/hooks/groups';

interface ScopeSelection {
  /** Undefined selects the global leaderboard. */
  selectedGroupId: string | undefined;
  onSelect: (groupId: string | undefined) => void;
}

/** Everyone, then the group that the screen was opened for, then the user's other groups. */
export function ScopeChips({ initialGroupId, ...selection }: ScopeSelection & { initialGroupId?: string }): ReactNode {
  const otherGroups = useMyGroups().data?.filter((group) => group.id !== initialGroupId);
  return (
    <HorizontalScroller>
      <ScopeChip label="Everyone" {...selection} />
      {initialGroupId !== undefined && <InitialGroupChip groupId={initialGroupId} {...selection} />}
      {otherGroups?.map((group) => (
        <ScopeChip key={group.id} label={group.name} groupId={group.id} {...selection} />
      ))}
    </HorizontalScroller>
  );
}

/** Loads the group itself, because it can be a public group that the user has not joined. */
function InitialGroupChip(props: ScopeSelection & { groupId: string }): ReactNode {
  const { data: group } = useGroup(props.groupId);
  return group && <ScopeChip label={group.name} {...props} />;
}

function ScopeChip({
  label,
  groupId,
  selectedGroupId,
  onSelect,
}: ScopeSelection & { label: string; groupId?: string }): ReactNode {
  return <FilterChip label={label} isSelected={groupId === selectedGroupId} onPress={() => onSelect(groupId)} />;
}
