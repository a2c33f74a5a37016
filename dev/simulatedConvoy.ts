export const CONVOY_SPEED_KMH = 48;
