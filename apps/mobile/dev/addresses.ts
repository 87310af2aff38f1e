export const API_PORT = 3000;
export const PREVIEW_PORT = 5173;
export const WEB_PORT = 5174;
