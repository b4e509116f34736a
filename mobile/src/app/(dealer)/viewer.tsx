export { ViewerScreen as default } from '../../screens/q-list/ViewerScreen';
