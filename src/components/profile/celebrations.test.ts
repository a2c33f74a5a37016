import type { Achievement } from '@/domain/apiTypes';
import { listCelebrations } from './celebrations';

const lockedAchievement: Achievement = { code: 'firstDrive', progress: 0, target: 1 };
const unlockedAchievement = { ...lockedAchievement, progress: 1, unlockedAt: '2027-03-10T12:00:00Z' };
const standing = { level: 2, isRallyPro: false, achievements: [unlockedAchievement] };

it('celebrates a new unlock', () => {
  expect(listCelebrations({ ...standing, achievements: [lockedAchievement] }, standing)).toMatchObject([
    { title: 'First drive' },
  ]);
});

it('celebrates a higher level', () => {
  expect(listCelebrations(standing, { ...standing, level: 3 })).toMatchObject([{ title: 'Level 3' }]);
});

it('does not celebrate a level lost by deleting a session', () => {
  expect(listCelebrations(standing, { ...standing, level: 1 })).toEqual([]);
});
