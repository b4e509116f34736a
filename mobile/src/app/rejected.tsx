export { RejectedScreen as default } from '../screens/account/RejectedScreen';
