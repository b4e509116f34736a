import { renderBackOffice } from '@laneworth/backoffice/src/render-back-office';
import { AdminTestLogin } from './AdminTestLogin';

renderBackOffice(<AdminTestLogin />);
