import Slider from "@react-native-community/slider";
import { useEffect } from "react";
import { FlatList, TextInput } from "react-native";
import { Dropdown } from "react-native-element-dropdown";
import { GestureDetector } from "react-native-gesture-handler";
import { ReactNativeModal } from "react-native-modal";
import Animated from "react-native-reanimated";
import Toast from "react-native-toast-message";

// A module is evaluated when one of its names is first read.
const LIBRARIES = [
  () => Animated.View,
  () => [GestureDetector, FlatList, TextInput],
  () => [ReactNativeModal, Toast],
  () => [Dropdown, Slider],
];

const AFTER_LAUNCH = 200;
const APART = 50;

export const usePreloading = () =>
  useEffect(() => {
    const timers = LIBRARIES.map((load, index) => setTimeout(load, AFTER_LAUNCH + index * APART));
    return () => timers.forEach(clearTimeout);
  }, []);

/*
Evaluates the large libraries after the first screen has shown and before a finger moves, so that no opening waits for one.
*/
