import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { useContainer, useLoadContainer } from "../../../../src/query/containers";
import { useRoutes } from "../../../../src/query/routes";
import { useShipmentList } from "../../../../src/query/shipments";
import { LoadingView } from "../../../../src/ui/containers/LoadingView";

export default function LoadingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [search, setSearch] = useState("");
  return (
    <LoadingView
      container={useContainer(id)}
      routes={useRoutes({ all: true })}
      collected={useShipmentList({ status: "collected", q: search || undefined })}
      search={search}
      onSearch={setSearch}
      onLoad={useLoadContainer(id)}
      onDone={() => router.dismissTo(`/office/containers/${id}`)}
    />
  );
}
