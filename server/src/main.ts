import { parseConfig } from './config';
import { startServer } from './startServer';

function formatError(error: unknown): string {
  // A connection to a host with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return error.errors.map(formatError).join(', ');
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

async function main(): Promise<void> {
  // The listeners stay, because on Ctrl+C the signal arrives from both the terminal and npm.
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  const server = await startServer(parseConfig(process.env));
  await stopSignal;
  await server.stop();
}

main().catch((error: unknown) => {
  console.error(`Spinlight share service: ${formatError(error)}`);
  process.exit(1);
});
