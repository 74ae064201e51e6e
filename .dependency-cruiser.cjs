const app = "^apps/mobile/";
const never = (name, from, to) => ({ name, severity: "error", from: { path: from }, to: { path: to } });

module.exports = {
  forbidden: [
    { name: "no-cycles", severity: "error", from: {}, to: { circular: true } },
    never("shared-stands-alone", "^packages/shared/", "^apps/"),
    never("app-never-imports-the-server", app, "^apps/api/"),
    never("server-never-imports-the-app", "^apps/api/", app),
    never("nothing-imports-a-route", `${app}src/`, `${app}app/`),
    never("routes-fetch-through-query", `${app}app/`, `${app}src/api/`),
    never("ui-takes-props", `${app}src/ui/`, `${app}src/(api|query|realtime|auth|net|push)/`),
    never("data-layers-draw-nothing", `${app}src/(api|query|realtime|auth|net|push)/`, `${app}src/ui/`),
    never("api-sits-below-query", `${app}src/api/`, `${app}src/(query|realtime)/`),
    never("prices-are-computed-in-the-api", "^(apps/mobile|packages/shared)/", "/decimal\\.js/"),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "^(apps|packages)/[^/]+/(dist[^/]*|test|\\.expo)/|\\.test\\.tsx?$" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
