import { useAppDispatch, useAppSelector } from "../../Redux/hooks";
import { selectLift, selectSyncTrouble } from "../../Redux/selectors/blocks";
import { planRequested } from "../../Redux/slices/sync";
import { useWording } from "../Components/hooks/appContext";
import Page from "../Components/Shell/Page";
import Button from "../Components/Ui/Button";
import Hero from "../Components/Ui/Hero";

interface AllClearProps {
  isCompleted: boolean;
  onBack: () => void;
}

const AllClear = ({ isCompleted, onBack }: AllClearProps) => {
  const dispatch = useAppDispatch();
  const { t } = useWording();
  const lift = useAppSelector(selectLift);
  const trouble = useAppSelector(selectSyncTrouble);
  const frame = { title: t("common.appName"), onBack };

  // A plan that Screen Time refused may have left an older block standing.
  if (trouble && !(trouble === "plan" && isCompleted)) {
    return (
      <Page {...frame} footer={<Button label={t("common.tryAgain")} onPress={() => dispatch(planRequested())} />}>
        <Hero
          icon="lock-outline"
          size={168}
          title={t(`access.${trouble}Failed`)}
          text={t(`access.${trouble}FailedText`)}
        />
      </Page>
    );
  }

  const standing = t(lift ? "completion.lifting" : "completion.nothing");
  return (
    <Page {...frame} footer={<Button label={t("common.done")} onPress={onBack} />}>
      {isCompleted ? (
        <Hero icon="check" filled size={168} title={t("completion.accepted")} text={standing} />
      ) : (
        <Hero icon="lock-open-variant-outline" size={168} title={standing} />
      )}
    </Page>
  );
};

export default AllClear;

/*
What Completion shows once no block is running, including a shield that has not come down.
*/
