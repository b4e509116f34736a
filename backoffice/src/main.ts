import { renderBackOffice } from './render-back-office';

renderBackOffice();
