// Pinned at 1.4: 1.6 crashes on Node 20.
declare module "fs-native-extensions" {
  export function tryLock(descriptor: number): boolean;
}
