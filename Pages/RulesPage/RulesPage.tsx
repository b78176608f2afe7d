import { useState } from "react";
import { FlatList } from "react-native";

import { RULE_TYPES, type Rule } from "../../Blocking/kinds/kinds";
import { FREE_RULES } from "../../Blocking/rule";
import { useAppSelector } from "../../Redux/hooks";
import { selectPause, selectRules, selectRulesOn } from "../../Redux/selectors/rules";
import { useWording } from "../Components/hooks/appContext";
import AccessNotice from "../Components/Notices/AccessNotice";
import LapseNotice from "../Components/Notices/LapseNotice";
import PauseNotice from "../Components/Notices/PauseNotice";
import SyncNotice from "../Components/Notices/SyncNotice";
import AddRuleDialog from "../Components/Rules/AddRuleDialog";
import DeleteRuleDialog from "../Components/Rules/DeleteRuleDialog";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";
import ListHeading from "../Components/Ui/ListHeading";
import { sheetList, sheetStack } from "../Components/Ui/Sheet";
import PauseDialog from "./PauseDialog";
import RuleRow from "./RuleRow";

const notices = (
  <>
    <SyncNotice />
    <AccessNotice />
    <PauseNotice />
    <LapseNotice />
  </>
);

const RulesPage = () => {
  const { t } = useWording();
  const rules = useAppSelector(selectRules);
  const isSubscriber = useAppSelector(({ subscription }) => subscription.isSubscriber);
  const isPaused = useAppSelector((state) => !!selectPause(state));
  const [deleting, setDeleting] = useState<Rule | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [isPausing, setIsPausing] = useState(false);

  const on = useAppSelector((state) => selectRulesOn(state).length);
  const grouped = RULE_TYPES.flatMap((type) => rules.filter((rule) => rule.type === type));

  return (
    <Page
      ownScroll
      title={t("tabs.Rules")}
      subtitle={isSubscriber ? t("rules.count", { on }) : t("rules.freeCount", { on, limit: FREE_RULES })}
      footer={<Button icon="plus" label={t("rules.add")} onPress={() => setIsAdding(true)} />}
    >
      <FlatList
        data={grouped}
        initialNumToRender={9}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={sheetList}
        ListHeaderComponent={notices}
        ListHeaderComponentStyle={sheetStack}
        ListEmptyComponent={<Hero icon="shield-moon-outline" title={t("home.noRules")} text={t("home.noRulesText")} />}
        ListFooterComponent={
          isPaused ? null : (
            <Button
              kind="quiet"
              icon="pause-circle-outline"
              label={t("pause.title")}
              onPress={() => setIsPausing(true)}
            />
          )
        }
        renderItem={({ item, index }) => (
          <>
            {item.type !== grouped[index - 1]?.type && <ListHeading title={t(`worship.${item.type}`)} />}
            <RuleRow rule={item} onDelete={setDeleting} />
          </>
        )}
      />
      {deleting && <DeleteRuleDialog rule={deleting} onClose={() => setDeleting(null)} />}
      {isAdding && <AddRuleDialog onClose={() => setIsAdding(false)} />}
      {isPausing && <PauseDialog onClose={() => setIsPausing(false)} />}
    </Page>
  );
};

export default RulesPage;

/*
Every rule, grouped by its kind of worship.
*/
