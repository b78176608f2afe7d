import { ruleTitle } from "../../../Blocking/titles";
import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { lapseAcknowledged } from "../../../Redux/slices/rules";
import { useWording } from "../hooks/appContext";
import RestoreButton from "../Subscription/RestoreButton";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";

const LapseNotice = () => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t, joined } = wording;
  const { list, lapsedIds, isLapseTold } = useAppSelector(({ rules }) => rules);
  const titles = list
    .filter(({ id, enabled }) => !enabled && lapsedIds.includes(id))
    .map((rule) => ruleTitle(rule, wording));
  if (isLapseTold || !titles.length) return null;

  return (
    <Notice
      icon="information-outline"
      title={t("subscription.lapsed")}
      text={t("subscription.lapsedText", { rules: joined(...titles) })}
    >
      <RestoreButton />
      <Button kind="outline" compact label={t("common.ok")} onPress={() => dispatch(lapseAcknowledged())} />
    </Notice>
  );
};

export default LapseNotice;

/*
Names the rules that a lapsed subscription turned off.
*/
