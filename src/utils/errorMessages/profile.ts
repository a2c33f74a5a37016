export const profileErrorMessages: Record<string, string> = {
  garage_full: 'Your garage is full at 50 cars. Delete one to add another.',
};
