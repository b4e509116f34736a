export { HistoryReportScreen as default } from '../../screens/vin/HistoryReportScreen';
