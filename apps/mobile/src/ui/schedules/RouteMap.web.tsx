/** react-native-maps has no web build. The list beside it names every region. */
export const RouteMap = (): null => null;
