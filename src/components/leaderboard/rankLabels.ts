import { formatNumber } from '@/utils/units';

const ordinalSuffixes: Record<number, string | undefined> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** "1st", "12th", "1,023rd". Hermes has no Intl.PluralRules. */
export function formatOrdinal(rank: number): string {
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return formatNumber(rank) + (isTeen ? 'th' : (ordinalSuffixes[rank % 10] ?? 'th'));
}

export function formatXp(xp: number): string {
  return `${formatNumber(xp)} XP`;
}
