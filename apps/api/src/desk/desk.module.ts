import { Module } from "@nestjs/common";
import { OfficeModule } from "../office/office.module";
import { ShipmentReadingModule } from "../shipments/shipment-reading.module";
import { StageTrackingModule } from "../tracking/tracking.module";
import { AttentionQueue } from "./attention-queue";
import { CorrectionsService } from "./corrections.service";
import { DashboardService } from "./dashboard.service";
import { DeskController } from "./desk.controller";

@Module({
  imports: [OfficeModule, StageTrackingModule, ShipmentReadingModule],
  controllers: [DeskController],
  providers: [AttentionQueue, CorrectionsService, DashboardService],
})
export class DeskModule {}
