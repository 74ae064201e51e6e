import { type Page, pageOf, type PageQuery, pageQuerySchema } from "@ips/shared/contracts/common";
import {
  type Container,
  type ContainerInput,
  containerInputSchema,
  type ContainerPatch,
  containerPatchSchema,
  containerSchema,
  type Loading,
  loadingSchema,
} from "@ips/shared/contracts/containers";
import { type LoadResult, loadResultSchema } from "@ips/shared/contracts/moves";
import { type WindowInput, windowInputSchema } from "@ips/shared/contracts/timeline";
import { Body, Controller, Delete, Get, Patch, Post, Put, Query } from "@nestjs/common";
import { type Actor, Caller, Roles } from "../auth/access";
import { Answers } from "../common/answers";
import { IdParam } from "../common/id-param";
import { ContainerReader } from "./container-reader";
import { ContainersService } from "./containers.service";
import { LoadingService } from "./loading.service";

@Controller("containers")
@Roles("staff")
export class ContainersController {
  constructor(
    private readonly containers: ContainersService,
    private readonly loading: LoadingService,
    private readonly reader: ContainerReader,
  ) {}

  @Get()
  @Answers(pageOf(containerSchema))
  list(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<Container>> {
    return this.reader.list(query);
  }

  @Get(":id")
  @Answers(containerSchema)
  get(@IdParam() id: string): Promise<Container> {
    return this.reader.get(id);
  }

  @Post()
  @Answers(containerSchema, 201)
  async open(@Body({ schema: containerInputSchema }) body: ContainerInput): Promise<Container> {
    return this.reader.get(await this.containers.open(body));
  }

  @Patch(":id")
  @Answers(containerSchema)
  async edit(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: containerPatchSchema }) body: ContainerPatch,
  ): Promise<Container> {
    await this.containers.edit(caller, id, body);
    return this.reader.get(id);
  }

  @Put(":id/window")
  @Answers(containerSchema)
  async setWindow(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: windowInputSchema }) body: WindowInput,
  ): Promise<Container> {
    await this.containers.setWindow(caller, id, body);
    return this.reader.get(id);
  }

  @Post(":id/shipments")
  @Answers(loadResultSchema)
  load(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @Body({ schema: loadingSchema }) body: Loading,
  ): Promise<LoadResult> {
    return this.loading.load(caller, id, body);
  }

  @Delete(":id/shipments/:shipmentId")
  @Answers(containerSchema)
  async takeOut(
    @Caller() caller: Actor,
    @IdParam() id: string,
    @IdParam("shipmentId") shipmentId: string,
  ): Promise<Container> {
    await this.loading.takeOut(caller, id, shipmentId);
    return this.reader.get(id);
  }
}
