import { Module } from "@nestjs/common";
import { DocumentsModule } from "../documents/documents.module";
import { ShipmentReadingModule } from "../shipments/shipment-reading.module";
import { StageTrackingModule } from "../tracking/tracking.module";
import { DoorLookup } from "./door-lookup";
import { HandoverController } from "./handover.controller";
import { HandoverService } from "./handover.service";
import { SealsService } from "./seals.service";

@Module({
  imports: [StageTrackingModule, DocumentsModule, ShipmentReadingModule],
  controllers: [HandoverController],
  providers: [DoorLookup, HandoverService, SealsService],
})
export class HandoverModule {}
