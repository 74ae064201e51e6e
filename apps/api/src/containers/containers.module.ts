import { Module } from "@nestjs/common";
import { StageTrackingModule } from "../tracking/tracking.module";
import { ContainerReader } from "./container-reader";
import { ContainersController } from "./containers.controller";
import { ContainersService } from "./containers.service";
import { LoadingService } from "./loading.service";

@Module({
  imports: [StageTrackingModule],
  controllers: [ContainersController],
  providers: [ContainerReader, ContainersService, LoadingService],
})
export class ContainersModule {}
