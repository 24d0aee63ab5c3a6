export { CityScreen as default } from '@/tips/city-screen';
