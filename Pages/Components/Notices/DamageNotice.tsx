import { useAppDispatch, useAppSelector } from "../../../Redux/hooks";
import { damageAcknowledged } from "../../../Redux/slices/recovery";
import { useWording } from "../hooks/appContext";
import Button from "../Ui/Button";
import Notice from "../Ui/Notice";
import { lossesInWords } from "./lossesInWords";

const DamageNotice = () => {
  const dispatch = useAppDispatch();
  const wording = useWording();
  const { t } = wording;
  const losses = useAppSelector(({ recovery }) => recovery.losses);
  const subjects = lossesInWords(losses, wording);
  if (!subjects) return null;

  return (
    <Notice icon="lifebuoy" title={t("recovery.damaged")} text={t("recovery.damagedText", { subjects })}>
      <Button compact kind="outline" label={t("common.ok")} onPress={() => dispatch(damageAcknowledged())} />
    </Notice>
  );
};

export default DamageNotice;

/*
Says what was lost to damage, until the user has read it.
*/
