import { Module } from "@nestjs/common";
import { DocumentsModule } from "../documents/documents.module";
import { OfficeModule } from "../office/office.module";
import { ShipmentReadingModule } from "../shipments/shipment-reading.module";
import { DecisionsService } from "./decisions.service";
import { NoticesController } from "./notices.controller";
import { NoticesService } from "./notices.service";
import { StagesController } from "./stages.controller";
import { StagesService } from "./stages.service";
import { WindowKeeper } from "./window-keeper";

@Module({
  imports: [OfficeModule, DocumentsModule, ShipmentReadingModule],
  controllers: [StagesController, NoticesController],
  providers: [DecisionsService, StagesService, NoticesService, WindowKeeper],
  exports: [WindowKeeper],
})
export class StageTrackingModule {}
