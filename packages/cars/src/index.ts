export { allCars, gameOfCar, labelOf, type Listing } from './lists'
export { matchCar, type ShownCar } from './printed/matcher'
export { searchCars } from './typed/search'
