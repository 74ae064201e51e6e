import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { OfficeModule } from "../office/office.module";
import { PricesModule } from "../prices/prices.module";
import { RoutesModule } from "../routes/routes.module";
import { ShipmentReadingModule } from "../shipments/shipment-reading.module";
import { Answerer } from "./answerer";
import { AssistantController } from "./assistant.controller";
import { ChatService } from "./chat.service";
import { ShipmentAnswers } from "./shipment-answers";

@Module({
  imports: [AccountsModule, OfficeModule, PricesModule, RoutesModule, ShipmentReadingModule],
  controllers: [AssistantController],
  providers: [Answerer, ChatService, ShipmentAnswers],
})
export class AssistantModule {}
