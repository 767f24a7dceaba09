import { View } from "react-native";

/** DOM components need a WebView. Tests find one by its label and call its props. */
export default function MockDomComponent({ label, ...props }: { label: string }) {
  return <View accessible aria-label={label} {...props} />;
}
