import { setStringAsync } from "expo-clipboard";

import product from "../../product.json";
import { selectUpcoming } from "../../Redux/selectors/occurrences";
import { selectObstacle, selectPause } from "../../Redux/selectors/rules";
import { selectWording } from "../../Redux/selectors/wording";
import type { AppThunk } from "../../Redux/thunks/thunk";
import type { ScreenTimeReport } from "../../Services/screenTime";
import { utcDayAt } from "../../Timekeeping/days";
import { showToast } from "../Components/Ui/Toasts";

/** It leaves out every time of day as well as the place, because prayer times give a location away. */
export const copyReport =
  (report: ScreenTimeReport | null | undefined): AppThunk<Promise<void>> =>
  async (_, getState) => {
    const state = getState();
    const { access, sync, rules, occurrences, errors } = state;
    const { t } = selectWording(state);
    const facts = {
      version: product.version,
      access: access.authStatus,
      notifications: sync.reminderPermission,
      planFailed: sync.hasPlanFailed,
      liftFailed: sync.hasLiftFailed,
      paused: !!selectPause(state),
      registered: report?.scheduledIds.length ?? null,
      shielding: report?.shieldingIds.length ?? null,
      errors: [...errors.list, ...(report?.errors ?? [])]
        .sort((a, b) => a.at - b.at)
        .map(({ at, where, cause }) => `${utcDayAt(at)} ${where}: ${cause}`),
      rules: rules.list.map((rule) => ({
        type: rule.type,
        enabled: rule.enabled,
        scope: rule.scope,
        apps: rule.appCount,
        lacks: selectObstacle(state, rule),
        firmness: rule.firmness,
        blocks: [...occurrences.live, ...selectUpcoming(state)]
          .filter(({ ruleId }) => ruleId === rule.id)
          .map(({ id, date, state: standing }) =>
            [
              date,
              standing,
              report?.scheduledIds.includes(id) && "registered",
              report?.shieldingIds.includes(id) && "shielding",
            ]
              .filter(Boolean)
              .join(" "),
          ),
      })),
    };
    const isCopied = await setStringAsync(JSON.stringify(facts, null, 2));
    showToast(
      isCopied
        ? { title: t("status.copied"), text: t("status.copiedText") }
        : { icon: "alert-circle-outline", title: t("recovery.crashed") },
    );
  };

/*
Puts a description of the blocking's state on the clipboard, for a bug report.
*/
