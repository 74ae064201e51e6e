export { SignedOutLayout as default } from "../../src/navigation/guards";
