export const DEV_PORT = Number(process.env.PORT || 3000);
export const CONTROL_PORT = DEV_PORT + 1;
