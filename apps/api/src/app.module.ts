import { type DynamicModule, Module } from "@nestjs/common";
import { AccountsModule } from "./accounts/accounts.module";
import { Clock } from "./adapters/clock/clock";
import { Database } from "./adapters/database/database";
import { AssistantModule } from "./assistant/assistant.module";
import { AuthModule } from "./auth/auth.module";
import { PublicAddress } from "./config/public-address";
import { Settings } from "./config/settings";
import { ContainersModule } from "./containers/containers.module";
import { DeskModule } from "./desk/desk.module";
import { FilesModule } from "./files/files.module";
import { HandoverModule } from "./handover/handover.module";
import { HealthModule } from "./health/health.module";
import { Housekeeping } from "./housekeeping";
import { withIdempotentPosts } from "./idempotency/idempotency.module";
import { LinksModule } from "./links/links.module";
import { LiveModule } from "./live/live.module";
import { OfficeModule } from "./office/office.module";
import { PaymentsModule } from "./payments/payments.module";
import { PricesModule } from "./prices/prices.module";
import { ErasureModule } from "./privacy/erasure.module";
import { QuotesModule } from "./quotes/quotes.module";
import { RecipientsModule } from "./recipients/recipients.module";
import { RoutesModule } from "./routes/routes.module";
import { ShipmentsModule } from "./shipments/shipments.module";
import { StageTrackingModule } from "./tracking/tracking.module";

@Module({
  // Routes match in this order, so /shipments/stream and its like must come before /shipments/:id.
  imports: withIdempotentPosts([
    // Foundation
    AuthModule,
    HealthModule,
    AccountsModule,
    // Features
    OfficeModule,
    RoutesModule,
    PricesModule,
    RecipientsModule,
    LiveModule,
    LinksModule,
    FilesModule,
    QuotesModule,
    PaymentsModule,
    StageTrackingModule,
    ContainersModule,
    HandoverModule,
    DeskModule,
    ShipmentsModule,
    AssistantModule,
    ErasureModule,
  ]),
  providers: [Housekeeping],
})
export class AppModule {
  /** The app, with its outside edges given. Every module can inject them. */
  static around(settings: Settings, database: Database, clock: Clock): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [
        { provide: Settings, useValue: settings },
        { provide: Database, useValue: database },
        { provide: Clock, useValue: clock },
        PublicAddress,
      ],
      exports: [Settings, Database, Clock, PublicAddress],
    };
  }
}
