import { View } from "react-native";

import { blockKey } from "../../Blocking/blocks";
import { isBlocking } from "../../Blocking/occurrence";
import { goalOf } from "../../Blocking/summary";
import { ruleTitle, worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectTodayByRule } from "../../Redux/selectors/blocks";
import { useWording } from "../Components/hooks/appContext";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import { useRoutes } from "../Components/Shell/routes";
import Label from "../Components/Ui/Label";
import Row from "../Components/Ui/Row";

const SHOWN = 5;

const TodaysRules = () => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, joined, time } = wording;
  const today = useAppSelector(selectTodayByRule);
  const hasRules = useAppSelector(({ rules }) => rules.list.length > 0);
  const toRules = { detail: t("home.seeRules"), onPress: () => navigate("Rules") };

  if (!hasRules)
    return (
      <Row
        star="plus"
        title={t("home.noRules")}
        detail={t("home.noRulesText")}
        onPress={() => navigate("RuleEditor", {})}
      />
    );
  if (!today.length) return <Row star="shield-moon-outline" title={t("home.nothingToday")} {...toRules} />;

  return (
    <View>
      {today.slice(0, SHOWN).map(({ rule, current, completed }) => {
        const isActive = current.state === "active";
        const hasMany = (rule.type === "prayer" ? rule.prayers.length : 0) > 1;
        return (
          <Row
            key={rule.id}
            star={current.state === "completed" ? "check" : RULE_ICONS[rule.type]}
            filled={current.state === "completed"}
            title={ruleTitle(rule, wording)}
            detail={joined(
              hasMany && worshipTitle(current, wording),
              t(`home.${isActive && !isBlocking(current) ? "unconfirmed" : current.state}`),
              current.type !== "prayer" && goalOf(rule, wording),
              hasMany && completed > 0 && t("home.doneToday", { number: completed }),
            )}
            end={<Label kind="small">{time(current.startsAt)}</Label>}
            onPress={() =>
              isActive
                ? navigate("Completion", { blockKey: blockKey(current) })
                : navigate("RuleEditor", { ruleId: rule.id })
            }
          />
        );
      })}
      {today.length > SHOWN && (
        <Row star="dots-horizontal" title={t("home.moreRules", { number: today.length - SHOWN })} {...toRules} />
      )}
    </View>
  );
};

export default TodaysRules;

/*
Where each of today's rules stands.
*/
