export const liveDriveErrorMessages: Record<string, string> = {
  live_drive_ended: 'The live drive has ended.',
  live_drive_full: 'This drive is full: it holds 500 cars.',
  live_drive_removed: 'You’re no longer part of this drive.',
  live_drive_not_joined: 'You’ve left this drive.',
  live_drive_device_replaced: 'You joined this drive on another phone.',
};
