import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Clock } from "./adapters/clock/clock";
import { Database } from "./adapters/database/database";
import { migrate } from "./adapters/database/migrate";
import { openStore } from "./adapters/database/open-store";
import type { Store } from "./adapters/database/store";
import { AppModule } from "./app.module";
import { log } from "./common/log";
import { PublicAddress } from "./config/public-address";
import type { Settings } from "./config/settings";
import { ApiReference } from "./health/api-reference";
import { configureHttp } from "./http/configure-http";
import { drain } from "./http/drain";
import { ExpressServer } from "./http/express-server";
import { listen, readCertificate } from "./http/listen";
import { webAppFolder } from "./shipped-files";

export interface ServerOverrides {
  clock?: Clock;
  /** Used in place of the store that the settings name, and left open when the server stops. */
  store?: Store;
  webAppFolder?: string;
}

export interface RunningServer {
  app: NestExpressApplication;
  url: string;
  stop(): Promise<void>;
}

/** Opens and migrates the store, then serves. */
export async function startServer(
  settings: Settings,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  log.level = settings.logLevel;
  const httpsOptions = await readCertificate(settings);
  const store = overrides.store ?? (await openStore(settings));
  let app: NestExpressApplication | undefined;
  const stop = async (): Promise<void> => {
    if (app) await drain(app);
    if (!overrides.store) await store.close();
  };
  try {
    const database = new Database(store);
    await migrate(database);
    const module = AppModule.around(settings, database, overrides.clock ?? new Clock());
    app = await NestFactory.create<NestExpressApplication>(module, new ExpressServer(), {
      httpsOptions,
      bodyParser: false,
      logger: false,
      abortOnError: false,
    });
    configureHttp(app, settings, overrides.webAppFolder ?? webAppFolder);
    app.get(ApiReference).describe(app);
    await listen(app, settings);
    return { app, url: app.get(PublicAddress).listeningUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
