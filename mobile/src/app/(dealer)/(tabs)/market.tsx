export { MarketScreen as default } from '../../../screens/market/MarketScreen';
