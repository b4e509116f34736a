export { ValuesScreen as default } from '../../screens/ValuesScreen';
