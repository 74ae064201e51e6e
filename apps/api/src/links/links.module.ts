import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { LiveModule } from "../live/live.module";
import { ShipmentReadingModule } from "../shipments/shipment-reading.module";
import { LinksController } from "./links.controller";
import { LinksService } from "./links.service";
import { RecipientPageController } from "./page.controller";

@Module({
  imports: [AccountsModule, LiveModule, ShipmentReadingModule],
  controllers: [LinksController, RecipientPageController],
  providers: [LinksService],
})
export class LinksModule {}
