import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { PrivacySettings } from '@/components/settings/PrivacySettings';
import { Avatar, ListRow, RowGroup, ScrollScreen, SectionHeader, Typography } from '@/components/ui';
import { useOfflineRegions } from '@/hooks/offlineRegions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const user = useCurrentUser();
  const { quotaText } = useOfflineRegions();
  return (
    <ScrollScreen title="Settings">
      <RowGroup>
        <ListRow
          leading={<Avatar user={user} />}
          title="Edit profile"
          subtitle={user.email}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          title="Subscription"
          subtitle={user.isPro ? 'Camber Pro' : 'Free plan'}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon="cloud-download-outline"
          title="Offline maps"
          subtitle={quotaText}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
      </RowGroup>
      <SectionHeader title="Display" />
      <DisplaySettings />
      <SectionHeader title="Privacy and notices" />
      <PrivacySettings />
      <SectionHeader title="Account" />
      <AccountSettings />
      <Typography variant="caption" color="neutral" isCentered>
        Camber {Constants.expoConfig?.version}
      </Typography>
    </ScrollScreen>
  );
}
