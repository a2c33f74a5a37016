import type { StopKind } from '@/domain/apiTypes';
import type { DriverKey } from './community';

export interface SampleEvent {
  title: string;
  description: string;
  creator: DriverKey;
  groupName?: string;
  /** Days after the coming Saturday. */
  dayOffset: number;
  meetingTime: string;
  /** Follows the name of the nearest town. */
  meetingPoint: string;
  /** An index into the creator's routes, newest first. Without a route the event is in the town at townIndex. */
  routeIndex?: number;
  townIndex?: number;
  carLimit?: number;
  attendees: DriverKey[];
  runGroupCount?: number;
  stops?: [kind: StopKind, name: string, routeFraction: number, durationMin: number][];
  comments?: [author: DriverKey, body: string][];
  announcement?: string;
}

export const sampleEvents: SampleEvent[] = [
  {
    title: 'Season Opener',
    description: 'A gentle first outing to wake the cars up.',
    creator: 'alex',
    groupName: 'Pyrenees Roadsters',
    dayOffset: -28,
    meetingTime: '09:30',
    meetingPoint: 'sports centre',
    routeIndex: 0,
    attendees: ['priya', 'tom', 'mia', 'jonas', 'elena', 'marc', 'chloe'],
    comments: [['elena', 'Best first drive we’ve had. Same again next month?']],
  },
  {
    title: 'Cars and Coffee',
    description: 'No route and no hurry. Engine lids up.',
    creator: 'tom',
    groupName: 'Air-Cooled Andorra',
    dayOffset: -13,
    meetingTime: '10:00',
    meetingPoint: 'market square',
    townIndex: 1,
    attendees: ['marc', 'priya', 'oliver', 'sofia', 'ken'],
  },
  {
    title: 'Two Passes Breakfast Run',
    description:
      'Early start, empty roads and breakfast halfway round. The pace is relaxed and we wait at every junction.',
    creator: 'alex',
    groupName: 'Pyrenees Roadsters',
    dayOffset: 0,
    meetingTime: '08:30',
    meetingPoint: 'sports centre',
    routeIndex: 0,
    carLimit: 14,
    attendees: ['priya', 'tom', 'mia', 'kai', 'sofia', 'jonas', 'elena', 'marc', 'nadia'],
    runGroupCount: 2,
    stops: [
      ['photo', 'Viewpoint', 0.25, 15],
      ['food', 'Breakfast', 0.55, 50],
    ],
    comments: [
      ['tom', 'Is there room for ten cars at breakfast?'],
      ['priya', 'Yes, they’re keeping the upper car park for us.'],
      ['mia', 'I have a free passenger seat if anyone’s car is still in pieces.'],
    ],
    announcement: 'Arrive with a full tank. Briefing at 8:45, radios on channel 4.',
  },
  {
    title: 'Sunset Run',
    description: 'Six cars at most, because that’s all the lay-by holds.',
    creator: 'priya',
    groupName: 'Pyrenees Roadsters',
    dayOffset: 13,
    meetingTime: '17:00',
    meetingPoint: 'petrol station',
    routeIndex: 1,
    carLimit: 6,
    attendees: ['mia', 'kai', 'sofia', 'oliver', 'chloe', 'jonas', 'alex'],
    stops: [['photo', 'Lay-by at the top', 0.5, 30]],
    comments: [['jonas', 'First on the waitlist. Nobody feel guilty about dropping out.']],
  },
  {
    title: 'New Moon Drive',
    description: 'Quiet through the villages, please. Bring a flask.',
    creator: 'kai',
    groupName: 'Night Owls',
    dayOffset: 6,
    meetingTime: '22:00',
    meetingPoint: 'bus station',
    routeIndex: 0,
    attendees: ['nadia', 'jonas', 'mia'],
    stops: [['regroup', 'Stargazing', 0.6, 40]],
  },
  {
    title: 'Classics over the Col',
    description: 'Older cars set the pace, with a stop to let them cool down.',
    creator: 'tom',
    groupName: 'Air-Cooled Andorra',
    dayOffset: 8,
    meetingTime: '09:30',
    meetingPoint: 'market square',
    routeIndex: 0,
    carLimit: 20,
    attendees: ['marc', 'priya', 'elena', 'oliver', 'sofia', 'ken'],
    stops: [
      ['fuel', 'Last fuel before the climb', 0.15, 10],
      ['regroup', 'Cool-down', 0.6, 20],
    ],
  },
  {
    title: 'Wednesday Evening Loop',
    description: 'Straight after work, with pizza at the end. New faces welcome.',
    creator: 'mia',
    groupName: 'Hot Hatch Society',
    dayOffset: 4,
    meetingTime: '18:30',
    meetingPoint: 'supermarket car park',
    routeIndex: 0,
    attendees: ['kai', 'nadia', 'ken', 'chloe'],
  },
  {
    title: 'Open Bonnet Morning',
    description: 'Any car, any age. Come and say hello.',
    creator: 'elena',
    dayOffset: 15,
    meetingTime: '10:00',
    meetingPoint: 'town hall',
    townIndex: 2,
    attendees: ['sofia', 'marc'],
  },
];
