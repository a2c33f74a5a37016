import type { RouteTable } from '../types';

export type ProfileParamList = {
  UserProfile: { userId: string };
  CarDetail: { carId: string };
  CarEditor: { carId?: string } | undefined;
};

export const profileRoutes: RouteTable<ProfileParamList> = {};
