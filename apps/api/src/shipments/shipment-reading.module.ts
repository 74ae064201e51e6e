import { Module } from "@nestjs/common";
import { ShipmentReader } from "./shipment-reader";

@Module({ providers: [ShipmentReader], exports: [ShipmentReader] })
export class ShipmentReadingModule {}
