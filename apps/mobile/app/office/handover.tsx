export { default } from "../agent/index";
