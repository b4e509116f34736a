export { QListScreen as default } from '../../../screens/q-list/QListScreen';
