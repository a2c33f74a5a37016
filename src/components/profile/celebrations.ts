import type { IconName } from '@/components/ui';
import type { Profile } from '@/domain/apiTypes';
import type { Tone } from '@/theme';
import { achievementStyles } from './achievementStyles';

export interface Celebration {
  overline: string;
  title: string;
  icon: IconName;
  tone: Tone;
}

type Standing = Pick<Profile, 'level' | 'isRallyPro' | 'achievements'>;

/** Returns what current has gained since previous. */
export function listCelebrations(previous: Standing, current: Standing): Celebration[] {
  const previousCodes = previous.achievements.filter(({ unlockedAt }) => unlockedAt).map(({ code }) => code);
  const celebrations = current.achievements
    .filter(({ code, unlockedAt }) => unlockedAt && !previousCodes.includes(code))
    .map(({ code }): Celebration => {
      const { label, icon, tone } = achievementStyles[code];
      return { overline: 'Achievement unlocked', title: label, icon, tone };
    });
  if (current.level > previous.level) {
    const isNewRallyPro = current.isRallyPro && !previous.isRallyPro;
    celebrations.push({
      overline: isNewRallyPro ? 'You’re a Rally Pro' : 'New level',
      title: `Level ${current.level}`,
      icon: 'star',
      tone: 'warning',
    });
  }
  return celebrations;
}
