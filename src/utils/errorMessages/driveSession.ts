export const driveSessionErrorMessages: Record<string, string> = {
  invalid_samples: 'This drive’s positions or times can’t be read.',
  too_many_samples: 'This drive is longer than the 24 hours that Camber can store.',
  unknown_session_car: 'That car is no longer in your garage.',
};
