import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { OfficeModule } from "../office/office.module";
import { PricesModule } from "../prices/prices.module";
import { QuotesModule } from "../quotes/quotes.module";
import { RecipientsModule } from "../recipients/recipients.module";
import { RoutesModule } from "../routes/routes.module";
import { BookingService } from "./booking.service";
import { ShipmentReadingModule } from "./shipment-reading.module";
import { ShipmentsController } from "./shipments.controller";

@Module({
  imports: [
    AccountsModule,
    OfficeModule,
    RoutesModule,
    PricesModule,
    RecipientsModule,
    QuotesModule,
    ShipmentReadingModule,
  ],
  controllers: [ShipmentsController],
  providers: [BookingService],
})
export class ShipmentsModule {}
