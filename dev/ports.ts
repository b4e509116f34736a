export const API_PORT = 3000;
export const APP_PORT = 8081;
