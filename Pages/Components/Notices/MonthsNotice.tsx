import { useWording } from "../hooks/appContext";
import type { Months } from "../hooks/useMonths";
import Button from "../Ui/Button";
import Hint from "../Ui/Hint";
import Notice from "../Ui/Notice";

interface MonthsNoticeProps extends Months {
  /** Says what could not be read. */
  failure: string;
}

const MonthsNotice = ({ status, retry, failure }: MonthsNoticeProps) => {
  const { t } = useWording();
  if (status === "ready") return null;
  return status === "loading" ? (
    <Hint role="status" centered>
      {t("common.loading")}
    </Hint>
  ) : (
    <Notice icon="alert-circle-outline" title={failure}>
      <Button compact kind="outline" label={t("common.retry")} onPress={retry} />
    </Notice>
  );
};

export default MonthsNotice;

/*
Stands in for history that is still loading or could not be read.
*/
