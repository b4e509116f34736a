export { VehicleSalesScreen as default } from '../../screens/market/VehicleSalesScreen';
