import { Module } from "@nestjs/common";
import { StreamHub } from "./stream-hub";
import { StreamPlaces } from "./stream-places";
import { StreamController } from "./stream.controller";

@Module({ controllers: [StreamController], providers: [StreamHub, StreamPlaces], exports: [StreamHub] })
export class LiveModule {}
