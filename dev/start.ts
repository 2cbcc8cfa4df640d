// `npm run dev`: the server's development entry, Metro for phones, and the browser preview.
import concurrently from "concurrently";

const apiPort = process.env.PORT ?? "3000";
const PREVIEW_PORT = 8082;

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);

const env = { EXPO_PUBLIC_API_PORT: apiPort };
const { result } = concurrently(
  [
    { name: "server", command: "npm run dev", cwd: "server", env: { PORT: apiPort } },
    {
      name: "preview",
      command: `expo start --localhost --port ${PREVIEW_PORT}`,
      cwd: "dev/preview",
      env,
    },
    // Expo prints its QR code only when it writes straight to the terminal.
    { name: "phone", command: "expo start --go", raw: true },
  ],
  { killOthersOn: ["failure", "success"] },
);

result.catch(() => {
  process.exitCode = 1;
});
