export { ScannerScreen as default } from '../../screens/vin/ScannerScreen';
