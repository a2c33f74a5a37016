import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { ProfileSections } from '@/components/profile/ProfileSections';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { HeroScreen, Notice, OptionsSheet, QueryScreen, type IconAction } from '@/components/ui';
import type { Profile } from '@/domain/apiTypes';
import { useBlockUser, useUnblockUser } from '@/hooks/moderation';
import { useProfile } from '@/hooks/profiles';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';

export function UserProfileScreen({ route }: ScreenProps<'UserProfile'>): ReactNode {
  const profileQuery = useProfile(route.params.userId);
  return (
    <QueryScreen title="Profile" query={profileQuery}>
      {(profile) => <UserProfile profile={profile} onRefresh={profileQuery.refetch} />}
    </QueryScreen>
  );
}

function UserProfile({ profile, onRefresh }: { profile: Profile; onRefresh: () => Promise<unknown> }): ReactNode {
  const { user, isBlocked, isRallyPro } = profile;
  const navigation = useNavigation();
  const isOwn = user.id === useCurrentUser().id;
  const blockUser = useBlockUser();
  const unblockUser = useUnblockUser();
  const [openSheet, setOpenSheet] = useState<'share' | 'options' | null>(null);
  const shareAction: IconAction = {
    icon: 'share-outline',
    label: 'Share profile',
    onPress: () => setOpenSheet('share'),
  };
  const optionsAction: IconAction = {
    icon: 'ellipsis-horizontal',
    label: 'More options',
    onPress: () => setOpenSheet('options'),
  };

  function reportUser(): void {
    navigation.navigate('Report', { targetType: 'user', targetId: user.id, targetName: user.displayName });
  }

  return (
    <HeroScreen
      title={user.displayName}
      hero={<ProfileHero user={user} isRallyPro={isRallyPro} />}
      actions={isOwn ? [shareAction] : [shareAction, optionsAction]}
      onRefresh={onRefresh}
    >
      {isBlocked && (
        <Notice
          tone="warning"
          icon="ban-outline"
          title="Blocked"
          message="You don’t see each other’s comments, routes or live positions."
          action={{ label: 'Unblock', onPress: () => unblockUser(user) }}
        />
      )}
      <ProfileSections profile={profile} />
      <ShareLinkSheet
        isOpen={openSheet === 'share'}
        onClose={() => setOpenSheet(null)}
        title={user.displayName}
        path={`/u/${user.id}`}
      />
      <OptionsSheet
        isOpen={openSheet === 'options'}
        onClose={() => setOpenSheet(null)}
        title={user.displayName}
        options={[
          { title: 'Report', icon: 'flag-outline', tone: 'warning', onPress: reportUser },
          !isBlocked && { title: 'Block', icon: 'ban-outline', isDestructive: true, onPress: () => blockUser(user) },
        ]}
      />
    </HeroScreen>
  );
}
