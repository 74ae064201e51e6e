import { touch } from "@ips/shared/tokens";
import { lazy, type ReactElement, Suspense } from "react";
import { Skeleton } from "../Skeleton";
import type { FileSourcesProps } from "./FileSources";

const FileSources = lazy(() => import("./FileSources"));

/** Buttons that pick files. The pickers' code is fetched when they are first shown. */
export function FilePicker(props: FileSourcesProps): ReactElement {
  return (
    <Suspense fallback={<Skeleton height={touch.least} />}>
      <FileSources {...props} />
    </Suspense>
  );
}
