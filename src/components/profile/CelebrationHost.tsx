import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useProfile } from '@/hooks/profiles';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { playSuccessHaptic } from '@/services/feedback';
import { CelebrationCard } from './CelebrationCard';
import { listCelebrations, type Celebration } from './celebrations';

const DISPLAY_TIME_MS = 3500;

/** Celebrates unlocks and new levels, one at a time. It waits for a tab, so it never covers a driving screen. */
export function CelebrationHost(): ReactNode {
  const { data: profile } = useProfile(useCurrentUser().id);
  const isFocused = useIsFocused();
  const [previousProfile, setPreviousProfile] = useState(profile);
  const [queue, setQueue] = useState<Celebration[]>([]);
  if (profile !== previousProfile) {
    setPreviousProfile(profile);
    if (previousProfile && profile) setQueue([...queue, ...listCelebrations(previousProfile, profile)]);
  }

  const celebration = isFocused ? queue.at(0) : undefined;
  useEffect(() => {
    if (!celebration) return;
    playSuccessHaptic();
    const timer = setTimeout(() => setQueue((celebrations) => celebrations.slice(1)), DISPLAY_TIME_MS);
    return () => clearTimeout(timer);
  }, [celebration]);

  return celebration && <CelebrationCard key={celebration.title} {...celebration} />;
}
