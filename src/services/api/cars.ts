import type { Car, CarInput, CarList } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function listCars(api: ApiClient, ownerId: string): Promise<Car[]> {
  return (await api.get<CarList>(`/users/${ownerId}/cars`)).data.items;
}

export async function getCar(api: ApiClient, carId: string): Promise<Car> {
  return (await api.get<Car>(`/cars/${carId}`)).data;
}

export async function createCar(api: ApiClient, input: CarInput): Promise<Car> {
  return (await api.post<Car>('/cars', input)).data;
}

export async function updateCar(api: ApiClient, carId: string, input: CarInput): Promise<Car> {
  return (await api.put<Car>(`/cars/${carId}`, input)).data;
}

export async function deleteCar(api: ApiClient, carId: string): Promise<void> {
  await api.delete(`/cars/${carId}`);
}
