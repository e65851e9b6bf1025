import { DEFAULT_PORT, serveApp } from '../cli/serve';

serveApp('dist/web', Number(process.env.PORT || DEFAULT_PORT)).then(
  ({ url }) => console.log(`Expiry Vault is at ${url}`),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
