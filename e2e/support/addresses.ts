const apiPort = Number(process.env.E2E_PORT ?? 4100);

export const PORTS = { PORT: String(apiPort), PREVIEW_PORT: String(apiPort + 1) };
export const API_URL = `http://localhost:${PORTS.PORT}`;
export const PREVIEW_URL = `http://localhost:${PORTS.PREVIEW_PORT}`;
