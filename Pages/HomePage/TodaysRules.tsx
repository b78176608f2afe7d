import { useState } from "react";
import { View } from "react-native";

import { goalOf } from "../../Blocking/summary";
import { ruleTitle, worshipTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { isToCome, selectLeadingBlock, selectRulesToday, type RuleToday } from "../../Redux/selectors/today";
import { useWording } from "../Components/hooks/appContext";
import AddRuleDialog from "../Components/Rules/AddRuleDialog";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import { useRoutes } from "../Components/Shell/routes";
import Hint from "../Components/Ui/Hint";
import ListHeading from "../Components/Ui/ListHeading";
import Row from "../Components/Ui/Row";

const SHOWN = 4;

const RuleLine = ({ rule, window, blockKey, status }: RuleToday) => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const { t, joined, time } = wording;
  return (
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
      onPress={() => (blockKey ? navigate("Completion", { blockKey }) : navigate("RuleEditor", { ruleId: rule.id }))}
    />
  );
};

export const EarlierRules = () => {
  const { t } = useWording();
  const earlier = useAppSelector(selectRulesToday).filter((each) => !isToCome(each));
  return (
    earlier.length > 0 && (
      <View>
        <ListHeading title={t("home.earlier")} />
        {earlier.slice(-SHOWN).map((each) => (
          <RuleLine key={each.rule.id} {...each} />
        ))}
      </View>
    )
  );
};

const TodaysRules = () => {
  const { navigate } = useRoutes();
  const { t } = useWording();
  const today = useAppSelector(selectRulesToday);
  // That block is already named above.
  const leading = useAppSelector((state) => selectLeadingBlock(state)?.key);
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

  const toCome = today.filter((each) => isToCome(each) && !(leading && each.blockKey === leading));
  return (
    toCome.length > 0 && (
      <View>
        <ListHeading title={t("home.toCome")} />
        {toCome.slice(0, SHOWN).map((each) => (
          <RuleLine key={each.rule.id} {...each} />
        ))}
        {toCome.length > SHOWN && (
          <Row star="dots-horizontal" title={t("home.moreRules", { number: toCome.length - SHOWN })} {...toRules} />
        )}
      </View>
    )
  );
};

export default TodaysRules;

/*
Where each of today's rules stands.
*/
