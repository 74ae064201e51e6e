import { problemSchema } from "@ips/shared/contracts/common";
import { type INestApplication, Injectable } from "@nestjs/common";
import { DocumentBuilder, type OpenAPIObject, SwaggerModule } from "@nestjs/swagger";
import { version } from "../../../../package.json";

/** The OpenAPI document, made from the routes' zod contracts when it is first asked for. */
@Injectable()
export class ApiReference {
  private app!: INestApplication;
  private made?: OpenAPIObject;

  describe(app: INestApplication): void {
    this.app = app;
  }

  get document(): OpenAPIObject {
    this.made ??= SwaggerModule.createDocument(
      this.app,
      new DocumentBuilder()
        .setTitle("International Parcel Shipping")
        .setVersion(version)
        .addBearerAuth()
        .addGlobalResponse({ status: "default", description: "A refusal", standardSchema: problemSchema })
        .build(),
    );
    return this.made;
  }
}
