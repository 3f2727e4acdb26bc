import { useCallback } from 'react'
import * as GarageService from '@/services/GarageService'
import { useStored } from './useStored'

/** A garage car with its current setup. */
export const useCar = (carId: string) => useStored(useCallback(() => GarageService.loadCar(carId), [carId]))
