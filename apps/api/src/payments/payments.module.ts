import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { PaymentsController } from "./payments.controller";
import { PaymentsService } from "./payments.service";

@Module({ imports: [AccountsModule], controllers: [PaymentsController], providers: [PaymentsService] })
export class PaymentsModule {}
