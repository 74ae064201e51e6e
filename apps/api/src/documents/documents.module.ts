import { Module } from "@nestjs/common";
import { OfficeModule } from "../office/office.module";
import { ShipmentReadingModule } from "../shipments/shipment-reading.module";
import { DocumentsService } from "./documents.service";

@Module({
  imports: [OfficeModule, ShipmentReadingModule],
  providers: [DocumentsService],
  exports: [DocumentsService],
})
export class DocumentsModule {}
