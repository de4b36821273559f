import { useWindowDimensions } from "react-native";

// From this size on, a phone's row has no room for anything beside its words.
export const useIsTextLarge = () => useWindowDimensions().fontScale >= 1.5;
