export { SavedVehicleScreen as default } from '../../screens/q-list/SavedVehicleScreen';
