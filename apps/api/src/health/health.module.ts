import { Module } from "@nestjs/common";
import { ApiReference } from "./api-reference";
import { HealthController } from "./health.controller";

@Module({ controllers: [HealthController], providers: [ApiReference] })
export class HealthModule {}
