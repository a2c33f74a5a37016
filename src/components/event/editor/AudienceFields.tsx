import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ListRow, OptionsSheet, RowGroup, SelectField, SwitchRow, type SheetOption } from '@/components/ui';
import type { Event, EventVisibility, Group } from '@/domain/apiTypes';
import { useMyGroups } from '@/hooks/groups';
import type { EventValues } from '@/utils/eventValues';

const audienceDescriptions: Record<EventVisibility, string> = {
  public: 'Anyone on Camber can see this event.',
  link: 'Only people with its link can see this event.',
  members: 'Only members can see this event.',
};

function describeGroupAudience(group: Group): string {
  return audienceDescriptions[group.privacy === 'public' ? 'public' : 'members'];
}

/** The group, which is fixed once event exists, and the listing of an event without one. */
export function AudienceFields({ control, event }: { control: Control<EventValues>; event?: Event }): ReactNode {
  const { data: groups, error } = useMyGroups();
  const { field: groupId, fieldState } = useController({ control, name: 'groupId' });
  const { field: isListed } = useController({ control, name: 'isListed' });
  const [isChoosing, setIsChoosing] = useState(false);
  const group = groups?.find(({ id }) => id === groupId.value);

  const groupOptions = (groups ?? []).map((option): SheetOption => ({
    title: option.name,
    subtitle: describeGroupAudience(option),
    icon: option.privacy === 'public' ? 'earth-outline' : 'lock-closed-outline',
    isSelected: option.id === groupId.value,
    onPress: () => groupId.onChange(option.id),
  }));

  return (
    <>
      {!event && (
        <SelectField
          label="Group"
          icon="people-outline"
          value={groupId.value === null ? undefined : (group?.name ?? 'Your group')}
          placeholder="No group"
          hint={group && describeGroupAudience(group)}
          errorMessage={fieldState.error?.message}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {event?.groupName !== undefined && (
        <RowGroup>
          <ListRow
            icon="people-outline"
            tone="purple"
            title={event.groupName}
            subtitle={audienceDescriptions[event.visibility]}
          />
        </RowGroup>
      )}
      {groupId.value === null && event?.visibility !== 'members' && (
        <RowGroup>
          <SwitchRow
            title="Show on the community map"
            subtitle={audienceDescriptions[isListed.value ? 'public' : 'link']}
            value={isListed.value}
            onChange={isListed.onChange}
          />
        </RowGroup>
      )}
      <OptionsSheet
        title="Which group?"
        subtitle={!groups && error ? 'Your groups couldn’t load. Check your connection.' : undefined}
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        options={[
          ...groupOptions,
          {
            title: 'No group',
            subtitle: 'Invite friends with a link.',
            icon: 'link-outline',
            tone: 'neutral',
            isSelected: groupId.value === null,
            onPress: () => groupId.onChange(null),
          },
        ]}
      />
    </>
  );
}
