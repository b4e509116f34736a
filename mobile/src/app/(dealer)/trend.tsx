export { TrendScreen as default } from '../../screens/TrendScreen';
