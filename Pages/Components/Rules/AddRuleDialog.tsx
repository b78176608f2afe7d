import { View } from "react-native";
import { RULE_ICONS } from "./ruleIcons";

import type { Rule } from "../../../Blocking/kinds/kinds";
import { READY_MADE, ruleFrom } from "../../../Blocking/readyMade";
import { goalOf } from "../../../Blocking/summary";
import { ruleTitle } from "../../../Blocking/titles";
import { useAppSelector } from "../../../Redux/hooks";
import { selectIsRamadanNear } from "../../../Redux/selectors/ramadan";
import { useWording } from "../hooks/appContext";
import { useRoutes } from "../Shell/routes";
import Button from "../Ui/Button";
import Dialog from "../Ui/Dialog";
import Row from "../Ui/Row";

const AddRuleDialog = ({ onClose }: { onClose: () => void }) => {
  const { navigate } = useRoutes();
  const wording = useWording();
  const isRamadanNear = useAppSelector(selectIsRamadanNear);
  const toRamadan = () => {
    onClose();
    navigate("Ramadan");
  };
  const choose = (preset: Partial<Rule>) => {
    onClose();
    navigate("RuleEditor", { preset });
  };
  return (
    <Dialog title={wording.t("rules.add")} onClose={onClose}>
      <View>
        {isRamadanNear && (
          <Row
            star="star-crescent"
            title={wording.t("ramadan.title")}
            detail={wording.t("ramadan.offerText")}
            onPress={toRamadan}
          />
        )}
        {READY_MADE.map((preset, index) => {
          const rule = ruleFrom(preset, "", 0);
          return (
            <Row
              key={index}
              star={RULE_ICONS[rule.type]}
              title={ruleTitle(rule, wording)}
              detail={goalOf(rule, wording)}
              onPress={() => choose(preset)}
            />
          );
        })}
      </View>
      <Button kind="quiet" label={wording.t("common.cancel")} onPress={onClose} />
    </Dialog>
  );
};

export default AddRuleDialog;

/*
Offers the ready-made rules. Each opens the editor, ready to save or to change.
*/
