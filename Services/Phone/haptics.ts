import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Haptics } from "../services";

export const haptics: Haptics = {
  tap: () => void impactAsync(ImpactFeedbackStyle.Light),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
};

/*
What a count and a reached target feel like.
*/
