import { Module } from "@nestjs/common";
import { AccountsModule } from "../accounts/accounts.module";
import { DeletionQueue } from "./deletion-queue";
import { ErasureController } from "./erasure.controller";
import { ErasureService } from "./erasure.service";

@Module({
  imports: [AccountsModule],
  controllers: [ErasureController],
  providers: [DeletionQueue, ErasureService],
})
export class ErasureModule {}
