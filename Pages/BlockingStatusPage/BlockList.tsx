import { View } from "react-native";

import { blockTitle } from "../../Blocking/titles";
import { useAppSelector } from "../../Redux/hooks";
import { selectRulesById } from "../../Redux/selectors/rules";
import { useWording } from "../Components/hooks/appContext";
import { RULE_ICONS } from "../Components/Rules/ruleIcons";
import ListHeading from "../Components/Ui/ListHeading";
import Row from "../Components/Ui/Row";

interface BlockListProps {
  title: string;
  ids: string[];
}

const SHOWN = 10;

const BlockList = ({ title, ids }: BlockListProps) => {
  const wording = useWording();
  const { t, n, moment } = wording;
  const live = useAppSelector(({ occurrences }) => occurrences.live);
  const rules = useAppSelector(selectRulesById);
  return (
    <View>
      <ListHeading title={title} note={ids.length ? n(ids.length) : t("status.none")} />
      {ids.slice(0, SHOWN).map((id) => {
        const block = live.find((each) => each.id === id);
        if (!block) return <Row key={id} star="help" title={t("status.unknown")} />;
        const span = t("status.span", { start: moment(block.startsAt), end: wording.time(block.expiresAt) });
        return (
          <Row
            key={id}
            star={RULE_ICONS[block.type]}
            title={blockTitle(block, rules.get(block.ruleId), wording)}
            detail={span}
          />
        );
      })}
    </View>
  );
};

export default BlockList;

/*
The soonest of the occurrences that iOS names, with their count.
*/
