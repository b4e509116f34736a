export { SuspendedScreen as default } from '../screens/account/SuspendedScreen';
