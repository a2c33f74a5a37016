import { useState, type ReactNode } from 'react';
import { DriverShortcuts } from '@/components/profile/DriverShortcuts';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { ProfileSections } from '@/components/profile/ProfileSections';
import { ShareLinkSheet } from '@/components/share/ShareLinkSheet';
import { HeroScreen, QueryView } from '@/components/ui';
import { useProfile } from '@/hooks/profiles';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { TabScreenProps } from '@/navigation/types';

export function OwnProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactNode {
  const user = useCurrentUser();
  const profileQuery = useProfile(user.id);
  const [isSharing, setIsSharing] = useState(false);

  return (
    <HeroScreen
      isTabRoot
      title={user.displayName}
      hero={<ProfileHero user={user} isRallyPro={profileQuery.data?.isRallyPro} />}
      onRefresh={profileQuery.refetch}
      actions={[
        { icon: 'share-outline', label: 'Share profile', onPress: () => setIsSharing(true) },
        { icon: 'settings-outline', label: 'Settings', onPress: () => navigation.navigate('Settings') },
      ]}
    >
      <QueryView query={profileQuery}>{(profile) => <ProfileSections profile={profile} />}</QueryView>
      <DriverShortcuts />
      <ShareLinkSheet
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
        title={user.displayName}
        path={`/u/${user.id}`}
      />
    </HeroScreen>
  );
}
