import type { CarInput } from '@/domain/apiTypes';
import { createCar } from '@/services/api/cars';
import type { Community, DriverKey } from './community';

const cars: [DriverKey, CarInput][] = [
  [
    'alex',
    {
      make: 'Alpine',
      model: 'A110',
      year: 2021,
      color: 'blue',
      startOdometerKm: 21_400,
      modifications: [
        { name: 'Sports exhaust', category: 'engine', note: 'Valves stay closed in villages' },
        { name: 'Forged 18-inch wheels', category: 'wheels' },
      ],
    },
  ],
  [
    'alex',
    {
      make: 'Peugeot',
      model: '205 GTI',
      year: 1989,
      color: 'white',
      nickname: 'The first one',
      startOdometerKm: 212_000,
    },
  ],
  [
    'priya',
    {
      make: 'Mazda',
      model: 'MX-5',
      year: 2019,
      color: 'red',
      nickname: 'Poppy',
      startOdometerKm: 48_200,
      modifications: [
        { name: 'Coilovers', category: 'suspension', note: '25 mm lower, set soft for bumpy passes' },
        { name: 'Front strut brace', category: 'suspension' },
        { name: 'Summer tyres, 205/45 R17', category: 'wheels' },
        { name: 'Short shifter', category: 'interior' },
      ],
    },
  ],
  [
    'priya',
    { make: 'Porsche', model: '944', year: 1991, color: 'yellow', nickname: 'Project', startOdometerKm: 187_300 },
  ],
  ['tom', { make: 'BMW', model: 'M2', year: 2018, color: 'grey', startOdometerKm: 63_000 }],
  ['mia', { make: 'Lotus', model: 'Elise', year: 2008, color: 'green', startOdometerKm: 71_500 }],
  ['kai', { make: 'Porsche', model: 'Boxster', year: 2013, color: 'silver', startOdometerKm: 88_000 }],
  ['sofia', { make: 'Toyota', model: 'GR86', year: 2023, color: 'white', startOdometerKm: 14_900 }],
  ['jonas', { make: 'Volkswagen', model: 'Golf GTI', year: 2017, color: 'black', startOdometerKm: 102_000 }],
  ['elena', { make: 'Alfa Romeo', model: 'Giulia', year: 2020, color: 'red', startOdometerKm: 54_300 }],
  ['marc', { make: 'Porsche', model: '911 SC', year: 1981, color: 'orange', startOdometerKm: 164_000 }],
  ['nadia', { make: 'Honda', model: 'S2000', year: 2004, color: 'yellow', startOdometerKm: 131_000 }],
  ['oliver', { make: 'Caterham', model: 'Seven', year: 2016, color: 'green', startOdometerKm: 19_800 }],
  ['chloe', { make: 'Renault', model: 'Mégane RS', year: 2019, color: 'orange', startOdometerKm: 47_000 }],
  ['ken', { make: 'Subaru', model: 'BRZ', year: 2022, color: 'blue', startOdometerKm: 23_600 }],
];

export async function seedGarages({ drivers }: Community): Promise<void> {
  for (const [driverKey, input] of cars) await createCar(drivers[driverKey].api, input);
}
