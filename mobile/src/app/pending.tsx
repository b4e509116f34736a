export { PendingScreen as default } from '../screens/account/PendingScreen';
