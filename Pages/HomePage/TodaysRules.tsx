import { Fragment, useState } from "react";
import { View } from "react-native";

import { goalOf } from "../../Blocking/summary";
import { ruleTitle, worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { isToCome, selectRulesToday } from "../../Redux/selectors/today";
import { useWording } from "../Components/hooks/appContext";
import AddRuleDialog from "../Components/Rules/AddRuleDialog";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import { useRoutes } from "../Components/Shell/routes";
import Hint from "../Components/Ui/Hint";
import ListHeading from "../Components/Ui/ListHeading";
import Row from "../Components/Ui/Row";

const SHOWN = 5;

const TodaysRules = () => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, joined, time } = wording;
  const today = useAppSelector(selectRulesToday);
  const hasRules = useAppSelector(({ rules }) => rules.list.length > 0);
  const [isAdding, setIsAdding] = useState(false);
  const toRules = { detail: t("home.seeRules"), onPress: () => navigate("Rules") };

  if (!hasRules)
    return (
      <>
        <Row star="plus" title={t("home.noRules")} detail={t("home.noRulesText")} onPress={() => setIsAdding(true)} />
        {isAdding && <AddRuleDialog onClose={() => setIsAdding(false)} />}
      </>
    );
  if (!today.length) return <Row star="shield-moon-outline" title={t("home.nothingToday")} {...toRules} />;

  return (
    <View>
      {today.slice(0, SHOWN).map((each, index) => {
        const { rule, window, blockKey, status } = each;
        const before = today[index - 1];
        return (
          <Fragment key={rule.id}>
            {(!before || isToCome(before) !== isToCome(each)) && (
              <ListHeading title={t(isToCome(each) ? "home.toCome" : "home.earlier")} />
            )}
            <Row
              star={status === "completed" ? "check" : RULE_ICONS[rule.type]}
              filled={status === "completed" || status === "kept"}
              title={ruleTitle(rule, wording)}
              detail={joined(
                rule.type === "prayer" && rule.prayers.length > 1 && worshipTitle(window, wording),
                t(`home.${status}`),
                rule.type !== "prayer" && goalOf(rule, wording),
              )}
              end={<Hint>{time(window.startsAt)}</Hint>}
              onPress={() =>
                blockKey ? navigate("Completion", { blockKey }) : navigate("RuleEditor", { ruleId: rule.id })
              }
            />
          </Fragment>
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
