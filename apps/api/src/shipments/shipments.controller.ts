import { type Booking, bookingSchema, type Pricing, pricingSchema } from "@ips/shared/contracts/bookings";
import { type Page, pageOf } from "@ips/shared/contracts/common";
import {
  type Shipment,
  type ShipmentQuery,
  shipmentQuerySchema,
  type ShipmentRow,
  shipmentRowSchema,
  shipmentSchema,
} from "@ips/shared/contracts/shipments";
import { Body, Controller, Get, Post, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { BookingService } from "./booking.service";
import { ShipmentReader } from "./shipment-reader";

@Controller("shipments")
export class ShipmentsController {
  constructor(
    private readonly bookings: BookingService,
    private readonly reader: ShipmentReader,
  ) {}

  @Get()
  @Roles("customer", "staff")
  @Answers(pageOf(shipmentRowSchema))
  list(
    @Caller() caller: Actor,
    @Query({ schema: shipmentQuerySchema }) query: ShipmentQuery,
  ): Promise<Page<ShipmentRow>> {
    return this.reader.list(caller, query);
  }

  @Get(":id")
  @Roles("customer", "staff")
  @Answers(shipmentSchema)
  detail(@Caller() caller: Actor, @IdParam() id: string): Promise<Shipment> {
    return this.reader.detail(id, caller);
  }

  @Post("price")
  @Roles("customer")
  @Answers(pricingSchema)
  price(@Caller() caller: Actor, @Body({ schema: bookingSchema }) body: Booking): Promise<Pricing> {
    return this.bookings.price(caller, body);
  }

  @Post()
  @Roles("customer")
  @Answers(shipmentSchema, 201)
  async book(@Caller() caller: Actor, @Body({ schema: bookingSchema }) body: Booking): Promise<Shipment> {
    return this.reader.detail(await this.bookings.book(caller, body), caller);
  }
}
