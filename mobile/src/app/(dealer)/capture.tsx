export { CaptureScreen as default } from '../../screens/q-list/CaptureScreen';
