import type { ReactNode } from 'react';
import { GaragePreview } from '@/components/garage/GaragePreview';
import type { Profile } from '@/domain/apiTypes';
import { AchievementSection } from './AchievementSection';
import { LevelCard } from './LevelCard';

export function ProfileSections({ profile }: { profile: Profile }): ReactNode {
  return (
    <>
      <LevelCard profile={profile} />
      <GaragePreview ownerId={profile.user.id} />
      <AchievementSection achievements={profile.achievements} />
    </>
  );
}
