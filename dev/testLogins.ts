export const TEST_PASSWORD = 'camber-dev';

export const testLogins = [
  { displayName: 'Alex Morgan', email: 'alex@camber.example', description: 'club owner' },
  { displayName: 'Priya Shah', email: 'priya@camber.example', description: 'organizer, with Pro' },
  { displayName: 'Sara Lund', email: 'sara@camber.example', description: 'newcomer' },
];
