export const timeoutMs = {
  reachability: 5_000,
  call: 15_000,
  /** 10 MB on a weak mobile signal. */
  file: 120_000,
} as const;
