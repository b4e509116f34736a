export { LookupScreen as default } from '../../screens/LookupScreen';
