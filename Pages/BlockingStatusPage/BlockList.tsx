import { View } from "react-native";

import { blockTitle } from "../../Blocking/titles";
import { windowsOn } from "../../Blocking/windows";
import { useAppSelector } from "../../Redux/hooks";
import { selectLive, selectUpcoming } from "../../Redux/selectors/occurrences";
import { selectRuleContext, selectRules } from "../../Redux/selectors/rules";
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
  const known = [...useAppSelector(selectLive), ...useAppSelector(selectUpcoming)];
  const rules = useAppSelector(selectRules);
  const context = useAppSelector(selectRuleContext);
  /** One beyond the 48 hours has no occurrence yet, so it is worked out from the date in its id. */
  const windowWith = (id: string) => {
    const [date] = /\d{4}-\d\d-\d\d(?=_|$)/.exec(id) ?? [];
    return [
      ...known,
      ...(date ? rules.flatMap((rule) => (id.startsWith(rule.id) ? windowsOn(rule, date, context) : [])) : []),
    ].find((each) => each.id === id);
  };
  return (
    <View>
      <ListHeading title={title} note={ids.length ? n(ids.length) : t("status.none")} />
      {ids.slice(0, SHOWN).map((id) => {
        const block = windowWith(id);
        if (!block) return <Row key={id} star="help" title={t("status.unknown")} />;
        const span = t("status.span", { start: moment(block.startsAt), end: wording.time(block.expiresAt) });
        return <Row key={id} star={RULE_ICONS[block.type]} title={blockTitle(block, wording)} detail={span} />;
      })}
    </View>
  );
};

export default BlockList;

/*
The soonest of the occurrences that iOS names, with their count.
*/
