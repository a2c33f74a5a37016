import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Car, CarInput } from '@/domain/apiTypes';
import { createCar, deleteCar, getCar, listCars, updateCar } from '@/services/api/cars';
import { useServices } from './useServices';

const GARAGE_KEY = ['cars', 'garage'] as const;

export function useCars(ownerId: string): UseQueryResult<Car[]> {
  const { api } = useServices();
  return useQuery({ queryKey: [...GARAGE_KEY, ownerId], queryFn: () => listCars(api, ownerId) });
}

export function useCar(carId: string): UseQueryResult<Car> {
  const { api, queryClient } = useServices();

  function findInGarages(): Car | undefined {
    const garages = queryClient.getQueriesData<Car[]>({ queryKey: GARAGE_KEY });
    return garages.flatMap(([, cars = []]) => cars).find((car) => car.id === carId);
  }

  return useQuery({
    queryKey: ['cars', 'detail', carId],
    queryFn: () => getCar(api, carId),
    initialData: findInGarages,
    initialDataUpdatedAt: 0,
  });
}

/** Creates a car if carId is undefined. */
export function useSaveCar(carId: string | undefined): UseMutationResult<Car, Error, CarInput> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => (carId ? updateCar(api, carId, input) : createCar(api, input)),
    onSuccess: (car) => queryClient.setQueryData(['cars', 'detail', car.id], car),
    meta: { hasInlineError: true, invalidates: ['cars', 'profiles', 'events', 'driveSessions'] },
  });
}

export function useDeleteCar(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (carId) => deleteCar(api, carId),
    meta: { invalidates: ['cars', 'profiles', 'events', 'driveSessions'] },
  });
}
