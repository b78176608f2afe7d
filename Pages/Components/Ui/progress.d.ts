// The package types only its index, which would load every one of its shapes.
declare module "react-native-progress/Bar" {
  export { Bar as default } from "react-native-progress";
}

declare module "react-native-progress/Circle" {
  export { Circle as ProgressCircle } from "react-native-progress";
}
